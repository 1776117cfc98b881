import { defineForm, defineSkill, type GeneratedItem, sampleCurve, tex } from '../../../generation'
import { askValue, defineQuestions } from '../forms/items'
import { drawCircuit } from '../forms/pictures'

const RC_CIRCUIT = drawCircuit(['battery', 'closedSwitch', 'resistor', 'capacitor'])
const RL_CIRCUIT = drawCircuit(['battery', 'closedSwitch', 'resistor', 'coil'])

/** Draws a charging curve with its asymptote and its tangent at t = 0. `timeConstant` is in ms. */
function drawCharge(voltage: number, timeConstant: number): GeneratedItem['picture'] {
  const end = timeConstant > 3 ? 20 : 10
  return {
    type: 'graph',
    axes: ['t (ms)', 'u (V)'],
    x: [0, end],
    y: [0, voltage + 2],
    steps: [end / 10, 2],
    curves: [sampleCurve((time) => voltage * (1 - Math.exp(-time / timeConstant)), 0, end)],
    points: { o: [0, 0], t: [timeConstant, voltage], a: [0, voltage], b: [end, voltage] },
    dashed: ['ot', 'ab'],
  }
}

export default defineSkill({
  order: 5,
  title: 'الدارات RC وRL وRLC | Circuits RC, RL et RLC | RC, RL and RLC circuits',
  remedial: 'physics_chemistry-10-resistor-networks',
  picture: RC_CIRCUIT,
  explanation:
    'يحمل المكثف الشحنة $q = C × u$. ثابتة الزمن هي $τ = RC$ لثنائي القطب RC، و$τ = L/R$ لثنائي القطب RL. تتذبذب دارة LC مثالية بدور خاص $$T_0 = 2\\pi\\sqrt{LC}$$ | Un condensateur porte la charge $q = C × u$. La constante de temps vaut $τ = RC$ pour un dipôle RC et $τ = L/R$ pour un dipôle RL. Un circuit LC idéal oscille avec la période propre $$T_0 = 2\\pi\\sqrt{LC}$$ | A capacitor holds the charge $q = C × u$. The time constant is $τ = RC$ for an RC circuit and $τ = L/R$ for an RL circuit. An ideal LC circuit oscillates with the natural period $$T_0 = 2\\pi\\sqrt{LC}$$',
  example: '$R = 2 kΩ$\n$C = 5 µF$\n$τ = 2000 × 5 × 10⁻⁶ s = 10 ms$',
  forms: {
    behaviour: defineQuestions(
      [1, 2],
      [
        [
          'اكتمل شحن المكثف. ما شدة التيار في الدارة؟ | Le condensateur est complètement chargé. Que vaut l’intensité ? | The capacitor is fully charged. What is the current?',
          ['$0$', '$E/R$', '$E/(RC)$'],
          'شدة التيار هي مشتقة الشحنة بالنسبة للزمن. | L’intensité est la dérivée de la charge. | Current is the rate of change of the charge.',
          'لم تعد الشحنة تتغير، فيتصرف المكثف كقاطع مفتوح. | La charge ne varie plus : le condensateur agit comme un interrupteur ouvert. | The charge no longer changes, so the capacitor acts as an open switch.',
          RC_CIRCUIT,
        ],
        [
          'ما تأثير الوشيعة عند إغلاق القاطع؟ | Quel est l’effet de la bobine à la fermeture de l’interrupteur ? | What does the coil do when the switch closes?',
          [
            'تؤخر إقامة التيار | elle retarde le courant | it delays the current',
            'تعكس منحى التيار | elle inverse le courant | it reverses the current',
            'تمنع التيار نهائيا | elle bloque le courant pour toujours | it blocks the current for good',
          ],
          'يتعلق توتر الوشيعة بتغير الشدة. | La tension d’une bobine dépend de la variation de l’intensité. | A coil’s voltage depends on how the current changes.',
          'تقاوم الوشيعة تغيرات التيار، فتزداد الشدة تدريجيا. | La bobine s’oppose aux variations du courant : l’intensité croît progressivement. | The coil opposes changes in current, so the current grows gradually.',
          RL_CIRCUIT,
        ],
      ],
    ),
    charge: defineForm([1], (random) => {
      const [capacitance, voltage] = [
        random.pick([2.2, 4.7, 10, 22, 47]),
        random.pick([3, 5, 6, 10, 12]),
      ]
      return askValue({
        prompt:
          'ما شحنة هذا المكثف، بالميكروكولوم؟ | Quelle est la charge de ce condensateur, en microcoulombs ? | What is the charge of this capacitor, in microcoulombs?',
        data: [`C = ${capacitance} µF`, `u = ${voltage} V`],
        hint: 'السعة هي الشحنة المخزونة لكل فولط. | La capacité est la charge stockée par volt. | Capacitance is the charge stored per volt.',
        law: 'q = C \\times u',
        expression: `${capacitance} × ${voltage}`,
        value: capacitance * voltage,
        unit: 'µC',
        check: `number(unit(${capacitance}, "uF") * unit(${voltage}, "V"), "uC")`,
      })
    }),
    rcTimeConstant: defineForm([2, 3], (random) => {
      const [resistance, capacitance] = [
        random.pick([1, 2, 5, 10]),
        random.pick([2.2, 4.7, 10, 22, 47]),
      ]
      return askValue({
        prompt:
          'ما ثابتة زمن هذه الدارة، بالميليثانية؟ | Quelle est la constante de temps de ce circuit, en millisecondes ? | What is the time constant of this circuit, in milliseconds?',
        data: [`R = ${resistance} kΩ`, `C = ${capacitance} µF`],
        picture: RC_CIRCUIT,
        hint: 'جداء الأوم في الفاراد هو الثانية. | Des ohms multipliés par des farads donnent des secondes. | Ohms multiplied by farads give seconds.',
        law: '\\tau = R\\,C',
        steps: ['$1 kΩ × 1 µF = 1 ms$'],
        expression: `${resistance} × ${capacitance}`,
        value: resistance * capacitance,
        unit: 'ms',
        check: `number(unit(${resistance}, "kohm") * unit(${capacitance}, "uF"), "ms")`,
      })
    }),
    rlTimeConstant: defineForm([3, 4], (random) => {
      const [inductance, total, internal] = [
        random.integer(2, 9) / 10,
        random.pick([50, 100, 200]),
        random.pick([10, 20]),
      ]
      return askValue({
        prompt:
          'للوشيعة مقاومة داخلية $r$. ما ثابتة زمن الدارة، بالميليثانية؟ | La bobine a une résistance interne $r$. Quelle est la constante de temps du circuit, en millisecondes ? | The coil has an internal resistance $r$. What is the circuit’s time constant, in milliseconds?',
        data: [`L = ${inductance} H`, `R = ${total - internal} Ω`, `r = ${internal} Ω`],
        picture: RL_CIRCUIT,
        hint: 'أستعمل المقاومة الكلية للدارة. | Utilise la résistance totale du circuit. | Use the total resistance of the circuit.',
        law: '\\tau = \\frac{L}{R + r}',
        steps: [`$${inductance} ÷ ${total} = ${inductance / total} s$`],
        expression: `${inductance / total} × 1000`,
        value: (inductance * 1000) / total,
        unit: 'ms',
        check: `number(unit(${inductance}, "H") / unit(${total - internal} + ${internal}, "ohm"), "ms")`,
      })
    }),
    storedEnergy: defineForm([3, 4], (random) => {
      const [capacitance, voltage] = [
        random.pick([100, 200, 500, 1000]),
        random.pick([4, 6, 10, 12]),
      ]
      return askValue({
        prompt:
          'ما الطاقة المخزونة في المكثف، بالميليجول؟ | Quelle énergie le condensateur stocke-t-il, en millijoules ? | How much energy does the capacitor store, in millijoules?',
        data: [`C = ${capacitance} µF`, `u = ${voltage} V`],
        hint: 'تتناسب الطاقة مع مربع التوتر. أنتبه إلى الوحدات. | L’énergie est proportionnelle au carré de la tension. Attention aux unités. | Energy is proportional to the square of the voltage. Mind the units.',
        law: 'E_e = \\frac{1}{2} C u^2',
        steps: [`$C = ${capacitance / 1000} mF$`],
        expression: `0.5 × ${capacitance / 1000} × ${voltage}²`,
        value: (capacitance * voltage ** 2) / 2000,
        unit: 'mJ',
        check: `number(unit(${capacitance}, "uF") * unit(${voltage}, "V")^2 / 2, "mJ")`,
      })
    }),
    capacitanceFromGraph: defineForm([4, 5], (random) => {
      const [voltage, timeConstant, resistance] = [
        random.pick([6, 10, 12]),
        random.pick([1, 2, 4]),
        random.pick([100, 200, 500]),
      ]
      return askValue({
        prompt: `يشحن مكثف عبر مقاومة $${resistance} Ω$. نرى المنحنى ومماسه عند الأصل. ما سعة المكثف بالميكروفاراد؟ | Un condensateur se charge à travers $${resistance} Ω$. Voici sa tension et la tangente à l’origine. Quelle est sa capacité, en µF ? | A capacitor charges through $${resistance} Ω$. Its voltage is shown with the tangent at the origin. What is its capacitance, in µF?`,
        picture: drawCharge(voltage, timeConstant),
        hint: 'يقطع المماس المقارب عند اللحظة $t = τ$. | La tangente coupe l’asymptote à l’instant $t = τ$. | The tangent meets the asymptote at $t = τ$.',
        law: 'C = \\frac{\\tau}{R}',
        steps: [`$τ = ${timeConstant} ms = ${timeConstant * 1000} µs$`],
        expression: `${timeConstant * 1000} ÷ ${resistance}`,
        value: (timeConstant * 1000) / resistance,
        unit: 'µF',
        check: `number(unit(${timeConstant}, "ms") / unit(${resistance}, "ohm"), "uF")`,
      })
    }),
    inductanceFromPeriod: defineForm([5], (random) => {
      const [period, capacitance] = [random.pick([2, 4, 8]), random.pick([1, 2, 4, 5, 10])]
      return askValue({
        prompt: `هذا توتر مكثف سعته $${capacitance} µF$ في دارة LC مثالية. ما معامل تحريض الوشيعة؟ نأخذ $π² = 10$. | Voici la tension d’un condensateur de $${capacitance} µF$ dans un circuit LC idéal. Quelle est l’inductance de la bobine ? Prends $π² = 10$. | This is the voltage of a $${capacitance} µF$ capacitor in an ideal LC circuit. What is the coil’s inductance? Take $π² = 10$.`,
        picture: {
          type: 'graph',
          axes: ['t (ms)', 'u (V)'],
          x: [0, period * 2.5],
          y: [-8, 8],
          steps: [period / 4, 2],
          curves: [
            sampleCurve((time) => 6 * Math.cos((2 * Math.PI * time) / period), 0, 2 * period),
          ],
        },
        hint: 'أقرأ الدور الخاص، ثم أحسب مربع تعبيره. | Lis la période propre, puis élève son expression au carré. | Read the natural period, then square its formula.',
        law: 'L = \\frac{T_0^2}{4\\pi^2 C}',
        steps: [`$T₀ = ${period} ms$`, '$(1 ms)² ÷ 1 µF = 1 H$'],
        expression: `${period}² ÷ (40 × ${capacitance})`,
        value: period ** 2 / (40 * capacitance),
        unit: 'H',
        check: `2 * sqrt(10 * option * ${capacitance}e-6) * 1000 == ${period}`,
      })
    }),
    reasoning: defineQuestions(
      [5],
      [
        [
          'يشحن مكثف عبر مقاومة تحت توتر $E$. أي معادلة يحققها توتره $u$؟ | Un condensateur se charge à travers une résistance sous la tension $E$. Quelle équation vérifie sa tension $u$ ? | A capacitor charges through a resistor from a voltage $E$. Which equation does its voltage $u$ obey?',
          [
            tex('RC\\,\\frac{du}{dt} + u = E'),
            tex('\\frac{du}{dt} + RC\\,u = E'),
            tex('RC\\,\\frac{du}{dt} - u = E'),
          ],
          'أطبق قانون إضافية التوترات، وأعبر عن الشدة بدلالة $u$. | Applique l’additivité des tensions, et exprime l’intensité avec $u$. | Add the voltages round the loop, and express the current with $u$.',
          `${tex('R\\,i + u = E')}\n${tex('i = C\\,\\frac{du}{dt}')}`,
          RC_CIRCUIT,
        ],
        [
          'لماذا يتناقص وسع التذبذبات الحرة في دارة RLC؟ | Pourquoi l’amplitude des oscillations libres d’un circuit RLC diminue-t-elle ? | Why do the free oscillations of an RLC circuit die away?',
          [
            'المقاومة تبدد الطاقة | la résistance dissipe l’énergie | the resistance dissipates energy',
            'السعة تنقص مع الزمن | la capacité baisse avec le temps | the capacitance falls over time',
            'الوشيعة تحتفظ بالشحنة | la bobine retient la charge | the coil holds on to the charge',
          ],
          'أقارن مع دارة LC مثالية. | Compare avec un circuit LC idéal. | Compare it with an ideal LC circuit.',
          'يتبادل المكثف والوشيعة الطاقة، ويضيع جزء منها بمفعول جول في كل تبادل. | Le condensateur et la bobine échangent l’énergie, et l’effet Joule en dissipe une part à chaque échange. | The capacitor and the coil exchange energy, and Joule heating removes some at each exchange.',
        ],
      ],
    ),
  },
})
