/** Text is set in `text`, never in `fill`. `onFill` is the text color over `fill`. */
export interface ColorScale {
  fill: string
  /** The bottom border of a pressable surface. */
  edge: string
  tint: string
  text: string
  onFill: string
}

const INK = '#2B2140'
const WHITE = '#FFFFFF'

function createScale(
  fill: string,
  edge: string,
  tint: string,
  text: string,
  onFill = INK,
): ColorScale {
  return { fill, edge, tint, text, onFill }
}

const accent = createScale('#FFC233', '#E09A0B', '#FFF3CF', '#855400')
const english = createScale('#FF7C8E', '#DC5268', '#FFE8EC', '#B32744')
const science = createScale('#94D24A', '#6BA626', '#ECF8DA', '#436F0F')
const civics = createScale('#E88BE8', '#BF5CC0', '#FBE9FB', '#922F94')

export const colors = {
  brand: createScale('#5548E0', '#4034B5', '#EEECFF', '#4034B5', WHITE),
  accent,
  success: createScale('#2FCB94', '#1BA374', '#DFF8EC', '#0A7050'),
  warning: createScale('#F5855C', '#D35F36', '#FFEBE1', '#A83C1B'),
  danger: createScale('#CC2F3F', '#A11F2E', '#FFE8EA', '#B02433', WHITE),
  /** Keyed by subject id. */
  subject: {
    arabic: createScale('#19BFAF', '#0B9088', '#DAF6F2', '#08706A'),
    french: createScale('#5FA8FF', '#357FDB', '#E3F0FF', '#1C5CB0'),
    early_english: english,
    english,
    mathematics: createScale('#FF9F3D', '#DB7814', '#FFEEDA', '#964A00'),
    science,
    life_earth_sciences: science,
    physics_chemistry: accent,
    islamic_education: createScale('#45BF78', '#27975A', '#DFF6E7', '#17703F'),
    history: createScale('#D9A06B', '#B07842', '#F9ECDD', '#80501F'),
    geography: createScale('#45CBEB', '#1A9FC0', '#DDF6FC', '#0A6A83'),
    coding: createScale('#A996FF', '#7F69E6', '#EFEBFF', '#5A40C4'),
    civics,
    philosophy: civics,
  },
  background: '#FFF9EF',
  surface: WHITE,
  surfaceMuted: '#F5EDDF',
  surfaceInverse: '#32288F',
  /** A skill in progress in the heat map, and rings on a brand surface. */
  brandSoft: '#D3CEFB',
  /** Decorative only; inputs use `borderStrong`. */
  border: '#EADFCC',
  borderStrong: '#8F859F',
  text: { default: INK, muted: '#655C78', inverse: WHITE, inverseMuted: '#D3CEFB' },
} as const

export type ToneName = 'brand' | 'accent' | 'success' | 'warning' | 'danger'

/** Returns the brand scale for a subject that is newer than this release of the app. */
export function getSubjectColors(subjectId: string): ColorScale {
  const scales: Record<string, ColorScale> = colors.subject
  return scales[subjectId] ?? colors.brand
}

/** The ground of each scene, continued below it on the subject map. */
export const sceneColors = {
  desert: { ground: '#FFDFA3', path: '#FFF0CC', pathEdge: '#F6C77F' },
  mountains: { ground: '#A5E3A4', path: '#FFF0CC', pathEdge: '#7CCB86' },
  medina: { ground: '#F6CFA0', path: '#FFF0CC', pathEdge: '#E2B279' },
} as const

/** The colors that a child draws with, as rows of name and value. */
export const drawingPalette = [
  [
    ['red', '#EE4B4B'],
    ['orange', '#FF9F3D'],
    ['yellow', '#FFD53D'],
    ['lightGreen', '#A5DE62'],
    ['green', '#27A567'],
    ['turquoise', '#2FCFC0'],
    ['lightBlue', '#9AD6FF'],
  ],
  [
    ['blue', '#4A63E7'],
    ['purple', '#A56BE8'],
    ['pink', '#FF9DB8'],
    ['sand', '#FBD9A8'],
    ['brown', '#A8653A'],
    ['grey', '#B5AEC9'],
    ['black', '#463C5E'],
  ],
] as const
