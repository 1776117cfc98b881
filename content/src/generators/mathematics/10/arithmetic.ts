import { createRange, type Random } from '../../../generation'
import { formatLinear, formatPower } from '../forms/secondary-notation'
import { suggestFirstStep } from '../forms/secondary-prompts'
import { defineQuestion, defineSecondarySkill } from '../forms/secondary-skill'

const PRIMES = [2, 3, 5, 7]

function getExponents(value: number): number[] {
  return PRIMES.map(
    (prime) => createRange(8, 1).filter((exponent) => value % prime ** exponent === 0).length,
  )
}

/** `value` must have no prime factor outside `PRIMES`. */
function formatFactorisation(value: number): string {
  const exponents = getExponents(value)
  return PRIMES.flatMap((prime, index) =>
    exponents[index] ? formatPower(prime, exponents[index]) : [],
  ).join(' × ')
}

/** Two numbers with a common factor, neither of which divides the other. */
function drawPair(random: Random): { a: number; b: number; divisor: number; steps: string[] } {
  const divisor = random.pick([4, 6, 8, 12, 14, 15, 18])
  const [p, q] = random.pick([
    [2, 3],
    [3, 4],
    [2, 5],
    [3, 5],
    [4, 5],
    [5, 6],
    [3, 7],
  ] as const)
  const [a, b] = [p * divisor, q * divisor]
  return { a, b, divisor, steps: [a, b].map((value) => `${value} = ${formatFactorisation(value)}`) }
}

function suggestFactorisation(a: number, b: number): string {
  return `أفكك ${a} و ${b} إلى جداء عوامل أولية. | Décompose ${a} et ${b} en facteurs premiers. | Write ${a} and ${b} as products of primes.`
}

export default defineSecondarySkill({
  order: 1,
  title: 'مبادئ في الحسابيات | Arithmétique des entiers naturels | Arithmetic of natural numbers',
  remedial: 'mathematics-9-special-products',
  explanation:
    'للعدد الأولي قاسمان فقط. بعد التفكيك إلى عوامل أولية، القاسم المشترك الأكبر هو جداء العوامل المشتركة بأصغر أس، والمضاعف المشترك الأصغر هو جداء كل العوامل بأكبر أس. | Un nombre premier a exactement deux diviseurs. Après décomposition, le PGCD est le produit des facteurs communs avec le plus petit exposant ; le PPCM, celui de tous les facteurs avec le plus grand exposant. | A prime has exactly two divisors. From prime factorisations, the GCD is the product of the common factors with their lowest exponents; the LCM uses all factors with their highest exponents.',
  example: [
    '12 = 2^2 × 3 ; 18 = 2 × 3^2',
    'القاسم المشترك الأكبر 6، والمضاعف المشترك الأصغر 36. | Le PGCD est 6 et le PPCM est 36. | The GCD is 6 and the LCM is 36.',
  ],
  forms: {
    prime: defineQuestion([1, 2], (random, difficulty) => {
      const prime = random.pick(
        difficulty === 1 ? [23, 29, 31, 37, 41, 43, 47, 53] : [67, 71, 73, 79, 83, 89, 97, 101],
      )
      const products = random.sample<readonly [number, number], 3>(
        difficulty === 1
          ? [
              [3, 7],
              [3, 9],
              [3, 11],
              [3, 13],
              [7, 7],
              [3, 17],
            ]
          : [
              [3, 19],
              [3, 23],
              [7, 11],
              [3, 29],
              [7, 13],
              [3, 37],
            ],
        3,
      )
      return {
        prompt:
          'أي هذه الأعداد أولي؟ | Lequel de ces nombres est premier ? | Which of these numbers is prime?',
        answer: prime,
        distractors: products.map(([a, b]) => a * b),
        check: 'isPrime(option)',
        hint: 'أجرب القسمة على 3 ثم على 7. | Essaie de diviser par 3, puis par 7. | Try dividing by 3, then by 7.',
        explanation: [
          ...products.map(([a, b]) => `${a * b} = ${a} × ${b}`),
          `العدد ${prime} لا يقبل القسمة إلا على 1 وعلى نفسه. | ${prime} n’est divisible que par 1 et par lui-même. | ${prime} is divisible only by 1 and itself.`,
        ],
      }
    }),
    digit: defineQuestion([1, 2], (random) => {
      const [a, b, c] = random.integers(3, 1, 9)
      const digit = 9 - ((a + b + c) % 9)
      if (digit === 9) return undefined
      return {
        prompt: [
          'ما الرقم الناقص ليكون العدد قابلا للقسمة على 9؟ | Quel chiffre manque pour que ce nombre soit divisible par 9 ? | Which missing digit makes this number divisible by 9?',
          `${a}\\,${b}\\,___\\,${c}`,
        ],
        number: digit,
        distractors: [9 - digit, (digit + 3) % 9, (digit + 6) % 9, 9],
        check: `(${a}${b}0${c} + 10 * option) mod 9 == 0`,
        hint: suggestFirstStep(`${a} + ${b} + ${c}`),
        explanation: [
          'يجب أن يكون مجموع الأرقام مضاعفا للعدد 9. | La somme des chiffres doit être un multiple de 9. | The digits must add up to a multiple of 9.',
          `${a} + ${b} + ${digit} + ${c} = ${a + b + c + digit}`,
        ],
      }
    }),
    factorise: defineQuestion([1, 3], (random, difficulty) => {
      const value = random.pick(
        difficulty === 1 ? [12, 18, 24, 36, 60, 72, 90] : [126, 168, 180, 252, 360, 504, 540],
      )
      return {
        prompt: `ما تفكيك ${value} إلى جداء عوامل أولية؟ | Quelle est la décomposition de ${value} en facteurs premiers ? | What is the prime factorisation of ${value}?`,
        answer: formatFactorisation(value),
        distractors: [(value * 3) / 2, (value * 2) / 3, value * 2].map(formatFactorisation),
        hint: `أقسم ${value} على 2 ما أمكن، ثم على 3، وهكذا. | Divise ${value} par 2 autant que possible, puis par 3, et ainsi de suite. | Divide ${value} by 2 as often as possible, then by 3, and so on.`,
        calculation: `${value} = ${PRIMES.flatMap((prime, index) => createRange(getExponents(value)[index] ?? 0).map(() => prime)).join(' × ')}`,
      }
    }),
    greatestDivisor: defineQuestion([2, 3, 4], (random) => {
      const { a, b, divisor, steps } = drawPair(random)
      return {
        prompt: `ما القاسم المشترك الأكبر للعددين ${a} و ${b}؟ | Quel est le PGCD de ${a} et ${b} ? | What is the greatest common divisor of ${a} and ${b}?`,
        number: divisor,
        distractors: [(a * b) / divisor, divisor % 2 === 0 ? divisor / 2 : 5, a],
        check: `gcd(${a}, ${b})`,
        hint: suggestFactorisation(a, b),
        explanation: [
          ...steps,
          'نأخذ العوامل المشتركة بأصغر أس. | On garde les facteurs communs, avec le plus petit exposant. | Keep the common factors, with the lowest exponents.',
        ],
        calculation: formatFactorisation(divisor),
      }
    }),
    leastMultiple: defineQuestion([3, 4, 5], (random, difficulty) => {
      const { a, b, divisor, steps } = drawPair(random)
      return {
        prompt:
          difficulty === 5
            ? `تنطلق حافلتان معا. تتكرر انطلاقة الأولى كل ${a} min والثانية كل ${b} min. بعد كم دقيقة تنطلقان معا من جديد لأول مرة؟ | Deux bus partent ensemble. L’un repart toutes les ${a} min, l’autre toutes les ${b} min. Après combien de minutes repartent-ils ensemble pour la première fois ? | Two buses leave together. One leaves again every ${a} min, the other every ${b} min. After how many minutes do they next leave together?`
            : `ما المضاعف المشترك الأصغر للعددين ${a} و ${b}؟ | Quel est le PPCM de ${a} et ${b} ? | What is the least common multiple of ${a} and ${b}?`,
        number: (a * b) / divisor,
        distractors: [a * b, divisor, (2 * a * b) / divisor],
        check: `lcm(${a}, ${b})`,
        hint: suggestFactorisation(a, b),
        explanation: [
          ...steps,
          'للمضاعف المشترك الأصغر نأخذ كل العوامل بأكبر أس. | Pour le PPCM, on garde tous les facteurs, avec le plus grand exposant. | For the LCM, keep every factor, with its highest exponent.',
        ],
        calculation: formatFactorisation((a * b) / divisor),
      }
    }),
    parity: defineQuestion([4, 5], (random) => {
      const [[a, b, c], odd] = [random.integers(3, 1, 6), random.integer(3, 9, 2)]
      return {
        prompt:
          'أي عدد يكون فرديا مهما كان العدد الصحيح الطبيعي $n$؟ | Quel nombre est impair pour tout entier naturel $n$ ? | Which number is odd for every natural number $n$?',
        answer: formatLinear(2 * a, odd, 'n'),
        distractors: [
          formatLinear(2 * b + 1, odd, 'n'),
          formatLinear(2 * c, odd + 1, 'n'),
          formatLinear(2 * a + 1, 2 * c, 'n'),
        ],
        hint: 'أجرب $n = 0$ ثم $n = 1$، وأبحث عن الشكل $2k + 1$. | Essaie $n = 0$, puis $n = 1$, et cherche la forme $2k + 1$. | Try $n = 0$, then $n = 1$, and look for the form $2k + 1$.',
        explanation: `${formatLinear(2 * a, odd, 'n')} = 2(${formatLinear(a, (odd - 1) / 2, 'n')}) + 1`,
      }
    }),
    divisorCount: defineQuestion([5], (random) => {
      const [[p, q], m, n] = [
        random.pick([
          [2, 3],
          [2, 5],
          [3, 5],
          [2, 7],
        ] as const),
        random.integer(2, 4),
        random.integer(1, 2),
      ]
      const value = p ** m * q ** n
      return {
        prompt: `ما عدد قواسم ${value} في $ℕ$؟ | Combien ${value} a-t-il de diviseurs dans $ℕ$ ? | How many positive divisors does ${value} have?`,
        number: (m + 1) * (n + 1),
        check: `sum(map(1:${value}, divides(k) = number(${value} mod k == 0)))`,
        hint: `${value} = ${formatFactorisation(value)}`,
        explanation: `في كل قاسم، أس ${p} بين 0 و ${m}، وأس ${q} بين 0 و ${n}. | Dans un diviseur, l’exposant de ${p} va de 0 à ${m}, et celui de ${q} de 0 à ${n}. | In a divisor, the exponent of ${p} runs from 0 to ${m}, and that of ${q} from 0 to ${n}.`,
        calculation: `${m + 1} × ${n + 1}`,
      }
    }),
  },
})
