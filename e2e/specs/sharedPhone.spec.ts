import { playLesson } from '@fanous/dev'
import { randomUUID } from 'node:crypto'

import { toScoredAttempt } from '@fanous/domain'

import { expect, test } from '../support/fixtures'
import { FIRST_SKILL_ID } from '../support/skills'

test('500 queued attempts, one invalid, survive a lost response and are stored once', async ({
  api,
  device,
  page,
  queryDatabase,
}) => {
  const child = await api.createChild(await api.createAdult('parent'))
  const exercise = await api.getExercise(`${FIRST_SKILL_ID}.fr`)
  const queue = Array.from({ length: 500 }, (_, index) => {
    const finishedAt = new Date(Date.now() - (500 - index) * 60_000)
    const { lesson, attempt } = playLesson(
      exercise,
      { grade: 2, startDifficulty: 1, accuracy: 1, finishedAt },
      Math.random,
    )
    return {
      ...toScoredAttempt(lesson, attempt.finishedAt),
      ...attempt,
      ...(index === 250 && { activityId: 'unknown' }),
    }
  })
  const countStored = async (): Promise<unknown> =>
    (
      await queryDatabase('SELECT count(*)::int AS total FROM attempts WHERE child_id = $1', [
        child.id,
      ])
    )[0]?.total
  await device.signInChild(child)
  await page.evaluate(
    ({ attempts, childId }) =>
      attempts.forEach((attempt) =>
        localStorage.setItem(
          `fanous/v1/children/${childId}/queue/${attempt.id}`,
          JSON.stringify(attempt),
        ),
      ),
    { attempts: queue, childId: child.id },
  )

  await device.network.loseResponses(/^\/attempts/)
  await device.open()
  await expect.poll(countStored).toBe(100)
  await expect(device.getByTestId('points')).toHaveText(/^50\s000$/)
  await device.network.restore()

  await expect(device.getByTestId('points')).toHaveText(/^49\s900$/, { timeout: 60_000 })
  await expect
    .poll(() =>
      page.evaluate(() => Object.keys(localStorage).filter((key) => key.includes('/queue/'))),
    )
    .toEqual([])
  expect(await countStored()).toBe(499)
})

test('three children play offline, one gets a new code, and each keeps their own work', async ({
  api,
  device,
  page,
}) => {
  test.slow()
  const parent = await api.createAdult('parent')
  const sami = await api.createChild(parent, { displayName: 'Sami', contentLanguage: 'fr' })
  const salma = await api.createChild(parent, { displayName: 'سلمى', contentLanguage: 'ar' })
  const adam = await api.createChild(parent, { displayName: 'Adam', contentLanguage: 'en' })
  const children = [sami, salma, adam]
  const enterAs = async (code: string): Promise<void> => {
    await device.tap('role-child')
    await device.enterCode(code)
    await device.waitForChildHome()
  }
  const listPoints = async (): Promise<number[]> => {
    const { data } = await api.createClient(parent).GET('/children')
    return children.map(({ id }) => data!.children.find((child) => child.id === id)!.summary.points)
  }
  await device.openWelcome()
  for (const { code } of children) {
    await enterAs(code)
    await device.tap('tab-profile')
    await device.getByTestId('download-complete').waitFor()
    await device.tap('switch-child')
  }

  await device.network.goOffline()
  for (const [mistakeCount, child] of children.entries()) {
    await enterAs(child.code)
    await expect(device.getByTestId('child-home')).toHaveCSS(
      'direction',
      child === salma ? 'rtl' : 'ltr',
    )
    await device.startLesson('mathematics', FIRST_SKILL_ID)
    for (let count = 0; count < mistakeCount; count++) {
      await device.answerItem('incorrect')
      await device.continueLesson()
    }
    await device.finishLesson()
    await device.tap('close-summary', 'tab-profile', 'switch-child')
  }
  const { data } = await api
    .createClient(parent)
    .POST('/access-codes', { body: { idempotencyKey: randomUUID(), childIds: [salma.id] } })
  const refusal = page.waitForResponse((response) => response.status() === 401)
  await device.network.restore()
  await refusal

  await expect.poll(listPoints).toEqual([100, 0, 80])
  await enterAs(data!.codes[0]!.code)
  await expect.poll(listPoints).toEqual([100, 90, 80])
})
