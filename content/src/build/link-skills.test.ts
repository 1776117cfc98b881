import { describe, expect, it } from 'vitest'

import { linkSkills, type UnlinkedSkill } from './link-skills'

function createSkill(
  id: string,
  grade: number,
  order: number,
  remedialSkillId?: string,
): UnlinkedSkill {
  return {
    id,
    path: id,
    subjectId: 'science',
    grade,
    order,
    remedialSkillId,
    isGenerated: false,
    titles: { ar: id, fr: id, en: id },
  }
}

describe('linkSkills', () => {
  it('closes gaps in the order and chains prerequisites within a grade', () => {
    const { skills } = linkSkills([
      createSkill('c', 2, 1),
      createSkill('b', 1, 5),
      createSkill('a', 1, 2),
    ])
    const actual = skills.map(({ id, order, prerequisiteIds }) => [id, order, prerequisiteIds])
    expect(actual).toEqual([
      ['a', 1, []],
      ['b', 2, ['a']],
      ['c', 1, []],
    ])
  })

  it.each([
    [
      'a remedial link that would close a cycle',
      [createSkill('a', 1, 1, 'b'), createSkill('b', 1, 2)],
      'not earlier',
    ],
    ['an unknown remedial skill', [createSkill('a', 1, 1, 'z')], 'does not exist'],
    [
      'a repeated order',
      [createSkill('a', 1, 1), createSkill('b', 1, 1)],
      'order 1 is also that of a',
    ],
  ])('reports %s', (_, skills, expected) => {
    expect(linkSkills(skills).errors.join()).toContain(expected)
  })
})
