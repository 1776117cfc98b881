import { parseApiUrl } from '@/lib/apiUrl'
import type { DeviceServices } from '@/services/deviceServices'

import { browserDocuments, saveDownload } from './browserDocuments'
import { browserFiles } from './browserFiles'
import { createBrowserPlayer } from './browserPlayer'
import { browserSpeech } from './browserSpeech'

declare global {
  interface Window {
    /** A browser test sets these before the page loads. */
    FANOUS_API_URL?: string
    FANOUS_SERVICE_OVERRIDES?: Partial<DeviceServices>
  }
}

function subscribeToConnectivity(listener: (isConnected: boolean) => void): () => void {
  const controller = new AbortController()
  const report = (): void => listener(navigator.onLine)
  window.addEventListener('online', report, { signal: controller.signal })
  window.addEventListener('offline', report, { signal: controller.signal })
  report()
  return () => controller.abort()
}

export function createBrowserServices(): DeviceServices {
  return {
    apiUrl: parseApiUrl(window.FANOUS_API_URL ?? process.env.EXPO_PUBLIC_API_URL, {
      requiresHttps: false,
    }),
    fetch: (input, init) => fetch(input, init),
    getPreferredLanguages: () => navigator.languages.map((tag) => tag.slice(0, 2)),
    secureStorage: {
      getItem: async (key) => localStorage.getItem(key),
      setItem: async (key, value) => localStorage.setItem(key, value),
      removeItem: async (key) => localStorage.removeItem(key),
    },
    files: browserFiles,
    gallery: {
      async saveImage(uri) {
        saveDownload(uri, 'fanous.png')
        return 'saved'
      },
    },
    documents: browserDocuments,
    speech: browserSpeech,
    audio: { createPlayer: createBrowserPlayer },
    connectivity: { subscribe: subscribeToConnectivity },
    haptics: { play: () => undefined },
    crypto: {
      createUuid: () => crypto.randomUUID(),
      getRandomBytes: (byteCount) => crypto.getRandomValues(new Uint8Array(byteCount)),
      async computeSha256(text) {
        const digest = await crypto.subtle.digest('SHA-256', new TextEncoder().encode(text))
        return [...new Uint8Array(digest)]
          .map((byte) => byte.toString(16).padStart(2, '0'))
          .join('')
      },
    },
    ...window.FANOUS_SERVICE_OVERRIDES,
  }
}
