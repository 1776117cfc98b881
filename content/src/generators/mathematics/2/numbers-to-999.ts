import { defineForm, defineSkill } from '../../../generation'
import { continueSequence, findNeighbor, readNumberLine } from '../forms/ordering'
import {
  askDigit,
  askDigitValue,
  completeDecomposition,
  composeNumber,
  readBlocks,
  reverseDigits,
  writeInDigits,
} from '../forms/place-value'
import { offerChoices } from '../forms/prompts'

export default defineSkill({
  order: 1,
  title: 'الْأَعْدادُ إِلى 999 | Les nombres jusqu’à 999 | Numbers to 999',
  remedial: 'mathematics-1-tens-and-units',
  explanation:
    'عَشْرُ وَحَداتٍ تُكَوِّنُ عَشَرَةً، وَعَشْرُ عَشَراتٍ تُكَوِّنُ مِئَةً. نَكْتُبُ مِنَ الْيَسارِ: الْمِئاتِ، ثُمَّ الْعَشَراتِ، ثُمَّ الْوَحَداتِ. | Dix unités font une dizaine, et dix dizaines font une centaine. On écrit les centaines, puis les dizaines, puis les unités. | Ten ones make a ten, and ten tens make a hundred. We write the hundreds, then the tens, then the ones.',
  example:
    'مِئَتانِ وَ 3 عَشَراتٍ وَ 5 وَحَداتٍ: $200 + 30 + 5 = 235$. | 2 centaines, 3 dizaines et 5 unités : $200 + 30 + 5 = 235$. | 2 hundreds, 3 tens and 5 ones: $200 + 30 + 5 = 235$.',
  picture: { type: 'baseTen', value: 235 },
  forms: {
    chooseBlocks: defineForm([1], (random) => {
      const value = random.integer(1, 2) * 100 + random.integer(1, 5) * 10 + random.integer(1, 6)
      return offerChoices(readBlocks(value), [reverseDigits(value), value + 10, value + 100])
    }),
    readBlocks: defineForm([2, 3], (random, difficulty) =>
      readBlocks(random.integer(101, difficulty === 2 ? 399 : 699)),
    ),
    compose: defineForm([1, 2, 4], (random, difficulty) =>
      composeNumber(
        random.integer(101, difficulty === 1 ? 299 : 999),
        difficulty === 4 ? random : undefined,
      ),
    ),
    digit: defineForm([1, 2], (random) => askDigit(random, random.integer(102, 987))),
    digitValue: defineForm([3], (random) => askDigitValue(random, random.integer(102, 987))),
    decomposition: defineForm([3, 5], (random) =>
      completeDecomposition(random, random.integer(111, 999)),
    ),
    words: defineForm([4, 5], (random) => writeInDigits(random.integer(101, 999))),
    numberLine: defineForm([4, 5], (random) =>
      readNumberLine(random, random.integer(100, 800, 100), 10),
    ),
    neighbor: defineForm([5], (random) =>
      random.boolean()
        ? findNeighbor(random.integer(109, 989, 10), true)
        : findNeighbor(random.integer(200, 900, 50), false),
    ),
    sequence: defineForm([5], (random) =>
      continueSequence(random.integer(105, 595, 5), random.pick([10, 100])),
    ),
  },
})
