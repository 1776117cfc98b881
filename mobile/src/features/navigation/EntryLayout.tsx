import { Stack } from 'expo-router'
import type { ReactElement } from 'react'

import { STACK_OPTIONS } from '@/lib/stackOptions'

export function EntryLayout(): ReactElement {
  return <Stack screenOptions={STACK_OPTIONS} />
}
