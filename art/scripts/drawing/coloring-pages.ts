/** Compositions of 600 x 600 that `convertToLineArt` turns into coloring templates. */
import { readFileSync } from 'node:fs'
import {
  BOAT,
  FOUNTAIN,
  KASBAH,
  LIGHTHOUSE,
  ROSETTE,
  drawDoor,
  drawHouse,
  drawTileRow,
} from './buildings'
import {
  CLOUD,
  MOON,
  PALM,
  ROCK,
  SHRUB,
  SUN,
  drawCedar,
  drawFlower,
  drawFlowerPot,
  drawTree,
} from './nature'
import { KITE, ORANGE, TAGINE, TEAPOT, drawCarpet, drawGlass, drawLantern } from './objects'
import {
  BLUE,
  GREEN,
  INK,
  WHITE,
  createDocument,
  drawArch,
  drawCircle,
  drawEllipse,
  drawLine,
  drawPath,
  drawRect,
  drawStar,
  mirror,
  repeat,
  repeatAround,
  translate,
} from './svg'

/** The shade tones of each guide. They are opaque, so the converter cannot detect them. */
const GUIDE_SHADE_COLORS = {
  nour: ['#E5913F', '#EE7B7E', '#F5D7A8', '#0B9088', '#4034B5', '#FFF8D6', '#FFF3B8', '#A85A2A'],
  atlas: ['#F0A01E', '#BA4524', '#4034B5', '#2E9B68'],
  bellarj: ['#DAD7F4', '#BB2A38', '#0B9088', '#3E7FE0'],
  zahra: ['#4034B5', '#F2CC7C', '#7A5BD6'],
}

/** This tone also colors her far legs, so it is a shade only right after a shape of skin. */
const ZAHRA_SKIN_SHADE = /(?<=fill="#7FD6A0"\/>)<path [^>]*fill="#52B582"\/>/g

function drawGuide(
  name: keyof typeof GUIDE_SHADE_COLORS,
  x: number,
  y: number,
  scale: number,
): string {
  const source = readFileSync(new URL(`../../characters/${name}-idle.svg`, import.meta.url), 'utf8')
  const shadePattern = new RegExp(
    `<(path|circle) [^>]*fill="(${GUIDE_SHADE_COLORS[name].join('|')})"[^>]*/>`,
    'g',
  )
  // The first shape of a tail has the shade tone as its main color.
  const markup = source
    .replace(/(id="tail">(?:<g[^>]*>)*<path d="[^"]*" fill=")#\w+/, `$1${WHITE}`)
    .replace(shadePattern, '')
    .replace(ZAHRA_SKIN_SHADE, '')
    .replace(/<\/?svg[^>]*>/g, '')
  return translate(x - 120 * scale, y - 227 * scale, scale, markup)
}

function drawHill(y: number): string {
  return drawPath(`M-10 ${y}Q150 ${y - 44} 300 ${y - 6}T610 ${y - 14}V610H-10Z`, GREEN)
}

function drawSea(y: number): string {
  return drawPath(`M-20 ${y}${'q40 34 80 0'.repeat(8)}V610H-20Z`, BLUE)
}

function drawStars(...positions: [x: number, y: number, radius: number][]): string {
  return positions.map(([x, y, radius]) => drawStar(x, y, radius, WHITE)).join('')
}

function drawFlowers(...positions: [x: number, y: number][]): string {
  return positions.map(([x, y]) => translate(x, y, 2, drawFlower(WHITE))).join('')
}

const TILED_FLOOR = translate(0, 525, 1.5, drawTileRow(8))
const SUN_AND_CLOUD = translate(505, 95, 0.85, SUN) + translate(105, 115, 1.1, CLOUD)

const FISH = [
  drawPath('M40 0 92-38Q78 0 92 38Z', WHITE),
  drawPath('M-20-36Q10-76 36-24ZM-10 36Q14 66 30 24Z', WHITE),
  drawPath('M-80 0Q-20-84 62 0Q-20 84-80 0Z', WHITE),
  drawPath('M-22-41Q0 0-22 41Q-6 43 8 38Q28 0 8-38Q-6-43-22-41Z', WHITE),
  drawCircle(-48, -8, 6, INK),
].join('')

const BABOUCHE = [
  drawPath(
    'M0-190C50-130 66-60 58 20Q52 70 52 120A52 52 0 0 1-52 120Q-52 70-58 20C-66-60-50-130 0-190Z',
    WHITE,
  ),
  drawPath('M-38 10H38V120A38 38 0 0 1-38 120Z', WHITE),
  drawPath('M0-190C50-130 70-60 60 40Q0-10-60 40C-70-60-50-130 0-190Z', WHITE),
  drawPath('M60 40Q0-10-60 40L-62 10Q0-40 62 10Z', WHITE),
  drawStar(0, -74, 38, WHITE),
  drawCircle(0, -74, 15, WHITE),
].join('')

/** Every shape has eightfold symmetry about the center, as the zellige mode requires. */
const ZELLIGE = translate(
  300,
  300,
  1,
  drawCircle(0, 0, 290, WHITE),
  drawStar(0, 0, 290, WHITE),
  repeatAround(8, drawStar(0, -256, 24, WHITE), 22.5),
  repeatAround(8, drawPath('M0-262 46-208 36-140 0-98-36-140-46-208Z', WHITE)),
  repeatAround(8, drawPath('M0-226 20-186 0-140-20-186Z', WHITE)),
  repeatAround(8, drawPath('M0-204 22-172 0-128-22-172Z', WHITE), 22.5),
  drawStar(0, 0, 128, WHITE),
  repeatAround(8, drawPath('M0-108 22-76 0-44-22-76Z', WHITE)),
  drawStar(0, 0, 44, WHITE),
)

const COMPOSITIONS: Record<string, string[]> = {
  nour: [
    drawHill(510),
    translate(70, 330, 1, MOON),
    drawStars([300, 60, 28], [545, 250, 30], [50, 70, 24]),
    drawGuide('nour', 300, 570, 2.5),
  ],
  atlas: [
    drawPath('M-10 440 90 290 200 440ZM400 440 520 260 640 440Z', WHITE),
    drawHill(440),
    translate(520, 80, 0.75, SUN),
    drawGuide('atlas', 290, 575, 2.7),
  ],
  bellarj: [
    drawSea(430),
    drawHill(530),
    translate(480, 120, 1.2, CLOUD),
    translate(80, 230, 0.9, CLOUD),
    drawGuide('bellarj', 290, 575, 2.5),
  ],
  zahra: [
    drawHill(450),
    SUN_AND_CLOUD,
    drawFlowers([60, 555], [540, 550]),
    drawGuide('zahra', 300, 540, 2.7),
  ],
  lantern: [
    drawArch(300, 610, 540, 600, WHITE),
    drawStars(
      [125, 250, 36],
      [475, 250, 36],
      [110, 440, 28],
      [490, 440, 28],
      [50, 55, 32],
      [550, 55, 32],
    ),
    translate(300, 570, 2.6, drawLantern(BLUE, true)),
  ],
  lanterns: [
    translate(80, 500, 1.3, MOON),
    drawStars([90, 400, 20], [520, 480, 44], [440, 560, 24]),
    ...[
      [115, 330, 1.45],
      [300, 540, 1.8],
      [485, 360, 1.45],
    ].map(
      ([x, y, scale]) =>
        drawLine(`M${x} 0V${y - 190 * scale}`, INK, 4) +
        translate(x, y, scale, drawLantern(BLUE, true)),
    ),
  ],
  door: [
    drawRect(100, 40, 400, 500, WHITE),
    drawStars([145, 88, 30], [455, 88, 30]),
    translate(300, 530, 3, drawDoor(BLUE)),
    TILED_FLOOR,
    translate(70, 535, 1.7, drawFlowerPot(BLUE)),
    translate(530, 535, 1.7, drawFlowerPot(BLUE)),
  ],
  rosette: [
    drawStars([62, 62, 48], [538, 62, 48], [62, 538, 48], [538, 538, 48]),
    translate(300, 300, 2.85, ROSETTE),
  ],
  kasbah: [
    SUN_AND_CLOUD,
    drawHill(420),
    translate(300, 520, 1.4, KASBAH),
    drawHill(540),
    translate(80, 590, 1.3, SHRUB),
    translate(520, 590, 1.3, SHRUB),
  ],
  'tea-set': [
    drawRect(-10, 420, 620, 200, WHITE),
    drawEllipse(300, 490, 285, 85, WHITE),
    drawEllipse(300, 484, 255, 64, WHITE),
    translate(305, 470, 2.25, TEAPOT),
    translate(140, 530, 1.5, drawGlass(WHITE)),
    translate(460, 530, 1.5, drawGlass(WHITE)),
    drawStars([70, 70, 36], [530, 70, 36]),
  ],
  tagine: [
    drawStars([90, 90, 48], [510, 90, 48]),
    drawRect(-10, 400, 620, 200, WHITE),
    TILED_FLOOR,
    translate(300, 480, 2.7, TAGINE),
    translate(65, 520, 1.1, ORANGE),
    translate(535, 520, 1.1, ORANGE),
  ],
  boat: [
    SUN_AND_CLOUD,
    drawSea(370),
    translate(292, 460, 2.1, BOAT),
    drawSea(450),
    translate(150, 545, 0.7, FISH),
    translate(450, 540, 0.8, FISH),
  ],
  oasis: [
    translate(500, 100, 0.9, SUN),
    drawHill(380),
    drawHill(460),
    drawEllipse(340, 535, 170, 44, WHITE),
    translate(180, 520, 1.6, PALM),
    translate(450, 475, 1.05, PALM),
    translate(545, 580, 1.2, SHRUB),
    translate(80, 580, 1, ROCK),
  ],
  fountain: [translate(300, 560, 1.45, FOUNTAIN), drawRect(-10, 560, 620, 60, WHITE)],
  lighthouse: [
    SUN_AND_CLOUD,
    drawSea(400),
    drawHill(540),
    translate(290, 560, 1.28, LIGHTHOUSE),
    translate(535, 585, 0.9, ROCK),
    translate(62, 580, 1.1, SHRUB),
  ],
  carpet: [
    translate(300, 578, 2.95, drawCarpet(BLUE)),
    translate(
      300,
      0,
      1,
      mirror(
        repeat(
          4,
          (index) =>
            drawStar(234, 84 + index * 144, 44, WHITE) +
            drawCircle(234, 84 + index * 144, 17, WHITE),
        ),
      ),
    ),
  ],
  babouches: [
    translate(300, 290, 1.3, mirror(translate(-88, 0, 1, BABOUCHE))),
    TILED_FLOOR,
    drawStars([60, 64, 38], [540, 64, 38], [300, 70, 30]),
  ],
  kite: [
    SUN_AND_CLOUD,
    translate(490, 370, 1.2, CLOUD),
    drawHill(520),
    translate(290, 520, 2.2, KITE),
    translate(490, 570, 0.8, drawHouse(190, 150, WHITE)),
    drawFlowers([70, 555], [160, 545]),
  ],
  'orange-tree': [
    translate(525, 70, 0.7, SUN),
    drawHill(500),
    translate(292, 560, 2.15, drawTree(GREEN, WHITE)),
    translate(120, 575, 1, ORANGE),
    translate(470, 570, 1, ORANGE),
  ],
  cedars: [
    translate(490, 100, 1.2, MOON),
    drawStars([90, 80, 28], [190, 150, 18], [545, 220, 20]),
    drawHill(470),
    translate(95, 490, 0.7, drawCedar(GREEN, WHITE)),
    translate(510, 490, 0.7, drawCedar(GREEN, WHITE)),
    translate(300, 570, 1.75, drawCedar(GREEN, WHITE)),
  ],
  zellige: [ZELLIGE],
  blank: [],
}

export const COLORING_PAGES: Record<string, string> = Object.fromEntries(
  Object.entries(COMPOSITIONS).map(([name, shapes]) => [
    name,
    createDocument(600, 600, drawRect(-10, -10, 620, 620, WHITE), ...shapes),
  ]),
)
