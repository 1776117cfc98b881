import type { Schemas } from '@fanous/api-client'
import { clsx } from 'clsx'
import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'

import { CheckboxRow } from '@/components/foundation/ToggleRow'
import { useMessages } from '@/i18n/useMessages'

import { sortByName } from '../lists'
import { schoolMessages } from '../messages'
import { VirtualList } from './VirtualList'

export interface StudentChecklistProps {
  students: Schemas['StudentName'][]
  selectedIds: string[]
  onChange: (selectedIds: string[]) => void
  /** Scrolls with the list. */
  header: ReactNode
}

/** A `VirtualList` of checkboxes. With no `students`, it shows only `header`. */
export function StudentChecklist({
  students,
  selectedIds,
  onChange,
  header,
}: StudentChecklistProps): ReactElement {
  const t = useMessages(schoolMessages)
  return (
    // The list spans the screen's margins, or it would clip a `header` that scrolls sideways.
    <View className="-mx-4 flex-1">
      <VirtualList
        data={sortByName(students)}
        keyExtractor={({ id }) => id}
        renderItem={({ item: { id, displayName }, index }) => (
          <View
            className={clsx(
              'mx-4 border-x-2 border-t border-border bg-surface',
              index === students.length - 1 && 'rounded-b-medium border-b-2',
            )}
          >
            <CheckboxRow
              testID={`select-${id}`}
              title={displayName}
              isChecked={selectedIds.includes(id)}
              onChange={(isChecked) =>
                onChange(
                  isChecked
                    ? [...selectedIds, id]
                    : selectedIds.filter((selectedId) => selectedId !== id),
                )
              }
            />
          </View>
        )}
        ListHeaderComponent={
          <View className="gap-3 px-4">
            {header}
            {students.length > 0 && (
              <View className="rounded-t-medium border-2 border-b-0 border-border bg-surfaceMuted">
                <CheckboxRow
                  testID="select-all"
                  title={t('selectAll')}
                  description={t('selectedCount', {
                    selected: selectedIds.length,
                    total: students.length,
                  })}
                  isChecked={selectedIds.length === students.length}
                  onChange={(isChecked) => onChange(isChecked ? students.map(({ id }) => id) : [])}
                />
              </View>
            )}
          </View>
        }
      />
    </View>
  )
}
