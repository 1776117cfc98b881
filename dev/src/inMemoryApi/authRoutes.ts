import type { Schemas } from '@fanous/api-client'
import { CODE_LOCKOUT_SECONDS, MAX_CODE_FAILURES, normalizeAccessCode } from '@fanous/domain'
import { Hono } from 'hono'

import { ApiFailure, createToken, type AdultRecord, type ApiState } from './state'

const CODE_PREFIX_LENGTH = 5

function createSession(adult: AdultRecord): Schemas['AdultSession'] {
  return { token: createToken(adult), guardian: adult.guardian }
}

export function createAuthRoutes(state: ApiState): Hono {
  /** Consecutive failures by installation id and by code prefix. */
  const failures = new Map<string, { count: number; expiresAt: number }>()

  const countFailures = (key: string): number => {
    const failure = failures.get(key)
    return failure && failure.expiresAt > Date.now() ? failure.count : 0
  }
  const requireUnlocked = (keys: string[]): void => {
    const lockedKey = keys.find((key) => countFailures(key) >= MAX_CODE_FAILURES)
    if (lockedKey === undefined) return
    const lockedUntil = new Date(failures.get(lockedKey)!.expiresAt).toISOString()
    throw new ApiFailure(423, 'locked', { lockedUntil })
  }

  return new Hono()
    .post('/signup', async (context) => {
      const { email, password, role, locale, consent } =
        await context.req.json<Schemas['SignUpRequest']>()
      if (!consent) throw new ApiFailure(400, 'invalid_request', { field: 'consent' })
      if (state.findAdultByEmail(email)) throw new ApiFailure(409, 'email_taken')
      const guardian = {
        id: state.createId(),
        role,
        email: email.trim().toLowerCase(),
        locale,
        schoolId: null,
        createdAt: new Date().toISOString(),
      }
      const adult = { guardian, password, tokenVersion: 1, isDeleted: false }
      state.adults.push(adult)
      return context.json(createSession(adult), 201)
    })
    .post('/login', async (context) => {
      const { email, password } = await context.req.json<Schemas['SignInRequest']>()
      const adult = state.findAdultByEmail(email)
      if (adult?.password !== password) throw new ApiFailure(401, 'invalid_credentials')
      return context.json(createSession(adult))
    })
    .post('/forgot', (context) => context.body(null, 202))
    .post('/change-password', async (context) => {
      const adult = state.requireAdult(context)
      const body = await context.req.json<Schemas['ChangePasswordRequest']>()
      if (adult.password !== body.currentPassword) throw new ApiFailure(403, 'wrong_password')
      adult.password = body.newPassword
      adult.tokenVersion++
      return context.json(createSession(adult))
    })
    .post('/code', async (context) => {
      const body = await context.req.json<Schemas['CodeSignInRequest']>()
      const code = normalizeAccessCode(body.code)
      const keys = [`installation/${body.installationId}`, code.slice(0, CODE_PREFIX_LENGTH)]
      requireUnlocked(keys)
      const child = state.children.find((record) => !record.isDeleted && record.code === code)
      if (child) {
        for (const key of keys) failures.delete(key)
        return context.json({ token: createToken(child), ...state.getChildState(child) })
      }
      const expiresAt = Date.now() + CODE_LOCKOUT_SECONDS * 1000
      for (const key of keys) failures.set(key, { count: countFailures(key) + 1, expiresAt })
      requireUnlocked(keys)
      throw new ApiFailure(401, 'invalid_code')
    })
}
