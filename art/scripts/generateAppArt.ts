/** Builds the app's icons, splash image and animated guide layers from the drawings in art/. */
import { readFileSync, writeFileSync } from 'node:fs'
import { fileURLToPath } from 'node:url'

import { Resvg } from '@resvg/resvg-js'
import { type INode, parseSync, stringify } from 'svgson'
import {
  applyToPoint,
  compose,
  fromDefinition,
  fromTransformAttribute,
  identity,
  type Matrix,
} from 'transformation-matrix'

const GUIDE_IDS = ['nour', 'atlas', 'bellarj', 'zahra']
const POSES = ['idle', 'think', 'celebrate', 'encourage']
const SKILL_STATUSES = ['locked', 'available', 'in_progress', 'mastered']
/** The groups that move by themselves. Every other shape belongs to the body. */
const MOVING_PARTS = ['shadow', 'tail', 'head', 'eyes', 'effects']

interface Shape {
  node: INode
  part: string
}

function resolvePath(relativePath: string): string {
  return fileURLToPath(new URL(relativePath, import.meta.url))
}

function readDrawing(name: string): string {
  return readFileSync(resolvePath(`../${name}.svg`), 'utf8')
}

/** Lists the shapes in drawing order, and records in `pivots` the origin of each moving part. */
function listShapes(
  node: INode,
  parentPart: string,
  parentMatrix: Matrix,
  pivots: Record<string, number[]>,
): Shape[] {
  const { id = '', transform } = node.attributes
  const matrix = transform
    ? compose(parentMatrix, ...fromDefinition(fromTransformAttribute(transform)))
    : parentMatrix
  const part = MOVING_PARTS.includes(id) ? id : parentPart
  if (part === id) pivots[part] = applyToPoint(matrix, [0, 0]).map(Math.round)
  if (node.children.length === 0) return [{ node, part }]
  return node.children.flatMap((child) => listShapes(child, part, matrix, pivots))
}

/** Returns a copy of the tree that holds only `shapes` and the groups around them. */
function pruneTree(node: INode, shapes: Set<INode>): INode[] {
  if (shapes.has(node)) return [node]
  const children = node.children.flatMap((child) => pruneTree(child, shapes))
  const attributes = Object.entries(node.attributes).filter(
    ([name]) => name !== 'id' && name !== 'xmlns',
  )
  if (node.name === 'g' && attributes.length === 0) return children
  return children.length > 0
    ? [{ ...node, attributes: Object.fromEntries(attributes), children }]
    : []
}

/** Splits a drawing into full-size layers, one for each run of shapes of the same part. */
function splitIntoLayers(svg: string): object {
  const root = parseSync(svg)
  const pivots: Record<string, number[]> = {}
  const runs: { part: string; shapes: Set<INode> }[] = []
  for (const { node, part } of listShapes(root, 'body', identity(), pivots)) {
    if (runs.at(-1)?.part !== part) runs.push({ part, shapes: new Set() })
    runs.at(-1)?.shapes.add(node)
  }
  const layers = runs.map(({ part, shapes }) => ({
    part,
    svg: pruneTree(root, shapes)
      .map((node) => stringify(node))
      .join(''),
  }))
  return { pivots, layers }
}

function writeModule(path: string, name: string, value: unknown): void {
  const header = '// Generated from art/ by `npm run generate:art`. Do not edit.'
  writeFileSync(
    resolvePath(`../../mobile/src/components/composites/${path}`),
    `${header}\nexport const ${name} = ${JSON.stringify(value, null, 2)}\n`,
  )
}

function mapKeys<Value>(keys: string[], getValue: (key: string) => Value): Record<string, Value> {
  return Object.fromEntries(keys.map((key) => [key, getValue(key)]))
}

/** Renders the given top-level groups of the logo, scaled about its center. */
function writeLogoImage(name: string, groupIds: string[], scale: number): void {
  const logo = parseSync(readDrawing('logo'))
  const groups = logo.children.filter(
    (child) => child.name === 'defs' || groupIds.includes(child.attributes.id ?? ''),
  )
  const transform = `translate(512 512) scale(${scale}) translate(-512 -512)`
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 1024 1024"><g transform="${transform}">${groups.map((group) => stringify(group)).join('')}</g></svg>`
  writeFileSync(
    resolvePath(`../../mobile/assets/images/${name}.png`),
    new Resvg(svg).render().asPng(),
  )
}

writeModule(
  'guide/guideDrawings.gen.ts',
  'GUIDE_DRAWINGS',
  mapKeys(GUIDE_IDS, (guideId) =>
    mapKeys(POSES, (pose) => splitIntoLayers(readDrawing(`characters/${guideId}-${pose}`))),
  ),
)

const logoForeground = parseSync(readDrawing('logo')).children.find(
  ({ attributes }) => attributes.id === 'foreground',
)
writeModule('skillNodeDrawings.gen.ts', 'SKILL_NODE_DRAWINGS', {
  ...mapKeys(SKILL_STATUSES, (status) =>
    readDrawing(`skill-nodes/${status.replace('_', '-')}`).replaceAll('\n', ''),
  ),
  logo: `<svg viewBox="212 100 600 800">${logoForeground?.children
    .filter(({ attributes }) => attributes.transform)
    .map((node) => stringify(node))
    .join('')}</svg>`,
})

writeLogoImage('icon', ['background', 'foreground', 'effects'], 1)
writeLogoImage('icon-background', ['background'], 1)
// Android masks an adaptive icon to the central 61%.
writeLogoImage('icon-foreground', ['foreground'], 0.7)
writeLogoImage('splash', ['foreground', 'effects'], 0.8)
