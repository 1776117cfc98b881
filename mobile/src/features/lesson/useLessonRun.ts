import { advanceLesson, type ItemSource, type Lesson } from '@fanous/domain'
import { useEffect, useEffectEvent, useState } from 'react'

import { type AttemptOutcome, useRecordAttempt } from '@/hooks/useRecordAttempt'

export interface LessonRun {
  lesson: Lesson
  /** Set once the finished lesson is in the queue. */
  outcome: AttemptOutcome | null
  setLesson: (lesson: Lesson) => void
  advance: () => void
}

/** Holds a lesson from `startLesson` to its end, when it is recorded as an attempt. */
export function useLessonRun(startLesson: () => Lesson, source: ItemSource): LessonRun {
  const recordAttempt = useRecordAttempt()
  const [lesson, setLesson] = useState(startLesson)
  const [outcome, setOutcome] = useState<AttemptOutcome | null>(null)
  const isFinished = lesson.step.phase === 'finished'

  const recordLesson = useEffectEvent(() => {
    const {
      activityId: id,
      kind,
      skillId,
      attemptId,
      startedAt,
      difficultyServed,
      responses,
    } = lesson
    // A skip test counts as a game: it earns points and changes no mastery.
    const activity =
      kind === 'exercise'
        ? ({ id, type: 'exercise', skillId } as const)
        : ({ id, type: 'game' } as const)
    void recordAttempt({ activity, attemptId, startedAt, difficultyServed, responses }).then(
      setOutcome,
    )
  })
  useEffect(() => {
    if (isFinished) recordLesson()
  }, [isFinished])

  return { lesson, outcome, setLesson, advance: () => setLesson(advanceLesson(lesson, source)) }
}
