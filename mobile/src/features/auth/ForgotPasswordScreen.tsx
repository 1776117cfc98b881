import type { Schemas } from '@fanous/api-client'
import { zodResolver } from '@hookform/resolvers/zod'
import envelope from '@iconify-icons/fluent-emoji-flat/envelope-with-arrow'
import key from '@iconify-icons/fluent-emoji-flat/key'
import { useMutation } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { useForm } from 'react-hook-form'
import * as z from 'zod'

import { CredentialField } from '@/components/composites/CredentialField'
import { ErrorNotice } from '@/components/composites/ErrorNotice'
import { Button } from '@/components/foundation/Button'
import { FormIntroduction } from '@/components/foundation/FormIntroduction'
import { Screen, useGoBack } from '@/components/foundation/Screen'
import { StatusPanel } from '@/components/foundation/StatusPanel'
import { useRuntime } from '@/hooks/useRuntime'
import { useMessages } from '@/i18n/useMessages'
import { emailSchema } from '@/lib/credentialSchemas'

import { authMessages } from './messages'
import { useAuthParameters } from './useAuthParameters'

const forgotPasswordSchema = z.object({ email: emailSchema })

export function ForgotPasswordScreen(): ReactElement {
  const t = useMessages(authMessages)
  const goBack = useGoBack()
  const { publicApi } = useRuntime()
  const { email } = useAuthParameters()
  const form = useForm({ resolver: zodResolver(forgotPasswordSchema), defaultValues: { email } })
  const resetRequest = useMutation({
    meta: { showsOwnError: true },
    mutationFn: (body: Schemas['ForgotPasswordRequest']) =>
      publicApi.POST('/auth/forgot', { body }),
  })
  const submit = form.handleSubmit((values) => resetRequest.mutate(values))

  if (resetRequest.isSuccess) {
    return (
      <Screen title={t('resetTitle')}>
        <StatusPanel
          testID="reset-link-sent"
          illustration={envelope}
          title={t('linkSentTitle')}
          message={t('linkSentBody', resetRequest.variables)}
        >
          <Button testID="back-to-sign-in" label={t('backToSignIn')} onPress={goBack} />
          <Button
            testID="request-again"
            variant="text"
            label={t('sendAgain')}
            onPress={resetRequest.reset}
          />
        </StatusPanel>
      </Screen>
    )
  }
  return (
    <Screen title={t('resetTitle')}>
      <FormIntroduction emoji={key} message={t('resetHelp')} />
      <CredentialField
        testID="email"
        control={form.control}
        name="email"
        kind="email"
        returnKeyType="send"
        onSubmitEditing={() => void submit()}
      />
      <ErrorNotice error={resetRequest.error} />
      <Button
        testID="submit-forgot-password"
        className="mt-1"
        label={t('sendLink')}
        isLoading={resetRequest.isPending}
        onPress={submit}
      />
    </Screen>
  )
}
