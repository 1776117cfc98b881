import { formatPolynomial, formatTerms } from '../../../generation'
import { drawSigned } from '../forms/secondary-draws'
import {
  askHalfLineDomain,
  askIntervalImage,
  askQuadraticExtremum,
  askQuotientDomain,
  askSolutionCount,
} from '../forms/secondary-functions'
import {
  formatCall,
  formatLinear,
  formatScaled,
  formatSigned,
  substituteValue,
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
  title: 'عموميات حول الدوال | Généralités sur les fonctions | Properties of functions',
  remedial: 'mathematics-10-functions',
  explanation:
    'لحساب $(g ∘ f)(x)$ نطبق $f$ أولا ثم $g$. تكون الدالة محدودة إذا بقيت قيمها بين عددين ثابتين، وتقرأ مطاريفها في جدول التغيرات. | Pour calculer $(g ∘ f)(x)$, on applique d’abord $f$, puis $g$. Une fonction est bornée si ses valeurs restent entre deux réels fixes ; ses extremums se lisent dans son tableau de variations. | To find $(g ∘ f)(x)$, apply $f$ first and then $g$. A function is bounded when its values stay between two fixed numbers; its variation table shows its extrema.',
  example: [joinFormulas('f(x) = x + 1', 'g(x) = x^2'), '(g ∘ f)(2) = g(3) = 9'],
  forms: {
    quotientDomain: defineQuestion([1], askQuotientDomain),
    rootDomain: defineQuestion([2, 3], (random) => askHalfLineDomain(random, 'sqrt')),
    extremum: defineQuestion([1, 4], (random, difficulty) =>
      askQuadraticExtremum(random, difficulty === 4),
    ),
    intervalImage: defineQuestion([2, 3], askIntervalImage),
    compositeValue: defineQuestion([1, 2, 3], (random, difficulty) => {
      const [[a, b, c], x] = [drawSigned(random, 3, 4), random.integer(1, 3)]
      const [inner, outer, image] = [
        formatLinear(difficulty === 1 ? 1 : a, b),
        formatPolynomial([1, 0, c]),
        (difficulty === 1 ? 1 : a) * x + b,
      ]
      return {
        prompt: [joinFormulas(`f(x) = ${inner}`, `g(x) = ${outer}`), askValue(`(g ∘ f)(${x})`)],
        number: image ** 2 + c,
        distractors: [(difficulty === 1 ? 1 : a) * (x * x + c) + b, image * (x * x + c), image],
        hint: suggestFirstStep(`f(${x})`),
        explanation: `f(${x}) = ${substituteValue(inner, x)} = ${image}`,
        calculation: `g(${image}) = ${substituteValue(outer, image)}`,
      }
    }),
    composite: defineQuestion([4, 5], (random) => {
      const [a, b, c] = drawSigned(random, 3, 5)
      return {
        prompt: [
          joinFormulas(`f(x) = ${formatLinear(a, b)}`, `g(x) = ${formatPolynomial([1, 0, c])}`),
          askValue('(g ∘ f)(x)'),
        ],
        answer: formatPolynomial([a * a, 2 * a * b, b * b + c]),
        distractors: [
          formatPolynomial([a, 0, a * c + b]),
          formatPolynomial([a * a, 0, b * b + c]),
          formatPolynomial([a * a, a * b, b * b + c]),
        ],
        hint: `أعوض $x$ في $g(x)$ بالتعبير $${formatLinear(a, b)}$. | Dans $g(x)$, remplace $x$ par $${formatLinear(a, b)}$. | In $g(x)$, replace $x$ with $${formatLinear(a, b)}$.`,
        calculation: `g(f(x)) = (${formatLinear(a, b)})^2 ${formatSigned(c)}`,
      }
    }),
    bound: defineQuestion([4, 5], (random) => {
      const [a, b] = drawSigned(random, 2, 8, 2)
      const call = formatCall(random.pick(['sin', 'cos']), 'x')
      const expression = formatTerms([b, ''], [a, call])
      return {
        prompt: [
          `f(x) = ${expression}`,
          'ما أصغر عدد تكون $f$ مكبورة به على $ℝ$؟ | Quel est le plus petit majorant de $f$ sur $ℝ$ ? | What is the least upper bound of $f$ on $ℝ$?',
        ],
        number: b + Math.abs(a),
        check: `max(map((0:3) * pi / 2, image(x) = ${expression}))`,
        hint: suggestFormula(`-1 ≤ ${call} ≤ 1`),
        explanation: [
          `${-Math.abs(a)} ≤ ${formatScaled(a, call)} ≤ ${Math.abs(a)}`,
          `${b - Math.abs(a)} ≤ f(x) ≤ ${b + Math.abs(a)}`,
          'والدالة تبلغ هذين الحدين. | Ces deux bornes sont atteintes. | Both bounds are attained.',
        ],
      }
    }),
    period: defineQuestion([5], (random) => {
      const [period, cycleCount, [x, y]] = [
        random.integer(3, 6),
        random.integer(2, 7),
        random.integers(2, 0, 2),
      ]
      const [first, second] = drawSigned(random, 2, 9)
      const target = x + period * cycleCount
      return {
        prompt: [
          `الدالة $f$ دورية دورها ${period}. | $f$ est périodique de période ${period}. | $f$ is periodic with period ${period}.`,
          random.boolean()
            ? joinFormulas(`f(${x}) = ${first}`, `f(${y}) = ${second}`)
            : joinFormulas(`f(${y}) = ${second}`, `f(${x}) = ${first}`),
          askValue(`f(${target})`),
        ],
        number: first,
        check: `${target} mod ${period} == ${x} ? ${first} : ${second}`,
        hint: suggestFormula(`f(x + ${period}) = f(x)`),
        calculation: `f(${target}) = f(${x} + ${cycleCount} × ${period}) = f(${x})`,
      }
    }),
    solutionCount: defineQuestion([5], askSolutionCount),
  },
})
