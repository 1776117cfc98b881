import {
  type GeneratedItem,
  getPolarPoint,
  joinTexts,
  phrase,
  type Point,
  type Random,
} from '../../../generation'
import { appendFormula, type NumberItem } from './prompts'

export type Figure = Record<string, unknown> & { points: Record<string, Point> }

export function rotateFigure(figure: Figure, degrees: number): Figure {
  const rotate = ([x, y]: Point) =>
    getPolarPoint(degrees + (Math.atan2(y, x) * 180) / Math.PI, Math.hypot(x, y))
  return {
    ...figure,
    points: Object.fromEntries(
      Object.entries(figure.points).map(([name, point]) => [name, rotate(point)]),
    ),
  }
}

export function drawAngle(degrees: number, rotation: number): Figure {
  const points = {
    o: [0, 0] as Point,
    a: getPolarPoint(rotation, 4),
    b: getPolarPoint(rotation + degrees, 4),
  }
  return {
    type: 'figure',
    points,
    segments: ['aob'],
    ...(degrees === 90 ? { rightAngles: ['aob'] } : { angles: { aob: '' } }),
  }
}

const ANGLE_KINDS = [
  {
    name: 'زاوِيَةٌ حادَّةٌ | un angle aigu | an acute angle',
    rule: 'هِيَ أَصْغَرُ مِنَ الزّاوِيَةِ الْقائِمَةِ. | Il est plus fermé qu’un angle droit. | It is smaller than a right angle.',
  },
  {
    name: 'زاوِيَةٌ قائِمَةٌ | un angle droit | a right angle',
    rule: 'هِيَ تُطابِقُ رُكْنَ الْمِزْواةِ. | Il correspond exactement au coin de l’équerre. | It fits the corner of a set square exactly.',
  },
  {
    name: 'زاوِيَةٌ مُنْفَرِجَةٌ | un angle obtus | an obtuse angle',
    rule: 'هِيَ أَكْبَرُ مِنَ الزّاوِيَةِ الْقائِمَةِ. | Il est plus ouvert qu’un angle droit. | It is wider than a right angle.',
  },
]

export const SET_SQUARE_HINT =
  'أُقارِنُ بِرُكْنِ الْمِزْواةِ أَوْ بِرُكْنِ وَرَقَةٍ. | Compare avec le coin de l’équerre ou d’une feuille. | Compare with the corner of a set square or a sheet of paper.'

export function classifyAngle(random: Random, maxRotation: number): GeneratedItem {
  const degrees = random.pick([30, 45, 60, 90, 90, 120, 135, 150])
  const kind = ANGLE_KINDS[Math.sign(degrees - 90) + 1]
  const name = phrase(kind?.name ?? '')
  return {
    prompt:
      'ما نَوْعُ هذِهِ الزّاوِيَةِ؟ | Quelle est la nature de cet angle ? | What kind of angle is this?',
    picture: drawAngle(degrees, random.integer(0, maxRotation, 15)),
    answer: name,
    distractors: ANGLE_KINDS.filter((other) => other !== kind).map((other) => other.name),
    hint: SET_SQUARE_HINT,
    explanation: joinTexts([kind?.rule ?? '', `إِنَّها ${name}. | C’est ${name}. | It is ${name}.`]),
  }
}

export function readProtractor(degrees: number): NumberItem {
  const below = degrees - (degrees % 20 || 20)
  return {
    prompt: 'ما قِياسُ الزّاوِيَةِ؟ | Quelle est la mesure de l’angle ? | What is the size of the angle?',
    picture: { type: 'protractor', degrees },
    number: degrees,
    unit: '°',
    hint: 'أَبْدَأُ مِنْ 0 عَلى الْيَمينِ. كُلُّ تَدْريجَةٍ صَغيرَةٍ 5°. | Pars du 0, à droite. Chaque petite graduation vaut 5°. | Start from 0, on the right. Each small mark is 5°.',
    explanation: `يَمُرُّ الضِّلْعُ بَعْدَ ${below}° بِـ ${degrees - below}°: $${below} + ${degrees - below} = ${degrees}$. | Le côté passe ${degrees - below}° après ${below}° : $${below} + ${degrees - below} = ${degrees}$. | The arm is ${degrees - below}° past ${below}°: $${below} + ${degrees - below} = ${degrees}$.`,
  }
}

/** Triangle ABC with the given angles at A and B. */
export function drawTriangle(angleA: number, angleB: number): Figure {
  const sine = (degrees: number) => Math.sin((degrees * Math.PI) / 180)
  const points: Figure['points'] = {
    A: [0, 0],
    B: [4, 0],
    C: getPolarPoint(angleA, (4 * sine(angleB)) / sine(angleA + angleB)),
  }
  return { type: 'figure', points, polygons: ['ABC'] }
}

export const ANGLE_SUM_HINT =
  'مَجْموعُ قِياساتِ زَوايا الْمُثَلَّثِ 180°. | La somme des angles d’un triangle vaut 180°. | The angles of a triangle add up to 180°.'
export const ASK_MARKED_ANGLE =
  'ما قِياسُ الزّاوِيَةِ الْمَجْهولَةِ؟ | Quelle est la mesure de l’angle inconnu ? | What is the size of the unknown angle?'

export function findThirdAngle(angleA: number, angleB: number): NumberItem | undefined {
  const number = 180 - angleA - angleB
  if (number < 30 || number === 90) return undefined
  const marks =
    angleA === 90
      ? { rightAngles: ['BAC'], angles: { ABC: `${angleB}°`, ACB: '?' } }
      : { angles: { BAC: `${angleA}°`, ABC: `${angleB}°`, ACB: '?' } }
  return {
    prompt: ASK_MARKED_ANGLE,
    picture: { ...drawTriangle(angleA, angleB), ...marks },
    number,
    unit: '°',
    hint: ANGLE_SUM_HINT,
    explanation: `$${angleA}° + ${angleB}° = ${angleA + angleB}°$\n$180° − ${angleA + angleB}° = ${number}°$`,
  }
}

export function findIsoscelesAngle(
  baseAngle: number,
  isApexAsked: boolean,
): NumberItem | undefined {
  const apex = 180 - 2 * baseAngle
  if (apex === 90 || apex === 60) return undefined
  return {
    prompt: joinTexts([
      'الْمُثَلَّثُ مُتَساوي السّاقَيْنِ في C. | Le triangle est isocèle en C. | The triangle is isosceles, with apex C.',
      ASK_MARKED_ANGLE,
    ]),
    picture: {
      ...drawTriangle(baseAngle, baseAngle),
      ticks: { AC: 2, BC: 2 },
      angles: isApexAsked ? { BAC: `${baseAngle}°`, ACB: '?' } : { BAC: '?', ACB: `${apex}°` },
    },
    number: isApexAsked ? apex : baseAngle,
    unit: '°',
    hint: joinTexts([
      'الزّاوِيَتانِ في A وَ B مُتَقايِسَتانِ. | Les angles en A et en B sont égaux. | The angles at A and B are equal.',
      ANGLE_SUM_HINT,
    ]),
    explanation: isApexAsked
      ? `$2 × ${baseAngle}° = ${2 * baseAngle}°$\n$180° − ${2 * baseAngle}° = ${apex}°$`
      : `$180° − ${apex}° = ${2 * baseAngle}°$\n$${2 * baseAngle}° ÷ 2 = ${baseAngle}°$`,
  }
}

export function relateRadiusAndDiameter(radius: number, isDiameterAsked: boolean): NumberItem {
  const points: Figure['points'] = {
    O: [0, 0],
    A: [1, 0],
    ...(isDiameterAsked ? {} : { B: [-1, 0] }),
  }
  return {
    prompt: isDiameterAsked
      ? `شُعاعُ الدّائِرَةِ ${radius} cm. ما طولُ *قُطْرِها*؟ | Le rayon du cercle mesure ${radius} cm. Combien mesure son *diamètre* ? | The radius of the circle is ${radius} cm. How long is its *diameter*?`
      : `قُطْرُ الدّائِرَةِ ${2 * radius} cm. ما طولُ *شُعاعِها*؟ | Le diamètre du cercle mesure ${2 * radius} cm. Combien mesure son *rayon* ? | The diameter of the circle is ${2 * radius} cm. How long is its *radius*?`,
    picture: {
      type: 'figure',
      points,
      circles: [['O', 1]],
      segments: [isDiameterAsked ? 'OA' : 'BA'],
      texts: [[isDiameterAsked ? 0.5 : 0, 0.2, `${isDiameterAsked ? radius : 2 * radius} cm`]],
    },
    number: isDiameterAsked ? 2 * radius : radius,
    unit: 'cm',
    hint: 'الشُّعاعُ مِنَ الْمَرْكَزِ إِلى الدّائِرَةِ، وَالْقُطْرُ يَعْبُرُها كُلَّها مارًّا بِالْمَرْكَزِ. | Le rayon va du centre au cercle. Le diamètre le traverse en passant par le centre. | A radius goes from the centre to the circle. A diameter goes right across, through the centre.',
    explanation: appendFormula(
      'الْقُطْرُ ضِعْفُ الشُّعاعِ: | Le diamètre est le double du rayon : | The diameter is twice the radius:',
      isDiameterAsked ? `2 × ${radius} = ${2 * radius}` : `${2 * radius} ÷ 2 = ${radius}`,
    ),
  }
}

export interface NamedFigure {
  name: string
  /** What makes it this figure, as a sentence. */
  rule: string
  figure: Figure
}

function defineQuadrilateral(
  name: string,
  rule: string,
  [A, B, C, D]: [Point, Point, Point, Point],
  marks: object,
): NamedFigure {
  return {
    name: phrase(name),
    rule: phrase(rule),
    figure: { type: 'figure', points: { A, B, C, D }, polygons: ['ABCD'], ...marks },
  }
}

const RIGHT_ANGLES = ['DAB', 'ABC', 'BCD', 'CDA']
const EQUAL_SIDES = { AB: 1, BC: 1, CD: 1, DA: 1 }
const OPPOSITE_SIDES = { AB: 1, BC: 2, CD: 1, DA: 2 }

export const QUADRILATERALS = [
  defineQuadrilateral(
    'مُرَبَّعٌ | un carré | a square',
    'لَهُ 4 زَوايا قائِمَةٍ وَ 4 أَضْلاعٍ مُتَقايِسَةٍ. | Il a 4 angles droits et 4 côtés égaux. | It has 4 right angles and 4 equal sides.',
    [
      [0, 0],
      [3, 0],
      [3, 3],
      [0, 3],
    ],
    { rightAngles: RIGHT_ANGLES, ticks: EQUAL_SIDES },
  ),
  defineQuadrilateral(
    'مُسْتَطيلٌ | un rectangle | a rectangle',
    'لَهُ 4 زَوايا قائِمَةٍ، وَطولُهُ أَكْبَرُ مِنْ عَرْضِهِ. | Il a 4 angles droits, et il est plus long que large. | It has 4 right angles, and is longer than it is wide.',
    [
      [0, 0],
      [5, 0],
      [5, 3],
      [0, 3],
    ],
    { rightAngles: RIGHT_ANGLES, ticks: OPPOSITE_SIDES },
  ),
  defineQuadrilateral(
    'مُعَيَّنٌ | un losange | a rhombus',
    'لَهُ 4 أَضْلاعٍ مُتَقايِسَةٍ، وَلَيْسَتْ لَهُ زاوِيَةٌ قائِمَةٌ. | Il a 4 côtés égaux et aucun angle droit. | It has 4 equal sides and no right angle.',
    [
      [0, 0],
      [3, -1.6],
      [6, 0],
      [3, 1.6],
    ],
    { ticks: EQUAL_SIDES },
  ),
  defineQuadrilateral(
    'مُتَوازي أَضْلاعٍ | un parallélogramme | a parallelogram',
    'كُلُّ ضِلْعَيْنِ مُتَقابِلَيْنِ فيهِ مُتَوازِيانِ، بِلا زاوِيَةٍ قائِمَةٍ، وَأَضْلاعُهُ لَيْسَتْ كُلُّها مُتَقايِسَةً. | Ses côtés opposés sont parallèles, il n’a pas d’angle droit, et ses côtés ne sont pas tous égaux. | Its opposite sides are parallel, it has no right angle, and its sides are not all equal.',
    [
      [0, 0],
      [5, 0],
      [6.5, 2.5],
      [1.5, 2.5],
    ],
    { ticks: OPPOSITE_SIDES },
  ),
  defineQuadrilateral(
    'شِبْهُ مُنْحَرِفٍ | un trapèze | a trapezium',
    'لَهُ ضِلْعانِ مُتَوازِيانِ فَقَطْ. | Il a seulement deux côtés parallèles. | It has only two parallel sides.',
    [
      [0, 0],
      [6, 0],
      [4, 2.5],
      [1, 2.5],
    ],
    {},
  ),
]

export const TRIANGLES: NamedFigure[] = [
  {
    name: phrase('مُثَلَّثٌ قائِمُ الزّاوِيَةِ | un triangle rectangle | a right-angled triangle'),
    rule: phrase(
      'لَهُ 3 أَضْلاعٍ وَزاوِيَةٌ قائِمَةٌ. | Il a 3 côtés et un angle droit. | It has 3 sides and a right angle.',
    ),
    figure: { ...drawTriangle(90, 32), rightAngles: ['BAC'] },
  },
  {
    name: phrase('مُثَلَّثٌ مُتَساوي السّاقَيْنِ | un triangle isocèle | an isosceles triangle'),
    rule: phrase(
      'لَهُ 3 أَضْلاعٍ، اثْنانِ مِنْها فَقَطْ مُتَقايِسانِ. | Il a 3 côtés, dont deux seulement sont égaux. | It has 3 sides, and only two are equal.',
    ),
    figure: { ...drawTriangle(72, 72), ticks: { AC: 2, BC: 2 } },
  },
  {
    name: phrase('مُثَلَّثٌ مُتَساوي الْأَضْلاعِ | un triangle équilatéral | an equilateral triangle'),
    rule: phrase('لَهُ 3 أَضْلاعٍ مُتَقايِسَةٍ. | Il a 3 côtés égaux. | It has 3 equal sides.'),
    figure: { ...drawTriangle(60, 60), ticks: { AB: 1, AC: 1, BC: 1 } },
  },
]

export function nameFigure(
  random: Random,
  figures: NamedFigure[],
  maxRotation: number,
): GeneratedItem {
  const { name, rule, figure } = random.pick(figures)
  return {
    prompt:
      'ما أَدَقُّ اسْمٍ لِهذا الشَّكْلِ؟ | Quel est le nom le plus précis de cette figure ? | What is the most precise name for this shape?',
    picture: rotateFigure(figure, random.integer(0, maxRotation, 10)),
    answer: name,
    distractors: random.shuffle(figures).map((other) => other.name),
    hint: 'أَنْظُرُ إِلى الْأَضْلاعِ وَالزَّوايا. الْعَلاماتُ الْمُتَشابِهَةُ تَعْني أَضْلاعًا مُتَقايِسَةً. | Observe les côtés et les angles. Les mêmes marques indiquent des côtés égaux. | Look at the sides and the angles. Matching marks show equal sides.',
    explanation: `${rule} إِنَّهُ ${name}. | ${rule} C’est ${name}. | ${rule} It is ${name}.`,
  }
}

export function solveFigureRiddle(random: Random, figures: NamedFigure[]): GeneratedItem {
  const { name, rule, figure } = random.pick(figures)
  return {
    prompt: `أُفَكِّرُ في مُضَلَّعٍ. ${rule} ما أَدَقُّ اسْمٍ لَهُ؟ | Je pense à un polygone. ${rule} Quel est son nom le plus précis ? | I am thinking of a polygon. ${rule} What is its most precise name?`,
    answer: name,
    distractors: random.shuffle(figures).map((other) => other.name),
    hint: 'أَرْسُمُ الشَّكْلَ عَلى وَرَقَةٍ حَسَبَ الْوَصْفِ. | Dessine la figure à main levée en suivant la description. | Sketch the shape from its description.',
    explanation: `${rule} إِنَّهُ ${name}. | ${rule} C’est ${name}. | ${rule} It is ${name}.`,
    explanationPicture: figure,
  }
}
