import { fraction } from '../../../generation'
import { drawBounds } from '../forms/secondary-draws'
import { formatInterval, formatLinear, formatRoot, formatSet } from '../forms/secondary-notation'
import {
  CALCULATE,
  joinAlternatives,
  joinFormulas,
  SIMPLIFY,
  SOLVE_EQUATION,
  SOLVE_INEQUALITY,
  suggestFirstStep,
  suggestFormula,
} from '../forms/secondary-prompts'
import { defineQuestion, defineSecondarySkill } from '../forms/secondary-skill'

const NUMBER_SETS = ['ℕ', 'ℤ', '\\mathbb{D}', 'ℚ', 'ℝ']

export default defineSecondarySkill({
  order: 2,
  title: 'مجموعات الأعداد والترتيب | Ensembles de nombres et ordre | Number sets and order',
  remedial: 'mathematics-9-square-roots',
  explanation:
    'المجموعات متداخلة: $ℕ ⊂ ℤ ⊂ \\mathbb{D} ⊂ ℚ ⊂ ℝ$. في مجال، تتجه المعقوفة نحو الداخل إذا كان الطرف منتميا إليه. العدد $|x - a|$ هو المسافة بين $x$ و $a$. | Les ensembles sont emboîtés : $ℕ ⊂ ℤ ⊂ \\mathbb{D} ⊂ ℚ ⊂ ℝ$. Dans un intervalle, le crochet est tourné vers l’intérieur si la borne est incluse. $|x - a|$ est la distance entre $x$ et $a$. | The sets are nested: $ℕ ⊂ ℤ ⊂ \\mathbb{D} ⊂ ℚ ⊂ ℝ$, where $\\mathbb{D}$ holds the terminating decimals. A bracket faces inwards when the end point is included. $|x - a|$ is the distance between $x$ and $a$.',
  example: `|x - 3| ≤ 2 ⇔ x ∈ ${formatInterval(1, 5)}`,
  forms: {
    smallestSet: defineQuestion([1, 2, 3], (random) => {
      const [k, odd, radicand] = [
        random.integer(2, 9),
        random.pick([1, 7, 11, 13]),
        random.pick([2, 3, 5, 7, 11]),
      ]
      const cases = [
        [formatRoot(k * k), `${formatRoot(k * k)} = ${k}`],
        [fraction(-3 * k, 3), `${fraction(-3 * k, 3)} = ${-k}`],
        [fraction(odd, 4), `${fraction(odd, 4)} = ${odd / 4}`],
        [
          fraction(odd, 3),
          `القسمة $${odd} ÷ 3$ لا تنتهي: العدد جذري غير عشري. | La division $${odd} ÷ 3$ ne s’arrête pas : ce rationnel n’est pas décimal. | The division $${odd} ÷ 3$ never ends: the number is rational but not a terminating decimal.`,
        ],
        [
          formatRoot(radicand),
          `العدد ${radicand} ليس مربعا كاملا، فجذره لاجذري. | ${radicand} n’est pas un carré parfait : sa racine est irrationnelle. | ${radicand} is not a perfect square, so its root is irrational.`,
        ],
      ]
      const index = random.integer(0, 4)
      const [value = '', explanation] = cases[index] ?? []
      return {
        prompt: `ما أصغر مجموعة ينتمي إليها $${value}$؟ | Quel est le plus petit ensemble qui contient $${value}$ ? | What is the smallest set that contains $${value}$?`,
        answer: NUMBER_SETS[index],
        distractors: index < 2 ? NUMBER_SETS.slice(0, 4) : NUMBER_SETS.slice(1),
        hint: `هل يمكن كتابة $${value}$ عددا صحيحا؟ عددا عشريا؟ كسرا؟ | $${value}$ peut-il s’écrire comme un entier ? Un décimal ? Une fraction ? | Can $${value}$ be written as an integer? A terminating decimal? A fraction?`,
        explanation,
      }
    }),
    interval: defineQuestion([1, 2], (random) => {
      const [[low, high], brackets] = [drawBounds(random, 9), random.pick(['[]', '][', '[[', ']]'])]
      const inequality = `${low} ${brackets.startsWith('[') ? '≤' : '<'} x ${brackets.endsWith(']') ? '≤' : '<'} ${high}`
      return {
        prompt: [
          'ما المجال الموافق لهذا التأطير؟ | Quel intervalle correspond à cet encadrement ? | Which interval matches this inequality?',
          inequality,
        ],
        answer: formatInterval(low, high, brackets),
        distractors: ['[]', '][', '[[', ']]'].map((ends) => formatInterval(low, high, ends)),
        hint: `هل يمكن أن يساوي $x$ العدد $${low}$؟ والعدد $${high}$؟ | $x$ peut-il valoir $${low}$ ? Et $${high}$ ? | Can $x$ equal $${low}$? And $${high}$?`,
        explanation: [
          'الرمز $≤$ يعطي معقوفة مغلقة، والرمز $<$ معقوفة مفتوحة. | $≤$ donne un crochet fermé, et $<$ un crochet ouvert. | $≤$ gives a closed bracket, and $<$ an open one.',
          `x ∈ ${formatInterval(low, high, brackets)}`,
        ],
      }
    }),
    absoluteValue: defineQuestion([1, 2], (random) => {
      const [a, b, c] = [random.integer(1, 6), random.integer(7, 15), random.integer(2, 9)]
      return {
        prompt: [CALCULATE, `|${a} - ${b}| - |{-${c}}|`],
        number: b - a - c,
        distractors: [b - a + c, a - b + c, a - b - c],
        check: `abs(${a} - ${b}) - abs(-${c})`,
        hint: suggestFirstStep(`${a} - ${b}`),
        explanation: joinFormulas(`|{${a - b}}| = ${b - a}`, `|{-${c}}| = ${c}`),
        calculation: `${b - a} - ${c}`,
      }
    }),
    intersection: defineQuestion([3, 4], (random) => {
      const [[a = 0, b = 0, c = 0, d = 0], isUnion] = [
        random.integers(4, -8, 9).toSorted((first, second) => first - second),
        random.boolean(),
      ]
      const expression = `${formatInterval(a, c)} ${isUnion ? '∪' : '∩'} ${formatInterval(b, d, '][')}`
      return {
        prompt: [SIMPLIFY, expression],
        answer: isUnion ? formatInterval(a, d, '[[') : formatInterval(b, c, ']]'),
        distractors: [
          formatInterval(a, d, '[['),
          formatInterval(b, c, ']]'),
          isUnion ? formatInterval(a, d) : formatInterval(b, c),
          formatInterval(a, b),
        ],
        hint: `أضع $${a}$ و $${b}$ و $${c}$ و $${d}$ على مستقيم وألون المجالين. | Place $${a}$, $${b}$, $${c}$ et $${d}$ sur une droite, puis colorie les deux intervalles. | Mark $${a}$, $${b}$, $${c}$ and $${d}$ on a line, then shade both intervals.`,
        explanation: isUnion
          ? [
              'الاتحاد يضم الأعداد المنتمية إلى أحد المجالين على الأقل: | La réunion contient les réels de l’un au moins des intervalles : | The union holds the numbers in at least one interval:',
              `${a} ≤ x < ${d}`,
            ]
          : [
              'التقاطع يضم الأعداد المشتركة: | L’intersection contient les réels communs : | The intersection holds the numbers in both:',
              `${b} < x ≤ ${c}`,
            ],
      }
    }),
    absoluteEquation: defineQuestion([3, 4], (random) => {
      const [centre, radius] = [random.nonZero(-7, 7), random.integer(2, 9)]
      const base = formatLinear(1, -centre)
      return {
        prompt: [SOLVE_EQUATION, `|${base}| = ${radius}`],
        answer: formatSet(centre - radius, centre + radius),
        distractors: [
          formatSet(-centre - radius, radius - centre),
          formatSet(centre + radius),
          formatSet(-radius, radius),
        ],
        hint: `أبحث عن الأعداد التي مسافتها عن $${centre}$ تساوي ${radius}. | Cherche les réels situés à la distance ${radius} de $${centre}$. | Look for the numbers at distance ${radius} from $${centre}$.`,
        explanation: [
          joinAlternatives(`${base} = ${-radius}`, `${base} = ${radius}`),
          `S = ${formatSet(centre - radius, centre + radius)}`,
        ],
      }
    }),
    absoluteInequality: defineQuestion([4, 5], (random) => {
      const [centre, radius, isStrict] = [
        random.nonZero(-7, 7),
        random.integer(1, 6),
        random.boolean(),
      ]
      const [base, [sign, brackets, other]] = [
        formatLinear(1, -centre),
        isStrict ? ['<', '][', '[]'] : ['≤', '[]', ']['],
      ]
      return {
        prompt: [SOLVE_INEQUALITY, `|${base}| ${sign} ${radius}`],
        answer: formatInterval(centre - radius, centre + radius, brackets),
        distractors: [
          formatInterval(-centre - radius, radius - centre, brackets),
          formatInterval(-Infinity, centre + radius, brackets),
          formatInterval(centre - radius, centre + radius, other),
        ],
        hint: suggestFormula(`|X| ${sign} r ⇔ -r ${sign} X ${sign} r`),
        explanation: [
          `${-radius} ${sign} ${base} ${sign} ${radius}`,
          `${centre - radius} ${sign} x ${sign} ${centre + radius}`,
        ],
      }
    }),
    difference: defineQuestion([5], (random) => {
      const [[a, b], [c, d]] = [drawBounds(random, 9), drawBounds(random, 9)]
      return {
        prompt: [
          joinFormulas(`${a} ≤ x ≤ ${b}`, `${c} ≤ y ≤ ${d}`),
          'ما أكبر قيمة ممكنة للفرق $x - y$؟ | Quelle est la plus grande valeur possible de $x - y$ ? | What is the greatest possible value of $x - y$?',
        ],
        number: b - c,
        check: `max([${a}, ${b}, ${a}, ${b}] - [${c}, ${c}, ${d}, ${d}])`,
        hint: 'أؤطر $-y$، ثم أجمع التأطيرين. | Encadre $-y$, puis additionne les encadrements. | Find the bounds of $-y$, then add the inequalities.',
        explanation: [`${-d} ≤ -y ≤ ${-c}`, `${a - d} ≤ x - y ≤ ${b - c}`],
      }
    }),
    radical: defineQuestion([5], (random) => {
      const [k, radicand] = [random.integer(2, 4), random.pick([2, 3, 5, 7, 10, 11, 13, 17])]
      const [root, sign] = [formatRoot(radicand), Math.sign(k * k - radicand)]
      const formatOption = (direction: number) =>
        direction > 0 ? `${k} - ${root}` : `${root} - ${k}`
      return {
        prompt: [SIMPLIFY, formatRoot(`(${k} - ${root})^2`)],
        answer: formatOption(sign),
        distractors: [formatOption(-sign), `${k} + ${root}`, Math.abs(k * k - radicand)],
        check: `abs(${k} - sqrt(${radicand}))`,
        hint: suggestFormula(`${formatRoot('a^2')} = |a|`),
        explanation: `${k * k} ${sign > 0 ? '>' : '<'} ${radicand} ⇒ ${k} ${sign > 0 ? '>' : '<'} ${root}`,
        calculation: `|${k} - ${root}|`,
      }
    }),
  },
})
