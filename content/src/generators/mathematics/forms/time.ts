import { count, type GeneratedItem, MINUTE, phrase, type Random } from '../../../generation'
import { WEEKDAYS } from './data'

const MONTHS = [
  'يَنايِر | janvier | January',
  'فِبْرايِر | février | February',
  'مارِس | mars | March',
  'أَبْريل | avril | April',
  'ماي | mai | May',
  'يونْيو | juin | June',
  'يولْيوز | juillet | July',
  'غُشْت | août | August',
  'شُتَنْبِر | septembre | September',
  'أُكْتوبِر | octobre | October',
  'نُوَنْبِر | novembre | November',
  'دُجَنْبِر | décembre | December',
].map(phrase)

export const CYCLES = {
  days: {
    names: WEEKDAYS,
    noun: phrase('يَوْمٍ | jour | day'),
    order:
      'أُرَتِّبُ الْأَيّامَ كَما تَتَوالى في الْأُسْبوعِ. | Range les jours dans l’ordre de la semaine. | Put the days in the order of the week.',
  },
  months: {
    names: MONTHS,
    noun: phrase('شَهْرٍ | mois | month'),
    order:
      'أُرَتِّبُ الشُّهورَ كَما تَتَوالى في السَّنَةِ. | Range les mois dans l’ordre de l’année. | Put the months in the order of the year.',
  },
}

type Cycle = (typeof CYCLES)['days']

/** Returns a phrase for the time `minutes` after midnight. */
export function formatTime(minutes: number): string {
  const [hour, minute] = [Math.floor(minutes / 60), String(minutes % 60).padStart(2, '0')]
  return phrase(
    `${hour}:${minute} | ${hour} h${minute === '00' ? '' : ` ${minute}`} | ${hour}:${minute}`,
  )
}

function describeHands(hour: number, minute: number): string {
  const time = formatTime(hour * 60 + minute)
  return minute === 0
    ? `الْعَقْرَبُ الصَّغيرُ عَلى ${hour} وَالْكَبيرُ عَلى 12: السّاعَةُ ${time}. | La petite aiguille est sur le ${hour} et la grande sur le 12 : il est ${time}. | The short hand is on ${hour} and the long hand is on 12: it is ${time}.`
    : `الْعَقْرَبُ الصَّغيرُ تَجاوَزَ ${hour}، وَالْكَبيرُ عَلى ${minute / 5}، أَيْ ${count(minute, MINUTE)}: السّاعَةُ ${time}. | La petite aiguille a dépassé le ${hour}. La grande est sur le ${minute / 5}, soit ${minute} minutes : il est ${time}. | The short hand is past ${hour}. The long hand is on ${minute / 5}, which is ${minute} minutes: it is ${time}.`
}

const HANDS_HINT =
  'الْعَقْرَبُ الصَّغيرُ الْأَحْمَرُ لِلسّاعاتِ، وَالْكَبيرُ الْأَزْرَقُ لِلدَّقائِقِ. | La petite aiguille rouge donne l’heure, la grande aiguille bleue les minutes. | The short red hand shows the hour, and the long blue hand the minutes.'

/** Swapped hands, the next hour, and the minutes read as the dial's number. */
function listMisreadings(hour: number, minute: number): [number, number][] {
  return [
    [minute / 5 || 12, (hour % 12) * 5],
    [(hour % 12) + 1, minute],
    minute ? [hour, minute / 5] : [hour, 30],
    [hour - 1 || 12, minute],
  ]
}

export function readClock(hour: number, minute: number): GeneratedItem {
  return {
    prompt: 'كَمِ السّاعَةُ؟ | Quelle heure est-il ? | What time is it?',
    picture: { type: 'clock', hour, minute },
    answer: formatTime(hour * 60 + minute),
    distractors: listMisreadings(hour, minute).map(([otherHour, otherMinute]) =>
      formatTime(otherHour * 60 + otherMinute),
    ),
    hint: HANDS_HINT,
    explanation: describeHands(hour, minute),
  }
}

export function chooseClock(hour: number, minute: number): GeneratedItem {
  const time = formatTime(hour * 60 + minute)
  const toOption = ([optionHour, optionMinute]: [number, number]) => ({
    picture: { type: 'clock', hour: optionHour, minute: optionMinute },
    text: formatTime(optionHour * 60 + optionMinute),
  })
  return {
    prompt: `أَيُّ ساعَةٍ تُشيرُ إِلى ${time}؟ | Quelle horloge indique ${time} ? | Which clock shows ${time}?`,
    answer: toOption([hour, minute]),
    distractors: listMisreadings(hour, minute)
      .filter(([, other]) => other % 5 === 0)
      .map(toOption),
    hideOptionText: true,
    muteOptions: true,
    hint: HANDS_HINT,
    explanation: describeHands(hour, minute),
  }
}

/** Asks for the day or month `offset` after (or, when negative, before) a random one. */
export function stepThroughCycle(
  random: Random,
  { names, noun }: Cycle,
  offset: 1 | -1,
): GeneratedItem {
  const index = random.integer(0, names.length - 1)
  const getName = (shift: number) => names.at((index + shift) % names.length) ?? ''
  const side = phrase(offset > 0 ? 'بَعْدَ | après | after' : 'قَبْلَ | avant | before')
  const run = [-1, 0, 1].map(getName)
  return {
    prompt: `أَيُّ ${noun} يَأْتي مُباشَرَةً *${side}* ${getName(0)}؟ | Quel ${noun} vient juste *${side}* ${getName(0)} ? | Which ${noun} comes just *${side}* ${getName(0)}?`,
    answer: getName(offset),
    distractors: [getName(-offset), getName(2 * offset)],
    hint: `أَقولُ الْأَسْماءَ بِالتَّرْتيبِ، بَدْءًا مِنْ: ${getName(-3)}. | Récite dans l’ordre en commençant par ${getName(-3)}. | Say them in order, starting from ${getName(-3)}.`,
    explanation: `التَّرْتيبُ هُوَ: ${run.join('، ')}. | L’ordre est : ${run.join(', ')}. | The order is: ${run.join(', ')}.`,
  }
}

export function orderCycle(random: Random, { names, order }: Cycle, length: number): GeneratedItem {
  const start = random.integer(0, Math.min(names.length, names === WEEKDAYS ? 6 : 12) - length)
  const sequence = names.slice(start, start + length)
  return {
    prompt: order,
    sequence,
    hint: `أَقولُ الْأَسْماءَ كُلَّها بِالتَّرْتيبِ، بَدْءًا مِنْ: ${names[0]}. | Récite toute la liste en commençant par ${names[0]}. | Say the whole list, starting from ${names[0]}.`,
    explanation: `التَّرْتيبُ هُوَ: ${sequence.join('، ')}. | L’ordre est : ${sequence.join(', ')}. | The order is: ${sequence.join(', ')}.`,
  }
}
