import { formatTerms, fraction, parenthesize, phrase, sumValues } from '../../../generation'
import { createGraph, drawSigned } from '../forms/secondary-draws'
import { askImage, readImage } from '../forms/secondary-functions'
import { askLinearCoefficient, askPreimage, readLine } from '../forms/secondary-lines'
import { formatLinear, formatProduct } from '../forms/secondary-notation'
import { askValue, suggestFirstStep } from '../forms/secondary-prompts'
import { defineQuestion, defineSecondarySkill } from '../forms/secondary-skill'
import { askCumulativeFrequency, askWeightedMean } from '../forms/secondary-statistics'

export default defineSecondarySkill({
  order: 8,
  title:
    'الدالة الخطية والإحصاء | Fonctions linéaires et statistiques | Linear functions and statistics',
  remedial: 'mathematics-7-proportionality-and-statistics',
  explanation:
    'الدالة الخطية $f(x) = ax$ تعبر عن تناسبية، ومبيانها مستقيم يمر من أصل المعلم. لحساب معدل متسلسلة إحصائية نضرب كل قيمة في حصيصها، ثم نقسم المجموع على الحصيص الإجمالي. | Une fonction linéaire $f(x) = ax$ traduit une proportionnalité ; sa courbe est une droite passant par l’origine. Pour une moyenne, on multiplie chaque valeur par son effectif, puis on divise la somme par l’effectif total. | A linear function $f(x) = ax$ describes a proportion; its graph is a line through the origin. For a mean, multiply each value by its frequency, then divide the sum by the total frequency.',
  example: ['f(x) = 2x', 'f(-2) = 2 × (-2) = -4'],
  picture: createGraph([(x) => 2 * x]),
  forms: {
    image: defineQuestion([1], (random) => askImage(random, [...drawSigned(random, 1, 9, 2), 0])),
    readImage: defineQuestion([1, 2], (random) => {
      const slope = random.pick([-2, -1, -0.5, 0.5, 1.5, 2])
      return readImage(random, (x) => slope * x)
    }),
    mean: defineQuestion([1, 2], (random) => {
      const marks = random.integers(4, 8, 19)
      const total = sumValues(marks)
      if (total % 2 !== 0) return undefined
      return {
        prompt: [
          'ما معدل هذه النقط؟ | Quelle est la moyenne de ces notes ? | What is the mean of these marks?',
          marks.join(' ; '),
        ],
        number: total / 4,
        distractors: [total / 2, (Math.min(...marks) + Math.max(...marks)) / 2, total, total / 5],
        hint: suggestFirstStep(marks.join(' + ')),
        calculation: fraction(marks.join(' + '), 4),
      }
    }),
    coefficient: defineQuestion([2, 3], askLinearCoefficient),
    cumulativeFrequency: defineQuestion([3, 4], askCumulativeFrequency),
    preimage: defineQuestion([3, 4, 5], (random) => askPreimage(random, 0)),
    readLine: defineQuestion([4], (random) => readLine(random, 'f(x)', 0)),
    weightedMean: defineQuestion([4, 5], askWeightedMean),
    secondImage: defineQuestion([5], (random) => {
      const [[x, target], slope] = [
        drawSigned(random, 2, 9, 2),
        random.pick([-3, -2.5, -1.5, 1.5, 2.5, 4]),
      ]
      return {
        prompt: [
          `$f$ دالة خطية و $f(${x}) = ${slope * x}$. | $f$ est linéaire et $f(${x}) = ${slope * x}$. | $f(x) = ax$ and $f(${x}) = ${slope * x}$.`,
          askValue(`f(${target})`),
        ],
        number: slope * target,
        check: `${slope * x} / ${x} * ${target}`,
        hint: suggestFirstStep(`f(${x}) ÷ ${parenthesize(x)}`),
        explanation: `a = ${slope * x} ÷ ${parenthesize(x)} = ${slope}`,
        calculation: `f(${target}) = ${formatProduct(slope, target)}`,
      }
    }),
    percentage: defineQuestion([5], (random) => {
      const [rate, sign] = [random.integer(5, 45, 5), random.pick([1, -1])]
      const change = phrase(sign > 0 ? 'ارتفع | augmente | rises' : 'انخفض | baisse | falls')
      const formatOption = (percent: number) => `${percent / 100}x`
      return {
        prompt: `${change} ثمن قدره $x$ بنسبة $${rate} %$. ما الثمن الجديد؟ | Un prix $x$ ${change} de $${rate} %$. Quel est le nouveau prix ? | A price $x$ ${change} by $${rate} %$. What is the new price?`,
        answer: formatOption(100 + sign * rate),
        distractors: [
          formatOption(rate),
          formatOption(100 - sign * rate),
          formatLinear(1, (sign * rate) / 100),
        ],
        hint: `مقدار التغير هو $${fraction(rate, 100)}x$. | La variation vaut $${fraction(rate, 100)}x$. | The change is $${fraction(rate, 100)}x$.`,
        calculation: formatTerms([1, 'x'], [(sign * rate) / 100, 'x']),
      }
    }),
  },
})
