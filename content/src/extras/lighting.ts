/** Derives a dusk and a night version of a scene by replacing its sky and tinting the rest. */
import { createRange } from '../utilities'

export const LIGHTINGS = ['day', 'dusk', 'night'] as const
export type Lighting = (typeof LIGHTINGS)[number]

function drawSky(topColor: string, bottomColor: string, details: string): string {
  const stops = `<stop offset="0" stop-color="${topColor}"/><stop offset="0.65" stop-color="${bottomColor}"/>`
  return `<defs><linearGradient id="sky-gradient" x1="0" y1="0" x2="0" y2="1">${stops}</linearGradient></defs><rect width="1200" height="600" fill="url(#sky-gradient)"/>${details}`
}

const STARS = createRange(60)
  .map(
    (index) =>
      `<circle cx="${(index * 397) % 1200}" cy="${(index * index * 29 + 11) % 340}" r="${index % 3 ? 1.3 : 2}" fill="#FFFFFF" opacity="0.6"/>`,
  )
  .join('')
const MOON = '<path d="M928 70A30 30 0 1 0 950 112A24 24 0 0 1 928 70Z" fill="#FFF0B0"/>'
const LOW_SUN =
  '<circle cx="760" cy="290" r="96" fill="#FFF0B0" opacity="0.4"/><circle cx="760" cy="290" r="62" fill="#FFE28A"/>'

/** `channelFactors` multiply the red, green and blue of every color. */
const TREATMENTS = {
  dusk: { sky: drawSky('#8F7BE8', '#FFC69A', LOW_SUN), channelFactors: [0.99, 0.87, 0.87] },
  night: { sky: drawSky('#221A66', '#5548C8', STARS + MOON), channelFactors: [0.54, 0.52, 0.86] },
}

function tintColor(color: string, channelFactors: number[]): string {
  const channels = channelFactors.map((factor, index) =>
    Math.round(parseInt(color.slice(1 + index * 2, 3 + index * 2), 16) * factor),
  )
  return `#${channels.map((channel) => channel.toString(16).padStart(2, '0')).join('')}`
}

export function removeSky(sceneMarkup: string): string {
  return sceneMarkup.slice(sceneMarkup.indexOf('<g id="far">'))
}

/** `day` leaves the scene as it was drawn. */
export function applyLighting(sceneMarkup: string, lighting: Lighting): string {
  if (lighting === 'day') return sceneMarkup
  const { sky, channelFactors } = TREATMENTS[lighting]
  return (
    sky +
    removeSky(sceneMarkup).replace(/#[0-9A-F]{6}/gi, (color) => tintColor(color, channelFactors))
  )
}
