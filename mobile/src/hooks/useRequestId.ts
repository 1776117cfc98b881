import { useState } from 'react'

import { useRuntime } from '@/hooks/useRuntime'

/** Returns a random id that stays the same across retries, and the function that draws the next. */
export function useRequestId(): [string, () => void] {
  const { crypto } = useRuntime().device
  const [requestId, setRequestId] = useState(() => crypto.createUuid())
  return [requestId, () => setRequestId(crypto.createUuid())]
}
