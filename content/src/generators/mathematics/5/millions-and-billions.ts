import { defineForm, defineSkill, type Random } from '../../../generation'
import { findLargestPopulation } from '../forms/data'
import { compareNumbers, drawCloseNumbers, orderNumbers, roundNumber } from '../forms/ordering'
import {
  askDigit,
  askDigitValue,
  composeNumber,
  countGroups,
  writeInDigits,
} from '../forms/place-value'

function drawMillions(random: Random, digitCount: number): number {
  return random.integer(10 ** (digitCount - 1), 10 ** digitCount - 1)
}

export default defineSkill({
  order: 1,
  title: 'الملايين والملايير | Millions et milliards | Millions and billions',
  remedial: 'mathematics-4-numbers-to-999999',
  explanation:
    'المليون ألف ألف، والمليار ألف مليون. لقراءة عدد كبير أقسمه إلى فصول من ثلاثة أرقام: الملايير، الملايين، الآلاف، الوحدات. | Un million vaut mille milliers, et un milliard mille millions. Pour lire un grand nombre, on le découpe en classes de trois chiffres : milliards, millions, mille, unités. | A million is a thousand thousands, and a billion is a thousand millions. To read a large number, split it into groups of three digits: billions, millions, thousands, ones.',
  example:
    'العدد $36828000$ يقرأ: 36 مليونا و 828 ألفا. | $36828000$ se lit : 36 millions 828 mille. | $36828000$ is read as 36 million 828 thousand.',
  forms: {
    compose: defineForm([1, 2, 4], (random, difficulty) =>
      composeNumber(
        random.integer(1, 9) * 10 ** (difficulty === 1 ? 6 : 7) +
          random.integer(1, 9) * 10 ** (difficulty === 4 ? 4 : 5) +
          random.integer(1, 9) * 10 ** (difficulty === 1 ? 4 : 2),
        difficulty === 4 ? random : undefined,
      ),
    ),
    compare: defineForm([1, 3], (random, difficulty) =>
      compareNumbers(drawCloseNumbers(random, 2, difficulty === 1 ? 7 : 8, difficulty - 1)),
    ),
    table: defineForm([1, 4], (random, difficulty) =>
      findLargestPopulation(random, drawCloseNumbers(random, 3, 7, difficulty === 1 ? 0 : 2)),
    ),
    digit: defineForm([2, 3], (random, difficulty) => {
      const item = askDigit(random, drawMillions(random, 5 + difficulty))
      return item?.answer === 0 ? undefined : item
    }),
    digitValue: defineForm([2, 4], (random, difficulty) =>
      askDigitValue(random, drawMillions(random, 4) * 10 ** (2 + difficulty)),
    ),
    words: defineForm([3, 5], (random, difficulty) =>
      writeInDigits(
        random.integer(2, difficulty === 3 ? 9 : 45) *
          (difficulty === 3 ? 1e6 : random.pick([1e6, 1e9])) +
          random.integer(11, 95) * 1000,
      ),
    ),
    millions: defineForm([3, 5], (random, difficulty) =>
      countGroups(drawMillions(random, 5) * 10 ** difficulty, 6),
    ),
    order: defineForm([4, 5], (random) =>
      orderNumbers(drawCloseNumbers(random, 3, 8, 2), random.boolean()),
    ),
    round: defineForm([5], (random) => roundNumber(drawMillions(random, 6) * 100, 6)),
  },
})
