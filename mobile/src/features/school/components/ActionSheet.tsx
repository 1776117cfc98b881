import type { UseMutationResult } from '@tanstack/react-query'
import type { ReactElement } from 'react'

import { ConfirmSheet, type ConfirmSheetProps } from '@/components/foundation/ConfirmSheet'
import { useErrorMessage } from '@/hooks/useErrorMessage'

export interface ActionSheetProps extends Omit<ConfirmSheetProps, 'confirmLabel' | 'onConfirm'> {
  mutation: UseMutationResult<unknown, Error, void>
  /** Defaults to `title`. */
  confirmLabel?: string
  /** Replaces the call of the mutation, to validate first. */
  onConfirm?: () => void
  /** Runs once the sheet has left after a success, so that it can navigate. */
  onDone?: () => void
}

/** Confirms a change, runs its mutation, shows a failure inside the sheet and closes on success. */
export function ActionSheet({
  mutation,
  isVisible,
  onClose,
  onDone,
  ...sheetProps
}: ActionSheetProps): ReactElement {
  const requestError = useErrorMessage(mutation.error)
  return (
    <ConfirmSheet
      {...sheetProps}
      isVisible={isVisible && !mutation.isSuccess}
      confirmLabel={sheetProps.confirmLabel ?? sheetProps.title}
      onConfirm={sheetProps.onConfirm ?? (() => mutation.mutate())}
      errorMessage={sheetProps.errorMessage ?? requestError}
      isLoading={mutation.isPending}
      onClose={() => !mutation.isPending && onClose()}
      onHidden={() => {
        if (mutation.isSuccess) onDone?.()
        onClose()
        mutation.reset()
      }}
    />
  )
}
