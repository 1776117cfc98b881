import type { Device } from '../support/device'
import { expect, playHistory, test } from '../support/fixtures'
import { FIRST_SKILL_ID } from '../support/skills'

async function waitForDownloads(device: Device): Promise<void> {
  await device.tap('tab-profile')
  await device.getByTestId('download-complete').waitFor()
  await device.tap('tab-home')
}

test('acceptance check 7: a lesson finished offline counts at once and reaches the parent later', async ({
  api,
  device,
  createDevice,
}) => {
  const parent = await api.createAdult('parent')
  const child = await api.createChild(parent)
  await device.signInChild(child)
  await waitForDownloads(device)
  await device.network.goOffline()

  await device.startLesson('mathematics', FIRST_SKILL_ID)
  await device.finishLesson()

  await expect(device.getByTestId('points-earned')).toContainText('+100')
  await device.tap('close-summary', 'tab-home')
  await expect(device.getByTestId('points')).toHaveText('100')
  await expect(device.getByTestId('sync-indicator')).toContainText('1')
  expect((await api.signInChild(child)).progress.points).toBe(0)

  await device.network.restore()
  await expect(device.getByTestId('sync-indicator')).toBeHidden()
  const parentDevice = await createDevice()
  await parentDevice.signInAdult(parent)
  await parentDevice.open(`/progress/${child.id}`)
  const title = (await api.getCatalog()).skills.find(({ id }) => id === FIRST_SKILL_ID)!.titles.fr
  await expect(parentDevice.getByText(title).first()).toBeVisible()
  await expect(parentDevice.getByText('100').first()).toBeVisible()
})

test('a lesson resumes on the same item after a cold start without Internet', async ({
  api,
  device,
}) => {
  await device.signInChild(await api.createChild(await api.createAdult('parent')))
  await waitForDownloads(device)
  await device.network.drop()
  await device.startLesson('mathematics', FIRST_SKILL_ID)
  await device.answerItem('correct')
  await device.continueLesson()
  const expected = await device.getCurrentItem()

  await device.open()
  await device.tap('next-activity')

  expect((await device.getCurrentItem()).id).toBe(expected.id)
  await expect(device.getByTestId('lesson-points')).toHaveText('10')
})

test('a 502 during a lesson signs nobody out, and the retry toast sends the lesson', async ({
  api,
  device,
}) => {
  const child = await api.createChild(await api.createAdult('parent'))
  await device.signInChild(child)
  await device.startLesson('mathematics', FIRST_SKILL_ID)
  await device.answerItem('correct')
  await device.network.fail(/^\/(attempts|me)/, 502)
  await device.continueLesson()

  await device.finishLesson()

  await device.tap('toast-retry')
  await device.network.restore()
  await expect
    .poll(async () => (await api.signInChild(child)).progress.points, { timeout: 30_000 })
    .toBe(100)
  await expect(device.getByTestId('lesson-summary')).toBeVisible()
})

for (const year of [2010, 2035]) {
  test(`a device clock set to ${year} loses no work and keeps the streak moving`, async ({
    api,
    device,
    page,
  }) => {
    const child = await api.createChild(await api.createAdult('parent'))
    await playHistory(api, child, { dayCount: 2, endDaysAgo: 1 })
    await device.signInChild(child)
    await waitForDownloads(device)
    await device.network.drop()
    await page.clock.setSystemTime(new Date(`${year}-03-01T10:00:00Z`))
    await device.open()
    await device.startLesson('mathematics', FIRST_SKILL_ID)
    await device.finishLesson()

    await device.network.restore()
    await device.tap('close-summary', 'tab-home')

    await expect(device.getByTestId('streak')).toHaveText('3')
    await expect(device.getByTestId('points')).toHaveText('300')
    await expect
      .poll(async () => (await api.signInChild(child)).progress)
      .toMatchObject({ points: 300, currentStreak: 3 })
  })
}

test('a reinstall restores the progress', async ({ api, device, createDevice }) => {
  const child = await api.createChild(await api.createAdult('parent'))
  await device.signInChild(child)
  await device.startLesson('mathematics', FIRST_SKILL_ID)
  await device.finishLesson()
  await expect.poll(async () => (await api.signInChild(child)).progress.points).toBe(100)

  const freshDevice = await createDevice()
  await freshDevice.signInChild(child)

  await expect(freshDevice.getByTestId('points')).toHaveText('100')
  await expect(freshDevice.getByTestId('streak')).toHaveText('1')
})
