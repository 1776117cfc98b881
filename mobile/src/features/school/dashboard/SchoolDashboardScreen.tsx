import { hasErrorCode, type Schemas } from '@fanous/api-client'
import school from '@iconify-icons/fluent-emoji-flat/school'
import { useRouter } from 'expo-router'
import { type ReactElement, useState } from 'react'
import { View } from 'react-native'

import { QueryView } from '@/components/composites/QueryView'
import { Button } from '@/components/foundation/Button'
import { IconButton } from '@/components/foundation/IconButton'
import { Screen } from '@/components/foundation/Screen'
import { StatTile } from '@/components/foundation/StatTile'
import { StatusPanel } from '@/components/foundation/StatusPanel'
import { useKeyboardHeight } from '@/hooks/useKeyboardHeight'
import { formatInteger } from '@/i18n/format'
import { useMessages } from '@/i18n/useMessages'

import { CardList } from '../components/CardList'
import { SectionHeading } from '../components/SectionHeading'
import { useClassSearch } from '../components/useClassSearch'
import { schoolMessages } from '../messages'
import { useSchoolDashboard } from '../queries'
import { ClassCard } from './ClassCard'
import { CreateClassSheet } from './CreateClassSheet'
import { dashboardMessages } from './messages'
import { SchoolSetupScreen } from './SchoolSetupScreen'

export function SchoolDashboardScreen(): ReactElement {
  const t = useMessages(dashboardMessages)
  const router = useRouter()
  const dashboard = useSchoolDashboard()
  const [isCreatingClass, setIsCreatingClass] = useState(false)
  const accountButton = (
    <IconButton
      testID="open-account"
      icon="user"
      accessibilityLabel={t('account')}
      onPress={() => router.push('/account')}
    />
  )

  // A query without data forgets its error while it refetches, which would empty the form.
  const [needsSchool, setNeedsSchool] = useState(false)
  const isSchoolMissing =
    hasErrorCode(dashboard.error, 'school_required') || (needsSchool && !dashboard.isSuccess)
  if (isSchoolMissing !== needsSchool) setNeedsSchool(isSchoolMissing)
  if (isSchoolMissing) return <SchoolSetupScreen headerActions={accountButton} />

  const { data } = dashboard
  return (
    <>
      <Screen
        testID="school-dashboard"
        isRoot
        isWide
        isScrollable={!data?.classes.length}
        title={data?.school.name ?? t('title')}
        subtitle={data?.school.city}
        onRefresh={dashboard.refetch}
        headerActions={
          <>
            {data && (
              <IconButton
                testID="open-school-settings"
                icon="gear"
                accessibilityLabel={t('settings')}
                onPress={() => router.push('/school/settings')}
              />
            )}
            {accountButton}
          </>
        }
        footer={
          data && (
            <Button
              testID="create-class"
              icon="plus"
              label={t('createClass')}
              onPress={() => setIsCreatingClass(true)}
            />
          )
        }
      >
        <QueryView query={dashboard}>
          {({ classes }) =>
            classes.length > 0 ? (
              <ClassOverview classes={classes} onRefresh={dashboard.refetch} />
            ) : (
              <StatusPanel
                testID="no-classes"
                illustration={school}
                title={t('emptyTitle')}
                message={t('emptyBody')}
              />
            )
          }
        </QueryView>
      </Screen>
      {/* Outside `Screen`, which remounts its children when the first class changes `isScrollable`. */}
      <CreateClassSheet isVisible={isCreatingClass} onClose={() => setIsCreatingClass(false)} />
    </>
  )
}

interface ClassOverviewProps {
  classes: Schemas['ClassSummary'][]
  onRefresh: () => void
}

function ClassOverview({ classes, onRefresh }: ClassOverviewProps): ReactElement {
  const t = useMessages(dashboardMessages)
  const tSchool = useMessages(schoolMessages)
  const { matchingClasses, searchField } = useClassSearch(classes)
  const isSearching = useKeyboardHeight() > 0 && searchField !== null
  const sumCounts = (key: 'studentCount' | 'activeStudentCount' | 'supportStudentCount'): number =>
    classes.reduce((total, summary) => total + summary[key], 0)
  const studentCount = sumCounts('studentCount')
  const activeCount = sumCounts('activeStudentCount')
  const supportCount = sumCounts('supportStudentCount')

  return (
    <CardList
      values={matchingClasses}
      renderCard={(summary) => <ClassCard summary={summary} />}
      onRefresh={onRefresh}
      header={
        <>
          {/* While typing, the totals are hidden so that the results show above the keyboard. */}
          {!isSearching && (
            <View className="flex-row gap-2">
              <StatTile
                tone="brand"
                value={formatInteger(studentCount)}
                label={t('studentTotal', { count: studentCount })}
              />
              <StatTile
                tone="success"
                value={formatInteger(activeCount)}
                label={t('activeThisWeek', { count: activeCount })}
              />
              <StatTile
                tone="warning"
                value={formatInteger(supportCount)}
                label={tSchool('needSupport', { count: supportCount })}
              />
            </View>
          )}
          <SectionHeading title={t('classes')} />
          {searchField}
        </>
      }
    />
  )
}
