import type { Schemas } from '@fanous/api-client'
import seedling from '@iconify-icons/fluent-emoji-flat/seedling'
import { useLocalSearchParams, useRouter } from 'expo-router'
import type { ReactElement } from 'react'
import { View } from 'react-native'

import { ChildTotals } from '@/components/composites/ChildTotals'
import { QueryView } from '@/components/composites/QueryView'
import { RecentActivityRow } from '@/components/composites/RecentActivityRow'
import { TabletColumns } from '@/components/composites/TabletColumns'
import { IconButton } from '@/components/foundation/IconButton'
import { Screen } from '@/components/foundation/Screen'
import { StatusPanel } from '@/components/foundation/StatusPanel'
import { useGuardian } from '@/hooks/useGuardian'
import { formatGrade } from '@/i18n/format'
import { commonMessages } from '@/i18n/messages'
import { useInterfaceLanguage, useMessages } from '@/i18n/useMessages'

import { ActivityChart } from './components/ActivityChart'
import { BadgesCard } from './components/BadgesCard'
import { MasteredSkillsCard } from './components/MasteredSkillsCard'
import { NextStepCard } from './components/NextStepCard'
import { SectionCard } from './components/SectionCard'
import { SubjectMasteryCard } from './components/SubjectMasteryCard'
import { SupportCard } from './components/SupportCard'
import { WeekSentence } from './components/WeekSentence'
import { progressMessages } from './messages'
import { useLiveChildReport } from './queries'

/** A parent's Child detail and a school's Student progress. */
export function ChildProgressScreen(): ReactElement {
  const t = useMessages(progressMessages)
  const language = useInterfaceLanguage()
  const router = useRouter()
  const { childId } = useLocalSearchParams<{ childId: string }>()
  const report = useLiveChildReport(childId)
  const child = report.data?.child
  const settingsPath =
    useGuardian().role === 'parent'
      ? `/parent/children/${childId}/settings`
      : `/school/students/${childId}`

  return (
    <Screen
      testID="child-progress"
      isWide
      title={child?.displayName ?? t('title')}
      subtitle={child && formatGrade(child.grade, language)}
      onRefresh={report.refetch}
      headerActions={
        child && (
          <IconButton
            testID="open-child-settings"
            icon="gear"
            accessibilityLabel={t('settings')}
            onPress={() => router.push(settingsPath)}
          />
        )
      }
    >
      <QueryView query={report}>
        {(data) =>
          data.child.summary.lastActiveDate === null ? (
            <EmptyReport report={data} />
          ) : (
            <FullReport report={data} />
          )
        }
      </QueryView>
    </Screen>
  )
}

function EmptyReport({ report }: { report: Schemas['ChildReport'] }): ReactElement {
  const t = useMessages(progressMessages)
  const tCommon = useMessages(commonMessages)
  return (
    <View className="my-auto w-full max-w-md self-center">
      <StatusPanel
        testID="no-activity"
        illustration={seedling}
        title={tCommon('noActivity')}
        message={t('emptyBody', { name: report.child.displayName })}
      />
      <NextStepCard report={report} />
    </View>
  )
}

function FullReport({ report }: { report: Schemas['ChildReport'] }): ReactElement {
  const t = useMessages(progressMessages)
  const { summary, displayName } = report.child
  return (
    <>
      <ChildTotals testID="progress" summary={summary} />
      <WeekSentence name={displayName} week={report.week} />
      <TabletColumns>
        <View className="gap-3">
          {report.supportSkills.length > 0 && <SupportCard report={report} />}
          <NextStepCard report={report} />
          <SubjectMasteryCard subjects={report.subjects} />
          <MasteredSkillsCard skills={report.masteredSkills} />
        </View>
        <View className="gap-3">
          <ActivityChart report={report} />
          <SectionCard testID="recent-activities" title={t('recentTitle')}>
            {report.recentActivities.map((activity) => (
              <RecentActivityRow key={activity.attemptId} activity={activity} />
            ))}
          </SectionCard>
        </View>
      </TabletColumns>
      <BadgesCard badges={report.badges} />
    </>
  )
}
