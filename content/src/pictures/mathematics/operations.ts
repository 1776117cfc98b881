import { colors } from '@fanous/design-tokens'
import { z } from 'zod'

import { formatDecimal, roundFloat } from '../../text/localize'
import { createRange, sumValues } from '../../utilities'
import { drawText } from '../outlines'
import { definePicture, drawLine, INK } from '../svg'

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
