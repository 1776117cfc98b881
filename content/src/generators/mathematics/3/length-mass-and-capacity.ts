import { defineForm, defineSkill } from '../../../generation'
import {
  BENCHMARKS,
  chooseUnit,
  compareMeasures,
  type Conversion,
  convertMixedUnits,
  convertUnit,
  readBalance,
  readRuler,
} from '../forms/measures'
import { appendFormula } from '../forms/prompts'

const CONVERSIONS: Conversion[] = [
  ['cm', 'mm', 10],
  ['m', 'cm', 100],
  ['L', 'cL', 100],
  ['kg', 'g', 1000],
  ['km', 'm', 1000],
]

export default defineSkill({
  order: 7,
  title: 'الطّولُ وَالْكُتْلَةُ وَالسَّعَةُ | Longueurs, masses et contenances | Length, mass and capacity',
  remedial: 'mathematics-2-length-and-mass',
  explanation:
    'لِأُقارِنَ قِياسَيْنِ أَوْ أَجْمَعَهُما، أَكْتُبُهُما بِالْوَحْدَةِ نَفْسِها. أَتَذَكَّرُ: $1 km = 1000 m$، $1 kg = 1000 g$، $1 L = 100 cL$. | Pour comparer ou additionner des mesures, on les écrit dans la même unité. À retenir : $1 km = 1000 m$, $1 kg = 1000 g$, $1 L = 100 cL$. | To compare or add measures, write them in the same unit. Remember: $1 km = 1000 m$, $1 kg = 1000 g$, $1 L = 100 cL$.',
  example: '$2 kg + 300 g = 2000 g + 300 g = 2300 g$',
  forms: {
    unit: defineForm([1, 2], (random) => chooseUnit(random.pick(BENCHMARKS))),
    ruler: defineForm([1], (random) => readRuler(random.integer(0, 2), random.integer(4, 9))),
    jug: defineForm([1, 3], (random, difficulty) => {
      const [step, index] = [random.pick([5, 10]), random.integer(difficulty === 1 ? 2 : 3, 9, 2)]
      return {
        prompt:
          'كَمْ في الْإِناءِ مِنَ الْماءِ؟ | Combien d’eau y a-t-il dans le pichet ? | How much water is in the jug?',
        picture: { type: 'jug', capacity: 10 * step, step, level: index * step, unit: 'cL' },
        number: index * step,
        unit: 'cL',
        hint: `كُلُّ تَدْريجَةٍ تُمَثِّلُ ${step} cL. | Chaque graduation vaut ${step} cL. | Each mark is ${step} cL.`,
        explanation: appendFormula(
          `يَصِلُ الْماءُ إِلى التَّدْريجَةِ رَقْمِ ${index}: | L’eau monte de ${index} graduations : | The water is ${index} marks high:`,
          `${index} × ${step} = ${index * step}`,
        ),
      }
    }),
    balance: defineForm([2], (random) =>
      readBalance('melon', [500, ...random.sample([200, 100, 50], 2)], 'g'),
    ),
    convert: defineForm([2, 3, 4], (random, difficulty) =>
      convertUnit(random.pick(CONVERSIONS), random.integer(2, 9), difficulty < 4),
    ),
    compare: defineForm([3, 4, 5], (random) => {
      const [conversion, amount] = [random.pick(CONVERSIONS.slice(1)), random.integer(2, 8)]
      return compareMeasures(
        conversion,
        amount,
        conversion[2] * random.pick([amount / 10, amount, amount + 0.5, amount - 0.1]),
      )
    }),
    mixed: defineForm([4, 5], (random, difficulty) => {
      const conversion = random.pick(CONVERSIONS)
      return convertMixedUnits(
        conversion,
        random.integer(1, 8),
        random.integer(1, 9) *
          (difficulty === 4 ? conversion[2] / 10 : Math.ceil(conversion[2] / 100)),
      )
    }),
    glasses: defineForm([5], (random) => {
      const [litres, glass] = [random.integer(1, 3), random.pick([10, 20, 25])]
      return {
        prompt: `حَضَّرْنا ${litres} L مِنَ الشّايِ. كَمْ كَأْسًا سَعَتُها ${glass} cL نَمْلَأُ؟ | On a préparé ${litres} L de thé. Combien de verres de ${glass} cL peut-on remplir ? | We have made ${litres} L of tea. How many ${glass} cL glasses can we fill?`,
        number: (100 * litres) / glass,
        hint: `كَمْ مَرَّةً يوجَدُ ${glass} cL في 100 cL؟ | Combien de fois y a-t-il ${glass} cL dans 100 cL ? | How many times does ${glass} cL go into 100 cL?`,
        explanation: `$${litres} L = ${100 * litres} cL$\n$${(100 * litres) / glass} × ${glass} = ${100 * litres}$`,
        check: `${litres} L / ${glass} cL`,
      }
    }),
  },
})
