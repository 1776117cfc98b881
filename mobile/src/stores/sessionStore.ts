import * as z from 'zod'
import { createStore, type StoreApi } from 'zustand'

import { guardianSchema } from '@/services/storedSchemas'
import type { ValueStorage } from '@/services/valueStorage'

const STORAGE_KEY = 'sessions'

const sessionsSchema = z.object({
  /** The adult who is signed in, even while a child has the phone. */
  guardian: guardianSchema.nullable(),
  hasAdultPin: z.boolean(),
  /** The children who hold a token on this device. */
  signedInChildIds: z.array(z.string()),
  /** Those of them who return with a tap. */
  rememberedChildIds: z.array(z.string()),
  /** Device time of the active child's last touch, stored now and then for the idle timeout. */
  lastTouchAt: z.number(),
  /** Who is using the app. */
  active: z.discriminatedUnion('type', [
    z.object({ type: z.literal('none') }),
    z.object({ type: z.literal('adult') }),
    z.object({ type: z.literal('child'), childId: z.string() }),
  ]),
})

export type Sessions = z.infer<typeof sessionsSchema>

export interface SessionState extends Sessions {
  load(): Promise<void>
  /** Screens go through `childSessions` and `adultSession`, which keep tokens and data in step. */
  updateSessions(changes: Partial<Sessions>): Promise<void>
}

export type SessionStore = StoreApi<SessionState>

export function selectActiveChildId({ active }: Sessions): string | null {
  return active.type === 'child' ? active.childId : null
}

export function createSessionStore(storage: ValueStorage): SessionStore {
  return createStore<SessionState>((set, get) => ({
    guardian: null,
    hasAdultPin: false,
    signedInChildIds: [],
    rememberedChildIds: [],
    lastTouchAt: 0,
    active: { type: 'none' },
    async load() {
      set((await storage.read(STORAGE_KEY, sessionsSchema)) ?? {})
    },
    updateSessions(changes) {
      set(changes)
      return storage.write(STORAGE_KEY, sessionsSchema.parse(get()))
    },
  }))
}
