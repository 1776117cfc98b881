import { colors, motion } from '@fanous/design-tokens'
import {
  findWordIndex,
  getAgeBand,
  type Language,
  splitStoryWords,
  type StoryFile,
} from '@fanous/domain'
import { clsx } from 'clsx'
import { Stack } from 'expo-router'
import { type ReactElement, useState } from 'react'
import { ScrollView, View } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated'

import { ListenButton } from '@/components/composites/ListenButton'
import { Button } from '@/components/foundation/Button'
import { COMPACT_FONT_SCALE } from '@/components/foundation/fontScale'
import { IconButton } from '@/components/foundation/IconButton'
import { ProgressBar } from '@/components/foundation/ProgressBar'
import { Screen, useGoBack } from '@/components/foundation/Screen'
import { DirectionView } from '@/components/primitives/DirectionView'
import { LocalizedText } from '@/components/primitives/LocalizedText'
import { useChildProfile } from '@/hooks/useActiveChild'
import { useAnnouncement } from '@/hooks/useAnnouncement'
import { useAutomaticNarration, useHasSound, useIsBeingSpoken } from '@/hooks/useNarration'
import { useRuntime } from '@/hooks/useRuntime'
import { useWindowLayout } from '@/hooks/useWindowLayout'
import { commonMessages } from '@/i18n/messages'
import { useMessages } from '@/i18n/useMessages'
import { getDirection } from '@/lib/textDirection'

import { storyMessages } from '../messages'
import { PageIllustration } from './PageIllustration'
import { PageText } from './PageText'
import { StoryEnding } from './StoryEnding'
import { StoryLanguageControl } from './StoryLanguageControl'

const SWIPE_DISTANCE = 56

export interface StoryReaderProps {
  story: StoryFile
  /** The index after the last page is the ending, which leads to the quiz. */
  pageIndex: number
  onPageChange: (pageIndex: number) => void
  onLanguageChange: (language: Language) => void
  onStartQuiz: () => void
}

export function StoryReader({
  story,
  pageIndex,
  onPageChange,
  onLanguageChange,
  onStartQuiz,
}: StoryReaderProps): ReactElement {
  const t = useMessages(storyMessages)
  const tCommon = useMessages(commonMessages)
  const goBack = useGoBack()
  const { narrator } = useRuntime()
  const { height, isTall } = useWindowLayout()
  const { language, pages } = story
  const direction = getDirection(language)
  const page = pages[pageIndex]
  const pageLabel = page
    ? t('pageNumber', { page: pageIndex + 1, total: pages.length })
    : t('theEnd')
  useAnnouncement(pageLabel)

  const pageKey = `${story.id}/${pageIndex + 1}`
  const words = splitStoryWords(page?.text ?? '')
  const [highlight, setHighlight] = useState({ pageKey, wordIndex: -1 })
  const isSpoken = useIsBeingSpoken(pageKey)
  const hasSound = useHasSound(language)
  const onBoundary = (characterIndex: number): void =>
    setHighlight({ pageKey, wordIndex: findWordIndex(words, characterIndex) })
  const narration = page
    ? [{ text: page.text, language, key: pageKey, recordingTargetId: pageKey, onBoundary }]
    : []
  useAutomaticNarration(pageKey, getAgeBand(useChildProfile().grade) === 'early' ? narration : [])

  async function speakWord(wordIndex: number): Promise<void> {
    const wordHighlight = { pageKey, wordIndex }
    setHighlight(wordHighlight)
    await narrator.speak([{ text: words[wordIndex]?.spokenText ?? '', language, key: pageKey }])
    setHighlight((current) => (current === wordHighlight ? { pageKey, wordIndex: -1 } : current))
  }

  // Pages turn in the direction of the story's language, as in a printed book.
  const forwardSign = direction === 'rtl' ? 1 : -1
  const offsetX = useSharedValue(0)
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offsetX.get() }] }))

  function turnPage(step: number): void {
    const nextIndex = Math.min(Math.max(pageIndex + step, 0), pages.length)
    const entryOffset =
      nextIndex === pageIndex ? offsetX.get() : -step * forwardSign * SWIPE_DISTANCE
    offsetX.set(
      withSequence(
        withTiming(entryOffset, { duration: 0 }),
        withTiming(0, { duration: motion.transition }),
      ),
    )
    onPageChange(nextIndex)
  }

  const swipe = Gesture.Pan()
    .withTestId('page-swipe')
    .runOnJS(true)
    .activeOffsetX([-16, 16])
    .failOffsetY([-24, 24])
    .onUpdate(({ translationX }) => offsetX.set(translationX / 2))
    .onEnd(({ translationX }) =>
      turnPage(Math.abs(translationX) < SWIPE_DISTANCE ? 0 : Math.sign(translationX) * forwardSign),
    )

  const footer = (
    <DirectionView direction={direction} className="flex-row items-center gap-3">
      <IconButton
        testID="previous-page"
        icon="arrow-left"
        isRound
        size={56}
        accessibilityLabel={t('previousPage')}
        isDisabled={pageIndex === 0}
        onPress={() => turnPage(-1)}
      />
      {page ? (
        <>
          <DirectionView direction="ltr" className="flex-1">
            <StoryLanguageControl isCompact value={language} onChange={onLanguageChange} />
          </DirectionView>
          <IconButton
            testID="next-page"
            icon="arrow-right"
            variant="accent"
            isRound
            size={56}
            accessibilityLabel={t('nextPage')}
            onPress={() => turnPage(1)}
          />
        </>
      ) : (
        <Button
          testID="start-quiz"
          label={t('startQuiz')}
          className="flex-1"
          onPress={onStartQuiz}
        />
      )}
    </DirectionView>
  )

  return (
    <Screen testID="story-reader" isScrollable={false} isWide={isTall} footer={footer}>
      {/* A page turn must not become iOS's back swipe. */}
      <Stack.Screen options={{ gestureEnabled: false }} />
      <View className="flex-row items-center gap-3 pt-2">
        <IconButton
          testID="back"
          icon="xmark"
          accessibilityLabel={tCommon('close')}
          onPress={goBack}
        />
        <DirectionView direction={direction} className="flex-1">
          <LocalizedText
            role="heading"
            variant="label"
            numberOfLines={1}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          >
            {story.title}
          </LocalizedText>
          <ProgressBar
            value={(pageIndex + 1) / (pages.length + 1)}
            accessibilityLabel={pageLabel}
          />
        </DirectionView>
        {page && <ListenButton parts={narration} />}
      </View>
      <GestureDetector gesture={swipe} touchAction="pan-y">
        <Animated.View style={[{ flex: 1 }, slideStyle]}>
          <ScrollView
            key={pageKey}
            tabIndex={0}
            contentContainerStyle={{ flexGrow: 1, gap: 12, paddingBottom: 12 }}
          >
            {page ? (
              <>
                <View
                  className="max-w-full self-center overflow-hidden rounded-large bg-surfaceMuted"
                  style={{ width: height * (isTall ? 0.68 : 0.56), aspectRatio: 4 / 3 }}
                >
                  <PageIllustration story={story} pageIndex={pageIndex} />
                </View>
                <DirectionView
                  direction={direction}
                  className={clsx(
                    'grow justify-center rounded-large border-2 border-border bg-surface py-2',
                    isTall ? 'px-10' : 'px-3.5',
                  )}
                >
                  <PageText
                    words={words}
                    highlightedIndex={
                      isSpoken && highlight.pageKey === pageKey ? highlight.wordIndex : -1
                    }
                    onPressWord={(wordIndex) => void speakWord(wordIndex)}
                  />
                </DirectionView>
                {pageIndex === 0 && hasSound && (
                  <LocalizedText variant="label" align="center" color={colors.text.muted}>
                    {t('wordTip')}
                  </LocalizedText>
                )}
              </>
            ) : (
              <StoryEnding story={story} />
            )}
          </ScrollView>
        </Animated.View>
      </GestureDetector>
    </Screen>
  )
}
