/** Functions that return SVG markup. Coordinates are in the units of the enclosing viewBox. */

export const INK = '#2B2140'
export const WHITE = '#FFFFFF'
export const CREAM = '#FFF3DC'
export const BLUE = '#5548E0'
export const NAVY = '#4034B5'
export const SAFFRON = '#FFC233'
export const TEAL = '#19BFAF'
export const CLAY = '#EE8460'
export const BRICK = '#D9583B'
export const ROSE = '#FF8FA3'
export const GREEN = '#2FB37F'
export const PINE = '#1E9468'
export const WOOD = '#A8653A'
export const WATER = '#55CCDB'
export const TILE_COLORS = [BLUE, SAFFRON, TEAL, BRICK]

export function roundCoordinate(value: number): number {
  return Math.round(value * 10) / 10
}

export function drawPath(data: string, fill: string, opacity?: number): string {
  return `<path d="${data}" fill="${fill}"${opacity ? ` opacity="${opacity}"` : ''}/>`
}

/** Shading is translucent, which is how the line art converter knows to omit it. */
export function drawShade(data: string): string {
  return drawPath(data, INK, 0.13)
}

export function drawLine(data: string, color: string, width: number): string {
  return `<path d="${data}" fill="none" stroke="${color}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`
}

export function drawRect(
  x: number,
  y: number,
  width: number,
  height: number,
  fill: string,
  radius = 0,
): string {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}"${radius ? ` rx="${radius}"` : ''} fill="${fill}"/>`
}

export function drawCircle(
  x: number,
  y: number,
  radius: number,
  fill: string,
  opacity?: number,
): string {
  return `<circle cx="${roundCoordinate(x)}" cy="${roundCoordinate(y)}" r="${radius}" fill="${fill}"${opacity ? ` opacity="${opacity}"` : ''}/>`
}

export function drawEllipse(
  x: number,
  y: number,
  radiusX: number,
  radiusY: number,
  fill: string,
): string {
  const arc = `a${radiusX} ${radiusY} 0 1 0`
  return drawPath(`M${x - radiusX} ${y}${arc} ${2 * radiusX} 0${arc} ${-2 * radiusX} 0Z`, fill)
}

/** Moves the origin of `children` to (`x`, `y`) and scales them. */
export function translate(x: number, y: number, scale: number, ...children: string[]): string {
  return `<g transform="translate(${x} ${y})${scale === 1 ? '' : ` scale(${scale})`}">${children.join('')}</g>`
}

export function rotate(degrees: number, ...children: string[]): string {
  return `<g transform="rotate(${degrees})">${children.join('')}</g>`
}

/** Draws `children` and their reflection in the vertical axis. */
export function mirror(...children: string[]): string {
  return `${children.join('')}<g transform="scale(-1 1)">${children.join('')}</g>`
}

export function repeat(count: number, draw: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => draw(index)).join('')
}

export function repeatAround(count: number, child: string, offsetDegrees = 0): string {
  return repeat(count, (index) => rotate(offsetDegrees + (index * 360) / count, child))
}

/** An eight-pointed star. The default `innerRatio` gives the outline of two crossed squares. */
export function drawStar(
  x: number,
  y: number,
  radius: number,
  fill: string,
  innerRatio = 0.765,
): string {
  const points = Array.from({ length: 16 }, (_, index) => {
    const distance = index % 2 ? radius * innerRatio : radius
    const angle = (index * Math.PI) / 8
    return `${roundCoordinate(x + distance * Math.sin(angle))} ${roundCoordinate(y - distance * Math.cos(angle))}`
  })
  return drawPath(`M${points.join(' ')}Z`, fill)
}

/** A horseshoe arch that stands on (`x`, `baseY`). */
export function drawArch(
  x: number,
  baseY: number,
  width: number,
  height: number,
  fill: string,
): string {
  const depth = roundCoordinate((height * 100) / width)
  const data = `M-46 ${depth}V88H-39C-58 66-52 28-22 15Q-7 9 0 0Q7 9 22 15C52 28 58 66 39 88H46V${depth}Z`
  return translate(x, baseY - height, width / 100, drawPath(data, fill))
}

export function createDocument(width: number, height: number, ...children: string[]): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${width} ${height}">\n${children.join('\n')}\n</svg>\n`
}
