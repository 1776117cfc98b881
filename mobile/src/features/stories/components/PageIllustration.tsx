import { composeIllustration, type StoryFile } from '@fanous/domain'
import { type ReactElement, useMemo } from 'react'

import { Illustration } from '@/components/composites/Illustration'

export function PageIllustration({
  story,
  pageIndex,
}: {
  story: StoryFile
  pageIndex: number
}): ReactElement {
  const svg = useMemo(
    () => composeIllustration(story.pages[pageIndex]?.layers ?? [], story.drawings),
    [story, pageIndex],
  )
  return <Illustration svg={svg} />
}
