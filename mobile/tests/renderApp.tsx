import AsyncStorage from '@react-native-async-storage/async-storage'
import { act, renderRouter } from 'expo-router/testing-library'

import { RuntimeContext } from '@/hooks/useRuntime'
import type { DeviceServices } from '@/services/deviceServices'
import { type AppRuntime, createRuntime } from '@/services/runtime'

export interface RenderOptions {
  initialUrl?: string
  /** Runs on an emptied device before the app starts, to sign somebody in. */
  prepare?: (runtime: AppRuntime) => Promise<unknown>
  /** Keeps the stored data, as when the app is started again after being killed. */
  isRestart?: boolean
}

/** Advances the fake timers, and lets every promise that they release settle. */
export async function advanceTime(durationMs = 500): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs))
}

/** Starts the stores and services without any screen, on whatever is stored. */
export async function loadRuntime(services: DeviceServices): Promise<AppRuntime> {
  const runtime = createRuntime(services)
  await runtime.load()
  return runtime
}

/** Starts the real app, with all its routes, on `services`. */
export async function renderApp(
  services: DeviceServices,
  { initialUrl = '/', prepare, isRestart = false }: RenderOptions = {},
): Promise<ReturnType<typeof renderRouter> & { runtime: AppRuntime }> {
  jest.useFakeTimers()
  if (!isRestart) await AsyncStorage.clear()
  if (prepare) await prepare(await loadRuntime(services))
  const runtime = createRuntime(services)
  const result = renderRouter('./app', {
    initialUrl,
    wrapper: ({ children }) => <RuntimeContext value={runtime}>{children}</RuntimeContext>,
  })
  await advanceTime()
  await advanceTime()
  return Object.assign(result, { runtime })
}
