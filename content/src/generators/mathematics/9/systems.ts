import { fraction } from '../../../generation'
import { createSolutionCheck } from '../forms/secondary-checks'
import { createGraph, drawSigned } from '../forms/secondary-draws'
import { formatLinear, formatScaled, formatSystem, formatTuple } from '../forms/secondary-notation'
import { askValue, joinFormulas, suggestSubstitution } from '../forms/secondary-prompts'
import { defineQuestion, defineSecondarySkill } from '../forms/secondary-skill'
import { askSystem, formatEquation } from '../forms/secondary-systems'

const TICKET_UNKNOWNS =
  'ليكن $x$ ثمن تذكرة الكبار و $y$ ثمن تذكرة الصغار. | Soit $x$ le prix adulte et $y$ le prix enfant. | Let $x$ be the adult price and $y$ the child price.'

export default defineSecondarySkill({
  order: 8,
  title: 'نظمة معادلتين | Systèmes de deux équations | Systems of two equations',
  remedial: 'mathematics-9-equations-and-inequalities',
  explanation:
    'حل نظمة هو زوج يحقق المعادلتين معا. نحذف أحد المجهولين بالتعويض أو بالتأليفة الخطية. مبيانيا، الحل هو نقطة تقاطع المستقيمين. | Une solution d’un système est un couple qui vérifie les deux équations. On élimine une inconnue par substitution ou par combinaison. Graphiquement, c’est le point d’intersection des deux droites. | A solution of a system is a pair that satisfies both equations. Eliminate one unknown by substitution or by combining the equations. On a graph, it is where the two lines cross.',
  example: [
    formatSystem('x + y = 7', 'x - y = 1'),
    '2x = 7 + 1 = 8',
    joinFormulas('x = 4', 'y = 3'),
  ],
  forms: {
    knownUnknown: defineQuestion([1], (random) => {
      const [a, x, y] = random.integers(3, 2, 8)
      return {
        prompt: [formatSystem(`x = ${x}`, formatEquation(a, 1, a * x + y)), askValue('y')],
        number: y,
        distractors: [2 * a * x + y, a * x + y - x, a * x + y - a],
        hint: suggestSubstitution(x),
        calculation: `y = ${a * x + y} - ${a} × ${x}`,
      }
    }),
    graph: defineQuestion([1, 2], (random) => {
      const [[x, y], first, second] = [
        drawSigned(random, 2, 3),
        random.pick([0.5, 1, 2]),
        random.pick([-0.5, -1, -2]),
      ]
      return {
        prompt:
          'يمثل المستقيمان معادلتي نظمة. ما حلها؟ | Les deux droites représentent les équations d’un système. Quelle est sa solution ? | The two lines show the equations of a system. What is its solution?',
        picture: createGraph(
          [first, second].map((slope) => (value: number) => y + slope * (value - x)),
        ),
        answer: formatTuple(x, y),
        distractors: [formatTuple(y, x), formatTuple(0, y - first * x), formatTuple(-x, y)],
        hint: 'أبحث عن النقطة المشتركة، وأقرأ أفصولها ثم أرتوبها. | Cherche le point commun ; lis son abscisse, puis son ordonnée. | Find the common point; read its x-coordinate, then its y-coordinate.',
        explanation: `يتقاطع المستقيمان في النقطة $${formatTuple(x, y)}$. | Les droites se coupent au point $${formatTuple(x, y)}$. | The lines cross at $${formatTuple(x, y)}$.`,
      }
    }),
    addition: defineQuestion([1, 2], (random, difficulty) =>
      askSystem(
        random,
        [random.integer(1, 2 * difficulty), difficulty, random.integer(1, 3), -difficulty],
        false,
      ),
    ),
    substitution: defineQuestion([2, 3, 4], (random, difficulty) => {
      const [[a, b], [slope, intercept, x]] = [
        random.integers(2, 1, difficulty),
        drawSigned(random, 3, 5),
      ]
      if (a + b * slope === 0) return undefined
      const [expression, total] = [
        formatLinear(slope, intercept),
        a * x + b * (slope * x + intercept),
      ]
      const equation = `${formatScaled(a, 'x')} + ${formatScaled(b, `(${expression})`)} = ${total}`
      return {
        prompt: [formatSystem(`y = ${expression}`, formatEquation(a, b, total)), askValue('x')],
        number: x,
        distractors: [slope * x + intercept, -x, total - b * intercept, x + 1],
        check: createSolutionCheck(equation),
        hint: suggestSubstitution(expression, 'y'),
        explanation: [
          equation,
          `${formatScaled(a + b * slope, 'x')} = ${total - b * intercept}`,
          a + b * slope !== 1 && `x = ${x}`,
        ],
      }
    }),
    pair: defineQuestion([3, 4, 5], (random, difficulty) =>
      askSystem(
        random,
        [
          random.integer(2, 5),
          difficulty === 3 ? 1 : random.integer(2, 3),
          random.integer(1, 5),
          random.pick([-5, -4, -3, -2, 2, 3, 5]),
        ],
        true,
      ),
    ),
    combination: defineQuestion([5], (random) =>
      askSystem(random, [random.integer(2, 5), ...drawSigned(random, 3, 5, 2)], false),
    ),
    coins: defineQuestion([3, 4], (random) => {
      const [fives, tens] = random.integers(2, 6, 20)
      const [total, amount] = [fives + tens, 5 * fives + 10 * tens]
      return {
        prompt: `في حصالة ${total} قطعة نقدية من فئتي 5 DH و 10 DH، قيمتها ${amount} DH. ما عدد قطع 10 DH؟ | Une tirelire contient ${total} pièces de 5 DH et de 10 DH, pour un total de ${amount} DH. Combien y a-t-il de pièces de 10 DH ? | A money box holds ${total} coins of 5 DH and 10 DH, worth ${amount} DH. How many 10 DH coins are there?`,
        number: tens,
        distractors: [fives, amount / 10, total - 5].filter(Number.isInteger),
        hint: `أكتب معادلة لعدد القطع، ${total}، وأخرى لقيمتها. | Écris une équation pour les ${total} pièces et une autre pour leur valeur. | Write one equation for the ${total} coins and one for their value.`,
        explanation: [
          'ليكن $x$ عدد قطع 10 DH و $y$ عدد قطع 5 DH. | Soit $x$ le nombre de pièces de 10 DH et $y$ celui des pièces de 5 DH. | Let $x$ be the number of 10 DH coins and $y$ the number of 5 DH coins.',
          formatSystem(formatEquation(1, 1, total), formatEquation(10, 5, amount)),
        ],
        calculation: `x = ${fraction(`${amount} - 5 × ${total}`, '10 - 5')}`,
      }
    }),
    tickets: defineQuestion([5], (random) => {
      const [adult, child, [a, c]] = [
        random.integer(40, 70, 5),
        random.integer(15, 30, 5),
        random.integers(2, 3, 5),
      ]
      const [first, second] = [a * adult + 3 * child, c * adult + 6 * child]
      return {
        prompt: `ثمن ${a} تذاكر للكبار و 3 للصغار هو ${first} DH. وثمن ${c} تذاكر للكبار و 6 للصغار هو ${second} DH. ما ثمن تذكرة الكبار؟ | ${a} billets adulte et 3 billets enfant coûtent ${first} DH ; ${c} billets adulte et 6 billets enfant coûtent ${second} DH. Quel est le prix d’un billet adulte ? | ${a} adult tickets and 3 child tickets cost ${first} DH; ${c} adult tickets and 6 child tickets cost ${second} DH. How much is an adult ticket?`,
        number: adult,
        unit: 'DH',
        hint: [
          TICKET_UNKNOWNS,
          `أضرب المعادلة $${formatEquation(a, 3, first)}$ في 2. | Multiplie l’équation $${formatEquation(a, 3, first)}$ par 2. | Multiply the equation $${formatEquation(a, 3, first)}$ by 2.`,
        ],
        explanation: [
          TICKET_UNKNOWNS,
          formatSystem(formatEquation(2 * a, 6, 2 * first), formatEquation(c, 6, second)),
        ],
        calculation: `x = ${fraction(`${2 * first} - ${second}`, `${2 * a} - ${c}`)}`,
      }
    }),
  },
})
