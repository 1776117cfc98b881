import * as z from 'zod'

import { useChildValue } from './useChildValue'

const flagSchema = z.boolean()

/** Whether the active child has seen the first-run story on this device. */
export function useHasSeenIntroduction(): ReturnType<typeof useChildValue<boolean>> {
  return useChildValue('hasSeenIntroduction', flagSchema)
}
