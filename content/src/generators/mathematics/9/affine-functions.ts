import { fraction, parenthesize } from '../../../generation'
import { createSolutionCheck } from '../forms/secondary-checks'
import { createGraph, drawSigned } from '../forms/secondary-draws'
import { askImage, readImage } from '../forms/secondary-functions'
import { askLinearCoefficient, askPreimage, readLine } from '../forms/secondary-lines'
import { formatLinear, formatProduct, formatScaled } from '../forms/secondary-notation'
import {
  askValue,
  joinFormulas,
  SOLVE_EQUATION,
  suggestFirstStep,
  suggestFormula,
} from '../forms/secondary-prompts'
import { defineQuestion, defineSecondarySkill } from '../forms/secondary-skill'

function describeAffine(first: string, second: string): string[] {
  return [
    '$f$ دالة تآلفية: $f(x) = ax + b$. | $f$ est affine : $f(x) = ax + b$. | $f$ is affine: $f(x) = ax + b$.',
    joinFormulas(first, second),
  ]
}

export default defineSecondarySkill({
  order: 7,
  title:
    'الدوال الخطية والدوال التآلفية | Fonctions linéaires et affines | Linear and affine functions',
  remedial: 'mathematics-8-linear-functions-and-statistics',
  explanation:
    'مبيان الدالة التآلفية $f(x) = ax + b$ مستقيم يقطع محور الأراتيب عند $b$. المعامل $a$ هو تغير $f(x)$ عندما يزداد $x$ بوحدة. إذا كان $b = 0$ فالدالة خطية. | La fonction affine $f(x) = ax + b$ est représentée par une droite qui coupe l’axe des ordonnées en $b$. Le coefficient $a$ est la variation de $f(x)$ quand $x$ augmente de 1. Si $b = 0$, la fonction est linéaire. | The graph of the affine function $f(x) = ax + b$ is a line that crosses the y-axis at $b$. The coefficient $a$ is the change in $f(x)$ when $x$ goes up by 1. When $b = 0$, the function is linear.',
  example: ['f(x) = 2x - 1', 'f(3) = 2 × 3 - 1 = 5'],
  picture: createGraph([(x) => 2 * x - 1]),
  forms: {
    image: defineQuestion([1, 2], (random) => askImage(random, drawSigned(random, 2, 7))),
    readImage: defineQuestion([1, 2], (random) => {
      const [slope, intercept] = [random.pick([-2, -1, -0.5, 0.5, 1, 2]), random.nonZero(-3, 3)]
      return readImage(random, (x) => slope * x + intercept)
    }),
    linearCoefficient: defineQuestion([1], askLinearCoefficient),
    preimage: defineQuestion([2, 3], (random) => askPreimage(random, random.nonZero(-9, 9))),
    readLine: defineQuestion([3, 4], (random) => readLine(random, 'f(x)', random.nonZero(-3, 3))),
    coefficient: defineQuestion([3, 4, 5], (random, difficulty) => {
      const [[a, b, x], run] = [drawSigned(random, 3, 5), random.integer(2, 5)]
      const [first, second] = [a * x + b, a * (x + run) + b]
      const givens = describeAffine(`f(${x}) = ${first}`, `f(${x + run}) = ${second}`)
      const slope = `a = ${fraction(`${second} - ${parenthesize(first)}`, `${x + run} - ${parenthesize(x)}`)}`
      if (difficulty < 5)
        return {
          prompt: [...givens, askValue('a')],
          number: a,
          distractors: [-a, a * run, 1 / a, b],
          hint: suggestFormula(`a = ${fraction('f(x_2) - f(x_1)', 'x_2 - x_1')}`),
          calculation: slope,
        }
      return {
        prompt: [...givens, askValue('f(x)')],
        answer: formatLinear(a, b),
        distractors: [
          formatLinear(a, first),
          formatLinear(-a, first + a * x),
          formatLinear(a, first + a * x),
        ],
        check: `${first} + (${second} - (${first})) / ${run} * (x - (${x}))`,
        hint: suggestFirstStep('a'),
        explanation: [
          `${slope} = ${a}`,
          `b = ${first} - ${formatProduct(a, x)} = ${b}`,
          `f(x) = ${formatLinear(a, b)}`,
        ],
      }
    }),
    intersection: defineQuestion([4, 5], (random) => {
      const [a, c, x, b] = drawSigned(random, 4, 6)
      const [first, second] = [formatLinear(a, b), formatLinear(c, (a - c) * x + b)]
      return {
        prompt: [
          joinFormulas(`f(x) = ${first}`, `g(x) = ${second}`),
          'ما أفصول نقطة تقاطع المبيانين؟ | Quelle est l’abscisse du point d’intersection des deux droites ? | At which value of $x$ do the two graphs cross?',
        ],
        number: x,
        check: createSolutionCheck(`${first} = ${second}`),
        hint: [SOLVE_EQUATION, 'f(x) = g(x)'],
        explanation: [
          `${first} = ${second}`,
          `${formatScaled(a - c, 'x')} = ${(a - c) * x}`,
          a - c !== 1 && `x = ${x}`,
        ],
      }
    }),
    fare: defineQuestion([5], (random) => {
      const [base, rate, [short, gap, extra]] = [
        random.integer(5, 12),
        random.integer(3, 6),
        random.integers(3, 2, 6),
      ]
      const [long, target] = [short + gap, short + gap + extra]
      const [first, second] = [base + rate * short, base + rate * long]
      return {
        prompt:
          'ثمن رحلة بسيارة أجرة دالة تآلفية للمسافة. ما العدد الناقص؟ | Le prix d’une course en taxi est une fonction affine de la distance. Quel nombre manque ? | A taxi fare is an affine function of the distance. Which number is missing?',
        picture: {
          type: 'table',
          rows: [
            ['km', short, long, target],
            ['DH', first, second, '?'],
          ],
        },
        number: base + rate * target,
        hint: `بكم يزداد الثمن بين ${short} km و ${long} km؟ أستنتج ثمن الكيلومتر. | De combien le prix augmente-t-il de ${short} km à ${long} km ? Déduis-en le prix du kilomètre. | How much does the fare rise from ${short} km to ${long} km? Deduce the price per kilometre.`,
        explanation: `a = ${fraction(`${second} - ${first}`, `${long} - ${short}`)} = ${rate}`,
        calculation: `f(${target}) = ${second} + ${rate} × ${extra}`,
      }
    }),
  },
})
