import { defineForm, defineSkill } from '../../../generation'
import { calculateInColumns, estimateResult, multiplyByTwoDigits } from '../forms/columns'
import { offerChoices } from '../forms/prompts'
import { solveStory, tellMultiplication } from '../forms/stories'
import { completeDistribution, multiplyByRoundNumber } from '../forms/times-tables'

export default defineSkill({
  order: 3,
  title:
    'الضَّرْبُ في عَدَدٍ مِنْ رَقْمَيْنِ | Multiplier par un nombre à deux chiffres | Multiplying by two digits',
  remedial: 'mathematics-3-column-multiplication',
  explanation:
    'لِأَضْرِبَ في 23، أَضْرِبُ في 3 ثُمَّ في 20، وَأَجْمَعُ النَّتيجَتَيْنِ. السَّطْرُ الثّاني يَنْتَهي دائِمًا بِصِفْرٍ. | Pour multiplier par 23, on multiplie par 3, puis par 20, et on additionne. La deuxième ligne finit toujours par un zéro. | To multiply by 23, multiply by 3, then by 20, and add. The second line always ends in a zero.',
  example: '$45 × 3 = 135$\n$45 × 20 = 900$\n$135 + 900 = 1035$',
  picture: { type: 'columnOperation', operands: [45, 23], operator: '×', solved: true },
  forms: {
    round: defineForm([1, 2], (random, difficulty) =>
      multiplyByRoundNumber(
        random.integer(12, 48),
        difficulty === 1 ? 1 : random.integer(2, 6),
        random.integer(1, 4 - difficulty),
      ),
    ),
    oneDigit: defineForm([1, 2], (random, difficulty) =>
      calculateInColumns(
        random.integer(112, difficulty === 1 ? 499 : 4999),
        '×',
        random.integer(2, 4 * difficulty),
      ),
    ),
    distribute: defineForm([1, 3], (random, difficulty) =>
      completeDistribution(
        random.integer(12, 39),
        difficulty === 1 ? random.integer(3, 8) : random.pick([12, 15, 25]),
      ),
    ),
    twoDigits: defineForm([3, 4, 5], (random, difficulty) =>
      multiplyByTwoDigits(
        difficulty === 5 ? random.integer(124, 689) : random.integer(13, 24 * difficulty),
        random.integer(12, 9 * difficulty),
      ),
    ),
    result: defineForm([3, 4, 5], (random, difficulty) => {
      const [first, second] = [
        random.integer(21, 19 * difficulty),
        random.integer(12, 12 * difficulty),
      ]
      const [item, units] = [multiplyByTwoDigits(first, second), second % 10]
      // The tens line written without its zero, then left out, then a carrying slip.
      return (
        item &&
        offerChoices({ ...item, picture: undefined }, [
          first * (units + Math.floor(second / 10)),
          first * (second - units),
          first * second - 100,
        ])
      )
    }),
    estimate: defineForm([2, 4], (random) =>
      estimateResult(random.integer(28, 92), '×', random.integer(19, 62), 10),
    ),
    story: defineForm([4, 5], (random, difficulty) =>
      solveStory(
        tellMultiplication(
          random,
          random.integer(12, 7 * difficulty),
          random.integer(35, 35 * difficulty),
        ),
      ),
    ),
  },
})
