import { colors } from '@fanous/design-tokens'
import { memo, type ReactElement } from 'react'
import { View } from 'react-native'

import { useDirection } from '@/components/primitives/DirectionView'
import { useAfterPaint } from '@/hooks/useAfterPaint'
import type { GuideId, GuidePose } from '@/lib/guides'

import { DRAWING_SIZE, GuideDrawing } from './GuideDrawing'
import { useCanAnimate } from './useCanAnimate'

/** The center of each guide's face, in drawing units. */
const FACE_CENTERS: Record<GuideId, [number, number]> = {
  nour: [120, 100],
  atlas: [120, 104],
  bellarj: [128, 78],
  zahra: [172, 140],
}

export interface GuideProps {
  guideId: GuideId
  pose?: GuidePose
  size: number
  /** A guide faces the end of the line unless this is set. `think` ignores it, to keep its question mark. */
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
  const isMirrored = (useDirection() === 'rtl') !== (isFacingStart && pose !== 'think')
  const canAnimate = useCanAnimate()
  // A drawing has over a hundred shapes, so the text and buttons around it are painted first.
  const drawnPose = useAfterPaint<GuidePose | null>(pose, null)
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
      {drawnPose && (
        <GuideDrawing
          key={`${guideId}-${drawnPose}`}
          guideId={guideId}
          pose={drawnPose}
          size={size}
          isAnimated={isAnimated && canAnimate}
        />
      )}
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
