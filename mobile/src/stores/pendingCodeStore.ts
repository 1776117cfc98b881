import * as z from 'zod'
import { createStore, type StoreApi } from 'zustand'

import type { SecureStorage } from '@/services/deviceServices'
import type { StorageFailure } from '@/services/valueStorage'

/** Keeps each stored value under 2 KB, above which a platform's secure storage may refuse it. */
const CODES_PER_PAGE = 20

const pageSchema = z.array(
  z.object({ childId: z.string(), code: z.string(), issuedAt: z.number() }),
)

/** An access code that the adult has not yet confirmed as noted or printed. */
export type PendingCode = z.infer<typeof pageSchema>[number]

export interface PendingCodeState {
  codes: PendingCode[]
  load(guardianId: string): Promise<void>
  /** Replaces any earlier code of the same child. */
  addCodes(codes: PendingCode[]): Promise<void>
  removeCodes(childIds: string[]): Promise<void>
  erase(guardianId: string): Promise<void>
}

export type PendingCodeStore = StoreApi<PendingCodeState>

function getPageKey(guardianId: string, pageIndex: number): string {
  return `fanous.v1.pending-codes.${guardianId}.${pageIndex}`
}

/** The server stores only hashes, so until it is confirmed a new code exists here and nowhere else. */
export function createPendingCodeStore(
  secureStorage: SecureStorage,
  getGuardianId: () => string | undefined,
  onFailure: (failure: StorageFailure) => void,
): PendingCodeStore {
  let lastWrite = Promise.resolve()

  async function readPages(guardianId: string): Promise<string[]> {
    const pages: string[] = []
    for (;;) {
      const page = await secureStorage.getItem(getPageKey(guardianId, pages.length))
      if (page === null) return pages
      pages.push(page)
    }
  }

  function parsePage(page: string): PendingCode[] {
    try {
      return pageSchema.parse(JSON.parse(page))
    } catch {
      onFailure('read')
      return []
    }
  }

  async function writePages(guardianId: string, codes: PendingCode[]): Promise<void> {
    const pageCount = Math.ceil(codes.length / CODES_PER_PAGE)
    for (let index = 0; index < pageCount; index++) {
      const page = codes.slice(index * CODES_PER_PAGE, (index + 1) * CODES_PER_PAGE)
      await secureStorage.setItem(getPageKey(guardianId, index), JSON.stringify(page))
    }
    // Removing from the end leaves no page unreachable if the app is killed halfway.
    for (let index = (await readPages(guardianId)).length - 1; index >= pageCount; index--) {
      await secureStorage.removeItem(getPageKey(guardianId, index))
    }
  }

  return createStore<PendingCodeState>((set, get) => {
    function saveCodes(guardianId: string | undefined, codes: PendingCode[]): Promise<void> {
      if (guardianId === undefined) return lastWrite
      set({ codes })
      lastWrite = lastWrite
        .then(() => writePages(guardianId, codes))
        .catch(() => onFailure('write'))
      return lastWrite
    }
    const excludeChildren = (childIds: string[]): PendingCode[] =>
      get().codes.filter(({ childId }) => !childIds.includes(childId))

    return {
      codes: [],
      async load(guardianId) {
        const pages = await readPages(guardianId).catch(() => {
          onFailure('read')
          return []
        })
        set({ codes: pages.flatMap(parsePage) })
      },
      addCodes: (codes) =>
        saveCodes(getGuardianId(), [
          ...excludeChildren(codes.map(({ childId }) => childId)),
          ...codes,
        ]),
      removeCodes: (childIds) => saveCodes(getGuardianId(), excludeChildren(childIds)),
      erase: (guardianId) => saveCodes(guardianId, []),
    }
  })
}
