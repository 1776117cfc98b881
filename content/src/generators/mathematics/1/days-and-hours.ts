import {
  count,
  createRange,
  defineForm,
  defineSkill,
  HOUR,
  joinTexts,
  phrase,
  type Random,
} from '../../../generation'
import { SILENT_PICTURES } from '../forms/counting'
import { WEEKDAYS } from '../forms/data'
import { appendFormula, offerChoices } from '../forms/prompts'
import { chooseClock, formatTime, readClock } from '../forms/time'

const ACTIVITIES = [
  { picture: 'soccer-ball', text: phrase('أَلْعَبُ بِالْكُرَةِ | je joue au ballon | I play football') },
  { picture: 'artist-palette', text: phrase('أَرْسُمُ | je peins | I paint') },
  { picture: 'person-swimming', text: phrase('أَسْبَحُ | je nage | I swim') },
  { picture: 'bicycle', text: phrase('أَرْكَبُ الدَّرّاجَةَ | je fais du vélo | I ride my bike') },
]

const listDays = (days: string[]) =>
  phrase(`${days.join('، ')} | ${days.join(', ')} | ${days.join(', ')}`)

/** Three activities on consecutive days, told out of order. */
function drawPlan(random: Random) {
  const start = random.integer(0, 3)
  const days = WEEKDAYS.slice(start, start + 3)
  const activities = random.sample(ACTIVITIES, 3)
  const sentences = activities.map(
    ({ text }, index) =>
      `يَوْمَ ${days[index]}ِ ${text}. | Le ${days[index]}, ${text}. | On ${days[index]}, ${text}.`,
  )
  const [first = '', second = '', third = ''] = sentences
  return {
    days,
    activities,
    story: phrase(
      joinTexts(
        random.pick([
          [second, first, third],
          [third, first, second],
          [first, third, second],
        ]),
      ),
    ),
    hint: `أَقولُ أَيّامَ الْأُسْبوعِ بِالتَّرْتيبِ: ${listDays(WEEKDAYS.slice(0, 2))}… | Récite les jours de la semaine : ${listDays(WEEKDAYS.slice(0, 2))}… | Say the days of the week: ${listDays(WEEKDAYS.slice(0, 2))}…`,
    explanation: joinTexts([
      `تَرْتيبُ الْأَيّامِ: ${listDays(days)}. | Les jours se suivent : ${listDays(days)}. | The days go: ${listDays(days)}.`,
      ...sentences,
    ]),
  }
}

export default defineSkill({
  order: 8,
  title: 'الْأَيّامُ وَالسّاعاتُ | Les jours et les heures | Days and hours',
  remedial: 'mathematics-0-daily-events',
  explanation: `في الْأُسْبوعِ 7 أَيّامٍ: ${listDays(WEEKDAYS)}. عِنْدَما يَكونُ الْعَقْرَبُ الْكَبيرُ عَلى 12، يُخْبِرُني الصَّغيرُ بِالسّاعَةِ. | La semaine a 7 jours : ${listDays(WEEKDAYS)}. Quand la grande aiguille est sur le 12, la petite donne l’heure. | A week has 7 days: ${listDays(WEEKDAYS)}. When the long hand is on 12, the short hand tells the hour.`,
  example:
    'الْعَقْرَبُ الصَّغيرُ عَلى 3 وَالْكَبيرُ عَلى 12: إِنَّها الثّالِثَةُ. | La petite aiguille est sur le 3 et la grande sur le 12 : il est 3 heures. | The short hand is on 3 and the long hand is on 12: it is 3 o’clock.',
  picture: { type: 'clock', hour: 3 },
  forms: {
    hand: defineForm([1], (random) => {
      const hour = random.integer(1, 11)
      return offerChoices(
        {
          prompt:
            'إِلى أَيِّ عَدَدٍ يُشيرُ الْعَقْرَبُ الصَّغيرُ؟ | Sur quel nombre est la petite aiguille ? | Which number does the short hand point to?',
          picture: { type: 'clock', hour },
          number: hour,
          hint: 'الْعَقْرَبُ الصَّغيرُ لَوْنُهُ أَحْمَرُ. | La petite aiguille est la rouge. | The short hand is the red one.',
          explanation: readClock(hour, 0).explanation,
        },
        [12, hour === 11 ? 10 : hour + 1],
      )
    }),
    readClock: defineForm([1, 2], (random) => readClock(random.integer(1, 12), 0)),
    chooseClock: defineForm([2, 3], (random) => chooseClock(random.integer(1, 12), 0)),
    dayNumber: defineForm([2, 3], (random) => {
      const position = random.integer(2, 7)
      const [day, days] = [WEEKDAYS[position - 1], listDays(WEEKDAYS.slice(0, position))]
      return {
        prompt: `يَوْمُ الِاثْنَيْنِ هُوَ الْيَوْمُ رَقْمُ 1. ما رَقْمُ يَوْمِ ${day}ِ؟ | Lundi est le jour 1. Quel est le numéro du ${day} ? | Monday is day 1. What number is ${day}?`,
        picture: createRange(7, 1),
        number: position,
        hint: 'أَقولُ الْأَيّامَ، وَأَلْمِسُ بِطاقَةً لِكُلِّ يَوْمٍ. | Récite les jours en touchant une carte pour chacun. | Say the days, touching one card for each.',
        explanation: `${days}: الْعَدَدُ ${position}. | On compte ${position} jours : ${days}. | We count ${position} days: ${days}.`,
      }
    }),
    nextDay: defineForm([3, 4, 5], (random, difficulty) => {
      const { days, activities, story, ...help } = drawPlan(random)
      const [answer, ...distractors] = difficulty === 5 ? activities : activities.toReversed()
      const side = phrase(difficulty === 5 ? 'قَبْلَ | avant | before' : 'بَعْدَ | après | after')
      return {
        prompt: `${story} ماذا أَفْعَلُ في الْيَوْمِ الَّذي يَأْتي *${side}* ${days[1]}ِ؟ | ${story} Qu’est-ce que je fais le jour qui vient juste *${side}* le ${days[1]} ? | ${story} What do I do on the day *${side}* ${days[1]}?`,
        answer,
        distractors,
        hideOptionText: true,
        ...help,
      }
    }),
    orderWeek: defineForm([5], (random) => {
      const { activities, story, hint, explanation } = drawPlan(random)
      return {
        prompt: `${story} أُرَتِّبُ حَسَبَ الْأَيّامِ. | ${story} Range dans l’ordre des jours. | ${story} Put them in the order of the days.`,
        sequence: activities,
        hideOptionText: true,
        hint,
        explanation,
      }
    }),
    orderClocks: defineForm([4, 5], (random) => {
      const hours = random.integers(3, 6, 11).sort((first, second) => first - second)
      return {
        prompt:
          'نَحْنُ في الصَّباحِ. أُرَتِّبُ السّاعاتِ بَدْءًا بِالْأَبْكَرِ. | C’est le matin. Range les horloges, du plus tôt au plus tard. | It is morning. Put the clocks in order, earliest first.',
        sequence: hours.map((hour) => ({
          picture: { type: 'clock', hour },
          text: formatTime(hour * 60),
        })),
        ...SILENT_PICTURES,
        hint: 'أَقْرَأُ الْعَقْرَبَ الصَّغيرَ في كُلِّ ساعَةٍ. | Lis la petite aiguille de chaque horloge. | Read the short hand on each clock.',
        explanation: `الْعَقْرَبُ الصَّغيرُ يَمُرُّ عَلى ${hours.join('، ثُمَّ ')}. | La petite aiguille passe sur ${hours.join(', puis ')}. | The short hand passes ${hours.join(', then ')}.`,
      }
    }),
    later: defineForm([4, 5], (random, difficulty) => {
      const [hour, duration] = [random.integer(1, 9), difficulty === 4 ? 1 : random.integer(2, 3)]
      return {
        prompt: `كَمْ سَتَكونُ السّاعَةُ بَعْدَ ${count(duration, HOUR, 'genitive')}؟ | Quelle heure sera-t-il dans ${count(duration, HOUR)} ? | What time will it be in ${count(duration, HOUR)}?`,
        picture: { type: 'clock', hour },
        number: hour + duration,
        hint: 'في كُلِّ ساعَةٍ يَتَقَدَّمُ الْعَقْرَبُ الصَّغيرُ إِلى الْعَدَدِ الْمُوالي. | À chaque heure, la petite aiguille avance jusqu’au nombre suivant. | Every hour, the short hand moves on to the next number.',
        explanation: appendFormula(
          `الْعَقْرَبُ الصَّغيرُ الْآنَ عَلى ${hour}. | La petite aiguille est sur le ${hour}. | The short hand is on ${hour} now.`,
          `${hour} + ${duration} = ${hour + duration}`,
        ),
        explanationPicture: { type: 'clock', hour: hour + duration },
      }
    }),
  },
})
