import { askLinearEquation, askMembershipProblem } from '../forms/secondary-equations'
import {
  askCommonFactor,
  askExpansion,
  askExpressionValue,
  askLikeTerms,
} from '../forms/secondary-expressions'
import { defineQuestion, defineSecondarySkill } from '../forms/secondary-skill'

export default defineSecondarySkill({
  order: 6,
  title:
    'النشر والتعميل والمعادلات | Développer, factoriser, résoudre | Expanding, factorising and equations',
  remedial: 'mathematics-7-signed-numbers',
  explanation:
    'النشر يحول جداء إلى مجموع: $k(a + b) = ka + kb$، والتعميل هو العكس. لحل معادلة ننجز العملية نفسها على طرفيها حتى يبقى $x$ وحده. | Développer transforme un produit en somme : $k(a + b) = ka + kb$ ; factoriser fait l’inverse. Pour résoudre une équation, on fait la même opération sur les deux membres jusqu’à isoler $x$. | Expanding turns a product into a sum: $k(a + b) = ka + kb$; factorising does the reverse. To solve an equation, do the same to both sides until $x$ stands alone.',
  example: ['3x + 2 = 14', '3x = 14 - 2 = 12', 'x = 12 ÷ 3 = 4'],
  forms: {
    value: defineQuestion([1, 3], (random, difficulty) =>
      askExpressionValue(
        random,
        random.integers(2, 2, 9),
        random.integer(2, 7) * (difficulty === 1 ? 1 : -1),
      ),
    ),
    sumEquation: defineQuestion([1, 2], (random, difficulty) =>
      askLinearEquation(
        random.integer(2, 15) * (difficulty === 1 ? 1 : -1),
        1,
        random.nonZero(difficulty === 1 ? 1 : -12, 12),
      ),
    ),
    productEquation: defineQuestion([1, 3], (random, difficulty) =>
      askLinearEquation(
        random.integer(2, 12),
        random.integer(2, 9) * (difficulty === 1 ? 1 : -1),
        0,
      ),
    ),
    expand: defineQuestion([2, 4, 5], (random, difficulty) => askExpansion(random, difficulty > 2)),
    likeTerms: defineQuestion([2, 4], askLikeTerms),
    factorise: defineQuestion([3, 5], askCommonFactor),
    twoSteps: defineQuestion([4, 5], (random) =>
      askLinearEquation(random.nonZero(-9, 9), random.integer(2, 9), random.nonZero(-15, 15)),
    ),
    membership: defineQuestion([5], askMembershipProblem),
  },
})
