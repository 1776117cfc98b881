import { GIRLS } from '../../../generation'
import { CALCULATE, suggestFactor, suggestFirstStep } from '../forms/secondary-prompts'
import { defineQuestion, defineSecondarySkill } from '../forms/secondary-skill'

function suggestPriority(operation: string): string {
  return `أي عملية لها الأسبقية في $${operation}$؟ | Quelle opération est prioritaire dans $${operation}$ ? | Which operation comes first in $${operation}$?`
}

export default defineSecondarySkill({
  order: 1,
  title: 'ترتيب العمليات | Priorités des opérations | Order of operations',
  remedial: 'mathematics-6-operations',
  explanation:
    'نحسب أولا ما بين الأقواس، ثم الضرب والقسمة، ثم الجمع والطرح. عند تساوي الأسبقية نحسب من اليسار إلى اليمين. | On calcule d’abord les parenthèses, puis les multiplications et divisions, enfin les additions et soustractions. À priorité égale, on va de gauche à droite. | Work out brackets first, then multiplications and divisions, then additions and subtractions. With equal priority, go from left to right.',
  example: '5 + 2 × (7 - 3) = 5 + 2 × 4 = 5 + 8 = 13',
  forms: {
    product: defineQuestion([1, 2], (random, difficulty) => {
      const [a, c] = random.integers(2, 2, 9)
      const b = difficulty === 1 ? random.integer(2, 9) : random.decimal(1, 6, 1)
      const expression = `${a} + ${b} × ${c}`
      return {
        prompt: [CALCULATE, expression],
        number: a + b * c,
        distractors: [(a + b) * c, a + b + c, a * b + c],
        hint: suggestPriority(expression),
        explanation:
          'الضرب قبل الجمع. | La multiplication passe avant l’addition. | Multiply before adding.',
        calculation: `${expression} = ${a} + ${b * c}`,
      }
    }),
    leftToRight: defineQuestion([1, 2, 3], (random, difficulty) => {
      const [b, c, k] = random.integers(3, 2, 7)
      const [a, first, second] =
        difficulty === 1 ? [b + c + 3 * k, '-', '+'] : [b * c * k, '÷', '×']
      const partial = difficulty === 1 ? a - b : a / b
      return {
        prompt: [CALCULATE, `${a} ${first} ${b} ${second} ${c}`],
        number: difficulty === 1 ? partial + c : partial * c,
        distractors: difficulty === 1 ? [3 * k, a + b - c, a + b + c] : [k, partial + c, partial],
        hint: `للعمليتين $${first}$ و $${second}$ الأسبقية نفسها. | $${first}$ et $${second}$ ont la même priorité. | $${first}$ and $${second}$ have the same priority.`,
        explanation:
          'نحسب من اليسار إلى اليمين. | On calcule de gauche à droite. | Work from left to right.',
        calculation: `${a} ${first} ${b} ${second} ${c} = ${partial} ${second} ${c}`,
      }
    }),
    brackets: defineQuestion([1, 3, 4], (random, difficulty) => {
      const [a, c, gap] = random.integers(3, 2, 9)
      const inner = difficulty === 1 ? gap : random.decimal(1, 5, 1)
      const [b, total] = [c + inner, 10 * a + gap]
      const prefix = difficulty === 4 ? `${total} - ` : ''
      return {
        prompt: [CALCULATE, `${prefix}${a} × (${b} - ${c})`],
        number: difficulty === 4 ? total - a * inner : a * inner,
        distractors: [a * b - c, a + inner, a * (b + c)],
        hint: suggestFirstStep(`${b} - ${c}`),
        calculation: `${prefix}${a} × (${b} - ${c}) = ${prefix}${a} × ${inner}`,
      }
    }),
    translate: defineQuestion([2, 3], (random) => {
      const [a, b, c] = random.integers(3, 2, 12)
      if (new Set([a + b * c, a * (b + c), a * b + c, (a + b) * c]).size < 4) return undefined
      const isProduct = random.boolean()
      const [product, sum] = [`${a} × (${b} + ${c})`, `${a} + ${b} × ${c}`]
      return {
        prompt: isProduct
          ? `ما التعبير الذي يمثل جداء ${a} في مجموع ${b} و ${c}؟ | Quelle expression est le produit de ${a} par la somme de ${b} et ${c} ? | Which expression is the product of ${a} and the sum of ${b} and ${c}?`
          : `ما التعبير الذي يمثل مجموع ${a} وجداء ${b} في ${c}؟ | Quelle expression est la somme de ${a} et du produit de ${b} par ${c} ? | Which expression is the sum of ${a} and the product of ${b} and ${c}?`,
        answer: isProduct ? product : sum,
        distractors: [sum, product, `${a} × ${b} + ${c}`, `(${a} + ${b}) × ${c}`],
        check: isProduct ? `prod(${a}, sum(${b}, ${c}))` : `sum(${a}, prod(${b}, ${c}))`,
        hint: `العملية على ${b} و ${c} يجب أن تنجز أولا. | L’opération entre ${b} et ${c} doit se faire en premier. | The operation on ${b} and ${c} must be done first.`,
        explanation: isProduct
          ? `الأقواس تعطي الأسبقية للمجموع $${b} + ${c}$. | Les parenthèses donnent la priorité à la somme $${b} + ${c}$. | Brackets give priority to the sum $${b} + ${c}$.`
          : `للجداء $${b} × ${c}$ الأسبقية دون أقواس. | Le produit $${b} × ${c}$ est prioritaire sans parenthèses. | The product $${b} × ${c}$ comes first without brackets.`,
      }
    }),
    distributive: defineQuestion([4, 5], (random) => {
      const [k, total] = [random.decimal(2, 9, 1), random.pick([10, 100])]
      const a = random.integer(2, total - 2)
      const expression = `${k} × ${a} + ${k} × ${total - a}`
      return {
        prompt: [
          'أحسب بأسهل طريقة: | Calcule astucieusement : | Find a quick way to work out:',
          expression,
        ],
        number: k * total,
        hint: suggestFactor(k),
        calculation: `${expression} = ${k} × (${a} + ${total - a}) = ${k} × ${total}`,
      }
    }),
    nested: defineQuestion([5], (random) => {
      const [[b, c, divisor], d, quotient] = [
        random.integers(3, 2, 5),
        random.decimal(1, 4, 1),
        random.integer(2, 9),
      ]
      const a = divisor * quotient + b * (c + d)
      const expression = `[${a} - ${b} × (${c} + ${d})] ÷ ${divisor}`
      return {
        prompt: [CALCULATE, expression],
        number: quotient,
        check: `(${a} - ${b} * (${c} + ${d})) / ${divisor}`,
        hint: suggestFirstStep(`${c} + ${d}`),
        explanation: [
          `${b} × (${c} + ${d}) = ${b * (c + d)}`,
          `${a} - ${b * (c + d)} = ${divisor * quotient}`,
        ],
        calculation: `${divisor * quotient} ÷ ${divisor}`,
      }
    }),
    shopping: defineQuestion([4, 5], (random) => {
      const [name, [m, n], first, second] = [
        random.pick(GIRLS),
        random.integers(2, 2, 5),
        random.integer(5, 8) + 0.5,
        random.integer(8, 11),
      ]
      return {
        prompt: `اشترت ${name} ${m} kg من الطماطم بثمن ${first} DH للكيلوغرام، و ${n} kg من الموز بثمن ${second} DH للكيلوغرام. دفعت 100 DH. كم يرد لها البائع؟ | ${name} achète ${m} kg de tomates à ${first} DH le kilo et ${n} kg de bananes à ${second} DH le kilo. Elle donne 100 DH. Combien lui rend-on ? | ${name} buys ${m} kg of tomatoes at ${first} DH a kilo and ${n} kg of bananas at ${second} DH a kilo. She pays with 100 DH. How much change does she get?`,
        number: 100 - m * first - n * second,
        unit: 'DH',
        hint: suggestFirstStep(`${m} × ${first}`),
        calculation: `100 - (${m} × ${first} + ${n} × ${second}) = 100 - ${m * first + n * second}`,
      }
    }),
  },
})
