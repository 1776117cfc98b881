import { colors } from '@fanous/design-tokens'
import { z } from 'zod'

import { drawText } from './outlines'
import {
  createElement,
  createStroke,
  definePicture,
  drawCircle,
  drawLine,
  drawPolygon,
  drawRectangle,
  INK,
  translate,
} from './svg'

const STROKE_WIDTH = 2.5
/** Each symbol is centered on the origin and has terminals at this distance on the x axis. */
const TERMINAL_X = 24

const drawPath = (d: string, width = STROKE_WIDTH) =>
  createElement('path', { d, fill: 'none', ...createStroke(INK, width) })
const drawLeads = (x: number) => drawPath(`M-${TERMINAL_X} 0H-${x}M${x} 0H${TERMINAL_X}`)
const drawDisc = (fill: string) =>
  drawLeads(15) + drawCircle([0, 0], 15, { fill, ...createStroke(INK, STROKE_WIDTH) })
const drawContacts = () =>
  drawLeads(14) + drawCircle([-14, 0], 3.5, { fill: INK }) + drawCircle([14, 0], 3.5, { fill: INK })
const drawMeter = (letter: string) =>
  drawDisc(colors.brand.tint) + drawText(letter, [0, 0], { size: 20 })

const SYMBOLS = {
  battery: () =>
    drawLeads(5) +
    drawPath('M-5-17V17') +
    drawPath('M5-8V8', 5) +
    drawText('+', [-15, -15], { color: colors.danger.text }) +
    drawText('−', [16, -15]),
  lamp: () => drawDisc(colors.surface) + drawPath('M-10-10L10 10M10-10L-10 10'),
  openSwitch: () => drawContacts() + drawPath('M-14 0L11-16'),
  closedSwitch: () => drawContacts() + drawPath('M-14 0H14'),
  resistor: () =>
    drawLeads(18) +
    drawRectangle(-18, -8, 36, 16, {
      fill: colors.subject.mathematics.tint,
      ...createStroke(INK, STROKE_WIDTH),
    }),
  motor: () => drawMeter('M'),
  ammeter: () => drawMeter('A'),
  voltmeter: () => drawMeter('V'),
  capacitor: () => drawLeads(5) + drawPath('M-5-14V14M5-14V14', 3),
  coil: () => drawLeads(20) + drawPath(`M-20 0${'a5 8 0 0 1 10 0'.repeat(4)}`),
  diode: () =>
    drawLeads(9) +
    drawPolygon(
      [
        [-9, -10],
        [9, 0],
        [-9, 10],
      ],
      { fill: colors.brand.tint, ...createStroke(INK, STROKE_WIDTH) },
    ) +
    drawPath('M9-10V10'),
  gap: () =>
    drawLeads(16) +
    [-16, 16].map((x) => drawCircle([x, 0], 4, { fill: colors.danger.fill })).join(''),
}

const partSchema = z.enum(Object.keys(SYMBOLS) as (keyof typeof SYMBOLS)[])

/** Branches are horizontal and joined at both ends. A single branch is folded into a loop. */
export const circuit = definePicture(
  { branches: z.array(z.array(partSchema)).min(1).max(4) },
  ({ branches }) => {
    const [first = []] = branches
    const foldIndex = Math.ceil(first.length / 2)
    const rows =
      branches.length > 1 ? branches : [first.slice(0, foldIndex), first.slice(foldIndex)]
    const width = Math.max(200, Math.max(...rows.map((row) => row.length)) * 64 + 24)
    const rowGap = rows.length > 2 ? 60 : 84
    const body = rows.map((row, rowIndex) => {
      // The lower half of a loop is traversed from right to left.
      const isReturn = branches.length === 1 && rowIndex === 1
      const centers = row.map((_, index) => (width * (index + 0.5)) / row.length)
      const ends = [0, ...centers.flatMap((x) => [x - TERMINAL_X, x + TERMINAL_X]), width]
      const wires = drawPath(
        ends.map((x, index) => (index % 2 ? `H${Math.round(x)}` : `M${Math.round(x)} 0`)).join(''),
      )
      const symbols = (isReturn ? row.toReversed() : row).map((part, index) => {
        // Current leaves the first row on the left; a diode is drawn in the direction that conducts.
        const isMirrored = part === 'diode' ? rowIndex === 0 : part === 'battery' && isReturn
        return translate(
          isMirrored ? `<g transform="scale(-1 1)">${SYMBOLS[part]()}</g>` : SYMBOLS[part](),
          centers[index] ?? 0,
          0,
        )
      })
      const isJunction = rowIndex > 0 && rowIndex < rows.length - 1
      const junctions = isJunction
        ? [0, width].map((x) => drawCircle([x, 0], 4, { fill: INK }))
        : []
      return translate(wires + symbols.join('') + junctions.join(''), 0, rowIndex * rowGap)
    })
    const height = (rows.length - 1) * rowGap
    const sides = [0, width].map((x) =>
      drawLine(
        [
          [x, 0],
          [x, height],
        ],
        INK,
        STROKE_WIDTH,
      ),
    )
    return {
      body: translate(sides.join('') + body.join(''), 6, 26),
      width: width + 12,
      height: height + 48,
    }
  },
)
