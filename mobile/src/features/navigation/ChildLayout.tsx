import { Stack } from 'expo-router'
import { type ReactElement, useMemo } from 'react'
import { View } from 'react-native'

import { QueryView } from '@/components/composites/QueryView'
import { Screen } from '@/components/foundation/Screen'
import { ChildScopeContext } from '@/hooks/useActiveChild'
import { useCatalogStore, useChildDataStore, useRuntime, useSessionStore } from '@/hooks/useRuntime'
import { selectActiveChildId } from '@/stores/sessionStore'

import { STACK_OPTIONS } from './stackOptions'
import { useIdleSwitchOut } from './useIdleSwitchOut'

/** Opens the child's area once the catalog is on the device, which takes one download. */
export function ChildLayout(): ReactElement | null {
  const { synchronize, childSessions } = useRuntime()
  const childId = useSessionStore(selectActiveChildId)
  const profile = useChildDataStore(({ children }) => children[childId ?? '']?.profile)
  const catalog = useCatalogStore(({ index }) => index)
  const refreshError = useCatalogStore((state) => state.refreshError)
  const recordTouch = useIdleSwitchOut(profile?.ownerType === 'school')
  const scope = useMemo(
    () => (childId && catalog ? { childId, catalog } : null),
    [childId, catalog],
  )

  if (!profile) return null
  if (!scope) {
    return (
      <Screen title={profile.displayName} onBack={() => void childSessions.switchOut()}>
        <QueryView
          query={{ data: undefined, error: refreshError, refetch: synchronize }}
          placeholderHeights={[180, 96, 128, 128]}
        >
          {() => null}
        </QueryView>
      </Screen>
    )
  }
  const observeTouch = (): boolean => {
    recordTouch()
    return false
  }
  return (
    <ChildScopeContext key={childId} value={scope}>
      <View className="flex-1" onStartShouldSetResponderCapture={observeTouch}>
        <Stack screenOptions={STACK_OPTIONS} />
      </View>
    </ChildScopeContext>
  )
}
