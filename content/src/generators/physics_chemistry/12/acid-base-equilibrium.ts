import { defineForm, defineSkill, sampleCurve, tex } from '../../../generation'
import { appendData, askValue, defineQuestions } from '../forms/items'

/** `pKa` values are at 25 °C. */
const COUPLES = [
  { acid: 'CH₃COOH', base: 'CH₃COO⁻', pKa: 4.8 },
  { acid: 'HCOOH', base: 'HCOO⁻', pKa: 3.8 },
  { acid: 'C₆H₅COOH', base: 'C₆H₅COO⁻', pKa: 4.2 },
  { acid: 'NH₄⁺', base: 'NH₃', pKa: 9.2 },
  { acid: 'HClO', base: 'ClO⁻', pKa: 7.5 },
]

function formatPower(exponent: number): string {
  return tex(`10^{${exponent}}`)
}

export default defineSkill({
  order: 4,
  title:
    'التوازن والتفاعلات حمض-قاعدة | Équilibre et réactions acide-base | Equilibrium and acid-base reactions',
  remedial: 'physics_chemistry-11-acid-base-redox-and-titration',
  picture: 'test-tube',
  explanation:
    'في محلول مائي $pH = -log[H₃O⁺]$. يكون التحول محدودا إذا كانت نسبة التقدم النهائي $τ$ أصغر من 1. بالنسبة لمزدوجة حمض-قاعدة: $$pH = pK_A + \\log\\frac{[A^-]}{[AH]}$$ | En solution aqueuse, $pH = -log[H₃O⁺]$. Une transformation est limitée si son taux d’avancement final $τ$ est inférieur à 1. Pour un couple acide-base : $$pH = pK_A + \\log\\frac{[A^-]}{[AH]}$$ | In aqueous solution, $pH = -log[H₃O⁺]$. A reaction is incomplete if its final extent ratio $τ$ is below 1. For an acid-base pair: $$pH = pK_A + \\log\\frac{[A^-]}{[AH]}$$',
  example:
    'حمض تركيزه $0.1 mol/L$ وله $pH = 3$: $τ = 0.001 ÷ 0.1 = 0.01$، فالتحول محدود. | Un acide à $0.1 mol/L$ a un $pH = 3$ : $τ = 0.001 ÷ 0.1 = 0.01$, la transformation est limitée. | A $0.1 mol/L$ acid has $pH = 3$: $τ = 0.001 ÷ 0.1 = 0.01$, so the reaction is incomplete.',
  forms: {
    oxoniumConcentration: defineForm([1], (random) => {
      const pH = random.pick([2, 3, 4, 5, 6, 8, 9, 10])
      return {
        prompt: `محلول له $pH = ${pH}$. ما تركيز أيونات $H₃O⁺$ بالوحدة $mol/L$؟ | Une solution a un $pH = ${pH}$. Quelle est sa concentration en ions $H₃O⁺$, en mol/L ? | A solution has $pH = ${pH}$. What is its $H₃O⁺$ concentration, in mol/L?`,
        answer: formatPower(-pH),
        distractors: [pH, pH - 14, -pH - 1].map(formatPower),
        hint: 'أعكس اللوغاريتم العشري مع مراعاة الإشارة. | Inverse le logarithme décimal, en tenant compte du signe. | Undo the base-10 logarithm, and mind the sign.',
        explanation: tex(`[H_3O^+] = 10^{-pH} = 10^{-${pH}}`),
        check: `-log10(option) == ${pH}`,
      }
    }),
    predominance: defineForm([1, 2], (random) => {
      const [{ acid, base, pKa }, pH] = [random.pick(COUPLES), random.integer(2, 12)]
      if (Math.abs(pH - pKa) < 1) return undefined
      const [answer, other] = pH < pKa ? [acid, base] : [base, acid]
      return {
        prompt: appendData(
          `أي نوع من المزدوجة $${acid}/${base}$ هو المهيمن؟ | Quelle espèce du couple $${acid}/${base}$ prédomine ? | Which species of the pair $${acid}/${base}$ predominates?`,
          [`pKa = ${pKa}`, `pH = ${pH}`],
        ),
        answer: `$${answer}$`,
        distractors: [`$${other}$`, 'لا يهيمن أي منهما | aucune | neither'],
        hint: 'كلما صغر pH كثرت البروتونات في المحلول. | Plus le pH est bas, plus la solution est riche en protons. | The lower the pH, the more protons the solution holds.',
        explanation:
          pH < pKa
            ? `بما أن $${pH} < ${pKa}$، يهيمن الحمض. | Comme $${pH} < ${pKa}$, la forme acide prédomine. | Since $${pH} < ${pKa}$, the acid form predominates.`
            : `بما أن $${pH} > ${pKa}$، تهيمن القاعدة. | Comme $${pH} > ${pKa}$, la forme basique prédomine. | Since $${pH} > ${pKa}$, the base form predominates.`,
      }
    }),
    hydroxide: defineForm([2, 3], (random) => {
      const exponent = random.pick([2, 3, 4, 5, 6, 9, 10, 11])
      const concentration = tex(`[HO^-] = 10^{-${exponent}}\\ \\mathrm{mol/L}`)
      return askValue({
        prompt: `ما قيمة pH محلول فيه ${concentration}؟ | Quel est le pH d’une solution où ${concentration} ? | What is the pH of a solution in which ${concentration}?`,
        data: ['Ke = 10⁻¹⁴'],
        hint: 'الجداء الأيوني للماء يعطي تركيز $H₃O⁺$. | Le produit ionique de l’eau donne la concentration en $H₃O⁺$. | The ionic product of water gives the $H₃O⁺$ concentration.',
        law: 'pH = 14 + \\log[HO^-]',
        expression: `14 - ${exponent}`,
        value: 14 - exponent,
        check: `-log10(1e-14 / 1e-${exponent})`,
      })
    }),
    distribution: defineForm([3, 4], (random) => {
      const pKa = random.pick([3, 4, 5, 6, 7, 8, 9, 10])
      const getAcidPercentage = (pH: number) => 100 / (1 + 10 ** (pH - pKa))
      return {
        prompt:
          'هذا مخطط توزيع نوعي مزدوجة حمض-قاعدة. ما قيمة $pKa$ للمزدوجة؟ | Voici le diagramme de distribution d’un couple acide-base. Quel est son $pKa$ ? | This is the distribution diagram of an acid-base pair. What is its $pKa$?',
        picture: {
          type: 'graph',
          axes: ['pH', '%'],
          x: [0, 13],
          y: [0, 100],
          steps: [1, 25],
          curves: [
            sampleCurve(getAcidPercentage, 0, 13),
            sampleCurve((pH) => 100 - getAcidPercentage(pH), 0, 13),
          ],
        },
        number: pKa,
        hint: 'متى ينعدم اللوغاريتم في العلاقة بين pH وثابتة الحمضية؟ | Quand le logarithme s’annule-t-il dans la relation entre pH et pKa ? | When is the logarithm zero in the relation between pH and pKa?',
        explanation: `عند تقاطع المنحنيين يتساوى التركيزان، إذن $pKa = pH = ${pKa}$. | Au croisement, les deux concentrations sont égales, donc $pKa = pH = ${pKa}$. | Where the curves cross, the two concentrations are equal, so $pKa = pH = ${pKa}$.`,
      }
    }),
    extentRatio: defineForm([4, 5], (random) => {
      const [pH, percentage] = [random.pick([3, 4]), random.pick([1, 2, 4, 5, 10, 20])]
      const oxonium = 1 / 10 ** pH
      const concentration = (oxonium * 100) / percentage
      return askValue({
        prompt:
          'نذيب حمضا $AH$ في الماء. ما نسبة التقدم النهائي لتفاعله مع الماء، بالنسبة المئوية؟ | On dissout un acide $AH$ dans l’eau. Quel est le taux d’avancement final de sa réaction avec l’eau, en % ? | An acid $AH$ is dissolved in water. What percentage of it has reacted with water at equilibrium?',
        data: [`C = ${concentration} mol/L`, `pH = ${pH}`],
        hint: 'كل جزيئة تتفاعل تعطي أيون $H₃O⁺$ واحدا. | Chaque molécule qui réagit donne un ion $H₃O⁺$. | Each molecule that reacts gives one $H₃O⁺$ ion.',
        law: '\\tau = \\frac{10^{-pH}}{C}',
        expression: `${oxonium} ÷ ${concentration} × 100`,
        value: percentage,
        unit: '%',
        check: `-log10(option / 100 * ${concentration}) == ${pH}`,
      })
    }),
    bufferPh: defineForm([4, 5], (random) => {
      const [{ acid, base, pKa }, exponent] = [random.pick(COUPLES), random.pick([-1, 1])]
      const [baseConcentration, acidConcentration] = exponent > 0 ? [0.2, 0.02] : [0.02, 0.2]
      return askValue({
        prompt:
          'ما قيمة pH هذا المحلول عند التوازن؟ | Quel est le pH de cette solution à l’équilibre ? | What is the pH of this solution at equilibrium?',
        data: [
          `[${acid}] = ${acidConcentration} mol/L`,
          `[${base}] = ${baseConcentration} mol/L`,
          `pKa = ${pKa}`,
        ],
        hint: 'أحسب خارج تركيز القاعدة على تركيز الحمض. | Calcule le rapport de la concentration de la base à celle de l’acide. | Find the ratio of the base’s concentration to the acid’s.',
        law: 'pH = pK_A + \\log\\frac{[A^-]}{[AH]}',
        steps: [`$[${base}] ÷ [${acid}] = ${baseConcentration / acidConcentration}$`],
        expression: `${pKa} + (${exponent})`,
        value: pKa + exponent,
        check: `-log10(10^(-${pKa}) * ${acidConcentration} / ${baseConcentration})`,
      })
    }),
    equilibriumConstant: defineForm([5], (random) => {
      const [first, second] = random.sample(COUPLES, 2)
      const exponent = Number((second.pKa - first.pKa).toFixed(1))
      const sum = Number((second.pKa + first.pKa).toFixed(1))
      return {
        prompt: appendData(
          `ما ثابتة توازن تفاعل $${first.acid}$ مع $${second.base}$؟ | Quelle est la constante d’équilibre de la réaction de $${first.acid}$ avec $${second.base}$ ? | What is the equilibrium constant for the reaction of $${first.acid}$ with $${second.base}$?`,
          [first, second].map(({ acid, base, pKa }) => `pKa(${acid}/${base}) = ${pKa}`),
        ),
        answer: formatPower(exponent),
        distractors: [-exponent, -sum, sum].map(formatPower),
        hint: 'ثابتة حمضية الحمض المتفاعل توجد في البسط. | La constante d’acidité de l’acide qui réagit est au numérateur. | The acidity constant of the reacting acid is in the numerator.',
        explanation: `${tex('K = \\frac{K_{A1}}{K_{A2}} = 10^{pK_{A2} - pK_{A1}}')}\n$${second.pKa} - ${first.pKa} = ${exponent}$`,
        check: `10^(-${first.pKa}) / 10^(-${second.pKa})`,
      }
    }),
    reasoning: defineQuestions(
      [3, 5],
      [
        [
          'نخفف محلول حمض ضعيف عند درجة حرارة ثابتة. ماذا يحدث لثابتة الحمضية؟ | On dilue un acide faible à température constante. Comment évolue la constante d’acidité ? | A weak acid is diluted at constant temperature. What happens to the acidity constant?',
          [
            'لا تتغير | elle ne varie pas | it stays the same',
            'تزداد | elle augmente | it increases',
            'تنقص | elle diminue | it decreases',
          ],
          'بأي عامل تتعلق ثابتة التوازن؟ | De quel facteur dépend une constante d’équilibre ? | What does an equilibrium constant depend on?',
          'لا تتعلق الثابتة إلا بدرجة الحرارة، أما نسبة التقدم النهائي فتزداد بالتخفيف. | Elle ne dépend que de la température ; c’est le taux d’avancement final qui augmente. | It depends only on temperature; what rises is the fraction that reacts.',
        ],
        [
          'خارج التفاعل البدئي أصغر من ثابتة التوازن. كيف تتطور المجموعة؟ | Le quotient de réaction initial est inférieur à la constante d’équilibre. Comment évolue le système ? | The initial reaction quotient is below the equilibrium constant. How does the system change?',
          [
            'في المنحى المباشر | dans le sens direct | in the forward direction',
            'في المنحى المعاكس | dans le sens inverse | in the reverse direction',
            'تبقى على حالها | il n’évolue pas | it does not change',
          ],
          'النواتج توجد في بسط خارج التفاعل. | Les produits sont au numérateur du quotient. | The products are in the numerator of the quotient.',
          'يجب أن يزداد الخارج ليبلغ الثابتة، فتتكون النواتج. | Le quotient doit croître jusqu’à la constante : des produits se forment. | The quotient must rise to the constant, so products form.',
        ],
      ],
    ),
  },
})
