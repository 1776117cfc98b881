/** Turns the exercise item bank into questions that can be answered with one tap. */
import type { ExerciseFile, Item, ItemOption, Language } from '../catalog'
import { type RandomSource, shuffleValues } from '../random'

export interface GameOption {
  content: ItemOption
  /** What the attempt records: an option index or a canonical number. */
  answer: string[]
  isCorrect: boolean
}

export interface GameQuestion {
  item: Item
  skillId: string
  language: Language
  pictures: ExerciseFile['pictures']
  /** In display order. Exactly one is correct, and at least one is not. */
  options: GameOption[]
}

/** A board of pairs, or a single question. */
export type GameRound = [GameQuestion, ...GameQuestion[]]

/** Lengths are in letters, without Arabic vowel marks. */
export interface QuestionLimits {
  promptLength: number
  optionLength: number
  optionCount: number
}

export function countLetters(text: string): number {
  return text.replace(/[\u064B-\u0652\u2066-\u2069]/g, '').length
}

export function getCorrectOption({ item, options }: GameQuestion): GameOption {
  const option = options.find(({ isCorrect }) => isCorrect)
  if (!option) throw new Error(`Game question "${item.id}" has no correct option`)
  return option
}

function createNumberOption(item: Item, value: string, language: Language): GameOption {
  const number = (language === 'en' ? value : value.replace('.', ',')).replace('-', '−')
  const text = item.unit ? `${number}\u00A0${item.unit}` : number
  return {
    content: { text: language === 'ar' ? `\u2066${text}\u2069` : text },
    answer: [value],
    isCorrect: value === item.answer[0],
  }
}

/** The distractors of a number item are drawn from the nearest other answers of its skill. */
function listNumberOptions(item: Item, file: ExerciseFile): GameOption[] {
  const getDistance = (value: string): number => Math.abs(Number(value) - Number(item.answer[0]))
  const values = new Set(
    file.items.flatMap(({ kind, answer }) => (kind === 'number' ? answer : [])),
  )
  return [...values]
    .sort((a, b) => getDistance(a) - getDistance(b))
    .slice(0, 6)
    .map((value) => createNumberOption(item, value, file.language))
}

function listOptions(item: Item, file: ExerciseFile): GameOption[] {
  if (item.kind === 'number') return listNumberOptions(item, file)
  if (item.kind !== 'choice') return []
  return item.options.map((content, index) => ({
    content,
    answer: [String(index)],
    isCorrect: String(index) === item.answer[0],
  }))
}

function fitsLimits({ item, options }: GameQuestion, limits: QuestionLimits): boolean {
  const needsMoreThanPrompt = item.passage ?? item.code ?? item.audioOnlyText
  return (
    !needsMoreThanPrompt &&
    options.length >= 2 &&
    countLetters(item.prompt.text) <= limits.promptLength &&
    (item.hideOptionText === true ||
      options.every(({ content }) => countLetters(content.text) <= limits.optionLength))
  )
}

/** Returns the items of `file` that fit `limits`, in random order. */
export function listGameQuestions(
  file: ExerciseFile,
  limits: QuestionLimits,
  random: RandomSource,
): GameQuestion[] {
  const { skillId, language, pictures } = file
  return shuffleValues(file.items, random)
    .map((item) => {
      const correctFirst = shuffleValues(listOptions(item, file), random).sort(
        (a, b) => Number(b.isCorrect) - Number(a.isCorrect),
      )
      return {
        item,
        skillId,
        language,
        pictures,
        options: shuffleValues(correctFirst.slice(0, limits.optionCount), random),
      }
    })
    .filter((question) => fitsLimits(question, limits))
}

function getPromptKey({ item }: GameQuestion): string {
  return `${item.prompt.text} ${item.pictureId}`
}

/** True when the answer of `other` cannot also be an answer to `question`. */
function isSafeDistractor(question: GameQuestion, other: GameQuestion): boolean {
  const [answer, otherAnswer] = [getCorrectOption(question), getCorrectOption(other)]
  const { text, pictureId } = otherAnswer.content
  if (text === answer.content.text || (pictureId && pictureId === answer.content.pictureId))
    return false
  if (question.item.kind === 'number' && other.item.kind === 'number')
    return answer.answer[0] !== otherAnswer.answer[0]
  if (question.item.options.some((option) => option.text === text)) return true
  const areBothNumeric = /\d/.test(text) && /\d/.test(answer.content.text)
  return question.skillId !== other.skillId && !areBothNumeric
}

/**
 * Deals up to `boardCount` boards of `pairCount` questions, on which each prompt has exactly one
 * matching answer. A prompt that the pool uses twice, such as "Which is the largest?", depends on
 * its options and is left out.
 */
export function dealPairBoards(
  questions: readonly GameQuestion[],
  pairCount: number,
  boardCount: number,
): GameRound[] {
  const promptKeys = questions.map(getPromptKey)
  let remaining = questions.filter((question) => {
    const key = getPromptKey(question)
    return promptKeys.indexOf(key) === promptKeys.lastIndexOf(key)
  })
  const boards: GameRound[] = []
  while (boards.length < boardCount && remaining[0]) {
    const board: GameRound = [remaining[0]]
    for (const candidate of remaining.slice(1)) {
      if (
        board.every(
          (dealt) => isSafeDistractor(dealt, candidate) && isSafeDistractor(candidate, dealt),
        )
      )
        board.push(candidate)
      if (board.length === pairCount) break
    }
    const isFull = board.length === pairCount
    if (isFull) boards.push(board)
    remaining = isFull
      ? remaining.filter((question) => !board.includes(question))
      : remaining.slice(1)
  }
  return boards
}
