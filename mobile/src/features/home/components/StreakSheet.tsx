import { colors } from '@fanous/design-tokens'
import { addDays, getDisplayedStreak } from '@fanous/domain'
import fire from '@iconify-icons/fluent-emoji-flat/fire'
import trophy from '@iconify-icons/fluent-emoji-flat/trophy'
import { clsx } from 'clsx'
import { type ReactElement, useState } from 'react'
import { View } from 'react-native'

import { Card } from '@/components/foundation/Card'
import { COMPACT_FONT_SCALE } from '@/components/foundation/fontScale'
import { IconButton } from '@/components/foundation/IconButton'
import { ListGroup, ListRow } from '@/components/foundation/ListRow'
import { Sheet } from '@/components/foundation/Sheet'
import { Emoji } from '@/components/primitives/Emoji'
import { LocalizedText } from '@/components/primitives/LocalizedText'
import { useChildProgress } from '@/hooks/useActiveChild'
import { useRuntime } from '@/hooks/useRuntime'
import { formatDate } from '@/i18n/format'
import { commonMessages } from '@/i18n/messages'
import { useInterfaceLanguage, useMessages } from '@/i18n/useMessages'

import { getMonthStart, listMonthWeeks } from '../calendar'
import { homeMessages } from '../messages'

function CalendarDay({
  date,
  today,
  isActive,
}: {
  date: string
  today: string
  isActive: boolean
}): ReactElement {
  const t = useMessages(homeMessages)
  const language = useInterfaceLanguage()
  return (
    <View
      testID={isActive ? `active-${date}` : undefined}
      accessible
      role="img"
      accessibilityLabel={formatDate(date, language) + (isActive ? `, ${t('activeDay')}` : '')}
      className={clsx(
        'h-9 w-9 items-center justify-center rounded-full',
        isActive && 'bg-accent-fill',
        date === today && 'border-2 border-brand-fill',
      )}
    >
      <LocalizedText
        variant="label"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        color={date > today ? colors.text.muted : colors.text.default}
      >
        {Number(date.slice(8))}
      </LocalizedText>
      {isActive && (
        <View className="absolute -end-1 -top-1">
          <Emoji icon={fire} size={15} />
        </View>
      )}
    </View>
  )
}

/** Shows this month or the one before, which is as far back as the device knows the active dates. */
function StreakCalendar({
  today,
  activeDates,
}: {
  today: string
  activeDates: string[]
}): ReactElement {
  const t = useMessages(homeMessages)
  const language = useInterfaceLanguage()
  const [isPreviousMonth, setIsPreviousMonth] = useState(false)
  const monthStart = getMonthStart(isPreviousMonth ? addDays(getMonthStart(today), -1) : today)
  const weeks = listMonthWeeks(monthStart)

  return (
    <Card radius="large" className="gap-1.5">
      <View className="flex-row items-center">
        <IconButton
          testID="previous-month"
          icon="chevron-left"
          accessibilityLabel={t('previousMonth')}
          isDisabled={isPreviousMonth}
          onPress={() => setIsPreviousMonth(true)}
        />
        <LocalizedText variant="bodyLarge" weight={800} align="center" className="flex-1">
          {formatDate(monthStart, language, { month: 'long', year: 'numeric' })}
        </LocalizedText>
        <IconButton
          icon="chevron-right"
          accessibilityLabel={t('nextMonth')}
          isDisabled={!isPreviousMonth}
          onPress={() => setIsPreviousMonth(false)}
        />
      </View>
      <View aria-hidden className="flex-row">
        {weeks[0]?.map((date) => (
          <LocalizedText
            key={date}
            variant="label"
            align="center"
            color={colors.text.muted}
            className="flex-1"
          >
            {formatDate(date, language, { weekday: 'narrow' })}
          </LocalizedText>
        ))}
      </View>
      {weeks.map((week) => (
        <View key={week[0]} className="flex-row">
          {week.map((date) => (
            <View key={date} className="flex-1 items-center">
              {getMonthStart(date) === monthStart && (
                <CalendarDay date={date} today={today} isActive={activeDates.includes(date)} />
              )}
            </View>
          ))}
        </View>
      ))}
    </Card>
  )
}

export function StreakSheet({
  isVisible,
  onClose,
}: {
  isVisible: boolean
  onClose: () => void
}): ReactElement {
  const t = useMessages(homeMessages)
  const tCommon = useMessages(commonMessages)
  const progress = useChildProgress()
  const today = useRuntime().clock.getToday()
  const isActiveToday = progress.activeDates.includes(today)
  return (
    <Sheet testID="streak-sheet" isVisible={isVisible} title={t('streakTitle')} onClose={onClose}>
      <Card tone="accent" radius="large" className="flex-row items-center gap-3">
        <View style={!isActiveToday && { opacity: 0.45 }}>
          <Emoji icon={fire} size={60} />
        </View>
        <View className="flex-1">
          <LocalizedText variant="title">
            {tCommon('dayStreak', { count: getDisplayedStreak(progress, today) })}
          </LocalizedText>
          <LocalizedText variant="label" color={colors.accent.text}>
            {t(isActiveToday ? 'streakKept' : 'streakOpen')}
          </LocalizedText>
        </View>
      </Card>
      <StreakCalendar today={today} activeDates={progress.activeDates} />
      <ListGroup>
        <ListRow
          testID="longest-streak"
          leading={<Emoji icon={trophy} size={36} />}
          title={t('longestStreak')}
          description={tCommon('dayStreak', { count: progress.longestStreak })}
        />
      </ListGroup>
    </Sheet>
  )
}
