import type { Language, Picture } from '@fanous/domain'
import { createContext, type ReactElement, useContext, useMemo } from 'react'
import type { ViewProps } from 'react-native'

import { DirectionView } from '@/components/primitives/DirectionView'
import { getDirection } from '@/lib/textDirection'

export interface ContentSource {
  language: Language
  pictures: Record<string, Picture>
}

const ContentContext = createContext<ContentSource>({ language: 'fr', pictures: {} })

export function useContentSource(): ContentSource {
  return useContext(ContentContext)
}

/** Gives the catalog content inside it its pictures, and the direction of its own language. */
export function ItemContent({
  source,
  ...viewProps
}: ViewProps & { source: ContentSource }): ReactElement {
  const { language, pictures } = source
  const value = useMemo(() => ({ language, pictures }), [language, pictures])
  return (
    <ContentContext value={value}>
      <DirectionView {...viewProps} direction={getDirection(language)} />
    </ContentContext>
  )
}
