import { colors } from '@fanous/design-tokens'
import { type ReactElement, useState } from 'react'

import { PinPad } from '@/components/composites/PinPad'
import { Button } from '@/components/foundation/Button'
import { Notice } from '@/components/foundation/Notice'
import { Sheet } from '@/components/foundation/Sheet'
import { LocalizedText } from '@/components/primitives/LocalizedText'
import { useRuntime, useSessionStore } from '@/hooks/useRuntime'
import { useMessages } from '@/i18n/useMessages'

import { parentMessages } from '../messages'
import { useHandOver } from '../queries'

/** Gives the phone to a child. The first time, the parent chooses the PIN that guards the portal. */
export function HandOverButton({ childId }: { childId: string }): ReactElement {
  const t = useMessages(parentMessages)
  const { adultSession } = useRuntime()
  const hasPin = useSessionStore((state) => state.hasAdultPin)
  const handOver = useHandOver(childId)
  const [isSheetVisible, setIsSheetVisible] = useState(false)
  const [firstPin, setFirstPin] = useState<string | null>(null)
  const [hasMismatch, setHasMismatch] = useState(false)

  function openSheet(): void {
    setFirstPin(null)
    setHasMismatch(false)
    setIsSheetVisible(true)
  }

  async function enterPin(pin: string): Promise<void> {
    if (pin === firstPin) {
      await adultSession.setPin(pin)
      setIsSheetVisible(false)
      return
    }
    setHasMismatch(firstPin !== null)
    setFirstPin(firstPin === null ? pin : null)
  }

  return (
    <>
      <Button
        testID={`hand-over-${childId}`}
        variant="outline"
        size="small"
        icon="mobile-screen"
        className="flex-1"
        label={t('handOver')}
        isLoading={handOver.isPending}
        onPress={() => (hasPin ? handOver.mutate() : openSheet())}
      />
      <Sheet
        isVisible={isSheetVisible}
        title={t(firstPin === null ? 'choosePinTitle' : 'repeatPinTitle')}
        onClose={() => setIsSheetVisible(false)}
        onHidden={() => hasPin && handOver.mutate()}
      >
        <LocalizedText color={colors.text.muted} className="px-1">
          {t('pinHelp')}
        </LocalizedText>
        {hasMismatch && <Notice tone="danger" message={t('pinMismatch')} />}
        <PinPad onComplete={(pin) => void enterPin(pin)} />
      </Sheet>
    </>
  )
}
