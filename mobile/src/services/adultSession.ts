import type { ApiClient, Schemas } from '@fanous/api-client'

import { systemMessages } from '@/i18n/systemMessages'

import { createAccountApi } from './accountApi'
import { createLockout, type Lockout } from './lockout'
import type { AdultQueryCache } from './queryCache'
import type { RuntimeCore } from './runtimeCore'

export type PinResult =
  { outcome: 'unlocked' | 'wrong_pin' } | { outcome: 'locked'; lockedUntil: number }

/** Signs the device's one adult in and out, and guards the portal while a child has the phone. */
export interface AdultSession {
  load(): Promise<void>
  api: ApiClient
  getToken(): string | undefined
  /** Stores a session from sign-up, sign-in or a password change, and opens the portal. */
  start(session: Schemas['AdultSession']): Promise<void>
  updateGuardian(changes: Partial<Schemas['Guardian']>): Promise<void>
  /** Clears the adult's token, PIN and cached data. */
  signOut(): Promise<void>
  setPin(pin: string): Promise<void>
  unlock(pin: string): Promise<PinResult>
  pinLockout: Lockout
}

export function createAdultSession(core: RuntimeCore, queryCache: AdultQueryCache): AdultSession {
  const { credentials, pendingCodeStore, sessionStore, settingsStore } = core
  const { updateSessions } = sessionStore.getState()
  const pinLockout = createLockout(core, 'pin')
  const getGuardianId = (): string | undefined => sessionStore.getState().guardian?.id

  async function openStoredData(guardianId: string): Promise<void> {
    await Promise.all([queryCache.open(guardianId), pendingCodeStore.getState().load(guardianId)])
  }

  /** Keeps the unconfirmed access codes, of which the server has no copy. */
  async function endSession(guardian: Schemas['Guardian']): Promise<void> {
    const { active } = sessionStore.getState()
    settingsStore.getState().updateSettings({ language: guardian.locale })
    await updateSessions({
      guardian: null,
      hasAdultPin: false,
      active: active.type === 'adult' ? { type: 'none' } : active,
    })
    await Promise.all([credentials.removeAll(guardian.id), queryCache.erase(guardian.id)])
  }

  async function signOut(): Promise<void> {
    const { guardian } = sessionStore.getState()
    if (!guardian) return
    await endSession(guardian)
    await pendingCodeStore.getState().erase(guardian.id)
  }

  return {
    async load() {
      const { guardian } = sessionStore.getState()
      if (!guardian) return
      if (await credentials.loadToken(guardian.id)) await openStoredData(guardian.id)
      else await endSession(guardian)
    },
    api: createAccountApi(core, getGuardianId, () => {
      core.toastStore.getState().showToast({ message: systemMessages.sessionExpired })
      void signOut()
    }),
    getToken: () => credentials.getToken(getGuardianId() ?? ''),
    async start({ token, guardian }) {
      if (getGuardianId() !== guardian.id) {
        await signOut()
        await openStoredData(guardian.id)
      }
      // Signing in with the password is the way back from a forgotten PIN, so it removes the PIN.
      await Promise.all([
        credentials.saveToken(guardian.id, token),
        credentials.saveSecret(guardian.id, null),
        pinLockout.clear(),
      ])
      await updateSessions({ guardian, hasAdultPin: false, active: { type: 'adult' } })
    },
    async updateGuardian(changes) {
      const { guardian } = sessionStore.getState()
      if (guardian) await updateSessions({ guardian: { ...guardian, ...changes } })
    },
    signOut,
    async setPin(pin) {
      const guardianId = getGuardianId()
      if (!guardianId) return
      await credentials.saveSecret(guardianId, pin)
      await updateSessions({ hasAdultPin: true })
    },
    async unlock(pin) {
      const currentLockEnd = await pinLockout.getLockedUntil()
      if (currentLockEnd) return { outcome: 'locked', lockedUntil: currentLockEnd }
      if (await credentials.matchesSecret(getGuardianId() ?? '', pin)) {
        await Promise.all([pinLockout.clear(), updateSessions({ active: { type: 'adult' } })])
        return { outcome: 'unlocked' }
      }
      const lockedUntil = await pinLockout.recordFailure()
      return lockedUntil ? { outcome: 'locked', lockedUntil } : { outcome: 'wrong_pin' }
    },
    pinLockout,
  }
}
