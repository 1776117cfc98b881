import { formatPolynomial, fraction, phrase } from '../../../generation'
import {
  askCubicVariation,
  askInflection,
  askObliqueAsymptote,
} from '../forms/secondary-derivatives'
import { createGraph, drawSigned } from '../forms/secondary-draws'
import { askSolutionCount } from '../forms/secondary-functions'
import {
  formatLimit,
  formatLinear,
  formatScaled,
  substituteValue,
} from '../forms/secondary-notation'
import { suggestFirstStep, suggestFormula } from '../forms/secondary-prompts'
import { defineQuestion, defineSecondarySkill } from '../forms/secondary-skill'

export default defineSecondarySkill({
  order: 8,
  title: 'دراسة الدوال | Étude de fonctions | Function analysis',
  remedial: 'mathematics-11-derivatives',
  explanation:
    "إشارة $f'$ تعطي تغيرات $f$، وتغير إشارة $f''$ يعطي نقط الانعطاف. النهايات عند محدات مجموعة التعريف تكشف المقاربات. | Le signe de $f'$ donne les variations de $f$, et un changement de signe de $f''$ donne un point d’inflexion. Les limites aux bornes du domaine révèlent les asymptotes. | The sign of $f'$ tells where $f$ rises or falls, and a sign change of $f''$ marks a point of inflection. Limits at the ends of the domain reveal the asymptotes.",
  example: [
    'f(x) = x^2 - 4x',
    "f'(x) = 2x - 4",
    'تتناقص $f$ حتى $x = 2$ ثم تتزايد، وقيمتها الدنيا $f(2) = -4$. | $f$ décroît jusqu’à $x = 2$, puis croît : son minimum est $f(2) = -4$. | $f$ falls until $x = 2$ and then rises: its minimum is $f(2) = -4$.',
  ],
  picture: createGraph([(x) => x * x - 4 * x]),
  forms: {
    signTable: defineQuestion([1, 2], (random) => askCubicVariation(random, true)),
    stationaryPoint: defineQuestion([1, 2], (random) => {
      const [a, [x, c]] = [random.nonZero(-3, 3), drawSigned(random, 2, 6)]
      const [expression, derivative] = [
        formatPolynomial([a, -2 * a * x, c]),
        formatLinear(2 * a, -2 * a * x),
      ]
      return {
        prompt: [
          `f(x) = ${expression}`,
          'عند أي أفصول يكون المماس أفقيا؟ | En quelle abscisse la tangente est-elle horizontale ? | At which value of $x$ is the tangent horizontal?',
        ],
        number: x,
        distractors: [-x, 2 * x, c],
        check: `derivative("${expression}", "x").evaluate({x: option}) == 0`,
        hint: suggestFormula("f'(x) = 0"),
        explanation: [`f'(x) = ${derivative}`, `${derivative} = 0 ⇔ x = ${x}`],
      }
    }),
    asymptote: defineQuestion([1, 3], (random) => {
      const [[a, b, pole], isVertical] = [drawSigned(random, 3, 6), random.boolean()]
      if (a * pole + b === 0) return undefined
      const [direction, target] = isVertical
        ? [phrase('العمودي | verticale | vertical'), String(pole)]
        : [phrase('الأفقي | horizontale | horizontal'), '+∞']
      return {
        prompt: [
          `f(x) = ${fraction(formatLinear(a, b), formatLinear(1, -pole))}`,
          `ما معادلة المقارب ${direction}؟ | Quelle est l’équation de l’asymptote ${direction} ? | What is the equation of the ${direction} asymptote?`,
        ],
        answer: isVertical ? `x = ${pole}` : `y = ${a}`,
        distractors: isVertical
          ? [`x = ${-pole}`, `y = ${pole}`, `x = ${a}`]
          : [`x = ${a}`, `y = ${pole}`, 'y = 0'],
        hint: isVertical
          ? `متى ينعدم $${formatLinear(1, -pole)}$؟ | Quand $${formatLinear(1, -pole)}$ s’annule-t-il ? | When is $${formatLinear(1, -pole)}$ zero?`
          : suggestFirstStep(formatLimit(target, 'f(x)')),
        explanation: isVertical
          ? `${formatLimit(target, '|f(x)|')} = +∞`
          : `${formatLimit(target, 'f(x)')} = ${formatLimit(target, fraction(formatScaled(a, 'x'), 'x'))} = ${a}`,
      }
    }),
    solutionCount: defineQuestion([2, 3], askSolutionCount),
    variation: defineQuestion([4, 5], (random) => askCubicVariation(random, false)),
    inflection: defineQuestion([3, 4], askInflection),
    localMaximum: defineQuestion([4, 5], (random) => {
      const [k, c] = [random.integer(1, 3), random.nonZero(-9, 9)]
      const expression = formatPolynomial([1, 0, -3 * k * k, c])
      return {
        prompt: [
          `f(x) = ${expression}`,
          'ما القيمة القصوى النسبية للدالة $f$؟ | Quelle est la valeur du maximum local de $f$ ? | What is the local maximum value of $f$?',
        ],
        number: 2 * k ** 3 + c,
        check: `max(map(-9:0, image(x) = ${expression}))`,
        hint: suggestFirstStep("f'(x)"),
        explanation: [`f'(x) = 3(x + ${k})(x - ${k})`],
        calculation: `f(${-k}) = ${substituteValue(expression, -k)}`,
        explanationPicture: {
          type: 'variationTable',
          label: 'f(x)',
          bounds: ['−∞', -k, k, '+∞'],
          signs: [1, -1, 1],
          values: ['−∞', 2 * k ** 3 + c, c - 2 * k ** 3, '+∞'],
        },
      }
    }),
    obliqueAsymptote: defineQuestion([5], askObliqueAsymptote),
    optimisation: defineQuestion([5], (random) => {
      const length = random.integer(20, 80, 4)
      return {
        prompt: `نحيط حديقة مستطيلة من ثلاث جهات بسياج طوله ${length} m، والجهة الرابعة حائط. ما أكبر مساحة ممكنة؟ | On clôture trois côtés d’un jardin rectangulaire avec ${length} m de grillage ; le quatrième est un mur. Quelle est l’aire maximale ? | A fence of ${length} m encloses three sides of a rectangular garden; the fourth is a wall. What is the largest possible area?`,
        picture: {
          type: 'figure',
          points: { a: [0, 0], b: [5, 0], c: [5, 2], d: [0, 2] },
          polygons: ['abcd'],
          lines: ['dc'],
          sides: { ad: 'x', bc: 'x' },
        },
        number: length ** 2 / 8,
        unit: 'm²',
        check: `max(map(0:${length}, area(x) = x * (${length} - 2x)))`,
        hint: suggestFormula(`A(x) = x(${length} - 2x)`),
        explanation: `A'(x) = ${length} - 4x = 0 ⇔ x = ${length / 4}`,
        calculation: `A(${length / 4}) = ${length / 4} × ${length / 2}`,
      }
    }),
  },
})
