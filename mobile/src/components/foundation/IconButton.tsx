import { cornerRadius, sizes } from '@fanous/design-tokens'
import type { ReactElement } from 'react'

import { Emoji, type EmojiData } from '@/components/primitives/Emoji'
import { Icon } from '@/components/primitives/Icon'

import { type ButtonVariant, getButtonColors } from './Button'
import { RaisedSurface } from './RaisedSurface'

export interface IconButtonProps {
  icon: string | EmojiData
  accessibilityLabel: string
  onPress: () => void
  variant?: ButtonVariant
  size?: number
  isRound?: boolean
  isDisabled?: boolean
  testID?: string
}

export function IconButton({
  icon,
  variant = 'outline',
  size = sizes.touchTarget,
  isRound = false,
  isDisabled = false,
  ...targetProps
}: IconButtonProps): ReactElement {
  const { surface, color } = getButtonColors(variant, isDisabled)
  return (
    <RaisedSurface
      {...targetProps}
      disabled={isDisabled}
      surface={surface}
      radius={isRound ? cornerRadius.full : cornerRadius.medium}
      className="items-center justify-center"
      style={{ width: size, height: size }}
    >
      {typeof icon === 'string' ? (
        <Icon name={icon} size={size * 0.38} color={color} />
      ) : (
        <Emoji icon={icon} size={size * 0.52} />
      )}
    </RaisedSurface>
  )
}
