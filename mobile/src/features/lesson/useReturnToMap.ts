import type { Skill } from '@fanous/domain'
import { useRouter } from 'expo-router'

import { useChildProfile } from '@/hooks/useActiveChild'

/** Returns a function that leaves the lesson for the map that holds `skill`. */
export function useReturnToMap(skill: Skill): () => void {
  const router = useRouter()
  const { grade } = useChildProfile()
  return () =>
    router.dismissTo({
      pathname: '/path',
      params: { subjectId: skill.subjectId, grade: Math.min(skill.grade, grade) },
    })
}
