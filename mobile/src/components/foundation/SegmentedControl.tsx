import { colors, sizes } from '@fanous/design-tokens'
import { clsx } from 'clsx'
import type { ReactElement } from 'react'
import { View } from 'react-native'

import { LocalizedText } from '@/components/primitives/LocalizedText'
import { TouchTarget } from '@/components/primitives/TouchTarget'

import { COMPACT_FONT_SCALE } from './fontScale'

const PALETTES = {
  light: {
    track: colors.surfaceMuted,
    text: colors.text.muted,
    thumb: colors.brand.fill,
    thumbText: colors.text.inverse,
  },
  dark: {
    track: colors.surfaceInverse,
    text: colors.text.inverse,
    thumb: colors.surface,
    thumbText: colors.brand.text,
  },
}

export interface SegmentedControlProps<Value extends string> {
  accessibilityLabel: string
  options: { value: Value; label: string }[]
  value: Value
  onChange: (value: Value) => void
  background?: keyof typeof PALETTES
  /** Each option gets the test id `<testID>-<value>`. */
  testID?: string
}

export function SegmentedControl<Value extends string>({
  accessibilityLabel,
  options,
  value,
  onChange,
  background = 'light',
  testID,
}: SegmentedControlProps<Value>): ReactElement {
  const palette = PALETTES[background]
  const isDense = options.length > 3
  return (
    <View
      role="radiogroup"
      accessibilityLabel={accessibilityLabel}
      className="flex-row flex-wrap"
      style={{ backgroundColor: palette.track, borderRadius: sizes.touchTarget / 2 }}
    >
      {options.map((option) => {
        const isSelected = option.value === value
        return (
          <TouchTarget
            key={option.value}
            testID={testID && `${testID}-${option.value}`}
            role="radio"
            aria-checked={isSelected}
            accessibilityLabel={option.label}
            className="min-h-12 flex-auto p-1"
            onPress={() => onChange(option.value)}
          >
            <View
              className={clsx('grow justify-center rounded-full', isDense ? 'px-0.5' : 'px-2')}
              style={isSelected && { backgroundColor: palette.thumb }}
            >
              <LocalizedText
                maxFontSizeMultiplier={COMPACT_FONT_SCALE}
                variant={isDense ? 'label' : 'body'}
                weight={700}
                align="center"
                color={isSelected ? palette.thumbText : palette.text}
              >
                {option.label}
              </LocalizedText>
            </View>
          </TouchTarget>
        )
      })}
    </View>
  )
}
