import { colors } from '@fanous/design-tokens'
import type { Language } from '@fanous/domain'
import { z } from 'zod'

import { createRange, sumValues } from '../../utilities'
import { centerDrawing, drawTextBlock, formatLabel } from '../outlines'
import {
  createStroke,
  drawArrow,
  drawCircle,
  drawLine,
  drawPolygon,
  getDirection,
  getSeriesColor,
  INK,
  type Label,
  labelSchema,
  movePoint,
  type Point,
} from '../svg'

const FULL_TURN = 2 * Math.PI
const LINE_OVERHANG = 22
const namesSchema = z.array(z.string()).default([])
export const pointSchema = z.tuple([z.number(), z.number()]).readonly()

/** Points have one-letter names, with an optional prime. Only upper-case names are shown. */
export const geometryShape = {
  points: z.record(z.string(), pointSchema).default({}),
  polygons: namesSchema,
  segments: namesSchema,
  dashed: namesSchema,
  lines: namesSchema,
  vectors: namesSchema,
  circles: z.array(z.tuple([z.string(), z.number().positive()])).default([]),
  rightAngles: namesSchema,
  angles: z.record(z.string(), labelSchema).default({}),
  sides: z.record(z.string(), labelSchema).default({}),
  ticks: z.record(z.string(), z.int().min(1).max(3)).default({}),
  texts: z.array(z.tuple([z.number(), z.number(), labelSchema])).default([]),
}

export type Geometry = z.infer<z.ZodObject<typeof geometryShape>>

function splitNames(names: string): string[] {
  return names.match(/[A-Za-z]['′]?/g) ?? []
}

function getMidpoint(points: Point[]): Point {
  return [
    sumValues(points.map(([x]) => x)) / points.length,
    sumValues(points.map(([, y]) => y)) / points.length,
  ]
}

/** Returns the direction that bisects the widest gap between `directions`. */
function findFreeDirection(directions: number[]): number {
  const sorted = directions
    .map((direction) => (direction + FULL_TURN) % FULL_TURN)
    .sort((first, second) => first - second)
  const gaps = sorted.map((start, index) => ({
    start,
    size: (sorted[index + 1] ?? (sorted[0] ?? 0) + FULL_TURN) - start,
  }))
  const widest = gaps.sort((first, second) => second.size - first.size)[0]
  return widest ? widest.start + widest.size / 2 : -Math.PI / 4
}

/** Returns the directions in which drawn edges leave `point`, including edges that pass through it. */
function findEdgeDirections(point: Point, edges: Point[][]): number[] {
  const getDistance = (first: Point, second: Point) =>
    Math.hypot(first[0] - second[0], first[1] - second[1])
  return edges.flatMap(([start = point, end = point]) =>
    getDistance(start, point) + getDistance(point, end) - getDistance(start, end) < 0.05
      ? [start, end]
          .filter((other) => getDistance(other, point) > 1)
          .map((other) => getDirection(point, other))
      : [],
  )
}

/** Draws `geometry` through `project`. `extent` holds points that the picture must enclose. */
export function drawGeometry(
  geometry: Geometry,
  project: (point: Point) => Point,
  language: Language,
): { body: string; extent: Point[] } {
  const locate = (names: string): [Point, Point, Point] =>
    splitNames(names).map((name) => {
      const point = geometry.points[name]
      if (!point) throw new Error(`unknown point "${name}" in "${names}"`)
      return project(point)
    }) as [Point, Point, Point]
  const extent = Object.values(geometry.points).map(project)
  const centroid = getMidpoint(extent)
  const drawLabel = (
    label: Label,
    origin: Point,
    direction: number,
    gap: number,
    color: string = INK,
  ) => {
    const block = drawTextBlock(formatLabel(label, language), { size: 17, color })
    const clearance =
      (Math.abs(Math.cos(direction)) * block.width + Math.abs(Math.sin(direction)) * 13) / 2
    const [x, y] = movePoint(origin, direction, gap === 0 ? 0 : gap + clearance)
    extent.push(
      [x - block.width / 2, y - block.height / 2],
      [x + block.width / 2, y + block.height / 2],
    )
    return centerDrawing(block, [x, y])
  }
  const lines = geometry.lines
    .map(locate)
    .map(([start, end]) => [
      movePoint(start, getDirection(end, start), LINE_OVERHANG),
      movePoint(end, getDirection(start, end), LINE_OVERHANG),
    ])
  extent.push(...lines.flat())
  const edges = [
    ...geometry.polygons
      .map(locate)
      .flatMap((points) => points.map((point, index) => [points.at(index - 1) ?? point, point])),
    ...[...geometry.segments, ...geometry.dashed, ...geometry.vectors]
      .map(locate)
      .flatMap((points) => points.slice(1).map((point, index) => [points[index] ?? point, point])),
    ...lines,
  ]
  const getFillStyle = (index: number) => ({
    fill: getSeriesColor(index).fill,
    'fill-opacity': '0.14',
    ...createStroke(getSeriesColor(index).edge, 2.5),
  })
  const body = [
    ...geometry.circles.map(([name, radius], index) => {
      const [[x, y]] = locate(name)
      const size = project([radius, 0])[0] - project([0, 0])[0]
      extent.push([x - size, y - size], [x + size, y + size])
      return drawCircle([x, y], size, getFillStyle(index + geometry.polygons.length))
    }),
    ...geometry.polygons.map((names, index) => drawPolygon(locate(names), getFillStyle(index))),
    ...Object.entries(geometry.angles).map(([names, label]) => {
      const [start, vertex, end] = locate(names)
      const first = getDirection(vertex, start)
      const sweep = ((getDirection(vertex, end) - first + 3 * Math.PI) % FULL_TURN) - Math.PI
      const arc = createRange(13).map((step) => movePoint(vertex, first + (sweep * step) / 12, 20))
      const sector = drawPolygon([vertex, ...arc], {
        fill: colors.accent.fill,
        'fill-opacity': '0.6',
        ...createStroke(colors.accent.edge, 1.5),
      })
      const gap = Math.min(48, Math.max(24, 10 / Math.tan(Math.abs(sweep) / 2)))
      return label === ''
        ? sector
        : sector + drawLabel(label, vertex, first + sweep / 2, gap, colors.accent.text)
    }),
    ...geometry.rightAngles.map(locate).map(([start, vertex, end]) => {
      const corner = movePoint(vertex, getDirection(vertex, start), 12)
      return drawLine(
        [
          corner,
          movePoint(corner, getDirection(vertex, end), 12),
          movePoint(vertex, getDirection(vertex, end), 12),
        ],
        colors.danger.fill,
      )
    }),
    ...[...geometry.segments.map(locate), ...lines].map((points) =>
      drawLine(points, colors.brand.edge, 2.5),
    ),
    ...geometry.dashed.map((names) =>
      drawLine(locate(names), colors.danger.fill, 2, { 'stroke-dasharray': '6 6' }),
    ),
    ...geometry.vectors
      .map(locate)
      .map(([start, end], index) => drawArrow(start, end, getSeriesColor(index).edge, 3)),
    ...Object.entries(geometry.ticks).flatMap(([names, count]) => {
      const [start, end] = locate(names)
      const direction = getDirection(start, end)
      return createRange(count).map((index) => {
        const center = movePoint(
          getMidpoint([start, end]),
          direction,
          (index - (count - 1) / 2) * 5,
        )
        return drawLine(
          [movePoint(center, direction + 1.2, 6), movePoint(center, direction + 1.2, -6)],
          colors.danger.fill,
        )
      })
    }),
    ...Object.entries(geometry.sides).map(([names, label]) => {
      const [start, end] = locate(names)
      const middle = getMidpoint([start, end])
      const normal = getDirection(start, end) - Math.PI / 2
      const isInward =
        Math.cos(normal) * (centroid[0] - middle[0]) +
          Math.sin(normal) * (centroid[1] - middle[1]) >
        1
      return drawLabel(label, middle, isInward ? normal + Math.PI : normal, 8)
    }),
    ...geometry.texts.map(([x, y, label]) => drawLabel(label, project([x, y]), 0, 0)),
    ...Object.keys(geometry.points)
      .filter((name) => /^[A-Z]/.test(name))
      .map((name) => {
        const [point] = locate(name)
        return (
          drawCircle(point, 3.2, { fill: INK }) +
          drawLabel(name, point, findFreeDirection(findEdgeDirections(point, edges)), 7)
        )
      }),
  ]
  return { body: body.join(''), extent }
}
