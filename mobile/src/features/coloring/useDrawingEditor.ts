import type { ColoringFile, DrawingHistory } from '@fanous/domain'
import { useRef, useState } from 'react'

import { type AttemptOutcome, useRecordAttempt } from '@/hooks/useRecordAttempt'
import { useRuntime, useShowToast } from '@/hooks/useRuntime'
import { useMessages } from '@/i18n/useMessages'

import { DRAWING_FORMAT_VERSION, type StoredDrawing } from './drawingStorage'
import { coloringMessages } from './messages'
import { useDrawingStorage } from './useDrawings'

export interface DrawingEditor {
  history: DrawingHistory
  /** Applies a change and saves it. */
  changeHistory(history: DrawingHistory): void
  /** Resolves once the drawing is on the disk, and to null if it could not be written. */
  finishEditing(): Promise<{ outcome?: AttemptOutcome } | null>
}

/** The first save of a visit records the attempt, so leaving by the back button loses no points. */
export function useDrawingEditor(
  template: ColoringFile,
  { id, drawing }: StoredDrawing,
): DrawingEditor {
  const t = useMessages(coloringMessages)
  const { clock } = useRuntime()
  const storage = useDrawingStorage()
  const recordAttempt = useRecordAttempt()
  const showToast = useShowToast()
  const [startedAt] = useState(() => clock.getTimestamp())
  const [history, setHistory] = useState<DrawingHistory>({
    operations: drawing?.operations ?? [],
    undoneOperations: [],
  })
  const lastSave = useRef(Promise.resolve(true))
  const recordedAttempt = useRef<Promise<AttemptOutcome>>(undefined)

  async function saveHistory({ operations }: DrawingHistory): Promise<boolean> {
    try {
      await storage.saveDrawing(id, {
        formatVersion: DRAWING_FORMAT_VERSION,
        activityId: template.id,
        updatedAt: clock.getTimestamp(),
        operations,
      })
    } catch {
      showToast({ message: t('saveFailed'), tone: 'warning' })
      return false
    }
    recordedAttempt.current ??= recordAttempt({ activity: template, startedAt })
    return true
  }

  return {
    history,
    changeHistory(nextHistory) {
      setHistory(nextHistory)
      lastSave.current = saveHistory(nextHistory)
    },
    async finishEditing() {
      const isSaved = (await lastSave.current) || (await saveHistory(history))
      return isSaved ? { outcome: await recordedAttempt.current } : null
    },
  }
}
