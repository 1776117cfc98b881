import { defineForm, defineSkill } from '../../../generation'
import { askValue, defineQuestions } from '../forms/items'
import { drawCircuit } from '../forms/pictures'

const SERIES_CIRCUIT = drawCircuit(['battery', 'closedSwitch', 'lamp', 'motor'])
const PARALLEL_CIRCUIT = drawCircuit(['battery'], ['lamp'], ['motor'])

export default defineSkill({
  order: 6,
  title:
    'التركيب على التوالي وعلى التوازي | Circuits en série et en dérivation | Series and parallel circuits',
  remedial: 'science-6-electric-circuits',
  picture: PARALLEL_CIRCUIT,
  explanation:
    'على التوالي، شدة التيار هي نفسها في كل نقطة، وتوتر المولد هو مجموع توترات المستقبلات. على التوازي، التوتر هو نفسه بين مربطي كل فرع، والشدة الرئيسية هي مجموع شدات الفروع. | En série, l’intensité est la même partout et les tensions des récepteurs s’additionnent. En dérivation, la tension est la même aux bornes de chaque branche et les intensités des branches s’additionnent. | In series, the current is the same everywhere and the voltages of the components add up. In parallel, each branch has the same voltage and the branch currents add up.',
  example:
    'يمر في فرعين متوازيين $0.2 A$ و$0.3 A$. يعطي المولد: $0.2 + 0.3 = 0.5 A$. | Deux branches dérivées reçoivent $0.2 A$ et $0.3 A$. Le générateur débite $0.2 + 0.3 = 0.5 A$. | Two parallel branches carry $0.2 A$ and $0.3 A$. The battery supplies $0.2 + 0.3 = 0.5 A$.',
  forms: {
    litLamps: defineForm([1, 3], (random, difficulty) => {
      const switches = Array.from({ length: difficulty === 1 ? 2 : 3 }, () =>
        random.pick(['openSwitch', 'closedSwitch']),
      )
      const litCount = switches.filter((part) => part === 'closedSwitch').length
      return {
        prompt:
          'كم مصباحا يضيء في هذه الدارة؟ | Combien de lampes brillent dans ce circuit ? | How many lamps are lit in this circuit?',
        picture: drawCircuit(['battery'], ...switches.map((part) => [part, 'lamp'])),
        number: litCount,
        hint: 'أتتبع الحلقة من العمود إلى كل مصباح. | Suis la boucle qui va de la pile à chaque lampe. | Follow the loop from the battery to each lamp.',
        explanation: `الفروع مستقلة، ولا يضيء مصباح إلا إذا كان قاطع فرعه مغلقا. عدد القواطع المغلقة: ${litCount}. | Une lampe ne brille que si l’interrupteur de sa branche est fermé. Interrupteurs fermés : ${litCount}. | A lamp is lit only if the switch in its own branch is closed. Closed switches: ${litCount}.`,
      }
    }),
    meters: defineQuestions(
      [1, 2],
      [
        [
          'كيف نركب الأمبيرمتر لقياس شدة التيار في مصباح؟ | Comment brancher un ampèremètre pour mesurer l’intensité dans une lampe ? | How is an ammeter connected to measure the current in a lamp?',
          [
            'على التوالي مع المصباح | en série avec la lampe | in series with the lamp',
            'على التوازي مع المصباح | en dérivation sur la lampe | in parallel with the lamp',
            'على التوازي مع العمود | en dérivation sur la pile | in parallel with the battery',
          ],
          'يجب أن يعبر التيار نفسه الجهاز. | Le même courant doit traverser l’appareil. | The same current must pass through the meter.',
          'على التوالي يمر في الأمبيرمتر تيار المصباح نفسه. | En série, l’ampèremètre est traversé par le courant de la lampe. | In series, the ammeter carries the lamp’s own current.',
        ],
        [
          'ماذا يقيس الجهاز المركب بين مربطي المصباح؟ | Que mesure l’appareil branché aux bornes de la lampe ? | What does the meter across the lamp measure?',
          [
            'التوتر | la tension | the voltage',
            'شدة التيار | l’intensité | the current',
            'المقاومة | la résistance | the resistance',
          ],
          'الحرف في الرمز هو رمز الوحدة. | La lettre du symbole est celle de l’unité. | The letter in the symbol stands for the unit.',
          'الفولطمتر يركب على التوازي ويقيس التوتر بالفولط. | Le voltmètre, branché en dérivation, mesure la tension en volts. | A voltmeter is connected in parallel and measures voltage in volts.',
          drawCircuit(['battery'], ['lamp'], ['voltmeter']),
        ],
      ],
    ),
    seriesCurrent: defineForm([1, 2], (random) => {
      const current = random.integer(120, 480, 20)
      return askValue({
        prompt: `يمر في المصباح تيار شدته $${current} mA$. ما شدة التيار في المحرك، بالأمبير؟ | La lampe est traversée par $${current} mA$. Quelle est l’intensité dans le moteur, en ampères ? | The lamp carries $${current} mA$. What is the current in the motor, in amperes?`,
        picture: SERIES_CIRCUIT,
        hint: 'في الدارة حلقة واحدة، و$1 A = 1000 mA$. | Le circuit n’a qu’une boucle, et $1 A = 1000 mA$. | The circuit has one loop, and $1 A = 1000 mA$.',
        steps: [
          'على التوالي، الشدة هي نفسها. | En série, l’intensité est la même partout. | In series, the current is the same everywhere.',
        ],
        expression: `${current} ÷ 1000`,
        value: current / 1000,
        unit: 'A',
        check: `number(unit(${current}, "mA"), "A")`,
      })
    }),
    seriesVoltage: defineForm([2, 3, 4], (random) => {
      const [total, lamp] = [random.pick([6, 9, 12]), random.decimal(1.5, 4.5, 1)]
      return askValue({
        prompt: `توتر العمود $${total} V$، وتوتر المصباح $${lamp} V$. ما التوتر بين مربطي المحرك؟ | La tension vaut $${total} V$ aux bornes de la pile et $${lamp} V$ aux bornes de la lampe. Combien vaut-elle aux bornes du moteur ? | There is $${total} V$ across the battery and $${lamp} V$ across the lamp. What is the voltage across the motor?`,
        picture: SERIES_CIRCUIT,
        hint: 'يتوزع توتر العمود على المستقبلين. | La tension de la pile se répartit entre les deux récepteurs. | The battery’s voltage is shared between the two components.',
        law: 'U_M = U - U_L',
        expression: `${total} - ${lamp}`,
        value: total - lamp,
        unit: 'V',
        check: `option + ${lamp} == ${total}`,
      })
    }),
    junction: defineForm([4, 5], (random) => {
      const [lamp, motor] = [random.integer(100, 300, 20), random.integer(150, 450, 50)]
      const total = (lamp + motor) / 1000
      return askValue({
        prompt: `يعطي العمود $${total} A$، ويمر في المصباح $${lamp} mA$. ما شدة التيار في المحرك؟ | La pile débite $${total} A$ et la lampe reçoit $${lamp} mA$. Quelle est l’intensité dans le moteur ? | The battery supplies $${total} A$ and the lamp takes $${lamp} mA$. What is the current in the motor?`,
        picture: PARALLEL_CIRCUIT,
        hint: 'أوحد الوحدات، ثم أطبق قانون العقد. | Utilise une seule unité, puis la loi des nœuds. | Use a single unit, then the junction rule.',
        law: 'I_M = I - I_L',
        steps: [`$${total} A = ${lamp + motor} mA$`],
        expression: `${lamp + motor} - ${lamp}`,
        value: motor,
        unit: 'mA',
        check: `(option + ${lamp}) / 1000 == ${total}`,
      })
    }),
    mixedCircuit: defineForm([5], (random) => {
      const [total, resistor] = [random.pick([6, 9, 12]), random.integer(2, 10) / 2]
      return askValue({
        prompt: `توتر المحرك $${total} V$، وتوتر الموصل الأومي $${resistor} V$. ما التوتر بين مربطي المصباح؟ | On mesure $${total} V$ aux bornes du moteur et $${resistor} V$ aux bornes du conducteur ohmique. Quelle est la tension de la lampe ? | There is $${total} V$ across the motor and $${resistor} V$ across the resistor. What is the voltage across the lamp?`,
        picture: drawCircuit(['battery'], ['motor'], ['resistor', 'lamp']),
        hint: 'للفرعين المتوازيين التوتر نفسه. | Les deux branches dérivées ont la même tension. | The two parallel branches have the same voltage.',
        law: 'U_M = U_R + U_L',
        expression: `${total} - ${resistor}`,
        value: total - resistor,
        unit: 'V',
        check: `option + ${resistor} == ${total}`,
      })
    }),
    faults: defineQuestions(
      [4, 5],
      [
        [
          'يحترق سلك المصباح. ماذا يحدث للمحرك؟ | La lampe grille. Que fait le moteur ? | The lamp blows. What does the motor do?',
          [
            'يتوقف | il s’arrête | it stops',
            'يستمر في الدوران | il tourne toujours | it keeps turning',
            'ينعكس دورانه | il change de sens | it reverses',
          ],
          'المصباح المحترق مثل قاطع مفتوح. | Une lampe grillée agit comme un interrupteur ouvert. | A blown lamp acts like an open switch.',
          'تنفتح الحلقة الوحيدة، فلا يمر التيار. | L’unique boucle est ouverte : le courant ne passe plus. | The only loop is broken, so no current flows.',
          SERIES_CIRCUIT,
        ],
        [
          'نفك المصباح. ماذا يحدث للمحرك؟ | On dévisse la lampe. Que fait le moteur ? | The lamp is unscrewed. What does the motor do?',
          [
            'يستمر في الدوران | il tourne toujours | it keeps turning',
            'يتوقف فورا | il s’arrête aussitôt | it stops at once',
            'ينعكس دورانه | il change de sens | it reverses',
          ],
          'هل تمر حلقة المحرك عبر المصباح؟ | La boucle du moteur passe-t-elle par la lampe ? | Does the motor’s loop go through the lamp?',
          'على التوازي تبقى حلقة المحرك مغلقة. | En dérivation, la boucle du moteur reste fermée. | In parallel, the motor’s loop stays closed.',
          PARALLEL_CIRCUIT,
        ],
      ],
    ),
  },
})
