import AsyncStorage from '@react-native-async-storage/async-storage'

import { enqueueGames, setUpChild } from '../../tests/childAccount'
import { createErrorResponse } from '../../tests/fakeApi'
import { loadRuntime } from '../../tests/renderApp'

const REFUSALS = [
  ['the API’s 400', createErrorResponse(400, 'invalid_request')],
  ['the API’s 413', createErrorResponse(413, 'body_too_large')],
  ['a proxy’s 413 page', new Response('<h1>Too large</h1>', { status: 413 })],
] as const

beforeEach(async () => {
  jest.useFakeTimers()
  await AsyncStorage.clear()
})
afterEach(() => jest.useRealTimers())

/** Queues `attemptCount` attempts, and answers with `refusal` whenever `server.isRefused` says so. */
async function setUpQueue(attemptCount: number, refusal: Response = REFUSALS[0][1]) {
  const { child, services, api } = await setUpChild()
  const server = { isRefused: (_ids: string[]): boolean => false, requestCount: 0 }
  const runtime = await loadRuntime({
    ...services,
    async fetch(input, init) {
      const request = (input as Request).clone()
      if (!request.url.endsWith('/attempts/batch')) return services.fetch(input, init)
      server.requestCount++
      const ids = (await request.json()).attempts.map(({ id }: { id: string }) => id)
      return server.isRefused(ids) ? refusal.clone() : services.fetch(input, init)
    },
  })
  await runtime.childSessions.signInWithCode(child.code)
  const getChild = () => runtime.childDataStore.getState().children[child.id]!
  return {
    server,
    getChild,
    attemptIds: await enqueueGames(runtime, child.id, attemptCount),
    enqueueGame: () => enqueueGames(runtime, child.id, 1),
    syncChild: () => runtime.childSync.syncChild(child.id),
    listQueuedIds: () => getChild().queue.map(({ id }) => id),
    listServerIds: async () => (await api.signInChild(child)).progress.recentAttemptIds,
  }
}

test.each(REFUSALS)('attempts behind one that causes %s are uploaded', async (_name, refusal) => {
  const queue = await setUpQueue(10, refusal)
  const [refusedId = '', ...otherIds] = queue.attemptIds
  queue.server.isRefused = (ids) => ids.includes(refusedId)

  await queue.syncChild()
  await jest.advanceTimersByTimeAsync(2_000)

  expect((await queue.listServerIds()).sort()).toEqual(otherIds.sort())
  expect(queue.listQueuedIds()).toEqual([refusedId])
})

test('a queue that is too large for one request drains in one sync', async () => {
  const queue = await setUpQueue(10, REFUSALS[1][1])
  queue.server.isRefused = (ids) => ids.length > 3

  await queue.syncChild()

  expect(await queue.listServerIds()).toHaveLength(10)
})

test('a new attempt does not wait for a refused one', async () => {
  const queue = await setUpQueue(1)
  queue.server.isRefused = (ids) => ids.includes(queue.attemptIds[0]!)
  await queue.syncChild()

  const expectedIds = await queue.enqueueGame()
  await queue.syncChild()

  expect(await queue.listServerIds()).toEqual(expectedIds)
})

test('a refused attempt does not mark the server as unreachable', async () => {
  const queue = await setUpQueue(1)
  queue.server.isRefused = () => true

  await queue.syncChild()

  expect(queue.getChild().syncStatus).toBe('idle')
})

test('while every request is refused, retries back off and nothing is dropped', async () => {
  const queue = await setUpQueue(100)
  queue.server.isRefused = () => true

  await queue.syncChild()
  await jest.advanceTimersByTimeAsync(10 * 60_000)

  // Each of the 7 syncs halves a batch of up to 100 attempts to one, in 8 requests.
  expect(queue.server.requestCount).toBeLessThanOrEqual(7 * 8)
  expect(queue.listQueuedIds()).toEqual(queue.attemptIds)
})

test('a refused attempt is uploaded once it is accepted, even behind one that never is', async () => {
  const queue = await setUpQueue(2)
  const [firstId = '', secondId] = queue.attemptIds
  queue.server.isRefused = () => true
  await queue.syncChild()
  await queue.syncChild()

  queue.server.isRefused = (ids) => ids.includes(firstId)
  await jest.advanceTimersByTimeAsync(60_000)

  expect(await queue.listServerIds()).toEqual([secondId])
})
