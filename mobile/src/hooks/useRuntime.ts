import { createContext, useContext } from 'react'
import { useStore } from 'zustand'

import type { AppRuntime } from '@/services/runtime'
import type { CatalogState } from '@/stores/catalogStore'
import type { ChildDataState } from '@/stores/childDataStore'
import type { SessionState } from '@/stores/sessionStore'
import type { SettingsState } from '@/stores/settingsStore'
import type { ToastState } from '@/stores/toastStore'

export const RuntimeContext = createContext<AppRuntime | null>(null)

export function useRuntime(): AppRuntime {
  const runtime = useContext(RuntimeContext)
  if (!runtime) throw new Error('useRuntime must be called inside RuntimeProvider')
  return runtime
}

export function useSessionStore<Value>(selector: (state: SessionState) => Value): Value {
  return useStore(useRuntime().sessionStore, selector)
}

export function useSettingsStore<Value>(selector: (state: SettingsState) => Value): Value {
  return useStore(useRuntime().settingsStore, selector)
}

export function useChildDataStore<Value>(selector: (state: ChildDataState) => Value): Value {
  return useStore(useRuntime().childDataStore, selector)
}

export function useCatalogStore<Value>(selector: (state: CatalogState) => Value): Value {
  return useStore(useRuntime().catalogStore, selector)
}

export function useIsConnected(): boolean {
  return useStore(useRuntime().connectionStore, ({ isConnected }) => isConnected)
}

export function useShowToast(): ToastState['showToast'] {
  return useRuntime().toastStore.getState().showToast
}
