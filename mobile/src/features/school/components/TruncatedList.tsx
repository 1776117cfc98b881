import { type ReactElement, type ReactNode, useState } from 'react'

import { Button } from '@/components/foundation/Button'
import { useMessages } from '@/i18n/useMessages'

import { schoolMessages } from '../messages'

export interface TruncatedListProps<Value> {
  values: Value[]
  initialCount: number
  children: (shownValues: Value[]) => ReactNode
}

/** Shows the first values, and the others on request. */
export function TruncatedList<Value>({
  values,
  initialCount,
  children,
}: TruncatedListProps<Value>): ReactElement {
  const t = useMessages(schoolMessages)
  const [isExpanded, setIsExpanded] = useState(false)
  const shownValues = isExpanded ? values : values.slice(0, initialCount)
  const hiddenCount = values.length - shownValues.length
  return (
    <>
      {children(shownValues)}
      {hiddenCount > 0 && (
        <Button
          variant="text"
          label={t('showMore', { count: hiddenCount })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </>
  )
}
