import { useCallback, useEffect, useState } from 'react'
import type { ZodType } from 'zod'

import { getChildKey } from '@/stores/childDataStore'

import { useChildProfile } from './useActiveChild'
import { useRuntime } from './useRuntime'

/**
 * Keeps a small value on the device for the active child. It is undefined until it has been read,
 * and null if nothing is stored. `schema` must be a module-level constant.
 */
export function useChildValue<Value>(
  name: string,
  schema: ZodType<Value>,
): [Value | null | undefined, (value: Value) => void] {
  const { storage } = useRuntime()
  const key = getChildKey(useChildProfile().id, name)
  const [entry, setEntry] = useState<{ key: string; value: Value | null }>()

  useEffect(() => {
    void storage
      .read(key, schema)
      .then((value) => setEntry((current) => (current?.key === key ? current : { key, value })))
  }, [storage, key, schema])

  const saveValue = useCallback(
    (value: Value) => {
      setEntry({ key, value })
      void storage.write(key, value)
    },
    [storage, key],
  )
  return [entry?.key === key ? entry.value : undefined, saveValue]
}
