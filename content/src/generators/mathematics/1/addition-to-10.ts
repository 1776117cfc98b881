import {
  BELONGINGS,
  byDifficulty,
  count,
  createRange,
  defineForm,
  defineSkill,
  type Difficulty,
  type Random,
} from '../../../generation'
import { COUNTABLES, listNearCounts } from '../forms/counting'
import {
  appendFormula,
  askMissing,
  askResult,
  type NumberItem,
  offerChoices,
} from '../forms/prompts'

function drawTerms(random: Random, difficulty: Difficulty): [number, number] {
  const sum = random.integer(
    ...byDifficulty<[number, number]>(difficulty, [
      [2, 5],
      [4, 7],
      [5, 9],
      [6, 10],
      [7, 10],
    ]),
  )
  const first = random.integer(1, sum - 1)
  return [first, sum - first]
}

function add(first: number, second: number): NumberItem {
  const [large, small] = [Math.max(first, second), Math.min(first, second)]
  const counted = createRange(small, large + 1)
  return {
    prompt: askResult(`${first} + ${second}`),
    number: first + second,
    hint: `أَحْفَظُ ${large} في رَأْسي، وَأَتَقَدَّمُ بِـ ${small} عَلى أَصابِعي. | Garde ${large} dans ta tête, et avance de ${small} avec tes doigts. | Keep ${large} in your head, and count on ${small} with your fingers.`,
    explanation: appendFormula(
      `بَعْدَ ${large} أَعُدُّ: ${counted.join('، ')}. | Après ${large}, on compte : ${counted.join(', ')}. | After ${large}, count: ${counted.join(', ')}.`,
      `${first} + ${second} = ${first + second}`,
    ),
    explanationPicture: { type: 'tenFrames', counts: [first, second] },
  }
}

export default defineSkill({
  order: 3,
  title: 'الْجَمْعُ إِلى 10 | Additionner jusqu’à 10 | Adding to 10',
  remedial: 'mathematics-1-numbers-to-9',
  explanation:
    'أَجْمَعُ عِنْدَما أَضُمُّ مَجْموعَتَيْنِ. أَبْدَأُ بِالْعَدَدِ الْأَكْبَرِ وَأُكْمِلُ الْعَدَّ. | Additionner, c’est réunir deux groupes. Pars du plus grand nombre et continue à compter. | Adding is putting two groups together. Start from the larger number and count on.',
  example:
    'عِنْدي 4 وَأُضيفُ 2. أَعُدُّ: 5، 6. إِذَنْ $4 + 2 = 6$. | J’ai 4 et j’ajoute 2. Je compte : 5, 6. Donc $4 + 2 = 6$. | I have 4 and add 2. I count: 5, 6. So $4 + 2 = 6$.',
  picture: [
    { type: 'groups', icon: 'tangerine', counts: [4] },
    '+',
    { type: 'groups', icon: 'tangerine', counts: [2], capacity: 4 },
  ],
  forms: {
    trays: defineForm([1, 2], (random, difficulty) => {
      const [[first, second], { icon }] = [drawTerms(random, difficulty), random.pick(COUNTABLES)]
      const drawTray = (amount: number) => ({
        type: 'groups',
        icon,
        counts: [amount],
        capacity: Math.max(first, second),
      })
      return offerChoices(
        { ...add(first, second), picture: [drawTray(first), '+', drawTray(second)] },
        listNearCounts(first + second, 10),
      )
    }),
    tenFrame: defineForm([1, 2, 3], (random, difficulty) => {
      const terms = drawTerms(random, difficulty)
      return { ...add(...terms), picture: { type: 'tenFrames', counts: terms } }
    }),
    jump: defineForm([3], (random, difficulty) => {
      const [first, second] = drawTerms(random, difficulty)
      return {
        ...add(first, second),
        picture: {
          type: 'numberLine',
          from: 0,
          to: 10,
          jumps: [[first, first + second, `+${second}`]],
        },
      }
    }),
    mental: defineForm([3, 4, 5], (random, difficulty) => add(...drawTerms(random, difficulty))),
    story: defineForm([2, 4, 5], (random, difficulty) => {
      const [[first, second], thing] = [drawTerms(random, difficulty), random.pick(BELONGINGS)]
      return {
        ...add(first, second),
        prompt: `عِنْدي ${count(first, thing)}. أَعْطَتْني جَدَّتي ${count(second, thing, 'accusative')}. كَمْ أَصْبَحَ عِنْدي؟ | J’ai ${count(first, thing)}. Ma grand-mère m’en donne ${second}. Combien en ai-je maintenant ? | I have ${count(first, thing)}. My grandmother gives me ${second} more. How many do I have now?`,
        picture: {
          type: 'groups',
          icon: thing.icon,
          counts: difficulty === 2 ? [first, second] : [first],
        },
      }
    }),
    missingTerm: defineForm([4, 5], (random, difficulty) => {
      const [first, second] = drawTerms(random, difficulty)
      const total = difficulty === 4 ? 10 : first + second
      return {
        prompt: askMissing(`${first} + ___ = ${total}`),
        picture: { type: 'tenFrames', counts: [first] },
        number: total - first,
        hint: `كَمْ قُرْصًا أُضيفُ إِلى ${first} لِأَصِلَ إِلى ${total}؟ | Combien de jetons faut-il ajouter à ${first} pour arriver à ${total} ? | How many counters do you add to ${first} to reach ${total}?`,
        explanation: appendFormula(
          `أُضيفُ ${total - first}. | On en ajoute ${total - first}. | We add ${total - first}.`,
          `${first} + ${total - first} = ${total}`,
        ),
        explanationPicture: { type: 'tenFrames', counts: [first, total - first] },
      }
    }),
    matchSum: defineForm([5], (random, difficulty) => {
      const [first, second] = drawTerms(random, difficulty)
      if (first < 2 || second < 2) return undefined
      return {
        ...add(first, second),
        prompt: `أَيُّ مَجْموعٍ يُساوي ${first + second}؟ | Quelle somme fait ${first + second} ? | Which sum makes ${first + second}?`,
        number: undefined,
        answer: `$${first} + ${second}$`,
        distractors: [
          `$${first - 1} + ${second}$`,
          `$${first - 1} + ${second - 1}$`,
          `$${first} + ${second + 1}$`,
        ].slice(first % 2, 2 + (first % 2)),
        hint: `أَحْسُبُ كُلَّ مَجْموعٍ حَتّى أَجِدَ ${first + second}. | Calcule chaque somme jusqu’à trouver ${first + second}. | Work out each sum until you find ${first + second}.`,
        check: String(first + second),
      }
    }),
  },
})
