/** Renders the pictures and formulas of the given skills as one PNG contact sheet. */
import { writeFileSync } from 'node:fs'
import { parseArgs } from 'node:util'

import { colors } from '@fanous/design-tokens'
import { LANGUAGES, type Picture, splitIntoChunks } from '@fanous/domain'
import { Resvg } from '@resvg/resvg-js'
import { z } from 'zod'

import { compileSkill } from '../compile/compile-skill'
import {
  createElement,
  drawRectangle,
  INK,
  joinHorizontally,
  joinVertically,
} from '../pictures/svg'
import { filterSkillFiles, listSkillFiles, loadSkillSource } from '../source/skill-files'
import { isRecord } from '../utilities'
import { resolveArgumentPath } from './arguments'

const COLUMN_COUNT = 6

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: {
    output: { type: 'string' },
    language: { type: 'string', default: 'ar' },
    count: { type: 'string', default: '2' },
  },
})
const options = z
  .object({
    output: z.string(),
    language: z.enum(LANGUAGES),
    count: z.coerce.number().int().min(1),
  })
  .parse(values)

const pictures: Picture[] = []
for (const file of filterSkillFiles(listSkillFiles(), positionals)) {
  const { exercises } = compileSkill(await loadSkillSource(file), file)
  const exercise =
    exercises.find(({ file: { language } }) => language === options.language) ?? exercises[0]
  const countsByType = new Map<string, number>()
  for (const [pictureId, picture] of Object.entries(exercise?.file.pictures ?? {}).sort()) {
    const source = exercise?.pictureSources[pictureId]
    if (typeof source === 'string' && !source.includes('/')) continue
    const type = isRecord(source)
      ? String(source.type)
      : typeof source === 'string'
        ? source
        : typeof source
    countsByType.set(type, (countsByType.get(type) ?? 0) + 1)
    if ((countsByType.get(type) ?? 0) <= options.count) pictures.push(picture)
  }
}

const cells = pictures.map(({ svg, width, height }) => ({
  body:
    drawRectangle(0, 0, 332, height + 12, { rx: 12, fill: colors.surface }) +
    svg.replace('<svg', `<svg x="${166 - width / 2}" y="6" width="${width}" height="${height}"`),
  width: 332,
  height: height + 12,
}))
const rows = splitIntoChunks(
  cells.toSorted((first, second) => first.height - second.height),
  COLUMN_COUNT,
)
const { body, width, height } = joinVertically(
  rows.map((row) => joinHorizontally(row, 6)),
  6,
)
const sheet = createElement(
  'svg',
  { xmlns: 'http://www.w3.org/2000/svg', width, height, color: INK },
  body,
)
writeFileSync(
  resolveArgumentPath(options.output),
  new Resvg(sheet, { background: colors.border, font: { loadSystemFonts: false } })
    .render()
    .asPng(),
)
console.log(`Rendered ${pictures.length} pictures`)
