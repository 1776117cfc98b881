import type { ReactElement } from 'react'
import { View } from 'react-native'

import { DirectionView } from '@/components/primitives/DirectionView'
import type { GuideId, GuidePose } from '@/lib/guides'

import { Guide } from './Guide'

/** From back to front. Positions and sizes are fractions of the group's width. */
const POSITIONS: {
  guideId: GuideId
  left: number
  bottom: number
  size: number
  isFacingStart?: boolean
}[] = [
  { guideId: 'bellarj', left: 0.62, bottom: 0.12, size: 0.44, isFacingStart: true },
  { guideId: 'atlas', left: -0.06, bottom: 0.04, size: 0.42 },
  { guideId: 'nour', left: 0.22, bottom: 0, size: 0.5 },
  { guideId: 'zahra', left: 0.64, bottom: 0, size: 0.34, isFacingStart: true },
]

export function GuideGroup({ width, pose }: { width: number; pose?: GuidePose }): ReactElement {
  return (
    <DirectionView direction="ltr" style={{ width, height: width * 0.56 }}>
      {POSITIONS.map(({ guideId, left, bottom, size, isFacingStart }) => (
        <View
          key={guideId}
          style={{ position: 'absolute', left: left * width, bottom: bottom * width }}
        >
          <Guide guideId={guideId} pose={pose} size={size * width} isFacingStart={isFacingStart} />
        </View>
      ))}
    </DirectionView>
  )
}
