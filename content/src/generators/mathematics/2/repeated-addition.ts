import {
  byDifficulty,
  count,
  createRange,
  defineForm,
  defineSkill,
  type Difficulty,
  FOODS,
  howMany,
  type Random,
} from '../../../generation'
import { appendFormula, askMissing } from '../forms/prompts'
import { chooseOperation, solveStory, tellMultiplication } from '../forms/stories'
import { countArray } from '../forms/times-tables'

function drawFactors(
  random: Random,
  difficulty: Difficulty,
): { times: number; size: number; sum: string; identity: string } {
  const [times, size] = [
    random.integer(2, difficulty < 3 ? 4 : 6),
    random.integer(2, byDifficulty(difficulty, [4, 5, 6, 8, 9])),
  ]
  const sum = createRange(times)
    .map(() => size)
    .join(' + ')
  return { times, size, sum, identity: `${sum} = ${times} × ${size} = ${times * size}` }
}

const describeRepetition = (times: number, size: number) =>
  `عَدَدُ مَرّاتِ تَكْرارِ ${size} هُوَ ${times}. | Le nombre ${size} est répété ${times} fois. | The number ${size} appears ${times} times.`
const askRepetition = (size: number) =>
  `كَمْ مَرَّةً يَتَكَرَّرُ الْعَدَدُ ${size}؟ | Combien de fois y a-t-il ${size} ? | How many times is ${size} there?`

export default defineSkill({
  order: 5,
  title:
    'مِنَ الْجَمْعِ الْمُتَكَرِّرِ إِلى الضَّرْبِ | De l’addition à la multiplication | From adding to multiplying',
  remedial: 'mathematics-1-addition-to-10',
  explanation:
    'عِنْدَما أَجْمَعُ الْعَدَدَ نَفْسَهُ عِدَّةَ مَرّاتٍ، أَكْتُبُ عَمَلِيَّةَ ضَرْبٍ. نَتيجَةُ الضَّرْبِ تُسَمّى الْجُداءَ. | Quand on additionne plusieurs fois le même nombre, on peut écrire une multiplication. Son résultat s’appelle le produit. | When we add the same number several times, we can write a multiplication. Its result is called the product.',
  example:
    '3 صُحونٍ، في كُلِّ صَحْنٍ 4 بُرْتُقالاتٍ: $4 + 4 + 4 = 3 × 4 = 12$. | 3 plateaux de 4 oranges : $4 + 4 + 4 = 3 × 4 = 12$. | 3 trays of 4 oranges: $4 + 4 + 4 = 3 × 4 = 12$.',
  picture: { type: 'groups', icon: 'tangerine', counts: [4, 4, 4] },
  forms: {
    countGroups: defineForm([1, 2], (random, difficulty) => {
      const [{ times, size, identity }, food] = [
        drawFactors(random, difficulty),
        random.pick(FOODS),
      ]
      return {
        prompt: `${howMany(food)} في الْمَجْموعِ؟ | ${howMany(food)} y a-t-il en tout ? | ${howMany(food)} are there in all?`,
        picture: { type: 'groups', icon: food.icon, counts: createRange(times).map(() => size) },
        number: times * size,
        hint: `في كُلِّ صَحْنٍ ${count(size, food)}. | Chaque plateau contient ${count(size, food)}. | Each tray holds ${count(size, food)}.`,
        explanation: appendFormula(describeRepetition(times, size), identity),
      }
    }),
    matchPicture: defineForm([1, 2, 3], (random, difficulty) => {
      const { times, size, identity } = drawFactors(random, difficulty)
      if (times + size === times * size) return undefined
      return {
        prompt:
          'أَيُّ كِتابَةٍ تُناسِبُ الصّورَةَ؟ | Quel calcul correspond à l’image ? | Which calculation matches the picture?',
        picture: {
          type: 'groups',
          icon: random.pick(FOODS).icon,
          counts: createRange(times).map(() => size),
        },
        answer: `$${times} × ${size}$`,
        distractors: [`$${times} + ${size}$`, `$${times + 1} × ${size}$`],
        hint: 'أَعُدُّ الصُّحونَ، ثُمَّ ما في صَحْنٍ واحِدٍ. | Compte les plateaux, puis ce que contient un plateau. | Count the trays, then what is on one tray.',
        explanation: appendFormula(describeRepetition(times, size), identity),
        check: String(times * size),
      }
    }),
    countTerms: defineForm([1, 3, 4], (random, difficulty) => {
      const { times, size, sum, identity } = drawFactors(random, difficulty)
      return {
        prompt: askMissing(`${sum} = ___ × ${size}`),
        number: times,
        hint: askRepetition(size),
        explanation: appendFormula(describeRepetition(times, size), identity),
      }
    }),
    jumps: defineForm([2, 4], (random, difficulty) => {
      const { times, size, identity } = drawFactors(random, difficulty)
      const jumps = createRange(times).map((index) => [
        index * size,
        (index + 1) * size,
        `+${size}`,
      ])
      return {
        prompt:
          'يَقْفِزُ الْأَرْنَبُ انْطِلاقًا مِنْ 0. إِلى أَيِّ عَدَدٍ يَصِلُ؟ | Le lapin part de 0 et saute. Sur quel nombre arrive-t-il ? | The rabbit starts at 0 and jumps. Which number does it land on?',
        picture: { type: 'numberLine', from: 0, to: times * size, step: size, labels: [0], jumps },
        number: times * size,
        hint: askRepetition(size),
        explanation: appendFormula(describeRepetition(times, size), identity),
      }
    }),
    expand: defineForm([3, 5], (random, difficulty) => {
      const { times, size, sum, identity } = drawFactors(random, difficulty)
      if (times + size === times * size || times > 4) return undefined
      return {
        prompt: `أَيُّ مَجْموعٍ يُساوي $${times} × ${size}$؟ | Quelle somme est égale à $${times} × ${size}$ ? | Which sum equals $${times} × ${size}$?`,
        answer: `$${sum}$`,
        distractors: [`$${times} + ${size}$`, `$${sum} + ${size}$`],
        hint: askRepetition(size),
        explanation: appendFormula(describeRepetition(times, size), identity),
        check: `${times} * ${size}`,
      }
    }),
    array: defineForm([4, 5], (random) =>
      countArray(random.pick(FOODS).icon, random.integer(2, 4), random.integer(4, 7)),
    ),
    story: defineForm([5], (random) =>
      solveStory(tellMultiplication(random, random.integer(3, 5), random.integer(3, 8))),
    ),
    operation: defineForm([4, 5], (random) =>
      chooseOperation(tellMultiplication(random, random.integer(3, 5), random.integer(6, 9))),
    ),
  },
})
