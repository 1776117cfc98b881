import { colors } from '@fanous/design-tokens'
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
