import { isAnswerCorrect, parseNumberAnswer, type RichText } from '@fanous/domain'

import { removeIsolates } from '../text/typography'
import type { SampledItem } from './sample'

const LETTERS = 'abcdefghijklmnopqrstuvwxyz'
const MAX_CURVE_POINT_COUNT = 9

function describePicture(source: unknown): string {
  const thinCurves = (key: string, value: unknown) =>
    key === 'curves'
      ? (value as unknown[][]).map((curve) =>
          curve.filter((_, index) => index % Math.ceil(curve.length / MAX_CURVE_POINT_COUNT) === 0),
        )
      : value
  return `<${JSON.stringify(source, thinCurves).replaceAll('"', '')}>`
}

/** Keeps emphasis and line breaks visible, since a question can depend on them. */
function formatText({ text, spans }: RichText): string {
  const markedText =
    spans?.map((span) => (span.type === 'emphasis' ? `*${span.text}*` : span.text)).join('') ?? text
  return markedText.replaceAll('\n', ' ⏎ ')
}

/** Prints an item as a child meets it, without its key, hint or explanation. */
export function formatQuestion({ label, item, optionOrder, pictureSources }: SampledItem): string {
  const getPicture = (pictureId?: string) => pictureId && describePicture(pictureSources[pictureId])
  const options = optionOrder.map((optionIndex, index) => {
    const { text, pictureId } = item.options[optionIndex] ?? {}
    const isTextWithheld = item.hideOptionText && item.muteOptions
    return [`${LETTERS[index]})`, getPicture(pictureId), !isTextWithheld && text]
      .filter(Boolean)
      .join(' ')
  })
  const parts = [
    `${label} ${item.kind}: ${formatText(item.prompt)}`,
    item.passage && `[text] ${formatText(item.passage)}`,
    item.audioOnlyText && `[heard] ${item.audioOnlyText}`,
    getPicture(item.pictureId),
    item.code && `\n${item.code}\n`,
    item.unit && `[in ${item.unit}]`,
    ...options,
  ]
  return removeIsolates(parts.filter(Boolean).join(' '))
}

/** Returns the key in the notation of a response. */
export function formatKey({ item, optionOrder }: SampledItem): string {
  return item.kind === 'number'
    ? item.answer.join()
    : item.answer.map((index) => LETTERS[optionOrder.indexOf(Number(index))]).join('')
}

/** `response` is a number, or option letters with or without separators. */
export function isResponseCorrect({ item, optionOrder }: SampledItem, response: string): boolean {
  const letters = response.toLowerCase().match(/[a-z]/g) ?? []
  const answer =
    item.kind === 'number'
      ? [parseNumberAnswer(response) ?? '']
      : letters.map((letter) => String(optionOrder[LETTERS.indexOf(letter)]))
  return isAnswerCorrect(item, answer)
}

/** Parses lines of the form `<label> <response> [# remark]`, by label. */
export function parseResponses(text: string): Map<string, { response: string; remark?: string }> {
  const lines = text.matchAll(/^\s*([\da-f]{6})\b[: \t]*([^#\n]*)(?:#(.*))?/gm)
  return new Map(
    [...lines].map(([, label = '', response = '', remark]) => [
      label,
      { response: response.trim(), remark: remark?.trim() },
    ]),
  )
}
