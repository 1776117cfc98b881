import { type GeneratedItem, phrase, type Random, sumValues } from '../../../generation'
import { appendFormula, type NumberItem } from './prompts'

export const WEEKDAYS = [
  'الِاثْنَيْن | lundi | Monday',
  'الثُّلاثاء | mardi | Tuesday',
  'الْأَرْبِعاء | mercredi | Wednesday',
  'الْخَميس | jeudi | Thursday',
  'الْجُمُعَة | vendredi | Friday',
  'السَّبْت | samedi | Saturday',
  'الْأَحَد | dimanche | Sunday',
].map(phrase)

const PRODUCE = [
  ['tangerine', phrase('الْبُرْتُقالِ | oranges | oranges')],
  ['red-apple', phrase('التُّفّاحِ | pommes | apples')],
  ['egg', phrase('الْبَيْضِ | œufs | eggs')],
  ['lemon', phrase('اللَّيْمونِ | citrons | lemons')],
] as const

/** One grocer's sales on consecutive days, as a bar chart or a table. */
export interface Sales {
  picture: Record<string, unknown>
  days: string[]
  values: number[]
  /** Names the data, before the question. */
  caption: string
  readingHint: string
}

function drawSales(random: Random, values: number[], step?: number): Sales {
  const [icon, things] = random.pick(PRODUCE)
  const days = WEEKDAYS.slice(0, values.length)
  const rows = days.map((day, index) => [day, values[index]])
  return {
    picture: step
      ? { type: 'barChart', bars: rows, step }
      : { type: 'table', rows: [['الْيَوْمُ | Jour | Day', icon], ...rows] },
    days,
    values,
    caption: `هذِهِ مَبيعاتُ بَقّالٍ مِنَ ${things}. | Voici les ${things} que vend un épicier. | These are a grocer’s sales of ${things}.`,
    readingHint: step
      ? 'أَقْرَأُ ارْتِفاعَ الْعَمودِ عَلى الْمِحْوَرِ. | Lis la hauteur de la barre sur l’axe. | Read the height of the bar on the axis.'
      : 'أَقْرَأُ الْعَدَدَ في سَطْرِ الْيَوْمِ. | Lis le nombre sur la ligne du jour. | Read the number in that day’s row.',
  }
}

export function drawSalesChart(random: Random, step: number): Sales {
  return drawSales(
    random,
    random.integers(4, 1, 7).map((height) => height * step),
    step,
  )
}

export function drawSalesTable(random: Random, min: number, max: number): Sales {
  return drawSales(random, random.integers(3, min, max))
}

function ask({ caption }: Sales, question: string): string {
  return `${phrase(caption)} ${phrase(question)}`
}

export function readSales(random: Random, sales: Sales): NumberItem {
  const index = random.integer(0, sales.days.length - 1)
  const [day, number = 0] = [sales.days[index], sales.values[index]]
  return {
    prompt: ask(
      sales,
      `كَمْ باعَ يَوْمَ ${day}ِ؟ | Combien en vend-il ${day} ? | How many does he sell on ${day}?`,
    ),
    picture: sales.picture,
    number,
    hint: `${phrase(`أَبْحَثُ عَنْ يَوْمِ ${day}ِ. | Cherche ${day}. | Find ${day}.`)} ${phrase(sales.readingHint)}`,
    explanation: `الْعَدَدُ الْمُقابِلُ لِيَوْمِ ${day}ِ هُوَ ${number}. | Pour ${day}, on lit ${number}. | For ${day}, we read ${number}.`,
  }
}

export function findBusiestDay(sales: Sales): GeneratedItem {
  const largest = Math.max(...sales.values)
  const day = sales.days[sales.values.indexOf(largest)]
  return {
    prompt: ask(
      sales,
      'في أَيِّ يَوْمٍ باعَ أَكْثَرَ؟ | Quel jour en vend-il le plus ? | On which day does he sell the most?',
    ),
    picture: sales.picture,
    answer: day,
    distractors: sales.days.filter((other) => other !== day),
    hint: 'أَبْحَثُ عَنْ أَكْبَرِ عَدَدٍ، ثُمَّ عَنْ يَوْمِهِ. | Cherche le plus grand nombre, puis son jour. | Find the largest number, then its day.',
    explanation: `أَكْبَرُ عَدَدٍ هُوَ ${largest}، يَوْمَ ${day}ِ. | Le plus grand nombre est ${largest} : c’est ${day}. | The largest number is ${largest}, on ${day}.`,
  }
}

export function totalSales(sales: Sales): NumberItem {
  const number = sumValues(sales.values)
  return {
    prompt: ask(
      sales,
      'كَمْ باعَ في الْمَجْموعِ؟ | Combien en vend-il en tout ? | How many does he sell in all?',
    ),
    picture: sales.picture,
    number,
    hint: `أَقْرَأُ عَدَدَ كُلِّ يَوْمٍ، بَدْءًا بِـ ${sales.values[0]}، ثُمَّ أَجْمَعُ. | Lis le nombre de chaque jour, en commençant par ${sales.values[0]}, puis additionne. | Read each day’s number, starting with ${sales.values[0]}, then add.`,
    explanation: appendFormula(
      'أَجْمَعُ مَبيعاتِ كُلِّ الْأَيّامِ: | On additionne tous les jours : | Add up all the days:',
      `${sales.values.join(' + ')} = ${number}`,
    ),
  }
}

export function compareSales(random: Random, sales: Sales): NumberItem {
  const [high = 0, low = 0] = random.sample(sales.values, 2).sort((first, second) => second - first)
  const [highDay, lowDay] = [high, low].map((value) => sales.days[sales.values.indexOf(value)])
  return {
    prompt: ask(
      sales,
      `بِكَمْ تَزيدُ مَبيعاتُ ${highDay}ِ عَلى مَبيعاتِ ${lowDay}ِ؟ | Combien en vend-il de plus ${highDay} que ${lowDay} ? | How many more does he sell on ${highDay} than on ${lowDay}?`,
    ),
    picture: sales.picture,
    number: high - low,
    hint: `أَقْرَأُ عَدَدَ ${highDay}ِ وَعَدَدَ ${lowDay}ِ، ثُمَّ أَحْسُبُ الْفَرْقَ. | Lis les nombres de ${highDay} et de ${lowDay}, puis calcule l’écart. | Read the numbers for ${highDay} and ${lowDay}, then find the difference.`,
    explanation: appendFormula(
      `باعَ ${high} يَوْمَ ${highDay}ِ وَ ${low} يَوْمَ ${lowDay}ِ. | Il en vend ${high} ${highDay} et ${low} ${lowDay}. | He sells ${high} on ${highDay} and ${low} on ${lowDay}.`,
      `${high} − ${low} = ${high - low}`,
    ),
  }
}

/** Asks for the largest of three populations, `values`, shown in a table of regions. */
export function findLargestPopulation(random: Random, values: number[]): GeneratedItem {
  const names = ['A', 'B', 'C'].map((letter) =>
    phrase(`الْمِنْطَقَةُ ${letter} | Région ${letter} | Region ${letter}`),
  )
  const shuffled = random.shuffle(values)
  const sorted = values.toSorted((first, second) => second - first)
  const answer = names[shuffled.indexOf(Math.max(...values))]
  return {
    prompt:
      'أَيُّ الْمَناطِقِ أَكْثَرُ سُكّانًا؟ | Quelle région a le plus d’habitants ? | Which region has the largest population?',
    picture: {
      type: 'table',
      rows: [
        ['الْمِنْطَقَةُ | Région | Region', 'السُّكّانُ | Habitants | Population'],
        ...shuffled.map((value, index) => ['ABC'.charAt(index), String(value)]),
      ],
    },
    answer,
    distractors: names.filter((name) => name !== answer),
    hint: 'أُقارِنُ الْأَعْدادَ رَقْمًا رَقْمًا، بَدْءًا مِنَ الْيَسارِ. | Compare les nombres chiffre par chiffre, depuis la gauche. | Compare the numbers digit by digit, from the left.',
    explanation: appendFormula(
      `أَكْبَرُ عَدَدٍ هُوَ ${sorted[0]}. | Le plus grand nombre est ${sorted[0]}. | The largest number is ${sorted[0]}.`,
      sorted.join(' > '),
    ),
  }
}

export function averageSales(sales: Sales): NumberItem | undefined {
  const [total, dayCount] = [sumValues(sales.values), sales.values.length]
  if (total % dayCount !== 0) return undefined
  return {
    ...totalSales(sales),
    prompt: ask(
      sales,
      'لو باع المجموع نفسه موزعا بالتساوي على هذه الأيام، فكم كان سيبيع كل يوم؟ | Avec le même total, réparti également sur ces jours, combien en vendrait-il par jour ? | If the same total were spread equally over these days, how many would he sell each day?',
    ),
    number: total / dayCount,
    hint: `أحسب المجموع، ثم أقسمه على ${dayCount}. | Calcule le total, puis divise-le par ${dayCount}. | Find the total, then divide it by ${dayCount}.`,
    explanation: `$${sales.values.join(' + ')} = ${total}$\n$${total} ÷ ${dayCount} = ${total / dayCount}$`,
  }
}
