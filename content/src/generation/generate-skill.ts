import { getMinItemCount } from '../compile/coverage'
import { parseNumericText } from '../compile/options'
import type { OptionSource } from '../source/schema'
import type { SkillFile } from '../source/skill-files'
import { roundFloat } from '../text/localize'
import { describeError, mapStrings } from '../utilities'
import type { Difficulty, GeneratedItem, SkillDefinition } from './definition'
import { finishText } from './phrases'
import { createRandom } from './random'

const DIFFICULTIES: Difficulty[] = [1, 2, 3, 4, 5]
/** Items for each difficulty. Most lessons are played at the two ends. */
const LARGE_POOL = [16, 12, 12, 12, 20]
const SMALL_POOL = [10, 8, 8, 8, 12]
/** A form that yields nothing new in this many draws is exhausted. */
const MAX_DRAW_COUNT = 200
const FIRST_GRADE_WITH_NEGATIVE_NUMBERS = 7

function getOptionKey(option: OptionSource): string {
  if (typeof option === 'object') return JSON.stringify(option.picture)
  if (typeof option === 'number') return String(roundFloat(option))
  const plainText = option.replaceAll('$', '').replace(/\\frac\{(\d+)\}\{(\d+)\}/, '$1/$2')
  return String(parseNumericText(plainText) ?? plainText)
}

/** Drops repeated and unusable distractors. Returns undefined when too few remain. */
function selectOptions(item: GeneratedItem, grade: number): GeneratedItem | undefined {
  const { answer, distractors, sequence } = item
  if (sequence && new Set(sequence.map(getOptionKey)).size < sequence.length) return undefined
  if (answer === undefined || !distractors) return item
  const keys = [answer, ...distractors].map(getOptionKey)
  const usable = distractors.filter((option, index) => {
    const isUnusable =
      typeof option === 'number' &&
      (!Number.isFinite(option) || (option < 0 && grade < FIRST_GRADE_WITH_NEGATIVE_NUMBERS))
    return !isUnusable && keys.indexOf(getOptionKey(option)) === index + 1
  })
  return usable.length < Math.min(2, distractors.length)
    ? undefined
    : { ...item, distractors: usable.slice(0, 3) }
}

function finishFields(fields: object, grade: number): Record<string, unknown> {
  return mapStrings(fields, (text, key) =>
    ['check', 'code', 'remedial'].includes(key) ? text : finishText(text, grade),
  ) as Record<string, unknown>
}

function finishItem(
  item: GeneratedItem,
  difficulty: Difficulty,
  grade: number,
): Record<string, unknown> {
  const toText = (option: OptionSource) =>
    typeof option === 'number' ? String(roundFloat(option)) : option
  const options = {
    answer: item.answer === undefined ? undefined : toText(item.answer),
    distractors: item.distractors?.map(toText),
    sequence: item.sequence?.map(toText),
  }
  return finishFields({ difficulty, ...item, ...options }, grade)
}

/** Fills each difficulty from its forms in turn. The result depends only on the arguments. */
export function generateSkill(
  { forms, ...skill }: SkillDefinition,
  file: Pick<SkillFile, 'id' | 'subjectId' | 'grade'>,
): Record<string, unknown> {
  const pool = getMinItemCount(file.subjectId, file.grade) > 32 ? LARGE_POOL : SMALL_POOL
  const questions = new Set<string>()

  function* drawItems(name: string, difficulty: Difficulty): Generator<GeneratedItem, undefined> {
    const random = createRandom([file.id, name, difficulty])
    for (let drawCount = 0; drawCount < MAX_DRAW_COUNT; drawCount++) {
      let item: GeneratedItem | undefined
      try {
        item = forms[name]?.create(random, difficulty)
      } catch (error) {
        throw new Error(`form ${name} at difficulty ${difficulty}: ${describeError(error)}`, {
          cause: error,
        })
      }
      item &&= selectOptions(item, file.grade)
      if (!item) continue
      const question = JSON.stringify([
        item.prompt,
        item.passage,
        item.code,
        item.listen,
        item.picture,
        item.answer,
        item.sequence,
        item.sentence,
        item.number,
      ])
      if (questions.has(question)) continue
      questions.add(question)
      drawCount = 0
      yield item
    }
  }

  const items = DIFFICULTIES.flatMap((difficulty) => {
    const queue = Object.keys(forms)
      .filter((name) => forms[name]?.difficulties.includes(difficulty))
      .map((name) => drawItems(name, difficulty))
    const drawn: Record<string, unknown>[] = []
    for (const draws of queue) {
      if (drawn.length === pool[difficulty - 1]) break
      const { value: item } = draws.next()
      if (!item) continue
      drawn.push(finishItem(item, difficulty, file.grade))
      queue.push(draws)
    }
    return drawn
  })
  return { ...finishFields(skill, file.grade), items }
}
