import { type ExerciseFile, findSkillActivity, listGameSkills } from '@fanous/domain'
import { useState } from 'react'

import { useCatalog, useChildProfile, useChildProgress } from '@/hooks/useActiveChild'
import { useActivityFiles, useIsDownloaded } from '@/hooks/useActivityFile'
import type { AsyncValue } from '@/hooks/useAsyncValue'
import { useIsServerReachable } from '@/hooks/useNextActivity'
import { useCatalogStore } from '@/hooks/useRuntime'

/** Reads the item pools of the skills that the child has reached. Offline, the stored ones are enough. */
export function useGameFiles(): AsyncValue<ExerciseFile[]> {
  const catalog = useCatalog()
  const progress = useChildProgress()
  const { grade, contentLanguage } = useChildProfile()
  const isDownloaded = useIsDownloaded()
  const isInterrupted = useCatalogStore(({ download }) => download.status === 'interrupted')
  const canDownload = useIsServerReachable() && !isInterrupted
  // Chosen once, so that a sync or a lost connection cannot reload a game in progress.
  const [activityIds] = useState(() => {
    const activities = listGameSkills(catalog.skills, progress, grade).flatMap(
      (skill) => findSkillActivity(catalog, skill, contentLanguage)?.activity ?? [],
    )
    const storedActivities = activities.filter(isDownloaded)
    return (canDownload || storedActivities.length === 0 ? activities : storedActivities).map(
      ({ id }) => id,
    )
  })
  return useActivityFiles<ExerciseFile>(activityIds)
}
