import {
  countCorrectResponses,
  createSkipTest,
  type ExerciseFile,
  findPresentedItem,
  findSkillActivity,
  hasPassedSkipTest,
  type Item,
  type Lesson,
  listEarlierSkills,
  resumeLesson,
  selectSkipTestItems,
  type Skill,
} from '@fanous/domain'
import { useLocalSearchParams, useRouter } from 'expo-router'
import { type ReactElement, useEffect, useMemo, useState } from 'react'

import { ActivitySummaryView } from '@/components/composites/ActivitySummaryView'
import { LoadingScreen } from '@/components/composites/LoadingScreen'
import { Button } from '@/components/foundation/Button'
import { useCatalog, useChildProfile } from '@/hooks/useActiveChild'
import { useActivityFiles } from '@/hooks/useActivityFile'
import { useChildValue } from '@/hooks/useChildValue'
import { useRuntime } from '@/hooks/useRuntime'
import { commonMessages } from '@/i18n/messages'
import { useInterfaceLanguage, useMessages } from '@/i18n/useMessages'
import { getSubjectGuide } from '@/lib/guides'
import { lessonSchema } from '@/services/storedSchemas'

import { LessonUnavailable, SoundRequired } from './components/LessonBlockers'
import { LessonPlayer } from './components/LessonPlayer'
import { lessonMessages } from './messages'
import { useLessonRun } from './useLessonRun'
import { usePlayableItems } from './usePlayableItems'
import { useReturnToMap } from './useReturnToMap'

const storedTestSchema = lessonSchema.nullable()

interface SkipTestRunProps {
  skill: Skill
  files: ExerciseFile[]
  testItems: Item[]
  /** A test that was left halfway. */
  storedTest: Lesson | null
  onStore: (test: Lesson | null) => void
}

function SkipTestRun({
  skill,
  files,
  testItems,
  storedTest,
  onStore,
}: SkipTestRunProps): ReactElement {
  const t = useMessages(lessonMessages)
  const tCommon = useMessages(commonMessages)
  const language = useInterfaceLanguage()
  const router = useRouter()
  const returnToMap = useReturnToMap(skill)
  const { clock, device } = useRuntime()
  const [source] = useState(() => {
    const resumedItems = files.flatMap(
      ({ items }) => (storedTest && findPresentedItem(storedTest, items)) ?? [],
    )
    return {
      items: [...new Set([...resumedItems, ...testItems])],
      lastSeenAt: {},
      random: Math.random,
    }
  })

  function startTest(): Lesson {
    if (storedTest) return resumeLesson(storedTest, source)
    return createSkipTest(
      { attemptId: device.crypto.createUuid(), skillId: skill.id, startedAt: clock.getTimestamp() },
      source,
    )
  }

  const { lesson, outcome, setLesson, advance } = useLessonRun(startTest, source)
  useEffect(() => onStore(lesson.step.phase === 'finished' ? null : lesson), [lesson, onStore])

  const guideId = getSubjectGuide(skill.subjectId)
  if (!outcome)
    return (
      <LessonPlayer
        lesson={lesson}
        files={files}
        guideId={guideId}
        onChange={setLesson}
        onContinue={advance}
      />
    )

  const hasPassed = hasPassedSkipTest(lesson)
  return (
    <ActivitySummaryView
      testID="lesson-summary"
      title={t(hasPassed ? 'skipTestPassed' : 'skipTestFailed')}
      message={t(hasPassed ? 'skipTestPassedBody' : 'skipTestFailedBody', {
        title: skill.titles[language],
      })}
      guideId={guideId}
      pose={hasPassed ? 'celebrate' : 'encourage'}
      outcome={outcome}
      score={{ correctCount: countCorrectResponses(lesson), totalCount: lesson.responses.length }}
      footer={
        <Button
          testID="close-summary"
          label={hasPassed ? t('start') : tCommon('continue')}
          onPress={hasPassed ? () => router.replace(`/lesson/${skill.id}`) : returnToMap}
        />
      }
    />
  )
}

/** Eight items of the hardest level from the skills before a locked one. Seven correct open it. */
export function SkipTestScreen(): ReactElement {
  const t = useMessages(lessonMessages)
  const { skillId } = useLocalSearchParams<{ skillId: string }>()
  const catalog = useCatalog()
  const { contentLanguage } = useChildProfile()
  const skill = catalog.skills.find(({ id }) => id === skillId)
  const earlierSkills = skill ? listEarlierSkills(catalog.skills, skill) : []
  const activities = earlierSkills.flatMap(
    (earlier) => findSkillActivity(catalog, earlier, contentLanguage)?.activity ?? [],
  )
  const language = activities[0]?.language ?? contentLanguage

  const filesQuery = useActivityFiles<ExerciseFile>(activities.map(({ id }) => id))
  const [storedTest, storeTest] = useChildValue(`skipTests/${skillId}`, storedTestSchema)
  const filterPlayable = usePlayableItems(language)
  const files = filesQuery.data
  const testItems = useMemo(
    () =>
      files &&
      selectSkipTestItems(
        files.map(({ items }) => filterPlayable(items)),
        Math.random,
      ),
    [files, filterPlayable],
  )

  if (!skill || activities.length === 0) return <LessonUnavailable />
  if (!files || storedTest === undefined)
    return <LoadingScreen title={t('skipTest')} query={filesQuery} />
  if (!testItems) return <SoundRequired title={t('skipTest')} language={language} />
  return (
    <SkipTestRun
      skill={skill}
      files={files}
      testItems={testItems}
      storedTest={storedTest}
      onStore={storeTest}
    />
  )
}
