import { createRange, fraction, phrase, reduceFraction, sumValues } from '../../../generation'
import { formatGroup, formatPower } from '../forms/secondary-notation'
import {
  askValue,
  joinFormulas,
  suggestFirstStep,
  suggestFormula,
} from '../forms/secondary-prompts'
import { defineQuestion, defineSecondarySkill } from '../forms/secondary-skill'

function countArrangements(n: number, p: number): number {
  return createRange(p, n - p + 1).reduce((product, factor) => product * factor, 1)
}

function countCombinations(n: number, p: number): number {
  return countArrangements(n, p) / countArrangements(p, p)
}

function formatFallingProduct(n: number, p: number): string {
  return createRange(p, n - p + 1)
    .toReversed()
    .join(' × ')
}

function formatCombinations(n: number, p: number): string {
  return `C_{${n}}^{${p}}`
}

function describeUrn(red: number, green: number): string {
  return `يحتوي صندوق على ${red} كرات حمراء و ${green} كرات خضراء، لا يمكن التمييز بينها باللمس. | Une urne contient ${red} boules rouges et ${green} vertes, indiscernables au toucher. | A bag holds ${red} red balls and ${green} green balls that feel the same.`
}

export default defineSecondarySkill({
  order: 8,
  title: 'التعداد والاحتمالات | Dénombrement et probabilités | Counting and probability',
  remedial: 'mathematics-8-rational-numbers',
  explanation:
    'عند تساوي الاحتمالات، احتمال حدث هو عدد الحالات الملائمة على عدد الحالات الممكنة. نعد بالترتيبات $A_n^p$ إذا كان الترتيب مهما، وبالتأليفات $C_n^p$ إذا لم يكن مهما، كما في السحب الآني. | En cas d’équiprobabilité, une probabilité est le nombre de cas favorables sur le nombre de cas possibles. On compte avec les arrangements $A_n^p$ si l’ordre importe, et avec les combinaisons $C_n^p$ sinon, comme dans un tirage simultané. | With equally likely outcomes, a probability is favourable cases over possible cases. Count with arrangements $A_n^p$ when order matters, and with combinations $C_n^p$ when it does not, as in drawing several at once.',
  example: [
    'عدد طرق اختيار تلميذين من بين 5: | Nombre de façons de choisir 2 élèves parmi 5 : | The number of ways to choose 2 students from 5:',
    `${formatCombinations(5, 2)} = ${fraction('5 × 4', '2 × 1')} = 10`,
  ],
  forms: {
    singleDraw: defineQuestion([1], (random) => {
      const [red, green] = random.integers(2, 3, 9)
      return {
        prompt: [
          describeUrn(red, green),
          'نسحب كرة عشوائيا. ما احتمال أن تكون حمراء؟ | On tire une boule au hasard. Quelle est la probabilité qu’elle soit rouge ? | One ball is drawn at random. What is the probability that it is red?',
        ],
        answer: reduceFraction(red, red + green),
        distractors: [
          reduceFraction(green, red + green),
          reduceFraction(Math.min(red, green), Math.max(red, green)),
          fraction(1, red),
          fraction(1, 2),
        ],
        hint: suggestFirstStep(`${red} + ${green}`),
        calculation: `p = ${fraction(red, `${red} + ${green}`)}`,
      }
    }),
    arrangements: defineQuestion([1, 2], (random) => {
      const n = random.integer(5, 10)
      return {
        prompt: `يشارك ${n} عدائين في سباق. ما عدد الترتيبات الممكنة للمراتب الثلاث الأولى، دون تعادل؟ | ${n} coureurs disputent une course. Combien de podiums (1er, 2e, 3e) sont possibles, sans ex æquo ? | ${n} runners take part in a race. In how many ways can the first three places be filled, with no ties?`,
        number: countArrangements(n, 3),
        distractors: [countCombinations(n, 3), n ** 3, 3 * n],
        check: `permutations(${n}, 3)`,
        hint: `للمرتبة الأولى ${n} إمكانيات. كم يبقى للثانية؟ | Il y a ${n} choix pour la première place. Combien en reste-t-il pour la deuxième ? | There are ${n} choices for first place. How many are left for second?`,
        calculation: `A_{${n}}^{3} = ${formatFallingProduct(n, 3)}`,
      }
    }),
    combinations: defineQuestion([2, 3], (random) => {
      const [n, p] = [random.integer(6, 10), random.integer(3, 4)]
      return {
        prompt: `بكم طريقة يمكن اختيار لجنة من ${p} أعضاء من بين ${n} تلاميذ؟ | De combien de façons peut-on choisir un comité de ${p} membres parmi ${n} élèves ? | In how many ways can a committee of ${p} be chosen from ${n} students?`,
        number: countCombinations(n, p),
        distractors: [countArrangements(n, p), n * p, n ** p],
        check: `combinations(${n}, ${p})`,
        hint: `هل يهم ترتيب الأعضاء في اللجنة؟ | L’ordre des ${p} membres compte-t-il ? | Does the order of the ${p} members matter?`,
        calculation: `${formatCombinations(n, p)} = ${fraction(formatFallingProduct(n, p), formatFallingProduct(p, p))}`,
      }
    }),
    union: defineQuestion([1, 2], (random) => {
      const [both, onlyA, onlyB] = [
        random.integer(5, 20, 5),
        random.integer(10, 35, 5),
        random.integer(10, 35, 5),
      ]
      const [a, b] = [(both + onlyA) / 100, (both + onlyB) / 100]
      return {
        prompt: [
          joinFormulas(`p(A) = ${a}`, `p(B) = ${b}`),
          `p(A ∩ B) = ${both / 100}`,
          askValue('p(A ∪ B)'),
        ],
        number: (both + onlyA + onlyB) / 100,
        distractors: [a + b, a * b, (onlyA + onlyB) / 100],
        hint: 'المجموع $p(A) + p(B)$ يحسب التقاطع مرتين. | La somme $p(A) + p(B)$ compte deux fois l’intersection. | The sum $p(A) + p(B)$ counts the intersection twice.',
        calculation: `p(A ∪ B) = ${a} + ${b} - ${both / 100}`,
      }
    }),
    simultaneousDraw: defineQuestion([3, 4, 5], (random, difficulty) => {
      const [red, green] = random.integers(2, 3, 7)
      const [total, isMixed] = [red + green, difficulty === 4]
      const [pairCount, redPairCount, greenPairCount] = [
        countCombinations(total, 2),
        countCombinations(red, 2),
        countCombinations(green, 2),
      ]
      const [event, favourable, formula, check] =
        difficulty === 3
          ? [
              'كرتين حمراوين | deux boules rouges | two red balls',
              redPairCount,
              formatCombinations(red, 2),
              `${red} / ${total} * ${red - 1} / ${total - 1}`,
            ]
          : isMixed
            ? [
                'كرتين مختلفتي اللون | deux couleurs différentes | two different colours',
                red * green,
                `${red} × ${green}`,
                `2 * ${red} / ${total} * ${green} / ${total - 1}`,
              ]
            : [
                'كرة حمراء واحدة على الأقل | au moins une boule rouge | at least one red ball',
                pairCount - greenPairCount,
                `${formatCombinations(total, 2)} - ${formatCombinations(green, 2)}`,
                `1 - ${green} / ${total} * ${green - 1} / ${total - 1}`,
              ]
      return {
        prompt: [
          describeUrn(red, green),
          `نسحب عشوائيا كرتين في آن واحد. ما احتمال الحصول على ${phrase(event)}؟ | On tire au hasard deux boules simultanément. Quelle est la probabilité d’obtenir ${phrase(event)} ? | Two balls are drawn at random at once. What is the probability of getting ${phrase(event)}?`,
        ],
        answer: reduceFraction(favourable, pairCount),
        distractors: [
          reduceFraction(pairCount - favourable, pairCount),
          reduceFraction(isMixed ? red * green : red * red, total * total),
          reduceFraction(red, total),
          reduceFraction(favourable, 2 * pairCount),
        ],
        check,
        hint: suggestFirstStep(formatCombinations(total, 2)),
        calculation: `p = ${fraction(formula, formatCombinations(total, 2))} = ${fraction(favourable, pairCount)}`,
      }
    }),
    conditional: defineQuestion([3, 4], (random) => {
      const [a, b, c, d] = random.integers(4, 3, 12)
      return {
        prompt:
          'نختار عشوائيا أحد تلاميذ هذا القسم. علما أن الاختيار وقع على فتاة، ما احتمال أن تكون ممن يأتون بالحافلة؟ | On choisit au hasard un élève de cette classe. Sachant que c’est une fille, quelle est la probabilité qu’elle vienne en bus ? | A student is chosen at random from this class. Given that the student is a girl, what is the probability that she comes by bus?',
        picture: {
          type: 'table',
          rows: [
            ['التنقل | Trajet | Travel', 'بالحافلة | En bus | By bus', 'مشيا | À pied | On foot'],
            ['الفتيات | Filles | Girls', a, b],
            ['الفتيان | Garçons | Boys', c, d],
          ],
        },
        answer: reduceFraction(a, a + b),
        distractors: [
          reduceFraction(a, a + b + c + d),
          reduceFraction(a, a + c),
          reduceFraction(a + c, a + b + c + d),
          reduceFraction(b, a + b),
        ],
        hint: 'الحالات الممكنة هي سطر الفتيات فقط. | Les cas possibles se limitent à la ligne des filles. | Only the girls’ row counts as possible cases.',
        calculation: `p = ${fraction(a, `${a} + ${b}`)}`,
      }
    }),
    expectation: defineQuestion([4, 5], (random) => {
      const [values, [first, second]] = [
        random.integers(3, 0, 6).toSorted((left, right) => left - right),
        random.integers(2, 1, 4),
      ]
      const probabilities = [first / 10, second / 10, (10 - first - second) / 10]
      return {
        prompt:
          'هذا قانون احتمال $X$. أحسب الأمل الرياضي $E(X)$. | Voici la loi de $X$. Calcule l’espérance $E(X)$. | This is the distribution of $X$. Find the expected value $E(X)$.',
        picture: {
          type: 'table',
          rows: [
            ['k', ...values],
            ['p(X = k)', ...probabilities.map(String)],
          ],
        },
        number: sumValues(values.map((value, index) => value * (probabilities[index] ?? 0))),
        hint: 'أضرب كل قيمة في احتمالها، ثم أجمع. | Multiplie chaque valeur par sa probabilité, puis additionne. | Multiply each value by its probability, then add.',
        calculation: `E(X) = ${values.map((value, index) => `${value} × ${probabilities[index]}`).join(' + ')}`,
      }
    }),
    binomial: defineQuestion([5], (random) => {
      const [n, [p, q]] = [
        random.integer(3, 4),
        random.pick([
          [1, 3],
          [2, 3],
          [1, 4],
          [3, 4],
          [2, 5],
        ] as const),
      ]
      const k = random.integer(1, n - 1)
      const weight = p ** k * (q - p) ** (n - k)
      return {
        prompt: `تسجل لاعبة رمية حرة باحتمال $${fraction(p, q)}$. تنفذ ${n} رميات مستقلة. ما احتمال أن يكون عدد الرميات الناجحة ${k} بالضبط؟ | Une joueuse réussit un lancer franc avec la probabilité $${fraction(p, q)}$. Elle fait ${n} lancers indépendants. Quelle est la probabilité d’en réussir exactement ${k} ? | A player scores a free throw with probability $${fraction(p, q)}$. She takes ${n} independent throws. What is the probability that she scores exactly ${k}?`,
        answer: reduceFraction(countCombinations(n, k) * weight, q ** n),
        distractors: [
          reduceFraction(weight, q ** n),
          reduceFraction(p ** k, q ** k),
          reduceFraction(k, n),
          reduceFraction(q ** n - weight, q ** n),
        ],
        check: `combinations(${n}, ${k}) * (${p} / ${q})^${k} * (1 - ${p} / ${q})^${n - k}`,
        hint: suggestFormula('p(X = k) = C_n^k p^k (1 - p)^{n-k}'),
        calculation: `${formatCombinations(n, k)} × ${formatPower(formatGroup(fraction(p, q)), k)} × ${formatPower(formatGroup(fraction(q - p, q)), n - k)}`,
      }
    }),
    totalProbability: defineQuestion([5], (random) => {
      const [share, [first, second]] = [
        random.pick([20, 30, 40, 60, 70, 80]),
        random.integers(2, 1, 6),
      ]
      return {
        prompt: `تنتج آلة $${share} %$ من قطع مصنع، منها $${first} %$ معيبة. وتنتج آلة ثانية الباقي، منه $${second} %$ معيب. ما النسبة المئوية للقطع المعيبة في المصنع؟ | Une machine fabrique $${share} %$ des pièces d’une usine, dont $${first} %$ sont défectueuses. Une autre fabrique le reste, avec $${second} %$ de pièces défectueuses. Quel est le pourcentage global de pièces défectueuses ? | One machine makes $${share} %$ of a factory’s parts, and $${first} %$ of those are faulty. Another makes the rest, of which $${second} %$ are faulty. What percentage of all the parts is faulty?`,
        number: (share * first + (100 - share) * second) / 100,
        unit: '%',
        hint: `أرسم شجرة فرعاها الأولان ${share / 100} و ${(100 - share) / 100}. | Trace un arbre dont les premières branches portent ${share / 100} et ${(100 - share) / 100}. | Draw a tree whose first branches carry ${share / 100} and ${(100 - share) / 100}.`,
        explanation:
          'حسب صيغة الاحتمالات الكلية: | D’après la formule des probabilités totales : | By the law of total probability:',
        calculation: `${share / 100} × ${first} + ${(100 - share) / 100} × ${second}`,
      }
    }),
  },
})
