import {
  createRange,
  type GeneratedItem,
  joinTexts,
  phrase,
  type Random,
  roundFloat,
} from '../../../generation'
import { getDigit, getPlaceName, listPowers } from './place-value'
import { appendFormula, askOrder, askSign, getSign, type NumberItem, offerChoices } from './prompts'

function findDecidingPower(values: number[]): number {
  return (
    listPowers(...values).find(
      (power) => new Set(values.map((value) => getDigit(value, power))).size > 1,
    ) ?? 0
  )
}

function getComparisonHint(values: number[]): string {
  if (Math.max(...values) <= 10 && values.every(Number.isInteger))
    return 'أَعُدُّ مِنْ 0: الْعَدَدُ الَّذي أَقولُهُ أَوَّلًا هُوَ الْأَصْغَرُ. | Compte depuis 0 : le nombre que tu dis en premier est le plus petit. | Count from 0: the number you say first is the smallest.'
  const placeName = getPlaceName(listPowers(...values)[0] ?? 0)
  return `أُقارِنُ أَرْقامَ ${placeName} أَوَّلًا، ثُمَّ أَتَّجِهُ يَمينًا. | Compare d’abord les chiffres des ${placeName}, puis va vers la droite. | Compare the ${placeName} digits first, then move right.`
}

/** Returns distinct numbers with `digitCount` digits whose first `sharedCount` digits are equal. */
export function drawCloseNumbers(
  random: Random,
  count: number,
  digitCount: number,
  sharedCount: number,
): number[] {
  const span = 10 ** (digitCount - sharedCount)
  if (sharedCount === 0) return random.integers(count, span / 10, span - 1)
  const prefix = random.integer(10 ** (sharedCount - 1), 10 ** sharedCount - 1)
  return random.integers(count, 0, span - 1).map((ending) => prefix * span + ending)
}

export function compareNumbers([left = 0, right = 0]: number[]): GeneratedItem {
  const power = findDecidingPower([left, right])
  const placeName = getPlaceName(power)
  const sign = getSign(left - right)
  const digits = `$${getDigit(left, power)} ${sign} ${getDigit(right, power)}$`
  const result = `$${left} ${sign} ${right}$`
  return {
    ...askSign(`${left} ___ ${right}`, left - right),
    hint: getComparisonHint([left, right]),
    explanation:
      digits === result
        ? appendFormula(
            'الرَّمْزُ يَنْفَتِحُ نَحْوَ الْعَدَدِ الْأَكْبَرِ. | Le signe s’ouvre vers le plus grand nombre. | The sign opens towards the larger number.',
            result,
          )
        : `أَوَّلُ اخْتِلافٍ في رُتْبَةِ ${placeName}: ${digits}. إِذَنْ ${result}. | La première différence est au rang des ${placeName} : ${digits}. Donc ${result}. | The first difference is in the ${placeName}: ${digits}. So ${result}.`,
  }
}

export function orderNumbers(values: number[], isAscending: boolean): GeneratedItem {
  const sequence = values.toSorted((first, second) =>
    isAscending ? first - second : second - first,
  )
  const extreme = phrase(isAscending ? 'الْأَصْغَرُ | petit | smallest' : 'الْأَكْبَرُ | grand | largest')
  return {
    prompt: askOrder(isAscending),
    sequence,
    hint: getComparisonHint(values),
    explanation: appendFormula(
      `${extreme} هُوَ ${sequence[0]}. | Le plus ${extreme} est ${sequence[0]}. | The ${extreme} is ${sequence[0]}.`,
      sequence.join(isAscending ? ' < ' : ' > '),
    ),
    check: isAscending ? 'ascending' : 'descending',
  }
}

export function pickExtreme(values: number[], isLargest: boolean): GeneratedItem {
  const sorted = values.toSorted((first, second) => (isLargest ? second - first : first - second))
  const extreme = phrase(isLargest ? 'أَكْبَرُ | grand | largest' : 'أَصْغَرُ | petit | smallest')
  return {
    prompt: `ما *${extreme}* عَدَدٍ؟ | Quel est le plus *${extreme}* nombre ? | Which number is the *${extreme}*?`,
    answer: sorted[0],
    distractors: sorted.slice(1),
    hint: getComparisonHint(values),
    explanation: appendFormula(
      `${extreme} عَدَدٍ هُوَ ${sorted[0]}. | Le plus ${extreme} est ${sorted[0]}. | The ${extreme} is ${sorted[0]}.`,
      sorted.join(isLargest ? ' > ' : ' < '),
    ),
    check: `${isLargest ? 'max' : 'min'}(${values.join(', ')})`,
  }
}

export function pickBetween(random: Random, low: number, high: number, step = 1): GeneratedItem {
  const answer = roundFloat(low + step * random.integer(1, Math.round((high - low) / step) - 1))
  return offerChoices(
    {
      prompt: `أَيُّ عَدَدٍ يَقَعُ بَيْنَ $${low}$ وَ $${high}$؟ | Quel nombre est entre $${low}$ et $${high}$ ? | Which number is between $${low}$ and $${high}$?`,
      number: answer,
      hint: `أَبْحَثُ عَنْ عَدَدٍ أَكْبَرَ مِنْ ${low} وَأَصْغَرَ مِنْ ${high}. | Il doit être plus grand que ${low} et plus petit que ${high}. | It must be more than ${low} and less than ${high}.`,
      explanation: appendFormula(
        `${answer} يَأْتي بَعْدَ ${low} وَقَبْلَ ${high}. | ${answer} vient après ${low} et avant ${high}. | ${answer} comes after ${low} and before ${high}.`,
        `${low} < ${answer} < ${high}`,
      ),
      check: `${low} < option < ${high}`,
    },
    [low - step, high + step, answer + 2 * (high - low)],
  )
}

export function findNeighbor(value: number, isNext: boolean): NumberItem {
  const side = phrase(isNext ? 'بَعْدَ | après | after' : 'قَبْلَ | avant | before')
  const number = value + (isNext ? 1 : -1)
  return {
    prompt: `ما الْعَدَدُ الَّذي يَأْتي مُباشَرَةً *${side}* $${value}$؟ | Quel nombre vient juste *${side}* $${value}$ ? | Which number comes just *${side}* $${value}$?`,
    number,
    hint: isNext
      ? `أُضيفُ واحِدًا إِلى ${value}. | Ajoute un à ${value}. | Add one to ${value}.`
      : `أَطْرَحُ واحِدًا مِنْ ${value}. | Enlève un à ${value}. | Take one away from ${value}.`,
    explanation: appendFormula(
      `${number} يَأْتي مُباشَرَةً ${side} ${value}. | ${number} vient juste ${side} ${value}. | ${number} comes just ${side} ${value}.`,
      `${value} ${isNext ? '+' : '−'} 1 = ${number}`,
    ),
  }
}

export function continueSequence(start: number, step: number): NumberItem {
  const terms = createRange(3).map((index) => start + index * step)
  const [size, last] = [Math.abs(step), start + 2 * step]
  return {
    prompt: appendFormula(
      'ما الْعَدَدُ الْمُوالي؟ | Quel est le nombre suivant ? | Which number comes next?',
      `${terms.join(' ; ')} ; ___`,
    ),
    number: last + step,
    hint: `كَيْفَ أَنْتَقِلُ مِنْ ${start} إِلى ${start + step}؟ | Comment passe-t-on de ${start} à ${start + step} ? | How do you get from ${start} to ${start + step}?`,
    explanation: appendFormula(
      step > 0
        ? `نُضيفُ ${size} في كُلِّ مَرَّةٍ. | On ajoute ${size} à chaque fois. | We add ${size} each time.`
        : `نَطْرَحُ ${size} في كُلِّ مَرَّةٍ. | On enlève ${size} à chaque fois. | We take away ${size} each time.`,
      `${last} ${step > 0 ? '+' : '−'} ${size} = ${last + step}`,
    ),
    check: `2 * ${terms[2]} - ${terms[1]}`,
  }
}

/** A line of ten steps from `from`, numbered at its ends and its middle. */
export function readNumberLine(random: Random, from: number, step: number): NumberItem {
  const getValue = (index: number) => roundFloat(from + index * step)
  const index = random.pick([1, 2, 3, 4, 6, 7, 8, 9])
  const origin = getValue(index > 5 ? 5 : 0)
  return {
    prompt:
      'ما الْعَدَدُ الْمُناسِبُ لِلنُّقْطَةِ؟ | Quel nombre correspond au point ? | Which number is at the dot?',
    picture: {
      type: 'numberLine',
      from,
      to: getValue(10),
      step,
      labels: [0, 5, 10].map(getValue),
      marks: [[getValue(index), '?']],
    },
    number: getValue(index),
    hint: `كُلُّ تَدْريجَةٍ تَزيدُ ${step}. أَعُدُّ انْطِلاقًا مِنْ ${origin}. | Chaque graduation ajoute ${step}. Compte à partir de ${origin}. | Each mark adds ${step}. Count on from ${origin}.`,
    explanation: appendFormula(
      `أَنْطَلِقُ مِنْ ${origin} وَأَتَقَدَّمُ إِلى النُّقْطَةِ. | On part de ${origin} et on avance jusqu’au point. | Start at ${origin} and move on to the dot.`,
      `${origin} + ${roundFloat((index % 5) * step)} = ${getValue(index)}`,
    ),
  }
}

const ROUNDING_TARGETS: Record<number, string> = {
  0: 'وَحْدَةٍ | à l’unité | whole number',
  1: 'عَشَرَةٍ | à la dizaine | ten',
  2: 'مِئَةٍ | à la centaine | hundred',
  3: 'أَلْفٍ | au millier | thousand',
  6: 'مِلْيونٍ | au million | million',
}

export function roundNumber(value: number, power: number): NumberItem | undefined {
  const size = 10 ** power
  const [low, digit] = [Math.floor(value / size) * size, getDigit(value, power - 1)]
  if (low === value || digit === 5) return undefined
  const [target, number] = [phrase(ROUNDING_TARGETS[power] ?? ''), digit > 5 ? low + size : low]
  return {
    prompt: `أُقَرِّبُ $${value}$ إِلى أَقْرَبِ ${target}. | Arrondis $${value}$ ${target} près. | Round $${value}$ to the nearest ${target}.`,
    number,
    hint: `أَنْظُرُ إِلى رَقْمِ ${getPlaceName(power - 1)} وَأُقارِنُهُ بِـ 5. | Regarde le chiffre des ${getPlaceName(power - 1)} et compare-le à 5. | Look at the ${getPlaceName(power - 1)} digit and compare it with 5.`,
    explanation: joinTexts(
      [
        `$${low} < ${value} < ${low + size}$`,
        `الْمُنْتَصَفُ هُوَ ${low + size / 2}، فَالْأَقْرَبُ هُوَ ${number}. | Le milieu est ${low + size / 2} : le plus proche est donc ${number}. | Halfway is ${low + size / 2}, so the nearer one is ${number}.`,
      ],
      '\n',
    ),
    check: `round(${value} / ${size}) * ${size}`,
  }
}
