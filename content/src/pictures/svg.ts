import { colors } from '@fanous/design-tokens'
import type { Language, Picture } from '@fanous/domain'
import { z } from 'zod'

export const MAX_PICTURE_WIDTH = 320
const MAX_PICTURE_HEIGHT = 280
export const INK = colors.text.default

/** Distinguishes the series, groups or shapes of one picture. */
export const SERIES_COLORS = [
  colors.brand,
  colors.subject.mathematics,
  colors.success,
  colors.subject.english,
  colors.subject.geography,
  colors.accent,
] as const

export function getSeriesColor(index: number): (typeof SERIES_COLORS)[number] {
  return SERIES_COLORS[index % SERIES_COLORS.length] ?? colors.brand
}

/** SVG markup that fills the rectangle from the origin to (`width`, `height`). */
export interface Drawing {
  body: string
  width: number
  height: number
}

export type Point = readonly [x: number, y: number]
export type Attributes = Record<string, string | number | undefined>
export type PictureRenderer = (fields: unknown, language: Language) => Drawing

/** Accepts the strings that table cells produce, with either decimal separator. */
export const numberSchema = z.preprocess(
  (value) =>
    typeof value === 'string'
      ? Number(value.replace(',', '.').replace(/\s/g, '').replace('−', '-'))
      : value,
  z.number(),
)
export const labelSchema = z.union([z.string(), z.number()])
export type Label = z.infer<typeof labelSchema>

/** Pairs the schema of a picture type's fields with the function that draws them. */
export function definePicture<Shape extends z.ZodRawShape>(
  shape: Shape,
  draw: (fields: z.infer<z.ZodObject<Shape>>, language: Language) => Drawing,
): PictureRenderer {
  const schema = z.strictObject(shape)
  return (fields, language) => draw(schema.parse(fields) as z.infer<z.ZodObject<Shape>>, language)
}

export function roundCoordinate(value: number): number {
  if (!Number.isFinite(value)) throw new Error(`picture coordinate is ${value}`)
  return Math.round(value * 10) / 10
}

export function createElement(name: string, attributes: Attributes, children = ''): string {
  const attributeText = Object.entries(attributes)
    .filter(([, value]) => value !== undefined)
    .map(
      ([key, value]) => ` ${key}="${typeof value === 'number' ? roundCoordinate(value) : value}"`,
    )
    .join('')
  return children ? `<${name}${attributeText}>${children}</${name}>` : `<${name}${attributeText}/>`
}

export function translate(body: string, x: number, y: number, scale = 1): string {
  const scaling = scale === 1 ? '' : ` scale(${Number(scale.toPrecision(4))})`
  return `<g transform="translate(${roundCoordinate(x)} ${roundCoordinate(y)})${scaling}">${body}</g>`
}

export function createStroke(color: string, width = 2): Attributes {
  return {
    stroke: color,
    'stroke-width': width,
    'stroke-linecap': 'round',
    'stroke-linejoin': 'round',
  }
}

export function drawRectangle(
  x: number,
  y: number,
  width: number,
  height: number,
  attributes: Attributes,
): string {
  return createElement('rect', { x, y, width, height, ...attributes })
}

export function drawCircle([cx, cy]: Point, r: number, attributes: Attributes): string {
  return createElement('circle', { cx, cy, r, ...attributes })
}

function formatPoints(points: readonly Point[]): string {
  return points.map((point) => point.map(roundCoordinate).join(' ')).join('L')
}

export function drawLine(
  points: readonly Point[],
  color: string = INK,
  width = 2,
  attributes: Attributes = {},
): string {
  return createElement('path', {
    d: `M${formatPoints(points)}`,
    fill: 'none',
    ...createStroke(color, width),
    ...attributes,
  })
}

export function drawPolygon(points: readonly Point[], attributes: Attributes): string {
  return createElement('path', { d: `M${formatPoints(points)}Z`, ...attributes })
}

/** Moves `distance` from `origin` at `angle` radians, clockwise on screen from the x axis. */
export function movePoint([x, y]: Point, angle: number, distance: number): Point {
  return [x + Math.cos(angle) * distance, y + Math.sin(angle) * distance]
}

export function getDirection(from: Point, to: Point): number {
  return Math.atan2(to[1] - from[1], to[0] - from[0])
}

export function drawArrow(from: Point, to: Point, color: string = INK, width = 2.5): string {
  const back = getDirection(to, from)
  const head = [movePoint(to, back - 0.55, 9), to, movePoint(to, back + 0.55, 9)]
  return drawLine([from, to], color, width) + drawLine(head, color, width)
}

/** Throws when `body`, the content of a root element, has an `<svg>` element of its own. */
export function assertNoNestedSvg(body: string): void {
  if (/<svg\b/.test(body))
    throw new Error('picture has a nested <svg>, which react-native-svg misplaces: use <g>')
}

/** Wraps `drawing` in a root element, and scales its natural size down to the maximum. */
export function createPicture({ body, width, height }: Drawing): Picture {
  assertNoNestedSvg(body)
  const scale = Math.min(1, MAX_PICTURE_WIDTH / width, MAX_PICTURE_HEIGHT / height)
  const viewBox = `0 0 ${roundCoordinate(width)} ${roundCoordinate(height)}`
  return {
    svg: createElement('svg', { xmlns: 'http://www.w3.org/2000/svg', viewBox }, body),
    width: Math.round(width * scale),
    height: Math.round(height * scale),
  }
}

/** Places drawings side by side, vertically centered. */
export function joinHorizontally(drawings: Drawing[], gap: number): Drawing {
  const height = Math.max(...drawings.map((drawing) => drawing.height))
  let width = -gap
  const body = drawings.map((drawing) => {
    const x = width + gap
    width = x + drawing.width
    return translate(drawing.body, x, (height - drawing.height) / 2)
  })
  return { body: body.join(''), width, height }
}

/** Stacks drawings, horizontally centered. */
export function joinVertically(drawings: Drawing[], gap: number): Drawing {
  const width = Math.max(...drawings.map((drawing) => drawing.width))
  let height = -gap
  const body = drawings.map((drawing) => {
    const y = height + gap
    height = y + drawing.height
    return translate(drawing.body, (width - drawing.width) / 2, y)
  })
  return { body: body.join(''), width, height }
}
