import {
  findSkillActivity,
  findSkillProgress,
  getSkillStatus,
  type Skill,
  type SkillStatus,
  UNLOCK_THRESHOLD,
} from '@fanous/domain'
import { useShallow } from 'zustand/react/shallow'

import {
  useActiveChild,
  useCatalog,
  useChildProfile,
  useChildProgress,
} from '@/hooks/useActiveChild'
import { useIsDownloaded } from '@/hooks/useActivityFile'
import {
  useIsServerReachable,
  useNextActivity,
  useOutstandingAssignments,
} from '@/hooks/useNextActivity'

export interface MapNode {
  skill: Skill
  status: SkillStatus
  mastery: number
  isAssigned: boolean
  needsConnection: boolean
}

/** Returns a node for each skill, and the index of the one to play next (-1 when all are mastered). */
export function useMapNodes(skills: Skill[]): { nodes: MapNode[]; currentIndex: number } {
  const catalog = useCatalog()
  const { contentLanguage } = useChildProfile()
  const progress = useChildProgress()
  const unfinishedIds = useActiveChild(
    useShallow(({ unfinishedLessons }) => unfinishedLessons.map(({ skillId }) => skillId)),
  )
  const nextActivity = useNextActivity()
  const isDownloaded = useIsDownloaded()
  const isOnline = useIsServerReachable()
  const assignedIds = useOutstandingAssignments().map(({ skillId }) => skillId)
  // An assigned, remedial or started skill opens even when its prerequisites are not met.
  const openedIds = [...assignedIds, nextActivity?.skill.id, ...unfinishedIds]

  const nodes = skills.map((skill): MapNode => {
    const status = getSkillStatus(progress, skill)
    const activity = findSkillActivity(catalog, skill, contentLanguage)?.activity
    return {
      skill,
      status: status === 'locked' && openedIds.includes(skill.id) ? 'available' : status,
      mastery: findSkillProgress(progress, skill.id)?.mastery ?? 0,
      isAssigned: assignedIds.includes(skill.id),
      needsConnection: !isOnline && !(activity && isDownloaded(activity)),
    }
  })
  const openNodes = nodes.filter(({ status }) => status === 'available' || status === 'in_progress')
  const currentNode =
    openNodes.find(({ skill }) => skill.id === nextActivity?.skill.id) ??
    openNodes.find(({ mastery }) => mastery < UNLOCK_THRESHOLD) ??
    openNodes[0]
  return { nodes, currentIndex: currentNode ? nodes.indexOf(currentNode) : -1 }
}
