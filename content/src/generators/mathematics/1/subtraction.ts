import {
  BELONGINGS,
  count,
  createRange,
  defineForm,
  defineSkill,
  type Difficulty,
  FOODS,
  type Random,
} from '../../../generation'
import { calculateInColumns, countCarries } from '../forms/columns'
import { appendFormula, askResult, type NumberItem, offerChoices } from '../forms/prompts'

function subtract(first: number, second: number): NumberItem {
  const counted = createRange(second, first - second).reverse()
  return {
    prompt: askResult(`${first} − ${second}`),
    number: first - second,
    hint: `أَرْفَعُ ${first} مِنْ أَصابِعي، ثُمَّ أُنْزِلُ ${second}. | Lève ${first} doigts, puis baisses-en ${second}. | Hold up ${first} fingers, then fold down ${second}.`,
    explanation: appendFormula(
      `أَعُدُّ إِلى الْوَراءِ بَعْدَ ${first}: ${counted.join('، ')}. | On recule à partir de ${first} : ${counted.join(', ')}. | Count back from ${first}: ${counted.join(', ')}.`,
      `${first} − ${second} = ${first - second}`,
    ),
    explanationPicture: { type: 'tenFrames', counts: [first], crossed: second },
  }
}

function drawSmallTerms(random: Random, difficulty: Difficulty): [number, number] {
  const first = random.integer(Math.min(2 + difficulty, 6), Math.min(3 + 2 * difficulty, 10))
  return [first, random.integer(1, first - 1)]
}

function drawLargeTerms(random: Random, difficulty: Difficulty): [number, number] {
  const [first, second] = [
    random.integer(24, 99),
    difficulty === 4 ? random.integer(2, 7) : random.integer(11, 66),
  ]
  return first > second + 9 && countCarries(first, '−', second) === 0
    ? [first, second]
    : drawLargeTerms(random, difficulty)
}

export default defineSkill({
  order: 6,
  title: 'الطَّرْحُ | La soustraction | Subtraction',
  remedial: 'mathematics-1-addition-to-10',
  explanation:
    'أَطْرَحُ عِنْدَما أَحْذِفُ أَشْياءَ وَأَعُدُّ ما بَقِيَ. في الْأَعْدادِ الْكَبيرَةِ أَطْرَحُ الْوَحَداتِ، ثُمَّ الْعَشَراتِ. | Soustraire, c’est enlever et compter ce qui reste. Avec les grands nombres, on soustrait les unités, puis les dizaines. | Subtracting is taking away and counting what is left. With big numbers, subtract the ones, then the tens.',
  example:
    'عِنْدي 5 تُفّاحاتٍ. آكُلُ تُفّاحَتَيْنِ، فَتَبْقى 3: $5 − 2 = 3$. | J’ai 5 pommes. J’en mange 2, il en reste 3 : $5 − 2 = 3$. | I have 5 apples. I eat 2, and 3 are left: $5 − 2 = 3$.',
  picture: { type: 'counters', icon: 'red-apple', count: 5, crossed: 2 },
  forms: {
    crossed: defineForm([1, 2], (random, difficulty) => {
      const [first, second] = drawSmallTerms(random, difficulty)
      const picture = {
        type: 'counters',
        icon: random.pick(FOODS).icon,
        count: first,
        crossed: second,
      }
      return offerChoices({ ...subtract(first, second), picture }, [
        second,
        first,
        first - second + 1,
      ])
    }),
    tenFrame: defineForm([1, 2], (random, difficulty) => {
      const [first, second] = drawSmallTerms(random, difficulty)
      return {
        ...subtract(first, second),
        picture: { type: 'tenFrames', counts: [first], crossed: second },
      }
    }),
    jump: defineForm([3], (random, difficulty) => {
      const [first, second] = drawSmallTerms(random, difficulty)
      return {
        ...subtract(first, second),
        picture: {
          type: 'numberLine',
          from: 0,
          to: 10,
          jumps: [[first, first - second, `−${second}`]],
        },
      }
    }),
    mental: defineForm([3, 4], (random, difficulty) =>
      subtract(...drawSmallTerms(random, difficulty)),
    ),
    story: defineForm([2, 3, 4, 5], (random, difficulty) => {
      const [[first, second], thing] = [drawSmallTerms(random, difficulty), random.pick(BELONGINGS)]
      return {
        ...subtract(first, second),
        prompt: `كانَ عِنْدي ${count(first, thing)}. أَعْطَيْتُ أُخْتي ${count(second, thing, 'accusative')}. كَمْ بَقِيَ عِنْدي؟ | J’ai ${count(first, thing)}. J’en donne ${second} à ma sœur. Combien m’en reste-t-il ? | I have ${count(first, thing)}. I give ${second} to my sister. How many do I have left?`,
        picture:
          difficulty === 5 ? thing.icon : { type: 'counters', icon: thing.icon, count: first },
      }
    }),
    columns: defineForm([4, 5], (random, difficulty) => {
      const [first, second] = drawLargeTerms(random, difficulty)
      return calculateInColumns(first, '−', second)
    }),
    result: defineForm([5], (random, difficulty) => {
      const [first, second] = drawLargeTerms(random, difficulty)
      return offerChoices({ ...calculateInColumns(first, '−', second), picture: undefined }, [
        first + second,
        first - second + 10,
        first - second - 1,
      ])
    }),
  },
})
