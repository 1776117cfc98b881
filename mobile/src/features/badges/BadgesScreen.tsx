import { getBadgeProgress } from '@fanous/domain'
import { Fragment, type ReactElement } from 'react'

import { ColumnGrid } from '@/components/foundation/ColumnGrid'
import { Screen } from '@/components/foundation/Screen'
import { LocalizedText, useTextScale } from '@/components/primitives/LocalizedText'
import { useCatalog, useChildProgress } from '@/hooks/useActiveChild'
import { useWindowLayout } from '@/hooks/useWindowLayout'
import { useMessages } from '@/i18n/useMessages'

import { BadgeCard, NextBadgeCard } from './components/BadgeCards'
import { badgeMessages } from './messages'

const CRITERIA_TYPES = ['points', 'streak', 'mastered_skills', 'stories_read'] as const

export function BadgesScreen(): ReactElement {
  const t = useMessages(badgeMessages)
  const progress = useChildProgress()
  const { isTablet } = useWindowLayout()
  const phoneColumnCount = useTextScale() > 1.1 ? 2 : 3
  const entries = useCatalog().badges.map((badge) => ({
    badge,
    ...getBadgeProgress(progress, badge),
  }))
  const lockedEntries = entries.filter(({ earnedAt }) => earnedAt === null)
  const [nearestEntry] = [...lockedEntries].sort(
    (a, b) => b.value / b.threshold - a.value / a.threshold,
  )

  return (
    <Screen
      testID="badges-screen"
      isRoot
      isWide
      title={t('title')}
      subtitle={t('earnedCount', {
        count: entries.length - lockedEntries.length,
        total: entries.length,
      })}
    >
      {nearestEntry && <NextBadgeCard entry={nearestEntry} />}
      {CRITERIA_TYPES.map((type) => (
        <Fragment key={type}>
          <LocalizedText role="heading" variant="heading" className="-mb-1 mt-1">
            {t(type)}
          </LocalizedText>
          <ColumnGrid columnCount={isTablet ? 4 : phoneColumnCount}>
            {entries
              .filter(({ badge }) => badge.criteria.type === type)
              .map((entry) => (
                <BadgeCard key={entry.badge.key} entry={entry} />
              ))}
          </ColumnGrid>
        </Fragment>
      ))}
    </Screen>
  )
}
