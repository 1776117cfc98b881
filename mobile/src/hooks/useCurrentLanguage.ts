import type { Language } from '@fanous/domain'

import { selectActiveChildId } from '@/stores/sessionStore'

import { useChildDataStore, useSessionStore, useSettingsStore } from './useRuntime'

/** Derives the interface language from who is active. Screens read `useInterfaceLanguage`. */
export function useCurrentLanguage(): Language {
  const childId = useSessionStore(selectActiveChildId)
  const childLanguage = useChildDataStore(
    ({ children }) => children[childId ?? '']?.profile.contentLanguage,
  )
  const adultLanguage = useSessionStore(({ active, guardian }) =>
    active.type === 'adult' ? guardian?.locale : undefined,
  )
  const deviceLanguage = useSettingsStore(({ language }) => language)
  return childLanguage ?? adultLanguage ?? deviceLanguage
}
