import type { Schemas } from '@fanous/api-client'
import { colors } from '@fanous/design-tokens'
import type { ReactElement } from 'react'
import { View } from 'react-native'

import { RecentActivityRow } from '@/components/composites/RecentActivityRow'
import { Card } from '@/components/foundation/Card'
import { COMPACT_FONT_SCALE } from '@/components/foundation/fontScale'
import { Icon } from '@/components/primitives/Icon'
import { LocalizedText } from '@/components/primitives/LocalizedText'
import { useWindowLayout } from '@/hooks/useWindowLayout'
import { useMessages } from '@/i18n/useMessages'

import { classMessages } from './messages'
import type { LiveClass } from './useLiveClass'

const STATUS_KEYS = {
  live: 'liveWaiting',
  connecting: 'liveConnecting',
  polling: 'livePolling',
} as const

/** The state of the live connection, and the activities that it has brought. */
export function LiveFeed({
  live,
  students,
}: {
  live: LiveClass
  students: Schemas['StudentName'][]
}): ReactElement | null {
  const t = useMessages(classMessages)
  const { isShort } = useWindowLayout()
  const { status } = live
  const feed = isShort ? live.feed.slice(0, 1) : live.feed
  if (status === 'paused') return null
  const isLive = status === 'live'
  const statusLine = (
    <View testID={`live-status-${status}`} className="flex-row items-center gap-2 px-1">
      <Icon
        name={isLive ? 'tower-broadcast' : 'rotate'}
        size={12}
        color={isLive ? colors.success.text : colors.text.muted}
      />
      <LocalizedText
        variant="caption"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        weight={700}
        className="flex-1"
        color={isLive ? colors.success.text : colors.text.muted}
      >
        {t(isLive && feed.length > 0 ? 'liveFeed' : STATUS_KEYS[status])}
      </LocalizedText>
    </View>
  )
  if (feed.length === 0) return statusLine

  return (
    <Card testID="live-feed" isFlush className="px-3 pb-1 pt-2.5">
      {statusLine}
      {feed.map(({ childId, activity }) => (
        <RecentActivityRow
          key={activity.attemptId}
          activity={activity}
          childName={students.find(({ id }) => id === childId)?.displayName}
        />
      ))}
    </Card>
  )
}
