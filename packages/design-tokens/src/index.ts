export * from './colors'
export * from './typography'

export const cornerRadius = { small: 10, medium: 16, large: 24, extraLarge: 32, full: 999 } as const

/** In dp. */
export const sizes = {
  screenMargin: 16,
  touchTarget: 48,
  border: 2,
  pressableEdge: 5,
  /** Windows at least this wide get the tablet layout. */
  tabletBreakpoint: 720,
  /** The widest single column of content. */
  columnWidth: 600,
  wideColumnWidth: 1080,
} as const

/** Durations in milliseconds. */
export const motion = {
  press: 90,
  reducedFade: 120,
  blink: 140,
  transition: 220,
  progress: 450,
  celebration: 900,
  idleLoop: 2400,
} as const
