import { hasErrorCode } from '@fanous/api-client'
import { getLocalDate } from '@fanous/domain'
import cloudWithRain from '@iconify-icons/fluent-emoji-flat/cloud-with-rain'
import satelliteAntenna from '@iconify-icons/fluent-emoji-flat/satellite-antenna'
import type { ReactElement, ReactNode } from 'react'

import { Button } from '@/components/foundation/Button'
import { LoadingPlaceholder } from '@/components/foundation/LoadingPlaceholder'
import { Notice } from '@/components/foundation/Notice'
import { StatusPanel } from '@/components/foundation/StatusPanel'
import { TouchTarget } from '@/components/primitives/TouchTarget'
import { useErrorMessage } from '@/hooks/useErrorMessage'
import { useIsConnected } from '@/hooks/useRuntime'
import { formatDate, formatTime } from '@/i18n/format'
import { commonMessages } from '@/i18n/messages'
import { useInterfaceLanguage, useMessages } from '@/i18n/useMessages'

/** The part of a TanStack query, or of an `AsyncValue`, that decides what to show. */
export interface Loadable<Data> {
  data: Data | undefined
  error: unknown
  refetch: () => unknown
  dataUpdatedAt?: number
}

function LoadFailure({ error, onRetry }: { error: unknown; onRetry: () => unknown }): ReactElement {
  const t = useMessages(commonMessages)
  const errorMessage = useErrorMessage(error)
  const isOffline = hasErrorCode(error, 'network')
  return (
    <StatusPanel
      testID="load-failure"
      illustration={isOffline ? satelliteAntenna : cloudWithRain}
      title={t(isOffline ? 'offlineTitle' : 'errorTitle')}
      message={isOffline ? t('offlineBody') : errorMessage}
    >
      <Button
        testID="retry"
        label={t('retry')}
        icon="rotate-right"
        onPress={() => void onRetry()}
      />
    </StatusPanel>
  )
}

/** Says how old the data is, while offline or after a failed refresh. A tap refreshes it. */
export function StaleDataNotice({ query }: { query: Loadable<unknown> }): ReactElement | null {
  const t = useMessages(commonMessages)
  const language = useInterfaceLanguage()
  const isOffline = !useIsConnected() || hasErrorCode(query.error, 'network')
  if (!query.dataUpdatedAt || (!isOffline && !query.error)) return null

  const updatedAt = new Date(query.dataUpdatedAt)
  const time = formatTime(updatedAt, language)
  const date = getLocalDate(updatedAt)
  const age =
    date === getLocalDate(new Date())
      ? t('asOfTime', { time })
      : t('asOfDate', { date: formatDate(date, language), time })
  const message = `${t(isOffline ? 'offlineTitle' : 'notUpToDate')} · ${age}`
  return (
    <TouchTarget
      testID="as-of"
      accessibilityLabel={`${message}. ${t('retry')}`}
      className="min-h-12 justify-center"
      onPress={() => void query.refetch()}
    >
      <Notice tone="accent" icon="clock-rotate-left" message={message} />
    </TouchTarget>
  )
}

export interface QueryViewProps<Data> {
  query: Loadable<Data>
  placeholderHeights?: number[]
  children: (data: Data) => ReactNode
}

/** Shows the loading, error or offline state, or else the data with its age when that matters. */
export function QueryView<Data>({
  query,
  placeholderHeights,
  children,
}: QueryViewProps<Data>): ReactElement {
  if (query.data !== undefined && !hasErrorCode(query.error, 'not_found')) {
    return (
      <>
        <StaleDataNotice query={query} />
        {children(query.data)}
      </>
    )
  }
  if (query.error) return <LoadFailure error={query.error} onRetry={query.refetch} />
  return <LoadingPlaceholder heights={placeholderHeights} />
}
