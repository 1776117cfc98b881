export interface BreathingPhase {
  action: 'inhale' | 'hold' | 'exhale' | 'rest'
  durationMs: number
}

function createPhases(...phases: [BreathingPhase['action'], seconds: number][]): BreathingPhase[] {
  return phases.map(([action, seconds]) => ({ action, durationMs: seconds * 1000 }))
}

/** Keyed by activity id. No phase is longer than a young child can hold in comfort. */
export const BREATHING_PATTERNS = {
  'calm-even': createPhases(['inhale', 4], ['exhale', 4]),
  'calm-long-exhale': createPhases(['inhale', 3], ['hold', 1], ['exhale', 6]),
  'calm-square': createPhases(['inhale', 3], ['hold', 3], ['exhale', 3], ['rest', 3]),
}
export type BreathingPatternId = keyof typeof BREATHING_PATTERNS
export const BREATHING_PATTERN_IDS = Object.keys(BREATHING_PATTERNS) as BreathingPatternId[]

function getCycleDurationMs(phases: readonly BreathingPhase[]): number {
  return phases.reduce((total, { durationMs }) => total + durationMs, 0)
}

/** Rounds `minutes` up to whole cycles, so that a session never ends on an inhalation. */
export function getSessionDurationMs(phases: readonly BreathingPhase[], minutes: number): number {
  const cycleMs = getCycleDurationMs(phases)
  return Math.ceil((minutes * 60_000) / cycleMs) * cycleMs
}

export function findBreathingPhase(
  phases: readonly BreathingPhase[],
  elapsedMs: number,
): { action: BreathingPhase['action']; remainingMs: number } {
  let offsetMs = elapsedMs % getCycleDurationMs(phases)
  for (const { action, durationMs } of phases) {
    if (offsetMs < durationMs) return { action, remainingMs: durationMs - offsetMs }
    offsetMs -= durationMs
  }
  throw new Error(`No breathing phase at elapsedMs=${elapsedMs}`)
}
