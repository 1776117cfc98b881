import { formatPolynomial, fraction, parenthesize } from '../../../generation'
import { createGraph, drawSigned } from '../forms/secondary-draws'
import { CURVE_INTRODUCTION } from '../forms/secondary-functions'
import {
  askConjugateLimit,
  askFactoredLimit,
  askRationalLimit,
  askTrigonometricLimit,
} from '../forms/secondary-limits'
import {
  formatInfinity,
  formatLimit,
  formatLinear,
  formatScaled,
  formatSigned,
  substituteValue,
} from '../forms/secondary-notation'
import { askValue, CALCULATE_LIMIT, suggestSubstitution } from '../forms/secondary-prompts'
import { defineQuestion, defineSecondarySkill } from '../forms/secondary-skill'

export default defineSecondarySkill({
  order: 6,
  title: 'نهاية دالة عددية | Limites d’une fonction | Limits',
  remedial: 'mathematics-10-polynomials',
  explanation:
    'نبدأ بالتعويض. إذا حصلنا على شكل غير محدد، نستعمل التعميل أو المرافق. عند اللانهاية، تتصرف الحدودية مثل حدها الأعلى درجة. | On commence par remplacer. Face à une forme indéterminée, on factorise ou on utilise le conjugué. À l’infini, un polynôme se comporte comme son terme de plus haut degré. | Start by substituting. For an indeterminate form, factorise or use the conjugate. At infinity, a polynomial behaves like its leading term.',
  example: `${formatLimit(2, fraction('x^2 - 4', 'x - 2'))} = ${formatLimit(2, '(x + 2)')} = 4`,
  forms: {
    substitution: defineQuestion([1, 2], (random) => {
      const [a, b, x] = drawSigned(random, 3, 5)
      const expression = formatPolynomial([1, a, b])
      return {
        prompt: [CALCULATE_LIMIT, formatLimit(x, `(${expression})`)],
        number: x * x + a * x + b,
        distractors: [x * x - a * x + b, 2 * x + a * x + b, b, 0],
        hint: suggestSubstitution(x),
        explanation:
          'نهاية حدودية في نقطة هي قيمتها فيها. | La limite d’un polynôme en un point est sa valeur en ce point. | A polynomial’s limit at a point is its value there.',
        calculation: substituteValue(expression, x),
      }
    }),
    polynomial: defineQuestion([1, 2, 3], (random, difficulty) => {
      const [[a, b, c], degree, direction] = [
        drawSigned(random, 3, 7),
        random.integer(2, 3),
        difficulty === 1 ? 1 : -1,
      ]
      const [sign, leading, target] = [
        a * direction ** degree,
        formatScaled(a, `x^${degree}`),
        formatInfinity(direction),
      ]
      return {
        prompt: [
          CALCULATE_LIMIT,
          formatLimit(target, `(${leading} ${formatSigned(b, 'x')} ${formatSigned(c)})`),
        ],
        answer: formatInfinity(sign),
        distractors: [formatInfinity(-sign), c, 0],
        hint: `أدرس إشارة $${leading}$ بجوار $${target}$. | Étudie le signe de $${leading}$ au voisinage de $${target}$. | Look at the sign of $${leading}$ near $${target}$.`,
        explanation:
          'الحد الأعلى درجة يحدد النهاية. | Le terme de plus haut degré décide. | The leading term decides the limit.',
        calculation: formatLimit(target, `(${leading})`),
      }
    }),
    graph: defineQuestion([1, 2], (random) => {
      const [a, b] = drawSigned(random, 2, 3)
      return {
        prompt: [CURVE_INTRODUCTION, askValue(formatLimit('+∞', 'f(x)'))],
        picture: createGraph([(x) => b + 1.2 / (x - a)], {
          points: { p: [-5, b], q: [5, b], r: [a, -5], s: [a, 5] },
          dashed: ['pq', 'rs'],
        }),
        number: b,
        distractors: [a, '+∞', 0],
        hint: 'أتتبع المنحنى نحو أقصى اليمين: من أي أرتوب يقترب؟ | Suis la courbe vers la droite : de quelle ordonnée s’approche-t-elle ? | Follow the curve to the right: which height does it approach?',
        explanation: `يقترب المنحنى من المستقيم الأفقي $y = ${b}$. | La courbe se rapproche de la droite horizontale $y = ${b}$. | The curve approaches the horizontal line $y = ${b}$.`,
      }
    }),
    rational: defineQuestion([3, 4, 5], (random) => askRationalLimit(random)),
    oneSided: defineQuestion([4, 5], (random) => {
      const [[a, b], side] = [drawSigned(random, 2, 6), random.pick([1, -1])]
      const [mark, denominator] = [side > 0 ? '+' : '-', formatLinear(1, -a)]
      return {
        prompt: [
          CALCULATE_LIMIT,
          formatLimit(`${parenthesize(a)}^{${mark}}`, fraction(formatLinear(1, b), denominator)),
        ],
        answer: formatInfinity((a + b) * side),
        distractors: [formatInfinity(-(a + b) * side), 0, 1],
        hint: `ما إشارة $${denominator}$ عندما يكون $x ${side > 0 ? '>' : '<'} ${a}$؟ | Quel est le signe de $${denominator}$ pour $x ${side > 0 ? '>' : '<'} ${a}$ ? | What is the sign of $${denominator}$ for $x ${side > 0 ? '>' : '<'} ${a}$?`,
        explanation: `يؤول البسط إلى $${a + b}$ والمقام إلى $0^{${mark}}$، ثم نطبق قاعدة الإشارات. | Le numérateur tend vers $${a + b}$ et le dénominateur vers $0^{${mark}}$ ; la règle des signes conclut. | The numerator tends to $${a + b}$ and the denominator to $0^{${mark}}$; the rule of signs gives the result.`,
      }
    }),
    factored: defineQuestion([3, 4, 5], askFactoredLimit),
    trigonometric: defineQuestion([4, 5], askTrigonometricLimit),
    conjugate: defineQuestion([5], askConjugateLimit),
  },
})
