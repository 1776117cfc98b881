import { type GeneratedItem, joinTexts, phrase, roundFloat } from '../../../generation'
import { type Figure } from './plane-figures'
import { appendFormula, type NumberItem, offerChoices } from './prompts'

const ASK_AREA =
  'ما *مِساحَةُ* هذا الشَّكْلِ؟ | Quelle est l’*aire* de cette figure ? | What is the *area* of this shape?'
const USE_PI = 'نَأْخُذُ $π ≈ 3.14$. | On prend $π ≈ 3.14$. | Take $π ≈ 3.14$.'

/** `rule` states the formula in words, and serves as the hint. */
export function measureArea(
  picture: Figure,
  rule: string,
  calculation: string,
  area: number,
  unit = 'cm',
): NumberItem {
  const number = roundFloat(area)
  return {
    prompt: ASK_AREA,
    picture,
    number,
    unit: `${unit}²`,
    hint: rule,
    explanation: appendFormula(rule, `${calculation} = ${number} ${unit}²`),
  }
}

export function drawRectangleFigure(
  length: number,
  width: number,
  sides: Record<string, string>,
): Figure {
  const ticks = length === width ? { ab: 1, bc: 1, cd: 1, da: 1 } : {}
  return {
    type: 'figure',
    points: { a: [0, 0], b: [length, 0], c: [length, width], d: [0, width] },
    polygons: ['abcd'],
    rightAngles: ['dab', 'abc', 'bcd', 'cda'],
    ticks,
    sides,
  }
}

function labelRectangle(length: number, width: number, unit: string): Figure {
  return drawRectangleFigure(length, width, {
    ab: `${length} ${unit}`,
    ...(length !== width && { bc: `${width} ${unit}` }),
  })
}

export function findRectangleArea(length: number, width: number, unit = 'cm'): NumberItem {
  const rule =
    length === width
      ? 'مِساحَةُ الْمُرَبَّعِ هِيَ الضِّلْعُ في الضِّلْعِ. | L’aire d’un carré, c’est côté fois côté. | The area of a square is side times side.'
      : 'مِساحَةُ الْمُسْتَطيلِ هِيَ الطّولُ في الْعَرْضِ. | L’aire d’un rectangle, c’est longueur fois largeur. | The area of a rectangle is length times width.'
  return measureArea(
    labelRectangle(length, width, unit),
    rule,
    `${length} × ${width}`,
    length * width,
    unit,
  )
}

export function chooseRectangleArea(length: number, width: number): GeneratedItem {
  return offerChoices(findRectangleArea(length, width), [
    2 * (length + width),
    length + width,
    2 * length * width,
  ])
}

export function findRectanglePerimeter(length: number, width: number, unit = 'cm'): NumberItem {
  const number = roundFloat(2 * (length + width))
  return {
    prompt:
      'ما *مُحيطُ* هذا الشَّكْلِ؟ | Quel est le *périmètre* de cette figure ? | What is the *perimeter* of this shape?',
    picture: labelRectangle(length, width, unit),
    number,
    unit,
    hint: `أَدورُ حَوْلَ الشَّكْلِ كُلِّهِ: الضِّلْعُ الْمُقابِلُ لِـ ${length} ${unit} لَهُ الطّولُ نَفْسُهُ. | Fais tout le tour : le côté opposé à celui de ${length} ${unit} a la même longueur. | Go all the way round: the side opposite the ${length} ${unit} side is the same length.`,
    explanation: appendFormula(
      'الْمُحيطُ هُوَ مَجْموعُ أَطْوالِ الْأَضْلاعِ: | Le périmètre est la somme des côtés : | The perimeter is the sum of the sides:',
      `${length === width ? `4 × ${length}` : `2 × (${length} + ${width})`} = ${number} ${unit}`,
    ),
  }
}

export function findWidthFromArea(length: number, width: number): NumberItem {
  const area = length * width
  return {
    prompt: `مِساحَةُ حَديقَةٍ مُسْتَطيلَةٍ ${area} m². ما عَرْضُها؟ | Un jardin rectangulaire a une aire de ${area} m². Quelle est sa largeur ? | A rectangular garden has an area of ${area} m². How wide is it?`,
    picture: drawRectangleFigure(length, width, { ab: `${length} m`, bc: '?' }),
    number: width,
    unit: 'm',
    hint: `ما الْعَدَدُ الَّذي أَضْرِبُهُ في ${length} فَأَجِدُ ${area}؟ | Quel nombre, multiplié par ${length}, donne ${area} ? | Which number times ${length} makes ${area}?`,
    explanation: appendFormula(
      'أَقْسِمُ الْمِساحَةَ عَلى الطّولِ: | On divise l’aire par la longueur : | Divide the area by the length:',
      `${area} ÷ ${length} = ${width}`,
    ),
  }
}

/** The apex is above the point `offset` along the base; 0 gives a right-angled triangle. */
export function findTriangleArea(base: number, height: number, offset: number): NumberItem {
  const points: Figure['points'] = { a: [0, 0], b: [base, 0], c: [offset, height], h: [offset, 0] }
  const picture = {
    type: 'figure',
    points,
    polygons: ['abc'],
    dashed: offset ? ['ch'] : [],
    rightAngles: ['chb'],
    sides: { ab: `${base} cm`, ...(offset ? {} : { ac: `${height} cm` }) },
    texts: offset ? [[offset + Math.max(base / 8.5, height / 6), height / 3, `${height} cm`]] : [],
  }
  return measureArea(
    picture,
    'مِساحَةُ الْمُثَلَّثِ هِيَ نِصْفُ جُداءِ الْقاعِدَةِ وَالِارْتِفاعِ. | L’aire d’un triangle est la moitié de base fois hauteur. | The area of a triangle is half of base times height.',
    `${base} × ${height} ÷ 2`,
    (base * height) / 2,
  )
}

/** `length` is the radius or, when `isDiameter`, the diameter. */
function drawDisc(length: number, isDiameter: boolean): Figure {
  return {
    type: 'figure',
    points: { O: [0, 0], a: [1, 0], b: [-1, 0] },
    circles: [['O', 1]],
    segments: [isDiameter ? 'ba' : 'Oa'],
    texts: [[isDiameter ? 0 : 0.5, 0.2, `${length} cm`]],
  }
}

export function findCircumference(radius: number, isDiameterGiven: boolean): NumberItem {
  const [number, given] = [roundFloat(6.28 * radius), isDiameterGiven ? 2 * radius : radius]
  const measure = phrase(
    isDiameterGiven ? 'قُطْرُها | diamètre | diameter' : 'شُعاعُها | rayon | radius',
  )
  const rule =
    'مُحيطُ الدّائِرَةِ هُوَ الْقُطْرُ في $π$. | Le périmètre d’un cercle, c’est le diamètre fois $π$. | The circumference is the diameter times $π$.'
  return {
    prompt: joinTexts([
      `ما *مُحيطُ* دائِرَةٍ ${measure} ${given} cm؟ | Quel est le *périmètre* d’un cercle de ${measure} ${given} cm ? | What is the *circumference* of a circle of ${measure} ${given} cm?`,
      USE_PI,
    ]),
    picture: drawDisc(given, isDiameterGiven),
    number,
    unit: 'cm',
    hint: rule,
    explanation: appendFormula(
      rule,
      `${isDiameterGiven ? given : `2 × ${radius}`} × 3.14 = ${number} cm`,
    ),
  }
}

export function findDiscArea(radius: number, isDiameterGiven: boolean): NumberItem {
  const given = isDiameterGiven ? 2 * radius : radius
  const measure = phrase(isDiameterGiven ? 'قُطْرُهُ | diamètre | diameter' : 'شُعاعُهُ | rayon | radius')
  const item = measureArea(
    drawDisc(given, isDiameterGiven),
    'مِساحَةُ الْقُرْصِ هِيَ الشُّعاعُ في الشُّعاعِ في $π$. | L’aire d’un disque, c’est rayon fois rayon fois $π$. | The area of a disc is radius times radius times $π$.',
    `${radius} × ${radius} × 3.14`,
    radius * radius * 3.14,
  )
  return {
    ...item,
    prompt: joinTexts([
      `ما *مِساحَةُ* قُرْصٍ ${measure} ${given} cm؟ | Quelle est l’*aire* d’un disque de ${measure} ${given} cm ? | What is the *area* of a disc of ${measure} ${given} cm?`,
      USE_PI,
    ]),
    explanation: joinTexts(
      [
        isDiameterGiven &&
          `الشُّعاعُ: $${given} ÷ 2 = ${radius}$. | Rayon : $${given} ÷ 2 = ${radius}$. | Radius: $${given} ÷ 2 = ${radius}$.`,
        String(item.explanation),
      ],
      '\n',
    ),
  }
}
