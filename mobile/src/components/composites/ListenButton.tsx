import { colors } from '@fanous/design-tokens'
import type { Language } from '@fanous/domain'
import { type ReactElement, useState } from 'react'
import { Platform } from 'react-native'

import { Button } from '@/components/foundation/Button'
import { IconButton } from '@/components/foundation/IconButton'
import { Notice } from '@/components/foundation/Notice'
import { Sheet } from '@/components/foundation/Sheet'
import { SwitchRow } from '@/components/foundation/ToggleRow'
import { LocalizedText } from '@/components/primitives/LocalizedText'
import { useHasVoice } from '@/hooks/useNarration'
import { useRuntime, useSettingsStore } from '@/hooks/useRuntime'
import { LANGUAGE_NAMES } from '@/i18n/format'
import { commonMessages } from '@/i18n/messages'
import { useInterfaceLanguage, useMessages } from '@/i18n/useMessages'
import type { SpokenPart } from '@/services/narrator'

import { compositeMessages } from './messages'

/** Tells the adult how to install the device's voice for `language`. */
export function VoiceHelp({ language }: { language: Language }): ReactElement {
  const t = useMessages(compositeMessages)
  const { narrator } = useRuntime()
  return (
    <>
      <LocalizedText color={colors.text.muted}>
        {t('voiceMissing', { language: LANGUAGE_NAMES[language] })}
      </LocalizedText>
      <Notice
        icon="gear"
        message={t(Platform.OS === 'ios' ? 'voiceStepsIos' : 'voiceStepsAndroid')}
      />
      <Button
        label={t('checkAgain')}
        variant="outline"
        icon="rotate-right"
        onPress={() => void narrator.refreshVoices()}
      />
    </>
  )
}

export function SoundSwitchRow(): ReactElement {
  const t = useMessages(compositeMessages)
  const { narrator } = useRuntime()
  const { isMuted, updateSettings } = useSettingsStore((settings) => settings)
  const setSound = (hasSound: boolean): void => {
    narrator.stop()
    updateSettings({ isMuted: !hasSound })
  }
  return (
    <SwitchRow
      testID="sound-switch"
      leading={isMuted ? 'volume-xmark' : 'volume-high'}
      title={t('sound')}
      isChecked={!isMuted}
      onChange={setSound}
    />
  )
}

export interface ListenButtonProps {
  parts: SpokenPart[]
  variant?: 'brand' | 'outline'
  size?: number
  testID?: string
}

/** Speaks `parts`, turning the sound on if it is muted. Without a voice, it explains how to get one. */
export function ListenButton({
  parts,
  variant = 'brand',
  size,
  testID = 'listen',
}: ListenButtonProps): ReactElement {
  const t = useMessages(compositeMessages)
  const tCommon = useMessages(commonMessages)
  const { narrator } = useRuntime()
  const { isMuted, updateSettings } = useSettingsStore((settings) => settings)
  const interfaceLanguage = useInterfaceLanguage()
  const language = parts[0]?.language ?? interfaceLanguage
  const canSpeak = useHasVoice(language) || narrator.hasRecording(parts[0]?.recordingTargetId)
  const [isHelpOpen, setIsHelpOpen] = useState(false)

  function listen(): void {
    if (!canSpeak) return setIsHelpOpen(true)
    if (isMuted) updateSettings({ isMuted: false })
    void narrator.speak(parts)
  }

  const isAudible = canSpeak && !isMuted
  return (
    <>
      <IconButton
        testID={testID}
        isRound
        size={size}
        icon={isAudible ? 'volume-high' : 'volume-xmark'}
        variant={isAudible ? variant : 'outline'}
        accessibilityLabel={tCommon('listen')}
        onPress={listen}
      />
      {!canSpeak && (
        <Sheet
          isVisible={isHelpOpen}
          title={t('voiceHelpTitle')}
          onClose={() => setIsHelpOpen(false)}
        >
          <VoiceHelp language={language} />
        </Sheet>
      )}
    </>
  )
}
