import type { Schemas } from '@fanous/api-client'
import type { ReactElement } from 'react'

import { ListGroup } from '@/components/foundation/ListRow'
import { formatGrade } from '@/i18n/format'
import { useInterfaceLanguage } from '@/i18n/useMessages'

import { RadioRow } from './RadioRow'
import { TruncatedList } from './TruncatedList'
import { MAX_CLASS_COUNT_WITHOUT_SEARCH, useClassSearch } from './useClassSearch'

export interface ClassPickerProps {
  classes: Schemas['ClassSummary'][]
  selectedId: string | undefined
  onChange: (classId: string) => void
  formatTitle?: (className: string) => string
}

/** Chooses the class to which students move. A search never hides the selected class. */
export function ClassPicker({
  classes,
  selectedId,
  onChange,
  formatTitle = (className) => className,
}: ClassPickerProps): ReactElement {
  const language = useInterfaceLanguage()
  const { matchingClasses, searchField } = useClassSearch(classes)
  return (
    <>
      {searchField}
      <TruncatedList values={matchingClasses} initialCount={MAX_CLASS_COUNT_WITHOUT_SEARCH}>
        {(shownClasses) => {
          const rows = classes.filter(
            (summary) => summary.id === selectedId || shownClasses.includes(summary),
          )
          return (
            rows.length > 0 && (
              <ListGroup>
                {rows.map(({ id, name, grade }) => (
                  <RadioRow
                    key={id}
                    testID={`move-to-${id}`}
                    title={formatTitle(name)}
                    description={formatGrade(grade, language)}
                    isSelected={id === selectedId}
                    onPress={() => onChange(id)}
                  />
                ))}
              </ListGroup>
            )
          )
        }}
      </TruncatedList>
    </>
  )
}
