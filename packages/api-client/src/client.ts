import createClient, { type Client } from 'openapi-fetch'

import { ApiError } from './apiError'
import type { paths } from './schema.gen'

export const REQUEST_TIMEOUT_MS = 15_000
const NOT_MODIFIED = 304

export type ApiClient = Client<paths>

export interface ApiClientOptions {
  baseUrl: string
  fetch: typeof fetch
  getToken?: () => string | undefined
  /** Runs for every response of the server, with the token that its request carried. */
  onResponse?: (response: { headers: Headers; token?: string; error?: ApiError }) => void
}

function hasJsonBody(response: Response): boolean {
  return response.headers.get('Content-Type')?.includes('json') ?? false
}

/** On Android, Expo's `fetch` resolves `text()` with the partial body of a dropped connection. */
async function fetchWholeBody(
  fetchFunction: typeof fetch,
  request: Request,
  signal: AbortSignal,
): Promise<{ response: Response; text: string }> {
  const response = await fetchFunction(request, { signal })
  const text = await response.text()
  if (response.ok && hasJsonBody(response)) JSON.parse(text)
  return { response, text }
}

/** The timeout covers the body too, since a weak connection can stall halfway. */
async function fetchWithTimeout(
  fetchFunction: typeof fetch,
  request: Request,
): ReturnType<typeof fetchWholeBody> {
  const controller = new AbortController()
  const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS)
  const timeout = new Promise<never>((_resolve, reject) =>
    controller.signal.addEventListener('abort', () => reject(new Error('timeout'))),
  )
  try {
    return await Promise.race([timeout, fetchWholeBody(fetchFunction, request, controller.signal)])
  } catch (error) {
    const code = controller.signal.aborted ? 'timeout' : 'network'
    throw new ApiError(0, { code, message: `${request.method} request failed: ${String(error)}` })
  } finally {
    clearTimeout(timer)
  }
}

/** A proxy or a captive portal answers with a page, whose status must not sign anybody out. */
function findError(response: Response, text: string): ApiError | undefined {
  const { status } = response
  if (status === NOT_MODIFIED || (response.ok && text === '')) return undefined
  const unexpectedResponse = {
    code: 'unavailable',
    message: `Response with status ${status} is not from the API`,
  } as const
  if (!hasJsonBody(response)) return new ApiError(status, unexpectedResponse)
  if (response.ok) return undefined
  try {
    return new ApiError(status, { ...unexpectedResponse, ...JSON.parse(text) })
  } catch {
    return new ApiError(status, unexpectedResponse)
  }
}

/** Returns a typed client whose requests throw `ApiError` on any failure. */
export function createApiClient({
  baseUrl,
  fetch,
  getToken,
  onResponse,
}: ApiClientOptions): ApiClient {
  return createClient<paths>({
    baseUrl,
    async fetch(request) {
      const token = getToken?.()
      if (token) request.headers.set('Authorization', `Bearer ${token}`)
      const { response, text } = await fetchWithTimeout(fetch, request)
      const error = findError(response, text)
      if (error?.code !== 'unavailable') onResponse?.({ headers: response.headers, token, error })
      if (error) throw error
      return new Response(text || null, { status: response.status, headers: response.headers })
    },
  })
}

/** Returns the body of a successful request: `await getBody(api.GET('/me'))`. */
export async function getBody<Body>(request: Promise<{ data?: Body }>): Promise<Body> {
  return (await request).data as Body
}
