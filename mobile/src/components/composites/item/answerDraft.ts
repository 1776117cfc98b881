import { type Item, parseNumberAnswer } from '@fanous/domain'

/** What the child has entered so far: option indexes, or the typed text of a `number` item. */
export type AnswerDraft = string[]

export interface AnswerInputProps {
  item: Item
  /** Option indexes in display order. */
  optionOrder: number[]
  draft: AnswerDraft
  onChange: (draft: AnswerDraft) => void
  /** Freezes the input and marks what is correct. */
  isChecked: boolean
}

/** Returns the answer to score, or null while the draft is incomplete or not a number. */
export function toAnswer(item: Item, draft: AnswerDraft): string[] | null {
  if (item.kind !== 'number') return draft.length === item.answer.length ? draft : null
  const value = parseNumberAnswer(draft[0] ?? '')
  return value === null ? null : [value]
}

/** Adds or removes a word. Past `maxCount`, the earliest choice gives way. */
export function toggleWord(draft: AnswerDraft, value: string, maxCount: number): AnswerDraft {
  return draft.includes(value)
    ? draft.filter((other) => other !== value)
    : [...draft, value].slice(-maxCount)
}

/** Puts an option at `position` of an order, or takes it out when `position` is null. */
export function moveOption(
  draft: AnswerDraft,
  value: string,
  position: number | null,
): AnswerDraft {
  const others = draft.filter((other) => other !== value)
  return position === null
    ? others
    : [...others.slice(0, position), value, ...others.slice(position)]
}

const MAX_NUMBER_LENGTH = 13

/** Applies a digit, `.` or `-` key to typed text. The minus key toggles the sign. */
export function typeCharacter(text: string, character: string): string {
  if (character === '-') return text.startsWith('-') ? text.slice(1) : `-${text}`
  if (text.length >= MAX_NUMBER_LENGTH || (character === '.' && text.includes('.'))) return text
  return character === '.' && !/\d/.test(text) ? `${text}0.` : text + character
}
