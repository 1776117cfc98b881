import {
  byDifficulty,
  count,
  defineForm,
  defineSkill,
  joinTexts,
  NOTEBOOK,
} from '../../../generation'
import { changePrice, readPercentage, takePercentage } from '../forms/decimal-arithmetic'
import { offerChoices } from '../forms/prompts'

function describeUnitPrice(known: number, price: number, asked: number): string {
  return joinTexts(
    [
      known > 1 &&
        `ثمن الوحدة: $${known * price} ÷ ${known} = ${price}$. | Prix d’une unité : $${known * price} ÷ ${known} = ${price}$. | Price of one: $${known * price} ÷ ${known} = ${price}$.`,
      `الثمن المطلوب: $${asked} × ${price} = ${asked * price}$. | Prix cherché : $${asked} × ${price} = ${asked * price}$. | Price asked for: $${asked} × ${price} = ${asked * price}$.`,
    ],
    '\n',
  )
}

const drawPriceTable = (masses: number[], prices: (number | string)[]) => ({
  type: 'table',
  rows: [
    ['kg', ...masses],
    ['DH', ...prices],
  ],
})

export default defineSkill({
  order: 7,
  title:
    'التناسبية والنسبة المئوية | Proportionnalité et pourcentages | Proportion and percentages',
  remedial: 'mathematics-4-multiplication',
  explanation:
    'يكون مقداران متناسبين إذا انتقلنا من أحدهما إلى الآخر بالضرب في العدد نفسه دائما. النسبة المئوية تعني عددا من كل 100. | Deux grandeurs sont proportionnelles quand on passe de l’une à l’autre en multipliant toujours par le même nombre. Un pourcentage est une quantité pour 100. | Two quantities are proportional when we always multiply by the same number to get from one to the other. A percentage is an amount out of 100.',
  example:
    'ثمن 3 kg هو 24 DH. ثمن الكيلوغرام $24 ÷ 3 = 8$، وثمن 5 kg هو $5 × 8 = 40$. | 3 kg coûtent 24 DH. Un kilogramme coûte $24 ÷ 3 = 8$, et 5 kg coûtent $5 × 8 = 40$. | 3 kg cost 24 DH. One kilogram costs $24 ÷ 3 = 8$, and 5 kg cost $5 × 8 = 40$.',
  picture: drawPriceTable([3, 1, 5], [24, 8, 40]),
  forms: {
    table: defineForm([1, 2, 3, 5], (random, difficulty) => {
      const [known, price] = [
        difficulty === 1 ? 1 : random.integer(2, 5),
        random.integer(3, 3 * difficulty + 3),
      ]
      const asked = difficulty < 3 ? known * random.integer(2, 5) : known + random.integer(1, 7)
      return {
        prompt:
          'الثمن متناسب مع الكتلة. ما الثمن الناقص؟ | Le prix est proportionnel à la masse. Quel prix manque ? | The price is proportional to the mass. Which price is missing?',
        picture: drawPriceTable([known, asked], [known * price, '?']),
        number: asked * price,
        unit: 'DH',
        hint:
          known === 1
            ? `كل كيلوغرام ثمنه ${price} DH. | Chaque kilogramme coûte ${price} DH. | Each kilogram costs ${price} DH.`
            : `أستعمل ثمن ${known} kg لأجد ثمن 1 kg. | Utilise le prix de ${known} kg pour trouver celui de 1 kg. | Use the price of ${known} kg to find the price of 1 kg.`,
        explanation: describeUnitPrice(known, price, asked),
      }
    }),
    grid: defineForm([1], (random) => readPercentage(random.integer(5, 95, 5))),
    recipe: defineForm([1, 2], (random, difficulty) => {
      const [people, flour, factor] = [
        random.integer(3, 5),
        random.integer(100, 250, 50),
        1 + difficulty,
      ]
      return offerChoices(
        {
          prompt: `يلزم ${flour} g من السميد لتحضير البغرير لـ ${people} أشخاص. كم يلزم إذا أصبح عددهم ${people * factor}؟ | Il faut ${flour} g de semoule pour préparer des baghrir pour ${people} personnes. Combien en faut-il pour ${people * factor} personnes ? | Baghrir pancakes for ${people} people need ${flour} g of semolina. How much is needed for ${people * factor} people?`,
          number: flour * factor,
          unit: 'g',
          hint: `في كم نضرب ${people} لنجد ${people * factor}؟ | Par combien multiplie-t-on ${people} pour obtenir ${people * factor} ? | What do you multiply ${people} by to get ${people * factor}?`,
          explanation: `$${people} × ${factor} = ${people * factor}$\n$${flour} × ${factor} = ${flour * factor}$`,
        },
        [flour + people * (factor - 1), flour * people * factor, flour * (factor + 1)],
      )
    }),
    percentage: defineForm([2, 3, 4, 5], (random, difficulty) =>
      takePercentage(
        random.pick(
          byDifficulty(difficulty, [[50], [50, 10], [25, 20], [30, 40, 75], [15, 35, 12]]),
        ),
        random.integer(100, 800, difficulty < 4 ? 20 : 100),
      ),
    ),
    coefficient: defineForm([3, 4], (random, difficulty) => {
      const [masses, price] = [
        random.integers(3, 2, 9).sort(),
        random.integer(4, 9) + (difficulty === 4 ? 0.5 : 0),
      ]
      const [first = 1] = masses
      return {
        prompt:
          'في أي عدد نضرب السطر الأول لنجد السطر الثاني؟ | Par quel nombre multiplie-t-on la première ligne pour obtenir la seconde ? | What do we multiply the first row by to get the second?',
        picture: drawPriceTable(
          masses,
          masses.map((mass) => mass * price),
        ),
        number: price,
        hint: `أقسم ${first * price} على العدد الذي فوقه. | Divise ${first * price} par le nombre au-dessus. | Divide ${first * price} by the number above it.`,
        explanation: masses.map((mass) => `$${mass * price} ÷ ${mass} = ${price}$`).join('\n'),
      }
    }),
    notebooks: defineForm([4, 5], (random, difficulty) => {
      const [[known, asked], price] = [random.integers(2, 3, 3 * difficulty), random.integer(4, 12)]
      return {
        prompt: `ثمن ${count(known, NOTEBOOK, 'genitive')} هو ${known * price} DH. ما ثمن ${count(asked, NOTEBOOK, 'genitive')} من النوع نفسه؟ | ${count(known, NOTEBOOK)} identiques coûtent ${known * price} DH. Combien coûtent ${asked} de ces cahiers ? | ${count(known, NOTEBOOK)} of one kind cost ${known * price} DH. How much do ${asked} of them cost?`,
        number: asked * price,
        unit: 'DH',
        hint: `أقسم ${known * price} لأجد ثمن دفتر واحد. | Divise ${known * price} pour trouver le prix d’un seul cahier. | Divide ${known * price} to find the price of one notebook.`,
        explanation: describeUnitPrice(known, price, asked),
      }
    }),
    discount: defineForm([5], (random) =>
      changePrice(random, random.integer(120, 480, 40), -random.pick([10, 20, 25])),
    ),
  },
})
