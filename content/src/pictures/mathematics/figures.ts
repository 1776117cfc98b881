import { colors } from '@fanous/design-tokens'
import { z } from 'zod'

import { formatNumber, roundFloat } from '../../text/localize'
import { createRange } from '../../utilities'
import { chooseStep } from '../data'
import { drawText, formatLabel, measureText } from '../outlines'
import {
  createStroke,
  definePicture,
  drawArrow,
  drawCircle,
  type Drawing,
  drawLine,
  drawPolygon,
  getSeriesColor,
  labelSchema,
  movePoint,
  type Point,
  translate,
} from '../svg'
import { drawGeometry, geometryShape, pointSchema } from './geometry'

function getBounds(points: Point[]): { left: number; top: number; width: number; height: number } {
  const [xs, ys] = [points.map(([x]) => x), points.map(([, y]) => y)]
  const [left, top] = [Math.min(...xs), Math.min(...ys)]
  return { left, top, width: Math.max(...xs) - left, height: Math.max(...ys) - top }
}

function cropDrawing(body: string, extent: Point[]): Drawing {
  const margin = 5
  const { left, top, width, height } = getBounds(extent)
  return {
    body: translate(body, margin - left, margin - top),
    width: width + 2 * margin,
    height: height + 2 * margin,
  }
}

function drawGridLines(xs: number[], ys: number[], project: (point: Point) => Point): string {
  const { left, top, width, height } = getBounds([
    [xs[0] ?? 0, ys[0] ?? 0],
    [xs.at(-1) ?? 0, ys.at(-1) ?? 0],
  ])
  const lines: Point[][] = [
    ...xs.map((x): Point[] => [
      [x, top],
      [x, top + height],
    ]),
    ...ys.map((y): Point[] => [
      [left, y],
      [left + width, y],
    ]),
  ]
  return lines.map((line) => drawLine(line.map(project), colors.brandSoft, 1)).join('')
}

/** A plane figure to scale, with y upwards. `grid` gives the columns and rows of squared paper. */
export const figure = definePicture(
  { ...geometryShape, grid: z.tuple([z.int(), z.int()]).optional() },
  ({ grid, ...geometry }, language) => {
    const circleCorners = geometry.circles.flatMap(([name, radius]) => {
      const [x, y] = geometry.points[name] ?? [0, 0]
      return [-radius, radius].map((offset): Point => [x + offset, y + offset])
    })
    const gridCorners: Point[] = grid ? [[0, 0], grid] : []
    const { width, height } = getBounds([
      ...Object.values(geometry.points),
      ...circleCorners,
      ...gridCorners,
    ])
    const scale = grid
      ? Math.min(32, 290 / width, 200 / height)
      : Math.min(220 / width, 150 / height)
    const project = ([x, y]: Point): Point => [x * scale, -y * scale]
    const paper = grid
      ? drawGridLines(createRange(grid[0] + 1), createRange(grid[1] + 1), project)
      : ''
    const { body, extent } = drawGeometry(geometry, project, language)
    return cropDrawing(paper + body, [...extent, ...gridCorners.map(project)])
  },
)

/** Cuts a polyline to `bottom` ≤ y ≤ `top`. A segment that spans the whole range is a discontinuity. */
function clipCurve(points: Point[], bottom: number, top: number): Point[][] {
  const pieces: Point[][] = [[]]
  const clamp = (y: number) => Math.min(top, Math.max(bottom, y))
  points.forEach(([x, y], index) => {
    const [previousX, previousY] = points[index - 1] ?? [x, y]
    const cross = (limit: number): Point => [
      previousX + ((limit - previousY) / (y - previousY)) * (x - previousX),
      limit,
    ]
    const [wasInside, isInside] = [clamp(previousY) === previousY, clamp(y) === y]
    if (!wasInside && isInside) pieces.push([cross(clamp(previousY))])
    if (isInside) pieces.at(-1)?.push([x, y])
    else if (wasInside) pieces.at(-1)?.push(cross(clamp(y)))
  })
  return pieces.filter((piece) => piece.length > 1)
}

function listMultiples([min, max]: Point, step: number): number[] {
  const first = Math.ceil(roundFloat(min / step))
  return createRange(Math.floor(roundFloat(max / step)) - first + 1, first).map((index) =>
    roundFloat(index * step),
  )
}

/** A coordinate system with curves. It accepts the fields of a figure too. */
export const graph = definePicture(
  {
    ...geometryShape,
    x: pointSchema,
    y: pointSchema,
    steps: pointSchema.optional(),
    axes: z.tuple([labelSchema, labelSchema]).default(['x', 'y']),
    curves: z.array(z.array(pointSchema)).default([]),
  },
  ({ x, y, steps, axes, curves, ...geometry }, language) => {
    const chooseGridStep = ([min, max]: Point) =>
      max - min >= 3 && max - min <= 16 ? 1 : chooseStep(max - min, 12)
    const [xStep, yStep] = steps ?? [chooseGridStep(x), chooseGridStep(y)]
    const [xCell, yCell] = [(260 * xStep) / (x[1] - x[0]), (200 * yStep) / (y[1] - y[0])]
    // Equal steps give square cells, so that lengths and angles are to scale.
    const [xScale, yScale] =
      xStep === yStep
        ? [Math.min(xCell, yCell) / xStep, Math.min(xCell, yCell) / yStep]
        : [xCell / xStep, yCell / yStep]
    const project = (point: Point): Point => [point[0] * xScale, -point[1] * yScale]
    const [originX, originY] = project([Math.max(0, x[0]), Math.max(0, y[0])])
    const [left, bottom] = project([x[0], y[0]])
    const [right, top] = project([x[1], y[1]])
    const [xs, ys] = [listMultiples(x, xStep), listMultiples(y, yStep)]
    const format = (value: number) => formatNumber(value, language).replace('-', '−')
    const style = { size: 13, color: colors.text.muted }
    const getLabelWidth = (values: number[]) =>
      Math.max(...values.map((value) => measureText(format(value), style.size)))
    const selectNumbered = (values: number[], step: number, isCrowded: boolean) =>
      values.filter((value) => value !== 0 && (!isCrowded || Math.round(value / step) % 2 === 0))
    const [xName = '', yName = ''] = axes.map((label) => formatLabel(label, language))
    const { body, extent } = drawGeometry(geometry, project, language)
    const layers = [
      drawGridLines(xs, ys, project),
      drawArrow([left, originY], [right + 12, originY], colors.text.muted, 1.8),
      drawArrow([originX, bottom], [originX, top - 12], colors.text.muted, 1.8),
      ...curves.flatMap((curve, index) =>
        clipCurve([...curve], y[0], y[1]).map((piece) =>
          drawLine(piece.map(project), getSeriesColor(index).edge, 2.8),
        ),
      ),
      ...selectNumbered(xs, xStep, getLabelWidth(xs) + 4 > xStep * xScale).map((value) =>
        drawText(format(value), [value * xScale, originY + 11], style),
      ),
      ...selectNumbered(ys, yStep, yStep * yScale < 15).map((value) =>
        drawText(format(value), [originX - 5, -value * yScale], { ...style, anchor: 'end' }),
      ),
      // Beside a negative tick label, the origin's label would read as part of that number.
      x[0] === 0 && y[0] <= 0 ? drawText('0', [originX - 8, originY + 11], style) : '',
      drawText(xName, [right + 14, originY - 14], { size: 15, anchor: 'end' }),
      drawText(yName, [originX + 10, top - 12], { size: 15, anchor: 'start' }),
      body,
    ]
    const corners: Point[] = [
      [Math.min(left, originX - getLabelWidth(ys) - 6), top - 22],
      [right + 16, Math.max(bottom + 6, originY + 18)],
    ]
    return cropDrawing(layers.join(''), [...extent, ...corners])
  },
)

/** An angle of `degrees` measured from the right-hand zero of a protractor. */
export const protractor = definePicture({ degrees: z.number().min(1).max(180) }, ({ degrees }) => {
  const center: Point = [158, 158]
  const getPoint = (angle: number, radius: number) =>
    movePoint(center, (-angle * Math.PI) / 180, radius)
  const color = colors.subject.geography
  const body = [
    drawPolygon(
      [[298, 170], ...createRange(61).map((step) => getPoint(step * 3, 140)), [18, 170]],
      { fill: color.tint, ...createStroke(color.edge) },
    ),
    drawPolygon([center, ...createRange(21).map((step) => getPoint((degrees * step) / 20, 34))], {
      fill: colors.accent.fill,
    }),
    drawLine([getPoint(0, 155), center, getPoint(degrees, 155)], colors.warning.fill, 2.5),
    ...createRange(37).map((step) =>
      drawLine(
        [getPoint(step * 5, step % 2 ? 133 : 127), getPoint(step * 5, 140)],
        color.text,
        step % 2 ? 1 : 1.6,
      ),
    ),
    ...createRange(10).map((step) =>
      drawText(String(step * 20), getPoint(step * 20, 112), { size: 15 }),
    ),
    drawCircle(center, 4, { fill: colors.warning.edge }),
  ]
  return { body: body.join(''), width: 316, height: 173 }
})
