import {
  BELONGINGS,
  BOOK,
  BOX,
  BOYS,
  CHILD,
  count,
  CRATE,
  DAY,
  DIRHAM,
  FOODS,
  type GeneratedItem,
  GIRLS,
  howMany,
  NOTEBOOK,
  ORANGE,
  PAGE,
  PUPIL,
  type Random,
  TREE,
} from '../../../generation'
import { drawOperands } from './columns'
import { appendFormula, type NumberItem } from './prompts'

export interface Story extends NumberItem {
  first: number
  operator: '+' | '−' | '×' | '÷'
  second: number
}

type StoryText = Pick<GeneratedItem, 'prompt' | 'hint' | 'unit'> & { reason: string }

function createStory(
  first: number,
  operator: Story['operator'],
  second: number,
  number: number,
  { reason, ...text }: StoryText,
): Story {
  return {
    ...text,
    first,
    operator,
    second,
    number,
    explanation: appendFormula(reason, `${first} ${operator} ${second} = ${number}`),
  }
}

/** Returns the story as a number entry. */
export function solveStory({ prompt, hint, explanation, number, unit }: Story): NumberItem {
  return { prompt, hint, explanation, number, unit }
}

/** Asks which operation answers the story. */
export function chooseOperation({
  prompt,
  hint,
  explanation,
  first,
  operator,
  second,
  number,
}: Story): GeneratedItem {
  const format = (sign: string) =>
    first < second && sign === '−' ? `$${second} − ${first}$` : `$${first} ${sign} ${second}$`
  const others = { '+': ['−'], '−': ['+'], '×': ['+', '−'], '÷': ['×', '−', '+'] }[operator]
  return {
    prompt:
      'أَيُّ عَمَلِيَّةٍ تُعْطي الْجَوابَ؟ | Quel calcul donne la réponse ? | Which calculation gives the answer?',
    passage: prompt,
    answer: format(operator),
    distractors: [...others.map(format), ...(others.length === 1 ? [`$${first} + ${first}$`] : [])],
    hint,
    explanation,
    check: String(number),
  }
}

const JOIN = 'نَجْمَعُ الْجُزْأَيْنِ: | On réunit les deux parties : | We put the two parts together:'
const REMAIN =
  'نَطْرَحُ لِنَجِدَ الْباقِيَ: | On soustrait pour trouver ce qui reste : | We subtract to find what is left:'
const GAP =
  'نَطْرَحُ لِنَجِدَ الْفَرْقَ: | On soustrait pour trouver l’écart : | We subtract to find the difference:'

export function tellAddition(random: Random, a: number, b: number): Story {
  const [thing, girl, boy] = [random.pick(BELONGINGS), random.pick(GIRLS), random.pick(BOYS)]
  const small: StoryText[] = [
    {
      prompt: `عِنْدَ ${girl} ${count(a, thing)}، وَعِنْدَ ${boy} ${count(b, thing)}. ${howMany(thing)} عِنْدَهُما مَعًا؟ | ${girl} a ${count(a, thing)} et ${boy} en a ${b}. ${howMany(thing)} ont-ils ensemble ? | ${girl} has ${count(a, thing)} and ${boy} has ${b}. ${howMany(thing)} do they have together?`,
      hint: `أَضُمُّ ما عِنْدَ ${girl} إِلى ما عِنْدَ ${boy}. | Réunis la part de ${girl} et celle de ${boy}. | Put ${girl}’s share and ${boy}’s share together.`,
      reason: JOIN,
    },
    {
      prompt: `قَرَأَتْ ${girl} ${count(a, PAGE, 'accusative')} أَمْسِ وَ ${count(b, PAGE, 'accusative')} الْيَوْمَ. كَمْ صَفْحَةً قَرَأَتْ؟ | ${girl} a lu ${count(a, PAGE)} hier et ${b} aujourd’hui. Combien de pages a-t-elle lues en tout ? | ${girl} read ${count(a, PAGE)} yesterday and ${b} today. How many pages did she read in all?`,
      hint: 'أَحْسُبُ صَفَحاتِ الْيَوْمَيْنِ مَعًا. | Compte les pages des deux jours ensemble. | Count the pages of both days together.',
      reason: JOIN,
    },
  ]
  const medium: StoryText[] = [
    {
      prompt: `في الْحَصّالَةِ ${count(a, DIRHAM)}. أَضافَ ${boy} ${count(b, DIRHAM, 'accusative')}. كَمْ أَصْبَحَ فيها؟ | Il y a ${a} DH dans la tirelire. ${boy} ajoute ${b} DH. Combien y a-t-il maintenant ? | There are ${a} DH in the money box. ${boy} adds ${b} DH. How much is there now?`,
      unit: 'DH',
      hint: `الْمَبْلَغُ أَصْبَحَ أَكْبَرَ مِنْ ${a}. | La somme devient plus grande que ${a}. | The amount becomes more than ${a}.`,
      reason: 'الْمَبْلَغُ يَزْدادُ: | La somme augmente : | The amount goes up:',
    },
    {
      prompt: `في الْمَكْتَبَةِ ${count(a, BOOK)} بِالْعَرَبِيَّةِ وَ ${count(b, BOOK)} بِالْفَرَنْسِيَّةِ. ما الْمَجْموعُ؟ | La bibliothèque a ${count(a, BOOK)} en arabe et ${b} en français. Combien de livres cela fait-il ? | The library has ${count(a, BOOK)} in Arabic and ${b} in French. How many books is that?`,
      hint: 'أَحْسُبُ كُتُبَ اللُّغَتَيْنِ مَعًا. | Compte les livres des deux langues ensemble. | Count the books in both languages together.',
      reason: JOIN,
    },
  ]
  const large: StoryText[] = [
    {
      prompt: `غَرَسَتْ تَعاوُنِيَّةٌ ${count(a, TREE, 'accusative')} السَّنَةَ الْماضِيَةَ وَ ${count(b, TREE, 'accusative')} هذِهِ السَّنَةَ. كَمْ شَجَرَةً غَرَسَتْ؟ | Une coopérative a planté ${count(a, TREE)} l’an dernier et ${b} cette année. Combien en a-t-elle planté en tout ? | A cooperative planted ${count(a, TREE)} last year and ${b} this year. How many did it plant in all?`,
      hint: 'أَحْسُبُ أَشْجارَ السَّنَتَيْنِ مَعًا. | Compte les arbres des deux années ensemble. | Count the trees of both years together.',
      reason: JOIN,
    },
    {
      prompt: `بَعْدَ بَيْعِ ${a} kg مِنَ الزَّيْتونِ، بَقِيَ في الْمَخْزَنِ ${b} kg. كَمْ كانَ فيهِ؟ | Un dépôt vend ${a} kg d’olives. Il lui en reste ${b} kg. Combien en avait-il au départ ? | A store sells ${a} kg of olives and has ${b} kg left. How much did it have at first?`,
      unit: 'kg',
      hint: 'كانَ فيهِ ما بيعَ وَما بَقِيَ. | Il avait ce qui est vendu et ce qui reste. | It had what was sold and what is left.',
      reason: JOIN,
    },
  ]
  return createStory(
    a,
    '+',
    b,
    a + b,
    random.pick(a + b < 100 ? [...small, ...medium] : a + b < 1000 ? [...medium, ...large] : large),
  )
}

export function tellSubtraction(random: Random, a: number, b: number): Story {
  const [thing, food, girl, boy] = [
    random.pick(BELONGINGS),
    random.pick(FOODS),
    random.pick(GIRLS),
    random.pick(BOYS),
  ]
  const small: StoryText[] = [
    {
      prompt: `عِنْدَ الْبائِعِ ${count(a, food)}. باعَ مِنْها ${b}. ${howMany(food)} بَقِيَتْ؟ | Au souk, un marchand a ${count(a, food)}. Il en vend ${b}. Combien lui en reste-t-il ? | At the souk, a seller has ${count(a, food)}. He sells ${b}. How many are left?`,
      hint: `يَبْقى أَقَلُّ مِنْ ${a}: أَحْذِفُ ما باعَهُ. | Il en reste moins de ${a} : enlève ce qui est vendu. | Fewer than ${a} are left: take away what he sold.`,
      reason: REMAIN,
    },
    {
      prompt: `عِنْدَ ${girl} ${count(a, thing)}، وَعِنْدَ ${boy} ${count(b, thing)}. بِكَمْ تَزيدُ عَلَيْهِ؟ | ${girl} a ${count(a, thing)} et ${boy} en a ${b}. Combien en a-t-elle de plus que lui ? | ${girl} has ${count(a, thing)} and ${boy} has ${b}. How many more does she have?`,
      hint: `أَبْحَثُ عَنِ الْفَرْقِ بَيْنَ ${a} وَ ${b}. | Cherche l’écart entre ${a} et ${b}. | Find the gap between ${a} and ${b}.`,
      reason: GAP,
    },
  ]
  const medium: StoryText[] = [
    {
      prompt: `في الْكِتابِ ${count(a, PAGE)}. قَرَأَ ${boy} مِنْها ${b}. كَمْ صَفْحَةً بَقِيَتْ؟ | Un livre a ${count(a, PAGE)}. ${boy} en a lu ${b}. Combien lui en reste-t-il à lire ? | A book has ${count(a, PAGE)}. ${boy} has read ${b}. How many are left to read?`,
      hint: `أَحْذِفُ الصَّفَحاتِ الْمَقْروءَةَ مِنْ ${a}. | Enlève de ${a} les pages déjà lues. | Take the pages he has read away from ${a}.`,
      reason: REMAIN,
    },
    {
      prompt: `ثَمَنُ هَدِيَّةٍ ${count(a, DIRHAM)}، وَمَعَ ${girl} ${count(b, DIRHAM)}. كَمْ يَنْقُصُها؟ | Un cadeau coûte ${a} DH. ${girl} a ${b} DH. Combien lui manque-t-il ? | A present costs ${a} DH. ${girl} has ${b} DH. How much more does she need?`,
      unit: 'DH',
      hint: `كَمْ أُضيفُ إِلى ${b} لِأَصِلَ إِلى ${a}؟ | Combien faut-il pour aller de ${b} à ${a} ? | How much is it from ${b} up to ${a}?`,
      reason: GAP,
    },
  ]
  const large: StoryText[] = [
    {
      prompt: `في خَزّانِ الْقَرْيَةِ ${a} L مِنَ الْماءِ. اسْتَعْمَلَ السُّكّانُ ${b} L. كَمْ بَقِيَ؟ | Le réservoir du douar contient ${a} L d’eau. On en utilise ${b} L. Combien en reste-t-il ? | The village tank holds ${a} L of water. People use ${b} L. How much is left?`,
      unit: 'L',
      hint: `أَحْذِفُ الْماءَ الْمُسْتَعْمَلَ مِنْ ${a} L. | Enlève l’eau utilisée des ${a} L. | Take the water used away from ${a} L.`,
      reason: REMAIN,
    },
    {
      prompt: `جَنَتْ ضَيْعَةٌ ${a} kg مِنَ التَّمْرِ، وَجَنَتْ أُخْرى ${b} kg. ما الْفَرْقُ بَيْنَهُما؟ | Une palmeraie récolte ${a} kg de dattes, et une autre ${b} kg. Quel est l’écart ? | One palm grove harvests ${a} kg of dates and another ${b} kg. What is the difference?`,
      unit: 'kg',
      hint: `كَمْ يَنْقُصُ ${b} لِيَصِلَ إِلى ${a}؟ | Combien manque-t-il à ${b} pour atteindre ${a} ? | How far is it from ${b} up to ${a}?`,
      reason: GAP,
    },
  ]
  return createStory(
    a,
    '−',
    b,
    a - b,
    random.pick(a < 100 ? [...small, ...medium] : a < 500 ? [...medium, ...large] : large),
  )
}

/** `groupCount` groups of `size`. */
export function tellMultiplication(random: Random, groupCount: number, size: number): Story {
  const [food, girl] = [random.pick(FOODS), random.pick(GIRLS)]
  const hint = `الْعَدَدُ ${size} يَتَكَرَّرُ. كَمْ مَرَّةً؟ | Le nombre ${size} se répète. Combien de fois ? | The number ${size} is repeated. How many times?`
  const reason = `الْعَدَدُ ${size} يَتَكَرَّرُ، فَنَضْرِبُهُ في ${groupCount}: | On a ${groupCount} fois ${size} : | There are ${groupCount} lots of ${size}:`
  const small = [
    {
      prompt: `عِنْدَنا ${count(groupCount, BOX)}، في كُلِّ عُلْبَةٍ ${count(size, food)}. ${howMany(food)} عِنْدَنا؟ | On a ${count(groupCount, BOX)} de ${count(size, food)}. ${howMany(food)} a-t-on ? | We have ${count(groupCount, BOX)} of ${count(size, food)}. ${howMany(food)} do we have?`,
    },
    {
      prompt: `ثَمَنُ الدَّفْتَرِ ${count(size, DIRHAM)}. ما ثَمَنُ ${count(groupCount, NOTEBOOK, 'genitive')}؟ | Un cahier coûte ${size} DH. Combien coûtent ${count(groupCount, NOTEBOOK)} ? | A notebook costs ${size} DH. How much do ${count(groupCount, NOTEBOOK)} cost?`,
      unit: 'DH',
    },
    {
      prompt: `تَقْرَأُ ${girl} ${count(size, PAGE, 'accusative')} كُلَّ يَوْمٍ. كَمْ صَفْحَةً تَقْرَأُ في ${count(groupCount, DAY, 'genitive')}؟ | ${girl} lit ${count(size, PAGE)} par jour. Combien en lit-elle en ${count(groupCount, DAY)} ? | ${girl} reads ${count(size, PAGE)} a day. How many does she read in ${count(groupCount, DAY)}?`,
    },
  ]
  const large = [
    {
      prompt: `تَحْمِلُ شاحِنَةٌ ${count(groupCount, CRATE, 'accusative')}، في كُلِّ صُنْدوقٍ ${count(size, ORANGE)}. كَمْ بُرْتُقالَةً تَحْمِلُ؟ | Un camion transporte ${count(groupCount, CRATE)} de ${count(size, ORANGE)}. Combien d’oranges transporte-t-il ? | A lorry carries ${count(groupCount, CRATE)} of ${count(size, ORANGE)}. How many oranges does it carry?`,
    },
    {
      prompt: `ثَمَنُ الرِّحْلَةِ ${count(size, DIRHAM)} لِكُلِّ تِلْميذٍ. كَمْ يَدْفَعُ ${count(groupCount, PUPIL)}؟ | Un voyage scolaire coûte ${size} DH par élève. Combien paient ${count(groupCount, PUPIL)} ? | A school trip costs ${size} DH for each pupil. How much do ${count(groupCount, PUPIL)} pay?`,
      unit: 'DH',
    },
    {
      prompt: `تَقْطَعُ حافِلَةٌ ${size} km كُلَّ يَوْمٍ. كَمْ تَقْطَعُ في ${count(groupCount, DAY, 'genitive')}؟ | Un autocar parcourt ${size} km par jour. Quelle distance parcourt-il en ${count(groupCount, DAY)} ? | A coach travels ${size} km a day. How far does it go in ${count(groupCount, DAY)}?`,
      unit: 'km',
    },
  ]
  return createStory(groupCount, '×', size, groupCount * size, {
    ...random.pick(size <= 25 ? small : large),
    hint,
    reason,
  })
}

export function tellDivision(random: Random, divisor: number, quotient: number): Story {
  const [total, thing, food] = [divisor * quotient, random.pick(BELONGINGS), random.pick(FOODS)]
  const hint = `ما الْعَدَدُ الَّذي أَضْرِبُهُ في ${divisor} فَأَجِدُ ${total}؟ | Quel nombre, multiplié par ${divisor}, donne ${total} ? | Which number times ${divisor} makes ${total}?`
  const sharing =
    'نُوَزِّعُ بِالتَّساوي، إِذَنْ نَقْسِمُ: | On partage en parts égales, donc on divise : | We share equally, so we divide:'
  const stories: Omit<StoryText, 'hint'>[] = [
    {
      prompt: `نَضَعُ ${count(total, food, 'accusative')} في عُلَبٍ، في كُلِّ عُلْبَةٍ ${count(divisor, food)}. كَمْ عُلْبَةً نَمْلَأُ؟ | On range ${count(total, food)} dans des boîtes de ${divisor}. Combien de boîtes remplit-on ? | We pack ${count(total, food)} in boxes of ${divisor}. How many boxes do we fill?`,
      reason:
        'نَبْحَثُ عَنْ عَدَدِ الْمَجْموعاتِ، إِذَنْ نَقْسِمُ: | On cherche le nombre de groupes, donc on divise : | We want the number of groups, so we divide:',
    },
    total < 100
      ? {
          prompt: `نُوَزِّعُ ${count(total, thing, 'accusative')} بِالتَّساوي عَلى ${count(divisor, CHILD, 'genitive')}. ما نَصيبُ كُلِّ طِفْلٍ؟ | On partage ${count(total, thing)} en parts égales entre ${count(divisor, CHILD)}. Quelle est la part de chacun ? | We share ${count(total, thing)} equally between ${count(divisor, CHILD)}. How many does each get?`,
          reason: sharing,
        }
      : {
          prompt: `اقْتَسَمَ ${count(divisor, PUPIL)} مَصاريفَ رِحْلَةٍ بِالتَّساوي، وَهِيَ ${count(total, DIRHAM)}. كَمْ دَفَعَ كُلُّ تِلْميذٍ؟ | ${count(divisor, PUPIL)} se partagent à parts égales les ${total} DH d’une sortie. Combien paie chacun ? | ${count(divisor, PUPIL)} share the ${total} DH cost of a trip equally. How much does each pay?`,
          unit: 'DH',
          reason: sharing,
        },
  ]
  return createStory(total, '÷', divisor, quotient, { ...random.pick(stories), hint })
}

/** Two purchases paid from `budget`. */
export function tellChange(
  random: Random,
  budget: number,
  first: number,
  second: number,
): NumberItem | undefined {
  const [boy, spent] = [random.pick(BOYS), first + second]
  if (spent >= budget) return undefined
  return {
    prompt:
      budget <= 500
        ? `مَعَ ${boy} ${count(budget, DIRHAM)}. اشْتَرى كُرَةً بِـ ${first} DH وَقِصَّةً بِـ ${second} DH. كَمْ بَقِيَ مَعَهُ؟ | ${boy} a ${budget} DH. Il achète un ballon à ${first} DH et un livre à ${second} DH. Combien lui reste-t-il ? | ${boy} has ${budget} DH. He buys a ball for ${first} DH and a book for ${second} DH. How much is left?`
        : `مَعَ جَمْعِيَّةٍ ${count(budget, DIRHAM)}. اشْتَرَتْ كُتُبًا بِـ ${first} DH وَطاوِلاتٍ بِـ ${second} DH. كَمْ بَقِيَ مَعَها؟ | Une association a ${budget} DH. Elle achète des livres pour ${first} DH et des tables pour ${second} DH. Combien lui reste-t-il ? | A charity has ${budget} DH. It buys books for ${first} DH and tables for ${second} DH. How much is left?`,
    number: budget - spent,
    unit: 'DH',
    hint: `أَحْسُبُ ثَمَنَ الْمُشْتَرَياتِ أَوَّلًا، ثُمَّ أَطْرَحُهُ مِنْ ${budget}. | Calcule d’abord la dépense, puis enlève-la de ${budget}. | Find the total spent first, then take it from ${budget}.`,
    explanation: `الْمَصْروفُ: $${first} + ${second} = ${spent}$.\nالْباقي: $${budget} − ${spent} = ${budget - spent}$. | Dépense : $${first} + ${second} = ${spent}$.\nReste : $${budget} − ${spent} = ${budget - spent}$. | Spent: $${first} + ${second} = ${spent}$.\nLeft: $${budget} − ${spent} = ${budget - spent}$.`,
  }
}

export function tellAdditionOrSubtraction(random: Random, digitCount: number): Story {
  return random.boolean()
    ? tellAddition(random, ...drawOperands(random, '+', digitCount, 1))
    : tellSubtraction(random, ...drawOperands(random, '−', digitCount, 1))
}
