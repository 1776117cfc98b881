import { colors } from '@fanous/design-tokens'
import { z } from 'zod'

import { drawText, formatLabel } from '../outlines'
import {
  createStroke,
  definePicture,
  drawArrow,
  drawLine,
  drawRectangle,
  type Label,
  labelSchema,
  type Point,
  translate,
} from '../svg'

const WIDTH = 316
const LABEL_WIDTH = 56
const MARGIN = 24
const ROW_HEIGHT = 36
const VARIATION_HEIGHT = 84

/**
 * A sign or variation table. `signs` has one sign for each interval between `bounds`. Without
 * `values` they are the signs of `label`; with them, they give the direction of each arrow.
 */
export const variationTable = definePicture(
  {
    label: labelSchema,
    bounds: z.array(labelSchema).min(2).max(5),
    signs: z.array(z.number()).min(1),
    values: z.array(labelSchema).optional(),
  },
  ({ label, bounds, signs, values }, language) => {
    const height = ROW_HEIGHT + (values ? VARIATION_HEIGHT : ROW_HEIGHT)
    const middle = (ROW_HEIGHT + height) / 2
    const getX = (index: number) =>
      LABEL_WIDTH + MARGIN + (index * (WIDTH - LABEL_WIDTH - 2 * MARGIN)) / (bounds.length - 1)
    const getY = (index: number) => {
      const isHigh = index === 0 ? (signs[0] ?? 0) < 0 : (signs[index - 1] ?? 0) > 0
      return isHigh ? ROW_HEIGHT + 16 : height - 16
    }
    const drawLabel = (text: Label, center: Point) =>
      drawText(formatLabel(text, language).replace('-', '−'), center, { size: 17 })
    const cells = values
      ? [
          ...values.map((value, index) => drawLabel(value, [getX(index), getY(index)])),
          ...signs.map((sign, index) =>
            drawArrow(
              [getX(index) + 18, middle + sign * 20],
              [getX(index + 1) - 18, middle - sign * 20],
              colors.brand.edge,
            ),
          ),
        ]
      : signs.map(
          (sign, index) =>
            drawLabel(sign > 0 ? '+' : '−', [getX(index + 0.5), middle]) +
            (index > 0 ? drawLabel(0, [getX(index), middle]) : ''),
        )
    const body = [
      drawRectangle(0, 0, WIDTH, height, {
        rx: 10,
        fill: colors.surface,
        ...createStroke(colors.brandSoft),
      }),
      drawLine(
        [
          [0, ROW_HEIGHT],
          [WIDTH, ROW_HEIGHT],
        ],
        colors.brandSoft,
      ),
      drawLine(
        [
          [LABEL_WIDTH, 0],
          [LABEL_WIDTH, height],
        ],
        colors.brandSoft,
      ),
      drawLabel('x', [LABEL_WIDTH / 2, ROW_HEIGHT / 2]),
      drawLabel(label, [LABEL_WIDTH / 2, middle]),
      ...bounds.map((bound, index) => drawLabel(bound, [getX(index), ROW_HEIGHT / 2])),
      ...cells,
    ]
    return { body: translate(body.join(''), 1, 1), width: WIDTH + 2, height: height + 2 }
  },
)
