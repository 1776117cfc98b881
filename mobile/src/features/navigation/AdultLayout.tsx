import { Stack } from 'expo-router'
import type { ReactElement } from 'react'

import { GuardianContext } from '@/hooks/useGuardian'
import { useSessionStore } from '@/hooks/useRuntime'
import { STACK_OPTIONS } from '@/lib/stackOptions'

export function AdultLayout(): ReactElement | null {
  const guardian = useSessionStore((sessions) =>
    sessions.active.type === 'adult' ? sessions.guardian : null,
  )
  if (!guardian) return null
  return (
    <GuardianContext value={guardian}>
      <Stack screenOptions={STACK_OPTIONS} />
    </GuardianContext>
  )
}
