/** Writes the generated scenes, props and coloring templates to art/. */
import { mkdirSync, writeFileSync } from 'node:fs'
import { COLORING_PAGES } from './drawing/coloring-pages'
import { LANDSCAPE_SCENES } from './drawing/landscape-scenes'
import { convertToLineArt } from './drawing/line-art'
import { PROPS } from './drawing/props'
import { drawScene } from './drawing/scene'
import { TOWN_SCENES } from './drawing/town-scenes'

function writeDrawings(directoryName: string, drawings: [name: string, svg: string][]): void {
  const outputDirectory = new URL(`../${directoryName}/`, import.meta.url)
  mkdirSync(outputDirectory, { recursive: true })
  for (const [name, svg] of drawings) writeFileSync(new URL(`${name}.svg`, outputDirectory), svg)
}

writeDrawings(
  'scenes',
  Object.entries({ ...TOWN_SCENES, ...LANDSCAPE_SCENES }).map(([name, layers]) => [
    name,
    drawScene(name, layers),
  ]),
)
writeDrawings('props', Object.entries(PROPS))
writeDrawings(
  'coloring',
  Object.entries(COLORING_PAGES).map(([name, svg]) => [name, convertToLineArt(svg)]),
)
