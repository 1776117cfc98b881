import {
  ANIMALS,
  byDifficulty,
  createRange,
  defineForm,
  defineSkill,
  FOODS,
  type GeneratedItem,
  phrase,
  type Random,
} from '../../../generation'
import { COLORS } from '../forms/shapes'

interface Tile {
  icon: string
  name: string
}

const TILE_SETS: Tile[][] = [
  ...[FOODS, ANIMALS].map((nouns) =>
    nouns.map(({ icon, ar, fr, en }) => ({ icon, name: phrase(`${ar[0]}ٌ | ${fr[0]} | ${en[0]}`) })),
  ),
  COLORS.map(({ id, name }) => ({ icon: `${id}-circle`, name })),
]

const createOption = ({ icon, name }: Tile) => ({ picture: icon, text: name })

/** `motif` is the repeated part, such as "001", whose digits are indexes of tiles. */
function drawPattern(
  random: Random,
  motif: string,
  length: number,
): { tiles: Tile[]; row: Tile[]; explanation: string } {
  const tiles = random.sample(random.pick(TILE_SETS), 3)
  const row = createRange(length).flatMap(
    (index) => tiles[Number(motif[index % motif.length])] ?? [],
  )
  const names = row.slice(0, motif.length).map(({ name }) => name)
  return {
    tiles,
    row,
    explanation: `يَتَكَرَّرُ هذا الْجُزْءُ: ${names.join('، ')}. | Ce morceau se répète : ${names.join(', ')}. | This part repeats: ${names.join(', ')}.`,
  }
}

function askTile(
  random: Random,
  motif: string,
  length: number,
  hiddenIndex: number,
): GeneratedItem | undefined {
  const { tiles, row, explanation } = drawPattern(random, motif, length)
  const hidden = row[hiddenIndex]
  return (
    hidden && {
      prompt:
        hiddenIndex === length - 1
          ? 'ماذا يَأْتي بَعْدَ ذلِكَ؟ | Qu’est-ce qui vient ensuite ? | What comes next?'
          : 'ما الصّورَةُ النّاقِصَةُ؟ | Quel dessin manque ? | Which picture is missing?',
      picture: row.map(({ icon }, index) => (index === hiddenIndex ? '?' : icon)),
      answer: createOption(hidden),
      distractors: tiles.filter((tile) => tile !== hidden).map(createOption),
      hideOptionText: true,
      hint: `أُسَمّي الصُّوَرَ بِصَوْتٍ مُرْتَفِعٍ: ${row[0]?.name}، ${row[1]?.name}… | Dis les dessins à voix haute : ${row[0]?.name}, ${row[1]?.name}… | Say the pictures out loud: ${row[0]?.name}, ${row[1]?.name}…`,
      explanation,
      explanationPicture: row.map(({ icon }) => icon),
    }
  )
}

export default defineSkill({
  order: 7,
  title: 'أُكْمِلُ السِّلْسِلَةَ | Continuer une suite | Continue a pattern',
  remedial: 'mathematics-0-colors-and-sizes',
  explanation:
    'في السِّلْسِلَةِ جُزْءٌ يَتَكَرَّرُ دائِمًا، مِثْلَ الزَّلّيجِ. أُسَمّي الصُّوَرَ لِأَسْمَعَ ما يَتَكَرَّرُ. | Dans une suite, un morceau se répète toujours, comme sur le zellige. Dis les dessins pour entendre ce qui se répète. | In a pattern, one part keeps repeating, as on zellige tiles. Say the pictures to hear what repeats.',
  example:
    'أَحْمَرُ، أَزْرَقُ، أَحْمَرُ، أَزْرَقُ… ثُمَّ يَأْتي الْأَحْمَرُ. | Rouge, bleu, rouge, bleu… ensuite vient le rouge. | Red, blue, red, blue… next comes red.',
  picture: ['red-circle', 'blue-circle', 'red-circle', 'blue-circle', '?'],
  forms: {
    next: defineForm([1, 2, 3, 4, 5], (random, difficulty) => {
      const motif = random.pick(
        byDifficulty(difficulty, [['01'], ['01'], ['012'], ['001', '011'], ['001', '011', '012']]),
      )
      const length = byDifficulty(difficulty, [5, 6, 7, 7, 8])
      return askTile(random, motif, length, length - 1)
    }),
    gap: defineForm([2, 3, 4, 5], (random, difficulty) =>
      askTile(
        random,
        byDifficulty(difficulty, ['01', '01', '01', '012', '011']),
        difficulty < 4 ? 6 : 8,
        random.integer(3, 4),
      ),
    ),
    continue: defineForm([4, 5], (random, difficulty) => {
      const shownCount = difficulty === 4 ? 6 : 7
      const { row, explanation } = drawPattern(random, '012', shownCount + 3)
      return {
        prompt:
          'أُكْمِلُ السِّلْسِلَةَ: أُرَتِّبُ الصُّوَرَ الثَّلاثَ الْمُوالِيَةَ. | Continue la suite : range les trois dessins suivants. | Continue the pattern: put the next three pictures in order.',
        picture: [...row.slice(0, shownCount).map(({ icon }) => icon), '?'],
        sequence: row.slice(shownCount).map(createOption),
        hideOptionText: true,
        leftToRightOptions: true,
        hint: 'أَجِدُ آخِرَ صورَةٍ في مَكانٍ سابِقٍ، وَأَنْظُرُ ماذا يَأْتي بَعْدَها. | Retrouve le dernier dessin plus tôt dans la suite, et regarde ce qui vient après. | Find the last picture earlier in the pattern, and see what comes after it.',
        explanation,
      }
    }),
  },
})
