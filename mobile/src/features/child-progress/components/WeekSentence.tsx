import type { Schemas } from '@fanous/api-client'
import type { ReactElement } from 'react'

import { Notice } from '@/components/foundation/Notice'
import { useMessages } from '@/i18n/useMessages'

import { progressMessages } from '../messages'

function selectMessageKey({ activityCount, previousActivityCount }: Schemas['WeekSummary']) {
  if (activityCount === 0) return 'weekIdle'
  if (previousActivityCount === 0) return 'weekFirst'
  if (activityCount === previousActivityCount) return 'weekSame'
  return activityCount > previousActivityCount ? 'weekMore' : 'weekLess'
}

export function WeekSentence({
  name,
  week,
}: {
  name: string
  week: Schemas['WeekSummary']
}): ReactElement {
  const t = useMessages(progressMessages)
  const message = t(selectMessageKey(week), {
    name,
    activities: t('activityCount', { count: week.activityCount }),
    days: t('dayCount', { count: week.activeDayCount }),
  })
  return (
    <Notice
      testID="week-sentence"
      tone={week.activityCount === 0 ? 'accent' : 'brand'}
      icon="calendar-week"
      message={message}
    />
  )
}
