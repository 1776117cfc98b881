import type { ReactElement, ReactNode } from 'react'
import { RefreshControl, ScrollView } from 'react-native'

/** The scrolling body of a tab of the class screen, whose header stays in place. */
export function TabScrollView({
  onRefresh,
  children,
}: {
  onRefresh: () => void
  children: ReactNode
}): ReactElement {
  return (
    <ScrollView
      showsVerticalScrollIndicator={false}
      contentContainerStyle={{ flexGrow: 1, gap: 12, paddingBottom: 16 }}
      refreshControl={<RefreshControl refreshing={false} onRefresh={onRefresh} />}
    >
      {children}
    </ScrollView>
  )
}
