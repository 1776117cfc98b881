import { hasErrorCode } from '@fanous/api-client'
import { colors } from '@fanous/design-tokens'
import { ACCESS_CODE_ALPHABET, ACCESS_CODE_LENGTH } from '@fanous/domain'
import { type ReactElement, useState } from 'react'
import { View } from 'react-native'

import { Guide } from '@/components/composites/guide/Guide'
import { SpeechBubble } from '@/components/composites/guide/SpeechBubble'
import {
  BACKSPACE,
  createBackspaceKey,
  Keypad,
  type KeypadKey,
} from '@/components/composites/Keypad'
import { getButtonColors } from '@/components/foundation/Button'
import { COMPACT_FONT_SCALE } from '@/components/foundation/fontScale'
import { Screen } from '@/components/foundation/Screen'
import { LocalizedText } from '@/components/primitives/LocalizedText'
import { useAnnouncement } from '@/hooks/useAnnouncement'
import { useRuntime, useShowToast } from '@/hooks/useRuntime'
import { useWindowLayout } from '@/hooks/useWindowLayout'
import { commonMessages } from '@/i18n/messages'
import { getErrorMessage } from '@/i18n/systemMessages'
import { useMessages } from '@/i18n/useMessages'
import { isolateForeignText } from '@/lib/textDirection'

import { CodeCells } from './components/CodeCells'
import { LockoutCountdown } from './components/LockoutCountdown'
import { entryMessages } from './messages'
import { useLockoutCountdown } from './useLockoutCountdown'

const COLUMN_COUNT = 6
const SUBMIT = 'submit'
const DIGIT_SURFACE = { fill: colors.accent.tint, edge: colors.accent.fill }
const CHARACTER_KEYS = [...ACCESS_CODE_ALPHABET].map((value) => ({
  value,
  surface: /\d/.test(value) ? DIGIT_SURFACE : undefined,
}))

type Status = 'typing' | 'checking' | 'invalid' | 'offline'

const STATUS_MESSAGES = {
  typing: 'codePrompt',
  checking: 'codePrompt',
  invalid: 'codeInvalid',
  offline: 'codeOffline',
} as const

export function CodeEntryScreen(): ReactElement {
  const t = useMessages(entryMessages)
  const tCommon = useMessages(commonMessages)
  const { childSessions } = useRuntime()
  const showToast = useShowToast()
  const { isShort, isTall } = useWindowLayout()
  const fullGuideSize = isTall ? 240 : 140
  const [code, setCode] = useState('')
  const [status, setStatus] = useState<Status>('typing')
  const [remainingSeconds, startCountdown] = useLockoutCountdown(childSessions.codeLockout)
  const isLocked = remainingSeconds > 0
  const message = t(isLocked ? 'codeLocked' : STATUS_MESSAGES[status])
  useAnnouncement(message)

  async function submitCode(): Promise<void> {
    setStatus('checking')
    const result = await childSessions.signInWithCode(code)
    if (result.outcome === 'invalid_code') return setStatus('invalid')
    if (result.outcome === 'unreachable' && hasErrorCode(result.error, 'network'))
      return setStatus('offline')
    setStatus('typing')
    if (result.outcome === 'unreachable') {
      showToast({
        message: getErrorMessage(result.error),
        tone: 'warning',
        onRetry: () => void submitCode(),
      })
    } else if (result.outcome === 'locked') {
      setCode('')
      startCountdown(result.lockedUntil)
    }
  }

  function pressKey(value: string): void {
    if (value === SUBMIT) return void submitCode()
    // A refused code stays in view, to be corrected with the erase key or typed over.
    const typedCode = status === 'invalid' ? '' : code
    setCode(
      value === BACKSPACE ? code.slice(0, -1) : (typedCode + value).slice(0, ACCESS_CODE_LENGTH),
    )
    setStatus('typing')
  }

  const isIncomplete = code.length < ACCESS_CODE_LENGTH
  const keys: KeypadKey[] = [
    ...CHARACTER_KEYS,
    { ...createBackspaceKey(tCommon('erase')), span: 2 },
    {
      value: SUBMIT,
      testID: 'submit-code',
      text: status === 'checking' ? isolateForeignText(tCommon('loading'), 'ltr') : t('enter'),
      span: 3,
      isDisabled: isIncomplete,
      ...getButtonColors('brand', isIncomplete),
    },
  ]
  const rows = Array.from({ length: COLUMN_COUNT }, (_, row) =>
    keys.slice(row * COLUMN_COUNT, (row + 1) * COLUMN_COUNT),
  )

  return (
    <Screen testID="code-entry" title={t('codeTitle')}>
      <View className="grow flex-row items-center">
        <Guide
          guideId={isLocked ? 'zahra' : 'nour'}
          pose={status === 'typing' ? 'idle' : 'think'}
          size={isShort ? 92 : fullGuideSize}
        />
        <SpeechBubble>
          <LocalizedText
            testID="code-message"
            variant={isShort ? 'body' : 'bodyLarge'}
            weight={700}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          >
            {message}
          </LocalizedText>
        </SpeechBubble>
      </View>
      {isLocked ? (
        <LockoutCountdown remainingSeconds={remainingSeconds} />
      ) : (
        <CodeCells code={code} isInvalid={status === 'invalid'} />
      )}
      <View className="pt-2">
        <Keypad
          testID="code-key"
          rows={rows}
          keyHeight={isShort ? 52 : 70}
          isDisabled={isLocked || status === 'checking'}
          onPress={pressKey}
        />
      </View>
    </Screen>
  )
}
