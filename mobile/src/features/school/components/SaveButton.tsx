import type { ApiClient } from '@fanous/api-client'
import { type ReactElement, useEffect, useEffectEvent } from 'react'
import type { FieldValues, UseFormReturn } from 'react-hook-form'

import { DiscardChangesSheet } from '@/components/composites/DiscardChangesSheet'
import { ErrorNotice } from '@/components/composites/ErrorNotice'
import { Button } from '@/components/foundation/Button'
import { useShowToast } from '@/hooks/useRuntime'
import { commonMessages } from '@/i18n/messages'
import { useMessages } from '@/i18n/useMessages'

import { schoolMessages } from '../messages'
import { useSchoolMutation } from '../queries'

export interface FormSaving {
  submit: () => void
  hasChanges: boolean
  isPending: boolean
  error: unknown
}

/**
 * Saves a settings form in place. After a failure the form keeps what was typed. Fields that were
 * not edited follow `savedValues`, so a form opened on cached data never saves stale values.
 */
export function useSaveForm<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  savedValues: Values,
  request: (api: ApiClient, values: Values) => Promise<unknown>,
): FormSaving {
  const t = useMessages(schoolMessages)
  const showToast = useShowToast()
  const { isDirty, dirtyFields } = form.formState
  const applySavedValues = useEffectEvent(() =>
    form.reset(savedValues, { keepDirtyValues: Object.keys(dirtyFields).length > 0 }),
  )
  const savedJson = JSON.stringify(savedValues)
  useEffect(() => applySavedValues(), [savedJson])

  const { mutate, isPending, error } = useSchoolMutation(async (api, values: Values) => {
    await request(api, values)
    form.reset(values)
    showToast({ message: t('saved'), tone: 'success' })
  })
  return {
    submit: form.handleSubmit((values) => mutate(values)),
    hasChanges: isDirty,
    isPending,
    error,
  }
}

export function SaveButton({ submit, hasChanges, isPending, error }: FormSaving): ReactElement {
  const t = useMessages(commonMessages)
  return (
    <>
      <ErrorNotice error={error} />
      <Button
        testID="save"
        label={t('save')}
        isDisabled={!hasChanges}
        isLoading={isPending}
        onPress={submit}
      />
      <DiscardChangesSheet hasChanges={hasChanges} />
    </>
  )
}
