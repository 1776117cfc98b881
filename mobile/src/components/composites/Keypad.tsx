import { colors } from '@fanous/design-tokens'
import type { ReactElement } from 'react'
import { View } from 'react-native'

import { COMPACT_FONT_SCALE } from '@/components/foundation/fontScale'
import {
  MUTED_SURFACE,
  RaisedSurface,
  type SurfaceColors,
} from '@/components/foundation/RaisedSurface'
import { DirectionView } from '@/components/primitives/DirectionView'
import { Icon } from '@/components/primitives/Icon'
import { LocalizedText } from '@/components/primitives/LocalizedText'
import { useRuntime } from '@/hooks/useRuntime'

export interface KeypadKey {
  /** Passed to `onPress`. An empty value leaves a gap. */
  value: string
  /** Defaults to `value`. */
  text?: string
  icon?: string
  accessibilityLabel?: string
  /** In columns. */
  span?: number
  surface?: SurfaceColors
  color?: string
  isDisabled?: boolean
  testID?: string
}

export const BACKSPACE = 'backspace'

export function createBackspaceKey(accessibilityLabel: string): KeypadKey {
  return { value: BACKSPACE, icon: 'delete-left', accessibilityLabel, surface: MUTED_SURFACE }
}

export function createCharacterKeys(characters: string): KeypadKey[] {
  return [...characters].map((value) => ({ value }))
}

export interface KeypadProps {
  rows: KeypadKey[][]
  keyHeight: number
  onPress: (value: string) => void
  isDisabled?: boolean
  /** Each key gets the test id `<testID>-<value>`. */
  testID: string
}

/** Keys are laid out left to right in every language. */
export function Keypad({
  rows,
  keyHeight,
  onPress,
  isDisabled = false,
  testID,
}: KeypadProps): ReactElement {
  const { haptics } = useRuntime().device
  const pressKey = (value: string): void => {
    haptics.play('selection')
    onPress(value)
  }
  return (
    <DirectionView direction="ltr" className="-m-[3px]" style={isDisabled && { opacity: 0.45 }}>
      {rows.map((row, rowIndex) => (
        <View key={rowIndex} className="flex-row">
          {row.map(
            ({ value, text = value, icon, span = 1, color = colors.text.default, ...key }) => (
              <View key={value} style={{ flex: span }}>
                {value !== '' && (
                  <RaisedSurface
                    testID={key.testID ?? `${testID}-${value}`}
                    accessibilityLabel={key.accessibilityLabel ?? text}
                    surface={key.surface}
                    disabled={isDisabled || key.isDisabled}
                    className="m-[3px] items-center justify-center"
                    style={{ height: keyHeight }}
                    onPress={() => pressKey(value)}
                  >
                    {icon ? (
                      <Icon name={icon} size={22} color={color} />
                    ) : (
                      <LocalizedText
                        variant={text.length > 1 ? 'heading' : 'title'}
                        color={color}
                        align="center"
                        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
                      >
                        {text}
                      </LocalizedText>
                    )}
                  </RaisedSurface>
                )}
              </View>
            ),
          )}
        </View>
      ))}
    </DirectionView>
  )
}
