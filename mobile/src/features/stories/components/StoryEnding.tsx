import { colors } from '@fanous/design-tokens'
import type { StoryFile } from '@fanous/domain'
import { useVideoPlayer, VideoView } from 'expo-video'
import { type ReactElement, useEffect } from 'react'
import { View } from 'react-native'
import { useReducedMotion } from 'react-native-reanimated'

import { Guide } from '@/components/composites/guide/Guide'
import { Button } from '@/components/foundation/Button'
import { LocalizedText } from '@/components/primitives/LocalizedText'
import { useWindowLayout } from '@/hooks/useWindowLayout'
import { useMessages } from '@/i18n/useMessages'

import lanternsClip from '../../../../assets/video/lanterns.mp4'
import starsClip from '../../../../assets/video/stars.mp4'
import { storyMessages } from '../messages'

const CLIPS: Record<string, number> = { lanterns: lanternsClip, stars: starsClip }

/** Plays once by itself, unless motion is reduced. */
function StoryClip({ source }: { source: number }): ReactElement {
  const t = useMessages(storyMessages)
  const isMotionReduced = useReducedMotion()
  const player = useVideoPlayer(source)
  useEffect(() => {
    if (!isMotionReduced) player.play()
  }, [player, isMotionReduced])

  function replayClip(): void {
    player.replay()
    player.play()
  }

  return (
    <>
      <View
        testID="story-clip"
        aria-hidden
        className="w-full overflow-hidden rounded-large bg-surfaceInverse"
        style={{ aspectRatio: 4 / 3 }}
      >
        {/* Android clips only a texture view to rounded corners. */}
        <VideoView
          player={player}
          nativeControls={false}
          playsInline
          surfaceType="textureView"
          contentFit="cover"
          style={{ width: '100%', height: '100%' }}
        />
      </View>
      <Button
        testID="replay-clip"
        variant="text"
        icon="film"
        label={t('replayClip')}
        onPress={replayClip}
      />
    </>
  )
}

export function StoryEnding({ story }: { story: StoryFile }): ReactElement {
  const t = useMessages(storyMessages)
  const { isTall } = useWindowLayout()
  const clip = CLIPS[story.clipId ?? '']
  return (
    <View className="grow items-center justify-center gap-1">
      {clip === undefined ? (
        <View className="mb-3 rounded-full bg-subject-french-tint p-5">
          <Guide guideId="bellarj" pose="encourage" size={isTall ? 340 : 190} />
        </View>
      ) : (
        <StoryClip source={clip} />
      )}
      <LocalizedText role="heading" variant="numeral" align="center">
        {t('theEnd')}
      </LocalizedText>
      <LocalizedText variant="bodyLarge" align="center" color={colors.text.muted}>
        {t('quizInvitation')}
      </LocalizedText>
    </View>
  )
}
