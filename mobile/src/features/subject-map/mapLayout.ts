export const NODE_SIZE = 96
export const CURRENT_NODE_SIZE = 124
const ROW_HEIGHT = 128
/** Room for the title above the current node. */
const CURRENT_ROW_HEIGHT = 196
const BOTTOM_MARGIN = 20

/** Horizontal positions from the start edge, as fractions of the width, from the first node on. */
const NODE_OFFSETS = [0.2, 0.7, 0.3, 0.78, 0.22, 0.68]

export interface NodePosition {
  x: number
  y: number
  /** Whether the free side of the row, where the label goes, is the right one. */
  isLabelOnRight: boolean
}

/** Lays the nodes out from the bottom up, in physical coordinates from the top left. */
export function layOutNodes(
  nodeCount: number,
  currentIndex: number,
  width: number,
  isRightToLeft: boolean,
): { positions: NodePosition[]; height: number } {
  const height =
    nodeCount * ROW_HEIGHT +
    (currentIndex < 0 ? 0 : CURRENT_ROW_HEIGHT - ROW_HEIGHT) +
    BOTTOM_MARGIN
  const positions = Array.from({ length: nodeCount }, (_, index) => {
    const offset = NODE_OFFSETS[index % NODE_OFFSETS.length] ?? 0.5
    const x = (isRightToLeft ? 1 - offset : offset) * width
    const extraHeight =
      currentIndex >= 0 && index > currentIndex ? CURRENT_ROW_HEIGHT - ROW_HEIGHT : 0
    return {
      x,
      y: height - BOTTOM_MARGIN - (index + 0.5) * ROW_HEIGHT - extraHeight,
      isLabelOnRight: x < width / 2,
    }
  })
  return { positions, height }
}

/** Returns SVG path data that winds from the bottom edge through `positions`. */
export function createPathData(positions: NodePosition[], height: number): string {
  let previous = { x: positions[0]?.x ?? 0, y: height + ROW_HEIGHT }
  const segments = [`M${previous.x} ${previous.y}`]
  for (const position of positions) {
    const bend = (previous.y - position.y) * 0.7
    segments.push(
      `C${previous.x} ${previous.y - bend} ${position.x} ${position.y + bend} ${position.x} ${position.y}`,
    )
    previous = position
  }
  return segments.join('')
}
