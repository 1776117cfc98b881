import { getBody, type Schemas } from '@fanous/api-client'
import type { Language } from '@fanous/domain'
import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query'

import { useRuntime } from '@/hooks/useRuntime'
import { useMessages } from '@/i18n/useMessages'

import { accountMessages } from './messages'

export function useChangeLanguage(): UseMutationResult<void, Error, Language> {
  const { adultSession } = useRuntime()
  return useMutation({
    async mutationFn(locale) {
      await adultSession.updateGuardian(
        await getBody(adultSession.api.PATCH('/me', { body: { locale } })),
      )
    },
  })
}

/** The server revokes every earlier token, so this device continues with the one that it returns. */
export function useChangePassword(): UseMutationResult<
  void,
  Error,
  Schemas['ChangePasswordRequest']
> {
  const { adultSession } = useRuntime()
  return useMutation({
    meta: { showsOwnError: true },
    async mutationFn(body) {
      await adultSession.start(
        await getBody(adultSession.api.POST('/auth/change-password', { body })),
      )
    },
  })
}

/** Downloads everything stored about the account and opens the share sheet with it as a JSON file. */
export function useExportData(): UseMutationResult<void, Error, void> {
  const { adultSession, device, clock } = useRuntime()
  return useMutation({
    async mutationFn() {
      const text = await getBody(adultSession.api.GET('/me/export', { parseAs: 'text' }))
      await device.documents.shareTextFile({
        fileName: `fanous-${clock.getToday()}.json`,
        mimeType: 'application/json',
        text,
      })
    },
  })
}

export interface DeletionScope {
  childIds: string[]
  school: { name: string; isDeleted: boolean } | null
}

/** What deleting the account would take with it, as the server has it now. */
export function useDeletionScope(): UseQueryResult<DeletionScope> {
  const { api } = useRuntime().adultSession
  return useQuery({
    queryKey: ['account', 'deletionScope'],
    gcTime: 0,
    async queryFn() {
      const { role, schoolId } = await getBody(api.GET('/me'))
      if (role === 'parent') {
        const { children } = await getBody(api.GET('/children'))
        return { childIds: children.map(({ id }) => id), school: null }
      }
      if (schoolId === null) return { childIds: [], school: null }
      const { school, administrators } = await getBody(api.GET('/school'))
      return { childIds: [], school: { name: school.name, isDeleted: administrators.length === 1 } }
    },
  })
}

/** Takes the password. Signs out, and erases what this device holds of the account's children. */
export function useDeleteAccount({
  childIds,
}: DeletionScope): UseMutationResult<void, Error, string> {
  const t = useMessages(accountMessages)
  const { adultSession, childSessions, toastStore } = useRuntime()
  return useMutation({
    meta: { showsOwnError: true },
    async mutationFn(password) {
      await adultSession.api.POST('/deletions', { body: { scope: 'account', password } })
      await adultSession.signOut()
      for (const childId of childIds) await childSessions.erase(childId)
      toastStore.getState().showToast({ message: t('accountDeleted'), tone: 'success' })
    },
  })
}
