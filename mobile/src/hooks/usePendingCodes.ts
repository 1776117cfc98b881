import type { Schemas } from '@fanous/api-client'
import { useStore } from 'zustand'

import { useRuntime } from './useRuntime'

/** Covers the error of the corrected device clock against the server's. */
const CLOCK_TOLERANCE_MS = 60_000

export interface PendingCodes {
  codeCount: number
  /** Returns undefined once the code is confirmed, or has been replaced from another device. */
  findCode(child: Pick<Schemas['Child'], 'id' | 'codeUpdatedAt'>): string | undefined
  addCodes(codes: Pick<Schemas['IssuedCode'], 'childId' | 'code'>[]): Promise<void>
  removeCodes(childIds: string[]): Promise<void>
}

/** The signed-in adult's new access codes, kept in secure storage until confirmation or sign-out. */
export function usePendingCodes(): PendingCodes {
  const { pendingCodeStore, clock } = useRuntime()
  const { codes, addCodes, removeCodes } = useStore(pendingCodeStore)
  return {
    codeCount: codes.length,
    findCode: ({ id, codeUpdatedAt }) =>
      codes.find(
        ({ childId, issuedAt }) =>
          childId === id && Date.parse(codeUpdatedAt) < issuedAt + CLOCK_TOLERANCE_MS,
      )?.code,
    addCodes: (issuedCodes) =>
      addCodes(
        issuedCodes.map(({ childId, code }) => ({ childId, code, issuedAt: clock.getTime() })),
      ),
    removeCodes,
  }
}
