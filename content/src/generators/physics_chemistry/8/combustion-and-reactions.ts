import { defineForm, defineSkill } from '../../../generation'
import { formatMolecule } from '../forms/chemistry'
import { appendData, askValue, defineQuestions } from '../forms/items'

/** Hydrocarbons whose combustion balances with one fuel molecule, as [carbon, hydrogen] counts. */
const FUELS = [
  [1, 4],
  [2, 4],
  [3, 4],
  [3, 8],
  [4, 8],
  [5, 12],
  [6, 12],
  [7, 16],
] as const

/** Returns the combustion equation with a blank for the coefficient of `unknown`. */
function formatCombustion(carbon: number, hydrogen: number, unknown: string): string {
  const formatTerm = (coefficient: number, formula: string) =>
    `${formula === unknown ? '___' : coefficient} ${formatMolecule(formula)}`.replace(/^1 /, '')
  const fuel = formatMolecule(`C${carbon > 1 ? carbon : ''}H${hydrogen}`)
  return `${fuel} + ${formatTerm(carbon + hydrogen / 4, 'O2')} → ${formatTerm(carbon, 'CO2')} + ${formatTerm(hydrogen / 2, 'H2O')}`
}

const BALANCE_PROMPT =
  'ما المعامل الذي يوازن المعادلة؟ | Quel coefficient équilibre l’équation ? | Which coefficient balances the equation?'

export default defineSkill({
  order: 3,
  title:
    'الاحتراق والتفاعل الكيميائي | Combustions et réactions chimiques | Combustion and chemical reactions',
  picture: 'fire',
  explanation:
    'أثناء تفاعل كيميائي تختفي المتفاعلات وتظهر النواتج. تنحفظ الذرات نوعا وعددا، فتنحفظ الكتلة. يحتاج الاحتراق إلى جسم محروق وإلى ثنائي الأوكسجين. | Dans une réaction chimique, les réactifs disparaissent et des produits se forment. Les atomes se conservent en genre et en nombre, donc la masse aussi. Une combustion demande un combustible et du dioxygène. | In a chemical reaction, reactants are used up and products form. Atoms are conserved in kind and number, so mass is too. Combustion needs a fuel and oxygen.',
  example: appendData('احتراق الميثان: | Combustion du méthane : | Burning methane:', [
    'CH₄ + 2 O₂ → CO₂ + 2 H₂O',
  ]),
  forms: {
    vocabulary: defineQuestions(
      [1, 2],
      [
        [
          'أي غاز يعكر ماء الجير؟ | Quel gaz trouble l’eau de chaux ? | Which gas turns limewater cloudy?',
          ['$CO₂$', '$O₂$', '$N₂$', '$H₂$'],
          'يتكون هذا الغاز عند احتراق الفحم. | Ce gaz se forme quand le charbon brûle. | This gas forms when charcoal burns.',
          'ماء الجير هو رائز الكشف عن ثنائي أوكسيد الكربون. | L’eau de chaux est le test du dioxyde de carbone. | Limewater is the test for carbon dioxide.',
        ],
        [
          'ما الجسم المحرق عند احتراق البوتان في الهواء؟ | Quel est le comburant quand le butane brûle dans l’air ? | What is the oxidiser when butane burns in air?',
          ['$O₂$', '$C₄H₁₀$', '$N₂$', '$CO₂$'],
          'ينطفئ اللهب إذا نفد هذا الغاز من الهواء. | La flamme s’éteint quand l’air manque de ce gaz. | The flame dies when the air runs out of this gas.',
          'البوتان هو المحروق، وثنائي الأوكسجين هو المحرق. | Le butane est le combustible, et le dioxygène le comburant. | Butane is the fuel, and oxygen is the oxidiser.',
        ],
        [
          'أي هذه التحولات كيميائي؟ | Quelle transformation est chimique ? | Which change is chemical?',
          [
            'احتراق الخشب | le bois brûle | wood burns',
            'انصهار الجليد | la glace fond | ice melts',
            'غليان الماء | l’eau bout | water boils',
          ],
          'أين تظهر أجسام جديدة؟ | Où de nouveaux corps apparaissent-ils ? | Where do new substances appear?',
          'ينتج الاحتراق أجساما جديدة، أما الماء فيبقى ماء عند تغير حالته. | La combustion crée de nouveaux corps ; l’eau qui change d’état reste de l’eau. | Burning makes new substances; water that changes state is still water.',
        ],
      ],
    ),
    productMass: defineForm([1, 2], (random) => {
      const carbon = random.integer(3, 45, 3)
      const oxygen = (carbon * 8) / 3
      return askValue({
        prompt: `يتفاعل ${carbon} g من الكربون كليا مع ${oxygen} g من $O₂$. ما كتلة $CO₂$ الناتج؟ | ${carbon} g de carbone réagissent totalement avec ${oxygen} g de $O₂$. Quelle masse de $CO₂$ se forme ? | ${carbon} g of carbon reacts completely with ${oxygen} g of $O₂$. What mass of $CO₂$ forms?`,
        hint: 'لا تضيع أي ذرة أثناء التفاعل. | Aucun atome ne se perd pendant la réaction. | No atom is lost in the reaction.',
        law: 'm(CO_2) = m(C) + m(O_2)',
        expression: `${carbon} + ${oxygen}`,
        value: carbon + oxygen,
        unit: 'g',
        check: `${carbon} * 44 / 12`,
      })
    }),
    balanceWater: defineForm([2, 3], (random) => {
      const [carbon, hydrogen] = random.pick(FUELS)
      return askValue({
        prompt: BALANCE_PROMPT,
        data: [formatCombustion(carbon, hydrogen, 'H2O')],
        hint: 'أعد ذرات الهيدروجين في المتفاعلات. | Compte les atomes d’hydrogène des réactifs. | Count the hydrogen atoms in the reactants.',
        steps: [
          `عدد ذرات الهيدروجين ${hydrogen}، وفي كل جزيئة ماء ذرتان. | Il y a ${hydrogen} atomes d’hydrogène, et 2 par molécule d’eau. | There are ${hydrogen} hydrogen atoms, and 2 in each water molecule.`,
        ],
        expression: `${hydrogen} ÷ 2`,
        value: hydrogen / 2,
        check: `2 * option == ${hydrogen}`,
      })
    }),
    reactantMass: defineForm([3, 4], (random) => {
      const methane = random.integer(4, 40, 4)
      const [dioxide, water] = [methane * 2.75, methane * 2.25]
      return askValue({
        prompt: `يعطي احتراق ${methane} g من الميثان ${dioxide} g من $CO₂$ و ${water} g من الماء. ما كتلة $O₂$ المستهلك؟ | La combustion de ${methane} g de méthane donne ${dioxide} g de $CO₂$ et ${water} g d’eau. Quelle masse de $O₂$ a réagi ? | Burning ${methane} g of methane gives ${dioxide} g of $CO₂$ and ${water} g of water. What mass of $O₂$ reacted?`,
        hint: 'كتلة المتفاعلات تساوي كتلة النواتج. | La masse des réactifs égale celle des produits. | The mass of the reactants equals that of the products.',
        steps: [
          'كتلة النواتج: | Masse des produits : | Mass of the products:',
          `$${dioxide} + ${water} = ${dioxide + water} g$`,
        ],
        expression: `${dioxide + water} - ${methane}`,
        value: dioxide + water - methane,
        unit: 'g',
        check: `${methane} / 16 * 2 * 32`,
      })
    }),
    balanceOxygen: defineForm([4, 5], (random) => {
      const [carbon, hydrogen] = random.pick(FUELS)
      const oxygenCount = 2 * carbon + hydrogen / 2
      return askValue({
        prompt: BALANCE_PROMPT,
        data: [formatCombustion(carbon, hydrogen, 'O2')],
        hint: 'أعد ذرات الأوكسجين في الناتجين معا. | Compte les atomes d’oxygène des deux produits. | Count the oxygen atoms in both products.',
        steps: [
          'ذرات الأوكسجين في النواتج: | Atomes d’oxygène des produits : | Oxygen atoms in the products:',
          `$${carbon} × 2 + ${hydrogen / 2} = ${oxygenCount}$`,
        ],
        expression: `${oxygenCount} ÷ 2`,
        value: oxygenCount / 2,
        check: `${carbon} + ${hydrogen} / 4`,
      })
    }),
    leftover: defineForm([5], (random) => {
      const [oxygen, leftover] = [random.integer(16, 64, 8), random.integer(2, 9)]
      const burnt = (oxygen * 3) / 8
      return askValue({
        prompt: `يلزم 8 g من $O₂$ لحرق 3 g من الكربون. نحرق ${burnt + leftover} g من الكربون في ${oxygen} g من $O₂$، فيتكون $CO₂$ فقط. ما كتلة الكربون المتبقي؟ | Il faut 8 g de $O₂$ pour brûler 3 g de carbone. On brûle ${burnt + leftover} g de carbone dans ${oxygen} g de $O₂$ ; seul $CO₂$ se forme. Quelle masse de carbone reste ? | Burning 3 g of carbon takes 8 g of $O₂$. ${burnt + leftover} g of carbon is lit in ${oxygen} g of $O₂$, and only $CO₂$ forms. What mass of carbon is left?`,
        hint: 'يتوقف الاحتراق عند نفاد ثنائي الأوكسجين. | La combustion s’arrête quand le dioxygène est épuisé. | Burning stops when the oxygen runs out.',
        steps: [
          'الكربون المحترق: | Carbone brûlé : | Carbon burnt:',
          `$${oxygen} ÷ 8 × 3 = ${burnt} g$`,
        ],
        expression: `${burnt + leftover} - ${burnt}`,
        value: leftover,
        unit: 'g',
        check: `(${burnt + leftover} - option) / 12 == ${oxygen} / 32`,
      })
    }),
    safety: defineQuestions(
      [5],
      [
        [
          'لهب سخان ماء أصفر ويترك سخاما في حمام مغلق. أي غاز سام قد يتكون؟ | Dans une salle de bain fermée, un chauffe-eau a une flamme jaune et fait de la suie. Quel gaz toxique peut se former ? | In a closed bathroom, a water heater has a yellow, sooty flame. Which toxic gas may form?',
          ['$CO$', '$O₂$', '$N₂$', '$H₂O$'],
          'السخام علامة على احتراق غير تام. | La suie signale une combustion incomplète. | Soot is a sign of incomplete combustion.',
          'عند نقص ثنائي الأوكسجين يتكون أحادي أوكسيد الكربون، وهو قاتل وبلا رائحة. يجب إطفاء الجهاز والتهوية والخروج. | Sans assez de dioxygène, il se forme du monoxyde de carbone, inodore et mortel. Il faut éteindre, aérer et sortir. | With too little oxygen, carbon monoxide forms. It is odourless and deadly: switch off, ventilate and get out.',
        ],
      ],
    ),
  },
})
