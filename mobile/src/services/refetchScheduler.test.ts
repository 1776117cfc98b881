import { createRefetchScheduler } from './refetchScheduler'

const RESPONSE_DELAY_MS = 5000

async function startSlowRefetch() {
  jest.useFakeTimers()
  const refetch = jest.fn(() => new Promise((resolve) => setTimeout(resolve, RESPONSE_DELAY_MS)))
  const scheduler = createRefetchScheduler(refetch)
  for (let count = 0; count < 38; count++) scheduler.schedule()
  await jest.advanceTimersByTimeAsync(1000)
  return { refetch, scheduler }
}

test('a burst of changes shares one refetch', async () => {
  const { refetch } = await startSlowRefetch()
  await jest.runAllTimersAsync()
  expect(refetch).toHaveBeenCalledTimes(1)
})

test('a change during a slow refetch is fetched after it', async () => {
  const { refetch, scheduler } = await startSlowRefetch()
  scheduler.schedule()
  await jest.advanceTimersByTimeAsync(1000)
  expect(refetch).toHaveBeenCalledTimes(1)
  await jest.runAllTimersAsync()
  expect(refetch).toHaveBeenCalledTimes(2)
})

test('nothing is fetched after the scheduler stops', async () => {
  const { refetch, scheduler } = await startSlowRefetch()
  scheduler.schedule()
  scheduler.stop()
  await jest.runAllTimersAsync()
  expect(refetch).toHaveBeenCalledTimes(1)
})
