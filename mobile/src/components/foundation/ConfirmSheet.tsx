import { colors } from '@fanous/design-tokens'
import type { ReactElement, ReactNode } from 'react'

import { LocalizedText } from '@/components/primitives/LocalizedText'
import { commonMessages } from '@/i18n/messages'
import { useMessages } from '@/i18n/useMessages'

import { Button } from './Button'
import { Notice } from './Notice'
import { Sheet, type SheetProps } from './Sheet'

export interface ConfirmSheetProps extends Omit<SheetProps, 'footer' | 'children'> {
  /** Says what the action will do. */
  message: string
  confirmLabel: string
  onConfirm: () => void
  isDestructive?: boolean
  isLoading?: boolean
  /** A toast would be hidden behind the sheet, so a failure is shown above its buttons. */
  errorMessage?: string
  children?: ReactNode
}

export function ConfirmSheet({
  message,
  confirmLabel,
  onConfirm,
  isDestructive = false,
  isLoading,
  errorMessage,
  children,
  ...sheetProps
}: ConfirmSheetProps): ReactElement {
  const t = useMessages(commonMessages)
  return (
    <Sheet
      {...sheetProps}
      footer={
        <>
          {errorMessage && <Notice tone="danger" message={errorMessage} />}
          <Button
            testID="confirm"
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'brand'}
            isLoading={isLoading}
            onPress={onConfirm}
          />
          <Button label={t('cancel')} variant="text" onPress={sheetProps.onClose} />
        </>
      }
    >
      <LocalizedText color={colors.text.muted} className="px-1">
        {message}
      </LocalizedText>
      {children}
    </Sheet>
  )
}
