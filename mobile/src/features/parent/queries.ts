import { getBody, isTransientError, type Schemas } from '@fanous/api-client'
import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query'
import { useState } from 'react'

import type { ChildProfileValues } from '@/components/composites/ChildProfileFields'
import { usePendingCodes } from '@/hooks/usePendingCodes'
import { useRequestId } from '@/hooks/useRequestId'
import { useRuntime } from '@/hooks/useRuntime'

type Child = Schemas['Child']

const CHILDREN_KEY = ['parent', 'children']

export function useChildren(): UseQueryResult<Child[]> {
  const { adultSession, clock } = useRuntime()
  return useQuery({
    queryKey: CHILDREN_KEY,
    async queryFn() {
      const params = { query: { today: clock.getToday() } }
      return (await getBody(adultSession.api.GET('/children', { params }))).children
    },
  })
}

/** Applies a saved change to the cached list at once, then refetches every open screen's data. */
function useUpdateCache(): (update: (children: Child[]) => Child[]) => void {
  const queryClient = useQueryClient()
  return (update) => {
    queryClient.setQueryData<Child[]>(CHILDREN_KEY, (children = []) => update(children))
    void queryClient.invalidateQueries()
  }
}

function useSendChildUpdate(): (id: string, body: Schemas['ChildUpdate']) => Promise<Child> {
  const { adultSession, clock } = useRuntime()
  return (id, body) =>
    getBody(
      adultSession.api.PATCH('/children/{id}', {
        params: { path: { id }, query: { today: clock.getToday() } },
        body,
      }),
    )
}

/** Every try from one screen carries the same id and key, so a lost response creates no second child. */
export function useAddChild(): UseMutationResult<Child, Error, ChildProfileValues> {
  const { adultSession, device } = useRuntime()
  const { addCodes } = usePendingCodes()
  const updateCache = useUpdateCache()
  const sendChildUpdate = useSendChildUpdate()
  const [identity] = useState(() => ({
    id: device.crypto.createUuid(),
    idempotencyKey: device.crypto.createUuid(),
  }))
  return useMutation({
    meta: { showsOwnError: true },
    async mutationFn(values) {
      const { child, code } = await getBody(
        adultSession.api.POST('/children', { body: { ...values, ...identity } }),
      )
      await addCodes([{ childId: child.id, code }])
      // A retry returns the child of the first try, and the form may have been edited since.
      const isCurrent = Object.entries(values).every(
        ([name, value]) => child[name as keyof ChildProfileValues] === value,
      )
      return isCurrent ? child : sendChildUpdate(child.id, values)
    },
    onSuccess: (child) =>
      updateCache((children) => [...children.filter(({ id }) => id !== child.id), child]),
  })
}

export function useUpdateChild(
  childId: string,
): UseMutationResult<Child, Error, Schemas['ChildUpdate']> {
  const updateCache = useUpdateCache()
  const sendChildUpdate = useSendChildUpdate()
  return useMutation({
    meta: { showsOwnError: true },
    mutationFn: (changes) => sendChildUpdate(childId, changes),
    onSuccess: (updated) =>
      updateCache((children) => children.map((child) => (child.id === childId ? updated : child))),
  })
}

/** A retry carries the same key, and so returns the code that the lost response held. */
export function useRegenerateCode(childId: string): UseMutationResult<void, Error, void> {
  const { adultSession } = useRuntime()
  const { addCodes } = usePendingCodes()
  const queryClient = useQueryClient()
  const [idempotencyKey, renewKey] = useRequestId()
  return useMutation({
    meta: { showsOwnError: true },
    async mutationFn() {
      const body = { childIds: [childId], idempotencyKey }
      await addCodes((await getBody(adultSession.api.POST('/access-codes', { body }))).codes)
      renewKey()
      void queryClient.invalidateQueries({ queryKey: CHILDREN_KEY })
    },
  })
}

/** Opens the child's home without the code. Offline, that works for a child who has used this device. */
export function useHandOver(childId: string): UseMutationResult<void, Error, void> {
  const { adultSession, childSessions, sessionStore } = useRuntime()
  return useMutation({
    async mutationFn() {
      try {
        const params = { path: { id: childId } }
        const session = await getBody(adultSession.api.POST('/children/{id}/session', { params }))
        await childSessions.start(session, { isRemembered: true })
      } catch (error) {
        if (!isTransientError(error) || !sessionStore.getState().signedInChildIds.includes(childId))
          throw error
        await childSessions.switchTo(childId)
      }
    },
  })
}

/** Also erases what this device holds of the child. Other devices do so at their next request. */
export function useDeleteChild(
  childId: string,
  onDeleted: () => void,
): UseMutationResult<void, Error, void> {
  const { adultSession, childSessions } = useRuntime()
  const { removeCodes } = usePendingCodes()
  const queryClient = useQueryClient()
  const updateCache = useUpdateCache()
  return useMutation({
    meta: { showsOwnError: true },
    async mutationFn() {
      await adultSession.api.POST('/deletions', { body: { scope: 'child', targetId: childId } })
      await Promise.all([removeCodes([childId]), childSessions.erase(childId)])
      onDeleted()
      queryClient.removeQueries({ predicate: ({ queryKey }) => queryKey.includes(childId) })
      updateCache((children) => children.filter(({ id }) => id !== childId))
    },
  })
}
