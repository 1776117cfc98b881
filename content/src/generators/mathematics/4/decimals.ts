import {
  byDifficulty,
  createRange,
  defineForm,
  defineSkill,
  fraction,
  phrase,
  type Random,
  tex,
} from '../../../generation'
import { compareNumbers, orderNumbers, pickBetween, readNumberLine } from '../forms/ordering'
import { askDigit, composeNumber, getPlaceName } from '../forms/place-value'
import { appendFormula, offerChoices } from '../forms/prompts'

function describeDecimalFraction(numerator: number, denominator: number): string {
  const placeName = getPlaceName(denominator === 10 ? -1 : -2)
  return appendFormula(
    `آخِرُ رَقْمٍ في ${numerator} يوضَعُ في رُتْبَةِ ${placeName}: | Le dernier chiffre de ${numerator} se place au rang des ${placeName} : | The last digit of ${numerator} goes in the ${placeName} column:`,
    tex(`${fraction(numerator, denominator)} = ${numerator / denominator}`),
  )
}

/** Decimals with one whole part and different lengths, where the longer one is often the smaller. */
function drawDecimals(random: Random, length: number): number[] {
  const whole = random.integer(0, 12)
  return random.shuffle(
    createRange(length).map((index) => random.decimal(whole, whole + 1, 1 + (index % 2))),
  )
}

export default defineSkill({
  order: 6,
  title:
    'الْكُسورُ وَالْأَعْدادُ الْعَشْرِيَّةُ | Fractions décimales et nombres décimaux | Decimal fractions and decimals',
  remedial: 'mathematics-3-division-as-sharing',
  explanation:
    'في الْوَحْدَةِ 10 أَعْشارٍ أَوْ 100 جُزْءٍ مِنَ الْمِئَةِ. الْفاصِلَةُ تَأْتي بَعْدَ الْوَحَداتِ، ثُمَّ نَكْتُبُ الْأَعْشارَ، ثُمَّ أَجْزاءَ الْمِئَةِ. | Une unité contient 10 dixièmes, ou 100 centièmes. Après les unités, on écrit la virgule, puis les dixièmes, puis les centièmes. | One whole is 10 tenths, or 100 hundredths. After the ones we write the point, then the tenths, then the hundredths.',
  example: appendFormula(
    'وَحْدَةٌ وَ 3 أَعْشارٍ: | Une unité et 3 dixièmes : | One whole and 3 tenths:',
    tex(`1 + ${fraction(3, 10)} = 1.3`),
  ),
  picture: { type: 'fraction', numerator: 13, denominator: 10 },
  forms: {
    picture: defineForm([1, 2, 3], (random, difficulty) => {
      const denominator = difficulty === 3 ? 100 : 10
      const numerator = random.integer(
        difficulty === 2 ? 11 : 1,
        byDifficulty(difficulty, [9, 29, 69, 69, 69]),
      )
      if (numerator % 10 === 0) return undefined
      const item = {
        prompt: `${phrase(difficulty === 3 ? 'الْمُرَبَّعُ الْكَبيرُ هُوَ الْوَحْدَةُ. | Le grand carré est l’unité. | The big square is one whole.' : 'الشَّريطُ هُوَ الْوَحْدَةُ. | Une bande est l’unité. | One strip is one whole.')} ${phrase('ما الْعَدَدُ الْعَشْرِيُّ الْمُلَوَّنُ؟ | Quel nombre décimal est colorié ? | Which decimal is coloured?')}`,
        picture: {
          type: 'fraction',
          numerator,
          denominator,
          shape: difficulty === 3 ? 'grid' : 'bar',
        },
        number: numerator / denominator,
        hint: `كُلُّ خانَةٍ تُساوي ${1 / denominator}. | Chaque case vaut ${1 / denominator}. | Each cell is worth ${1 / denominator}.`,
        explanation: describeDecimalFraction(numerator, denominator),
      }
      return difficulty === 1
        ? offerChoices(item, [numerator, numerator / 100, 1 - numerator / 10])
        : item
    }),
    fromFraction: defineForm([1, 2, 3, 5], (random, difficulty) => {
      const [min, max, denominator] = byDifficulty(difficulty, [
        [1, 9, 10],
        [11, 99, 10],
        [11, 99, 100],
        [11, 99, 100],
        [101, 909, 100],
      ])
      const numerator = random.integer(min, max)
      return numerator % 10 === 0
        ? undefined
        : {
            prompt: appendFormula(
              'أَكْتُبُ عَلى شَكْلِ عَدَدٍ عَشْرِيٍّ: | Écris avec une virgule : | Write as a decimal:',
              tex(`${fraction(numerator, denominator)} = ___`),
            ),
            number: numerator / denominator,
            hint: `عَدَدُ الْأَرْقامِ بَعْدَ الْفاصِلَةِ هُوَ عَدَدُ أَصْفارِ ${denominator}. | Il y a autant de chiffres après la virgule que de zéros dans ${denominator}. | There are as many digits after the point as zeros in ${denominator}.`,
            explanation: describeDecimalFraction(numerator, denominator),
          }
    }),
    numberLine: defineForm([1, 2, 5], (random, difficulty) =>
      readNumberLine(
        random,
        difficulty === 5 ? random.decimal(1, 8, 1) : (difficulty - 1) * random.integer(1, 9),
        difficulty === 5 ? 0.01 : 0.1,
      ),
    ),
    digit: defineForm([3, 4], (random) => askDigit(random, random.decimal(12, 98, 2))),
    compose: defineForm([4], (random) => composeNumber(random.decimal(2, 39, 2))),
    compare: defineForm([4, 5], (random) => compareNumbers(drawDecimals(random, 2))),
    order: defineForm([5], (random) => orderNumbers(drawDecimals(random, 4), true)),
    between: defineForm([4], (random) => {
      const low = random.integer(1, 15)
      return pickBetween(random, low, low + 1, 0.1)
    }),
  },
})
