import AsyncStorage from '@react-native-async-storage/async-storage'
import { screen } from 'expo-router/testing-library'

import { pressInTurn } from '../../tests/adultAccount'
import { answerItems, type ChildSetup, setUpChild } from '../../tests/childAccount'
import { createErrorResponse } from '../../tests/fakeApi'
import { advanceTime, renderApp } from '../../tests/renderApp'

async function queueLessonsOffline(lessonCount: number): Promise<ChildSetup> {
  const setup = await setUpChild()
  await setup.renderSignedIn('/lesson/counting')
  setup.services.setConnected(false)
  await pressInTurn('start-lesson')
  for (let count = 0; count < lessonCount; count++) {
    await answerItems(8)
    await pressInTurn('play-again')
  }
  screen.unmount()
  return setup
}

async function listQueueKeys(): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.includes('/queue/'))
}

test('a corrupt queued attempt is reported and the others still count', async () => {
  const { services } = await queueLessonsOffline(2)
  const [firstKey = ''] = await listQueueKeys()
  await AsyncStorage.setItem(firstKey, '{"id":')

  await renderApp(services, { isRestart: true })

  expect(screen.getByTestId('toast')).toHaveTextContent(/could not be read/)
  expect(screen.getByTestId('points')).toHaveTextContent('100')
})

test('on a full disk a lesson says so and still reaches the server', async () => {
  const { api, child, renderSignedIn } = await setUpChild()
  await renderSignedIn('/lesson/counting')
  const setItem = jest.mocked(AsyncStorage.setItem)
  const storeItem = setItem.getMockImplementation()
  setItem.mockRejectedValue(new Error('database or disk is full'))

  await pressInTurn('start-lesson')
  await answerItems(8)
  setItem.mockImplementation(storeItem)

  expect(screen.getByTestId('toast')).toHaveTextContent(/phone is full/)
  expect((await api.signInChild(child)).progress.points).toBe(100)
})

test('on a full disk the introduction still leads to Home', async () => {
  const { services, child } = await setUpChild()
  await renderApp(services, {
    prepare: ({ childSessions }) => childSessions.signInWithCode(child.code),
  })
  const setItem = jest.mocked(AsyncStorage.setItem)
  const storeItem = setItem.getMockImplementation()
  setItem.mockRejectedValue(new Error('database or disk is full'))

  await pressInTurn('skip-introduction')
  await advanceTime()
  setItem.mockImplementation(storeItem)

  expect(screen.getByTestId('next-activity')).toBeOnTheScreen()
})

test('a full disk during the download is shown, and lessons still play online', async () => {
  const { services, renderSignedIn } = await setUpChild()
  services.files.write = () => Promise.reject(new Error('ENOSPC'))

  await renderSignedIn()

  expect(screen.getByTestId('sync-indicator')).toHaveTextContent(/Phone is full/)
  await pressInTurn('next-activity', 'start-lesson')
  expect(screen.getByTestId('lesson-player')).toBeOnTheScreen()
})

test('a half-finished download is not stored, and is completed later', async () => {
  const { services, routes, renderSignedIn } = await setUpChild()
  routes['GET /catalog/activities/{activityId}'] = new Response('{"items":[', {
    headers: { 'Content-Type': 'application/json' },
  })
  await renderSignedIn('/profile')
  expect(screen.getByTestId('download-interrupted')).toBeOnTheScreen()
  expect(await services.files.list('catalog/activities')).toEqual([])

  delete routes['GET /catalog/activities/{activityId}']
  await pressInTurn('download-interrupted')

  expect(screen.getByTestId('download-complete')).toBeOnTheScreen()
})

test('a damaged lesson file is downloaded again', async () => {
  const { services, renderSignedIn } = await setUpChild()
  await renderSignedIn()
  services.storedFiles.set('catalog/activities/counting.en.a1.json', '{"items":[')

  await pressInTurn('next-activity')

  expect(screen.getByTestId('start-lesson')).toBeOnTheScreen()
})

test('the queue is retried on a timer when the network is up but the server is not', async () => {
  const { api, child, services, routes } = await queueLessonsOffline(1)
  services.setConnected(true)
  routes['POST /attempts/batch'] = createErrorResponse(503, 'unavailable')
  await renderApp(services, { isRestart: true, initialUrl: '/badges' })

  delete routes['POST /attempts/batch']
  await advanceTime(6_000)

  expect((await api.signInChild(child)).progress.points).toBe(100)
  expect(await listQueueKeys()).toEqual([])
})

test.each([
  ['session_expired', 1],
  ['profile_deleted', 0],
] as const)(
  'after %s the child is signed out with %i queued attempts and drawings left',
  async (code, expectedCount) => {
    const { child, services, routes } = await queueLessonsOffline(1)
    await services.files.write(`children/${child.id}/drawings/first.png`, 'image')
    services.setConnected(true)
    routes['POST /attempts/batch'] = createErrorResponse(401, code)

    await renderApp(services, { isRestart: true })

    expect(screen.getByTestId('welcome')).toBeOnTheScreen()
    expect(await listQueueKeys()).toHaveLength(expectedCount)
    expect(await services.files.list(`children/${child.id}/drawings`)).toHaveLength(expectedCount)
  },
)
