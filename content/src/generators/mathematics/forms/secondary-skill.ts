import {
  defineForm,
  type Difficulty,
  type Form,
  type GeneratedItem,
  type Random,
  roundFloat,
  type SkillDefinition,
} from '../../../generation'
import {
  delimitFormula,
  formatLines,
  isSentence,
  type Lines,
  needsTypesetting,
} from './secondary-text'

type Option = string | number

/** An item of grades 7 to 12, whose texts are `Lines`. */
export interface Question extends Pick<
  GeneratedItem,
  'number' | 'unit' | 'picture' | 'explanationPicture' | 'check'
> {
  prompt: Lines
  hint: Lines
  explanation?: Lines
  /**
   * A chain of equalities without its result. It ends the explanation, followed by the answer.
   * Its first side that mathjs can evaluate is the default `check`.
   */
  calculation?: string
  answer?: Option
  /** With `number`, they make the item a choice at `CHOICE_DIFFICULTIES`. */
  distractors?: Option[]
  sequence?: Option[]
}

const CHOICE_DIFFICULTIES: Difficulty[] = [1, 3]
const COMMANDS = /\\(?:frac|sqrt|left|right|ln|sin|cos|tan)/g
const CONSTANT = /^[\d\s.+\-×÷^(){}[\]°%πei]+$/
const EXPRESSION = /^[\d\s.+\-×÷^(){}[\]πeixyabnt]+$/

function findCheck(calculation: string, answer: string): string | undefined {
  const pattern = [CONSTANT, EXPRESSION].find((candidate) =>
    candidate.test(answer.replace(COMMANDS, '')),
  )
  return calculation
    .split(' = ')
    .find((side) => side !== 'y' && pattern?.test(side.replace(COMMANDS, '')))
}

function formatValue(value: Option, unit?: string): string {
  if (typeof value === 'string') return value
  return unit ? `${roundFloat(value)}${unit === '°' ? '' : ' '}${unit}` : String(roundFloat(value))
}

/** Typesets all formulas or none, so that the typeface does not single out the answer. */
function formatOptions(options: Option[], unit?: string): string[] {
  const sources = options.map((option) => formatValue(option, unit))
  const isTypeset = sources.some((source) => !isSentence(source) && needsTypesetting(source))
  return sources.map((source) =>
    isSentence(source) ? formatLines(source) : delimitFormula(source, isTypeset),
  )
}

/** Rejects a number with more than 4 decimals, and a measure that is not positive. */
function isPlausible(option: Option, unit?: string): boolean {
  return (
    typeof option === 'string' ||
    (Number.isInteger(roundFloat(option * 10000)) && (!unit || option > 0))
  )
}

function createResponse(
  { number, unit, answer, distractors, sequence }: Question,
  difficulty: Difficulty,
): Partial<GeneratedItem> {
  if (sequence) return { sequence: formatOptions(sequence) }
  if (number !== undefined && !(distractors && CHOICE_DIFFICULTIES.includes(difficulty)))
    return { number: roundFloat(number), unit }
  const mistakes = (distractors ?? []).filter((option) => isPlausible(option, unit))
  if (mistakes.length === 0) return { number, unit }
  const [first, ...others] = formatOptions([answer ?? number ?? '', ...mistakes], unit)
  return { answer: first, distractors: others }
}

export function defineQuestion(
  difficulties: Difficulty[],
  create: (random: Random, difficulty: Difficulty) => Question | undefined,
): Form {
  return defineForm(difficulties, (random, difficulty) => {
    const question = create(random, difficulty)
    if (!question) return undefined
    const { calculation, explanation = [], picture, explanationPicture } = question
    const result = formatValue(question.answer ?? question.number ?? '')
    const isComplete = calculation?.endsWith(` = ${result}`)
    const suffix = question.unit === '°' ? '°' : ''
    const steps = calculation
      ? [isComplete ? calculation : `${calculation} = ${result}${suffix}`]
      : []
    return {
      prompt: formatLines(question.prompt),
      picture,
      ...createResponse(question, difficulty),
      hint: formatLines(question.hint),
      explanation: formatLines([explanation, steps].flat()),
      explanationPicture,
      check: question.check ?? (calculation && findCheck(calculation, result)),
    }
  })
}

export function defineSecondarySkill(
  skill: Omit<SkillDefinition, 'explanation' | 'example'> & { explanation: Lines; example: Lines },
): SkillDefinition {
  return {
    ...skill,
    explanation: formatLines(skill.explanation),
    example: formatLines(skill.example),
  }
}
