import {
  defineForm,
  type Difficulty,
  type Form,
  type GeneratedItem,
  joinTexts,
  roundFloat,
  tex,
} from '../../../generation'

const MAX_DECIMAL_COUNT = 3

interface Calculation extends Pick<GeneratedItem, 'picture'> {
  prompt: string
  /** Plain formulas, shown one per line below `prompt`. */
  data?: string[]
  hint: string
  /** TeX of the relation that the solution applies. */
  law?: string
  /** Texts shown between `law` and `expression`, such as unit conversions. */
  steps?: string[]
  /** The final numeric substitution, without its result. */
  expression: string
  value: number
  unit?: string
  /** A mathjs expression or condition on `option`, derived separately from `expression`. */
  check: string
}

type Question = [
  prompt: string,
  options: [answer: string, ...distractors: string[]],
  hint: string,
  explanation: string,
  picture?: GeneratedItem['picture'],
]

/** Appends each plain formula of `data` to `prompt` on its own line. */
export function appendData(prompt: string, data: string[]): string {
  return joinTexts([prompt, ...data.map((formula) => `$${formula}$`)], '\n')
}

/** Returns a number item with a worked solution, or undefined when `value` needs rounding. */
export function askValue(calculation: Calculation): GeneratedItem | undefined {
  const { prompt, data = [], law, steps = [], expression, value, ...fields } = calculation
  const number = roundFloat(value)
  if (Number(number.toFixed(MAX_DECIMAL_COUNT)) !== number) return undefined
  const result = `$${number} ${fields.unit}$`
  return {
    ...fields,
    prompt: appendData(prompt, data),
    number,
    explanation: joinTexts(
      [
        law !== undefined && tex(law),
        ...steps,
        `$${expression} = ${number}$`,
        fields.unit !== undefined &&
          `النتيجة: ${result} | Résultat : ${result} | Result: ${result}`,
      ],
      '\n',
    ),
  }
}

/** Returns a form that draws from a fixed list of multiple-choice `questions`. */
export function defineQuestions(difficulties: Difficulty[], questions: Question[]): Form {
  return defineForm(difficulties, (random) => {
    const [prompt, [answer, ...distractors], hint, explanation, picture] = random.pick(questions)
    return { prompt, answer, distractors, hint, explanation, ...(picture && { picture }) }
  })
}
