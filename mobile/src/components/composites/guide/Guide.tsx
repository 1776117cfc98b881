import { colors } from '@fanous/design-tokens'
import { memo, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import Animated, { useAnimatedStyle } from 'react-native-reanimated'

import { useDirection } from '@/components/primitives/DirectionView'
import { SvgImage } from '@/components/primitives/SvgImage'
import { useAfterPaint } from '@/hooks/useAfterPaint'
import type { GuideId, GuidePose } from '@/lib/guides'

import { GUIDE_DRAWINGS } from './guideDrawings.gen'
import { type GuideMotion, useGuideMotion } from './useGuideMotion'

const DRAWING_SIZE = 240
const GROUND_POINT = [120, 227]
const EMPTY_DRAWING: GuideDrawing = { layers: [], pivots: {} }

/** The center of each guide's face, in drawing units. */
const FACE_CENTERS: Record<GuideId, [number, number]> = {
  nour: [120, 100],
  atlas: [120, 104],
  bellarj: [128, 78],
  zahra: [172, 140],
}

interface GuideDrawing {
  layers: { part: string; svg: string }[]
  pivots: Record<string, number[]>
}

interface LayerProps {
  part: string
  svg: string
  pivots: Record<string, number[]>
  size: number
  motion: GuideMotion
}

/** Moves one part with view transforms alone, so that no frame redraws an SVG. */
function GuideLayer({ part, svg, pivots, size, motion }: LayerProps): ReactElement {
  const { breath, eyeScale, reaction } = motion
  const getOffset = ([x = 0, y = 0]: number[] = GROUND_POINT): [number, number] => [
    (x / DRAWING_SIZE - 0.5) * size,
    (y / DRAWING_SIZE - 0.5) * size,
  ]
  const isHead = part === 'head' || part === 'eyes'
  const [pivotX, pivotY] = getOffset(pivots[isHead ? 'head' : part])
  const [, eyesY] = getOffset(pivots.eyes)
  const swingDegrees = isHead ? 2 : part === 'tail' ? -5 : 0
  const jumpHeight = part === 'shadow' ? 0 : size * 0.08

  const style = useAnimatedStyle(() => ({
    transform: [
      { translateY: -reaction.get() * jumpHeight - (isHead ? breath.get() * size * 0.005 : 0) },
      { translateX: pivotX },
      { translateY: pivotY },
      { rotate: `${breath.get() * swingDegrees}deg` },
      { scaleY: part === 'body' ? 1 + breath.get() * 0.012 : 1 },
      { translateX: -pivotX },
      { translateY: eyesY - pivotY },
      { scaleY: part === 'eyes' ? eyeScale.get() : 1 },
      { translateY: -eyesY },
    ],
  }))
  return (
    <Animated.View style={[StyleSheet.absoluteFill, style]}>
      <SvgImage svg={svg} width={size} />
    </Animated.View>
  )
}

export interface GuideProps {
  guideId: GuideId
  pose?: GuidePose
  size: number
  /** A guide faces the end of the line unless this is set. */
  isFacingStart?: boolean
  isAnimated?: boolean
}

/** A guide who breathes, blinks and reacts to a change of pose. */
export const Guide = memo(function Guide({
  guideId,
  pose = 'idle',
  size,
  isFacingStart = false,
  isAnimated = true,
}: GuideProps) {
  const isMirrored = (useDirection() === 'rtl') !== isFacingStart
  const motion = useGuideMotion(pose, isAnimated)
  // A drawing has over a hundred shapes, so the text and buttons around it are painted first.
  const { layers, pivots } = useAfterPaint<GuideDrawing>(
    GUIDE_DRAWINGS[guideId][pose],
    EMPTY_DRAWING,
  )
  return (
    <View
      testID={`guide-${guideId}`}
      aria-hidden
      style={{
        width: size,
        height: size,
        pointerEvents: 'none',
        transform: [{ scaleX: isMirrored ? -1 : 1 }],
      }}
    >
      {layers.map((layer, index) => (
        <GuideLayer
          key={`${guideId}-${index}-${layer.part}`}
          {...layer}
          pivots={pivots}
          size={size}
          motion={motion}
        />
      ))}
    </View>
  )
})

/** A guide's face in a circle, for older children and tight spaces. */
export function GuideAvatar({
  guideId,
  pose,
  size = 48,
  isAnimated,
}: Omit<GuideProps, 'size'> & { size?: number }): ReactElement {
  const guideSize = size * 1.7
  const [faceX, faceY] = FACE_CENTERS[guideId]
  const mirrorSign = useDirection() === 'rtl' ? -1 : 1
  const transform = [
    { translateX: mirrorSign * (0.5 - faceX / DRAWING_SIZE) * guideSize },
    { translateY: (0.5 - faceY / DRAWING_SIZE) * guideSize },
  ]
  return (
    <View
      className="items-center justify-center overflow-hidden rounded-full"
      style={{ width: size, height: size, backgroundColor: colors.subject.arabic.tint }}
    >
      <View style={{ transform }}>
        <Guide guideId={guideId} pose={pose} size={guideSize} isAnimated={isAnimated} />
      </View>
    </View>
  )
}
