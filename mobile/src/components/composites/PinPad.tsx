import { clsx } from 'clsx'
import { type ReactElement, useState } from 'react'
import { View } from 'react-native'

import { DirectionView } from '@/components/primitives/DirectionView'
import { useWindowLayout } from '@/hooks/useWindowLayout'
import { commonMessages } from '@/i18n/messages'
import { useMessages } from '@/i18n/useMessages'

import { BACKSPACE, createBackspaceKey, createCharacterKeys, Keypad } from './Keypad'

const PIN_LENGTH = 4

/** Collects four digits, reports them and clears itself. Keys have the test id `pin-key-<digit>`. */
export function PinPad({
  onComplete,
  isDisabled,
}: {
  onComplete: (pin: string) => void
  isDisabled?: boolean
}): ReactElement {
  const t = useMessages(commonMessages)
  const { isShort } = useWindowLayout()
  const [pin, setPin] = useState('')
  const rows = [
    ...['123', '456', '789'].map(createCharacterKeys),
    [{ value: '' }, { value: '0' }, createBackspaceKey(t('erase'))],
  ]

  function pressKey(value: string): void {
    const nextPin = value === BACKSPACE ? pin.slice(0, -1) : pin + value
    setPin(nextPin.length === PIN_LENGTH ? '' : nextPin)
    if (nextPin.length === PIN_LENGTH) onComplete(nextPin)
  }

  return (
    <View className="w-full max-w-sm gap-5 self-center p-1">
      <DirectionView
        direction="ltr"
        accessible
        role="img"
        accessibilityLabel={`${pin.length} / ${PIN_LENGTH}`}
        className="flex-row justify-center gap-4"
      >
        {Array.from({ length: PIN_LENGTH }, (_, index) => (
          <View
            key={index}
            className={clsx(
              'h-5 w-5 rounded-full border-2',
              index < pin.length ? 'border-brand-fill bg-brand-fill' : 'border-borderStrong',
            )}
          />
        ))}
      </DirectionView>
      <Keypad
        testID="pin-key"
        rows={rows}
        keyHeight={isShort ? 52 : 64}
        isDisabled={isDisabled}
        onPress={pressKey}
      />
    </View>
  )
}
