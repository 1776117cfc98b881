import { byDifficulty, reduceFraction } from '../../../generation'
import { drawSigned } from '../forms/secondary-draws'
import {
  askBracketEquation,
  askFractionEquation,
  askLinearEquation,
  askLinearInequality,
} from '../forms/secondary-equations'
import { formatFactor, formatLinear } from '../forms/secondary-notation'
import { joinAlternatives, joinFormulas, SOLVE_INEQUALITY } from '../forms/secondary-prompts'
import { defineQuestion, defineSecondarySkill } from '../forms/secondary-skill'

const ASK_SOLUTIONS =
  'ما حلول المعادلة؟ | Quelles sont les solutions de l’équation ? | What are the solutions of the equation?'

function joinSolutions(first: number | string, second: number | string): string {
  return joinFormulas(String(first), String(second))
}

export default defineSecondarySkill({
  order: 5,
  title: 'المعادلات والمتراجحات | Équations et inéquations | Equations and inequalities',
  remedial: 'mathematics-8-equations-and-order',
  explanation:
    'ينعدم جداء إذا انعدم أحد عوامله، ولهذا نستعمل التعميل لحل بعض المعادلات. تحل المتراجحة مثل المعادلة، لكن الضرب أو القسمة على عدد سالب يعكس الترتيب. | Un produit est nul si l’un de ses facteurs est nul : c’est pourquoi on factorise certaines équations. Une inéquation se résout comme une équation, mais multiplier ou diviser par un nombre négatif en change le sens. | A product is zero when one of its factors is zero, which is why some equations are factorised. Solve an inequality like an equation, but reverse the sign when you multiply or divide by a negative number.',
  example: ['-2x + 1 < 7', '-2x < 6', 'x > -3'],
  forms: {
    linear: defineQuestion([1, 2], (random, difficulty) =>
      askLinearEquation(
        random.nonZero(-9, 9),
        random.integer(4, 9),
        random.nonZero(-12, 12),
        difficulty === 1 ? 0 : random.nonZero(-3, 3),
      ),
    ),
    inequality: defineQuestion([1, 2, 3, 5], (random, difficulty) =>
      askLinearInequality(
        random,
        byDifficulty(difficulty, [
          1,
          random.integer(2, 6),
          random.integer(-6, -2),
          1,
          random.nonZero(-3, 3),
        ]),
        difficulty === 5 ? random.integer(4, 7) : 0,
      ),
    ),
    product: defineQuestion([1, 3, 4], (random, difficulty) => {
      const [[first, second], k] = [
        drawSigned(random, 2, 8),
        difficulty === 1 ? 1 : random.integer(2, 5),
      ]
      if (Math.abs(second) === Math.abs(k * first)) return undefined
      const [left, right] = [formatLinear(1, -first), formatLinear(k, -second)]
      return {
        prompt: [ASK_SOLUTIONS, `(${left})(${right}) = 0`],
        answer: joinSolutions(first, reduceFraction(second, k)),
        distractors: [
          joinSolutions(-first, reduceFraction(-second, k)),
          joinSolutions(first, k === 1 ? -second : second),
          joinSolutions(-first, reduceFraction(second, k)),
        ],
        hint: `متى ينعدم $${left}$؟ ومتى ينعدم $${right}$؟ | Quand $${left}$ est-il nul ? Et $${right}$ ? | When is $${left}$ zero? And $${right}$?`,
        explanation: [
          joinAlternatives(`${left} = 0`, `${right} = 0`),
          joinAlternatives(`x = ${first}`, `x = ${reduceFraction(second, k)}`),
        ],
      }
    }),
    square: defineQuestion([2, 4, 5], (random, difficulty) => {
      const [centre, radius] = [difficulty === 2 ? 0 : random.nonZero(-6, 6), random.integer(3, 9)]
      const base = formatLinear(1, -centre)
      return {
        prompt: [ASK_SOLUTIONS, `${formatFactor(centre)}^2 = ${radius ** 2}`],
        answer: joinSolutions(centre - radius, centre + radius),
        distractors: [
          joinSolutions(-centre - radius, radius - centre),
          joinSolutions(centre - radius ** 2, centre + radius ** 2),
          joinSolutions(centre, centre + radius),
          joinSolutions(-(radius ** 2) / 2, radius ** 2 / 2),
        ],
        hint: `يوجد عددان مربع كل منهما ${radius ** 2}. | Deux nombres ont pour carré ${radius ** 2}. | Two numbers have the square ${radius ** 2}.`,
        explanation: [
          centre === 0
            ? `(x + ${radius})(x - ${radius}) = 0`
            : joinAlternatives(`${base} = ${-radius}`, `${base} = ${radius}`),
          joinAlternatives(`x = ${centre - radius}`, `x = ${centre + radius}`),
        ],
      }
    }),
    brackets: defineQuestion([3, 4], askBracketEquation),
    fractions: defineQuestion([4, 5], askFractionEquation),
    tariffs: defineQuestion([5], (random) => {
      const [fee, reduced, saving] = [
        random.integer(100, 250, 10),
        random.integer(10, 25, 5),
        random.pick([15, 20, 25]),
      ]
      const number = Math.floor(fee / saving) + 1
      return {
        prompt: `تذكرة المسبح ثمنها ${reduced + saving} DH، أو ${reduced} DH مع بطاقة ثمنها ${fee} DH. ما أصغر عدد من الزيارات يجعل البطاقة أقل كلفة؟ | L’entrée à la piscine coûte ${reduced + saving} DH, ou ${reduced} DH avec une carte à ${fee} DH. À partir de combien d’entrées la carte revient-elle strictement moins cher ? | A swim costs ${reduced + saving} DH, or ${reduced} DH with a card that costs ${fee} DH. What is the smallest number of swims that makes the card strictly cheaper?`,
        number,
        check: `${fee} + ${reduced} * option < ${reduced + saving} * option and ${fee} + ${reduced} * (option - 1) >= ${reduced + saving} * (option - 1)`,
        hint: [SOLVE_INEQUALITY, `${fee} + ${reduced}x < ${reduced + saving}x`],
        explanation: [
          `${saving}x > ${fee}`,
          `${saving} × ${number - 1} ≤ ${fee} < ${saving} × ${number}`,
          `أصغر عدد صحيح مناسب هو ${number}. | Le plus petit entier qui convient est ${number}. | The smallest whole number that works is ${number}.`,
        ],
      }
    }),
  },
})
