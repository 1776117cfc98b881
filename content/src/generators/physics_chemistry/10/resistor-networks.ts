import { defineForm, defineSkill, sumValues } from '../../../generation'
import { askValue, defineQuestions } from '../forms/items'
import { drawCircuit } from '../forms/pictures'

/** Pairs in ohms whose parallel resistance is an integer. */
const PARALLEL_PAIRS = [
  [30, 60],
  [20, 30],
  [40, 60],
  [20, 80],
  [100, 100],
  [100, 150],
  [120, 60],
  [200, 300],
  [50, 200],
  [40, 120],
] as const
const PARALLEL_LAW = 'R_e = \\frac{R_1 R_2}{R_1 + R_2}'
const SERIES_CIRCUIT = drawCircuit(['battery'], ['resistor', 'resistor'])
const PARALLEL_CIRCUIT = drawCircuit(['battery'], ['resistor'], ['resistor'])
const EQUIVALENT_PROMPT =
  'ما المقاومة المكافئة لهذا التجميع؟ | Quelle est la résistance équivalente de cette association ? | What is the equivalent resistance of this network?'

function formatResistances(resistances: readonly number[]): string[] {
  return resistances.map((resistance, index) => `R${'₁₂₃'.charAt(index)} = ${resistance} Ω`)
}

export default defineSkill({
  order: 6,
  title:
    'التيار وتجميع الموصلات الأومية | Courant et associations de résistances | Current and resistor networks',
  remedial: 'physics_chemistry-9-ohms-law-and-power',
  picture: PARALLEL_CIRCUIT,
  explanation:
    'شدة التيار هي كمية الكهرباء التي تمر في الثانية. على التوالي نجمع المقاومات، وعلى التوازي نجمع مقلوباتها: $$\\frac{1}{R_e} = \\frac{1}{R_1} + \\frac{1}{R_2}$$ | L’intensité est la quantité d’électricité qui passe par seconde. En série, on additionne les résistances ; en dérivation, leurs inverses : $$\\frac{1}{R_e} = \\frac{1}{R_1} + \\frac{1}{R_2}$$ | Current is the charge that passes each second. In series, resistances add up; in parallel, their reciprocals do: $$\\frac{1}{R_e} = \\frac{1}{R_1} + \\frac{1}{R_2}$$',
  example:
    'مقاومتان $30 Ω$ و$60 Ω$ على التوازي تكافئان $30 × 60 ÷ 90 = 20 Ω$. | $30 Ω$ et $60 Ω$ en dérivation équivalent à $30 × 60 ÷ 90 = 20 Ω$. | $30 Ω$ and $60 Ω$ in parallel are equivalent to $30 × 60 ÷ 90 = 20 Ω$.',
  forms: {
    concepts: defineQuestions(
      [1, 2],
      [
        [
          'ما حملة الشحنة في سلك من النحاس؟ | Quels sont les porteurs de charge dans un fil de cuivre ? | What carries the charge in a copper wire?',
          [
            'الإلكترونات | les électrons | electrons',
            'الأيونات | les ions | ions',
            'البروتونات | les protons | protons',
          ],
          'في الفلز تبقى النوى في مواضعها. | Dans un métal, les noyaux restent en place. | In a metal, the nuclei stay where they are.',
          'تنتقل الإلكترونات الحرة في الفلزات، والأيونات في المحاليل. | Les électrons libres circulent dans les métaux, et les ions dans les solutions. | Free electrons move in metals, and ions move in solutions.',
        ],
        [
          'نضيف موصلا أوميا على التوازي مع آخر. ماذا يحدث للمقاومة المكافئة؟ | On ajoute un conducteur ohmique en dérivation sur un autre. Comment évolue la résistance équivalente ? | A resistor is added in parallel with another. What happens to the equivalent resistance?',
          [
            'تنقص | elle diminue | it decreases',
            'تزداد | elle augmente | it increases',
            'لا تتغير | elle ne varie pas | it stays the same',
          ],
          'صار للتيار مسار إضافي. | Le courant a un chemin de plus. | The current has one more path.',
          'تزداد الشدة الكلية تحت التوتر نفسه، فتنقص المقاومة المكافئة. | Sous la même tension, l’intensité totale augmente : la résistance équivalente diminue. | At the same voltage the total current rises, so the equivalent resistance falls.',
        ],
      ],
    ),
    series: defineForm([1], (random) => {
      const resistances = random.sample([22, 33, 47, 68, 100, 150, 220], random.integer(2, 3))
      return askValue({
        prompt: EQUIVALENT_PROMPT,
        data: formatResistances(resistances),
        picture: drawCircuit(
          ['battery'],
          resistances.map(() => 'resistor'),
        ),
        hint: 'يعبر التيار نفسه الموصلات واحدا بعد الآخر. | Le même courant traverse les conducteurs l’un après l’autre. | The same current passes through the resistors one after another.',
        steps: [
          'على التوالي نجمع المقاومات. | En série, les résistances s’additionnent. | In series, resistances add up.',
        ],
        expression: resistances.join(' + '),
        value: sumValues(resistances),
        unit: 'Ω',
        check: `sum([${resistances.join(', ')}])`,
      })
    }),
    charge: defineForm([2, 3], (random) => {
      const [current, minutes] = [random.integer(1, 9) / 10, random.integer(2, 10)]
      return askValue({
        prompt: `يمر تيار مستمر شدته $${current} A$ مدة ${minutes} min. ما كمية الكهرباء التي مرت؟ | Un courant continu de $${current} A$ circule pendant ${minutes} min. Quelle quantité d’électricité est passée ? | A steady current of $${current} A$ flows for ${minutes} min. How much charge has passed?`,
        hint: 'الأمبير هو كولوم واحد في الثانية. | Un ampère, c’est un coulomb par seconde. | One ampere is one coulomb per second.',
        law: 'Q = I \\times \\Delta t',
        steps: [`$${minutes} min = ${minutes * 60} s$`],
        expression: `${current} × ${minutes * 60}`,
        value: current * minutes * 60,
        unit: 'C',
        check: `number(unit(${current}, "A") * unit(${minutes}, "minute"), "C")`,
      })
    }),
    parallel: defineForm([2, 3], (random) => {
      const [first, second] = random.pick(PARALLEL_PAIRS)
      return askValue({
        prompt: EQUIVALENT_PROMPT,
        data: formatResistances([first, second]),
        picture: PARALLEL_CIRCUIT,
        hint: 'أجمع مقلوبي المقاومتين، ثم آخذ مقلوب المجموع. | Additionne les inverses, puis prends l’inverse de la somme. | Add the reciprocals, then take the reciprocal of the sum.',
        law: PARALLEL_LAW,
        expression: `${first} × ${second} ÷ ${first + second}`,
        value: (first * second) / (first + second),
        unit: 'Ω',
        check: `1 / (1 / ${first} + 1 / ${second})`,
      })
    }),
    voltageDivider: defineForm([4, 5], (random) => {
      const [[first, second], voltage] = [random.pick(PARALLEL_PAIRS), random.pick([6, 9, 12, 15])]
      return askValue({
        prompt:
          'يطبق المولد التوتر $U$. ما التوتر بين مربطي $R₂$؟ | Le générateur impose la tension $U$. Quelle est la tension aux bornes de $R₂$ ? | The source applies the voltage $U$. What is the voltage across $R₂$?',
        data: [`U = ${voltage} V`, ...formatResistances([first, second])],
        picture: SERIES_CIRCUIT,
        hint: 'على التوالي يتوزع التوتر بالتناسب مع المقاومات. | En série, la tension se partage proportionnellement aux résistances. | In series, the voltage is shared in proportion to the resistances.',
        law: 'U_2 = U\\,\\frac{R_2}{R_1 + R_2}',
        expression: `${voltage} × ${second} ÷ ${first + second}`,
        value: (voltage * second) / (first + second),
        unit: 'V',
        check: `option / ${second} == (${voltage} - option) / ${first}`,
      })
    }),
    totalCurrent: defineForm([4, 5], (random) => {
      const [[first, second], voltage] = [random.pick(PARALLEL_PAIRS), random.pick([6, 12])]
      const equivalent = (first * second) / (first + second)
      return askValue({
        prompt:
          'ما شدة التيار الذي يعطيه المولد؟ | Quelle intensité le générateur débite-t-il ? | What current does the source supply?',
        data: [`U = ${voltage} V`, ...formatResistances([first, second])],
        picture: PARALLEL_CIRCUIT,
        hint: 'أعوض الموصلين بموصل مكافئ، ثم أطبق قانون أوم. | Remplace les deux conducteurs par leur équivalent, puis applique la loi d’Ohm. | Replace the two resistors with their equivalent, then apply Ohm’s law.',
        law: 'I = \\frac{U}{R_e}',
        steps: [`$${first} × ${second} ÷ ${first + second} = ${equivalent} Ω$`],
        expression: `${voltage} ÷ ${equivalent}`,
        value: voltage / equivalent,
        unit: 'A',
        check: `${voltage} / ${first} + ${voltage} / ${second}`,
      })
    }),
    mixedNetwork: defineForm([5], (random) => {
      const [branch, third] = random.pick(PARALLEL_PAIRS)
      const first = random.integer(5, branch - 5, 5)
      return askValue({
        prompt:
          '$R₁$ و$R₂$ في الفرع نفسه، و$R₃$ في الفرع الآخر. ما المقاومة المكافئة؟ | $R₁$ et $R₂$ sont dans la même branche, $R₃$ dans l’autre. Quelle est la résistance équivalente ? | $R₁$ and $R₂$ share one branch, and $R₃$ is in the other. What is the equivalent resistance?',
        data: formatResistances([first, branch - first, third]),
        picture: drawCircuit(['battery'], ['resistor', 'resistor'], ['resistor']),
        hint: 'أبدأ بالموصلين المركبين على التوالي. | Commence par les deux conducteurs en série. | Start with the two resistors in series.',
        law: 'R_e = \\frac{(R_1 + R_2)\\,R_3}{R_1 + R_2 + R_3}',
        steps: [`$${first} + ${branch - first} = ${branch} Ω$`],
        expression: `${branch} × ${third} ÷ ${branch + third}`,
        value: (branch * third) / (branch + third),
        unit: 'Ω',
        check: `1 / (1 / (${first} + ${branch - first}) + 1 / ${third})`,
      })
    }),
  },
})
