import { splitIntoChunks } from '@fanous/domain'
import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'

import { useWindowLayout } from '@/hooks/useWindowLayout'

import { VirtualList } from './VirtualList'

export interface CardListProps<Value> {
  values: Value[]
  /** A card with the class `grow` fills the height of its row. */
  renderCard: (value: Value) => ReactElement
  header: ReactNode
  onRefresh?: () => void
}

/** A `VirtualList` of cards, in one column on a phone and two on a tablet. */
export function CardList<Value>({
  values,
  renderCard,
  header,
  onRefresh,
}: CardListProps<Value>): ReactElement {
  const columnCount = useWindowLayout().isTablet ? 2 : 1
  return (
    <VirtualList
      data={splitIntoChunks(values, columnCount)}
      renderItem={({ item: row }) => (
        <View className="flex-row gap-3 pt-3">
          {Array.from({ length: columnCount }, (_, index) => (
            <View key={index} className="flex-1">
              {row[index] && renderCard(row[index])}
            </View>
          ))}
        </View>
      )}
      ListHeaderComponent={<View className="gap-3">{header}</View>}
      onRefresh={onRefresh}
    />
  )
}
