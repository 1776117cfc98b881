import { getBody, type Schemas } from '@fanous/api-client'
import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query'

import { useGuardian } from '@/hooks/useGuardian'
import { useLiveUpdates } from '@/hooks/useLiveUpdates'
import { useRuntime } from '@/hooks/useRuntime'

/** Returns the child's report, which follows the server while its screen is in view. */
export function useLiveChildReport(id: string): UseQueryResult<Schemas['ChildReport']> {
  const { adultSession, clock } = useRuntime()
  const isParent = useGuardian().role === 'parent'
  const report = useQuery({
    queryKey: ['childReport', id],
    queryFn: () =>
      getBody(
        adultSession.api.GET('/children/{id}/report', {
          params: { path: { id }, query: { today: clock.getToday() } },
        }),
      ),
  })
  const classId = report.data?.child.classId ?? undefined
  useLiveUpdates({
    classId,
    isEnabled: isParent || classId !== undefined,
    onRefetch: report.refetch,
  })
  return report
}

function useAssignmentMutation<Variables>(
  mutationFn: (variables: Variables) => Promise<unknown>,
): UseMutationResult<unknown, Error, Variables> {
  const queryClient = useQueryClient()
  return useMutation({ mutationFn, onSuccess: () => queryClient.invalidateQueries() })
}

/** The caller draws `id`, so that the retry toast repeats the same assignment. */
export function useAssignSkill(
  child: Schemas['Child'],
): UseMutationResult<unknown, Error, { id: string; skillId: string }> {
  const { api } = useRuntime().adultSession
  return useAssignmentMutation((assignment) =>
    api.POST('/assignments', {
      body: { ...assignment, classId: child.classId ?? undefined, childIds: [child.id] },
    }),
  )
}

export function useWithdrawAssignment(): UseMutationResult<unknown, Error, string> {
  const { api } = useRuntime().adultSession
  return useAssignmentMutation((id) =>
    api.DELETE('/assignments/{id}', { params: { path: { id } } }),
  )
}
