import { type Item, type Language, listPlayableItems } from '@fanous/domain'
import { useCallback } from 'react'

import { useHasSound } from '@/hooks/useNarration'
import { useRuntime, useSettingsStore } from '@/hooks/useRuntime'

/** Returns a filter that leaves out the listening items that this device cannot make heard. */
export function usePlayableItems(language: Language): (items: Item[]) => Item[] {
  const { narrator } = useRuntime()
  const hasSound = useHasSound(language)
  const isMuted = useSettingsStore((settings) => settings.isMuted)
  return useCallback(
    (items) =>
      items.flatMap((item) =>
        listPlayableItems([item], hasSound || (!isMuted && narrator.hasRecording(item.id))),
      ),
    [hasSound, isMuted, narrator],
  )
}
