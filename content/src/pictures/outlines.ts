import type { Language } from '@fanous/domain'
import createBidi from 'bidi-js'
import type { Font, Glyph } from 'fontkit'

import { requirePackage } from '../paths'
import { compileText } from '../text/rich-text'
import { hasArabicLetter } from '../text/typography'
import { createLazy, memoize } from '../utilities'
import { type Drawing, INK, joinVertically, type Label, type Point, translate } from './svg'

export interface TextStyle {
  size?: number
  color?: string
  anchor?: 'start' | 'middle' | 'end'
}

/** Outlines in thousandths of an em, with the baseline at y = 0 and y pointing down. */
interface ShapedText {
  paths: string
  width: number
  top: number
  bottom: number
}

const DEFAULT_SIZE = 16
/** Half the height of a digit, in em. */
const CENTER_HEIGHT = 0.31
const bidi = createBidi()

/**
 * fontkit caches a glyph with the code points of its first use. One first read as a component of
 * another has none, and then fails to join, so every character's glyph is loaded beforehand.
 */
function openFont(file: string): Font {
  const font: Font = requirePackage('fontkit').openSync(requirePackage.resolve(file))
  for (const codePoint of font.characterSet) font.glyphForCodePoint(codePoint)
  return font
}

/** The app's typeface, then one for the symbols that it lacks. */
const getFonts = createLazy((): Font[] =>
  [
    '@expo-google-fonts/baloo-bhaijaan-2/700Bold/BalooBhaijaan2_700Bold.ttf',
    'dejavu-fonts-ttf/ttf/DejaVuSans-Bold.ttf',
  ].map(openFont),
)

function findFont(character: string): Font {
  const font = getFonts().find((candidate) =>
    candidate.hasGlyphForCodePoint(character.charCodeAt(0)),
  )
  if (!font) throw new Error(`no font has a glyph for "${character}" in a picture label`)
  return font
}

/** Relative commands in font-independent units, so that equal glyphs compress well. */
function getGlyphPath(glyph: Glyph, scale: number): string {
  const letters = {
    moveTo: 'm',
    lineTo: 'l',
    quadraticCurveTo: 'q',
    bezierCurveTo: 'c',
    closePath: '',
  }
  let pen = [0, 0]
  return glyph.path.commands
    .map(({ command, args }) => {
      if (command === 'closePath') return ''
      const values = args.map((value, index) => Math.round(value * scale * (index % 2 ? -1 : 1)))
      const offsets = values.map((value, index) => value - (pen[index % 2] ?? 0))
      pen = values.slice(-2)
      return letters[command] + offsets.join(' ').replaceAll(' -', '-')
    })
    .join('')
}

/** Splits `text` into runs of one font and direction, in visual order. */
function splitIntoRuns(text: string): { text: string; font: Font; isRightToLeft: boolean }[] {
  const embedding = bidi.getEmbeddingLevels(text, hasArabicLetter(text) ? 'rtl' : 'ltr')
  const runs: ReturnType<typeof splitIntoRuns> = []
  for (const index of bidi.getReorderedIndices(text, embedding)) {
    const character = text.charAt(index)
    if (/[\u2066-\u2069]/.test(character)) continue
    const isRightToLeft = (embedding.levels[index] ?? 0) % 2 === 1
    const font = findFont(character)
    let run = runs.at(-1)
    if (run?.font !== font || run.isRightToLeft !== isRightToLeft) {
      run = { text: '', font, isRightToLeft }
      runs.push(run)
    }
    run.text = isRightToLeft
      ? (bidi.getMirroredCharacter(character) ?? character) + run.text
      : run.text + character
  }
  return runs
}

const shapeText = memoize((text): ShapedText => {
  const shaped = { paths: '', width: 0, top: -720, bottom: 100 }
  for (const { font, isRightToLeft, text: runText } of splitIntoRuns(
    text.replaceAll('\u00A0', ' '),
  )) {
    const scale = 1000 / font.unitsPerEm
    const run = font.layout(
      runText,
      [],
      isRightToLeft ? 'arab' : 'latn',
      undefined,
      isRightToLeft ? 'rtl' : 'ltr',
    )
    run.glyphs.forEach((glyph, index) => {
      const { xAdvance = 0, xOffset = 0, yOffset = 0 } = run.positions[index] ?? {}
      const outline = getGlyphPath(glyph, scale)
      if (outline) {
        const offset = [shaped.width + xOffset * scale, -yOffset * scale].map(Math.round)
        shaped.paths += `<path transform="translate(${offset.join(' ')})" d="${outline}"/>`
        shaped.top = Math.min(shaped.top, -(glyph.bbox.maxY + yOffset) * scale)
        shaped.bottom = Math.max(shaped.bottom, -(glyph.bbox.minY + yOffset) * scale)
      }
      shaped.width += xAdvance * scale
    })
  }
  return shaped
})

/** Applies the markup and typography of item texts to a picture's label. */
export function formatLabel(label: Label, language: Language): string {
  return compileText(label, { language, pictures: {} }).text
}

export function measureText(text: string, size = DEFAULT_SIZE): number {
  return (shapeText(text).width * size) / 1000
}

/** Draws one line as outlines. `y` is the vertical center of its digits and capitals. */
export function drawText(text: string, [x, y]: Point, style: TextStyle = {}): string {
  const { size = DEFAULT_SIZE, color = INK, anchor = 'middle' } = style
  const left = x - measureText(text, size) * { start: 0, middle: 0.5, end: 1 }[anchor]
  const { paths } = shapeText(text)
  if (!paths) return ''
  return translate(paths, left, y + size * CENTER_HEIGHT, size / 1000).replace(
    '<g',
    `<g fill="${color}"`,
  )
}

/** Breaks at spaces outside isolates. A word wider than `maxWidth` gets its own line. */
function wrapText(text: string, size: number, maxWidth: number): string[] {
  return text.split('\n').flatMap((paragraph) => {
    const lines: string[] = []
    for (const word of paragraph.split(/ (?![^\u2066]*\u2069)/)) {
      const extended = `${lines.at(-1)} ${word}`
      if (lines.length > 0 && measureText(extended, size) <= maxWidth)
        lines[lines.length - 1] = extended
      else lines.push(word)
    }
    return lines
  })
}

/** Draws centered, wrapped lines in a box that encloses their ink, vowel marks included. */
export function drawTextBlock(text: string, style: TextStyle = {}, maxWidth = Infinity): Drawing {
  const { size = DEFAULT_SIZE } = style
  const lines = wrapText(text, size, maxWidth).map((line) => {
    const { top, bottom } = shapeText(line)
    const width = measureText(line, size)
    const halfHeight =
      size * Math.max(-top / 1000 - CENTER_HEIGHT, bottom / 1000 + CENTER_HEIGHT, 0.55)
    return {
      body: drawText(line, [width / 2, halfHeight], { ...style, anchor: 'middle' }),
      width,
      height: 2 * halfHeight,
    }
  })
  return joinVertically(lines, 0)
}

export function centerDrawing(drawing: Drawing, [x, y]: Point): string {
  return translate(drawing.body, x - drawing.width / 2, y - drawing.height / 2)
}
