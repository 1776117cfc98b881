import { CATALOG_FORMAT_VERSION, type CatalogManifest } from '@fanous/domain'
import { Hono } from 'hono'

import { createAuthRoutes } from './authRoutes'
import { createChildRoutes } from './childRoutes'
import { createLearningRoutes } from './learningRoutes'
import { ApiFailure, ApiState } from './state'

const EMPTY_CATALOG: CatalogManifest = {
  formatVersion: CATALOG_FORMAT_VERSION,
  subjects: [],
  skills: [],
  badges: [],
  activities: [],
}

/**
 * Returns a `fetch` that answers the main routes of the API from memory, with the lockout and the
 * token version. It trusts the types of request bodies, and answers any other route with 404.
 */
export function createInMemoryApi(
  catalog: CatalogManifest = EMPTY_CATALOG,
  activityFiles: readonly { id: string }[] = [],
): typeof fetch {
  const state = new ApiState(catalog)
  const router = new Hono()
    .route('/auth', createAuthRoutes(state))
    .route('/', createChildRoutes(state))
    .route('/', createLearningRoutes(state, activityFiles))
    .notFound((context) => context.json({ code: 'not_found', message: context.req.path }, 404))
    .onError((error) => {
      if (!(error instanceof ApiFailure)) throw error
      const { status, code, details } = error
      return Response.json({ code, message: code, ...details }, { status })
    })
  return async (input, options) =>
    router.fetch(input instanceof Request ? input : new Request(input, options))
}
