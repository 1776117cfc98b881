import {
  COLORING_PAGE_SIZE,
  COLORING_PAPER_COLOR,
  type ColoringFile,
  type DrawingOperation,
  type PagePoint,
} from '@fanous/domain'
import { Canvas, createPicture, Group, Picture } from '@shopify/react-native-skia'
import { type ReactElement, useMemo, useState } from 'react'
import { View } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'
import { useSharedValue } from 'react-native-reanimated'

import { useMessages } from '@/i18n/useMessages'

import { paintColors, paintOperation, paintOutlines, parseTemplate } from '../drawingRenderer'
import { coloringMessages } from '../messages'
import { type CanvasPosition, createViewport, toPagePoint, type Viewport } from '../viewport'
import type { ToolSettings } from './DrawingTools'

/** A young child's tap drifts further than the platform's default allows. */
const MAX_TAP_DISTANCE = 18
const MAX_TAP_DURATION_MS = 2_000
const PAGE_BOUNDS = { width: COLORING_PAGE_SIZE, height: COLORING_PAGE_SIZE }

export interface DrawingCanvasProps {
  file: ColoringFile
  operations: DrawingOperation[]
  settings: ToolSettings
  /** The side of the square, in dp. */
  size: number
  viewport: Viewport
  onViewportChange: (viewport: Viewport) => void
  onOperation: (operation: DrawingOperation) => void
}

/** One finger paints, or moves a zoomed page while the fill tool is chosen. Two fingers zoom. */
export function DrawingCanvas({
  file,
  operations,
  settings,
  size,
  viewport,
  onViewportChange,
  onOperation,
}: DrawingCanvasProps): ReactElement {
  const t = useMessages(coloringMessages)
  const { tool, color, brushWidth } = settings
  const template = useMemo(() => parseTemplate(file), [file])
  const outlines = useMemo(
    () => createPicture((canvas) => paintOutlines(canvas, template), PAGE_BOUNDS),
    [template],
  )
  const colors = useMemo(
    () => createPicture((canvas) => paintColors(canvas, template, operations), PAGE_BOUNDS),
    [template, operations],
  )
  // Several gesture events can arrive between two renders, so the gestures do not read state.
  const gestureStart = useSharedValue({ zoom: 1, point: [0, 0] as PagePoint })
  const [strokePoints] = useState<PagePoint[]>([])
  const [activeStroke, setActiveStroke] = useState<DrawingOperation | null>(null)

  const toPosition = (x: number, y: number): CanvasPosition => [x / size, y / size]
  const getPoint = ({ x, y }: { x: number; y: number }): PagePoint =>
    toPagePoint(viewport, toPosition(x, y))
  const createStroke = (points: PagePoint[]): DrawingOperation => ({
    type: 'stroke',
    color: tool === 'eraser' ? COLORING_PAPER_COLOR : color,
    width: brushWidth / viewport.zoom,
    points: [...points],
  })

  const tap = Gesture.Tap()
    .withTestId('canvas-tap')
    .runOnJS(true)
    .maxDistance(MAX_TAP_DISTANCE)
    .maxDuration(MAX_TAP_DURATION_MS)
    .onEnd((event, isSuccessful) => {
      const point = getPoint(event)
      if (isSuccessful)
        onOperation(tool === 'fill' ? { type: 'fill', color, point } : createStroke([point]))
    })

  const drag = Gesture.Pan()
    .withTestId('canvas-drag')
    .runOnJS(true)
    .maxPointers(1)
    .minDistance(tool === 'fill' ? MAX_TAP_DISTANCE : 3)
    .onBegin((event) => {
      gestureStart.set({ zoom: viewport.zoom, point: getPoint(event) })
      strokePoints.splice(0, strokePoints.length, getPoint(event))
    })
    .onUpdate((event) => {
      if (tool === 'fill')
        return onViewportChange(
          createViewport(viewport.zoom, gestureStart.get().point, toPosition(event.x, event.y)),
        )
      strokePoints.push(getPoint(event))
      setActiveStroke(createStroke(strokePoints))
    })
    .onEnd((_event, isSuccessful) => {
      if (isSuccessful && tool !== 'fill') onOperation(createStroke(strokePoints))
    })
    .onFinalize(() => setActiveStroke(null))

  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onStart(({ focalX, focalY }) =>
      gestureStart.set({ zoom: viewport.zoom, point: getPoint({ x: focalX, y: focalY }) }),
    )
    .onUpdate(({ scale, focalX, focalY, numberOfPointers }) => {
      const { zoom, point } = gestureStart.get()
      if (numberOfPointers === 2)
        onViewportChange(createViewport(zoom * scale, point, toPosition(focalX, focalY)))
    })

  const transform = [
    { scale: (size * viewport.zoom) / COLORING_PAGE_SIZE },
    { translateX: -viewport.left },
    { translateY: -viewport.top },
  ]
  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, Gesture.Race(drag, tap))}>
      <View
        testID="drawing-canvas"
        accessible
        role="img"
        accessibilityLabel={t('canvas')}
        collapsable={false}
        style={{ width: size, height: size }}
      >
        <Canvas style={{ width: size, height: size }}>
          <Group transform={transform}>
            <Picture picture={colors} />
            {activeStroke && (
              <Picture
                picture={createPicture(
                  (canvas) => paintOperation(canvas, template, activeStroke),
                  PAGE_BOUNDS,
                )}
              />
            )}
            <Picture picture={outlines} />
          </Group>
        </Canvas>
      </View>
    </GestureDetector>
  )
}
