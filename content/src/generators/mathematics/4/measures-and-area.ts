import { createRange, defineForm, defineSkill, roundFloat, sumValues } from '../../../generation'
import {
  chooseRectangleArea,
  drawRectangleFigure,
  findRectangleArea,
  findRectanglePerimeter,
  findWidthFromArea,
} from '../forms/area-and-perimeter'
import { compareMeasures, type Conversion, convertMixedUnits, convertUnit } from '../forms/measures'
import { appendFormula } from '../forms/prompts'

const CONVERSIONS: Conversion[] = [
  ['m', 'dm', 10],
  ['m', 'cm', 100],
  ['m', 'mm', 1000],
  ['km', 'm', 1000],
  ['kg', 'g', 1000],
  ['t', 'kg', 1000],
  ['L', 'mL', 1000],
  ['L', 'dL', 10],
]

export default defineSkill({
  order: 8,
  title: 'وَحَداتُ الْقِياسِ وَالْمِساحَةُ | Unités de mesure et aires | Units of measure and area',
  remedial: 'mathematics-3-length-mass-and-capacity',
  explanation:
    'الْمُحيطُ طولُ الدَّوْرَةِ حَوْلَ الشَّكْلِ، وَالْمِساحَةُ عَدَدُ الْمُرَبَّعاتِ الَّتي تُغَطّيهِ. عِنْدَ التَّحْويلِ إِلى وَحْدَةٍ أَصْغَرَ يَكْبُرُ الْعَدَدُ. | Le périmètre est la longueur du tour ; l’aire est le nombre de carrés qui recouvrent la figure. Quand on convertit vers une unité plus petite, le nombre grandit. | The perimeter is the distance round a shape; the area is the number of squares that cover it. Converting to a smaller unit makes the number larger.',
  example:
    'الْمِساحَةُ: $5 × 3 = 15 cm²$. الْمُحيطُ: $2 × (5 + 3) = 16 cm$. | Aire : $5 × 3 = 15 cm²$. Périmètre : $2 × (5 + 3) = 16 cm$. | Area: $5 × 3 = 15 cm²$. Perimeter: $2 × (5 + 3) = 16 cm$.',
  picture: drawRectangleFigure(5, 3, { ab: '5 cm', bc: '3 cm' }),
  forms: {
    countSquares: defineForm([1, 2], (random, difficulty) => {
      const lengths =
        difficulty === 1
          ? createRange(random.integer(2, 3)).fill(random.integer(3, 6))
          : random.integers(3, 2, 7).sort()
      return {
        prompt:
          'كَمْ مُرَبَّعًا مِساحَةُ الشَّكْلِ الْمُلَوَّنِ؟ | Quelle est l’aire de la figure coloriée, en carreaux ? | What is the area of the coloured shape, in squares?',
        picture: {
          type: 'grid',
          rows: ['.........', ...lengths.map((length) => `.${'#'.repeat(length)}`), '.'],
        },
        number: sumValues(lengths),
        hint: `أَعُدُّ سَطْرًا سَطْرًا: في السَّطْرِ الْأَوَّلِ ${lengths[0]}. | Compte ligne par ligne : la première en a ${lengths[0]}. | Count row by row: the first has ${lengths[0]}.`,
        explanation: appendFormula(
          'أَجْمَعُ مُرَبَّعاتِ السُّطورِ: | On additionne les carreaux des lignes : | Add the squares in each row:',
          `${lengths.join(' + ')} = ${sumValues(lengths)}`,
        ),
      }
    }),
    convert: defineForm([1, 2, 4, 5], (random, difficulty) =>
      convertUnit(
        random.pick(CONVERSIONS),
        difficulty < 4 ? random.integer(2, 15) : random.decimal(1, 9, 1),
        difficulty === 1 || difficulty === 4,
      ),
    ),
    perimeter: defineForm([1, 3], (random, difficulty) =>
      findRectanglePerimeter(
        random.integer(5 * difficulty, 8 * difficulty),
        random.integer(3 * difficulty, 5 * difficulty),
      ),
    ),
    chooseArea: defineForm([2, 3], (random) =>
      chooseRectangleArea(random.integer(5, 9), random.integer(3, 5)),
    ),
    mixed: defineForm([3], (random) =>
      convertMixedUnits(
        random.pick(CONVERSIONS.slice(1, 7)),
        random.integer(2, 9),
        random.integer(5, 95, 5),
      ),
    ),
    area: defineForm([4, 5], (random, difficulty) =>
      findRectangleArea(random.integer(2 * difficulty, 3 * difficulty), random.integer(5, 8), 'm'),
    ),
    compare: defineForm([4, 5], (random) => {
      const [conversion, amount] = [random.pick(CONVERSIONS.slice(1, 7)), random.decimal(1, 6, 1)]
      return compareMeasures(
        conversion,
        amount,
        roundFloat(
          conversion[2] *
            random.pick([
              amount,
              amount / 10,
              Math.ceil(amount),
              Math.floor(amount) + (amount % 1) / 10,
            ]),
        ),
      )
    }),
    width: defineForm([5], (random) =>
      findWidthFromArea(random.integer(8, 12), random.integer(4, 7)),
    ),
  },
})
