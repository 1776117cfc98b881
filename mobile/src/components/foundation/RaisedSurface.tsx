import { colors, cornerRadius, sizes } from '@fanous/design-tokens'
import type { ReactElement } from 'react'

import { TouchTarget, type TouchTargetProps } from '@/components/primitives/TouchTarget'

export interface SurfaceColors {
  fill: string
  edge: string
  /** Defaults to `edge`. */
  border?: string
}

export const NEUTRAL_SURFACE: SurfaceColors = { fill: colors.surface, edge: colors.border }
export const MUTED_SURFACE: SurfaceColors = { fill: colors.surfaceMuted, edge: colors.border }
export const SELECTED_SURFACE: SurfaceColors = { fill: colors.brand.tint, edge: colors.brand.fill }

const PRESS_DEPTH = sizes.pressableEdge - sizes.border

export interface RaisedSurfaceProps extends TouchTargetProps {
  surface?: SurfaceColors
  radius?: number
}

/** The base of every button, key and tile: a thick bottom edge, and it sinks when pressed. */
export function RaisedSurface({
  surface = NEUTRAL_SURFACE,
  radius = cornerRadius.medium,
  style,
  ...targetProps
}: RaisedSurfaceProps): ReactElement {
  return (
    <TouchTarget
      {...targetProps}
      style={[
        {
          backgroundColor: surface.fill,
          borderColor: surface.border ?? surface.edge,
          borderBottomColor: surface.edge,
          borderWidth: surface.border === surface.fill ? 0 : sizes.border,
          borderBottomWidth: sizes.pressableEdge,
          borderRadius: radius,
          minHeight: sizes.touchTarget,
        },
        style,
      ]}
      pressedStyle={{ borderBottomColor: surface.fill, transform: [{ translateY: PRESS_DEPTH }] }}
    />
  )
}

export function getFilledSurface({ fill, edge }: SurfaceColors): SurfaceColors {
  return { fill, edge, border: fill }
}
