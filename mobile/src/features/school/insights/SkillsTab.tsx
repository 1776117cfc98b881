import type { Schemas } from '@fanous/api-client'
import { splitIntoChunks } from '@fanous/domain'
import { type ReactElement, useState } from 'react'
import { View } from 'react-native'

import { QueryView } from '@/components/composites/QueryView'
import { Card } from '@/components/foundation/Card'
import { ListRow } from '@/components/foundation/ListRow'
import { useTextScale } from '@/components/primitives/LocalizedText'
import { useWindowLayout } from '@/hooks/useWindowLayout'
import { useMessages } from '@/i18n/useMessages'

import { SubjectChips } from '../components/SubjectChips'
import { TabScrollView } from '../components/TabScrollView'
import { VirtualList } from '../components/VirtualList'
import { sortByName } from '../lists'
import { useClassId, useClassSkills } from '../queries'
import { computeHeatMapLayout, orderSkillColumns, selectInitialSubject } from './heatMap'
import { ColumnHeaders, ColumnKey, ColumnPager } from './HeatMapHeader'
import { HeatMapLegend, HeatMapRow } from './HeatMapRow'
import { insightMessages } from './messages'
import { NoSkillsPanel } from './NoSkillsPanel'
import { useFormatSkillTitle } from './useFormatSkillTitle'

export interface SkillsTabProps {
  grade: number
  onOpenSupport: () => void
}

export function SkillsTab(props: SkillsTabProps): ReactElement {
  const skills = useClassSkills(useClassId())
  const content = (
    <QueryView query={skills}>
      {(data) => <HeatMap {...props} classSkills={data} onRefresh={skills.refetch} />}
    </QueryView>
  )
  // The heat map scrolls by itself; a failure can be taller than the tab.
  return skills.data ? content : <TabScrollView onRefresh={skills.refetch}>{content}</TabScrollView>
}

/** Students by skills. The skills are paged, not scrolled, so the names stay in view in either direction. */
function HeatMap({
  classSkills,
  grade,
  onOpenSupport,
  onRefresh,
}: SkillsTabProps & { classSkills: Schemas['ClassSkills']; onRefresh: () => void }): ReactElement {
  const t = useMessages(insightMessages)
  const formatTitle = useFormatSkillTitle(grade)
  const layout = computeHeatMapLayout(useWindowLayout().width, useTextScale())
  const { subjects, students, supportGroups } = classSkills
  const [selection, setSelection] = useState({
    subjectId: selectInitialSubject(subjects)?.subject.id,
    pageIndex: 0,
  })
  const heatMap = subjects.find(({ subject }) => subject.id === selection.subjectId)
  if (!heatMap) return <NoSkillsPanel />

  const subjectId = heatMap.subject.id
  const pages = splitIntoChunks(orderSkillColumns(heatMap.skills, grade), layout.columnCount)
  const pageIndex = Math.min(selection.pageIndex, pages.length - 1)
  const page = {
    layout,
    classGrade: grade,
    columns: pages[pageIndex] ?? [],
    firstNumber: pageIndex * layout.columnCount + 1,
  }
  const largestGroup = supportGroups.find(({ skill }) => skill.subjectId === subjectId)

  return (
    <>
      <SubjectChips
        subjects={subjects.filter(({ skills }) => skills.length > 0).map(({ subject }) => subject)}
        selectedId={subjectId}
        onChange={(id) => setSelection({ subjectId: id, pageIndex: 0 })}
      />
      <VirtualList
        testID="heat-map"
        data={[null, ...sortByName(students)]}
        keyExtractor={(student) => student?.id ?? 'header'}
        getItemType={(student) => (student ? 'student' : 'header')}
        stickyHeaderIndices={[0]}
        renderItem={({ item }) =>
          item ? <HeatMapRow page={page} student={item} /> : <ColumnHeaders page={page} />
        }
        onRefresh={onRefresh}
        ListHeaderComponent={
          <View className="rounded-t-medium border-2 border-b-0 border-border bg-surface px-2.5">
            <ColumnPager
              page={page}
              skillCount={heatMap.skills.length}
              onTurn={(step) => setSelection({ subjectId, pageIndex: pageIndex + step })}
            />
            {!layout.showsTitles && <ColumnKey page={page} />}
          </View>
        }
        ListFooterComponent={
          <View className="gap-3">
            <HeatMapLegend />
            {largestGroup && (
              <Card tone="warning" isFlush>
                <ListRow
                  testID="review-in-class"
                  tone="warning"
                  leading="hand-holding-heart"
                  title={t('reviewInClass', { skill: formatTitle(largestGroup.skill) })}
                  description={t('supportCount', { count: largestGroup.childIds.length })}
                  onPress={onOpenSupport}
                />
              </Card>
            )}
          </View>
        }
      />
    </>
  )
}
