/** Plants and weather. Each motif stands on its origin. */
import {
  BLUE,
  GREEN,
  PINE,
  ROSE,
  SAFFRON,
  WHITE,
  WOOD,
  drawCircle,
  drawLine,
  drawPath,
  drawRect,
  drawShade,
  drawStar,
  mirror,
  repeatAround,
  rotate,
  translate,
} from './svg'

export const CLOUD = drawPath(
  'M-58 0a15 15 0 0 1 0-30h8a26 26 0 0 1 36-26a33 33 0 0 1 60 26h10a15 15 0 0 1 0 30Z',
  WHITE,
)

export const SUN = drawStar(0, 0, 84, '#FFF3C4') + drawCircle(0, 0, 46, '#FFD04D')

export const GULL = drawLine('M-22-4Q-10-16 0 0Q10-16 22-4', WHITE, 5)

export const MOON = drawPath('M8-40A40 40 0 1 0 38 16A32 32 0 0 1 8-40Z', '#FFF0B0')

const FROND = 'M0 0C20-42 78-44 116 6L92-3 88 8 68-6 62 5 44-7 36 4Z'

export const PALM = [
  drawPath('M-14 0Q-14-120 2-210H20Q10-120 14 0Z', WOOD),
  drawShade('M4 0Q2-120 13-210H20Q10-120 14 0Z'),
  drawLine('M-12-36q12 7 23 0M-11-76q11 7 22 0M-8-116q10 7 20 0M-4-156q9 7 18 0', '#87492A', 3),
  translate(
    11,
    -210,
    1,
    mirror(rotate(-58, translate(0, 0, 0.8, drawPath(FROND, PINE)))),
    mirror(rotate(30, translate(0, 0, 0.85, drawPath(FROND, PINE)))),
    mirror(rotate(-14, drawPath(FROND, GREEN))),
    drawCircle(-11, 8, 10, '#F5A01E'),
    drawCircle(11, 8, 10, '#F5A01E'),
    drawCircle(0, 18, 10, SAFFRON),
  ),
].join('')

const LEAF = 'M0 0C-12-16-8-38 0-52C8-38 12-16 0 0Z'

export const SHRUB =
  mirror(rotate(62, drawPath(LEAF, GREEN)), rotate(32, drawPath(LEAF, PINE))) +
  drawPath(LEAF, GREEN)

export function drawFlower(color: string): string {
  return repeatAround(5, drawCircle(0, -9, 7, color)) + drawCircle(0, 0, 5, SAFFRON)
}

export function drawFlowerPot(color: string, petalColor = ROSE): string {
  return [
    translate(0, -38, 0.95, SHRUB),
    translate(-22, -70, 0.8, drawFlower(petalColor)),
    translate(20, -76, 0.9, drawFlower(petalColor)),
    drawPath('M-22-36H22C26-18 20-6 14 0H-14C-20-6-26-18-22-36Z', color),
    drawShade('M12-36H22C26-18 20-6 14 0H5C12-8 15-20 12-36Z'),
    drawRect(-26, -43, 52, 10, color, 5),
  ].join('')
}

const CROWN =
  'M-96-96a38 38 0 0 1-6-74a48 48 0 0 1 66-42a52 52 0 0 1 88 6a44 44 0 0 1 54 42a35 35 0 0 1-8 68Z'

export function drawTree(leafColor: string, fruitColor: string): string {
  const fruits = [
    [-84, -132],
    [-52, -176],
    [-30, -128],
    [6, -196],
    [24, -150],
    [66, -174],
    [82, -126],
  ]
  return [
    drawPath(
      'M-24 0Q-8-20-14-48Q-22-76-58-100H-30Q-10-90-2-74Q4-90 4-100H22Q20-84 16-70Q34-82 44-100H68Q50-66 18-46Q12-18 26 0Z',
      WOOD,
    ),
    drawPath(CROWN, leafColor),
    drawShade('M-96-96H98a35 35 0 0 0 8-68Q104-112 30-114Q-40-104-96-96Z'),
    ...fruits.map(([x, y]) => drawCircle(x, y, 9, fruitColor)),
  ].join('')
}

export const POTTED_ORANGE_TREE = [
  translate(0, -40, 0.62, drawTree(GREEN, '#FF9D2E')),
  drawPath('M-28-44H28C34-22 26-8 18 0H-18C-26-8-34-22-28-44Z', BLUE),
  drawRect(-33, -52, 66, 12, SAFFRON, 6),
].join('')

/** An Atlas cedar: flat tiers of branches, each with a cap of `topColor`. */
export function drawCedar(color: string, topColor: string): string {
  const tier =
    drawPath('M-120 0Q-132-10-112-20Q-50-36 0-70Q50-36 112-20Q132-10 120 0Q0 16-120 0Z', color) +
    drawPath(
      'M-112-20Q-50-36 0-70Q50-36 112-20Q84-8 62-20Q32-4 4-22Q-26-4-56-20Q-84-8-112-20Z',
      topColor,
    )
  return (
    drawRect(-14, -90, 28, 90, '#8A4B36', 6) +
    [-80, -126, -164, -194].map((y, index) => translate(0, y, (10 - index * 2) / 10, tier)).join('')
  )
}

export const ROCK =
  drawPath('M-50 0Q-52-34-22-46Q4-62 30-42Q54-28 52 0Z', '#B5AEC9') +
  drawShade('M10 0Q34-16 30-42Q54-28 52 0Z')
