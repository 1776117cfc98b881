import { colors, cornerRadius, sizes, type ToneName } from '@fanous/design-tokens'
import { clsx } from 'clsx'
import type { ReactElement } from 'react'
import { View, type ViewProps } from 'react-native'

export interface CardProps extends ViewProps {
  tone?: ToneName
  radius?: 'medium' | 'large'
  /** Leaves out the padding, for rows or pictures that reach the border. */
  isFlush?: boolean
}

/** A static surface. A card that can be pressed is a `RaisedSurface`. */
export function Card({
  tone,
  radius = 'medium',
  isFlush = false,
  className,
  style,
  ...viewProps
}: CardProps): ReactElement {
  return (
    <View
      {...viewProps}
      className={clsx(isFlush ? 'overflow-hidden' : 'p-3.5', className)}
      style={[
        {
          backgroundColor: tone ? colors[tone].tint : colors.surface,
          borderColor: tone ? `${colors[tone].fill}66` : colors.border,
          borderWidth: sizes.border,
          borderRadius: cornerRadius[radius],
        },
        style,
      ]}
    />
  )
}
