import lockedWithKey from '@iconify-icons/fluent-emoji-flat/locked-with-key'
import { useRouter } from 'expo-router'
import { type ReactElement, useState } from 'react'
import { View } from 'react-native'

import { PinPad } from '@/components/composites/PinPad'
import { Button } from '@/components/foundation/Button'
import { Notice } from '@/components/foundation/Notice'
import { Screen } from '@/components/foundation/Screen'
import { Emoji } from '@/components/primitives/Emoji'
import { LocalizedText } from '@/components/primitives/LocalizedText'
import { useRuntime } from '@/hooks/useRuntime'
import { useMessages } from '@/i18n/useMessages'

import { LockoutCountdown } from './components/LockoutCountdown'
import { entryMessages } from './messages'
import { useLockoutCountdown } from './useLockoutCountdown'

/** Guards the parent's portal on a phone that has been handed to a child. */
export function UnlockScreen(): ReactElement {
  const t = useMessages(entryMessages)
  const router = useRouter()
  const { adultSession } = useRuntime()
  const [isWrong, setIsWrong] = useState(false)
  const [remainingSeconds, startCountdown] = useLockoutCountdown(adultSession.pinLockout)

  async function submitPin(pin: string): Promise<void> {
    const result = await adultSession.unlock(pin)
    setIsWrong(result.outcome === 'wrong_pin')
    if (result.outcome === 'locked') startCountdown(result.lockedUntil)
  }

  return (
    <Screen testID="unlock" title={t('pinTitle')}>
      <View className="grow items-center justify-center gap-2">
        <Emoji icon={lockedWithKey} size={72} />
        <LocalizedText variant="heading" align="center">
          {t('pinPrompt')}
        </LocalizedText>
      </View>
      {isWrong && <Notice tone="danger" message={t('pinWrong')} />}
      {remainingSeconds > 0 && <LockoutCountdown remainingSeconds={remainingSeconds} />}
      <PinPad isDisabled={remainingSeconds > 0} onComplete={(pin) => void submitPin(pin)} />
      <Button
        testID="forgot-pin"
        label={t('pinForgotten')}
        variant="text"
        onPress={() => router.push('/auth/sign-in?role=parent')}
      />
    </Screen>
  )
}
