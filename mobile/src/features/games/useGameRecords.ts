import {
  type GameId,
  type GameMode,
  type GameSettings,
  getDefaultGameMode,
  isScoredByTime,
} from '@fanous/domain'
import { z } from 'zod'

import { useChildProfile } from '@/hooks/useActiveChild'
import { useChildValue } from '@/hooks/useChildValue'
import { useMessages } from '@/i18n/useMessages'

import { gameMessages } from './messages'

const recordsSchema = z.object({
  mode: z.enum(['challenge', 'relaxed']).optional(),
  /** Keyed by mode. */
  bestScores: z.record(z.string(), z.number()),
})

export interface GameRecords {
  settings: GameSettings
  bestScore: number | undefined
  formatScore(score: number): string
  setMode(mode: GameMode): void
  setBestScore(score: number): void
}

/** The active child's mode and personal best in one game. Undefined until they have been read. */
export function useGameRecords(gameId: GameId): GameRecords | undefined {
  const t = useMessages(gameMessages)
  const { grade } = useChildProfile()
  const [storedRecords, saveRecords] = useChildValue(`games/${gameId}`, recordsSchema)
  if (storedRecords === undefined) return undefined
  const records = storedRecords ?? { bestScores: {} }
  const settings = { gameId, grade, mode: records.mode ?? getDefaultGameMode(grade) }
  return {
    settings,
    bestScore: records.bestScores[settings.mode],
    formatScore: (score) =>
      isScoredByTime(settings) ? t('seconds', { value: score }) : String(score),
    setMode: (mode) => saveRecords({ ...records, mode }),
    setBestScore: (score) =>
      saveRecords({ ...records, bestScores: { ...records.bestScores, [settings.mode]: score } }),
  }
}
