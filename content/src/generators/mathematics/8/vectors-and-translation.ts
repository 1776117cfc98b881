import { createRange, type Random } from '../../../generation'
import { formatAngle, formatVector } from '../forms/secondary-notation'
import { askValue, joinFormulas, suggestFirstStep } from '../forms/secondary-prompts'
import { defineQuestion, defineSecondarySkill } from '../forms/secondary-skill'
import { ASK_VECTOR_SUM, askChasles, askVectorMultiple } from '../forms/secondary-vectors'

type Cell = [column: number, row: number]

const ROWS = ['IJKL', 'EFGH', 'ABCD']
const LATTICE = {
  type: 'figure',
  grid: [11, 6],
  points: Object.fromEntries(
    ROWS.flatMap((names, row) =>
      [...names].map((name, column) => [name, [1 + 3 * column, 1 + 2 * row]]),
    ),
  ),
}

function getName([column, row]: Cell): string | undefined {
  return ROWS[row]?.[column]
}

/** Two distinct points, a third point with its image, and the images under wrong translations. */
function drawTranslation(
  random: Random,
): { vector: string; source: string; image: string; mistakes: string[] } | undefined {
  const cells = createRange(12).map((index): Cell => [index % 4, Math.floor(index / 4)])
  const [start, end, [x, y]] = random.sample(cells, 3)
  const [dx, dy] = [end[0] - start[0], end[1] - start[1]]
  const [source, image] = [getName([x, y]), getName([x + dx, y + dy])]
  if (!source || !image) return undefined
  const offsets: Cell[] = [
    [-dx, -dy],
    [dx, -dy],
    [-dx, dy],
    [dx, 0],
    [0, dy],
    [dx + 1, dy],
    [dx - 1, dy],
    [dx, dy + 1],
    [dx, dy - 1],
  ]
  const mistakes = offsets
    .flatMap(([column, row]) => getName([x + column, y + row]) ?? [])
    .filter((name) => name !== source)
  return { vector: `${getName(start)}${getName(end)}`, source, image, mistakes }
}

function suggestMove([start, end]: string, source: string): string {
  return `ألاحظ التنقل من $${start}$ إلى $${end}$، ثم أكرره انطلاقا من $${source}$. | Observe le trajet de $${start}$ à $${end}$, puis refais-le depuis $${source}$. | Look at the move from $${start}$ to $${end}$, then repeat it from $${source}$.`
}

export default defineSecondarySkill({
  order: 7,
  title: 'المتجهات والإزاحة | Vecteurs et translation | Vectors and translation',
  remedial: 'mathematics-7-symmetry-and-parallelograms',
  explanation:
    'تتساوى متجهتان إذا كان لهما نفس الاتجاه ونفس المنحى ونفس الطول. الإزاحة تنقل كل النقط بالمتجهة نفسها. لجمع متجهتين نضع الواحدة في نهاية الأخرى: إنها علاقة شال. | Deux vecteurs sont égaux s’ils ont même direction, même sens et même longueur. Une translation déplace tous les points selon le même vecteur. Pour additionner deux vecteurs, on les met bout à bout : c’est la relation de Chasles. | Two vectors are equal when they have the same direction and length. A translation moves every point by the same vector. To add two vectors, put them end to end: this is Chasles’s relation.',
  example: `${formatVector('AB')} + ${formatVector('BC')} = ${formatVector('AC')}`,
  picture: {
    type: 'figure',
    points: { A: [0, 0], B: [2, 2], C: [6, 1] },
    vectors: ['AB', 'BC', 'AC'],
  },
  forms: {
    image: defineQuestion([1, 2], (random) => {
      const translation = drawTranslation(random)
      if (!translation) return undefined
      const { vector, source, image, mistakes } = translation
      return {
        prompt: `ما صورة $${source}$ بالإزاحة ذات المتجهة $${formatVector(vector)}$؟ | Quelle est l’image de $${source}$ par la translation de vecteur $${formatVector(vector)}$ ? | What is the image of $${source}$ under the translation by $${formatVector(vector)}$?`,
        picture: { ...LATTICE, vectors: [vector] },
        answer: image,
        distractors: mistakes,
        hint: suggestMove(vector, source),
        explanation: `${formatVector(source + image)} = ${formatVector(vector)}`,
        explanationPicture: { ...LATTICE, vectors: [vector, source + image] },
      }
    }),
    equal: defineQuestion([1, 2, 3], (random) => {
      const translation = drawTranslation(random)
      if (!translation) return undefined
      const { vector, source, image, mistakes } = translation
      return {
        prompt: `أي متجهة تساوي $${formatVector(vector)}$؟ | Quel vecteur est égal à $${formatVector(vector)}$ ? | Which vector equals $${formatVector(vector)}$?`,
        picture: LATTICE,
        answer: formatVector(source + image),
        distractors: [image + source, ...mistakes.map((name) => source + name)].map(formatVector),
        hint: suggestMove(vector, source),
        explanation: `للمتجهتين $${formatVector(vector)}$ و $${formatVector(source + image)}$ نفس الاتجاه ونفس المنحى ونفس الطول. | $${formatVector(vector)}$ et $${formatVector(source + image)}$ ont même direction, même sens et même longueur. | $${formatVector(vector)}$ and $${formatVector(source + image)}$ have the same direction and length.`,
      }
    }),
    chasles: defineQuestion([1, 3, 4, 5], (random, difficulty) =>
      askChasles(random, difficulty === 1 ? 2 : 3, difficulty === 5),
    ),
    multiple: defineQuestion([2, 3, 5], (random, difficulty) =>
      askVectorMultiple(random, difficulty === 5),
    ),
    parallelogram: defineQuestion([3, 4, 5], (random) => {
      const [a, b, c, d] = random.sample(['A', 'B', 'C', 'D', 'E', 'F'], 4)
      return {
        prompt: [
          `${formatVector(a + b)} = ${formatVector(d + c)}`,
          'النقط غير مستقيمية. أي رباعي هو متوازي أضلاع؟ | Les points ne sont pas alignés. Quel quadrilatère est un parallélogramme ? | The points are not collinear. Which quadrilateral is a parallelogram?',
        ],
        answer: a + b + c + d,
        distractors: [a + b + d + c, a + c + b + d],
        hint: `أرسم السهمين من $${a}$ إلى $${b}$ ومن $${d}$ إلى $${c}$، ثم أدور حول الشكل. | Trace les flèches de $${a}$ à $${b}$ et de $${d}$ à $${c}$, puis fais le tour de la figure. | Draw the arrows from $${a}$ to $${b}$ and from $${d}$ to $${c}$, then go round the figure.`,
        explanation: `نقرأ الرؤوس بالدوران حول الشكل: $${a + b + c + d}$. | On nomme les sommets en tournant : $${a + b + c + d}$. | Name the vertices in order round the figure: $${a + b + c + d}$.`,
        explanationPicture: {
          type: 'figure',
          points: { [a]: [0, 0], [b]: [5, 0], [c]: [6.5, 2.5], [d]: [1.5, 2.5] },
          vectors: [a + b, d + c],
          dashed: [a + d, b + c],
        },
      }
    }),
    sum: defineQuestion([4, 5], (random) => {
      const translation = drawTranslation(random)
      if (!translation) return undefined
      const { vector, source, image, mistakes } = translation
      const [start = '', end = ''] = vector
      if (image === start) return undefined
      const expression = `${formatVector(start + source)} + ${formatVector(vector)}`
      return {
        prompt: [ASK_VECTOR_SUM, expression],
        picture: LATTICE,
        answer: formatVector(start + image),
        distractors: [
          source + end,
          ...mistakes.filter((name) => name !== start).map((name) => start + name),
        ].map(formatVector),
        hint: suggestMove(vector, source),
        calculation: `${expression} = ${formatVector(start + source)} + ${formatVector(source + image)}`,
      }
    }),
    conservation: defineQuestion([4, 5], (random) => {
      const [b, c] = random.integers(2, 35, 70)
      return {
        prompt: [
          'صور $A$ و $B$ و $C$ بإزاحة هي على التوالي $E$ و $F$ و $G$. | Une translation transforme $A$, $B$, $C$ en $E$, $F$, $G$, dans cet ordre. | A translation maps $A$, $B$, $C$ to $E$, $F$, $G$, in that order.',
          joinFormulas(`${formatAngle('ABC')} = ${b}°`, `${formatAngle('ACB')} = ${c}°`),
          askValue(formatAngle('FEG')),
        ],
        number: 180 - b - c,
        unit: '°',
        hint: suggestFirstStep(formatAngle('BAC')),
        explanation:
          'الإزاحة تحافظ على قياس الزوايا. | Une translation conserve les angles. | A translation keeps angles.',
        calculation: `${formatAngle('FEG')} = ${formatAngle('BAC')} = 180° - ${b}° - ${c}°`,
      }
    }),
  },
})
