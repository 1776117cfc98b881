import AsyncStorage from '@react-native-async-storage/async-storage'

import { type ChildSetup, setUpChild } from '../../tests/childAccount'
import { createErrorResponse } from '../../tests/fakeApi'
import { type AppRuntime, createRuntime } from './runtime'

async function setUpRecording(): Promise<ChildSetup & { runtime: AppRuntime }> {
  await AsyncStorage.clear()
  const setup = await setUpChild()
  setup.routes['GET /catalog/recordings'] = {
    recordings: [{ targetId: 'counting-en-0', url: '/media/a.mp3', byteSize: 1 }],
  }
  const runtime = createRuntime(setup.services)
  await runtime.load()
  await runtime.childSessions.signInWithCode(setup.child.code)
  return { ...setup, runtime }
}

test('a retired activity does not keep the download interrupted', async () => {
  const { routes, runtime } = await setUpRecording()
  routes['GET /catalog/activities/{activityId}'] = createErrorResponse(404, 'not_found')

  await runtime.synchronize()

  expect(runtime.catalogStore.getState().download.status).toBe('complete')
})

test('recordings are downloaded, and an unchanged catalog is not read again', async () => {
  const { services, runtime } = await setUpRecording()
  await runtime.synchronize()
  const readActivity = jest.spyOn(runtime.catalogFiles, 'readActivity')

  await runtime.synchronize()

  expect(await services.files.list('catalog/media')).toEqual(['a.mp3'])
  expect(readActivity).not.toHaveBeenCalled()
})

test('an unreadable catalog directory does not stop the restore of the child', async () => {
  const { services, child } = await setUpRecording()
  services.files.list = () => Promise.reject(new Error('EIO'))
  const { load, childDataStore } = createRuntime(services)

  await load()

  expect(childDataStore.getState().children[child.id]).toBeDefined()
})
