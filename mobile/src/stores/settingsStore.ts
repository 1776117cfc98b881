import { type Language, LANGUAGES } from '@fanous/domain'
import * as z from 'zod'
import { createStore, type StoreApi } from 'zustand'

import type { DeviceServices } from '@/services/deviceServices'
import { languageSchema } from '@/services/storedSchemas'
import type { ValueStorage } from '@/services/valueStorage'

const STORAGE_KEY = 'settings'

const settingsSchema = z.object({
  /** The interface language while nobody is signed in. */
  language: languageSchema,
  isMuted: z.boolean(),
  installationId: z.string(),
})

type Settings = z.infer<typeof settingsSchema>

export interface SettingsState extends Settings {
  load(): Promise<void>
  updateSettings(changes: Partial<Settings>): void
}

export type SettingsStore = StoreApi<SettingsState>

function selectDeviceLanguage(preferredLanguages: string[]): Language {
  const isSupported = (code: string): code is Language => LANGUAGES.includes(code as Language)
  return preferredLanguages.find(isSupported) ?? 'ar'
}

export function createSettingsStore(device: DeviceServices, storage: ValueStorage): SettingsStore {
  return createStore<SettingsState>((set, get) => ({
    language: selectDeviceLanguage(device.getPreferredLanguages()),
    isMuted: false,
    installationId: device.crypto.createUuid(),
    async load() {
      const stored = await storage.read(STORAGE_KEY, settingsSchema)
      if (stored) set(stored)
      else get().updateSettings({})
    },
    updateSettings(changes) {
      set(changes)
      void storage.write(STORAGE_KEY, settingsSchema.parse(get()))
    },
  }))
}
