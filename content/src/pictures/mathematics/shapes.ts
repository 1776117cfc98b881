import { colors } from '@fanous/design-tokens'
import { z } from 'zod'

import { createRange } from '../../utilities'
import { drawEmoji } from '../assets'
import { colorSchema } from '../basic'
import { centerDrawing, drawText, formatLabel } from '../outlines'
import {
  createStroke,
  definePicture,
  drawCircle,
  drawLine,
  drawPolygon,
  drawRectangle,
  labelSchema,
  movePoint,
  type Point,
  translate,
} from '../svg'

const WOOD = colors.subject.history

const createRegularPolygon = (count: number, getRadius: (index: number) => number): Point[] =>
  createRange(count).map((index) =>
    movePoint([0, 0], (index / count - 0.25) * 2 * Math.PI, getRadius(index)),
  )

const SHAPE_POINTS = {
  circle: [],
  triangle: createRegularPolygon(3, () => 52),
  square: [
    [-36, -36],
    [36, -36],
    [36, 36],
    [-36, 36],
  ],
  rectangle: [
    [-48, -24],
    [48, -24],
    [48, 24],
    [-48, 24],
  ],
  rhombus: [
    [0, -52],
    [30, 0],
    [0, 52],
    [-30, 0],
  ],
  parallelogram: [
    [-24, -24],
    [48, -24],
    [24, 24],
    [-48, 24],
  ],
  trapezoid: [
    [-20, -24],
    [20, -24],
    [48, 24],
    [-48, 24],
  ],
  rightTriangle: [
    [-38, -34],
    [38, 30],
    [-38, 30],
  ],
  pentagon: createRegularPolygon(5, () => 48),
  hexagon: createRegularPolygon(6, () => 48),
  star: createRegularPolygon(10, (index) => (index % 2 ? 24 : 52)),
} satisfies Record<string, Point[]>

export type ShapeName = keyof typeof SHAPE_POINTS

/** A shape in a frame of fixed size, so that `scale` shows in an option. */
export const shape = definePicture(
  {
    shape: z.enum(Object.keys(SHAPE_POINTS) as ShapeName[]),
    color: colorSchema,
    scale: z.number().max(1).default(1),
    rotation: z.number().default(0),
  },
  (fields) => {
    const style = { fill: fields.color, ...createStroke(fields.color, 2) }
    const outline =
      fields.shape === 'circle'
        ? drawCircle([0, 0], 43, style)
        : drawPolygon(SHAPE_POINTS[fields.shape], style)
    return {
      body: translate(
        `<g transform="rotate(${fields.rotation})">${outline}</g>`,
        56,
        56,
        fields.scale,
      ),
      width: 112,
      height: 112,
    }
  },
)

/** An emoji standing in a frame of fixed size, for comparing sizes. */
export const scaled = definePicture(
  { icon: z.string(), scale: z.number().max(1) },
  ({ icon, scale }) => ({
    body: translate(drawEmoji(icon, 112 * scale).body, 56 * (1 - scale), 112 * (1 - scale)),
    width: 112,
    height: 112,
  }),
)

const TABLE =
  drawLine(
    [
      [26, 66],
      [26, 120],
    ],
    WOOD.edge,
    7,
  ) +
  drawLine(
    [
      [102, 66],
      [102, 120],
    ],
    WOOD.edge,
    7,
  ) +
  drawRectangle(12, 58, 104, 11, { rx: 5, fill: WOOD.fill })
const drawBoxBack = (x: number) =>
  drawPolygon(
    [
      [x - 8, 66],
      [x + 68, 66],
      [x + 60, 80],
      [x, 80],
    ],
    { fill: WOOD.edge },
  )
const drawBoxFront = (x: number) =>
  drawRectangle(x, 78, 60, 44, { rx: 3, fill: WOOD.fill }) +
  drawLine(
    [
      [x + 20, 92],
      [x + 40, 92],
    ],
    WOOD.edge,
    5,
  )

/** An object on or under a table, or inside, beside or above a box. */
export const position = definePicture(
  { icon: z.string(), position: z.enum(['on', 'under', 'inside', 'beside', 'above']) },
  (fields) => {
    const drawObject = (center: Point) => centerDrawing(drawEmoji(fields.icon, 48), center)
    const scenes = {
      on: () => TABLE + drawObject([64, 36]),
      under: () => TABLE + drawObject([64, 99]),
      inside: () => drawBoxBack(34) + drawObject([64, 67]) + drawBoxFront(34),
      beside: () => drawBoxBack(9) + drawBoxFront(9) + drawObject([102, 99]),
      above: () => drawBoxBack(34) + drawBoxFront(34) + drawObject([64, 25]),
    }
    return {
      body:
        drawLine(
          [
            [2, 124],
            [126, 124],
          ],
          colors.border,
          4,
        ) + scenes[fields.position](),
      width: 128,
      height: 128,
    }
  },
)

/** A cuboid in oblique projection, with labelled edges or else divided into unit cubes. */
export const cuboid = definePicture(
  {
    length: z.number().positive(),
    width: z.number().positive(),
    height: z.number().positive(),
    labels: z.array(labelSchema).length(3).optional(),
  },
  ({ length, width, height, labels }, language) => {
    const depth = 0.45
    const unit = Math.min(190 / (length + width * depth), 140 / (height + width * depth))
    const left = labels ? 58 : 2
    const project = (x: number, y: number, z: number): Point => [
      left + (x + z * depth) * unit,
      2 + (height - y + (width - z) * depth) * unit,
    ]
    const color = colors.subject.mathematics
    const drawFace = (fill: string, points: Point[]) =>
      drawPolygon(points, { fill, ...createStroke(color.text) })
    const drawDivisions = (count: number, getPoints: (index: number) => Point[]) =>
      labels
        ? []
        : createRange(count - 1, 1).map((index) => drawLine(getPoints(index), color.text, 1.2))
    const [lengthLabel = '', widthLabel = '', heightLabel = ''] =
      labels?.map((label) => formatLabel(label, language)) ?? []
    const body = [
      drawFace(colors.accent.fill, [
        project(0, 0, 0),
        project(length, 0, 0),
        project(length, height, 0),
        project(0, height, 0),
      ]),
      drawFace(color.tint, [
        project(0, height, 0),
        project(length, height, 0),
        project(length, height, width),
        project(0, height, width),
      ]),
      drawFace(color.fill, [
        project(length, 0, 0),
        project(length, 0, width),
        project(length, height, width),
        project(length, height, 0),
      ]),
      ...drawDivisions(length, (x) => [
        project(x, 0, 0),
        project(x, height, 0),
        project(x, height, width),
      ]),
      ...drawDivisions(height, (y) => [
        project(0, y, 0),
        project(length, y, 0),
        project(length, y, width),
      ]),
      ...drawDivisions(width, (z) => [
        project(0, height, z),
        project(length, height, z),
        project(length, 0, z),
      ]),
      drawText(lengthLabel, movePoint(project(length / 2, 0, 0), Math.PI / 2, 14)),
      drawText(widthLabel, movePoint(project(length, 0, width / 2), 0.6, 12), { anchor: 'start' }),
      drawText(heightLabel, movePoint(project(0, height / 2, 0), Math.PI, 6), { anchor: 'end' }),
    ]
    return {
      body: body.join(''),
      width: project(length, 0, width)[0] + left,
      height: project(0, 0, 0)[1] + (labels ? 26 : 2),
    }
  },
)
