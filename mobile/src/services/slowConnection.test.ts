import AsyncStorage from '@react-native-async-storage/async-storage'

import { type ChildSetup, enqueueGames, setUpChild } from '../../tests/childAccount'
import { type AppRuntime, createRuntime } from './runtime'

beforeEach(() => AsyncStorage.clear())
afterEach(() => jest.useRealTimers())

/** Returns a runtime whose requests stall until they time out whenever `isStalled` says so. */
async function createSlowRuntime(
  { services }: ChildSetup,
  isStalled: (request: Request) => Promise<boolean>,
): Promise<AppRuntime> {
  jest.useFakeTimers()
  const runtime = createRuntime({
    ...services,
    async fetch(input, init) {
      if (!(await isStalled((input as Request).clone()))) return services.fetch(input, init)
      return new Promise((_resolve, reject) => init?.signal?.addEventListener('abort', reject))
    },
  })
  await runtime.load()
  return runtime
}

test('a sign-in that finishes late leaves the child who is playing active', async () => {
  const setup = await setUpChild()
  const sibling = await setup.api.createChild(setup.parent)
  let isStalled = false
  const { childSessions, sessionStore } = await createSlowRuntime(setup, async () => isStalled)
  for (const { code } of [setup.child, sibling]) {
    await childSessions.signInWithCode(code)
    await childSessions.switchOut()
  }

  isStalled = true
  const signIn = childSessions.signInWithCode(setup.child.code)
  await childSessions.switchTo(sibling.id)
  await jest.advanceTimersByTimeAsync(16_000)
  await signIn

  expect(sessionStore.getState().active).toEqual({ type: 'child', childId: sibling.id })
})

test('the queue drains on a connection that times out on more than two attempts', async () => {
  const setup = await setUpChild()
  const childId = setup.child.id
  const runtime = await createSlowRuntime(
    setup,
    async (request) =>
      request.url.endsWith('/attempts/batch') && (await request.json()).attempts.length > 2,
  )
  await runtime.childSessions.signInWithCode(setup.child.code)
  await enqueueGames(runtime, childId, 8)

  void runtime.childSync.syncChild(childId)
  await jest.advanceTimersByTimeAsync(60_000)

  expect(runtime.childDataStore.getState().children[childId]?.queue).toEqual([])
})
