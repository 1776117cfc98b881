import { colors } from '@fanous/design-tokens'
import {
  countCorrectResponses,
  type Lesson,
  MAX_DIFFICULTY,
  POINTS_PER_CORRECT_ITEM,
} from '@fanous/domain'
import star from '@iconify-icons/fluent-emoji-flat/star'
import { clsx } from 'clsx'
import { memo, type ReactElement } from 'react'
import { View } from 'react-native'

import { COMPACT_FONT_SCALE } from '@/components/foundation/fontScale'
import { IconButton } from '@/components/foundation/IconButton'
import { ProgressBar } from '@/components/foundation/ProgressBar'
import { ContentColumn, useGoBack } from '@/components/foundation/Screen'
import { Emoji } from '@/components/primitives/Emoji'
import { LocalizedText } from '@/components/primitives/LocalizedText'
import { useAfterPaint } from '@/hooks/useAfterPaint'
import { commonMessages } from '@/i18n/messages'
import { useMessages } from '@/i18n/useMessages'

import { computeCompletion } from '../lessonEvents'
import { lessonMessages } from '../messages'

function DifficultyMeter({ difficulty }: { difficulty: number }): ReactElement {
  return (
    <View aria-hidden className="flex-row items-end gap-0.5">
      {Array.from({ length: MAX_DIFFICULTY }, (_, index) => (
        <View
          key={index}
          className={clsx(
            'w-1 rounded-full',
            index < difficulty ? 'bg-brand-fill' : 'bg-brandSoft',
          )}
          style={{ height: 4 + index * 2 }}
        />
      ))}
    </View>
  )
}

const LessonStatus = memo(function LessonStatus({ lesson }: { lesson: Lesson }) {
  const t = useMessages(lessonMessages)
  const tCommon = useMessages(commonMessages)
  const { difficulty } = lesson.difficultyState
  const points = countCorrectResponses(lesson) * POINTS_PER_CORRECT_ITEM
  const isRetry = lesson.step.phase !== 'finished' && lesson.step.presented.isRetry
  const stageLabel =
    lesson.kind === 'skip_test'
      ? t('skipTest')
      : isRetry
        ? t('secondChance')
        : t('level', { level: difficulty })

  return (
    <View className="flex-1 gap-0.5">
      <View className="flex-row items-center gap-1.5">
        <DifficultyMeter difficulty={difficulty} />
        <LocalizedText
          testID="lesson-stage"
          variant="label"
          color={colors.brand.text}
          numberOfLines={1}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          className="flex-1"
        >
          {stageLabel}
        </LocalizedText>
        <Emoji icon={star} size={20} />
        <LocalizedText
          testID="lesson-points"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          weight={800}
          accessibilityLabel={tCommon('pointCount', { count: points })}
        >
          {points}
        </LocalizedText>
      </View>
      <ProgressBar
        value={computeCompletion(lesson)}
        height={14}
        accessibilityLabel={t('progress')}
      />
    </View>
  )
})

export function LessonHeader({
  lesson,
  onOpenMenu,
}: {
  lesson: Lesson
  onOpenMenu: () => void
}): ReactElement {
  const t = useMessages(lessonMessages)
  const goBack = useGoBack()
  // An answer's feedback is painted before its points and progress.
  const shownLesson = useAfterPaint(lesson, lesson)

  return (
    <ContentColumn className="flex-row items-center gap-3 pb-1 pt-3">
      <IconButton
        testID="leave-lesson"
        icon="xmark"
        accessibilityLabel={t('leave')}
        onPress={goBack}
      />
      <LessonStatus lesson={shownLesson} />
      <IconButton
        testID="lesson-menu"
        icon="ellipsis"
        accessibilityLabel={t('options')}
        onPress={onOpenMenu}
      />
    </ContentColumn>
  )
}
