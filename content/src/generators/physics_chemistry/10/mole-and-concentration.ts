import { defineForm, defineSkill, sumValues } from '../../../generation'
import { formatMolecule, listAtoms } from '../forms/chemistry'
import { askValue, defineQuestions } from '../forms/items'

/** Molar masses are in g/mol. */
const ATOMIC_MOLAR_MASSES: Record<string, number> = {
  H: 1,
  C: 12,
  N: 14,
  O: 16,
  Na: 23,
  S: 32,
  Cl: 35.5,
  Ca: 40,
}
const SOLUTES = [
  { formula: 'NaOH', molarMass: 40 },
  { formula: 'NaCl', molarMass: 58.5 },
  { formula: 'C6H12O6', molarMass: 180 },
  { formula: 'Na2CO3', molarMass: 106 },
]
const COMPOUNDS = [
  { formula: 'H2O', molarMass: 18 },
  { formula: 'CO2', molarMass: 44 },
  { formula: 'CH4', molarMass: 16 },
  { formula: 'NH3', molarMass: 17 },
  { formula: 'H2SO4', molarMass: 98 },
  { formula: 'CaCO3', molarMass: 100 },
  ...SOLUTES,
]

export default defineSkill({
  order: 7,
  title:
    'المول والتركيز المولي | La mole et la concentration molaire | The mole and molar concentration',
  remedial: 'physics_chemistry-9-atoms-and-ions',
  picture: 'test-tube',
  explanation:
    'يحتوي المول على $6.02 × 10²³$ دقيقة. كمية المادة هي $$n = \\frac{m}{M}$$ والتركيز المولي هو $$C = \\frac{n}{V}$$ حيث $V$ باللتر. التخفيف لا يغير كمية مادة المذاب. | Une mole contient $6.02 × 10²³$ entités. La quantité de matière est $$n = \\frac{m}{M}$$ et la concentration molaire est $$C = \\frac{n}{V}$$ avec $V$ en litres. Une dilution conserve la quantité de soluté. | A mole holds $6.02 × 10²³$ particles. The amount of substance is $$n = \\frac{m}{M}$$ and the molar concentration is $$C = \\frac{n}{V}$$ with $V$ in litres. Dilution keeps the amount of solute the same.',
  example:
    'في 36 g من الماء $36 ÷ 18 = 2 mol$، لأن $M = 18 g/mol$. | 36 g d’eau contiennent $36 ÷ 18 = 2 mol$, car $M = 18 g/mol$. | 36 g of water is $36 ÷ 18 = 2 mol$, since $M = 18 g/mol$.',
  forms: {
    concepts: defineQuestions(
      [1, 2],
      [
        [
          'ما المشترك بين مول من الحديد ومول من النحاس؟ | Qu’ont en commun une mole de fer et une mole de cuivre ? | What do a mole of iron and a mole of copper have in common?',
          [
            'عدد الذرات | le nombre d’atomes | the number of atoms',
            'الكتلة الكلية | la masse totale | the total mass',
            'عدد الإلكترونات | le nombre d’électrons | the number of electrons',
          ],
          'المول وحدة للعد، مثل الدزينة. | La mole sert à compter, comme la douzaine. | A mole is a counting unit, like a dozen.',
          'في كل منهما $6.02 × 10²³$ ذرة، لكن ذراتهما مختلفة. | Chacune contient $6.02 × 10²³$ atomes, mais ces atomes sont différents. | Each holds $6.02 × 10²³$ atoms, but the atoms differ.',
        ],
        [
          'نضيف الماء إلى محلول. أي مقدار لا يتغير؟ | On ajoute de l’eau à une solution. Quelle grandeur ne change pas ? | Water is added to a solution. Which quantity does not change?',
          [
            'كمية مادة المذاب | la quantité de soluté | the amount of solute',
            'التركيز المولي | la concentration molaire | the molar concentration',
            'كتلة المحلول | la masse de la solution | the mass of the solution',
          ],
          'ماذا أضفنا، وماذا لم نضف؟ | Qu’a-t-on ajouté, et que n’a-t-on pas ajouté ? | What was added, and what was not?',
          'يتوزع المذاب نفسه في حجم أكبر، فينقص التركيز. | Le même soluté occupe un plus grand volume : la concentration diminue. | The same solute spreads through a larger volume, so the concentration falls.',
        ],
      ],
    ),
    molarMass: defineForm([1, 2], (random) => {
      const { formula, molarMass } = random.pick(COMPOUNDS)
      const atoms = listAtoms(formula).map((atom) => ({
        ...atom,
        mass: ATOMIC_MOLAR_MASSES[atom.symbol] ?? NaN,
      }))
      const compound = `$${formatMolecule(formula)}$`
      return askValue({
        prompt: `ما الكتلة المولية للمركب ${compound}؟ | Quelle est la masse molaire de ${compound} ? | What is the molar mass of ${compound}?`,
        data: atoms.map(({ symbol, mass }) => `M(${symbol}) = ${mass} g/mol`),
        hint: `أحسب كل ذرة بعدد مرات ورودها في ${compound}. | Compte chaque atome autant de fois qu’il figure dans ${compound}. | Count each atom as many times as it appears in ${compound}.`,
        expression: atoms
          .map(({ count, mass }) => (count > 1 ? `${count} × ${mass}` : mass))
          .join(' + '),
        value: sumValues(atoms.map(({ count, mass }) => count * mass)),
        unit: 'g/mol',
        check: `${molarMass}`,
      })
    }),
    amount: defineForm([2, 3], (random) => {
      const [{ formula, molarMass }, amount] = [
        random.pick(COMPOUNDS),
        random.pick([0.1, 0.2, 0.5, 1.5, 2, 3]),
      ]
      const [compound, mass] = [`$${formatMolecule(formula)}$`, molarMass * amount]
      return askValue({
        prompt: `ما كمية المادة في ${mass} g من ${compound}؟ | Quelle quantité de matière y a-t-il dans ${mass} g de ${compound} ? | What amount of substance is in ${mass} g of ${compound}?`,
        data: [`M = ${molarMass} g/mol`],
        hint: `كتلة مول واحد هي ${molarMass} g. | Une mole a une masse de ${molarMass} g. | One mole has a mass of ${molarMass} g.`,
        law: 'n = \\frac{m}{M}',
        expression: `${mass} ÷ ${molarMass}`,
        value: amount,
        unit: 'mol',
        check: `option * ${molarMass} == ${mass}`,
      })
    }),
    concentration: defineForm([3, 4], (random) => {
      const [concentration, volume] = [random.integer(1, 9) / 10, random.pick([100, 200, 250, 500])]
      const amount = (concentration * volume) / 1000
      return askValue({
        prompt: `يحتوي ${volume} mL من محلول على $${amount} mol$ من الغليكوز. ما تركيزه المولي؟ | ${volume} mL de solution contiennent $${amount} mol$ de glucose. Quelle est la concentration molaire ? | ${volume} mL of solution holds $${amount} mol$ of glucose. What is its molar concentration?`,
        hint: 'أكتب الحجم باللتر. | Écris le volume en litres. | Write the volume in litres.',
        law: 'C = \\frac{n}{V}',
        steps: [`$${volume} mL = ${volume / 1000} L$`],
        expression: `${amount} ÷ ${volume / 1000}`,
        value: concentration,
        unit: 'mol/L',
        check: `number(unit(${amount}, "mol") / unit(${volume}, "mL"), "mol/L")`,
      })
    }),
    dilution: defineForm([4, 5], (random) => {
      const [stock, factor, volume] = [
        random.pick([0.2, 0.5, 1, 2]),
        random.pick([4, 5, 10, 20]),
        random.pick([100, 200, 500]),
      ]
      const diluted = stock / factor
      return askValue({
        prompt: `نريد تحضير ${volume} mL من محلول تركيزه $${diluted} mol/L$. ما الحجم اللازم من محلول أصلي تركيزه $${stock} mol/L$؟ | On veut préparer ${volume} mL de solution à $${diluted} mol/L$. Quel volume de solution mère à $${stock} mol/L$ faut-il prélever ? | You need ${volume} mL of a $${diluted} mol/L$ solution. What volume of $${stock} mol/L$ stock solution must you take?`,
        hint: 'كمية مادة المذاب هي نفسها قبل التخفيف وبعده. | La quantité de soluté est la même avant et après la dilution. | The amount of solute is the same before and after dilution.',
        law: 'C_0 V_0 = C_1 V_1',
        expression: `${diluted} × ${volume} ÷ ${stock}`,
        value: volume / factor,
        unit: 'mL',
        check: `${stock} * option == ${diluted} * ${volume}`,
      })
    }),
    massToWeigh: defineForm([5], (random) => {
      const [{ formula, molarMass }, concentration, volume] = [
        random.pick(SOLUTES),
        random.pick([0.1, 0.2, 0.4]),
        random.pick([100, 250, 500]),
      ]
      const [compound, amount] = [`$${formatMolecule(formula)}$`, (concentration * volume) / 1000]
      return askValue({
        prompt: `ما كتلة ${compound} اللازمة لتحضير هذا المحلول؟ | Quelle masse de ${compound} faut-il pour préparer cette solution ? | What mass of ${compound} is needed to prepare this solution?`,
        data: [`V = ${volume} mL`, `C = ${concentration} mol/L`, `M = ${molarMass} g/mol`],
        hint: 'أحسب كمية المادة أولا، ثم كتلتها. | Calcule d’abord la quantité de matière, puis sa masse. | First find the amount of substance, then its mass.',
        law: 'm = C \\times V \\times M',
        steps: [`$n = ${concentration} × ${volume / 1000} = ${amount} mol$`],
        expression: `${amount} × ${molarMass}`,
        value: amount * molarMass,
        unit: 'g',
        check: `number(unit(${concentration}, "mol/L") * unit(${volume}, "mL") * unit(${molarMass}, "g/mol"), "g")`,
      })
    }),
    gasVolume: defineForm([5], (random) => {
      const amount = random.pick([0.05, 0.1, 0.2, 0.25, 0.5, 1.5])
      return askValue({
        prompt: `ما الحجم الذي يشغله ${44 * amount} g من غاز $CO₂$؟ | Quel volume occupent ${44 * amount} g de $CO₂$ gazeux ? | What volume does ${44 * amount} g of $CO₂$ gas occupy?`,
        data: ['M = 44 g/mol', 'Vₘ = 24 L/mol'],
        hint: 'كمية المادة تربط الكتلة بالحجم. | La quantité de matière relie la masse au volume. | The amount of substance links the mass to the volume.',
        law: 'V = n \\times V_m',
        steps: [`$n = ${44 * amount} ÷ 44 = ${amount} mol$`],
        expression: `${amount} × 24`,
        value: amount * 24,
        unit: 'L',
        check: `option / 24 * 44 == ${44 * amount}`,
      })
    }),
  },
})
