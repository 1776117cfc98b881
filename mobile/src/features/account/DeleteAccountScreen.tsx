import { hasErrorCode } from '@fanous/api-client'
import { colors } from '@fanous/design-tokens'
import { zodResolver } from '@hookform/resolvers/zod'
import type { ReactElement } from 'react'
import { useForm } from 'react-hook-form'
import { View } from 'react-native'
import * as z from 'zod'

import { CredentialField } from '@/components/composites/CredentialField'
import { ErrorNotice } from '@/components/composites/ErrorNotice'
import { QueryView } from '@/components/composites/QueryView'
import { Button } from '@/components/foundation/Button'
import { Card } from '@/components/foundation/Card'
import { Notice } from '@/components/foundation/Notice'
import { Screen } from '@/components/foundation/Screen'
import { Icon } from '@/components/primitives/Icon'
import { LocalizedText } from '@/components/primitives/LocalizedText'
import { useMessages } from '@/i18n/useMessages'
import { currentPasswordSchema } from '@/lib/credentialSchemas'

import { ExportDataRow } from './components/ExportDataRow'
import { accountMessages } from './messages'
import { type DeletionScope, useDeleteAccount, useDeletionScope } from './queries'

const deletionSchema = z.object({ password: currentPasswordSchema })

function DeletionSummary({ scope: { childIds, school } }: { scope: DeletionScope }): ReactElement {
  const t = useMessages(accountMessages)
  const lines = [t('deletesAccount')]
  if (childIds.length > 0) lines.push(t('deletesChildren'), t('deletesResults'))
  if (school?.isDeleted) lines.push(t('deletesSchool', { name: school.name }), t('deletesResults'))
  return (
    <>
      <Card testID="deletion-summary" tone="danger" className="gap-2">
        <LocalizedText role="heading" variant="bodyLarge" weight={800} color={colors.danger.text}>
          {t('deletionTitle')}
        </LocalizedText>
        {lines.map((line) => (
          <View key={line} className="flex-row items-center gap-2.5">
            <Icon name="circle-xmark" size={16} color={colors.danger.text} />
            <LocalizedText className="flex-1">{line}</LocalizedText>
          </View>
        ))}
        <LocalizedText variant="label" color={colors.danger.text}>
          {t('deletionTiming')}
        </LocalizedText>
      </Card>
      {school?.isDeleted === false && <Notice message={t('keepsSchool', { name: school.name })} />}
    </>
  )
}

function DeletionForm({ scope }: { scope: DeletionScope }): ReactElement {
  const t = useMessages(accountMessages)
  const form = useForm({ resolver: zodResolver(deletionSchema), defaultValues: { password: '' } })
  const deletion = useDeleteAccount(scope)
  const submit = form.handleSubmit(({ password }) =>
    deletion.mutate(password, {
      onError(error) {
        if (!hasErrorCode(error, 'wrong_password')) return
        form.setError('password', { message: 'passwordWrong' }, { shouldFocus: true })
        deletion.reset()
      },
    }),
  )
  return (
    <>
      <DeletionSummary scope={scope} />
      <Card isFlush>
        <ExportDataRow />
      </Card>
      <CredentialField
        testID="password"
        control={form.control}
        name="password"
        kind="currentPassword"
        label={t('passwordToConfirm')}
        returnKeyType="done"
      />
      <ErrorNotice error={deletion.error} />
      <Button
        testID="submit-deletion"
        variant="danger"
        icon="trash"
        label={t('deleteForGood')}
        isLoading={deletion.isPending}
        onPress={submit}
      />
    </>
  )
}

export function DeleteAccountScreen(): ReactElement {
  const t = useMessages(accountMessages)
  const query = useDeletionScope()
  return (
    <Screen title={t('deleteAccount')}>
      <QueryView query={query}>{(scope) => <DeletionForm scope={scope} />}</QueryView>
    </Screen>
  )
}
