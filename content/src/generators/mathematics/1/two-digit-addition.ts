import {
  byDifficulty,
  count,
  defineForm,
  defineSkill,
  type Difficulty,
  DIRHAM,
  type Random,
} from '../../../generation'
import { addThroughTen, calculateInColumns, chooseResult, countCarries } from '../forms/columns'
import { appendFormula, askResult } from '../forms/prompts'

function drawTerms(random: Random, difficulty: Difficulty): [number, number] {
  const [secondMin, secondMax] = byDifficulty(difficulty, [
    [1, 5],
    [10, 35],
    [11, 45],
    [3, 9],
    [13, 39],
  ])
  const [first, second] = [
    random.integer(11, difficulty === 1 ? 35 : 59),
    random.integer(secondMin, secondMax),
  ]
  const isSuitable =
    first + second < 100 && countCarries(first, '+', second) === (difficulty > 3 ? 1 : 0)
  return isSuitable ? [first, second] : drawTerms(random, difficulty)
}

export default defineSkill({
  order: 5,
  title: 'الْجَمْعُ إِلى 99 | Additionner jusqu’à 99 | Adding to 99',
  remedial: 'mathematics-1-addition-to-10',
  explanation:
    'أَجْمَعُ الْوَحَداتِ أَوَّلًا، ثُمَّ الْعَشَراتِ. إِذا حَصَلْتُ عَلى 10 وَحَداتٍ، أُكَوِّنُ عَشَرَةً جَديدَةً. | On additionne d’abord les unités, puis les dizaines. Avec 10 unités, on fait une nouvelle dizaine. | Add the ones first, then the tens. With 10 ones, we make a new ten.',
  example:
    'الْوَحَداتُ: $3 + 4 = 7$. الْعَشَراتُ: $2 + 1 = 3$. الْمَجْموعُ 37. | Unités : $3 + 4 = 7$. Dizaines : $2 + 1 = 3$. La somme est 37. | Ones: $3 + 4 = 7$. Tens: $2 + 1 = 3$. The sum is 37.',
  picture: { type: 'columnOperation', operands: [23, 14], operator: '+', solved: true },
  forms: {
    blocks: defineForm([1, 2, 4], (random, difficulty) => {
      const [first, second] = drawTerms(random, difficulty)
      return {
        ...chooseResult(first, '+', second),
        picture: [{ type: 'baseTen', value: first }, '+', { type: 'baseTen', value: second }],
      }
    }),
    tens: defineForm([1, 2], (random) => {
      const [first, second] = [random.integer(1, 5), random.integer(1, 4)]
      return {
        prompt: askResult(`${10 * first} + ${10 * second}`),
        picture: [
          { type: 'baseTen', value: 10 * first },
          '+',
          { type: 'baseTen', value: 10 * second },
        ],
        number: 10 * (first + second),
        hint: 'أَعُدُّ الْقُضْبانَ عَشَرَةً عَشَرَةً. | Compte les barres de dix en dix. | Count the rods in tens.',
        explanation: appendFormula(
          `أَجْمَعُ الْعَشَراتِ: $${first} + ${second} = ${first + second}$. | On additionne les dizaines : $${first} + ${second} = ${first + second}$. | Add the tens: $${first} + ${second} = ${first + second}$.`,
          `${10 * first} + ${10 * second} = ${10 * (first + second)}`,
        ),
      }
    }),
    columns: defineForm([1, 2, 3, 4, 5], (random, difficulty) => {
      const [first, second] = drawTerms(random, difficulty)
      return calculateInColumns(first, '+', second)
    }),
    makeTen: defineForm([3, 4], (random) =>
      addThroughTen(random.integer(7, 9), random.integer(2, 7)),
    ),
    result: defineForm([5], (random, difficulty) => {
      const [first, second] = drawTerms(random, difficulty)
      return chooseResult(first, '+', second)
    }),
    shopping: defineForm([3, 5], (random, difficulty) => {
      const [first, second] = drawTerms(random, difficulty)
      return {
        ...calculateInColumns(first, '+', second),
        prompt: `ثَمَنُ الْكُرَةِ ${count(first, DIRHAM)}، وَثَمَنُ الْكِتابِ ${count(second, DIRHAM)}. ما ثَمَنُهُما مَعًا؟ | Le ballon coûte ${count(first, DIRHAM)} et le livre ${count(second, DIRHAM)}. Combien coûtent les deux ? | The ball costs ${count(first, DIRHAM)} and the book ${count(second, DIRHAM)}. How much are both?`,
        picture: {
          type: 'table',
          rows: [
            ['soccer-ball', 'closed-book'],
            [`${first} DH`, `${second} DH`],
          ],
        },
        unit: 'DH',
      }
    }),
  },
})
