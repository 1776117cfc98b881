import { colors, motion } from '@fanous/design-tokens'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import Animated, { useReducedMotion } from 'react-native-reanimated'

import { useAfterPaint } from '@/hooks/useAfterPaint'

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
  const shownValue = useAfterPaint(value, initialValue ?? value)
  const transitionDuration = useReducedMotion() ? 0 : motion.progress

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
      <Animated.View
        style={{
          width: `${Math.min(shownValue, 1) * 100}%`,
          backgroundColor: color,
          borderRadius: height,
          transitionProperty: 'width',
          transitionDuration,
          transitionDelay: initialValue === undefined ? 0 : transitionDuration,
        }}
      />
    </View>
  )
}
