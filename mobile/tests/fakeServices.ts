import { createHash, randomBytes, randomUUID } from 'node:crypto'

import { act } from '@testing-library/react-native'

import type {
  DeviceServices,
  FileStorage,
  SoundPlayer,
  SoundStatus,
  Utterance,
} from '@/services/deviceServices'

export const FAKE_API_URL = 'https://api.fanous.test'

export interface FakePlayer extends SoundPlayer {
  playedSources: (number | string)[]
  report(status: SoundStatus): void
}

export interface FakeServices extends DeviceServices {
  storedFiles: Map<string, string | Uint8Array>
  storedSecrets: Map<string, string>
  utterances: Utterance[]
  players: FakePlayer[]
  /** While disconnected, every request fails as it does in airplane mode. */
  setConnected(isConnected: boolean): void
}

function createFakeFiles(storedFiles: FakeServices['storedFiles']): FileStorage {
  const listPaths = (directory: string): string[] =>
    [...storedFiles.keys()].filter((path) => path.startsWith(`${directory}/`))
  return {
    readText: async (path) => storedFiles.get(path)?.toString() ?? null,
    write: async (path, content) => void storedFiles.set(path, content),
    download: async (url, path) => void storedFiles.set(path, url),
    getUri: async (path) => (storedFiles.has(path) ? `file:///${path}` : null),
    list: async (directory) =>
      listPaths(directory)
        .map((path) => path.slice(directory.length + 1))
        .filter((name) => !name.includes('/')),
    remove: async (path) =>
      [path, ...listPaths(path)].forEach((storedPath) => storedFiles.delete(storedPath)),
    readAssetAsBase64: async () => 'Zm9udA==',
  }
}

function createFakePlayer(): FakePlayer {
  const listeners = new Set<(status: SoundStatus) => void>()
  const playedSources: FakePlayer['playedSources'] = []
  return {
    playedSources,
    report: (status) => [...listeners].forEach((listener) => listener(status)),
    play: jest.fn((source) => void playedSources.push(source)),
    pause: jest.fn(),
    resume: jest.fn(),
    seek: jest.fn(),
    setVolume: jest.fn(),
    release: jest.fn(),
    subscribe(listener) {
      listeners.add(listener)
      return () => listeners.delete(listener)
    },
  }
}

/** A phone in English, with a voice for each language, that sends its requests to `fetchFunction`. */
export function createFakeServices(
  fetchFunction: typeof fetch,
  overrides: Partial<DeviceServices> = {},
): FakeServices {
  const storedFiles: FakeServices['storedFiles'] = new Map()
  const storedSecrets = new Map<string, string>()
  const utterances: Utterance[] = []
  const players: FakePlayer[] = []
  const connectivityListeners = new Set<(isConnected: boolean) => void>()
  let isConnected = true

  return {
    storedFiles,
    storedSecrets,
    utterances,
    players,
    setConnected(value) {
      isConnected = value
      act(() => connectivityListeners.forEach((listener) => listener(value)))
    },
    apiUrl: FAKE_API_URL,
    fetch: (input, init) =>
      isConnected
        ? fetchFunction(input, init)
        : Promise.reject(new TypeError('Network request failed')),
    getPreferredLanguages: () => ['en'],
    secureStorage: {
      getItem: async (key) => storedSecrets.get(key) ?? null,
      setItem: async (key, value) => void storedSecrets.set(key, value),
      removeItem: async (key) => void storedSecrets.delete(key),
    },
    files: createFakeFiles(storedFiles),
    gallery: { saveImage: jest.fn(async () => 'saved' as const) },
    documents: {
      printHtml: jest.fn(async () => undefined),
      sharePdf: jest.fn(async () => undefined),
      shareTextFile: jest.fn(async () => undefined),
    },
    speech: {
      listVoices: async () =>
        ['ar-SA', 'fr-FR', 'en-GB'].map((language) => ({
          identifier: `${language}-local`,
          language,
        })),
      speak: async (utterance) => void utterances.push(utterance),
      stop: jest.fn(),
    },
    audio: {
      createPlayer() {
        const player = createFakePlayer()
        players.push(player)
        return player
      },
    },
    connectivity: {
      subscribe(listener) {
        connectivityListeners.add(listener)
        listener(isConnected)
        return () => connectivityListeners.delete(listener)
      },
    },
    haptics: { play: jest.fn() },
    crypto: {
      createUuid: randomUUID,
      getRandomBytes: randomBytes,
      computeSha256: async (text) => createHash('sha256').update(text).digest('hex'),
    },
    ...overrides,
  }
}
