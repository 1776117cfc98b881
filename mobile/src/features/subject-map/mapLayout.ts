export const NODE_SIZE = 96
export const CURRENT_NODE_SIZE = 124
const MIN_ROW_HEIGHT = 128
/** Fits a label of ordinary height, so that measuring it moves nothing. */
const MIN_RAISED_LABEL_EXTENT = 68
const LABEL_GAP = 12
const BOTTOM_MARGIN = 20

/** Horizontal positions from the start edge, as fractions of the width, from the first node on. */
const NODE_OFFSETS = [0.2, 0.7, 0.3, 0.78, 0.22, 0.68]

export interface NodePosition {
  x: number
  y: number
  /** Whether the free side of the row, where the label goes, is the right one. */
  isLabelOnRight: boolean
}

/**
 * Lays the nodes out from the bottom up, in physical coordinates from the top left. A row grows to
 * fit its label, which is above the node at `raisedLabelIndex` and beside every other node.
 */
export function layOutNodes(
  labelHeights: number[],
  raisedLabelIndex: number,
  width: number,
  isRightToLeft: boolean,
): { positions: NodePosition[]; height: number } {
  let height = BOTTOM_MARGIN
  const centers = labelHeights.map((labelHeight, index) => {
    const isRaised = index === raisedLabelIndex
    const labelExtent = labelHeight + LABEL_GAP
    const rowHeight = isRaised ? MIN_ROW_HEIGHT : Math.max(MIN_ROW_HEIGHT, labelExtent)
    const distanceFromBottom = height + rowHeight / 2
    height += rowHeight + (isRaised ? Math.max(MIN_RAISED_LABEL_EXTENT, labelExtent) : 0)
    return distanceFromBottom
  })
  const positions = centers.map((distanceFromBottom, index) => {
    const offset = NODE_OFFSETS[index % NODE_OFFSETS.length] ?? 0.5
    const x = (isRightToLeft ? 1 - offset : offset) * width
    return { x, y: height - distanceFromBottom, isLabelOnRight: x < width / 2 }
  })
  return { positions, height }
}

/** Returns SVG path data that winds from the bottom edge through `positions`. */
export function createPathData(positions: NodePosition[], height: number): string {
  let previous = { x: positions[0]?.x ?? 0, y: height + MIN_ROW_HEIGHT }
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
