import { type ReactElement, type ReactNode, useState } from 'react'

import { Button } from '@/components/foundation/Button'
import { useMessages } from '@/i18n/useMessages'

import { schoolMessages } from '../messages'

/** Bounds the rows that one press mounts. */
const PAGE_SIZE = 50

export interface TruncatedListProps<Value> {
  values: Value[]
  initialCount: number
  children: (shownValues: Value[]) => ReactNode
}

/** Shows the first values, and a page more on each request. */
export function TruncatedList<Value>({
  values,
  initialCount,
  children,
}: TruncatedListProps<Value>): ReactElement {
  const t = useMessages(schoolMessages)
  const [shownCount, setShownCount] = useState(initialCount)
  const shownValues = values.slice(0, shownCount)
  const nextCount = Math.min(values.length - shownValues.length, PAGE_SIZE)
  return (
    <>
      {children(shownValues)}
      {nextCount > 0 && (
        <Button
          testID="show-more"
          variant="text"
          label={t('showMore', { count: nextCount })}
          onPress={() => setShownCount(shownCount + PAGE_SIZE)}
        />
      )}
    </>
  )
}
