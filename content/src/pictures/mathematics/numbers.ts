import { colors } from '@fanous/design-tokens/src/colors'
import { z } from 'zod'

import { formatDecimal, formatNumber, roundFloat } from '../../text/localize'
import { createRange, sumValues } from '../../utilities'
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
  INK,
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

const DIGIT_WIDTH = 26
const ROW_HEIGHT = 34

/** Draws digits leftwards from `right`; a decimal separator takes no column. */
function drawDigits(
  text: string,
  right: number,
  y: number,
  color: string = INK,
  size = 30,
): string {
  let x = right
  return [...text]
    .reverse()
    .map((character) => {
      if (/[,.]/.test(character)) return drawText(character, [x, y], { size, color })
      x -= DIGIT_WIDTH
      return character === ' ' ? '' : drawText(character, [x + DIGIT_WIDTH / 2, y], { size, color })
    })
    .join('')
}

function countDecimals(value: number): number {
  return String(roundFloat(value)).split('.')[1]?.length ?? 0
}

/** Returns the carry above each column of `factor` × the sum of `integers`; a space for none. */
function getCarries(integers: number[], factor: number): string {
  let carry = 0
  return createRange(String(Math.max(...integers)).length - 1).reduce((carries, column) => {
    carry = Math.floor(
      (factor * sumValues(integers.map((value) => Math.floor(value / 10 ** column) % 10)) + carry) /
        10,
    )
    return (carry || ' ') + carries
  }, ' ')
}

/** `solved` adds the result, with the carries or the partial products. */
export const columnOperation = definePicture(
  {
    operands: z.array(z.number().min(0)).min(2),
    operator: z.enum(['+', '−', '×']),
    solved: z.boolean().default(false),
  },
  ({ operands, operator, solved }, language) => {
    const [first = 0, second = 0] = operands
    const result = { '+': sumValues(operands), '−': first - second, '×': first * second }[operator]
    const decimals =
      operator === '×'
        ? countDecimals(first) + countDecimals(second)
        : Math.max(...operands.map(countDecimals))
    const format = (value: number, count: number) =>
      value.toFixed(count).replace('.', language === 'en' ? '.' : ',')
    const rows = operands.map((value) =>
      format(value, operator === '×' ? countDecimals(value) : decimals),
    )
    const [top = 0, bottom = 0, ...others] = rows.map((row) => Number(row.replace(/\D/g, '')))
    const partials =
      solved && operator === '×' && bottom > 9
        ? [...String(bottom)]
            .reverse()
            .map((digit, column) => String(top * Number(digit) * 10 ** column))
        : []
    const carries =
      !solved || operator === '−' || partials.length > 0
        ? ''
        : operator === '+'
          ? getCarries([top, bottom, ...others], 1)
          : getCarries([top], bottom)
    const width =
      (Math.max(
        ...[...rows, format(result, decimals)].map((row) => row.replace(/\D/g, '').length),
      ) +
        1.3) *
      DIGIT_WIDTH
    let y = carries.trim() ? 24 : 2
    const body = [drawDigits(carries, width, 12, colors.warning.text, 18)]
    const addRows = (texts: string[], sign: string) => {
      texts.forEach((text, index) => {
        body.push(
          drawDigits(text, width, y + ROW_HEIGHT / 2),
          index > 0
            ? drawText(sign, [12, y + ROW_HEIGHT / 2], { size: 30, color: colors.brand.text })
            : '',
        )
        y += ROW_HEIGHT
      })
      body.push(
        drawLine(
          [
            [2, y + 2],
            [width, y + 2],
          ],
          INK,
          3,
        ),
      )
      y += 6
    }
    addRows(rows, operator)
    if (partials.length > 0) addRows(partials, '+')
    if (solved)
      body.push(
        drawDigits(format(result, decimals), width, y + ROW_HEIGHT / 2, colors.success.text),
      )
    return { body: body.join(''), width: width + 4, height: y + (solved ? ROW_HEIGHT : 0) }
  },
)

/** The French layout: the divisor and the quotient stand to the right of the bar. */
export const longDivision = definePicture(
  { dividend: z.int().min(1), divisor: z.int().min(1), solved: z.boolean().default(false) },
  ({ dividend, divisor, solved }, language) => {
    const digits = String(dividend)
    const quotient = String(Math.floor(dividend / divisor))
    const barX = (digits.length + 1) * DIGIT_WIDTH + 8
    const getRight = (column: number) => (Math.min(column, digits.length) + 1) * DIGIT_WIDTH
    const body = [drawDigits(digits, getRight(digits.length), 18)]
    let y = 18
    for (const column of solved
      ? createRange(quotient.length, digits.length - quotient.length + 1)
      : []) {
      const prefix = Number(digits.slice(0, column))
      const product = (Math.floor(prefix / divisor) % 10) * divisor
      const remainder = `${prefix % divisor}${digits.charAt(column)}`
      body.push(
        drawDigits(`−${product}`, getRight(column), y + 28, colors.text.muted, 26),
        drawLine(
          [
            [getRight(column - String(product).length), y + 43],
            [getRight(column), y + 43],
          ],
          colors.text.muted,
        ),
        drawDigits(
          remainder,
          getRight(column + 1),
          y + 58,
          column === digits.length ? colors.warning.text : INK,
          26,
        ),
      )
      y += 58
    }
    const width = barX + 12 + Math.max(String(divisor).length, quotient.length) * DIGIT_WIDTH
    const height = Math.max(76, y + 18)
    const drawRightSide = (text: string, rowY: number, color?: string) =>
      drawDigits(text, barX + 8 + text.length * DIGIT_WIDTH, rowY, color)
    body.push(
      drawLine(
        [
          [barX, 2],
          [barX, height - 2],
        ],
        INK,
        3,
      ),
      drawLine(
        [
          [barX, 37],
          [width - 2, 37],
        ],
        INK,
        3,
      ),
      drawRightSide(formatDecimal(divisor, language), 18),
      solved ? drawRightSide(quotient, 57, colors.success.text) : '',
    )
    return { body: body.join(''), width, height }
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
