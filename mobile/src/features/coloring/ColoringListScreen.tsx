import { type ReactElement, useState } from 'react'

import { GuideGreeting } from '@/components/composites/guide/GuideGreeting'
import { Screen } from '@/components/foundation/Screen'
import { SegmentedControl } from '@/components/foundation/SegmentedControl'
import { useCatalog } from '@/hooks/useActiveChild'
import { useWindowLayout } from '@/hooks/useWindowLayout'
import { useMessages } from '@/i18n/useMessages'

import { DrawingList } from './components/DrawingList'
import { TemplateTile } from './components/TemplateTile'
import { TileList } from './components/TileList'
import { coloringMessages } from './messages'

const TABS = ['templates', 'myDrawings'] as const

export function ColoringListScreen(): ReactElement {
  const t = useMessages(coloringMessages)
  const { isTablet } = useWindowLayout()
  const [tab, setTab] = useState<(typeof TABS)[number]>('templates')
  const templates = useCatalog().activities.filter(({ type }) => type === 'coloring')
  return (
    <Screen testID="coloring-list" title={t('title')} isWide={isTablet} isScrollable={false}>
      <SegmentedControl
        testID="tab"
        accessibilityLabel={t('title')}
        options={TABS.map((value) => ({ value, label: t(value) }))}
        value={tab}
        onChange={setTab}
      />
      {tab === 'templates' ? (
        <TileList
          header={<GuideGreeting guideId="zahra" message={t('greeting')} />}
          tiles={templates.map(({ id }, index) => (
            <TemplateTile key={id} activityId={id} index={index} />
          ))}
        />
      ) : (
        <DrawingList onChooseTemplate={() => setTab('templates')} />
      )}
    </Screen>
  )
}
