import FontAwesome6 from '@expo/vector-icons/FontAwesome6'
import { colors } from '@fanous/design-tokens'
import { memo } from 'react'

import { useDirection } from './DirectionView'

export const ICON_FONTS = FontAwesome6.font

const DIRECTIONAL_ICON = /^(chevron|arrow|angle)-(left|right)|^right-from-bracket$/

export interface IconProps {
  /** A FontAwesome 6 solid icon. Chevrons and arrows are mirrored in a right-to-left layout. */
  name: string
  size?: number
  color?: string
}

export const Icon = memo(function Icon({
  name,
  size = 18,
  color = colors.text.default,
}: IconProps) {
  const isMirrored = useDirection() === 'rtl' && DIRECTIONAL_ICON.test(name)
  return (
    <FontAwesome6
      aria-hidden
      solid
      name={name}
      size={size}
      color={color}
      style={isMirrored && { transform: [{ scaleX: -1 }] }}
    />
  )
})
