import { Children, type ReactElement, type ReactNode } from 'react'
import { View } from 'react-native'

import { useWindowLayout } from '@/hooks/useWindowLayout'

/** Stacks its children on a phone, and deals them into two columns on a tablet. */
export function TabletColumns({ children }: { children: ReactNode }): ReactElement {
  const cells = Children.toArray(children)
  const columnCount = useWindowLayout().isTablet && cells.length > 1 ? 2 : 1
  return (
    <View className="flex-row items-start gap-3">
      {Array.from({ length: columnCount }, (_, column) => (
        <View key={column} className="flex-1 gap-3">
          {cells.filter((_cell, index) => index % columnCount === column)}
        </View>
      ))}
    </View>
  )
}
