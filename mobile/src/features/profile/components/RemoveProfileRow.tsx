import { type ReactElement, useRef, useState } from 'react'

import { ConfirmSheet } from '@/components/foundation/ConfirmSheet'
import { ListGroup, ListRow } from '@/components/foundation/ListRow'
import { useChildProfile } from '@/hooks/useActiveChild'
import { useRuntime } from '@/hooks/useRuntime'
import { useMessages } from '@/i18n/useMessages'

import { profileMessages } from '../messages'

/** Removal is refused while the queue holds work that the server does not have. */
export function RemoveProfileRow(): ReactElement {
  const t = useMessages(profileMessages)
  const { childSessions, childSync, childDataStore } = useRuntime()
  const childId = useChildProfile().id
  const [status, setStatus] = useState<'closed' | 'asking' | 'uploading' | 'blocked'>('closed')
  const isConfirmed = useRef(false)

  async function confirmRemoval(): Promise<void> {
    const countQueued = (): number => childDataStore.getState().children[childId]?.queue.length ?? 0
    setStatus('uploading')
    if (countQueued() > 0) await childSync.syncChild(childId)
    isConfirmed.current = countQueued() === 0
    setStatus(isConfirmed.current ? 'closed' : 'blocked')
  }

  return (
    <>
      <ListGroup>
        <ListRow
          testID="remove-profile"
          leading="user-minus"
          tone="danger"
          title={t('remove')}
          onPress={() => setStatus('asking')}
        />
      </ListGroup>
      <ConfirmSheet
        isVisible={status !== 'closed'}
        title={t('remove')}
        message={t('removeBody')}
        confirmLabel={t('removeConfirm')}
        isDestructive
        isLoading={status === 'uploading'}
        errorMessage={status === 'blocked' ? t('removeBlocked') : undefined}
        onConfirm={() => void confirmRemoval()}
        onClose={() => setStatus('closed')}
        onHidden={() => isConfirmed.current && void childSessions.erase(childId)}
      />
    </>
  )
}
