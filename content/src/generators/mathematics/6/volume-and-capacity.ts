import { defineForm, defineSkill, roundFloat } from '../../../generation'
import { type Conversion, convertUnit } from '../forms/measures'
import { appendFormula, type NumberItem, offerChoices } from '../forms/prompts'

const CUBOID_RULE =
  'حجم متوازي المستطيلات هو الطول في العرض في الارتفاع. | Le volume d’un pavé droit, c’est longueur fois largeur fois hauteur. | The volume of a cuboid is length times width times height.'
const CONVERSIONS: Conversion[] = [
  ['L', 'mL', 1000],
  ['dm³', 'cm³', 1000],
  ['m³', 'dm³', 1000],
  ['m³', 'L', 1000],
  ['L', 'cm³', 1000],
]

function measureCuboid(length: number, width: number, height: number, unit: string): NumberItem {
  const number = roundFloat(length * width * height)
  return {
    prompt:
      'ما حجم متوازي المستطيلات هذا؟ | Quel est le volume de ce pavé droit ? | What is the volume of this cuboid?',
    picture: {
      type: 'cuboid',
      length,
      width,
      height,
      labels: [length, width, height].map((edge) => `${edge} ${unit}`),
    },
    number,
    unit: `${unit}³`,
    hint: CUBOID_RULE,
    explanation: appendFormula(
      CUBOID_RULE,
      `${length} × ${width} × ${height} = ${number} ${unit}³`,
    ),
  }
}

export default defineSkill({
  order: 6,
  title: 'الحجم والسعة | Volumes et contenances | Volume and capacity',
  remedial: 'mathematics-5-perimeter-and-area',
  explanation:
    'الحجم هو عدد المكعبات التي تملأ المجسم. حجم الموشور القائم أو الأسطوانة هو مساحة القاعدة في الارتفاع. أتذكر أن $1 dm³ = 1 L$ وأن $1 m³ = 1000 L$. | Le volume est le nombre de cubes qui remplissent un solide. Pour un prisme droit ou un cylindre, c’est l’aire de la base fois la hauteur. À retenir : $1 dm³ = 1 L$ et $1 m³ = 1000 L$. | Volume is the number of cubes that fill a solid. For a right prism or a cylinder, it is the area of the base times the height. Remember: $1 dm³ = 1 L$ and $1 m³ = 1000 L$.',
  example:
    'في كل طبقة $4 × 3 = 12$ مكعبا، وفي الطبقتين $12 × 2 = 24$. | Chaque couche a $4 × 3 = 12$ cubes, et les deux couches $12 × 2 = 24$. | Each layer has $4 × 3 = 12$ cubes, and both layers have $12 × 2 = 24$.',
  picture: { type: 'cuboid', length: 4, width: 3, height: 2 },
  forms: {
    countCubes: defineForm([1, 2], (random, difficulty) => {
      const [length, width, height] = [
        random.integer(2, 3 + difficulty),
        random.integer(2, 3),
        random.integer(difficulty, difficulty + 1),
      ]
      return {
        prompt:
          'كم مكعبا صغيرا في هذا المجسم الممتلئ؟ | Combien de petits cubes forment ce solide plein ? | How many small cubes make this solid block?',
        picture: { type: 'cuboid', length, width, height },
        number: length * width * height,
        hint: 'أعد مكعبات الطبقة العليا، ثم أعد الطبقات. | Compte les cubes de la couche du dessus, puis les couches. | Count the cubes in the top layer, then count the layers.',
        explanation: `في الطبقة: $${length} × ${width} = ${length * width}$.\nفي الكل: $${length * width} × ${height} = ${length * width * height}$. | Une couche : $${length} × ${width} = ${length * width}$.\nEn tout : $${length * width} × ${height} = ${length * width * height}$. | One layer: $${length} × ${width} = ${length * width}$.\nIn all: $${length * width} × ${height} = ${length * width * height}$.`,
      }
    }),
    convert: defineForm([1, 2, 3, 4], (random, difficulty) =>
      convertUnit(
        random.pick(CONVERSIONS.slice(0, difficulty + 1)),
        difficulty < 3 ? random.integer(2, 12) : random.decimal(0, 9, 1),
        difficulty % 2 === 1,
      ),
    ),
    chooseVolume: defineForm([2, 3], (random) => {
      const [length, width, height] = [
        random.integer(5, 10),
        random.integer(3, 5),
        random.integer(2, 6),
      ]
      return offerChoices(measureCuboid(length, width, height, 'cm'), [
        length + width + height,
        length * width,
        (length + width) * height,
      ])
    }),
    volume: defineForm([3, 4], (random, difficulty) =>
      measureCuboid(
        random.integer(6, 12),
        random.integer(4, 6),
        random.integer(2, 5) + (difficulty === 4 ? 0.5 : 0),
        'm',
      ),
    ),
    aquarium: defineForm([4, 5], (random, difficulty) => {
      const edges = [random.integer(5, 9), random.integer(3, 4), random.integer(3, 5)] as const
      const item = measureCuboid(...edges, 'dm')
      return {
        ...item,
        prompt:
          'كم لترا يسع حوض السمك هذا؟ | Combien de litres peut contenir cet aquarium ? | How many litres can this fish tank hold?',
        picture:
          difficulty === 4
            ? item.picture
            : measureCuboid(edges[0] * 10, edges[1] * 10, edges[2] * 10, 'cm').picture,
        unit: 'L',
        hint: 'أحسب الحجم بالديسيمتر المكعب، لأن $1 dm³ = 1 L$. | Calcule le volume en décimètres cubes, car $1 dm³ = 1 L$. | Find the volume in cubic decimetres, because $1 dm³ = 1 L$.',
        explanation: `$${edges.map((edge) => `${edge} dm`).join(' × ')} = ${item.number} dm³$\n$${item.number} dm³ = ${item.number} L$`,
      }
    }),
    cylinder: defineForm([5], (random) => {
      const [radius, height] = [random.pick([2, 3, 5, 10]), random.pick([5, 10, 20])]
      const base = roundFloat(3.14 * radius * radius)
      return {
        prompt: `علبة أسطوانية شعاعها ${radius} cm وارتفاعها ${height} cm. ما حجمها؟ نأخذ $π ≈ 3.14$. | Une boîte cylindrique a un rayon de ${radius} cm et une hauteur de ${height} cm. Quel est son volume ? On prend $π ≈ 3.14$. | A cylindrical tin has a radius of ${radius} cm and a height of ${height} cm. What is its volume? Take $π ≈ 3.14$.`,
        picture: 'canned-food',
        number: base * height,
        unit: 'cm³',
        hint: `أحسب أولا مساحة قرص شعاعه ${radius} cm. | Calcule d’abord l’aire d’un disque de rayon ${radius} cm. | First find the area of a disc of radius ${radius} cm.`,
        explanation: `$${radius} × ${radius} × 3.14 = ${base} cm²$\n$${base} × ${height} = ${base * height} cm³$`,
      }
    }),
    depth: defineForm([5], (random) => {
      const [length, width, depth] = [
        random.integer(5, 12),
        random.integer(3, 5),
        random.pick([1.5, 2, 2.5, 3]),
      ]
      const [base, volume] = [length * width, length * width * depth]
      return {
        prompt: `حوض سقي على شكل متوازي مستطيلات حجمه ${volume} m³. طوله ${length} m وعرضه ${width} m. ما عمقه؟ | Un bassin d’irrigation en forme de pavé droit a un volume de ${volume} m³. Il mesure ${length} m sur ${width} m. Quelle est sa profondeur ? | An irrigation tank is a cuboid of volume ${volume} m³. It is ${length} m long and ${width} m wide. How deep is it?`,
        number: depth,
        unit: 'm',
        hint: `أحسب مساحة القعر، ثم أقسم ${volume} عليها. | Calcule l’aire du fond, puis divise ${volume} par cette aire. | Find the area of the floor, then divide ${volume} by it.`,
        explanation: `$${length} × ${width} = ${base} m²$\n$${volume} ÷ ${base} = ${depth} m$`,
      }
    }),
  },
})
