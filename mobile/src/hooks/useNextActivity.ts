import {
  findSkillActivity,
  findSkillProgress,
  isMastered,
  type NextActivity,
  selectNextActivity,
} from '@fanous/domain'
import { useMemo } from 'react'
import { useShallow } from 'zustand/react/shallow'

import type { ChildData } from '@/stores/childDataStore'

import { useActiveChild, useCatalog, useChildProfile, useChildProgress } from './useActiveChild'
import { useIsDownloaded } from './useActivityFile'
import { useIsConnected, useRuntime } from './useRuntime'

const LESSONS_PER_ASSIGNMENT = 3

/** Only the server completes an assignment, but one that the queue will complete is not offered again. */
function listOutstandingAssignments({
  assignments,
  queue,
  progress,
}: Pick<ChildData, 'assignments' | 'queue' | 'progress'>): ChildData['assignments'] {
  return assignments.filter(({ skillId, lessonCount, createdAt }) => {
    const queuedCount = queue.filter(
      (attempt) =>
        attempt.skillId === skillId && Date.parse(attempt.finishedAt) >= Date.parse(createdAt),
    ).length
    const endedMastered = queuedCount > 0 && isMastered(findSkillProgress(progress, skillId))
    return !endedMastered && lessonCount + queuedCount < LESSONS_PER_ASSIGNMENT
  })
}

export function useOutstandingAssignments(): ChildData['assignments'] {
  return useActiveChild(useShallow(listOutstandingAssignments))
}

/** False in airplane mode, and on a network where the last sync failed. */
export function useIsServerReachable(): boolean {
  const hasSyncFailed = useActiveChild(({ syncStatus }) => syncStatus === 'failed')
  return useIsConnected() && !hasSyncFailed
}

/** Returns the lesson to offer. Without a working connection, only downloaded ones count. */
export function useNextActivity(): NextActivity | null {
  const catalog = useCatalog()
  // Selected one by one, so that saving each answer of a lesson redraws no screen behind it.
  const profile = useChildProfile()
  const progress = useChildProgress()
  const assignments = useOutstandingAssignments()
  const unfinishedSkillId = useActiveChild(({ unfinishedLessons }) => unfinishedLessons[0]?.skillId)
  const isDownloaded = useIsDownloaded()
  const isOnline = useIsServerReachable()
  const currentDate = useRuntime().clock.getToday()

  return useMemo(
    () =>
      selectNextActivity({
        catalog,
        grade: profile.grade,
        progress,
        currentDate,
        unfinishedSkillId,
        assignments,
        isPlayable(skill) {
          const activity = findSkillActivity(catalog, skill, profile.contentLanguage)?.activity
          return activity !== undefined && (isOnline || isDownloaded(activity))
        },
      }),
    [
      catalog,
      profile,
      progress,
      currentDate,
      unfinishedSkillId,
      assignments,
      isOnline,
      isDownloaded,
    ],
  )
}
