import { createRange, defineForm, defineSkill, GIRLS } from '../../../generation'
import {
  BENCHMARKS,
  chooseUnit,
  compareMeasures,
  type Conversion,
  convertMixedUnits,
  convertUnit,
  readBalance,
  readRuler,
} from '../forms/measures'

const METRE: Conversion = ['m', 'cm', 100]

export default defineSkill({
  order: 7,
  title: 'الْأَطْوالُ وَالْكُتَلُ | Longueurs et masses | Length and mass',
  remedial: 'mathematics-1-shapes-and-lengths',
  explanation:
    'نَقيسُ الطّولَ بِالسَّنْتيمِتْرِ (cm) وَالْمِتْرِ (m). نَقيسُ الْكُتْلَةَ بِالْغِرامِ (g) وَالْكيلوغْرامِ (kg). في الْمِتْرِ 100 cm. | On mesure une longueur en centimètres (cm) ou en mètres (m), et une masse en grammes (g) ou en kilogrammes (kg). Un mètre vaut 100 cm. | We measure length in centimetres (cm) or metres (m), and mass in grams (g) or kilograms (kg). One metre is 100 cm.',
  example:
    'يَبْدَأُ الْقَلَمُ عِنْدَ 0 وَيَنْتَهي عِنْدَ 6: طولُهُ 6 cm. | Le crayon commence à 0 et finit à 6 : il mesure 6 cm. | The pencil starts at 0 and ends at 6: it is 6 cm long.',
  picture: { type: 'ruler', to: 6 },
  forms: {
    ruler: defineForm([1, 4], (random, difficulty) =>
      readRuler(
        difficulty === 1 ? 0 : random.integer(1, 3),
        random.integer(3, difficulty === 1 ? 11 : 8),
      ),
    ),
    unit: defineForm([1, 2], (random) => chooseUnit(random.pick(BENCHMARKS.slice(0, 9)))),
    kilograms: defineForm([1, 2], (random, difficulty) =>
      readBalance(
        'watermelon',
        [random.pick([2, 5]), ...createRange(difficulty).map(() => random.pick([1, 2]))],
        'kg',
      ),
    ),
    grams: defineForm([3, 5], (random, difficulty) =>
      readBalance(
        random.pick(['mango', 'red-apple', 'pear']),
        random.sample([200, 100, 50, 20], difficulty === 3 ? 2 : 3),
        'g',
      ),
    ),
    convert: defineForm([2, 3], (random, difficulty) =>
      convertUnit(METRE, random.integer(2, 9), difficulty === 2),
    ),
    mixed: defineForm([4, 5], (random, difficulty) =>
      convertMixedUnits(
        METRE,
        random.integer(1, 8),
        difficulty === 4 ? random.integer(10, 90, 10) : random.integer(2, 45),
      ),
    ),
    compare: defineForm([3, 4, 5], (random) => {
      const metres = random.integer(1, 8)
      return compareMeasures(
        METRE,
        metres,
        random.pick([metres * 10, metres * 100, metres * 100 + 20, metres * 100 - 10]),
      )
    }),
    ribbon: defineForm([5], (random) => {
      const [girl, cut] = [random.pick(GIRLS), random.integer(15, 85, 5)]
      return {
        prompt: `عِنْدَ ${girl} شَريطٌ طولُهُ 1 m. قَصَّتْ مِنْهُ ${cut} cm. كَمْ بَقِيَ؟ | ${girl} a un ruban de 1 m. Elle en coupe ${cut} cm. Quelle longueur reste-t-il ? | ${girl} has a ribbon 1 m long. She cuts off ${cut} cm. How much is left?`,
        number: 100 - cut,
        unit: 'cm',
        hint: 'أُحَوِّلُ الْمِتْرَ إِلى سَنْتيمِتْراتٍ أَوَّلًا. | Convertis d’abord le mètre en centimètres. | First change the metre into centimetres.',
        explanation: `$1 m = 100 cm$\n$100 − ${cut} = ${100 - cut}$`,
      }
    }),
  },
})
