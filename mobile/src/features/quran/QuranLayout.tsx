import { Redirect, Stack } from 'expo-router'
import type { ReactElement } from 'react'

import { useChildProfile } from '@/hooks/useActiveChild'
import { STACK_OPTIONS } from '@/lib/stackOptions'

/** Closes these routes, also to a link, for a child whose profile does not enable them. */
export function QuranLayout(): ReactElement {
  if (!useChildProfile().quranEnabled) return <Redirect href="/" />
  return <Stack screenOptions={STACK_OPTIONS} />
}
