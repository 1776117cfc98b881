import type { Schemas } from '@fanous/api-client'
import { useRouter } from 'expo-router'
import type { ReactElement } from 'react'

import { ConfirmSheet } from '@/components/foundation/ConfirmSheet'
import { useErrorMessage } from '@/hooks/useErrorMessage'
import { useShowToast } from '@/hooks/useRuntime'
import { useMessages } from '@/i18n/useMessages'

import { parentMessages } from '../messages'
import { useDeleteChild } from '../queries'

export interface DeleteChildSheetProps {
  child: Schemas['Child']
  isVisible: boolean
  onClose: () => void
}

export function DeleteChildSheet({
  child,
  isVisible,
  onClose,
}: DeleteChildSheetProps): ReactElement {
  const t = useMessages(parentMessages)
  const router = useRouter()
  const showToast = useShowToast()
  const name = child.displayName
  const deletion = useDeleteChild(child.id, () => {
    router.dismissTo('/parent')
    showToast({ message: t('childDeleted', { name }), tone: 'success' })
  })
  return (
    <ConfirmSheet
      isVisible={isVisible}
      isDestructive
      title={t('deleteChildTitle', { name })}
      message={t('deleteChildWarning')}
      confirmLabel={t('deleteChild')}
      isLoading={deletion.isPending}
      errorMessage={useErrorMessage(deletion.error)}
      onConfirm={() => deletion.mutate()}
      onClose={onClose}
    />
  )
}
