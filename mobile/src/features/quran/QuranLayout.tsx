import { colors } from '@fanous/design-tokens'
import { Redirect, Stack } from 'expo-router'
import type { ReactElement } from 'react'

import { useChildProfile } from '@/hooks/useActiveChild'

/** Closes these routes, also to a link, for a child whose profile does not enable them. */
export function QuranLayout(): ReactElement {
  if (!useChildProfile().quranEnabled) return <Redirect href="/" />
  return (
    <Stack
      screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.background } }}
    />
  )
}
