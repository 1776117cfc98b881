export const MIN_DIFFICULTY = 1
export const MAX_DIFFICULTY = 5
const CORRECT_COUNT_TO_RISE = 3
const INCORRECT_COUNT_TO_FALL = 2

/** The counts are of consecutive answers, and restart when they reach their threshold. */
export interface DifficultyState {
  difficulty: number
  correctCount: number
  incorrectCount: number
}

export function createDifficultyState(difficulty: number): DifficultyState {
  return {
    difficulty: Math.min(MAX_DIFFICULTY, Math.max(MIN_DIFFICULTY, difficulty)),
    correctCount: 0,
    incorrectCount: 0,
  }
}

/** Three correct answers in a row raise the difficulty by 1, and two incorrect ones lower it. */
export function adaptDifficulty(state: DifficultyState, isCorrect: boolean): DifficultyState {
  const correctCount = isCorrect ? state.correctCount + 1 : 0
  const incorrectCount = isCorrect ? 0 : state.incorrectCount + 1
  if (correctCount === CORRECT_COUNT_TO_RISE) return createDifficultyState(state.difficulty + 1)
  if (incorrectCount === INCORRECT_COUNT_TO_FALL) return createDifficultyState(state.difficulty - 1)
  return { difficulty: state.difficulty, correctCount, incorrectCount }
}

export function computeFinalDifficulty(startDifficulty: number, answerOutcomes: boolean[]): number {
  return answerOutcomes.reduce(adaptDifficulty, createDifficultyState(startDifficulty)).difficulty
}
