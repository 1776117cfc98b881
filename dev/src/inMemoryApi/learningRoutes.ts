import type { Schemas } from '@fanous/api-client'
import { isAnswerCorrect, listSubjectsForGrade } from '@fanous/domain'
import { Hono } from 'hono'

import { ApiFailure, type ApiState, type ChildRecord } from './state'

/** The catalog, attempts and progress. */
export function createLearningRoutes(
  state: ApiState,
  activityFiles: readonly { id: string }[],
): Hono {
  const { catalog } = state
  const itemsById = new Map(
    catalog.activities.flatMap(({ items }) => items.map((item) => [item.id, item])),
  )

  const storeAttempt = (
    child: ChildRecord,
    attempt: Schemas['Attempt'],
  ): Schemas['AttemptResult'] => {
    const { id, activityId, finishedAt, difficultyServed, responses } = attempt
    if (child.attempts.some((stored) => stored.id === id)) return { id, status: 'duplicate' }
    const activity = catalog.activities.find((candidate) => candidate.id === activityId)
    if (!activity) return { id, status: 'rejected', reason: 'activityId is not in the catalog' }
    if (!responses.every(({ itemId }) => itemsById.has(itemId))) {
      return {
        id,
        status: 'rejected',
        reason: 'responses has an itemId that is not in the catalog',
      }
    }
    const answerOutcomes = responses.map(({ itemId, answer }) =>
      isAnswerCorrect(itemsById.get(itemId)!, answer),
    )
    const { type, skillId, storyId } = activity
    child.attempts.push({
      id,
      activityId,
      type,
      skillId,
      storyId,
      finishedAt,
      difficultyServed,
      answerOutcomes,
    })
    return { id, status: 'accepted' }
  }

  return new Hono()
    .get('/catalog/index', (context) =>
      context.json({
        ...catalog,
        activities: catalog.activities.map(({ items, ...summary }) => summary),
      }),
    )
    .get('/catalog/subjects', (context) => {
      const grade = context.req.query('grade')
      return context.json({
        subjects: grade ? listSubjectsForGrade(catalog.subjects, Number(grade)) : catalog.subjects,
      })
    })
    .get('/catalog/activities/:id', (context) => {
      const file = activityFiles.find(({ id }) => id === context.req.param('id'))
      if (!file) throw new ApiFailure(404, 'not_found')
      return context.json(file)
    })
    .get('/me/child', (context) => context.json(state.getChildState(state.requireChild(context))))
    .get('/children/:id/progress', (context) =>
      context.json(
        state.getProgress(state.getChild(state.authenticate(context), context.req.param('id'))),
      ),
    )
    .post('/attempts/batch', async (context) => {
      const child = state.requireChild(context)
      const { attempts } = await context.req.json<Schemas['AttemptBatch']>()
      const results = attempts.map((attempt) => storeAttempt(child, attempt))
      return context.json({ results, progress: state.getProgress(child) })
    })
}
