import { clsx } from 'clsx'
import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'

import { useDirection } from '@/components/primitives/DirectionView'

/** Fills the rest of a row, and points at the guide before it. */
export function SpeechBubble({
  className,
  children,
}: {
  className?: string
  children: ReactNode
}): ReactElement {
  const rotate = useDirection() === 'rtl' ? '225deg' : '45deg'
  return (
    <View className="flex-1 justify-center ps-2">
      <View
        className={clsx('rounded-large border-2 border-border bg-surface px-4 py-3', className)}
      >
        {children}
      </View>
      <View
        className="absolute start-px h-4 w-4 border-b-2 border-l-2 border-border bg-surface"
        style={{ transform: [{ rotate }] }}
      />
    </View>
  )
}
