import { byDifficulty, defineForm, defineSkill } from '../../../generation'
import {
  ANGLE_SUM_HINT,
  classifyAngle,
  drawTriangle,
  findIsoscelesAngle,
  findThirdAngle,
  nameFigure,
  readProtractor,
  solveFigureRiddle,
  TRIANGLES,
} from '../forms/plane-figures'
import { appendFormula } from '../forms/prompts'

export default defineSkill({
  order: 4,
  title: 'الزوايا والمثلثات | Angles et triangles | Angles and triangles',
  remedial: 'mathematics-3-angles-and-shapes',
  explanation:
    'نقيس الزاوية بالدرجات باستعمال المنقلة، وقياس الزاوية القائمة 90°. مجموع زوايا المثلث 180°، وللمثلث المتساوي الساقين زاويتان متقايستان. | On mesure un angle en degrés avec un rapporteur ; un angle droit mesure 90°. La somme des angles d’un triangle vaut 180°, et un triangle isocèle a deux angles égaux. | We measure angles in degrees with a protractor; a right angle is 90°. The angles of a triangle add up to 180°, and an isosceles triangle has two equal angles.',
  example:
    'الزاوية الثالثة: $180° − (60° + 45°) = 75°$. | Le troisième angle : $180° − (60° + 45°) = 75°$. | The third angle: $180° − (60° + 45°) = 75°$.',
  picture: { ...drawTriangle(60, 45), angles: { BAC: '60°', ABC: '45°', ACB: '75°' } },
  forms: {
    classify: defineForm([1, 2], (random, difficulty) =>
      classifyAngle(random, difficulty === 1 ? 15 : 270),
    ),
    protractor: defineForm([1, 2, 3], (random, difficulty) =>
      readProtractor(
        random.integer(
          ...byDifficulty<[number, number, number]>(difficulty, [
            [20, 160, 20],
            [30, 170, 20],
            [25, 165, 10],
            [25, 165, 10],
            [25, 165, 10],
          ]),
        ),
      ),
    ),
    name: defineForm([1, 2, 3], (random, difficulty) =>
      nameFigure(random, TRIANGLES, 40 * difficulty - 20),
    ),
    rightTriangle: defineForm([3, 4], (random, difficulty) =>
      findThirdAngle(90, random.integer(30, 60, difficulty === 3 ? 5 : 1)),
    ),
    thirdAngle: defineForm([4, 5], (random, difficulty) =>
      findThirdAngle(
        random.integer(45, 80, difficulty === 4 ? 5 : 1),
        random.integer(35, 65, difficulty === 4 ? 5 : 1),
      ),
    ),
    riddle: defineForm([4], (random) => solveFigureRiddle(random, TRIANGLES)),
    isosceles: defineForm([5], (random) =>
      findIsoscelesAngle(random.integer(35, 70, 5), random.boolean()),
    ),
    possible: defineForm([5], (random) => {
      const [first, second] = [random.integer(30, 80, 10), random.integer(25, 75, 10)]
      const format = (total: number) => `$${first}° ; ${second}° ; ${total - first - second}°$`
      return {
        prompt:
          'أي قياسات يمكن أن تكون زوايا مثلث؟ | Quelles mesures peuvent être celles des angles d’un triangle ? | Which could be the angles of a triangle?',
        answer: format(180),
        distractors: [format(190), format(random.pick([170, 200]))],
        hint: ANGLE_SUM_HINT,
        explanation: appendFormula(
          'هذا هو المجموع الوحيد الذي يساوي 180°: | C’est la seule somme égale à 180° : | This is the only sum that makes 180°:',
          `${first}° + ${second}° + ${180 - first - second}° = 180°`,
        ),
      }
    }),
  },
})
