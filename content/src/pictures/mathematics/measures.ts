import { colors } from '@fanous/design-tokens/src/colors'
import { z } from 'zod'

import { formatNumber } from '../../text/localize'
import { createRange } from '../../utilities'
import { drawEmoji } from '../assets'
import { colorSchema } from '../basic'
import { centerDrawing, drawText, formatLabel, measureText } from '../outlines'
import {
  createStroke,
  definePicture,
  drawCircle,
  drawLine,
  drawPolygon,
  drawRectangle,
  INK,
  joinHorizontally,
  labelSchema,
  movePoint,
  type Point,
  translate,
} from '../svg'

const WOOD = colors.subject.history

function drawPencil(left: number, right: number, y: number, color: string): string {
  const neck = right - 18
  return (
    drawRectangle(left, y - 8, neck - left, 16, { rx: 2, fill: color }) +
    drawPolygon(
      [
        [neck, y - 8],
        [right, y],
        [neck, y + 8],
      ],
      { fill: WOOD.fill },
    ) +
    drawPolygon(
      [
        [right - 7, y - 3],
        [right, y],
        [right - 7, y + 3],
      ],
      { fill: INK },
    )
  )
}

/** A pencil that lies from `from` to `to` centimetres along a ruler. */
export const ruler = definePicture(
  { from: z.number().default(0), to: z.number().max(12) },
  ({ from, to }) => {
    const length = Math.max(8, Math.ceil(to))
    const getX = (value: number) => 14 + (value / length) * 288
    const tickCount = Number.isInteger(to) ? 2 : 10
    const body = [
      drawRectangle(1, 34, 318, 54, {
        rx: 7,
        fill: colors.accent.tint,
        ...createStroke(colors.accent.edge),
      }),
      ...createRange(length * tickCount + 1).map((tick) => {
        const tickLength = tick % tickCount === 0 ? 15 : (2 * tick) % tickCount === 0 ? 10 : 6
        return drawLine(
          [
            [getX(tick / tickCount), 35],
            [getX(tick / tickCount), 35 + tickLength],
          ],
          INK,
          tickLength === 15 ? 1.6 : 0.8,
        )
      }),
      ...createRange(length + 1).map((value) => drawText(String(value), [getX(value), 61])),
      drawText('cm', [20, 78], { size: 13, color: colors.accent.text }),
      ...[from, to].map((value) =>
        drawLine(
          [
            [getX(value), 14],
            [getX(value), 34],
          ],
          colors.danger.fill,
          1.2,
        ),
      ),
      drawPencil(getX(from), getX(to), 14, colors.brand.fill),
    ]
    return { body: body.join(''), width: 320, height: 90 }
  },
)

/** A pencil `length` units long (at most 8), in a frame of fixed size; `cubes` draws the units. */
export const pencil = definePicture(
  { length: z.number().min(1).max(8), color: colorSchema, cubes: z.boolean().default(false) },
  ({ length, color, cubes }) => {
    const unit = cubes ? 34 : 18
    const units = createRange(cubes ? length : 0).map((index) =>
      drawRectangle(2 + index * unit, 30, unit, unit, {
        rx: 4,
        fill: colors.accent.fill,
        ...createStroke(colors.accent.edge),
      }),
    )
    return {
      body: drawPencil(2, 2 + length * unit, cubes ? 14 : 34, color) + units.join(''),
      width: (cubes ? length : 8) * unit + 4,
      height: 68,
    }
  },
)

/** A level balance with an object on the left pan and labelled weights on the right one. */
export const balance = definePicture(
  { icon: z.string(), weights: z.array(labelSchema).min(1).max(4) },
  ({ icon, weights }, language) => {
    const load = joinHorizontally(
      weights.map((weight) => {
        const label = formatLabel(weight, language)
        const width = measureText(label, 15) + 10
        const body =
          drawCircle([width / 2, 7], 6, { fill: colors.accent.edge }) +
          drawRectangle(0, 10, width, 34, { rx: 6, fill: colors.accent.fill }) +
          drawText(label, [width / 2, 27], { size: 15 })
        return { body, width, height: 44 }
      }),
      3,
    )
    const panWidth = Math.max(110, load.width + 8)
    const [left, right] = [panWidth / 2 + 3, panWidth * 1.5 + 17]
    const middle = (left + right) / 2
    const body = [
      centerDrawing(drawEmoji(icon, 68), [left, 36]),
      centerDrawing(load, [right, 47]),
      drawLine(
        [
          [left, 74],
          [left, 92],
          [right, 92],
          [right, 74],
        ],
        colors.borderStrong,
        6,
      ),
      ...[left, right].map((x) =>
        drawLine(
          [
            [x - panWidth / 2, 72],
            [x + panWidth / 2, 72],
          ],
          colors.brand.fill,
          6,
        ),
      ),
      drawPolygon(
        [
          [middle, 88],
          [middle + 24, 122],
          [middle - 24, 122],
        ],
        { fill: colors.brand.fill, ...createStroke(colors.brand.fill, 6) },
      ),
    ]
    return { body: body.join(''), width: 2 * panWidth + 20, height: 126 }
  },
)

/** A measuring jug, graduated every `step` and numbered every second graduation. */
export const jug = definePicture(
  { capacity: z.number(), step: z.number().positive(), level: z.number(), unit: z.string() },
  ({ capacity, step, level, unit }, language) => {
    const getY = (value: number) => 176 - (value / capacity) * 150
    const body = [
      drawRectangle(74, getY(level), 90, 176 - getY(level), {
        fill: colors.subject.geography.fill,
        opacity: '0.6',
      }),
      drawLine(
        [
          [164, 40],
          [192, 40],
          [192, 120],
          [164, 130],
        ],
        colors.borderStrong,
        6,
      ),
      drawLine(
        [
          [64, 6],
          [74, 18],
          [74, 177],
          [164, 177],
          [164, 6],
        ],
        colors.borderStrong,
        3.5,
      ),
      ...createRange(Math.round(capacity / step), 1).map((index) => {
        const y = getY(index * step)
        const label =
          index % 2
            ? ''
            : drawText(`${formatNumber(index * step, language)} ${unit}`, [68, y], {
                size: 15,
                anchor: 'end',
              })
        return (
          drawLine(
            [
              [75, y],
              [index % 2 ? 87 : 97, y],
            ],
            INK,
            1.5,
          ) + label
        )
      }),
    ]
    return { body: body.join(''), width: 198, height: 182 }
  },
)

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
