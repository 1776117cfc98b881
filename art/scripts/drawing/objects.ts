/** Household objects. Each motif stands on its origin. */
import {
  BLUE,
  BRICK,
  CLAY,
  CREAM,
  GREEN,
  ROSE,
  SAFFRON,
  TEAL,
  TILE_COLORS,
  WHITE,
  WOOD,
  drawArch,
  drawCircle,
  drawEllipse,
  drawLine,
  drawPath,
  drawRect,
  drawShade,
  drawStar,
  mirror,
  repeat,
  translate,
} from './svg'

export function drawLantern(color: string, isLit: boolean): string {
  const sideColor = isLit ? SAFFRON : '#A9A2C4'
  return [
    isLit ? drawCircle(0, -80, 100, '#FFD95E', 0.2) + drawCircle(0, -80, 76, '#FFD95E', 0.28) : '',
    drawLine('M0-190a10 10 0 1 0 .1 0', color, 5),
    drawPath('M0-174C8-158 46-156 40-120H-40C-46-156-8-158 0-174Z', color),
    drawPath('M-44-118H44L60-94 40-26H-40L-60-94Z', color),
    drawArch(0, -34, 52, 76, isLit ? '#FFEE9C' : '#CFC9E2'),
    mirror(drawPath('M33-108H41L52-92 36-35H30Z', sideColor), drawCircle(20, -136, 4, CREAM)),
    drawStar(0, -144, 8, CREAM),
    isLit ? drawPath('M0-88C6-76 16-70 16-57A16 16 0 0 1-16-57C-16-70-6-76 0-88Z', '#FF8A2B') : '',
    drawPath('M-26-22H26Q26-10 40 0H-40Q-26-10-26-22Z', color),
    drawRect(-52, -126, 104, 12, color, 6),
    drawRect(-46, -30, 92, 12, color, 6),
    drawShade('M-46-120H52v6H-46ZM-26-18H26l2 6H-28Z'),
  ].join('')
}

export function drawCarpet(color: string): string {
  return [
    repeat(8, (index) => drawLine(`M${index * 14 - 49} -10v12`, CREAM, 4)),
    drawRect(-56, -190, 112, 182, color, 4),
    drawRect(-56, -178, 112, 12, CREAM),
    drawRect(-56, -32, 112, 12, CREAM),
    drawPath('M0-158 44-99 0-40-44-99Z', CREAM),
    drawPath('M0-138 29-99 0-60-29-99Z', color === SAFFRON ? BRICK : SAFFRON),
    drawStar(0, -99, 13, BLUE),
    mirror(drawPath('M38-160l9 12-9 12-9-12ZM38-62l9 12-9 12-9-12Z', TEAL)),
  ].join('')
}

export const TAGINE = [
  drawPath('M-92-30H92Q84 0 56 0H-56Q-84 0-92-30Z', BRICK),
  drawPath('M-80-34Q-26-80-12-134H12Q26-80 80-34Z', CLAY),
  drawPath('M-36-84H36L54-60H-54Z', CREAM),
  repeat(3, (index) => drawStar(index * 28 - 28, -72, 9, index === 1 ? TEAL : BLUE)),
  drawShade('M50-34Q14-80 4-134H12Q26-80 80-34Z'),
  drawEllipse(0, -138, 20, 11, BRICK),
  drawRect(-98, -38, 196, 14, SAFFRON, 7),
].join('')

export const TEAPOT = [
  drawPath('M48-104C116-128 116-34 52-36V-50C96-52 98-106 52-90Z', '#B5AEC9'),
  drawPath('M-52-34C-98-38-84-92-112-116L-98-122C-70-104-78-68-48-70Z', '#B5AEC9'),
  drawPath('M-24-16H24L36 0H-36Z', '#B5AEC9'),
  drawPath(
    'M-32-118H32C36-92 66-86 66-54C66-24 36-12 0-12S-66-24-66-54C-66-86-36-92-32-118Z',
    '#DCD8EC',
  ),
  drawShade('M20-118H32C36-92 66-86 66-54C66-24 36-12 0-12C60-30 52-70 20-118Z'),
  drawStar(0, -58, 30, SAFFRON),
  drawCircle(0, -58, 12, TEAL),
  drawPath('M-32-122Q-28-150 0-170Q28-150 32-122Z', '#DCD8EC'),
  drawCircle(0, -174, 9, SAFFRON),
  drawRect(-38, -126, 76, 12, SAFFRON, 6),
].join('')

export function drawGlass(drinkColor: string): string {
  return [
    drawPath('M-30-84H30L23 0H-23Z', '#E3F6FC'),
    drawPath('M-28-64H28L23 0H-23Z', drinkColor),
    drawStar(0, -32, 14, CREAM),
  ].join('')
}

export const ORANGE = [
  drawCircle(0, -40, 40, '#FF9D2E'),
  drawShade('M30-66A40 40 0 0 1-26-10Q34-10 30-66Z'),
  drawPath('M0-76Q6-100 32-94Q26-72 0-76Z', GREEN),
].join('')

export const KITE = [
  drawLine('M0-70Q-30-50-8-32T-30 0', BLUE, 3),
  translate(-14, -50, 1, drawPath('M0 0-15-9V9ZM0 0 15-9V9Z', ROSE)),
  translate(-8, -16, 1, drawPath('M0 0-15-9V9ZM0 0 15-9V9Z', TEAL)),
  drawPath('M0-220-60-164H0Z', BRICK),
  drawPath('M0-220 60-164H0Z', SAFFRON),
  drawPath('M0-70-60-164H0Z', SAFFRON),
  drawPath('M0-70 60-164H0Z', BRICK),
  drawStar(0, -164, 22, WHITE),
].join('')

export function drawSpiceBowl(color: string): string {
  return [
    drawPath('M-34-20Q-10-66 0-84Q10-66 34-20Z', color),
    drawShade('M14-20 0-84Q10-66 34-20Z'),
    drawPath('M-40-22H40Q36 0 20 0H-20Q-36 0-40-22Z', BLUE),
  ].join('')
}

/** A market stall whose `goods` stand on the counter. */
export function drawStall(color: string, goods: string): string {
  return [
    drawRect(-150, -250, 300, 250, '#7A3B3E'),
    mirror(drawRect(144, -260, 12, 260, WOOD)),
    translate(0, -84, 1, goods),
    drawRect(-156, -76, 312, 76, '#D99456'),
    repeat(5, (index) => drawStar(index * 60 - 120, -36, 17, TILE_COLORS[index % 2 ? 2 : 0])),
    drawRect(-166, -86, 332, 16, WOOD, 8),
    repeat(7, (index) =>
      drawPath(
        `M${index * 42 - 147}-300h42L${index * 50 - 125}-240a25 22 0 0 1-50 0Z`,
        index % 2 ? CREAM : color,
      ),
    ),
  ].join('')
}

export const BOOKCASE = [
  drawArch(0, 0, 250, 400, WOOD),
  drawArch(0, -14, 216, 366, '#6B3A34'),
  drawStar(0, -320, 24, SAFFRON),
  repeat(3, (row) => {
    const shelfY = -22 - row * 88
    const books = repeat(7, (column) => {
      const height = 52 + ((column * 7 + row * 5) % 4) * 6
      const x = column * 24 - 83
      return (
        drawRect(
          x,
          shelfY - height,
          22,
          height,
          [...TILE_COLORS, ROSE][(column * 2 + row) % 5],
          3,
        ) + drawRect(x + 4, shelfY - height + 10, 14, 5, CREAM)
      )
    })
    return books + drawRect(-100, shelfY, 200, 10, WOOD)
  }),
].join('')
