import { useCallback, useEffect, useState } from 'react'

import { useIsConnected } from './useRuntime'

export interface AsyncValue<Value> {
  data: Value | undefined
  error: unknown
  refetch: () => void
}

/** Runs `load`, which must be memoized. After a failure it runs again when the connection returns. */
export function useAsyncValue<Value>(load: () => Promise<Value>): AsyncValue<Value> {
  const [runCount, setRunCount] = useState(0)
  const [result, setResult] = useState<{
    load: unknown
    runCount: number
    data?: Value
    error?: unknown
  }>()
  const current = result?.load === load && result.runCount === runCount ? result : undefined
  const refetch = useCallback(() => setRunCount((count) => count + 1), [])

  const isConnected = useIsConnected()
  const [wasConnected, setWasConnected] = useState(isConnected)
  if (isConnected !== wasConnected) {
    setWasConnected(isConnected)
    if (isConnected && current?.error) refetch()
  }

  useEffect(() => {
    let isCurrent = true
    load().then(
      (data) => isCurrent && setResult({ load, runCount, data }),
      (error: unknown) => isCurrent && setResult({ load, runCount, error }),
    )
    return () => {
      isCurrent = false
    }
  }, [load, runCount])

  return { data: current?.data, error: current?.error, refetch }
}
