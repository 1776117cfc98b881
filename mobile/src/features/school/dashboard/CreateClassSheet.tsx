import { getBody } from '@fanous/api-client'
import { useRouter } from 'expo-router'
import type { ReactElement } from 'react'

import { ErrorNotice } from '@/components/composites/ErrorNotice'
import { Button } from '@/components/foundation/Button'
import { Sheet, type SheetProps } from '@/components/foundation/Sheet'
import { useRequestId } from '@/hooks/useRequestId'
import { useMessages } from '@/i18n/useMessages'

import { ClassFields } from '../components/ClassFields'
import { type ClassValues, useClassForm } from '../forms'
import { useSchoolMutation } from '../queries'
import { dashboardMessages } from './messages'

/** Closing the sheet keeps what was typed. A new class opens once the sheet has left. */
export function CreateClassSheet({
  isVisible,
  onClose,
}: Pick<SheetProps, 'isVisible' | 'onClose'>): ReactElement {
  const t = useMessages(dashboardMessages)
  const router = useRouter()
  const form = useClassForm()
  const [id, renewId] = useRequestId()
  const creation = useSchoolMutation((api, values: ClassValues) =>
    getBody(api.POST('/classes', { body: { id, ...values } })),
  )
  const submit = form.handleSubmit((values) =>
    creation.mutate(values, { onSuccess: () => onClose() }),
  )

  function openCreatedClass(): void {
    if (!creation.isSuccess) return
    router.push(`/school/classes/${id}`)
    creation.reset()
    form.reset()
    renewId()
  }

  return (
    <Sheet
      isVisible={isVisible}
      title={t('newClass')}
      onClose={() => !creation.isPending && onClose()}
      onHidden={openCreatedClass}
      footer={
        <>
          <ErrorNotice error={creation.error} />
          <Button
            testID="submit-class"
            label={t('submitClass')}
            isLoading={creation.isPending}
            onPress={submit}
          />
        </>
      }
    >
      <ClassFields control={form.control} />
    </Sheet>
  )
}
