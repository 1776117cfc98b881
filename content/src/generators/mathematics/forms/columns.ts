import {
  byDifficulty,
  defineForm,
  type Difficulty,
  type Form,
  type GeneratedItem,
  joinTexts,
  type Random,
  roundFloat,
  sumValues,
} from '../../../generation'
import { getDigit, getPlaceName, listPowers } from './place-value'
import { appendFormula, askMissing, askResult, type NumberItem, offerChoices } from './prompts'

export type Operator = '+' | '−' | '×'

interface ColumnStep {
  power: number
  formula: string
  carry: number
}

export function applyOperator(first: number, operator: Operator, second: number): number {
  return roundFloat({ '+': first + second, '−': first - second, '×': first * second }[operator])
}

/** Subtraction carries 1 into the lower number, as Moroccan schools teach it. */
function listColumnSteps(first: number, operator: Operator, second: number): ColumnStep[] {
  let carry = 0
  return listPowers(first, second)
    .reverse()
    .map((power) => {
      const [top, bottom] = [
        getDigit(first, power),
        operator === '×' ? second : getDigit(second, power),
      ]
      const carried = carry ? ` + ${carry}` : ''
      if (operator === '−') {
        const [taken, takenText] = [bottom + carry, carry ? `(${bottom}${carried})` : bottom]
        carry = Number(top < taken)
        return {
          power,
          formula: `${top + 10 * carry} − ${takenText} = ${top + 10 * carry - taken}`,
          carry,
        }
      }
      const result = applyOperator(top, operator, bottom) + carry
      carry = Math.floor(result / 10)
      return { power, formula: `${top} ${operator} ${bottom}${carried} = ${result}`, carry }
    })
}

export function countCarries(first: number, operator: Operator, second: number): number {
  return listColumnSteps(first, operator, second).filter(({ carry }) => carry > 0).length
}

function describeSteps(first: number, operator: Operator, second: number): string {
  const steps = listColumnSteps(first, operator, second)
  const lines = steps.map(({ power, formula, carry }, index) => {
    const placeName = getPlaceName(power)
    return carry && index < steps.length - 1
      ? `رُتْبَةُ ${placeName}: $${formula}$، أَحْتَفِظُ بِـ ${carry}. | Aux ${placeName} : $${formula}$, je retiens ${carry}. | In the ${placeName}: $${formula}$, carry ${carry}.`
      : `رُتْبَةُ ${placeName}: $${formula}$. | Aux ${placeName} : $${formula}$. | In the ${placeName}: $${formula}$.`
  })
  return joinTexts(
    [...lines, `$${first} ${operator} ${second} = ${applyOperator(first, operator, second)}$`],
    '\n',
  )
}

function getColumnHint(first: number, operator: Operator, second: number): string {
  const steps = listColumnSteps(first, operator, second)
  const { power = 0, carry = 0 } = steps.find((step) => step.carry > 0) ?? steps[0] ?? {}
  const [placeName, top, bottom] = [
    getPlaceName(power),
    getDigit(first, power),
    operator === '×' ? second : getDigit(second, power),
  ]
  if (carry === 0)
    return `أَبْدَأُ بِرُتْبَةِ ${placeName}: $${top} ${operator} ${bottom}$. | Commence par les ${placeName} : $${top} ${operator} ${bottom}$. | Start with the ${placeName}: $${top} ${operator} ${bottom}$.`
  return operator === '−'
    ? `في رُتْبَةِ ${placeName}، ${top} أَصْغَرُ مِنْ ${bottom}: أَحْسُبُ $${top + 10} − ${bottom}$ وَأَحْتَفِظُ بِـ 1. | Aux ${placeName}, ${top} est plus petit que ${bottom} : calcule $${top + 10} − ${bottom}$ et retiens 1. | In the ${placeName}, ${top} is less than ${bottom}: work out $${top + 10} − ${bottom}$ and carry 1.`
    : `في رُتْبَةِ ${placeName}، $${top} ${operator} ${bottom}$ أَكْبَرُ مِنْ 9: لا أَنْسى الِاحْتِفاظَ. | Aux ${placeName}, $${top} ${operator} ${bottom}$ dépasse 9 : pense à la retenue. | In the ${placeName}, $${top} ${operator} ${bottom}$ is more than 9: remember to carry.`
}

/** The results of forgetting the carries, of taking the smaller digit from the larger, and of slips. */
export function listColumnMistakes(first: number, operator: Operator, second: number): number[] {
  const result = applyOperator(first, operator, second)
  const powers = listPowers(first, second)
  const digitwise = sumValues(
    powers.map((power, index) => {
      const column = Math.abs(
        applyOperator(
          getDigit(first, power),
          operator,
          operator === '×' ? second : getDigit(second, power),
        ),
      )
      return (index === 0 ? column : column % 10) * 10 ** power
    }),
  )
  const unit = 10 ** (powers.at(-1) ?? 0)
  return [digitwise, result + 10 * unit, result - 10 * unit, result - unit, result + unit].map(
    roundFloat,
  )
}

/** A written operation. For ×, `second` has one digit. */
export function calculateInColumns(first: number, operator: Operator, second: number): NumberItem {
  const picture = { type: 'columnOperation', operands: [first, second], operator }
  return {
    prompt: askResult(`${first} ${operator} ${second}`),
    picture,
    number: applyOperator(first, operator, second),
    hint: getColumnHint(first, operator, second),
    explanation: describeSteps(first, operator, second),
    explanationPicture: { ...picture, solved: true },
  }
}

/** The same operation in a line, with a choice of results. */
export function chooseResult(first: number, operator: Operator, second: number): GeneratedItem {
  return offerChoices(
    { ...calculateInColumns(first, operator, second), picture: undefined },
    listColumnMistakes(first, operator, second),
  )
}

export function findMissingTerm(
  first: number,
  operator: '+' | '−',
  second: number,
  isFirstMissing: boolean,
): NumberItem {
  const result = applyOperator(first, operator, second)
  const [missing, known] = isFirstMissing ? [first, second] : [second, first]
  const inverse =
    operator === '+'
      ? `${result} − ${known}`
      : isFirstMissing
        ? `${result} + ${known}`
        : `${known} − ${result}`
  const [low, high] = operator === '+' ? [known, result] : [result, known]
  return {
    prompt: askMissing(
      `${isFirstMissing ? '___' : first} ${operator} ${isFirstMissing ? second : '___'} = ${result}`,
    ),
    number: missing,
    hint:
      operator === '−' && isFirstMissing
        ? `أُعيدُ ما طَرَحْناهُ إِلى ${result}. | Remets à ${result} ce qui a été enlevé. | Put back onto ${result} what was taken away.`
        : `كَمْ أُضيفُ إِلى ${low} لِأَصِلَ إِلى ${high}؟ | Combien faut-il ajouter à ${low} pour arriver à ${high} ? | How much do you add to ${low} to reach ${high}?`,
    explanation: `$${inverse} = ${missing}$. أَتَحَقَّقُ: $${first} ${operator} ${second} = ${result}$. | $${inverse} = ${missing}$. On vérifie : $${first} ${operator} ${second} = ${result}$. | $${inverse} = ${missing}$. Check: $${first} ${operator} ${second} = ${result}$.`,
  }
}

/** Rounds both operands to multiples of `size`, and offers results a factor of ten apart. */
export function estimateResult(
  first: number,
  operator: Operator,
  second: number,
  size: number,
): GeneratedItem | undefined {
  const [roundFirst = 0, roundSecond = 0] = [first, second].map((value) =>
    value < size / 2 ? value : Math.round(value / size) * size,
  )
  const [hintOperand, roundedOperand] =
    first === roundFirst ? [second, roundSecond] : [first, roundFirst]
  if (hintOperand === roundedOperand) return undefined
  const estimate = applyOperator(roundFirst, operator, roundSecond)
  if (estimate <= 0 || Math.abs(applyOperator(first, operator, second) / estimate - 1) > 0.15)
    return undefined
  return offerChoices(
    {
      prompt: appendFormula(
        'ما أَقْرَبُ عَدَدٍ إِلى النَّتيجَةِ؟ | Quel nombre est le plus proche du résultat ? | Which number is closest to the result?',
        `${first} ${operator} ${second}`,
      ),
      number: estimate,
      hint: `${hintOperand} قَريبٌ مِنْ ${roundedOperand}. أَحْسُبُ بِأَعْدادٍ سَهْلَةٍ. | ${hintOperand} est proche de ${roundedOperand}. Calcule avec des nombres ronds. | ${hintOperand} is close to ${roundedOperand}. Work with round numbers.`,
      explanation: appendFormula(
        'أُقَرِّبُ ثُمَّ أَحْسُبُ: | On arrondit, puis on calcule : | Round, then work it out:',
        `${roundFirst} ${operator} ${roundSecond} = ${estimate}`,
      ),
      check: `abs(option / (${first} ${operator} ${second}) - 1) < 0.2`,
    },
    [estimate * 10, estimate / 10, estimate * 2],
  )
}

/** A written multiplication by a two-digit number. */
export function multiplyByTwoDigits(first: number, second: number): NumberItem | undefined {
  const [units, tens] = [second % 10, second - (second % 10)]
  if (units === 0) return undefined
  const picture = { type: 'columnOperation', operands: [first, second], operator: '×' }
  return {
    prompt: askResult(`${first} × ${second}`),
    picture,
    number: first * second,
    hint: `أَضْرِبُ ${first} في ${units} ثُمَّ في ${tens}، وَأَجْمَعُ. | Multiplie ${first} par ${units}, puis par ${tens}, et additionne. | Multiply ${first} by ${units}, then by ${tens}, and add.`,
    explanation: `$${first} × ${units} = ${first * units}$\n$${first} × ${tens} = ${first * tens}$\n$${first * units} + ${first * tens} = ${first * second}$`,
    explanationPicture: { ...picture, solved: true },
  }
}

/** Adds two digits whose sum is above 10, by first completing the ten. */
export function addThroughTen(first: number, second: number): NumberItem | undefined {
  const [needed, sum] = [10 - first, first + second]
  if (sum <= 10) return undefined
  return {
    prompt: askResult(`${first} + ${second}`),
    picture: { type: 'tenFrames', counts: [first, second] },
    number: sum,
    hint: `أُكْمِلُ ${first} إِلى 10 أَوَّلًا. | Complète d’abord ${first} pour faire 10. | First make ${first} up to 10.`,
    explanation: `$${first} + ${needed} = 10$، ثُمَّ $10 + ${sum - 10} = ${sum}$. | $${first} + ${needed} = 10$, puis $10 + ${sum - 10} = ${sum}$. | $${first} + ${needed} = 10$, then $10 + ${sum - 10} = ${sum}$.`,
  }
}

/** Draws two whole numbers with `digitCount` digits, for an operation with at least `minCarryCount` carries. */
export function drawOperands(
  random: Random,
  operator: '+' | '−',
  digitCount: number,
  minCarryCount: number,
): [number, number] {
  const limit = 10 ** digitCount
  const [second, first] = random.integers(2, limit / 10, limit - 1).sort((low, high) => low - high)
  const [result, carryCount] = [
    applyOperator(first, operator, second),
    countCarries(first, operator, second),
  ]
  const isSuitable =
    result > limit / 20 &&
    result < limit &&
    carryCount >= minCarryCount &&
    carryCount <= minCarryCount + 1
  return isSuitable ? [first, second] : drawOperands(random, operator, digitCount, minCarryCount)
}

/** The forms of a skill on written addition and subtraction, given the digit count at each difficulty. */
export function defineAdditiveForms(
  digitCounts: [number, number, number, number, number],
): Record<string, Form> {
  const draw = (random: Random, difficulty: Difficulty): [number, '+' | '−', number] => {
    const operator = random.pick(['+', '−'] as const)
    const [first, second] = drawOperands(
      random,
      operator,
      byDifficulty(difficulty, digitCounts),
      byDifficulty(difficulty, [0, 1, 1, 2, 2]),
    )
    return [first, operator, second]
  }
  return {
    columns: defineForm([1, 2, 3, 4, 5], (random, difficulty) =>
      calculateInColumns(...draw(random, difficulty)),
    ),
    result: defineForm([1, 2, 4], (random, difficulty) =>
      chooseResult(...draw(random, difficulty)),
    ),
    estimate: defineForm([3], (random, difficulty) =>
      estimateResult(...draw(random, difficulty), 10 ** (digitCounts[2] - 1)),
    ),
    missingTerm: defineForm([4, 5], (random) =>
      findMissingTerm(...draw(random, 2), random.boolean()),
    ),
  }
}
