import { byDifficulty, count, DAY, defineForm, defineSkill, WEEK } from '../../../generation'
import { countMoney, giveChange } from '../forms/measures'
import { appendFormula } from '../forms/prompts'
import { chooseClock, CYCLES, orderCycle, readClock, stepThroughCycle } from '../forms/time'

export default defineSkill({
  order: 8,
  title: 'النُّقودُ وَالسّاعَةُ وَالْيَوْمِيَّةُ | Dirhams, heure et calendrier | Dirhams, clock and calendar',
  remedial: 'mathematics-1-days-and-hours',
  explanation:
    'لِحِسابِ مَبْلَغٍ أَبْدَأُ بِأَكْبَرِ قيمَةٍ. في السّاعَةِ، الْعَقْرَبُ الْكَبيرُ عَلى 3 يَعْني 15 دَقيقَةً، وَعَلى 6 يَعْني 30 دَقيقَةً. في السَّنَةِ 12 شَهْرًا. | Pour compter l’argent, on commence par la plus grande valeur. Sur l’horloge, la grande aiguille sur le 3 indique 15 minutes, et sur le 6, 30 minutes. Une année a 12 mois. | To count money, start with the largest value. On a clock, the long hand on 3 means 15 minutes, and on 6 it means 30 minutes. A year has 12 months.',
  example:
    'أَحْسُبُ هذا الْمَبْلَغَ: $20 + 10 + 5 + 2 = 37$. إِنَّهُ 37 دِرْهَمًا. | On compte cet argent : $20 + 10 + 5 + 2 = 37$. Il y a 37 dirhams. | Count this money: $20 + 10 + 5 + 2 = 37$. There are 37 dirhams.',
  picture: { type: 'money', values: [20, 10, 5, 2] },
  forms: {
    money: defineForm([1, 2, 3, 4, 5], (random, difficulty) =>
      countMoney(
        random,
        [1, 2, 5, 10, 20, 50, 100, 200].slice(difficulty > 3 ? 1 : 0, 3 + difficulty),
        byDifficulty(difficulty, [2, 3, 4, 4, 5]),
      ),
    ),
    readClock: defineForm([1, 2, 3, 5], (random, difficulty) =>
      readClock(
        random.integer(1, 12),
        random.pick(byDifficulty(difficulty, [[0], [30], [15, 30], [], [15, 45]])),
      ),
    ),
    chooseClock: defineForm([4], (random) =>
      chooseClock(random.integer(1, 12), random.pick([15, 30])),
    ),
    day: defineForm([1], (random) => stepThroughCycle(random, CYCLES.days, 1)),
    month: defineForm([2, 4], (random, difficulty) =>
      stepThroughCycle(random, CYCLES.months, difficulty === 2 ? 1 : -1),
    ),
    orderMonths: defineForm([3, 5], (random, difficulty) =>
      orderCycle(random, CYCLES.months, difficulty === 3 ? 3 : 4),
    ),
    change: defineForm([4, 5], (random, difficulty) => {
      const paid = difficulty === 4 ? 20 : random.pick([50, 100])
      return giveChange(paid, random.integer(paid / 2 + 1, paid - 2))
    }),
    weeks: defineForm([5], (random) => {
      const [weeks, days] = [random.integer(1, 3), random.integer(2, 6)]
      return {
        prompt: `كَمْ يَوْمًا في ${count(weeks, WEEK, 'genitive')} وَ ${count(days, DAY, 'genitive')}؟ | Combien de jours y a-t-il dans ${count(weeks, WEEK)} et ${count(days, DAY)} ? | How many days are there in ${count(weeks, WEEK)} and ${count(days, DAY)}?`,
        number: 7 * weeks + days,
        hint: 'في الْأُسْبوعِ 7 أَيّامٍ. | Une semaine a 7 jours. | A week has 7 days.',
        explanation: appendFormula(
          'كُلُّ أُسْبوعٍ 7 أَيّامٍ: | Chaque semaine compte 7 jours : | Each week is 7 days:',
          `${'7 + '.repeat(weeks)}${days} = ${7 * weeks + days}`,
        ),
      }
    }),
  },
})
