import { Directory, File, Paths } from 'expo-file-system'

import { phoneFiles } from './phoneFiles'

jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }))

const PATH = 'catalog/media/a.mp3'
const { write } = File.prototype

beforeEach(() => phoneFiles.write(PATH, 'previous'))
afterEach(() => jest.restoreAllMocks())

async function expectPreviousFileOnly(): Promise<void> {
  expect(await phoneFiles.readText(PATH)).toBe('previous')
  expect(new Directory(Paths.cache).list()).toEqual([])
}

test('a write replaces the file', async () => {
  await phoneFiles.write(PATH, 'next')

  expect(await phoneFiles.readText(PATH)).toBe('next')
})

test('an interrupted download leaves the previous file and no partial one', async () => {
  jest.spyOn(File, 'downloadFileAsync').mockImplementation(async (_url, destination) => {
    write.call(destination, 'par')
    throw new Error('Connection reset')
  })

  await expect(phoneFiles.download('https://api.fanous.test/a.mp3', PATH)).rejects.toThrow()

  await expectPreviousFileOnly()
})

test('a short write of bytes fails, and leaves the previous file', async () => {
  jest.spyOn(File.prototype, 'write').mockImplementation(function (this: File, content) {
    write.call(this, content.slice(0, 2))
  })

  await expect(phoneFiles.write(PATH, new Uint8Array(8))).rejects.toThrow('2 of 8 bytes')

  await expectPreviousFileOnly()
})
