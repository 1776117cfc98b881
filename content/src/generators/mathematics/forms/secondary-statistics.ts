import { fraction, type Random, sumValues } from '../../../generation'
import { type Question } from './secondary-skill'

const MARK = 'النقطة | Note | Mark'
const FREQUENCY = 'الحصيص | Effectif | Frequency'
const INTRODUCTION =
  'هذه نقط تلاميذ في فرض. | Voici les notes d’un groupe d’élèves à un contrôle. | These are the marks of a group of students in a test.'

interface Series {
  marks: number[]
  frequencies: number[]
  total: number
  table: Record<string, unknown>
}

function drawSeries(random: Random): Series {
  const marks = random.integers(4, 7, 18).toSorted((first, second) => first - second)
  const [total, frequencies] = [random.pick([20, 25]), random.integers(3, 2, 6)]
  const all = random.shuffle([...frequencies, total - sumValues(frequencies)])
  return {
    marks,
    frequencies: all,
    total,
    table: {
      type: 'table',
      rows: [
        [MARK, ...marks],
        [FREQUENCY, ...all],
      ],
    },
  }
}

export function askTotalFrequency(random: Random): Question {
  const frequencies = random.integers(4, 2, 9)
  const total = sumValues(frequencies)
  return {
    prompt:
      'يمثل المبيان عدد التلاميذ حسب عدد الكتب التي قرؤوها. ما الحصيص الإجمالي؟ | Le diagramme donne le nombre d’élèves selon le nombre de livres lus. Quel est l’effectif total ? | The chart shows how many students read each number of books. How many students are there in all?',
    picture: {
      type: 'barChart',
      step: 1,
      bars: frequencies.map((frequency, index) => [index + 1, frequency]),
    },
    number: total,
    distractors: [Math.max(...frequencies), 10, total - frequencies[0]],
    hint: `ارتفاع العمود الأول ${frequencies[0]}. أقرأ باقي الأعمدة ثم أجمع. | La première barre vaut ${frequencies[0]}. Lis les autres, puis additionne. | The first bar is ${frequencies[0]}. Read the others, then add.`,
    calculation: frequencies.join(' + '),
  }
}

export function askRelativeFrequency(random: Random): Question {
  const [{ marks, frequencies, total, table }, index] = [drawSeries(random), random.integer(0, 3)]
  const [mark = 0, frequency = 0] = [marks[index], frequencies[index]]
  return {
    prompt: [
      INTRODUCTION,
      `ما النسبة المئوية للحاصلين على ${mark}؟ | Quel pourcentage d’élèves a obtenu ${mark} ? | What percentage of them scored ${mark}?`,
    ],
    picture: table,
    number: (100 * frequency) / total,
    unit: '%',
    hint: `أقسم حصيص النقطة ${mark} على الحصيص الإجمالي. | Divise l’effectif de la note ${mark} par l’effectif total. | Divide the frequency of ${mark} by the total frequency.`,
    explanation: `${frequencies.join(' + ')} = ${total}`,
    calculation: `${fraction(frequency, total)} × 100`,
  }
}

export function askCumulativeFrequency(random: Random): Question {
  const [{ marks, frequencies, total, table }, index] = [drawSeries(random), random.integer(1, 2)]
  const included = frequencies.slice(0, index + 1)
  return {
    prompt: [
      INTRODUCTION,
      `ما الحصيص المتراكم الموافق للنقطة ${marks[index]}؟ | Quel est l’effectif cumulé croissant de la note ${marks[index]} ? | What is the cumulative frequency of the mark ${marks[index]}?`,
    ],
    picture: table,
    number: sumValues(included),
    distractors: [
      included.at(-1) ?? 0,
      total,
      sumValues(frequencies.slice(index)),
      total - sumValues(included),
    ],
    hint: `كم تلميذا حصل على ${marks[index]} أو أقل؟ | Combien d’élèves ont ${marks[index]} ou moins ? | How many students scored ${marks[index]} or less?`,
    calculation: included.join(' + '),
  }
}

export function askWeightedMean(random: Random): Question {
  const { marks, frequencies, total, table } = drawSeries(random)
  const products = marks.map((mark, index) => mark * (frequencies[index] ?? 0))
  return {
    prompt: [INTRODUCTION, 'أحسب المعدل الحسابي. | Calcule la moyenne. | Find the mean.'],
    picture: table,
    number: sumValues(products) / total,
    check: `dot([${marks.join()}], [${frequencies.join()}]) / sum(${frequencies.join()})`,
    hint: `أضرب كل نقطة في حصيصها، بدءا من $${marks[0]} × ${frequencies[0]}$. | Multiplie chaque note par son effectif, en commençant par $${marks[0]} × ${frequencies[0]}$. | Multiply each mark by its frequency, starting with $${marks[0]} × ${frequencies[0]}$.`,
    explanation:
      'نقسم مجموع الجداءات على الحصيص الإجمالي. | On divise la somme des produits par l’effectif total. | Divide the sum of the products by the total frequency.',
    calculation: fraction(products.join(' + '), total),
  }
}
