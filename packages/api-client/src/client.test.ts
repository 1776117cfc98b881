import { afterEach, expect, test, vi } from 'vitest'

import {
  type ApiClient,
  type ApiClientOptions,
  createApiClient,
  getBody,
  REQUEST_TIMEOUT_MS,
} from './client'

function createClient(
  fetchFunction: typeof fetch,
  options: Partial<ApiClientOptions> = {},
): ApiClient {
  return createApiClient({ baseUrl: 'https://api.fanous.test', fetch: fetchFunction, ...options })
}

afterEach(() => void vi.useRealTimers())

test('sends the token and returns the body', async () => {
  const echoToken: typeof fetch = async (request) =>
    Response.json({ email: (request as Request).headers.get('Authorization') })

  const actual = await getBody(createClient(echoToken, { getToken: () => 'abc' }).GET('/me'))

  expect(actual.email).toBe('Bearer abc')
})

test('throws the code and details of an API error', async () => {
  const body = { code: 'limit_exceeded', message: 'too many', field: 'students', limit: 100 }

  const request = createClient(async () => Response.json(body, { status: 422 })).GET('/me')

  await expect(request).rejects.toMatchObject({ ...body, status: 422, isTransient: false })
})

test('times out after 15 seconds', async () => {
  vi.useFakeTimers()
  const neverAnswer: typeof fetch = (_request, init) =>
    new Promise((_resolve, reject) => init?.signal?.addEventListener('abort', reject))

  const assertion = expect(createClient(neverAnswer).GET('/me')).rejects.toMatchObject({
    code: 'timeout',
    isTransient: true,
  })
  await vi.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS)

  await assertion
})

test.each([200, 401, 502])(
  'treats an HTML page with status %i as an outage, not as an answer',
  async (status) => {
    const onResponse = vi.fn()
    const answerWithPage = async (): Promise<Response> =>
      new Response('<html>', { status, headers: { 'Content-Type': 'text/html' } })

    await expect(createClient(answerWithPage, { onResponse }).GET('/me')).rejects.toMatchObject({
      code: 'unavailable',
      isTransient: true,
    })
    expect(onResponse).not.toHaveBeenCalled()
  },
)

test.each(['{"email":', ''])('treats the incomplete body %j as a network failure', async (text) => {
  const answerPartly = async (): Promise<Response> =>
    new Response(text, { headers: { 'Content-Type': 'application/json' } })

  await expect(createClient(answerPartly).GET('/me')).rejects.toMatchObject({
    code: 'network',
    isTransient: true,
  })
})

test('times out on a body that stalls, even if the read never rejects', async () => {
  vi.useFakeTimers()
  const stallBody = async (): Promise<Response> => new Response(new ReadableStream())

  const assertion = expect(createClient(stallBody).GET('/me')).rejects.toMatchObject({
    code: 'timeout',
  })
  await vi.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS)

  await assertion
})
