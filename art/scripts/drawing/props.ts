/** Props for story illustrations. Each has a viewBox of 240 x 240 and stands on y = 227, like a guide. */
import { BOAT, ROSETTE } from './buildings'
import { ROCK, SHRUB, drawTree } from './nature'
import { KITE, ORANGE, TEAPOT, drawGlass, drawLantern } from './objects'
import {
  BLUE,
  BRICK,
  CREAM,
  GREEN,
  NAVY,
  SAFFRON,
  TEAL,
  WATER,
  WHITE,
  WOOD,
  createDocument,
  drawCircle,
  drawEllipse,
  drawLine,
  drawPath,
  drawRect,
  drawShade,
  drawStar,
  mirror,
  repeat,
  rotate,
  translate,
} from './svg'

const COPPER = '#E08A4C'
const PAINT = '#2F6BD8'

const PAW_PRINT =
  drawEllipse(0, 0, 11, 7, PAINT) +
  repeat(3, (index) => drawCircle(15 - Math.abs(index - 1) * 4, index * 9 - 9, 4, PAINT))

const BOWL = [
  drawPath('M-90-80Q-84 0 0 0T90-80Z', COPPER),
  drawShade('M60-80H90Q84 0 0 0Q58-14 60-80Z'),
  drawEllipse(0, -80, 90, 26, '#F7B57E'),
  drawEllipse(0, -78, 78, 19, '#B9632F'),
].join('')

function drawBasin(contents: string): string {
  return [
    drawPath('M-112-80Q-104 0-60 0H60Q104 0 112-80Z', BRICK),
    drawShade('M84-80H112Q104 0 60 0H36Q78-14 84-80Z'),
    repeat(3, (index) => drawStar(index * 52 - 52, -27, 13, CREAM)),
    drawEllipse(0, -80, 112, 30, '#F5A37E'),
    drawEllipse(0, -80, 100, 22, WATER),
    contents,
  ].join('')
}

function drawManuscript(coverColor: string, hasMarginNote: boolean): string {
  return [
    mirror(drawRect(70, -50, 18, 50, WOOD, 5)),
    drawRect(-108, -54, 216, 20, WOOD, 8),
    drawPath('M-116-176H116V-52H-116Z', coverColor),
    mirror(drawPath('M0-174Q50-198 108-184V-62Q50-74 0-54Z', CREAM)),
    repeat(5, (index) => drawLine(`M16 ${index * 18 - 156}q8-8 14-3t16-4 16-2 18-1`, '#8A6A55', 3)),
    translate(-54, -78, 0.4, drawTree(GREEN, '#FF9D2E')),
    drawShade('M0-174 8-177V-57L0-54Z'),
    hasMarginNote
      ? drawCircle(95, -122, 24, SAFFRON, 0.5) +
        drawLine('M88-132q7-6 13 0M88-122q7-6 13 0M88-112q7-6 13 0', BRICK, 3)
      : '',
  ].join('')
}

function drawNet(color: string, spacing: number, hasDrops: boolean): string {
  const mesh =
    repeat(Math.floor(180 / spacing), (index) => `M${index * spacing - 90 + spacing / 2}-200V-60`) +
    repeat(Math.floor(140 / spacing) + 1, (index) => `M-90 ${index * spacing - 200}H90`)
  const drop = drawPath('M0-12Q10 2 7 6A8 8 0 0 1-7 6Q-10 2 0-12Z', '#2FA8E8')
  return [
    drawLine(mesh, color, 2),
    mirror(drawRect(88, -212, 10, 212, WOOD, 5)),
    drawLine('M-92-58 70-48V-38', '#8F859F', 8),
    drawPath('M48-32H92L86 0H54Z', TEAL),
    hasDrops
      ? repeat(8, (index) => translate(index * 21 - 74, -180 + ((index * 47) % 104), 0.9, drop))
      : '',
  ].join('')
}

/** The Big Dipper, with a line from its two pointer stars to the Pole Star. */
const DIPPER_STARS = [
  [-112, -96],
  [-88, -100],
  [-72, -88],
  [-52, -72],
  [-50, -50],
  [-16, -44],
  [-8, -70],
]
const DIPPER =
  drawLine(`M${DIPPER_STARS.join(' ')}L-52-72`, '#B9B0F7', 1.2) +
  DIPPER_STARS.map(([x, y]) => drawStar(x, y, 5.5, '#FFE9A0', 0.55)).join('')
const POLE_STAR = drawCircle(32, -200, 14, '#FFE9A0', 0.25) + drawStar(32, -200, 8, WHITE, 0.55)

const SAPLING =
  drawEllipse(0, -4, 46, 10, '#B97A4A') +
  drawLine('M0-6V-70', WOOD, 6) +
  translate(0, -56, 1, SHRUB)

const PROP_MOTIFS: Record<string, string> = {
  'lantern-lit': translate(0, -8, 1, drawLantern(BRICK, true)),
  'lantern-dark': translate(0, -8, 1, drawLantern('#6F6794', false)),
  wind: drawLine(
    'M-110-150H30a26 26 0 1 0-24-36M-84-116H84a24 24 0 1 0-22-34M-104-82H20a22 22 0 1 1-20 32',
    WHITE,
    8,
  ),
  kite: KITE,
  'kite-string': drawLine('M-100-4Q40-20 100-224', BRICK, 2),
  boat: translate(-4, 0, 0.92, BOAT),
  orange: translate(0, 0, 2.2, ORANGE),
  juice: translate(0, 0, 2.4, drawGlass('#FF9D2E')),
  teapot: TEAPOT,
  'paint-pot':
    drawEllipse(30, -10, 84, 12, PAINT) +
    drawPath('M-80-110H20L10-8H-70Z', SAFFRON) +
    drawEllipse(-30, -110, 50, 14, PAINT) +
    drawPath('M-60-104h26v40a8 8 0 0 1-16 0v-18h-10Z', PAINT) +
    drawLine('M-20-114 24-180', WOOD, 10),
  'paw-prints': repeat(5, (index) =>
    translate(index * 48 - 100, -14 - (index % 2) * 20, 0.9, PAW_PRINT),
  ),
  rock: translate(0, 0, 2.1, ROCK),
  sapling: SAPLING,
  'young-tree': translate(0, 0, 0.9, drawTree(GREEN, '#F3DE5A')),
  'fenced-sapling':
    SAPLING +
    repeat(7, (index) =>
      drawLine(
        `M${index * 28 - 84} 0v-${62 + (index % 2) * 12}m0 22 8-10m-8 26-8-10`,
        '#8A4B36',
        6,
      ),
    ) +
    drawLine('M-92-22H92', '#D99456', 6),
  'zellige-panel': drawRect(-110, -220, 220, 220, WHITE, 12) + translate(0, -110, 1, ROSETTE),
  'zellige-gap':
    drawRect(-110, -220, 220, 220, WHITE, 12) +
    translate(0, -110, 1, ROSETTE) +
    drawStar(0, -110, 45, '#6B5A55'),
  'tile-square':
    drawRect(-70, -180, 140, 140, SAFFRON, 4) + drawShade('M56-180H70V-40H-70V-54H56Z'),
  'tile-circle': drawCircle(0, -110, 76, TEAL),
  'tile-triangle': drawPath('M0-190 86-40H-86Z', BRICK),
  'crossed-squares': translate(
    0,
    -110,
    1,
    drawRect(-72, -72, 144, 144, SAFFRON),
    rotate(
      45,
      drawPath('M-72-72H72V72H-72Z', '#FF9D2E', 0.75),
      drawLine('M-72-72H72V72H-72Z', BRICK, 3),
    ),
    drawLine('M-72-72H72V72H-72Z', BLUE, 3),
  ),
  'bright-star': drawCircle(0, -110, 110, '#FFE9A0', 0.25) + drawStar(0, -110, 66, WHITE, 0.55),
  'water-clock': drawBasin(translate(0, -68, 0.56, BOWL)),
  'copper-bowl': BOWL + drawEllipse(0, -70, 7, 4, '#4A2A22'),
  'blocked-bowl':
    BOWL +
    drawEllipse(0, -70, 11, 7, '#FFE9A0') +
    drawLine('M0-92v-12M-20-86l-8-8M20-86l8-8', WHITE, 4),
  'big-dipper': DIPPER,
  'pole-star':
    DIPPER +
    repeat(7, (index) => drawCircle(-3 + index * 4.5, -86 - index * 14.8, 1.3, WHITE)) +
    POLE_STAR,
  tent:
    drawPath('M-118 0-100-80Q-40-96 0-150Q40-96 100-80L118 0Z', '#8A4B36') +
    drawPath('M-106-54H106L109-38H-109Z', CREAM) +
    drawPath('M-40 0Q-10-50 0-104Q10-50 40 0Z', SAFFRON),
  'manuscript-red': drawManuscript(BRICK, false),
  'manuscript-green': drawManuscript(GREEN, false),
  'manuscript-note': drawManuscript(BRICK, true),
  lens:
    drawRect(-50, -20, 100, 20, SAFFRON, 8) +
    drawCircle(0, -116, 100, SAFFRON) +
    repeat(5, (index) => drawCircle(0, -116, 92 - index * 18, index % 2 ? '#E8FAFF' : '#A5E0F5')) +
    drawPath('M-66-160Q-44-196-6-198L-56-110Z', WHITE, 0.6),
  'light-beam':
    drawPath('M-120-112 120-146V-74L-120-108Z', '#FFE9A0', 0.5) +
    drawPath('M-120-111 120-126V-94L-120-109Z', '#FFF6D0', 0.6),
  fog: repeat(4, (index) =>
    drawPath(
      `M${(index % 2) * 30 - 104} ${-index * 22 - 20}h178a13 13 0 0 1 0 26h-178a13 13 0 0 1 0-26Z`,
      WHITE,
      0.55,
    ),
  ),
  'fog-net': drawNet(NAVY, 14, false),
  'fog-net-wet': drawNet(NAVY, 14, true),
  'fog-net-wide': drawNet(NAVY, 35, false),
  'fog-sheet': drawRect(-90, -200, 180, 140, '#CDE6FA') + drawNet('#CDE6FA', 35, false),
}

export const PROPS: Record<string, string> = Object.fromEntries(
  Object.entries(PROP_MOTIFS).map(([name, motif]) => [
    name,
    createDocument(240, 240, translate(120, 227, 1, motif)),
  ]),
)
