import { defineForm, defineSkill, type GeneratedItem } from '../../../generation'
import { askValue, defineQuestions } from '../forms/items'

const GRAVITY = 'g = 10 N/kg'

function drawSlope(height: number): GeneratedItem['picture'] {
  return {
    type: 'figure',
    points: { A: [0, 4], B: [7, 0], c: [0, 0] },
    polygons: ['ABc'],
    rightAngles: ['AcB'],
    sides: { Ac: `${height} m` },
  }
}

export default defineSkill({
  order: 3,
  title:
    'الطاقة الحركية وطاقة الوضع | Énergie cinétique et énergie potentielle | Kinetic and potential energy',
  remedial: 'physics_chemistry-11-work-and-power',
  picture: 'roller-coaster',
  explanation:
    'الطاقة الحركية هي $$E_c = \\frac{1}{2} m v^2$$ وطاقة الوضع الثقالية هي $$E_{pp} = m g z$$ ومجموعهما، الطاقة الميكانيكية، ينحفظ في غياب الاحتكاكات. تغير الطاقة الحركية يساوي مجموع أشغال القوى. | L’énergie cinétique est $$E_c = \\frac{1}{2} m v^2$$ et l’énergie potentielle de pesanteur est $$E_{pp} = m g z$$. Leur somme, l’énergie mécanique, se conserve sans frottements. La variation d’énergie cinétique égale la somme des travaux des forces. | Kinetic energy is $$E_c = \\frac{1}{2} m v^2$$ and gravitational potential energy is $$E_{pp} = m g z$$. Their sum, mechanical energy, is conserved without friction. The change in kinetic energy equals the total work of the forces.',
  example:
    'سقوط حر من ارتفاع 5 m بدون سرعة بدئية: $v² = 2 × 10 × 5 = 100$، إذن $v = 10 m/s$. | Chute libre de 5 m sans vitesse initiale : $v² = 2 × 10 × 5 = 100$, donc $v = 10 m/s$. | Free fall from rest through 5 m: $v² = 2 × 10 × 5 = 100$, so $v = 10 m/s$.',
  forms: {
    concepts: defineQuestions(
      [2, 3],
      [
        [
          'تتضاعف سرعة سيارة. في كم تضرب طاقتها الحركية؟ | La vitesse d’une voiture double. Par combien son énergie cinétique est-elle multipliée ? | A car’s speed doubles. By what is its kinetic energy multiplied?',
          ['4', '2', '8'],
          'ما أس السرعة في تعبير الطاقة الحركية؟ | Quel est l’exposant de la vitesse dans l’énergie cinétique ? | What is the exponent of speed in kinetic energy?',
          'تتناسب الطاقة الحركية مع مربع السرعة: $2² = 4$. | L’énergie cinétique est proportionnelle au carré de la vitesse : $2² = 4$. | Kinetic energy is proportional to the square of the speed: $2² = 4$.',
        ],
        [
          'تسقط كرة سقوطا حرا. أي طاقة تبقى ثابتة؟ | Une balle est en chute libre. Quelle énergie reste constante ? | A ball is in free fall. Which energy stays constant?',
          [
            'الطاقة الميكانيكية | mécanique | mechanical',
            'الطاقة الحركية | cinétique | kinetic',
            'طاقة الوضع | potentielle | potential',
          ],
          'السرعة تزداد والارتفاع ينقص. | La vitesse augmente et l’altitude diminue. | The speed rises and the height falls.',
          'تتحول طاقة الوضع إلى طاقة حركية، ويبقى مجموعهما ثابتا. | L’énergie potentielle devient de l’énergie cinétique ; leur somme reste constante. | Potential energy turns into kinetic energy, and their sum stays constant.',
        ],
        [
          'ينزل مظلي بسرعة ثابتة. ماذا يحدث لطاقته الميكانيكية؟ | Un parachutiste descend à vitesse constante. Comment évolue son énergie mécanique ? | A parachutist descends at constant speed. What happens to the mechanical energy?',
          [
            'تنقص | elle diminue | it decreases',
            'تنحفظ | elle se conserve | it is conserved',
            'تزداد | elle augmente | it increases',
          ],
          'أدرس كل طاقة على حدة، ثم مجموعهما. | Étudie chaque énergie séparément, puis leur somme. | Consider each energy separately, then their sum.',
          'الطاقة الحركية ثابتة وطاقة الوضع تنقص: تحول الاحتكاكات الفرق إلى حرارة. | L’énergie cinétique est constante et l’énergie potentielle baisse : les frottements dissipent la différence. | Kinetic energy is constant and potential energy falls: air resistance turns the difference into heat.',
        ],
      ],
    ),
    kinetic: defineForm([1, 2], (random) => {
      const [mass, speed] = [random.integer(40, 80, 10), random.integer(2, 9)]
      return askValue({
        prompt: `ما الطاقة الحركية لعداء كتلته ${mass} kg وسرعته ${speed} m/s؟ | Quelle est l’énergie cinétique d’un coureur de ${mass} kg à ${speed} m/s ? | What is the kinetic energy of a ${mass} kg runner at ${speed} m/s?`,
        hint: 'أحسب مربع السرعة وحدها، لا مربع الكتلة. | Seule la vitesse est au carré, pas la masse. | Only the speed is squared, not the mass.',
        law: 'E_c = \\frac{1}{2} m v^2',
        expression: `0.5 × ${mass} × ${speed}²`,
        value: (mass * speed ** 2) / 2,
        unit: 'J',
        check: `sqrt(2 * option / ${mass}) == ${speed}`,
      })
    }),
    potential: defineForm([1, 2], (random) => {
      const [mass, height] = [random.integer(2, 15), random.integer(3, 12)]
      return askValue({
        prompt: `دلو كتلته ${mass} kg على ارتفاع ${height} m. ما طاقة وضعه الثقالية إذا كانت منعدمة عند سطح الأرض؟ | Un seau de ${mass} kg est à ${height} m de haut. Quelle est son énergie potentielle de pesanteur, prise nulle au sol ? | A ${mass} kg bucket is ${height} m up. What is its gravitational potential energy, taken as zero at the ground?`,
        data: [GRAVITY],
        hint: 'هي الشغل اللازم لرفع الدلو ضد وزنه. | C’est le travail nécessaire pour le soulever contre son poids. | It is the work needed to lift it against its weight.',
        law: 'E_{pp} = m\\,g\\,z',
        expression: `${mass} × 10 × ${height}`,
        value: mass * 10 * height,
        unit: 'J',
        check: `number(unit(${mass}, "kg") * unit(10, "N/kg") * unit(${height}, "m"), "J")`,
      })
    }),
    speedAtBottom: defineForm([3, 4], (random) => {
      const speed = random.integer(3, 14)
      const height = speed ** 2 / 20
      return askValue({
        prompt:
          'ينزلق جسم من A بدون سرعة بدئية وبدون احتكاك. ما سرعته في B؟ | Un solide glisse depuis A, sans vitesse initiale ni frottement. Quelle est sa vitesse en B ? | A block slides from rest at A, without friction. What is its speed at B?',
        data: [GRAVITY],
        picture: drawSlope(height),
        hint: 'تتحول طاقة الوضع كلها إلى طاقة حركية، وتختزل الكتلة. | Toute l’énergie potentielle devient cinétique, et la masse se simplifie. | All the potential energy becomes kinetic, and the mass cancels.',
        law: 'v = \\sqrt{2\\,g\\,h}',
        steps: [`$2 × 10 × ${height} = ${speed ** 2}$`],
        expression: `√${speed ** 2}`,
        value: speed,
        unit: 'm/s',
        check: `option^2 / 2 == 10 * ${height}`,
      })
    }),
    maximumHeight: defineForm([4, 5], (random) => {
      const [speed, start] = [random.integer(4, 14, 2), random.pick([1, 1.5, 2])]
      return askValue({
        prompt: `نرمي كرة رأسيا نحو الأعلى بسرعة ${speed} m/s من ارتفاع ${start} m. ما أقصى ارتفاع تبلغه عن الأرض؟ نهمل الاحتكاكات. | On lance une balle verticalement vers le haut à ${speed} m/s, depuis ${start} m de haut. Sans frottements, quelle hauteur maximale atteint-elle au-dessus du sol ? | A ball is thrown straight up at ${speed} m/s from a height of ${start} m. Without friction, what is its greatest height above the ground?`,
        data: [GRAVITY],
        hint: 'في القمة تنعدم الطاقة الحركية. | Au sommet, l’énergie cinétique est nulle. | At the top, the kinetic energy is zero.',
        law: 'z = z_0 + \\frac{v_0^2}{2g}',
        expression: `${start} + ${speed}² ÷ 20`,
        value: start + speed ** 2 / 20,
        unit: 'm',
        check: `10 * option == 10 * ${start} + ${speed}^2 / 2`,
      })
    }),
    brakingForce: defineForm([5], (random) => {
      const [mass, speed] = [random.integer(800, 1400, 200), random.pick([10, 20, 30])]
      const distance = speed ** 2 / random.pick([5, 10])
      const energy = (mass * speed ** 2) / 2
      return askValue({
        prompt: `سيارة كتلتها ${mass} kg تسير بسرعة ${speed} m/s، وتتوقف بعد ${distance} m على طريق أفقي. ما شدة قوة الكبح، باعتبارها ثابتة؟ | Une voiture de ${mass} kg lancée à ${speed} m/s s’arrête en ${distance} m sur une route horizontale. Quelle est l’intensité de la force de freinage, supposée constante ? | A ${mass} kg car at ${speed} m/s stops in ${distance} m on a level road. What is the size of the braking force, assumed constant?`,
        hint: 'أطبق مبرهنة الطاقة الحركية حتى التوقف. | Applique le théorème de l’énergie cinétique jusqu’à l’arrêt. | Apply the work-energy theorem up to the stop.',
        law: '0 - \\frac{1}{2} m v^2 = -F \\times d',
        steps: [`$0.5 × ${mass} × ${speed}² = ${energy}$`],
        expression: `${energy} ÷ ${distance}`,
        value: energy / distance,
        unit: 'N',
        check: `${speed}^2 == 2 * option / ${mass} * ${distance}`,
      })
    }),
    dissipatedEnergy: defineForm([5], (random) => {
      const [mass, height, speed] = [
        random.integer(20, 40, 10),
        random.integer(3, 5),
        random.integer(4, 7),
      ]
      const [initial, final] = [mass * 10 * height, (mass * speed ** 2) / 2]
      return askValue({
        prompt: `ينطلق طفل كتلته ${mass} kg من A بدون سرعة بدئية، ويصل إلى B بسرعة ${speed} m/s. ما الطاقة المبددة بالاحتكاك؟ | Un enfant de ${mass} kg part de A sans vitesse et arrive en B à ${speed} m/s. Quelle énergie les frottements ont-ils dissipée ? | A ${mass} kg child starts from rest at A and reaches B at ${speed} m/s. How much energy did friction dissipate?`,
        data: [GRAVITY],
        picture: drawSlope(height),
        hint: 'أقارن الطاقة الميكانيكية في A وفي B. | Compare l’énergie mécanique en A et en B. | Compare the mechanical energy at A and at B.',
        law: 'Q = m\\,g\\,h - \\frac{1}{2} m v^2',
        steps: [
          `$${mass} × 10 × ${height} = ${initial}$`,
          `$0.5 × ${mass} × ${speed}² = ${final}$`,
        ],
        expression: `${initial} - ${final}`,
        value: initial - final,
        unit: 'J',
        check: `${mass} * (10 * ${height} - ${speed}^2 / 2)`,
      })
    }),
  },
})
