import type { Item, Language, Picture } from '../catalog'

export const ILLUSTRATION_WIDTH = 800
export const ILLUSTRATION_HEIGHT = 600

/** One drawing of `StoryFile.drawings`, positioned by an SVG `transform`. */
export interface IllustrationLayer {
  drawingId: string
  transform: string
}

export interface StoryPage {
  text: string
  /** Back to front. */
  layers: IllustrationLayer[]
}

/** One story in one language. Its translations have the same pages. */
export interface StoryFile {
  formatVersion: number
  type: 'story'
  id: string
  storyId: string
  language: Language
  title: string
  /** The name of the place where the story is set. */
  setting: string
  coverPageIndex: number
  /** A clip that is bundled with the app. A release that lacks it ends the story without it. */
  clipId?: string
  pages: StoryPage[]
  /** SVG markup without a root element. Pages share drawings, which keeps the file small. */
  drawings: Record<string, string>
  /** The quiz. */
  items: Item[]
  pictures: Record<string, Picture>
}

export interface StoryWord {
  /** With its punctuation. */
  text: string
  spokenText: string
  /** The offset of `text` in the page's text. */
  startIndex: number
}

/** Returns a complete SVG document. */
export function composeIllustration(
  layers: readonly IllustrationLayer[],
  drawings: StoryFile['drawings'],
): string {
  const groups = layers.map(
    ({ drawingId, transform }) => `<g transform="${transform}">${drawings[drawingId] ?? ''}</g>`,
  )
  const size = `width="${ILLUSTRATION_WIDTH}" height="${ILLUSTRATION_HEIGHT}"`
  return `<svg xmlns="http://www.w3.org/2000/svg" ${size} viewBox="0 0 ${ILLUSTRATION_WIDTH} ${ILLUSTRATION_HEIGHT}">${groups.join('')}</svg>`
}

/** Splits at ordinary spaces only, so French punctuation stays with its word. */
export function splitStoryWords(text: string): StoryWord[] {
  return [...text.matchAll(/[^ \n]+/g)].map((match) => ({
    text: match[0],
    spokenText: match[0].replace(/[«»“”.,:;!?،؛؟…]/g, '').trim(),
    startIndex: match.index,
  }))
}

/** Returns the index of the word at or before `characterIndex`, or -1 if there is none. */
export function findWordIndex(words: readonly StoryWord[], characterIndex: number): number {
  return words.filter(({ startIndex }) => startIndex <= characterIndex).length - 1
}
