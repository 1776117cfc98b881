import type { Schemas } from '@fanous/api-client'
import { useRouter } from 'expo-router'
import type { ReactElement } from 'react'
import { View } from 'react-native'

import { NameAvatar } from '@/components/composites/NameAvatar'
import { QueryView } from '@/components/composites/QueryView'
import { TabletColumns } from '@/components/composites/TabletColumns'
import { ListGroup, ListRow } from '@/components/foundation/ListRow'
import { Notice } from '@/components/foundation/Notice'
import { useRuntime } from '@/hooks/useRuntime'
import { formatDate } from '@/i18n/format'
import { commonMessages } from '@/i18n/messages'
import { useInterfaceLanguage, useMessages } from '@/i18n/useMessages'

import { listInactiveStudents } from '../class/studentTable'
import { SectionHeading } from '../components/SectionHeading'
import { TabScrollView } from '../components/TabScrollView'
import { TruncatedList } from '../components/TruncatedList'
import { useClassId, useClassSkills, useMissedItems } from '../queries'
import { insightMessages } from './messages'
import { MissedItemCard } from './MissedItemCard'
import { SupportGroupCard } from './SupportGroupCard'

const INITIAL_ROW_COUNT = 4

export interface SupportTabProps {
  grade: number
  students: Schemas['Child'][]
}

/** Who needs help with what: support groups, absent students and the most-missed items. */
export function SupportTab({ grade, students }: SupportTabProps): ReactElement {
  const t = useMessages(insightMessages)
  const classId = useClassId()
  const skills = useClassSkills(classId)
  const missedItems = useMissedItems(classId)
  const refetch = () => Promise.all([skills.refetch(), missedItems.refetch()])
  const query = {
    data: skills.data && missedItems.data && { ...skills.data, ...missedItems.data },
    error: skills.error ?? missedItems.error,
    dataUpdatedAt: Math.min(skills.dataUpdatedAt, missedItems.dataUpdatedAt),
    refetch,
  }

  return (
    <TabScrollView onRefresh={refetch}>
      <QueryView query={query}>
        {({ supportGroups, items, ...classSkills }) => (
          <TabletColumns>
            <View className="gap-3">
              <SectionHeading title={t('groupsTitle')} description={t('groupsHelp')} />
              {supportGroups.length === 0 && <Notice tone="success" message={t('groupsEmpty')} />}
              <TruncatedList values={supportGroups} initialCount={INITIAL_ROW_COUNT}>
                {(groups) =>
                  groups.map((group) => (
                    <SupportGroupCard
                      key={group.skill.id}
                      group={group}
                      classGrade={grade}
                      classSkills={classSkills}
                    />
                  ))
                }
              </TruncatedList>
              <InactiveStudents students={students} />
            </View>
            <View className="gap-3">
              <SectionHeading title={t('missedTitle')} description={t('missedHelp')} />
              {items.length === 0 && <Notice tone="success" message={t('missedEmpty')} />}
              <TruncatedList values={items} initialCount={INITIAL_ROW_COUNT}>
                {(shownItems) =>
                  shownItems.map((item) => <MissedItemCard key={item.itemId} item={item} />)
                }
              </TruncatedList>
            </View>
          </TabletColumns>
        )}
      </QueryView>
    </TabScrollView>
  )
}

function InactiveStudents({ students }: { students: Schemas['Child'][] }): ReactElement {
  const t = useMessages(insightMessages)
  const tCommon = useMessages(commonMessages)
  const language = useInterfaceLanguage()
  const router = useRouter()
  const inactiveStudents = listInactiveStudents(students, useRuntime().clock.getToday())
  return (
    <>
      <SectionHeading title={t('inactiveTitle')} />
      {inactiveStudents.length === 0 ? (
        <Notice tone="success" message={t('inactiveEmpty')} />
      ) : (
        <TruncatedList values={inactiveStudents} initialCount={INITIAL_ROW_COUNT}>
          {(shownStudents) => (
            <ListGroup>
              {shownStudents.map(({ id, displayName, summary: { lastActiveDate } }) => (
                <ListRow
                  key={id}
                  testID={`inactive-${id}`}
                  leading={<NameAvatar id={id} name={displayName} size={36} />}
                  title={displayName}
                  description={
                    lastActiveDate
                      ? t('lastActive', { date: formatDate(lastActiveDate, language) })
                      : tCommon('noActivity')
                  }
                  onPress={() => router.push(`/progress/${id}`)}
                />
              ))}
            </ListGroup>
          )}
        </TruncatedList>
      )}
    </>
  )
}
