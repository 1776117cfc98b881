import { colors, motion } from '@fanous/design-tokens'
import { type ReactElement, useEffect } from 'react'
import { StyleSheet, View } from 'react-native'
import Animated, {
  Easing,
  type SharedValue,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated'

const PIECE_COUNT = 24
const PIECE_COLORS = [
  colors.accent.fill,
  colors.success.fill,
  colors.warning.fill,
  colors.subject.english.fill,
]

function ConfettiPiece({
  index,
  elapsed,
}: {
  index: number
  elapsed: SharedValue<number>
}): ReactElement {
  const angle = (index / PIECE_COUNT) * 2 * Math.PI
  const distance = 130 + (index % 3) * 45
  const style = useAnimatedStyle(() => ({
    opacity: 1 - elapsed.get() ** 4,
    transform: [
      { translateX: Math.cos(angle) * distance * elapsed.get() },
      { translateY: Math.sin(angle) * distance * elapsed.get() + 70 * elapsed.get() ** 2 },
      { rotate: `${index * 40 + elapsed.get() * 360}deg` },
    ],
  }))
  const backgroundColor = PIECE_COLORS[index % PIECE_COLORS.length]
  return (
    <Animated.View
      style={[
        { position: 'absolute', width: 8, height: 14, borderRadius: 4, backgroundColor },
        style,
      ]}
    />
  )
}

/** One burst from the center of its parent. */
export function Confetti(): ReactElement | null {
  const elapsed = useSharedValue(0)
  useEffect(() => {
    elapsed.set(
      withTiming(1, { duration: 2 * motion.celebration, easing: Easing.out(Easing.cubic) }),
    )
  }, [elapsed])

  if (useReducedMotion()) return null
  return (
    <View
      className="items-center justify-center"
      style={[StyleSheet.absoluteFill, { pointerEvents: 'none' }]}
    >
      {Array.from({ length: PIECE_COUNT }, (_, index) => (
        <ConfettiPiece key={index} index={index} elapsed={elapsed} />
      ))}
    </View>
  )
}
