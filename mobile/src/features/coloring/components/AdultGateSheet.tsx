import { colors } from '@fanous/design-tokens'
import { shuffleValues } from '@fanous/domain'
import { type ReactElement, useState } from 'react'

import { PinPad } from '@/components/composites/PinPad'
import { Sheet } from '@/components/foundation/Sheet'
import { LocalizedText } from '@/components/primitives/LocalizedText'
import { useAnnouncement } from '@/hooks/useAnnouncement'
import { useMessages } from '@/i18n/useMessages'

import { coloringMessages } from '../messages'

function drawDigits(): number[] {
  return shuffleValues([1, 2, 3, 4, 5, 6, 7, 8, 9], Math.random).slice(0, 4)
}

export interface AdultGateSheetProps {
  isVisible: boolean
  onClose: () => void
  onPass: () => void
}

/** Asks for four spelled-out digits in reverse order. It stops a young child, and guards no secret. */
export function AdultGateSheet({ isVisible, onClose, onPass }: AdultGateSheetProps): ReactElement {
  const t = useMessages(coloringMessages)
  const [digits, setDigits] = useState(drawDigits)
  const [hasFailed, setHasFailed] = useState(false)
  const digitNames = t('digitNames').split(' ')
  const challenge = digits.map((digit) => digitNames[digit - 1]).join(' · ')
  useAnnouncement(hasFailed ? `${t('gateIncorrect')} ${challenge}` : undefined)

  function checkEntry(entry: string): void {
    const isCorrect = entry === [...digits].reverse().join('')
    setDigits(drawDigits())
    setHasFailed(!isCorrect)
    if (isCorrect) onPass()
  }

  return (
    <Sheet testID="adult-gate" isVisible={isVisible} title={t('gateTitle')} onClose={onClose}>
      <LocalizedText align="center" color={colors.text.muted}>
        {t('gateInstruction')}
      </LocalizedText>
      <LocalizedText
        testID="gate-challenge"
        variant="heading"
        align="center"
        color={colors.brand.text}
      >
        {challenge}
      </LocalizedText>
      {hasFailed && (
        <LocalizedText
          testID="gate-incorrect"
          variant="label"
          align="center"
          color={colors.warning.text}
        >
          {t('gateIncorrect')}
        </LocalizedText>
      )}
      <PinPad onComplete={checkEntry} />
    </Sheet>
  )
}
