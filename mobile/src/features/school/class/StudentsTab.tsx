import type { Schemas } from '@fanous/api-client'
import { colors } from '@fanous/design-tokens'
import { useRouter } from 'expo-router'
import { type ReactElement, useState } from 'react'
import { View } from 'react-native'

import { useFormatMastery } from '@/components/composites/MasteryBar'
import { Card } from '@/components/foundation/Card'
import { ListRow } from '@/components/foundation/ListRow'
import { StatTile } from '@/components/foundation/StatTile'
import { LocalizedText } from '@/components/primitives/LocalizedText'
import { useKeyboardHeight } from '@/hooks/useKeyboardHeight'
import { useMessages } from '@/i18n/useMessages'

import { useCodeCards } from '../codes/useCodeCards'
import { SearchField } from '../components/SearchField'
import { VirtualList } from '../components/VirtualList'
import { schoolMessages } from '../messages'
import { LiveFeed } from './LiveFeed'
import { classMessages } from './messages'
import { StudentRow } from './StudentRow'
import { isActiveNow, searchStudents, type SortOrder, sortStudents } from './studentTable'
import { StudentTableHeader } from './StudentTableHeader'
import { useCurrentTime } from './useCurrentTime'
import type { LiveClass } from './useLiveClass'

export interface StudentsTabProps {
  report: Schemas['ClassReport']
  live: LiveClass
  onRefresh: () => void
}

export function StudentsTab({ report, live, onRefresh }: StudentsTabProps): ReactElement {
  const t = useMessages(classMessages)
  const tSchool = useMessages(schoolMessages)
  const formatMastery = useFormatMastery()
  const router = useRouter()
  const currentTime = useCurrentTime()
  const keyboardHeight = useKeyboardHeight()
  const [query, setQuery] = useState('')
  const [order, setOrder] = useState<SortOrder>({ column: 'name', isDescending: false })
  const { students, class: summary } = report
  const pendingCodeCount = useCodeCards(students).length
  const shownStudents = sortStudents(searchStudents(students, query), order)
  const activeCount = students.filter((student) => isActiveNow(student, currentTime)).length

  return (
    <VirtualList
      data={shownStudents}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => (
        <StudentRow
          student={item}
          currentTime={currentTime}
          isLast={index === shownStudents.length - 1}
        />
      )}
      onRefresh={onRefresh}
      ListHeaderComponent={
        <View className="gap-2.5">
          {/* While typing, the summary is hidden so that the results show above the keyboard. */}
          {keyboardHeight === 0 && (
            <>
              {pendingCodeCount > 0 && (
                <Card tone="accent" isFlush>
                  <ListRow
                    testID="pending-codes"
                    tone="accent"
                    leading="print"
                    title={t('pendingCodes', { count: pendingCodeCount })}
                    onPress={() => router.push(`/school/classes/${summary.id}/codes`)}
                  />
                </Card>
              )}
              <View className="flex-row gap-2">
                <StatTile
                  testID="active-count"
                  tone="success"
                  value={String(activeCount)}
                  label={t('activeNow')}
                />
                <StatTile
                  tone="brand"
                  value={formatMastery(summary.averageMastery)}
                  label={tSchool('averageMastery')}
                />
                <StatTile
                  tone="warning"
                  value={String(summary.supportStudentCount)}
                  label={tSchool('needSupport', { count: summary.supportStudentCount })}
                />
              </View>
              <LiveFeed live={live} students={students} />
            </>
          )}
          <SearchField
            testID="student-search"
            label={t('search')}
            value={query}
            onChangeText={setQuery}
          />
          <StudentTableHeader order={order} onChange={setOrder} />
        </View>
      }
      ListEmptyComponent={
        <View className="rounded-b-medium border-2 border-t-0 border-border bg-surface p-6">
          <LocalizedText align="center" color={colors.text.muted}>
            {tSchool('noMatch', { query })}
          </LocalizedText>
        </View>
      }
    />
  )
}
