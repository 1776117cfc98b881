import { useRouter } from 'expo-router'
import type { ReactElement } from 'react'

import { Button } from '@/components/foundation/Button'
import { useMessages } from '@/i18n/useMessages'

import { parentMessages } from '../messages'

/** Returns to the parent dashboard from a screen whose child or code is unavailable. */
export function DashboardButton(): ReactElement {
  const t = useMessages(parentMessages)
  const router = useRouter()
  return (
    <Button
      testID="open-dashboard"
      label={t('backToChildren')}
      onPress={() => router.dismissTo('/parent')}
    />
  )
}
