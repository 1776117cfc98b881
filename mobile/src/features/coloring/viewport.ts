import { COLORING_PAGE_SIZE, type PagePoint } from '@fanous/domain'

const MAX_ZOOM = 4

/** The visible square of the page. `left` and `top` are in page units. */
export interface Viewport {
  zoom: number
  left: number
  top: number
}

/** A position on the canvas, from 0 to 1 on each axis. */
export type CanvasPosition = [x: number, y: number]

export const FULL_PAGE: Viewport = { zoom: 1, left: 0, top: 0 }

function clamp(value: number, minimum: number, maximum: number): number {
  return Math.min(Math.max(value, minimum), maximum)
}

/** Rounds to a tenth of a unit, which keeps the stored strokes small. */
export function toPagePoint({ zoom, left, top }: Viewport, [x, y]: CanvasPosition): PagePoint {
  const side = COLORING_PAGE_SIZE / zoom
  return [Math.round((left + x * side) * 10) / 10, Math.round((top + y * side) * 10) / 10]
}

/** Returns the viewport that shows `point` at `position`, or as near as the page's edges allow. */
export function createViewport(
  requestedZoom: number,
  point: PagePoint,
  position: CanvasPosition,
): Viewport {
  const zoom = clamp(requestedZoom, 1, MAX_ZOOM)
  const side = COLORING_PAGE_SIZE / zoom
  const maximumOffset = COLORING_PAGE_SIZE - side
  return {
    zoom,
    left: clamp(point[0] - position[0] * side, 0, maximumOffset),
    top: clamp(point[1] - position[1] * side, 0, maximumOffset),
  }
}
