import type { Schemas } from '@fanous/api-client'
import type { ExerciseFile } from '@fanous/domain'
import { type ReactElement, useState } from 'react'

import { SoundSwitchRow } from '@/components/composites/ListenButton'
import { ListGroup, ListRow } from '@/components/foundation/ListRow'
import { Sheet } from '@/components/foundation/Sheet'
import { useChildProfile } from '@/hooks/useActiveChild'
import { useRuntime, useShowToast } from '@/hooks/useRuntime'
import { useMessages } from '@/i18n/useMessages'

import { lessonMessages } from '../messages'
import { IntroductionCards } from './IntroductionCards'

type ReportReason = Schemas['ItemReport']['reason']

const REASON_ICONS: Record<ReportReason, string> = {
  wrong_answer: 'circle-xmark',
  unclear: 'circle-question',
  picture_or_sound: 'image',
}

export interface LessonMenuProps {
  isVisible: boolean
  itemId: string
  /** Absent in a skip test, which offers no help. */
  file?: ExerciseFile
  onClose: () => void
}

export function LessonMenu({ isVisible, itemId, file, onClose }: LessonMenuProps): ReactElement {
  const t = useMessages(lessonMessages)
  const { childDataStore, childSync } = useRuntime()
  const showToast = useShowToast()
  const childId = useChildProfile().id
  const [page, setPage] = useState<'options' | 'reviewExplanation' | 'report'>('options')

  async function reportItem(reason: ReportReason): Promise<void> {
    onClose()
    showToast({ message: t('reportSaved'), tone: 'success' })
    const { children, savePendingReports } = childDataStore.getState()
    await savePendingReports(childId, [
      ...(children[childId]?.pendingReports ?? []),
      { itemId, reason },
    ])
    await childSync.syncChild(childId)
  }

  return (
    <Sheet
      isVisible={isVisible}
      title={t(page)}
      onClose={onClose}
      onHidden={() => setPage('options')}
    >
      {page === 'options' && (
        <ListGroup>
          {file && (
            <ListRow
              testID="review-explanation"
              leading="book-open"
              title={t('reviewExplanation')}
              onPress={() => setPage('reviewExplanation')}
            />
          )}
          <SoundSwitchRow />
          <ListRow
            testID="report-item"
            leading="flag"
            tone="warning"
            title={t('report')}
            onPress={() => setPage('report')}
          />
        </ListGroup>
      )}
      {page === 'reviewExplanation' && file && <IntroductionCards file={file} />}
      {page === 'report' && (
        <ListGroup>
          {(Object.keys(REASON_ICONS) as ReportReason[]).map((reason) => (
            <ListRow
              key={reason}
              testID={`report-${reason}`}
              leading={REASON_ICONS[reason]}
              tone="warning"
              title={t(reason)}
              onPress={() => void reportItem(reason)}
            />
          ))}
        </ListGroup>
      )}
    </Sheet>
  )
}
