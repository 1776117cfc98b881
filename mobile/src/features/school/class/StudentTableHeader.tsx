import { colors } from '@fanous/design-tokens'
import { clsx } from 'clsx'
import type { ReactElement } from 'react'
import { View } from 'react-native'

import { COMPACT_FONT_SCALE } from '@/components/foundation/fontScale'
import { Icon } from '@/components/primitives/Icon'
import { LocalizedText } from '@/components/primitives/LocalizedText'
import { TouchTarget } from '@/components/primitives/TouchTarget'
import { useWindowLayout } from '@/hooks/useWindowLayout'
import { useMessages } from '@/i18n/useMessages'

import { classMessages } from './messages'
import { type SortColumn, type SortOrder, toggleSortOrder } from './studentTable'

/** The columns that a window shows, with the classes that the header and the rows share. */
export function useColumnClasses(): Partial<Record<SortColumn, string>> {
  const name = 'flex-1 flex-row items-center'
  const count = 'w-24 flex-row items-center justify-center'
  const activity = 'flex-row items-center justify-end'
  return useWindowLayout().isTablet
    ? { name, mastery: 'w-44', mastered: count, support: count, activity: `w-28 ${activity}` }
    : { name, mastery: 'w-24', activity: `w-20 ${activity}` }
}

export function StudentTableHeader({
  order,
  onChange,
}: {
  order: SortOrder
  onChange: (order: SortOrder) => void
}): ReactElement {
  const t = useMessages(classMessages)
  const columns = Object.entries(useColumnClasses()) as [SortColumn, string][]
  return (
    <View className="flex-row gap-1.5 rounded-t-medium border-2 border-b-0 border-border bg-surfaceMuted px-2.5">
      {columns.map(([column, className]) => {
        const isSorted = column === order.column
        const label = t('sortBy', { column: t(column) })
        const color = isSorted ? colors.text.default : colors.text.muted
        const sortedIcon = order.isDescending ? 'arrow-up' : 'arrow-down'
        return (
          <TouchTarget
            key={column}
            testID={`sort-${column}`}
            accessibilityLabel={
              isSorted ? `${label}, ${t(order.isDescending ? 'descending' : 'ascending')}` : label
            }
            className={clsx('min-h-12 flex-row items-center gap-1', className)}
            onPress={() => onChange(toggleSortOrder(order, column))}
          >
            <LocalizedText
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              variant="caption"
              weight={700}
              color={color}
              className="shrink"
            >
              {t(column)}
            </LocalizedText>
            <Icon
              name={isSorted ? sortedIcon : 'sort'}
              size={10}
              color={isSorted ? color : colors.borderStrong}
            />
          </TouchTarget>
        )
      })}
    </View>
  )
}
