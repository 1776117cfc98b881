/** Architecture. Each motif stands on its origin. */
import {
  BLUE,
  BRICK,
  CLAY,
  CREAM,
  NAVY,
  SAFFRON,
  TEAL,
  TILE_COLORS,
  WATER,
  WHITE,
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
  repeatAround,
  translate,
} from './svg'

export function drawDoor(color: string, frameColor = CREAM): string {
  return [
    drawArch(0, 0, 104, 158, frameColor),
    drawArch(0, 0, 80, 142, color),
    drawLine('M0-134V-2', '#32288F', 2),
    mirror(repeat(3, (index) => drawStar(19, index * -36 - 24, 8, SAFFRON))),
  ].join('')
}

export function drawWindow(x: number, y: number, color = NAVY, frameColor = CREAM): string {
  return drawArch(x, y, 42, 62, frameColor) + drawArch(x, y - 5, 29, 49, color)
}

export function drawHouse(
  width: number,
  height: number,
  wallColor: string,
  roofColor = BRICK,
): string {
  const half = width / 2
  return [
    drawRect(-half, -height, width, height, wallColor),
    drawShade(`M${half - 18} 0V${-height}h18V0Z`),
    drawRect(-half - 7, -height - 12, width + 14, 18, roofColor, 8),
    drawWindow(-width / 5 - 4, -height + 88),
    drawWindow(width / 5 - 4, -height + 88),
  ].join('')
}

/** A wall with `merlonCount` stepped merlons. */
export function drawRampart(merlonCount: number, height: number, color: string): string {
  const width = merlonCount * 36 - 12
  const merlons = repeat(merlonCount, (index) => `${index ? 'h12' : ''}v-12h6v-9h12v9h6v12`)
  return (
    drawPath(`M${-width / 2} 0V${-height}${merlons}V0Z`, color) +
    drawShade(`M${width / 2 - 18} 0V${-height}h18V0Z`)
  )
}

const KASBAH_TOWER = [
  drawRampart(3, 220, '#E58457'),
  repeat(3, (index) => drawPath(`M${index * 26 - 26}-208l9 14-9 14-9-14Z`, CREAM)),
  drawWindow(0, -96, '#7A3B2E', '#F5B183'),
].join('')

export const KASBAH = [
  translate(0, -90, 1, KASBAH_TOWER),
  drawRampart(7, 150, '#CF6B45'),
  translate(-140, 0, 1, KASBAH_TOWER),
  translate(140, 0, 1, KASBAH_TOWER),
  translate(0, 0, 0.8, drawDoor(BLUE)),
].join('')

export const ROSETTE = [
  drawStar(0, 0, 100, BLUE),
  repeatAround(8, drawPath('M0-90 15-68 0-46-15-68Z', TEAL)),
  repeatAround(8, drawPath('M0-70 8-56 0-42-8-56Z', WHITE), 22.5),
  drawStar(0, 0, 44, SAFFRON),
  drawStar(0, 0, 24, BRICK),
].join('')

/** A row of `count` square tiles of side 50, whose top left corner is the origin. */
export function drawTileRow(count: number, colorOffset = 0): string {
  return (
    drawRect(0, 0, count * 50, 50, WHITE) +
    repeat(count, (index) =>
      drawStar(index * 50 + 25, 25, 24, TILE_COLORS[(index + colorOffset) % 4]),
    )
  )
}

export const FOUNTAIN = [
  drawRect(-150, -340, 300, 340, CREAM),
  drawRect(-166, -366, 332, 30, '#1FA37A', 10),
  mirror(drawStar(112, -298, 24, SAFFRON)),
  drawArch(0, 0, 244, 320, TEAL),
  drawArch(0, 0, 208, 298, WHITE),
  translate(0, -188, 0.78, ROSETTE),
  drawPath('M-6-104H6L12-56H-12Z', WATER),
  drawCircle(0, -104, 11, SAFFRON),
  translate(-150, -50, 1, drawTileRow(6)),
  drawRect(-162, -66, 324, 18, BLUE, 8),
].join('')

export const LIGHTHOUSE = [
  drawRect(-130, -110, 260, 110, WHITE),
  drawShade('M110 0V-110h20V0Z'),
  drawRect(-140, -124, 280, 20, '#1FA37A', 8),
  mirror(drawWindow(92, -26, BLUE, SAFFRON)),
  drawRect(-52, -300, 104, 300, '#FFE2A8'),
  drawShade('M34 0V-300h18V0Z'),
  drawWindow(0, -214, BLUE, WHITE),
  drawWindow(0, -130, BLUE, WHITE),
  translate(0, 0, 0.62, drawDoor(TEAL, WHITE)),
  drawRect(-32, -372, 64, 60, '#CDEFFA'),
  drawEllipse(0, -344, 14, 20, SAFFRON),
  drawCircle(0, -412, 8, SAFFRON),
  drawPath('M-40-370Q-36-404 0-406Q36-404 40-370Z', '#1FA37A'),
  drawRect(-66, -318, 132, 24, CLAY, 8),
].join('')

export const BOAT = [
  drawRect(-4, -190, 8, 150, '#8A4B36', 4),
  drawPath('M10-180Q84-130 92-68H10Z', WHITE),
  drawPath('M-10-156Q-56-116-66-68H-10Z', SAFFRON),
  drawPath('M-120-62Q0-40 130-74Q112 0 60 0H-66Q-108-6-120-62Z', '#2F7BE0'),
  drawPath('M-120-62Q0-40 130-74L124-54Q0-22-115-44Z', WHITE),
  drawShade('M-98-14Q20-2 112-30Q94 0 60 0H-66Q-86-2-98-14Z'),
  repeat(3, (index) => drawStar(index * 46 - 44, -19, 10, SAFFRON)),
].join('')
