import { ApiError, hasErrorCode } from '@fanous/api-client'
import {
  type ActivitySummary,
  type CatalogIndex,
  type ExerciseFile,
  findSkillActivity,
} from '@fanous/domain'

import type { DownloadState } from '@/stores/catalogStore'
import type { ChildData } from '@/stores/childDataStore'
import { selectActiveChildId } from '@/stores/sessionStore'

import type { CatalogFiles } from './catalogFiles'
import type { RuntimeCore } from './runtimeCore'

const PARALLEL_DOWNLOAD_COUNT = 3

/** Returns what a child needs offline, most urgent first: assignments, the grade, then remedial skills. */
function listOfflineActivities(
  catalog: CatalogIndex,
  { profile, assignments, progress }: Pick<ChildData, 'profile' | 'assignments' | 'progress'>,
): ActivitySummary[] {
  const { grade, contentLanguage, quranEnabled } = profile
  const skillsById = new Map(catalog.skills.map((skill) => [skill.id, skill]))
  const ownSkillIds = [
    ...assignments.map(({ skillId }) => skillId),
    ...catalog.skills
      .filter((skill) => skill.grade === grade)
      .sort((a, b) => a.order - b.order)
      .map(({ id }) => id),
    ...progress.skills.map(({ skillId }) => skillId),
  ]
  const remedialSkillIds = ownSkillIds.flatMap((id) => skillsById.get(id)?.remedialSkillId ?? [])
  const exercises = [...new Set([...ownSkillIds, ...remedialSkillIds])].flatMap((id) => {
    const skill = skillsById.get(id)
    return (skill && findSkillActivity(catalog, skill, contentLanguage)?.activity) ?? []
  })
  const otherActivities = catalog.activities.filter(
    ({ type, minGrade, maxGrade }) =>
      type !== 'exercise' &&
      (type !== 'quran' || quranEnabled) &&
      minGrade <= grade &&
      grade <= maxGrade,
  )
  return [...exercises, ...otherActivities].filter(({ contentHash }) => contentHash !== undefined)
}

/** Returns a function that brings the active child's files up to date. Calls run one at a time. */
export function createBackgroundDownloads(
  core: RuntimeCore,
  catalogFiles: CatalogFiles,
): () => Promise<void> {
  const { catalogStore, childDataStore, sessionStore } = core
  /** For each version of an activity, the list of recordings that it is complete for. */
  const checkedRecordings = new Map<string, unknown>()
  let lastRun = Promise.resolve()

  const updateState = (changes: Partial<DownloadState>): void =>
    catalogStore.setState({ download: { ...catalogStore.getState().download, ...changes } })

  async function downloadActivities(activities: ActivitySummary[]): Promise<void> {
    const { downloadedHashes } = catalogStore.getState()
    const pending = activities.filter(({ id, contentHash }) => downloadedHashes[id] !== contentHash)
    updateState({ totalCount: activities.length, doneCount: activities.length - pending.length })
    if (pending.length === 0) return
    updateState({ status: 'downloading' })

    async function downloadPending(): Promise<void> {
      for (let activity = pending.shift(); activity; activity = pending.shift()) {
        await catalogFiles.downloadActivity(activity).catch((error: unknown) => {
          // An activity that the server has retired since the index was read blocks no other.
          if (!hasErrorCode(error, 'not_found')) throw error
        })
        updateState({ doneCount: catalogStore.getState().download.doneCount + 1 })
      }
    }
    const results = await Promise.allSettled(
      Array.from({ length: PARALLEL_DOWNLOAD_COUNT }, downloadPending),
    )
    const failure = results.find((result) => result.status === 'rejected')
    if (failure) throw failure.reason
  }

  async function downloadRecordings(activities: ActivitySummary[]): Promise<void> {
    const { recordings: { recordings = [] } = {}, downloadedHashes } = catalogStore.getState()
    if (recordings.length === 0) return
    for (const activity of activities.filter(({ id }) => id in downloadedHashes)) {
      // Home synchronizes every 30 seconds, and parsing every file each time would block the thread.
      const version = `${activity.id}.${downloadedHashes[activity.id]}`
      if (checkedRecordings.get(version) === recordings) continue
      const { items = [] } = await catalogFiles.readActivity<Partial<ExerciseFile>>(activity)
      const itemIds = new Set(items.map(({ id }) => id))
      const urls = recordings
        .filter(({ targetId }) => itemIds.has(targetId) || targetId.startsWith(`${activity.id}/`))
        .map(({ url }) => url)
      for (const url of urls) await catalogFiles.downloadMedia(url)
      checkedRecordings.set(version, recordings)
    }
  }

  async function runDownloads(): Promise<void> {
    const { index, refreshError } = catalogStore.getState()
    const child =
      childDataStore.getState().children[selectActiveChildId(sessionStore.getState()) ?? '']
    if (!index || !child) return
    try {
      const activities = listOfflineActivities(index, child)
      await downloadActivities(activities)
      await downloadRecordings(activities)
      // Without the stored index, the files cannot be opened after a restart offline.
      if (refreshError && !(refreshError instanceof ApiError)) throw refreshError
      updateState({ status: 'complete' })
    } catch (error) {
      updateState({ status: error instanceof ApiError ? 'interrupted' : 'storage_full' })
    }
  }

  return () => (lastRun = lastRun.then(runDownloads))
}
