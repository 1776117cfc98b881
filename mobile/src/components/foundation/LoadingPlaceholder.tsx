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

import { Card } from './Card'

function CardPlaceholder(): ReactElement {
  return (
    <Card className="gap-3.5">
      <View className="flex-row items-center gap-3">
        <View className="h-12 w-12 rounded-full bg-border" />
        <View className="flex-1 gap-2">
          <View className="h-4 w-1/2 rounded-full bg-border" />
          <View className="h-3 w-1/3 rounded-full bg-surfaceMuted" />
        </View>
      </View>
      <View className="h-3 rounded-full bg-surfaceMuted" />
    </Card>
  )
}

/** Pulsing blocks of `heights` in dp where the content will appear, or by default three cards. */
export function LoadingPlaceholder({ heights }: { heights?: number[] }): ReactElement {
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
      {heights?.map((height, index) => (
        <View key={index} className="rounded-medium bg-border" style={{ height }} />
      )) ?? [0, 1, 2].map((index) => <CardPlaceholder key={index} />)}
    </Animated.View>
  )
}
