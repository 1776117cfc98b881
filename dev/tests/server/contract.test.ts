import { randomUUID } from 'node:crypto'
import { readFileSync } from 'node:fs'
import path from 'node:path'

import { type ApiError, getBody } from '@fanous/api-client'
import {
  CODE_LOCKOUT_SECONDS,
  isAccessCodeValid,
  type CatalogManifest,
  type ExerciseFile,
} from '@fanous/domain'
import seedrandom from 'seedrandom'
import { describe, expect, inject, test } from 'vitest'

import { createInMemoryApi } from '../../src/inMemoryApi'
import { playHistory, playLesson } from '../../src/seed/history'
import { SeedApi } from '../../src/seed/seedApi'
import { CATALOG_DIRECTORY } from '../../src/stack/paths'

function readCatalogFile<Content>(relativePath: string): Content {
  return JSON.parse(readFileSync(path.join(CATALOG_DIRECTORY, relativePath), 'utf8')) as Content
}

const catalog = readCatalogFile<CatalogManifest>('catalog.json')
const skillId = catalog.skills.find(
  ({ subjectId, grade }) => subjectId === 'mathematics' && grade === 2,
)!.id
const exercise = readCatalogFile<ExerciseFile>(`activities/${skillId}.fr.json`)

/** Returns the status and the error code, such as `401 invalid_code`. */
function getOutcome(request: Promise<{ response: Response }>): Promise<string> {
  return request.then(
    ({ response }) => String(response.status),
    (error: ApiError) => `${error.status} ${error.code}`,
  )
}

describe.each([
  ['the Go server', new SeedApi(inject('apiUrl'))],
  ['the in-memory API', new SeedApi('http://localhost', createInMemoryApi(catalog, [exercise]))],
])('%s', (_, api) => {
  const anonymous = api.createClient()

  const createFamily = async () => {
    const parent = await api.createAdult('parent')
    const child = await api.createChild(parent)
    return { parent, child, session: await api.signInChild(child) }
  }
  const submitCode = (code: string, installationId: string = randomUUID()) =>
    anonymous.POST('/auth/code', { body: { code, installationId } })
  const getProgress = (session: { token: string }, id: string) =>
    api.createClient(session).GET('/children/{id}/progress', { params: { path: { id } } })

  test('ignores the case and surrounding spaces of an e-mail address', async () => {
    const parent = await api.createAdult('parent')
    const actual = await api.signInAdult(` ${parent.email.toUpperCase()} `)
    expect(actual.guardian.id).toBe(parent.guardian.id)
  })

  test('refuses a second account for one address', async () => {
    const { email } = await api.createAdult('parent')
    await expect(api.createAdult('parent', { email })).rejects.toMatchObject({
      code: 'email_taken',
    })
  })

  test('answers a wrong password and an unknown address alike', async () => {
    const parent = await api.createAdult('parent')
    for (const email of [parent.email, `unknown-${parent.email}`]) {
      const body = { email, password: 'not the password' }
      expect(await getOutcome(anonymous.POST('/auth/login', { body }))).toBe(
        '401 invalid_credentials',
      )
      expect(await getOutcome(anonymous.POST('/auth/forgot', { body: { email } }))).toBe('202')
    }
  })

  test('revokes earlier tokens when the password changes', async () => {
    const parent = await api.createAdult('parent')
    const body = { currentPassword: parent.password, newPassword: 'another password' }
    const session = await getBody(api.createClient(parent).POST('/auth/change-password', { body }))
    expect(await getOutcome(api.createClient(parent).GET('/children'))).toBe('401 session_expired')
    expect(await getOutcome(api.createClient(session).GET('/children'))).toBe('200')
  })

  test('returns the same code and one child when a creation is retried', async () => {
    const { parent, child } = await createFamily()
    expect(isAccessCodeValid(child.code)).toBe(true)
    expect(await api.createChild(parent)).toEqual(child)
    const { children } = await getBody(api.createClient(parent).GET('/children'))
    expect(children).toMatchObject([
      { id: child.id, summary: { lastActiveDate: null, averageMastery: null } },
    ])
  })

  test('locks for five minutes on the fifth wrong code, and then refuses the right one', async () => {
    const { child } = await createFamily()
    const installationId = randomUUID()
    const actual = []
    for (const character of '23456') {
      actual.push(await getOutcome(submitCode(character.repeat(8), installationId)))
    }
    expect(actual).toEqual([...Array(4).fill('401 invalid_code'), '423 locked'])

    const error: ApiError = await submitCode(child.code, installationId).catch((reason) => reason)
    const remainingSeconds = (Date.parse(error.lockedUntil ?? '') - Date.now()) / 1000
    expect(remainingSeconds).toBeGreaterThan(CODE_LOCKOUT_SECONDS - 60)
    expect(remainingSeconds).toBeLessThanOrEqual(CODE_LOCKOUT_SECONDS + 1)
  })

  test('signs the child out and refuses the old code when a new one is issued', async () => {
    const { parent, child, session } = await createFamily()
    const body = { childIds: [child.id], idempotencyKey: randomUUID() }
    const { codes } = await getBody(api.createClient(parent).POST('/access-codes', { body }))
    expect(await getOutcome(getProgress(session, child.id))).toBe('401 session_expired')
    expect(await getOutcome(submitCode(child.code))).toBe('401 invalid_code')
    expect(await getOutcome(submitCode(codes[0]!.code))).toBe('200')
  })

  test('gives each student of a bulk request a distinct code, once', async () => {
    const administrator = await api.createAdult('school_admin')
    await api.createSchool(administrator)
    const options = { studentNames: ['Aya', 'Omar', 'هبة'] }
    const schoolClass = await api.createClass(administrator, options)
    expect(new Set(schoolClass.students.map(({ code }) => code)).size).toBe(3)
    expect(await api.createClass(administrator, options)).toEqual(schoolClass)
  })

  test('lists only the subjects of a grade', async () => {
    const { subjects } = await getBody(
      anonymous.GET('/catalog/subjects', { params: { query: { grade: 2 } } }),
    )
    const actual = subjects.map(({ id }) => id)
    expect(actual).toContain('mathematics')
    expect(actual).not.toContain('philosophy')
  })

  test('computes the progress that the device computes', async () => {
    const { parent, child } = await createFamily()
    const expected = await playHistory(api, child, {
      skillId,
      dayCount: 5,
      lessonsPerDay: 2,
      accuracy: 0.8,
    })
    const actual = await getBody(getProgress(parent, child.id))
    expect(actual).toMatchObject({
      points: expected.points,
      currentStreak: expected.currentStreak,
      skills: expected.skills,
    })
    expect(new Set(actual.badges.map(({ key }) => key))).toEqual(
      new Set(expected.badges.map(({ key }) => key)),
    )
  })

  test('stores a repeated attempt once, and is not blocked by an invalid one', async () => {
    const { session } = await createFamily()
    const settings = { grade: 2, startDifficulty: 1, accuracy: 1, finishedAt: new Date() }
    const { attempt } = playLesson(exercise, settings, seedrandom('contract'))
    const invalidAttempt = { ...attempt, id: randomUUID(), activityId: 'unknown' }
    const body = { sentAt: new Date().toISOString(), attempts: [invalidAttempt, attempt, attempt] }
    const { results, progress } = await getBody(
      api.createClient(session).POST('/attempts/batch', { body }),
    )
    expect(results.map(({ status }) => status)).toEqual(['rejected', 'accepted', 'duplicate'])
    expect(progress.points).toBe(100)
  })

  test("hides a child from another family's parent and child", async () => {
    const [{ child }, other] = await Promise.all([createFamily(), createFamily()])
    expect(await getOutcome(getProgress(other.parent, child.id))).toBe('404 not_found')
    expect(await getOutcome(getProgress(other.session, child.id))).toBe('404 not_found')
  })

  test('deletes the children with the account, and frees the address', async () => {
    const { parent, child, session } = await createFamily()
    const requestDeletion = (password: string) =>
      getOutcome(
        api.createClient(parent).POST('/deletions', { body: { scope: 'account', password } }),
      )
    expect(await requestDeletion('not the password')).toBe('403 wrong_password')
    expect(await requestDeletion(parent.password)).toBe('202')
    expect(await getOutcome(getProgress(session, child.id))).toBe('401 profile_deleted')
    const newParent = await api.createAdult('parent', { email: parent.email })
    expect(newParent.guardian.id).not.toBe(parent.guardian.id)
  })
})
