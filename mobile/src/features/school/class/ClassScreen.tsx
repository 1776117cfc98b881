import clipboard from '@iconify-icons/fluent-emoji-flat/clipboard'
import { useLocalSearchParams, useRouter } from 'expo-router'
import type { ReactElement } from 'react'
import { View } from 'react-native'

import { QueryView } from '@/components/composites/QueryView'
import { Button } from '@/components/foundation/Button'
import { IconButton } from '@/components/foundation/IconButton'
import { Screen } from '@/components/foundation/Screen'
import { SegmentedControl } from '@/components/foundation/SegmentedControl'
import { StatusPanel } from '@/components/foundation/StatusPanel'
import { useWindowLayout } from '@/hooks/useWindowLayout'
import { useMessages } from '@/i18n/useMessages'

import { AssignmentsTab } from '../assignments/AssignmentsTab'
import { assignmentMessages } from '../assignments/messages'
import { useOpenNewAssignment } from '../assignments/useOpenNewAssignment'
import { TabScrollView } from '../components/TabScrollView'
import { SkillsTab } from '../insights/SkillsTab'
import { SupportTab } from '../insights/SupportTab'
import { schoolMessages } from '../messages'
import { useClassAssignments, useClassId, useClassReport, usePrefetchClassTabs } from '../queries'
import { classMessages } from './messages'
import { StudentsTab } from './StudentsTab'
import { useLiveClass } from './useLiveClass'

type Tab = 'students' | 'skills' | 'support' | 'assignments'

export function ClassScreen(): ReactElement {
  const t = useMessages(classMessages)
  const tSchool = useMessages(schoolMessages)
  const router = useRouter()
  const classId = useClassId()
  const report = useClassReport(classId)
  usePrefetchClassTabs(classId)
  const live = useLiveClass(classId)
  // The tab is a route parameter, so that a new assignment can return to the list of assignments.
  const { tab: selectedTab = 'students' } = useLocalSearchParams<{ tab?: Tab }>()
  const setSelectedTab = (nextTab: Tab): void => router.setParams({ tab: nextTab })
  const { data } = report
  const { isTablet } = useWindowLayout()
  const studentCount = tSchool('studentCount', { count: data?.students.length ?? 0 })
  const hasStudents = !!data?.students.length
  const tab = hasStudents ? selectedTab : 'students'

  return (
    <Screen
      testID="class-detail"
      isWide
      isScrollable={false}
      title={data?.class.name ?? t('title')}
      subtitle={
        data &&
        (isTablet
          ? tSchool('pair', { first: studentCount, second: data.schoolName })
          : studentCount)
      }
      headerActions={
        data && (
          <>
            {hasStudents && (
              <IconButton
                testID="open-code-sheet"
                icon="print"
                accessibilityLabel={t('codeSheet')}
                onPress={() => router.push(`/school/classes/${classId}/codes`)}
              />
            )}
            <IconButton
              testID="open-class-settings"
              icon="gear"
              accessibilityLabel={t('settings')}
              onPress={() => router.push(`/school/classes/${classId}/settings`)}
            />
          </>
        )
      }
      footer={
        data &&
        {
          students: <RosterButtons isClassEmpty={!hasStudents} />,
          assignments: <NewAssignmentButton />,
          skills: null,
          support: null,
        }[tab]
      }
    >
      {hasStudents && (
        <SegmentedControl
          testID="class-tab"
          accessibilityLabel={t('title')}
          options={[
            { value: 'students', label: tSchool('students') },
            { value: 'skills', label: t('skillsTab') },
            { value: 'support', label: t('supportTab') },
            { value: 'assignments', label: t('assignmentsTab') },
          ]}
          value={tab}
          onChange={setSelectedTab}
        />
      )}
      {tab === 'students' && (
        <QueryView query={report}>
          {(loadedReport) =>
            hasStudents ? (
              <StudentsTab report={loadedReport} live={live} onRefresh={report.refetch} />
            ) : (
              <TabScrollView onRefresh={report.refetch}>
                <StatusPanel
                  testID="no-students"
                  illustration={clipboard}
                  title={t('emptyTitle')}
                  message={t('emptyBody')}
                />
              </TabScrollView>
            )
          }
        </QueryView>
      )}
      {data && tab === 'skills' && (
        <SkillsTab grade={data.class.grade} onOpenSupport={() => setSelectedTab('support')} />
      )}
      {data && tab === 'support' && (
        <SupportTab grade={data.class.grade} students={data.students} />
      )}
      {tab === 'assignments' && <AssignmentsTab />}
    </Screen>
  )
}

/** In a narrower window, icons would wrap the French labels of the two roster buttons. */
const MIN_WIDTH_FOR_ICONS = 380

/** An empty class is usually filled from a list, so pasting is then the main action. */
function RosterButtons({ isClassEmpty }: { isClassEmpty: boolean }): ReactElement {
  const t = useMessages(classMessages)
  const router = useRouter()
  const path = `/school/classes/${useClassId()}/add`
  const hasIcons = useWindowLayout().width >= MIN_WIDTH_FOR_ICONS
  return (
    <View className="flex-row gap-2">
      <Button
        testID="paste-list"
        className="flex-auto"
        size="small"
        variant={isClassEmpty ? 'brand' : 'outline'}
        icon={hasIcons ? 'paste' : undefined}
        label={t('pasteList')}
        onPress={() => router.push(path)}
      />
      <Button
        testID="add-student"
        variant={isClassEmpty ? 'outline' : 'brand'}
        className="flex-auto"
        size="small"
        icon={hasIcons ? 'plus' : undefined}
        label={t('addStudent')}
        onPress={() => router.push(`${path}?mode=single`)}
      />
    </View>
  )
}

/** When the list has failed to load, retrying is the main action. */
function NewAssignmentButton(): ReactElement {
  const t = useMessages(assignmentMessages)
  const openNewAssignment = useOpenNewAssignment()
  const { isLoadingError } = useClassAssignments(useClassId())
  return (
    <Button
      testID="new-assignment"
      variant={isLoadingError ? 'outline' : 'brand'}
      size="small"
      icon="plus"
      label={t('newAssignment')}
      onPress={() => openNewAssignment()}
    />
  )
}
