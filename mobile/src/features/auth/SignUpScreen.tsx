import { hasErrorCode } from '@fanous/api-client'
import { zodResolver } from '@hookform/resolvers/zod'
import { useRouter } from 'expo-router'
import type { ReactElement } from 'react'
import { FormProvider, useController, useForm } from 'react-hook-form'
import * as z from 'zod'

import { ErrorNotice } from '@/components/composites/ErrorNotice'
import { Button } from '@/components/foundation/Button'
import { ListGroup, ListRow } from '@/components/foundation/ListRow'
import { Notice } from '@/components/foundation/Notice'
import { Screen } from '@/components/foundation/Screen'
import { CheckboxRow } from '@/components/foundation/ToggleRow'
import { useRuntime } from '@/hooks/useRuntime'
import { useInterfaceLanguage, useMessages } from '@/i18n/useMessages'
import { emailSchema, newPasswordSchema } from '@/lib/credentialSchemas'

import { CredentialFields } from './components/CredentialFields'
import { RoleBanner } from './components/RoleBanner'
import { authMessages } from './messages'
import { useAuthParameters } from './useAuthParameters'
import { useStartSession } from './useStartSession'

const signUpSchema = z.object({
  email: emailSchema,
  password: newPasswordSchema,
  consent: z.boolean().refine(Boolean),
})

export function SignUpScreen(): ReactElement {
  const t = useMessages(authMessages)
  const router = useRouter()
  const locale = useInterfaceLanguage()
  const { publicApi } = useRuntime()
  const { role, email } = useAuthParameters()
  const form = useForm({
    resolver: zodResolver(signUpSchema),
    defaultValues: { email, password: '', consent: false },
  })
  const consent = useController({ control: form.control, name: 'consent' })
  const signUp = useStartSession((values: z.infer<typeof signUpSchema>) =>
    publicApi.POST('/auth/signup', { body: { ...values, role, locale } }),
  )
  const submit = form.handleSubmit((values) =>
    signUp.mutate(values, {
      onError(error) {
        if (
          !hasErrorCode(error, 'email_taken') &&
          !(hasErrorCode(error, 'invalid_request') && error.field === 'email')
        )
          return
        form.setError(
          'email',
          { message: error.code === 'email_taken' ? 'emailTaken' : 'emailInvalid' },
          { shouldFocus: true },
        )
        signUp.reset()
      },
    }),
  )

  return (
    <Screen
      title={t('signUpTitle')}
      footer={
        <>
          {consent.fieldState.error && <Notice tone="danger" message={t('consentRequired')} />}
          <ErrorNotice error={signUp.error} />
          <Button
            testID="submit-sign-up"
            label={t('signUp')}
            isLoading={signUp.isPending}
            onPress={submit}
          />
        </>
      }
    >
      <RoleBanner role={role} />
      <FormProvider {...form}>
        <CredentialFields passwordKind="newPassword" />
      </FormProvider>
      <ListGroup>
        <CheckboxRow
          testID="consent"
          title={t('consentTitle')}
          description={t(role === 'parent' ? 'parentConsent' : 'schoolConsent')}
          isInvalid={consent.fieldState.invalid}
          isChecked={consent.field.value}
          onChange={consent.field.onChange}
        />
        <ListRow
          testID="open-privacy"
          leading="shield-halved"
          title={t('readPrivacyNotice')}
          onPress={() => router.push('/privacy')}
        />
      </ListGroup>
    </Screen>
  )
}
