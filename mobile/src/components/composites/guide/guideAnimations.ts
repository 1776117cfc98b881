/** Keyframe animations of view transforms: no frame runs JavaScript or redraws an SVG. */
import { motion } from '@fanous/design-tokens'
import type { ViewStyle } from 'react-native'
import { css, type CSSStyle } from 'react-native-reanimated'

import type { GuidePose } from '@/lib/guides'

const MIN_BLINK_INTERVAL_MS = 3_000
const BLINK_INTERVAL_RANGE_MS = 2_000

type Animation = CSSStyle<ViewStyle>
type Keyframes = ReturnType<typeof css.keyframes>

function createBreathAnimation(animationName: Keyframes): Animation {
  return {
    animationName,
    animationDuration: motion.idleLoop / 2,
    // Starts halfway, in the drawing's own position.
    animationDelay: -motion.idleLoop / 4,
    animationDirection: 'alternate',
    animationIterationCount: 'infinite',
    animationTimingFunction: 'ease-in-out',
  }
}

function createSwingKeyframes(degrees: number): Keyframes {
  return css.keyframes({
    from: { transform: [{ rotate: `${-degrees}deg` }] },
    to: { transform: [{ rotate: `${degrees}deg` }] },
  })
}

function createJumpAnimation(heightPercent: number): Animation {
  return {
    animationName: css.keyframes({
      '0%, 100%': { transform: [{ translateY: '0%' }] },
      '40%': { transform: [{ translateY: `${-heightPercent}%` }] },
    }),
    animationDuration: motion.transition * 2.5,
    animationTimingFunction: 'ease-in-out',
  }
}

/** By the name of the pivot that a layer moves around. */
export const BREATH_ANIMATIONS: Partial<Record<string, Animation>> = {
  head: createBreathAnimation(createSwingKeyframes(2)),
  tail: createBreathAnimation(createSwingKeyframes(-5)),
  body: createBreathAnimation(
    css.keyframes({
      from: { transform: [{ scaleY: 0.988 }] },
      to: { transform: [{ scaleY: 1.012 }] },
    }),
  ),
}

const SMALL_JUMP = createJumpAnimation(2.4)

/** Plays once, when a guide takes the pose. */
export const POSE_ANIMATIONS: Record<GuidePose, Animation | undefined> = {
  idle: undefined,
  think: SMALL_JUMP,
  encourage: SMALL_JUMP,
  celebrate: createJumpAnimation(8),
}

const BLINK_KEYFRAMES = css.keyframes({
  '0%, 96%, 100%': { transform: [{ scaleY: 1 }] },
  '98%': { transform: [{ scaleY: 0.1 }] },
})

/** The interval is random, so that two guides do not blink together. */
export function createBlinkAnimation(): Animation {
  return {
    animationName: BLINK_KEYFRAMES,
    animationDuration: MIN_BLINK_INTERVAL_MS + Math.random() * BLINK_INTERVAL_RANGE_MS,
    animationIterationCount: 'infinite',
  }
}
