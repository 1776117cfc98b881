import { BOX, count, createRange, defineForm, defineSkill, FOODS } from '../../../generation'
import { drawFraction, readFraction, takeFractionOf } from '../forms/primary-fractions'
import { chooseOperation, solveStory, tellDivision } from '../forms/stories'
import { askDivisionPart, divideExactly } from '../forms/whole-division'

export default defineSkill({
  order: 8,
  title: 'الْقِسْمَةُ وَالتَّوْزيعُ | Diviser et partager | Dividing and sharing',
  remedial: 'mathematics-3-multiplication-tables',
  explanation:
    'الْقِسْمَةُ تَوْزيعٌ بِالتَّساوي. أَسْتَعينُ بِجَداوِلِ الضَّرْبِ، وَما لا يُمْكِنُ تَوْزيعُهُ هُوَ الْباقي. الْكَسْرُ يُسَمّي أَجْزاءً مُتَساوِيَةً مِنَ الْكُلِّ. | Diviser, c’est partager en parts égales. Les tables de multiplication aident, et ce qu’on ne peut pas partager est le reste. Une fraction nomme des parts égales d’un tout. | Dividing is sharing equally. Times tables help, and what cannot be shared is the remainder. A fraction names equal parts of a whole.',
  example:
    '12 بُرْتُقالَةً في 3 صُحونٍ: $3 × 4 = 12$، إِذَنْ $12 ÷ 3 = 4$. | 12 oranges sur 3 plateaux : $3 × 4 = 12$, donc $12 ÷ 3 = 4$. | 12 oranges on 3 trays: $3 × 4 = 12$, so $12 ÷ 3 = 4$.',
  picture: { type: 'groups', icon: 'tangerine', counts: [4, 4, 4] },
  forms: {
    share: defineForm([1, 2], (random, difficulty) => {
      const [divisor, quotient, food] = [
        random.integer(2, 2 + difficulty),
        random.integer(2, 5),
        random.pick(FOODS),
      ]
      const total = divisor * quotient
      return {
        ...divideExactly(divisor, quotient),
        prompt: `أُوَزِّعُ ${count(total, food, 'accusative')} بِالتَّساوي عَلى ${count(divisor, BOX, 'genitive')}. كَمْ أَضَعُ في كُلِّ عُلْبَةٍ؟ | On répartit également ${count(total, food)} dans ${count(divisor, BOX)}. Combien en met-on dans chaque boîte ? | We share ${count(total, food)} equally between ${count(divisor, BOX)}. How many go in each box?`,
        picture: { type: 'counters', icon: food.icon, count: total, columns: total > 10 ? 7 : 5 },
        explanationPicture: {
          type: 'groups',
          icon: food.icon,
          counts: createRange(divisor).map(() => quotient),
        },
      }
    }),
    fraction: defineForm([1, 2, 4], (random, difficulty) =>
      readFraction(random, drawFraction(random, difficulty === 1 ? [2, 3, 4] : [4, 5, 6, 8])),
    ),
    divide: defineForm([1, 2, 3, 4, 5], (random, difficulty) =>
      divideExactly(
        random.integer(difficulty + 1, 2 * difficulty - (difficulty === 5 ? 1 : 0)),
        random.integer(3, 9),
      ),
    ),
    operation: defineForm([3], (random) =>
      chooseOperation(tellDivision(random, random.integer(3, 6), random.integer(4, 9))),
    ),
    story: defineForm([3, 4, 5], (random, difficulty) =>
      solveStory(
        tellDivision(random, random.integer(difficulty, difficulty + 3), random.integer(4, 9)),
      ),
    ),
    remainder: defineForm([4, 5], (random, difficulty) => {
      const divisor = random.integer(3, 2 * difficulty - 3)
      return askDivisionPart(random.integer(3 * divisor, 9 * divisor), divisor, difficulty === 4)
    }),
    fractionOf: defineForm([5], (random) =>
      takeFractionOf(random, [1, random.integer(2, 4)], random.integer(5, 10)),
    ),
  },
})
