import { createContext, type ReactElement, useContext } from 'react'
import { View, type ViewProps } from 'react-native'

import type { Direction } from '@/lib/textDirection'

const DirectionContext = createContext<Direction>('ltr')

export function useDirection(): Direction {
  return useContext(DirectionContext)
}

/** Lays its children out in `direction`, whatever the direction around it. */
export function DirectionView({
  direction,
  style,
  ...viewProps
}: ViewProps & { direction: Direction }): ReactElement {
  return (
    <DirectionContext value={direction}>
      <View {...viewProps} style={[{ direction }, style]} />
    </DirectionContext>
  )
}
