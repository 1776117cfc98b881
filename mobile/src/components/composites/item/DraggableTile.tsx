import { motion } from '@fanous/design-tokens'
import { type ReactElement, useState } from 'react'
import { View } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'

import { OptionTile, type OptionTileProps } from './OptionTile'

const HOLD_BEFORE_DRAG_MS = 150

export interface Point {
  x: number
  y: number
}

/** Resolves to the center of a view, in window coordinates. */
export function measureCenter(view: View): Promise<Point> {
  return new Promise((resolve) =>
    view.measureInWindow((x, y, width, height) => resolve({ x: x + width / 2, y: y + height / 2 })),
  )
}

export interface DraggableTileProps extends OptionTileProps {
  onPress: () => void
  /** Receives the tile's center where it was released. */
  onDrop: (center: Point) => void
}

export function DraggableTile({ onDrop, onPress, ...tileProps }: DraggableTileProps): ReactElement {
  const [originView, setOriginView] = useState<View | null>(null)
  const [isDragging, setIsDragging] = useState(false)
  const offset = useSharedValue<Point>({ x: 0, y: 0 })

  async function drop({ x, y }: Point): Promise<void> {
    const origin = originView && (await measureCenter(originView))
    if (origin) onDrop({ x: origin.x + x, y: origin.y + y })
    setIsDragging(false)
  }

  const pan = Gesture.Pan()
    .withTestId(`drag-${tileProps.optionIndex}`)
    .enabled(!tileProps.disabled)
    // Full-width rows leave nowhere else to scroll from, so they are held briefly first.
    .activateAfterLongPress(tileProps.isRow ? HOLD_BEFORE_DRAG_MS : 0)
    .onStart(() => scheduleOnRN(setIsDragging, true))
    .onUpdate(({ translationX, translationY }) => offset.set({ x: translationX, y: translationY }))
    .onEnd(({ translationX, translationY }) => {
      scheduleOnRN(drop, { x: translationX, y: translationY })
      offset.set(withTiming({ x: 0, y: 0 }, { duration: motion.press }))
    })
  const dragStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offset.get().x }, { translateY: offset.get().y }],
  }))

  return (
    <View
      ref={setOriginView}
      collapsable={false}
      style={{ zIndex: isDragging ? 1 : 0, maxWidth: '100%' }}
    >
      <GestureDetector gesture={pan}>
        <Animated.View style={dragStyle}>
          <OptionTile
            {...tileProps}
            state={isDragging ? 'selected' : tileProps.state}
            onPress={isDragging ? undefined : onPress}
          />
        </Animated.View>
      </GestureDetector>
    </View>
  )
}
