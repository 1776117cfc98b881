import { formatPolynomial, fraction, reduceFraction } from '../../../generation'
import { createDerivativeCheck } from '../forms/secondary-checks'
import {
  askCubicVariation,
  askDerivative,
  askInflection,
  askObliqueAsymptote,
  askPolynomialDerivative,
  askPowerDerivative,
  askTangent,
  readSlope,
} from '../forms/secondary-derivatives'
import { drawSigned } from '../forms/secondary-draws'
import {
  formatCall,
  formatGroup,
  formatLinear,
  formatPower,
  formatRoot,
  formatScaled,
} from '../forms/secondary-notation'
import {
  askValue,
  joinFormulas,
  suggestFirstStep,
  suggestFormula,
} from '../forms/secondary-prompts'
import { defineQuestion, defineSecondarySkill } from '../forms/secondary-skill'

export default defineSecondarySkill({
  order: 2,
  title:
    'الاشتقاق ودراسة الدوال | Dérivation et étude de fonctions | Derivatives and function analysis',
  remedial: 'mathematics-11-function-analysis',
  explanation:
    "لاشتقاق دالة مركبة نضرب في مشتقة الدالة الداخلية. إشارة $f'$ تعطي التغيرات، وإشارة $f''$ تعطي التقعر. مشتقة الدالة العكسية في $f(a)$ هي مقلوب $f'(a)$ إذا لم يكن منعدما. | Pour dériver une composée, on multiplie par la dérivée de la fonction intérieure. Le signe de $f'$ donne les variations, celui de $f''$ la concavité. La dérivée de la réciproque en $f(a)$ est l’inverse de $f'(a)$, s’il est non nul. | To differentiate a composite, multiply by the derivative of the inner function. The sign of $f'$ gives the variations, and that of $f''$ the concavity. The derivative of the inverse at $f(a)$ is the reciprocal of $f'(a)$, when that is not zero.",
  example: [
    `f(x) = ${formatRoot('x^2 + 1')}`,
    `f'(x) = ${fraction('2x', `2${formatRoot('x^2 + 1')}`)} = ${fraction('x', formatRoot('x^2 + 1'))}`,
  ],
  forms: {
    polynomial: defineQuestion([1], (random) => askPolynomialDerivative(random, 3)),
    slope: defineQuestion([1, 2], readSlope),
    power: defineQuestion([1, 2], askPowerDerivative),
    trigonometric: defineQuestion([2, 3], (random) => {
      const [[name, other], a, b] = [
        random.sample(['sin', 'cos'], 2),
        random.integer(2, 6),
        random.nonZero(-5, 5),
      ]
      const [argument, sign] = [formatLinear(a, b), name === 'sin' ? 1 : -1]
      const call = formatCall(other, argument)
      return {
        ...askDerivative(formatCall(name, argument)),
        answer: formatScaled(sign * a, call),
        distractors: [
          formatScaled(-sign * a, call),
          formatScaled(sign, call),
          formatScaled(a, formatCall(name, argument)),
        ],
        hint: suggestFormula(`(\\${name} u)' = ${sign > 0 ? '' : '-'}u'\\${other} u`),
        explanation: joinFormulas(`u = ${argument}`, `u' = ${a}`),
        calculation: "f'(x)",
      }
    }),
    root: defineQuestion([3, 4], (random) => {
      const [a, b] = random.integers(2, 1, 7)
      const radical = formatRoot(formatPolynomial([a, 0, b]))
      return {
        ...askDerivative(radical),
        answer: fraction(formatScaled(a, 'x'), radical),
        distractors: [
          fraction(`${2 * a}x`, radical),
          fraction(1, `2${radical}`),
          fraction(formatScaled(a, 'x'), `2${radical}`),
        ],
        hint: suggestFormula(`(${formatRoot('u')})' = ${fraction("u'", `2${formatRoot('u')}`)}`),
        calculation: `f'(x) = ${fraction(`${2 * a}x`, `2${radical}`)}`,
      }
    }),
    inflection: defineQuestion([3, 4], askInflection),
    variation: defineQuestion([4, 5], (random) => askCubicVariation(random, false)),
    inverse: defineQuestion([5], (random) => {
      const [a, b, x] = [random.integer(1, 5), random.nonZero(-5, 5), random.nonZero(-2, 2)]
      const [expression, y, slope] = [
        formatPolynomial([1, 0, a, b]),
        x ** 3 + a * x + b,
        3 * x * x + a,
      ]
      return {
        prompt: [
          joinFormulas(`f(x) = ${expression}`, `f(${x}) = ${y}`),
          askValue(`(f^{-1})'(${y})`),
        ],
        answer: fraction(1, slope),
        distractors: [
          slope,
          fraction(1, 3 * y * y + a),
          reduceFraction(-1, slope),
          reduceFraction(1, slope + 1),
        ],
        check: `1 / derivative("${expression}", "x").evaluate({x: ${x}})`,
        hint: suggestFirstStep(`f'(${x})`),
        explanation: `f'(${x}) = 3 × ${formatPower(x, 2)} + ${a} = ${slope}`,
        calculation: `(f^{-1})'(${y}) = ${fraction(1, `f'(${x})`)}`,
      }
    }),
    tangent: defineQuestion([2, 4], askTangent),
    obliqueAsymptote: defineQuestion([5], askObliqueAsymptote),
    quotientValue: defineQuestion([5], (random) => {
      const [[a, b], x] = [drawSigned(random, 2, 6), random.pick([-2, -1, 1, 2, 3])]
      const [expression, denominator] = [fraction(formatLinear(a, b), 'x^2 + 1'), x * x + 1]
      const numerator = a * denominator - 2 * x * (a * x + b)
      return {
        prompt: [`f(x) = ${expression}`, askValue(`f'(${x})`)],
        answer: reduceFraction(numerator, denominator ** 2),
        distractors: [
          reduceFraction(-numerator, denominator ** 2),
          reduceFraction(numerator, denominator),
          reduceFraction(a, 2 * x),
        ],
        check: createDerivativeCheck(expression, x),
        hint: suggestFormula(
          `${formatGroup(fraction('u', 'v'))}' = ${fraction("u'v - uv'", 'v^2')}`,
        ),
        explanation: `f'(x) = ${fraction(formatPolynomial([-a, -2 * b, a]), '(x^2 + 1)^2')}`,
        calculation: `f'(${x}) = ${fraction(numerator, denominator ** 2)}`,
      }
    }),
  },
})
