import {
  byDifficulty,
  count,
  defineForm,
  defineSkill,
  fraction,
  joinTexts,
  phrase,
  PUPIL,
  roundFloat,
  sumValues,
  tex,
} from '../../../generation'
import { changePrice, readPercentage, takePercentage } from '../forms/decimal-arithmetic'
import { drawFraction, formatFraction } from '../forms/primary-fractions'
import { appendFormula, type NumberItem, offerChoices } from '../forms/prompts'

const TRANSPORT = [
  { icon: 'person-walking', way: phrase('مشيا | à pied | on foot') },
  { icon: 'bus', way: phrase('بالحافلة | en bus | by bus') },
  { icon: 'bicycle', way: phrase('بالدراجة | à vélo | by bicycle') },
]

function describeRate(
  part: number,
  total: number,
): Pick<NumberItem, 'number' | 'unit' | 'hint' | 'explanation'> {
  const number = roundFloat((100 * part) / total)
  return {
    number,
    unit: '%',
    hint: `أقسم الجزء على الكل، وهو ${total}، ثم أضرب في 100. | Divise la partie par le total, ${total}, puis multiplie par 100. | Divide the part by the total, ${total}, then multiply by 100.`,
    explanation: appendFormula(
      `${part} من ${total}: | ${part} sur ${total} : | ${part} out of ${total}:`,
      `${part} ÷ ${total} × 100 = ${number}`,
    ),
  }
}

export default defineSkill({
  order: 7,
  title: 'النسبة المئوية والفائدة | Pourcentages et intérêts | Percentages and interest',
  remedial: 'mathematics-5-proportionality',
  explanation:
    'لأخذ نسبة مئوية من عدد أضربه فيها وأقسم على 100. الفائدة السنوية نسبة مئوية من الرأسمال تسمى السعر، وهي متناسبة مع المدة. | Pour prendre un pourcentage d’un nombre, on multiplie par le taux et on divise par 100. L’intérêt annuel est un pourcentage du capital, et il est proportionnel à la durée. | To take a percentage of a number, multiply by the rate and divide by 100. Yearly interest is a percentage of the capital, and simple interest is proportional to time.',
  example:
    'رأسمال 2000 DH بسعر 3 % يعطي في سنة: $2000 × 3 ÷ 100 = 60$. | Un capital de 2000 DH à 3 % rapporte en un an : $2000 × 3 ÷ 100 = 60$. | A capital of 2000 DH at 3 % earns in one year: $2000 × 3 ÷ 100 = 60$.',
  forms: {
    percentage: defineForm([1, 2, 3], (random, difficulty) =>
      takePercentage(
        random.pick(byDifficulty(difficulty, [[10, 50, 25], [20, 30, 5], [12, 15, 45], [], []])),
        random.integer(80, 880, difficulty === 1 ? 40 : 20),
      ),
    ),
    grid: defineForm([1], (random) => readPercentage(random.integer(7, 93))),
    fromFraction: defineForm([1, 2], (random, difficulty) => {
      const [numerator, denominator] = drawFraction(
        random,
        difficulty === 1 ? [2, 4, 10] : [5, 20, 25],
      )
      const [factor, given] = [100 / denominator, formatFraction([numerator, denominator])]
      return offerChoices(
        {
          prompt: `ما النسبة المئوية التي تساوي ${given}؟ | Quel pourcentage est égal à ${given} ? | Which percentage equals ${given}?`,
          number: numerator * factor,
          unit: '%',
          hint: `في كم أضرب ${denominator} لأجد 100؟ | Par combien multiplier ${denominator} pour obtenir 100 ? | What do you multiply ${denominator} by to get 100?`,
          explanation: tex(
            `${fraction(numerator, denominator)} = ${fraction(numerator * factor, 100)} = ${numerator * factor}\\,\\%`,
          ),
          check: `${numerator} / ${denominator}`,
        },
        [numerator, denominator, 100 - numerator * factor, numerator + denominator],
      )
    }),
    change: defineForm([3, 4, 5], (random, difficulty) =>
      changePrice(
        random,
        random.integer(120, 780, 20),
        random.pick(
          byDifficulty(difficulty, [[], [], [-10, -50], [-20, -30, 10], [-15, -35, 5, 15]]),
        ),
      ),
    ),
    rate: defineForm([3, 4], (random) => {
      const total = random.pick([20, 25, 40])
      const part = random.integer(6, total - 4, 2)
      return {
        prompt: `في قسم ${count(total, PUPIL)}، يشارك ${part} منهم في نادي القراءة. ما نسبتهم المئوية؟ | Dans une classe de ${total} élèves, ${part} sont au club de lecture. Quel pourcentage cela fait-il ? | In a class of ${total} pupils, ${part} are in the reading club. What percentage is that?`,
        ...describeRate(part, total),
      }
    }),
    survey: defineForm([4, 5], (random, difficulty) => {
      const [total, step] = difficulty === 4 ? [200, 20] : [50, 5]
      const riders = random.integers(2, 1, 4).map((tenths) => tenths * step)
      const amounts = [total - sumValues(riders), ...riders]
      const index = random.integer(0, 2)
      const { way } = TRANSPORT[index] ?? {}
      return {
        prompt: `هذه أعداد التلاميذ حسب طريقة مجيئهم إلى المدرسة. ما النسبة المئوية لمن يأتون ${way}؟ | Voici comment les élèves viennent à l’école. Quel pourcentage vient ${way} ? | This is how the pupils come to school. What percentage come ${way}?`,
        picture:
          difficulty === 4
            ? { type: 'table', rows: [TRANSPORT.map(({ icon }) => icon), amounts] }
            : {
                type: 'barChart',
                step: 5,
                bars: TRANSPORT.map(({ icon }, position) => [icon, amounts[position]]),
              },
        ...describeRate(amounts[index] ?? 0, total),
      }
    }),
    interest: defineForm([2, 4, 5], (random, difficulty) => {
      const [capital, rate] = [
        random.integer(2000, 18000, difficulty === 2 ? 1000 : 400),
        random.integer(2, 5),
      ]
      const [yearly, months] = [
        (capital * rate) / 100,
        difficulty === 5 ? random.pick([3, 6, 9]) : 12,
      ]
      const duration = phrase(
        months === 12
          ? 'سنة | un an | one year'
          : `${months} أشهر | ${months} mois | ${months} months`,
      )
      return {
        prompt: `رأسمال قدره ${capital} DH بسعر سنوي ${rate} %. ما الفائدة بعد ${duration}؟ | Un capital de ${capital} DH est placé au taux annuel de ${rate} %. Quel est l’intérêt après ${duration} ? | A capital of ${capital} DH earns simple interest at ${rate} % a year. What is the interest after ${duration}?`,
        number: (yearly * months) / 12,
        unit: 'DH',
        hint: `فائدة سنة كاملة هي ${rate} % من ${capital} DH. | L’intérêt d’une année entière est ${rate} % de ${capital} DH. | A whole year’s interest is ${rate} % of ${capital} DH.`,
        explanation: joinTexts(
          [
            `في سنة: $${capital} × ${rate} ÷ 100 = ${yearly}$. | En un an : $${capital} × ${rate} ÷ 100 = ${yearly}$. | In one year: $${capital} × ${rate} ÷ 100 = ${yearly}$.`,
            months < 12 && `$${yearly} × ${months} ÷ 12 = ${(yearly * months) / 12}$`,
          ],
          '\n',
        ),
      }
    }),
  },
})
