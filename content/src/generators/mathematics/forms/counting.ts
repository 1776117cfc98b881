import {
  ANIMALS,
  BELONGINGS,
  count,
  createRange,
  FOODS,
  type GeneratedItem,
  howMany,
  type Noun,
  phrase,
  type Random,
} from '../../../generation'
import { type NumberItem, offerChoices } from './prompts'

export const COUNTABLES = [...FOODS, ...ANIMALS, ...BELONGINGS]

/** For children who do not read: options show only pictures, and hearing them would tell. */
export const SILENT_PICTURES = { hideOptionText: true, muteOptions: true }

const TOUCH_EACH =
  'أَضَعُ إِصْبَعي عَلى كُلِّ صورَةٍ مَرَّةً واحِدَةً وَأَعُدُّ. | Pose ton doigt une seule fois sur chaque dessin, en comptant. | Touch each picture just once as you count.'
const COUNT_TRAYS =
  'أَعُدُّ ما في كُلِّ صَحْنٍ، واحِدًا واحِدًا. | Compte ce qu’il y a sur chaque plateau, un par un. | Count what is on each tray, one by one.'

export function describeCount(amount: number): string {
  const numbers = createRange(amount, 1)
  return amount === 0
    ? 'لا يوجَدُ شَيْءٌ: الْعَدَدُ هُوَ 0. | Il n’y a rien : c’est 0. | There is nothing there: that is 0.'
    : `أَعُدُّ: ${numbers.join('، ')}. الْعَدَدُ هُوَ ${amount}. | On compte : ${numbers.join(', ')}. Il y en a ${amount}. | Count: ${numbers.join(', ')}. That makes ${amount}.`
}

export function createTray(
  noun: Noun,
  amount: number,
  capacity: number,
): { picture: Record<string, unknown>; text: string } {
  return {
    picture: { type: 'groups', icon: noun.icon, counts: [amount], capacity },
    text: String(amount),
  }
}

export function askCount(noun: Noun): string {
  return `${howMany(noun)} أَرى؟ | ${howMany(noun)} vois-tu ? | ${howMany(noun)} can you see?`
}

export function countObjects(random: Random, amount: number): NumberItem {
  const noun = random.pick(COUNTABLES)
  const picture =
    amount > 0 && random.boolean()
      ? { type: 'counters', icon: noun.icon, count: amount }
      : createTray(noun, amount, Math.max(amount, 4)).picture
  return {
    prompt: askCount(noun),
    picture,
    number: amount,
    hint: TOUCH_EACH,
    explanation: describeCount(amount),
  }
}

/** Returns the two numbers from 1 to `max` that are nearest to `amount`. */
export function listNearCounts(amount: number, max: number): number[] {
  return [amount + 1, amount - 1, amount + 2, amount - 2]
    .filter((other) => other >= 1 && other <= max)
    .slice(0, 2)
}

export function chooseCount(random: Random, amount: number, max: number): GeneratedItem {
  return offerChoices(countObjects(random, amount), listNearCounts(amount, max))
}

export function chooseTray(random: Random, amount: number, max: number): GeneratedItem {
  const noun = random.pick(COUNTABLES)
  const capacity = Math.max(amount, ...listNearCounts(amount, max))
  return {
    prompt: `أَيْنَ أَرى ${count(amount, noun, 'accusative')}؟ | Où vois-tu ${count(amount, noun)} ? | Where can you see ${count(amount, noun)}?`,
    answer: createTray(noun, amount, capacity),
    distractors: listNearCounts(amount, max).map((other) => createTray(noun, other, capacity)),
    ...SILENT_PICTURES,
    hint: COUNT_TRAYS,
    explanation: describeCount(amount),
  }
}

export function countTenFrame(amount: number): NumberItem {
  return {
    prompt: 'كَمْ قُرْصًا أَرى؟ | Combien de jetons vois-tu ? | How many counters can you see?',
    picture: { type: 'tenFrames', counts: [amount] },
    number: amount,
    hint:
      amount > 5
        ? 'في السَّطْرِ الْأَوَّلِ 5. أُكْمِلُ الْعَدَّ. | La première ligne en a 5. Continue à compter. | The top row has 5. Keep counting.'
        : TOUCH_EACH,
    explanation: describeCount(amount),
  }
}

export function recognizeNumeral(amount: number, max: number): GeneratedItem {
  return {
    prompt: 'أَسْتَمِعُ وَأَخْتارُ الْعَدَدَ. | Écoute et touche le nombre. | Listen and tap the number.',
    listen: String(amount),
    answer: amount,
    distractors: [
      ...({ 6: [9], 9: [6], 2: [5], 5: [2], 1: [7], 7: [1], 3: [8], 8: [3] }[amount] ?? []),
      ...listNearCounts(amount, max),
    ]
      .filter((other) => other <= max)
      .slice(0, 2),
    muteOptions: true,
    hint: 'أَسْتَمِعُ مَرَّةً أُخْرى، وَأَتَذَكَّرُ شَكْلَ الْعَدَدِ. | Réécoute, et pense à la forme de ce nombre. | Listen again, and think of how that number looks.',
    explanation: `هكَذا نَكْتُبُ ${amount}. | Voici comment on écrit ${amount}. | This is how we write ${amount}.`,
    explanationPicture: [amount, { type: 'tenFrames', counts: [amount] }],
  }
}

export function orderTrays(random: Random, amounts: number[]): GeneratedItem {
  const [noun, sorted] = [
    random.pick(COUNTABLES),
    amounts.toSorted((first, second) => first - second),
  ]
  return {
    prompt:
      'أُرَتِّبُ الصُّحونَ مِنَ الْأَقَلِّ إِلى الْأَكْثَرِ. | Range les plateaux, du moins rempli au plus rempli. | Put the trays in order, from fewest to most.',
    sequence: sorted.map((amount) => createTray(noun, amount, Math.max(...amounts))),
    ...SILENT_PICTURES,
    hint: 'أَبْدَأُ بِالصَّحْنِ الَّذي فيهِ أَقَلُّ عَدَدٍ. | Commence par le plateau qui en a le moins. | Start with the tray that has the fewest.',
    explanation: `التَّرْتيبُ هُوَ: ${sorted.join('، ')}. | L’ordre est : ${sorted.join(', ')}. | The order is: ${sorted.join(', ')}.`,
    check: 'ascending',
  }
}

export function compareTrays(random: Random, amounts: number[], isMost: boolean): GeneratedItem {
  const [noun, extreme] = [
    random.pick(COUNTABLES),
    isMost ? Math.max(...amounts) : Math.min(...amounts),
  ]
  const others = amounts.filter((amount) => amount !== extreme)
  const side = phrase(isMost ? 'أَكْثَرُ | plus | more' : 'أَقَلُّ | moins | fewer')
  const superlative = isMost ? 'most' : 'fewest'
  return {
    prompt: `أَيُّ صَحْنٍ فيهِ *${side}*؟ | Sur quel plateau y en a-t-il le *${side}* ? | Which tray has ${others.length > 1 ? `the *${superlative}*` : `*${side}*`}?`,
    answer: createTray(noun, extreme, Math.max(...amounts)),
    distractors: others.map((amount) => createTray(noun, amount, Math.max(...amounts))),
    ...SILENT_PICTURES,
    hint: COUNT_TRAYS,
    explanation: `${extreme} ${side} مِنْ ${others.join(' وَمِنْ ')}. | ${extreme}, c’est ${side} que ${others.join(' et que ')}. | ${extreme} is ${side} than ${others.join(' and ')}.`,
    check: `${isMost ? 'max' : 'min'}(${amounts.join(', ')})`,
  }
}

export function addOneMore(random: Random, amount: number): NumberItem {
  const noun = random.pick(ANIMALS)
  const arrival = noun.ar[0].endsWith('ة') ? `وَصَلَتْ ${noun.ar[0]}ٌ أُخْرى` : `وَصَلَ ${noun.ar[0]}ٌ آخَرُ`
  return {
    prompt: `أَرى ${count(amount, noun, 'accusative')}. ${arrival}. كَمْ أَصْبَحَ الْعَدَدُ؟ | Il y a ${count(amount, noun)}. Il en arrive encore ${noun.fr[0] === 'abeille' ? 'une' : 'un'}. Combien cela fait-il ? | I can see ${count(amount, noun)}. One more arrives. How many is that?`,
    picture: { type: 'counters', icon: noun.icon, count: amount },
    number: amount + 1,
    hint: `ما الْعَدَدُ الَّذي أَقولُهُ بَعْدَ ${amount}؟ | Quel nombre dis-tu après ${amount} ? | Which number do you say after ${amount}?`,
    explanation: `بَعْدَ ${amount} يَأْتي ${amount + 1}. | Après ${amount} vient ${amount + 1}. | After ${amount} comes ${amount + 1}.`,
    explanationPicture: { type: 'counters', icon: noun.icon, count: amount + 1 },
    check: `${amount} + 1`,
  }
}

/** Four consecutive numbers from `start`, one of them hidden. */
export function fillNumberTrack(random: Random, start: number): NumberItem {
  const [numbers, missing] = [createRange(4, start), start + random.integer(1, 3)]
  return {
    prompt: 'ما الْعَدَدُ الْمُخْتَبِئُ؟ | Quel nombre est caché ? | Which number is hiding?',
    picture: numbers.map((value) => (value === missing ? '?' : value)),
    number: missing,
    hint: `أَعُدُّ بِصَوْتٍ مُرْتَفِعٍ انْطِلاقًا مِنْ ${start}. | Compte à voix haute à partir de ${start}. | Count out loud from ${start}.`,
    explanation: `بَعْدَ ${missing - 1} يَأْتي ${missing}. | Après ${missing - 1} vient ${missing}. | After ${missing - 1} comes ${missing}.`,
    explanationPicture: numbers,
  }
}

/** Counts one kind of object in a mixed row. */
export function countOneKind(random: Random, amount: number, otherAmount: number): NumberItem {
  const [noun, other] = random.sample(ANIMALS, 2)
  const icons = random.shuffle(
    createRange(amount + otherAmount).map((index) => (index < amount ? noun : other).icon),
  )
  const rows =
    icons.length > 6
      ? [icons.slice(0, Math.ceil(icons.length / 2)), icons.slice(Math.ceil(icons.length / 2))]
      : [icons]
  return {
    prompt: askCount(noun),
    picture: {
      type: 'grid',
      rows: rows.map((row) => row.map((icon) => (icon === noun.icon ? 'a' : 'b')).join('')),
      legend: { a: noun.icon, b: other.icon },
    },
    number: amount,
    hint: `لا أَعُدُّ أَيَّ ${other.ar[0]}ٍ. | Ne compte pas les ${other.fr[1]}. | Do not count the ${other.en[1]}.`,
    explanation: describeCount(amount),
    explanationPicture: { type: 'counters', icon: noun.icon, count: amount },
  }
}

function drawPictureData(
  random: Random,
  max: number,
  isChart: boolean,
): { entries: { noun: Noun; amount: number }[]; picture: Record<string, unknown> } {
  const amounts = random.integers(3, 1, max)
  const entries = random
    .sample(FOODS, 3)
    .map((noun, index) => ({ noun, amount: amounts[index] ?? 0 }))
  const picture = isChart
    ? { type: 'barChart', step: 1, bars: entries.map(({ noun, amount }) => [noun.icon, amount]) }
    : { type: 'table', rows: [entries.map(({ noun }) => noun.icon), amounts] }
  return { entries, picture }
}

/** Reads a bar chart or a table whose labels are pictures. */
export function readPictureData(random: Random, max: number, isChart: boolean): NumberItem {
  const { entries, picture } = drawPictureData(random, max, isChart)
  const { noun, amount } = random.pick(entries)
  return {
    prompt: `هذا ما اشْتَرَيْناهُ مِنَ السّوقِ. ${howMany(noun)} اشْتَرَيْنا؟ | Voici nos achats au souk. ${howMany(noun)} avons-nous ? | This is what we bought at the souk. ${howMany(noun)} do we have?`,
    picture,
    number: amount,
    hint: isChart
      ? 'أَجِدُ الصّورَةَ، وَأَصْعَدُ إِلى أَعْلى عَمودِها، ثُمَّ أَقْرَأُ الْعَدَدَ. | Trouve le dessin, monte en haut de sa barre, puis lis le nombre. | Find the picture, go to the top of its bar, then read the number.'
      : 'أَجِدُ الصّورَةَ، وَأَقْرَأُ الْعَدَدَ تَحْتَها. | Trouve le dessin, et lis le nombre en dessous. | Find the picture, and read the number under it.',
    explanation: `اشْتَرَيْنا ${count(amount, noun, 'accusative')}. | Nous avons ${count(amount, noun)}. | We have ${count(amount, noun)}.`,
  }
}

export function findMostInPictureData(
  random: Random,
  max: number,
  isChart: boolean,
): GeneratedItem {
  const { entries, picture } = drawPictureData(random, max, isChart)
  const sorted = entries.toSorted((first, second) => second.amount - first.amount)
  const [answer, ...distractors] = sorted.map(
    ({ noun }) => `:${noun.icon}: ${noun.ar[0]}ٌ | ${noun.fr[1]} | ${noun.en[1]}`,
  )
  const largest = sorted
    .slice(0, 1)
    .map(({ noun, amount }) => count(amount, noun))
    .join()
  return {
    prompt:
      'هذا ما اشْتَرَيْناهُ مِنَ السّوقِ. ما الشَّيْءُ الَّذي اشْتَرَيْنا مِنْهُ أَكْثَرَ؟ | Voici nos achats au souk. De quoi avons-nous le plus ? | This is what we bought at the souk. What do we have most of?',
    picture,
    answer,
    distractors,
    hideOptionText: true,
    hint: isChart
      ? 'أَبْحَثُ عَنْ أَعْلى عَمودٍ. | Cherche la barre la plus haute. | Find the tallest bar.'
      : 'أَبْحَثُ عَنْ أَكْبَرِ عَدَدٍ. | Cherche le plus grand nombre. | Find the largest number.',
    explanation: `عِنْدَنا ${largest}، وَهذا أَكْبَرُ عَدَدٍ. | Nous avons ${largest} : c’est le plus grand nombre. | We have ${largest}: that is the largest number.`,
  }
}
