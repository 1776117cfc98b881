import { type AgeBand, getAgeBand } from '@fanous/domain'
import openBook from '@iconify-icons/fluent-emoji-flat/open-book'
import { type ReactElement, useState } from 'react'

import { Screen } from '@/components/foundation/Screen'
import { SegmentedControl } from '@/components/foundation/SegmentedControl'
import { StatusPanel } from '@/components/foundation/StatusPanel'
import { GuideGreeting } from '@/components/composites/guide/GuideGreeting'
import { ColumnGrid } from '@/components/foundation/ColumnGrid'
import { useCatalog, useChildProfile } from '@/hooks/useActiveChild'
import { useWindowLayout } from '@/hooks/useWindowLayout'
import { useMessages } from '@/i18n/useMessages'

import { StoryCard } from './components/StoryCard'
import { StoryLanguageControl } from './components/StoryLanguageControl'
import { storyMessages } from './messages'

const AGE_BANDS: AgeBand[] = ['early', 'primary', 'secondary']

export function StoryListScreen(): ReactElement {
  const t = useMessages(storyMessages)
  const { grade, contentLanguage } = useChildProfile()
  const { isTablet } = useWindowLayout()
  const [language, setLanguage] = useState(contentLanguage)
  const [ageBand, setAgeBand] = useState(getAgeBand(grade))
  const stories = useCatalog().activities.filter(
    (activity) =>
      activity.type === 'story' &&
      activity.language === language &&
      getAgeBand(activity.minGrade) === ageBand,
  )
  // An odd story out takes a whole row, which leaves no gap in the grid.
  const wideStories = stories.slice(0, stories.length % 2)

  return (
    <Screen testID="story-list" title={t('title')} isWide={isTablet}>
      <GuideGreeting guideId="bellarj" message={t('greeting')} />
      <StoryLanguageControl value={language} onChange={setLanguage} />
      <SegmentedControl
        testID="story-level"
        accessibilityLabel={t('level')}
        options={AGE_BANDS.map((value) => ({ value, label: t(value) }))}
        value={ageBand}
        onChange={setAgeBand}
      />
      {stories.length === 0 && (
        <StatusPanel illustration={openBook} title={t('emptyTitle')} message={t('emptyBody')} />
      )}
      {!isTablet && wideStories.map((story) => <StoryCard key={story.id} story={story} isWide />)}
      <ColumnGrid columnCount={isTablet ? 3 : 2}>
        {stories.slice(isTablet ? 0 : wideStories.length).map((story) => (
          <StoryCard key={story.id} story={story} />
        ))}
      </ColumnGrid>
    </Screen>
  )
}
