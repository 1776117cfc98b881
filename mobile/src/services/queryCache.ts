import { hasErrorCode, isTransientError } from '@fanous/api-client'
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister'
import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query'
import { persistQueryClient } from '@tanstack/react-query-persist-client'

import { getErrorMessage } from '@/i18n/systemMessages'

import type { RuntimeCore } from './runtimeCore'

/** Change this when a cached response changes shape; the cache then refills from the server. */
const CACHE_FORMAT_VERSION = '1'

declare module '@tanstack/react-query' {
  interface Register {
    /** Set `showsOwnError` where the screen shows the failure inline, to leave out the toast. */
    mutationMeta: { showsOwnError?: boolean }
  }
}

/** The signed-in adult's server data, kept in a file so that dashboards open offline. */
export interface AdultQueryCache {
  client: QueryClient
  open(guardianId: string): Promise<void>
  erase(guardianId: string): Promise<void>
}

function createQueryClient({ toastStore }: RuntimeCore): QueryClient {
  const showFailure = (error: unknown, retry: () => Promise<unknown>): void =>
    toastStore.getState().showToast({
      message: getErrorMessage(error),
      tone: 'warning',
      // A failed retry comes back through the same handler.
      onRetry: isTransientError(error) ? () => void retry().catch(() => undefined) : undefined,
    })

  return new QueryClient({
    defaultOptions: {
      // "Connected" says little about reaching the server, so requests are always tried.
      queries: { networkMode: 'always', refetchOnReconnect: true, retry: false, gcTime: Infinity },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
    queryCache: new QueryCache({
      onError(error, query) {
        const isFirstFailureOfRefresh =
          query.state.data !== undefined && query.state.errorUpdateCount === 1
        if (isFirstFailureOfRefresh && isTransientError(error) && !hasErrorCode(error, 'network')) {
          showFailure(error, () => query.fetch())
        }
      },
    }),
    mutationCache: new MutationCache({
      onError(error, variables, _result, mutation) {
        if (mutation.meta?.showsOwnError || hasErrorCode(error, 'session_expired')) return
        showFailure(error, () => mutation.execute(variables))
      },
    }),
  })
}

export function createAdultQueryCache(core: RuntimeCore): AdultQueryCache {
  const { files } = core.device
  const client = createQueryClient(core)
  const getPath = (guardianId: string): string => `adults/${guardianId}.json`
  let openPath: string | null = null
  let hasWriteFailed = false
  let unsubscribe = (): void => undefined

  /** Reports only the first failure of a series, since a live dashboard is stored every second. */
  async function writeCache(path: string, text: string): Promise<void> {
    // Writes are throttled, so one can still be due after the adult has signed out.
    if (path !== openPath) return
    try {
      await files.write(path, text)
      hasWriteFailed = false
    } catch {
      if (!hasWriteFailed) core.reportStorageFailure('write')
      hasWriteFailed = true
    }
  }

  return {
    client,
    async open(guardianId) {
      openPath = getPath(guardianId)
      const persister = createAsyncStoragePersister({
        key: openPath,
        storage: { getItem: files.readText, setItem: writeCache, removeItem: files.remove },
      })
      const [stopPersisting, restored] = persistQueryClient({
        queryClient: client,
        persister,
        buster: CACHE_FORMAT_VERSION,
        maxAge: Infinity,
        dehydrateOptions: { shouldDehydrateQuery: (query) => query.state.data !== undefined },
      })
      unsubscribe = stopPersisting
      // An unreadable cache has been discarded by now, and the server still has its data.
      await restored.catch(() => core.reportStorageFailure('read'))
    },
    async erase(guardianId) {
      unsubscribe()
      openPath = null
      client.clear()
      await files.remove(getPath(guardianId))
    },
  }
}
