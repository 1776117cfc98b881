import { type Language, LANGUAGES } from '@fanous/domain'
import { type ReactElement, useState } from 'react'
import { useStore } from 'zustand'

import { SoundSwitchRow, VoiceHelp } from '@/components/composites/ListenButton'
import { ListGroup, ListRow } from '@/components/foundation/ListRow'
import { Sheet } from '@/components/foundation/Sheet'
import { Icon } from '@/components/primitives/Icon'
import { useActiveChild } from '@/hooks/useActiveChild'
import { useCatalogStore, useRuntime } from '@/hooks/useRuntime'
import { LANGUAGE_NAMES } from '@/i18n/format'
import { useMessages } from '@/i18n/useMessages'

import { profileMessages } from '../messages'

/** Sound, missing voices, downloads and the upload queue. */
export function DeviceStatusRows(): ReactElement {
  const t = useMessages(profileMessages)
  const { narrator, synchronize } = useRuntime()
  const voices = useStore(narrator.store, (state) => state.voices)
  const { status, doneCount, totalCount } = useCatalogStore(({ download }) => download)
  const pendingCount = useActiveChild(({ queue }) => queue.length)
  const [helpLanguage, setHelpLanguage] = useState<Language>('ar')
  const [isHelpOpen, setIsHelpOpen] = useState(false)
  const retryProps = {
    trailing: <Icon name="rotate-right" size={14} />,
    onPress: () => void synchronize(),
  }
  const getVoiceTitle = (language: Language): string =>
    t('voiceMissing', { language: LANGUAGE_NAMES[language] })

  function openHelp(language: Language): void {
    setHelpLanguage(language)
    setIsHelpOpen(true)
  }

  return (
    <>
      <ListGroup>
        <SoundSwitchRow />
        {LANGUAGES.filter((language) => !voices[language]).map((language) => (
          <ListRow
            key={language}
            testID={`missing-voice-${language}`}
            leading="comment-slash"
            tone="warning"
            title={getVoiceTitle(language)}
            onPress={() => openHelp(language)}
          />
        ))}
        <ListRow
          testID={`download-${status}`}
          leading="cloud-arrow-down"
          tone={status === 'complete' ? 'success' : 'accent'}
          title={t('offlineTitle')}
          description={t(status, { done: doneCount, total: totalCount })}
          {...(status !== 'complete' && retryProps)}
        />
        <ListRow
          testID="upload-status"
          leading="cloud-arrow-up"
          tone={pendingCount === 0 ? 'success' : 'accent'}
          title={t('syncTitle')}
          description={pendingCount === 0 ? t('synced') : t('pending', { count: pendingCount })}
          {...(pendingCount > 0 && retryProps)}
        />
      </ListGroup>
      <Sheet
        isVisible={isHelpOpen && !voices[helpLanguage]}
        title={getVoiceTitle(helpLanguage)}
        onClose={() => setIsHelpOpen(false)}
      >
        <VoiceHelp language={helpLanguage} />
      </Sheet>
    </>
  )
}
