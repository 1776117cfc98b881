import { colors, drawingPalette } from '@fanous/design-tokens'
import type { ReactElement } from 'react'
import { View } from 'react-native'

import {
  NEUTRAL_SURFACE,
  RaisedSurface,
  SELECTED_SURFACE,
} from '@/components/foundation/RaisedSurface'
import { Icon } from '@/components/primitives/Icon'
import { TouchTarget } from '@/components/primitives/TouchTarget'
import { useRuntime } from '@/hooks/useRuntime'
import { useMessages } from '@/i18n/useMessages'

import { coloringMessages } from '../messages'

const TOOL_ICONS = { fill: 'fill-drip', brush: 'paintbrush', eraser: 'eraser' }
/** In page units, when the whole page is shown. */
const BRUSH_WIDTHS = [6, 16, 40]

type Tool = keyof typeof TOOL_ICONS

export interface ToolSettings {
  tool: Tool
  color: string
  brushWidth: number
}

export const DEFAULT_TOOL_SETTINGS: ToolSettings = {
  tool: 'fill',
  color: drawingPalette[0][0][1],
  brushWidth: 16,
}

export interface DrawingToolsProps {
  settings: ToolSettings
  onChange: (settings: ToolSettings) => void
  isZoomed: boolean
  onToggleZoom: () => void
}

export function DrawingTools({
  settings,
  onChange,
  isZoomed,
  onToggleZoom,
}: DrawingToolsProps): ReactElement {
  const t = useMessages(coloringMessages)
  const { haptics } = useRuntime().device
  const { tool, color, brushWidth } = settings
  const widthIndex = BRUSH_WIDTHS.indexOf(brushWidth)

  function changeSettings(changes: Partial<ToolSettings>): void {
    haptics.play('selection')
    onChange({ ...settings, ...changes })
  }

  return (
    <View className="w-full max-w-md gap-2 self-center px-3">
      <View className="flex-row gap-2 px-1">
        <View role="radiogroup" accessibilityLabel={t('tools')} className="flex-[3] flex-row gap-2">
          {(Object.keys(TOOL_ICONS) as Tool[]).map((value) => (
            <RaisedSurface
              key={value}
              testID={`tool-${value}`}
              role="radio"
              aria-checked={value === tool}
              accessibilityLabel={t(value)}
              surface={value === tool ? SELECTED_SURFACE : NEUTRAL_SURFACE}
              className="h-14 flex-1 items-center justify-center"
              onPress={() => changeSettings({ tool: value })}
            >
              <Icon
                name={TOOL_ICONS[value]}
                size={22}
                color={value === tool ? colors.brand.text : colors.text.default}
              />
            </RaisedSurface>
          ))}
        </View>
        <RaisedSurface
          testID="brush-size"
          accessibilityLabel={t('brushSize', { size: widthIndex + 1, total: BRUSH_WIDTHS.length })}
          className="h-14 flex-1 items-center justify-center"
          onPress={() =>
            changeSettings({
              brushWidth: BRUSH_WIDTHS[(widthIndex + 1) % BRUSH_WIDTHS.length],
              tool: tool === 'fill' ? 'brush' : tool,
            })
          }
        >
          <View className="flex-row items-center gap-0.5">
            {BRUSH_WIDTHS.map((width, index) => (
              <View
                key={width}
                className="rounded-full"
                style={{
                  width: 7 + index * 5,
                  height: 7 + index * 5,
                  backgroundColor: index === widthIndex ? colors.text.default : colors.border,
                }}
              />
            ))}
          </View>
        </RaisedSurface>
        <RaisedSurface
          testID="zoom"
          accessibilityLabel={t(isZoomed ? 'zoomOut' : 'zoomIn')}
          className="h-14 flex-1 items-center justify-center"
          onPress={onToggleZoom}
        >
          <Icon name={isZoomed ? 'magnifying-glass-minus' : 'magnifying-glass-plus'} size={22} />
        </RaisedSurface>
      </View>
      <View role="radiogroup" accessibilityLabel={t('palette')}>
        {drawingPalette.map((row, rowIndex) => (
          <View key={rowIndex} className="flex-row">
            {row.map(([name, value]) => {
              const isSelected = value === color && tool !== 'eraser'
              return (
                <TouchTarget
                  key={name}
                  testID={`color-${name}`}
                  role="radio"
                  aria-checked={isSelected}
                  accessibilityLabel={t(name)}
                  className="min-h-12 flex-1 p-0.5"
                  style={{ aspectRatio: 1 }}
                  onPress={() =>
                    changeSettings({ color: value, tool: tool === 'eraser' ? 'brush' : tool })
                  }
                >
                  <View
                    className="flex-1 rounded-full border-[3px] p-0.5"
                    style={{ borderColor: isSelected ? colors.text.default : 'transparent' }}
                  >
                    <View className="flex-1 rounded-full" style={{ backgroundColor: value }} />
                  </View>
                </TouchTarget>
              )
            })}
          </View>
        ))}
      </View>
    </View>
  )
}
