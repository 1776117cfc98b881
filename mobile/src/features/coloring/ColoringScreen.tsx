import type { ColoringFile } from '@fanous/domain'
import { Stack, useLocalSearchParams } from 'expo-router'
import { type ReactElement, useState } from 'react'

import { LoadingScreen } from '@/components/composites/LoadingScreen'
import { useActivityFile } from '@/hooks/useActivityFile'
import { useRuntime } from '@/hooks/useRuntime'
import { useMessages } from '@/i18n/useMessages'

import { DrawingEditorView } from './components/DrawingEditorView'
import { coloringMessages } from './messages'
import { useDrawing } from './useDrawings'

/** Starts a drawing on a template, or continues the one that `drawingId` names. */
export function ColoringScreen(): ReactElement {
  const t = useMessages(coloringMessages)
  const { crypto } = useRuntime().device
  const { activityId, drawingId } = useLocalSearchParams<{
    activityId: string
    drawingId?: string
  }>()
  const [id] = useState(() => drawingId ?? crypto.createUuid())
  const template = useActivityFile<ColoringFile>(activityId)
  const drawing = useDrawing(id)

  if (!template.data || !drawing.data) {
    return (
      <LoadingScreen
        title={t('title')}
        query={template.data ? drawing : template}
        placeholderHeights={[328, 56, 96]}
      />
    )
  }
  return (
    <>
      {/* A stroke that starts at the edge must not become iOS's back swipe. */}
      <Stack.Screen options={{ gestureEnabled: false }} />
      <DrawingEditorView file={template.data} storedDrawing={drawing.data} />
    </>
  )
}
