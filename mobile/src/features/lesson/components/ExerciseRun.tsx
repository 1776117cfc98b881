import {
  createLesson,
  type ExerciseFile,
  findSkillProgress,
  getSkillStatus,
  type ItemSource,
  type Lesson,
  MIN_DIFFICULTY,
  needsSupport,
  resumeLesson,
  type Skill,
} from '@fanous/domain'
import { type ReactElement, useDeferredValue, useEffect, useState } from 'react'

import { useChildProfile, useChildProgress } from '@/hooks/useActiveChild'
import { useRuntime } from '@/hooks/useRuntime'
import { getSubjectGuide } from '@/lib/guides'

import { useLessonRun } from '../useLessonRun'
import { LessonPlayer } from './LessonPlayer'
import { LessonSummary } from './LessonSummary'
import { SkillIntroduction } from './SkillIntroduction'

export interface ExerciseRunProps {
  skill: Skill
  file: ExerciseFile
  source: ItemSource
  isFallback: boolean
  onItemSeen: (itemId: string) => void
  onPlayAgain: () => void
}

/** One lesson: the introduction where it helps, the items and the summary. Every step is stored. */
export function ExerciseRun({
  skill,
  file,
  source,
  isFallback,
  onItemSeen,
  onPlayAgain,
}: ExerciseRunProps): ReactElement {
  const { childDataStore, clock, device } = useRuntime()
  const { id: childId, grade } = useChildProfile()
  const progress = useChildProgress()
  const skillProgress = findSkillProgress(progress, skill.id)

  function startLesson(): Lesson {
    const storedLesson = childDataStore
      .getState()
      .children[childId]?.unfinishedLessons.find(({ activityId }) => activityId === file.id)
    if (storedLesson?.responses.length) return resumeLesson(storedLesson, source)
    const identity = {
      attemptId: device.crypto.createUuid(),
      skillId: skill.id,
      startedAt: clock.getTimestamp(),
    }
    return createLesson(
      {
        ...identity,
        activityId: file.id,
        grade,
        startDifficulty: skillProgress?.currentDifficulty ?? MIN_DIFFICULTY,
      },
      source,
    )
  }

  const { lesson, outcome, setLesson, advance } = useLessonRun(startLesson, source)
  const [isIntroducing, setIsIntroducing] = useState(
    lesson.responses.length === 0 && (!skillProgress || needsSupport(skillProgress)),
  )

  const isLocked = getSkillStatus(progress, skill) === 'locked'
  // Storing follows the paint. `useLessonRun` queues a finished lesson first, and writes run in order.
  const lessonToStore = useDeferredValue(lesson)
  useEffect(() => {
    const { skillId, step, responses } = lessonToStore
    // A stored lesson keeps a locked skill open after its skip test. Otherwise it needs an answer to be worth resuming.
    if (responses.length === 0 && !isLocked) return
    void childDataStore
      .getState()
      .saveLesson(childId, skillId, step.phase === 'finished' ? null : lessonToStore)
  }, [childDataStore, childId, lessonToStore, isLocked])

  function continueLesson(): void {
    if (lesson.step.phase === 'feedback') onItemSeen(lesson.step.presented.itemId)
    advance()
  }

  if (outcome)
    return (
      <LessonSummary skill={skill} lesson={lesson} outcome={outcome} onPlayAgain={onPlayAgain} />
    )
  if (isIntroducing)
    return (
      <SkillIntroduction
        skill={skill}
        file={file}
        isFallback={isFallback}
        onStart={() => setIsIntroducing(false)}
      />
    )
  return (
    <LessonPlayer
      lesson={lesson}
      files={[file]}
      guideId={getSubjectGuide(skill.subjectId)}
      isFallback={isFallback}
      onChange={setLesson}
      onContinue={continueLesson}
    />
  )
}
