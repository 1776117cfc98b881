import { fraction } from '../../../generation'
import { COMPLETE, suggestFirstStep } from '../forms/secondary-prompts'
import { defineQuestion, defineSecondarySkill } from '../forms/secondary-skill'
import { askRelativeFrequency, askTotalFrequency } from '../forms/secondary-statistics'

export default defineSecondarySkill({
  order: 8,
  title: 'التناسبية والإحصاء | Proportionnalité et statistiques | Proportionality and statistics',
  remedial: 'mathematics-6-percentage-and-interest',
  explanation:
    'في جدول تناسبية ننتقل من سطر إلى آخر بالضرب في العدد نفسه، وهو معامل التناسب. النسبة المئوية والسلم حالتان من التناسبية. في الإحصاء، حصيص قيمة هو عدد مرات ظهورها. | Dans un tableau de proportionnalité, on passe d’une ligne à l’autre en multipliant par un même coefficient. Pourcentages et échelles en sont des cas. En statistiques, l’effectif d’une valeur est le nombre de fois où elle apparaît. | In a proportion table, one row is the other multiplied by a fixed coefficient. Percentages and scales are proportions too. In statistics, the frequency of a value is how many times it occurs.',
  example: [
    'ثمن 3 kg هو 24 DH، إذن ثمن 5 kg بالدرهم هو: | Si 3 kg coûtent 24 DH, le prix de 5 kg en dirhams est : | If 3 kg cost 24 DH, the price of 5 kg in dirhams is:',
    '24 ÷ 3 × 5 = 40',
  ],
  forms: {
    fourthProportional: defineQuestion([1, 2, 3], (random, difficulty) => {
      const [[a, b], price] = [
        random.integers(2, 2, 9),
        random.integer(3, 12) + (difficulty === 3 ? 0.5 : 0),
      ]
      return {
        prompt:
          'الثمن متناسب مع الكتلة. ما العدد الناقص؟ | Le prix est proportionnel à la masse. Quel nombre manque ? | The price is proportional to the mass. Which number is missing?',
        picture: {
          type: 'table',
          rows: [
            ['kg', a, b],
            ['DH', a * price, '?'],
          ],
        },
        number: b * price,
        distractors: [a * price + b - a, a * b * price, price],
        hint: `ثمن ${a} kg معلوم: أحسب ثمن كيلوغرام واحد. | Tu connais le prix de ${a} kg : cherche celui d’un kilo. | You know the price of ${a} kg: find the price of one kilo.`,
        calculation: `${a * price} ÷ ${a} × ${b} = ${price} × ${b}`,
      }
    }),
    coefficient: defineQuestion([1, 2], (random, difficulty) => {
      const [values, k] = [
        random.integers(3, 2, 12).toSorted((first, second) => first - second),
        random.integer(2, 8) + (difficulty - 1) / 2,
      ]
      const [first = 1] = values
      return {
        prompt:
          'ما معامل التناسب الذي ينقل من السطر الأول إلى الثاني؟ | Quel coefficient de proportionnalité fait passer de la première ligne à la seconde ? | Which coefficient of proportionality turns the first row into the second?',
        picture: { type: 'table', rows: [values, values.map((value) => value * k)] },
        number: k,
        distractors: [first * k - first, first * k, k + 1],
        hint: [COMPLETE, `${first} × ___ = ${first * k}`],
        calculation: `${first * k} ÷ ${first}`,
      }
    }),
    total: defineQuestion([1, 2], askTotalFrequency),
    percentage: defineQuestion([3, 4, 5], (random, difficulty) => {
      const [price, rate] = [random.integer(120, 480, 20), random.pick([10, 15, 20, 25, 30, 40])]
      const discount = (price * rate) / 100
      return {
        prompt: [
          `ثمن حذاء رياضي ${price} DH، وعليه تخفيض بنسبة $${rate} %$. | Des baskets à ${price} DH sont soldées avec une remise de $${rate} %$. | Trainers priced at ${price} DH are reduced by $${rate} %$.`,
          difficulty === 3
            ? 'ما مبلغ التخفيض؟ | Quel est le montant de la remise ? | How much is the discount?'
            : 'ما الثمن بعد التخفيض؟ | Quel est le nouveau prix ? | What is the new price?',
        ],
        number: difficulty === 3 ? discount : price - discount,
        unit: 'DH',
        distractors: [price - discount, rate, price - rate],
        hint: suggestFirstStep(`${price} ÷ 100`),
        calculation: `${difficulty === 3 ? '' : `${price} - `}${price} × ${fraction(rate, 100)}`,
      }
    }),
    scale: defineQuestion([4, 5], (random) => {
      const [scale, length] = [random.pick([50000, 200000, 250000, 500000]), random.integer(3, 14)]
      return {
        prompt: `على خريطة سلمها $${fraction(1, scale)}$، المسافة بين قريتين ${length} cm. ما المسافة الحقيقية بالكيلومتر؟ | Sur une carte à l’échelle $${fraction(1, scale)}$, deux villages sont distants de ${length} cm. Quelle est la distance réelle en kilomètres ? | On a map with scale $${fraction(1, scale)}$, two villages are ${length} cm apart. What is the real distance in kilometres?`,
        number: (length * scale) / 100000,
        unit: 'km',
        hint: `كل 1 cm على الخريطة يمثل ${scale} cm في الواقع. | 1 cm sur la carte représente ${scale} cm en réalité. | 1 cm on the map stands for ${scale} cm on the ground.`,
        explanation: '1 km = 100000 cm',
        calculation: `${length} × ${scale} ÷ 100000`,
      }
    }),
    relativeFrequency: defineQuestion([4, 5], askRelativeFrequency),
    sector: defineQuestion([3, 5], (random) => {
      const [total, part] = [random.pick([24, 30, 36, 40]), random.integer(3, 10)]
      return {
        prompt: `في قسم من ${total} تلميذا، يأتي ${part} تلاميذ بالدراجة. ما قياس زاوية قطاعهم في مبيان دائري؟ | Dans une classe de ${total} élèves, ${part} viennent à vélo. Quel est l’angle de leur secteur dans un diagramme circulaire ? | In a class of ${total} students, ${part} come by bike. What is the angle of their sector in a pie chart?`,
        number: (360 * part) / total,
        unit: '°',
        distractors: [(180 * part) / total, part, 360 / total],
        hint: `القرص كله، أي $360°$، يمثل ${total} تلميذا. | Le disque entier, $360°$, représente ${total} élèves. | The whole circle, $360°$, stands for ${total} students.`,
        calculation: `360° ÷ ${total} × ${part}`,
      }
    }),
  },
})
