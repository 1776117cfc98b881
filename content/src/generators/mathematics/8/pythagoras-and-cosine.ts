import { fraction } from '../../../generation'
import { drawVertexNames } from '../forms/secondary-draws'
import { formatAngle, formatRoot } from '../forms/secondary-notation'
import { askValue, suggestFirstStep, suggestFormula } from '../forms/secondary-prompts'
import { defineQuestion, defineSecondarySkill } from '../forms/secondary-skill'
import {
  askHypotenuse,
  askLadderHeight,
  askLeg,
  askRatio,
  askSideFromRatio,
  createRightTriangle,
  describeRightTriangle,
  drawRightSides,
} from '../forms/secondary-triangles'

export default defineSecondarySkill({
  order: 6,
  title: 'مبرهنة فيتاغورس وجيب التمام | Pythagore et cosinus | Pythagoras and cosine',
  remedial: 'mathematics-7-angles-and-triangles',
  explanation:
    'في مثلث قائم الزاوية، مربع الوتر يساوي مجموع مربعي الضلعين الآخرين. جيب تمام زاوية حادة هو خارج الضلع المحاذي لها على الوتر. | Dans un triangle rectangle, le carré de l’hypoténuse est la somme des carrés des deux autres côtés. Le cosinus d’un angle aigu est le quotient du côté adjacent par l’hypoténuse. | In a right triangle, the square of the hypotenuse is the sum of the squares of the other two sides. The cosine of an acute angle is the adjacent side divided by the hypotenuse.',
  example: [
    'BC^2 = 4^2 + 3^2 = 25',
    `\\cos${formatAngle('ABC')} = ${fraction('AB', 'BC')} = ${fraction(4, 5)}`,
  ],
  picture: createRightTriangle(['A', 'B', 'C'], 4, 3, { sides: { AB: 4, AC: 3, BC: 5 } }),
  forms: {
    relation: defineQuestion([1], (random) => {
      const [a, b, c] = random.sample(drawVertexNames(random), 3)
      return {
        prompt: [
          describeRightTriangle([a, b, c]),
          'أي هذه المتساويات صحيحة؟ | Quelle égalité est vraie ? | Which equality is true?',
        ],
        picture: createRightTriangle([a, b, c], 5, 3),
        answer: `${b + c}^2 = ${a + b}^2 + ${a + c}^2`,
        distractors: [
          `${a + b}^2 = ${a + c}^2 + ${b + c}^2`,
          `${a + c}^2 = ${a + b}^2 + ${b + c}^2`,
          `${b + c} = ${a + b} + ${a + c}`,
        ],
        hint: `أي ضلع يقابل الزاوية القائمة $${a}$؟ | Quel côté est opposé à l’angle droit $${a}$ ? | Which side is opposite the right angle $${a}$?`,
        explanation: `الوتر هو $[${b + c}]$، فمربعه مجموع المربعين الآخرين. | L’hypoténuse est $[${b + c}]$ : son carré est la somme des deux autres. | The hypotenuse is $[${b + c}]$, so its square is the sum of the other two.`,
      }
    }),
    square: defineQuestion([1, 2], (random) => {
      const [[a, b, c], [width, height]] = [drawVertexNames(random), random.integers(2, 4, 9)]
      return {
        prompt: [describeRightTriangle([a, b, c]), askValue(`${b + c}^2`)],
        picture: createRightTriangle([a, b, c], width, height, {
          sides: { [a + b]: width, [a + c]: height },
        }),
        number: width ** 2 + height ** 2,
        distractors: [
          (width + height) ** 2,
          2 * (width + height),
          Math.abs(width ** 2 - height ** 2),
        ],
        hint: suggestFormula(`${b + c}^2 = ${a + b}^2 + ${a + c}^2`),
        calculation: `${b + c}^2 = ${width}^2 + ${height}^2 = ${width ** 2} + ${height ** 2}`,
      }
    }),
    hypotenuse: defineQuestion([2, 3], askHypotenuse),
    cosine: defineQuestion([2, 3, 4], (random) => askRatio(random, 'cos')),
    leg: defineQuestion([3, 4, 5], askLeg),
    sideFromCosine: defineQuestion([4, 5], (random, difficulty) =>
      askSideFromRatio(random, 'cos', difficulty === 5),
    ),
    median: defineQuestion([5], (random) => {
      const [width, height, hypotenuse] = drawRightSides(random)
      return {
        prompt: [
          '$O$ منتصف الوتر $[BC]$. | $O$ est le milieu de l’hypoténuse $[BC]$. | $O$ is the midpoint of the hypotenuse $[BC]$.',
          askValue('OA'),
        ],
        picture: createRightTriangle(['A', 'B', 'C'], width, height, {
          points: { A: [0, 0], B: [width, 0], C: [0, height], O: [width / 2, height / 2] },
          dashed: ['AO'],
          sides: { AB: width, AC: height },
        }),
        number: hypotenuse / 2,
        check: `hypot(${width / 2}, ${height / 2})`,
        hint: suggestFirstStep('BC'),
        explanation: [
          `BC = ${formatRoot(`${width}^2 + ${height}^2`)} = ${hypotenuse}`,
          'منتصف الوتر يبعد بالمسافة نفسها عن الرؤوس الثلاثة. | Le milieu de l’hypoténuse est équidistant des trois sommets. | The midpoint of the hypotenuse is equally far from all three vertices.',
        ],
        calculation: `OA = ${hypotenuse} ÷ 2`,
      }
    }),
    ladder: defineQuestion([5], askLadderHeight),
  },
})
