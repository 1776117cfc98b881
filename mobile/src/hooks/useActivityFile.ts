import { ApiError } from '@fanous/api-client'
import type { ActivitySummary } from '@fanous/domain'
import { useCallback } from 'react'

import { type AsyncValue, useAsyncValue } from './useAsyncValue'
import { useCatalogStore, useRuntime } from './useRuntime'

/** Reads activity files from the device, and downloads any that it lacks. */
export function useActivityFiles<File>(activityIds: string[]): AsyncValue<File[]> {
  const { catalogFiles, catalogStore } = useRuntime()
  const joinedIds = activityIds.join(' ')
  return useAsyncValue(
    useCallback(async () => {
      const findActivity = (activityId: string): ActivitySummary => {
        const activity = catalogStore
          .getState()
          .index?.activities.find(({ id }) => id === activityId)
        if (activity) return activity
        throw new ApiError(404, {
          code: 'not_found',
          message: `Activity "${activityId}" is not in the catalog`,
        })
      }
      const activities = joinedIds.split(' ').filter(Boolean).map(findActivity)
      return Promise.all(activities.map((activity) => catalogFiles.readActivity<File>(activity)))
    }, [catalogFiles, catalogStore, joinedIds]),
  )
}

export function useActivityFile<File>(activityId: string): AsyncValue<File> {
  const files = useActivityFiles<File>([activityId])
  return { ...files, data: files.data?.[0] }
}

/** Returns a function that tells whether an activity can be opened without a connection. */
export function useIsDownloaded(): (activity: ActivitySummary) => boolean {
  const downloadedHashes = useCatalogStore((state) => state.downloadedHashes)
  return useCallback(
    ({ id, contentHash }) => contentHash === undefined || id in downloadedHashes,
    [downloadedHashes],
  )
}
