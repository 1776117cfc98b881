import { createRange } from '../../../generation'
import { formatPower, formatProduct } from '../forms/secondary-notation'
import { askPowerRule, askScientificNotation, askSignedPower } from '../forms/secondary-powers'
import { CALCULATE, suggestFirstStep } from '../forms/secondary-prompts'
import { defineQuestion, defineSecondarySkill } from '../forms/secondary-skill'

export default defineSecondarySkill({
  order: 5,
  title: 'القوى | Puissances | Powers',
  remedial: 'mathematics-7-signed-numbers',
  explanation:
    'القوة $a^n$ هي جداء $n$ عاملا كلها تساوي $a$. عند ضرب قوتين لهما الأساس نفسه نجمع الأسين. تحسب القوى قبل الضرب والجمع. | La puissance $a^n$ est le produit de $n$ facteurs égaux à $a$. Pour multiplier deux puissances d’un même nombre, on additionne les exposants. Les puissances se calculent avant les produits et les sommes. | The power $a^n$ is the product of $n$ factors equal to $a$. To multiply two powers of one number, add the exponents. Powers are worked out before products and sums.',
  example: '2^3 = 2 × 2 × 2 = 8',
  forms: {
    value: defineQuestion([1, 2], (random) => {
      const [base, exponent] = [random.integer(2, 12), random.integer(2, 5)]
      if (base ** exponent > 250) return undefined
      return {
        prompt: [CALCULATE, formatPower(base, exponent)],
        number: base ** exponent,
        distractors: [
          base * exponent,
          base + exponent,
          base ** (exponent - 1),
          base ** (exponent + 1),
        ],
        hint: `أكتب جداء عوامله كلها ${base} وعددها ${exponent}. | Écris un produit de ${exponent} facteurs égaux à ${base}. | Write a product of ${exponent} factors equal to ${base}.`,
        calculation: `${formatPower(base, exponent)} = ${formatProduct(...createRange(exponent).map(() => base))}`,
      }
    }),
    notation: defineQuestion([1], (random) => {
      const [base, exponent] = [random.integer(6, 13), random.integer(3, 5)]
      const product = formatProduct(...createRange(exponent).map(() => base))
      return {
        prompt: [
          'ما الكتابة التي تساوي هذا الجداء؟ | Quelle écriture est égale à ce produit ? | Which expression equals this product?',
          product,
        ],
        answer: formatPower(base, exponent),
        distractors: [
          formatPower(exponent, base),
          `${base} × ${exponent}`,
          formatPower(base, exponent - 1),
        ],
        hint: `كم مرة يتكرر العامل ${base}؟ | Combien de fois le facteur ${base} apparaît-il ? | How many times does the factor ${base} appear?`,
        explanation: `الأس هو عدد العوامل: ${exponent}. | L’exposant est le nombre de facteurs : ${exponent}. | The exponent is the number of factors: ${exponent}.`,
        calculation: product,
      }
    }),
    powerOfTen: defineQuestion([1, 2], (random, difficulty) => {
      const [mantissa, exponent] = [
        difficulty === 1 ? random.integer(2, 9) : random.decimal(1, 9, 1),
        random.integer(2, 5),
      ]
      const [expression, value] = [`${mantissa} × 10^{${exponent}}`, mantissa * 10 ** exponent]
      return {
        prompt: [CALCULATE, expression],
        number: value,
        distractors: [value * 10, value / 10, mantissa * 10 * exponent],
        hint: suggestFirstStep(`10^{${exponent}}`),
        calculation: `${expression} = ${mantissa} × ${10 ** exponent}`,
      }
    }),
    signed: defineQuestion([2, 3], askSignedPower),
    product: defineQuestion([3, 4], (random) => askPowerRule(random, 'product', false)),
    power: defineQuestion([4, 5], (random) => askPowerRule(random, 'power', false)),
    scientific: defineQuestion([3, 5], (random) => askScientificNotation(random, false)),
    priority: defineQuestion([4, 5], (random, difficulty) => {
      const [a, b, c] = random.integers(3, 2, 6)
      const base = difficulty === 5 ? -b : b
      const expression = `${formatPower(a, 3)} - ${c} × ${formatPower(base, 2)}`
      return {
        prompt: [CALCULATE, expression],
        number: a ** 3 - c * b * b,
        hint: suggestFirstStep(formatPower(base, 2)),
        calculation: `${expression} = ${a ** 3} - ${c} × ${b * b}`,
      }
    }),
    doubling: defineQuestion([5], (random) => {
      const [start, hourCount] = [random.integer(20, 90, 10), random.integer(3, 6)]
      return {
        prompt: `عدد البكتيريا في عينة هو ${start}، ويتضاعف كل ساعة. كم يصبح بعد ${hourCount} ساعات؟ | Un échantillon contient ${start} bactéries, et leur nombre double chaque heure. Combien y en a-t-il après ${hourCount} heures ? | A sample holds ${start} bacteria, and their number doubles every hour. How many are there after ${hourCount} hours?`,
        number: start * 2 ** hourCount,
        hint: `نضرب في 2 مرة في كل ساعة، أي ${hourCount} مرات. | On multiplie par 2 à chaque heure, soit ${hourCount} fois. | Multiply by 2 once an hour, so ${hourCount} times.`,
        calculation: `${start} × 2^{${hourCount}} = ${start} × ${2 ** hourCount}`,
      }
    }),
  },
})
