import { useRef, useState } from 'react'
import type { LayoutChangeEvent } from 'react-native'

import { useWindowLayout } from '@/hooks/useWindowLayout'

export interface OverflowMeasurement {
  /** How many dp the content has to give up to fit. It only grows, until the window changes. */
  overflowHeight: number
  onLayout: (event: LayoutChangeEvent) => void
  onContentSizeChange: (width: number, height: number) => void
}

/** Measures by how much a scroll view's content exceeds it, so that a picture can shrink by as much. */
export function useOverflowHeight(): OverflowMeasurement {
  const windowHeight = useWindowLayout().height
  const viewport = useRef({ windowHeight: 0, height: 0 })
  const content = useRef({ windowHeight: 0, height: 0 })
  const [overflow, setOverflow] = useState({ windowHeight, height: 0 })
  const overflowHeight = overflow.windowHeight === windowHeight ? overflow.height : 0

  function measure(): void {
    // After a rotation the two heights arrive separately, and the older one must not be compared.
    if (viewport.current.windowHeight !== content.current.windowHeight) return
    const excess = content.current.height - viewport.current.height
    if (excess > 1) setOverflow({ windowHeight, height: overflowHeight + excess })
  }

  return {
    overflowHeight,
    onLayout({ nativeEvent }) {
      viewport.current = { windowHeight, height: nativeEvent.layout.height }
      measure()
    },
    onContentSizeChange(_width, height) {
      content.current = { windowHeight, height }
      measure()
    },
  }
}
