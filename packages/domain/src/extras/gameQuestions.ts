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
  const number = value
    .replace(/\d+/, (digits) => digits.replace(/\B(?=(\d{3})+$)/g, '\u00A0'))
    .replace('.', language === 'en' ? '.' : ',')
    .replace('-', '−')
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

/** The prompt without its emphasized words, which is what the rows of one table share. */
function getPromptTemplate({ skillId, item }: GameQuestion): string {
  const spans = item.prompt.spans?.map(({ type, text }) => (type === 'emphasis' ? '*' : text))
  return `${skillId} ${spans?.join('') ?? item.prompt.text}`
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
  if (getPromptTemplate(question) === getPromptTemplate(other)) return true
  const areBothNumeric = /\d/.test(text) && /\d/.test(answer.content.text)
  return question.skillId !== other.skillId && !areBothNumeric
}

/** Returns the first board of `pairCount` questions on which each prompt has exactly one answer. */
function findBoard(questions: readonly GameQuestion[], pairCount: number): GameRound | undefined {
  for (const [index, question] of questions.entries()) {
    const board: GameRound = [question]
    for (const candidate of questions.slice(index + 1)) {
      if (
        board.every(
          (dealt) => isSafeDistractor(dealt, candidate) && isSafeDistractor(candidate, dealt),
        )
      )
        board.push(candidate)
      if (board.length === pairCount) return board
    }
  }
  return undefined
}

/**
 * Deals up to `boardCount` boards, each from a single skill where possible: a mixed board can be
 * solved by the look of its answers. A prompt that the pool uses twice, such as "Which is the
 * largest?", depends on its options and is left out.
 */
export function dealPairBoards(
  questions: readonly GameQuestion[],
  pairCount: number,
  boardCount: number,
): GameRound[] {
  const promptKeys = questions.map(getPromptKey)
  const pool = questions.filter((question) => {
    const key = getPromptKey(question)
    return promptKeys.indexOf(key) === promptKeys.lastIndexOf(key)
  })
  const skillIds = [...new Set(pool.map(({ skillId }) => skillId))]
  const skillPools = skillIds.map((id) => pool.filter(({ skillId }) => skillId === id))
  const boards: GameRound[] = []
  for (const candidates of [...skillPools, ...Array<GameQuestion[]>(boardCount).fill(pool)]) {
    if (boards.length === boardCount) break
    const dealt = boards.flat()
    const board = findBoard(
      candidates.filter((question) => !dealt.includes(question)),
      pairCount,
    )
    if (board) boards.push(board)
  }
  return boards
}
