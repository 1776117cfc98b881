import { FlashList, type FlashListProps } from '@shopify/flash-list'
import type { ReactElement } from 'react'

import { useKeyboardHeight } from '@/hooks/useKeyboardHeight'

/** The body of a `Screen` with `isScrollable={false}`. It mounts only the rows in view. */
export function VirtualList<Value>(props: FlashListProps<Value>): ReactElement {
  const keyboardHeight = useKeyboardHeight()
  return (
    <FlashList
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      showsVerticalScrollIndicator={false}
      contentContainerStyle={{ paddingBottom: keyboardHeight + 16 }}
      refreshing={false}
      {...props}
    />
  )
}
