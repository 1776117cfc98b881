export const COMMON_GUIDE_EVENTS = [
  'greeting',
  'correct',
  'incorrect',
  'levelUp',
  'levelDown',
  'finish',
] as const

export type GuideEvent =
  (typeof COMMON_GUIDE_EVENTS)[number] | 'mastery' | 'streakMilestone' | 'comeback'

/** No line assumes the child's gender, and none is sad or disappointed. */
export type GuideLine = [ar: string, fr: string, en: string]

export type GuideLines = Record<GuideEvent, GuideLine[]>
