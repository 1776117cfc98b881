import { motion } from '@fanous/design-tokens'
import { type ReactElement, useEffect } from 'react'
import { View } from 'react-native'
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated'

import { commonMessages } from '@/i18n/messages'
import { useMessages } from '@/i18n/useMessages'

/** Pulsing blocks, of `heights` in dp, where the content will appear. */
export function LoadingPlaceholder({
  heights = [72, 140, 140],
}: {
  heights?: number[]
}): ReactElement {
  const t = useMessages(commonMessages)
  const opacity = useSharedValue(1)
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: motion.celebration }), -1, true))
  }, [opacity])
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }))

  return (
    <Animated.View
      testID="loading"
      accessible
      role="progressbar"
      accessibilityLabel={t('loading')}
      style={[{ gap: 12 }, pulseStyle]}
    >
      {heights.map((height, index) => (
        <View key={index} className="rounded-medium bg-border" style={{ height }} />
      ))}
    </Animated.View>
  )
}
