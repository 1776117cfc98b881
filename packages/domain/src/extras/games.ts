import type { ExerciseFile, Skill } from '../catalog'
import { compareStrings } from '../collections'
import { getAgeBand } from '../curriculum'
import type { LessonResponse } from '../lesson'
import { LIMITS } from '../limits'
import { findSkillProgress, getSkillStatus } from '../mastery'
import type { Progress } from '../progress'
import { type RandomSource, shuffleValues } from '../random'
import {
  dealPairBoards,
  type GameOption,
  type GameQuestion,
  type GameRound,
  listGameQuestions,
  type QuestionLimits,
} from './gameQuestions'

/** These are also the activity ids. */
export const GAME_IDS = ['game-sprint', 'game-pairs', 'game-catch'] as const
export type GameId = (typeof GAME_IDS)[number]
/** A relaxed game has no clock and no lives, and a fixed length. */
export type GameMode = 'challenge' | 'relaxed'

export const SPRINT_DURATION_MS = 60_000
export const CATCH_LIFE_COUNT = 3
const CATCH_LANE_COUNT = 3
const PAIR_MISTAKE_PENALTY_MS = 5_000
const PAIR_BOARD_COUNT = 3
const RELAXED_QUESTION_COUNT = 10
const SKILLS_PER_SUBJECT = 3
/** Older pupils read faster, and their questions are longer. */
const SECONDARY_PROMPT_FACTOR = 1.6
const MIN_QUESTION_COUNT = 5
/** Items up to this difficulty are played even in a skill that the child has only just opened. */
const BASE_DIFFICULTY = 2

const QUESTION_LIMITS: Record<GameId, QuestionLimits> = {
  'game-sprint': { promptLength: 100, optionLength: 36, optionCount: 4 },
  'game-pairs': { promptLength: 64, optionLength: 22, optionCount: 2 },
  'game-catch': { promptLength: 80, optionLength: 16, optionCount: CATCH_LANE_COUNT },
}

export interface GameSettings {
  gameId: GameId
  mode: GameMode
  grade: number
}

export function getDefaultGameMode(grade: number): GameMode {
  return grade <= 1 ? 'relaxed' : 'challenge'
}

/**
 * Returns the rounds of one game, or none when too few items fit it. Items at the child's
 * difficulty in each skill come before harder ones.
 */
export function dealGameRounds(
  { gameId, mode, grade }: GameSettings,
  files: readonly ExerciseFile[],
  progress: Progress,
  random: RandomSource,
): GameRound[] {
  const getExcessDifficulty = ({ item, skillId }: GameQuestion): number => {
    const reachedDifficulty = Math.max(
      BASE_DIFFICULTY,
      findSkillProgress(progress, skillId)?.currentDifficulty ?? 0,
    )
    return Math.max(0, item.difficulty - reachedDifficulty)
  }
  const limits = { ...QUESTION_LIMITS[gameId] }
  if (getAgeBand(grade) === 'secondary') limits.promptLength *= SECONDARY_PROMPT_FACTOR
  const pool = files.flatMap((file) => listGameQuestions(file, limits, random))
  const questions = shuffleValues(pool, random).sort(
    (a, b) => getExcessDifficulty(a) - getExcessDifficulty(b),
  )
  if (gameId === 'game-pairs')
    return dealPairBoards(questions, grade <= 1 ? 3 : 4, PAIR_BOARD_COUNT)
  if (questions.length < MIN_QUESTION_COUNT) return []
  return questions
    .slice(0, mode === 'relaxed' ? RELAXED_QUESTION_COUNT : LIMITS.responsesPerAttempt)
    .map((question) => [question])
}

export function createGameResponse(
  { item }: GameQuestion,
  { answer, isCorrect }: GameOption,
): LessonResponse {
  return { itemId: item.id, answer, isCorrect, usedHint: false }
}

/** The answers fall 6% faster after each catch, down to a floor that still leaves time to read. */
export function getFallDurationMs(catchCount: number): number {
  return Math.max(4_000, Math.round(10_000 * 0.94 ** catchCount))
}

/** The pair challenge is scored in seconds, and every other game in correct answers. */
export function isScoredByTime({ gameId, mode }: Pick<GameSettings, 'gameId' | 'mode'>): boolean {
  return gameId === 'game-pairs' && mode === 'challenge'
}

export function computeGameScore(
  settings: GameSettings,
  responses: readonly LessonResponse[],
  elapsedMs: number,
): number {
  const correctCount = responses.filter(({ isCorrect }) => isCorrect).length
  if (!isScoredByTime(settings)) return correctCount
  return Math.ceil((elapsedMs + (responses.length - correctCount) * PAIR_MISTAKE_PENALTY_MS) / 1000)
}

export function isPersonalBest(
  settings: GameSettings,
  score: number,
  bestScore: number | undefined,
): boolean {
  return isScoredByTime(settings) ? score < (bestScore ?? Infinity) : score > (bestScore ?? 0)
}

/**
 * Returns the skills that games draw on: for each subject of the grade, the open ones that were
 * practised most recently. Islamic education is taught without guides, so it is not played.
 */
export function listGameSkills(
  skills: readonly Skill[],
  progress: Progress,
  grade: number,
): Skill[] {
  const getPracticeDate = ({ id }: Skill): string =>
    findSkillProgress(progress, id)?.lastPracticedDate ?? ''
  const reachedSkills = skills
    .filter(
      (skill) =>
        skill.grade === grade &&
        skill.subjectId !== 'islamic_education' &&
        getSkillStatus(progress, skill) !== 'locked',
    )
    .sort((a, b) => compareStrings(getPracticeDate(b), getPracticeDate(a)))
  return reachedSkills.filter(
    (skill) =>
      reachedSkills.filter(({ subjectId }) => subjectId === skill.subjectId).indexOf(skill) <
      SKILLS_PER_SUBJECT,
  )
}
