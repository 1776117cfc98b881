import type { ReactElement } from 'react'
import { View } from 'react-native'
import { useStore } from 'zustand'

import { Button } from '@/components/foundation/Button'
import { IconButton } from '@/components/foundation/IconButton'
import {
  NEUTRAL_SURFACE,
  RaisedSurface,
  SELECTED_SURFACE,
} from '@/components/foundation/RaisedSurface'
import { Icon } from '@/components/primitives/Icon'
import { useMessages } from '@/i18n/useMessages'

import { quranMessages } from '../messages'
import type { RecitationPlayer } from '../recitationPlayer'

export interface RecitationControlsProps {
  player: RecitationPlayer
  hasRecitation: boolean
  firstVerseNumber: number
  verseCount: number
  onComplete: () => void
}

export function RecitationControls({
  player,
  hasRecitation,
  firstVerseNumber,
  verseCount,
  onComplete,
}: RecitationControlsProps): ReactElement {
  const t = useMessages(quranMessages)
  const { firstVerse, lastVerse, isPlaying, isRepeating } = useStore(player.store)
  const isAtEnd = lastVerse === verseCount
  const nextLabel = t(isAtEnd ? 'finish' : 'nextVerse')

  function goToNextVerse(): void {
    player.selectVerse(isAtEnd ? firstVerseNumber : lastVerse + 1, isPlaying && !isAtEnd)
    if (isAtEnd) onComplete()
  }

  return (
    <View className="flex-row items-center justify-center gap-3">
      <IconButton
        testID="previous-verse"
        icon="arrow-up"
        isRound
        size={56}
        accessibilityLabel={t('previousVerse')}
        isDisabled={firstVerse <= firstVerseNumber}
        onPress={() => player.selectVerse(firstVerse - 1, isPlaying)}
      />
      {hasRecitation ? (
        <>
          <IconButton
            testID="play-recitation"
            icon={isPlaying ? 'pause' : 'play'}
            variant="success"
            isRound
            size={68}
            accessibilityLabel={t(isPlaying ? 'pause' : 'play')}
            onPress={isPlaying ? player.pause : player.play}
          />
          <IconButton
            testID="next-verse"
            icon={isAtEnd ? 'check' : 'arrow-down'}
            isRound
            size={56}
            accessibilityLabel={nextLabel}
            onPress={goToNextVerse}
          />
          <RaisedSurface
            testID="repeat-verse"
            role="switch"
            aria-checked={isRepeating}
            accessibilityLabel={t('repeatVerse')}
            surface={isRepeating ? SELECTED_SURFACE : NEUTRAL_SURFACE}
            className="h-14 w-16 flex-row items-center justify-center gap-1"
            onPress={player.toggleRepeat}
          >
            <Icon name="repeat" size={20} />
            {isRepeating && <Icon name="check" size={12} />}
          </RaisedSurface>
        </>
      ) : (
        <Button
          testID="next-verse"
          variant="success"
          icon={isAtEnd ? 'check' : 'arrow-down'}
          label={nextLabel}
          className="flex-1"
          onPress={goToNextVerse}
        />
      )}
    </View>
  )
}
