import { createRange, type GeneratedItem, type Random } from '../../../generation'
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
