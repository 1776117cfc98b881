import { createTone, importRecitation, openActivity } from '../support/activities'
import type { Device } from '../support/device'
import { expect, test } from '../support/fixtures'

const CHILD = { quranEnabled: true, contentLanguage: 'en' } as const
const VERSE_MS = 1_500

/** Returns a function that reads every verse that has been highlighted since this call, in order. */
async function recordHighlights(device: Device): Promise<() => Promise<string[]>> {
  await device.getByTestId('verse-1').waitFor()
  await device.page.evaluate(`{
    window.highlights = []
    new MutationObserver((mutations) => {
      for (const { target } of mutations) {
        if (target.matches('[data-testid^="verse-"][aria-checked="true"]')) window.highlights.push(target.dataset.testid)
      }
    }).observe(document.body, { subtree: true, attributeFilter: ['aria-checked'] })
  }`)
  return () => device.page.evaluate('window.highlights')
}

test('the highlight follows an imported recording of a whole surah', async ({
  api,
  device,
  queryDatabase,
}) => {
  const timings = [0, 1, 2, 3, 4].map((ayah) => ({
    ayah,
    start_time: ayah * VERSE_MS,
    end_time: (ayah + 1) * VERSE_MS,
  }))
  await importRecitation('surah', {
    '112.wav': createTone(330, 5 * VERSE_MS),
    '112.json': JSON.stringify(timings),
  })
  const child = await openActivity(api, device, 'open-quran', CHILD)
  await device.tap('surah-112')
  const readHighlights = await recordHighlights(device)

  await device.tap('play-recitation')

  await expect(device.getByTestId('surah-finished')).toBeVisible()
  expect(await readHighlights()).toEqual(['verse-1', 'verse-2', 'verse-3', 'verse-4', 'verse-0'])
  await expect
    .poll(() => queryDatabase('SELECT activity_id FROM attempts WHERE child_id = $1', [child.id]))
    .toEqual([{ activity_id: 'quran-112' }])
})

test('a recording of one file per verse starts at the tapped verse, also offline', async ({
  api,
  device,
}) => {
  const verseFiles = [1, 2, 3, 4, 5].map((verse) => [
    `11300${verse}.wav`,
    createTone(200 + verse * 40, VERSE_MS),
  ])
  await importRecitation('verse', Object.fromEntries(verseFiles))
  await openActivity(api, device, 'open-quran', CHILD)
  let downloadCount = 0
  device.page.on(
    'requestfinished',
    (request) => (downloadCount += Number(request.url().includes('/media/'))),
  )
  await device.tap('surah-113')
  await expect.poll(() => downloadCount).toBeGreaterThanOrEqual(5)
  await device.network.drop()
  const readHighlights = await recordHighlights(device)

  await device.tap('verse-4')

  await expect(device.getByTestId('surah-finished')).toBeVisible()
  expect(await readHighlights()).toEqual(['verse-4', 'verse-5', 'verse-0'])
})

test('without a recording, the child steps through the verses', async ({ api, device }) => {
  await openActivity(api, device, 'open-quran', CHILD)
  await device.tap('surah-103')
  await expect(device.getByTestId('no-recitation')).toBeVisible()

  await device.tap('next-verse', 'next-verse', 'next-verse')
  await expect(device.getByTestId('verse-3')).toBeChecked()
  await device.tap('next-verse')

  await expect(device.getByTestId('surah-finished')).toBeVisible()
})
