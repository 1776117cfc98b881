import { countDaysBetween, type LocalizedString } from '@fanous/domain'

import type { VoiceStyle } from '@/services/narrator'

export type GuideId = 'nour' | 'atlas' | 'bellarj' | 'zahra'
export type GuidePose = 'idle' | 'think' | 'celebrate' | 'encourage'

export const GUIDES: Record<GuideId, { names: LocalizedString; voiceStyle: VoiceStyle }> = {
  nour: { names: { ar: 'نور', fr: 'Nour', en: 'Nour' }, voiceStyle: { pitch: 1.25, rate: 1 } },
  atlas: {
    names: { ar: 'أطلس', fr: 'Atlas', en: 'Atlas' },
    voiceStyle: { pitch: 1.1, rate: 1.05 },
  },
  bellarj: {
    names: { ar: 'بلارج', fr: 'Bellarj', en: 'Bellarj' },
    voiceStyle: { pitch: 0.85, rate: 0.95 },
  },
  zahra: {
    names: { ar: 'زهرة', fr: 'Zahra', en: 'Zahra' },
    voiceStyle: { pitch: 1.05, rate: 0.85 },
  },
}

/** Islamic education has no guide. */
const SUBJECT_GUIDES: Record<string, GuideId | null> = {
  mathematics: 'atlas',
  science: 'atlas',
  physics_chemistry: 'atlas',
  life_earth_sciences: 'atlas',
  coding: 'atlas',
  history: 'bellarj',
  geography: 'bellarj',
  civics: 'zahra',
  philosophy: 'zahra',
  islamic_education: null,
}

export function getSubjectGuide(subjectId: string): GuideId | null {
  const guideId = SUBJECT_GUIDES[subjectId]
  return guideId === undefined ? 'nour' : guideId
}

const COMEBACK_DAY_COUNT = 3

/** A child who has been away for three days or more is welcomed back. */
export function selectGreetingEvent(
  lastActiveDate: string | null,
  today: string,
): 'greeting' | 'comeback' {
  const isComeback =
    lastActiveDate !== null && countDaysBetween(lastActiveDate, today) >= COMEBACK_DAY_COUNT
  return isComeback ? 'comeback' : 'greeting'
}
