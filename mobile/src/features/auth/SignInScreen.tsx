import type { Schemas } from '@fanous/api-client'
import { colors } from '@fanous/design-tokens'
import { zodResolver } from '@hookform/resolvers/zod'
import { useRouter } from 'expo-router'
import type { ReactElement } from 'react'
import { FormProvider, useForm } from 'react-hook-form'
import { View } from 'react-native'
import * as z from 'zod'

import { ErrorNotice } from '@/components/composites/ErrorNotice'
import { Button } from '@/components/foundation/Button'
import { Screen } from '@/components/foundation/Screen'
import { LocalizedText } from '@/components/primitives/LocalizedText'
import { useRuntime } from '@/hooks/useRuntime'
import { useMessages } from '@/i18n/useMessages'
import { currentPasswordSchema, emailSchema } from '@/lib/credentialSchemas'

import { CredentialFields } from './components/CredentialFields'
import { RoleBanner } from './components/RoleBanner'
import { authMessages } from './messages'
import { useAuthParameters } from './useAuthParameters'
import { useStartSession } from './useStartSession'

const signInSchema = z.object({ email: emailSchema, password: currentPasswordSchema })

export function SignInScreen(): ReactElement {
  const t = useMessages(authMessages)
  const router = useRouter()
  const { publicApi } = useRuntime()
  const { role, email } = useAuthParameters()
  const form = useForm({
    resolver: zodResolver(signInSchema),
    defaultValues: { email, password: '' },
  })
  const signIn = useStartSession((body: Schemas['SignInRequest']) =>
    publicApi.POST('/auth/login', { body }),
  )
  const submit = form.handleSubmit((values) => signIn.mutate(values))
  const openWithAddress = (pathname: '/auth/sign-up' | '/auth/forgot-password'): void =>
    router.push({ pathname, params: { role, email: form.getValues('email') } })

  return (
    <Screen title={t('signInTitle')}>
      <RoleBanner role={role} />
      <FormProvider {...form}>
        <CredentialFields passwordKind="currentPassword" onSubmit={() => void submit()} />
      </FormProvider>
      <ErrorNotice error={signIn.error} />
      <View className="mt-1">
        <Button
          testID="submit-sign-in"
          label={t('signIn')}
          isLoading={signIn.isPending}
          onPress={submit}
        />
        <Button
          testID="open-forgot-password"
          variant="text"
          label={t('forgotPassword')}
          onPress={() => openWithAddress('/auth/forgot-password')}
        />
      </View>
      <View className="flex-row items-center gap-3">
        <View className="h-0.5 flex-1 bg-border" />
        <LocalizedText variant="label" color={colors.text.muted}>
          {t('newHere')}
        </LocalizedText>
        <View className="h-0.5 flex-1 bg-border" />
      </View>
      <Button
        testID="open-sign-up"
        variant="outline"
        label={t('signUp')}
        onPress={() => openWithAddress('/auth/sign-up')}
      />
    </Screen>
  )
}
