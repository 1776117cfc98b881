import type { Schemas } from '@fanous/api-client'
import { createContext, useContext } from 'react'

export const GuardianContext = createContext<Schemas['Guardian'] | null>(null)

/** Returns the signed-in adult, on any route of the adult's area. */
export function useGuardian(): Schemas['Guardian'] {
  const guardian = useContext(GuardianContext)
  if (!guardian)
    throw new Error('GuardianContext is missing: the route is outside the (adult) group')
  return guardian
}
