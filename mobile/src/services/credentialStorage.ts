import type { DeviceServices } from './deviceServices'
import type { StorageFailure } from './valueStorage'

const KEY_PREFIX = 'fanous.v1.'

/** Each account's token, and a salted digest of its access code or PIN, in secure storage. */
export interface CredentialStorage {
  /** Returns whether the account has a token. */
  loadToken(accountId: string): Promise<boolean>
  getToken(accountId: string): string | undefined
  saveToken(accountId: string, token: string): Promise<void>
  /** Null removes the digest. */
  saveSecret(accountId: string, secret: string | null): Promise<void>
  matchesSecret(accountId: string, secret: string): Promise<boolean>
  removeAll(accountId: string): Promise<void>
}

export function createCredentialStorage(
  { secureStorage, crypto }: DeviceServices,
  onFailure: (failure: StorageFailure) => void,
): CredentialStorage {
  const tokens = new Map<string, string>()

  async function readItem(name: string): Promise<string | null> {
    try {
      return await secureStorage.getItem(KEY_PREFIX + name)
    } catch {
      onFailure('read')
      return null
    }
  }

  function writeItem(name: string, value: string | null): Promise<void> {
    const key = KEY_PREFIX + name
    const write = value === null ? secureStorage.removeItem(key) : secureStorage.setItem(key, value)
    return write.catch(() => onFailure('write'))
  }

  async function computeDigest(salt: string, secret: string): Promise<string> {
    return `${salt}:${await crypto.computeSha256(salt + secret)}`
  }

  return {
    async loadToken(accountId) {
      const token = await readItem(`token.${accountId}`)
      if (token) tokens.set(accountId, token)
      return token !== null
    },
    getToken: (accountId) => tokens.get(accountId),
    saveToken(accountId, token) {
      tokens.set(accountId, token)
      return writeItem(`token.${accountId}`, token)
    },
    async saveSecret(accountId, secret) {
      await writeItem(
        `digest.${accountId}`,
        secret && (await computeDigest(crypto.createUuid(), secret)),
      )
    },
    async matchesSecret(accountId, secret) {
      const digest = await readItem(`digest.${accountId}`)
      return digest !== null && digest === (await computeDigest(digest.split(':')[0] ?? '', secret))
    },
    async removeAll(accountId) {
      tokens.delete(accountId)
      await Promise.all([
        writeItem(`token.${accountId}`, null),
        writeItem(`digest.${accountId}`, null),
      ])
    },
  }
}
