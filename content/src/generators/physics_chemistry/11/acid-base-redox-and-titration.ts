import { defineForm, defineSkill } from '../../../generation'
import { askValue, defineQuestions } from '../forms/items'

/** Each distractor keeps the wrong charge, or gains a proton instead of losing one. */
const ACIDS = [
  { acid: 'NH₄⁺', base: 'NH₃', distractors: ['NH₃⁺', 'NH₂⁻'] },
  { acid: 'CH₃COOH', base: 'CH₃COO⁻', distractors: ['CH₃COO⁺', 'CH₃COOH₂⁺'] },
  { acid: 'H₃O⁺', base: 'H₂O', distractors: ['HO⁻', 'H₂O⁺'] },
  { acid: 'H₂O', base: 'HO⁻', distractors: ['H₃O⁺', 'O²⁻'] },
  { acid: 'HCO₃⁻', base: 'CO₃²⁻', distractors: ['H₂CO₃', 'CO₃⁻'] },
  { acid: 'HNO₃', base: 'NO₃⁻', distractors: ['NO₃⁺', 'HNO₂'] },
  { acid: 'HCOOH', base: 'HCOO⁻', distractors: ['HCOO⁺', 'HCOOH₂⁺'] },
]
/** `left` and `right` are the total charges on each side, without the electrons. */
const HALF_EQUATIONS = [
  { equation: 'Cu²⁺ + ___ e⁻ ⇌ Cu', left: 2, right: 0 },
  { equation: 'Al³⁺ + ___ e⁻ ⇌ Al', left: 3, right: 0 },
  { equation: 'Fe³⁺ + ___ e⁻ ⇌ Fe²⁺', left: 3, right: 2 },
  { equation: 'I₂ + ___ e⁻ ⇌ 2 I⁻', left: 0, right: -2 },
  { equation: 'O₂ + 4 H⁺ + ___ e⁻ ⇌ 2 H₂O', left: 4, right: 0 },
  { equation: 'MnO₄⁻ + 8 H⁺ + ___ e⁻ ⇌ Mn²⁺ + 4 H₂O', left: 7, right: 2 },
  { equation: 'NO₃⁻ + 4 H⁺ + ___ e⁻ ⇌ NO + 2 H₂O', left: 3, right: 0 },
  { equation: 'Cr₂O₇²⁻ + 14 H⁺ + ___ e⁻ ⇌ 2 Cr³⁺ + 7 H₂O', left: 12, right: 6 },
]
const EQUIVALENCE_LAW = 'C_A V_A = C_B V_{BE}'

export default defineSkill({
  order: 5,
  title:
    'حمض-قاعدة، أكسدة-اختزال، والمعايرة | Acide-base, oxydoréduction et dosages | Acid-base, redox and titration',
  remedial: 'physics_chemistry-10-mole-and-concentration',
  picture: 'test-tube',
  explanation:
    'الحمض يفقد بروتونا $H⁺$ والقاعدة تكتسبه. المختزل يفقد إلكترونات والمؤكسد يكتسبها. عند تكافؤ معايرة، يكون المتفاعلان قد أدخلا بنسب معاملات المعادلة. | Un acide cède un proton $H⁺$ et une base le capte. Un réducteur cède des électrons et un oxydant les capte. À l’équivalence d’un dosage, les réactifs ont été introduits dans les proportions de l’équation. | An acid gives up a proton, $H⁺$, and a base takes it. A reducing agent gives up electrons and an oxidising agent takes them. At a titration’s equivalence point, the reactants have been mixed in the ratio of the equation.',
  example:
    'يلزم 15 mL من الصودا بتركيز $0.1 mol/L$ لمعايرة 10 mL من حمض أحادي: $C = 0.1 × 15 ÷ 10 = 0.15 mol/L$. | Il faut 15 mL de soude à $0.1 mol/L$ pour doser 10 mL d’un monoacide : $C = 0.1 × 15 ÷ 10 = 0.15 mol/L$. | 10 mL of a monoprotic acid takes 15 mL of $0.1 mol/L$ sodium hydroxide: $C = 0.1 × 15 ÷ 10 = 0.15 mol/L$.',
  forms: {
    conjugateBase: defineForm([1], (random) => {
      const { acid, base, distractors } = random.pick(ACIDS)
      return {
        prompt: `ما القاعدة المرافقة للحمض $${acid}$؟ | Quelle est la base conjuguée de l’acide $${acid}$ ? | What is the conjugate base of the acid $${acid}$?`,
        answer: `$${base}$`,
        distractors: distractors.map((formula) => `$${formula}$`),
        hint: `أنزع بروتونا واحدا من $${acid}$ وأصحح الشحنة. | Retire un proton à $${acid}$ et corrige la charge. | Take one proton from $${acid}$ and adjust the charge.`,
        explanation: `$${acid} ⇌ ${base} + H⁺$`,
      }
    }),
    electronCount: defineForm([1, 2], (random, difficulty) => {
      const { equation, left, right } = random.pick(
        difficulty === 1 ? HALF_EQUATIONS.slice(0, 4) : HALF_EQUATIONS,
      )
      return askValue({
        prompt:
          'كم إلكترونا يوازن نصف المعادلة؟ | Combien d’électrons équilibrent la demi-équation ? | How many electrons balance the half-equation?',
        data: [equation],
        hint: 'يجب أن تتساوى الشحنة الكلية في الطرفين. | La charge totale doit être la même des deux côtés. | The total charge must be the same on both sides.',
        steps: [
          `الشحنة بدون الإلكترونات: $${left}$ يسارا و$${right}$ يمينا. | Charge sans les électrons : $${left}$ à gauche, $${right}$ à droite. | Charge without the electrons: $${left}$ on the left, $${right}$ on the right.`,
        ],
        expression: `${left} - (${right})`,
        value: left - right,
        check: `${left} - option == ${right}`,
      })
    }),
    roles: defineQuestions(
      [2, 3],
      [
        [
          'ما المؤكسد في هذا التفاعل؟\n$Zn + Cu²⁺ → Zn²⁺ + Cu$ | Quel est l’oxydant de cette réaction ?\n$Zn + Cu²⁺ → Zn²⁺ + Cu$ | Which is the oxidising agent in this reaction?\n$Zn + Cu²⁺ → Zn²⁺ + Cu$',
          ['$Cu²⁺$', '$Zn$', '$Cu$'],
          'أي متفاعل يكتسب إلكترونات؟ | Quel réactif capte des électrons ? | Which reactant gains electrons?',
          'يكتسب $Cu²⁺$ إلكترونين يفقدهما الزنك. | $Cu²⁺$ capte les deux électrons cédés par le zinc. | $Cu²⁺$ takes the two electrons that zinc gives up.',
        ],
        [
          'أي متفاعل يلعب دور الحمض؟\n$NH₃ + H₂O → NH₄⁺ + HO⁻$ | Quel réactif joue le rôle d’acide ?\n$NH₃ + H₂O → NH₄⁺ + HO⁻$ | Which reactant acts as the acid?\n$NH₃ + H₂O → NH₄⁺ + HO⁻$',
          ['$H₂O$', '$NH₃$', '$HO⁻$'],
          'أتتبع انتقال البروتون. | Suis le transfert du proton. | Follow the proton.',
          'يفقد الماء بروتونا فيصير $HO⁻$، ويكتسبه $NH₃$. | L’eau cède un proton à $NH₃$ et devient $HO⁻$. | Water gives a proton to $NH₃$ and becomes $HO⁻$.',
        ],
        [
          'قبل التكافؤ، ما المتفاعل المحد في المعايرة؟ | Avant l’équivalence, quel est le réactif limitant d’un dosage ? | Before the equivalence point, which is the limiting reactant of a titration?',
          [
            'المضاف من السحاحة | celui versé par la burette | the one from the burette',
            'الموجود أصلا في الكأس | celui placé dans le bécher | the one in the beaker',
          ],
          'أي متفاعل يستهلك كله فور وصوله؟ | Quel réactif est entièrement consommé à chaque instant ? | Which reactant is fully used up at every moment?',
          'كل قطرة مضافة تتفاعل كليا. عند التكافؤ يتغير المتفاعل المحد. | Chaque goutte versée réagit totalement. À l’équivalence, le réactif limitant change. | Each added drop reacts completely. At equivalence, the limiting reactant changes.',
        ],
      ],
    ),
    acidConcentration: defineForm([3, 4], (random) => {
      const [acidVolume, baseConcentration, baseVolume] = [
        random.pick([10, 20]),
        random.pick([0.02, 0.05, 0.1]),
        random.integer(8, 24, 2),
      ]
      return askValue({
        prompt: `نعاير ${acidVolume} mL من حمض الكلوريدريك بالصودا ذات التركيز $${baseConcentration} mol/L$. نبلغ التكافؤ عند ${baseVolume} mL. ما تركيز الحمض؟ | On dose ${acidVolume} mL d’acide chlorhydrique par de la soude à $${baseConcentration} mol/L$. L’équivalence est à ${baseVolume} mL. Quelle est la concentration de l’acide ? | ${acidVolume} mL of hydrochloric acid is titrated with $${baseConcentration} mol/L$ sodium hydroxide. Equivalence is at ${baseVolume} mL. What is the acid’s concentration?`,
        hint: 'يتفاعل $H₃O⁺$ و$HO⁻$ مولا بمول. | $H₃O⁺$ et $HO⁻$ réagissent mole à mole. | $H₃O⁺$ and $HO⁻$ react mole for mole.',
        law: EQUIVALENCE_LAW,
        expression: `${baseConcentration} × ${baseVolume} ÷ ${acidVolume}`,
        value: (baseConcentration * baseVolume) / acidVolume,
        unit: 'mol/L',
        check: `option * ${acidVolume} == ${baseConcentration} * ${baseVolume}`,
      })
    }),
    conductimetry: defineForm([4, 5], (random) => {
      const [equivalence, concentration] = [random.integer(6, 14, 2), random.pick([0.1, 0.2])]
      // Conductivities in mS/cm of 100 mL of acid, from ionic molar conductivities; dilution is neglected.
      const acidConcentration = (concentration * equivalence) / 100
      const [start, minimum] = [426 * acidConcentration, 126 * acidConcentration]
      const end = minimum + (249 * concentration * (20 - equivalence)) / 100
      return askValue({
        prompt: `نتتبع بقياس الموصلية معايرة 100 mL من حمض الكلوريدريك بالصودا ذات التركيز $${concentration} mol/L$. ما تركيز الحمض؟ | On suit par conductimétrie le dosage de 100 mL d’acide chlorhydrique par de la soude à $${concentration} mol/L$. Quelle est la concentration de l’acide ? | The titration of 100 mL of hydrochloric acid with $${concentration} mol/L$ sodium hydroxide is followed by conductivity. What is the acid’s concentration?`,
        picture: {
          type: 'graph',
          axes: ['V (mL)', 'σ (mS/cm)'],
          x: [0, 20],
          y: [0, 70 * concentration],
          steps: [2, 10 * concentration],
          curves: [
            [
              [0, start],
              [equivalence, minimum],
              [20, end],
            ],
          ],
        },
        hint: 'يوافق التكافؤ نقطة تغير ميل المنحنى. | L’équivalence correspond au changement de pente. | Equivalence is where the slope changes.',
        law: EQUIVALENCE_LAW,
        steps: [
          `حجم التكافؤ ${equivalence} mL. | Le volume équivalent est ${equivalence} mL. | The equivalence volume is ${equivalence} mL.`,
        ],
        expression: `${concentration} × ${equivalence} ÷ 100`,
        value: acidConcentration,
        unit: 'mol/L',
        check: `option * 100 == ${concentration} * ${equivalence}`,
      })
    }),
    redoxTitration: defineForm([5], (random) => {
      const [ironVolume, concentration, volume] = [
        random.pick([10, 20]),
        random.pick([0.01, 0.02]),
        random.integer(8, 18, 2),
      ]
      return askValue({
        prompt: `نعاير ${ironVolume} mL من محلول $Fe²⁺$ بمحلول $MnO₄⁻$ تركيزه $${concentration} mol/L$. حجم التكافؤ ${volume} mL، وكل أيون $MnO₄⁻$ يؤكسد 5 أيونات $Fe²⁺$. ما تركيز $Fe²⁺$؟ | On dose ${ironVolume} mL d’une solution de $Fe²⁺$ par $MnO₄⁻$ à $${concentration} mol/L$. L’équivalence est à ${volume} mL, et un ion $MnO₄⁻$ oxyde 5 ions $Fe²⁺$. Quelle est la concentration en $Fe²⁺$ ? | ${ironVolume} mL of $Fe²⁺$ solution is titrated with $${concentration} mol/L$ $MnO₄⁻$. Equivalence is at ${volume} mL, and one $MnO₄⁻$ ion oxidises 5 $Fe²⁺$ ions. What is the $Fe²⁺$ concentration?`,
        hint: 'أحسب كمية مادة البرمنغنات، ثم أستعمل المعامل. | Calcule la quantité de permanganate, puis utilise le coefficient. | Find the amount of permanganate, then use the ratio.',
        law: 'C_1 V_1 = 5\\,C_2 V_E',
        expression: `5 × ${concentration} × ${volume} ÷ ${ironVolume}`,
        value: (5 * concentration * volume) / ironVolume,
        unit: 'mol/L',
        check: `option * ${ironVolume} / 5 == ${concentration} * ${volume}`,
      })
    }),
  },
})
