import type { paths, Schemas } from '@fanous/api-client'

type Method = 'get' | 'post' | 'patch' | 'delete'
type JsonBody<Response> = Response extends { content: { 'application/json': infer Body } }
  ? Body
  : null
type SuccessBody<Operation> = Operation extends { responses: infer Responses }
  ? JsonBody<Responses[keyof Responses & (200 | 201 | 202 | 204)]>
  : never
type Handler<Body> =
  Body | Response | ((request: Request) => Body | Response | Promise<Body | Response>)

/** Typed responses by route, such as `{ 'GET /children/{id}': child }`. */
export type FakeRoutes = {
  [
    Route in `${Uppercase<Method>} ${keyof paths}`
  ]?: Route extends `${infer Verb} ${infer Path extends keyof paths}`
    ? Handler<SuccessBody<paths[Path][Lowercase<Verb> & Method]>>
    : never
}

export function createJsonResponse(body: unknown, status = 200): Response {
  return new Response(JSON.stringify(body), {
    status,
    headers: { 'Content-Type': 'application/json' },
  })
}

export function createErrorResponse(
  status: number,
  code: Schemas['ErrorCode'],
  details: Partial<Schemas['Error']> = {},
): Response {
  return createJsonResponse({ code, message: code, ...details }, status)
}

/** Answers from `routes`, which a test may change later. Other requests go to `fallback`, or are 404. */
export function createFakeApi(routes: FakeRoutes, fallback?: typeof fetch): typeof fetch {
  return async (input, init) => {
    const request = input as Request
    const target = `${request.method} ${new URL(request.url).pathname}`
    const match = Object.entries(routes).find(([route]) =>
      new RegExp(`^${route.replace(/\{\w+\}/g, '[^/]+')}$`).test(target),
    )
    if (!match) return fallback?.(input, init) ?? createErrorResponse(404, 'not_found')
    const [, handler] = match
    const result: unknown = typeof handler === 'function' ? await handler(request) : handler
    if (result instanceof Response) return result.clone()
    return result === null ? new Response(null, { status: 204 }) : createJsonResponse(result)
  }
}
