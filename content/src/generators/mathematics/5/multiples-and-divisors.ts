import {
  createRange,
  defineForm,
  defineSkill,
  getGreatestCommonDivisor,
  joinTexts,
} from '../../../generation'
import { findNextMultiple, pickDivisible } from '../forms/divisibility'
import { continueSequence } from '../forms/ordering'
import { appendFormula } from '../forms/prompts'

const listDivisors = (value: number) =>
  createRange(value, 1).filter((divisor) => value % divisor === 0)
const formatList = (values: number[]) => `$${values.join(' ; ')}$`

export default defineSkill({
  order: 3,
  title: 'المضاعفات والقواسم | Multiples et diviseurs | Multiples and factors',
  remedial: 'mathematics-3-multiplication-tables',
  explanation:
    'مضاعفات عدد هي نتائج ضربه في الأعداد الصحيحة. قواسم عدد هي الأعداد التي تقسمه بدون باق، وأجدها مثنى مثنى. | Les multiples d’un nombre s’obtiennent en le multipliant par un entier. Ses diviseurs le divisent sans reste ; on les trouve deux par deux. | The multiples of a number come from multiplying it by a whole number. Its factors divide it with no remainder, and we find them in pairs.',
  example:
    '$4 × 6 = 24$: العدد 24 مضاعف لـ 4، والعدد 4 قاسم لـ 24. | $4 × 6 = 24$ : 24 est un multiple de 4, et 4 est un diviseur de 24. | $4 × 6 = 24$: 24 is a multiple of 4, and 4 is a factor of 24.',
  forms: {
    multiple: defineForm([1, 2, 3], (random, difficulty) => {
      const [base, factor] = [
        random.integer(2 * difficulty + 1, 2 * difficulty + 3),
        random.integer(4, 6 + 2 * difficulty),
      ]
      const answer = base * factor
      return {
        prompt: `أي عدد *مضاعف* لـ ${base}؟ | Quel nombre est un *multiple* de ${base} ? | Which number is a *multiple* of ${base}?`,
        answer,
        distractors: [
          10 * random.integer(1, 5) + base,
          answer + 2,
          answer - 1,
          answer + base + 1,
        ].filter((value) => value % base !== 0),
        hint: `أبحث عن عدد في جدول ضرب ${base}. | Cherche un nombre de la table de ${base}. | Look for a number in the ${base} times table.`,
        explanation: appendFormula(
          `${answer} يوجد في جدول ${base}: | ${answer} est dans la table de ${base} : | ${answer} is in the ${base} times table:`,
          `${base} × ${factor} = ${answer}`,
        ),
        check: `option mod ${base} == 0`,
      }
    }),
    sequence: defineForm([1], (random) => {
      const base = random.integer(3, 12)
      return continueSequence(base * random.integer(1, 4), base)
    }),
    rule: defineForm([1, 2], (random, difficulty) =>
      pickDivisible(random, random.pick([2, 5, 10]), 20 * difficulty, 99 * difficulty * difficulty),
    ),
    divisor: defineForm([2, 3, 4], (random, difficulty) => {
      const [answer, other] = [random.integer(3, 9), random.integer(4, 3 * difficulty)]
      const value = answer * other
      return {
        prompt: `أي عدد *قاسم* لـ ${value}؟ | Quel nombre est un *diviseur* de ${value} ? | Which number is a *factor* of ${value}?`,
        answer,
        distractors: [2 * value, ...random.shuffle(createRange(8, 2))].filter(
          (candidate) => value % candidate !== 0,
        ),
        hint: `في أي جدول ضرب يوجد ${value}؟ | Dans quelle table trouve-t-on ${value} ? | Which times table has ${value} in it?`,
        explanation: appendFormula(
          `قسمة ${value} على ${answer} بدون باق: | ${value} se divise par ${answer} sans reste : | ${value} divides by ${answer} with no remainder:`,
          `${answer} × ${other} = ${value}`,
        ),
        check: `${value} mod option == 0`,
      }
    }),
    nextMultiple: defineForm([3, 4], (random, difficulty) =>
      findNextMultiple(random.integer(4, 9), random.integer(10 * difficulty, 22 * difficulty)),
    ),
    missingDivisor: defineForm([4, 5], (random) => {
      const value = random.pick([12, 18, 20, 28, 32, 44, 45, 50, 24, 30, 40, 42])
      const divisors = listDivisors(value)
      const missing = random.pick(divisors.slice(2, -1))
      return {
        prompt: appendFormula(
          `ما القاسم الناقص في لائحة قواسم ${value}؟ | Quel diviseur de ${value} manque dans la liste ? | Which factor of ${value} is missing from the list?`,
          formatList(divisors.filter((divisor) => divisor !== missing)),
        ),
        number: missing,
        hint: `أجمع القواسم مثنى مثنى بحيث يكون جداؤها ${value}. | Associe les diviseurs deux par deux, pour un produit de ${value}. | Pair up the factors so that each pair multiplies to ${value}.`,
        explanation: appendFormula(
          `العدد ${value / missing} كان بدون شريك: | ${value / missing} n’avait pas de partenaire : | ${value / missing} had no partner:`,
          `${value / missing} × ${missing} = ${value}`,
        ),
        check: `${value} / ${value / missing}`,
      }
    }),
    commonMultiple: defineForm([5], (random) => {
      const [first, second] = random.sample([4, 6, 8, 9, 10, 12, 15], 2)
      const number = (first * second) / getGreatestCommonDivisor(first, second)
      if (number > 60 || number === Math.max(first, second)) return undefined
      const [firstList, secondList] = [first, second].map((base) =>
        formatList(createRange(number / base, 1).map((factor) => factor * base)),
      )
      return {
        prompt: `انطلقت حافلتان معا. تعود الأولى إلى المحطة كل ${first} min، والثانية كل ${second} min. بعد كم دقيقة تلتقيان فيها أول مرة؟ | Deux bus partent ensemble. L’un repasse à la station toutes les ${first} min, l’autre toutes les ${second} min. Dans combien de minutes s’y retrouvent-ils pour la première fois ? | Two buses leave together. One is back at the stop every ${first} min, the other every ${second} min. After how many minutes do they first meet there?`,
        number,
        unit: 'min',
        hint: `أكتب مضاعفات ${first} ومضاعفات ${second}. | Écris les multiples de ${first} et ceux de ${second}. | List the multiples of ${first} and of ${second}.`,
        explanation: joinTexts(
          [
            `${firstList}\n${secondList}`,
            `أصغر مضاعف مشترك هو ${number}. | Le plus petit multiple commun est ${number}. | The lowest common multiple is ${number}.`,
          ],
          '\n',
        ),
        check: `lcm(${first}, ${second})`,
      }
    }),
    commonDivisor: defineForm([5], (random) => {
      const [unit, [left, right]] = [random.integer(3, 9), random.integers(2, 2, 5)]
      const [first, second] = [unit * left, unit * right]
      const number = getGreatestCommonDivisor(first, second)
      return {
        prompt: `ما أكبر قاسم مشترك للعددين ${first} و ${second}؟ | Quel est le plus grand diviseur commun à ${first} et ${second} ? | What is the highest common factor of ${first} and ${second}?`,
        number,
        hint: `أكتب قواسم ${first} وقواسم ${second}، ثم أقارن. | Écris les diviseurs de ${first} et ceux de ${second}, puis compare. | List the factors of ${first} and of ${second}, then compare.`,
        explanation: joinTexts(
          [
            `${formatList(listDivisors(first))}\n${formatList(listDivisors(second))}`,
            `أكبر عدد في اللائحتين معا هو ${number}. | Le plus grand nombre commun aux deux listes est ${number}. | The largest number in both lists is ${number}.`,
          ],
          '\n',
        ),
        check: `gcd(${first}, ${second})`,
      }
    }),
  },
})
