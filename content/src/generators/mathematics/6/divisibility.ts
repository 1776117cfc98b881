import { byDifficulty, defineForm, defineSkill, joinTexts, sumValues } from '../../../generation'
import {
  findNextMultiple,
  getDivisibilityRule,
  justifyDivisibility,
  listDigits,
  pickDivisible,
} from '../forms/divisibility'

export default defineSkill({
  order: 2,
  title:
    'قابلية القسمة على 2 و 3 و 5 و 9 | Divisibilité par 2, 3, 5 et 9 | Divisibility by 2, 3, 5 and 9',
  remedial: 'mathematics-5-multiples-and-divisors',
  explanation:
    'لأعرف هل يقبل عدد القسمة على 2 أو 5 أنظر إلى رقم وحداته. ولأعرف هل يقبل القسمة على 3 أو 9 أحسب مجموع أرقامه. | Pour savoir si un nombre est divisible par 2 ou par 5, on regarde son chiffre des unités. Pour 3 ou 9, on calcule la somme de ses chiffres. | To tell whether a number is divisible by 2 or 5, look at its ones digit. For 3 or 9, add up its digits.',
  example: justifyDivisibility(738, 9),
  forms: {
    byLastDigit: defineForm([1, 2], (random, difficulty) =>
      pickDivisible(
        random,
        random.pick([2, 5]),
        10 ** (difficulty + 1),
        10 ** (difficulty + 2) - 20,
      ),
    ),
    digitSum: defineForm([1], (random) => {
      const value = random.integer(124, 4987)
      const digits = listDigits(value)
      return {
        prompt: `ما مجموع أرقام العدد ${value}؟ | Quelle est la somme des chiffres de ${value} ? | What is the sum of the digits of ${value}?`,
        number: sumValues(digits),
        hint: `أجمع الأرقام واحدا واحدا، بدءا بـ ${digits[0]}. | Additionne les chiffres un par un, en commençant par ${digits[0]}. | Add the digits one by one, starting with ${digits[0]}.`,
        explanation: `$${digits.join(' + ')} = ${sumValues(digits)}$`,
      }
    }),
    byDigitSum: defineForm([2, 3, 4], (random, difficulty) =>
      pickDivisible(
        random,
        difficulty === 2 ? 3 : random.pick([3, 9]),
        difficulty === 4 ? 1000 : 100,
        byDifficulty(difficulty, [300, 300, 980, 9980, 9980]),
      ),
    ),
    whichDivisor: defineForm([3, 4], (random) => {
      const answer = random.pick([2, 3, 5])
      const value = answer * random.integer(60, 900)
      const distractors = [2, 3, 5, 9].filter((divisor) => value % divisor !== 0)
      return distractors.length < 3
        ? undefined
        : {
            prompt: `على أي عدد يقبل ${value} القسمة؟ | Par quel nombre ${value} est-il divisible ? | Which number is ${value} divisible by?`,
            answer,
            distractors,
            hint: `أنظر إلى رقم وحدات ${value}، ثم إلى مجموع أرقامه. | Regarde le chiffre des unités de ${value}, puis la somme de ses chiffres. | Look at the ones digit of ${value}, then at the sum of its digits.`,
            explanation: justifyDivisibility(value, answer),
            check: `${value} mod option == 0`,
          }
    }),
    missingDigit: defineForm([4, 5], (random, difficulty) => {
      const value = 9 * random.integer(difficulty === 4 ? 12 : 112, difficulty === 4 ? 110 : 1110)
      const [digits, index] = [listDigits(value), random.integer(1, 2)]
      const missing = digits[index] ?? 0
      // 0 and 9 would both be correct.
      if (missing % 9 === 0) return undefined
      return {
        prompt:
          'ما الرقم الناقص ليقبل هذا العدد القسمة على 9؟ | Quel chiffre manque pour que ce nombre soit divisible par 9 ? | Which digit makes this number divisible by 9?',
        picture: digits.map((digit, position) => (position === index ? '?' : digit)),
        number: missing,
        hint: `مجموع الأرقام الظاهرة ${sumValues(digits) - missing}. كم ينقص لبلوغ مضاعف لـ 9؟ | La somme des chiffres visibles est ${sumValues(digits) - missing}. Combien manque-t-il pour un multiple de 9 ? | The digits you can see add up to ${sumValues(digits) - missing}. How many more make a multiple of 9?`,
        explanation: justifyDivisibility(value, 9),
        check: `(${value - missing * 10 ** (digits.length - 1 - index)} + option * 10^${digits.length - 1 - index}) mod 9 == 0`,
      }
    }),
    twoDivisors: defineForm([5], (random) => {
      const [first, second] = random.pick([
        [2, 3],
        [3, 5],
        [2, 9],
        [5, 9],
      ] as const)
      const answer = first * second * random.integer(12, 99)
      return {
        prompt: `أي عدد يقبل القسمة على ${first} وعلى ${second} *معا*؟ | Quel nombre est divisible *à la fois* par ${first} et par ${second} ? | Which number is divisible by *both* ${first} and ${second}?`,
        answer,
        distractors: [
          answer + first * random.pick([1, 2]),
          answer - second,
          answer + random.pick([-10, 10]),
        ],
        hint: joinTexts([first, second].map(getDivisibilityRule)),
        explanation: joinTexts(
          [justifyDivisibility(answer, first), justifyDivisibility(answer, second)],
          '\n',
        ),
        check: `option mod ${first} == 0 and option mod ${second} == 0`,
      }
    }),
    nextMultiple: defineForm([5], (random) =>
      findNextMultiple(random.pick([3, 9]), random.integer(200, 900)),
    ),
  },
})
