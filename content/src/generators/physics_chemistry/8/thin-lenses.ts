import { defineForm, defineSkill, type GeneratedItem } from '../../../generation'
import { askValue, defineQuestions } from '../forms/items'

/** Focal lengths in cm whose vergence is a terminating decimal. */
const FOCAL_LENGTHS = [2, 4, 5, 8, 10, 20, 25, 40, 50]

/** Draws two parallel rays that converge `cellCount` grid cells behind a converging lens. */
function drawFocusedRays(cellCount: number): GeneratedItem['picture'] {
  return {
    type: 'figure',
    grid: [10, 6],
    points: {
      O: [3, 3],
      "F'": [3 + cellCount, 3],
      a: [0, 5],
      b: [3, 5],
      c: [0, 1],
      d: [3, 1],
      e: [0, 3],
      f: [10, 3],
      g: [3, 6],
      h: [3, 0],
      i: [2.7, 5.6],
      j: [3.3, 5.6],
      k: [2.7, 0.4],
      l: [3.3, 0.4],
    },
    segments: ['gh', 'gi', 'gj', 'hk', 'hl', 'ab', 'cd', "bF'", "dF'"],
    dashed: ['ef'],
  }
}

export default defineSkill({
  order: 6,
  title: 'العدسات الرقيقة | Les lentilles minces | Thin lenses',
  picture: drawFocusedRays(4),
  explanation:
    'العدسة المجمعة حافتها رقيقة، وتجمع الأشعة الموازية لمحورها في البؤرة $F′$. المسافة البؤرية هي $f = OF′$. قوة العدسة بالديوبتري هي $$C = \\frac{1}{f}$$ حيث $f$ بالمتر. | Une lentille convergente, à bords minces, concentre au foyer $F′$ les rayons parallèles à son axe. Sa distance focale est $f = OF′$. Sa vergence, en dioptries, est $$C = \\frac{1}{f}$$ avec $f$ en mètres. | A converging lens has thin edges and brings rays parallel to its axis to the focus $F′$. Its focal length is $f = OF′$. Its power in dioptres is $$C = \\frac{1}{f}$$ with $f$ in metres.',
  example: '$f = 20 cm = 0.2 m$\n$C = 1 ÷ 0.2 = 5 δ$',
  forms: {
    rays: defineQuestions(
      [1, 2],
      [
        [
          'ما نوع عدسة وسطها أسمك من حافتها؟ | Une lentille est plus épaisse au centre qu’au bord. De quel type est-elle ? | A lens is thicker in the middle than at the edge. What type is it?',
          ['مجمعة | convergente | converging', 'مفرقة | divergente | diverging'],
          'هذا هو شكل المكبرة. | C’est la forme d’une loupe. | This is the shape of a magnifying glass.',
          'العدسة ذات الحافة الرقيقة تقرب الأشعة من محورها. | Une lentille à bords minces rabat les rayons vers son axe. | A thin-edged lens bends rays towards its axis.',
        ],
        [
          'ماذا يحدث لشعاع يمر بالمركز البصري لعدسة رقيقة؟ | Que devient un rayon passant par le centre optique d’une lentille mince ? | What happens to a ray through the optical centre of a thin lens?',
          [
            'لا ينحرف | il n’est pas dévié | it goes straight on',
            'ينحرف نحو البؤرة | il est dévié vers le foyer | it bends to the focus',
            'ينعكس إلى الخلف | il est réfléchi | it is reflected',
          ],
          'في المركز يكون وجها العدسة متوازيين. | Au centre, les deux faces sont parallèles. | At the centre, the two faces are parallel.',
          'كل شعاع يمر بالمركز البصري يتابع مساره المستقيمي. | Tout rayon passant par le centre optique continue en ligne droite. | Any ray through the optical centre keeps its direction.',
        ],
      ],
    ),
    readFocalLength: defineForm([1, 2], (random) => {
      const [cellCount, scale] = [random.integer(2, 6), random.pick([2, 3, 4, 5])]
      return askValue({
        prompt: `ضلع كل مربع يمثل ${scale} cm. ما المسافة البؤرية للعدسة؟ | Un carreau représente ${scale} cm. Quelle est la distance focale de la lentille ? | One square stands for ${scale} cm. What is the focal length of the lens?`,
        picture: drawFocusedRays(cellCount),
        hint: 'أعد المربعات من العدسة إلى نقطة التقاء الأشعة. | Compte les carreaux de la lentille au point où les rayons se croisent. | Count the squares from the lens to where the rays meet.',
        law: "f = OF'",
        expression: `${cellCount} × ${scale}`,
        value: cellCount * scale,
        unit: 'cm',
        check: `option / ${scale} == ${cellCount}`,
      })
    }),
    vergence: defineForm([3, 4], (random) => {
      const focalLength = random.pick(FOCAL_LENGTHS)
      return askValue({
        prompt: `ما قوة عدسة مجمعة مسافتها البؤرية ${focalLength} cm؟ | Quelle est la vergence d’une lentille convergente de distance focale ${focalLength} cm ? | What is the power of a converging lens of focal length ${focalLength} cm?`,
        hint: 'أحول المسافة البؤرية إلى المتر. | Convertis la distance focale en mètres. | Convert the focal length to metres.',
        law: 'C = \\frac{1}{f}',
        steps: [`$${focalLength} cm = ${focalLength / 100} m$`],
        expression: `1 ÷ ${focalLength / 100}`,
        value: 100 / focalLength,
        unit: 'δ',
        check: `option * ${focalLength} == 100`,
      })
    }),
    focalLength: defineForm([3, 4], (random) => {
      const vergence = 100 / random.pick(FOCAL_LENGTHS)
      return askValue({
        prompt:
          'ما المسافة البؤرية لهذه العدسة، بالسنتيمتر؟ | Quelle est la distance focale de cette lentille, en centimètres ? | What is the focal length of this lens, in centimetres?',
        data: [`C = ${vergence} δ`],
        hint: 'مقلوب القوة يعطي المسافة بالمتر. | L’inverse de la vergence donne des mètres. | The reciprocal of the power is in metres.',
        law: 'f = \\frac{1}{C}',
        steps: [`$1 ÷ ${vergence} = ${1 / vergence} m$`],
        expression: `${1 / vergence} × 100`,
        value: 100 / vergence,
        unit: 'cm',
        check: `option / 100 * ${vergence} == 1`,
      })
    }),
    rankLenses: defineForm([4, 5], (random) => {
      const lengths = random.sample(FOCAL_LENGTHS, 3).sort((first, second) => second - first)
      const vergenceIndex = random.integer(0, 2)
      return {
        prompt:
          'أرتب العدسات من الأقل تجميعا إلى الأكثر تجميعا. | Range les lentilles de la moins convergente à la plus convergente. | Order the lenses from least to most converging.',
        sequence: lengths.map((length, index) =>
          index === vergenceIndex ? `$C = ${100 / length} δ$` : `$f = ${length} cm$`,
        ),
        hint: 'أحسب قوة كل عدسة ثم أقارن. | Calcule chaque vergence, puis compare. | Work out each power, then compare.',
        explanation: lengths
          .map((length) => `$f = ${length} cm → C = ${100 / length} δ$`)
          .join('\n'),
      }
    }),
    image: defineForm([5], (random) => {
      const focalLength = random.pick([10, 20, 25, 50])
      const isReal = random.boolean()
      const distance = focalLength * (isReal ? random.pick([2, 3]) : random.pick([0.4, 0.6]))
      const real = 'حقيقية ومقلوبة | réelle et renversée | real and inverted'
      const virtual = 'وهمية ومعتدلة | virtuelle et droite | virtual and upright'
      const comparison = `$f = ${focalLength} cm$\n$${distance} cm ${isReal ? '>' : '<'} ${focalLength} cm$\n`
      return {
        prompt: `يوجد شيء على بعد ${distance} cm من عدسة مجمعة قوتها $${100 / focalLength} δ$. ما طبيعة صورته؟ | Un objet est à ${distance} cm d’une lentille convergente de $${100 / focalLength} δ$. Comment est son image ? | An object is ${distance} cm from a converging lens of $${100 / focalLength} δ$. What is its image like?`,
        answer: isReal ? real : virtual,
        distractors: [
          isReal ? virtual : real,
          'حقيقية ومعتدلة | réelle et droite | real and upright',
          'وهمية ومقلوبة | virtuelle et renversée | virtual and inverted',
        ],
        hint: 'أقارن بعد الشيء بالمسافة البؤرية. | Compare la distance de l’objet à la distance focale. | Compare the object’s distance with the focal length.',
        explanation: isReal
          ? `${comparison}الشيء أبعد من البؤرة، فتتكون صورة مقلوبة على شاشة. | ${comparison}L’objet est au-delà du foyer : l’image, renversée, se forme sur un écran. | ${comparison}The object is beyond the focus, so an inverted image forms on a screen.`
          : `${comparison}الشيء بين البؤرة والعدسة، فتعمل العدسة كمكبرة. | ${comparison}L’objet est entre le foyer et la lentille, qui sert de loupe. | ${comparison}The object is inside the focal length, so the lens acts as a magnifier.`,
      }
    }),
  },
})
