import { screen } from 'expo-router/testing-library'

import { setUpActivities } from '../../../tests/activityFixtures'
import { pressInTurn } from '../../../tests/adultAccount'

/** Opens the drawing editor, which throws on every render because it cannot create an id. */
async function openCrashingScreen(): Promise<void> {
  const { renderSignedIn, services } = await setUpActivities()
  await renderSignedIn('/coloring')
  jest.spyOn(console, 'error').mockImplementation(() => undefined)
  jest.spyOn(services.crypto, 'createUuid').mockImplementation(() => {
    throw new Error('Injected failure')
  })
  await pressInTurn('coloring-halves')
}

afterEach(() => jest.mocked(console.error).mockRestore())

test('a screen that throws while rendering is replaced by a message', async () => {
  await openCrashingScreen()

  expect(screen.getByText('This page ran into a problem')).toBeOnTheScreen()
})

test('retrying leaves a screen that always throws for the home screen', async () => {
  await openCrashingScreen()

  await pressInTurn('retry')

  expect(screen.getByTestId('child-home')).toBeOnTheScreen()
})
