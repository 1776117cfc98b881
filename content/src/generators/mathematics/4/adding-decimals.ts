import {
  byDifficulty,
  defineForm,
  defineSkill,
  type Difficulty,
  type Random,
  roundFloat,
} from '../../../generation'
import { calculateInColumns, chooseResult, countCarries, findMissingTerm } from '../forms/columns'

function drawOperation(random: Random, difficulty: Difficulty): [number, '+' | '−', number] {
  const [firstDecimals, secondDecimals] = byDifficulty(difficulty, [
    [1, 1],
    [1, 1],
    [2, 2],
    [2, 1],
    [1, 2],
  ])
  const operator = random.pick(['+', '−'] as const)
  const [first, second] = [
    random.decimal(4, difficulty < 3 ? 9 : 49, firstDecimals),
    random.decimal(1, difficulty < 3 ? 5 : 19, secondDecimals),
  ]
  const isSuitable =
    first > second + 1 && countCarries(first, operator, second) > 0 === difficulty > 1
  return isSuitable ? [first, operator, second] : drawOperation(random, difficulty)
}

export default defineSkill({
  order: 7,
  title:
    'جَمْعُ الْأَعْدادِ الْعَشْرِيَّةِ وَطَرْحُها | Additionner et soustraire des décimaux | Adding and subtracting decimals',
  remedial: 'mathematics-4-decimals',
  explanation:
    'أَضَعُ الْفاصِلَةَ تَحْتَ الْفاصِلَةِ، وَأُكْمِلُ الرُّتَبَ الْفارِغَةَ بِأَصْفارٍ. ثُمَّ أَحْسُبُ كَما في الْأَعْدادِ الصَّحيحَةِ. | On place la virgule sous la virgule et on complète les rangs vides avec des zéros. Puis on calcule comme avec des entiers. | Put the points under each other and fill empty columns with zeros. Then work as with whole numbers.',
  example: '$12.5 + 3.75 = 12.50 + 3.75 = 16.25$',
  picture: { type: 'columnOperation', operands: [12.5, 3.75], operator: '+', solved: true },
  forms: {
    columns: defineForm([1, 2, 3, 4, 5], (random, difficulty) =>
      calculateInColumns(...drawOperation(random, difficulty)),
    ),
    result: defineForm([1, 2, 3, 4, 5], (random, difficulty) =>
      chooseResult(...drawOperation(random, difficulty)),
    ),
    complement: defineForm([1, 2, 4], (random, difficulty) => {
      const value = random.decimal(0, difficulty === 2 ? 9 : 1, difficulty === 4 ? 2 : 1)
      return findMissingTerm(value, '+', roundFloat(Math.ceil(value) - value), false)
    }),
    shopping: defineForm([3, 5], (random) => {
      const [first, second] = [random.integer(45, 195, 5) / 10, random.integer(25, 95, 10) / 10]
      return {
        ...calculateInColumns(first, '+', second),
        prompt:
          'أَشْتَري دَفْتَرًا وَقَلَمًا. كَمْ أَدْفَعُ؟ | Tu achètes un cahier et un crayon. Combien paies-tu ? | You buy a notebook and a pencil. How much do you pay?',
        picture: {
          type: 'table',
          rows: [
            ['notebook', 'pencil'],
            [`${first.toFixed(2)} DH`, `${second.toFixed(2)} DH`],
          ],
        },
        unit: 'DH',
      }
    }),
    fabric: defineForm([4, 5], (random, difficulty) => {
      const [length, used] = [
        difficulty === 4 ? random.decimal(6, 12, 1) : random.integer(6, 12),
        random.integer(225, 475, 25) / 100,
      ]
      return {
        ...calculateInColumns(length, '−', used),
        prompt: `عِنْدَ خَيّاطَةٍ ${length} m مِنَ الثَّوْبِ. اسْتَعْمَلَتْ ${used} m لِخِياطَةِ قُفْطانٍ. كَمْ بَقِيَ؟ | Une couturière a ${length} m de tissu. Elle en utilise ${used} m pour un caftan. Combien en reste-t-il ? | A dressmaker has ${length} m of cloth. She uses ${used} m for a kaftan. How much is left?`,
        picture: undefined,
        unit: 'm',
      }
    }),
  },
})
