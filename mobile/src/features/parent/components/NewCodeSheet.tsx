import type { Schemas } from '@fanous/api-client'
import { useRouter } from 'expo-router'
import type { ReactElement } from 'react'

import { ConfirmSheet } from '@/components/foundation/ConfirmSheet'
import { useErrorMessage } from '@/hooks/useErrorMessage'
import { useMessages } from '@/i18n/useMessages'

import { parentMessages } from '../messages'
import { useRegenerateCode } from '../queries'

export interface NewCodeSheetProps {
  child: Schemas['Child']
  isVisible: boolean
  onClose: () => void
}

/** Warns that the current code stops working, then issues and shows a new one. */
export function NewCodeSheet({ child, isVisible, onClose }: NewCodeSheetProps): ReactElement {
  const t = useMessages(parentMessages)
  const router = useRouter()
  const regeneration = useRegenerateCode(child.id)
  const showCode = (): void => {
    onClose()
    router.push(`/parent/children/${child.id}/code`)
  }
  return (
    <ConfirmSheet
      isVisible={isVisible}
      title={t('newCodeTitle')}
      message={t('newCodeWarning', { name: child.displayName })}
      confirmLabel={t('issueCode')}
      isLoading={regeneration.isPending}
      errorMessage={useErrorMessage(regeneration.error)}
      onConfirm={() => regeneration.mutate(undefined, { onSuccess: showCode })}
      onClose={onClose}
    />
  )
}
