import { colors } from '@fanous/design-tokens'
import { type ReactElement, useId } from 'react'
import { StyleSheet, View } from 'react-native'
import Svg, { Defs, Pattern, Polygon, Rect } from 'react-native-svg'

import { createStarPoints } from '@/lib/shapes'

const TILE_SIZE = 56
const STAR_POINTS = createStarPoints(TILE_SIZE / 2, TILE_SIZE / 2, TILE_SIZE / 2)

/** Fills its parent with a faint zellige pattern. */
export function StarPattern({
  color = colors.surface,
  opacity = 0.12,
}: {
  color?: string
  opacity?: number
}): ReactElement {
  const patternId = `stars-${useId().replace(/\W/g, '')}`
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, { opacity, pointerEvents: 'none' }]}>
      <Svg width="100%" height="100%">
        <Defs>
          <Pattern
            id={patternId}
            width={TILE_SIZE}
            height={TILE_SIZE}
            patternUnits="userSpaceOnUse"
          >
            <Polygon points={STAR_POINTS} fill="none" stroke={color} strokeWidth={1.5} />
          </Pattern>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
      </Svg>
    </View>
  )
}
