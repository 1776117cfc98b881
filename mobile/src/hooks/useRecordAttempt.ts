import {
  type ActivitySummary,
  type Badge,
  createEmptyProgress,
  type LessonResponse,
  type Progress,
} from '@fanous/domain'
import { useCallback } from 'react'

import { useCatalog, useChildProfile } from './useActiveChild'
import { useRuntime } from './useRuntime'

export interface FinishedActivity {
  activity: Pick<ActivitySummary, 'id' | 'type' | 'skillId' | 'storyId'>
  /** From `clock.getTimestamp()`. */
  startedAt: string
  /** Defaults to a new id. */
  attemptId?: string
  difficultyServed?: number
  responses?: LessonResponse[]
}

export interface AttemptOutcome {
  previousProgress: Progress
  progress: Progress
  pointsEarned: number
  newBadges: Badge[]
}

/** Returns a function that queues a finished activity on the disk and then starts the upload. */
export function useRecordAttempt(): (finished: FinishedActivity) => Promise<AttemptOutcome> {
  const { childDataStore, childSync, clock, device } = useRuntime()
  const childId = useChildProfile().id
  const { badges } = useCatalog()

  return useCallback(
    async ({ activity, startedAt, attemptId, difficultyServed = 1, responses = [] }) => {
      const getProgress = (): Progress =>
        childDataStore.getState().children[childId]?.progress ?? createEmptyProgress()
      const previousProgress = getProgress()
      const stored = childDataStore.getState().enqueueAttempt(childId, {
        id: attemptId ?? device.crypto.createUuid(),
        type: activity.type,
        activityId: activity.id,
        skillId: activity.skillId,
        storyId: activity.storyId,
        startedAt,
        finishedAt: clock.getTimestamp(),
        difficultyServed,
        responses: responses.map(({ itemId, answer, usedHint }) => ({ itemId, answer, usedHint })),
        answerOutcomes: responses.map(({ isCorrect }) => isCorrect),
      })
      const progress = getProgress()
      await stored
      void childSync.syncChild(childId)

      const isHeld = (held: Progress, badge: Badge): boolean =>
        held.badges.some(({ key }) => key === badge.key)
      return {
        previousProgress,
        progress,
        pointsEarned: progress.points - previousProgress.points,
        newBadges: badges.filter(
          (badge) => isHeld(progress, badge) && !isHeld(previousProgress, badge),
        ),
      }
    },
    [badges, childDataStore, childId, childSync, clock, device],
  )
}
