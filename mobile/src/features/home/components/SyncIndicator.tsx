import { colors } from '@fanous/design-tokens'
import type { ReactElement } from 'react'
import { View } from 'react-native'

import { Icon } from '@/components/primitives/Icon'
import { LocalizedText } from '@/components/primitives/LocalizedText'
import { useActiveChild } from '@/hooks/useActiveChild'
import { useIsServerReachable } from '@/hooks/useNextActivity'
import { useCatalogStore } from '@/hooks/useRuntime'
import { formatPercent } from '@/i18n/format'
import { useInterfaceLanguage, useMessages } from '@/i18n/useMessages'

import { homeMessages } from '../messages'

function useSyncSummary(): { icon: string; text: string } | null {
  const t = useMessages(homeMessages)
  const language = useInterfaceLanguage()
  const isOnline = useIsServerReachable()
  const pendingCount = useActiveChild(({ queue }) => queue.length)
  const { status, doneCount, totalCount } = useCatalogStore(({ download }) => download)

  if (pendingCount > 0)
    return { icon: 'cloud-arrow-up', text: t('pending', { count: pendingCount }) }
  if (!isOnline) return { icon: 'plane', text: t('offline') }
  if (status === 'storage_full') return { icon: 'triangle-exclamation', text: t('storageFull') }
  if (status !== 'downloading') return null
  return {
    icon: 'cloud-arrow-down',
    text: t('downloading', { percent: formatPercent(doneCount / totalCount, language) }),
  }
}

/** Appears only while something is waiting to be sent or downloaded, or the server is out of reach. */
export function SyncIndicator(): ReactElement | null {
  const summary = useSyncSummary()
  if (!summary) return null
  return (
    <View
      testID="sync-indicator"
      accessible
      role="status"
      className="shrink flex-row items-center gap-1.5 rounded-full bg-surfaceMuted px-2.5 py-1"
    >
      <Icon name={summary.icon} size={12} color={colors.text.muted} />
      <LocalizedText variant="caption" weight={700} color={colors.text.muted} className="shrink">
        {summary.text}
      </LocalizedText>
    </View>
  )
}
