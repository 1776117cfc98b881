import type { Schemas } from '@fanous/api-client'
import { useRouter } from 'expo-router'
import { type ReactElement, useState } from 'react'

import { ListGroup } from '@/components/foundation/ListRow'
import { useMessages } from '@/i18n/useMessages'

import { ActionSheet } from '../components/ActionSheet'
import { ClassPicker } from '../components/ClassPicker'
import { RadioRow } from '../components/RadioRow'
import { useOtherClasses, useSchoolMutation } from '../queries'
import { classMessages } from './messages'

type StudentOutcome = { moveToClassId?: string; deleteStudents?: boolean }

export interface DeleteClassSheetProps {
  summary: Schemas['ClassSummary']
  isVisible: boolean
  onClose: () => void
}

export function DeleteClassSheet({
  summary,
  isVisible,
  onClose,
}: DeleteClassSheetProps): ReactElement {
  const t = useMessages(classMessages)
  const router = useRouter()
  const otherClasses = useOtherClasses(summary.id)
  const [outcome, setOutcome] = useState<StudentOutcome>()
  const [hasConfirmed, setHasConfirmed] = useState(false)
  const deletion = useSchoolMutation(
    (api) => api.DELETE('/classes/{id}', { params: { path: { id: summary.id }, query: outcome } }),
    { deletedId: summary.id },
  )
  const hasStudents = summary.studentCount > 0
  const isChoiceMissing = hasStudents && !outcome

  return (
    <ActionSheet
      mutation={deletion}
      isDestructive
      isVisible={isVisible}
      onClose={onClose}
      title={t('deleteClass')}
      message={t(hasStudents ? 'deleteBody' : 'deleteEmptyBody', { name: summary.name })}
      errorMessage={hasConfirmed && isChoiceMissing ? t('chooseDestination') : undefined}
      onConfirm={() => (isChoiceMissing ? setHasConfirmed(true) : deletion.mutate())}
      onDone={() => router.dismissTo('/school')}
    >
      {hasStudents && (
        <>
          <ClassPicker
            classes={otherClasses}
            selectedId={outcome?.moveToClassId}
            onChange={(moveToClassId) => setOutcome({ moveToClassId })}
            formatTitle={(name) => t('moveStudentsTo', { name })}
          />
          <ListGroup>
            <RadioRow
              testID="delete-students"
              tone="danger"
              title={t('deleteStudents')}
              description={t('deleteStudentsHelp')}
              isSelected={!!outcome?.deleteStudents}
              onPress={() => setOutcome({ deleteStudents: true })}
            />
          </ListGroup>
        </>
      )}
    </ActionSheet>
  )
}
