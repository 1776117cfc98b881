/** Renders the story clips to mobile/assets/video. Needs rsvg-convert and ffmpeg. */
import { execFileSync } from 'node:child_process'
import { mkdirSync } from 'node:fs'
import { fileURLToPath } from 'node:url'

import { readArtMarkup } from '../../content/src/extras/art-files'
import { compileSpriteLayer, loadDrawings } from '../../content/src/extras/illustration'
import { applyLighting, removeSky } from '../../content/src/extras/lighting'
import { createDocument, drawCircle, drawRect, repeat, rotate, translate } from './drawing/svg'

const FRAMES_PER_SECOND = 24
const DURATION_SECONDS = 8
const OUTPUT_DIRECTORY = fileURLToPath(new URL('../../mobile/assets/video/', import.meta.url))

/** `source` has the syntax of a story page's layer. */
function drawSprite(source: string): string {
  const layer = compileSpriteLayer(source)
  return `<g transform="${layer.transform}">${loadDrawings([layer])[layer.drawingId]}</g>`
}

function drawNightLandscape(sceneName: string): string {
  return removeSky(applyLighting(readArtMarkup(`scenes/${sceneName}`), 'night'))
}

/** Rises from 0 to 1 between the two times. */
function getProgress(seconds: number, startSeconds: number, endSeconds: number): number {
  return Math.min(1, Math.max(0, (seconds - startSeconds) / (endSeconds - startSeconds)))
}

function fade(opacity: number, markup: string): string {
  return opacity > 0 ? `<g opacity="${opacity}">${markup}</g>` : ''
}

function getHopHeight(seconds: number): number {
  return Math.round(22 * Math.abs(Math.sin(seconds * 2 * Math.PI)))
}

/** Nour crosses the dark square and lights three lanterns, and then the whole city lights up. */
function drawLanternsFrame(seconds: number): string {
  const nourX = Math.round(-120 + 780 * getProgress(seconds, 0, 5))
  const fadingSprites = [170, 330, 490].map(
    (x) =>
      drawSprite(`lantern-dark ${x} 520 180`) +
      fade(getProgress(nourX, x - 90, x - 40), drawSprite(`lantern-lit ${x} 520 180`)),
  )
  const friendOffset = Math.round(320 * getProgress(seconds, 5.2, 6.2))
  return [
    translate(
      -200,
      0,
      1,
      readArtMarkup('scenes/medina'),
      fade(1 - getProgress(seconds, 4.8, 6), drawNightLandscape('medina')),
    ),
    ...fadingSprites,
    drawSprite(`atlas-celebrate ${friendOffset - 210} ${595 - getHopHeight(seconds + 0.25)} 240`),
    drawSprite(
      `nour-${seconds < 5 ? 'idle' : 'celebrate'} ${nourX} ${595 - getHopHeight(seconds)} 280`,
    ),
  ].join('')
}

/** The sky turns anticlockwise about the Pole Star, as it does when seen from Morocco. */
function drawStarsFrame(seconds: number): string {
  const stars = repeat(260, (index) =>
    rotate(
      index * 137.5,
      drawCircle(30 + 33 * Math.sqrt(index), 0, index % 4 ? 1.4 : 2.4, '#FFFFFF', 0.75),
    ),
  )
  // The layer is offset so that the prop's Pole Star lies on the origin.
  const sky = rotate(75 - seconds * 11, stars, drawSprite('pole-star -48 300 360'))
  return [
    drawRect(0, 0, 800, 600, '#2B2280'),
    translate(400, 130, 1, sky),
    translate(-250, 70, 1, drawNightLandscape('desert')),
    drawSprite(`zahra-${seconds < 5 ? 'think' : 'celebrate'} 130 595 200`),
    drawSprite(
      `nour-${seconds < 5 ? 'idle' : 'celebrate'} 680 ${595 - (seconds < 5 ? 0 : getHopHeight(seconds))} 240 flip`,
    ),
  ].join('')
}

function renderClip(name: string, drawFrame: (seconds: number) => string): void {
  const frames = Array.from({ length: FRAMES_PER_SECOND * DURATION_SECONDS }, (_, index) =>
    execFileSync('rsvg-convert', {
      input: createDocument(800, 600, drawFrame(index / FRAMES_PER_SECOND)),
    }),
  )
  const inputOptions = `-loglevel error -y -f image2pipe -framerate ${FRAMES_PER_SECOND} -i -`
  const outputOptions =
    '-c:v libx264 -profile:v main -tune animation -crf 28 -pix_fmt yuv420p -movflags +faststart'
  execFileSync(
    'ffmpeg',
    [...`${inputOptions} ${outputOptions}`.split(' '), `${OUTPUT_DIRECTORY}${name}.mp4`],
    { input: Buffer.concat(frames) },
  )
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true })
renderClip('lanterns', drawLanternsFrame)
renderClip('stars', drawStarsFrame)
