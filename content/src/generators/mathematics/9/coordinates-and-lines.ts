import { fraction, parenthesize, reduceFraction } from '../../../generation'
import { createGraph, drawSigned } from '../forms/secondary-draws'
import { drawFraction } from '../forms/secondary-fractions'
import { readLine } from '../forms/secondary-lines'
import {
  formatGroup,
  formatLinear,
  formatPower,
  formatProduct,
  formatRoot,
  formatScaled,
  formatSigned,
  formatTuple,
  formatVector,
} from '../forms/secondary-notation'
import {
  askCoordinates,
  askValue,
  joinFormulas,
  ORTHONORMAL,
  suggestFormula,
} from '../forms/secondary-prompts'
import { defineQuestion, defineSecondarySkill } from '../forms/secondary-skill'
import {
  askFourthVertex,
  askMidpoint,
  askVectorCoordinates,
  describePoints,
} from '../forms/secondary-vectors'

export default defineSecondarySkill({
  order: 6,
  title:
    'الإحداثيات ومعادلة مستقيم | Vecteurs, coordonnées et droites | Vectors, coordinates and lines',
  remedial: 'mathematics-8-vectors-and-translation',
  explanation:
    'إحداثيتا متجهة هما إحداثيتا النهاية ناقص إحداثيتي الأصل. في المعادلة $y = mx + p$، العدد $m$ هو الميل. للمستقيمين المتوازيين الميل نفسه، وفي معلم متعامد ممنظم جداء ميلي مستقيمين متعامدين هو $-1$. | Les coordonnées d’un vecteur sont celles de l’extrémité moins celles de l’origine. Dans $y = mx + p$, $m$ est la pente. Deux parallèles ont la même pente ; en repère orthonormé, les pentes de deux perpendiculaires ont pour produit $-1$. | A vector’s coordinates are those of its end minus those of its start. In $y = mx + p$, $m$ is the slope. Parallel lines have the same slope; in orthonormal axes, the slopes of perpendicular lines multiply to $-1$.',
  example: [describePoints({ A: [1, 1], B: [3, 5] }), `m = ${fraction('5 - 1', '3 - 1')} = 2`],
  forms: {
    readPoint: defineQuestion([1], (random) => {
      const [x, y] = drawSigned(random, 2, 4, 2)
      return {
        prompt: askCoordinates('A'),
        picture: createGraph([], { points: { A: [x, y] } }),
        answer: formatTuple(x, y),
        distractors: [formatTuple(y, x), formatTuple(-x, y), formatTuple(x, -y)],
        hint: 'أقرأ الأفصول على المحور الأفقي أولا. | Lis d’abord l’abscisse, sur l’axe horizontal. | Read the horizontal axis first.',
        explanation: joinFormulas(`x_A = ${x}`, `y_A = ${y}`),
      }
    }),
    vector: defineQuestion([1, 2], askVectorCoordinates),
    midpoint: defineQuestion([1, 2], askMidpoint),
    distance: defineQuestion([3, 4], (random) => {
      const [[x, y], [dx, dy, length], sign] = [
        drawSigned(random, 2, 5),
        random.pick([
          [3, 4, 5],
          [4, 3, 5],
          [6, 8, 10],
          [8, 6, 10],
          [5, 12, 13],
        ] as const),
        random.pick([1, -1]),
      ]
      return {
        prompt: [
          ORTHONORMAL,
          describePoints({ A: [x, y], B: [x + dx, y + sign * dy] }),
          askValue('AB'),
        ],
        number: length,
        distractors: [dx + dy, length ** 2, Math.abs(dx - dy)],
        check: `distance([${x}, ${y}], [${x + dx}, ${y + sign * dy}])`,
        hint: askCoordinates(formatVector('AB')),
        explanation: formatVector('AB') + formatTuple(dx, sign * dy),
        calculation: `AB = ${formatRoot(`${dx}^2 + ${formatPower(sign * dy, 2)}`)} = ${formatRoot(length ** 2)}`,
      }
    }),
    slope: defineQuestion([2, 3], (random) => {
      const [[x, y, slope], run] = [drawSigned(random, 3, 5), random.integer(2, 4)]
      return {
        prompt: [
          describePoints({ A: [x, y], B: [x + run, y + slope * run] }),
          'ما ميل المستقيم $(AB)$؟ | Quel est le coefficient directeur de $(AB)$ ? | What is the slope of line $(AB)$?',
        ],
        number: slope,
        distractors: [-slope, 1 / slope, slope * run],
        hint: suggestFormula(`m = ${fraction('y_B - y_A', 'x_B - x_A')}`),
        calculation: `m = ${fraction(`${y + slope * run} - ${parenthesize(y)}`, `${x + run} - ${parenthesize(x)}`)}`,
      }
    }),
    readLine: defineQuestion([3, 4], (random) => readLine(random, 'y', random.nonZero(-3, 3))),
    fourthVertex: defineQuestion([5], askFourthVertex),
    parallel: defineQuestion([4, 5], (random) => {
      const [slope, intercept, x, y] = drawSigned(random, 4, 6)
      if (y - slope * x === intercept) return undefined
      return {
        prompt: [
          `يمر مستقيم من $A${formatTuple(x, y)}$ ويوازي المستقيم $y = ${formatLinear(slope, intercept)}$. ما أرتوبه عند الأصل؟ | Une droite passe par $A${formatTuple(x, y)}$ et est parallèle à la droite $y = ${formatLinear(slope, intercept)}$. Quelle est son ordonnée à l’origine ? | A line through $A${formatTuple(x, y)}$ is parallel to $y = ${formatLinear(slope, intercept)}$. What is its y-intercept?`,
        ],
        number: y - slope * x,
        hint: `أعوض بإحداثيتي $A$ في $y = ${formatScaled(slope, 'x')} + p$. | Place les coordonnées de $A$ dans $y = ${formatScaled(slope, 'x')} + p$. | Put the coordinates of $A$ into $y = ${formatScaled(slope, 'x')} + p$.`,
        explanation: `${y} = ${formatProduct(slope, x)} + p`,
        calculation: `p = ${y} - ${parenthesize(slope * x)}`,
      }
    }),
    perpendicular: defineQuestion([5], (random) => {
      const [[a, b], intercept] = [
        drawFraction(random, true, random.integer(2, 5)),
        random.nonZero(-6, 6),
      ]
      const slope = reduceFraction(a, b)
      return {
        prompt: [
          ORTHONORMAL,
          `y = ${slope}x ${formatSigned(intercept)}`,
          'ما ميل مستقيم عمودي على هذا المستقيم؟ | Quelle est la pente d’une perpendiculaire à cette droite ? | What is the slope of a line perpendicular to this one?',
        ],
        answer: reduceFraction(-b, a),
        distractors: [reduceFraction(b, a), reduceFraction(-a, b), slope],
        hint: suggestFormula(`${slope} × m = -1`),
        calculation: `m = -1 ÷ ${a < 0 ? formatGroup(slope) : slope}`,
      }
    }),
  },
})
