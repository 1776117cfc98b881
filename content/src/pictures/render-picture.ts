import type { Language, Picture } from '@fanous/domain'

import { describeError, isRecord } from '../utilities'
import { drawAsset } from './assets'
import { clock, color, counters, text } from './basic'
import { circuit } from './circuit'
import { barChart, grid, table } from './data'
import { baseTen, groups, money, tenFrames } from './mathematics/counting'
import { figure, graph, protractor } from './mathematics/figures'
import { balance, jug, pencil, ruler } from './mathematics/measures'
import { fraction, numberLine } from './mathematics/numbers'
import { columnOperation, longDivision } from './mathematics/operations'
import { cuboid, position, scaled, shape } from './mathematics/shapes'
import { variationTable } from './mathematics/variation-table'
import { drawCell, flow, orientRow, timeline } from './sequences'
import { createPicture, type Drawing, labelSchema, type PictureRenderer } from './svg'

const RENDERERS: Record<string, PictureRenderer> = {
  balance,
  barChart,
  baseTen,
  circuit,
  clock,
  color,
  columnOperation,
  counters,
  cuboid,
  figure,
  flow,
  fraction,
  graph,
  grid,
  groups,
  jug,
  longDivision,
  money,
  numberLine,
  pencil,
  position,
  protractor,
  ruler,
  scaled,
  shape,
  table,
  tenFrames,
  text,
  timeline,
  variationTable,
}

function drawPicture(source: unknown, language: Language): Drawing {
  if (typeof source === 'string') return drawAsset(source, language)
  if (Array.isArray(source) && source.length > 0) {
    const cells = source.map((cell) =>
      typeof cell === 'object'
        ? drawPicture(cell, language)
        : drawCell(labelSchema.parse(cell), language, 60, source.length <= 2 ? 220 : 100),
    )
    return orientRow(cells, source)
  }
  const { type, ...fields } = isRecord(source) ? source : { type: undefined }
  const render = RENDERERS[String(type)]
  if (!render)
    throw new Error(
      `unknown type "${String(type)}"; expected one of ${Object.keys(RENDERERS).join(', ')}`,
    )
  return render(fields, language)
}

/** Draws a picture source whose labels are already in `language`. */
export function renderPicture(source: unknown, language: Language): Picture {
  try {
    return createPicture(drawPicture(source, language))
  } catch (error) {
    throw new Error(`picture: ${describeError(error)}`, { cause: error })
  }
}
