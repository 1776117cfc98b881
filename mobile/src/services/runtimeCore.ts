import { createStore, type StoreApi } from 'zustand'

import { systemMessages } from '@/i18n/systemMessages'
import { type CatalogStore, createCatalogStore } from '@/stores/catalogStore'
import { type ChildDataStore, createChildDataStore } from '@/stores/childDataStore'
import { createPendingCodeStore, type PendingCodeStore } from '@/stores/pendingCodeStore'
import { createSessionStore, type SessionStore } from '@/stores/sessionStore'
import { createSettingsStore, type SettingsStore } from '@/stores/settingsStore'
import { createToastStore, type ToastStore } from '@/stores/toastStore'

import { type Clock, createClock } from './clock'
import { type CredentialStorage, createCredentialStorage } from './credentialStorage'
import type { DeviceServices } from './deviceServices'
import { createValueStorage, type StorageFailure, type ValueStorage } from './valueStorage'

/** The state and the storage that the services are built on. */
export interface RuntimeCore {
  device: DeviceServices
  storage: ValueStorage
  credentials: CredentialStorage
  /** Tells the user that stored data could not be read or written. */
  reportStorageFailure(failure: StorageFailure): void
  clock: Clock
  toastStore: ToastStore
  settingsStore: SettingsStore
  sessionStore: SessionStore
  pendingCodeStore: PendingCodeStore
  childDataStore: ChildDataStore
  catalogStore: CatalogStore
  connectionStore: StoreApi<{ isConnected: boolean }>
}

export function createRuntimeCore(device: DeviceServices): RuntimeCore {
  const toastStore = createToastStore()
  const reportFailure = (failure: StorageFailure): void => {
    const message =
      failure === 'read' ? systemMessages.storedValueCorrupt : systemMessages.storageFull
    toastStore.getState().showToast({ message, tone: 'warning' })
  }
  const storage = createValueStorage(reportFailure)
  const catalogStore = createCatalogStore()
  const sessionStore = createSessionStore(storage)
  const getGuardianId = (): string | undefined => sessionStore.getState().guardian?.id

  return {
    device,
    storage,
    credentials: createCredentialStorage(device, reportFailure),
    reportStorageFailure: reportFailure,
    clock: createClock(storage),
    toastStore,
    settingsStore: createSettingsStore(device, storage),
    sessionStore,
    pendingCodeStore: createPendingCodeStore(device.secureStorage, getGuardianId, reportFailure),
    childDataStore: createChildDataStore(
      storage,
      () => catalogStore.getState().index?.badges ?? [],
    ),
    catalogStore,
    connectionStore: createStore(() => ({ isConnected: true })),
  }
}
