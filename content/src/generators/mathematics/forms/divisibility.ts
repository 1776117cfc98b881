import { type GeneratedItem, phrase, type Random, sumValues } from '../../../generation'
import { type NumberItem } from './prompts'

export function listDigits(value: number): number[] {
  return [...String(value)].map(Number)
}

export function getDivisibilityRule(divisor: number): string {
  if (divisor === 3 || divisor === 9) {
    return `يقبل عدد القسمة على ${divisor} إذا كان مجموع أرقامه مضاعفا لـ ${divisor}. | Un nombre est divisible par ${divisor} si la somme de ses chiffres est un multiple de ${divisor}. | A number is divisible by ${divisor} if the sum of its digits is a multiple of ${divisor}.`
  }
  const endings = phrase(
    { 2: 'زوجيا | pair | even', 5: '0 أو 5 | 0 ou 5 | 0 or 5' }[divisor] ?? '0',
  )
  return `يقبل عدد القسمة على ${divisor} إذا كان رقم وحداته ${endings}. | Un nombre est divisible par ${divisor} si son chiffre des unités est ${endings}. | A number is divisible by ${divisor} if its ones digit is ${endings}.`
}

/** Applies the rule for `divisor` to its multiple `value`. */
export function justifyDivisibility(value: number, divisor: number): string {
  const [digits, digitSum] = [listDigits(value), sumValues(listDigits(value))]
  const evidence =
    divisor % 3 === 0
      ? `مجموع الأرقام $${digits.join(' + ')} = ${digitSum}$ مضاعف لـ ${divisor} | La somme $${digits.join(' + ')} = ${digitSum}$ est un multiple de ${divisor} | The sum $${digits.join(' + ')} = ${digitSum}$ is a multiple of ${divisor}`
      : `رقم الوحدات هو ${value % 10} | Le chiffre des unités est ${value % 10} | The ones digit is ${value % 10}`
  const reason = phrase(evidence)
  return `${reason}، إذن ${value} يقبل القسمة على ${divisor}. | ${reason}, donc ${value} est divisible par ${divisor}. | ${reason}, so ${value} is divisible by ${divisor}.`
}

export function pickDivisible(
  random: Random,
  divisor: number,
  min: number,
  max: number,
): GeneratedItem {
  const answer = divisor * random.integer(Math.ceil(min / divisor), Math.floor(max / divisor))
  const other = random.integer(min, max)
  // Numbers that end in the divisor or start with it, and multiples of a related divisor.
  const traps = [
    other - (other % 10) + (divisor % 10),
    Number(`${divisor}`.charAt(0) + String(other).slice(1)),
    answer + (divisor === 10 ? 5 : 3),
    answer + 1,
    answer - 1,
    answer + 11,
  ]
  return {
    prompt: `أي عدد يقبل القسمة على *${divisor}*؟ | Quel nombre est divisible par *${divisor}* ? | Which number is divisible by *${divisor}*?`,
    answer,
    distractors: traps.filter((value) => value % divisor !== 0),
    hint: getDivisibilityRule(divisor),
    explanation: justifyDivisibility(answer, divisor),
    check: `option mod ${divisor} == 0`,
  }
}

export function findNextMultiple(divisor: number, value: number): NumberItem | undefined {
  const factor = Math.ceil(value / divisor)
  if (value % divisor === 0) return undefined
  return {
    prompt: `ما أصغر مضاعف لـ ${divisor} أكبر من ${value}؟ | Quel est le plus petit multiple de ${divisor} supérieur à ${value} ? | What is the smallest multiple of ${divisor} that is greater than ${value}?`,
    number: factor * divisor,
    hint: `أبحث عن آخر مضاعف لـ ${divisor} قبل ${value}، ثم أضيف ${divisor}. | Cherche le dernier multiple de ${divisor} avant ${value}, puis ajoute ${divisor}. | Find the last multiple of ${divisor} before ${value}, then add ${divisor}.`,
    explanation: `$${divisor} × ${factor - 1} = ${divisor * (factor - 1)} < ${value}$\n$${divisor} × ${factor} = ${divisor * factor} > ${value}$`,
    check: `ceil(${value} / ${divisor}) * ${divisor}`,
  }
}
