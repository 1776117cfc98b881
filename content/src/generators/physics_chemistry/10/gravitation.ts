import { defineForm, defineSkill, joinTexts, phrase, tex } from '../../../generation'
import { appendData, askValue, defineQuestions } from '../forms/items'

/** Surface gravity in N/kg. */
const WORLDS = [
  { name: phrase('الأرض | la Terre | Earth'), gravity: 9.8 },
  { name: phrase('القمر | la Lune | the Moon'), gravity: 1.6 },
  { name: phrase('المريخ | Mars | Mars'), gravity: 3.7 },
]
const GRAVITATION_LAW = 'F = G\\,\\frac{m_A\\,m_B}{d^2}'

export default defineSkill({
  order: 1,
  title: 'التجاذب الكوني | La gravitation universelle | Universal gravitation',
  remedial: 'physics_chemistry-9-motion-and-speed',
  picture: 'satellite',
  explanation: `يتجاذب جسمان بقوتين لهما الشدة نفسها ومنحيان متعاكسان: ${tex(GRAVITATION_LAW)} حيث $d$ المسافة بين مركزيهما. الوزن $P = m × g$ يتغير مع المكان، أما الكتلة فلا تتغير. | Deux corps s’attirent avec des forces opposées de même intensité : ${tex(GRAVITATION_LAW)} où $d$ est la distance entre leurs centres. Le poids $P = m × g$ dépend du lieu, mais pas la masse. | Two bodies attract each other with equal and opposite forces: ${tex(GRAVITATION_LAW)} where $d$ is the distance between their centres. Weight, $P = m × g$, depends on location; mass does not.`,
  example:
    'إذا ضربنا المسافة في 3، قسمت شدة القوة على $3² = 9$. | Si la distance est multipliée par 3, la force est divisée par $3² = 9$. | If the distance is multiplied by 3, the force is divided by $3² = 9$.',
  forms: {
    concepts: defineQuestions(
      [1, 2],
      [
        [
          'ينتقل رائد فضاء من الأرض إلى القمر. أي مقدار لا يتغير؟ | Un astronaute va de la Terre à la Lune. Quelle grandeur ne change pas ? | An astronaut travels from Earth to the Moon. Which quantity does not change?',
          [
            'كتلته | sa masse | his mass',
            'وزنه | son poids | his weight',
            'شدة الثقالة | la pesanteur | the gravity',
          ],
          'أحد المقادير لا يتعلق إلا بالجسم نفسه. | Une de ces grandeurs ne dépend que du corps lui-même. | One of these depends only on the body itself.',
          'الكتلة خاصية للجسم، أما الوزن فيتعلق بشدة الثقالة في المكان. | La masse est propre au corps ; le poids dépend de la pesanteur du lieu. | Mass belongs to the body; weight depends on the local gravity.',
        ],
        [
          'تجذب الأرض القمر بقوة شدتها $F$. ما شدة جذب القمر للأرض؟ | La Terre attire la Lune avec une force $F$. Avec quelle force la Lune attire-t-elle la Terre ? | Earth pulls on the Moon with a force $F$. How hard does the Moon pull on Earth?',
          [
            'تساوي $F$ | égale à $F$ | equal to $F$',
            'أصغر من $F$ | inférieure à $F$ | less than $F$',
            'أكبر من $F$ | supérieure à $F$ | more than $F$',
          ],
          'هل يتغير جداء الكتلتين إذا بادلنا بينهما؟ | Le produit des masses change-t-il si on les échange ? | Does the product of the masses change if you swap them?',
          'التجاذب تأثير بيني: للقوتين الشدة نفسها ومنحيان متعاكسان. | La gravitation est une interaction : les deux forces sont opposées et de même intensité. | Gravitation is an interaction: the two forces are equal and opposite.',
        ],
      ],
    ),
    weight: defineForm([1, 2], (random) => {
      const [{ name, gravity }, mass] = [random.pick(WORLDS), random.integer(10, 90, 5)]
      return askValue({
        prompt: `ما شدة وزن جهاز كتلته ${mass} kg على سطح ${name}؟ | Quel est le poids d’un appareil de ${mass} kg sur ${name} ? | What is the weight of a ${mass} kg instrument on ${name}?`,
        data: [`g = ${gravity} N/kg`],
        hint: 'شدة الثقالة هي وزن كيلوغرام واحد. | L’intensité de la pesanteur est le poids d’un kilogramme. | The gravitational field strength is the weight of one kilogram.',
        law: 'P = m \\times g',
        expression: `${mass} × ${gravity}`,
        value: mass * gravity,
        unit: 'N',
        check: `option / ${mass} == ${gravity}`,
      })
    }),
    weightElsewhere: defineForm([3, 4], (random) => {
      const [[start, end], mass] = [random.sample(WORLDS, 2), random.integer(20, 120, 10)]
      return askValue({
        prompt: `وزن روبوت على سطح ${start.name} هو $${mass * start.gravity} N$. ما وزنه على سطح ${end.name}؟ | Un robot pèse $${mass * start.gravity} N$ sur ${start.name}. Quel est son poids sur ${end.name} ? | A robot weighs $${mass * start.gravity} N$ on ${start.name}. What does it weigh on ${end.name}?`,
        picture: {
          type: 'table',
          rows: [
            ['المكان | Lieu | Location', 'g (N/kg)'],
            ...WORLDS.map(({ name, gravity }) => [name, gravity]),
          ],
        },
        hint: 'أبدأ بالمقدار الذي لا يتغير مع المكان. | Commence par la grandeur qui ne dépend pas du lieu. | Start with the quantity that does not depend on location.',
        law: 'P = m \\times g',
        steps: [`$m = ${mass * start.gravity} ÷ ${start.gravity} = ${mass} kg$`],
        expression: `${mass} × ${end.gravity}`,
        value: mass * end.gravity,
        unit: 'N',
        check: `option / ${end.gravity} == ${mass * start.gravity} / ${start.gravity}`,
      })
    }),
    inverseSquare: defineForm([2, 3, 4], (random, difficulty) => {
      const [factor, base] = [random.integer(2, 5), random.integer(2, 12)]
      const massFactor = difficulty === 4 ? random.integer(2, 3) : 1
      const force = base * factor ** 2
      const massChange =
        massFactor > 1 &&
        `ونضرب إحدى الكتلتين في ${massFactor}. | On multiplie aussi une des masses par ${massFactor}. | One mass is also multiplied by ${massFactor}.`
      return askValue({
        prompt: joinTexts([
          `شدة التجاذب بين جسمين $${force} N$. نضرب المسافة بين مركزيهما في ${factor}. | Deux corps s’attirent avec une force de $${force} N$. On multiplie la distance entre leurs centres par ${factor}. | Two bodies attract with a force of $${force} N$. The distance between their centres is multiplied by ${factor}.`,
          massChange,
          'ما الشدة الجديدة؟ | Que vaut la nouvelle force ? | What is the new force?',
        ]),
        hint: 'تظهر المسافة مربعة في المقام. | La distance figure au carré, au dénominateur. | The distance is squared, in the denominator.',
        law: GRAVITATION_LAW,
        expression: `${force}${massFactor > 1 ? ` × ${massFactor}` : ''} ÷ ${factor}²`,
        value: base * massFactor,
        unit: 'N',
        check: `option * ${factor}^2 == ${force} * ${massFactor}`,
      })
    }),
    attraction: defineForm([4, 5], (random) => {
      const [distance, exponentA, exponentB] = [
        random.pick([10, 100]),
        random.integer(3, 5),
        random.integer(2, 4),
      ]
      const distanceExponent = Math.log10(distance)
      const exponent = exponentA + exponentB - 2 * distanceExponent - 11
      const formatForce = (power: number) => tex(`6.67 \\times 10^{${power}}`)
      return {
        prompt: appendData(
          'ما شدة قوة التجاذب بين الكرتين، بالنيوتن؟ | Quelle est la force d’attraction entre les deux sphères, en newtons ? | What is the force of attraction between the two spheres, in newtons?',
          [
            `m(A) = ${10 ** exponentA} kg`,
            `m(B) = ${10 ** exponentB} kg`,
            'G = 6.67 × 10⁻¹¹ N·m²/kg²',
          ],
        ),
        picture: {
          type: 'figure',
          points: { A: [0, 0], B: [8, 0] },
          circles: [
            ['A', 1.4],
            ['B', 1.4],
          ],
          dashed: ['AB'],
          sides: { AB: `${distance} m` },
        },
        answer: formatForce(exponent),
        distractors: [
          exponent + distanceExponent,
          exponent + 4 * distanceExponent,
          exponent - 1,
        ].map(formatForce),
        hint: 'أكتب كل معطى قوة للعدد 10، ولا أنسى مربع المسافة. | Écris chaque donnée en puissance de 10, sans oublier le carré de la distance. | Write each value as a power of 10, and remember to square the distance.',
        explanation: `${tex(GRAVITATION_LAW)}\n${tex(`F = G \\times \\frac{10^{${exponentA}} \\times 10^{${exponentB}}}{10^{${2 * distanceExponent}}}`)}\n${tex(`F = 6.67 \\times 10^{${exponent}}\\ \\mathrm{N}`)}`,
        check: `option * ${distance}^2 / ${10 ** exponentA} / ${10 ** exponentB} * 10^11 == 6.67`,
      }
    }),
    altitude: defineForm([5], (random) => {
      const [radii, base] = [random.integer(1, 4), random.integer(100, 400, 50)]
      const [surfaceWeight, height] = [base * (radii + 1) ** 2, radii * 6400]
      return askValue({
        prompt: `وزن قمر اصطناعي على سطح الأرض $${surfaceWeight} N$. ما وزنه على ارتفاع ${height} km؟ شعاع الأرض 6400 km. | Un satellite pèse $${surfaceWeight} N$ au sol. Quel est son poids à ${height} km d’altitude ? Le rayon de la Terre est 6400 km. | A satellite weighs $${surfaceWeight} N$ on the ground. What does it weigh at an altitude of ${height} km? Earth’s radius is 6400 km.`,
        hint: 'تقاس المسافة من مركز الأرض، لا من سطحها. | La distance se compte depuis le centre de la Terre, pas depuis le sol. | Distance is measured from Earth’s centre, not from the ground.',
        law: 'P_h = P_0\\,\\frac{R^2}{(R + h)^2}',
        steps: [`$R + h = ${radii + 1} R$`],
        expression: `${surfaceWeight} ÷ ${radii + 1}²`,
        value: base,
        unit: 'N',
        check: `${surfaceWeight} * (6400 / (6400 + ${height}))^2`,
      })
    }),
  },
})
