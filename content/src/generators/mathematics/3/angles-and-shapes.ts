import { byDifficulty, defineForm, defineSkill, type Point } from '../../../generation'
import { findRectanglePerimeter } from '../forms/area-and-perimeter'
import { SILENT_PICTURES } from '../forms/counting'
import {
  classifyAngle,
  drawAngle,
  nameFigure,
  QUADRILATERALS,
  relateRadiusAndDiameter,
  SET_SQUARE_HINT,
  solveFigureRiddle,
  TRIANGLES,
} from '../forms/plane-figures'
import { countCorners } from '../forms/shapes'

const FIGURES = [...QUADRILATERALS.slice(0, 2), ...TRIANGLES.slice(0, 1)]

/** Polygons on squared paper, with the vertices that are right angles. */
const POLYGONS: [points: Point[], rightAngles: string[]][] = [
  [
    [
      [1, 1],
      [6, 1],
      [6, 4],
      [1, 4],
    ],
    ['A', 'B', 'C', 'D'],
  ],
  [
    [
      [1, 1],
      [7, 1],
      [4, 4],
      [1, 4],
    ],
    ['A', 'D'],
  ],
  [
    [
      [1, 1],
      [7, 1],
      [7, 4],
      [4, 4],
    ],
    ['B', 'C'],
  ],
  [
    [
      [1, 1],
      [7, 1],
      [1, 4],
    ],
    ['A'],
  ],
  [
    [
      [1, 1],
      [6, 1],
      [6, 4],
    ],
    ['B'],
  ],
  [
    [
      [1, 1],
      [7, 1],
      [7, 2],
      [4, 4],
      [1, 4],
    ],
    ['A', 'B', 'E'],
  ],
  [
    [
      [1, 1],
      [7, 1],
      [7, 3],
      [4, 4],
      [1, 3],
    ],
    ['A', 'B'],
  ],
  [
    [
      [1, 4],
      [2, 1],
      [6, 1],
      [6, 4],
    ],
    ['C', 'D'],
  ],
]

export default defineSkill({
  order: 4,
  title: 'الزّاوِيَةُ الْقائِمَةُ وَالْأَشْكالُ | Angle droit et figures | Right angles and shapes',
  remedial: 'mathematics-1-shapes-and-lengths',
  explanation:
    'الزّاوِيَةُ الْقائِمَةُ تُطابِقُ رُكْنَ الْمِزْواةِ. لِلْمُسْتَطيلِ وَالْمُرَبَّعِ 4 زَوايا قائِمَةٍ. في الدّائِرَةِ، الْقُطْرُ ضِعْفُ الشُّعاعِ. | Un angle droit correspond au coin de l’équerre. Le rectangle et le carré ont 4 angles droits. Dans un cercle, le diamètre est le double du rayon. | A right angle fits the corner of a set square. Rectangles and squares have 4 right angles. In a circle, the diameter is twice the radius.',
  example:
    'لِهذا الْمُثَلَّثِ زاوِيَةٌ قائِمَةٌ في A: إِنَّهُ مُثَلَّثٌ قائِمُ الزّاوِيَةِ. | Ce triangle a un angle droit en A : c’est un triangle rectangle. | This triangle has a right angle at A: it is a right-angled triangle.',
  picture: TRIANGLES[0]?.figure,
  forms: {
    findRightAngle: defineForm([1, 2, 4], (random, difficulty) => {
      const createOption = (degrees: number, text: string) => ({
        picture: {
          ...drawAngle(
            degrees,
            difficulty === 1 ? random.integer(0, 270, 90) : random.integer(0, 345, 15),
          ),
          rightAngles: [],
          angles: {},
        },
        text,
      })
      return {
        prompt: 'أَيْنَ *الزّاوِيَةُ الْقائِمَةُ*؟ | Où est l’*angle droit* ? | Where is the *right angle*?',
        answer: createOption(90, '90°'),
        distractors: (difficulty === 4 ? [65, 115] : [40, 140]).map((degrees) =>
          createOption(degrees, `${degrees}°`),
        ),
        ...SILENT_PICTURES,
        hint: SET_SQUARE_HINT,
        explanation:
          'زاوِيَةٌ واحِدَةٌ تُطابِقُ رُكْنَ الْمِزْواةِ. الْأُخْرَيانِ أَصْغَرُ أَوْ أَكْبَرُ مِنْهُ. | Un seul angle correspond au coin de l’équerre. Les autres sont plus fermés ou plus ouverts. | Only one angle fits the corner of a set square. The others are narrower or wider.',
      }
    }),
    name: defineForm([1, 2, 3], (random, difficulty) =>
      nameFigure(random, FIGURES, byDifficulty(difficulty, [10, 40, 90, 90, 90])),
    ),
    corners: defineForm([1], (random) =>
      countCorners(
        random,
        ...random.pick(Object.entries({ rightTriangle: 3, trapezoid: 4, pentagon: 5, hexagon: 6 })),
      ),
    ),
    classify: defineForm([2, 3], (random, difficulty) =>
      classifyAngle(random, difficulty === 2 ? 0 : 180),
    ),
    countRightAngles: defineForm([3, 5], (random) => {
      const [points, vertices] = random.pick(POLYGONS)
      const names = 'ABCDE'.slice(0, points.length)
      const picture = {
        type: 'figure',
        grid: [8, 5],
        points: Object.fromEntries(points.map((point, index) => [names[index], point])),
        polygons: [names],
      }
      const rightAngles = vertices.map((name) =>
        [-1, 0, 1]
          .map((offset) => names.at((names.indexOf(name) + offset) % names.length))
          .join(''),
      )
      return {
        prompt:
          'كَمْ زاوِيَةً قائِمَةً في هذا الشَّكْلِ؟ | Combien d’angles droits a cette figure ? | How many right angles does this shape have?',
        picture,
        number: vertices.length,
        hint: 'أُقارِنُ كُلَّ زاوِيَةٍ بِرُكْنِ خانَةٍ مِنَ الشَّبَكَةِ. | Compare chaque angle au coin d’un carreau. | Compare each angle with the corner of a grid square.',
        explanation: `رُؤوسُ الزَّوايا الْقائِمَةِ: $${vertices.join(', ')}$. | Il y a un angle droit en ${vertices.join(' et en ')}. | There is a right angle at ${vertices.join(' and at ')}.`,
        explanationPicture: { ...picture, rightAngles },
      }
    }),
    circle: defineForm([4, 5], (random, difficulty) =>
      relateRadiusAndDiameter(random.integer(2, 12), difficulty === 4),
    ),
    riddle: defineForm([4], (random) => solveFigureRiddle(random, FIGURES)),
    perimeter: defineForm([5], (random) =>
      findRectanglePerimeter(random.integer(5, 9), random.integer(3, 5)),
    ),
  },
})
