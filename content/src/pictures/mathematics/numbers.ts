import { colors } from '@fanous/design-tokens'
import { z } from 'zod'

import { formatNumber, roundFloat } from '../../text/localize'
import { createRange } from '../../utilities'
import { centerDrawing, drawText, formatLabel, measureText } from '../outlines'
import { drawUnknown } from '../sequences'
import {
  createElement,
  createStroke,
  definePicture,
  drawArrow,
  drawCircle,
  drawLine,
  drawPolygon,
  drawRectangle,
  joinHorizontally,
  joinVertically,
  labelSchema,
  movePoint,
  type Point,
  roundCoordinate,
  translate,
} from '../svg'

const MATHEMATICS = colors.subject.mathematics

/** `labels` are the numbered graduations; `marks` are points, and `jumps` are arcs. */
export const numberLine = definePicture(
  {
    from: z.number(),
    to: z.number(),
    step: z.number().positive().default(1),
    labels: z.array(z.number()).optional(),
    marks: z.array(z.tuple([z.number(), labelSchema])).default([]),
    jumps: z.array(z.tuple([z.number(), z.number(), labelSchema])).default([]),
  },
  ({ from, to, step, labels, marks, jumps }, language) => {
    const ticks = createRange(Math.round((to - from) / step) + 1).map((index) =>
      roundFloat(from + index * step),
    )
    const numbered = (labels ?? ticks).map(roundFloat)
    const format = (value: number) => formatNumber(value, language).replace('-', '−')
    const margin = Math.max(14, ...numbered.map((value) => measureText(format(value), 17) / 2 + 2))
    const getX = (value: number) => margin + ((value - from) / (to - from)) * (312 - 2 * margin)
    const y = marks.length + jumps.length > 0 ? 50 : 12
    const body = [
      drawArrow([2, y], [318, y]),
      ...ticks.map((value) => {
        const length = numbered.includes(value) ? 9 : 6
        return drawLine([
          [getX(value), y - length],
          [getX(value), y + length],
        ])
      }),
      ...numbered.map((value) => drawText(format(value), [getX(value), y + 22], { size: 17 })),
      ...jumps.map(([start, end, label]) => {
        const middle = (getX(start) + getX(end)) / 2
        const d = `M${roundCoordinate(getX(start))} ${y - 6}Q${roundCoordinate(middle)} ${y - 44} ${roundCoordinate(getX(end))} ${y - 6}`
        return (
          createElement('path', { d, fill: 'none', ...createStroke(colors.brand.fill, 2.5) }) +
          drawCircle([getX(end), y], 5, { fill: colors.brand.fill }) +
          drawText(formatLabel(label, language), [middle, y - 37], { color: colors.brand.text })
        )
      }),
      ...marks.map(([value, label]) => {
        const position: Point = [getX(value), y - 32]
        const name =
          label === '?'
            ? centerDrawing(drawUnknown(28), position)
            : drawText(formatLabel(label, language), position, {
                size: 19,
                color: MATHEMATICS.text,
              })
        return (
          name +
          drawLine(
            [
              [getX(value), y - 18],
              [getX(value), y],
            ],
            MATHEMATICS.edge,
          ) +
          drawCircle([getX(value), y], 6, {
            fill: MATHEMATICS.fill,
            ...createStroke(MATHEMATICS.edge),
          })
        )
      }),
    ]
    return { body: body.join(''), width: 320, height: y + 34 }
  },
)

const FRACTION_SHAPES = {
  bar: (fills: string[]) => {
    const partWidth = 280 / fills.length
    const parts = fills.map((fill, index) =>
      drawRectangle(index * partWidth, 0, partWidth, 44, {
        fill,
        ...createStroke(MATHEMATICS.text),
      }),
    )
    return { body: translate(parts.join(''), 2, 2), width: 284, height: 48 }
  },
  disc: (fills: string[]) => {
    const center: Point = [62, 62]
    const sectors = fills.map((fill, index) => {
      const arc = createRange(25).map((step) =>
        movePoint(center, ((index + step / 24) / fills.length - 0.25) * 2 * Math.PI, 60),
      )
      return drawPolygon([center, ...arc], { fill, ...createStroke(MATHEMATICS.text) })
    })
    return { body: sectors.join(''), width: 124, height: 124 }
  },
  grid: (fills: string[]) => {
    const cells = fills.map((fill, index) =>
      drawRectangle(Math.floor(index / 10) * 15, (index % 10) * 15, 15, 15, {
        fill,
        ...createStroke(MATHEMATICS.text, 1),
      }),
    )
    return {
      body: translate(cells.join(''), 1, 1),
      width: Math.ceil(fills.length / 10) * 15 + 2,
      height: 152,
    }
  },
}

/** Colors `numerator` parts, then `added` more in a second color, over as many wholes as needed. */
export const fraction = definePicture(
  {
    numerator: z.int().min(0),
    denominator: z.int().min(1),
    added: z.int().default(0),
    shape: z.enum(['bar', 'disc', 'grid']).default('bar'),
  },
  ({ numerator, denominator, added, shape }) => {
    const getFill = (part: number) =>
      part < numerator
        ? MATHEMATICS.fill
        : part < numerator + added
          ? colors.subject.coding.fill
          : colors.surface
    const wholes = createRange(Math.max(1, Math.ceil((numerator + added) / denominator))).map(
      (whole) => FRACTION_SHAPES[shape](createRange(denominator, whole * denominator).map(getFill)),
    )
    return (shape === 'bar' ? joinVertically : joinHorizontally)(wholes, 10)
  },
)
