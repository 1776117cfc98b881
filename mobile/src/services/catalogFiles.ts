import { type ApiClient, ApiError } from '@fanous/api-client'
import type { ActivitySummary } from '@fanous/domain'

import { isStorageFullError } from '@/lib/storageErrors'
import type { CatalogResources } from '@/stores/catalogStore'

import type { RuntimeCore } from './runtimeCore'

const RESOURCE_NAMES = ['index', 'recordings', 'quran'] as const
const ACTIVITY_DIRECTORY = 'catalog/activities'
const ACTIVITY_FILE_NAME = /^(.+)\.([0-9a-f]+)\.json$/
const MAX_PARSED_FILES = 24
const REFRESH_INTERVAL_MS = 10 * 60_000

type ResourceName = keyof CatalogResources

/** The device's copy of the catalog. A damaged file is reported, dropped and downloaded again. */
export interface CatalogFiles {
  load(): Promise<void>
  /** Revalidates the index and the lists of recordings, at most every 10 minutes. A failure sets `refreshError`. */
  refresh(): Promise<void>
  /** Downloads and stores the current version of an activity's file. */
  downloadActivity(activity: ActivitySummary): Promise<void>
  /** Returns the stored file, of any version, or else downloads it. */
  readActivity<File>(activity: ActivitySummary): Promise<File>
  /** Stores a recording, given by its `url` in the catalog, for offline use. */
  downloadMedia(url: string): Promise<void>
  /** Returns the stored copy of a recording, or else its address on the server. */
  getMediaUri(url: string): Promise<string>
}

export function createCatalogFiles(
  { device, catalogStore, reportStorageFailure }: RuntimeCore,
  api: ApiClient,
): CatalogFiles {
  const { files } = device
  const etags = new Map<ResourceName, string>()
  const parsedFiles = new Map<string, unknown>()
  let lastRefresh: { startedAt: number; completion: Promise<void> } | null = null

  const getActivityPath = (id: string, hash: string): string =>
    `${ACTIVITY_DIRECTORY}/${id}.${hash}.json`
  const getMediaPath = (url: string): string => `catalog/media/${url.split('/').pop()}`
  const getMediaUrl = (url: string): string => (url.startsWith('/') ? device.apiUrl + url : url)

  function setDownloadedHash(activityId: string, hash: string | null): void {
    const downloadedHashes = { ...catalogStore.getState().downloadedHashes }
    if (hash) downloadedHashes[activityId] = hash
    else delete downloadedHashes[activityId]
    catalogStore.setState({ downloadedHashes })
    parsedFiles.delete(activityId)
  }

  async function readJson<Value>(path: string): Promise<Value | null> {
    try {
      return JSON.parse((await files.readText(path)) ?? 'null')
    } catch {
      reportStorageFailure('read')
      await files.remove(path).catch(() => undefined)
      return null
    }
  }

  async function loadResource(name: ResourceName): Promise<void> {
    const stored = await readJson<{ etag: string; body: object }>(`catalog/${name}.json`)
    if (!stored) return
    etags.set(name, stored.etag)
    catalogStore.setState({ [name]: stored.body })
  }

  async function refreshResource(name: ResourceName): Promise<void> {
    const { data: body, response } = await api.GET(`/catalog/${name}`, {
      headers: { 'If-None-Match': etags.get(name) },
    })
    if (!body) return
    const etag = response.headers.get('ETag') ?? ''
    catalogStore.setState({ [name]: body })
    await files.write(`catalog/${name}.json`, JSON.stringify({ etag, body }))
    etags.set(name, etag)
  }

  async function refreshResources(): Promise<void> {
    catalogStore.setState({ refreshError: null })
    try {
      await Promise.all(RESOURCE_NAMES.map(refreshResource))
    } catch (refreshError) {
      lastRefresh = null
      catalogStore.setState({ refreshError })
    }
  }

  async function fetchActivityText(activityId: string): Promise<string> {
    const { data: text = '' } = await api.GET('/catalog/activities/{activityId}', {
      params: { path: { activityId } },
      parseAs: 'text',
    })
    return text
  }

  async function storeActivity(
    { id, contentHash = '0' }: ActivitySummary,
    text: string,
  ): Promise<void> {
    await files.write(getActivityPath(id, contentHash), text)
    const previousHash = catalogStore.getState().downloadedHashes[id]
    setDownloadedHash(id, contentHash)
    if (previousHash && previousHash !== contentHash)
      await files.remove(getActivityPath(id, previousHash))
  }

  async function readOrFetchActivity(activity: ActivitySummary): Promise<unknown> {
    const hash = catalogStore.getState().downloadedHashes[activity.id]
    if (hash) {
      const storedFile = await readJson(getActivityPath(activity.id, hash))
      if (storedFile) return storedFile
      setDownloadedHash(activity.id, null)
    }
    const text = await fetchActivityText(activity.id)
    // On a full disk the activity still plays, and the background download reports the cause.
    await storeActivity(activity, text).catch(() => undefined)
    return JSON.parse(text)
  }

  return {
    async load() {
      const [fileNames] = await Promise.all([
        // Files that cannot be listed are downloaded again.
        files.list(ACTIVITY_DIRECTORY).catch(() => []),
        ...RESOURCE_NAMES.map(loadResource),
      ])
      const matches = fileNames
        .map((name) => ACTIVITY_FILE_NAME.exec(name))
        .filter((match) => match !== null)
      catalogStore.setState({
        downloadedHashes: Object.fromEntries(matches.map(([, id, hash]) => [id, hash])),
      })
    },
    refresh() {
      if (!lastRefresh || Math.abs(Date.now() - lastRefresh.startedAt) > REFRESH_INTERVAL_MS) {
        lastRefresh = { startedAt: Date.now(), completion: refreshResources() }
      }
      return lastRefresh.completion
    },
    async downloadActivity(activity) {
      await storeActivity(activity, await fetchActivityText(activity.id))
    },
    async readActivity<File>(activity: ActivitySummary) {
      const file = parsedFiles.get(activity.id) ?? (await readOrFetchActivity(activity))
      if (parsedFiles.size >= MAX_PARSED_FILES) parsedFiles.clear()
      parsedFiles.set(activity.id, file)
      return file as File
    },
    async downloadMedia(url) {
      if (await files.getUri(getMediaPath(url))) return
      await files.download(getMediaUrl(url), getMediaPath(url)).catch((error: unknown) => {
        if (isStorageFullError(error)) throw error
        throw new ApiError(0, {
          code: 'network',
          message: `Media download failed: ${String(error)}`,
        })
      })
    },
    getMediaUri: async (url) => (await files.getUri(getMediaPath(url))) ?? getMediaUrl(url),
  }
}
