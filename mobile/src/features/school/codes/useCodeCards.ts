import type { Schemas } from '@fanous/api-client'

import { usePendingCodes } from '@/hooks/usePendingCodes'

import { sortByName } from '../lists'

/** Returns the codes of `students` that this device still holds, in alphabetical order. */
export function useCodeCards(students: Schemas['Child'][]): Schemas['IssuedCode'][] {
  const { findCode } = usePendingCodes()
  return sortByName(students).flatMap((student) => {
    const code = findCode(student)
    return code ? [{ childId: student.id, displayName: student.displayName, code }] : []
  })
}
