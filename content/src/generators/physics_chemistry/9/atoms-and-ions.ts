import { defineForm, defineSkill, phrase, tex } from '../../../generation'
import { askValue, defineQuestions } from '../forms/items'

const IONS = [
  { name: phrase('الليثيوم | de lithium | lithium'), symbol: 'Li', atomicNumber: 3, charge: 1 },
  { name: phrase('الأوكسجين | d’oxygène | oxygen'), symbol: 'O', atomicNumber: 8, charge: -2 },
  { name: phrase('الفلور | de fluor | fluorine'), symbol: 'F', atomicNumber: 9, charge: -1 },
  { name: phrase('الصوديوم | de sodium | sodium'), symbol: 'Na', atomicNumber: 11, charge: 1 },
  {
    name: phrase('المغنيزيوم | de magnésium | magnesium'),
    symbol: 'Mg',
    atomicNumber: 12,
    charge: 2,
  },
  {
    name: phrase('الألومنيوم | d’aluminium | aluminium'),
    symbol: 'Al',
    atomicNumber: 13,
    charge: 3,
  },
  { name: phrase('الكبريت | de soufre | sulfur'), symbol: 'S', atomicNumber: 16, charge: -2 },
  { name: phrase('الكلور | de chlore | chlorine'), symbol: 'Cl', atomicNumber: 17, charge: -1 },
  { name: phrase('الحديد | de fer | iron'), symbol: 'Fe', atomicNumber: 26, charge: 3 },
  { name: phrase('النحاس | de cuivre | copper'), symbol: 'Cu', atomicNumber: 29, charge: 2 },
  { name: phrase('الزنك | de zinc | zinc'), symbol: 'Zn', atomicNumber: 30, charge: 2 },
]

function formatIon(symbol: string, charge: number): string {
  const magnitude = ['', '', '²', '³', '⁴'][Math.abs(charge)]
  return `$${symbol}${magnitude}${charge > 0 ? '⁺' : '⁻'}$`
}

function describeTransfer(charge: number): string {
  const count = Math.abs(charge)
  return charge > 0
    ? `الشحنة موجبة، وعدد الإلكترونات المفقودة ${count}. | La charge est positive. Électrons perdus : ${count}. | The charge is positive. Electrons lost: ${count}.`
    : `الشحنة سالبة، وعدد الإلكترونات المكتسبة ${count}. | La charge est négative. Électrons gagnés : ${count}. | The charge is negative. Electrons gained: ${count}.`
}

export default defineSkill({
  order: 1,
  title: 'الذرات والأيونات | Atomes et ions | Atoms and ions',
  remedial: 'physics_chemistry-8-air-atoms-and-molecules',
  picture: 'atom-symbol',
  explanation:
    'تتكون الذرة من نواة شحنتها $+Ze$ ومن $Z$ إلكترون، فهي محايدة كهربائيا. إذا فقدت إلكترونات صارت أيونا موجبا (كاتيون)، وإذا اكتسبتها صارت أيونا سالبا (أنيون). النواة لا تتغير. | Un atome a un noyau de charge $+Ze$ et $Z$ électrons : il est neutre. S’il perd des électrons, il devient un ion positif (cation) ; s’il en gagne, un ion négatif (anion). Le noyau ne change pas. | An atom has a nucleus of charge $+Ze$ and $Z$ electrons, so it is neutral. If it loses electrons it becomes a positive ion (cation); if it gains some, a negative ion (anion). The nucleus does not change.',
  example:
    'للألومنيوم $Z = 13$. عدد إلكترونات $Al³⁺$ هو $13 - 3 = 10$. | Pour l’aluminium, $Z = 13$. L’ion $Al³⁺$ a $13 - 3 = 10$ électrons. | For aluminium, $Z = 13$. The ion $Al³⁺$ has $13 - 3 = 10$ electrons.',
  forms: {
    structure: defineQuestions(
      [1, 2],
      [
        [
          'أين تتركز كتلة الذرة؟ | Où se concentre la masse d’un atome ? | Where is the mass of an atom concentrated?',
          [
            'في النواة | dans le noyau | in the nucleus',
            'في الإلكترونات | dans les électrons | in the electrons',
            'في كل حجمها | dans tout son volume | all through it',
          ],
          'الإلكترون خفيف جدا. | Un électron est extrêmement léger. | An electron is extremely light.',
          'النواة صغيرة جدا، لكنها تحمل كل الكتلة تقريبا. | Le noyau est minuscule, mais il porte presque toute la masse. | The nucleus is tiny, but it holds almost all the mass.',
        ],
        [
          'ما شحنة الإلكترون؟ | Quelle est la charge d’un électron ? | What is the charge of an electron?',
          ['$-e$', '$+e$', '$-Ze$', '$+Ze$'],
          'الإلكترونات مجتمعة تعادل شحنة النواة الموجبة. | Ensemble, les électrons compensent la charge positive du noyau. | Together, the electrons cancel the positive charge of the nucleus.',
          'يحمل كل إلكترون شحنة ابتدائية سالبة واحدة. | Chaque électron porte une charge élémentaire négative. | Each electron carries one negative elementary charge.',
        ],
        [
          'أي هذه الأنواع أنيون متعدد الذرات؟ | Quelle espèce est un anion polyatomique ? | Which species is a polyatomic anion?',
          ['$SO₄²⁻$', '$NH₄⁺$', '$Cl⁻$', '$CO₂$'],
          'أفحص إشارة الشحنة وعدد الذرات. | Regarde le signe de la charge et le nombre d’atomes. | Check the sign of the charge and the number of atoms.',
          'أيون الكبريتات سالب ومكون من خمس ذرات. | L’ion sulfate est négatif et formé de cinq atomes. | The sulfate ion is negative and made of five atoms.',
        ],
      ],
    ),
    atomElectrons: defineForm([1], (random) => {
      const { name, atomicNumber } = random.pick(IONS)
      return {
        prompt: `شحنة نواة ذرة ${name} هي $+${atomicNumber}e$. ما عدد إلكترونات هذه الذرة؟ | Le noyau de l’atome ${name} a une charge $+${atomicNumber}e$. Combien cet atome a-t-il d’électrons ? | The nucleus of the ${name} atom has a charge of $+${atomicNumber}e$. How many electrons does the atom have?`,
        number: atomicNumber,
        hint: 'الشحنة الكلية للذرة منعدمة. | La charge totale d’un atome est nulle. | The total charge of an atom is zero.',
        explanation: `الذرة محايدة، فشحنة إلكتروناتها $-${atomicNumber}e$ وعددها ${atomicNumber}. | L’atome est neutre : ses électrons portent $-${atomicNumber}e$, ils sont donc ${atomicNumber}. | The atom is neutral: its electrons carry $-${atomicNumber}e$, so there are ${atomicNumber}.`,
        check: `${atomicNumber} - option == 0`,
      }
    }),
    ionElectrons: defineForm([2, 3], (random) => {
      const { symbol, atomicNumber, charge } = random.pick(IONS)
      const ion = formatIon(symbol, charge)
      return askValue({
        prompt: `ما عدد إلكترونات الأيون ${ion}؟ | Combien d’électrons possède l’ion ${ion} ? | How many electrons does the ion ${ion} have?`,
        data: [`Z = ${atomicNumber}`],
        hint: `هل فقدت الذرة إلكترونات أم اكتسبتها لتعطي ${ion}؟ | Pour donner ${ion}, l’atome a-t-il perdu ou gagné des électrons ? | To form ${ion}, did the atom lose or gain electrons?`,
        steps: [describeTransfer(charge)],
        expression: `${atomicNumber} ${charge > 0 ? '-' : '+'} ${Math.abs(charge)}`,
        value: atomicNumber - charge,
        check: `${atomicNumber} - option == ${charge}`,
      })
    }),
    ionFormula: defineForm([3, 4], (random) => {
      const { name, symbol, atomicNumber, charge } = random.pick(IONS)
      const electronCount = atomicNumber - charge
      return {
        prompt: `لذرة ${name} $Z = ${atomicNumber}$، وعدد إلكترونات أيونها ${electronCount}. ما صيغة الأيون؟ | Pour l’atome ${name}, $Z = ${atomicNumber}$. Son ion a ${electronCount} électrons. Quelle est sa formule ? | For ${name}, $Z = ${atomicNumber}$. Its ion has ${electronCount} electrons. What is the ion’s formula?`,
        answer: formatIon(symbol, charge),
        distractors: [-charge, charge + Math.sign(charge), -charge - Math.sign(charge)].map(
          (value) => formatIon(symbol, value),
        ),
        hint: 'أقارن عدد الإلكترونات بالعدد الذري. | Compare le nombre d’électrons au numéro atomique. | Compare the number of electrons with the atomic number.',
        explanation: `${phrase(describeTransfer(charge))}\n$${atomicNumber} - ${electronCount} = ${charge}$`,
      }
    }),
    atomicNumber: defineForm([4, 5], (random) => {
      const { symbol, atomicNumber, charge } = random.pick(IONS)
      const [ion, electronCount] = [formatIon(symbol, charge), atomicNumber - charge]
      return askValue({
        prompt: `شحنة إلكترونات الأيون ${ion} هي $-${electronCount}e$. ما العدد الذري $Z$؟ | Les électrons de l’ion ${ion} portent une charge $-${electronCount}e$. Quel est le numéro atomique $Z$ ? | The electrons of the ion ${ion} carry a charge of $-${electronCount}e$. What is the atomic number $Z$?`,
        hint: 'أعود إلى عدد إلكترونات الذرة المحايدة. | Retrouve le nombre d’électrons de l’atome neutre. | Work back to the number of electrons in the neutral atom.',
        steps: [describeTransfer(charge)],
        expression: `${electronCount} ${charge > 0 ? '+' : '-'} ${Math.abs(charge)}`,
        value: atomicNumber,
        check: `option - ${electronCount} == ${charge}`,
      })
    }),
    chargeInCoulombs: defineForm([5], (random) => {
      const { symbol, atomicNumber, charge } = random.pick(IONS)
      const ion = formatIon(symbol, charge)
      const formatCharge = (count: number) => `${count * 1.6} \\times 10^{-19}`
      return {
        prompt: `ما شحنة الأيون ${ion} بالكولوم؟ نعطي $Z = ${atomicNumber}$ و$e = 1.6 × 10⁻¹⁹ C$. | Quelle est la charge de l’ion ${ion}, en coulombs ? On donne $Z = ${atomicNumber}$ et $e = 1.6 × 10⁻¹⁹ C$. | What is the charge of the ion ${ion}, in coulombs? Use $Z = ${atomicNumber}$ and $e = 1.6 × 10⁻¹⁹ C$.`,
        answer: tex(formatCharge(charge)),
        distractors: [-charge, atomicNumber, charge - atomicNumber].map((count) =>
          tex(formatCharge(count)),
        ),
        hint: 'صيغة الأيون تبين عدد الشحن الابتدائية وإشارتها. | La formule de l’ion donne le nombre de charges élémentaires et leur signe. | The ion’s formula gives the number of elementary charges and their sign.',
        explanation: `$q = ${charge} × e$\n$${charge} × 1.6 = ${charge * 1.6}$\n$q = ${charge * 1.6} × 10⁻¹⁹ C$`,
        check: `option * 10^19 / 1.6 == ${charge}`,
      }
    }),
  },
})
