import { fraction, reduceFraction } from '../../../generation'
import { PYTHAGOREAN_TRIPLES } from '../forms/secondary-draws'
import { formatAngle, formatRoot, simplifyRoot } from '../forms/secondary-notation'
import {
  askValue,
  CALCULATE,
  joinFormulas,
  suggestFirstStep,
  suggestFormula,
} from '../forms/secondary-prompts'
import { defineQuestion, defineSecondarySkill } from '../forms/secondary-skill'
import { askRatio, askSideFromRatio, createRightTriangle } from '../forms/secondary-triangles'

const ACUTE = '$x$ قياس زاوية حادة. | $x$ est la mesure d’un angle aigu. | $x$ is an acute angle.'

export default defineSecondarySkill({
  order: 4,
  title: 'الحساب المثلثي | Trigonométrie du triangle rectangle | Right-triangle trigonometry',
  remedial: 'mathematics-8-pythagoras-and-cosine',
  explanation:
    'في مثلث قائم الزاوية: الجيب هو المقابل على الوتر، وجيب التمام هو المحاذي على الوتر، والظل هو المقابل على المحاذي. ولدينا دائما $\\sin^2 x + \\cos^2 x = 1$. | Dans un triangle rectangle, le sinus est le côté opposé sur l’hypoténuse, le cosinus l’adjacent sur l’hypoténuse, et la tangente l’opposé sur l’adjacent. On a toujours $\\sin^2 x + \\cos^2 x = 1$. | In a right triangle, sine is opposite over hypotenuse, cosine is adjacent over hypotenuse, and tangent is opposite over adjacent. It is always true that $\\sin^2 x + \\cos^2 x = 1$.',
  example: `\\sin${formatAngle('ABC')} = ${fraction('AC', 'BC')} = ${fraction(3, 5)}`,
  picture: createRightTriangle(['A', 'B', 'C'], 4, 3, {
    sides: { AB: 4, AC: 3, BC: 5 },
    angles: { ABC: '' },
  }),
  forms: {
    sine: defineQuestion([1, 2], (random) => askRatio(random, 'sin')),
    cosine: defineQuestion([1], (random) => askRatio(random, 'cos')),
    tangent: defineQuestion([1, 2], (random) => askRatio(random, 'tan')),
    complement: defineQuestion([2, 3], (random) => {
      const [[name, other], angle] = [random.sample(['sin', 'cos'], 2), random.integer(10, 80)]
      return {
        prompt: [ACUTE, `\\${name} x = \\${other} ${angle}°`, askValue('x')],
        number: 90 - angle,
        unit: '°',
        distractors: [angle, 180 - angle, 90 + angle],
        check: `option < 90 and ${name}(option * pi / 180) == ${other}(${angle} deg)`,
        hint: `أفكر في الزاويتين الحادتين لمثلث قائم الزاوية، قياس إحداهما $${angle}°$. | Pense aux deux angles aigus d’un triangle rectangle, dont l’un mesure $${angle}°$. | Think of the two acute angles of a right triangle, one of them $${angle}°$.`,
        explanation:
          'جيب زاوية يساوي جيب تمام متممتها. | Le sinus d’un angle est le cosinus de son complémentaire. | The sine of an angle is the cosine of its complement.',
        calculation: `x = 90° - ${angle}°`,
      }
    }),
    side: defineQuestion([3, 4, 5], (random, difficulty) =>
      askSideFromRatio(random, random.pick(['sin', 'cos', 'tan']), difficulty === 5),
    ),
    quotient: defineQuestion([3, 4], (random) => {
      const [a, b, c] = random.pick(PYTHAGOREAN_TRIPLES)
      return {
        prompt: [
          joinFormulas(`\\sin x = ${fraction(a, c)}`, `\\cos x = ${fraction(b, c)}`),
          askValue('\\tan x'),
        ],
        answer: fraction(a, b),
        distractors: [fraction(b, a), fraction(a * b, c * c), fraction(a + b, c)],
        hint: suggestFormula(`\\tan x = ${fraction('\\sin x', '\\cos x')}`),
        calculation: `\\tan x = ${fraction(a, c)} × ${fraction(c, b)}`,
      }
    }),
    identity: defineQuestion([4, 5], (random, difficulty) => {
      const [name, other] = random.sample(['sin', 'cos'], 2)
      const [a, , c] =
        difficulty === 4
          ? random.pick(PYTHAGOREAN_TRIPLES)
          : random.pick([
              [1, 0, 3],
              [2, 0, 3],
              [1, 0, 4],
              [3, 0, 4],
              [2, 0, 5],
              [2, 0, 7],
            ] as const)
      const formatOption = (square: number) => fraction(simplifyRoot(square), c)
      return {
        prompt: [ACUTE, `\\${name} x = ${fraction(a, c)}`, askValue(`\\${other} x`)],
        answer: formatOption(c * c - a * a),
        distractors: [
          reduceFraction(c - a, c),
          fraction(c * c - a * a, c * c),
          formatOption(c * c + a * a),
        ],
        check: `${other}(a${name}(${a} / ${c}))`,
        hint: suggestFormula('\\sin^2 x + \\cos^2 x = 1'),
        explanation: `\\${other}^2 x = 1 - ${fraction(a * a, c * c)} = ${fraction(c * c - a * a, c * c)}`,
        calculation: `\\${other} x = ${formatRoot(fraction(c * c - a * a, c * c))}`,
      }
    }),
    expression: defineQuestion([5], (random) => {
      const [angle, k, b] = [random.integer(12, 40), random.integer(2, 7), random.integer(1, 9)]
      return {
        prompt: [CALCULATE, `${k}\\sin^2 ${angle}° + ${k}\\sin^2 ${90 - angle}° - ${b}`],
        number: k - b,
        check: `abs(${k} * sin(${angle} deg)^2 + ${k} * sin(${90 - angle} deg)^2 - ${b} - option) < 1e-9`,
        hint: suggestFirstStep(`${angle}° + ${90 - angle}°`),
        explanation: [
          `\\sin ${90 - angle}° = \\cos ${angle}°`,
          `\\sin^2 ${angle}° + \\cos^2 ${angle}° = 1`,
        ],
        calculation: `${k} × 1 - ${b}`,
      }
    }),
    height: defineQuestion([5], (random) => {
      const [[angle, tangent], distance] = [
        random.pick([
          [31, 0.6],
          [35, 0.7],
          [42, 0.9],
          [50, 1.2],
        ] as const),
        random.pick([8, 10, 12, 15]),
      ]
      return {
        prompt: `على بعد ${distance} m من نخلة، نرى قمتها من سطح الأرض بزاوية $${angle}°$. أحسب ارتفاعها بأخذ $\\tan ${angle}° ≈ ${tangent}$. | À ${distance} m d’un palmier, on voit son sommet depuis le sol sous un angle de $${angle}°$. Calcule sa hauteur avec $\\tan ${angle}° ≈ ${tangent}$. | From the ground ${distance} m away, the top of a palm tree is at an angle of $${angle}°$. Find its height, using $\\tan ${angle}° ≈ ${tangent}$.`,
        picture: createRightTriangle(['a', 'b', 'c'], 1, tangent, {
          sides: { ab: `${distance} m`, ac: 'h' },
          angles: { abc: `${angle}°` },
        }),
        number: distance * tangent,
        unit: 'm',
        hint: suggestFormula(`\\tan ${angle}° = ${fraction('h', distance)}`),
        explanation: `h = ${distance} × \\tan ${angle}°`,
        calculation: `${distance} × ${tangent}`,
      }
    }),
  },
})
