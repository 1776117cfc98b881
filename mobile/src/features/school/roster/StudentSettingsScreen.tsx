import type { Schemas } from '@fanous/api-client'
import { useLocalSearchParams, useRouter } from 'expo-router'
import { type ReactElement, useState } from 'react'

import { ChildProfileFields, useChildProfileForm } from '@/components/composites/ChildProfileFields'
import { QueryView } from '@/components/composites/QueryView'
import { ListGroup, ListRow } from '@/components/foundation/ListRow'
import { Screen } from '@/components/foundation/Screen'
import { usePendingCodes } from '@/hooks/usePendingCodes'
import { useShowToast } from '@/hooks/useRuntime'
import { useMessages } from '@/i18n/useMessages'

import { ReissueCodesSheet } from '../codes/ReissueCodesSheet'
import { ActionSheet } from '../components/ActionSheet'
import { ClassPicker } from '../components/ClassPicker'
import { SaveButton, useSaveForm } from '../components/SaveButton'
import { useOtherClasses, useSchoolMutation, useStudent } from '../queries'
import { rosterMessages } from './messages'

export function StudentSettingsScreen(): ReactElement {
  const t = useMessages(rosterMessages)
  const student = useStudent(useLocalSearchParams<{ childId: string }>().childId)
  return (
    <Screen
      testID="student-settings"
      title={t('studentSettings')}
      subtitle={student.data?.displayName}
    >
      <QueryView query={student}>{(data) => <StudentSettings student={data} />}</QueryView>
    </Screen>
  )
}

function StudentSettings({ student }: { student: Schemas['Child'] }): ReactElement {
  const t = useMessages(rosterMessages)
  const router = useRouter()
  const { removeCodes } = usePendingCodes()
  const { id, classId, displayName, grade, contentLanguage, quranEnabled } = student
  const otherClasses = useOtherClasses(classId)
  const [openSheet, setOpenSheet] = useState<'code' | 'move' | 'delete' | null>(null)
  const closeSheet = (): void => setOpenSheet(null)
  const form = useChildProfileForm(student)
  const saving = useSaveForm(
    form,
    { displayName, grade, contentLanguage, quranEnabled },
    (api, body) => api.PATCH('/children/{id}', { params: { path: { id } }, body }),
  )
  const deletion = useSchoolMutation(
    (api) => api.POST('/deletions', { body: { scope: 'child', targetId: id } }),
    { deletedId: id, onSuccess: () => removeCodes([id]) },
  )

  return (
    <>
      <ChildProfileFields control={form.control} nameLabel={t('name')} />
      <SaveButton {...saving} />
      <ListGroup>
        <ListRow
          testID="new-code"
          leading="key"
          title={t('newCode')}
          description={t('newCodeHelp')}
          onPress={() => setOpenSheet('code')}
        />
        {otherClasses.length > 0 && (
          <ListRow
            testID="move-student"
            leading="people-arrows"
            title={t('moveStudent')}
            onPress={() => setOpenSheet('move')}
          />
        )}
        <ListRow
          testID="delete-student"
          tone="danger"
          leading="trash"
          title={t('deleteStudent')}
          onPress={() => setOpenSheet('delete')}
        />
      </ListGroup>
      <ReissueCodesSheet
        students={[student]}
        isVisible={openSheet === 'code'}
        onClose={closeSheet}
        onDone={() => router.push(`/school/classes/${classId}/codes`)}
      />
      <MoveStudentSheet
        id={id}
        classes={otherClasses}
        isVisible={openSheet === 'move'}
        onClose={closeSheet}
      />
      <ActionSheet
        mutation={deletion}
        isDestructive
        isVisible={openSheet === 'delete'}
        onClose={closeSheet}
        title={t('deleteStudent')}
        message={t('deleteBody', { name: displayName })}
        onDone={() => router.dismissTo(`/school/classes/${classId}`)}
      />
    </>
  )
}

interface MoveStudentSheetProps {
  id: string
  classes: Schemas['ClassSummary'][]
  isVisible: boolean
  onClose: () => void
}

function MoveStudentSheet({ id, classes, ...sheetProps }: MoveStudentSheetProps): ReactElement {
  const t = useMessages(rosterMessages)
  const showToast = useShowToast()
  const [selectedId, setSelectedId] = useState<string>()
  const [destinationName, setDestinationName] = useState('')
  const destination = classes.find((candidate) => candidate.id === selectedId) ?? classes[0]
  const move = useSchoolMutation(
    (api) =>
      api.PATCH('/children/{id}', { params: { path: { id } }, body: { classId: destination?.id } }),
    { onSuccess: () => setDestinationName(destination?.name ?? '') },
  )

  return (
    <ActionSheet
      {...sheetProps}
      mutation={move}
      title={t('moveStudent')}
      message={t('moveBody')}
      onDone={() => showToast({ message: t('moved', { name: destinationName }), tone: 'success' })}
    >
      <ClassPicker classes={classes} selectedId={destination?.id} onChange={setSelectedId} />
    </ActionSheet>
  )
}
