import {
  type ApiClient,
  getBody,
  hasErrorCode,
  isTransientError,
  type Schemas,
} from '@fanous/api-client'

import { systemMessages } from '@/i18n/systemMessages'
import { getChildKey, listStoredChildIds } from '@/stores/childDataStore'
import { selectActiveChildId } from '@/stores/sessionStore'

import { createAccountApi } from './accountApi'
import { createLockout, type Lockout } from './lockout'
import type { RuntimeCore } from './runtimeCore'

export const STUDENT_IDLE_TIMEOUT_MS = 10 * 60_000

export type CodeSignInResult =
  | { outcome: 'signed_in' | 'invalid_code' }
  | { outcome: 'unreachable'; error: unknown }
  | { outcome: 'locked'; lockedUntil: number }

/** Signs children in and out. Each child on the device has a separate token and queue. */
export interface ChildSessions {
  load(): Promise<void>
  codeLockout: Lockout
  getApi(childId: string): ApiClient
  isActive(childId: string): boolean
  /** Without a connection, accepts a code that has already been used on this device. */
  signInWithCode(code: string): Promise<CodeSignInResult>
  /** Stores a session and gives the app to that child. */
  start(session: Schemas['ChildSession'], options?: { isRemembered?: boolean }): Promise<void>
  /** Does nothing while a child is active. */
  switchTo(childId: string): Promise<void>
  /** Returns to the welcome screen. The token stays, so that the queue keeps draining. */
  switchOut(): Promise<void>
  setRemembered(childId: string, isRemembered: boolean): Promise<void>
  /** Removes a child's token, queue, drawings and every other trace from the device. */
  erase(childId: string): Promise<void>
}

export function createChildSessions(core: RuntimeCore, publicApi: ApiClient): ChildSessions {
  const { credentials, sessionStore, childDataStore } = core
  const { updateSessions } = sessionStore.getState()
  const codeLockout = createLockout(core, 'code')

  const excludeId = (ids: string[], childId: string): string[] => ids.filter((id) => id !== childId)
  const isActive = (childId: string): boolean =>
    selectActiveChildId(sessionStore.getState()) === childId

  async function switchTo(childId: string): Promise<void> {
    // A slow sign-in can finish after another child has started to play, and would get their work.
    if (sessionStore.getState().active.type === 'child') return
    await updateSessions({ active: { type: 'child', childId }, lastTouchAt: Date.now() })
  }

  const switchOut = (): Promise<void> => updateSessions({ active: { type: 'none' } })

  /** Keeps the child's queue and other data for their next sign-in. */
  async function signOut(childId: string): Promise<void> {
    const { signedInChildIds, rememberedChildIds, active } = sessionStore.getState()
    await Promise.all([
      credentials.removeAll(childId),
      updateSessions({
        signedInChildIds: excludeId(signedInChildIds, childId),
        rememberedChildIds: excludeId(rememberedChildIds, childId),
        active: isActive(childId) ? { type: 'none' } : active,
      }),
    ])
  }

  async function erase(childId: string): Promise<void> {
    await signOut(childId)
    await childDataStore.getState().eraseChild(childId)
    await core.device.files.remove(getChildKey(childId).slice(0, -1))
  }

  function setRemembered(childId: string, isRemembered: boolean): Promise<void> {
    const otherIds = excludeId(sessionStore.getState().rememberedChildIds, childId)
    return updateSessions({ rememberedChildIds: isRemembered ? [...otherIds, childId] : otherIds })
  }

  const start: ChildSessions['start'] = async ({ token, ...state }, { isRemembered } = {}) => {
    const childId = state.profile.id
    await credentials.saveToken(childId, token)
    await childDataStore.getState().loadChild(childId, state)
    await updateSessions({
      signedInChildIds: [...excludeId(sessionStore.getState().signedInChildIds, childId), childId],
    })
    if (isRemembered) await setRemembered(childId, true)
    await switchTo(childId)
  }

  async function signInOffline(code: string, error: unknown): Promise<CodeSignInResult> {
    const { signedInChildIds } = sessionStore.getState()
    for (const childId of signedInChildIds) {
      if (await credentials.matchesSecret(childId, code)) {
        await codeLockout.clear()
        await switchTo(childId)
        return { outcome: 'signed_in' }
      }
    }
    // With no digest on the device there is nothing to guess, so the failure does not count.
    const lockedUntil = signedInChildIds.length > 0 ? await codeLockout.recordFailure() : null
    return lockedUntil ? { outcome: 'locked', lockedUntil } : { outcome: 'unreachable', error }
  }

  async function signInWithCode(code: string): Promise<CodeSignInResult> {
    const currentLockEnd = await codeLockout.getLockedUntil()
    if (currentLockEnd) return { outcome: 'locked', lockedUntil: currentLockEnd }
    try {
      const { installationId } = core.settingsStore.getState()
      const session = await getBody(
        publicApi.POST('/auth/code', { body: { code, installationId } }),
      )
      await Promise.all([credentials.saveSecret(session.profile.id, code), codeLockout.clear()])
      await start(session)
      return { outcome: 'signed_in' }
    } catch (error) {
      if (isTransientError(error)) return signInOffline(code, error)
      if (hasErrorCode(error, 'locked', 'rate_limited') && error.lockedUntil) {
        const lockedUntil = Date.parse(error.lockedUntil)
        await codeLockout.lock(lockedUntil)
        return { outcome: 'locked', lockedUntil }
      }
      if (!hasErrorCode(error, 'invalid_code')) return { outcome: 'unreachable', error }
      await codeLockout.recordFailure()
      return { outcome: 'invalid_code' }
    }
  }

  /** After the loss of the stored sessions, a child who still has a token is still signed in. */
  async function recoverSignedInChildIds(): Promise<void> {
    const childIds = await listStoredChildIds(core.storage)
    const hasTokens = await Promise.all(childIds.map(credentials.loadToken))
    const signedInChildIds = childIds.filter((_, index) => hasTokens[index])
    if (signedInChildIds.length > 0) await updateSessions({ signedInChildIds })
  }

  return {
    async load() {
      if (sessionStore.getState().signedInChildIds.length === 0) await recoverSignedInChildIds()
      await Promise.all(
        sessionStore.getState().signedInChildIds.map(async (childId) => {
          const [hasToken] = await Promise.all([
            credentials.loadToken(childId),
            childDataStore.getState().loadChild(childId),
          ])
          if (!hasToken || !childDataStore.getState().children[childId]) await signOut(childId)
        }),
      )
      const sessions = sessionStore.getState()
      const activeChild = childDataStore.getState().children[selectActiveChildId(sessions) ?? '']
      const isIdle = Math.abs(Date.now() - sessions.lastTouchAt) >= STUDENT_IDLE_TIMEOUT_MS
      if (activeChild?.profile.ownerType === 'school' && isIdle) await switchOut()
    },
    codeLockout,
    getApi: (childId) =>
      createAccountApi(
        core,
        () => childId,
        (error) => {
          const isDeleted = error.code === 'profile_deleted'
          const message = isDeleted ? systemMessages.profileDeleted : systemMessages.codeChanged
          if (isActive(childId)) core.toastStore.getState().showToast({ message })
          void (isDeleted ? erase(childId) : signOut(childId))
        },
      ),
    isActive,
    signInWithCode,
    start,
    switchTo,
    switchOut,
    setRemembered,
    erase,
  }
}
