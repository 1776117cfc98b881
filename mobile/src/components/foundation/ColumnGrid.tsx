import { Children, type ReactElement, type ReactNode } from 'react'
import { View } from 'react-native'

/** Equal columns that follow the layout direction. A cell with the class `grow` fills its row's height. */
export function ColumnGrid({
  columnCount,
  children,
}: {
  columnCount: number
  children: ReactNode
}): ReactElement {
  return (
    <View className="-m-1 flex-row flex-wrap">
      {Children.toArray(children).map((cell) => (
        <View
          key={(cell as ReactElement).key}
          className="p-1"
          style={{ width: `${Math.floor(10_000 / columnCount) / 100}%` }}
        >
          {cell}
        </View>
      ))}
    </View>
  )
}
