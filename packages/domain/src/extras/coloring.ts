import type { LocalizedString } from '../catalog'

/** Templates and drawings use a square of this side. */
export const COLORING_PAGE_SIZE = 600
export const COLORING_OUTLINE_WIDTH = 3.5
export const COLORING_OUTLINE_COLOR = '#2B2140'
export const COLORING_PAPER_COLOR = '#FFFFFF'

export interface ColoringFile {
  formatVersion: number
  type: 'coloring'
  id: string
  titles: LocalizedString
  /** Every operation is repeated at this many rotations about the center. 1 means no symmetry. */
  symmetryOrder: number
  /** Disjoint closed SVG paths with the even-odd fill rule. Each is outlined and can be filled. */
  regionPaths: string[]
  /** Solid details, such as pupils, drawn above the colors. */
  inkPaths: string[]
}

export type PagePoint = [x: number, y: number]

/** A fill stores its point, not a region index, so it still applies to a redrawn template. */
export type DrawingOperation =
  | { type: 'fill'; color: string; point: PagePoint }
  | { type: 'stroke'; color: string; width: number; points: PagePoint[] }

export interface DrawingHistory {
  operations: DrawingOperation[]
  /** The most recently undone operation is last. */
  undoneOperations: DrawingOperation[]
}

export function addOperation(
  { operations }: DrawingHistory,
  operation: DrawingOperation,
): DrawingHistory {
  return { operations: [...operations, operation], undoneOperations: [] }
}

export function undoOperation({ operations, undoneOperations }: DrawingHistory): DrawingHistory {
  return {
    operations: operations.slice(0, -1),
    undoneOperations: [...undoneOperations, ...operations.slice(-1)],
  }
}

export function redoOperation({ operations, undoneOperations }: DrawingHistory): DrawingHistory {
  return {
    operations: [...operations, ...undoneOperations.slice(-1)],
    undoneOperations: undoneOperations.slice(0, -1),
  }
}

/** Returns `point` and its rotations about the center of the page. */
export function listSymmetricPoints([x, y]: PagePoint, symmetryOrder: number): PagePoint[] {
  const center = COLORING_PAGE_SIZE / 2
  return Array.from({ length: symmetryOrder }, (_, index) => {
    const angle = (2 * Math.PI * index) / symmetryOrder
    const [cosine, sine] = [Math.cos(angle), Math.sin(angle)]
    return [
      center + (x - center) * cosine - (y - center) * sine,
      center + (x - center) * sine + (y - center) * cosine,
    ]
  })
}

/** Returns the uncolored template as an SVG document. */
export function composeTemplateSvg({ regionPaths, inkPaths }: ColoringFile): string {
  const size = COLORING_PAGE_SIZE
  const outlines = `<path d="${regionPaths.join('')}" fill="none" stroke="${COLORING_OUTLINE_COLOR}" stroke-width="${COLORING_OUTLINE_WIDTH * 1.4}" stroke-linejoin="round"/>`
  const ink = inkPaths.map(
    (data) => `<path d="${data}" fill="${COLORING_OUTLINE_COLOR}" fill-rule="evenodd"/>`,
  )
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 ${size} ${size}">${outlines}${ink.join('')}</svg>`
}
