import { useMemo } from 'react'

import { type GuideEvent, pickGuideLine } from '@/i18n/guideLines'
import { useInterfaceLanguage } from '@/i18n/useMessages'
import type { GuideId } from '@/lib/guides'

/** Picks a line once, and keeps it until the guide, the event or the language changes. */
export function useGuideLine(guideId: GuideId | null, event: GuideEvent): string {
  const language = useInterfaceLanguage()
  return useMemo(() => pickGuideLine(guideId, event, language), [guideId, event, language])
}
