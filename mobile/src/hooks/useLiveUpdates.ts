import { focusManager } from '@tanstack/react-query'
import { useIsFocused } from 'expo-router'
import { useEffect, useEffectEvent, useState, useSyncExternalStore } from 'react'

import { type LiveEvent, openLiveConnection } from '@/services/liveConnection'
import { createRefetchScheduler } from '@/services/refetchScheduler'

import { useIsConnected, useRuntime } from './useRuntime'

const POLL_INTERVAL_MS = 15_000

export type LiveActivity = Required<LiveEvent>
export type LiveStatus = 'connecting' | 'live' | 'polling' | 'paused'

export interface LiveUpdatesOptions {
  /** Required of a school administrator. A parent follows all their children. */
  classId?: string
  isEnabled?: boolean
  /**
   * Runs after any change, after each connection to cover what was missed, and while polling.
   * The next call waits for the promise that it returns.
   */
  onRefetch: () => unknown
  /** Runs at once for each finished activity. */
  onActivity?: (event: LiveActivity) => void
}

/** Follows the server's events while the screen is in view, and polls while there is no socket. */
export function useLiveUpdates({
  classId,
  isEnabled = true,
  onRefetch,
  onActivity,
}: LiveUpdatesOptions): LiveStatus {
  const { device, adultSession } = useRuntime()
  const isInForeground = useSyncExternalStore(focusManager.subscribe, () =>
    focusManager.isFocused(),
  )
  const isScreenFocused = useIsFocused()
  const isConnected = useIsConnected()
  const isActive = isEnabled && isInForeground && isScreenFocused && isConnected
  const [status, setStatus] = useState<LiveStatus>('connecting')
  const refetch = useEffectEvent(onRefetch)
  const reportActivity = useEffectEvent((event: LiveActivity) => onActivity?.(event))

  useEffect(() => {
    if (!isActive) return
    const scheduler = createRefetchScheduler(() => refetch())
    let isPolling = false
    const pollTimer = setInterval(() => isPolling && scheduler.schedule(), POLL_INTERVAL_MS)
    const closeConnection = openLiveConnection({
      apiUrl: device.apiUrl,
      getSubscription: () => ({ token: adultSession.getToken() ?? '', classId }),
      onEvent(event) {
        isPolling = false
        if (event.type === 'ready') setStatus('live')
        if (event.type === 'activity') reportActivity(event as LiveActivity)
        if (event.type !== 'heartbeat') scheduler.schedule()
      },
      onDisconnect(isRefused) {
        isPolling = true
        setStatus('polling')
        // The request meets the same refusal, which signs the adult out or shows the error.
        if (isRefused) scheduler.schedule()
      },
    })
    return () => {
      closeConnection()
      clearInterval(pollTimer)
      scheduler.stop()
      setStatus('connecting')
    }
  }, [isActive, classId, device, adultSession])

  return isActive ? status : 'paused'
}
