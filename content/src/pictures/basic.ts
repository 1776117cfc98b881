import { colors } from '@fanous/design-tokens'
import { z } from 'zod'

import { createRange } from '../utilities'
import { drawEmoji } from './assets'
import { drawText, drawTextBlock, formatLabel } from './outlines'
import {
  createStroke,
  definePicture,
  drawCircle,
  drawLine,
  INK,
  labelSchema,
  MAX_PICTURE_WIDTH,
  movePoint,
  numberSchema,
  type Point,
  translate,
} from './svg'

/** Colors that children name; they are subject matter, not part of the app's theme. */
const NAMED_COLORS: Record<string, string> = {
  red: '#E5312F',
  blue: '#2B74E8',
  yellow: '#FFD92E',
  green: '#2FAE4E',
  orange: '#FF8A1F',
  purple: '#8E44C9',
  violet: '#8E44C9',
  pink: '#FF9EC6',
  brown: '#8A5430',
  black: '#1C1A22',
  white: '#FFFFFF',
  grey: '#9A9AA3',
  gray: '#9A9AA3',
  cyan: '#2ED6E8',
  magenta: '#E030C0',
  indigo: '#40309A',
}

export const colorSchema = z
  .string()
  .transform((name) => NAMED_COLORS[name] ?? name)
  .pipe(
    z
      .string()
      .regex(
        /^#[\dA-F]{6}$/i,
        `expected #RRGGBB or one of ${Object.keys(NAMED_COLORS).join(', ')}`,
      ),
  )

export const text = definePicture({ text: labelSchema }, (fields, language) => {
  const label = formatLabel(fields.text, language)
  const letterCount = label.replace(/[\p{M}\u2066\u2069]/gu, '').length
  const size = letterCount <= 3 ? 88 : letterCount <= 10 ? 56 : 34
  const block = drawTextBlock(label, { size, color: colors.brand.text }, MAX_PICTURE_WIDTH - 24)
  const width = Math.max(block.width + 24, 96)
  return {
    body: translate(block.body, (width - block.width) / 2, 4),
    width,
    height: block.height + 8,
  }
})

export const color = definePicture({ color: colorSchema }, (fields) => ({
  body: drawCircle([56, 56], 52, {
    fill: fields.color,
    stroke: INK,
    'stroke-opacity': '0.2',
    'stroke-width': 3,
  }),
  width: 112,
  height: 112,
}))

/** Rows of five, or of ten above twenty. The last `crossed` objects are struck out. */
export const counters = definePicture(
  {
    icon: z.string(),
    count: numberSchema.pipe(z.int().min(0).max(60)),
    columns: z.int().min(1).optional(),
    crossed: z.int().default(0),
  },
  ({ icon, count, crossed, columns = Math.max(1, count > 20 ? 10 : Math.min(count, 5)) }) => {
    const step = 52
    const emoji = drawEmoji(icon, step - 6)
    const body = createRange(count).map((index) => {
      const cross =
        drawLine(
          [
            [4, 42],
            [42, 4],
          ],
          colors.danger.fill,
          4,
        ) +
        drawLine(
          [
            [4, 4],
            [42, 42],
          ],
          colors.danger.fill,
          4,
        )
      const cell =
        index < count - crossed ? emoji.body : `<g opacity="0.4">${emoji.body}</g>${cross}`
      return translate(cell, (index % columns) * step + 3, Math.floor(index / columns) * step + 3)
    })
    return {
      body: body.join('') || '<g/>',
      width: columns * step,
      height: Math.max(1, Math.ceil(count / columns)) * step,
    }
  },
)

export const clock = definePicture(
  { hour: numberSchema, minute: numberSchema.default(0) },
  ({ hour, minute }) => {
    const center: Point = [90, 90]
    const getPoint = (turns: number, radius: number) =>
      movePoint(center, (turns - 0.25) * 2 * Math.PI, radius)
    const body = [
      drawCircle(center, 85, {
        fill: colors.surface,
        ...createStroke(colors.subject.mathematics.fill, 8),
      }),
      ...createRange(60).map((tick) =>
        drawLine(
          [getPoint(tick / 60, tick % 5 ? 77 : 74), getPoint(tick / 60, 79)],
          colors.borderStrong,
          tick % 5 ? 1 : 2.5,
        ),
      ),
      ...createRange(12, 1).map((value) =>
        drawText(String(value), getPoint(value / 12, 62), { size: 19 }),
      ),
      drawLine([center, getPoint(minute / 60, 52)], colors.brand.fill, 4),
      drawLine([center, getPoint((hour + minute / 60) / 12, 33)], colors.danger.fill, 7),
      drawCircle(center, 6, { fill: INK }),
    ]
    return { body: body.join(''), width: 180, height: 180 }
  },
)
