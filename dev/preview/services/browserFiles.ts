import { Asset } from 'expo-asset'
import { createStore, delMany, get, keys, set } from 'idb-keyval'

import type { FileStorage } from '@/services/deviceServices'

/** IndexedDB database `fanous`, store `files`: one blob for each path. */
const store = createStore('fanous', 'files')

async function fetchBlob(url: string): Promise<Blob> {
  const response = await fetch(url)
  if (!response.ok) throw new Error(`GET ${url} returned ${response.status}`)
  return response.blob()
}

export const browserFiles: FileStorage = {
  readText: async (path) => (await get<Blob>(path, store))?.text() ?? null,
  write: (path, content) => set(path, new Blob([content as BlobPart]), store),
  download: async (url, path) => set(path, await fetchBlob(url), store),
  async getUri(path) {
    const blob = await get<Blob>(path, store)
    return blob ? URL.createObjectURL(blob) : null
  },
  async list(directory) {
    const paths = (await keys<string>(store)).filter((path) => path.startsWith(`${directory}/`))
    return paths
      .map((path) => path.slice(directory.length + 1))
      .filter((name) => !name.includes('/'))
  },
  async remove(path) {
    const paths = await keys<string>(store)
    await delMany(
      paths.filter((other) => other === path || other.startsWith(`${path}/`)),
      store,
    )
  },
  async readAssetAsBase64(moduleId) {
    const blob = await fetchBlob(Asset.fromModule(moduleId).uri)
    const bytes = new Uint8Array(await blob.arrayBuffer())
    return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''))
  },
}
