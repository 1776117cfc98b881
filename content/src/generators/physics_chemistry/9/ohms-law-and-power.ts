import { defineForm, defineSkill, phrase } from '../../../generation'
import { askValue, defineQuestions } from '../forms/items'
import { drawCircuit, drawProportionalGraph } from '../forms/pictures'

const MEASURING_CIRCUIT = drawCircuit(['battery', 'ammeter'], ['resistor'], ['voltmeter'])
const APPLIANCES = [
  'مدفأة | Un radiateur | A heater',
  'فرن | Un four | An oven',
  'سخان ماء | Un chauffe-eau | A water heater',
].map(phrase)

export default defineSkill({
  order: 7,
  title:
    'قانون أوم والقدرة الكهربائية | Loi d’Ohm et puissance électrique | Ohm’s law and electric power',
  remedial: 'physics_chemistry-7-series-and-parallel-circuits',
  picture: MEASURING_CIRCUIT,
  explanation:
    'بين مربطي موصل أومي $U = R × I$، بالفولط والأوم والأمبير. القدرة بالواط هي $P = U × I$، والطاقة المستهلكة هي $E = P × t$. | Aux bornes d’un conducteur ohmique, $U = R × I$, en volts, ohms et ampères. La puissance, en watts, est $P = U × I$, et l’énergie consommée est $E = P × t$. | Across a resistor, $U = R × I$, in volts, ohms and amperes. Power in watts is $P = U × I$, and the energy used is $E = P × t$.',
  example: '$R = 30 Ω$\n$I = 0.2 A$\n$U = 30 × 0.2 = 6 V$\n$P = 6 × 0.2 = 1.2 W$',
  forms: {
    concepts: defineQuestions(
      [1, 2],
      [
        [
          'ما وحدة المقاومة الكهربائية؟ | Quelle est l’unité de la résistance électrique ? | What is the unit of electrical resistance?',
          [
            'الأوم | l’ohm | the ohm',
            'الواط | le watt | the watt',
            'الفولط | le volt | the volt',
            'الجول | le joule | the joule',
          ],
          'رمزها حرف إغريقي. | Son symbole est une lettre grecque. | Its symbol is a Greek letter.',
          'تقاس المقاومة بالأوم، ورمزه $Ω$. | La résistance se mesure en ohms, de symbole $Ω$. | Resistance is measured in ohms, symbol $Ω$.',
        ],
        [
          'ماذا يقيس العداد الكهربائي في المنزل؟ | Que mesure le compteur électrique d’une maison ? | What does a home’s electricity meter measure?',
          [
            'الطاقة | l’énergie | energy',
            'التوتر | la tension | voltage',
            'المقاومة | la résistance | resistance',
          ],
          'وحدته هي الكيلوواط ساعة. | Il compte en kilowattheures. | It counts kilowatt-hours.',
          'الكيلوواط ساعة جداء قدرة في مدة، فهو وحدة للطاقة. | Le kilowattheure est une puissance multipliée par une durée : c’est une énergie. | A kilowatt-hour is a power multiplied by a time, which is an energy.',
        ],
        [
          'نضاعف التوتر بين مربطي موصل أومي. ماذا يحدث لشدة التيار؟ | On double la tension aux bornes d’un conducteur ohmique. Comment évolue l’intensité ? | The voltage across a resistor is doubled. What happens to the current?',
          [
            'تتضاعف | elle double | it doubles',
            'تنقص إلى النصف | elle baisse de moitié | it halves',
            'لا تتغير | elle ne varie pas | it stays the same',
          ],
          'المقاومة تبقى ثابتة. | La résistance reste constante. | The resistance stays constant.',
          'حسب قانون أوم، تتناسب الشدة مع التوتر. | D’après la loi d’Ohm, l’intensité est proportionnelle à la tension. | By Ohm’s law, current is proportional to voltage.',
        ],
      ],
    ),
    voltage: defineForm([1, 2], (random) => {
      const [resistance, current] = [random.integer(10, 60, 5), random.integer(1, 4) / 10]
      return askValue({
        prompt:
          'ما التوتر الذي يشير إليه الفولطمتر؟ | Quelle tension indique le voltmètre ? | What voltage does the voltmeter show?',
        data: [`R = ${resistance} Ω`, `I = ${current} A`],
        picture: MEASURING_CIRCUIT,
        hint: 'أطبق قانون أوم على الموصل الأومي. | Applique la loi d’Ohm au conducteur ohmique. | Apply Ohm’s law to the resistor.',
        law: 'U = R \\times I',
        expression: `${resistance} × ${current}`,
        value: resistance * current,
        unit: 'V',
        check: `number(unit(${resistance}, "ohm") * unit(${current}, "A"), "V")`,
      })
    }),
    power: defineForm([2, 3], (random) => {
      const [appliance, current] = [random.pick(APPLIANCES), random.integer(8, 20) / 2]
      return askValue({
        prompt: `${appliance} تحت توتر $220 V$، وشدة التيار $${current} A$. ما القدرة المستهلكة؟ | ${appliance} branché sur $220 V$ est traversé par $${current} A$. Quelle est sa puissance ? | ${appliance} on $220 V$ draws $${current} A$. What is its power?`,
        hint: 'القدرة تتناسب مع التوتر ومع الشدة. | La puissance est proportionnelle à la tension et à l’intensité. | Power is proportional to both voltage and current.',
        law: 'P = U \\times I',
        expression: `220 × ${current}`,
        value: 220 * current,
        unit: 'W',
        check: `number(unit(220, "V") * unit(${current}, "A"), "W")`,
      })
    }),
    current: defineForm([3, 4], (random) => {
      const [resistance, current] = [
        random.pick([50, 100, 150, 200, 300]),
        random.integer(20, 80, 10),
      ]
      const voltage = (resistance * current) / 1000
      return askValue({
        prompt:
          'ما شدة التيار في الموصل الأومي، بالوحدة $mA$؟ | Quelle est l’intensité dans le conducteur ohmique, en mA ? | What is the current in the resistor, in mA?',
        data: [`U = ${voltage} V`, `R = ${resistance} Ω`],
        picture: MEASURING_CIRCUIT,
        hint: 'قانون أوم يعطي الشدة بالأمبير. | La loi d’Ohm donne l’intensité en ampères. | Ohm’s law gives the current in amperes.',
        law: 'I = \\frac{U}{R}',
        steps: [`$${voltage} ÷ ${resistance} = ${current / 1000} A$`],
        expression: `${current / 1000} × 1000`,
        value: current,
        unit: 'mA',
        check: `number(unit(${voltage}, "V") / unit(${resistance}, "ohm"), "mA")`,
      })
    }),
    characteristic: defineForm([4, 5], (random) => {
      const [current, voltage] = [random.pick([20, 40, 50]), random.integer(3, 8)]
      return askValue({
        prompt:
          'هذه مميزة موصل أومي. ما مقاومته؟ | Voici la caractéristique d’un conducteur ohmique. Quelle est sa résistance ? | This is the characteristic of a resistor. What is its resistance?',
        picture: drawProportionalGraph(['I (mA)', 'U (V)'], [current, voltage], [10, 1]),
        hint: 'أقرأ إحداثيتي النقطة A وأحول الشدة إلى الأمبير. | Lis les coordonnées de A et convertis l’intensité en ampères. | Read the coordinates of A and convert the current to amperes.',
        law: 'R = \\frac{U}{I}',
        steps: [`$I = ${current} mA = ${current / 1000} A$`],
        expression: `${voltage} ÷ ${current / 1000}`,
        value: (voltage * 1000) / current,
        unit: 'Ω',
        check: `number(unit(${voltage}, "V") / unit(${current}, "mA"), "ohm")`,
      })
    }),
    energy: defineForm([4, 5], (random) => {
      const [appliance, power, minutes] = [
        random.pick(APPLIANCES),
        random.integer(1200, 2400, 400),
        random.pick([15, 30, 45, 90]),
      ]
      return askValue({
        prompt: `${appliance} بقدرة $${power} W$، ومدة التشغيل ${minutes} min. ما الطاقة المستهلكة بالوحدة $Wh$؟ | ${appliance} de $${power} W$ fonctionne ${minutes} min. Quelle énergie consomme-t-il, en Wh ? | ${appliance} rated $${power} W$ runs for ${minutes} min. How much energy does it use, in Wh?`,
        hint: 'للحصول على الواط ساعة أكتب المدة بالساعات. | Pour obtenir des wattheures, écris la durée en heures. | To get watt-hours, write the time in hours.',
        law: 'E = P \\times t',
        steps: [`$${minutes} min = ${minutes / 60} h$`],
        expression: `${power} × ${minutes / 60}`,
        value: (power * minutes) / 60,
        unit: 'Wh',
        check: `number(unit(${power}, "W") * unit(${minutes}, "minute"), "Wh")`,
      })
    }),
    monthlyCost: defineForm([5], (random) => {
      const [power, hours] = [random.integer(500, 2500, 500), random.integer(2, 4)]
      const energy = (power * hours * 30) / 1000
      return askValue({
        prompt: `يشتغل مكيف قدرته $${power} W$ مدة ${hours} h كل يوم. ما كلفة 30 يوما إذا كان ثمن $1 kWh$ هو 1.2 درهم؟ | Un climatiseur de $${power} W$ fonctionne ${hours} h par jour. Que coûtent 30 jours, à 1.2 DH le kWh ? | An air conditioner rated $${power} W$ runs ${hours} h a day. What do 30 days cost, at 1.2 DH per kWh?`,
        hint: 'أحسب طاقة الشهر بالكيلوواط ساعة. | Calcule l’énergie du mois en kilowattheures. | Work out the month’s energy in kilowatt-hours.',
        law: 'E = P \\times t',
        steps: [`$${power / 1000} × ${hours} × 30 = ${energy} kWh$`],
        expression: `${energy} × 1.2`,
        value: energy * 1.2,
        unit: 'DH',
        check: `1.2 * number(unit(${power}, "W") * unit(${hours * 30}, "hour"), "kWh")`,
      })
    }),
  },
})
