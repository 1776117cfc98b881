import { count, type GeneratedItem, joinTexts, phrase, PUPIL } from '../../../generation'
import { appendFormula, askResult, type NumberItem } from './prompts'

function describeDivision(dividend: number, divisor: number): string {
  const [quotient, remainder] = [Math.floor(dividend / divisor), dividend % divisor]
  return remainder === 0
    ? `$${divisor} × ${quotient} = ${dividend}$، إِذَنْ $${dividend} ÷ ${divisor} = ${quotient}$. | $${divisor} × ${quotient} = ${dividend}$, donc $${dividend} ÷ ${divisor} = ${quotient}$. | $${divisor} × ${quotient} = ${dividend}$, so $${dividend} ÷ ${divisor} = ${quotient}$.`
    : appendFormula(
        `الْخارِجُ ${quotient} وَالْباقي ${remainder}، وَهُوَ أَصْغَرُ مِنْ ${divisor}. | Le quotient est ${quotient} et le reste ${remainder}, plus petit que ${divisor}. | The quotient is ${quotient} and the remainder is ${remainder}, which is less than ${divisor}.`,
        `${dividend} = ${divisor} × ${quotient} + ${remainder}`,
      )
}

function getDivisionHelp(
  dividend: number,
  divisor: number,
): Pick<GeneratedItem, 'hint' | 'explanation' | 'explanationPicture'> {
  const quotientLength = String(Math.floor(dividend / divisor)).length
  const leading = Math.floor(dividend / 10 ** (quotientLength - 1))
  return {
    hint: `${quotientLength > 1 ? `أَبْدَأُ بِـ ${leading}. ` : ''}كَمْ مَرَّةً يوجَدُ ${divisor} في ${leading}؟ | ${quotientLength > 1 ? `Commence par ${leading}. ` : ''}Dans ${leading}, combien de fois ${divisor} ? | ${quotientLength > 1 ? `Start with ${leading}. ` : ''}How many times does ${divisor} go into ${leading}?`,
    explanation: describeDivision(dividend, divisor),
    explanationPicture:
      dividend > 10 * divisor || dividend % divisor > 0
        ? { type: 'longDivision', dividend, divisor, solved: true }
        : undefined,
  }
}

export function divideExactly(divisor: number, quotient: number): NumberItem {
  const dividend = divisor * quotient
  const picture = quotient > 10 ? { type: 'longDivision', dividend, divisor } : undefined
  return {
    prompt: askResult(`${dividend} ÷ ${divisor}`),
    picture,
    number: quotient,
    ...getDivisionHelp(dividend, divisor),
  }
}

export function askDivisionPart(
  dividend: number,
  divisor: number,
  isQuotient: boolean,
): NumberItem | undefined {
  if (dividend % divisor === 0) return undefined
  const part = phrase(
    isQuotient ? 'الْخارِجُ الصَّحيحُ | quotient entier | whole quotient' : 'الْباقي | reste | remainder',
  )
  return {
    prompt: `ما *${part}* في قِسْمَةِ $${dividend}$ عَلى $${divisor}$؟ | Quel est le *${part}* de la division de $${dividend}$ par $${divisor}$ ? | What is the *${part}* when $${dividend}$ is divided by $${divisor}$?`,
    picture: { type: 'longDivision', dividend, divisor },
    number: isQuotient ? Math.floor(dividend / divisor) : dividend % divisor,
    ...getDivisionHelp(dividend, divisor),
    check: isQuotient ? `floor(${dividend} / ${divisor})` : `${dividend} mod ${divisor}`,
  }
}

export function chooseDivisionIdentity(
  dividend: number,
  divisor: number,
): GeneratedItem | undefined {
  const [quotient, remainder] = [Math.floor(dividend / divisor), dividend % divisor]
  if (remainder === 0 || quotient === remainder) return undefined
  const describe = (first: number, second: number) =>
    `الْخارِجُ ${first} وَالْباقي ${second} | quotient ${first}, reste ${second} | quotient ${first}, remainder ${second}`
  return {
    prompt: `ما نَتيجَةُ الْقِسْمَةِ الْإِقْليدِيَّةِ لِـ $${dividend}$ عَلى $${divisor}$؟ | Que donne la division euclidienne de $${dividend}$ par $${divisor}$ ? | What do you get when you divide $${dividend}$ by $${divisor}$?`,
    answer: describe(quotient, remainder),
    distractors: [
      describe(quotient - 1, remainder + divisor),
      describe(quotient + 1, divisor - remainder),
      describe(quotient, remainder === 1 ? 0 : remainder - 1),
    ],
    ...getDivisionHelp(dividend, divisor),
    hint: `الْباقي يَكونُ دائِمًا أَصْغَرَ مِنْ ${divisor}. | Le reste doit être plus petit que ${divisor}. | The remainder must be less than ${divisor}.`,
  }
}

export function findDividend(divisor: number, quotient: number, remainder: number): NumberItem {
  const number = divisor * quotient + remainder
  return {
    prompt: `قَسَمْتُ عَدَدًا عَلى ${divisor}، فَوَجَدْتُ الْخارِجَ ${quotient} وَالْباقِيَ ${remainder}. ما هذا الْعَدَدُ؟ | Je divise un nombre par ${divisor} : le quotient est ${quotient} et le reste ${remainder}. Quel est ce nombre ? | I divide a number by ${divisor}: the quotient is ${quotient} and the remainder is ${remainder}. What is my number?`,
    number,
    hint: `أَضْرِبُ ${divisor} في الْخارِجِ، وَلا أَنْسى الْباقِيَ. | Multiplie ${divisor} par le quotient, sans oublier le reste. | Multiply ${divisor} by the quotient, and remember the remainder.`,
    explanation: `$${divisor} × ${quotient} = ${divisor * quotient}$\n$${divisor * quotient} + ${remainder} = ${number}$`,
  }
}

/** The remainder needs one more vehicle. */
export function countVehicles(pupilCount: number, seatCount: number): NumberItem | undefined {
  const [fullCount, rest] = [Math.floor(pupilCount / seatCount), pupilCount % seatCount]
  if (rest === 0) return undefined
  const [vehicle, vehicles] = (
    seatCount < 10
      ? ['سَيّارَة | un taxi | taxi', 'سَيّارَةً | taxis | taxis']
      : ['حافِلَة | un car | coach', 'حافِلَةً | cars | coaches']
  ).map(phrase)
  return {
    prompt: `يَذْهَبُ ${count(pupilCount, PUPIL)} في رِحْلَةٍ. تَحْمِلُ كُلُّ ${vehicle}ٍ ${count(seatCount, PUPIL, 'accusative')}. كَمْ ${vehicles} تَلْزَمُ عَلى الْأَقَلِّ؟ | ${count(pupilCount, PUPIL)} partent en sortie ; ${vehicle} prend ${count(seatCount, PUPIL)}. Combien de ${vehicles} faut-il au minimum ? | ${count(pupilCount, PUPIL)} go on a trip. Each ${vehicle} takes ${count(seatCount, PUPIL)}. How many ${vehicles} are needed?`,
    number: fullCount + 1,
    hint: `أَقْسِمُ ${pupilCount} عَلى ${seatCount}، وَلا أَتْرُكُ أَحَدًا. | Divise ${pupilCount} par ${seatCount}, et ne laisse personne sur place. | Divide ${pupilCount} by ${seatCount}, and leave nobody behind.`,
    explanation: joinTexts(
      [
        `$${pupilCount} = ${seatCount} × ${fullCount} + ${rest}$`,
        `تَلْزَمُ ${vehicle}ٌ أُخْرى لِمَنْ بَقِيَ: | Il faut ${vehicle} de plus pour le reste : | One more ${vehicle} is needed for the rest:`,
        `$${fullCount} + 1 = ${fullCount + 1}$`,
      ],
      '\n',
    ),
    check: `ceil(${pupilCount} / ${seatCount})`,
  }
}
