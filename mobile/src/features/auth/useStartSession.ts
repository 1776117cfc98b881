import { getBody, type Schemas } from '@fanous/api-client'
import { useMutation, type UseMutationResult } from '@tanstack/react-query'

import { useRuntime } from '@/hooks/useRuntime'

/** Runs a sign-in or sign-up request, after which the route guards open the account's dashboard. */
export function useStartSession<Values>(
  sendRequest: (values: Values) => Promise<{ data?: Schemas['AdultSession'] }>,
): UseMutationResult<void, Error, Values> {
  const { adultSession } = useRuntime()
  return useMutation({
    meta: { showsOwnError: true },
    async mutationFn(values) {
      await adultSession.start(await getBody(sendRequest(values)))
    },
  })
}
