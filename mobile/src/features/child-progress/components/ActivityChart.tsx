import type { Schemas } from '@fanous/api-client'
import { colors } from '@fanous/design-tokens'
import { type ReactElement, useState } from 'react'
import { View } from 'react-native'
import { BarChart } from 'react-native-gifted-charts'

import { DirectionView, useDirection } from '@/components/primitives/DirectionView'
import { LocalizedText } from '@/components/primitives/LocalizedText'
import { formatDate } from '@/i18n/format'
import { commonMessages } from '@/i18n/messages'
import { useInterfaceLanguage, useMessages } from '@/i18n/useMessages'

import { progressMessages } from '../messages'
import { SectionCard } from './SectionCard'

const CHART_HEIGHT = 84
const BAR_SPACING = 6
const MIN_BAR_HEIGHT = 4
/** Keeps a single activity from filling the chart. */
const MIN_SCALE = 4

export function ActivityChart({ report }: { report: Schemas['ChildReport'] }): ReactElement {
  const t = useMessages(progressMessages)
  const tCommon = useMessages(commonMessages)
  const totalCount = report.days.reduce((total, day) => total + day.activityCount, 0)
  const totalMinutes = Math.ceil(report.week.durationSeconds / 60)
  const duration =
    totalMinutes < 60
      ? t('minutes', { minutes: totalMinutes })
      : t('hours', { hours: Math.floor(totalMinutes / 60), minutes: totalMinutes % 60 })
  return (
    <SectionCard title={t('chartTitle')} note={t('activityCount', { count: totalCount })}>
      <DayBars days={report.days} />
      <View className="mt-1 flex-row gap-2 border-t border-border pt-2">
        <Figure label={t('timeThisWeek')} value={duration} />
        <Figure
          label={t('longestStreak')}
          value={tCommon('dayStreak', { count: report.child.summary.longestStreak })}
        />
      </View>
    </SectionCard>
  )
}

function Figure({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <View accessible className="flex-1">
      <LocalizedText variant="caption" align="center" color={colors.text.muted}>
        {label}
      </LocalizedText>
      <LocalizedText weight={800} align="center">
        {value}
      </LocalizedText>
    </View>
  )
}

/** The chart library lays out left to right only, so in Arabic the days are reversed instead. */
function DayBars({ days }: { days: Schemas['DayActivity'][] }): ReactElement {
  const t = useMessages(progressMessages)
  const language = useInterfaceLanguage()
  const [width, setWidth] = useState(0)
  const orderedDays = useDirection() === 'rtl' ? [...days].reverse() : days
  const today = days[days.length - 1]
  const columnWidth = width / days.length
  const description = days.map(
    ({ date, activityCount }) =>
      `${formatDate(date, language)}: ${t('activityCount', { count: activityCount })}`,
  )

  const bars = orderedDays.map((day) => {
    const scale = day === today ? colors.accent : colors.brand
    const isEmpty = day.activityCount === 0
    return {
      value: day.activityCount,
      frontColor: isEmpty ? colors.border : scale.fill,
      topLabelComponent: () => (
        <ChartLabel
          text={String(day.activityCount)}
          width={columnWidth}
          color={isEmpty ? colors.text.muted : scale.text}
        />
      ),
    }
  })

  return (
    <DirectionView
      testID="activity-chart"
      direction="ltr"
      accessible
      role="img"
      accessibilityLabel={description.join('. ')}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <View
        className="overflow-hidden"
        style={{ pointerEvents: 'none', height: CHART_HEIGHT + 24 }}
      >
        {width > 0 && (
          <BarChart
            key={width}
            data={bars}
            width={width}
            height={CHART_HEIGHT}
            yAxisExtraHeight={20}
            maxValue={Math.max(MIN_SCALE, ...days.map(({ activityCount }) => activityCount))}
            barWidth={columnWidth - BAR_SPACING}
            spacing={BAR_SPACING}
            initialSpacing={BAR_SPACING / 2}
            endSpacing={0}
            minHeight={MIN_BAR_HEIGHT}
            barBorderRadius={6}
            hideAxesAndRules
            hideYAxisText
            yAxisLabelWidth={0}
            yAxisThickness={0}
            xAxisThickness={0}
            disablePress
            disableScroll
          />
        )}
      </View>
      <View className="flex-row">
        {orderedDays.map((day) => (
          <ChartLabel
            key={day.date}
            text={formatDate(day.date, language, { weekday: 'narrow' })}
            width={columnWidth}
            color={day === today ? colors.accent.text : colors.text.muted}
          />
        ))}
      </View>
    </DirectionView>
  )
}

function ChartLabel({
  text,
  width,
  color,
}: {
  text: string
  width: number
  color: string
}): ReactElement {
  return (
    <LocalizedText
      variant="caption"
      weight={700}
      align="center"
      color={color}
      maxFontSizeMultiplier={1.1}
      style={{ width }}
    >
      {text}
    </LocalizedText>
  )
}
