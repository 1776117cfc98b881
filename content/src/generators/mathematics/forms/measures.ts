import {
  count,
  createRange,
  DIRHAM,
  type GeneratedItem,
  phrase,
  type Random,
  roundFloat,
  sumValues,
} from '../../../generation'
import { appendFormula, askMissing, askSign, getSign, type NumberItem } from './prompts'

/** One `large` unit is `factor` `small` units. */
export type Conversion = readonly [large: string, small: string, factor: number]

function recallRule([large, small, factor]: Conversion): string {
  return `أَتَذَكَّرُ أَنَّ $1 ${large} = ${factor} ${small}$. | Rappelle-toi : $1 ${large} = ${factor} ${small}$. | Remember that $1 ${large} = ${factor} ${small}$.`
}

/** `amount` is in the large unit. */
export function convertUnit(
  conversion: Conversion,
  amount: number,
  isToSmall: boolean,
): NumberItem {
  const [large, small, factor] = conversion
  const converted = roundFloat(amount * factor)
  const [given, asked, number] = isToSmall
    ? [`${amount} ${large}`, small, converted]
    : [`${converted} ${small}`, large, amount]
  return {
    prompt: askMissing(`${given} = ___ ${asked}`),
    number,
    unit: asked,
    hint: recallRule(conversion),
    explanation: `$1 ${large} = ${factor} ${small}$ وَ $${amount} × ${factor} = ${converted}$، إِذَنْ $${given} = ${number} ${asked}$. | $1 ${large} = ${factor} ${small}$ et $${amount} × ${factor} = ${converted}$, donc $${given} = ${number} ${asked}$. | $1 ${large} = ${factor} ${small}$ and $${amount} × ${factor} = ${converted}$, so $${given} = ${number} ${asked}$.`,
  }
}

export function convertMixedUnits(
  conversion: Conversion,
  amount: number,
  rest: number,
): NumberItem {
  const [large, small, factor] = conversion
  return {
    prompt: askMissing(`${amount} ${large} + ${rest} ${small} = ___ ${small}`),
    number: amount * factor + rest,
    unit: small,
    hint: recallRule(conversion),
    explanation: `$${amount} ${large} = ${amount * factor} ${small}$\n$${amount * factor} + ${rest} = ${amount * factor + rest}$`,
  }
}

export function compareMeasures(
  conversion: Conversion,
  amount: number,
  smallAmount: number,
): GeneratedItem {
  const [large, small, factor] = conversion
  const converted = roundFloat(amount * factor)
  return {
    ...askSign(`${amount} ${large} ___ ${smallAmount} ${small}`, converted - smallAmount),
    hint: recallRule(conversion),
    explanation: appendFormula(
      'أُحَوِّلُ إِلى الْوَحْدَةِ نَفْسِها: | On convertit dans la même unité : | Convert to the same unit:',
      `$${amount} ${large} = ${converted} ${small}$\n$${converted} ${getSign(converted - smallAmount)} ${smallAmount}$`,
    ),
  }
}

/** The name of a measure, a realistic value, its unit, and units that children confuse with it. */
export type Benchmark = readonly [
  icon: string,
  name: string,
  value: number,
  unit: string,
  otherUnits: string[],
]

export const BENCHMARKS: Benchmark[] = [
  ['pencil', 'طولُ قَلَمٍ | Longueur d’un crayon | Length of a pencil', 15, 'cm', ['m', 'kg']],
  ['door', 'ارْتِفاعُ بابٍ | Hauteur d’une porte | Height of a door', 2, 'm', ['cm', 'g']],
  ['bus', 'طولُ حافِلَةٍ | Longueur d’un bus | Length of a bus', 12, 'm', ['cm', 'kg']],
  ['spoon', 'طولُ مِلْعَقَةٍ | Longueur d’une cuillère | Length of a spoon', 18, 'cm', ['m', 'g']],
  [
    'palm-tree',
    'ارْتِفاعُ نَخْلَةٍ | Hauteur d’un palmier | Height of a palm tree',
    15,
    'm',
    ['cm', 'kg'],
  ],
  ['egg', 'كُتْلَةُ بَيْضَةٍ | Masse d’un œuf | Mass of an egg', 60, 'g', ['kg', 'cm']],
  ['watermelon', 'كُتْلَةُ بِطّيخَةٍ | Masse d’une pastèque | Mass of a watermelon', 6, 'kg', ['g', 'm']],
  ['ewe', 'كُتْلَةُ خَروفٍ | Masse d’un mouton | Mass of a sheep', 45, 'kg', ['g', 'cm']],
  ['red-apple', 'كُتْلَةُ تُفّاحَةٍ | Masse d’une pomme | Mass of an apple', 150, 'g', ['kg', 'm']],
  [
    'motorway',
    'الْمَسافَةُ بَيْنَ الرِّباطِ وَفاسَ | Distance de Rabat à Fès | Distance from Rabat to Fez',
    200,
    'km',
    ['m', 'cm'],
  ],
  ['ant', 'طولُ نَمْلَةٍ | Longueur d’une fourmi | Length of an ant', 5, 'mm', ['cm', 'm']],
  ['bucket', 'سَعَةُ دَلْوٍ | Contenance d’un seau | Capacity of a bucket', 10, 'L', ['cL', 'm']],
  ['glass-of-milk', 'سَعَةُ كَأْسٍ | Contenance d’un verre | Capacity of a glass', 20, 'cL', ['L', 'cm']],
]

const UNIT_REFERENCES: Record<string, string> = {
  mm: 'سُمْكُ بِطاقَةٍ نَحْوُ 1 mm | Une carte a une épaisseur d’environ 1 mm | A card is about 1 mm thick',
  cm: 'عَرْضُ الْإِصْبَعِ نَحْوُ 1 cm | Un doigt a une largeur d’environ 1 cm | A finger is about 1 cm wide',
  m: 'الْخُطْوَةُ الْكَبيرَةُ نَحْوُ 1 m | Un grand pas mesure environ 1 m | A big step is about 1 m',
  km: 'نَمْشي 1 km في رُبْعِ ساعَةٍ | On marche 1 km en un quart d’heure | We walk 1 km in a quarter of an hour',
  g: 'كُتْلَةُ مِشْبَكِ الْوَرَقِ نَحْوُ 1 g | Un trombone pèse environ 1 g | A paper clip weighs about 1 g',
  kg: 'كُتْلَةُ عُلْبَةِ السُّكَّرِ 1 kg | Une boîte de sucre pèse 1 kg | A box of sugar weighs 1 kg',
  cL: 'سَعَةُ الْمِلْعَقَةِ نَحْوُ 1 cL | Une cuillère contient environ 1 cL | A spoon holds about 1 cL',
  L: 'سَعَةُ عُلْبَةِ الْحَليبِ الْكَبيرَةِ 1 L | Une grande brique de lait contient 1 L | A big carton of milk holds 1 L',
}

export function chooseUnit([icon, name, value, unit, otherUnits]: Benchmark): GeneratedItem {
  const subject = phrase(name)
  const [reference, other] = [unit, otherUnits[0] ?? unit].map((symbol) =>
    phrase(UNIT_REFERENCES[symbol] ?? ''),
  )
  return {
    prompt: `${subject}: أَيُّ قِياسٍ مَعْقولٌ؟ | ${subject} : quelle mesure est possible ? | ${subject}: which measure makes sense?`,
    picture: icon,
    answer: `$${value} ${unit}$`,
    distractors: otherUnits.map((symbol) => `$${value} ${symbol}$`),
    hint: `${[reference, other].sort().join('. ')}.`,
    explanation: `${reference}. ${subject}: نَحْوُ ${value} ${unit}. | ${reference}. ${subject} : environ ${value} ${unit}. | ${reference}. ${subject}: about ${value} ${unit}.`,
  }
}

export function readRuler(from: number, length: number): NumberItem {
  return {
    prompt: 'ما طولُ الْقَلَمِ؟ | Quelle est la longueur du crayon ? | How long is the pencil?',
    picture: { type: 'ruler', from, to: from + length },
    number: length,
    unit: 'cm',
    hint:
      from === 0
        ? 'الْقَلَمُ يَبْدَأُ عِنْدَ 0. أَقْرَأُ التَّدْريجَةَ عِنْدَ رَأْسِهِ. | Le crayon commence à 0. Lis la graduation sous sa pointe. | The pencil starts at 0. Read the mark under its tip.'
        : `الْقَلَمُ يَبْدَأُ عِنْدَ ${from}، لا عِنْدَ 0. | Le crayon commence à ${from}, pas à 0. | The pencil starts at ${from}, not at 0.`,
    explanation: appendFormula(
      `يَمْتَدُّ الْقَلَمُ مِنْ ${from} إِلى ${from + length}. | Le crayon va de ${from} à ${from + length}. | The pencil goes from ${from} to ${from + length}.`,
      `${from + length} − ${from} = ${length}`,
    ),
  }
}

export function readBalance(icon: string, weights: number[], unit: string): NumberItem {
  const sorted = weights.toSorted((first, second) => second - first)
  return {
    prompt:
      'الْميزانُ مُتَوازِنٌ. ما كُتْلَةُ الْفاكِهَةِ؟ | La balance est en équilibre. Quelle est la masse du fruit ? | The scales balance. What is the mass of the fruit?',
    picture: { type: 'balance', icon, weights: sorted.map((weight) => `${weight} ${unit}`) },
    number: sumValues(weights),
    unit,
    hint: `أَجْمَعُ الْكُتَلَ الْمُعَلَّمَةَ، بَدْءًا بِـ ${sorted[0]} ${unit}. | Additionne les masses marquées, en commençant par ${sorted[0]} ${unit}. | Add the weights, starting with ${sorted[0]} ${unit}.`,
    explanation: appendFormula(
      'لِلْكِفَّتَيْنِ الْكُتْلَةُ نَفْسُها: | Les deux plateaux portent la même masse : | Both pans carry the same mass:',
      `${sorted.join(' + ')} = ${sumValues(weights)}`,
    ),
  }
}

export function countMoney(
  random: Random,
  denominations: number[],
  pieceCount: number,
): NumberItem {
  const values = createRange(pieceCount)
    .map(() => random.pick(denominations))
    .sort((first, second) => second - first)
  return {
    prompt: 'ما هذا الْمَبْلَغُ؟ | Combien d’argent y a-t-il ? | How much money is there?',
    picture: { type: 'money', values },
    number: sumValues(values),
    unit: 'DH',
    hint: `أَبْدَأُ بِأَكْبَرِ قيمَةٍ، ${values[0]} DH، ثُمَّ أُضيفُ الْباقِيَ. | Commence par la plus grande valeur, ${values[0]} DH, puis ajoute les autres. | Start with the largest value, ${values[0]} DH, then add the others.`,
    explanation: appendFormula(
      'أَجْمَعُ الْقِيَمَ: | On additionne les valeurs : | Add the values:',
      `${values.join(' + ')} = ${sumValues(values)}`,
    ),
  }
}

export function giveChange(paid: number, price: number): NumberItem {
  return {
    prompt: `ثَمَنُ الْمُشْتَرَياتِ ${count(price, DIRHAM)}. أَدْفَعُ هذا الْمَبْلَغَ. كَمْ يَرُدُّ لي الْبائِعُ؟ | Tes achats coûtent ${price} DH. Tu donnes cet argent. Combien te rend-on ? | Your shopping costs ${price} DH. You hand over this money. How much change do you get?`,
    picture: { type: 'money', values: [paid] },
    number: paid - price,
    unit: 'DH',
    hint: `أُكْمِلُ مِنْ ${price} إِلى ${paid}. | Complète de ${price} jusqu’à ${paid}. | Count on from ${price} to ${paid}.`,
    explanation: appendFormula(
      'أَطْرَحُ الثَّمَنَ مِمّا دَفَعْتُهُ: | On enlève le prix de la somme donnée : | Take the price from the money handed over:',
      `${paid} − ${price} = ${paid - price}`,
    ),
  }
}
