import type { ApiClient } from '@fanous/api-client'
import { focusManager, onlineManager, type QueryClient } from '@tanstack/react-query'
import { AppState } from 'react-native'

import { selectActiveChildId } from '@/stores/sessionStore'

import { createPublicApi } from './accountApi'
import { type AdultSession, createAdultSession } from './adultSession'
import { createBackgroundDownloads } from './backgroundDownloads'
import { type CatalogFiles, createCatalogFiles } from './catalogFiles'
import { type ChildSessions, createChildSessions } from './childSessions'
import { type ChildSync, createChildSync } from './childSync'
import type { DeviceServices } from './deviceServices'
import { createPlayEffect, type PlayEffect } from './feedbackEffects'
import { createNarrator, type Narrator } from './narrator'
import { createAdultQueryCache } from './queryCache'
import { createRuntimeCore, type RuntimeCore } from './runtimeCore'

/** The stores and services of one running app. */
export interface AppRuntime extends RuntimeCore {
  publicApi: ApiClient
  queryClient: QueryClient
  adultSession: AdultSession
  childSessions: ChildSessions
  childSync: ChildSync
  catalogFiles: CatalogFiles
  narrator: Narrator
  playEffect: PlayEffect
  /** Restores the stored state. Nothing is shown or written before this resolves. */
  load(): Promise<void>
  /** Uploads the queues, then updates the active child's profile and downloads. */
  synchronize(): Promise<void>
  /** Synchronizes now, on reconnect, on foreground and on a change of child. Returns the stop function. */
  startBackgroundWork(): () => void
}

export function createRuntime(device: DeviceServices): AppRuntime {
  const core = createRuntimeCore(device)
  const { sessionStore, connectionStore } = core
  const publicApi = createPublicApi(core)
  const queryCache = createAdultQueryCache(core)
  const adultSession = createAdultSession(core, queryCache)
  const childSessions = createChildSessions(core, publicApi)
  const childSync = createChildSync(core, childSessions)
  const catalogFiles = createCatalogFiles(core, publicApi)
  const downloadOfflineActivities = createBackgroundDownloads(core, catalogFiles)
  const narrator = createNarrator(core, catalogFiles)

  async function synchronize(): Promise<void> {
    const sync = childSync.syncAll()
    if (selectActiveChildId(sessionStore.getState()) === null) return sync
    await Promise.all([sync, catalogFiles.refresh()])
    await downloadOfflineActivities()
  }

  function startBackgroundWork(): () => void {
    const appStateSubscription = AppState.addEventListener('change', (state) => {
      focusManager.setFocused(state === 'active')
      // The user may have freed space, or the system may be about to end the app.
      void core.storage.flush()
      if (state !== 'active') return narrator.stop()
      // The adult may be coming back from installing a voice.
      void narrator.refreshVoices()
      void synchronize()
    })
    const unsubscribeConnectivity = device.connectivity.subscribe((isConnected) => {
      const hasReconnected = isConnected && !connectionStore.getState().isConnected
      connectionStore.setState({ isConnected })
      onlineManager.setOnline(isConnected)
      if (hasReconnected) void synchronize()
    })
    const unsubscribeSessions = sessionStore.subscribe((state, previous) => {
      if (state.active === previous.active) return
      narrator.stop()
      void synchronize()
    })
    void narrator.refreshVoices()
    void synchronize()

    return () => {
      appStateSubscription.remove()
      unsubscribeConnectivity()
      unsubscribeSessions()
      childSync.stop()
    }
  }

  return {
    ...core,
    publicApi,
    queryClient: queryCache.client,
    adultSession,
    childSessions,
    childSync,
    catalogFiles,
    narrator,
    playEffect: createPlayEffect(core),
    async load() {
      await Promise.all([
        core.settingsStore.getState().load(),
        sessionStore.getState().load(),
        core.clock.load(),
        catalogFiles.load(),
      ])
      await Promise.all([childSessions.load(), adultSession.load()])
    },
    synchronize,
    startBackgroundWork,
  }
}
