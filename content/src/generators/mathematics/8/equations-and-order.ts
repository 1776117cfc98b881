import { createSolutionCheck } from '../forms/secondary-checks'
import { drawBounds, drawSigned } from '../forms/secondary-draws'
import {
  askBracketEquation,
  askFractionEquation,
  askLinearEquation,
  askMembershipProblem,
  INEQUALITY_REVERSALS,
  suggestAdding,
} from '../forms/secondary-equations'
import { formatLinear, formatProduct, formatScaled, formatSum } from '../forms/secondary-notation'
import { joinFormulas } from '../forms/secondary-prompts'
import { defineQuestion, defineSecondarySkill } from '../forms/secondary-skill'

export default defineSecondarySkill({
  order: 5,
  title: 'المعادلات والترتيب | Équations et ordre | Equations and order',
  remedial: 'mathematics-7-expressions-and-equations',
  explanation:
    'لحل معادلة نجمع حدود $x$ في طرف والأعداد في الطرف الآخر. إضافة العدد نفسه لا تغير الترتيب، أما الضرب في عدد سالب فيعكسه. | Pour résoudre une équation, on regroupe les termes en $x$ d’un côté et les nombres de l’autre. Ajouter un même nombre conserve l’ordre ; multiplier par un nombre négatif l’inverse. | To solve an equation, gather the $x$ terms on one side and the numbers on the other. Adding the same number keeps an inequality; multiplying by a negative number reverses it.',
  example: ['5x - 3 = 2x + 9', '5x - 2x = 9 + 3', 'x = 12 ÷ 3 = 4'],
  forms: {
    twoSteps: defineQuestion([1, 2], (random, difficulty) =>
      askLinearEquation(
        random.nonZero(difficulty === 1 ? 2 : -9, 9),
        random.integer(2, 7),
        random.nonZero(-12, 12),
      ),
    ),
    compare: defineQuestion([1, 2], (random) => {
      const difference = random.nonZero(-15, 15)
      return {
        prompt: [
          `a - b = ${difference}`,
          'ماذا نستنتج؟ | Que peut-on en déduire ? | What follows?',
        ],
        answer: difference > 0 ? 'a > b' : 'a < b',
        distractors: ['a > b', 'a < b', 'a = b'],
        hint: `ما إشارة الفرق $${difference}$؟ | Quel est le signe de la différence $${difference}$ ? | What is the sign of the difference $${difference}$?`,
        explanation: difference > 0 ? 'a - b > 0 ⇒ a > b' : 'a - b < 0 ⇒ a < b',
      }
    }),
    transform: defineQuestion([1, 3], (random, difficulty) => {
      const [[bound, k], sign] = [
        drawSigned(random, 2, 8, 2),
        random.pick(['<', '>', '≤', '≥'] as const),
      ]
      const [left, right, mistake] =
        difficulty === 1
          ? [formatLinear(1, k), bound + k, bound - k]
          : [formatScaled(k, 'x'), k * bound, -k * bound]
      const isReversed = difficulty > 1 && k < 0
      const direction = isReversed ? INEQUALITY_REVERSALS[sign] : sign
      const reverse = INEQUALITY_REVERSALS[direction]
      return {
        prompt: `ما المتفاوتة المكافئة للمتفاوتة $x ${sign} ${bound}$؟ | Quelle inégalité équivaut à $x ${sign} ${bound}$ ? | Which inequality is equivalent to $x ${sign} ${bound}$?`,
        answer: `${left} ${direction} ${right}`,
        distractors: [
          `${left} ${reverse} ${right}`,
          `${left} ${direction} ${mistake}`,
          `${left} ${reverse} ${mistake}`,
        ],
        hint:
          difficulty === 1
            ? suggestAdding(k)
            : `أضرب الطرفين في $${k}$ وأنتبه إلى إشارته. | Multiplie les deux membres par $${k}$, en regardant son signe. | Multiply both sides by $${k}$, and mind its sign.`,
        explanation: [
          isReversed
            ? 'الضرب في عدد سالب يعكس الترتيب. | Multiplier par un nombre négatif inverse l’ordre. | Multiplying by a negative number reverses the order.'
            : 'هذه العملية تحافظ على الترتيب. | Cette opération conserve l’ordre. | This operation keeps the order.',
          `${left} ${direction} ${difficulty === 1 ? formatSum(bound, k) : formatProduct(k, bound)}`,
        ],
      }
    }),
    bothSides: defineQuestion([2, 3, 4], (random, difficulty) => {
      const [a, c] =
        difficulty === 2 ? [random.integer(5, 9), random.integer(1, 3)] : drawSigned(random, 2, 8)
      return askLinearEquation(random.nonZero(-8, 8), a, random.nonZero(-12, 12), c)
    }),
    membership: defineQuestion([3], askMembershipProblem),
    brackets: defineQuestion([4, 5], askBracketEquation),
    bounds: defineQuestion([4, 5], (random, difficulty) => {
      const [[low, high], k, b] = [
        drawBounds(random, 6),
        random.integer(2, 5) * (difficulty === 4 ? 1 : -1),
        random.nonZero(-7, 7),
      ]
      const [min, max, expression] = [
        Math.min(k * low, k * high),
        Math.max(k * low, k * high),
        formatLinear(k, b),
      ]
      const formatBounds = (first: number, second: number) => `${first} ≤ A ≤ ${second}`
      return {
        prompt: [
          joinFormulas(`${low} ≤ x ≤ ${high}`, `A = ${expression}`),
          'ما أدق تأطير للعدد $A$؟ | Quel est le meilleur encadrement de $A$ ? | What are the exact bounds of $A$?',
        ],
        answer: formatBounds(min + b, max + b),
        distractors: [
          formatBounds(min - b, max - b),
          formatBounds(low + b, high + b),
          k < 0 ? formatBounds(b - max, b - min) : formatBounds(min, max),
        ],
        hint: `أؤطر أولا $${k}x$. | Encadre d’abord $${k}x$. | First find the bounds of $${k}x$.`,
        explanation: [`${min} ≤ ${k}x ≤ ${max}`, `${min + b} ≤ ${expression} ≤ ${max + b}`],
      }
    }),
    fractions: defineQuestion([5], askFractionEquation),
    ages: defineQuestion([5], (random) => {
      const [age, yearCount] = [random.integer(11, 15), random.integer(11, 18)]
      const motherAge = 2 * age + yearCount
      return {
        prompt: `عمر أم ${motherAge} سنة وعمر ابنتها ${age} سنة. بعد كم سنة يصير عمر الأم ضعف عمر ابنتها؟ | Une mère a ${motherAge} ans et sa fille ${age} ans. Dans combien d’années l’âge de la mère sera-t-il le double de celui de sa fille ? | A mother is ${motherAge} and her daughter is ${age}. In how many years will the mother be twice as old as her daughter?`,
        number: yearCount,
        check: createSolutionCheck(`${motherAge} + x = 2(${age} + x)`),
        hint: `بعد $x$ سنة يصير عمر البنت $${age} + x$. | Dans $x$ années, la fille aura $${age} + x$ ans. | In $x$ years the daughter will be $${age} + x$.`,
        explanation: `${motherAge} + x = 2(${age} + x)`,
        calculation: `x = ${motherAge} - ${2 * age}`,
      }
    }),
  },
})
