import { type ReactElement, useState } from 'react'
import { StyleSheet, type ViewStyle } from 'react-native'
import Animated from 'react-native-reanimated'

import { SvgImage } from '@/components/primitives/SvgImage'
import type { GuideId, GuidePose } from '@/lib/guides'

import { BREATH_ANIMATIONS, createBlinkAnimation, POSE_ANIMATIONS } from './guideAnimations'
import { GUIDE_DRAWINGS } from './guideDrawings.gen'

/** The side of a drawing, in the units of its pivots. */
export const DRAWING_SIZE = 240

interface Drawing {
  layers: { part: string; svg: string }[]
  pivots: Partial<Record<string, number[]>>
}

export interface GuideDrawingProps {
  guideId: GuideId
  pose: GuidePose
  size: number
  isAnimated: boolean
}

/** One pose, as layers that breathe and blink above a shadow. It jumps once when it is mounted. */
export function GuideDrawing({ guideId, pose, size, isAnimated }: GuideDrawingProps): ReactElement {
  const [blinkAnimation] = useState(createBlinkAnimation)
  const { layers, pivots }: Drawing = GUIDE_DRAWINGS[guideId][pose]

  function getPivotStyle(pivotName: string): ViewStyle {
    const [x = 0, y = 0] = (pivots[pivotName] ?? []).map((value) => (value / DRAWING_SIZE) * size)
    return { transformOrigin: [x, y, 0] }
  }

  function renderLayer({ part, svg }: Drawing['layers'][number], index: number): ReactElement {
    const pivotName = part === 'eyes' ? 'head' : part
    const image = <SvgImage svg={svg} width={size} />
    return (
      <Animated.View
        key={index}
        style={[
          StyleSheet.absoluteFill,
          getPivotStyle(pivotName),
          isAnimated && BREATH_ANIMATIONS[pivotName],
        ]}
      >
        {part === 'eyes' ? (
          <Animated.View style={[getPivotStyle(part), isAnimated && blinkAnimation]}>
            {image}
          </Animated.View>
        ) : (
          image
        )}
      </Animated.View>
    )
  }

  return (
    <>
      {layers.filter(({ part }) => part === 'shadow').map(renderLayer)}
      <Animated.View style={[StyleSheet.absoluteFill, isAnimated && POSE_ANIMATIONS[pose]]}>
        {layers.filter(({ part }) => part !== 'shadow').map(renderLayer)}
      </Animated.View>
    </>
  )
}
