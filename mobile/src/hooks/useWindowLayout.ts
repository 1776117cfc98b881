import { sizes } from '@fanous/design-tokens'
import { useWindowDimensions } from 'react-native'

const SHORT_WINDOW_HEIGHT = 720
const TALL_WINDOW_HEIGHT = 1000

export interface WindowLayout {
  width: number
  height: number
  /** The width inside the margins of a `ContentColumn`. */
  contentWidth: number
  isTablet: boolean
  /** A small phone, or any phone held sideways. */
  isShort: boolean
  /** A tablet held upright. */
  isTall: boolean
}

export function useWindowLayout(): WindowLayout {
  const { width, height } = useWindowDimensions()
  return {
    width,
    height,
    contentWidth: Math.min(width, sizes.columnWidth) - 2 * sizes.screenMargin,
    isTablet: width >= sizes.tabletBreakpoint,
    isShort: height < SHORT_WINDOW_HEIGHT,
    isTall: height >= TALL_WINDOW_HEIGHT,
  }
}
