import { hasErrorCode } from '@fanous/api-client'
import { zodResolver } from '@hookform/resolvers/zod'
import lock from '@iconify-icons/fluent-emoji-flat/locked-with-key'
import type { ReactElement } from 'react'
import { useForm } from 'react-hook-form'
import * as z from 'zod'

import { CredentialField } from '@/components/composites/CredentialField'
import { ErrorNotice } from '@/components/composites/ErrorNotice'
import { Button } from '@/components/foundation/Button'
import { FormIntroduction } from '@/components/foundation/FormIntroduction'
import { Screen, useGoBack } from '@/components/foundation/Screen'
import { useShowToast } from '@/hooks/useRuntime'
import { useMessages } from '@/i18n/useMessages'
import { currentPasswordSchema, newPasswordSchema } from '@/lib/credentialSchemas'

import { accountMessages } from './messages'
import { useChangePassword } from './queries'

const passwordChangeSchema = z.object({
  currentPassword: currentPasswordSchema,
  newPassword: newPasswordSchema,
})

export function ChangePasswordScreen(): ReactElement {
  const t = useMessages(accountMessages)
  const goBack = useGoBack()
  const showToast = useShowToast()
  const form = useForm({
    resolver: zodResolver(passwordChangeSchema),
    defaultValues: { currentPassword: '', newPassword: '' },
  })
  const change = useChangePassword()
  const submit = form.handleSubmit((values) =>
    change.mutate(values, {
      onSuccess() {
        showToast({ message: t('passwordChanged'), tone: 'success' })
        goBack()
      },
      onError(error) {
        if (!hasErrorCode(error, 'wrong_password')) return
        form.setError('currentPassword', { message: 'passwordWrong' }, { shouldFocus: true })
        change.reset()
      },
    }),
  )
  return (
    <Screen
      title={t('changePassword')}
      footer={
        <>
          <ErrorNotice error={change.error} />
          <Button
            testID="submit-password"
            label={t('changePassword')}
            isLoading={change.isPending}
            onPress={submit}
          />
        </>
      }
    >
      <FormIntroduction emoji={lock} message={t('changePasswordHelp')} />
      <CredentialField
        testID="current-password"
        control={form.control}
        name="currentPassword"
        kind="currentPassword"
        label={t('currentPassword')}
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('newPassword')}
      />
      <CredentialField
        testID="new-password"
        control={form.control}
        name="newPassword"
        kind="newPassword"
        label={t('newPassword')}
        returnKeyType="done"
        onSubmitEditing={() => void submit()}
      />
    </Screen>
  )
}
