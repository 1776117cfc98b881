import { defineForm, defineSkill, type GeneratedItem, getPolarPoint } from '../../../generation'
import { askValue, defineQuestions } from '../forms/items'

const WORK_LAW = 'W = F \\times AB \\times \\cos\\alpha'
const WORK_KINDS = [
  { name: 'محرك | moteur | positive (driving)', angles: [30, 45, 60], cosine: '> 0' },
  { name: 'مقاوم | résistant | negative (resisting)', angles: [120, 135, 150], cosine: '< 0' },
  { name: 'منعدم | nul | zero', angles: [90], cosine: '= 0' },
]

/** Draws a force that makes `degrees` with the displacement from A to B. */
function drawForce(degrees: number): GeneratedItem['picture'] {
  return {
    type: 'figure',
    points: { A: [0, 0], B: [7, 0], f: getPolarPoint(degrees, 4) },
    dashed: ['AB'],
    vectors: ['Af'],
    angles: { BAf: `${degrees}°` },
    texts: [[...getPolarPoint(degrees, 4.6), 'F']],
  }
}

export default defineSkill({
  order: 2,
  title: 'شغل وقدرة قوة | Travail et puissance d’une force | Work and power of a force',
  remedial: 'physics_chemistry-10-gravitation',
  picture: drawForce(60),
  explanation:
    'شغل قوة ثابتة، بالجول، هو $W = F × AB × cos α$. شغل الوزن لا يتعلق إلا بفرق الارتفاع: $+mgh$ في النزول و$-mgh$ في الصعود. القدرة، بالواط، هي الشغل المنجز في الثانية. | Le travail d’une force constante, en joules, est $W = F × AB × cos α$. Celui du poids ne dépend que de la dénivellation : $+mgh$ en descente, $-mgh$ en montée. La puissance, en watts, est le travail par seconde. | The work of a constant force, in joules, is $W = F × AB × cos α$. The work of weight depends only on the change in height: $+mgh$ going down, $-mgh$ going up. Power, in watts, is work per second.',
  example: '$F = 50 N$\n$AB = 4 m$\n$α = 60°$\n$W = 50 × 4 × 0.5 = 100 J$',
  forms: {
    workSign: defineForm([1, 2], (random) => {
      const [kind, ...others] = random.sample(WORK_KINDS, 3)
      const degrees = random.pick(kind.angles)
      return {
        prompt:
          'ينتقل جسم من A إلى B. ما طبيعة شغل القوة F؟ | Un solide va de A à B. Comment est le travail de la force F ? | A body moves from A to B. What is the work of the force F?',
        picture: drawForce(degrees),
        answer: kind.name,
        distractors: others.map(({ name }) => name),
        hint: `ما إشارة $cos(${degrees}°)$؟ | Quel est le signe de $cos(${degrees}°)$ ? | What is the sign of $cos(${degrees}°)$?`,
        explanation: `$W = F × AB × cos α$\n$cos ${degrees}° ${kind.cosine}$\n$W ${kind.cosine}$`,
      }
    }),
    parallelWork: defineForm([1], (random) => {
      const [force, distance] = [random.integer(20, 150, 10), random.integer(3, 15)]
      return askValue({
        prompt: `ندفع عربة مسافة ${distance} m بقوة ثابتة شدتها $${force} N$ في منحى الحركة. ما شغل القوة؟ | On pousse un chariot sur ${distance} m avec une force constante de $${force} N$, dans le sens du mouvement. Quel est le travail de la force ? | A cart is pushed ${distance} m by a constant force of $${force} N$ along its motion. What work does the force do?`,
        hint: 'الزاوية بين القوة والانتقال منعدمة. | L’angle entre la force et le déplacement est nul. | The angle between the force and the displacement is zero.',
        law: WORK_LAW,
        expression: `${force} × ${distance} × 1`,
        value: force * distance,
        unit: 'J',
        check: `number(unit(${force}, "N") * unit(${distance}, "m"), "J")`,
      })
    }),
    averagePower: defineForm([2, 3], (random) => {
      const [power, seconds] = [random.integer(200, 900, 50), random.integer(20, 60, 10)]
      const work = (power * seconds) / 1000
      return askValue({
        prompt: `ينجز محرك شغلا قيمته $${work} kJ$ في ${seconds} s. ما قدرته المتوسطة بالواط؟ | Un moteur fournit un travail de $${work} kJ$ en ${seconds} s. Quelle est sa puissance moyenne, en watts ? | A motor does $${work} kJ$ of work in ${seconds} s. What is its average power, in watts?`,
        hint: 'الواط هو جول واحد في الثانية. | Un watt, c’est un joule par seconde. | One watt is one joule per second.',
        law: 'P = \\frac{W}{\\Delta t}',
        steps: [`$${work} kJ = ${power * seconds} J$`],
        expression: `${power * seconds} ÷ ${seconds}`,
        value: power,
        unit: 'W',
        check: `number(unit(${work}, "kJ") / unit(${seconds}, "s"), "W")`,
      })
    }),
    obliqueWork: defineForm([3, 4], (random, difficulty) => {
      const [force, distance] = [random.integer(40, 160, 20), random.integer(3, 12)]
      const [degrees, cosine] = difficulty === 3 ? [60, 0.5] : [120, -0.5]
      return askValue({
        prompt:
          'ما شغل القوة الثابتة F من A إلى B، مع إشارته؟ | Quel est le travail de la force constante F de A à B, avec son signe ? | What work does the constant force F do from A to B, with its sign?',
        data: [`F = ${force} N`, `AB = ${distance} m`],
        picture: drawForce(degrees),
        hint: 'لا تشتغل إلا مركبة القوة الموازية للانتقال. | Seule la composante parallèle au déplacement travaille. | Only the component along the displacement does work.',
        law: WORK_LAW,
        steps: [`$cos(${degrees}°) = ${cosine}$`],
        expression: `${force} × ${distance} × (${cosine})`,
        value: force * distance * cosine,
        unit: 'J',
        check: `${force} * ${distance} * cos(${degrees} deg)`,
      })
    }),
    weightOnSlope: defineForm([4, 5], (random) => {
      const [mass, length, isRising] = [
        random.integer(2, 12),
        random.integer(4, 16, 2),
        random.boolean(),
      ]
      const [start, end] = isRising ? ['A', 'B'] : ['B', 'A']
      const sign = isRising ? -1 : 1
      return askValue({
        prompt: `ينتقل صندوق كتلته ${mass} kg من ${start} إلى ${end}. ما شغل وزنه، مع إشارته؟ | Une caisse de ${mass} kg va de ${start} à ${end}. Quel est le travail de son poids, avec son signe ? | A ${mass} kg crate moves from ${start} to ${end}. What work does its weight do, with its sign?`,
        data: ['g = 10 N/kg'],
        picture: {
          type: 'figure',
          points: { A: [0, 0], B: [6.93, 4], c: [6.93, 0] },
          polygons: ['ABc'],
          rightAngles: ['AcB'],
          angles: { cAB: '30°' },
          sides: { AB: `${length} m` },
        },
        hint: 'أحسب فرق الارتفاع، وأحدد هل يصعد الصندوق أم ينزل. | Calcule la dénivellation, et regarde si la caisse monte ou descend. | Find the change in height, and see whether the crate goes up or down.',
        law: `W = ${isRising ? '-' : '+'}m\\,g\\,h`,
        steps: [`$h = ${length} × sin(30°) = ${length / 2} m$`],
        expression: `${sign * mass} × 10 × ${length / 2}`,
        value: sign * mass * 5 * length,
        unit: 'J',
        check: `${mass} * 10 * ${length} * cos(${isRising ? 120 : 60} deg)`,
      })
    }),
    tractionPower: defineForm([5], (random) => {
      const [force, speed] = [random.integer(400, 1200, 200), random.integer(10, 30, 5)]
      return askValue({
        prompt: `تسير سيارة على طريق أفقي مستقيم بسرعة ثابتة ${speed * 3.6} km/h، ضد احتكاكات شدتها $${force} N$. ما قدرة القوة المحركة بالكيلوواط؟ | Une voiture roule à la vitesse constante de ${speed * 3.6} km/h sur une route droite et horizontale, contre $${force} N$ de frottements. Quelle est la puissance de la force motrice, en kW ? | A car holds ${speed * 3.6} km/h on a straight, level road against $${force} N$ of friction. What is the power of the driving force, in kW?`,
        hint: 'عندما تكون السرعة ثابتة توازن القوة المحركة الاحتكاكات. | À vitesse constante, la force motrice compense les frottements. | At constant speed, the driving force balances friction.',
        law: 'P = F \\times v',
        steps: [`$${speed * 3.6} km/h = ${speed} m/s$`],
        expression: `${force} × ${speed} ÷ 1000`,
        value: (force * speed) / 1000,
        unit: 'kW',
        check: `number(unit(${force}, "N") * unit(${speed * 3.6}, "km/hour"), "kW")`,
      })
    }),
    reasoning: defineQuestions(
      [5],
      [
        [
          'يصعد متنزهان لهما الكتلة نفسها من إمليل إلى قمة توبقال عبر مسلكين مختلفين. أين يكون شغل الوزن أكبر بالقيمة المطلقة؟ | Deux randonneurs de même masse montent d’Imlil au Toubkal par deux sentiers. Où le travail du poids est-il le plus grand en valeur absolue ? | Two hikers of equal mass climb from Imlil to Toubkal by different paths. Where is the work of weight larger in magnitude?',
          [
            'هو نفسه في المسلكين | il est le même sur les deux | it is the same on both',
            'في المسلك الأطول | sur le sentier le plus long | on the longer path',
            'في المسلك الأشد انحدارا | sur le sentier le plus raide | on the steeper path',
          ],
          'ما المقادير التي تظهر في تعبير شغل الوزن؟ | Quelles grandeurs figurent dans le travail du poids ? | Which quantities appear in the work of weight?',
          'شغل الوزن $-mgh$ لا يتعلق بالمسار، بل بارتفاعي الانطلاق والوصول. | Le travail du poids, $-mgh$, ne dépend que des altitudes de départ et d’arrivée. | The work of weight, $-mgh$, depends only on the starting and finishing heights.',
        ],
      ],
    ),
  },
})
