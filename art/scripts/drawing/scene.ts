/** A scene is 1200 x 600, in four groups. Guides stand below y = 500. */
import { CLOUD, SUN } from './nature'
import { createDocument, drawLine, drawRect, drawShade, repeat, translate } from './svg'

export interface SceneLayers {
  /** The top and bottom colors of the gradient. */
  skyColors: [string, string]
  sunX: number
  far: string[]
  middle: string[]
  ground: string[]
}

export function drawScene(
  name: string,
  { skyColors, sunX, far, middle, ground }: SceneLayers,
): string {
  const gradient = `<defs><linearGradient id="${name}-sky" x1="0" y1="0" x2="0" y2="1"><stop offset="0" stop-color="${skyColors[0]}"/><stop offset="0.65" stop-color="${skyColors[1]}"/></linearGradient></defs>`
  const sky = [
    gradient,
    drawRect(0, 0, 1200, 600, `url(#${name}-sky)`),
    translate(sunX, 120, 0.9, SUN),
    translate(150, 110, 0.9, CLOUD),
    translate(560, 84, 0.65, CLOUD),
    translate(1040, 130, 1.1, CLOUD),
  ]
  const groups = Object.entries({ sky, far, middle, ground })
  return createDocument(
    1200,
    600,
    ...groups.map(([id, children]) => `<g id="${id}">${children.join('')}</g>`),
  )
}

/** Scatters `count` copies of `motif` over the band that starts at `top`, the same on every run. */
export function scatter(count: number, top: number, height: number, motif: string): string {
  return repeat(count, (index) =>
    translate(Math.round(((index + 0.4) * 1200) / count), top + ((index * 37) % height), 1, motif),
  )
}

export function drawPaving(color: string, stoneColor: string): string {
  return (
    drawRect(0, 490, 1200, 110, color) +
    drawShade('M0 490H1200v10H0Z') +
    scatter(22, 514, 76, drawRect(-16, 0, 32, 8, stoneColor, 4))
  )
}

export const SEA =
  drawRect(0, 300, 1200, 300, '#3FB8E0') +
  drawRect(0, 300, 1200, 26, '#6FD0EC') +
  scatter(16, 338, 130, drawLine('M-24 0q12-10 24 0q12-10 24 0', '#BDEFFA', 4))
export const DAY_SKY: [string, string] = ['#9AD6FF', '#EAF8FF']
export const WARM_SKY: [string, string] = ['#9EDFF0', '#FFF0C8']
