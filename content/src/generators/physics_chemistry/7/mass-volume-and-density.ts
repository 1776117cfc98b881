import { defineForm, defineSkill, phrase } from '../../../generation'
import { appendData, askValue, defineQuestions } from '../forms/items'
import { drawTable } from '../forms/pictures'

/** Densities in g/cm³. */
const METALS = [
  { name: phrase('الألومنيوم | aluminium | aluminium'), density: 2.7 },
  { name: phrase('الزنك | zinc | zinc'), density: 7.1 },
  { name: phrase('النحاس | cuivre | copper'), density: 8.9 },
  { name: phrase('الفضة | argent | silver'), density: 10.5 },
]

export default defineSkill({
  order: 2,
  title:
    'الكتلة والحجم والكتلة الحجمية | Masse, volume et masse volumique | Mass, volume and density',
  remedial: 'mathematics-6-speed-scale-and-density',
  picture: 'balance-scale',
  explanation:
    'نقيس الكتلة بالميزان والحجم بالمخبار المدرج، مع $1 mL = 1 cm³$. الكتلة الحجمية هي كتلة وحدة الحجم، وهي تميز المادة: $$\\rho = \\frac{m}{V}$$ | La masse se mesure à la balance et le volume à l’éprouvette graduée, avec $1 mL = 1 cm³$. La masse volumique est la masse d’une unité de volume ; elle caractérise la matière : $$\\rho = \\frac{m}{V}$$ | Mass is measured with a balance and volume with a measuring cylinder, where $1 mL = 1 cm³$. Density is the mass of one unit of volume, and it identifies a material: $$\\rho = \\frac{m}{V}$$',
  example:
    'قطعة كتلتها 54 g وحجمها 20 cm³: $ρ = 54 ÷ 20 = 2.7 g/cm³$. | Un bloc de 54 g et de 20 cm³ : $ρ = 54 ÷ 20 = 2.7 g/cm³$. | A block of 54 g and 20 cm³: $ρ = 54 ÷ 20 = 2.7 g/cm³$.',
  forms: {
    measuring: defineQuestions(
      [1, 2],
      [
        [
          'بماذا نقيس حجم سائل بدقة؟ | Avec quoi mesure-t-on précisément le volume d’un liquide ? | What measures the volume of a liquid precisely?',
          [
            'مخبار مدرج | une éprouvette graduée | a measuring cylinder',
            'ميزان إلكتروني | une balance électronique | an electronic balance',
            'أنبوب اختبار | un tube à essai | a test tube',
          ],
          'أبحث عن أداة تحمل الوحدة mL. | Cherche un instrument qui porte l’unité mL. | Look for an instrument marked in mL.',
          'تدريجات المخبار تعطي الحجم، أما الميزان فيقيس الكتلة. | Les graduations de l’éprouvette donnent le volume ; la balance mesure la masse. | The cylinder’s scale gives the volume; a balance measures mass.',
        ],
        [
          'ما وحدة الكتلة في النظام العالمي؟ | Quelle est l’unité de masse du Système international ? | What is the SI unit of mass?',
          ['kg', 'g', 'L', 'm³'],
          'هي الوحدة المستعملة لكتلة شخص. | C’est l’unité utilisée pour la masse d’une personne. | It is the unit used for a person’s mass.',
          'الوحدة العالمية هي الكيلوغرام، والغرام جزء من ألف منه. | L’unité SI est le kilogramme ; le gramme en est le millième. | The SI unit is the kilogram; a gram is one thousandth of it.',
        ],
        [
          'نسطح كرة من العجين. ماذا يحدث لكتلتها؟ | On aplatit une boule de pâte. Que devient sa masse ? | A ball of dough is flattened. What happens to its mass?',
          [
            'لا تتغير | elle se conserve | it stays the same',
            'تنقص قليلا | elle diminue un peu | it decreases a little',
            'تزداد قليلا | elle augmente un peu | it increases a little',
          ],
          'هل أضفنا مادة أو أزلناها؟ | A-t-on ajouté ou retiré de la matière ? | Was any matter added or removed?',
          'الكتلة تتعلق بكمية المادة، لا بالشكل. | La masse dépend de la quantité de matière, pas de la forme. | Mass depends on the amount of matter, not on its shape.',
        ],
      ],
    ),
    convertVolume: defineForm([1, 2], (random, difficulty) => {
      const litres = random.decimal(0.2, 3, difficulty)
      return askValue({
        prompt: `تحتوي قنينة على ${litres} L من الماء. ما هذا الحجم بالوحدة $cm³$؟ | Une bouteille contient ${litres} L d’eau. Quel est ce volume en cm³ ? | A bottle holds ${litres} L of water. What is this volume in cm³?`,
        hint: 'اللتر يساوي ديسيمترا مكعبا. | Un litre vaut un décimètre cube. | One litre is one cubic decimetre.',
        steps: ['$1 L = 1000 cm³$'],
        expression: `${litres} × 1000`,
        value: litres * 1000,
        unit: 'cm³',
        check: `number(unit(${litres}, "L"), "cm^3")`,
      })
    }),
    liquidMass: defineForm([1, 2], (random) => {
      const [empty, liquid] = [random.integer(40, 120, 5), random.integer(35, 180)]
      return askValue({
        prompt: `كتلة كأس فارغة ${empty} g، وكتلتها مع الزيت ${empty + liquid} g. ما كتلة الزيت؟ | Un bécher vide pèse ${empty} g, et ${empty + liquid} g avec de l’huile. Quelle est la masse de l’huile ? | A beaker weighs ${empty} g empty and ${empty + liquid} g with oil in it. What is the mass of the oil?`,
        hint: 'القياس الثاني يشمل الكأس أيضا. | La seconde mesure compte aussi le bécher. | The second reading includes the beaker too.',
        law: 'm = m_2 - m_1',
        expression: `${empty + liquid} - ${empty}`,
        value: liquid,
        unit: 'g',
        check: `option + ${empty} == ${empty + liquid}`,
      })
    }),
    displacement: defineForm([2, 3], (random) => {
      const [before, volume] = [random.integer(40, 120, 10), random.integer(6, 38, 2)]
      return askValue({
        prompt: `نغمر حجرا في مخبار، فيرتفع الماء من ${before} mL إلى ${before + volume} mL. ما حجم الحجر؟ | On immerge un caillou dans une éprouvette : l’eau monte de ${before} mL à ${before + volume} mL. Quel est le volume du caillou ? | A stone is sunk in a measuring cylinder: the water rises from ${before} mL to ${before + volume} mL. What is the stone’s volume?`,
        hint: 'يزيح الحجر حجما من الماء يساوي حجمه. | Le caillou déplace un volume d’eau égal au sien. | The stone displaces its own volume of water.',
        law: 'V = V_2 - V_1',
        expression: `${before + volume} - ${before}`,
        value: volume,
        unit: 'cm³',
        check: `option + ${before} == ${before + volume}`,
      })
    }),
    density: defineForm([3, 4], (random) => {
      const [{ density }, volume] = [random.pick(METALS), random.integer(10, 60, 10)]
      return askValue({
        prompt:
          'ما الكتلة الحجمية لهذه القطعة الفلزية؟ | Quelle est la masse volumique de cette pièce métallique ? | What is the density of this piece of metal?',
        data: [`m = ${density * volume} g`, `V = ${volume} cm³`],
        hint: 'أبحث عن كتلة سنتيمتر مكعب واحد. | Cherche la masse d’un seul centimètre cube. | Find the mass of one cubic centimetre.',
        law: '\\rho = \\frac{m}{V}',
        expression: `${density * volume} ÷ ${volume}`,
        value: density,
        unit: 'g/cm³',
        check: `option * ${volume} == ${density * volume}`,
      })
    }),
    oilMass: defineForm([4, 5], (random) => {
      const litres = random.integer(1, 10) / 2
      return askValue({
        prompt: `ما كتلة ${litres} L من زيت الزيتون، بالغرام؟ | Quelle est la masse de ${litres} L d’huile d’olive, en grammes ? | What is the mass of ${litres} L of olive oil, in grams?`,
        data: ['ρ = 0.92 g/cm³'],
        hint: 'أحول الحجم أولا إلى السنتيمتر المكعب. | Convertis d’abord le volume en centimètres cubes. | First convert the volume to cubic centimetres.',
        law: 'm = \\rho \\times V',
        steps: [`$${litres} L = ${litres * 1000} cm³$`],
        expression: `0.92 × ${litres * 1000}`,
        value: 920 * litres,
        unit: 'g',
        check: `number(unit(0.92, "g/cm^3") * unit(${litres}, "L"), "g")`,
      })
    }),
    identifyMetal: defineForm([4, 5], (random) => {
      const [metal, ...others] = random.sample(METALS, 4)
      const volume = random.integer(4, 20, 2)
      const mass = metal.density * volume
      return {
        prompt: appendData(
          `غمر جسم مصمت في الماء، فارتفع المستوى من 50 mL إلى ${50 + volume} mL. من أي فلز صنع؟ | Un objet plein, immergé, fait monter l’eau de 50 mL à ${50 + volume} mL. De quel métal est-il fait ? | A solid object sunk in water raises the level from 50 mL to ${50 + volume} mL. Which metal is it made of?`,
          [`m = ${mass} g`],
        ),
        picture: drawTable(
          ['الفلز | Métal | Metal', 'ρ (g/cm³)'],
          ...METALS.map(({ name, density }) => [name, density]),
        ),
        answer: metal.name,
        distractors: others.map(({ name }) => name),
        hint: 'أحسب حجم الجسم، ثم كتلته الحجمية. | Calcule le volume de l’objet, puis sa masse volumique. | Work out the object’s volume, then its density.',
        explanation: `$V = ${50 + volume} - 50 = ${volume} cm³$\n$ρ = ${mass} ÷ ${volume} = ${metal.density} g/cm³$\n${metal.name}`,
      }
    }),
    blockDensity: defineForm([5], (random) => {
      const [{ density }, length, width] = [
        random.pick(METALS),
        random.integer(3, 6),
        random.integer(2, 3),
      ]
      const volume = length * width * 5
      return askValue({
        prompt: `كتلة هذه القطعة ${density * volume} g. ما كتلتها الحجمية؟ | Ce bloc a une masse de ${density * volume} g. Quelle est sa masse volumique ? | This block has a mass of ${density * volume} g. What is its density?`,
        picture: {
          type: 'cuboid',
          length,
          width,
          height: 5,
          labels: [`${length} cm`, `${width} cm`, '5 cm'],
        },
        hint: 'الحجم هو جداء الأبعاد الثلاثة. | Le volume est le produit des trois dimensions. | The volume is the product of the three dimensions.',
        law: '\\rho = \\frac{m}{V}',
        steps: [`$V = ${length} × ${width} × 5 = ${volume} cm³$`],
        expression: `${density * volume} ÷ ${volume}`,
        value: density,
        unit: 'g/cm³',
        check: `option * ${length} * ${width} * 5 == ${density * volume}`,
      })
    }),
  },
})
