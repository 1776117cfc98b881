import type { Schemas } from '@fanous/api-client'
import { useLocalSearchParams } from 'expo-router'

/** The role chosen on Welcome and any address typed on the previous screen. */
export function useAuthParameters(): { role: Schemas['Role']; email: string } {
  const { role, email = '' } = useLocalSearchParams<{ role?: string; email?: string }>()
  return { role: role === 'school_admin' ? role : 'parent', email }
}
