import type { Schemas } from '@fanous/api-client'
import { toMasteryPercent } from '@fanous/domain'
import { clsx } from 'clsx'
import { useRouter } from 'expo-router'
import type { ReactElement } from 'react'
import { View } from 'react-native'

import { COMPACT_FONT_SCALE } from '@/components/foundation/fontScale'
import { Icon } from '@/components/primitives/Icon'
import { LocalizedText } from '@/components/primitives/LocalizedText'
import { TouchTarget } from '@/components/primitives/TouchTarget'
import { useWindowLayout } from '@/hooks/useWindowLayout'
import { useInterfaceLanguage, useMessages } from '@/i18n/useMessages'

import { isLongName } from '../isLongName'
import { CELL_COLORS, type CellStatus, type HeatMapPage } from './heatMap'
import { insightMessages } from './messages'

/** A low number can be a skill just started, so color alone would not tell who needs support. */
function SupportMark({ status }: { status: CellStatus }): ReactElement | null {
  return status === 'needs_support' ? (
    <Icon name="exclamation" size={10} color={CELL_COLORS[status].text} />
  ) : null
}

export function HeatMapRow({
  page,
  student,
}: {
  page: HeatMapPage
  student: Schemas['StudentName']
}): ReactElement {
  const t = useMessages(insightMessages)
  const language = useInterfaceLanguage()
  const router = useRouter()
  const cells = page.columns.map(({ skill, cells: skillCells }) => {
    const cell = skillCells.find(({ childId }) => childId === student.id)
    const status: CellStatus = cell?.status ?? 'not_started'
    return { skill, status, text: cell ? String(toMasteryPercent(cell.mastery)) : '–' }
  })
  const descriptions = cells.map(
    ({ skill, status, text }) => `${skill.titles[language]}, ${text}, ${t(status)}`,
  )

  return (
    <TouchTarget
      testID={`heat-map-row-${student.id}`}
      accessibilityLabel={[student.displayName, ...descriptions].join('. ')}
      className="min-h-12 flex-row border-x-2 border-border bg-surface px-2.5 py-0.5"
      onPress={() => router.push(`/progress/${student.id}`)}
    >
      <View className="justify-center pe-1" style={{ width: page.layout.nameWidth }}>
        <LocalizedText
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          variant={isLongName(student.displayName) ? 'caption' : 'label'}
          weight={700}
          numberOfLines={3}
        >
          {student.displayName}
        </LocalizedText>
      </View>
      {cells.map(({ skill, status, text }) => (
        <View
          key={skill.id}
          className="mx-0.5 flex-1 flex-row items-center justify-center gap-1 rounded-small"
          style={{ backgroundColor: CELL_COLORS[status].fill }}
        >
          <LocalizedText
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            variant="label"
            weight={800}
            color={CELL_COLORS[status].text}
            className="pt-0.5"
          >
            {text}
          </LocalizedText>
          <SupportMark status={status} />
        </View>
      ))}
    </TouchTarget>
  )
}

export function HeatMapLegend(): ReactElement {
  const t = useMessages(insightMessages)
  const { isTablet } = useWindowLayout()
  return (
    <View className="flex-row flex-wrap justify-center gap-y-1 rounded-b-medium border-2 border-t-0 border-border bg-surface p-2.5">
      {(Object.keys(CELL_COLORS) as CellStatus[]).map((status) => (
        <View
          key={status}
          className={clsx('flex-row items-center gap-1.5', isTablet ? 'px-2' : 'w-1/2')}
        >
          <View
            className="h-3.5 w-3.5 items-center justify-center"
            style={{ backgroundColor: CELL_COLORS[status].fill, borderRadius: 4 }}
          >
            <SupportMark status={status} />
          </View>
          <LocalizedText variant="caption" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
            {t(status)}
          </LocalizedText>
        </View>
      ))}
    </View>
  )
}
