import type { ColoringFile } from '@fanous/domain'
import { useFocusEffect } from 'expo-router'
import { useCallback, useMemo, useRef } from 'react'

import { useChildProfile } from '@/hooks/useActiveChild'
import { useActivityFiles } from '@/hooks/useActivityFile'
import { type AsyncValue, useAsyncValue } from '@/hooks/useAsyncValue'
import { useRuntime } from '@/hooks/useRuntime'

import { createDrawingStorage, type DrawingStorage, type StoredDrawing } from './drawingStorage'

export function useDrawingStorage(): DrawingStorage {
  const { files } = useRuntime().device
  const childId = useChildProfile().id
  return useMemo(() => createDrawingStorage(files, childId), [files, childId])
}

/** Lists the active child's drawings, again whenever the screen regains the focus. */
export function useDrawingList(): AsyncValue<StoredDrawing[]> {
  const query = useAsyncValue(useDrawingStorage().listDrawings)
  const { refetch } = query
  const hasBeenFocused = useRef(false)
  useFocusEffect(
    useCallback(() => {
      if (hasBeenFocused.current) refetch()
      hasBeenFocused.current = true
    }, [refetch]),
  )
  return query
}

export function useDrawing(id: string): AsyncValue<StoredDrawing> {
  const storage = useDrawingStorage()
  return useAsyncValue(useCallback(() => storage.readDrawing(id), [storage, id]))
}

/** Returns undefined while the image is being rendered, and null if it cannot be. */
export function useDrawingImageUri({ id, drawing }: StoredDrawing): string | null | undefined {
  const storage = useDrawingStorage()
  const templates = useActivityFiles<ColoringFile>(drawing ? [drawing.activityId] : [])
  const template = templates.data?.[0]
  const image = useAsyncValue(
    useCallback(async () => template && storage.getImageUri(id, template), [storage, id, template]),
  )
  return !drawing || templates.error || image.error ? null : image.data
}
