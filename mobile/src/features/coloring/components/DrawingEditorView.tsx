import { sizes } from '@fanous/design-tokens'
import { addOperation, type ColoringFile, redoOperation, undoOperation } from '@fanous/domain'
import { clsx } from 'clsx'
import { useRouter } from 'expo-router'
import { type ReactElement, useState } from 'react'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { StarPattern } from '@/components/composites/StarPattern'
import { Button } from '@/components/foundation/Button'
import { IconButton } from '@/components/foundation/IconButton'
import { useGoBack } from '@/components/foundation/Screen'
import { DirectionView } from '@/components/primitives/DirectionView'
import { useWindowLayout } from '@/hooks/useWindowLayout'
import { commonMessages } from '@/i18n/messages'
import { useMessages } from '@/i18n/useMessages'

import type { StoredDrawing } from '../drawingStorage'
import { coloringMessages } from '../messages'
import { useDrawingEditor } from '../useDrawingEditor'
import { createViewport, FULL_PAGE } from '../viewport'
import { DrawingCanvas } from './DrawingCanvas'
import { DEFAULT_TOOL_SETTINGS, DrawingTools } from './DrawingTools'

const ZOOMED_CENTER = createViewport(2, [300, 300], [0.5, 0.5])
const CANVAS_MARGIN = 8

export function DrawingEditorView({
  file,
  storedDrawing,
}: {
  file: ColoringFile
  storedDrawing: StoredDrawing
}): ReactElement {
  const t = useMessages(coloringMessages)
  const tCommon = useMessages(commonMessages)
  const router = useRouter()
  const goBack = useGoBack()
  const insets = useSafeAreaInsets()
  const { width, height } = useWindowLayout()
  const { history, changeHistory, finishEditing } = useDrawingEditor(file, storedDrawing)
  const isBlank = file.regionPaths.length === 1
  const [settings, setSettings] = useState({
    ...DEFAULT_TOOL_SETTINGS,
    ...(isBlank && { tool: 'brush' as const }),
  })
  const [viewport, setViewport] = useState(FULL_PAGE)
  const [canvasSize, setCanvasSize] = useState(0)
  const isLandscape = width > height
  const isEmpty = history.operations.length === 0

  async function showDrawing(): Promise<void> {
    const result = await finishEditing()
    if (!result) return
    const { pointsEarned = 0, newBadges = [] } = result.outcome ?? {}
    router.replace(
      `/coloring/drawings/${storedDrawing.id}?points=${pointsEarned}&badgeKeys=${newBadges.map(({ key }) => key).join(',')}`,
    )
  }

  return (
    <View
      testID="drawing-editor"
      className="flex-1 bg-surfaceMuted"
      style={{ paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }}
    >
      <StarPattern opacity={0.9} />
      <View className="flex-row items-center justify-between gap-2 px-4 pt-3">
        <IconButton
          testID="back"
          icon="chevron-left"
          accessibilityLabel={tCommon('back')}
          onPress={goBack}
        />
        <DirectionView direction="ltr" className="flex-row gap-2">
          <IconButton
            testID="undo"
            icon="rotate-left"
            accessibilityLabel={t('undo')}
            isDisabled={isEmpty}
            onPress={() => changeHistory(undoOperation(history))}
          />
          <IconButton
            testID="redo"
            icon="rotate-right"
            accessibilityLabel={t('redo')}
            isDisabled={history.undoneOperations.length === 0}
            onPress={() => changeHistory(redoOperation(history))}
          />
        </DirectionView>
        <Button
          testID="finish-drawing"
          size="small"
          icon="check"
          label={t('done')}
          isDisabled={isEmpty}
          onPress={() => void showDrawing()}
        />
      </View>
      <View className={clsx('flex-1', isLandscape && 'flex-row')}>
        <View
          testID="canvas-area"
          className="flex-1"
          onLayout={({ nativeEvent: { layout } }) =>
            setCanvasSize(
              Math.floor(Math.min(layout.width, layout.height)) -
                2 * (CANVAS_MARGIN + sizes.border),
            )
          }
        >
          <DirectionView
            direction="ltr"
            className="absolute h-full w-full items-center justify-center"
          >
            {canvasSize > 0 && (
              <View className="overflow-hidden rounded-medium border-2 border-border bg-surface">
                <DrawingCanvas
                  file={file}
                  operations={history.operations}
                  settings={settings}
                  size={canvasSize}
                  viewport={viewport}
                  onViewportChange={setViewport}
                  onOperation={(operation) => changeHistory(addOperation(history, operation))}
                />
              </View>
            )}
          </DirectionView>
        </View>
        <View
          className={clsx(
            'justify-center bg-surface pt-3',
            isLandscape ? 'my-2 w-96 rounded-s-extraLarge' : 'rounded-t-extraLarge',
          )}
          style={{ paddingBottom: insets.bottom + 8 }}
        >
          <DrawingTools
            settings={settings}
            onChange={setSettings}
            isZoomed={viewport.zoom > 1}
            onToggleZoom={() => setViewport(viewport.zoom > 1 ? FULL_PAGE : ZOOMED_CENTER)}
          />
        </View>
      </View>
    </View>
  )
}
