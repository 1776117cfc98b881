import type { Schemas } from '@fanous/api-client'
import { colors } from '@fanous/design-tokens'
import { countDaysBetween, getLocalDate } from '@fanous/domain'
import { clsx } from 'clsx'
import { useRouter } from 'expo-router'
import { memo } from 'react'
import { View } from 'react-native'

import { NameAvatar } from '@/components/composites/NameAvatar'
import { MasteryBar, useFormatMastery } from '@/components/composites/MasteryBar'
import { COMPACT_FONT_SCALE } from '@/components/foundation/fontScale'
import { Icon } from '@/components/primitives/Icon'
import { LocalizedText, useTextScale } from '@/components/primitives/LocalizedText'
import { TouchTarget } from '@/components/primitives/TouchTarget'
import { useWindowLayout } from '@/hooks/useWindowLayout'
import { formatDate, formatGrade, formatTime } from '@/i18n/format'
import { commonMessages } from '@/i18n/messages'
import { useInterfaceLanguage, useMessages } from '@/i18n/useMessages'

import { StatusPill } from '../components/StatusPill'
import { isLongName } from '../isLongName'
import { classMessages } from './messages'
import { isActiveNow, isStrugglingToday } from './studentTable'
import { useColumnClasses } from './StudentTableHeader'

/** In a narrower window, the name needs the avatar's room. */
const MIN_WIDTH_FOR_AVATAR = 380

export interface StudentRowProps {
  student: Schemas['Child']
  currentTime: number
  isLast: boolean
}

function useLastActiveText(lastFinishedAt: string | null, currentTime: number): string {
  const t = useMessages(commonMessages)
  const language = useInterfaceLanguage()
  if (lastFinishedAt === null) return '–'
  const date = getLocalDate(new Date(lastFinishedAt))
  const dayCount = countDaysBetween(date, getLocalDate(new Date(currentTime)))
  if (dayCount <= 0) return formatTime(new Date(lastFinishedAt), language)
  return dayCount === 1
    ? t('yesterday')
    : formatDate(date, language, { day: 'numeric', month: 'short' })
}

export const StudentRow = memo(function StudentRow({
  student,
  currentTime,
  isLast,
}: StudentRowProps) {
  const t = useMessages(classMessages)
  const tCommon = useMessages(commonMessages)
  const formatMastery = useFormatMastery()
  const router = useRouter()
  const columns = useColumnClasses()
  const { width } = useWindowLayout()
  const textScale = useTextScale()
  const { id, displayName, summary } = student
  const grade = formatGrade(student.grade, useInterfaceLanguage())
  const lastActive = useLastActiveText(summary.lastFinishedAt, currentTime)
  const isActive = isActiveNow(student, currentTime)
  const isStruggling = isStrugglingToday(student, currentTime)
  const needsSupport = summary.supportSkillCount > 0
  // A tablet has a column for support.
  const warning = isStruggling ? t('struggling') : needsSupport && !columns.support && t('support')
  const hasActivity = summary.lastActiveDate !== null
  const details = hasActivity
    ? [
        `${t('mastery')} ${formatMastery(summary.averageMastery)}`,
        isActive ? t('live') : lastActive,
        isStruggling && t('struggling'),
        needsSupport && t('support'),
      ]
    : [tCommon('noActivity')]

  return (
    <TouchTarget
      testID={`student-${id}`}
      accessibilityLabel={[displayName, grade, ...details].filter(Boolean).join(', ')}
      className={clsx(
        'min-h-14 flex-row items-center gap-1.5 border-x-2 border-t border-border bg-surface px-2.5 py-1.5',
        isLast && 'rounded-b-medium border-b-2',
      )}
      onPress={() => router.push(`/progress/${id}`)}
    >
      <View className={clsx('gap-2', columns.name)}>
        {width >= MIN_WIDTH_FOR_AVATAR * textScale && (
          <NameAvatar id={id} name={displayName} size={32} />
        )}
        <View className="flex-1">
          <LocalizedText
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            variant={isLongName(displayName) ? 'label' : 'body'}
            weight={700}
            numberOfLines={3}
          >
            {displayName}
          </LocalizedText>
          <LocalizedText
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            variant="caption"
            color={colors.text.muted}
            numberOfLines={1}
          >
            {grade}
          </LocalizedText>
        </View>
      </View>
      <View className={columns.mastery}>
        {hasActivity ? (
          <MasteryBar
            key={id}
            mastery={summary.averageMastery}
            color={needsSupport ? colors.warning.fill : undefined}
          />
        ) : (
          <LocalizedText
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            variant="caption"
            color={colors.text.muted}
          >
            {tCommon('noActivity')}
          </LocalizedText>
        )}
        {warning && (
          <View className="flex-row items-center gap-1">
            <Icon
              name={isStruggling ? 'triangle-exclamation' : 'hand-holding-heart'}
              size={10}
              color={colors.warning.text}
            />
            <LocalizedText
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              variant="caption"
              weight={700}
              color={colors.warning.text}
              className="flex-1"
            >
              {warning}
            </LocalizedText>
          </View>
        )}
      </View>
      {columns.mastered && (
        <View className={columns.mastered}>
          <LocalizedText maxFontSizeMultiplier={COMPACT_FONT_SCALE} variant="label">
            {summary.masteredSkillCount}
          </LocalizedText>
        </View>
      )}
      {columns.support && (
        <View className={columns.support}>
          {summary.supportSkillCount > 0 && (
            <StatusPill
              tone="warning"
              icon="hand-holding-heart"
              label={String(summary.supportSkillCount)}
            />
          )}
        </View>
      )}
      <View className={columns.activity}>
        {isActive ? (
          <StatusPill
            testID="active-now"
            tone="success"
            icon={textScale > 1 ? undefined : 'circle'}
            label={t('live')}
          />
        ) : (
          <LocalizedText
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            variant="caption"
            color={colors.text.muted}
          >
            {lastActive}
          </LocalizedText>
        )}
      </View>
    </TouchTarget>
  )
})
