import { Redirect } from 'expo-router'
import type { ReactElement } from 'react'

import { useSessionStore } from '@/hooks/useRuntime'
import type { Sessions } from '@/stores/sessionStore'

function selectStartPath({ active, guardian }: Sessions): string {
  if (active.type === 'none') return '/welcome'
  if (active.type === 'child') return '/home'
  return guardian?.role === 'school_admin' ? '/school' : '/parent'
}

export function StartRedirect(): ReactElement {
  return <Redirect href={useSessionStore(selectStartPath)} />
}
