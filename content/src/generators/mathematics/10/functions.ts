import { formatPolynomial, formatTerms, fraction, parenthesize, phrase } from '../../../generation'
import { createGraph, drawBounds, drawSigned } from '../forms/secondary-draws'
import {
  askHalfLineDomain,
  askImage,
  askQuadraticExtremum,
  askQuotientDomain,
  CURVE_INTRODUCTION,
  drawVariations,
  readImage,
} from '../forms/secondary-functions'
import { formatFactor, formatInterval, formatTuple } from '../forms/secondary-notation'
import { joinFormulas, suggestFirstStep, suggestFormula } from '../forms/secondary-prompts'
import { defineQuestion, defineSecondarySkill } from '../forms/secondary-skill'

const PARITIES = [
  'زوجية | paire | even',
  'فردية | impaire | odd',
  'لا زوجية ولا فردية | ni paire ni impaire | neither even nor odd',
] as const

export default defineSecondarySkill({
  order: 7,
  title: 'الدوال العددية | Fonctions numériques | Functions',
  remedial: 'mathematics-9-affine-functions',
  explanation:
    'مجموعة تعريف دالة هي الأعداد التي لها صورة. الدالة الزوجية تحقق $f(-x) = f(x)$ والفردية $f(-x) = -f(x)$. الدالة التزايدية تحافظ على الترتيب، والتناقصية تعكسه. | L’ensemble de définition réunit les réels qui ont une image. Une fonction paire vérifie $f(-x) = f(x)$, une fonction impaire $f(-x) = -f(x)$. Une fonction croissante conserve l’ordre, une fonction décroissante l’inverse. | The domain is the set of numbers that have an image. An even function has $f(-x) = f(x)$, and an odd one $f(-x) = -f(x)$. An increasing function keeps order; a decreasing one reverses it.',
  example: [
    'f(x) = x^2 - 3',
    'f(-x) = (-x)^2 - 3 = f(x)',
    'إذن $f$ زوجية. | Donc $f$ est paire. | So $f$ is even.',
  ],
  picture: createGraph([(x) => x * x - 3]),
  forms: {
    image: defineQuestion([1], (random) => askImage(random, drawSigned(random, 3, 4))),
    readImage: defineQuestion([1, 2], (random) => {
      const [a, h, k] = [random.pick([1, -1]), random.integer(-2, 2), random.integer(1, 4)]
      return readImage(random, (x) => a * ((x - h) ** 2 - k))
    }),
    quotientDomain: defineQuestion([1, 2], askQuotientDomain),
    rootDomain: defineQuestion([3, 4], (random) => askHalfLineDomain(random, 'sqrt')),
    parity: defineQuestion([2, 3, 4], (random) => {
      const [[a, b], index] = [drawSigned(random, 2, 6), random.pick([0, 1, 2] as const)]
      const [coefficients, reflected] = (
        [
          [
            [a, 0, b],
            [a, 0, b],
          ],
          [
            [a, 0, b, 0],
            [-a, 0, -b, 0],
          ],
          [
            [a, b, 0],
            [a, -b, 0],
          ],
        ] as const
      )[index]
      return {
        prompt: [
          `f(x) = ${formatPolynomial([...coefficients])}`,
          'الدالة $f$ المعرفة على $ℝ$: | Sur $ℝ$, la fonction $f$ est : | On $ℝ$, the function $f$ is:',
        ],
        answer: PARITIES[index],
        distractors: [...PARITIES],
        hint: suggestFirstStep('f(-x)'),
        explanation: [
          `f(-x) = ${formatPolynomial([...reflected])}`,
          (
            [
              'f(-x) = f(x)',
              'f(-x) = -f(x)',
              joinFormulas('f(-1) ≠ f(1)', 'f(-1) ≠ -f(1)'),
            ] as const
          )[index],
        ],
      }
    }),
    compare: defineQuestion([3, 5], (random) => {
      const {
        picture,
        bounds: [, turn, end],
        sign,
      } = drawVariations(random)
      if (end - turn < 4) return undefined
      const inputs = random
        .integers(3, turn + 1, end)
        .toSorted((first, second) => sign * (second - first))
      const direction = phrase(
        sign > 0
          ? 'تناقصية قطعا | strictement décroissante | strictly decreasing'
          : 'تزايدية قطعا | strictement croissante | strictly increasing',
      )
      return {
        prompt:
          'أرتب هذه الصور تزايديا باستعمال جدول التغيرات. | À l’aide du tableau de variations, range ces images dans l’ordre croissant. | Use the variation table to put these values in ascending order.',
        picture,
        sequence: inputs.map((x) => `f(${x})`),
        hint: `ما منحى تغير $f$ على $${formatInterval(turn, end)}$؟ | Quel est le sens de variation de $f$ sur $${formatInterval(turn, end)}$ ? | Does $f$ rise or fall on $${formatInterval(turn, end)}$?`,
        explanation: [
          `$f$ ${direction} على $${formatInterval(turn, end)}$. | $f$ est ${direction} sur $${formatInterval(turn, end)}$. | $f$ is ${direction} on $${formatInterval(turn, end)}$.`,
          inputs.map((x) => `f(${x})`).join(' < '),
        ],
      }
    }),
    extremum: defineQuestion([4, 5], (random, difficulty) =>
      askQuadraticExtremum(random, difficulty === 5),
    ),
    parabola: defineQuestion([5], (random) => {
      const [a, [h, k]] = [random.pick([1, -1]), drawSigned(random, 2, 3)]
      const formatOption = (sign: number, x: number, y: number) =>
        formatTerms([sign, `${formatFactor(x)}^2`], [y, ''])
      return {
        prompt: [
          CURVE_INTRODUCTION,
          'ما صيغة $f(x)$؟ | Quelle est l’expression de $f(x)$ ? | What is the expression of $f(x)$?',
        ],
        picture: createGraph([(x) => a * (x - h) ** 2 + k]),
        answer: formatOption(a, h, k),
        distractors: [formatOption(a, -h, k), formatOption(-a, h, k), formatOption(a, k, h)],
        hint: 'أقرأ إحداثيتي رأس الشلجم، وألاحظ اتجاه تقعره. | Lis les coordonnées du sommet, et regarde vers où la parabole est tournée. | Read the coordinates of the vertex, and see which way the parabola opens.',
        explanation: [
          `رأس الشلجم هو $${formatTuple(h, k)}$، و $a ${a > 0 ? '>' : '<'} 0$. | Le sommet est $${formatTuple(h, k)}$, et $a ${a > 0 ? '>' : '<'} 0$. | The vertex is $${formatTuple(h, k)}$, and $a ${a > 0 ? '>' : '<'} 0$.`,
          `f(x) = ${formatOption(a, h, k)}`,
        ],
      }
    }),
    rateOfChange: defineQuestion([5], (random) => {
      const [[low, high], [a, b]] = [drawBounds(random, 4), drawSigned(random, 2, 4)]
      const [first, second] = [a * low ** 2 + b * low, a * high ** 2 + b * high]
      return {
        prompt: [
          `f(x) = ${formatPolynomial([a, b, 0])}`,
          `أحسب معدل تغير $f$ بين $${low}$ و $${high}$. | Calcule le taux de variation de $f$ entre $${low}$ et $${high}$. | Find the average rate of change of $f$ from $${low}$ to $${high}$.`,
        ],
        number: a * (low + high) + b,
        hint: suggestFormula(`T = ${fraction('f(b) - f(a)', 'b - a')}`),
        explanation: joinFormulas(`f(${low}) = ${first}`, `f(${high}) = ${second}`),
        calculation: `T = ${fraction(`${second} - ${parenthesize(first)}`, `${high} - ${parenthesize(low)}`)}`,
      }
    }),
  },
})
