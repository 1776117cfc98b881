import { Children, type ReactElement, type ReactNode } from 'react'
import { View } from 'react-native'

/** Lays its children out in columns of equal width, in the reading direction. */
export function TileGrid({
  columnCount,
  children,
}: {
  columnCount: number
  children: ReactNode
}): ReactElement {
  return (
    <View className="-m-1.5 flex-row flex-wrap">
      {Children.map(children, (child) => (
        <View className="p-1.5" style={{ width: `${Math.floor(10_000 / columnCount) / 100}%` }}>
          {child}
        </View>
      ))}
    </View>
  )
}
