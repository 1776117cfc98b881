import {
  defineForm,
  defineSkill,
  type Difficulty,
  fraction,
  joinTexts,
  phrase,
  type Random,
  tex,
} from '../../../generation'
import { appendFormula, offerChoices } from '../forms/prompts'

/** Densities in g/cm³. */
const MATERIALS = [
  { name: phrase('الحديد | de fer | iron'), density: 7.8 },
  { name: phrase('الألومنيوم | d’aluminium | aluminium'), density: 2.7 },
  { name: phrase('النحاس | de cuivre | copper'), density: 8.9 },
  { name: phrase('الزجاج | de verre | glass'), density: 2.5 },
  { name: phrase('خشب الأرز | de cèdre | cedar'), density: 0.5 },
]

function drawJourney(
  random: Random,
  difficulty: Difficulty,
): {
  speed: number
  hours: number
  distance: number
  duration: string
  conversion: string | false
} {
  const [speed, hours] = [
    random.integer(40, 100, difficulty < 3 ? 10 : 4),
    random.integer(2, 4) + (difficulty === 5 ? random.pick([0.5, 0.25]) : 0),
  ]
  const [whole, minutes] = [Math.floor(hours), (hours % 1) * 60]
  const duration = minutes ? `$${whole} h ${minutes} min$` : `$${whole} h$`
  return {
    speed,
    hours,
    distance: speed * hours,
    duration,
    conversion: minutes > 0 && `$${whole} h + ${minutes} min = ${hours} h$`,
  }
}

export default defineSkill({
  order: 8,
  title:
    'السرعة والسلم والكتلة الحجمية | Vitesse, échelle et masse volumique | Speed, scale and density',
  remedial: 'mathematics-5-proportionality',
  explanation:
    'السرعة المتوسطة هي المسافة المقطوعة في ساعة. السلم يبين كم سنتيمترا في الواقع يمثله سنتيمتر على التصميم. الكتلة الحجمية هي كتلة وحدة الحجم. | La vitesse moyenne est la distance parcourue en une heure. L’échelle dit combien de centimètres réels représente un centimètre du plan. La masse volumique est la masse d’une unité de volume. | Average speed is the distance covered in one hour. A scale tells how many real centimetres one centimetre on the plan stands for. Density is the mass of one unit of volume.',
  example:
    'حافلة تقطع 240 km في 3 h. سرعتها المتوسطة: $240 ÷ 3 = 80 km/h$. | Un car parcourt 240 km en 3 h. Sa vitesse moyenne : $240 ÷ 3 = 80 km/h$. | A coach covers 240 km in 3 h. Its average speed: $240 ÷ 3 = 80 km/h$.',
  forms: {
    distance: defineForm([1, 2, 5], (random, difficulty) => {
      const { speed, hours, distance, duration, conversion } = drawJourney(random, difficulty)
      const item = {
        prompt: `تسير حافلة بسرعة متوسطة ${speed} km/h. ما المسافة التي تقطعها في ${duration}؟ | Un car roule à ${speed} km/h de moyenne. Quelle distance parcourt-il en ${duration} ? | A coach averages ${speed} km/h. How far does it go in ${duration}?`,
        number: distance,
        unit: 'km',
        hint: `في كل ساعة تقطع ${speed} km. | En une heure, il parcourt ${speed} km. | In each hour it covers ${speed} km.`,
        explanation: joinTexts(
          [
            conversion,
            'المسافة هي السرعة في المدة: | Distance = vitesse × durée : | Distance = speed × time:',
            `$${speed} × ${hours} = ${distance}$`,
          ],
          '\n',
        ),
      }
      return difficulty === 1
        ? offerChoices(item, [speed + hours, speed * (hours + 1), speed * (hours - 1)])
        : item
    }),
    speed: defineForm([2, 3, 5], (random, difficulty) => {
      const { speed, hours, distance, duration, conversion } = drawJourney(random, difficulty)
      return {
        prompt: `قطعت سيارة ${distance} km في ${duration}. ما سرعتها المتوسطة؟ | Une voiture parcourt ${distance} km en ${duration}. Quelle est sa vitesse moyenne ? | A car covers ${distance} km in ${duration}. What is its average speed?`,
        number: speed,
        unit: 'km/h',
        hint: `أوزع ${distance} km على عدد الساعات. | Répartis les ${distance} km sur le nombre d’heures. | Share the ${distance} km over the number of hours.`,
        explanation: joinTexts(
          [
            conversion,
            'السرعة هي المسافة على المدة: | Vitesse = distance ÷ durée : | Speed = distance ÷ time:',
            `$${distance} ÷ ${hours} = ${speed}$`,
          ],
          '\n',
        ),
      }
    }),
    duration: defineForm([3, 4], (random, difficulty) => {
      const { speed, hours, distance } = drawJourney(random, difficulty)
      return {
        prompt: `كم ساعة تلزم شاحنة لقطع ${distance} km بسرعة ${speed} km/h؟ | Combien d’heures faut-il à un camion pour parcourir ${distance} km à ${speed} km/h ? | How many hours does a lorry take to cover ${distance} km at ${speed} km/h?`,
        number: hours,
        unit: 'h',
        hint: `كم مرة يوجد ${speed} في ${distance}؟ | Combien de fois y a-t-il ${speed} dans ${distance} ? | How many times does ${speed} go into ${distance}?`,
        explanation: appendFormula(
          'المدة هي المسافة على السرعة: | Durée = distance ÷ vitesse : | Time = distance ÷ speed:',
          `${distance} ÷ ${speed} = ${hours}`,
        ),
      }
    }),
    mapKey: defineForm([1, 2], (random, difficulty) => {
      const [perCentimetre, length] = [
        random.pick([5, 10, 20, 25]),
        random.integer(3, 9) + (difficulty - 1) / 2,
      ]
      return {
        prompt: `على خريطة، 1 cm يمثل ${perCentimetre} km. ما المسافة الحقيقية بين القريتين؟ | Sur une carte, 1 cm représente ${perCentimetre} km. Quelle est la distance réelle entre les deux villages ? | On a map, 1 cm stands for ${perCentimetre} km. What is the real distance between the two villages?`,
        picture: {
          type: 'figure',
          points: { A: [0, 0], B: [6, 1] },
          segments: ['AB'],
          sides: { AB: `${length} cm` },
        },
        number: perCentimetre * length,
        unit: 'km',
        hint: `كل سنتيمتر يضيف ${perCentimetre} km. | Chaque centimètre ajoute ${perCentimetre} km. | Each centimetre adds ${perCentimetre} km.`,
        explanation: `$${length} × ${perCentimetre} = ${perCentimetre * length}$`,
      }
    }),
    scale: defineForm([4, 5], (random, difficulty) => {
      const [scale, drawn] = [random.pick([100, 200, 500]), random.integer(3, 12)]
      const [real, ratio] = [(drawn * scale) / 100, tex(fraction(1, scale))]
      return difficulty === 4
        ? {
            prompt: `على تصميم بسلم ${ratio}، طول جدار ${drawn} cm. ما طوله الحقيقي بالمتر؟ | Sur un plan à l’échelle ${ratio}, un mur mesure ${drawn} cm. Quelle est sa longueur réelle, en mètres ? | On a plan with a scale of ${ratio}, a wall is ${drawn} cm long. What is its real length, in metres?`,
            number: real,
            unit: 'm',
            hint: `1 cm على التصميم يمثل ${scale} cm في الواقع. | 1 cm du plan représente ${scale} cm en réalité. | 1 cm on the plan stands for ${scale} cm in real life.`,
            explanation: `$${drawn} × ${scale} = ${drawn * scale}$\n$${drawn * scale} cm = ${real} m$`,
          }
        : {
            prompt: `طول ساحة ${real} m. ما طولها بالسنتيمتر على تصميم بسلم ${ratio}؟ | Une cour mesure ${real} m de long. Quelle est sa longueur, en centimètres, sur un plan à l’échelle ${ratio} ? | A yard is ${real} m long. How many centimetres long is it on a plan with a scale of ${ratio}?`,
            number: drawn,
            unit: 'cm',
            hint: `أحول ${real} m إلى السنتيمتر، ثم أقسم. | Convertis ${real} m en centimètres, puis divise. | Change ${real} m into centimetres, then divide.`,
            explanation: `$${real} m = ${drawn * scale} cm$\n$${drawn * scale} ÷ ${scale} = ${drawn}$`,
          }
    }),
    mass: defineForm([1, 3], (random, difficulty) => {
      const [{ name, density }, volume] = [
        random.pick(MATERIALS),
        difficulty === 1 ? random.pick([10, 100]) : random.integer(20, 80, 10),
      ]
      return {
        prompt: `كتلة 1 cm³ من ${name} هي ${density} g. ما كتلة ${volume} cm³؟ | 1 cm³ ${name} a une masse de ${density} g. Quelle est la masse de ${volume} cm³ ? | 1 cm³ of ${name} has a mass of ${density} g. What is the mass of ${volume} cm³?`,
        number: density * volume,
        unit: 'g',
        hint: `كل سنتيمتر مكعب يضيف ${density} g. | Chaque centimètre cube ajoute ${density} g. | Each cubic centimetre adds ${density} g.`,
        explanation: `$${volume} × ${density} = ${density * volume}$`,
      }
    }),
    density: defineForm([4, 5], (random, difficulty) => {
      const [{ name, density }, volume] = [
        random.pick(MATERIALS),
        difficulty === 4 ? random.pick([10, 100]) : random.pick([20, 30, 40, 50]),
      ]
      return {
        prompt: `قطعة من ${name} حجمها ${volume} cm³ وكتلتها ${density * volume} g. ما كتلتها الحجمية؟ | Un bloc ${name} de ${volume} cm³ a une masse de ${density * volume} g. Quelle est sa masse volumique ? | A block of ${name} has a volume of ${volume} cm³ and a mass of ${density * volume} g. What is its density?`,
        number: density,
        unit: 'g/cm³',
        hint: 'أبحث عن كتلة سنتيمتر مكعب واحد. | Cherche la masse d’un seul centimètre cube. | Find the mass of a single cubic centimetre.',
        explanation: appendFormula(
          'نقسم الكتلة على الحجم: | On divise la masse par le volume : | Divide the mass by the volume:',
          `${density * volume} ÷ ${volume} = ${density}`,
        ),
      }
    }),
  },
})
