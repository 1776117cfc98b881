import { formatPolynomial, formatTerms, fraction } from '../../../generation'
import { createLimitCheck } from '../forms/secondary-checks'
import { drawSigned } from '../forms/secondary-draws'
import { askIntervalImage, askSolutionCount } from '../forms/secondary-functions'
import { askConjugateLimit, askFactoredLimit, askRationalLimit } from '../forms/secondary-limits'
import {
  formatFactor,
  formatInterval,
  formatLimit,
  formatLinear,
  formatProduct,
  formatRoot,
  formatScaled,
  formatSigned,
  formatSystem,
  substituteValue,
} from '../forms/secondary-notation'
import { CALCULATE_LIMIT, joinFormulas, suggestSubstitution } from '../forms/secondary-prompts'
import { defineQuestion, defineSecondarySkill } from '../forms/secondary-skill'

export default defineSecondarySkill({
  order: 1,
  title: 'النهايات والاتصال | Limites et continuité | Limits and continuity',
  remedial: 'mathematics-11-limits',
  explanation:
    'تكون $f$ متصلة في $a$ إذا كانت نهايتها في $a$ تساوي $f(a)$. حسب مبرهنة القيم الوسيطية، الدالة المتصلة على مجال تأخذ كل قيمة محصورة بين صورتين، ومرة واحدة فقط إذا كانت رتيبة قطعا. | $f$ est continue en $a$ si sa limite en $a$ vaut $f(a)$. D’après le théorème des valeurs intermédiaires, une fonction continue sur un intervalle prend toute valeur comprise entre deux images, une seule fois si elle est strictement monotone. | $f$ is continuous at $a$ when its limit at $a$ is $f(a)$. By the intermediate value theorem, a continuous function on an interval takes every value between two of its values, exactly once if it is strictly monotonic.',
  example: [
    'f(x) = x^3 + x - 1',
    joinFormulas('f(0) = -1', 'f(1) = 1'),
    'الدالة متصلة وتغير إشارتها، فهي تنعدم بين 0 و 1. | $f$ est continue et change de signe : elle s’annule entre 0 et 1. | $f$ is continuous and changes sign, so it has a zero between 0 and 1.',
  ],
  forms: {
    rational: defineQuestion([1], (random) => askRationalLimit(random)),
    factored: defineQuestion([1, 2], askFactoredLimit),
    intervalImage: defineQuestion([1, 2], askIntervalImage),
    nthRoot: defineQuestion([1, 2], (random) => {
      const [[root, order], x] = [
        random.pick([
          [2, 3],
          [3, 3],
          [4, 3],
          [5, 3],
          [2, 4],
          [3, 4],
          [2, 5],
        ] as const),
        random.integer(1, 7),
      ]
      const formatRadical = (radicand: number | string) => `\\sqrt[${order}]{${radicand}}`
      return {
        prompt: [
          CALCULATE_LIMIT,
          formatLimit(x, formatRadical(formatLinear(1, root ** order - x))),
        ],
        number: root,
        distractors: [root ** order, root ** (order - 1), root * order],
        hint: suggestSubstitution(x),
        explanation: `الدالة متصلة في ${x}. | La fonction est continue en ${x}. | The function is continuous at ${x}.`,
        calculation: `${formatRadical(root ** order)} = ${formatRadical(`${root}^${order}`)}`,
      }
    }),
    continuity: defineQuestion([2, 3, 4], (random) => {
      const [x, a, b] = drawSigned(random, 3, 4)
      const left = formatPolynomial([1, 0, b])
      return {
        prompt: [
          `f(x) = ${formatSystem(`${left} & (x ≤ ${x})`, `${formatScaled(a, 'x')} + m & (x > ${x})`)}`,
          `ما قيمة $m$ لتكون $f$ متصلة في $${x}$؟ | Pour quel $m$ la fonction $f$ est-elle continue en $${x}$ ? | For which $m$ is $f$ continuous at $${x}$?`,
        ],
        number: x * x + b - a * x,
        distractors: [x * x + b, x * x + b + a * x, b],
        check: `${substituteValue(left, x)} == ${formatProduct(a, x)} + option`,
        hint: `يجب أن تساوي النهاية على اليمين $f(${x})$. | La limite à droite doit être égale à $f(${x})$. | The limit from the right must equal $f(${x})$.`,
        explanation: [
          `f(${x}) = ${substituteValue(left, x)} = ${x * x + b}`,
          `${a * x} + m = ${x * x + b}`,
        ],
        calculation: 'm',
      }
    }),
    intermediateValue: defineQuestion([3, 4, 5], (random) => {
      const [a, low] = [random.integer(1, 5), random.integer(-3, 2)]
      const getValue = (x: number) => x ** 3 + a * x
      const c = -random.integer(getValue(low) + 1, getValue(low + 1) - 1)
      const formatOption = (offset: number) => formatInterval(low + offset, low + offset + 1, '][')
      return {
        prompt: [
          `f(x) = ${formatPolynomial([1, 0, a, c])}`,
          'في أي مجال يوجد حل المعادلة $f(x) = 0$؟ | Dans quel intervalle se trouve la solution de $f(x) = 0$ ? | Which interval contains the solution of $f(x) = 0$?',
        ],
        answer: formatOption(0),
        distractors: random.sample([-2, -1, 1, 2], 3).map(formatOption),
        hint: 'أحسب $f$ عند طرفي كل مجال، وأبحث عن تغير الإشارة. | Calcule $f$ aux bornes de chaque intervalle et cherche un changement de signe. | Work out $f$ at the ends of each interval and look for a change of sign.',
        explanation: [
          joinFormulas(
            `f(${low}) = ${getValue(low) + c}`,
            `f(${low + 1}) = ${getValue(low + 1) + c}`,
          ),
          '$f$ متصلة وتزايدية قطعا وتغير إشارتها، فالحل وحيد ويوجد في هذا المجال. | $f$ est continue, strictement croissante et change de signe : l’unique solution est dans cet intervalle. | $f$ is continuous, strictly increasing and changes sign, so the only solution is in this interval.',
        ],
      }
    }),
    conjugate: defineQuestion([3, 4], askConjugateLimit),
    inverse: defineQuestion([4, 5], (random) => {
      const [a, b] = drawSigned(random, 2, 5)
      const formatOption = (shift: number, offset: number, sign = 1) =>
        formatTerms([offset, ''], [sign, formatRoot(formatLinear(1, -shift))])
      return {
        prompt: [
          `f(x) = ${formatFactor(a)}^2 ${formatSigned(b)}`,
          `الدالة $f$ معرفة على $${formatInterval(a, Infinity)}$. أحدد $f^{-1}(x)$. | $f$ est définie sur $${formatInterval(a, Infinity)}$. Détermine $f^{-1}(x)$. | $f$ is defined on $${formatInterval(a, Infinity)}$. Find $f^{-1}(x)$.`,
        ],
        answer: formatOption(b, a),
        distractors: [formatOption(b, a, -1), formatOption(-b, -a), formatOption(a, b)],
        hint: `أحل $f(y) = x$ مع $y ≥ ${a}$. | Résous $f(y) = x$ avec $y ≥ ${a}$. | Solve $f(y) = x$ with $y ≥ ${a}$.`,
        explanation: [
          `${formatFactor(a, 'y')}^2 = ${formatLinear(1, -b)}`,
          `${formatLinear(1, -a, 'y')} = ${formatRoot(formatLinear(1, -b))}`,
          `y = ${formatOption(b, a)}`,
        ],
      }
    }),
    radicalAtInfinity: defineQuestion([5], (random) => {
      const [a, b] = [random.nonZero(-9, 9), random.integer(1, 7)]
      const radical = formatRoot(formatPolynomial([1, a, b]))
      return {
        prompt: [CALCULATE_LIMIT, formatLimit('+∞', `\\left(${radical} - x\\right)`)],
        number: a / 2,
        check: createLimitCheck(`${radical} - x`, 1e5),
        hint: `أضرب وأقسم على المرافق $${radical} + x$. | Multiplie et divise par le conjugué $${radical} + x$. | Multiply and divide by the conjugate $${radical} + x$.`,
        explanation:
          'بعد استعمال المرافق نقسم البسط والمقام على $x$. | Après le conjugué, on divise le numérateur et le dénominateur par $x$. | After using the conjugate, divide top and bottom by $x$.',
        calculation: `${formatLimit('+∞', fraction(formatLinear(a, b), `${radical} + x`))} = ${fraction(a, '1 + 1')}`,
      }
    }),
    solutionCount: defineQuestion([3, 5], askSolutionCount),
  },
})
