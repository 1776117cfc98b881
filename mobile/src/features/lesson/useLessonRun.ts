import { advanceLesson, getLessonScoring, type ItemSource, type Lesson } from '@fanous/domain'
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
    const { activityId, attemptId, startedAt, difficultyServed, responses } = lesson
    const activity = { id: activityId, ...getLessonScoring(lesson) }
    void recordAttempt({ activity, attemptId, startedAt, difficultyServed, responses }).then(
      setOutcome,
    )
  })
  useEffect(() => {
    if (isFinished) recordLesson()
  }, [isFinished])

  return { lesson, outcome, setLesson, advance: () => setLesson(advanceLesson(lesson, source)) }
}
