import { OPERATOR } from '@fanous/dev'

import {
  createTone,
  finishQuiz,
  installPendingVoices,
  openActivity,
  turnToStoryEnd,
} from '../support/activities'
import { getTestEnvironment } from '../support/environment'
import { expect, test } from '../support/fixtures'

const CHILD = { grade: 1, contentLanguage: 'en' } as const

test('a story is read offline to the end of its quiz, and reaches the server afterwards', async ({
  api,
  device,
  queryDatabase,
}) => {
  const child = await openActivity(api, device, 'open-stories', CHILD)
  await device.getByTestId('story-three-oranges').locator('img').waitFor()
  await device.network.drop()

  await device.tap('story-three-oranges')
  await turnToStoryEnd(device)
  await device.tap('start-quiz')
  await finishQuiz(device, 3)

  await expect(device.getByTestId('points-earned')).toContainText('+15')
  await device.tap('close-summary')
  await expect(device.getByTestId('story-three-oranges').getByTestId('story-read')).toBeVisible()
  await device.network.restore()
  await device.open()
  await expect
    .poll(() =>
      queryDatabase('SELECT activity_id, outcomes FROM attempts WHERE child_id = $1', [child.id]),
    )
    .toEqual([{ activity_id: 'story-three-oranges.en', outcomes: '111' }])
})

test('a swipe turns the page, and a change of language keeps it', async ({ api, device }) => {
  await openActivity(api, device, 'open-stories', CHILD)
  await device.tap('story-three-oranges')
  const pageText = device.getByTestId('page-text')
  await expect(pageText).toContainText('It was hot')

  await device.page.mouse.move(320, 200)
  await device.page.mouse.down()
  await device.page.mouse.move(80, 200, { steps: 8 })
  await device.page.mouse.up()
  await expect(pageText).toContainText('Atlas bought')

  await device.tap('story-language-fr')
  await expect(pageText).toContainText('Atlas achète')
  await device.tap('story-language-ar')
  await expect(pageText).toHaveCSS('direction', 'rtl')
})

test('the highlight follows the voice, and a tapped word is spoken alone', async ({
  api,
  device,
}) => {
  await installPendingVoices(device)
  await openActivity(api, device, 'open-stories', CHILD)
  await device.tap('story-three-oranges')
  await expect(device.getByTestId('highlighted-word')).toHaveText('was')

  await device.getByTestId('page-text').getByText('thirsty.').click()

  await expect(device.getByTestId('highlighted-word')).toHaveText('thirsty.')
  expect(await device.page.evaluate('window.spokenTexts.at(-1)')).toBe('thirsty')
})

test('the clip plays at the end of its story', async ({ api, device }) => {
  await openActivity(api, device, 'open-stories', CHILD)
  await device.tap('story-first-lantern')
  await turnToStoryEnd(device)

  await device.tap('replay-clip')

  const video = device.getByTestId('story-clip').locator('video')
  await expect
    .poll(() => video.evaluate(({ currentTime }: HTMLVideoElement) => currentTime))
    .toBeGreaterThan(0.5)
})

test('an uploaded page recording is downloaded, and replaces the voice offline', async ({
  api,
  device,
}) => {
  const body = new FormData()
  body.set('targetId', 'story-runaway-kite.en/1')
  body.set('file', new Blob([new Uint8Array(createTone(440, 3_000))]), 'page.wav')
  const upload = await fetch(`${getTestEnvironment().apiUrl}/catalog/recordings`, {
    method: 'POST',
    headers: { Authorization: `Bearer ${OPERATOR.token}` },
    body,
  })
  const { url } = await upload.json()
  await installPendingVoices(device)
  await device.page.addInitScript(`addEventListener('DOMContentLoaded', () => {
    const { play } = HTMLAudioElement.prototype
    HTMLAudioElement.prototype.play = function () {
      this.addEventListener('ended', () => (window.finishedSource = this.src))
      return play.call(this)
    }
  })`)
  const download = device.page.waitForResponse((response) => response.url().endsWith(url), {
    timeout: 150_000,
  })
  await openActivity(api, device, 'open-stories', CHILD)
  await (await download).finished()
  await device.network.drop()

  await device.tap('story-runaway-kite')

  await expect.poll(() => device.page.evaluate('window.finishedSource')).toMatch(/^blob:/)
  expect(await device.page.evaluate('window.spokenTexts.join()')).not.toContain('Essaouira')
})
