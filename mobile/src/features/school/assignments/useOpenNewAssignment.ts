import { useRouter } from 'expo-router'

import { useClassId } from '../queries'

/** `group=support` starts with the students who need support in `skillId` selected. */
export type NewAssignmentParameters = { skillId?: string; group?: 'support' }

export function useOpenNewAssignment(): (parameters?: NewAssignmentParameters) => void {
  const router = useRouter()
  const classId = useClassId()
  return (parameters) =>
    router.push({
      pathname: '/school/classes/[classId]/assign',
      params: { classId, ...parameters },
    })
}
