import { fraction, parenthesize } from '../../../generation'
import { createSolutionCheck } from '../forms/secondary-checks'
import { drawSigned } from '../forms/secondary-draws'
import {
  formatLinear,
  formatPower,
  formatProduct,
  formatScaled,
  formatSigned,
  formatSystem,
} from '../forms/secondary-notation'
import {
  askValue,
  joinFormulas,
  suggestFormula,
  suggestSubstitution,
} from '../forms/secondary-prompts'
import { defineQuestion, defineSecondarySkill } from '../forms/secondary-skill'

function describeArithmetic(difference: number): string {
  return `$(u_n)$ متتالية حسابية أساسها $${difference}$. | $(u_n)$ est arithmétique de raison $${difference}$. | $(u_n)$ is arithmetic with common difference $${difference}$.`
}

function describeGeometric(ratio: number): string {
  return `$(u_n)$ متتالية هندسية أساسها $${ratio}$. | $(u_n)$ est géométrique de raison $${ratio}$. | $(u_n)$ is geometric with common ratio $${ratio}$.`
}

export default defineSecondarySkill({
  order: 3,
  title: 'المتتاليات العددية | Suites numériques | Sequences',
  remedial: 'mathematics-9-affine-functions',
  explanation:
    'في متتالية حسابية نضيف الأساس $r$ في كل مرة: $u_n = u_0 + nr$. وفي متتالية هندسية نضرب في الأساس $q$: $u_n = u_0 q^n$. | Dans une suite arithmétique, on ajoute toujours la raison $r$ : $u_n = u_0 + nr$. Dans une suite géométrique, on multiplie par la raison $q$ : $u_n = u_0 q^n$. | An arithmetic sequence adds the same difference $r$ each time: $u_n = u_0 + nr$. A geometric sequence multiplies by the same ratio $q$: $u_n = u_0 q^n$.',
  example: [describeArithmetic(3), 'u_0 = 2', 'u_{10} = 2 + 10 × 3 = 32'],
  forms: {
    explicitTerm: defineQuestion([1], (random) => {
      const [[a, b], n] = [drawSigned(random, 2, 7, 2), random.integer(2, 9)]
      return {
        prompt: [`u_n = ${formatLinear(a, b, 'n')}`, askValue(`u_${n}`)],
        number: a * n + b,
        distractors: [a * (n - 1) + b, a * (n + b), a + n + b],
        hint: suggestSubstitution(n, 'n'),
        calculation: `u_${n} = ${a} × ${n} ${formatSigned(b)}`,
      }
    }),
    recurrence: defineQuestion([1, 2], (random, difficulty) => {
      const [a, [b, first]] = [random.integer(2, 4), drawSigned(random, 2, 6)]
      const second = a * first + b
      const previous = difficulty === 1 ? first : second
      const formatStep = (term: number) => `${formatProduct(a, term)} ${formatSigned(b)}`
      return {
        prompt: [
          formatSystem(`u_0 = ${first}`, `u_{n+1} = ${formatLinear(a, b, 'u_n')}`),
          askValue(`u_${difficulty}`),
        ],
        number: a * previous + b,
        distractors: [a + b, a * (first + b), a * second + b, b],
        hint: suggestSubstitution(0, 'n'),
        explanation: [difficulty === 2 && `u_1 = ${formatStep(first)} = ${second}`],
        calculation: `u_${difficulty} = ${formatStep(previous)}`,
      }
    }),
    arithmeticTerm: defineQuestion([1, 2, 3], (random, difficulty) => {
      const [[r, first], start] = [
        drawSigned(random, 2, 9, 2),
        difficulty === 3 ? random.integer(1, 5) : 0,
      ]
      const n = start + random.integer(4, 8 * difficulty)
      return {
        prompt: [describeArithmetic(r), `u_${start} = ${first}`, askValue(`u_{${n}}`)],
        number: first + (n - start) * r,
        distractors: [
          first + (n - start - 1) * r,
          first + n * r,
          first * n + r,
          first + (n + 1) * r,
        ],
        hint: suggestFormula(start === 0 ? 'u_n = u_0 + nr' : `u_n = u_${start} + (n - ${start})r`),
        calculation: `u_{${n}} = ${first} + ${formatProduct(n - start, r)}`,
      }
    }),
    geometricTerm: defineQuestion([2, 3], (random) => {
      const [q, first, n] = [random.pick([2, 3, -2]), random.integer(2, 7), random.integer(3, 5)]
      return {
        prompt: [describeGeometric(q), `u_0 = ${first}`, askValue(`u_${n}`)],
        number: first * q ** n,
        distractors: [first * q ** (n - 1), first * q * n, first + q * n],
        hint: suggestFormula('u_n = u_0 × q^n'),
        calculation: `u_${n} = ${first} × ${formatPower(q, n)}`,
      }
    }),
    difference: defineQuestion([3, 4], (random) => {
      const [[r, first], p, gap] = [
        drawSigned(random, 2, 9, 2),
        random.integer(1, 4),
        random.integer(3, 5),
      ]
      return {
        prompt: [
          joinFormulas(`u_${p} = ${first}`, `u_${p + gap} = ${first + gap * r}`),
          'ما أساس هذه المتتالية الحسابية؟ | Quelle est la raison de cette suite arithmétique ? | What is the common difference of this arithmetic sequence?',
        ],
        number: r,
        distractors: [gap * r, -r, gap],
        hint: suggestFormula(`u_${p + gap} - u_${p} = (${p + gap} - ${p})r`),
        calculation: `r = ${fraction(`${first + gap * r} - ${parenthesize(first)}`, `${p + gap} - ${p}`)}`,
      }
    }),
    arithmeticSum: defineQuestion([4, 5], (random) => {
      const [[r, first], n] = [random.integers(2, 2, 7), random.integer(9, 20)]
      const last = first + n * r
      return {
        prompt: [describeArithmetic(r), `u_0 = ${first}`, askValue(`S = u_0 + u_1 + … + u_{${n}}`)],
        number: ((n + 1) * (first + last)) / 2,
        check: `sum(${first} + ${r} * (0:${n}))`,
        hint: `أحسب $u_{${n}}$ وعدد الحدود، دون نسيان $u_0$. | Calcule $u_{${n}}$ et le nombre de termes, sans oublier $u_0$. | Find $u_{${n}}$ and the number of terms, counting $u_0$.`,
        explanation: `u_{${n}} = ${first} + ${n} × ${r} = ${last}`,
        calculation: `S = ${n + 1} × ${fraction(`${first} + ${last}`, 2)}`,
      }
    }),
    geometricSum: defineQuestion([5], (random) => {
      const [q, first, n] = [random.integer(2, 3), random.integer(2, 6), random.integer(4, 6)]
      return {
        prompt: [describeGeometric(q), `u_0 = ${first}`, askValue(`S = u_0 + u_1 + … + u_${n}`)],
        number: (first * (q ** (n + 1) - 1)) / (q - 1),
        check: `sum(${first} * ${q} .^ (0:${n}))`,
        hint: suggestFormula(`S = u_0 × ${fraction('1 - q^{n+1}', '1 - q')}`),
        calculation: `S = ${first} × ${fraction(`1 - ${q}^{${n + 1}}`, `1 - ${q}`)}`,
      }
    }),
    auxiliary: defineQuestion([5], (random) => {
      const [q, k] = [random.integer(2, 5), random.nonZero(-5, 5)]
      const b = k * (1 - q)
      return {
        prompt: [
          joinFormulas(`u_{n+1} = ${formatLinear(q, b, 'u_n')}`, 'v_n = u_n - k'),
          `ما قيمة $k$ التي تجعل $(v_n)$ هندسية أساسها ${q}؟ | Pour quel $k$ la suite $(v_n)$ est-elle géométrique de raison ${q} ? | For which $k$ is $(v_n)$ geometric with ratio ${q}?`,
        ],
        number: k,
        check: createSolutionCheck(`x = ${formatLinear(q, b)}`),
        hint: suggestFormula(`v_{n+1} = ${q}v_n`),
        explanation: [
          `${formatLinear(q, b, 'u_n')} - k = ${q}(u_n - k)`,
          `${formatScaled(q - 1, 'k')} = ${-b}`,
          q > 2 && `k = ${k}`,
        ],
      }
    }),
    savings: defineQuestion([4, 5], (random) => {
      const [first, step, month] = [
        random.integer(100, 400, 50),
        random.integer(10, 40, 5),
        random.integer(8, 24),
      ]
      return {
        prompt: `تدخر أسرة ${first} DH في الشهر الأول، ثم تزيد المبلغ ${step} DH كل شهر. كم تدخر في الشهر رقم ${month} وحده؟ | Une famille épargne ${first} DH le premier mois, puis ${step} DH de plus chaque mois que le précédent. Combien épargne-t-elle le ${month}e mois ? | A family saves ${first} DH in the first month, then ${step} DH more each month than the month before. How much does it save in month ${month}?`,
        number: first + (month - 1) * step,
        unit: 'DH',
        hint: `كم زيادة بين الشهر 1 والشهر ${month}؟ | Combien y a-t-il de hausses du mois 1 au mois ${month} ? | How many increases are there from month 1 to month ${month}?`,
        explanation: 'u_n = u_1 + (n - 1)r',
        calculation: `u_{${month}} = ${first} + ${month - 1} × ${step}`,
      }
    }),
  },
})
