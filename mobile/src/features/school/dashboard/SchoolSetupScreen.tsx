import { type ApiClient, getBody, hasErrorCode, type Schemas } from '@fanous/api-client'
import { normalizeAccessCode } from '@fanous/domain'
import { zodResolver } from '@hookform/resolvers/zod'
import school from '@iconify-icons/fluent-emoji-flat/school'
import { type ReactElement, type ReactNode, useState } from 'react'
import { useForm } from 'react-hook-form'
import { z } from 'zod'

import { ErrorNotice } from '@/components/composites/ErrorNotice'
import { Button } from '@/components/foundation/Button'
import { Card } from '@/components/foundation/Card'
import { Screen } from '@/components/foundation/Screen'
import { SegmentedControl } from '@/components/foundation/SegmentedControl'
import { Emoji } from '@/components/primitives/Emoji'
import { LocalizedText } from '@/components/primitives/LocalizedText'
import { useErrorMessage } from '@/hooks/useErrorMessage'
import { useRuntime } from '@/hooks/useRuntime'
import { useMessages } from '@/i18n/useMessages'

import { FormField } from '../components/FormField'
import { createTextSchema, FIELD_LIMITS, useSchoolForm } from '../forms'
import { useSchoolMutation } from '../queries'
import { dashboardMessages } from './messages'
import { SchoolFields } from './SchoolFields'

const invitationSchema = z.object({ code: createTextSchema(FIELD_LIMITS.invitationCode) })

type SchoolRequest = (api: ApiClient) => Promise<{ data?: Schemas['School'] }>

/** What an administrator without a school sees: create one, or join one with an invitation. */
export function SchoolSetupScreen({ headerActions }: { headerActions: ReactNode }): ReactElement {
  const t = useMessages(dashboardMessages)
  const { adultSession } = useRuntime()
  const [mode, setMode] = useState<'create' | 'join'>('create')
  const schoolForm = useSchoolForm()
  const invitationForm = useForm({
    resolver: zodResolver(invitationSchema),
    defaultValues: { code: '' },
  })
  const setup = useSchoolMutation((api, request: SchoolRequest) => getBody(request(api)), {
    onSuccess: ({ id }) => adultSession.updateGuardian({ schoolId: id }),
  })
  const create = schoolForm.handleSubmit((body) =>
    setup.mutate((api) => api.POST('/schools', { body })),
  )
  const join = invitationForm.handleSubmit(({ code }) =>
    setup.mutate((api) => api.POST('/school/join', { body: { code: normalizeAccessCode(code) } })),
  )
  const isCreating = mode === 'create'
  const invitationError = useErrorMessage(
    hasErrorCode(setup.error, 'invalid_invitation') && setup.error,
  )

  return (
    <Screen
      testID="school-setup"
      isRoot
      title={t('setupTitle')}
      headerActions={headerActions}
      footer={
        <>
          {!invitationError && <ErrorNotice error={setup.error} />}
          <Button
            testID="submit-school"
            label={t(isCreating ? 'createSchool' : 'joinSchool')}
            isLoading={setup.isPending}
            onPress={isCreating ? create : join}
          />
        </>
      }
    >
      <Card tone="brand" className="flex-row items-center gap-4">
        <Emoji icon={school} size={64} />
        <LocalizedText weight={700} className="flex-1">
          {t('setupBody')}
        </LocalizedText>
      </Card>
      <SegmentedControl
        testID="setup-mode"
        accessibilityLabel={t('title')}
        options={[
          { value: 'create', label: t('createMode') },
          { value: 'join', label: t('joinMode') },
        ]}
        value={mode}
        onChange={(nextMode) => {
          setMode(nextMode)
          setup.reset()
        }}
      />
      {isCreating ? (
        <SchoolFields form={schoolForm} onSubmit={create} />
      ) : (
        <FormField
          testID="invitation-code"
          control={invitationForm.control}
          name="code"
          limit={FIELD_LIMITS.invitationCode}
          label={t('invitationCode')}
          helpText={t('invitationHelp')}
          errorMessage={invitationError}
          isLeftToRight
          autoCapitalize="characters"
          returnKeyType="done"
          onSubmitEditing={join}
        />
      )}
    </Screen>
  )
}
