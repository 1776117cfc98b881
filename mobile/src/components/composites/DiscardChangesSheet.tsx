import { useNavigation } from 'expo-router'
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation'
import { type ReactElement, useState } from 'react'

import { ConfirmSheet } from '@/components/foundation/ConfirmSheet'
import { defineMessages } from '@/i18n/defineMessages'
import { useMessages } from '@/i18n/useMessages'

const discardMessages = defineMessages('discardChanges', {
  title: { ar: 'الخروج دون حفظ؟', fr: 'Quitter sans enregistrer ?', en: 'Leave without saving?' },
  warning: {
    ar: 'ستضيع التعديلات التي لم تُحفظ.',
    fr: 'Vos modifications seront perdues.',
    en: 'Your changes will be lost.',
  },
  leave: { ar: 'خروج دون حفظ', fr: 'Quitter', en: 'Leave' },
})

/** Asks before the back button or gesture closes a screen that has unsaved changes. */
export function DiscardChangesSheet({ hasChanges }: { hasChanges: boolean }): ReactElement {
  const t = useMessages(discardMessages)
  const navigation = useNavigation()
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null)
  usePreventRemove(hasChanges, ({ data: { action } }) => {
    if (action.type === 'GO_BACK' || action.type === 'POP') setBlockedAction(action)
    else navigation.dispatch(action)
  })
  return (
    <ConfirmSheet
      isVisible={blockedAction !== null}
      isDestructive
      title={t('title')}
      message={t('warning')}
      confirmLabel={t('leave')}
      onConfirm={() => blockedAction && navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(null)}
    />
  )
}
