import type { Language } from '@fanous/domain'
import headphone from '@iconify-icons/fluent-emoji-flat/headphone'
import worldMap from '@iconify-icons/fluent-emoji-flat/world-map'
import type { ReactElement } from 'react'

import { SoundSwitchRow, VoiceHelp } from '@/components/composites/ListenButton'
import { Button } from '@/components/foundation/Button'
import { ListGroup } from '@/components/foundation/ListRow'
import { Screen, useGoBack } from '@/components/foundation/Screen'
import { StatusPanel } from '@/components/foundation/StatusPanel'
import { useHasVoice } from '@/hooks/useNarration'
import { commonMessages } from '@/i18n/messages'
import { useMessages } from '@/i18n/useMessages'

import { lessonMessages } from '../messages'

/** Shown instead of a lesson when too few of its items can be answered without sound. */
export function SoundRequired({
  title,
  language,
}: {
  title: string
  language: Language
}): ReactElement {
  const t = useMessages(lessonMessages)
  const hasVoice = useHasVoice(language)
  return (
    <Screen testID="sound-required" title={title}>
      <StatusPanel
        illustration={headphone}
        title={t('soundNeededTitle')}
        message={t('soundNeededBody')}
      />
      {hasVoice ? (
        <ListGroup>
          <SoundSwitchRow />
        </ListGroup>
      ) : (
        <VoiceHelp language={language} />
      )}
    </Screen>
  )
}

/** Shown for a link to a skill that the catalog no longer has. */
export function LessonUnavailable(): ReactElement {
  const t = useMessages(lessonMessages)
  const tCommon = useMessages(commonMessages)
  const goBack = useGoBack()
  return (
    <Screen testID="lesson-unavailable" title="Fanous">
      <StatusPanel
        illustration={worldMap}
        title={t('unavailableTitle')}
        message={t('unavailableBody')}
      >
        <Button label={tCommon('back')} onPress={goBack} />
      </StatusPanel>
    </Screen>
  )
}
