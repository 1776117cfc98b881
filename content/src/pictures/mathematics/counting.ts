import { colors } from '@fanous/design-tokens'
import { splitIntoChunks } from '@fanous/domain'
import { z } from 'zod'

import { createRange, sumValues } from '../../utilities'
import { drawEmoji } from '../assets'
import { drawText } from '../outlines'
import {
  createStroke,
  definePicture,
  drawCircle,
  type Drawing,
  drawLine,
  drawRectangle,
  getSeriesColor,
  joinHorizontally,
  joinVertically,
  translate,
} from '../svg'

function wrapDrawings(drawings: Drawing[], columnCount: number, gap: number): Drawing {
  return joinVertically(
    splitIntoChunks(drawings, columnCount).map((row) => joinHorizontally(row, gap)),
    gap,
  )
}

/** Each of `counts` has its own color. The last `crossed` counters are struck out. */
export const tenFrames = definePicture(
  { counts: z.array(z.int().min(0)), crossed: z.int().default(0) },
  ({ counts, crossed }) => {
    const step = 30
    const series = counts.flatMap((count, index) => createRange(count).map(() => index))
    const frames = createRange(Math.max(1, Math.ceil(sumValues(counts) / 10))).map((frame) => {
      const cells = createRange(10).map((cell) => {
        const index = frame * 10 + cell
        const seriesIndex = series[index]
        const isCrossed = index >= series.length - crossed
        let body = drawRectangle(1, 1, step - 2, step - 2, { rx: 7, fill: colors.surfaceMuted })
        if (seriesIndex !== undefined) {
          body += drawCircle([15, 15], 11, {
            fill: isCrossed ? colors.brandSoft : getSeriesColor(seriesIndex).fill,
          })
          if (isCrossed)
            body += drawLine(
              [
                [5, 25],
                [25, 5],
              ],
              colors.danger.fill,
              3,
            )
        }
        return translate(body, (cell % 5) * step, Math.floor(cell / 5) * step)
      })
      return { body: cells.join(''), width: 5 * step, height: 2 * step }
    })
    return wrapDrawings(frames, 2, 14)
  },
)

function drawBlock(
  columnCount: number,
  rowCount: number,
  seriesIndex: number,
  unit: number,
): Drawing {
  const color = getSeriesColor(seriesIndex)
  const [width, height] = [columnCount * unit, rowCount * unit]
  const lines = [
    ...createRange(columnCount - 1, 1).map((index) => `M${index * unit} 0v${height}`),
    ...createRange(rowCount - 1, 1).map((index) => `M0 ${index * unit}h${width}`),
  ]
  const fill = seriesIndex === 0 ? colors.brandSoft : color.fill
  const face = drawRectangle(0, 0, width, height, {
    rx: 1.5,
    fill,
    ...createStroke(color.edge, 1.2),
  })
  const divisions =
    lines.length > 0
      ? `<path d="${lines.join('')}" stroke="${color.edge}" stroke-width="0.6"/>`
      : ''
  return { body: translate(face + divisions, 1, 1), width: width + 2, height: height + 2 }
}

/** Hundred squares, ten rods and unit cubes. */
export const baseTen = definePicture({ value: z.int().min(1).max(999) }, ({ value }) => {
  const [hundreds, tens, units] = [Math.floor(value / 100), Math.floor(value / 10) % 10, value % 10]
  const unit = hundreds > 2 ? 7 : hundreds > 0 ? 9 : 13
  const repeat = (count: number, block: Drawing) => createRange(count).map(() => block)
  const groups = [
    {
      blocks: repeat(hundreds, drawBlock(10, 10, 0, unit)),
      columnCount: hundreds > 4 ? 3 : hundreds > 2 ? 2 : 1,
    },
    { blocks: repeat(tens, drawBlock(1, 10, 1, unit)), columnCount: hundreds > 1 ? 5 : 9 },
    { blocks: repeat(units, drawBlock(1, 1, 2, unit + 1)), columnCount: 2 },
  ]
  return joinHorizontally(
    groups
      .filter(({ blocks }) => blocks.length > 0)
      .map(({ blocks, columnCount }) => wrapDrawings(blocks, columnCount, 5)),
    16,
  )
})

/** One tray for each of `counts`. Trays have equal sizes, so that only the counts differ. */
export const groups = definePicture(
  {
    icon: z.string(),
    counts: z.array(z.int().min(0).max(12)).min(1),
    capacity: z.int().optional(),
  },
  ({ icon, counts, capacity = Math.max(...counts) }) => {
    const columnCount = capacity <= 4 ? 2 : capacity <= 9 ? 3 : 4
    const step = counts.length > 2 ? 28 : 36
    const [width, height] = [columnCount * step + 14, Math.ceil(capacity / columnCount) * step + 14]
    const emoji = drawEmoji(icon, step - 3)
    const trays = counts.map((count) => {
      const tray = drawRectangle(1, 1, width - 2, height - 2, {
        rx: 16,
        fill: colors.accent.tint,
        ...createStroke(colors.accent.fill),
      })
      if (count === 0) return { body: tray, width, height }
      const objects = wrapDrawings(
        createRange(count).map(() => emoji),
        columnCount,
        3,
      )
      return {
        body:
          tray +
          translate(objects.body, (width - objects.width) / 2, (height - objects.height) / 2),
        width,
        height,
      }
    })
    return wrapDrawings(
      trays,
      counts.length === 4 && columnCount > 2 ? 2 : columnCount === 2 ? 4 : 3,
      8,
    )
  },
)

const BANKNOTE_COLORS: Record<number, { tint: string; fill: string; text: string }> = {
  20: colors.subject.coding,
  50: colors.subject.islamic_education,
  100: colors.subject.history,
  200: colors.subject.french,
}

/** Generic designs: real coins and banknotes carry a portrait. */
function drawMoney(value: number): Drawing {
  const banknote = BANKNOTE_COLORS[value]
  if (banknote) {
    const ornament = [0, 45].map(
      (angle) =>
        `<rect x="-7" y="-7" width="14" height="14" fill="${banknote.fill}" transform="translate(19 27) rotate(${angle})"/>`,
    )
    const body = [
      drawRectangle(1.5, 1.5, 95, 51, {
        rx: 7,
        fill: banknote.tint,
        ...createStroke(banknote.fill, 3),
      }),
      ...ornament,
      drawText(String(value), [61, 21], { size: 26, color: banknote.text }),
      drawText('DH', [61, 41], { size: 13, color: banknote.text }),
    ]
    return { body: body.join(''), width: 98, height: 54 }
  }
  const silver = '#E4E2EA'
  const radius = value >= 5 ? 27 : 24
  const body = [
    drawCircle([radius, radius], radius - 1, {
      fill: value === 10 ? colors.accent.fill : silver,
      ...createStroke(value === 10 ? colors.accent.edge : colors.borderStrong),
    }),
    drawCircle([radius, radius], radius - 6, { fill: value === 5 ? colors.accent.fill : silver }),
    drawText(value === 0.5 ? '½' : String(value), [radius, radius - 5], { size: 22 }),
    drawText('DH', [radius, radius + 11], { size: 11 }),
  ]
  return { body: body.join(''), width: 2 * radius, height: 2 * radius }
}

export const money = definePicture(
  { values: z.array(z.literal([0.5, 1, 2, 5, 10, 20, 50, 100, 200])).min(1) },
  ({ values }) => {
    const sorted = values.toSorted((first, second) => second - first)
    const rows = [
      ...splitIntoChunks(
        sorted.filter((value) => value > 10),
        3,
      ),
      ...splitIntoChunks(
        sorted.filter((value) => value <= 10),
        5,
      ),
    ]
    return joinVertically(
      rows.map((row) => joinHorizontally(row.map(drawMoney), 8)),
      8,
    )
  },
)
