import { type GeneratedItem, joinTexts, roundFloat } from '../../../generation'

export type NumberItem = GeneratedItem & { number: number }

/** Puts a plain or typeset formula on its own line under `instruction`. */
export function appendFormula(instruction: string, formula: string): string {
  return joinTexts([instruction, formula.startsWith('$') ? formula : `$${formula}$`], '\n')
}

export function askResult(expression: string): string {
  return appendFormula('أَحْسُبُ: | Calcule : | Work out:', `${expression} = ___`)
}

export function askMissing(formula: string): string {
  return appendFormula('أُكْمِلُ: | Complète : | Complete:', formula)
}

export function askOrder(isAscending: boolean): string {
  return isAscending
    ? 'أُرَتِّبُ تَزايُدِيًّا، مِنَ الْأَصْغَرِ إِلى الْأَكْبَرِ. | Range du plus petit au plus grand. | Put in order, smallest first.'
    : 'أُرَتِّبُ تَناقُصِيًّا، مِنَ الْأَكْبَرِ إِلى الْأَصْغَرِ. | Range du plus grand au plus petit. | Put in order, largest first.'
}

/** The prompt and options of a choice between <, = and >. `difference` is left minus right. */
export function askSign(
  formula: string,
  difference: number,
): Pick<GeneratedItem, 'prompt' | 'answer' | 'distractors' | 'leftToRightOptions'> {
  const answer = getSign(difference)
  return {
    prompt: appendFormula(
      'أَخْتارُ الرَّمْزَ الْمُناسِبَ. | Choisis le bon signe. | Choose the right sign.',
      formula,
    ),
    answer,
    distractors: ['<', '=', '>'].filter((sign) => sign !== answer),
    leftToRightOptions: true,
  }
}

export function getSign(difference: number): string {
  return Math.abs(difference) < 1e-9 ? '=' : difference < 0 ? '<' : '>'
}

/** Turns a number entry into a choice among the answer and the results of `mistakes`. */
export function offerChoices(
  { number, unit, ...item }: NumberItem,
  mistakes: number[],
): GeneratedItem {
  const format = (value: number) =>
    unit ? `$${roundFloat(value)}${unit === '°' ? '' : ' '}${unit}$` : value
  const isPlausible = (value: number) =>
    value >= 0 && (!unit || value > 0) && Number.isInteger(roundFloat(value * 10000))
  return { ...item, answer: format(number), distractors: mistakes.filter(isPlausible).map(format) }
}
