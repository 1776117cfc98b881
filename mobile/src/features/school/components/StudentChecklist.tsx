import type { Schemas } from '@fanous/api-client'
import type { ReactElement } from 'react'

import { ListGroup } from '@/components/foundation/ListRow'
import { CheckboxRow } from '@/components/foundation/ToggleRow'
import { useMessages } from '@/i18n/useMessages'

import { sortByName } from '../lists'
import { schoolMessages } from '../messages'

export interface StudentChecklistProps {
  students: Schemas['StudentName'][]
  selectedIds: string[]
  onChange: (selectedIds: string[]) => void
}

export function StudentChecklist({
  students,
  selectedIds,
  onChange,
}: StudentChecklistProps): ReactElement {
  const t = useMessages(schoolMessages)
  return (
    <ListGroup>
      <CheckboxRow
        testID="select-all"
        title={t('selectAll')}
        description={t('selectedCount', { selected: selectedIds.length, total: students.length })}
        isChecked={selectedIds.length === students.length}
        onChange={(isChecked) => onChange(isChecked ? students.map(({ id }) => id) : [])}
      />
      {sortByName(students).map(({ id, displayName }) => (
        <CheckboxRow
          key={id}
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
      ))}
    </ListGroup>
  )
}
