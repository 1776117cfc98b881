import { formatPolynomial } from '../../../generation'
import { createDerivativeCheck } from '../forms/secondary-checks'
import {
  askDerivative,
  askPolynomialDerivative,
  askPowerDerivative,
  askQuotientDerivative,
  askTangent,
  readSlope,
} from '../forms/secondary-derivatives'
import { drawSigned } from '../forms/secondary-draws'
import { formatLinear, substituteValue } from '../forms/secondary-notation'
import { askValue, suggestFirstStep, suggestFormula } from '../forms/secondary-prompts'
import { defineQuestion, defineSecondarySkill } from '../forms/secondary-skill'

export default defineSecondarySkill({
  order: 7,
  title: 'الاشتقاق | Dérivation | Derivatives',
  remedial: 'mathematics-11-limits',
  explanation:
    "العدد المشتق $f'(a)$ هو المعامل الموجه للمماس في النقطة ذات الأفصول $a$. نشتق المجموع حدا حدا باستعمال $(x^n)' = nx^{n-1}$، وللجداء والخارج قاعدتان خاصتان. | Le nombre dérivé $f'(a)$ est le coefficient directeur de la tangente au point d’abscisse $a$. Une somme se dérive terme à terme avec $(x^n)' = nx^{n-1}$ ; le produit et le quotient ont leurs propres règles. | The derivative $f'(a)$ is the slope of the tangent at $x = a$. Differentiate a sum term by term with $(x^n)' = nx^{n-1}$; products and quotients have their own rules.",
  example: ['f(x) = 3x^2 - 5x + 1', "f'(x) = 3 × 2x - 5 = 6x - 5"],
  forms: {
    monomial: defineQuestion([1], (random) => {
      const [a, n] = random.integers(2, 3, 8)
      return {
        ...askDerivative(`${a}x^${n}`),
        answer: `${a * n}x^${n - 1}`,
        distractors: [`${a}x^${n - 1}`, `${a * n}x^${n}`, `${a + n}x^${n - 1}`],
        hint: suggestFormula("(x^n)' = nx^{n-1}"),
        calculation: `f'(x) = ${a} × ${n}x^${n - 1}`,
      }
    }),
    polynomial: defineQuestion([1, 2], (random, difficulty) =>
      askPolynomialDerivative(random, difficulty === 1 ? 2 : 3),
    ),
    slope: defineQuestion([1, 2, 4], readSlope),
    value: defineQuestion([2, 3, 5], (random, difficulty) => {
      const [a, b, x] = drawSigned(random, 3, 4)
      const [expression, derivative] =
        difficulty === 5
          ? [formatPolynomial([a, b, 0, 2]), formatPolynomial([3 * a, 2 * b, 0])]
          : [formatPolynomial([a, b, 3]), formatLinear(2 * a, b)]
      return {
        prompt: [`f(x) = ${expression}`, askValue(`f'(${x})`)],
        number: difficulty === 5 ? 3 * a * x * x + 2 * b * x : 2 * a * x + b,
        distractors: [a * x * x + b * x + 3, a * x + b, 2 * a * x],
        check: createDerivativeCheck(expression, x),
        hint: suggestFirstStep("f'(x)"),
        explanation: `f'(x) = ${derivative}`,
        calculation: `f'(${x}) = ${substituteValue(derivative, x)}`,
      }
    }),
    product: defineQuestion([3, 4], (random) => {
      const [[a, c], [b, d]] = [random.integers(2, 2, 5), drawSigned(random, 2, 5)]
      const [u, v] = [`(${formatLinear(a, b)})`, `(${formatLinear(c, d)})`]
      return {
        ...askDerivative(u + v),
        answer: formatLinear(2 * a * c, a * d + b * c),
        distractors: [
          a * c,
          formatLinear(a * c, a * d + b * c),
          formatLinear(2 * a * c, a * d - b * c),
        ],
        hint: suggestFormula("(uv)' = u'v + uv'"),
        calculation: `f'(x) = ${a}${v} + ${c}${u}`,
      }
    }),
    power: defineQuestion([3, 5], askPowerDerivative),
    quotient: defineQuestion([4, 5], askQuotientDerivative),
    tangent: defineQuestion([5], askTangent),
  },
})
