import { createFakeServices } from '../../tests/fakeServices'
import { createPendingCodeStore, type PendingCode } from './pendingCodeStore'

const GUARDIAN_ID = 'guardian'

function createCodes(count: number): PendingCode[] {
  return Array.from({ length: count }, (_, index) => ({
    childId: String(index).padStart(36, '0'),
    code: 'K7MP3XQ9',
    issuedAt: 1_800_000_000_000,
  }))
}

function setUpStorage() {
  const { secureStorage, storedSecrets } = createFakeServices(fetch)
  const onFailure = jest.fn()
  const openStore = async (guardianId = GUARDIAN_ID) => {
    const store = createPendingCodeStore(secureStorage, () => guardianId, onFailure)
    await store.getState().load(guardianId)
    return store.getState
  }
  return { secureStorage, storedSecrets, onFailure, openStore }
}

test('restores the codes of a full class from values under 2 KB', async () => {
  const { storedSecrets, openStore } = setUpStorage()
  const expected = createCodes(200)
  await (await openStore())().addCodes(expected)
  expect((await openStore())().codes).toEqual(expected)
  expect(Math.max(...[...storedSecrets.values()].map(({ length }) => length))).toBeLessThan(2048)
})

test('keeps only the newest code of a child, and none that was confirmed', async () => {
  const { openStore } = setUpStorage()
  const codes = createCodes(45)
  const newCode = { ...codes[0]!, code: 'AAAA2222' }
  const getState = await openStore()
  await Promise.all([
    getState().addCodes(codes),
    getState().addCodes([newCode]),
    getState().removeCodes(codes.slice(1).map(({ childId }) => childId)),
  ])
  expect((await openStore())().codes).toEqual([newCode])
})

test('gives another adult none of the codes', async () => {
  const { openStore } = setUpStorage()
  await (await openStore())().addCodes(createCodes(1))
  expect((await openStore('another-guardian'))().codes).toEqual([])
})

test('reports a failed write and still holds the code', async () => {
  const { secureStorage, onFailure, openStore } = setUpStorage()
  secureStorage.setItem = () => Promise.reject(new Error('Storage is full'))
  const getState = await openStore()
  await getState().addCodes(createCodes(1))
  expect(onFailure).toHaveBeenCalledWith('write')
  expect(getState().codes).toHaveLength(1)
})

test('reports a corrupt page and restores the codes of the others', async () => {
  const { storedSecrets, onFailure, openStore } = setUpStorage()
  const codes = createCodes(45)
  await (await openStore())().addCodes(codes)
  storedSecrets.set([...storedSecrets.keys()][0]!, '[{"childId":')
  expect((await openStore())().codes).toEqual(codes.slice(20))
  expect(onFailure).toHaveBeenCalledWith('read')
})
