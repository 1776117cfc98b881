import {
  countCorrectResponses,
  createSkipTest,
  type ExerciseFile,
  findSkillActivity,
  hasPassedSkipTest,
  type Item,
  listEarlierSkills,
  selectSkipTestItems,
  type Skill,
} from '@fanous/domain'
import { useLocalSearchParams, useRouter } from 'expo-router'
import { type ReactElement, useMemo, useState } from 'react'

import { ActivitySummaryView } from '@/components/composites/ActivitySummaryView'
import { Button } from '@/components/foundation/Button'
import { useCatalog, useChildProfile } from '@/hooks/useActiveChild'
import { useActivityFiles } from '@/hooks/useActivityFile'
import { useRuntime } from '@/hooks/useRuntime'
import { commonMessages } from '@/i18n/messages'
import { useInterfaceLanguage, useMessages } from '@/i18n/useMessages'
import { getSubjectGuide } from '@/lib/guides'

import { LessonLoading, LessonUnavailable, SoundRequired } from './components/LessonBlockers'
import { LessonPlayer } from './components/LessonPlayer'
import { lessonMessages } from './messages'
import { useLessonRun } from './useLessonRun'
import { usePlayableItems } from './usePlayableItems'
import { useReturnToMap } from './useReturnToMap'

function SkipTestRun({
  skill,
  files,
  testItems,
}: {
  skill: Skill
  files: ExerciseFile[]
  testItems: Item[]
}): ReactElement {
  const t = useMessages(lessonMessages)
  const tCommon = useMessages(commonMessages)
  const language = useInterfaceLanguage()
  const router = useRouter()
  const returnToMap = useReturnToMap(skill)
  const { clock, device } = useRuntime()
  const [source] = useState({ items: testItems, lastSeenAt: {}, random: Math.random })
  const { lesson, outcome, setLesson, advance } = useLessonRun(
    () =>
      createSkipTest(
        {
          attemptId: device.crypto.createUuid(),
          skillId: skill.id,
          startedAt: clock.getTimestamp(),
        },
        source,
      ),
    source,
  )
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
  if (!files) return <LessonLoading title={t('skipTest')} query={filesQuery} />
  if (!testItems) return <SoundRequired title={t('skipTest')} language={language} />
  return <SkipTestRun skill={skill} files={files} testItems={testItems} />
}
