import { defineForm, defineSkill } from '../../../generation'
import { countTenFrame, fillNumberTrack } from '../forms/counting'
import { orderNumbers, readNumberLine } from '../forms/ordering'
import {
  askDigit,
  completeDecomposition,
  composeNumber,
  readBlocks,
  reverseDigits,
} from '../forms/place-value'
import { appendFormula, offerChoices } from '../forms/prompts'

export default defineSkill({
  order: 4,
  title: 'الْعَشَراتُ وَالْوَحَداتُ | Dizaines et unités | Tens and ones',
  remedial: 'mathematics-1-numbers-to-9',
  explanation:
    'عَشْرُ وَحَداتٍ تُكَوِّنُ عَشَرَةً. رَقْمُ الْعَشَراتِ عَلى الْيَسارِ، وَرَقْمُ الْوَحَداتِ عَلى الْيَمينِ. | Dix unités font une dizaine. Le chiffre des dizaines est à gauche, celui des unités à droite. | Ten ones make a ten. The tens digit is on the left, and the ones digit is on the right.',
  example:
    '3 عَشَراتٍ وَ 4 وَحَداتٍ: $30 + 4 = 34$. | 3 dizaines et 4 unités : $30 + 4 = 34$. | 3 tens and 4 ones: $30 + 4 = 34$.',
  picture: { type: 'baseTen', value: 34 },
  forms: {
    teens: defineForm([1], (random) => {
      const units = random.integer(1, 9)
      return {
        ...countTenFrame(10 + units),
        hint: 'في الْبِطاقَةِ الْمُمْتَلِئَةِ 10. أُكْمِلُ الْعَدَّ. | La carte pleine en a 10. Continue à compter. | The full frame has 10. Keep counting.',
        explanation: appendFormula(
          'بِطاقَةٌ مُمْتَلِئَةٌ، ثُمَّ الْباقي: | Une carte pleine, puis le reste : | One full frame, then the rest:',
          `10 + ${units} = ${10 + units}`,
        ),
      }
    }),
    chooseBlocks: defineForm([1, 2], (random, difficulty) => {
      const value = random.integer(12, 30 * difficulty)
      return offerChoices(readBlocks(value), [
        reverseDigits(value),
        value + 10,
        Math.floor(value / 10) + (value % 10),
      ])
    }),
    readBlocks: defineForm([2, 3, 5], (random, difficulty) =>
      readBlocks(random.integer(10 * difficulty, 19 * difficulty)),
    ),
    compose: defineForm([3, 5], (random, difficulty) =>
      composeNumber(random.integer(21, 99), difficulty === 5 ? random : undefined),
    ),
    digit: defineForm([3, 4], (random) => askDigit(random, random.integer(12, 98))),
    dictation: defineForm([4, 5], (random) => {
      const value = random.integer(13, 98)
      return {
        ...readBlocks(value),
        prompt: 'أَسْتَمِعُ وَأَكْتُبُ الْعَدَدَ. | Écoute et écris le nombre. | Listen and write the number.',
        listen: String(value),
        picture: undefined,
        hint: 'أَكْتُبُ رَقْمَ الْعَشَراتِ أَوَّلًا، ثُمَّ رَقْمَ الْوَحَداتِ. | Écris d’abord le chiffre des dizaines, puis celui des unités. | Write the tens digit first, then the ones digit.',
        explanationPicture: { type: 'baseTen', value },
        check: String(value),
      }
    }),
    track: defineForm([2, 4], (random, difficulty) =>
      fillNumberTrack(
        random,
        difficulty === 2 ? random.integer(10, 25) : random.integer(28, 88, 10),
      ),
    ),
    numberLine: defineForm([4], (random) => readNumberLine(random, random.integer(10, 80, 10), 1)),
    order: defineForm([5], (random) => orderNumbers(random.integers(3, 11, 99), true)),
    decomposition: defineForm([5], (random) =>
      completeDecomposition(random, random.integer(21, 99)),
    ),
  },
})
