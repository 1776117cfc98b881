import {
  advanceLesson,
  answerItem,
  countCorrectResponses,
  createLesson,
  type ExerciseFile,
  findPresentedItem,
  getLessonItemCount,
  hasEnoughItems,
  type Item,
  type Lesson,
  listPlayableItems,
  parseNumberAnswer,
} from '@fanous/domain'
import { describe, expect, it } from 'vitest'

import { buildCatalog } from '../build/build-catalog'
import { createRandom } from '../generation/random'

const { manifest, files, errors } = await buildCatalog()
const exercises = manifest.activities.filter(({ type }) => type === 'exercise')

/** Types a number as a child does, with a decimal comma. */
function enterAnswer(item: Item): string[] {
  return item.kind === 'number'
    ? [parseNumberAnswer(item.answer.join().replace('.', ',')) ?? '']
    : item.answer
}

function playLesson(file: ExerciseFile, grade: number): Lesson {
  const random = createRandom(file.id)
  const source = { items: file.items, lastSeenAt: {}, random: () => random.integer(0, 999) / 1000 }
  const options = {
    attemptId: 'attempt',
    activityId: file.id,
    skillId: file.skillId,
    startedAt: '2026-01-05T10:00:00+01:00',
    grade,
    startDifficulty: 1,
  }
  let lesson = createLesson(options, source)
  for (let item; (item = findPresentedItem(lesson, file.items));) {
    lesson = advanceLesson(answerItem(lesson, item, enterAnswer(item)), source)
  }
  return lesson
}

describe('the catalog', () => {
  it('builds without errors', () => {
    expect(errors).toEqual([])
  })

  it('has unique item ids', () => {
    const ids = manifest.activities.flatMap(({ items }) => items.map(({ id }) => id))
    expect(new Set(ids).size).toBe(ids.length)
  })

  it.each(exercises)('plays a full, rising lesson of $id', ({ id, minGrade }) => {
    const file = JSON.parse(String(files.get(id))) as ExerciseFile

    const lesson = playLesson(file, minGrade)

    expect(countCorrectResponses(lesson)).toBe(getLessonItemCount(minGrade))
    expect(lesson.difficultyState.difficulty).toBe(3)
    expect(hasEnoughItems(listPlayableItems(file.items, false), minGrade)).toBe(true)
  })
})
