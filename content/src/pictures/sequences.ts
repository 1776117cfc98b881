import { colors } from '@fanous/design-tokens'
import type { Language } from '@fanous/domain'
import { z } from 'zod'

import { hasArabicLetter } from '../text/typography'
import { drawAsset, isAssetName } from './assets'
import { centerDrawing, drawTextBlock, formatLabel } from './outlines'
import {
  createStroke,
  definePicture,
  drawArrow,
  drawCircle,
  type Drawing,
  drawLine,
  drawRectangle,
  joinHorizontally,
  joinVertically,
  type Label,
  labelSchema,
  MAX_PICTURE_WIDTH,
  translate,
} from './svg'

const OPERATOR = /^[+−\-×÷=<>→←]$/

/** Draws the dashed box that stands for the unknown. */
export function drawUnknown(size: number): Drawing {
  const box = drawRectangle(1, 1, size - 2, size - 2, {
    rx: size / 4,
    fill: colors.accent.tint,
    ...createStroke(colors.accent.edge),
    'stroke-dasharray': '5 5',
  })
  const mark = drawTextBlock('?', { size: size * 0.6, color: colors.accent.text })
  return { body: box + centerDrawing(mark, [size / 2, size / 2]), width: size, height: size }
}

function drawCard(text: string, size: number, maxWidth: number, minSize: number): Drawing {
  const label = drawTextBlock(text, { size, color: colors.brand.text }, maxWidth)
  const width = Math.max(minSize, label.width + 16)
  const height = Math.max(minSize, label.height + 12)
  const card = drawRectangle(0, 0, width, height, { rx: 12, fill: colors.brand.tint })
  return { body: card + centerDrawing(label, [width / 2, height / 2]), width, height }
}

/** Draws an asset, the unknown, an operator or a label card. */
export function drawCell(value: Label, language: Language, size: number, maxWidth = 100): Drawing {
  if (/^[?؟]$/.test(String(value))) return drawUnknown(size)
  if (typeof value === 'string' && isAssetName(value)) return drawAsset(value, language, size)
  if (OPERATOR.test(String(value)))
    return drawTextBlock(String(value), { size: 30, color: colors.text.muted })
  const text = formatLabel(value, language)
  const isLarge = text.replace(/\p{M}/gu, '').length * size * 0.3 <= maxWidth
  return drawCard(text, isLarge ? Math.max(17, size * 0.55) : 17, maxWidth, size)
}

/** A row runs left to right unless a label is in Arabic. */
export function orientRow(drawings: Drawing[], values: unknown[]): Drawing {
  const isRightToLeft = values.some((value) => typeof value === 'string' && hasArabicLetter(value))
  return joinHorizontally(isRightToLeft ? drawings.toReversed() : drawings, 8)
}

export const flow = definePicture(
  { steps: z.array(labelSchema).min(2).max(8) },
  ({ steps }, language) => {
    const interleave = (cells: Drawing[], arrow: Drawing) =>
      cells.flatMap((cell, index) => (index > 0 ? [arrow, cell] : [cell]))
    const cells = steps.map((step) => drawCell(step, language, 56, 76))
    const [tail, head] = language === 'ar' ? [22, 2] : [2, 22]
    const sideArrow = {
      body: drawArrow([tail, 8], [head, 8], colors.text.muted, 3),
      width: 24,
      height: 16,
    }
    const row = joinHorizontally(
      interleave(language === 'ar' ? cells.toReversed() : cells, sideArrow),
      5,
    )
    if (
      row.width <= MAX_PICTURE_WIDTH * 1.25 ||
      steps.every((step) => String(step).length < 4 || isAssetName(String(step)))
    )
      return row
    const downArrow = {
      body: drawArrow([8, 2], [8, 16], colors.text.muted, 3),
      width: 16,
      height: 18,
    }
    return joinVertically(
      interleave(
        steps.map((step) => drawCell(step, language, 34, 280)),
        downArrow,
      ),
      3,
    )
  },
)

function drawTimelineLabel(
  value: Label,
  language: Language,
  maxWidth: number,
  color?: string,
): Drawing {
  if (/^[?؟]$/.test(String(value)) || isAssetName(String(value)))
    return drawCell(value, language, 36)
  return drawTextBlock(formatLabel(value, language), { size: 16, color }, maxWidth)
}

function drawTimelineMarker(x: number, y: number): string {
  return drawCircle([x, y], 7, { fill: colors.accent.fill, ...createStroke(colors.accent.edge) })
}

function drawVerticalTimeline(events: [Label, Label][], language: Language): Drawing {
  const rows = events.map(([date, name]) => [
    drawTimelineLabel(date, language, 90, colors.brand.text),
    drawTimelineLabel(name, language, 190),
  ])
  const columns = language === 'ar' ? rows.map((row) => row.toReversed()) : rows
  const [leftWidth = 0, rightWidth = 0] = [0, 1].map((side) =>
    Math.max(...columns.map((row) => row[side]?.width ?? 0)),
  )
  const axisX = leftWidth + 18
  let height = 0
  const body = columns.map((row) => {
    const rowHeight = Math.max(...row.map((cell) => cell.height)) + 14
    const y = height + rowHeight / 2
    height += rowHeight
    const cells = row.map((cell, side) =>
      translate(cell.body, side ? axisX + 18 : leftWidth - cell.width, y - cell.height / 2),
    )
    return drawTimelineMarker(axisX, y) + cells.join('')
  })
  const axis = drawArrow([axisX, 3], [axisX, height + 12], colors.brand.fill, 4)
  return { body: axis + body.join(''), width: axisX + 18 + rightWidth, height: height + 16 }
}

/** Events are evenly spaced. Labels too wide for a horizontal axis get a vertical one. */
export const timeline = definePicture(
  {
    events: z
      .array(z.tuple([labelSchema, labelSchema]))
      .min(1)
      .max(8),
  },
  ({ events }, language) => {
    const slotWidth = (MAX_PICTURE_WIDTH - 16) / events.length
    const dates = events.map(([date]) =>
      drawTimelineLabel(date, language, slotWidth - 6, colors.brand.text),
    )
    const names = events.map(([, name]) => drawTimelineLabel(name, language, slotWidth - 6))
    if ([...dates, ...names].some(({ width }) => width > slotWidth - 2))
      return drawVerticalTimeline(events, language)
    const axisY = Math.max(...names.map(({ height }) => height)) + 20
    const getX = (index: number) => slotWidth * (index + 0.5)
    const body = [
      drawArrow([3, axisY], [MAX_PICTURE_WIDTH - 3, axisY], colors.brand.fill, 4),
      ...names.map(
        (name, index) =>
          drawLine(
            [
              [getX(index), axisY - 16],
              [getX(index), axisY],
            ],
            colors.accent.edge,
          ) +
          drawTimelineMarker(getX(index), axisY) +
          centerDrawing(name, [getX(index), axisY - 20 - name.height / 2]),
      ),
      ...dates.map((date, index) =>
        centerDrawing(date, [getX(index), axisY + 13 + date.height / 2]),
      ),
    ]
    return {
      body: body.join(''),
      width: MAX_PICTURE_WIDTH,
      height: axisY + 15 + Math.max(...dates.map(({ height }) => height)),
    }
  },
)
