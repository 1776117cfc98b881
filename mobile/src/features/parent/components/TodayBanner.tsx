import type { Schemas } from '@fanous/api-client'
import { countDaysBetween } from '@fanous/domain'
import type { ReactElement } from 'react'

import { LogoBanner } from '@/components/composites/LogoBanner'
import { useRuntime } from '@/hooks/useRuntime'
import { useMessages } from '@/i18n/useMessages'

import { parentMessages } from '../messages'

/** Says how many of the children have finished an activity today. */
export function TodayBanner({ profiles }: { profiles: Schemas['Child'][] }): ReactElement {
  const t = useMessages(parentMessages)
  const today = useRuntime().clock.getToday()
  const activeCount = profiles.filter(
    ({ summary: { lastActiveDate } }) =>
      lastActiveDate !== null && countDaysBetween(lastActiveDate, today) <= 0,
  ).length

  function getMessage(): string {
    if (activeCount === 0) return t('noneActiveToday')
    if (activeCount === profiles.length) return t('allActiveToday')
    return t('someActiveToday', { active: activeCount, total: profiles.length })
  }

  return <LogoBanner title={t('todayTitle')} message={getMessage()} />
}
