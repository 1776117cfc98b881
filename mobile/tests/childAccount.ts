import type { CatalogManifest } from '@fanous/domain'
import { screen } from 'expo-router/testing-library'

import type { DeviceServices } from '@/services/deviceServices'
import type { AppRuntime } from '@/services/runtime'

import { createInMemoryApi } from '../../dev/src/inMemoryApi'
import {
  type ChildOptions,
  SeedApi,
  type TestAdult,
  type TestChild,
} from '../../dev/src/seed/seedApi'
import { pressInTurn } from './adultAccount'
import { createFakeApi, createJsonResponse, type FakeRoutes } from './fakeApi'
import { createFakeServices, FAKE_API_URL, type FakeServices } from './fakeServices'
import { EXERCISE_FILES, TEST_CATALOG } from './lessonFixtures'
import { renderApp } from './renderApp'

export interface ChildSetup {
  api: SeedApi
  parent: TestAdult
  child: TestChild
  services: FakeServices
  /** Answers before the in-memory API does. A test may add routes at any time. */
  routes: FakeRoutes
  /** Starts the app with the child signed in and their grade downloaded. */
  renderSignedIn(initialUrl?: string): ReturnType<typeof renderApp>
}

/** Creates an English-speaking child in grade 2 on the in-memory API, with the test catalog. */
export async function setUpChild(
  options: ChildOptions = {},
  serviceOverrides: Partial<DeviceServices> = {},
  { catalog, files }: { catalog: CatalogManifest; files: { id: string }[] } = {
    catalog: TEST_CATALOG,
    files: EXERCISE_FILES,
  },
): Promise<ChildSetup> {
  const inMemoryApi = createInMemoryApi(catalog, files)
  const api = new SeedApi(FAKE_API_URL, inMemoryApi)
  const routes: FakeRoutes = {
    'GET /catalog/recordings': { recordings: [] },
    'GET /catalog/quran': createJsonResponse({}),
  }
  const services = createFakeServices(createFakeApi(routes, inMemoryApi), serviceOverrides)
  const parent = await api.createAdult('parent', { locale: 'en' })
  const child = await api.createChild(parent, options)
  const renderSignedIn: ChildSetup['renderSignedIn'] = (initialUrl) =>
    renderApp(services, {
      initialUrl,
      async prepare({ childSessions, storage, synchronize }) {
        await childSessions.signInWithCode(child.code)
        await storage.write(`children/${child.id}/hasSeenIntroduction`, true)
        await synchronize()
      },
    })
  return { api, parent, child, services, routes, renderSignedIn }
}

/** Queues `count` finished games without starting an upload, and returns their ids. */
export async function enqueueGames(
  { childDataStore, clock, device }: AppRuntime,
  childId: string,
  count: number,
): Promise<string[]> {
  const ids = Array.from({ length: count }, () => device.crypto.createUuid())
  for (const id of ids) {
    await childDataStore.getState().enqueueAttempt(childId, {
      id,
      type: 'game',
      activityId: 'skip-test',
      startedAt: clock.getTimestamp(),
      finishedAt: clock.getTimestamp(),
      difficultyServed: 1,
      responses: [],
      answerOutcomes: [],
    })
  }
  return ids
}

/** Answers `count` choice items of the test catalog, and moves past each one's feedback. */
export async function answerItems(
  count: number,
  outcome: 'correct' | 'incorrect' = 'correct',
): Promise<void> {
  for (let index = 0; index < count; index++) {
    await pressInTurn(
      outcome === 'correct' ? 'option-0' : 'option-1',
      'check-answer',
      'continue-lesson',
    )
  }
}

export function getCurrentItemId(): string {
  return screen.getByTestId(/^item-/).props.testID.slice('item-'.length)
}
