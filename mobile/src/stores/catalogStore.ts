import type { Schemas } from '@fanous/api-client'
import type { CatalogIndex } from '@fanous/domain'
import { createStore, type StoreApi } from 'zustand'

export interface CatalogResources {
  index: CatalogIndex
  recordings: Schemas['RecordingList']
  quran: Schemas['Quran']
}

export interface DownloadState {
  status: 'idle' | 'downloading' | 'complete' | 'interrupted' | 'storage_full'
  doneCount: number
  totalCount: number
}

export interface CatalogState extends Partial<CatalogResources> {
  /** Why the last refresh failed, or null. */
  refreshError: unknown
  /** The content hash of each activity file on the device, by activity id. */
  downloadedHashes: Record<string, string>
  download: DownloadState
}

export type CatalogStore = StoreApi<CatalogState>

export function createCatalogStore(): CatalogStore {
  return createStore<CatalogState>(() => ({
    refreshError: null,
    downloadedHashes: {},
    download: { status: 'idle', doneCount: 0, totalCount: 0 },
  }))
}
