import { parenthesize, sumValues } from '../../../generation'
import { drawSigned } from '../forms/secondary-draws'
import { formatProduct, formatSum } from '../forms/secondary-notation'
import { CALCULATE, SORT_ASCENDING, suggestFirstStep } from '../forms/secondary-prompts'
import { defineQuestion, defineSecondarySkill } from '../forms/secondary-skill'

export default defineSecondarySkill({
  order: 4,
  title: 'الأعداد العشرية النسبية | Nombres relatifs | Signed numbers',
  remedial: 'mathematics-7-order-of-operations',
  explanation:
    'الأعداد السالبة تقع على يسار الصفر. طرح عدد يعني إضافة مقابله. جداء عددين لهما الإشارة نفسها موجب، وجداء عددين مختلفي الإشارة سالب. | Les nombres négatifs sont à gauche de zéro. Soustraire un nombre, c’est ajouter son opposé. Le produit de deux nombres de même signe est positif ; de signes contraires, il est négatif. | Negative numbers lie to the left of zero. Subtracting a number means adding its opposite. Two numbers with the same sign have a positive product; with opposite signs it is negative.',
  example: '(-3) - (-5) = (-3) + 5 = 2',
  picture: { type: 'numberLine', from: -4, to: 4, jumps: [[-3, 2, '+5']] },
  forms: {
    abscissa: defineQuestion([1], (random) => {
      const value = random.integer(-7, -1)
      return {
        prompt:
          'ما أفصول النقطة $A$؟ | Quelle est l’abscisse du point $A$ ? | Which number is at point $A$?',
        picture: { type: 'numberLine', from: -8, to: 3, labels: [0, 1], marks: [[value, 'A']] },
        number: value,
        distractors: [-value, value - 1, value + 1],
        hint: 'أعد الوحدات من 0 إلى $A$، وأنتبه إلى الجهة. | Compte les unités de 0 à $A$, en regardant le sens. | Count the units from 0 to $A$, and note the direction.',
        explanation: `$A$ على يسار الصفر ومسافتها عنه ${-value}، فأفصولها $${value}$. | $A$ est à gauche de zéro, à une distance de ${-value} : son abscisse est $${value}$. | $A$ is to the left of zero at a distance of ${-value}, so it is at $${value}$.`,
      }
    }),
    order: defineQuestion([1, 2, 4], (random, difficulty) => {
      const values = random
        .integers(4, difficulty === 1 ? -9 : -45, difficulty === 4 ? -5 : 6)
        .map((value) => (difficulty === 1 ? value : value / 10))
        .toSorted((first, second) => first - second)
      if ((values[1] ?? 0) >= 0) return undefined
      return {
        prompt: SORT_ASCENDING,
        sequence: values,
        check: 'ascending',
        hint: 'الأصغر من بين عددين سالبين هو أبعدهما عن الصفر. | De deux nombres négatifs, le plus petit est le plus éloigné de zéro. | Of two negative numbers, the smaller is further from zero.',
        explanation: values.join(' < '),
      }
    }),
    sum: defineQuestion([1, 2], (random, difficulty) => {
      const [a, b] = drawSigned(random, 2, difficulty === 1 ? 6 : 25)
      if (a > 0 && b > 0) return undefined
      const expression = `${parenthesize(a)} + ${parenthesize(b)}`
      const [large, small] = [
        Math.max(Math.abs(a), Math.abs(b)),
        Math.min(Math.abs(a), Math.abs(b)),
      ]
      const magnitude = `${large} ${a * b > 0 ? '+' : '-'} ${small}`
      return {
        prompt: [CALCULATE, expression],
        number: a + b,
        distractors: [-a - b, a - b, b - a],
        hint: `أنطلق من $${a}$ وأتحرك على المستقيم المدرج حسب إشارة $${b}$. | Pars de $${a}$ sur la droite graduée ; le signe de $${b}$ donne le sens. | Start at $${a}$ on the number line; the sign of $${b}$ gives the direction.`,
        calculation: `${expression} = ${a + b < 0 ? `-(${magnitude})` : magnitude}`,
      }
    }),
    difference: defineQuestion([2, 3], (random) => {
      const [a, b] = drawSigned(random, 2, 15)
      if (a > b && b > 0) return undefined
      const expression = `${parenthesize(a)} - ${parenthesize(b)}`
      return {
        prompt: [CALCULATE, expression],
        number: a - b,
        distractors: [a + b, b - a, -a - b],
        hint: `أضيف مقابل $${b}$. | Ajoute l’opposé de $${b}$. | Add the opposite of $${b}$.`,
        calculation: `${expression} = ${parenthesize(a)} + ${parenthesize(-b)}`,
      }
    }),
    product: defineQuestion([3, 4], (random, difficulty) => {
      const factors = drawSigned(random, difficulty === 3 ? 2 : 3, 9, 2)
      const [product, negativeCount] = [
        factors.reduce((result, factor) => result * factor),
        factors.filter((factor) => factor < 0).length,
      ]
      if (negativeCount === 0) return undefined
      return {
        prompt: [CALCULATE, formatProduct(...factors)],
        number: product,
        distractors: [-product, sumValues(factors), -sumValues(factors)],
        hint: [
          'أعد العوامل السالبة، ثم أحسب: | Compte les facteurs négatifs, puis calcule : | Count the negative factors, then work out:',
          formatProduct(...factors.map(Math.abs)),
        ],
        explanation:
          product > 0
            ? 'عدد العوامل السالبة زوجي، فالجداء موجب. | Le nombre de facteurs négatifs est pair : le produit est positif. | The number of negative factors is even, so the product is positive.'
            : 'عدد العوامل السالبة فردي، فالجداء سالب. | Le nombre de facteurs négatifs est impair : le produit est négatif. | The number of negative factors is odd, so the product is negative.',
        calculation: formatProduct(...factors),
      }
    }),
    temperature: defineQuestion([3, 5], (random) => {
      const [low, high] = [random.integer(-9, -2), random.integer(1, 14)]
      return {
        prompt: `في إفران كانت الحرارة $${low} °C$ فجرا و $${high} °C$ زوالا. بكم درجة ارتفعت؟ | À Ifrane, il fait $${low} °C$ à l’aube et $${high} °C$ à midi. De combien de degrés la température a-t-elle monté ? | In Ifrane it is $${low} °C$ at dawn and $${high} °C$ at noon. By how many degrees has the temperature risen?`,
        number: high - low,
        distractors: [high + low, low - high, high],
        hint: `أصعد من $${low}$ إلى 0، ثم من 0 إلى ${high}. | Monte de $${low}$ à 0, puis de 0 à ${high}. | Go up from $${low}$ to 0, then from 0 to ${high}.`,
        calculation: `${high} - (${low}) = ${high} + ${-low}`,
      }
    }),
    chain: defineQuestion([4, 5], (random) => {
      const [a, b, c] = [
        random.decimal(-9, 9, 1),
        random.decimal(-9, -1, 1),
        random.integer(-9, -2),
      ]
      const expression = `${a} - (${b}) + (${c})`
      return {
        prompt: [CALCULATE, expression],
        number: a - b + c,
        hint: `أحذف الأقواس: طرح $${b}$ هو إضافة مقابله. | Supprime les parenthèses : soustraire $${b}$, c’est ajouter son opposé. | Remove the brackets: subtracting $${b}$ means adding its opposite.`,
        calculation: `${expression} = ${formatSum(a, -b, c)}`,
      }
    }),
    mixed: defineQuestion([5], (random) => {
      const [a, b, c, d] = drawSigned(random, 4, 8, 2)
      const expression = `${formatProduct(a, b)} - ${parenthesize(c * d)} ÷ ${parenthesize(d)}`
      return {
        prompt: [CALCULATE, expression],
        number: a * b - c,
        hint: suggestFirstStep(formatProduct(a, b)),
        calculation: `${expression} = ${a * b} - ${parenthesize(c)}`,
      }
    }),
  },
})
