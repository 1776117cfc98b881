import type { Schemas } from '@fanous/api-client'
import magnifyingGlass from '@iconify-icons/fluent-emoji-flat/magnifying-glass-tilted-left'
import { useLocalSearchParams } from 'expo-router'
import { type ReactElement, useState } from 'react'

import { ChildProfileFields, useChildProfileForm } from '@/components/composites/ChildProfileFields'
import { DiscardChangesSheet } from '@/components/composites/DiscardChangesSheet'
import { ErrorNotice } from '@/components/composites/ErrorNotice'
import { type Loadable, QueryView, StaleDataNotice } from '@/components/composites/QueryView'
import { Button } from '@/components/foundation/Button'
import { ListGroup, ListRow } from '@/components/foundation/ListRow'
import { Screen } from '@/components/foundation/Screen'
import { StatusPanel } from '@/components/foundation/StatusPanel'
import { useShowToast } from '@/hooks/useRuntime'
import { commonMessages } from '@/i18n/messages'
import { useMessages } from '@/i18n/useMessages'

import { DashboardButton } from './components/DashboardButton'
import { DeleteChildSheet } from './components/DeleteChildSheet'
import { NewCodeSheet } from './components/NewCodeSheet'
import { parentMessages } from './messages'
import { useChildren, useUpdateChild } from './queries'

interface ChildSettingsFormProps {
  child: Schemas['Child']
  query: Loadable<unknown>
}

function ChildSettingsForm({ child, query }: ChildSettingsFormProps): ReactElement {
  const t = useMessages(parentMessages)
  const translateCommon = useMessages(commonMessages)
  const showToast = useShowToast()
  const form = useChildProfileForm(child)
  const update = useUpdateChild(child.id)
  const [openSheet, setOpenSheet] = useState<'newCode' | 'deletion' | null>(null)
  const closeSheet = (): void => setOpenSheet(null)
  const { isDirty } = form.formState
  const submit = form.handleSubmit((values) =>
    update.mutate(values, {
      onSuccess() {
        form.reset(values)
        showToast({ message: t('saved'), tone: 'success' })
      },
    }),
  )

  return (
    <Screen
      title={t('settingsTitle')}
      subtitle={child.displayName}
      footer={
        isDirty ? (
          <>
            <ErrorNotice error={update.error} />
            <Button
              testID="save-child"
              label={translateCommon('save')}
              isLoading={update.isPending}
              onPress={submit}
            />
          </>
        ) : undefined
      }
    >
      <StaleDataNotice query={query} />
      <ChildProfileFields control={form.control} />
      <ListGroup>
        <ListRow
          testID="new-code"
          leading="key"
          title={t('newCode')}
          description={t('newCodeHelp')}
          onPress={() => setOpenSheet('newCode')}
        />
        <ListRow
          testID="delete-child"
          tone="danger"
          leading="trash"
          title={t('deleteChild')}
          description={t('deleteChildHelp')}
          onPress={() => setOpenSheet('deletion')}
        />
      </ListGroup>
      <NewCodeSheet child={child} isVisible={openSheet === 'newCode'} onClose={closeSheet} />
      <DeleteChildSheet child={child} isVisible={openSheet === 'deletion'} onClose={closeSheet} />
      <DiscardChangesSheet hasChanges={isDirty} />
    </Screen>
  )
}

export function ChildSettingsScreen(): ReactElement {
  const t = useMessages(parentMessages)
  const { childId } = useLocalSearchParams<{ childId: string }>()
  const query = useChildren()
  const child = query.data?.find(({ id }) => id === childId)
  if (child) return <ChildSettingsForm key={child.id} child={child} query={query} />
  return (
    <Screen title={t('settingsTitle')}>
      <QueryView query={query}>
        {() => (
          <StatusPanel
            illustration={magnifyingGlass}
            title={t('childGoneTitle')}
            message={t('childGoneBody')}
          >
            <DashboardButton />
          </StatusPanel>
        )}
      </QueryView>
    </Screen>
  )
}
