import { createRange, type GeneratedItem, phrase, type Random } from '../../../generation'
import { describeCount, SILENT_PICTURES } from './counting'
import { type NumberItem } from './prompts'

/** The Arabic names are definite and have no case ending. */
export const COLORS = [
  {
    id: 'red',
    name: phrase('الْأَحْمَر | rouge | red'),
    example: phrase('الطَّماطِمِ | d’une tomate | a tomato'),
    icon: 'tomato',
  },
  {
    id: 'blue',
    name: phrase('الْأَزْرَق | bleu | blue'),
    example: phrase('الْبَحْرِ | de la mer | the sea'),
    icon: 'water-wave',
  },
  {
    id: 'yellow',
    name: phrase('الْأَصْفَر | jaune | yellow'),
    example: phrase('الْمَوْزِ | d’une banane | a banana'),
    icon: 'banana',
  },
  {
    id: 'green',
    name: phrase('الْأَخْضَر | vert | green'),
    example: phrase('النَّعْناعِ | de la menthe | mint'),
    icon: 'herb',
  },
]

export interface Shape {
  id: string
  /** The Arabic name is definite and has no case ending. */
  name: string
  plural: string
  clue: string
  cornerCount: number
}

export const CIRCLE: Shape = {
  id: 'circle',
  name: phrase('الدّائِرَة | rond | circle'),
  plural: phrase('الدَّوائِرِ | ronds | circles'),
  cornerCount: 0,
  clue: phrase('شَكْلٌ مُسْتَديرٌ بِلا رُؤوسٍ | une forme sans aucun coin | a shape with no corners'),
}
export const TRIANGLE: Shape = {
  id: 'triangle',
  name: phrase('الْمُثَلَّث | triangle | triangle'),
  plural: phrase('الْمُثَلَّثاتِ | triangles | triangles'),
  cornerCount: 3,
  clue: phrase('شَكْلٌ لَهُ 3 أَضْلاعٍ | une forme à 3 côtés | a shape with 3 sides'),
}
export const SQUARE: Shape = {
  id: 'square',
  name: phrase('الْمُرَبَّع | carré | square'),
  plural: phrase('الْمُرَبَّعاتِ | carrés | squares'),
  cornerCount: 4,
  clue: phrase(
    'شَكْلٌ لَهُ 4 أَضْلاعٍ مُتَقايِسَةٍ | une forme à 4 côtés de même longueur | a shape with 4 equal sides',
  ),
}
export const RECTANGLE: Shape = {
  id: 'rectangle',
  name: phrase('الْمُسْتَطيل | rectangle | rectangle'),
  plural: phrase('الْمُسْتَطيلاتِ | rectangles | rectangles'),
  cornerCount: 4,
  clue: phrase(
    'شَكْلٌ لَهُ ضِلْعانِ طَويلانِ وَضِلْعانِ قَصيرانِ | une forme à 2 grands côtés et 2 petits côtés | a shape with 2 long sides and 2 short sides',
  ),
}
export const BASIC_SHAPES = [CIRCLE, TRIANGLE, SQUARE]

export function drawShape(
  shape: Shape,
  color: string,
  scale = 1,
  rotation = 0,
): Record<string, unknown> {
  return { type: 'shape', shape: shape.id, color, scale, rotation: shape === CIRCLE ? 0 : rotation }
}

/** A shape of a random color, and when `isVaried` of a random size and rotation. */
export function createShapeOption(
  random: Random,
  shape: Shape,
  isVaried: boolean,
): { picture: Record<string, unknown>; text: string } {
  const [scale, rotation] = isVaried
    ? [random.pick([0.7, 1]), random.pick([0, 20, 70, 180])]
    : [1, 0]
  return { picture: drawShape(shape, random.pick(COLORS).id, scale, rotation), text: shape.name }
}

export function describeShape({ name, clue }: Shape): string {
  return `${name}ُ ${clue}. | Le ${name} est ${clue}. | A ${name} is ${clue}.`
}

export function findShape(random: Random, shapes: Shape[], isVaried: boolean): GeneratedItem {
  const shape = random.pick(shapes)
  // A square is a rectangle too, so it is never a distractor for one.
  const others = shapes.filter(
    (other) => other !== shape && !(shape === RECTANGLE && other === SQUARE),
  )
  return {
    prompt: `أَيْنَ *${shape.name}ُ*؟ | Où est le *${shape.name}* ? | Where is the *${shape.name}*?`,
    answer: createShapeOption(random, shape, isVaried),
    distractors: others.map((other) => createShapeOption(random, other, isVaried)),
    ...SILENT_PICTURES,
    hint: `إِنَّهُ ${shape.clue}. | Cherche ${shape.clue}. | Look for ${shape.clue}.`,
    explanation: describeShape(shape),
  }
}

export function countShapes(
  random: Random,
  length: number,
  isVaried: boolean,
): NumberItem | undefined {
  const [shape, row] = [
    random.pick(BASIC_SHAPES),
    createRange(length).map(() => random.pick(BASIC_SHAPES)),
  ]
  const amount = row.filter((other) => other === shape).length
  if (amount === 0 || amount === length) return undefined
  return {
    prompt: `ما عَدَدُ *${shape.plural}*؟ | Combien de *${shape.plural}* vois-tu ? | How many *${shape.plural}* can you see?`,
    picture: row.map((other) => createShapeOption(random, other, isVaried).picture),
    number: amount,
    hint: describeShape(shape),
    explanation: describeCount(amount),
  }
}

export function countCorners(random: Random, shapeId: string, cornerCount: number): NumberItem {
  return {
    prompt:
      'كَمْ رَأْسًا لِهذا الشَّكْلِ؟ | Combien de coins a cette forme ? | How many corners does this shape have?',
    picture: {
      type: 'shape',
      shape: shapeId,
      color: random.pick(COLORS).id,
      rotation: random.pick([0, 20]),
    },
    number: cornerCount,
    hint: 'أَضَعُ إِصْبَعي عَلى رَأْسٍ، وَأَدورُ حَوْلَ الشَّكْلِ وَأَنا أَعُدُّ. | Pose ton doigt sur un coin, et fais le tour en comptant. | Put your finger on one corner, and count your way round.',
    explanation: describeCount(cornerCount),
  }
}
