import { colors } from '@fanous/design-tokens'
import type { BreathingPhase } from '@fanous/domain'
import { type ReactElement, useEffect, useEffectEvent } from 'react'
import { StyleSheet, View } from 'react-native'
import Animated, {
  cancelAnimation,
  Easing,
  ReduceMotion,
  type SharedValue,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated'

import { Guide } from '@/components/composites/guide/Guide'
import { SvgImage } from '@/components/primitives/SvgImage'

/** Outermost first. `closedScale` hides a ring of petals almost behind the center. */
const PETAL_RINGS = [
  { color: colors.brand.fill, openScale: 1, closedScale: 0.6, degrees: 22.5 },
  { color: colors.subject.coding.fill, openScale: 0.84, closedScale: 0.56, degrees: 0 },
  { color: colors.brandSoft, openScale: 0.68, closedScale: 0.52, degrees: 22.5 },
]
const CENTER_RATIO = 0.46

function drawPetals(color: string): string {
  const petals = Array.from(
    { length: 8 },
    (_, index) =>
      `<path transform="rotate(${index * 45})" d="M0 0C-42-40-30-80 0-100C30-80 42-40 0 0Z"/>`,
  )
  return `<svg viewBox="-100 -100 200 200"><g fill="${color}">${petals.join('')}</g></svg>`
}

interface PetalRingProps {
  ring: (typeof PETAL_RINGS)[number]
  size: number
  /** From 0, lungs empty, to 1, lungs full. */
  fullness: SharedValue<number>
}

/** With reduced motion, the petals brighten and dim without moving. */
function PetalRing({ ring, size, fullness }: PetalRingProps): ReactElement {
  const isMotionReduced = useReducedMotion()
  const { color, openScale, closedScale, degrees } = ring
  const style = useAnimatedStyle(() => {
    const opening = isMotionReduced ? 1 : fullness.get()
    return {
      opacity: isMotionReduced ? 0.25 + 0.75 * fullness.get() : 1,
      transform: [
        { scale: closedScale + (openScale - closedScale) * opening },
        { rotate: `${degrees + opening * 22.5}deg` },
      ],
    }
  })
  return (
    <Animated.View style={[StyleSheet.absoluteFill, style]}>
      <SvgImage svg={drawPetals(color)} width={size} />
    </Animated.View>
  )
}

export interface BreathingFlowerProps {
  /** Null keeps the flower still. */
  phase: { action: BreathingPhase['action']; remainingMs: number } | null
  /** Keeps the flower open, before and after a session. */
  isOpen: boolean
  size: number
}

export function BreathingFlower({ phase, isOpen, size }: BreathingFlowerProps): ReactElement {
  const fullness = useSharedValue(isOpen ? 1 : 0)
  const action = isOpen ? 'inhale' : phase?.action
  const getRemainingMs = useEffectEvent(() => phase?.remainingMs ?? 3_000)
  useEffect(() => {
    if (action !== 'inhale' && action !== 'exhale') return cancelAnimation(fullness)
    fullness.set(
      withTiming(action === 'inhale' ? 1 : 0, {
        duration: getRemainingMs(),
        easing: Easing.inOut(Easing.sin),
        reduceMotion: ReduceMotion.Never,
      }),
    )
  }, [action, fullness])

  return (
    <View className="items-center justify-center" style={{ width: size, height: size }}>
      {PETAL_RINGS.map((ring) => (
        <PetalRing key={ring.color} ring={ring} size={size} fullness={fullness} />
      ))}
      <View
        className="items-center justify-end rounded-full bg-accent-tint"
        style={{
          width: size * CENTER_RATIO,
          height: size * CENTER_RATIO,
          paddingBottom: size * 0.08,
        }}
      >
        <Guide guideId="zahra" pose={isOpen ? 'encourage' : 'idle'} size={size * 0.44} />
      </View>
    </View>
  )
}
