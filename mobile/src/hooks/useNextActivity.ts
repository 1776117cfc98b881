import {
  findSkillActivity,
  findSkillProgress,
  isMastered,
  type NextActivity,
  selectNextActivity,
} from '@fanous/domain'
import { useMemo } from 'react'

import type { ChildData } from '@/stores/childDataStore'

import { useActiveChild, useCatalog } from './useActiveChild'
import { useIsDownloaded } from './useActivityFile'
import { useIsConnected, useRuntime } from './useRuntime'

const LESSONS_PER_ASSIGNMENT = 3

/** Only the server completes an assignment, but one that the queue will complete is not offered again. */
export function listOutstandingAssignments({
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

/** Returns the lesson to offer. Without a working connection, only downloaded ones count. */
export function useNextActivity(): NextActivity | null {
  const catalog = useCatalog()
  const { profile, progress, assignments, queue, unfinishedLessons, syncStatus } = useActiveChild(
    (child) => child,
  )
  const isDownloaded = useIsDownloaded()
  const isOnline = useIsConnected() && syncStatus !== 'failed'
  const currentDate = useRuntime().clock.getToday()

  return useMemo(
    () =>
      selectNextActivity({
        catalog,
        grade: profile.grade,
        progress,
        currentDate,
        unfinishedSkillId: unfinishedLessons[0]?.skillId,
        assignments: listOutstandingAssignments({ assignments, queue, progress }),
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
      unfinishedLessons,
      assignments,
      queue,
      isOnline,
      isDownloaded,
    ],
  )
}
