import { formatPolynomial, formatTerms } from '../../../generation'
import { createSolutionCheck } from '../forms/secondary-checks'
import { drawSigned } from '../forms/secondary-draws'
import { askDoubleExpansion } from '../forms/secondary-expressions'
import { askImage } from '../forms/secondary-functions'
import {
  evaluatePolynomial,
  formatFactor,
  formatLinear,
  formatScaled,
  formatSigned,
  formatSum,
  substituteValue,
} from '../forms/secondary-notation'
import { askValue, EXPAND, suggestFirstStep, suggestFormula } from '../forms/secondary-prompts'
import { defineQuestion, defineSecondarySkill } from '../forms/secondary-skill'

export default defineSecondarySkill({
  order: 4,
  title: 'الحدوديات | Polynômes | Polynomials',
  remedial: 'mathematics-9-special-products',
  explanation:
    'درجة حدودية هي أكبر أس فيها. باقي قسمة $P(x)$ على $x - a$ هو $P(a)$. إذا كان $P(a) = 0$ فإن $a$ جذر، ويمكن التعميل بالعامل $x - a$. | Le degré d’un polynôme est son plus grand exposant. Le reste de la division de $P(x)$ par $x - a$ est $P(a)$. Si $P(a) = 0$, alors $a$ est une racine et on peut factoriser par $x - a$. | The degree of a polynomial is its highest exponent. The remainder of $P(x)$ divided by $x - a$ is $P(a)$. If $P(a) = 0$, then $a$ is a root and $x - a$ is a factor.',
  example: ['P(x) = x^2 - 5x + 6', 'P(2) = 4 - 10 + 6 = 0', 'P(x) = (x - 2)(x - 3)'],
  forms: {
    degree: defineQuestion([1, 2], (random) => {
      const [[m, n], [a, b, c]] = [random.integers(2, 2, 5), drawSigned(random, 3, 7)]
      return {
        prompt: [
          'ما درجة هذه الحدودية؟ | Quel est le degré de ce polynôme ? | What is the degree of this polynomial?',
          `(${formatTerms([a, `x^${m}`], [b, ''])})(${formatTerms([c, 'x'], [1, `x^${n}`])})`,
        ],
        number: m + n,
        distractors: [m * n, Math.max(m, n), m + 1, m + n + 1],
        hint: suggestFirstStep(`x^${m} × x^${n}`),
        explanation:
          'درجة الجداء هي مجموع الدرجتين. | Le degré d’un produit est la somme des degrés. | The degree of a product is the sum of the degrees.',
        calculation: `${m} + ${n}`,
      }
    }),
    value: defineQuestion([1], (random) =>
      askImage(random, [random.integer(1, 3), ...drawSigned(random, 2, 6)]),
    ),
    sum: defineQuestion([1, 2], (random, difficulty) => {
      const [[a, b, c], [d, e, f], sign] = [
        drawSigned(random, 3, 6),
        drawSigned(random, 3, 6),
        difficulty === 1 ? 1 : -1,
      ]
      const operator = sign > 0 ? '+' : '-'
      if (a + sign * d === 0) return undefined
      const formatOption = (second: number, third: number) =>
        formatPolynomial([a + sign * d, b + second * e, c + third * f])
      return {
        prompt: [
          `P(x) = ${formatPolynomial([a, b, c])}`,
          `Q(x) = ${formatPolynomial([d, e, f])}`,
          askValue(`P(x) ${operator} Q(x)`),
        ],
        answer: formatOption(sign, sign),
        distractors: [
          formatOption(-sign, -sign),
          formatOption(sign, -sign),
          formatOption(-sign, sign),
        ],
        check: `${formatPolynomial([a, b, c])} ${operator} (${formatPolynomial([d, e, f])})`,
        hint: 'أجمع الحدود التي لها الدرجة نفسها، مع الانتباه إلى الإشارات. | Regroupe les termes de même degré, en surveillant les signes. | Collect terms of the same degree, watching the signs.',
        calculation: `(${formatSum(a, sign * d)})x^2 + (${formatSum(b, sign * e)})x ${formatSigned(c)} ${formatSigned(sign * f)}`,
      }
    }),
    root: defineQuestion([2, 3], (random) => {
      const [root, k] = [random.nonZero(-3, 3), random.integer(1, 5)]
      const expression = formatPolynomial([1, -root, k, -k * root])
      return {
        prompt: [
          'أي هذه الأعداد جذر لهذه الحدودية؟ | Quel nombre est une racine de ce polynôme ? | Which number is a root of this polynomial?',
          `P(x) = ${expression}`,
        ],
        answer: root,
        distractors: [-root, ...random.shuffle([-2, -1, 0, 1, 2])],
        check: createSolutionCheck(`${expression} = 0`),
        hint: 'أعوض $x$ بكل عدد مقترح حتى أجد $P(x) = 0$. | Remplace $x$ par chaque nombre proposé jusqu’à obtenir $P(x) = 0$. | Substitute each option for $x$ until $P(x) = 0$.',
        explanation: `P(${root}) = ${formatSum(root ** 3, -(root ** 3), k * root, -k * root)} = 0`,
      }
    }),
    remainder: defineQuestion([3, 4], (random) => {
      const [coefficients, x] = [
        [random.integer(1, 2), ...drawSigned(random, 3, 6)],
        random.nonZero(-3, 3),
      ]
      const expression = formatPolynomial(coefficients)
      return {
        prompt: [
          `P(x) = ${expression}`,
          `ما باقي قسمة $P(x)$ على $${formatLinear(1, -x)}$؟ | Quel est le reste de la division de $P(x)$ par $${formatLinear(1, -x)}$ ? | What is the remainder when $P(x)$ is divided by $${formatLinear(1, -x)}$?`,
        ],
        number: evaluatePolynomial(coefficients, x),
        distractors: [evaluatePolynomial(coefficients, -x), evaluatePolynomial(coefficients, 0), 0],
        check: substituteValue(expression, x),
        hint: `ما قيمة $x$ التي ينعدم عندها $${formatLinear(1, -x)}$؟ | Quelle valeur de $x$ annule $${formatLinear(1, -x)}$ ? | Which value of $x$ makes $${formatLinear(1, -x)}$ zero?`,
        calculation: `R = P(${x}) = ${formatSum(...coefficients.map((coefficient, index) => coefficient * x ** (3 - index)))}`,
      }
    }),
    product: defineQuestion([3], (random) => askDoubleExpansion(random, 4)),
    parameter: defineQuestion([4, 5], (random) => {
      const [root, [m, a]] = [random.pick([-2, -1, 1, 2, 3]), drawSigned(random, 2, 6)]
      const c = -evaluatePolynomial([1, a, m, 0], root)
      if (c === 0) return undefined
      const expression = `x^3 ${formatSigned(a, 'x^2')} + mx ${formatSigned(c)}`
      return {
        prompt: [
          `P(x) = ${expression}`,
          `ما قيمة $m$ لتقبل $P(x)$ القسمة على $${formatLinear(1, -root)}$؟ | Pour quel $m$ le polynôme est-il divisible par $${formatLinear(1, -root)}$ ? | For which $m$ is $P(x)$ divisible by $${formatLinear(1, -root)}$?`,
        ],
        number: m,
        check: `${substituteValue(expression.replace('mx', 'option * x'), root)} == 0`,
        hint: suggestFormula(`P(${root}) = 0`),
        explanation: [
          `${formatTerms([root ** 3, ''], [a * root ** 2, ''], [root, 'm'], [c, ''])} = 0`,
          `m = ${m}`,
        ],
      }
    }),
    quotient: defineQuestion([4, 5], (random) => {
      const [root, b, c] = drawSigned(random, 3, 5)
      if (root === -1) return undefined
      const expression = formatPolynomial([1, b - root, c - b * root, -c * root])
      return {
        prompt: [`P(x) = ${expression}`, `P(x) = ${formatFactor(root)}Q(x)`, askValue('Q(x)')],
        answer: formatPolynomial([1, b, c]),
        distractors: [
          [1, b - 2 * root, c],
          [1, b, -c],
          [1, b - root, c],
        ].map((mistake) => formatPolynomial(mistake)),
        check: `(${expression}) / ${formatFactor(root)}`,
        hint: `أنشر $${formatFactor(root)}(x^2 + bx + c)$ وأطابق المعاملات. | Développe $${formatFactor(root)}(x^2 + bx + c)$ et identifie les coefficients. | Expand $${formatFactor(root)}(x^2 + bx + c)$ and match the coefficients.`,
        explanation: [
          'Q(x) = x^2 + bx + c',
          `${formatLinear(1, -root, 'b')} = ${b - root} ⇒ b = ${b}`,
          `${formatScaled(-root, 'c')} = ${-c * root} ⇒ c = ${c}`,
        ],
      }
    }),
    cube: defineQuestion([5], (random) => {
      const [a, b] = [random.integer(1, 2), random.nonZero(-4, 4)]
      const [expression, operator] = [`(${formatLinear(a, b)})^3`, b > 0 ? '+' : '-']
      return {
        prompt: [EXPAND, expression],
        answer: formatPolynomial([a ** 3, 3 * a * a * b, 3 * a * b * b, b ** 3]),
        distractors: [
          [a ** 3, 0, 0, b ** 3],
          [a ** 3, a * a * b, a * b * b, b ** 3],
          [a ** 3, 3 * a * a * b, -3 * a * b * b, b ** 3],
        ].map((mistake) => formatPolynomial(mistake)),
        hint: suggestFormula(`(a ${operator} b)^3 = a^3 ${operator} 3a^2b + 3ab^2 ${operator} b^3`),
        calculation: `${expression} = (${formatLinear(a, b)})(${formatPolynomial([a * a, 2 * a * b, b * b])})`,
      }
    }),
  },
})
