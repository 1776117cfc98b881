import type { Schemas } from '@fanous/api-client'
import { act, screen } from 'expo-router/testing-library'

import type { SoundStatus } from '@/services/deviceServices'

import { setUpActivities } from '../../../tests/activityFixtures'
import { pressInTurn } from '../../../tests/adultAccount'
import { advanceTime } from '../../../tests/renderApp'

const HAFS_RECITATION: Schemas['Recitation'] = {
  reading: 'hafs',
  surah: 103,
  reciter: '',
  segments: [1, 2, 3].map((verse) => ({
    firstVerse: verse,
    lastVerse: verse,
    url: '/media/103.mp3',
    byteSize: 1,
    startMs: (verse - 1) * 1000,
    endMs: verse * 1000,
  })),
}
const WARSH_TEXT: Schemas['QuranText'] = {
  reading: 'warsh',
  credit: 'The Warsh source',
  surahs: [
    {
      number: 103,
      name: '',
      basmala: 'Warsh basmala',
      verses: ['Warsh one', 'Warsh two', 'Warsh three'],
    },
  ],
}

async function openSurah(quran: Partial<Schemas['Quran']> = {}) {
  const { renderSignedIn, routes, services, child } = await setUpActivities({ quranEnabled: true })
  routes['GET /catalog/quran'] = {
    defaultReading: 'hafs',
    texts: [],
    recitations: [HAFS_RECITATION],
    ...quran,
  }
  const { runtime } = await renderSignedIn('/quran/103')
  const getPlayer = () => services.players.at(-1)
  async function report(...statuses: (number | SoundStatus)[]): Promise<void> {
    for (const status of statuses) {
      act(() =>
        getPlayer()?.report(
          typeof status === 'number' ? { state: 'playing', positionMs: status } : status,
        ),
      )
      await advanceTime(100)
    }
  }
  return {
    services,
    getPlayer,
    report,
    getProgress: () => runtime.childDataStore.getState().children[child.id]?.progress,
  }
}

test('the routes are closed to a child for whom the Quran is not enabled', async () => {
  const { renderSignedIn } = await setUpActivities()

  const app = await renderSignedIn('/quran/103')

  expect(app.getPathname()).not.toContain('quran')
})

test('listening to the end logs the reading without points or synthetic speech', async () => {
  const { report, getProgress, services } = await openSurah()
  await pressInTurn('play-recitation')

  await report(100, 1_050)
  expect(screen.getByTestId('verse-2')).toBeChecked()
  await report(2_050, { state: 'finished' })

  expect(getProgress()).toMatchObject({ currentStreak: 1, points: 0 })
  expect(services.utterances.filter(({ text }) => text.includes('Hafs'))).toEqual([])
})

test('a late position report does not skip the verse that was just tapped', async () => {
  const { report } = await openSurah()
  await pressInTurn('verse-3')
  await report(2_500)

  await pressInTurn('verse-1')
  await report(2_600, 100)

  expect(screen.getByTestId('verse-1')).toBeChecked()
})

test('a repeated verse starts again at its end', async () => {
  const { report, getPlayer } = await openSurah()
  await pressInTurn('repeat-verse', 'verse-2')

  await report(1_100, 2_020)

  expect(screen.getByTestId('verse-2')).toBeChecked()
  expect(getPlayer()?.play).toHaveBeenNthCalledWith(2, expect.any(String), { startMs: 1000 })
})

test('a pause resumes where it stopped', async () => {
  const { report, getPlayer } = await openSurah()
  await pressInTurn('play-recitation')
  await report(400)

  await pressInTurn('play-recitation', 'play-recitation')

  expect(getPlayer()?.resume).toHaveBeenCalled()
  expect(getPlayer()?.play).toHaveBeenCalledTimes(1)
})

test('a recording that fails leaves the text, and says so', async () => {
  const { report } = await openSurah()
  await pressInTurn('play-recitation')

  await report({ state: 'failed' })
  await pressInTurn('next-verse')

  expect(screen.getByTestId('playback-failed')).toBeOnTheScreen()
  expect(screen.getByTestId('verse-2')).toBeChecked()
})

test('an imported Warsh text is the default, and never gets a Hafs recording', async () => {
  await openSurah({ defaultReading: 'warsh', texts: [WARSH_TEXT] })

  expect(screen.getByText('Warsh reading')).toBeOnTheScreen()
  expect(screen.getByText(/Warsh one/)).toBeOnTheScreen()
  expect(screen.queryByTestId('play-recitation')).toBeNull()
})
