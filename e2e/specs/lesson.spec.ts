import type { SeedApi, TestChild } from '@fanous/dev'
import type { ExerciseFile } from '@fanous/domain'

import { expect, playHistory, test } from '../support/fixtures'
import { FIRST_SKILL_ID, SECOND_SKILL_ID } from '../support/skills'
import { installVoices, listSpokenTexts } from '../support/speech'

type QueryDatabase = (statement: string, parameters?: unknown[]) => Promise<unknown>

/** The index of each field in a skill's array in `child_progress_details.skills`. */
const STORED_SKILL_INDEXES = { mastery: 0, peakMastery: 1, attempts: 2, currentDifficulty: 3 }
type StoredSkillField = keyof typeof STORED_SKILL_INDEXES

/** Creates a child who has attempted the first skill, and overwrites `fields` of its stored state. */
async function createChildWithSkillState(
  api: SeedApi,
  queryDatabase: QueryDatabase,
  fields: Partial<Record<StoredSkillField, number>>,
): Promise<TestChild> {
  const child = await api.createChild(await api.createAdult('parent'))
  await playHistory(api, child, { skillId: FIRST_SKILL_ID })
  for (const [field, value] of Object.entries(fields)) {
    await queryDatabase(
      'UPDATE child_progress_details SET skills = jsonb_set(skills::jsonb, $1, $2) WHERE child_id = $3',
      [[FIRST_SKILL_ID, STORED_SKILL_INDEXES[field as StoredSkillField]], value, child.id],
    )
  }
  return child
}

test('acceptance check 4: three correct answers raise the difficulty from 2 to 3', async ({
  api,
  device,
  queryDatabase,
}) => {
  await device.signInChild(
    await createChildWithSkillState(api, queryDatabase, { currentDifficulty: 2 }),
  )
  await device.startLesson('mathematics', FIRST_SKILL_ID)

  const actual = []
  for (let count = 0; count < 3; count++) {
    actual.push((await device.answerItem('correct')).difficulty)
    await device.continueLesson()
  }
  actual.push((await device.getCurrentItem()).difficulty)

  expect(actual).toEqual([2, 2, 2, 3])
})

test('acceptance check 5: two wrong answers bring an explanation and an easier item', async ({
  api,
  device,
  queryDatabase,
}) => {
  await device.signInChild(
    await createChildWithSkillState(api, queryDatabase, { currentDifficulty: 3 }),
  )
  await device.startLesson('mathematics', FIRST_SKILL_ID)
  await device.answerItem('incorrect')
  await device.continueLesson()

  const item = await device.answerItem('incorrect')

  await expect(device.getByTestId('explanation')).toContainText(item.simpleExplanation.text)
  await expect(device.getByTestId('guide-line')).not.toBeEmpty()
  await expect(device.getByTestId('worked-example')).toBeVisible()
  await device.continueLesson()
  expect([item.difficulty, (await device.getCurrentItem()).difficulty]).toEqual([3, 2])
})

test('acceptance check 6: a streak of 4 becomes 5 once in a day', async ({ api, device }) => {
  const child = await api.createChild(await api.createAdult('parent'))
  await playHistory(api, child, { dayCount: 4, endDaysAgo: 1 })
  await device.signInChild(child)
  await expect(device.getByTestId('streak')).toHaveText('4')

  await device.startLesson('mathematics', FIRST_SKILL_ID)
  await device.finishLesson()
  await expect(device.getByTestId('summary-streak')).toHaveText(/^5/)
  await device.tap('play-again')
  await device.finishLesson()

  await expect(device.getByTestId('summary-streak')).toHaveText(/^5/)
  await device.tap('close-summary', 'tab-home')
  await expect(device.getByTestId('streak')).toHaveText('5')
})

test('acceptance check 8: a perfect lesson at 0.75 masters the skill and opens the next', async ({
  api,
  device,
  queryDatabase,
}) => {
  const child = await createChildWithSkillState(api, queryDatabase, {
    mastery: 7500,
    peakMastery: 7500,
    attempts: 2,
  })
  await device.signInChild(child)
  await device.startLesson('mathematics', FIRST_SKILL_ID)

  await device.finishLesson()

  await expect(device.getByTestId('summary-mastery')).toContainText('82')
  await expect
    .poll(async () => (await api.signInChild(child)).progress.skills)
    .toMatchObject([{ mastery: 0.825, attempts: 3 }])
  await device.tap('close-summary')
  await expect(
    device.getByTestId(`skill-${FIRST_SKILL_ID}`).getByTestId('status-mastered'),
  ).toBeVisible()
  await expect(
    device.getByTestId(`skill-${SECOND_SKILL_ID}`).getByTestId('status-available'),
  ).toBeVisible()
})

test('an order item is answered by dragging', async ({ api, device, page }) => {
  const exercise: ExerciseFile = await api.getExercise(`${SECOND_SKILL_ID}.fr`)
  const items = exercise.items.filter(({ kind }) => kind === 'order')
  await page.route(`**/catalog/activities/${exercise.id}`, (route) =>
    route.fulfill({
      json: { ...exercise, items },
      headers: { 'Access-Control-Allow-Origin': '*' },
    }),
  )
  await device.signInChild(await api.createChild(await api.createAdult('parent')))
  await device.open(`/lesson/${SECOND_SKILL_ID}`)
  await device.tap('start-lesson')
  const { answer } = await device.getCurrentItem()

  // Each tile, from the last to the first, is dropped on the first slot and pushes the others along.
  for (const optionIndex of [...answer].reverse()) {
    const slot = (await device.getByTestId('slot-0').boundingBox())!
    await device.getByTestId(`option-${optionIndex}`).hover()
    await page.mouse.down()
    await page.mouse.move(slot.x + slot.width / 2, slot.y + slot.height / 2, { steps: 10 })
    await page.mouse.up()
    await expect(device.getByTestId('slot-0').getByTestId(`option-${optionIndex}`)).toBeVisible()
  }
  await device.tap('check-answer')

  await expect(device.getByTestId('feedback-correct')).toBeVisible()
})

test('a preschool lesson is read aloud from its first item to its summary', async ({
  api,
  device,
  page,
}) => {
  await installVoices(page)
  await device.signInChild(await api.createChild(await api.createAdult('parent'), { grade: 0 }))
  await device.startLesson('mathematics', 'mathematics-0-colors-and-sizes')

  for (let count = 0; count < 6; count++) {
    const { prompt } = await device.getCurrentItem()
    await expect.poll(() => listSpokenTexts(page)).toContain(prompt.spokenText ?? prompt.text)
    await device.answerItem('correct')
    await device.continueLesson()
  }

  await expect(device.getByTestId('correct-count')).toContainText('6/6')
})
