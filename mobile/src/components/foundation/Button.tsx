import { colors, cornerRadius, type ToneName } from '@fanous/design-tokens'
import { clsx } from 'clsx'
import type { ReactElement } from 'react'
import { ActivityIndicator } from 'react-native'

import { Emoji, type EmojiData } from '@/components/primitives/Emoji'
import { Icon } from '@/components/primitives/Icon'
import { LocalizedText } from '@/components/primitives/LocalizedText'
import { TouchTarget } from '@/components/primitives/TouchTarget'

import {
  getFilledSurface,
  MUTED_SURFACE,
  NEUTRAL_SURFACE,
  RaisedSurface,
  type SurfaceColors,
} from './RaisedSurface'

/** A tone is a filled button, of which a screen has one. */
export type ButtonVariant = ToneName | 'outline' | 'text'

const SIZES = {
  small: { minHeight: 48, variant: 'body', iconSize: 16 },
  medium: { minHeight: 56, variant: 'bodyLarge', iconSize: 18 },
  large: { minHeight: 64, variant: 'heading', iconSize: 20 },
} as const

export interface ButtonProps {
  label: string
  onPress: () => void
  variant?: ButtonVariant
  size?: keyof typeof SIZES
  icon?: string
  emoji?: EmojiData
  isDisabled?: boolean
  isLoading?: boolean
  className?: string
  testID?: string
}

export function getButtonColors(
  variant: ButtonVariant,
  isDisabled: boolean,
): { surface: SurfaceColors; color: string } {
  if (isDisabled) return { surface: MUTED_SURFACE, color: colors.text.muted }
  if (variant === 'outline') return { surface: NEUTRAL_SURFACE, color: colors.text.default }
  if (variant === 'text') return { surface: NEUTRAL_SURFACE, color: colors.brand.text }
  return { surface: getFilledSurface(colors[variant]), color: colors[variant].onFill }
}

export function Button({
  label,
  onPress,
  variant = 'brand',
  size = 'medium',
  icon,
  emoji,
  isDisabled = false,
  isLoading = false,
  className,
  testID,
}: ButtonProps): ReactElement {
  const { surface, color } = getButtonColors(variant, isDisabled)
  const { minHeight, variant: textVariant, iconSize } = SIZES[variant === 'text' ? 'small' : size]
  const targetProps = {
    accessibilityLabel: label,
    'aria-busy': isLoading,
    disabled: isDisabled || isLoading,
    className: clsx('flex-row items-center justify-center gap-2 px-4 py-1', className),
    style: { minHeight },
    onPress,
    testID,
  }
  const content = (
    <>
      {isLoading && <ActivityIndicator aria-hidden color={color} />}
      {!isLoading && icon && <Icon name={icon} size={iconSize} color={color} />}
      {!isLoading && emoji && <Emoji icon={emoji} size={iconSize + 12} />}
      <LocalizedText
        variant={textVariant}
        weight={800}
        color={color}
        align="center"
        className="shrink pt-0.5"
      >
        {label}
      </LocalizedText>
    </>
  )

  if (variant === 'text') return <TouchTarget {...targetProps}>{content}</TouchTarget>
  return (
    <RaisedSurface {...targetProps} surface={surface} radius={cornerRadius.full}>
      {content}
    </RaisedSurface>
  )
}
