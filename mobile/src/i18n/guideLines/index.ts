import { type Language, LANGUAGES } from '@fanous/domain'

import { type GuideId, GUIDES } from '@/lib/guides'
import type { SpokenPart } from '@/services/narrator'

import { addFrenchSpacing } from '../defineMessages'
import { atlasLines } from './atlas'
import { bellarjLines } from './bellarj'
import { neutralLines } from './neutral'
import { nourLines } from './nour'
import type { GuideEvent, GuideLine } from './types'
import { zahraLines } from './zahra'

export type { GuideEvent } from './types'

export const GUIDE_LINES = {
  nour: nourLines,
  atlas: atlasLines,
  bellarj: bellarjLines,
  zahra: zahraLines,
}

const lastLines = new Map<GuideLine[], GuideLine | undefined>()

/** Returns a random line for `event`, never the one that the same guide said for it last. */
export function pickGuideLine(
  guideId: GuideId | null,
  event: GuideEvent,
  language: Language,
): string {
  const lines = (guideId ? GUIDE_LINES[guideId] : neutralLines)[event]
  const candidates = lines.filter((line) => line !== lastLines.get(lines))
  const line = candidates[Math.floor(Math.random() * candidates.length)]
  lastLines.set(lines, line)
  return addFrenchSpacing(line?.[LANGUAGES.indexOf(language)] ?? '')
}

/** Returns `text` to be spoken with the guide's pitch and pace. */
export function toGuideSpeech(
  guideId: GuideId | null,
  text: string,
  language: Language,
): SpokenPart {
  return { text, language, style: guideId ? GUIDES[guideId].voiceStyle : undefined }
}
