import AsyncStorage from '@react-native-async-storage/async-storage'
import type { ZodType } from 'zod'

/** Holds the format version of every stored value. */
const KEY_PREFIX = 'fanous/v1/'
const CORRUPT_SUFFIX = '.corrupt'

export type StorageFailure = 'read' | 'write'

export interface ValueStorage {
  /** Returns null for a missing value. A corrupt one is set aside and reported, then null too. */
  read<Value>(key: string, schema: ZodType<Value>): Promise<Value | null>
  /** Null removes the value. Writes run in call order; a failure is reported, never thrown. */
  write(key: string, value: unknown): Promise<void>
  listKeys(prefix: string): Promise<string[]>
  removeAll(prefix: string): Promise<void>
}

export function createValueStorage(onFailure: (failure: StorageFailure) => void): ValueStorage {
  let lastWrite = Promise.resolve()

  function enqueueWrite(operation: () => Promise<unknown>): Promise<void> {
    lastWrite = lastWrite.then(operation).then(
      () => undefined,
      () => onFailure('write'),
    )
    return lastWrite
  }

  async function listFullKeys(prefix: string): Promise<string[]> {
    return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX + prefix))
  }

  return {
    async read(key, schema) {
      await lastWrite
      const fullKey = KEY_PREFIX + key
      let text: string | null = null
      try {
        text = await AsyncStorage.getItem(fullKey)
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
      enqueueWrite(() =>
        value === null
          ? AsyncStorage.removeItem(KEY_PREFIX + key)
          : AsyncStorage.setItem(KEY_PREFIX + key, JSON.stringify(value)),
      ),
    async listKeys(prefix) {
      const keys = await listFullKeys(prefix)
      return keys
        .filter((key) => !key.endsWith(CORRUPT_SUFFIX))
        .map((key) => key.slice(KEY_PREFIX.length))
    },
    removeAll: (prefix) =>
      enqueueWrite(async () => AsyncStorage.multiRemove(await listFullKeys(prefix))),
  }
}
