import { describe, expect, it } from 'vitest'

import { expandItem } from '../../../source/expand-item'
import { type ItemSource, itemSchema } from '../../../source/schema'
import { listSkillFiles, loadSkillSource } from '../../../source/skill-files'
import { findCorrectOptions } from './secondary-judges'

async function loadEnglishItems(grade: number): Promise<ItemSource[]> {
  const files = listSkillFiles().filter(
    (file) => file.subjectId === 'mathematics' && file.grade === grade,
  )
  const skills = await Promise.all(files.map((file) => loadSkillSource(file)))
  return skills
    .flatMap(({ items }) => items.flatMap((item) => expandItem(item, {})))
    .map((variant) => itemSchema.parse(variant.localize('en')))
}

describe('findCorrectOptions', () => {
  it('finds the correct option when it is keyed as a distractor', () => {
    const item = {
      difficulty: 1,
      prompt: 'Solve the inequality:\n$−2x < 6$',
      answer: '$x < −3$',
      distractors: ['$x > −3$', '$x ≥ −3$'],
      hint: 'hint',
      explanation: 'explanation',
    }

    expect(findCorrectOptions(item)).toEqual(['$x > −3$'])
  })

  it.each([8, 9, 10, 11, 12])('accepts only the keyed answers of mathematics/%i', async (grade) => {
    const items = (await loadEnglishItems(grade)).filter((item) => findCorrectOptions(item))

    const actual = items.map((item) => [item.prompt, findCorrectOptions(item)])

    const expected = items.map((item) => [item.prompt, [item.answer]])
    expect(items.length).toBeGreaterThan(20)
    expect(actual).toEqual(expected)
  })
})
