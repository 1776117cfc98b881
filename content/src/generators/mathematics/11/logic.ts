import { formatPolynomial } from '../../../generation'
import { createSolutionCheck } from '../forms/secondary-checks'
import { drawSigned } from '../forms/secondary-draws'
import {
  formatFactor,
  formatLinear,
  formatSigned,
  substituteValue,
} from '../forms/secondary-notation'
import { joinAlternatives, joinFormulas, suggestSubstitution } from '../forms/secondary-prompts'
import { defineQuestion, defineSecondarySkill } from '../forms/secondary-skill'

const RELATIONS = [
  { sign: '>', negation: '≤', reverse: '<' },
  { sign: '<', negation: '≥', reverse: '>' },
  { sign: '≥', negation: '<', reverse: '≤' },
  { sign: '≤', negation: '>', reverse: '≥' },
]
const ASK_NEGATION =
  'ما نفي هذه العبارة؟ | Quelle est la négation de cette proposition ? | What is the negation of this statement?'
const ASK_TRUE =
  'أي هذه العبارات صحيحة؟ | Quelle proposition est vraie ? | Which statement is true?'

function describeNegation(statement: string, negation: string): string {
  return `نفي $${statement}$ هو $${negation}$. | La négation de $${statement}$ est $${negation}$. | The negation of $${statement}$ is $${negation}$.`
}

export default defineSecondarySkill({
  order: 1,
  title: 'مبادئ في المنطق | Notions de logique | Logic',
  remedial: 'mathematics-10-sets-and-order',
  explanation:
    'العبارة إما صحيحة وإما خاطئة. عند النفي نبادل بين $∀$ و $∃$، وبين «و» و«أو». يكفي مثال مضاد واحد لإثبات خطأ عبارة كونية. | Une proposition est vraie ou fausse. La négation échange $∀$ et $∃$, ainsi que « et » et « ou ». Un seul contre-exemple réfute une proposition universelle. | A statement is true or false. Negation swaps $∀$ with $∃$, and “and” with “or”. One counterexample disproves a universal statement.',
  example: describeNegation('(∀x ∈ ℝ)\\ x > 2', '(∃x ∈ ℝ)\\ x ≤ 2'),
  forms: {
    negation: defineQuestion([1], (random) => {
      const [{ sign, negation, reverse }, a] = [random.pick(RELATIONS), random.integer(-9, 9)]
      return {
        prompt: [ASK_NEGATION, `x ${sign} ${a}`],
        answer: `x ${negation} ${a}`,
        distractors: [`x ${reverse} ${a}`, `x ≠ ${a}`, `x = ${a}`],
        hint: `هل العبارة صحيحة من أجل $x = ${a}$؟ لنفيها قيمة الحقيقة المعاكسة. | La proposition est-elle vraie pour $x = ${a}$ ? Sa négation a la valeur contraire. | Is the statement true for $x = ${a}$? Its negation has the opposite truth value.`,
        explanation: [
          describeNegation(`x ${sign} ${a}`, `x ${negation} ${a}`),
          'كل عدد يحقق واحدة فقط من العبارتين. | Chaque réel vérifie exactement l’une des deux. | Every real number satisfies exactly one of the two.',
        ],
      }
    }),
    connective: defineQuestion([1, 2], (random) => {
      const [a, b] = random.integers(2, 3, 9)
      const [truth, falsehood] = [`${a}^2 = ${a * a}`, `${b}^2 = ${2 * b}`]
      return {
        prompt: ASK_TRUE,
        answer: random.pick([
          joinAlternatives(falsehood, truth),
          joinAlternatives(truth, falsehood),
          joinFormulas(truth, `${b}^2 ≠ ${2 * b}`),
        ]),
        distractors: [
          joinFormulas(truth, falsehood),
          joinAlternatives(`${a}^2 ≠ ${a * a}`, falsehood),
        ],
        hint: `أحسب $${a}^2$ و $${b}^2$، ثم أنتبه إلى الرابط. | Calcule $${a}^2$ et $${b}^2$, puis regarde le connecteur. | Work out $${a}^2$ and $${b}^2$, then look at the connective.`,
        explanation: [
          joinFormulas(truth, `${b}^2 = ${b * b}`),
          'العطف يتطلب صحة العبارتين، والفصل تكفيه واحدة. | « Et » exige deux propositions vraies ; pour « ou », une seule suffit. | “And” needs both parts to be true; “or” needs only one.',
        ],
      }
    }),
    counterexample: defineQuestion([1, 2, 4], (random, difficulty) => {
      const a = random.integer(2, 12)
      const [left, right, value] =
        difficulty === 1
          ? [`${formatFactor(a)}^2`, '0', a]
          : difficulty === 2
            ? [`x^2 + ${a * a}`, `${2 * a}x`, a]
            : [`x^2 + ${2 * a}x`, `${-a * a}`, -a]
      return {
        prompt: [
          'أجد مثالا مضادا لهذه العبارة: | Trouve un contre-exemple à cette proposition : | Find a counterexample to this statement:',
          `(∀x ∈ ℝ)\\ ${left} > ${right}`,
        ],
        number: value,
        distractors: [-value, 0, a + 1],
        check: createSolutionCheck(`${left} = ${right}`),
        hint: `متى يكون $${left} = ${right}$؟ | Quand a-t-on $${left} = ${right}$ ? | When is $${left} = ${right}$?`,
        explanation: [
          `من أجل $x = ${value}$ يتساوى الطرفان، فالمتفاوتة القطعية خاطئة. | Pour $x = ${value}$, les deux membres sont égaux : l’inégalité stricte est fausse. | For $x = ${value}$ both sides are equal, so the strict inequality fails.`,
          `${substituteValue(left, value)} = ${substituteValue(right, value)}`,
        ],
      }
    }),
    deMorgan: defineQuestion([2, 3], (random) => {
      const [{ sign, negation, reverse }, [a, b]] = [
        random.pick(RELATIONS),
        drawSigned(random, 2, 9),
      ]
      const [join, joinDual] = random.sample([joinFormulas, joinAlternatives], 2)
      return {
        prompt: [ASK_NEGATION, join(`x ${sign} ${a}`, `y = ${b}`)],
        answer: joinDual(`x ${negation} ${a}`, `y ≠ ${b}`),
        distractors: [
          join(`x ${negation} ${a}`, `y ≠ ${b}`),
          joinDual(`x ${reverse} ${a}`, `y ≠ ${b}`),
          join(`x ${reverse} ${a}`, `y ≠ ${b}`),
        ],
        hint: `أنفي $x ${sign} ${a}$ ثم $y = ${b}$، ولا أنسى الرابط. | Nie $x ${sign} ${a}$, puis $y = ${b}$, sans oublier le connecteur. | Negate $x ${sign} ${a}$, then $y = ${b}$, and mind the connective.`,
        explanation: [
          describeNegation(`x ${sign} ${a}`, `x ${negation} ${a}`),
          describeNegation(`y = ${b}`, `y ≠ ${b}`),
          'نبادل بين «و» و«أو» حسب قانوني مورغان. | Les lois de De Morgan échangent « et » et « ou ». | De Morgan’s laws swap “and” with “or”.',
        ],
      }
    }),
    quantifier: defineQuestion([3, 5], (random) => {
      const [{ sign, negation, reverse }, [a, b]] = [
        random.pick(RELATIONS),
        drawSigned(random, 2, 7),
      ]
      const [quantifier, dual] = random.sample(['∀', '∃'], 2)
      const left = formatPolynomial([1, a, 0])
      const formatStatement = (symbol: string, relation: string) =>
        `(${symbol}x ∈ ℝ)\\ ${left} ${relation} ${b}`
      return {
        prompt: [ASK_NEGATION, formatStatement(quantifier, sign)],
        answer: formatStatement(dual, negation),
        distractors: [
          formatStatement(quantifier, negation),
          formatStatement(dual, reverse),
          formatStatement(quantifier, reverse),
        ],
        hint: `يتغير المكمم $${quantifier}$ والرمز $${sign}$ معا. | Le quantificateur $${quantifier}$ et le signe $${sign}$ changent tous les deux. | Both the quantifier $${quantifier}$ and the sign $${sign}$ change.`,
        explanation: [
          `المكمم $${quantifier}$ يصير $${dual}$. | $${quantifier}$ devient $${dual}$. | $${quantifier}$ becomes $${dual}$.`,
          describeNegation(`${left} ${sign} ${b}`, `${left} ${negation} ${b}`),
        ],
      }
    }),
    contrapositive: defineQuestion([3, 4, 5], (random) => {
      const [a, k, b] = random.integers(3, 2, 9)
      const [p, q, notP, notQ] = [
        `x > ${a}`,
        `${k}x + ${b} > ${k * a}`,
        `x ≤ ${a}`,
        `${k}x + ${b} ≤ ${k * a}`,
      ]
      return {
        prompt: [
          'ما الاستلزام المضاد للعكس لهذا الاستلزام؟ | Quelle est la contraposée de cette implication ? | What is the contrapositive of this implication?',
          `${p} ⇒ ${q}`,
        ],
        answer: `${notQ} ⇒ ${notP}`,
        distractors: [`${notP} ⇒ ${notQ}`, `${q} ⇒ ${p}`, `${notQ} ⇒ ${p}`],
        hint: `أنطلق من نفي $${q}$. | Pars de la négation de $${q}$. | Start from the negation of $${q}$.`,
        explanation: [
          'ننفي العبارتين ونعكس ترتيبهما. | On nie les deux propositions et on les échange. | Negate both statements and swap them.',
          '(P ⇒ Q) ⇔ (¬Q ⇒ ¬P)',
        ],
      }
    }),
    existence: defineQuestion([4, 5], (random) => {
      const [a, b] = random.integers(2, 2, 9)
      const isUniversal = random.boolean()
      return {
        prompt: ASK_TRUE,
        answer: isUniversal ? `(∀x ∈ ℝ)\\ x^2 + ${a} > 0` : `(∃x ∈ ℤ)\\ x + ${a + b} = ${b}`,
        distractors: [
          `(∃x ∈ ℕ)\\ x + ${a + b} = ${b}`,
          `(∀x ∈ ℝ)\\ x^2 - ${a} > 0`,
          `(∃x ∈ ℝ)\\ x^2 + ${b} = 0`,
        ],
        hint: `أجرب $x = 0$، وأحل $x + ${a + b} = ${b}$ مع الانتباه إلى المجموعة. | Essaie $x = 0$, et résous $x + ${a + b} = ${b}$ en regardant l’ensemble. | Try $x = 0$, and solve $x + ${a + b} = ${b}$ with the set in mind.`,
        explanation: isUniversal
          ? [
              'لكل عدد حقيقي: | Pour tout réel : | For every real number:',
              `x^2 ≥ 0 ⇒ x^2 + ${a} > 0`,
            ]
          : `الحل هو $${-a}$، وهو عدد صحيح نسبي غير طبيعي. | La solution $${-a}$ est un entier relatif, mais pas un entier naturel. | The solution $${-a}$ is an integer, but not a natural number.`,
      }
    }),
    induction: defineQuestion([5], (random) => {
      const [a, b] = [random.integer(2, 7), random.nonZero(-6, 6)]
      return {
        prompt: [
          'في برهان بالترجع نفترض أن: | Dans une récurrence, on suppose que : | In a proof by induction, we assume that:',
          `u_n = ${formatLinear(a, b, 'n')}`,
          'يجب أن نبين أن $u_{n+1}$ يساوي: | Il faut montrer que $u_{n+1}$ est égal à : | We must show that $u_{n+1}$ equals:',
        ],
        answer: formatLinear(a, a + b, 'n'),
        distractors: [
          formatLinear(a, b + 1, 'n'),
          formatLinear(a + 1, b, 'n'),
          formatLinear(a, b - a, 'n'),
        ],
        hint: suggestSubstitution('n + 1', 'n'),
        calculation: `u_{n+1} = ${a}(n + 1) ${formatSigned(b)}`,
      }
    }),
  },
})
