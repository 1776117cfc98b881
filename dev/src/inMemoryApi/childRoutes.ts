import type { Schemas } from '@fanous/api-client'
import { Hono, type Context } from 'hono'

import { ApiFailure, deriveAccessCode, type ApiState, type ChildRecord } from './state'

function describeCode({ profile, code }: ChildRecord): Schemas['IssuedCode'] {
  return { childId: profile.id, displayName: profile.displayName, code }
}

/** Children, students, their codes and their deletion. */
export function createChildRoutes(state: ApiState): Hono {
  const addChild = (
    fields: Pick<ChildRecord, 'profile' | 'ownerId' | 'classId'>,
    idempotencyKey: string,
  ): ChildRecord => {
    const code = deriveAccessCode(idempotencyKey, fields.profile.id)
    const existing = state.children.find(({ profile }) => profile.id === fields.profile.id)
    if (existing && existing.ownerId !== fields.ownerId) throw new ApiFailure(404, 'not_found')
    if (existing && existing.code !== code) throw new ApiFailure(409, 'conflict')
    if (existing) return existing
    const codeUpdatedAt = new Date().toISOString()
    const child = {
      ...fields,
      code,
      codeUpdatedAt,
      tokenVersion: 1,
      isDeleted: false,
      attempts: [],
    }
    state.children.push(child)
    return child
  }
  const requireSchoolId = (context: Context): string => {
    const { schoolId } = state.requireAdult(context, 'school_admin').guardian
    if (!schoolId) throw new ApiFailure(409, 'school_required')
    return schoolId
  }

  return new Hono()
    .get('/children', (context) => {
      const children = state.listChildren(state.requireAdult(context, 'parent'))
      const today = context.req.query('today')
      return context.json({ children: children.map((child) => state.describeChild(child, today)) })
    })
    .post('/children', async (context) => {
      const ownerId = state.requireAdult(context, 'parent').guardian.id
      const { idempotencyKey, ...fields } = await context.req.json<Schemas['CreateChildRequest']>()
      const profile = { quranEnabled: false, ...fields, ownerType: 'parent' as const }
      const child = addChild({ profile, ownerId, classId: null }, idempotencyKey)
      return context.json({ child: state.describeChild(child), code: child.code }, 201)
    })
    .post('/schools', async (context) => {
      const { guardian } = state.requireAdult(context, 'school_admin')
      guardian.schoolId ??= state.createId()
      const body = await context.req.json<Schemas['SchoolInput']>()
      return context.json(
        { ...body, id: guardian.schoolId, createdAt: new Date().toISOString() },
        201,
      )
    })
    .post('/classes', async (context) => {
      const body = await context.req.json<Schemas['CreateClassRequest']>()
      const schoolClass = { ...body, createdAt: new Date().toISOString() }
      state.classes.push({ ...schoolClass, schoolId: requireSchoolId(context) })
      return context.json(schoolClass, 201)
    })
    .post('/classes/:id/students/bulk', async (context) => {
      const ownerId = requireSchoolId(context)
      const classId = context.req.param('id')
      const schoolClass = state.classes.find(
        ({ id, schoolId }) => id === classId && schoolId === ownerId,
      )
      if (!schoolClass) throw new ApiFailure(404, 'not_found')
      const { students, idempotencyKey, ...settings } =
        await context.req.json<Schemas['AddStudentsRequest']>()
      const defaults = {
        grade: schoolClass.grade,
        quranEnabled: false,
        ownerType: 'school' as const,
      }
      const children = students.map((student) =>
        addChild(
          { profile: { ...defaults, ...settings, ...student }, ownerId, classId },
          idempotencyKey,
        ),
      )
      return context.json({ codes: children.map(describeCode) }, 201)
    })
    .post('/access-codes', async (context) => {
      const adult = state.requireAdult(context)
      const { childIds, idempotencyKey } =
        await context.req.json<Schemas['RegenerateCodesRequest']>()
      const children = childIds.map((childId) => state.getChild(adult, childId))
      for (const child of children) {
        const code = deriveAccessCode(idempotencyKey, child.profile.id)
        if (code === child.code) continue
        child.code = code
        child.codeUpdatedAt = new Date().toISOString()
        child.tokenVersion++
      }
      return context.json({ codes: children.map(describeCode) })
    })
    .post('/deletions', async (context) => {
      const adult = state.requireAdult(context)
      const { scope, targetId, password } = await context.req.json<Schemas['DeletionInput']>()
      if (scope === 'account' && password !== adult.password)
        throw new ApiFailure(403, 'wrong_password')
      const records =
        scope === 'child'
          ? [state.getChild(adult, targetId)]
          : [adult, ...state.listChildren(adult)]
      for (const record of records) record.isDeleted = true
      const request: Schemas['DeletionRequest'] = {
        id: state.createId(),
        scope,
        targetId: targetId ?? adult.guardian.id,
        status: 'pending',
        requestedAt: new Date().toISOString(),
      }
      return context.json(request, 202)
    })
}
