/** Converts a flat color drawing to a coloring template: disjoint closed regions, and solid ink. */
import { Resvg } from '@resvg/resvg-js'
import initializeCanvasKit, { type Path } from 'canvaskit-wasm'
import { INK, WHITE, createDocument, roundCoordinate } from './svg'

const canvasKit = await initializeCanvasKit()

const PAGE_SIZE = 600
/** Slightly larger than the page, so that no outline is drawn along the page's edges. */
const PAGE_BLEED = new canvasKit.PathBuilder()
  .addRect([-5, -5, PAGE_SIZE + 5, PAGE_SIZE + 5])
  .detachAndDelete()
const OUTLINE_WIDTH = 3.5
/** A stroke at least this wide becomes a region; a thinner one becomes ink. */
const MIN_REGION_STROKE_WIDTH = 12
/** A region whose bounds are smaller in both directions cannot be tapped, and is left blank. */
const MIN_REGION_SIZE = 13

interface Shape {
  path: Path
  isInk: boolean
}

function readAttribute(tag: string, name: string): string | undefined {
  return new RegExp(` ${name}="([^"]*)"`).exec(tag)?.[1]
}

function applyTransform(parentMatrix: number[], tag: string): number[] {
  const values = readAttribute(tag, 'transform')?.slice('matrix('.length, -1).split(' ').map(Number)
  if (!values) return parentMatrix
  const [a, b, c, d, e, f] = values
  return canvasKit.Matrix.multiply(parentMatrix, [a, c, e, b, d, f, 0, 0, 1])
}

function requirePath(path: Path | null, operation: string): Path {
  if (!path) throw new Error(`Path operation "${operation}" failed`)
  return path
}

function createShape(tag: string, matrix: number[]): Shape {
  const source = requirePath(
    canvasKit.Path.MakeFromSVGString(readAttribute(tag, 'd') ?? ''),
    'parse',
  )
  const path = new canvasKit.PathBuilder(source).transform(matrix).detachAndDelete()
  const fill = readAttribute(tag, 'fill')
  if (fill !== 'none') return { path, isInk: fill === INK.toLowerCase() }
  const width = Number(readAttribute(tag, 'stroke-width') ?? 1) * Math.hypot(matrix[0], matrix[3])
  const isInk = width < MIN_REGION_STROKE_WIDTH
  const stroked = path.makeStroked({
    width: isInk ? OUTLINE_WIDTH : width,
    cap: canvasKit.StrokeCap.Round,
    join: canvasKit.StrokeJoin.Round,
  })
  return { path: requirePath(stroked, 'stroke'), isInk }
}

/** Returns the opaque shapes of `svg` in painting order, in page coordinates. */
function readShapes(svg: string): Shape[] {
  // resvg normalizes every shape to a path, every transform to a matrix and opacity to a group.
  const normalized = new Resvg(svg, { font: { loadSystemFonts: false } }).toString()
  const groups = [{ matrix: canvasKit.Matrix.identity(), isOpaque: true }]
  const shapes: Shape[] = []
  for (const [tag] of normalized.matchAll(/<\/g>|<(?:g|path)\b[^>]*>/g)) {
    const parent = groups[groups.length - 1]
    if (tag === '</g>') {
      groups.pop()
      continue
    }
    const matrix = applyTransform(parent.matrix, tag)
    const isOpaque = parent.isOpaque && !tag.includes('opacity=')
    if (tag.startsWith('<path')) {
      if (isOpaque) shapes.push(createShape(tag, matrix))
    } else if (!tag.endsWith('/>')) {
      groups.push({ matrix, isOpaque })
    }
  }
  return shapes
}

function doBoundsOverlap(first: Path, second: Path): boolean {
  const [a, b] = [first.getBounds(), second.getBounds()]
  return a[0] < b[2] && b[0] < a[2] && a[1] < b[3] && b[1] < a[3]
}

function subtractShapes(path: Path, coveringShapes: Shape[]): Path {
  return coveringShapes
    .filter((shape) => doBoundsOverlap(path, shape.path))
    .reduce(
      (visible, shape) =>
        requirePath(
          canvasKit.Path.MakeFromOp(visible, shape.path, canvasKit.PathOp.Difference),
          'difference',
        ),
      requirePath(
        canvasKit.Path.MakeFromOp(path, PAGE_BLEED, canvasKit.PathOp.Intersect),
        'intersect',
      ),
    )
}

function isTappable(path: Path): boolean {
  const [left, top, right, bottom] = path.computeTightBounds()
  return Math.max(right - left, bottom - top) >= MIN_REGION_SIZE
}

function formatPath(path: Path): string {
  return path
    .toSVGString()
    .replace(/-?[\d.]+(e-?\d+)?/g, (value) => String(roundCoordinate(Number(value))))
}

export function convertToLineArt(svg: string): string {
  // A shape that is too small to tap is kept only as a highlight on ink, such as in an eye.
  const shapes = readShapes(svg)
  const isRegion = (shape: Shape): boolean => !shape.isInk && isTappable(shape.path)
  const regions: string[] = []
  const inkPaths: string[] = []
  shapes.forEach((shape, index) => {
    const laterShapes = shapes.slice(index + 1)
    if (shape.isInk) {
      inkPaths.push(
        formatPath(
          subtractShapes(
            shape.path,
            laterShapes.filter((later) => !later.isInk),
          ),
        ),
      )
    } else if (isRegion(shape)) {
      regions.push(formatPath(subtractShapes(shape.path, laterShapes.filter(isRegion))))
    }
  })
  const formatElements = (paths: string[]): string =>
    paths
      .filter(Boolean)
      .map((data) => `<path d="${data}"/>`)
      .join('\n')
  return createDocument(
    PAGE_SIZE,
    PAGE_SIZE,
    `<g id="regions" fill="${WHITE}" fill-rule="evenodd" stroke="${INK}" stroke-width="${OUTLINE_WIDTH}" stroke-linejoin="round">\n${formatElements(regions)}\n</g>`,
    `<g id="ink" fill="${INK}" fill-rule="evenodd">\n${formatElements(inkPaths)}\n</g>`,
  )
}
