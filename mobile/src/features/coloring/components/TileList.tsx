import { splitIntoChunks } from '@fanous/domain'
import { FlashList } from '@shopify/flash-list'
import type { ReactElement } from 'react'
import { View } from 'react-native'

import { ColumnGrid } from '@/components/foundation/ColumnGrid'
import { useWindowLayout } from '@/hooks/useWindowLayout'

/** A scrolling grid that mounts only the visible rows, since every tile decodes an image. */
export function TileList({
  tiles,
  header,
}: {
  tiles: ReactElement[]
  header?: ReactElement
}): ReactElement {
  const columnCount = useWindowLayout().isTablet ? 4 : 2
  const rows = splitIntoChunks(tiles, columnCount)
  return (
    <FlashList
      data={rows}
      showsVerticalScrollIndicator={false}
      ListHeaderComponent={header && <View className="pb-3">{header}</View>}
      renderItem={({ item }) => (
        <View className="pb-2">
          <ColumnGrid columnCount={columnCount}>{item}</ColumnGrid>
        </View>
      )}
    />
  )
}
