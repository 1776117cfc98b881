import {
  count,
  createRange,
  DIRHAM,
  fraction,
  type GeneratedItem,
  getGreatestCommonDivisor,
  GIRLS,
  joinTexts,
  type Random,
  reduceFraction,
  tex,
  TREE,
} from '../../../generation'
import { appendFormula, askMissing, askSign, getSign, type NumberItem } from './prompts'

export type Fraction = readonly [numerator: number, denominator: number]

export function formatFraction([numerator, denominator]: Fraction): string {
  return tex(fraction(numerator, denominator))
}

/** A proper fraction in lowest terms. */
export function drawFraction(random: Random, denominators: number[]): Fraction {
  const denominator = random.pick(denominators)
  return [
    random.pick(
      createRange(denominator - 1, 1).filter(
        (value) => getGreatestCommonDivisor(value, denominator) === 1,
      ),
    ),
    denominator,
  ]
}

/** Keeps the mistakes that are positive fractions. */
export function offerFractions(
  answer: Fraction,
  mistakes: Fraction[],
): Pick<GeneratedItem, 'answer' | 'distractors'> {
  return {
    answer: formatFraction(answer),
    distractors: mistakes.filter(([top, bottom]) => top > 0 && bottom > 1).map(formatFraction),
  }
}

/** Returns the TeX of a fraction, followed by its lowest terms when they differ. */
export function formatWithReduction([numerator, denominator]: Fraction): string {
  const [given, reduced] = [
    fraction(numerator, denominator),
    reduceFraction(numerator, denominator),
  ]
  return given === reduced ? given : `${given} = ${reduced}`
}

export function readFraction(random: Random, [numerator, denominator]: Fraction): GeneratedItem {
  return {
    prompt:
      'ما الْكَسْرُ الَّذي يُمَثِّلُ الْجُزْءَ الْمُلَوَّنَ؟ | Quelle fraction est coloriée ? | What fraction is coloured?',
    picture: { type: 'fraction', numerator, denominator, shape: random.pick(['bar', 'disc']) },
    ...offerFractions(
      [numerator, denominator],
      [
        [numerator, denominator - numerator],
        [denominator - numerator, denominator],
        [denominator, numerator],
        [numerator, denominator + 1],
        [numerator, denominator + 2],
      ],
    ),
    hint: 'أَعُدُّ الْأَجْزاءَ كُلَّها لِلْمَقامِ، وَالْأَجْزاءَ الْمُلَوَّنَةَ لِلْبَسْطِ. | Compte toutes les parts pour le bas, et les parts coloriées pour le haut. | Count all the parts for the bottom, and the coloured parts for the top.',
    explanation: `عَدَدُ الْأَجْزاءِ ${denominator}، وَالْمُلَوَّنُ مِنْها ${numerator}: ${formatFraction([numerator, denominator])}. | Sur ${denominator} parts égales, on en a colorié ${numerator} : ${formatFraction([numerator, denominator])}. | We coloured ${numerator} out of ${denominator} equal parts: ${formatFraction([numerator, denominator])}.`,
  }
}

export function completeEquivalentFraction(
  [numerator, denominator]: Fraction,
  factor: number,
): NumberItem {
  return {
    prompt: askMissing(
      tex(`${fraction(numerator, denominator)} = ${fraction('___', denominator * factor)}`),
    ),
    number: numerator * factor,
    hint: `في كَمْ ضَرَبْنا ${denominator} لِنَجِدَ ${denominator * factor}؟ | Par combien a-t-on multiplié ${denominator} pour obtenir ${denominator * factor} ? | What was ${denominator} multiplied by to make ${denominator * factor}?`,
    explanation: appendFormula(
      `نَضْرِبُ الْبَسْطَ وَالْمَقامَ في ${factor}: | On multiplie le haut et le bas par ${factor} : | Multiply the top and the bottom by ${factor}:`,
      `$${denominator} × ${factor} = ${denominator * factor}$\n$${numerator} × ${factor} = ${numerator * factor}$`,
    ),
  }
}

export function simplifyFraction(
  [numerator, denominator]: Fraction,
  factor: number,
): GeneratedItem {
  const [top, bottom] = [numerator * factor, denominator * factor]
  return {
    prompt: appendFormula(
      'أَخْتَزِلُ الْكَسْرَ: | Simplifie la fraction : | Simplify the fraction:',
      formatFraction([top, bottom]),
    ),
    ...offerFractions(
      [numerator, denominator],
      [
        [numerator, bottom],
        [top - factor, bottom - factor],
        [denominator, numerator],
        [numerator, denominator + 1],
      ],
    ),
    hint: `أَبْحَثُ عَنْ عَدَدٍ يَقْسِمُ ${top} وَ ${bottom} مَعًا. | Cherche un nombre qui divise à la fois ${top} et ${bottom}. | Find a number that divides both ${top} and ${bottom}.`,
    explanation: appendFormula(
      `نَقْسِمُ الْبَسْطَ وَالْمَقامَ عَلى ${factor}: | On divise le haut et le bas par ${factor} : | Divide the top and the bottom by ${factor}:`,
      tex(formatWithReduction([top, bottom])),
    ),
    check: `${top} / ${bottom}`,
  }
}

function scaleToCommonDenominator(
  [a, b]: Fraction,
  [c, d]: Fraction,
): { first: number; second: number; common: number } {
  const common = (b * d) / getGreatestCommonDivisor(b, d)
  return { first: (a * common) / b, second: (c * common) / d, common }
}

const getCommonDenominatorHint = (common: number) =>
  `أَكْتُبُ الْكَسْرَيْنِ بِالْمَقامِ ${common}. | Écris les deux fractions avec le dénominateur ${common}. | Write both fractions with the denominator ${common}.`

export function addFractions(
  left: Fraction,
  operator: '+' | '-',
  right: Fraction,
): GeneratedItem | undefined {
  const { first, second, common } = scaleToCommonDenominator(left, right)
  const combine = (a: number, b: number) => (operator === '+' ? a + b : a - b)
  const [result, isLike] = [combine(first, second), left[1] === right[1]]
  if (result <= 0) return undefined
  const expression = `${fraction(...left)} ${operator} ${fraction(...right)}`
  const naiveTop = combine(left[0], right[0])
  return {
    prompt: appendFormula('أَحْسُبُ: | Calcule : | Work out:', tex(expression)),
    ...offerFractions(
      [result, common],
      [
        [naiveTop, combine(left[1], right[1])],
        [naiveTop, common],
        [operator === '+' ? Math.abs(first - second) : first + second, common],
        [result, 2 * common],
        [result + 1, common],
      ],
    ),
    hint: isLike
      ? `الْمَقامُ ${common} لا يَتَغَيَّرُ. أَحْسُبُ بِالْبَسْطَيْنِ فَقَطْ. | Le dénominateur ${common} ne change pas. Calcule avec les numérateurs. | The denominator ${common} stays the same. Work with the numerators.`
      : getCommonDenominatorHint(common),
    explanation: appendFormula(
      isLike
        ? 'نَحْتَفِظُ بِالْمَقامِ: | On garde le dénominateur : | Keep the denominator:'
        : `نُوَحِّدُ الْمَقامَيْنِ: ${common}. | On prend le dénominateur commun ${common}. | Use the common denominator ${common}.`,
      tex(
        `${isLike ? fraction(`${first} ${operator} ${second}`, common) : `${fraction(first, common)} ${operator} ${fraction(second, common)}`} = ${formatWithReduction([result, common])}`,
      ),
    ),
    explanationPicture:
      operator === '+' && common <= 12
        ? { type: 'fraction', numerator: first, added: second, denominator: common }
        : undefined,
    check: expression,
  }
}

export function compareFractions(left: Fraction, right: Fraction): GeneratedItem | undefined {
  const { first, second, common } = scaleToCommonDenominator(left, right)
  if (left.join() === right.join()) return undefined
  const isLike = left[1] === right[1]
  return {
    ...askSign(tex(`${fraction(...left)} \\; ___ \\; ${fraction(...right)}`), first - second),
    hint: isLike
      ? 'الْأَجْزاءُ مُتَقايِسَةٌ: أُقارِنُ عَدَدَها. | Les parts ont la même taille : compare leur nombre. | The parts are the same size: compare how many there are.'
      : getCommonDenominatorHint(common),
    explanation: appendFormula(
      `بِالْمَقامِ ${common}، نُقارِنُ الْبَسْطَيْنِ: | Avec le dénominateur ${common}, on compare les numérateurs : | With the denominator ${common}, compare the numerators:`,
      tex(`${fraction(first, common)} ${getSign(first - second)} ${fraction(second, common)}`),
    ),
  }
}

export function takeFractionOf(
  random: Random,
  [numerator, denominator]: Fraction,
  share: number,
): NumberItem {
  const [total, part, girl] = [
    denominator * share,
    formatFraction([numerator, denominator]),
    random.pick(GIRLS),
  ]
  return {
    ...random.pick([
      {
        prompt: `مَعَ ${girl} ${count(total, DIRHAM)}. صَرَفَتْ ${part} الْمَبْلَغِ. كَمْ صَرَفَتْ؟ | ${girl} a ${total} DH. Elle dépense ${part} de cette somme. Combien dépense-t-elle ? | ${girl} has ${total} DH. She spends ${part} of it. How much does she spend?`,
        unit: 'DH',
      },
      {
        prompt: `في ضَيْعَةٍ ${count(total, TREE)}، ${part} مِنْها زَيْتونٌ. كَمْ شَجَرَةَ زَيْتونٍ فيها؟ | Un verger a ${count(total, TREE)}. Les oliviers en représentent ${part}. Combien y a-t-il d’oliviers ? | An orchard has ${count(total, TREE)}. Olive trees make up ${part} of them. How many olive trees are there?`,
      },
    ]),
    number: numerator * share,
    hint: `أَقْسِمُ ${total} إِلى أَجْزاءٍ مُتَساوِيَةٍ عَدَدُها ${denominator}. | Partage d’abord ${total} en ${denominator} parts égales. | First split ${total} into ${denominator} equal parts.`,
    explanation: joinTexts(
      [
        `الْجُزْءُ الْواحِدُ: $${total} ÷ ${denominator} = ${share}$. | Une part : $${total} ÷ ${denominator} = ${share}$. | One part: $${total} ÷ ${denominator} = ${share}$.`,
        numerator > 1 && `$${numerator} × ${share} = ${numerator * share}$`,
      ],
      '\n',
    ),
    explanationPicture: { type: 'fraction', numerator, denominator },
    check: `${numerator} / ${denominator} * ${total}`,
  }
}
