import { fraction, reduceFraction } from '../../../generation'
import { drawFraction } from '../forms/secondary-fractions'
import { formatGroup, formatPower } from '../forms/secondary-notation'
import {
  askCombinedPowers,
  askPowerRule,
  askScientificNotation,
  askScientificProduct,
  askSignedPower,
} from '../forms/secondary-powers'
import { CALCULATE, suggestFormula } from '../forms/secondary-prompts'
import { defineQuestion, defineSecondarySkill } from '../forms/secondary-skill'

export default defineSecondarySkill({
  order: 2,
  title:
    'القوى والكتابة العلمية | Puissances et écriture scientifique | Powers and scientific notation',
  remedial: 'mathematics-7-powers',
  explanation:
    'العدد $a^{-n}$ هو مقلوب $a^n$. لنفس الأساس، نجمع الأسين في الجداء ونطرحهما في الخارج. الكتابة العلمية لعدد موجب هي $a × 10^n$ حيث $1 ≤ a < 10$. | $a^{-n}$ est l’inverse de $a^n$. Pour une même base, on additionne les exposants dans un produit et on les soustrait dans un quotient. L’écriture scientifique d’un nombre positif est $a × 10^n$, avec $1 ≤ a < 10$. | $a^{-n}$ is the reciprocal of $a^n$. With one base, add the exponents in a product and subtract them in a quotient. A positive number in scientific notation is $a × 10^n$, with $1 ≤ a < 10$.',
  example: `2^{-3} = ${fraction(1, '2^3')} = ${fraction(1, 8)}`,
  forms: {
    signed: defineQuestion([1], askSignedPower),
    product: defineQuestion([1, 2, 3], (random, difficulty) =>
      askPowerRule(random, 'product', difficulty > 1),
    ),
    negativeExponent: defineQuestion([1, 2], (random) => {
      const [base, n] = [random.integer(2, 10), random.integer(2, 4)]
      if (base ** n > 125) return undefined
      return {
        prompt: [CALCULATE, formatPower(base, -n)],
        answer: fraction(1, base ** n),
        distractors: [-(base ** n), -base * n, `-${fraction(1, base ** n)}`, fraction(1, base * n)],
        hint: suggestFormula(`a^{-n} = ${fraction(1, 'a^n')}`),
        calculation: `${formatPower(base, -n)} = ${fraction(1, formatPower(base, n))}`,
      }
    }),
    quotient: defineQuestion([2, 4], (random, difficulty) =>
      askPowerRule(random, 'quotient', difficulty > 2),
    ),
    power: defineQuestion([3, 4], (random) => askPowerRule(random, 'power', true)),
    scientific: defineQuestion([3, 4, 5], (random) => askScientificNotation(random, true)),
    fractionPower: defineQuestion([4, 5], (random) => {
      const [[a, b], n] = [drawFraction(random, true, random.integer(2, 5)), random.integer(2, 3)]
      if (Math.abs(a) > 5) return undefined
      const base = formatGroup(reduceFraction(a, b))
      return {
        prompt: [CALCULATE, formatPower(base, -n)],
        answer: reduceFraction(b ** n, a ** n),
        distractors: [
          reduceFraction(a ** n, b ** n),
          reduceFraction(-(b ** n), a ** n),
          reduceFraction(-(a ** n), b ** n),
        ],
        hint: `أرفع مقلوب $${reduceFraction(a, b)}$ إلى الأس ${n}. | Élève l’inverse de $${reduceFraction(a, b)}$ à la puissance ${n}. | Raise the reciprocal of $${reduceFraction(a, b)}$ to the power ${n}.`,
        calculation: `${formatPower(base, -n)} = ${formatPower(formatGroup(reduceFraction(b, a)), n)}`,
      }
    }),
    combined: defineQuestion([5], (random) => askCombinedPowers(random, true)),
    scientificProduct: defineQuestion([5], askScientificProduct),
  },
})
