import {
  count,
  defineForm,
  defineSkill,
  type Difficulty,
  MINUTE,
  type Random,
  WEEK,
} from '../../../generation'
import {
  type Conversion,
  convertMixedUnits,
  convertUnit,
  countMoney,
  giveChange,
} from '../forms/measures'
import { appendFormula } from '../forms/prompts'
import { CYCLES, formatTime, orderCycle, readClock } from '../forms/time'

const HOURS: Conversion = ['h', 'min', 60]

function drawLesson(
  random: Random,
  difficulty: Difficulty,
): { start: number; duration: number; steps: string } {
  const [hour, minute] = [
    random.integer(8, 16),
    random.integer(difficulty === 5 ? 35 : 5, difficulty === 5 ? 55 : 25, 5),
  ]
  const duration = random.integer(difficulty === 5 ? 30 : 15, difficulty === 5 ? 55 : 30, 5)
  const [start, toHour] = [hour * 60 + minute, 60 - minute]
  const [from, middle, to] = [start, start + toHour, start + duration].map(formatTime)
  const steps =
    duration > toHour
      ? appendFormula(
          `مِنْ ${from} إِلى ${middle}: ${toHour} min. مِنْ ${middle} إِلى ${to}: ${duration - toHour} min. | De ${from} à ${middle} : ${toHour} min. De ${middle} à ${to} : ${duration - toHour} min. | From ${from} to ${middle}: ${toHour} min. From ${middle} to ${to}: ${duration - toHour} min.`,
          `${toHour} + ${duration - toHour} = ${duration}`,
        )
      : appendFormula(
          `مِنْ ${from} إِلى ${to} تَتَغَيَّرُ الدَّقائِقُ فَقَطْ: | De ${from} à ${to}, seules les minutes changent : | From ${from} to ${to}, only the minutes change:`,
          `${minute + duration} − ${minute} = ${duration}`,
        )
  return { start, duration, steps }
}

export default defineSkill({
  order: 3,
  title: 'النُّقودُ وَالزَّمَنُ | Monnaie, heure et durées | Money, time and duration',
  remedial: 'mathematics-2-money-and-time',
  explanation:
    'في السّاعَةِ 60 دَقيقَةً، وَبَيْنَ عَدَدَيْنِ مُتَتالِيَيْنِ عَلى الْميناءِ 5 دَقائِقَ. لِحِسابِ مُدَّةٍ أَوْ باقي مَبْلَغٍ، أَتَقَدَّمُ عَلى مَراحِلَ. | Une heure dure 60 minutes, et il y a 5 minutes entre deux nombres du cadran. Pour calculer une durée ou rendre la monnaie, on avance par étapes. | An hour is 60 minutes, and there are 5 minutes between two numbers on the dial. To find a duration or give change, count on in steps.',
  example:
    'الْعَقْرَبُ الْكَبيرُ عَلى 4: $4 × 5 = 20$. السّاعَةُ 9:20. | La grande aiguille est sur le 4 : $4 × 5 = 20$. Il est 9 h 20. | The long hand is on 4: $4 × 5 = 20$. It is 9:20.',
  picture: { type: 'clock', hour: 9, minute: 20 },
  forms: {
    money: defineForm([1, 2], (random, difficulty) =>
      countMoney(random, [2, 5, 10, 20, 50, 100, 200], 2 + difficulty),
    ),
    readClock: defineForm([1, 2, 3], (random, difficulty) =>
      readClock(
        random.integer(1, 12),
        difficulty === 1
          ? random.pick([15, 30])
          : random.integer(30 * difficulty - 55, 30 * difficulty - 35, 5),
      ),
    ),
    months: defineForm([1], (random) => orderCycle(random, CYCLES.months, 4)),
    hours: defineForm([2, 4], (random, difficulty) =>
      difficulty === 2
        ? convertUnit(HOURS, random.integer(2, 6), true)
        : convertMixedUnits(HOURS, random.integer(1, 3), random.integer(5, 45, 5)),
    ),
    change: defineForm([3, 5], (random, difficulty) =>
      difficulty === 3
        ? giveChange(100, random.integer(35, 95, 5))
        : giveChange(200, random.integer(103, 189)),
    ),
    date: defineForm([3, 5], (random, difficulty) => {
      const [day, weeks] = [random.integer(1, 9), difficulty === 3 ? 1 : random.integer(2, 3)]
      return {
        prompt: `الْيَوْمُ هُوَ ${day} مارِس. تَبْدَأُ الْعُطْلَةُ بَعْدَ ${count(weeks, WEEK, 'genitive')}. في أَيِّ يَوْمٍ مِنْ مارِس تَبْدَأُ؟ | Nous sommes le ${day === 1 ? '1er' : day} mars. Les vacances commencent dans ${count(weeks, WEEK)}. Quel jour de mars commencent-elles ? | Today is ${day} March. The holidays start in ${count(weeks, WEEK)}. On which date in March do they start?`,
        number: day + 7 * weeks,
        hint: `أُضيفُ إِلى ${day} سَبْعَةَ أَيّامٍ لِكُلِّ أُسْبوعٍ. | Ajoute à ${day} sept jours par semaine. | Add seven days to ${day} for each week.`,
        explanation: appendFormula(
          'في الْأُسْبوعِ 7 أَيّامٍ: | Une semaine a 7 jours : | A week has 7 days:',
          `${day}${' + 7'.repeat(weeks)} = ${day + 7 * weeks}`,
        ),
      }
    }),
    duration: defineForm([4, 5], (random, difficulty) => {
      const { start, duration, steps } = drawLesson(random, difficulty)
      return {
        prompt:
          'كَمْ دَقيقَةً تَدومُ حِصَّةُ الرِّياضَةِ؟ | Combien de minutes dure la séance de sport ? | How many minutes does the sports lesson last?',
        picture: {
          type: 'table',
          rows: [
            ['الْبِدايَةُ | Début | Start', 'النِّهايَةُ | Fin | End'],
            [formatTime(start), formatTime(start + duration)],
          ],
        },
        number: duration,
        unit: 'min',
        hint: `أَتَقَدَّمُ مِنْ ${formatTime(start)} خَمْسَ دَقائِقَ في كُلِّ مَرَّةٍ. | Avance de cinq en cinq minutes à partir de ${formatTime(start)}. | Count on in fives from ${formatTime(start)}.`,
        explanation: steps,
      }
    }),
    arrival: defineForm([4, 5], (random, difficulty) => {
      const { start, duration, steps } = drawLesson(random, difficulty)
      const [end, time] = [start + duration, formatTime(start)]
      return {
        prompt: `تَنْطَلِقُ الْحافِلَةُ في ${time}، وَتَدومُ الرِّحْلَةُ ${count(duration, MINUTE, 'accusative')}. مَتى تَصِلُ؟ | Le bus part à ${time} et le trajet dure ${duration} minutes. À quelle heure arrive-t-il ? | The bus leaves at ${time} and the journey takes ${duration} minutes. When does it arrive?`,
        answer: formatTime(end),
        distractors: [difficulty === 5 ? end - 60 : end + 60, end + 10, start - duration].map(
          formatTime,
        ),
        hint: `أُضيفُ ${duration} إِلى الدَّقائِقِ. كُلُّ 60 دَقيقَةً تُكَوِّنُ ساعَةً. | Ajoute ${duration} aux minutes. 60 minutes font une heure. | Add ${duration} to the minutes. 60 minutes make an hour.`,
        explanation: steps,
      }
    }),
  },
})
