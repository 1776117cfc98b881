import { useRouter } from 'expo-router'
import type { ReactElement } from 'react'

import { ChildProfileFields, useChildProfileForm } from '@/components/composites/ChildProfileFields'
import { DiscardChangesSheet } from '@/components/composites/DiscardChangesSheet'
import { ErrorNotice } from '@/components/composites/ErrorNotice'
import { Button } from '@/components/foundation/Button'
import { Screen } from '@/components/foundation/Screen'
import { useInterfaceLanguage, useMessages } from '@/i18n/useMessages'

import { parentMessages } from './messages'
import { useAddChild } from './queries'

export function AddChildScreen(): ReactElement {
  const t = useMessages(parentMessages)
  const router = useRouter()
  const form = useChildProfileForm({ contentLanguage: useInterfaceLanguage() })
  const addition = useAddChild()
  const submit = form.handleSubmit((values) =>
    addition.mutate(values, {
      onSuccess: ({ id }) => router.replace(`/parent/children/${id}/code`),
    }),
  )
  return (
    <Screen
      title={t('addChild')}
      footer={
        <>
          <ErrorNotice error={addition.error} />
          <Button
            testID="submit-child"
            label={t('createCode')}
            isLoading={addition.isPending}
            onPress={submit}
          />
        </>
      }
    >
      <ChildProfileFields control={form.control} />
      <DiscardChangesSheet hasChanges={form.formState.isDirty} />
    </Screen>
  )
}
