import { Stack } from 'expo-router'
import { type ReactElement, useMemo } from 'react'
import { View } from 'react-native'

import { LoadingScreen } from '@/components/composites/LoadingScreen'
import { ChildScopeContext } from '@/hooks/useActiveChild'
import { useCatalogStore, useChildDataStore, useRuntime, useSessionStore } from '@/hooks/useRuntime'
import { STACK_OPTIONS } from '@/lib/stackOptions'
import { selectActiveChildId } from '@/stores/sessionStore'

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
      <LoadingScreen
        title={profile.displayName}
        onBack={() => void childSessions.switchOut()}
        query={{ error: refreshError, refetch: synchronize }}
        placeholderHeights={[180, 96, 128, 128]}
      />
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
