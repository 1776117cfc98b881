import type { ItemOption } from '@fanous/domain'

import { roundFloat } from '../text/localize'
import { removeIsolates } from '../text/typography'

const NUMBER_OR_FRACTION = /^(-?(?:0|[1-9]\d*)(?:\.\d+)?)(?:\/([1-9]\d*))?$/
const WORD_IN_SENTENCE = /(?:`[^`]*`|\$[^$]*\$|\[\[.*?\]\]|\S)+/g

/** Returns the value of a number or fraction such as `1 250,5` or `−3/4`. */
export function parseNumericText(text: string): number | undefined {
  const compact = removeIsolates(text)
    .replace(/(?<=\d)\s(?=\d{3}\b)/g, '')
    .replace(',', '.')
    .replace('−', '-')
  const match = NUMBER_OR_FRACTION.exec(compact)
  return match ? roundFloat(Number(match[1]) / Number(match[2] ?? 1)) : undefined
}

/** Case, punctuation and Arabic vowels are significant: options often differ only by them. */
function getComparisonKey(option: ItemOption, hideOptionText: boolean): string {
  if (hideOptionText) return option.pictureId ?? ''
  const text =
    parseNumericText(option.text) ??
    removeIsolates(option.text).normalize('NFC').replace(/\s+/g, ' ')
  return JSON.stringify([text, option.pictureId])
}

export function assertDistinctOptions(options: ItemOption[], hideOptionText: boolean): void {
  const seen = new Map<string, ItemOption>()
  for (const option of options) {
    if (hideOptionText && !option.pictureId)
      throw new Error(`hideOptionText needs a picture on option "${option.text}"`)
    const key = getComparisonKey(option, hideOptionText)
    const twin = seen.get(key)
    if (twin) throw new Error(`options "${twin.text}" and "${option.text}" are equal or equivalent`)
    seen.set(key, option)
  }
}

/** Splits a `tapword` sentence. Punctuation stays with its word; `<…>` may span several words. */
export function splitSentence(sentence: string): { word: string; isAnswer: boolean }[] {
  const words: ReturnType<typeof splitSentence> = []
  let isInsideBrackets = false
  let opening = ''
  for (const token of sentence.match(WORD_IN_SENTENCE) ?? []) {
    const brackets: string[] = token.replace(/`[^`]*`|\$[^$]*\$/g, '').match(/[<>]/g) ?? []
    const word = token.replace(/(`[^`]*`|\$[^$]*\$)|[<>]/g, '$1')
    const isAnswer = isInsideBrackets || brackets.includes('<')
    if (brackets.length > 0) isInsideBrackets = brackets.at(-1) === '<'
    const previous = words.at(-1)
    if (word === '«' && !isAnswer) opening = '« '
    else if (previous && !isAnswer && /^[?!:;»,.…؟،؛]+$/.test(word))
      previous.word += `\u00A0${word}`
    else {
      words.push({ word: opening + word, isAnswer })
      opening = ''
    }
  }
  if (isInsideBrackets) throw new Error(`unclosed < in sentence "${sentence}"`)
  if (!words.some(({ isAnswer }) => isAnswer) || words.every(({ isAnswer }) => isAnswer)) {
    throw new Error(`sentence must have words both inside and outside <…>: "${sentence}"`)
  }
  return words
}
