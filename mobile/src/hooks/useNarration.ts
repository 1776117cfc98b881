import type { Language } from '@fanous/domain'
import { useEffect, useEffectEvent } from 'react'
import { useStore } from 'zustand'

import type { SpokenPart } from '@/services/narrator'

import { useRuntime, useSettingsStore } from './useRuntime'

export function useHasVoice(language: Language): boolean {
  return useStore(useRuntime().narrator.store, ({ voices }) => voices[language] !== undefined)
}

/** True when text in `language` would really be heard. */
export function useHasSound(language: Language): boolean {
  const isMuted = useSettingsStore((state) => state.isMuted)
  return useHasVoice(language) && !isMuted
}

export function useIsBeingSpoken(partKey: string | undefined): boolean {
  return useStore(useRuntime().narrator.store, ({ activePartKey }) => activePartKey === partKey)
}

/** Speaks `parts` whenever `contentKey` changes, and stops on leaving it. Null keys say nothing. */
export function useAutomaticNarration(contentKey: string | null, parts: SpokenPart[]): void {
  const { narrator } = useRuntime()
  const speakParts = useEffectEvent(() => {
    if (parts.length > 0) void narrator.speak(parts)
  })
  useEffect(() => {
    if (contentKey === null) return undefined
    speakParts()
    return narrator.stop
  }, [narrator, contentKey])
}
