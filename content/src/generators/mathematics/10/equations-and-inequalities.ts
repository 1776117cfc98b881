import { formatPolynomial, fraction } from '../../../generation'
import { drawBounds, drawSigned } from '../forms/secondary-draws'
import { askLinearInequality } from '../forms/secondary-equations'
import {
  formatInterval,
  formatPower,
  formatProduct,
  formatRoot,
  formatSet,
  formatSum,
} from '../forms/secondary-notation'
import {
  SOLVE_EQUATION,
  SOLVE_INEQUALITY,
  suggestFirstStep,
  suggestFormula,
} from '../forms/secondary-prompts'
import { defineQuestion, defineSecondarySkill } from '../forms/secondary-skill'
import { askSystem } from '../forms/secondary-systems'

function formatDiscriminant(a: number, b: number, c: number): string {
  return `Δ = ${formatPower(b, 2)} - ${formatProduct(4, a, c)}`
}

export default defineSecondarySkill({
  order: 5,
  title:
    'المعادلات والمتراجحات والنظمات | Équations, inéquations et systèmes | Equations, inequalities and systems',
  remedial: 'mathematics-9-equations-and-inequalities',
  explanation: `إشارة المميز $Δ = b^2 - 4ac$ تعطي عدد حلول $ax^2 + bx + c = 0$. إذا كان $Δ > 0$ فالحلان هما $${fraction(`-b ± ${formatRoot('Δ')}`, '2a')}$، ولثلاثية الحدود إشارة $a$ خارج الجذرين. | Le signe du discriminant $Δ = b^2 - 4ac$ donne le nombre de solutions de $ax^2 + bx + c = 0$. Si $Δ > 0$, ce sont $${fraction(`-b ± ${formatRoot('Δ')}`, '2a')}$, et le trinôme a le signe de $a$ à l’extérieur des racines. | The sign of the discriminant $Δ = b^2 - 4ac$ gives the number of solutions of $ax^2 + bx + c = 0$. If $Δ > 0$ they are $${fraction(`-b ± ${formatRoot('Δ')}`, '2a')}$, and the quadratic has the sign of $a$ outside its roots.`,
  example: ['x^2 - 5x + 6 = 0', 'Δ = 25 - 24 = 1', `S = ${formatSet(2, 3)}`],
  forms: {
    discriminant: defineQuestion([1, 2], (random, difficulty) => {
      const [a, [b, c]] = [difficulty === 1 ? 1 : random.nonZero(-3, 4), drawSigned(random, 2, 7)]
      return {
        prompt: [
          'أحسب مميز المعادلة: | Calcule le discriminant de l’équation : | Find the discriminant of the equation:',
          `${formatPolynomial([a, b, c])} = 0`,
        ],
        number: b * b - 4 * a * c,
        distractors: [b * b + 4 * a * c, -b * b - 4 * a * c, b * b - a * c],
        hint: suggestFormula('Δ = b^2 - 4ac'),
        calculation: formatDiscriminant(a, b, c),
      }
    }),
    linearInequality: defineQuestion([1], (random) =>
      askLinearInequality(random, drawSigned(random, 1, 6, 2)[0]),
    ),
    solutionCount: defineQuestion([1, 2], (random) => {
      const [h, shift] = [random.nonZero(-5, 5), random.pick([-3, -2, 0, 0, 2, 3])]
      const [b, c] = [2 * h, h * h + shift]
      return {
        prompt: [
          'ما عدد الحلول الحقيقية للمعادلة؟ | Combien de solutions réelles a l’équation ? | How many real solutions does the equation have?',
          `${formatPolynomial([1, b, c])} = 0`,
        ],
        number: 1 - Math.sign(shift),
        distractors: [0, 1, 2],
        check: `1 + sign((${b})^2 - 4 * (${c}))`,
        hint: suggestFirstStep('Δ'),
        explanation: [
          `${formatDiscriminant(1, b, c)} = ${-4 * shift}`,
          shift === 0
            ? 'المميز منعدم: حل وحيد. | Le discriminant est nul : une seule solution. | The discriminant is zero: one solution.'
            : shift < 0
              ? 'المميز موجب قطعا: حلان. | Le discriminant est strictement positif : deux solutions. | The discriminant is positive: two solutions.'
              : 'المميز سالب قطعا: لا حل. | Le discriminant est strictement négatif : aucune solution. | The discriminant is negative: no solution.',
        ],
      }
    }),
    signTable: defineQuestion([2, 3], (random) => {
      const [[low, high], sign] = [drawBounds(random, 8), random.pick([1, -1])]
      const [relation, brackets, other] = random.pick([
        [sign > 0 ? '<' : '>', '][', '[]'],
        [sign > 0 ? '≤' : '≥', '[]', ']['],
      ] as const)
      return {
        prompt: [SOLVE_INEQUALITY, `P(x) ${relation} 0`],
        picture: {
          type: 'variationTable',
          label: 'P(x)',
          bounds: ['−∞', low, high, '+∞'],
          signs: [sign, -sign, sign],
        },
        answer: formatInterval(low, high, brackets),
        distractors: [
          formatInterval(low, high, other),
          formatInterval(high, Infinity, brackets),
          formatInterval(-Infinity, low, brackets),
        ],
        hint: `أبحث عن الإشارة المطلوبة، ثم أتحقق: هل $${low}$ و $${high}$ حلان؟ | Repère le signe voulu, puis demande-toi si $${low}$ et $${high}$ sont solutions. | Find the required sign, then ask whether $${low}$ and $${high}$ are solutions.`,
        explanation:
          brackets === '[]'
            ? `الإشارة المطلوبة بين $${low}$ و $${high}$، والصفر مقبول فالمجال مغلق. | Le signe convient entre $${low}$ et $${high}$ ; zéro est accepté, donc l’intervalle est fermé. | The sign is right between $${low}$ and $${high}$; zero is allowed, so the interval is closed.`
            : `الإشارة المطلوبة بين $${low}$ و $${high}$، والصفر مرفوض فالمجال مفتوح. | Le signe convient entre $${low}$ et $${high}$ ; zéro est exclu, donc l’intervalle est ouvert. | The sign is right between $${low}$ and $${high}$; zero is excluded, so the interval is open.`,
      }
    }),
    solve: defineQuestion([3, 4, 5], (random, difficulty) => {
      const [a, [p, q]] = [difficulty === 5 ? 2 : 1, drawSigned(random, 2, 7)]
      if (a === 2 && (p % 2 === 0 || Math.abs(p) === Math.abs(2 * q))) return undefined
      const [b, c, root] = [-p - a * q, p * q, Math.abs(p - a * q)]
      return {
        prompt: [SOLVE_EQUATION, `${formatPolynomial([a, b, c])} = 0`],
        answer: formatSet(p / a, q),
        distractors: [formatSet(-p / a, -q), formatSet((2 * p) / a, 2 * q), formatSet(p / a, -q)],
        hint: suggestFirstStep('Δ = b^2 - 4ac'),
        explanation: [
          `${formatDiscriminant(a, b, c)} = ${root ** 2}`,
          ...[-1, 1].map(
            (sign) =>
              `${fraction(formatSum(-b, sign * root), 2 * a)} = ${(sign * root - b) / (2 * a)}`,
          ),
        ],
      }
    }),
    system: defineQuestion([3, 4], (random, difficulty) =>
      askSystem(random, [random.integer(2, 5), ...drawSigned(random, 3, 5)], difficulty === 3),
    ),
    quadraticInequality: defineQuestion([4, 5], (random) => {
      const [[low, high], a, isInside] = [
        drawBounds(random, 6),
        random.pick([1, -1]),
        random.boolean(),
      ]
      const formatInside = (first: number, second: number) => formatInterval(first, second, '][')
      const formatOutside = (first: number, second: number) =>
        `${formatInterval(-Infinity, first, '][')} ∪ ${formatInterval(second, Infinity, '][')}`
      const formatAnswer = isInside ? formatInside : formatOutside
      return {
        prompt: [
          SOLVE_INEQUALITY,
          `${formatPolynomial([a, -a * (low + high), a * low * high])} ${isInside === a > 0 ? '<' : '>'} 0`,
        ],
        answer: formatAnswer(low, high),
        distractors: [
          formatInside(low, high),
          formatOutside(low, high),
          formatInside(-high, -low),
          formatOutside(-high, -low),
        ],
        hint: `أجد الجذرين، ثم أستعمل إشارة $a = ${a}$. | Trouve les racines, puis utilise le signe de $a = ${a}$. | Find the roots, then use the sign of $a = ${a}$.`,
        explanation: `الجذران هما $${low}$ و $${high}$، ولثلاثية الحدود إشارة $a$ خارجهما. | Les racines sont $${low}$ et $${high}$ ; le trinôme a le signe de $a$ à l’extérieur. | The roots are $${low}$ and $${high}$; the quadratic has the sign of $a$ outside them.`,
        explanationPicture: {
          type: 'variationTable',
          label: 'P(x)',
          bounds: ['−∞', low, high, '+∞'],
          signs: [a, -a, a],
        },
      }
    }),
    rectangle: defineQuestion([5], (random) => {
      const [width, gap] = [random.integer(4, 12), random.integer(2, 7)]
      const area = width * (width + gap)
      return {
        prompt: `مساحة حديقة مستطيلة ${area} m²، وطولها يزيد على عرضها بمقدار ${gap} m. ما عرضها؟ | Un jardin rectangulaire a une aire de ${area} m². Sa longueur dépasse sa largeur de ${gap} m. Quelle est sa largeur ? | A rectangular garden has an area of ${area} m². It is ${gap} m longer than it is wide. How wide is it?`,
        number: width,
        unit: 'm',
        check: `option * (option + ${gap}) == ${area}`,
        hint: [SOLVE_EQUATION, `x(x + ${gap}) = ${area}`],
        explanation: [
          `${formatPolynomial([1, gap, -area])} = 0`,
          `Δ = ${gap * gap} + ${4 * area} = ${2 * width + gap}^2`,
          'نحتفظ بالحل الموجب. | On garde la solution positive. | Keep the positive solution.',
        ],
        calculation: `x = ${fraction(`${-gap} + ${2 * width + gap}`, 2)}`,
      }
    }),
  },
})
