import { colors } from '@fanous/design-tokens'
import type { Language } from '@fanous/domain'
import { z } from 'zod'

import { formatNumber } from '../text/localize'
import { hasArabicLetter } from '../text/typography'
import { createRange, sumValues } from '../utilities'
import { drawAsset, isAssetName } from './assets'
import { centerDrawing, drawText, drawTextBlock, formatLabel, measureText } from './outlines'
import { drawUnknown } from './sequences'
import {
  createStroke,
  definePicture,
  type Drawing,
  drawLine,
  drawRectangle,
  getSeriesColor,
  type Label,
  labelSchema,
  MAX_PICTURE_WIDTH,
  numberSchema,
  translate,
} from './svg'

/** A small table is enlarged by up to this factor. */
const MAX_TABLE_SCALE = 1.4

function drawLabel(
  value: Label,
  language: Language,
  maxWidth: number,
  size = 16,
  color?: string,
): Drawing {
  if (/^[?؟]$/.test(String(value))) return drawUnknown(26)
  if (typeof value === 'string' && isAssetName(value)) return drawAsset(value, language, 32)
  return drawTextBlock(formatLabel(value, language), { size, color }, maxWidth)
}

/** Columns run right to left when a cell is in Arabic. */
export const table = definePicture(
  {
    rows: z
      .array(z.array(labelSchema).min(1))
      .min(1)
      .refine(
        (rows) => rows.every((row) => row.length === rows[0]?.length),
        'rows must have equal lengths',
      ),
  },
  ({ rows }, language) => {
    const isRightToLeft = rows.flat().some((cell) => hasArabicLetter(String(cell)))
    const columnCount = rows[0]?.length ?? 1
    const maxCellWidth = Math.max(84, MAX_PICTURE_WIDTH / columnCount - 16)
    const cells = rows.map((row, rowIndex) =>
      (isRightToLeft ? row.toReversed() : row).map((cell) =>
        drawLabel(cell, language, maxCellWidth, 17, rowIndex === 0 ? colors.brand.text : undefined),
      ),
    )
    const widths = createRange(columnCount).map(
      (column) => Math.max(30, ...cells.map((row) => row[column]?.width ?? 0)) + 16,
    )
    const heights = cells.map((row) => Math.max(22, ...row.map((cell) => cell.height)) + 10)
    const getX = (column: number) => sumValues(widths.slice(0, column))
    const getY = (row: number) => sumValues(heights.slice(0, row))
    const [width, height] = [sumValues(widths), sumValues(heights)]
    const body = [
      drawRectangle(0, 0, width, height, { rx: 10, fill: colors.surface }),
      drawRectangle(0, 0, width, getY(1), { rx: 10, fill: colors.brand.tint }),
      drawRectangle(0, getY(1) / 2, width, rows.length > 1 ? getY(1) / 2 : 0, {
        fill: colors.brand.tint,
      }),
      ...createRange(rows.length - 1, 1).map((row) =>
        drawLine(
          [
            [0, getY(row)],
            [width, getY(row)],
          ],
          colors.brandSoft,
          1.5,
        ),
      ),
      ...createRange(columnCount - 1, 1).map((column) =>
        drawLine(
          [
            [getX(column), 0],
            [getX(column), height],
          ],
          colors.brandSoft,
          1.5,
        ),
      ),
      drawRectangle(0, 0, width, height, {
        rx: 10,
        fill: 'none',
        ...createStroke(colors.brandSoft),
      }),
      ...cells.flatMap((row, rowIndex) =>
        row.map((cell, column) =>
          centerDrawing(cell, [
            (getX(column) + getX(column + 1)) / 2,
            (getY(rowIndex) + getY(rowIndex + 1)) / 2,
          ]),
        ),
      ),
    ]
    const scale = Math.max(1, Math.min(MAX_TABLE_SCALE, 260 / width, 140 / height))
    return {
      body: translate(body.join(''), scale, scale, scale),
      width: (width + 2) * scale,
      height: (height + 2) * scale,
    }
  },
)

/** Returns the smallest of 1, 2, 5, 10, 20… that divides `span` into at most `maxCount` steps. */
export function chooseStep(span: number, maxCount: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(span / maxCount))
  return magnitude * ([1, 2, 5].find((factor) => span / (magnitude * factor) <= maxCount) ?? 10)
}

/** With `step`, values are read on the axis; without it, each bar shows its value. */
export const barChart = definePicture(
  {
    bars: z
      .array(z.tuple([labelSchema, numberSchema.pipe(z.number().min(0))]))
      .min(1)
      .max(12),
    step: z.number().positive().optional(),
  },
  ({ bars, step }, language) => {
    const maxValue = Math.max(1, ...bars.map(([, value]) => value))
    const axisStep = step ?? chooseStep(maxValue, 5)
    const stepCount = Math.ceil(maxValue / axisStep)
    const [top, bottom] = [step ? 10 : 22, 150]
    const getY = (value: number) => bottom - (value / (stepCount * axisStep)) * (bottom - top)
    const left = measureText(formatNumber(stepCount * axisStep, language), 14) + 10
    const evenWidth = Math.min(80, (MAX_PICTURE_WIDTH - left) / bars.length)
    const labels = bars.map(([label]) => drawLabel(label, language, evenWidth - 4, 14))
    const slotWidth = Math.max(evenWidth, ...labels.map(({ width }) => width + 6))
    const width = left + slotWidth * bars.length
    const barWidth = Math.min(40, slotWidth * 0.66)
    const body = [
      ...createRange(stepCount + 1).map((index) => {
        const y = getY(index * axisStep)
        const value = formatNumber(index * axisStep, language)
        return (
          drawLine(
            [
              [left, y],
              [width, y],
            ],
            colors.brandSoft,
            1,
          ) + drawText(value, [left - 6, y], { size: 14, color: colors.text.muted, anchor: 'end' })
        )
      }),
      ...bars.map(([, value], index) => {
        const x = left + slotWidth * (index + 0.5)
        const bar = drawRectangle(x - barWidth / 2, getY(value), barWidth, bottom - getY(value), {
          rx: 3,
          fill: getSeriesColor(index).fill,
        })
        return step
          ? bar
          : bar + drawText(formatNumber(value, language), [x, getY(value) - 10], { size: 15 })
      }),
      drawLine(
        [
          [left, top - 6],
          [left, bottom],
          [width - 1, bottom],
        ],
        colors.text.muted,
      ),
      ...labels.map((label, index) =>
        centerDrawing(label, [left + slotWidth * (index + 0.5), bottom + 6 + label.height / 2]),
      ),
    ]
    return {
      body: body.join(''),
      width,
      height: bottom + 8 + Math.max(...labels.map(({ height }) => height)),
    }
  },
)

/** `#` is a filled cell, `.` an empty one, and any other character its legend entry or itself. */
export const grid = definePicture(
  { rows: z.array(z.string()).min(1), legend: z.record(z.string(), labelSchema).default({}) },
  ({ rows, legend }, language) => {
    const columnCount = Math.max(...rows.map((row) => [...row].length))
    const size = Math.min(52, 300 / columnCount, 220 / rows.length)
    const body = rows.flatMap((row, rowIndex) =>
      [...row.padEnd(columnCount, '.')].map((character, column) => {
        const [x, y] = [column * size + 1, rowIndex * size + 1]
        const isFilled = character === '#' && !(character in legend)
        const cell = drawRectangle(x, y, size, size, {
          fill: isFilled ? colors.brand.fill : colors.surface,
          ...createStroke(colors.brandSoft, 1.5),
        })
        const content = String(legend[character] ?? character)
        if (isFilled || content === '.' || content === ' ') return cell
        const drawing = isAssetName(content)
          ? drawAsset(content, language, size * 0.8)
          : drawTextBlock(formatLabel(content, language), { size: size * 0.55 })
        return cell + centerDrawing(drawing, [x + size / 2, y + size / 2])
      }),
    )
    return { body: body.join(''), width: columnCount * size + 2, height: rows.length * size + 2 }
  },
)
