import { type ApiClient, type ApiError, createApiClient, hasErrorCode } from '@fanous/api-client'

import type { RuntimeCore } from './runtimeCore'

/** Returns a client for the routes that need no token. */
export function createPublicApi({ device, clock }: RuntimeCore): ApiClient {
  return createApiClient({
    baseUrl: device.apiUrl,
    fetch: device.fetch,
    onResponse({ headers }) {
      // A response with an ETag may come from a cache, with the date of its first download.
      if (!headers.has('ETag')) clock.correct(headers.get('Date'))
    },
  })
}

/** Returns a client that sends the account's token, stores a renewed one and reports a refused one. */
export function createAccountApi(
  { device, clock, credentials }: RuntimeCore,
  getAccountId: () => string | undefined,
  onSessionEnd: (error: ApiError) => void,
): ApiClient {
  const getToken = (): string | undefined => credentials.getToken(getAccountId() ?? '')
  return createApiClient({
    baseUrl: device.apiUrl,
    fetch: device.fetch,
    getToken,
    onResponse({ headers, token, error }) {
      clock.correct(headers.get('Date'))
      const accountId = getAccountId()
      // A late response to an earlier session must not affect the current one.
      if (!accountId || !token || token !== getToken()) return
      const renewedToken = headers.get('X-Session-Token')
      if (renewedToken) void credentials.saveToken(accountId, renewedToken)
      if (hasErrorCode(error, 'session_expired', 'profile_deleted')) onSessionEnd(error)
    },
  })
}
