import AsyncStorage from '@react-native-async-storage/async-storage'
import type { ZodType } from 'zod'

/** Holds the format version of every stored value. */
const KEY_PREFIX = 'fanous/v1/'
const CORRUPT_SUFFIX = '.corrupt'

export type StorageFailure = 'read' | 'write'

export interface ValueStorage {
  /** Returns null for a missing value. A corrupt one is set aside and reported, then null too. */
  read<Value>(key: string, schema: ZodType<Value>): Promise<Value | null>
  /**
   * Null removes the value. Writes run in call order. A failure is reported, never thrown: the value
   * stays readable from memory, and is tried again with each later write.
   */
  write(key: string, value: unknown): Promise<void>
  /** Retries the writes that have failed. */
  flush(): Promise<void>
  listKeys(prefix: string): Promise<string[]>
  removeAll(prefix: string): Promise<void>
}

export function createValueStorage(onFailure: (failure: StorageFailure) => void): ValueStorage {
  /** The text of each value that is not on the disk yet, by full key. Null is a removal. */
  const unwrittenTexts = new Map<string, string | null>()
  let lastWrite = Promise.resolve()

  function enqueueWrite(operation: () => Promise<unknown>): Promise<void> {
    lastWrite = lastWrite.then(operation).then(
      () => undefined,
      () => onFailure('write'),
    )
    return lastWrite
  }

  /** Continues after a failure, since a later removal may free the space. */
  async function storeUnwrittenTexts(): Promise<void> {
    for (const [fullKey, text] of [...unwrittenTexts]) {
      try {
        await (text === null
          ? AsyncStorage.removeItem(fullKey)
          : AsyncStorage.setItem(fullKey, text))
        unwrittenTexts.delete(fullKey)
      } catch {
        onFailure('write')
      }
    }
  }

  async function listFullKeys(prefix: string): Promise<string[]> {
    const fullKeys = new Set([...(await AsyncStorage.getAllKeys()), ...unwrittenTexts.keys()])
    return [...fullKeys].filter((key) => key.startsWith(KEY_PREFIX + prefix))
  }

  return {
    async read(key, schema) {
      await lastWrite
      const fullKey = KEY_PREFIX + key
      let text: string | null = null
      try {
        const unwrittenText = unwrittenTexts.get(fullKey)
        text = unwrittenText === undefined ? await AsyncStorage.getItem(fullKey) : unwrittenText
        return text === null ? null : schema.parse(JSON.parse(text))
      } catch {
        onFailure('read')
        const corruptText = text
        if (corruptText !== null) {
          await enqueueWrite(async () => {
            await AsyncStorage.setItem(fullKey + CORRUPT_SUFFIX, corruptText)
            await AsyncStorage.removeItem(fullKey)
          })
        }
        return null
      }
    },
    write: (key, value) =>
      enqueueWrite(() => {
        unwrittenTexts.set(KEY_PREFIX + key, value === null ? null : JSON.stringify(value))
        return storeUnwrittenTexts()
      }),
    flush: () => enqueueWrite(storeUnwrittenTexts),
    async listKeys(prefix) {
      const keys = await listFullKeys(prefix).catch(() => {
        onFailure('read')
        return []
      })
      return keys
        .filter((key) => !key.endsWith(CORRUPT_SUFFIX))
        .map((key) => key.slice(KEY_PREFIX.length))
    },
    removeAll: (prefix) =>
      enqueueWrite(async () => {
        const fullKeys = await listFullKeys(prefix)
        fullKeys.forEach((fullKey) => unwrittenTexts.delete(fullKey))
        await AsyncStorage.multiRemove(fullKeys)
      }),
  }
}
