import {
  createRange,
  type GeneratedItem,
  phrase,
  type Random,
  roundFloat,
  sumValues,
} from '../../../generation'
import { spellNumber } from './number-words'
import { appendFormula, askMissing, askResult, type NumberItem, offerChoices } from './prompts'

/** By power of ten. The Arabic names have no case ending. */
const PLACE_NAMES: Record<number, string> = {
  [-3]: 'أَجْزاءِ الْأَلْف | millièmes | thousandths',
  [-2]: 'أَجْزاءِ الْمِئَة | centièmes | hundredths',
  [-1]: 'الْأَعْشار | dixièmes | tenths',
  0: 'الْوَحَدات | unités | ones',
  1: 'الْعَشَرات | dizaines | tens',
  2: 'الْمِئات | centaines | hundreds',
  3: 'الْآلاف | milliers | thousands',
  4: 'عَشَراتِ الْآلاف | dizaines de mille | ten thousands',
  5: 'مِئاتِ الْآلاف | centaines de mille | hundred thousands',
  6: 'الْمَلايين | millions | millions',
  7: 'عَشَراتِ الْمَلايين | dizaines de millions | ten millions',
  8: 'مِئاتِ الْمَلايين | centaines de millions | hundred millions',
  9: 'الْمَلايير | milliards | billions',
}

/** Returns a phrase whose Arabic is in the genitive. */
export function getPlaceName(power: number): string {
  const name = PLACE_NAMES[power]
  if (!name) throw new Error(`no place name for power ${power}`)
  return phrase(name.replace(' |', 'ِ |'))
}

export function getDigit(value: number, power: number): number {
  return Math.floor(roundFloat(value / 10 ** power)) % 10
}

/** Returns the powers of ten that the digits of `values` cover, highest first. */
export function listPowers(...values: number[]): number[] {
  const parts = values.map((value) => String(roundFloat(value)).split('.'))
  const [wholeCount = 1, decimalCount = 0] = [0, 1].map((side) =>
    Math.max(...parts.map((part) => part[side]?.length ?? 0)),
  )
  return createRange(wholeCount + decimalCount, -decimalCount).reverse()
}

function decompose(value: number): number[] {
  return listPowers(value)
    .map((power) => roundFloat(getDigit(value, power) * 10 ** power))
    .filter((term) => term > 0)
}

function describeDecomposition(value: number): string {
  return `$${value} = ${decompose(value).join(' + ')}$`
}

export function askDigit(random: Random, value: number): GeneratedItem | undefined {
  const power = random.pick(listPowers(value))
  const [placeName, digit] = [getPlaceName(power), getDigit(value, power)]
  const [first, second] =
    power < 0 ? [getPlaceName(-1), getPlaceName(-2)] : [getPlaceName(0), getPlaceName(1)]
  if (decompose(value).length < 2) return undefined
  const ending = phrase(
    Number.isInteger(value)
      ? 'الْأَوَّلُ عَلى الْيَمينِ | tout à droite | on the far right'
      : 'الَّذي قَبْلَ الْفاصِلَةِ | juste avant la virgule | just before the point',
  )
  return {
    prompt: `ما رَقْمُ *${placeName}* في الْعَدَدِ $${value}$؟ | Quel est le chiffre des *${placeName}* dans $${value}$ ? | What is the *${placeName}* digit in $${value}$?`,
    answer: digit,
    distractors: [-power, power - 1, power + 1, power + 2, power - 2]
      .filter((other) => listPowers(value).includes(other))
      .map((other) => getDigit(value, other)),
    hint:
      power < 0
        ? `بَعْدَ الْفاصِلَةِ نَجِدُ رَقْمَ ${first} ثُمَّ رَقْمَ ${second}. | Après la virgule viennent les ${first}, puis les ${second}. | After the point come the ${first}, then the ${second}.`
        : `رَقْمُ ${first} هُوَ ${ending}. أَتَّجِهُ مِنْهُ يَسارًا إِلى رَقْمِ ${second}. | Le chiffre des ${first} est ${ending}. À sa gauche vient celui des ${second}. | The ${first} digit is ${ending}. To its left comes the ${second} digit.`,
    explanation: appendFormula(
      `رَقْمُ ${placeName} هُوَ ${digit}. | Le chiffre des ${placeName} est ${digit}. | The ${placeName} digit is ${digit}.`,
      describeDecomposition(value),
    ),
    check: `floor(${value} / 10^${power}) mod 10`,
  }
}

export function askDigitValue(random: Random, value: number): GeneratedItem | undefined {
  const power = random.pick(listPowers(value))
  const [placeName, digit] = [getPlaceName(power), getDigit(value, power)]
  if (digit === 0 || String(value).split(String(digit)).length > 2) return undefined
  const worth = roundFloat(digit * 10 ** power)
  const otherPowers = [power + 1, power - 1, 0, power + 2, power - 2].filter(
    (other) => other >= 0 || !Number.isInteger(value),
  )
  return offerChoices(
    {
      prompt: `ما قيمَةُ الرَّقْمِ ${digit} في الْعَدَدِ $${value}$؟ | Que vaut le chiffre ${digit} dans $${value}$ ? | What is the digit ${digit} worth in $${value}$?`,
      number: worth,
      hint: `أَبْحَثُ عَنْ رُتْبَةِ الرَّقْمِ ${digit} في جَدْوَلِ الْعَدِّ. | Cherche le rang du ${digit} dans le tableau de numération. | Find the column of the ${digit} in a place-value chart.`,
      explanation: `${digit} هُوَ رَقْمُ ${placeName}، فَقيمَتُهُ ${worth}. | ${digit} est le chiffre des ${placeName} : il vaut ${worth}. | ${digit} is the ${placeName} digit, so it is worth ${worth}.`,
      check: `(floor(${value} / 10^${power}) mod 10) * 10^${power}`,
    },
    otherPowers.map((other) => digit * 10 ** other),
  )
}

function describeDigits(value: number): string {
  const [ar, fr, en] = [0, 1, 2].map((index) =>
    listPowers(value)
      .map((power) => {
        const [placeName, digit] = [getPlaceName(power), getDigit(value, power)]
        return [`رَقْمُ ${placeName}: ${digit}`, `${placeName} : ${digit}`, `${placeName}: ${digit}`][
          index
        ]
      })
      .join(index === 0 ? '، ' : ', '),
  )
  return `${ar}. الْعَدَدُ هُوَ ${value}. | On écrit ${value} (${fr}). | We write ${value} (${en}).`
}

/** Asks for the number whose place values are added, in `random` order when it is given. */
export function composeNumber(value: number, random?: Random): NumberItem | undefined {
  const terms = decompose(value)
  if (terms.length < 2) return undefined
  return {
    prompt: askResult((random?.shuffle(terms) ?? terms).join(' + ')),
    number: value,
    hint: `أَبْدَأُ بِـ ${terms[0]}، ثُمَّ أَضَعُ كُلَّ رَقْمٍ في رُتْبَتِهِ. | Commence par ${terms[0]}, puis mets chaque chiffre à son rang. | Start with ${terms[0]}, then put each digit in its column.`,
    explanation: describeDigits(value),
  }
}

export function completeDecomposition(random: Random, value: number): NumberItem | undefined {
  const terms = decompose(value)
  if (terms.length < 2) return undefined
  const missing = random.pick(terms)
  const rest = roundFloat(sumValues(terms) - missing)
  const placeName = getPlaceName(Math.floor(Math.log10(missing) + 1e-9))
  return {
    prompt: askMissing(
      `${value} = ${terms.map((term) => (term === missing ? '___' : term)).join(' + ')}`,
    ),
    number: missing,
    hint: `أُقارِنُ ${value} وَ ${rest}: أَيُّ رَقْمٍ يَنْقُصُ؟ | Compare ${value} et ${rest} : quel chiffre manque ? | Compare ${value} with ${rest}: which digit is missing?`,
    explanation: appendFormula(
      `تَنْقُصُ قيمَةُ رَقْمِ ${placeName}. | Il manquait la valeur des ${placeName}. | The value of the ${placeName} was missing.`,
      describeDecomposition(value),
    ),
  }
}

export function writeInDigits(value: number): NumberItem | undefined {
  const words = spellNumber(value)
  if (!words) return undefined
  const digitCount = String(value).length
  return {
    prompt: `أَكْتُبُ بِالْأَرْقامِ: *${words}*. | Écris en chiffres : *${words}*. | Write in digits: *${words}*.`,
    number: value,
    hint: `عَدَدُ الْأَرْقامِ هُوَ ${digitCount}. أَضَعُ 0 في كُلِّ رُتْبَةٍ فارِغَةٍ. | Ce nombre a ${digitCount} chiffres. Mets 0 à chaque rang vide. | This number has ${digitCount} digits. Put 0 in each empty column.`,
    explanation:
      value < 10000
        ? describeDigits(value)
        : `أَكْتُبُ كُلَّ فَصْلٍ بِثَلاثَةِ أَرْقامٍ بَعْدَ الْفَصْلِ الْأَوَّلِ: ${value}. | Après la première classe, chaque classe a trois chiffres : ${value}. | After the first group, each group has three digits: ${value}.`,
    check: decompose(value).join(' + '),
  }
}

export function readBlocks(value: number): NumberItem {
  return {
    prompt: 'ما الْعَدَدُ الْمُمَثَّلُ؟ | Quel nombre est représenté ? | Which number is shown?',
    picture: { type: 'baseTen', value },
    number: value,
    hint:
      value >= 100
        ? 'الصَّفيحَةُ 100، وَالْقَضيبُ 10، وَالْمُكَعَّبُ 1. | Une plaque vaut 100, une barre 10 et un cube 1. | A square is 100, a rod is 10 and a cube is 1.'
        : 'الْقَضيبُ 10 وَالْمُكَعَّبُ 1. أَعُدُّ الْقُضْبانَ أَوَّلًا. | Une barre vaut 10 et un cube 1. Compte d’abord les barres. | A rod is 10 and a cube is 1. Count the rods first.',
    explanation: describeDigits(value),
  }
}

export function reverseDigits(value: number): number {
  return Number([...String(value)].reverse().join(''))
}

export function countGroups(value: number, power: number): NumberItem {
  const [placeName, size] = [getPlaceName(power), 10 ** power]
  const groupCount = Math.floor(value / size)
  return {
    prompt: `ما *عَدَدُ* ${placeName} الْكامِلَةِ في $${value}$؟ | Combien de ${placeName} y a-t-il *en tout* dans $${value}$ ? | How many whole ${placeName} are there *in all* in $${value}$?`,
    number: groupCount,
    hint: `أَقْرَأُ الْعَدَدَ مِنَ الْيَسارِ إِلى رَقْمِ ${placeName}. | Lis le nombre depuis la gauche, jusqu’au chiffre des ${placeName}. | Read the number from the left as far as the ${placeName} digit.`,
    explanation: appendFormula(
      `عَدَدُ ${placeName} هُوَ ${groupCount}. | Le nombre de ${placeName} est ${groupCount}. | The number of ${placeName} is ${groupCount}.`,
      `${value} = ${groupCount} × ${size} + ${value % size}`,
    ),
    check: `floor(${value} / ${size})`,
  }
}

export function arrangeDigits(random: Random, digitCount: number): NumberItem {
  const digits = random.integers(digitCount, 1, 9)
  const isLargest = random.boolean()
  const number = Number(
    digits.toSorted((first, second) => (isLargest ? second - first : first - second)).join(''),
  )
  const [extreme, placeName] = [
    phrase(isLargest ? 'أَكْبَر | grand | largest' : 'أَصْغَر | petit | smallest'),
    getPlaceName(digitCount - 1),
  ]
  return {
    prompt: `أَكْتُبُ *${extreme}َ* عَدَدٍ بِاسْتِعْمالِ كُلِّ بِطاقَةٍ مَرَّةً واحِدَةً. | Écris le plus *${extreme}* nombre en utilisant chaque carte une fois. | Write the *${extreme}* number that uses each card once.`,
    picture: digits,
    number,
    hint: `أَخْتارُ أَوَّلًا رَقْمَ ${placeName}. | Choisis d’abord le chiffre des ${placeName}. | Choose the ${placeName} digit first.`,
    explanation: `أَضَعُ ${extreme}َ رَقْمٍ في رُتْبَةِ ${placeName}، ثُمَّ الَّذي يَليهِ: ${number}. | On met le plus ${extreme} chiffre au rang des ${placeName}, et ainsi de suite : ${number}. | The ${extreme} digit goes in the ${placeName} column, and so on: ${number}.`,
    check: `dot(sort([${digits.join(',')}], "${isLargest ? 'desc' : 'asc'}"), [${listPowers(number)
      .map((power) => 10 ** power)
      .join(',')}])`,
  }
}
