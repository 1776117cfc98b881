import { colors, fontFamilies, sizes, textStyles } from '@fanous/design-tokens'
import { type ReactElement, type Ref, useState } from 'react'
import { TextInput, type TextInputProps, View } from 'react-native'

import { useDirection } from '@/components/primitives/DirectionView'
import { Icon } from '@/components/primitives/Icon'
import { LocalizedText } from '@/components/primitives/LocalizedText'
import { TouchTarget } from '@/components/primitives/TouchTarget'
import { useAnnouncement } from '@/hooks/useAnnouncement'
import { commonMessages } from '@/i18n/messages'
import { useMessages } from '@/i18n/useMessages'
import { getInputDirection } from '@/lib/textDirection'

export interface TextFieldProps extends TextInputProps {
  label: string
  /** For a search field, whose icon and placeholder say what it is. */
  isLabelHidden?: boolean
  icon?: string
  helpText?: string
  errorMessage?: string
  /** For e-mail addresses, passwords and codes, which read left to right in every language. */
  isLeftToRight?: boolean
  ref?: Ref<TextInput>
}

export function TextField({
  label,
  isLabelHidden = false,
  icon,
  helpText,
  errorMessage,
  isLeftToRight = false,
  secureTextEntry,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const t = useMessages(commonMessages)
  const layoutDirection = useDirection()
  const direction = isLeftToRight ? 'ltr' : layoutDirection
  const [isFocused, setIsFocused] = useState(false)
  const [isRevealed, setIsRevealed] = useState(false)
  const validBorderColor = isFocused ? colors.brand.fill : colors.borderStrong
  const footnote = errorMessage ?? helpText
  useAnnouncement(errorMessage)

  return (
    <View className="gap-1">
      {!isLabelHidden && <LocalizedText variant="label">{label}</LocalizedText>}
      <View
        className="flex-row items-center rounded-medium border-2 bg-surface"
        style={{ borderColor: errorMessage ? colors.danger.fill : validBorderColor }}
      >
        {icon && (
          <View className="ps-3.5">
            <Icon name={icon} size={16} color={colors.text.muted} />
          </View>
        )}
        <TextInput
          accessibilityLabel={label}
          maxFontSizeMultiplier={1.5}
          placeholderTextColor={colors.text.muted}
          {...inputProps}
          secureTextEntry={secureTextEntry && !isRevealed}
          onFocus={(event) => {
            setIsFocused(true)
            onFocus?.(event)
          }}
          onBlur={(event) => {
            setIsFocused(false)
            onBlur?.(event)
          }}
          style={[
            {
              flex: 1,
              minWidth: 0,
              minHeight: inputProps.multiline ? 160 : sizes.touchTarget,
              paddingHorizontal: 14,
              paddingVertical: 8,
              outlineStyle: 'solid',
              outlineWidth: 0,
              color: colors.text.default,
              fontFamily: fontFamilies[600],
              fontSize: textStyles.bodyLarge.fontSize,
              // An input's alignment is physical, unlike that of text.
              textAlign: direction === 'rtl' ? 'right' : 'left',
              textAlignVertical: inputProps.multiline ? 'top' : 'center',
              writingDirection: getInputDirection(inputProps.value ?? '', direction),
            },
            style,
          ]}
        />
        {secureTextEntry && (
          <TouchTarget
            accessibilityLabel={t(isRevealed ? 'hidePassword' : 'showPassword')}
            className="h-12 w-12 items-center justify-center"
            onPress={() => setIsRevealed(!isRevealed)}
          >
            <Icon name={isRevealed ? 'eye-slash' : 'eye'} color={colors.text.muted} />
          </TouchTarget>
        )}
      </View>
      {footnote && (
        <LocalizedText
          role={errorMessage ? 'alert' : undefined}
          variant="label"
          weight={600}
          color={errorMessage ? colors.danger.text : colors.text.muted}
        >
          {footnote}
        </LocalizedText>
      )}
    </View>
  )
}
