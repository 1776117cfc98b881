import { screen } from 'expo-router/testing-library'

import { moveAppToBackground, setUpActivities } from '../../../tests/activityFixtures'
import { pressInTurn } from '../../../tests/adultAccount'
import { advanceTime } from '../../../tests/renderApp'

async function startBreathing() {
  const { renderSignedIn, services, child } = await setUpActivities()
  const { runtime } = await renderSignedIn('/calm')
  await pressInTurn('start-breathing')
  return {
    player: services.players.at(-1),
    getProgress: () => runtime.childDataStore.getState().children[child.id]?.progress,
  }
}

test('the instruction follows the pattern while the sound loops', async () => {
  const { player } = await startBreathing()
  expect(screen.getByText('Breathe in')).toBeOnTheScreen()

  await advanceTime(4_000)

  expect(screen.getByText('Breathe out')).toBeOnTheScreen()
  expect(player?.play).toHaveBeenCalledWith(expect.anything(), { isLooping: true })
})

test('a finished session counts for the streak and earns no points', async () => {
  const { player, getProgress } = await startBreathing()

  await advanceTime(64_000)
  await advanceTime()

  expect(getProgress()).toMatchObject({ currentStreak: 1, points: 0 })
  expect(player?.release).toHaveBeenCalled()
})

test('leaving the app pauses the session and silences it', async () => {
  const { player, getProgress } = await startBreathing()

  moveAppToBackground()
  await advanceTime(90_000)

  expect(screen.getByText('Paused')).toBeOnTheScreen()
  expect(player?.release).toHaveBeenCalled()
  expect(getProgress()?.currentStreak).toBe(0)
})
