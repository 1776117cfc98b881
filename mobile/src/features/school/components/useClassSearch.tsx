import type { Schemas } from '@fanous/api-client'
import { type ReactNode, useState } from 'react'

import { Notice } from '@/components/foundation/Notice'
import { useMessages } from '@/i18n/useMessages'

import { filterByText } from '../lists'
import { schoolMessages } from '../messages'
import { SearchField } from './SearchField'

export const MAX_CLASS_COUNT_WITHOUT_SEARCH = 8

/** Returns the classes whose name matches `searchField`, which is null for a short list. */
export function useClassSearch(classes: Schemas['ClassSummary'][]): {
  matchingClasses: Schemas['ClassSummary'][]
  searchField: ReactNode
} {
  const t = useMessages(schoolMessages)
  const [query, setQuery] = useState('')
  if (classes.length <= MAX_CLASS_COUNT_WITHOUT_SEARCH)
    return { matchingClasses: classes, searchField: null }

  const matchingClasses = filterByText(classes, query, ({ name }) => name)
  return {
    matchingClasses,
    searchField: (
      <>
        <SearchField
          testID="class-search"
          label={t('searchClasses')}
          value={query}
          onChangeText={setQuery}
        />
        {matchingClasses.length === 0 && <Notice message={t('noMatch', { query })} />}
      </>
    ),
  }
}
