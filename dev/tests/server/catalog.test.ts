import { getBody } from '@fanous/api-client'
import { findSkillProgress, GRADES } from '@fanous/domain'
import seedrandom from 'seedrandom'
import { expect, inject, test } from 'vitest'

import { playLesson, submitAttempts } from '../../src/seed/history'
import { SeedApi } from '../../src/seed/seedApi'

const api = new SeedApi(inject('apiUrl'))
const parent = await api.createAdult('parent')
const catalog = await api.getCatalog()

test.each(GRADES)(
  'the server gives full marks to a correct lesson of every skill and language of grade %i',
  async (grade) => {
    const child = await api.createChild(parent, { displayName: `Grade ${grade}`, grade })
    const session = await api.signInChild(child)
    const skillIds = catalog.skills.filter((skill) => skill.grade === grade).map(({ id }) => id)
    const activities = catalog.activities.filter(
      ({ type, skillId }) => type === 'exercise' && skillIds.includes(skillId!),
    )
    const attempts = await Promise.all(
      activities.map(async ({ id }, index) => {
        const settings = {
          grade,
          startDifficulty: 1 + (index % 5),
          accuracy: 1,
          finishedAt: new Date(),
        }
        return playLesson(await api.getExercise(id), settings, seedrandom(id)).attempt
      }),
    )

    await submitAttempts(api, session, attempts)

    const { progress } = await getBody(api.createClient(session).GET('/me/child'))
    expect(skillIds).not.toEqual([])
    expect(skillIds.filter((skillId) => !findSkillProgress(progress, skillId))).toEqual([])
    expect(progress.points).toBe(attempts.length * (grade <= 1 ? 80 : 100))
  },
)
