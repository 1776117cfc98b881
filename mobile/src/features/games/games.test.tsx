import { fireEvent, screen } from 'expo-router/testing-library'

import { moveAppToBackground, setUpActivities } from '../../../tests/activityFixtures'
import { pressInTurn } from '../../../tests/adultAccount'
import { advanceTime } from '../../../tests/renderApp'

/** In the test catalog, the answer to every question is "one". */
async function chooseOption(label: 'one' | 'two'): Promise<void> {
  fireEvent.press(
    screen.getByRole(screen.queryByTestId('lives') ? 'button' : 'radio', { name: label }),
  )
  await advanceTime(700)
  await advanceTime(1_500)
}

async function startGame(gameId: string) {
  const setup = await setUpActivities()
  await setup.renderSignedIn(`/games/${gameId}`)
  await pressInTurn('start-game')
  return setup
}

test('the sprint ends after 60 seconds, with its points and a personal best', async () => {
  await startGame('game-sprint')
  await chooseOption('one')
  await chooseOption('two')
  await chooseOption('one')

  await advanceTime(50_000)
  expect(screen.queryByTestId('game-summary')).toBeNull()
  await advanceTime(4_000)
  await advanceTime()

  expect(screen.getByText('New personal best!')).toBeOnTheScreen()
  expect(screen.getByTestId('points-earned')).toHaveTextContent(/\+40/)
})

test('only a correct answer advances the sprint track', async () => {
  await startGame('game-sprint')
  const getDistance = () => screen.getByTestId('sprint-distance', { includeHiddenElements: true })

  await chooseOption('two')
  expect(getDistance()).toHaveStyle({ width: '0%' })
  await chooseOption('one')
  expect(getDistance()).toHaveStyle({ width: '5%' })
})

test('an untouched sprint earns nothing', async () => {
  await startGame('game-sprint')

  await advanceTime(61_000)

  expect(screen.getByTestId('game-setup')).toBeOnTheScreen()
})

test('the clock stops while the app is in the background, until the child resumes', async () => {
  await startGame('game-sprint')
  await advanceTime(10_000)

  moveAppToBackground()
  await advanceTime(120_000)
  await pressInTurn('resume-game')

  expect(screen.getByTestId('game-clock')).toHaveTextContent('0:50')
})

test('the relaxed sprint has no clock', async () => {
  const { renderSignedIn } = await setUpActivities()
  await renderSignedIn('/games/game-sprint')
  await pressInTurn('relaxed-mode', 'start-game')

  await advanceTime(90_000)

  expect(screen.getByTestId('game-session')).toBeOnTheScreen()
  expect(screen.queryByTestId('game-clock')).toBeNull()
})

test('three wrong catches end the game', async () => {
  await startGame('game-catch')

  await chooseOption('two')
  await chooseOption('two')
  expect(screen.getByLabelText('Hearts: 1')).toBeOnTheScreen()
  await chooseOption('two')
  await advanceTime()

  expect(screen.getByTestId('correct-count')).toHaveTextContent(/0\/3/)
})

test('a game without enough fitting questions says what to do', async () => {
  const { renderSignedIn } = await setUpActivities()

  await renderSignedIn('/games/game-pairs')

  expect(screen.getByText('Do a few lessons to unlock more.')).toBeOnTheScreen()
})
