import type { ItemSource, OptionSource } from '../source/schema'
import {
  compareValues,
  evaluateStatement,
  listFormulas,
  toExpression,
  tryEvaluate,
} from './expressions'

/** Expressions in these variables are equal when they agree at every sample. */
const SAMPLE_SCOPES = [1.37, 2.91, 7.13].map((value) => ({
  x: value,
  y: value + 0.4,
  t: value,
  n: value,
  a: value + 1.1,
  b: value + 2.3,
}))

export interface Verification {
  errors: string[]
  /** False when nothing in the item lets its answer be recomputed. */
  isRecomputed: boolean
}

function getOptionText(option: OptionSource): string {
  return String(typeof option === 'object' ? option.text : option)
}

function satisfiesCheck(check: string, text: string): boolean {
  return SAMPLE_SCOPES.every((scope) => {
    const option = tryEvaluate(toExpression(text), scope)
    const result = tryEvaluate(toExpression(check), { ...scope, option })
    return typeof result === 'boolean' ? result : compareValues(option, result) === 0
  })
}

/** Returns a predicate on option texts, from the item's `check` or else from its prompt's blank. */
function createJudge(item: ItemSource, answer: string): ((text: string) => boolean) | undefined {
  const { check } = item
  if (check) return (text) => satisfiesCheck(check, text)
  const formula = listFormulas(item.prompt).find((candidate) => candidate.includes('___'))
  const fill = (text: string) =>
    evaluateStatement(formula?.replace('___', () => text.replaceAll('$', '')) ?? '')
  return fill(answer) && ((text) => fill(text)?.isTrue ?? false)
}

function verifySequence(sequence: OptionSource[], check: string | undefined): Verification {
  if (!check) return { errors: [], isRecomputed: false }
  const values = sequence.map((option) => tryEvaluate(toExpression(getOptionText(option))))
  const expectedSign = check === 'ascending' ? 1 : -1
  const isSorted = values
    .slice(1)
    .every((value, index) => compareValues(value, values[index]) === expectedSign)
  return { errors: isSorted ? [] : [`sequence is not ${check}`], isRecomputed: true }
}

export function findFalseStatements(...texts: (string | number)[]): string[] {
  return texts
    .flatMap(listFormulas)
    .filter((formula) => evaluateStatement(formula)?.isTrue === false)
    .map((formula) => `false statement ${formula}`)
}

function verifyAnswer(item: ItemSource): Verification {
  if (item.sequence) return verifySequence(item.sequence, item.check)
  const answer = getOptionText(item.answer ?? item.number ?? '')
  const isCorrect = createJudge(item, answer)
  if (!isCorrect) {
    const value = tryEvaluate(toExpression(answer))
    const results = listFormulas(item.explanation).flatMap(
      (formula) => evaluateStatement(formula)?.values ?? [],
    )
    return {
      errors: [],
      isRecomputed: results.some((result) => compareValues(result, value) === 0),
    }
  }
  const correctDistractors = (item.distractors ?? []).map(getOptionText).filter(isCorrect)
  return {
    errors: [
      ...(isCorrect(answer) ? [] : [`answer ${answer} is incorrect`]),
      ...correctDistractors.map((text) => `distractor ${text} is correct`),
    ],
    isRecomputed: true,
  }
}

/** Recomputes an English item with mathjs, from its texts and without the generator's code. */
export function verifyItem(item: ItemSource): Verification {
  const { errors, isRecomputed } = verifyAnswer(item)
  return { errors: [...findFalseStatements(item.hint, item.explanation), ...errors], isRecomputed }
}
