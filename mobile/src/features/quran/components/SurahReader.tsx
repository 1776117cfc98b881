import type { Schemas } from '@fanous/api-client'
import { colors } from '@fanous/design-tokens'
import {
  formatVerseMarker,
  type QuranReading,
  type SurahText,
  type VerseSegment,
} from '@fanous/domain'
import { clsx } from 'clsx'
import { useKeepAwake } from 'expo-keep-awake'
import { type ReactElement, useEffect, useRef } from 'react'
import { ScrollView, View } from 'react-native'
import { useReducedMotion } from 'react-native-reanimated'
import { useStore } from 'zustand'

import { Notice } from '@/components/foundation/Notice'
import { Screen } from '@/components/foundation/Screen'
import { DirectionView } from '@/components/primitives/DirectionView'
import { LocalizedText } from '@/components/primitives/LocalizedText'
import { TouchTarget } from '@/components/primitives/TouchTarget'
import { useAnnouncement } from '@/hooks/useAnnouncement'
import { useWindowLayout } from '@/hooks/useWindowLayout'
import { useMessages } from '@/i18n/useMessages'

import { quranMessages, tArabic } from '../messages'
import { useSurahReading } from '../useSurahReading'
import { OrnamentBanner } from './OrnamentBanner'
import { QuranText } from './QuranText'
import { RecitationControls } from './RecitationControls'

const NO_SEGMENTS: VerseSegment[] = []

export interface SurahReaderProps {
  title: string
  surah: { number: number; arabicName: string }
  text: SurahText & { reading: QuranReading; credit: string }
  recitation: Schemas['Recitation'] | undefined
}

export function SurahReader({ title, surah, text, recitation }: SurahReaderProps): ReactElement {
  const t = useMessages(quranMessages)
  const { height, isTablet } = useWindowLayout()
  const isMotionReduced = useReducedMotion()
  const verses = [
    ...(text.basmala ? [{ number: 0, content: text.basmala }] : []),
    ...text.verses.map((verse, index) => ({
      number: index + 1,
      content: verse + formatVerseMarker(index + 1),
    })),
  ]
  const firstVerseNumber = text.basmala ? 0 : 1
  const { player, isComplete, completeReading } = useSurahReading(
    surah.number,
    firstVerseNumber,
    recitation?.segments ?? NO_SEGMENTS,
  )
  const { firstVerse, lastVerse, hasFailed } = useStore(player.store)
  useAnnouncement(isComplete ? t('finished') : undefined)
  useKeepAwake(undefined, { suppressDeactivateWarnings: true })

  const scrollView = useRef<ScrollView>(null)
  const verseOffsets = useRef(new Map<number, number>())
  useEffect(() => {
    const y = Math.max(0, (verseOffsets.current.get(firstVerse) ?? 0) - height * 0.25)
    scrollView.current?.scrollTo({ y, animated: !isMotionReduced })
  }, [firstVerse, height, isMotionReduced])

  const footer = (
    <>
      {hasFailed && (
        <Notice testID="playback-failed" tone="warning" message={t('playbackFailed')} />
      )}
      {isComplete && !hasFailed && (
        <Notice testID="surah-finished" tone="success" message={t('finished')} />
      )}
      <RecitationControls
        player={player}
        hasRecitation={recitation !== undefined}
        firstVerseNumber={firstVerseNumber}
        verseCount={text.verses.length}
        onComplete={completeReading}
      />
    </>
  )

  return (
    <Screen
      testID="surah-reader"
      title={title}
      subtitle={[t(text.reading), recitation?.reciter && t('reciter', { name: recitation.reciter })]
        .filter(Boolean)
        .join(' · ')}
      isScrollable={false}
      footer={footer}
    >
      <ScrollView
        ref={scrollView}
        tabIndex={0}
        showsVerticalScrollIndicator={false}
        contentContainerStyle={{ gap: 6, paddingBottom: 16 }}
      >
        <OrnamentBanner title={tArabic('surah', { name: surah.arabicName })} />
        {verses.map(({ number, content }) => {
          const isHighlighted = firstVerse <= number && number <= lastVerse
          return (
            <TouchTarget
              key={number}
              testID={`verse-${number}`}
              role="radio"
              aria-checked={isHighlighted}
              // The label leaves out the text, which a screen reader's synthetic voice would recite.
              accessibilityLabel={number === 0 ? t('basmala') : t('verse', { verse: number })}
              className={clsx(
                'rounded-medium border-2 px-3',
                isHighlighted ? 'border-accent-fill bg-accent-tint' : 'border-transparent',
              )}
              onLayout={({ nativeEvent }) => verseOffsets.current.set(number, nativeEvent.layout.y)}
              onPress={() => player.selectVerse(number, true)}
            >
              <QuranText
                fontSize={isTablet ? 38 : 30}
                color={number === 0 ? colors.subject.islamic_education.text : colors.text.default}
              >
                {content}
              </QuranText>
            </TouchTarget>
          )
        })}
        <View className="gap-3 pt-3">
          {!recitation && <Notice testID="no-recitation" message={t('noRecitation')} />}
          <View>
            <LocalizedText variant="caption" weight={800} align="center" color={colors.text.muted}>
              {`${t('textSource')} · ${t(text.reading)}`}
            </LocalizedText>
            <DirectionView direction="ltr">
              <LocalizedText variant="caption" align="center" color={colors.text.muted}>
                {text.credit}
              </LocalizedText>
            </DirectionView>
          </View>
        </View>
      </ScrollView>
    </Screen>
  )
}
