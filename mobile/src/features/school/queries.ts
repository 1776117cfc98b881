import { type ApiClient, getBody, type Schemas } from '@fanous/api-client'
import {
  type QueryKey,
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query'
import { useLocalSearchParams } from 'expo-router'

import { useRuntime } from '@/hooks/useRuntime'

interface QueryOptions {
  enabled?: (query: { state: { data: unknown } }) => boolean
}

/** Every query of a class starts with this key. */
export function getClassKey(classId: string, ...parts: string[]): QueryKey {
  return ['class', classId, ...parts]
}

export function useClassId(): string {
  return useLocalSearchParams<{ classId: string }>().classId
}

type SchoolRequest<Body> = (api: ApiClient, query: { today: string }) => Promise<{ data?: Body }>

/** The local date is left out of the key, so that yesterday's data still opens offline. */
function useSchoolQuery<Body>(
  queryKey: QueryKey,
  request: SchoolRequest<Body>,
  options?: QueryOptions,
): UseQueryResult<Body> {
  const { adultSession, clock } = useRuntime()
  return useQuery({
    ...options,
    queryKey,
    queryFn: () => getBody(request(adultSession.api, { today: clock.getToday() })),
  })
}

export function useSchoolDashboard(): UseQueryResult<Schemas['SchoolDashboard']> {
  return useSchoolQuery(['school'], (api, query) => api.GET('/school', { params: { query } }))
}

export function useOtherClasses(classId: string | null): Schemas['ClassSummary'][] {
  return useSchoolDashboard().data?.classes.filter(({ id }) => id !== classId) ?? []
}

export function useStudent(id: string): UseQueryResult<Schemas['Child']> {
  return useSchoolQuery(['student', id], (api, query) =>
    api.GET('/children/{id}', { params: { path: { id }, query } }),
  )
}

export function useClassReport(id: string): UseQueryResult<Schemas['ClassReport']> {
  return useSchoolQuery(getClassKey(id, 'report'), (api, query) =>
    api.GET('/classes/{id}/report', { params: { path: { id }, query } }),
  )
}

export function useClassSkills(
  id: string,
  options?: QueryOptions,
): UseQueryResult<Schemas['ClassSkills']> {
  return useSchoolQuery(
    getClassKey(id, 'skills'),
    (api) => api.GET('/classes/{id}/skills', { params: { path: { id } } }),
    options,
  )
}

export function useMissedItems(
  id: string,
  options?: QueryOptions,
): UseQueryResult<Schemas['MissedItemList']> {
  return useSchoolQuery(
    getClassKey(id, 'missedItems'),
    (api) => api.GET('/classes/{id}/missed-items', { params: { path: { id } } }),
    options,
  )
}

export function useClassAssignments(
  id: string,
  options?: QueryOptions,
): UseQueryResult<Schemas['AssignmentList']> {
  return useSchoolQuery(
    getClassKey(id, 'assignments'),
    (api) => api.GET('/classes/{id}/assignments', { params: { path: { id } } }),
    options,
  )
}

/** Loads each tab that has never been loaded, so that it opens at once and offline too. */
export function usePrefetchClassTabs(id: string): void {
  const options: QueryOptions = { enabled: ({ state }) => state.data === undefined }
  useClassSkills(id, options)
  useMissedItems(id, options)
  useClassAssignments(id, options)
}

/**
 * A change to the school. Success refetches every mounted screen, the ones under the current one
 * included, except the queries of `deletedId`. The caller shows a failure beside its form.
 */
export function useSchoolMutation<Result, Variables = void>(
  request: (api: ApiClient, variables: Variables) => Promise<Result>,
  { onSuccess, deletedId }: { onSuccess?: (result: Result) => unknown; deletedId?: string } = {},
): UseMutationResult<Result, Error, Variables> {
  const { adultSession } = useRuntime()
  const queryClient = useQueryClient()
  return useMutation({
    meta: { showsOwnError: true },
    mutationFn: (variables: Variables) => request(adultSession.api, variables),
    async onSuccess(result) {
      await onSuccess?.(result)
      await queryClient.invalidateQueries({
        predicate: ({ queryKey }) => !queryKey.includes(deletedId),
      })
    },
  })
}
