import { fireEvent, screen } from 'expo-router/testing-library'

import { createInMemoryApi } from '../../dev/src/inMemoryApi'
import { SeedApi, type TestAdult } from '../../dev/src/seed/seedApi'
import { createFakeApi, type FakeRoutes } from './fakeApi'
import { createFakeServices, FAKE_API_URL, type FakeServices } from './fakeServices'
import { advanceTime, renderApp } from './renderApp'

export interface AdultSetup {
  api: SeedApi
  services: FakeServices
  adult: TestAdult
  /** Starts the app with the adult signed in. */
  renderSignedIn(initialUrl?: string): ReturnType<typeof renderApp>
}

/** Creates an account on the in-memory API. `routes` answers before that API does. */
export async function setUpAdult(
  routes: FakeRoutes = {},
  role: TestAdult['guardian']['role'] = 'parent',
): Promise<AdultSetup> {
  const inMemoryApi = createInMemoryApi()
  const api = new SeedApi(FAKE_API_URL, inMemoryApi)
  const services = createFakeServices(createFakeApi(routes, inMemoryApi))
  const adult = await api.createAdult(role, { locale: 'en' })
  const renderSignedIn: AdultSetup['renderSignedIn'] = (initialUrl) =>
    renderApp(services, { initialUrl, prepare: ({ adultSession }) => adultSession.start(adult) })
  return { api, services, adult, renderSignedIn }
}

/** Presses each element in turn, and waits for what it starts. */
export async function pressInTurn(...testIds: string[]): Promise<void> {
  for (const testId of testIds) {
    fireEvent.press(screen.getByTestId(testId))
    await advanceTime()
  }
}

/** Types each value into the field with that test id. */
export async function fillFields(values: Record<string, string>): Promise<void> {
  for (const [testId, value] of Object.entries(values))
    fireEvent.changeText(screen.getByTestId(testId), value)
  await advanceTime(0)
}
