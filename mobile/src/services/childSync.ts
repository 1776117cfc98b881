import {
  type ApiClient,
  ApiError,
  getBody,
  hasErrorCode,
  isTransientError,
  type Schemas,
} from '@fanous/api-client'
import { formatLocalTimestamp, LIMITS } from '@fanous/domain'

import { getErrorMessage, systemMessages } from '@/i18n/systemMessages'

import type { ChildSessions } from './childSessions'
import type { RuntimeCore } from './runtimeCore'
import type { QueuedAttempt } from './storedSchemas'

const RETRY_DELAYS_MS = [2_000, 5_000, 15_000, 60_000, 180_000]
/** The API rejects an attempt inside a 200, so these statuses settle no attempt. */
const BATCH_REFUSAL_STATUSES = [400, 413]

/** Uploads each child's queue in order, then refreshes the profile, progress and assignments. */
export interface ChildSync {
  /** Never rejects: a failure sets `syncStatus` and schedules a retry. */
  syncChild(childId: string): Promise<void>
  /** Syncs the active child, and every other child who has work waiting. */
  syncAll(): Promise<void>
  stop(): void
}

function toRequestAttempt(attempt: QueuedAttempt): Schemas['Attempt'] {
  const { id, activityId, startedAt, finishedAt, difficultyServed, responses } = attempt
  return { id, activityId, startedAt, finishedAt, difficultyServed, responses }
}

/** True when the API or a proxy refused the request for its size or its content. */
function isBatchRefusal(error: unknown): boolean {
  return error instanceof ApiError && BATCH_REFUSAL_STATUSES.includes(error.status)
}

export function createChildSync(core: RuntimeCore, childSessions: ChildSessions): ChildSync {
  const { childDataStore, sessionStore, toastStore } = core
  const { isActive } = childSessions
  const { applyServerState, savePendingReports, setSyncStatus } = childDataStore.getState()
  const runningSyncs = new Map<string, Promise<void>>()
  const failureCounts = new Map<string, number>()
  const retryTimers = new Map<string, ReturnType<typeof setTimeout>>()
  /** The ids of attempts that were refused alone, least recently refused first. */
  const refusedIds = new Set<string>()
  /** Halved after a timeout or a refusal, since a full batch may never get through. */
  let batchSize: number = LIMITS.attemptsPerBatch
  let isStopped = false

  const getQueue = (childId: string): QueuedAttempt[] =>
    childDataStore.getState().children[childId]?.queue ?? []
  const getReports = (childId: string): Schemas['ItemReport'][] =>
    childDataStore.getState().children[childId]?.pendingReports ?? []
  const hasPendingWork = (childId: string): boolean =>
    getQueue(childId).length + getReports(childId).length > 0

  /** Refused attempts go last and one at a time, so that they block no other attempt. */
  function selectBatch(childId: string): QueuedAttempt[] {
    const queue = getQueue(childId)
    const batch = queue.filter(({ id }) => !refusedIds.has(id)).slice(0, batchSize)
    if (batch.length > 0) return batch
    return [...refusedIds].flatMap((id) => queue.filter((attempt) => attempt.id === id)).slice(0, 1)
  }

  async function uploadBatch(
    childId: string,
    api: ApiClient,
    batch: QueuedAttempt[],
  ): Promise<void> {
    // The uncorrected clock, so that the server can shift the attempts that it stamped.
    const sentAt = formatLocalTimestamp(new Date())
    const { results, progress } = await getBody(
      api.POST('/attempts/batch', { body: { sentAt, attempts: batch.map(toRequestAttempt) } }),
    )
    await applyServerState(
      childId,
      { progress },
      batch.map(({ id }) => id),
    )
    if (isActive(childId) && results.some(({ status }) => status === 'rejected')) {
      toastStore.getState().showToast({ message: systemMessages.attemptRejected, tone: 'warning' })
    }
  }

  /** Stops at the first attempt that is refused alone, which bounds the requests of one sync. */
  async function uploadAttempts(childId: string, api: ApiClient): Promise<'drained' | 'refused'> {
    while (getQueue(childId).length > 0) {
      const batch = selectBatch(childId)
      try {
        await uploadBatch(childId, api, batch)
      } catch (error) {
        const isRefused = isBatchRefusal(error)
        if (isRefused || hasErrorCode(error, 'timeout')) batchSize = Math.ceil(batch.length / 2)
        if (!isRefused) throw error
        if (batch.length > 1) continue
        const { id } = batch[0]!
        refusedIds.delete(id)
        refusedIds.add(id)
        return 'refused'
      }
    }
    return 'drained'
  }

  async function uploadReports(childId: string, api: ApiClient): Promise<void> {
    for (const report of getReports(childId)) {
      await api.POST('/item-reports', { body: report }).catch((error: unknown) => {
        if (!hasErrorCode(error, 'not_found', 'invalid_request')) throw error
      })
      await savePendingReports(
        childId,
        getReports(childId).filter((other) => other !== report),
      )
    }
  }

  function scheduleRetry(childId: string, error?: unknown): void {
    const failureCount = failureCounts.get(childId) ?? 0
    failureCounts.set(childId, failureCount + 1)
    if (isStopped || !hasPendingWork(childId)) return
    const onRetry = (): void => void syncChild(childId)
    if (
      failureCount === 0 &&
      isActive(childId) &&
      isTransientError(error) &&
      !hasErrorCode(error, 'network')
    ) {
      toastStore.getState().showToast({ message: getErrorMessage(error), tone: 'warning', onRetry })
    }
    retryTimers.set(
      childId,
      setTimeout(onRetry, RETRY_DELAYS_MS[Math.min(failureCount, RETRY_DELAYS_MS.length - 1)]),
    )
  }

  async function runSync(childId: string): Promise<void> {
    clearTimeout(retryTimers.get(childId))
    const api = childSessions.getApi(childId)
    setSyncStatus(childId, 'syncing')
    try {
      let uploadResult: 'drained' | 'refused'
      // An activity can finish while the refresh is in flight.
      do {
        uploadResult = await uploadAttempts(childId, api)
        await uploadReports(childId, api)
        await applyServerState(childId, await getBody(api.GET('/me/child')))
      } while (uploadResult === 'drained' && hasPendingWork(childId))
      if (uploadResult === 'refused') scheduleRetry(childId)
      else failureCounts.delete(childId)
      batchSize = LIMITS.attemptsPerBatch
      setSyncStatus(childId, 'idle')
    } catch (error) {
      setSyncStatus(childId, 'failed')
      scheduleRetry(childId, error)
    }
  }

  /** One sync at a time for each child, so that an older snapshot never replaces a newer one. */
  async function syncChild(childId: string): Promise<void> {
    if (!sessionStore.getState().signedInChildIds.includes(childId)) return
    const sync =
      runningSyncs.get(childId) ?? runSync(childId).finally(() => runningSyncs.delete(childId))
    runningSyncs.set(childId, sync)
    await sync
  }

  return {
    syncChild,
    async syncAll() {
      isStopped = false
      const childIds = sessionStore.getState().signedInChildIds
      await Promise.all(childIds.filter((id) => isActive(id) || hasPendingWork(id)).map(syncChild))
    },
    stop() {
      isStopped = true
      retryTimers.forEach(clearTimeout)
    },
  }
}
