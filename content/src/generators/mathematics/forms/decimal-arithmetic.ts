import { type GeneratedItem, joinTexts, phrase, type Random, roundFloat } from '../../../generation'
import { getPlaceName } from './place-value'
import { appendFormula, askResult, type NumberItem, offerChoices } from './prompts'

export function shiftDecimal(value: number, power: number, isMultiplied: boolean): NumberItem {
  const [factor, sign] = [10 ** power, isMultiplied ? '×' : '÷']
  const number = roundFloat(isMultiplied ? value * factor : value / factor)
  const placeName = getPlaceName(isMultiplied ? power : -power)
  return {
    prompt: askResult(`${value} ${sign} ${factor}`),
    number,
    hint: `رَقْمُ الْوَحَداتِ يُصْبِحُ رَقْمَ ${placeName}. | Le chiffre des unités devient le chiffre des ${placeName}. | The ones digit becomes the ${placeName} digit.`,
    explanation: appendFormula(
      isMultiplied
        ? `قيمَةُ كُلِّ رَقْمٍ تُضْرَبُ في ${factor}، فَيَتَحَرَّكُ نَحْوَ الْيَسارِ. | Chaque chiffre vaut ${factor} fois plus : il glisse vers la gauche. | Each digit is worth ${factor} times more, so it moves left.`
        : `قيمَةُ كُلِّ رَقْمٍ تُقْسَمُ عَلى ${factor}، فَيَتَحَرَّكُ نَحْوَ الْيَمينِ. | Chaque chiffre vaut ${factor} fois moins : il glisse vers la droite. | Each digit is worth ${factor} times less, so it moves right.`,
      `${value} ${sign} ${factor} = ${number}`,
    ),
  }
}

function removePoint(value: number): { digits: number; decimalCount: number } {
  const decimalCount = String(value).split('.')[1]?.length ?? 0
  return { digits: Math.round(value * 10 ** decimalCount), decimalCount }
}

export function multiplyDecimals(first: number, second: number): NumberItem {
  const [left, right] = [removePoint(first), removePoint(second)]
  const [product, decimalCount, number] = [
    left.digits * right.digits,
    left.decimalCount + right.decimalCount,
    roundFloat(first * second),
  ]
  const picture = { type: 'columnOperation', operands: [first, second], operator: '×' }
  return {
    prompt: askResult(`${first} × ${second}`),
    picture,
    number,
    hint: `أَحْسُبُ $${left.digits} × ${right.digits}$، ثُمَّ أَضَعُ الْفاصِلَةَ. | Calcule $${left.digits} × ${right.digits}$, puis place la virgule. | Work out $${left.digits} × ${right.digits}$, then place the point.`,
    explanation: joinTexts(
      [
        `$${left.digits} × ${right.digits} = ${product}$`,
        `عَدَدُ الْأَرْقامِ بَعْدَ الْفاصِلَةِ في الْعامِلَيْنِ: ${decimalCount}. | Chiffres après la virgule dans les facteurs : ${decimalCount}. | Digits after the point in the factors: ${decimalCount}.`,
        `$${product} ÷ ${10 ** decimalCount} = ${number}$`,
      ],
      '\n',
    ),
    explanationPicture: { ...picture, solved: true },
  }
}

export function askDecimalPoint(first: number, second: number): GeneratedItem {
  const [left, right, item] = [
    removePoint(first),
    removePoint(second),
    multiplyDecimals(first, second),
  ]
  const known = `$${left.digits} × ${right.digits} = ${left.digits * right.digits}$`
  return offerChoices(
    {
      ...item,
      prompt: appendFormula(
        `أَعْلَمُ أَنَّ ${known}. أَسْتَنْتِجُ: | On sait que ${known}. Déduis-en : | You know that ${known}. Use it to find:`,
        `${first} × ${second} = ___`,
      ),
      picture: undefined,
      hint: `أَعُدُّ الْأَرْقامَ بَعْدَ الْفاصِلَةِ في ${first} وَفي ${second}. | Compte les chiffres après la virgule dans ${first} et dans ${second}. | Count the digits after the point in ${first} and in ${second}.`,
    },
    [item.number * 10, item.number / 10, item.number * 100],
  )
}

export function divideDecimal(divisor: number, quotient: number): NumberItem {
  const dividend = roundFloat(divisor * quotient)
  const [{ digits, decimalCount }, scaledQuotient] = [removePoint(divisor), removePoint(quotient)]
  const [factor, unit] = [10 ** decimalCount, 10 ** scaledQuotient.decimalCount]
  const [scaled, parts] = [
    roundFloat(dividend * factor),
    getPlaceName(-scaledQuotient.decimalCount),
  ]
  return {
    prompt: askResult(`${dividend} ÷ ${divisor}`),
    number: quotient,
    hint:
      decimalCount > 0
        ? `أَضْرِبُ الْعَدَدَيْنِ في ${factor} لِأَتَخَلَّصَ مِنْ فاصِلَةِ الْمَقْسومِ عَلَيْهِ. | Multiplie les deux nombres par ${factor} pour avoir un diviseur entier. | Multiply both numbers by ${factor} to get a whole divisor.`
        : `أُحَوِّلُ ${dividend} إِلى عَدَدٍ مِنَ ${parts}، ثُمَّ أَقْسِمُ. | Convertis ${dividend} en ${parts}, puis divise. | Change ${dividend} into ${parts}, then divide.`,
    explanation:
      decimalCount > 0
        ? appendFormula(
            `نَضْرِبُ الْعَدَدَيْنِ في ${factor}: | On multiplie les deux nombres par ${factor} : | Multiply both numbers by ${factor}:`,
            `${dividend} ÷ ${divisor} = ${scaled} ÷ ${digits} = ${quotient}`,
          )
        : `$${dividend} × ${unit} = ${roundFloat(dividend * unit)}$\n$${roundFloat(dividend * unit)} ÷ ${divisor} = ${scaledQuotient.digits}$\n$${scaledQuotient.digits} ÷ ${unit} = ${quotient}$`,
  }
}

const PRICED_PRODUCE = [
  'الطَّماطِمِ | de tomates | tomatoes',
  'الْبُرْتُقالِ | d’oranges | oranges',
  'التُّفّاحِ | de pommes | apples',
  'الْبَصَلِ | d’oignons | onions',
].map(phrase)

export function priceByMass(random: Random, price: number, mass: number): NumberItem {
  const [produce, number] = [random.pick(PRICED_PRODUCE), roundFloat(price * mass)]
  return {
    prompt: `ثَمَنُ الْكيلوغْرامِ مِنَ ${produce} ${price} DH. ما ثَمَنُ ${mass} kg؟ | Un kilogramme ${produce} coûte ${price} DH. Combien coûtent ${mass} kg ? | One kilogram of ${produce} costs ${price} DH. How much do ${mass} kg cost?`,
    number,
    unit: 'DH',
    hint: `كُلُّ كيلوغْرامٍ بِـ ${price} DH: أَيَّ عَمَلِيَّةٍ أُنْجِزُ؟ | Chaque kilogramme coûte ${price} DH : quelle opération faut-il ? | Each kilogram costs ${price} DH: which operation do you need?`,
    explanation: appendFormula(
      'نَضْرِبُ ثَمَنَ الْكيلوغْرامِ في الْكُتْلَةِ: | On multiplie le prix du kilogramme par la masse : | Multiply the price of a kilogram by the mass:',
      `${price} × ${mass} = ${number}`,
    ),
  }
}

export function takePercentage(percent: number, total: number): NumberItem | undefined {
  if (total === 100) return undefined
  const number = roundFloat((percent * total) / 100)
  const shortcut = { 50: 2, 25: 4, 20: 5, 10: 10 }[percent]
  return {
    prompt: `كَمْ يُساوي ${percent} % مِنْ ${total}؟ | Combien font ${percent} % de ${total} ? | What is ${percent} % of ${total}?`,
    number,
    hint: shortcut
      ? `لِأَخْذِ ${percent} % أَقْسِمُ عَلى ${shortcut}. | Prendre ${percent} %, c’est diviser par ${shortcut}. | To take ${percent} %, divide by ${shortcut}.`
      : `أَحْسُبُ 1 % مِنْ ${total} أَوَّلًا. | Calcule d’abord 1 % de ${total}. | First find 1 % of ${total}.`,
    explanation: appendFormula(
      `${percent} % تَعْني ${percent} مِنْ كُلِّ 100: | ${percent} %, c’est ${percent} pour chaque centaine : | ${percent} % means ${percent} out of every 100:`,
      `${total} × ${percent} ÷ 100 = ${number}`,
    ),
    check: `${percent} / 100 * ${total}`,
  }
}

export function readPercentage(percent: number): NumberItem {
  return {
    prompt:
      'ما النِّسْبَةُ الْمِئَوِيَّةُ الْمُلَوَّنَةُ؟ | Quel pourcentage est colorié ? | What percentage is coloured?',
    picture: { type: 'fraction', numerator: percent, denominator: 100, shape: 'grid' },
    number: percent,
    unit: '%',
    hint: 'في الْمُرَبَّعِ 100 خانَةٍ، وَفي كُلِّ عَمودٍ 10. | Le carré a 100 cases, et chaque colonne en a 10. | The square has 100 cells, and each column has 10.',
    explanation: `الْمُلَوَّنُ ${percent} مِنْ 100، أَيْ ${percent} %. | ${percent} cases sur 100 sont coloriées, soit ${percent} %. | ${percent} cells out of 100 are coloured, which is ${percent} %.`,
  }
}

/** A negative `percent` is a discount. */
export function changePrice(random: Random, price: number, percent: number): NumberItem {
  const article = phrase(
    random.pick([
      'جِلْبابٍ | Une djellaba | A djellaba',
      'زَرْبِيَّةٍ | Un tapis | A rug',
      'مِحْفَظَةٍ | Un cartable | A school bag',
    ]),
  )
  const [size, change] = [Math.abs(percent), roundFloat((price * Math.abs(percent)) / 100)]
  const [verb, number] = [
    phrase(percent < 0 ? 'انْخَفَضَ | baisse | falls' : 'ارْتَفَعَ | augmente | rises'),
    price + Math.sign(percent) * change,
  ]
  return {
    prompt: `ثَمَنُ ${article} ${price} DH. ${verb} بِنِسْبَةِ ${size} %. ما الثَّمَنُ الْجَديدُ؟ | ${article} coûte ${price} DH. Son prix ${verb} de ${size} %. Quel est le nouveau prix ? | ${article} costs ${price} DH. Its price ${verb} by ${size} %. What is the new price?`,
    number,
    unit: 'DH',
    hint: `أَحْسُبُ أَوَّلًا ${size} % مِنْ ${price} DH. | Calcule d’abord ${size} % de ${price} DH. | First find ${size} % of ${price} DH.`,
    explanation: `$${price} × ${size} ÷ 100 = ${change}$\n$${price} ${percent < 0 ? '−' : '+'} ${change} = ${number}$`,
    check: `${price} * (1 + ${percent} / 100)`,
  }
}
