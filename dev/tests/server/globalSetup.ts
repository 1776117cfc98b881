import type { TestProject } from 'vitest/node'

import { startTestBackend } from '../../src/stack/testBackend'

declare module 'vitest' {
  interface ProvidedContext {
    apiUrl: string
  }
}

export default async function setUpBackend(project: TestProject): Promise<() => Promise<void>> {
  const backend = await startTestBackend({ allowedOrigin: 'http://localhost' })
  project.provide('apiUrl', backend.apiUrl)
  return backend.stop
}
