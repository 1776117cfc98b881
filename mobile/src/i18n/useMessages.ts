import type { Language } from '@fanous/domain'
import { createContext, useContext, useMemo } from 'react'

import { createTranslate, type MessageCatalog, type Translate } from './defineMessages'

export const LanguageContext = createContext<Language>('fr')

/** Returns the interface language: the active child's, the signed-in adult's or the device's. */
export function useInterfaceLanguage(): Language {
  return useContext(LanguageContext)
}

export function useMessages<Key extends string>(catalog: MessageCatalog<Key>): Translate<Key> {
  const language = useInterfaceLanguage()
  return useMemo(() => createTranslate(catalog, language), [catalog, language])
}
