import {
  defineForm,
  defineSkill,
  type GeneratedItem,
  getPolarPoint,
  type Point,
} from '../../../generation'
import {
  type Figure,
  nameFigure,
  QUADRILATERALS,
  rotateFigure,
  solveFigureRiddle,
} from '../forms/plane-figures'
import { appendFormula } from '../forms/prompts'

const RELATIONS = [
  {
    name: 'مُتَوازِيانِ | parallèles | parallel',
    rule: 'الْمَسافَةُ بَيْنَهُما ثابِتَةٌ، فَلا يَلْتَقِيانِ أَبَدًا. | Leur écart reste le même : elles ne se coupent jamais. | The gap between them stays the same, so they never meet.',
  },
  {
    name: 'مُتَعامِدانِ | perpendiculaires | perpendicular',
    rule: 'يَتَقاطَعانِ وَيُكَوِّنانِ زاوِيَةً قائِمَةً. | Elles se coupent en formant un angle droit. | They cross at a right angle.',
  },
  {
    name: 'مُتَقاطِعانِ غَيْرُ مُتَعامِدَيْنِ | sécantes, non perpendiculaires | crossing, not perpendicular',
    rule: 'يَتَقاطَعانِ دونَ زاوِيَةٍ قائِمَةٍ. | Elles se coupent sans former d’angle droit. | They cross, but not at a right angle.',
  },
] as const
const [PARALLEL, PERPENDICULAR, CROSSING] = RELATIONS

const RELATION_HINT =
  'هَلْ يَلْتَقِيانِ؟ وَإِنِ الْتَقَيا، هَلِ الزّاوِيَةُ قائِمَةٌ؟ | Se coupent-elles ? Si oui, l’angle est-il droit ? | Do they meet? If so, is the angle a right angle?'

function offerRelations(
  relation: (typeof RELATIONS)[number],
): Pick<GeneratedItem, 'answer' | 'distractors' | 'hint' | 'explanation'> {
  return {
    answer: relation.name,
    distractors: RELATIONS.map(({ name }) => name),
    hint: RELATION_HINT,
    explanation: relation.rule,
  }
}

export default defineSkill({
  order: 4,
  title: 'التَّوازي وَالتَّعامُدُ وَالرُّباعِيّاتُ | Droites et quadrilatères | Lines and quadrilaterals',
  remedial: 'mathematics-3-angles-and-shapes',
  explanation:
    'الْمُسْتَقيمانِ الْمُتَوازِيانِ لا يَلْتَقِيانِ أَبَدًا، وَالْمُتَعامِدانِ يُكَوِّنانِ زاوِيَةً قائِمَةً. نُسَمّي الرُّباعِيَّ حَسَبَ أَضْلاعِهِ وَزَواياهُ. | Deux droites parallèles ne se coupent jamais. Deux droites perpendiculaires forment un angle droit. On nomme un quadrilatère d’après ses côtés et ses angles. | Parallel lines never meet. Perpendicular lines make a right angle. We name a quadrilateral by its sides and angles.',
  example:
    'في الْمُسْتَطيلِ، $(AB)$ يُوازي $(DC)$ وَيُعامِدُ $(BC)$. | Dans le rectangle, $(AB)$ est parallèle à $(DC)$ et perpendiculaire à $(BC)$. | In the rectangle, $(AB)$ is parallel to $(DC)$ and perpendicular to $(BC)$.',
  picture: QUADRILATERALS[1]?.figure,
  forms: {
    twoLines: defineForm([1, 2, 3], (random, difficulty) => {
      const relation = random.pick(RELATIONS)
      const degrees = relation === PERPENDICULAR ? 90 : random.pick([35, 50, 130])
      const [c, d]: [Point, Point] =
        relation === PARALLEL
          ? [
              [-2, 1.5],
              [3, 1.5],
            ]
          : [getPolarPoint(degrees, -2), getPolarPoint(degrees, 2)]
      const figure: Figure = {
        type: 'figure',
        points: { a: [-3, 0], b: [3, 0], c, d, o: [0, 0] },
        lines: ['ab', 'cd'],
        rightAngles: relation === PERPENDICULAR && difficulty < 3 ? ['bod'] : [],
      }
      return {
        prompt:
          'ما وَضْعُ هذَيْنِ الْمُسْتَقيمَيْنِ؟ | Comment sont ces deux droites ? | How would you describe these two lines?',
        picture: rotateFigure(figure, random.integer(0, difficulty === 1 ? 20 : 160, 10)),
        ...offerRelations(relation),
      }
    }),
    name: defineForm([1, 2, 3, 4], (random, difficulty) =>
      nameFigure(random, QUADRILATERALS.slice(0, Math.min(2 + difficulty, 5)), 20 * difficulty),
    ),
    sides: defineForm([2, 4, 5], (random, difficulty) => {
      const isRectangle = difficulty < 5
      const [first, second, isOpposite] = random.pick([
        ['AB', 'DC', true],
        ['AD', 'BC', true],
        ['AB', 'BC', false],
        ['AD', 'DC', false],
        ['AB', 'AD', false],
      ] as const)
      const { name, figure } =
        QUADRILATERALS[isRectangle ? difficulty / 2 - 1 : random.integer(2, 3)] ?? {}
      return {
        prompt: `$ABCD$ ${name}. ما وَضْعُ الْمُسْتَقيمَيْنِ $(${first})$ وَ $(${second})$؟ | $ABCD$ est ${name}. Comment sont les droites $(${first})$ et $(${second})$ ? | $ABCD$ is ${name}. How would you describe the lines $(${first})$ and $(${second})$?`,
        picture: figure,
        ...offerRelations(isOpposite ? PARALLEL : isRectangle ? PERPENDICULAR : CROSSING),
      }
    }),
    oppositeSide: defineForm([3, 4], (random) => {
      const [long, short, isLongAsked] = [
        random.integer(7, 12),
        random.integer(4, 6),
        random.boolean(),
      ]
      const [asked, opposite, number] = isLongAsked ? ['DC', 'AB', long] : ['AD', 'BC', short]
      return {
        prompt: `$ABCD$ مُتَوازي أَضْلاعٍ. ما الطّولُ $${asked}$؟ | $ABCD$ est un parallélogramme. Combien mesure $${asked}$ ? | $ABCD$ is a parallelogram. How long is $${asked}$?`,
        picture: {
          type: 'figure',
          points: {
            A: [0, 0],
            B: [long, 0],
            C: getPolarPoint(60, short, [long, 0]),
            D: getPolarPoint(60, short),
          },
          polygons: ['ABCD'],
          sides: { AB: `${long} cm`, BC: `${short} cm` },
        },
        number,
        unit: 'cm',
        hint: `أَبْحَثُ عَنِ الضِّلْعِ الْمُقابِلِ لِـ $[${asked}]$. | Cherche le côté opposé à $[${asked}]$. | Find the side opposite $[${asked}]$.`,
        explanation: appendFormula(
          'كُلُّ ضِلْعَيْنِ مُتَقابِلَيْنِ مُتَقايِسانِ: | Les côtés opposés ont la même longueur : | Opposite sides are the same length:',
          `${asked} = ${opposite} = ${number} cm`,
        ),
      }
    }),
    riddle: defineForm([5], (random) => solveFigureRiddle(random, QUADRILATERALS)),
    rhombusSide: defineForm([5], (random) => {
      const side = random.integer(6, 24)
      return {
        prompt: `مُحيطُ مُعَيَّنٍ ${4 * side} cm. ما طولُ ضِلْعِهِ؟ | Le périmètre d’un losange est ${4 * side} cm. Combien mesure un côté ? | A rhombus has a perimeter of ${4 * side} cm. How long is one side?`,
        number: side,
        unit: 'cm',
        hint: 'ماذا أَعْرِفُ عَنْ أَضْلاعِ الْمُعَيَّنِ الْأَرْبَعَةِ؟ | Que sais-tu des quatre côtés d’un losange ? | What do you know about the four sides of a rhombus?',
        explanation: appendFormula(
          'أَضْلاعُهُ الْأَرْبَعَةُ مُتَقايِسَةٌ: | Ses quatre côtés sont égaux : | Its four sides are equal:',
          `${4 * side} ÷ 4 = ${side}`,
        ),
        explanationPicture: QUADRILATERALS[2]?.figure,
      }
    }),
  },
})
