import type { Schemas } from '@fanous/api-client'
import { addDays } from '@fanous/domain'
import { useLocalSearchParams, useRouter } from 'expo-router'
import { type ReactElement, useState } from 'react'
import { View } from 'react-native'

import { ErrorNotice } from '@/components/composites/ErrorNotice'
import { LoadingScreen } from '@/components/composites/LoadingScreen'
import { type Loadable, StaleDataNotice } from '@/components/composites/QueryView'
import { Button } from '@/components/foundation/Button'
import { Chip } from '@/components/foundation/Chip'
import { Screen } from '@/components/foundation/Screen'
import { SegmentedControl } from '@/components/foundation/SegmentedControl'
import { useRequestId } from '@/hooks/useRequestId'
import { useRuntime, useShowToast } from '@/hooks/useRuntime'
import { formatDate } from '@/i18n/format'
import { useInterfaceLanguage, useMessages } from '@/i18n/useMessages'

import { SectionHeading } from '../components/SectionHeading'
import { StudentChecklist } from '../components/StudentChecklist'
import { useClassId, useClassSkills, useSchoolMutation } from '../queries'
import { assignmentMessages } from './messages'
import { SkillPicker } from './SkillPicker'
import type { NewAssignmentParameters } from './useOpenNewAssignment'

const DUE_DAY_COUNTS = [1, 2, 3, 4, 5, 6, 7, 14]

export function NewAssignmentScreen(): ReactElement {
  const t = useMessages(assignmentMessages)
  const skills = useClassSkills(useClassId())
  if (skills.data) return <AssignmentForm classSkills={skills.data} query={skills} />
  return <LoadingScreen title={t('newAssignment')} query={skills} />
}

interface AssignmentFormProps {
  classSkills: Schemas['ClassSkills']
  query: Loadable<unknown>
}

function AssignmentForm({ classSkills, query }: AssignmentFormProps): ReactElement {
  const t = useMessages(assignmentMessages)
  const router = useRouter()
  const showToast = useShowToast()
  const classId = useClassId()
  const parameters = useLocalSearchParams<NewAssignmentParameters>()
  const supportGroup = classSkills.supportGroups.find(
    ({ skill }) => parameters.group && skill.id === parameters.skillId,
  )
  const [id, renewId] = useRequestId()
  const [skillId, setSkillId] = useState(parameters.skillId)
  const [audience, setAudience] = useState<'class' | 'students'>(
    supportGroup ? 'students' : 'class',
  )
  const [childIds, setChildIds] = useState(supportGroup?.childIds ?? [])
  const [dueDate, setDueDate] = useState<string>()
  const creation = useSchoolMutation((api, body: Schemas['CreateAssignmentRequest']) =>
    api.POST('/assignments', { body }),
  )

  function submit(): void {
    if (!skillId) return
    const body = {
      id,
      classId,
      skillId,
      dueDate,
      childIds: audience === 'students' ? childIds : undefined,
    }
    creation.mutate(body, {
      onSuccess() {
        showToast({ message: t('created'), tone: 'success' })
        router.dismissTo(`/school/classes/${classId}?tab=assignments`)
      },
    })
  }

  return (
    <Screen
      testID="assignment-form"
      isScrollable={false}
      title={t('newAssignment')}
      footer={
        <>
          <ErrorNotice error={creation.error} />
          <Button
            testID="submit-assignment"
            icon="paper-plane"
            label={t('submit')}
            isDisabled={!skillId || (audience === 'students' && childIds.length === 0)}
            isLoading={creation.isPending}
            onPress={submit}
          />
        </>
      }
    >
      <StudentChecklist
        students={skillId && audience === 'students' ? classSkills.students : []}
        selectedIds={childIds}
        onChange={setChildIds}
        header={
          <>
            <StaleDataNotice query={query} />
            <SkillPicker
              subjects={classSkills.subjects}
              skillId={skillId}
              onChange={(nextSkillId) => {
                setSkillId(nextSkillId)
                renewId()
              }}
            />
            {skillId && (
              <>
                <SectionHeading title={t('dueDate')} description={t('completionRule')} />
                <DueDatePicker value={dueDate} onChange={setDueDate} />
                <SectionHeading title={t('recipients')} />
                <SegmentedControl
                  testID="audience"
                  accessibilityLabel={t('recipients')}
                  options={[
                    { value: 'class', label: t('wholeClass') },
                    { value: 'students', label: t('chosenStudents') },
                  ]}
                  value={audience}
                  onChange={setAudience}
                />
              </>
            )}
          </>
        }
      />
    </Screen>
  )
}

function DueDatePicker({
  value,
  onChange,
}: {
  value?: string
  onChange: (dueDate?: string) => void
}): ReactElement {
  const t = useMessages(assignmentMessages)
  const language = useInterfaceLanguage()
  const today = useRuntime().clock.getToday()
  return (
    <View
      role="radiogroup"
      accessibilityLabel={t('dueDate')}
      className="flex-row flex-wrap gap-1.5"
    >
      <Chip
        testID="due-none"
        label={t('noDueDate')}
        isSelected={!value}
        onPress={() => onChange(undefined)}
      />
      {DUE_DAY_COUNTS.map((dayCount) => {
        const date = addDays(today, dayCount)
        const label =
          dayCount === 1
            ? t('tomorrow')
            : formatDate(date, language, { weekday: 'short', day: 'numeric' })
        return (
          <Chip
            key={date}
            testID={`due-${dayCount}`}
            label={label}
            isSelected={value === date}
            onPress={() => onChange(date)}
          />
        )
      })}
    </View>
  )
}
