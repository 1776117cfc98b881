import { getAgeBand } from '@fanous/domain'
import { Redirect, useFocusEffect } from 'expo-router'
import { type ReactElement, useCallback } from 'react'
import { ScrollView, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { Notice } from '@/components/foundation/Notice'
import { ContentColumn } from '@/components/foundation/Screen'
import { LocalizedText } from '@/components/primitives/LocalizedText'
import { useActiveChild, useChildProfile } from '@/hooks/useActiveChild'
import { useHasSeenIntroduction } from '@/hooks/useHasSeenIntroduction'
import { useNextActivity } from '@/hooks/useNextActivity'
import { useRuntime } from '@/hooks/useRuntime'
import { useMessages } from '@/i18n/useMessages'

import { CompactHeader, SceneHeader } from './components/HomeHeaders'
import { NextActivityBanner, NextActivityCard } from './components/NextActivityCard'
import { ShortcutRow } from './components/ShortcutRow'
import { SubjectGrid } from './components/SubjectGrid'
import { SyncIndicator } from './components/SyncIndicator'
import { homeMessages } from './messages'

/** How soon a new assignment or setting reaches a child who stays on this screen. */
const REFRESH_INTERVAL_MS = 30_000

function HomeContent(): ReactElement {
  const t = useMessages(homeMessages)
  const { synchronize } = useRuntime()
  const insets = useSafeAreaInsets()
  const nextActivity = useNextActivity()
  const isCompact = getAgeBand(useChildProfile().grade) === 'secondary'
  const [Header, NextCard] = isCompact
    ? [CompactHeader, NextActivityBanner]
    : [SceneHeader, NextActivityCard]

  useFocusEffect(
    useCallback(() => {
      void synchronize()
      const timer = setInterval(() => void synchronize(), REFRESH_INTERVAL_MS)
      return () => clearInterval(timer)
    }, [synchronize]),
  )

  return (
    <>
      <ScrollView testID="child-home" bounces={false} className="bg-background">
        <Header nextActivity={nextActivity} />
        <ContentColumn className="gap-3 pb-4">
          {nextActivity ? (
            <NextCard nextActivity={nextActivity} />
          ) : (
            <Notice tone="accent" icon="cloud-arrow-down" message={t('nothingDownloaded')} />
          )}
          <ShortcutRow isCompact={isCompact} />
          <View className="-mb-1 flex-row flex-wrap items-center justify-between gap-x-2">
            <LocalizedText role="heading" variant="heading">
              {t('subjects')}
            </LocalizedText>
            <SyncIndicator />
          </View>
          <SubjectGrid isCompact={isCompact} />
        </ContentColumn>
      </ScrollView>
      {/* Keeps the status bar legible over the content that scrolls under it. */}
      <View className="absolute w-full bg-background opacity-80" style={{ height: insets.top }} />
    </>
  )
}

export function HomeScreen(): ReactElement | null {
  const [hasSeenIntroduction] = useHasSeenIntroduction()
  const isNewChild = useActiveChild(({ progress }) => progress.lastActiveDate === null)
  if (isNewChild && hasSeenIntroduction === undefined) return null
  return isNewChild && !hasSeenIntroduction ? <Redirect href="/introduction" /> : <HomeContent />
}
