import { clsx } from 'clsx'
import type { ReactElement } from 'react'
import { View } from 'react-native'

import { ListRow, type ListRowProps } from '@/components/foundation/ListRow'

export function RadioRow({
  isSelected,
  ...rowProps
}: Omit<ListRowProps, 'leading'> & { isSelected: boolean }): ReactElement {
  return (
    <ListRow
      trailing={false}
      {...rowProps}
      role="radio"
      aria-checked={isSelected}
      leading={
        <View
          className={clsx(
            'h-7 w-7 items-center justify-center rounded-full border-2',
            isSelected ? 'border-brand-fill' : 'border-borderStrong',
          )}
        >
          {isSelected && <View className="h-4 w-4 rounded-full bg-brand-fill" />}
        </View>
      }
    />
  )
}
