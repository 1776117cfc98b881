/** Compiles the `scene` and `layers` of a story page. */
import { ILLUSTRATION_HEIGHT, ILLUSTRATION_WIDTH, type IllustrationLayer } from '@fanous/domain'
import { z } from 'zod'

import { drawEmoji } from '../pictures/assets'
import { readArtMarkup } from './art-files'
import { applyLighting, type Lighting, LIGHTINGS } from './lighting'

const SCENE_WIDTH = 1200
const SCENE_HEIGHT = 600
/** Guides, props and emoji are drawn in a square of this side, and stand on `SPRITE_BASELINE`. */
const SPRITE_SIZE = 240
const SPRITE_BASELINE = 227
const SPRITE_PATTERN = /^(\S+) (-?[\d.]+) (-?[\d.]+) ([\d.]+)( flip)?(?: rotate (-?[\d.]+))?$/
const GUIDE_PATTERN = /^(nour|atlas|bellarj|zahra)-/

/** `x` and `y` are the point of the scene at the center of the picture. */
export const sceneSchema = z.strictObject({
  name: z.string(),
  lighting: z.enum(LIGHTINGS).default('day'),
  x: z.number(),
  y: z.number().default(SCENE_HEIGHT),
  zoom: z.number().min(1).default(1),
})

function computeOffset(
  center: number,
  zoom: number,
  sceneLength: number,
  frameLength: number,
): number {
  return -Math.round(
    Math.min(Math.max(center * zoom - frameLength / 2, 0), sceneLength * zoom - frameLength),
  )
}

export function compileSceneLayer({
  name,
  lighting,
  x,
  y,
  zoom,
}: z.infer<typeof sceneSchema>): IllustrationLayer {
  const offsetX = computeOffset(x, zoom, SCENE_WIDTH, ILLUSTRATION_WIDTH)
  const offsetY = computeOffset(y, zoom, SCENE_HEIGHT, ILLUSTRATION_HEIGHT)
  return {
    drawingId: `scene/${name}/${lighting}`,
    transform: `translate(${offsetX} ${offsetY}) scale(${zoom})`,
  }
}

/** Parses `<name> <x> <y> <size> [flip] [rotate <degrees>]`. The sprite stands on (x, y). */
export function compileSpriteLayer(source: string): IllustrationLayer {
  const [, drawingId, x, y, size, flip, degrees = '0'] = SPRITE_PATTERN.exec(source) ?? []
  if (!drawingId)
    throw new Error(`layer "${source}" is not "<name> <x> <y> <size> [flip] [rotate <degrees>]"`)
  const scale = Number((Number(size) / SPRITE_SIZE).toFixed(3))
  return {
    drawingId,
    transform: `translate(${x} ${y}) rotate(${degrees}) scale(${flip ? -scale : scale} ${scale}) translate(${-SPRITE_SIZE / 2} ${-SPRITE_BASELINE})`,
  }
}

function readDrawing(drawingId: string): string {
  const [kind, name = '', lighting] = drawingId.split('/')
  if (kind === 'scene') return applyLighting(readArtMarkup(`scenes/${name}`), lighting as Lighting)
  if (kind === 'emoji') return drawEmoji(name, SPRITE_SIZE).body
  return readArtMarkup(`${GUIDE_PATTERN.test(drawingId) ? 'characters' : 'props'}/${drawingId}`)
}

/** Returns the markup of every drawing that `layers` use. Related drawings are adjacent, which compresses best. */
export function loadDrawings(layers: IllustrationLayer[]): Record<string, string> {
  const drawingIds = [...new Set(layers.map(({ drawingId }) => drawingId))].sort()
  return Object.fromEntries(
    drawingIds.map((id) => [id, readDrawing(id).replace(/<g id="\w+"/g, '<g')]),
  )
}
