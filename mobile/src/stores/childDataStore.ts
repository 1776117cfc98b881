import type { Schemas } from '@fanous/api-client'
import { type BadgeRule, type Lesson, type Progress, replayAttempts } from '@fanous/domain'
import { createStore, type StoreApi } from 'zustand'

import {
  childStateSchema,
  itemReportsSchema,
  lessonSchema,
  type QueuedAttempt,
  queuedAttemptSchema,
} from '@/services/storedSchemas'
import type { ValueStorage } from '@/services/valueStorage'

export interface ChildData {
  profile: Schemas['ChildProfile']
  assignments: Schemas['OpenAssignment'][]
  /** The server's last word. */
  snapshot: Progress
  /** Finished activities that the server has not answered for, oldest first. */
  queue: QueuedAttempt[]
  /** What the screens show: the snapshot plus the queued attempts that it does not list. */
  progress: Progress
  /** At most one for each skill, the most recently played first. */
  unfinishedLessons: Lesson[]
  pendingReports: Schemas['ItemReport'][]
  syncStatus: 'idle' | 'syncing' | 'failed'
}

export interface ChildDataState {
  children: Record<string, ChildData>
  /** Reads a child's stored data. `serverState` replaces the stored profile and snapshot. */
  loadChild(childId: string, serverState?: Schemas['ChildState']): Promise<void>
  /** Stores the server's answer, and only then drops the attempts that it has settled. */
  applyServerState(
    childId: string,
    changes: Partial<Schemas['ChildState']>,
    settledIds?: string[],
  ): Promise<void>
  enqueueAttempt(childId: string, attempt: QueuedAttempt): Promise<void>
  /** Replaces a skill's unfinished lesson, or removes it when `lesson` is null. */
  saveLesson(childId: string, skillId: string, lesson: Lesson | null): Promise<void>
  savePendingReports(childId: string, reports: Schemas['ItemReport'][]): Promise<void>
  setSyncStatus(childId: string, syncStatus: ChildData['syncStatus']): void
  eraseChild(childId: string): Promise<void>
}

export type ChildDataStore = StoreApi<ChildDataState>

/** Everything stored under this key is erased with the child. */
export function getChildKey(childId: string, name = ''): string {
  return `children/${childId}/${name}`
}

/** Returns the id of every child who has a value on the device, signed in or not. */
export async function listStoredChildIds(storage: ValueStorage): Promise<string[]> {
  const keys = await storage.listKeys('children/')
  return [...new Set(keys.flatMap((key) => key.split('/')[1] ?? []))]
}

async function readQueue(storage: ValueStorage, childId: string): Promise<QueuedAttempt[]> {
  const keys = await storage.listKeys(getChildKey(childId, 'queue/'))
  const attempts = await Promise.all(keys.map((key) => storage.read(key, queuedAttemptSchema)))
  return attempts
    .filter((attempt) => attempt !== null)
    .sort((a, b) => Date.parse(a.finishedAt) - Date.parse(b.finishedAt))
}

export function createChildDataStore(
  storage: ValueStorage,
  getBadges: () => readonly BadgeRule[],
): ChildDataStore {
  return createStore<ChildDataState>((set, get) => {
    /** Returns undefined, and changes nothing, for a child who has been erased meanwhile. */
    function updateChild(
      childId: string,
      getChanges: (child: ChildData) => Partial<ChildData>,
    ): ChildData | undefined {
      const previous = get().children[childId]
      if (!previous) return undefined
      const child = { ...previous, ...getChanges(previous) }
      if (child.snapshot !== previous.snapshot || child.queue !== previous.queue) {
        child.progress = replayAttempts(child.queue, getBadges(), child.snapshot)
      }
      set({ children: { ...get().children, [childId]: child } })
      return child
    }

    return {
      children: {},

      async loadChild(childId, serverState) {
        if (!get().children[childId]) {
          const [state, queue, lessons, reports] = await Promise.all([
            serverState ?? storage.read(getChildKey(childId, 'state'), childStateSchema),
            readQueue(storage, childId),
            storage.read(getChildKey(childId, 'lessons'), lessonSchema.array()),
            storage.read(getChildKey(childId, 'reports'), itemReportsSchema),
          ])
          if (!state) return
          const child: ChildData = {
            profile: state.profile,
            assignments: state.assignments,
            snapshot: state.progress,
            queue,
            progress: replayAttempts(queue, getBadges(), state.progress),
            // The app can be killed between queueing a lesson and clearing it.
            unfinishedLessons: (lessons ?? []).filter(
              ({ attemptId }) => !queue.some(({ id }) => id === attemptId),
            ),
            pendingReports: reports ?? [],
            syncStatus: 'idle',
          }
          set({ children: { ...get().children, [childId]: child } })
        }
        if (serverState) await get().applyServerState(childId, serverState)
      },

      async applyServerState(childId, changes, settledIds = []) {
        const child = updateChild(childId, (previous) => ({
          profile: changes.profile ?? previous.profile,
          assignments: changes.assignments ?? previous.assignments,
          snapshot: changes.progress ?? previous.snapshot,
          queue: previous.queue.filter(({ id }) => !settledIds.includes(id)),
        }))
        if (!child) return
        const { profile, assignments, snapshot } = child
        await Promise.all([
          storage.write(getChildKey(childId, 'state'), {
            profile,
            assignments,
            progress: snapshot,
          }),
          ...settledIds.map((id) => storage.write(getChildKey(childId, `queue/${id}`), null)),
        ])
      },

      async enqueueAttempt(childId, attempt) {
        if (updateChild(childId, ({ queue }) => ({ queue: [...queue, attempt] }))) {
          await storage.write(getChildKey(childId, `queue/${attempt.id}`), attempt)
        }
      },

      async saveLesson(childId, skillId, lesson) {
        const child = updateChild(childId, ({ unfinishedLessons }) => ({
          unfinishedLessons: [
            ...(lesson ? [lesson] : []),
            ...unfinishedLessons.filter((other) => other.skillId !== skillId),
          ],
        }))
        if (child) await storage.write(getChildKey(childId, 'lessons'), child.unfinishedLessons)
      },

      async savePendingReports(childId, pendingReports) {
        if (updateChild(childId, () => ({ pendingReports }))) {
          await storage.write(getChildKey(childId, 'reports'), pendingReports)
        }
      },

      setSyncStatus: (childId, syncStatus) => void updateChild(childId, () => ({ syncStatus })),

      eraseChild(childId) {
        set({
          children: Object.fromEntries(
            Object.entries(get().children).filter(([id]) => id !== childId),
          ),
        })
        return storage.removeAll(getChildKey(childId))
      },
    }
  })
}
