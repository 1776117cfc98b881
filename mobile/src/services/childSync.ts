import {
  type ApiClient,
  getBody,
  hasErrorCode,
  isTransientError,
  type Schemas,
} from '@fanous/api-client'
import { formatLocalTimestamp, LIMITS } from '@fanous/domain'

import { getErrorMessage, systemMessages } from '@/i18n/systemMessages'
import { selectActiveChildId } from '@/stores/sessionStore'

import type { ChildSessions } from './childSessions'
import type { RuntimeCore } from './runtimeCore'
import type { QueuedAttempt } from './storedSchemas'

const RETRY_DELAYS_MS = [2_000, 5_000, 15_000, 60_000, 180_000]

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

export function createChildSync(core: RuntimeCore, childSessions: ChildSessions): ChildSync {
  const { childDataStore, sessionStore, toastStore } = core
  const { applyServerState, savePendingReports, setSyncStatus } = childDataStore.getState()
  const runningSyncs = new Map<string, Promise<void>>()
  const failureCounts = new Map<string, number>()
  const retryTimers = new Map<string, ReturnType<typeof setTimeout>>()
  /** Halved after each timeout, since a slow connection may never carry a full batch in time. */
  let batchSize: number = LIMITS.attemptsPerBatch
  let isStopped = false

  const getQueue = (childId: string): QueuedAttempt[] =>
    childDataStore.getState().children[childId]?.queue ?? []
  const getReports = (childId: string): Schemas['ItemReport'][] =>
    childDataStore.getState().children[childId]?.pendingReports ?? []
  const hasPendingWork = (childId: string): boolean =>
    getQueue(childId).length + getReports(childId).length > 0
  const isActive = (childId: string): boolean =>
    selectActiveChildId(sessionStore.getState()) === childId

  async function uploadAttempts(childId: string, api: ApiClient): Promise<void> {
    while (getQueue(childId).length > 0) {
      const attempts = getQueue(childId).slice(0, batchSize).map(toRequestAttempt)
      // The uncorrected clock, so that the server can shift the attempts that it stamped.
      const sentAt = formatLocalTimestamp(new Date())
      const { results, progress } = await getBody(
        api.POST('/attempts/batch', { body: { sentAt, attempts } }),
      ).catch((error: unknown) => {
        if (hasErrorCode(error, 'timeout')) batchSize = Math.ceil(attempts.length / 2)
        throw error
      })
      await applyServerState(
        childId,
        { progress },
        attempts.map(({ id }) => id),
      )
      if (isActive(childId) && results.some(({ status }) => status === 'rejected')) {
        toastStore
          .getState()
          .showToast({ message: systemMessages.attemptRejected, tone: 'warning' })
      }
    }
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

  function scheduleRetry(childId: string, error: unknown): void {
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
      // An activity can finish while the refresh is in flight.
      do {
        await uploadAttempts(childId, api)
        await uploadReports(childId, api)
        await applyServerState(childId, await getBody(api.GET('/me/child')))
      } while (hasPendingWork(childId))
      failureCounts.delete(childId)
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
