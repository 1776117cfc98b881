import AsyncStorage from '@react-native-async-storage/async-storage'

import { getErrorMessage, systemMessages } from '@/i18n/systemMessages'

import { enqueueGames, setUpChild } from '../../tests/childAccount'
import { loadRuntime } from '../../tests/renderApp'
import type { AppRuntime } from './runtime'

const TRUNCATED_JSON = '{"id":'
const NO_SPACE_ERROR = new Error('write failed: ENOSPC (No space left on device)')
const PENDING_CODE = { childId: 'child', code: 'K7MP3XQ9', issuedAt: 1 }
const setItem = jest.mocked(AsyncStorage.setItem)
const storeItem = setItem.getMockImplementation()

const fillDisk = (): void => void setItem.mockRejectedValue(new Error('database or disk is full'))
const freeDisk = (): void => void setItem.mockImplementation(storeItem)
const getToastMessage = ({ toastStore }: AppRuntime): unknown =>
  toastStore.getState().toast?.message

beforeEach(async () => {
  jest.useFakeTimers()
  freeDisk()
  await AsyncStorage.clear()
})
afterEach(() => jest.useRealTimers())

/** A phone with a parent who has an unconfirmed code, and their child with one queued attempt. */
async function setUpPhone() {
  const setup = await setUpChild()
  const { services, parent, child, routes } = setup
  routes['GET /catalog/recordings'] = {
    recordings: [{ targetId: 'counting-en-0', url: '/media/a.mp3', byteSize: 1 }],
  }
  const runtime = await loadRuntime(services)
  await runtime.adultSession.start(parent)
  await runtime.pendingCodeStore.getState().addCodes([PENDING_CODE])
  await runtime.childSessions.signInWithCode(child.code)
  const attemptIds = await enqueueGames(runtime, child.id, 1)
  const listQueuedIds = ({ childDataStore }: AppRuntime): string[] | undefined =>
    childDataStore.getState().children[child.id]?.queue.map(({ id }) => id)
  return { ...setup, runtime, attemptIds, listQueuedIds }
}

describe('a full disk', () => {
  test('an attempt that could not be stored is stored with the next write', async () => {
    const { runtime, services, child, attemptIds, listQueuedIds } = await setUpPhone()
    fillDisk()
    const unstoredIds = await enqueueGames(runtime, child.id, 1)

    freeDisk()
    await runtime.childSessions.switchOut()

    expect(listQueuedIds(await loadRuntime(services))).toEqual([...attemptIds, ...unstoredIds])
  })

  test('an erased child’s unstored attempt is not stored later', async () => {
    const { runtime, child } = await setUpPhone()
    fillDisk()
    await enqueueGames(runtime, child.id, 1)
    await runtime.childSessions.erase(child.id)

    freeDisk()
    await runtime.storage.flush()

    expect(await runtime.storage.listKeys('children/')).toEqual([])
  })

  test('five wrong PINs still lock the portal', async () => {
    const { adultSession } = (await setUpPhone()).runtime
    await adultSession.setPin('1234')
    fillDisk()

    for (let count = 0; count < 5; count++) await adultSession.unlock('0000')

    expect(await adultSession.unlock('1234')).toMatchObject({ outcome: 'locked' })
  })

  test('a token that cannot be stored is reported, and works until the app is closed', async () => {
    const { runtime, services, child, listQueuedIds } = await setUpPhone()
    services.secureStorage.setItem = () => Promise.reject(NO_SPACE_ERROR)

    await runtime.childSessions.signInWithCode(child.code)
    await runtime.childSync.syncAll()

    expect(getToastMessage(runtime)).toBe(systemMessages.storageFull)
    expect(listQueuedIds(runtime)).toEqual([])
  })

  test.each(['catalog/index.json', 'catalog/activities/', 'catalog/media/'])(
    'a failed write to %s sets the download status',
    async (failingPath) => {
      const { runtime, services } = await setUpPhone()
      const { write } = services.files
      services.files.write = (path, content) =>
        path.startsWith(failingPath) ? Promise.reject(NO_SPACE_ERROR) : write(path, content)
      services.files.download = (url, path) => services.files.write(path, url)

      await runtime.synchronize()

      expect(runtime.catalogStore.getState().download.status).toBe('storage_full')
    },
  )

  test('an export that cannot be written names the cause', () => {
    expect(getErrorMessage(NO_SPACE_ERROR)).toBe(systemMessages.storageFull)
  })

  test('a dashboard that cannot be cached is reported once', async () => {
    const { runtime, services } = await setUpPhone()
    services.files.write = () => Promise.reject(NO_SPACE_ERROR)
    const onToast = jest.fn()
    runtime.toastStore.subscribe(({ toast }) => onToast(toast?.message))

    for (const value of [1, 2]) {
      runtime.queryClient.setQueryData(['children'], value)
      await jest.advanceTimersByTimeAsync(5_000)
    }

    expect(onToast.mock.calls).toEqual([[systemMessages.storageFull]])
  })
})

describe('a corrupt value', () => {
  test.each(['settings', 'sessions', 'clock', 'children/<id>/lessons', 'children/<id>/reports'])(
    '%s is reported and set aside, and the queue is still uploaded',
    async (keyPattern) => {
      const { api, services, child, attemptIds } = await setUpPhone()
      const key = `fanous/v1/${keyPattern.replace('<id>', child.id)}`
      await AsyncStorage.setItem(key, TRUNCATED_JSON)

      const runtime = await loadRuntime(services)
      await runtime.childSync.syncAll()

      expect(getToastMessage(runtime)).toBe(systemMessages.storedValueCorrupt)
      expect(await AsyncStorage.getItem(`${key}.corrupt`)).toBe(TRUNCATED_JSON)
      expect((await api.signInChild(child)).progress.recentAttemptIds).toEqual(attemptIds)
    },
  )

  test('a child’s snapshot is reported, and the queue returns with the next sign-in', async () => {
    const { services, child, attemptIds, listQueuedIds } = await setUpPhone()
    await AsyncStorage.setItem(`fanous/v1/children/${child.id}/state`, TRUNCATED_JSON)

    const runtime = await loadRuntime(services)
    await runtime.childSessions.signInWithCode(child.code)

    expect(getToastMessage(runtime)).toBe(systemMessages.storedValueCorrupt)
    expect(listQueuedIds(runtime)).toEqual(attemptIds)
  })

  test('a lockout is reported, and the code is still accepted', async () => {
    const { runtime, child } = await setUpPhone()
    await AsyncStorage.setItem('fanous/v1/lockout/code', TRUNCATED_JSON)

    const actual = await runtime.childSessions.signInWithCode(child.code)

    expect(getToastMessage(runtime)).toBe(systemMessages.storedValueCorrupt)
    expect(actual).toEqual({ outcome: 'signed_in' })
  })

  test('an unreadable list of keys is reported, and the child is restored', async () => {
    const { services, listQueuedIds } = await setUpPhone()
    jest.mocked(AsyncStorage.getAllKeys).mockRejectedValueOnce(new Error('disk I/O error'))

    const runtime = await loadRuntime(services)

    expect(getToastMessage(runtime)).toBe(systemMessages.storedValueCorrupt)
    expect(listQueuedIds(runtime)).toBeDefined()
  })

  test('unreadable tokens are reported, and the queue and the codes return at sign-in', async () => {
    const { services, parent, child, attemptIds, listQueuedIds } = await setUpPhone()
    const { getItem } = services.secureStorage
    services.secureStorage.getItem = (key) =>
      key.includes('.token.') ? Promise.reject(new Error('Could not decrypt')) : getItem(key)

    const runtime = await loadRuntime(services)
    await runtime.adultSession.start(parent)
    await runtime.childSessions.signInWithCode(child.code)

    expect(getToastMessage(runtime)).toBe(systemMessages.storedValueCorrupt)
    expect(runtime.pendingCodeStore.getState().codes).toEqual([PENDING_CODE])
    expect(listQueuedIds(runtime)).toEqual(attemptIds)
  })

  test('unconfirmed codes outlast corrupt sessions', async () => {
    const { services, parent } = await setUpPhone()
    await AsyncStorage.setItem('fanous/v1/sessions', TRUNCATED_JSON)

    const runtime = await loadRuntime(services)
    await runtime.adultSession.start(parent)

    expect(runtime.pendingCodeStore.getState().codes).toEqual([PENDING_CODE])
  })

  test.each(['catalog/index.json', 'catalog/recordings.json', 'adults/<id>.json'])(
    '%s is reported and removed, and the queue is intact',
    async (pathPattern) => {
      const { services, parent, attemptIds, listQueuedIds } = await setUpPhone()
      const path = pathPattern.replace('<id>', parent.guardian.id)
      services.storedFiles.set(path, TRUNCATED_JSON)
      // TanStack Query logs a cache that it discards.
      for (const level of ['error', 'warn'] as const)
        jest.spyOn(console, level).mockImplementation()

      const runtime = await loadRuntime(services)

      expect(getToastMessage(runtime)).toBe(systemMessages.storedValueCorrupt)
      expect(services.storedFiles.has(path)).toBe(false)
      expect(listQueuedIds(runtime)).toEqual(attemptIds)
    },
  )
})

describe('a half-finished download', () => {
  test('the index is a network failure, and the stored index stays', async () => {
    const { runtime, services, routes } = await setUpPhone()
    await runtime.synchronize()
    const expectedText = services.storedFiles.get('catalog/index.json')
    routes['GET /catalog/index'] = new Response(TRUNCATED_JSON, {
      headers: { 'Content-Type': 'application/json' },
    })

    const { catalogFiles, catalogStore } = await loadRuntime(services)
    await catalogFiles.refresh()

    expect(catalogStore.getState().refreshError).toMatchObject({ code: 'network' })
    expect(services.storedFiles.get('catalog/index.json')).toBe(expectedText)
  })

  test('a recording is downloaded by the next synchronization', async () => {
    const { runtime, services } = await setUpPhone()
    jest.spyOn(services.files, 'download').mockRejectedValueOnce(new Error('Connection reset'))
    await runtime.synchronize()
    expect(runtime.catalogStore.getState().download.status).toBe('interrupted')

    await runtime.synchronize()

    expect(await services.files.list('catalog/media')).toEqual(['a.mp3'])
  })
})
