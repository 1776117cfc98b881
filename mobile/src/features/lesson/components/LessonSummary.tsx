import { colors } from '@fanous/design-tokens'
import {
  countCorrectResponses,
  findSkillProgress,
  getAgeBand,
  getSkillStatus,
  type Lesson,
  type Skill,
} from '@fanous/domain'
import { useRouter } from 'expo-router'
import type { ReactElement } from 'react'
import { View } from 'react-native'

import { ActivitySummaryView } from '@/components/composites/ActivitySummaryView'
import { SkillNode } from '@/components/composites/SkillNode'
import { Button } from '@/components/foundation/Button'
import { IconButton } from '@/components/foundation/IconButton'
import { ListGroup, ListRow } from '@/components/foundation/ListRow'
import { ProgressBar } from '@/components/foundation/ProgressBar'
import { LocalizedText } from '@/components/primitives/LocalizedText'
import { useCatalog, useChildProfile } from '@/hooks/useActiveChild'
import { useGuideLine } from '@/hooks/useGuideLine'
import { useAutomaticNarration } from '@/hooks/useNarration'
import type { AttemptOutcome } from '@/hooks/useRecordAttempt'
import { formatPercent } from '@/i18n/format'
import { toGuideSpeech } from '@/i18n/guideLines'
import { commonMessages } from '@/i18n/messages'
import { useInterfaceLanguage, useMessages } from '@/i18n/useMessages'
import { getSubjectGuide } from '@/lib/guides'

import { findOpenedSkill, selectSummaryEvent } from '../lessonEvents'
import { lessonMessages } from '../messages'
import { useReturnToMap } from '../useReturnToMap'

export interface LessonSummaryProps {
  skill: Skill
  lesson: Lesson
  outcome: AttemptOutcome
  onPlayAgain: () => void
}

function MasteryChange({
  skill,
  outcome,
}: Pick<LessonSummaryProps, 'skill' | 'outcome'>): ReactElement {
  const t = useMessages(lessonMessages)
  const language = useInterfaceLanguage()
  const previousMastery = findSkillProgress(outcome.previousProgress, skill.id)?.mastery ?? 0
  const mastery = findSkillProgress(outcome.progress, skill.id)?.mastery ?? 0
  const status = getSkillStatus(outcome.progress, skill)
  return (
    <View testID="summary-mastery" accessible className="flex-row items-center gap-2 pe-1">
      <SkillNode status={status} mastery={mastery} size={60} />
      <View className="flex-1 gap-1">
        <View className="flex-row items-center gap-2">
          <LocalizedText weight={700} className="flex-1">
            {skill.titles[language]}
          </LocalizedText>
          <LocalizedText weight={800} color={colors.accent.text}>
            {formatPercent(mastery, language)}
          </LocalizedText>
        </View>
        <ProgressBar initialValue={previousMastery} value={mastery} height={12} />
        {status === 'mastered' && (
          <LocalizedText testID="skill-mastered" variant="label" color={colors.success.text}>
            {t('mastered')}
          </LocalizedText>
        )}
      </View>
    </View>
  )
}

export function LessonSummary({
  skill,
  lesson,
  outcome,
  onPlayAgain,
}: LessonSummaryProps): ReactElement {
  const t = useMessages(lessonMessages)
  const tCommon = useMessages(commonMessages)
  const language = useInterfaceLanguage()
  const router = useRouter()
  const returnToMap = useReturnToMap(skill)
  const { displayName, grade } = useChildProfile()
  const openedSkill = findOpenedSkill(outcome, useCatalog().skills)

  const score = { correctCount: countCorrectResponses(lesson), totalCount: lesson.responses.length }
  const wasHard = score.correctCount < score.totalCount / 2
  const subjectGuideId = getSubjectGuide(skill.subjectId)
  const guideId = wasHard && subjectGuideId ? 'zahra' : subjectGuideId
  const title = t(wasHard ? 'effort' : 'praise', { name: displayName })
  const line = useGuideLine(guideId, selectSummaryEvent(outcome, skill.id))
  useAutomaticNarration(
    lesson.attemptId,
    getAgeBand(grade) === 'early' ? [toGuideSpeech(guideId, `${title} ${line}`, language)] : [],
  )

  return (
    <ActivitySummaryView
      testID="lesson-summary"
      title={title}
      message={line}
      guideId={guideId}
      pose={wasHard ? 'encourage' : 'celebrate'}
      outcome={outcome}
      score={score}
      footer={
        <View className="flex-row gap-2">
          <IconButton
            testID="play-again"
            icon="rotate-right"
            isRound
            size={56}
            accessibilityLabel={t('playAgain')}
            onPress={onPlayAgain}
          />
          <Button
            testID="close-summary"
            label={tCommon('continue')}
            className="flex-1"
            onPress={returnToMap}
          />
        </View>
      }
    >
      <MasteryChange skill={skill} outcome={outcome} />
      {openedSkill && (
        <ListGroup>
          <ListRow
            testID="opened-skill"
            leading={<SkillNode status="available" size={52} />}
            title={t('skillOpened')}
            description={openedSkill.titles[language]}
            onPress={() => router.replace(`/lesson/${openedSkill.id}`)}
          />
        </ListGroup>
      )}
    </ActivitySummaryView>
  )
}
