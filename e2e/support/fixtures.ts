import { playHistory, runQuery, SeedApi } from '@fanous/dev'
import type { Language } from '@fanous/domain'
import { test as baseTest, expect, type BrowserContext, type Page } from '@playwright/test'

import { Device } from './device'
import { getTestEnvironment } from './environment'

export interface TestOptions {
  /** The language that a device chooses on Welcome. Set it with `test.use({ language })`. */
  language: Language
}

interface TestFixtures {
  /** The phone that shows `page`. */
  device: Device
  /** Returns another phone with empty storage. */
  createDevice: () => Promise<Device>
  /** Runs SQL on the run's database, for a state that the API cannot reach. */
  queryDatabase: (statement: string, parameters?: unknown[]) => Promise<Record<string, unknown>[]>
  /** Uncaught exceptions of every device. Any of them fails the test. */
  pageErrors: Error[]
}

function collectErrors(page: Page, pageErrors: Error[]): Page {
  return page.on('pageerror', (error) => pageErrors.push(error))
}

export const test = baseTest.extend<TestOptions & TestFixtures, { api: SeedApi }>({
  language: ['fr', { option: true }],

  api: [({}, provide) => provide(new SeedApi(getTestEnvironment().apiUrl)), { scope: 'worker' }],

  pageErrors: async ({}, provide) => {
    const pageErrors: Error[] = []
    await provide(pageErrors)
    expect(
      pageErrors.map(({ message }) => message),
      'uncaught exceptions',
    ).toEqual([])
  },

  device: async ({ page, api, language, pageErrors }, provide) => {
    await provide(await Device.create(collectErrors(page, pageErrors), api, language))
  },

  createDevice: async ({ browser, api, language, pageErrors }, provide) => {
    const contexts: BrowserContext[] = []
    await provide(async () => {
      const context = await browser.newContext()
      contexts.push(context)
      return Device.create(collectErrors(await context.newPage(), pageErrors), api, language)
    })
    await Promise.all(contexts.map((context) => context.close()))
  },

  queryDatabase: ({}, provide) =>
    provide((statement, parameters) =>
      runQuery(getTestEnvironment().databaseUrl, statement, parameters),
    ),
})

export { expect, playHistory }
