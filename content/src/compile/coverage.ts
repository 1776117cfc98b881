import type { Item } from '@fanous/domain'

import { removeIsolates } from '../text/typography'

/** Indexed by difficulty − 1. */
const MIN_ITEMS_BY_DIFFICULTY = [8, 5, 5, 5, 8]

export function getMinItemCount(subjectId: string, grade: number): number {
  return subjectId === 'mathematics' && grade > 0 ? 60 : 32
}

export function getMinSkillCount(subjectId: string, grade: number): number {
  if (subjectId === 'mathematics' || (subjectId === 'arabic' && grade === 1)) return 8
  if (grade >= 7) return 3
  return subjectId === 'arabic' || subjectId === 'french' ? 5 : 4
}

export function countByDifficulty(items: Pick<Item, 'difficulty'>[]): number[] {
  return MIN_ITEMS_BY_DIFFICULTY.map(
    (_, index) => items.filter(({ difficulty }) => difficulty === index + 1).length,
  )
}

/** Describes each count rule that one language's item pool breaks. */
export function findPoolShortfalls(
  items: Pick<Item, 'difficulty' | 'kind'>[],
  subjectId: string,
  grade: number,
): string[] {
  const minCount = getMinItemCount(subjectId, grade)
  const shortfalls = countByDifficulty(items).flatMap((count, index) => {
    const minimum = MIN_ITEMS_BY_DIFFICULTY[index] ?? 0
    return count < minimum
      ? [`${count} items at difficulty ${index + 1}, expected at least ${minimum}`]
      : []
  })
  if (items.length < minCount)
    shortfalls.push(`${items.length} items, expected at least ${minCount}`)
  if (new Set(items.map(({ kind }) => kind)).size < 2)
    shortfalls.push('expected at least 2 item kinds')
  return shortfalls
}

/** True when the hint of a choice names the answer, and neither the question nor a distractor does. */
export function isAnswerInHint(item: Item): boolean {
  if (item.kind !== 'choice' || item.hideOptionText) return false
  const toWords = (text: string) =>
    ` ${removeIsolates(text)
      .toLowerCase()
      .replace(/[^\p{L}\p{M}\d]+/gu, ' ')
      .trim()} `
  const hint = toWords(item.hint.text)
  const named = item.options.filter(
    ({ text }) => /\p{L}{3}/u.test(text.replace(/\p{M}/gu, '')) && hint.includes(toWords(text)),
  )
  const answer = item.options[Number(item.answer[0])]
  return (
    named.length === 1 &&
    named[0] === answer &&
    !toWords(item.prompt.text).includes(toWords(answer?.text ?? ''))
  )
}
