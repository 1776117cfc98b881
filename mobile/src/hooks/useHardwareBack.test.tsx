import { screen } from 'expo-router/testing-library'

import { setUpActivities } from '../../tests/activityFixtures'
import { pressInTurn } from '../../tests/adultAccount'
import { mockHardwareBack } from '../../tests/hardwareBack'

test.each([
  { path: '/games/game-sprint', presses: ['start-game'], expected: 'game-paused' },
  { path: '/games/game-sprint', presses: ['start-game', 'pause'], expected: 'game-setup' },
  { path: '/calm', presses: ['start-breathing'], expected: 'calm-corner' },
])('the back button after $presses shows $expected', async ({ path, presses, expected }) => {
  const pressBack = mockHardwareBack()
  await (await setUpActivities()).renderSignedIn(path)
  await pressInTurn(...presses)

  await pressBack()

  expect(screen.getByTestId(expected)).toBeOnTheScreen()
})
