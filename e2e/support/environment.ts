/** Addresses that `globalSetup.ts` passes to Playwright's worker processes. */
export interface TestEnvironment {
  previewUrl: string
  apiUrl: string
  databaseUrl: string
  inboxUrl: string
  mediaDirectory: string
}

export function setTestEnvironment(environment: TestEnvironment): void {
  process.env.FANOUS_TEST_ENVIRONMENT = JSON.stringify(environment)
}

export function getTestEnvironment(): TestEnvironment {
  const serialized = process.env.FANOUS_TEST_ENVIRONMENT
  if (!serialized) throw new Error('FANOUS_TEST_ENVIRONMENT is unset: globalSetup.ts has not run')
  return JSON.parse(serialized) as TestEnvironment
}
