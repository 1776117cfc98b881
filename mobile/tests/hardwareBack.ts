import { act } from 'expo-router/testing-library'
import { BackHandler } from 'react-native'

import { advanceTime } from './renderApp'

type BackListener = Parameters<typeof BackHandler.addEventListener>[1]

/** Call before rendering. Returns a function that presses Android's back button. */
export function mockHardwareBack(): () => Promise<void> {
  const listeners = new Set<BackListener>()
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, listener) => {
    listeners.add(listener)
    return { remove: () => listeners.delete(listener) }
  })
  return async () => {
    // As on Android, the latest listener runs first, and one that returns true ends the event.
    act(() => void [...listeners].reverse().some((listener) => listener({} as never)))
    await advanceTime()
  }
}
