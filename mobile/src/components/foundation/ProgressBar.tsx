import { colors, motion } from '@fanous/design-tokens'
import { type ReactElement, useEffect } from 'react'
import { View } from 'react-native'
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated'

export interface ProgressBarProps {
  /** From 0 to 1. */
  value: number
  /** The bar first shows this value, then moves to `value`. */
  initialValue?: number
  color?: string
  height?: number
  /** Leave out where text beside the bar already gives the value. */
  accessibilityLabel?: string
}

export function ProgressBar({
  value,
  initialValue,
  color = colors.accent.fill,
  height = 10,
  accessibilityLabel,
}: ProgressBarProps): ReactElement {
  const shownValue = useSharedValue(initialValue ?? value)
  const delay = initialValue === undefined ? 0 : motion.progress
  useEffect(() => {
    shownValue.set(withDelay(delay, withTiming(value, { duration: motion.progress })))
  }, [shownValue, value, delay])
  const fillStyle = useAnimatedStyle(() => ({ width: `${Math.min(shownValue.get(), 1) * 100}%` }))

  const accessibilityProps = accessibilityLabel
    ? ({
        accessible: true,
        role: 'progressbar',
        accessibilityLabel,
        'aria-valuemin': 0,
        'aria-valuemax': 100,
        'aria-valuenow': Math.round(value * 100),
      } as const)
    : { 'aria-hidden': true }
  return (
    <View
      {...accessibilityProps}
      className="flex-row overflow-hidden rounded-full bg-border"
      style={{ height }}
    >
      <Animated.View style={[{ backgroundColor: color, borderRadius: height }, fillStyle]} />
    </View>
  )
}
