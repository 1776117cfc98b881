import { defineForm, defineSkill } from '../../../generation'
import {
  chooseRectangleArea,
  drawRectangleFigure,
  findDiscArea,
  findTriangleArea,
  measureArea,
} from '../forms/area-and-perimeter'
import { type Conversion, convertUnit } from '../forms/measures'
import { type Figure } from '../forms/plane-figures'
import { offerChoices } from '../forms/prompts'

const CONVERSIONS: Conversion[] = [
  ['m²', 'dm²', 100],
  ['dm²', 'cm²', 100],
  ['m²', 'cm²', 10000],
  ['ha', 'm²', 10000],
]

/** A quadrilateral with horizontal bases and a dashed height. */
function drawWithHeight(
  base: number,
  top: number,
  height: number,
  sides: Record<string, string>,
): Figure {
  const points: Figure['points'] = {
    a: [0, 0],
    b: [base, 0],
    c: [2 + top, height],
    d: [2, height],
    h: [2, 0],
  }
  return {
    type: 'figure',
    points,
    polygons: ['abcd'],
    dashed: ['dh'],
    rightAngles: ['dhb'],
    sides,
    texts: [[2 + Math.max(base / 7, height / 5.5), height / 2, `${height} cm`]],
  }
}

export default defineSkill({
  order: 5,
  title: 'مساحات المضلعات والقرص | Aires des polygones et du disque | Areas of polygons and discs',
  remedial: 'mathematics-5-perimeter-and-area',
  explanation:
    'لكل شكل صيغة لحساب مساحته، والارتفاع دائما عمودي على القاعدة. لحساب مساحة شكل مركب أقسمه إلى أشكال بسيطة، ثم أجمع أو أطرح. | Chaque figure a sa formule d’aire, et une hauteur est toujours perpendiculaire à sa base. Pour une figure composée, on découpe en figures simples, puis on additionne ou on soustrait. | Each shape has its own area formula, and a height is always perpendicular to its base. For a compound shape, split it into simple shapes, then add or subtract.',
  example:
    'مساحة شبه المنحرف: $(10 + 6) × 4 ÷ 2 = 32 cm²$. | L’aire du trapèze : $(10 + 6) × 4 ÷ 2 = 32 cm²$. | The area of the trapezium: $(10 + 6) × 4 ÷ 2 = 32 cm²$.',
  picture: drawWithHeight(10, 6, 4, { ab: '10 cm', cd: '6 cm' }),
  forms: {
    rectangle: defineForm([1], (random) =>
      chooseRectangleArea(random.integer(7, 14), random.integer(4, 7)),
    ),
    triangle: defineForm([1, 2], (random, difficulty) =>
      findTriangleArea(
        random.integer(8, 14, 3 - difficulty),
        random.integer(5, 8),
        (difficulty - 1) * random.integer(2, 4),
      ),
    ),
    convert: defineForm([1, 3, 5], (random, difficulty) =>
      convertUnit(
        random.pick(difficulty === 1 ? CONVERSIONS.slice(0, 2) : CONVERSIONS),
        difficulty === 1 ? random.integer(2, 9) : random.decimal(0, 6, 1),
        difficulty < 5,
      ),
    ),
    parallelogram: defineForm([2, 3], (random, difficulty) => {
      const [base, height] = [
        random.integer(7, 12) + (difficulty === 3 ? 0.5 : 0),
        random.integer(4, 6),
      ]
      const item = measureArea(
        drawWithHeight(base, base, height, { ab: `${base} cm` }),
        'مساحة متوازي الأضلاع هي القاعدة في الارتفاع. | L’aire d’un parallélogramme, c’est base fois hauteur. | The area of a parallelogram is base times height.',
        `${base} × ${height}`,
        base * height,
      )
      return {
        ...item,
        prompt:
          'ما *مساحة* متوازي الأضلاع هذا؟ | Quelle est l’*aire* de ce parallélogramme ? | What is the *area* of this parallelogram?',
      }
    }),
    rhombus: defineForm([2, 3, 4], (random, difficulty) => {
      const [long, short] = [random.integer(8, 16, difficulty === 4 ? 1 : 2), random.integer(4, 7)]
      const picture: Figure = {
        type: 'figure',
        points: { A: [-long, 0], B: [0, -short], C: [long, 0], D: [0, short], o: [0, 0] },
        polygons: ['ABCD'],
        dashed: ['AC', 'BD'],
        rightAngles: ['CoD'],
      }
      return offerChoices(
        {
          ...measureArea(
            picture,
            'مساحة المعين هي نصف جداء قطريه. | L’aire d’un losange est la moitié du produit de ses diagonales. | The area of a rhombus is half the product of its diagonals.',
            `${long} × ${short} ÷ 2`,
            (long * short) / 2,
          ),
          prompt: `لمعين قطران طولاهما ${long} cm و ${short} cm. ما مساحته؟ | Les diagonales d’un losange mesurent ${long} cm et ${short} cm. Quelle est son aire ? | The diagonals of a rhombus are ${long} cm and ${short} cm long. What is its area?`,
        },
        [long * short, long + short, 2 * (long + short)],
      )
    }),
    trapezoid: defineForm([4, 5], (random, difficulty) => {
      const [base, top, height] = [
        random.integer(10, 15),
        random.integer(4, 7),
        random.integer(4, 7, difficulty === 4 ? 2 : 1),
      ]
      const item = measureArea(
        drawWithHeight(base, top, height, { ab: `${base} cm`, cd: `${top} cm` }),
        'مساحة شبه المنحرف هي مجموع القاعدتين في الارتفاع، مقسوما على 2. | L’aire d’un trapèze, c’est la somme des bases fois la hauteur, divisée par 2. | The area of a trapezium is the sum of the parallel sides times the height, divided by 2.',
        `(${base} + ${top}) × ${height} ÷ 2`,
        ((base + top) * height) / 2,
      )
      return {
        ...item,
        prompt:
          'ما *مساحة* شبه المنحرف هذا؟ | Quelle est l’*aire* de ce trapèze ? | What is the *area* of this trapezium?',
      }
    }),
    disc: defineForm([4, 5], (random, difficulty) =>
      findDiscArea(random.integer(2, 10), difficulty === 5),
    ),
    courtyard: defineForm([5], (random) => {
      const [length, width, side] = [
        random.integer(10, 15),
        random.integer(7, 9),
        random.integer(2, 4),
      ]
      const [left, bottom, outline] = [
        (length - side) / 2,
        (width - side) / 2,
        drawRectangleFigure(length, width, {
          ab: `${length} m`,
          bc: `${width} m`,
          ef: `${side} m`,
        }),
      ]
      const pool: Figure['points'] = {
        e: [left, bottom],
        f: [left + side, bottom],
        g: [left + side, bottom + side],
        h: [left, bottom + side],
      }
      return {
        prompt:
          'نبلط فناء رياض بالزليج، ما عدا الحوض المربع في وسطه. ما المساحة المبلطة؟ | On couvre de zellige la cour d’un riad, sauf le bassin carré du centre. Quelle aire couvre-t-on ? | We tile the courtyard of a riad, except for the square pool in the middle. What area do we tile?',
        picture: { ...outline, points: { ...outline.points, ...pool }, polygons: ['abcd', 'efgh'] },
        number: length * width - side * side,
        unit: 'm²',
        hint: `أحسب مساحة الفناء، ومساحة مربع ضلعه ${side} m. | Calcule l’aire de la cour, et celle d’un carré de côté ${side} m. | Find the area of the courtyard, and of a square of side ${side} m.`,
        explanation: `$${length} × ${width} = ${length * width}$\n$${side} × ${side} = ${side * side}$\n$${length * width} − ${side * side} = ${length * width - side * side}$`,
      }
    }),
  },
})
