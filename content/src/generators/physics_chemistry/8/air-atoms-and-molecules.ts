import { defineForm, defineSkill, phrase, sumValues } from '../../../generation'
import { formatMolecule, listAtoms } from '../forms/chemistry'
import { askValue, defineQuestions } from '../forms/items'

const ELEMENTS = [
  { symbol: 'C', name: phrase('الكربون | de carbone | carbon'), distractors: ['Ca', 'K', 'Co'] },
  {
    symbol: 'H',
    name: phrase('الهيدروجين | d’hydrogène | hydrogen'),
    distractors: ['He', 'Hg', 'N'],
  },
  { symbol: 'O', name: phrase('الأوكسجين | d’oxygène | oxygen'), distractors: ['Os', 'N', 'C'] },
  { symbol: 'N', name: phrase('الأزوت | d’azote | nitrogen'), distractors: ['A', 'Ni', 'Na'] },
]
const MOLECULES = ['H2O', 'CO2', 'CH4', 'NH3', 'C3H8', 'C4H10', 'C2H4O2', 'C6H12O6']

export default defineSkill({
  order: 1,
  title: 'الهواء والذرات والجزيئات | Air, atomes et molécules | Air, atoms and molecules',
  remedial: 'physics_chemistry-7-mixtures-and-separation',
  picture: 'atom-symbol',
  explanation:
    'الهواء خليط من نحو $78 %$ من ثنائي الأزوت و$21 %$ من ثنائي الأوكسجين. الجزيئة مجموعة ذرات مرتبطة، وتبين صيغتها نوع الذرات وعددها. | L’air est un mélange d’environ 78 % de diazote et 21 % de dioxygène. Une molécule est un groupe d’atomes liés ; sa formule donne leur nature et leur nombre. | Air is a mixture of about 78% nitrogen and 21% oxygen. A molecule is a group of bonded atoms; its formula gives their kinds and numbers.',
  example:
    'في الجزيئة $CO₂$ ذرة كربون وذرتا أوكسجين، أي 3 ذرات. | La molécule $CO₂$ a un atome de carbone et deux d’oxygène, soit 3 atomes. | The molecule $CO₂$ has one carbon atom and two oxygen atoms: 3 atoms in all.',
  forms: {
    symbol: defineForm([1], (random) => {
      const { symbol, name, distractors } = random.pick(ELEMENTS)
      return {
        prompt: `ما رمز ذرة ${name}؟ | Quel est le symbole de l’atome ${name} ? | What is the symbol of the ${name} atom?`,
        answer: symbol,
        distractors,
        hint: 'رمز هذه الذرة حرف واحد من اسمها اللاتيني. | Ce symbole est une seule lettre, tirée du nom latin. | This symbol is a single letter, from the Latin name.',
        explanation: `نرمز لذرة ${name} بالحرف الكبير $${symbol}$. | L’atome ${name} se note par la majuscule $${symbol}$. | The ${name} atom is written with the capital letter $${symbol}$.`,
      }
    }),
    atomCount: defineForm([1, 2], (random, difficulty) => {
      const formula = random.pick(MOLECULES.slice(0, difficulty === 1 ? 6 : undefined))
      const counts = listAtoms(formula).map(({ count }) => count)
      const molecule = `$${formatMolecule(formula)}$`
      return askValue({
        prompt: `كم ذرة في الجزيئة ${molecule}؟ | Combien d’atomes compte la molécule ${molecule} ? | How many atoms are in the molecule ${molecule}?`,
        hint: 'الرمز الذي لا يليه عدد يمثل ذرة واحدة. | Un symbole sans indice compte pour un atome. | A symbol with no subscript counts as one atom.',
        steps: [
          listAtoms(formula)
            .map(({ symbol, count }) => `$${symbol} : ${count}$`)
            .join('\n'),
        ],
        expression: counts.join(' + '),
        value: sumValues(counts),
        check: `sum([${counts.join(', ')}])`,
      })
    }),
    oxygenVolume: defineForm([2, 3], (random) => {
      const volume = random.integer(20, 400, 20)
      return askValue({
        prompt: `يمثل ثنائي الأوكسجين $21 %$ من حجم الهواء. ما حجمه في ${volume} L من الهواء؟ | Le dioxygène forme 21 % du volume de l’air. Quel est son volume dans ${volume} L d’air ? | Oxygen is 21% of air by volume. What volume of it is in ${volume} L of air?`,
        hint: 'في كل 100 L من الهواء 21 L منه. | Il y en a 21 L dans 100 L d’air. | There are 21 L of it in every 100 L of air.',
        expression: `${volume} × 21 ÷ 100`,
        value: volume * 0.21,
        unit: 'L',
        check: `option / ${volume} == 0.21`,
      })
    }),
    sampleAtoms: defineForm([3, 4, 5], (random) => {
      const [formula, moleculeCount, element] = [
        random.pick(MOLECULES),
        random.integer(3, 9),
        random.pick(ELEMENTS),
      ]
      const atom = listAtoms(formula).find(({ symbol }) => symbol === element.symbol)
      if (!atom || atom.count === 1) return undefined
      const sample = `$${moleculeCount} ${formatMolecule(formula)}$`
      return askValue({
        prompt: `ما عدد ذرات ${element.name} في ${sample}؟ | Combien d’atomes ${element.name} y a-t-il dans ${sample} ? | How many ${element.name} atoms are in ${sample}?`,
        hint: 'العدد المكتوب قبل الصيغة هو عدد الجزيئات. | Le nombre placé devant la formule compte les molécules. | The number before the formula counts the molecules.',
        steps: [
          'عدد الجزيئات في عدد هذه الذرات في كل جزيئة: | Molécules × atomes de ce type par molécule : | Molecules × such atoms per molecule:',
        ],
        expression: `${moleculeCount} × ${atom.count}`,
        value: moleculeCount * atom.count,
        check: `option / ${moleculeCount} == ${atom.count}`,
      })
    }),
    airMass: defineForm([4, 5], (random) => {
      const [length, width] = [random.integer(5, 9), random.integer(3, 5)]
      return askValue({
        prompt:
          'كتلة متر مكعب من الهواء 1.2 kg. ما كتلة الهواء في هذه القاعة؟ | Un mètre cube d’air a une masse de 1.2 kg. Quelle est la masse d’air de cette salle ? | A cubic metre of air has a mass of 1.2 kg. What is the mass of air in this room?',
        picture: {
          type: 'cuboid',
          length,
          width,
          height: 3,
          labels: [`${length} m`, `${width} m`, '3 m'],
        },
        hint: 'أحسب حجم القاعة أولا. | Calcule d’abord le volume de la salle. | First work out the volume of the room.',
        steps: [`$V = ${length} × ${width} × 3 = ${length * width * 3} m³$`],
        expression: `1.2 × ${length * width * 3}`,
        value: 3.6 * length * width,
        unit: 'kg',
        check: `option / ${length} / ${width} / 3 == 1.2`,
      })
    }),
    molecularModel: defineQuestions(
      [4, 5],
      [
        [
          'نضغط هواء محجوزا في محقن. ماذا يحدث لجزيئاته؟ | On comprime l’air enfermé dans une seringue. Que font ses molécules ? | The air sealed in a syringe is compressed. What happens to its molecules?',
          [
            'تتقارب | elles se rapprochent | they move closer',
            'يصغر حجمها | elles rapetissent | they get smaller',
            'ينقص عددها | leur nombre diminue | their number falls',
          ],
          'ماذا يوجد بين جزيئات الغاز؟ | Qu’y a-t-il entre les molécules d’un gaz ? | What lies between the molecules of a gas?',
          'ينقص الفراغ بين الجزيئات، ولا يتغير عددها ولا حجمها. | Le vide entre les molécules diminue ; leur nombre et leur taille ne changent pas. | The space between the molecules shrinks; their number and size do not change.',
        ],
        [
          'أي صيغة تمثل جسما خالصا بسيطا؟ | Quelle formule est celle d’un corps pur simple ? | Which formula is that of an element, not a compound?',
          ['$O₃$', '$CO$', '$H₂O$', '$NO₂$'],
          'أعد أنواع الذرات، لا عددها. | Compte les sortes d’atomes, pas leur nombre. | Count the kinds of atom, not the atoms.',
          'جزيئة الأوزون $O₃$ مكونة من نوع واحد من الذرات. | L’ozone $O₃$ ne contient qu’une sorte d’atome. | Ozone, $O₃$, has only one kind of atom.',
        ],
        [
          'لماذا ليست للهواء صيغة كيميائية؟ | Pourquoi l’air n’a-t-il pas de formule chimique ? | Why does air have no chemical formula?',
          [
            'لأنه خليط | c’est un mélange | it is a mixture',
            'لأنه غاز | c’est un gaz | it is a gas',
            'لأنه بلا كتلة | il n’a pas de masse | it has no mass',
          ],
          'هل جزيئاته كلها متشابهة؟ | Ses molécules sont-elles toutes identiques ? | Are all its molecules alike?',
          'الصيغة تصف جسما خالصا، وفي الهواء $N₂$ و$O₂$ وغازات أخرى. | Une formule décrit un corps pur ; l’air contient $N₂$, $O₂$ et d’autres gaz. | A formula describes a pure substance; air holds $N₂$, $O₂$ and other gases.',
        ],
      ],
    ),
  },
})
