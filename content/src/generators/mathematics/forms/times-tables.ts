import { createRange, type GeneratedItem, type Random } from '../../../generation'
import { getPlaceName } from './place-value'
import { appendFormula, askMissing, askResult, type NumberItem, offerChoices } from './prompts'

export function recallProduct(table: number, factor: number): NumberItem {
  const known = factor > 5 && factor < 10 ? 5 : factor - 1
  const rest = (factor - known) * table
  return {
    prompt: askResult(`${factor} × ${table}`),
    number: factor * table,
    hint: `أَنْطَلِقُ مِنْ $${known} × ${table} = ${known * table}$. | Pars de $${known} × ${table} = ${known * table}$. | Start from $${known} × ${table} = ${known * table}$.`,
    explanation: `$${known} × ${table} = ${known * table}$\n$${known * table} + ${rest} = ${factor * table}$\n$${factor} × ${table} = ${factor * table}$`,
    explanationPicture:
      table * factor <= 30
        ? {
            type: 'counters',
            icon: 'blue-circle',
            count: table * factor,
            columns: Math.max(table, factor),
          }
        : undefined,
  }
}

export function chooseProduct(table: number, factor: number): GeneratedItem {
  return offerChoices(recallProduct(table, factor), [
    table * (factor + 1),
    table + factor,
    table * (factor - 1),
    table * factor + 1,
  ])
}

function listMultiples(table: number, count: number): string {
  return createRange(count, 1)
    .map((factor) => factor * table)
    .join(' ; ')
}

export function findFactor(table: number, factor: number): NumberItem {
  return {
    prompt: askMissing(`___ × ${table} = ${factor * table}`),
    number: factor,
    hint: `أَقولُ جَدْوَلَ ${table} حَتّى أَصِلَ إِلى ${factor * table}. | Récite la table de ${table} jusqu’à ${factor * table}. | Say the ${table} times table until you reach ${factor * table}.`,
    explanation: appendFormula(
      `أَعُدُّ الْقَفَزاتِ: $${listMultiples(table, factor)}$. | On compte les sauts : $${listMultiples(table, factor)}$. | Count the jumps: $${listMultiples(table, factor)}$.`,
      `${factor} × ${table} = ${factor * table}`,
    ),
  }
}

export function matchProduct(table: number, factor: number): GeneratedItem {
  const product = table * factor
  return {
    prompt: `أَيُّ جُداءٍ يُساوي $${product}$؟ | Quel produit est égal à $${product}$ ? | Which product equals $${product}$?`,
    answer: `$${factor} × ${table}$`,
    distractors: [
      [factor + 1, table],
      [factor - 1, table],
      [factor, table + 1],
    ].map(([first, second]) => `$${first} × ${second}$`),
    hint: `أَحْسُبُ كُلَّ جُداءٍ وَأُقارِنُهُ بِـ ${product}. | Calcule chaque produit et compare-le à ${product}. | Work out each product and compare it with ${product}.`,
    explanation: `$${factor - 1} × ${table} = ${product - table}$\n$${factor} × ${table} = ${product}$`,
    check: String(product),
  }
}

export function completeTable(random: Random, table: number): NumberItem {
  const factors = random.integers(4, 2, 10).sort((first, second) => first - second)
  const missing = random.pick(factors)
  return {
    ...recallProduct(table, missing),
    prompt:
      'ما الْعَدَدُ النّاقِصُ في جَدْوَلِ الضَّرْبِ؟ | Quel nombre manque dans cette table de multiplication ? | Which number is missing from this times table?',
    picture: {
      type: 'table',
      rows: [
        ['×', ...factors],
        [table, ...factors.map((factor) => (factor === missing ? '?' : factor * table))],
      ],
    },
  }
}

export function countArray(icon: string, rowCount: number, columnCount: number): NumberItem {
  return {
    prompt:
      'أَحْسُبُ الْعَدَدَ الْكُلِّيَّ بِالضَّرْبِ. | Trouve le total avec une multiplication. | Find the total by multiplying.',
    picture: { type: 'counters', icon, count: rowCount * columnCount, columns: columnCount },
    number: rowCount * columnCount,
    hint: `في كُلِّ سَطْرٍ ${columnCount}. أَعُدُّ السُّطورَ. | Il y en a ${columnCount} par ligne. Compte les lignes. | There are ${columnCount} in each row. Count the rows.`,
    explanation: appendFormula(
      `عَدَدُ السُّطورِ ${rowCount}، وَفي كُلِّ سَطْرٍ ${columnCount}. | Il y a ${rowCount} lignes de ${columnCount}. | There are ${rowCount} rows of ${columnCount}.`,
      `${rowCount} × ${columnCount} = ${rowCount * columnCount}`,
    ),
  }
}

/** Multiplies by `digit` followed by `zeroCount` zeros. */
export function multiplyByRoundNumber(value: number, digit: number, zeroCount: number): NumberItem {
  const [size, partial] = [10 ** zeroCount, value * digit]
  return {
    prompt: askResult(`${value} × ${digit * size}`),
    number: partial * size,
    hint:
      digit === 1
        ? `الْوَحَداتُ تَنْتَقِلُ إِلى رُتْبَةِ ${getPlaceName(zeroCount)}. | Les unités deviennent des ${getPlaceName(zeroCount)}. | The ones become ${getPlaceName(zeroCount)}.`
        : `أَضْرِبُ ${value} في ${digit}، ثُمَّ في ${size}. | Multiplie ${value} par ${digit}, puis par ${size}. | Multiply ${value} by ${digit}, then by ${size}.`,
    explanation:
      digit === 1
        ? appendFormula(
            zeroCount === 1
              ? 'نَكْتُبُ صِفْرًا عَلى يَمينِ الْعَدَدِ: | On écrit un zéro à droite du nombre : | Write a zero on the right of the number:'
              : `نَكْتُبُ أَصْفارَ ${size} عَلى يَمينِ الْعَدَدِ: | On écrit les zéros de ${size} à droite du nombre : | Write the zeros of ${size} on the right of the number:`,
            `${value} × ${size} = ${value * size}`,
          )
        : `$${value} × ${digit} = ${partial}$\n$${partial} × ${size} = ${partial * size}$`,
  }
}

export function completeDistribution(value: number, factor: number): NumberItem | undefined {
  const [units, tens] = [value % 10, value - (value % 10)]
  if (units < 2) return undefined
  return {
    prompt: askMissing(`${value} × ${factor} = ${tens * factor} + ___`),
    number: units * factor,
    hint: `$${tens} × ${factor} = ${tens * factor}$. ماذا بَقِيَ أَنْ أَضْرِبَ؟ | $${tens} × ${factor} = ${tens * factor}$. Que reste-t-il à multiplier ? | $${tens} × ${factor} = ${tens * factor}$. What is left to multiply?`,
    explanation: `$${value} = ${tens} + ${units}$\n$${tens} × ${factor} = ${tens * factor}$\n$${units} × ${factor} = ${units * factor}$`,
  }
}
