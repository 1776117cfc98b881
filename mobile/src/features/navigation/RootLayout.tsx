import { Stack } from 'expo-router'
import type { ReactElement } from 'react'

import { useSessionStore } from '@/hooks/useRuntime'
import { STACK_OPTIONS } from '@/lib/stackOptions'
import { RootProviders } from '@/providers/RootProviders'

/** When a guard closes, its routes leave the stack and `index` redirects to the right area. */
function RootStack(): ReactElement {
  const activeType = useSessionStore(({ active }) => active.type)
  return (
    <Stack screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="index" />
      <Stack.Protected guard={activeType === 'none'}>
        <Stack.Screen name="(entry)" options={{ animation: 'fade' }} />
      </Stack.Protected>
      <Stack.Protected guard={activeType === 'child'}>
        <Stack.Screen name="(child)" options={{ animation: 'fade' }} />
      </Stack.Protected>
      <Stack.Protected guard={activeType === 'adult'}>
        <Stack.Screen name="(adult)" options={{ animation: 'fade' }} />
      </Stack.Protected>
    </Stack>
  )
}

export function RootLayout(): ReactElement {
  return (
    <RootProviders>
      <RootStack />
    </RootProviders>
  )
}
