import { motion } from '@fanous/design-tokens'
import camel from '@iconify-icons/fluent-emoji-flat/camel'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import Animated, { useReducedMotion } from 'react-native-reanimated'

import { SceneImage } from '@/components/composites/SceneImage'
import { LogoMark } from '@/components/composites/SkillNode'
import { ContentColumn } from '@/components/foundation/Screen'
import { useDirection } from '@/components/primitives/DirectionView'
import { Emoji } from '@/components/primitives/Emoji'
import { useWindowLayout } from '@/hooks/useWindowLayout'

/** A camel that crosses the desert towards a lantern as `progress` goes from 0 to 1. */
export function SprintTrack({ progress }: { progress: number }): ReactElement {
  const height = useWindowLayout().isTall ? 260 : 112
  const figureSize = height / 2
  const transitionDuration = useReducedMotion() ? 0 : motion.progress
  // The emoji faces left.
  const scaleX = useDirection() === 'rtl' ? 1 : -1
  return (
    <ContentColumn className="pb-3 pt-2">
      <View
        aria-hidden
        className="flex-row items-end overflow-hidden rounded-large px-3 pb-2"
        style={{ height }}
      >
        <SceneImage scene="desert" />
        <View className="flex-1 flex-row">
          <Animated.View
            testID="sprint-distance"
            style={{ width: `${progress * 100}%`, transitionProperty: 'width', transitionDuration }}
          />
          <View
            className="items-center justify-center rounded-full border-2 border-brand-fill bg-surface"
            style={{ width: figureSize, height: figureSize, transform: [{ scaleX }] }}
          >
            <Emoji icon={camel} size={figureSize * 0.7} />
          </View>
        </View>
        {/* The camel overflows into this space when `progress` is 1. */}
        <View style={{ width: figureSize }} />
        <View>
          <LogoMark height={figureSize * 1.3} />
        </View>
      </View>
    </ContentColumn>
  )
}
