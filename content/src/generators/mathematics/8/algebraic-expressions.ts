import { formatPolynomial, formatTerms } from '../../../generation'
import { drawSigned } from '../forms/secondary-draws'
import {
  askCommonBracket,
  askCommonFactor,
  askDoubleExpansion,
  askExpansion,
  askExpressionValue,
  askLikeTerms,
  askSquareExpansion,
} from '../forms/secondary-expressions'
import { formatLinear } from '../forms/secondary-notation'
import { SIMPLIFY } from '../forms/secondary-prompts'
import { defineQuestion, defineSecondarySkill } from '../forms/secondary-skill'

export default defineSecondarySkill({
  order: 4,
  title: 'الحساب الحرفي | Calcul littéral | Algebraic expressions',
  remedial: 'mathematics-7-expressions-and-equations',
  explanation:
    'لتبسيط تعبير نجمع الحدود المتشابهة. الإشارة «ناقص» قبل قوسين تغير إشارة كل حد داخلهما. لنشر جداء مجموعين نضرب كل حد من الأول في كل حد من الثاني. | Réduire, c’est regrouper les termes semblables. Un signe moins devant une parenthèse change le signe de tous ses termes. Pour développer un produit de deux sommes, on multiplie chaque terme de l’une par chaque terme de l’autre. | To simplify, collect like terms. A minus sign before brackets changes the sign of every term inside. To expand a product of two sums, multiply each term of one by each term of the other.',
  example: '(x + 2)(x - 5) = x^2 - 5x + 2x - 10 = x^2 - 3x - 10',
  forms: {
    likeTerms: defineQuestion([1], askLikeTerms),
    value: defineQuestion([1, 2, 4], (random, difficulty) =>
      askExpressionValue(
        random,
        drawSigned(random, difficulty === 4 ? 3 : 2, 6),
        difficulty === 1 ? random.integer(2, 5) : random.integer(-5, -2),
      ),
    ),
    expand: defineQuestion([1, 2], (random, difficulty) => askExpansion(random, difficulty > 1)),
    subtract: defineQuestion([2, 3], (random) => {
      const [[a, c], [b, d]] = [random.integers(2, 1, 9), drawSigned(random, 2, 9)]
      const expression = `(${formatLinear(a, b)}) - (${formatLinear(c, d)})`
      return {
        prompt: [SIMPLIFY, expression],
        answer: formatLinear(a - c, b - d),
        distractors: [
          formatLinear(a - c, b + d),
          formatLinear(a + c, b - d),
          formatLinear(a + c, b + d),
        ],
        hint: `أغير إشارة كل حد في $${formatLinear(c, d)}$. | Change le signe de chaque terme de $${formatLinear(c, d)}$. | Change the sign of each term of $${formatLinear(c, d)}$.`,
        calculation: `${expression} = ${formatTerms([a, 'x'], [b, ''], [-c, 'x'], [-d, ''])}`,
      }
    }),
    doubleExpansion: defineQuestion([3, 4, 5], (random, difficulty) =>
      askDoubleExpansion(random, difficulty === 3 ? 1 : 4),
    ),
    factorise: defineQuestion([3], askCommonFactor),
    square: defineQuestion([4, 5], (random) => askSquareExpansion(random, 1)),
    commonBracket: defineQuestion([5], askCommonBracket),
    area: defineQuestion([4, 5], (random) => {
      const [a, b] = [random.integer(4, 9), random.integer(1, 3)]
      return {
        prompt:
          'ما مساحة هذا المستطيل بدلالة $x$؟ | Quelle est l’aire de ce rectangle en fonction de $x$ ? | What is the area of this rectangle in terms of $x$?',
        picture: {
          type: 'figure',
          points: { a: [0, 0], b: [3 + a, 0], c: [3 + a, 3 + b], d: [0, 3 + b] },
          polygons: ['abcd'],
          sides: { ab: `x + ${a}`, bc: `x + ${b}` },
        },
        answer: formatPolynomial([1, a + b, a * b]),
        distractors: [
          formatLinear(4, 2 * (a + b)),
          formatPolynomial([1, 0, a * b]),
          formatPolynomial([1, a * b, a + b]),
        ],
        hint: `أضرب الطول $x + ${a}$ في العرض، ثم أنشر. | Multiplie la longueur $x + ${a}$ par la largeur, puis développe. | Multiply the length $x + ${a}$ by the width, then expand.`,
        calculation: `(x + ${a})(x + ${b}) = ${formatTerms([1, 'x^2'], [b, 'x'], [a, 'x'], [a * b, ''])}`,
      }
    }),
  },
})
