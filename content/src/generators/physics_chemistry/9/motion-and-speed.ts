import { defineForm, defineSkill, joinTexts } from '../../../generation'
import { askValue, defineQuestions } from '../forms/items'
import { drawProportionalGraph, drawTable } from '../forms/pictures'

const MOTIONS = [
  {
    name: 'منتظمة | uniforme | uniform',
    sign: 0,
    reason:
      'المسافات متساوية، فالسرعة ثابتة. | Les distances sont égales : la vitesse est constante. | The distances are equal, so the speed is constant.',
  },
  {
    name: 'متسارعة | accéléré | accelerating',
    sign: 1,
    reason:
      'المسافات تتزايد، فالسرعة تتزايد. | Les distances augmentent : la vitesse augmente. | The distances grow, so the speed is increasing.',
  },
  {
    name: 'متباطئة | retardé | slowing down',
    sign: -1,
    reason:
      'المسافات تتناقص، فالسرعة تتناقص. | Les distances diminuent : la vitesse diminue. | The distances shrink, so the speed is decreasing.',
  },
]
const SPEED_LAW = 'v = \\frac{d}{t}'

export default defineSkill({
  order: 4,
  title: 'الحركة والسرعة | Mouvement et vitesse | Motion and speed',
  remedial: 'mathematics-6-speed-scale-and-density',
  picture: 'bullet-train',
  explanation:
    'توصف الحركة بالنسبة لجسم مرجعي. السرعة المتوسطة هي $$v = \\frac{d}{t}$$ مع $1 m/s = 3.6 km/h$. مسافة التوقف هي مجموع مسافة رد الفعل ومسافة الكبح. | Un mouvement se décrit par rapport à un référentiel. La vitesse moyenne est $$v = \\frac{d}{t}$$ avec $1 m/s = 3.6 km/h$. La distance d’arrêt est la somme des distances de réaction et de freinage. | Motion is described relative to a frame of reference. Average speed is $$v = \\frac{d}{t}$$ and $1 m/s = 3.6 km/h$. Stopping distance is reaction distance plus braking distance.',
  example:
    'سيارة تقطع 100 m في 5 s: $v = 100 ÷ 5 = 20 m/s$، أي 72 km/h. | Une voiture parcourt 100 m en 5 s : $v = 100 ÷ 5 = 20 m/s$, soit 72 km/h. | A car covers 100 m in 5 s: $v = 100 ÷ 5 = 20 m/s$, or 72 km/h.',
  forms: {
    frames: defineQuestions(
      [1, 2],
      [
        [
          'سلمى جالسة في قطار يسير. بالنسبة لأي جسم هي في سكون؟ | Salma est assise dans un train en marche. Par rapport à quoi est-elle immobile ? | Salma is sitting in a moving train. Relative to what is she at rest?',
          [
            'مقعدها | son siège | her seat',
            'السكة | les rails | the rails',
            'المحطة | la gare | the station',
          ],
          'أبحث عن جسم لا يتغير موضعها بالنسبة إليه. | Cherche un objet par rapport auquel sa position ne change pas. | Find an object from which her position does not change.',
          'يتحرك المقعد معها، فلا يتغير موضعها بالنسبة إليه. | Le siège avance avec elle : sa position par rapport à lui ne change pas. | The seat travels with her, so her position relative to it stays the same.',
        ],
        [
          'ما نوع حركة مصعد بين طابقين؟ | Quel est le mouvement d’un ascenseur entre deux étages ? | What kind of motion does a lift have between floors?',
          [
            'إزاحة مستقيمية | translation rectiligne | straight-line translation',
            'إزاحة دائرية | translation circulaire | circular translation',
            'دوران حول محور | rotation autour d’un axe | rotation about an axis',
          ],
          'أتخيل مسار كل نقطة من المصعد. | Imagine la trajectoire de chaque point de la cabine. | Picture the path of each point of the lift.',
          'كل النقط ترسم مستقيمات متوازية. | Tous ses points décrivent des droites parallèles. | All its points follow parallel straight lines.',
        ],
      ],
    ),
    averageSpeed: defineForm([1, 2], (random) => {
      const [speed, seconds] = [random.integer(4, 12), random.integer(10, 50, 5)]
      return askValue({
        prompt: `يقطع دراج ${speed * seconds} m في ${seconds} s. ما سرعته المتوسطة؟ | Un cycliste parcourt ${speed * seconds} m en ${seconds} s. Quelle est sa vitesse moyenne ? | A cyclist covers ${speed * seconds} m in ${seconds} s. What is the average speed?`,
        hint: 'أبحث عن المسافة المقطوعة في ثانية واحدة. | Cherche la distance parcourue en une seconde. | Find the distance covered in one second.',
        law: SPEED_LAW,
        expression: `${speed * seconds} ÷ ${seconds}`,
        value: speed,
        unit: 'm/s',
        check: `option * ${seconds} == ${speed * seconds}`,
      })
    }),
    motionType: defineForm([2, 3], (random) => {
      const [motion, ...others] = random.sample(MOTIONS, 3)
      const [base, change] = [random.integer(8, 14), random.integer(1, 2)]
      const getPosition = (time: number) =>
        base * time + (motion.sign * change * time * (time - 1)) / 2
      const gaps = [0, 1, 2].map((time) => getPosition(time + 1) - getPosition(time))
      return {
        prompt:
          'يعطي الجدول مواضع دراجة نارية على طريق مستقيم. ما طبيعة حركتها؟ | Le tableau donne les positions d’une moto sur une route droite. Quel est son mouvement ? | The table gives the positions of a motorbike on a straight road. What is its motion like?',
        picture: drawTable(['t (s)', 0, 1, 2, 3], ['x (m)', ...[0, 1, 2, 3].map(getPosition)]),
        answer: motion.name,
        distractors: others.map(({ name }) => name),
        hint: 'أحسب المسافة المقطوعة خلال كل ثانية. | Calcule la distance parcourue pendant chaque seconde. | Work out the distance covered during each second.',
        explanation: joinTexts([`$${gaps.join(' m ; ')} m$`, motion.reason], '\n'),
      }
    }),
    convertSpeed: defineForm([3, 4], (random) => {
      const speed = random.integer(18, 306, 18)
      return askValue({
        prompt: `يسير قطار بسرعة ${speed} km/h. ما سرعته بالوحدة $m/s$؟ | Un train roule à ${speed} km/h. Quelle est sa vitesse en m/s ? | A train runs at ${speed} km/h. What is its speed in m/s?`,
        hint: 'في الكيلومتر 1000 m، وفي الساعة 3600 s. | Un kilomètre fait 1000 m, et une heure 3600 s. | A kilometre is 1000 m, and an hour is 3600 s.',
        steps: ['$1 m/s = 3.6 km/h$'],
        expression: `${speed} ÷ 3.6`,
        value: speed / 3.6,
        unit: 'm/s',
        check: `number(unit(${speed}, "km/hour"), "m/s")`,
      })
    }),
    distanceGraph: defineForm([4, 5], (random) => {
      const [time, distance] = [random.pick([2, 4, 5]), random.integer(20, 70, 10)]
      return askValue({
        prompt:
          'يمثل المبيان حركة سيارة. ما سرعتها بالوحدة $km/h$؟ | Le graphique représente le mouvement d’une voiture. Quelle est sa vitesse en km/h ? | The graph shows the motion of a car. What is its speed in km/h?',
        picture: drawProportionalGraph(['t (s)', 'd (m)'], [time, distance], [1, 10]),
        hint: 'أقرأ إحداثيتي النقطة A، ثم أحول الوحدة. | Lis les coordonnées du point A, puis convertis l’unité. | Read the coordinates of point A, then convert the unit.',
        law: SPEED_LAW,
        steps: [`$${distance} ÷ ${time} = ${distance / time} m/s$`],
        expression: `${distance / time} × 3.6`,
        value: (distance / time) * 3.6,
        unit: 'km/h',
        check: `number(unit(${distance}, "m") / unit(${time}, "s"), "km/hour")`,
      })
    }),
    stoppingDistance: defineForm([5], (random) => {
      const [speed, reactionTime] = [random.pick([10, 15, 20, 25, 30]), random.pick([1, 1.2, 2])]
      const braking = Math.round(speed ** 2 / 14)
      return askValue({
        prompt: `تسير سيارة بسرعة ${speed * 3.6} km/h. مدة رد فعل السائق ${reactionTime} s، ومسافة الكبح ${braking} m. ما مسافة التوقف؟ | Une voiture roule à ${speed * 3.6} km/h. Le temps de réaction est ${reactionTime} s et la distance de freinage ${braking} m. Quelle est la distance d’arrêt ? | A car travels at ${speed * 3.6} km/h. The reaction time is ${reactionTime} s and the braking distance is ${braking} m. What is the stopping distance?`,
        hint: 'خلال مدة رد الفعل تحتفظ السيارة بسرعتها. | Pendant le temps de réaction, la voiture garde sa vitesse. | During the reaction time, the car keeps its speed.',
        law: 'd_A = v \\times t_R + d_F',
        steps: [`$${speed * 3.6} km/h = ${speed} m/s$`],
        expression: `${speed} × ${reactionTime} + ${braking}`,
        value: speed * reactionTime + braking,
        unit: 'm',
        check: `number(unit(${speed * 3.6}, "km/hour") * unit(${reactionTime}, "s"), "m") + ${braking}`,
      })
    }),
    journeyTime: defineForm([5], (random) => {
      const [speed, minutes] = [random.pick([80, 100, 120]), random.integer(15, 105, 15)]
      const distance = (speed * minutes) / 60
      return askValue({
        prompt: `كم دقيقة تلزم لقطع ${distance} km على الطريق السيار بسرعة ${speed} km/h؟ | Combien de minutes faut-il pour faire ${distance} km d’autoroute à ${speed} km/h ? | How many minutes does it take to drive ${distance} km of motorway at ${speed} km/h?`,
        hint: 'أحسب المدة بالساعات أولا. | Calcule d’abord la durée en heures. | First work out the time in hours.',
        law: 't = \\frac{d}{v}',
        steps: [`$${distance} ÷ ${speed} = ${minutes / 60} h$`],
        expression: `${minutes / 60} × 60`,
        value: minutes,
        unit: 'min',
        check: `number(unit(${distance}, "km") / unit(${speed}, "km/hour"), "minute")`,
      })
    }),
  },
})
