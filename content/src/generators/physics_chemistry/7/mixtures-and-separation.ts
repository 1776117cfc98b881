import { defineForm, defineSkill, phrase } from '../../../generation'
import { askValue, defineQuestions } from '../forms/items'

const HOMOGENEOUS_MIXTURES = [
  'ماء وملح مذاب | eau et sel dissous | water and dissolved salt',
  'ماء وسكر مذاب | eau et sucre dissous | water and dissolved sugar',
  'ماء وخل | eau et vinaigre | water and vinegar',
].map(phrase)
const HETEROGENEOUS_MIXTURES = [
  'ماء وزيت الزيتون | eau et huile d’olive | water and olive oil',
  'ماء ورمل | eau et sable | water and sand',
  'ماء وبرادة الحديد | eau et limaille de fer | water and iron filings',
].map(phrase)
const DECANTATION = 'التصفيق | la décantation | decanting'
const FILTRATION = 'الترشيح | la filtration | filtering'
const DISTILLATION = 'التقطير | la distillation | distilling'

export default defineSkill({
  order: 4,
  title: 'الخلائط وفصل مكوناتها | Mélanges et séparation | Mixtures and separation',
  remedial: 'science-5-mixtures',
  picture: 'alembic',
  explanation:
    'في الخليط المتجانس لا نميز المكونات بالعين المجردة. نفصل الخليط غير المتجانس بالتصفيق أو الترشيح، والمتجانس بالتقطير أو التبخير. تنحفظ الكتلة أثناء الذوبان. | Dans un mélange homogène, on ne distingue pas les constituants à l’œil nu. On sépare un mélange hétérogène par décantation ou filtration, un mélange homogène par distillation ou évaporation. La masse se conserve lors d’une dissolution. | In a homogeneous mixture the parts cannot be told apart by eye. A heterogeneous mixture is separated by decanting or filtering, a homogeneous one by distilling or evaporating. Mass is conserved when something dissolves.',
  example:
    'نذيب 10 g من الملح في 200 g من الماء. كتلة المحلول: $200 + 10 = 210 g$. | On dissout 10 g de sel dans 200 g d’eau. Masse de la solution : $200 + 10 = 210 g$. | 10 g of salt dissolves in 200 g of water. Mass of the solution: $200 + 10 = 210 g$.',
  forms: {
    homogeneous: defineForm([1], (random) => {
      const answer = random.pick(HOMOGENEOUS_MIXTURES)
      return {
        prompt:
          'أي هذه الخلائط متجانس؟ | Quel mélange est homogène ? | Which mixture is homogeneous?',
        answer,
        distractors: random.sample(HETEROGENEOUS_MIXTURES, 2),
        hint: 'أتخيل كل خليط بعد تحريكه وتركه يسكن. | Imagine chaque mélange agité, puis laissé au repos. | Picture each mixture stirred, then left to stand.',
        explanation: `${answer}: لا نميز المكونين بالعين المجردة. | Dans le mélange « ${answer} », on ne distingue pas les deux constituants. | In ${answer}, the two parts cannot be told apart.`,
      }
    }),
    heterogeneous: defineForm([1], (random) => {
      const answer = random.pick(HETEROGENEOUS_MIXTURES)
      return {
        prompt:
          'أي هذه الخلائط غير متجانس؟ | Quel mélange est hétérogène ? | Which mixture is heterogeneous?',
        answer,
        distractors: random.sample(HOMOGENEOUS_MIXTURES, 2),
        hint: 'في أي خليط يبقى المكونان ظاهرين؟ | Dans quel mélange voit-on encore deux constituants ? | In which mixture can both parts still be seen?',
        explanation: `${answer}: نميز المكونين بالعين المجردة. | Dans le mélange « ${answer} », on distingue les deux constituants. | In ${answer}, both parts can be seen.`,
      }
    }),
    techniques: defineQuestions(
      [2, 3],
      [
        [
          'نترك ماء عكرا يسكن، ثم نسكب السائل بلطف. ما اسم التقنية؟ | On laisse reposer une eau boueuse, puis on verse doucement le liquide. Quelle est cette technique ? | Muddy water is left to settle, then the liquid is gently poured off. What is this technique?',
          [DECANTATION, FILTRATION, DISTILLATION],
          'لم نستعمل ورقا ولا تسخينا. | On n’utilise ni papier ni chauffage. | No paper and no heating are used.',
          'في التصفيق تترسب الدقائق الثقيلة في القعر. | Dans une décantation, les particules lourdes se déposent au fond. | In decanting, the heavy particles first sink to the bottom.',
        ],
        [
          'أي تقنية تعطي ماء خالصا من ماء البحر؟ | Quelle technique donne de l’eau pure à partir d’eau de mer ? | Which technique gives pure water from sea water?',
          [DISTILLATION, FILTRATION, DECANTATION],
          'الملح المذاب لا يترسب ويمر عبر الورق. | Le sel dissous ne se dépose pas et traverse le papier. | Dissolved salt does not settle, and it passes through paper.',
          'يتبخر الماء وحده ثم يتكاثف، ويبقى الملح في الحوجلة. | Seule l’eau se vaporise puis se condense ; le sel reste dans le ballon. | Only the water boils off and condenses; the salt stays in the flask.',
        ],
        [
          'ما دور الماء في محلول سكري؟ | Quel est le rôle de l’eau dans l’eau sucrée ? | What is the role of the water in sugar water?',
          [
            'المذيب | le solvant | the solvent',
            'المذاب | le soluté | the solute',
            'الرشاحة | le filtrat | the filtrate',
          ],
          'أي الجسمين يذيب الآخر؟ | Lequel des deux corps dissout l’autre ? | Which substance dissolves the other?',
          'الماء يذيب السكر: الماء مذيب والسكر مذاب. | L’eau dissout le sucre : elle est le solvant, et le sucre le soluté. | Water dissolves the sugar: it is the solvent, and sugar is the solute.',
        ],
      ],
    ),
    solutionMass: defineForm([1, 2], (random) => {
      const [solute, water] = [random.integer(5, 30), random.integer(150, 400, 50)]
      return askValue({
        prompt: `نذيب ${solute} g من السكر في ${water} g من الماء. ما كتلة المحلول؟ | On dissout ${solute} g de sucre dans ${water} g d’eau. Quelle est la masse de la solution ? | ${solute} g of sugar is dissolved in ${water} g of water. What is the mass of the solution?`,
        hint: 'السكر لا يرى، لكنه ما زال موجودا. | Le sucre est invisible, mais toujours présent. | The sugar cannot be seen, but it is still there.',
        steps: ['تنحفظ الكتلة. | La masse se conserve. | Mass is conserved.'],
        expression: `${water} + ${solute}`,
        value: water + solute,
        unit: 'g',
        check: `option - ${solute} == ${water}`,
      })
    }),
    evaporation: defineForm([3, 4, 5], (random, difficulty) => {
      const [concentration, litres] = [
        random.integer(34, 38),
        difficulty === 3 ? random.integer(2, 9) : random.integer(2, 8) / 10,
      ]
      const volume = difficulty === 3 ? `${litres} L` : `${litres * 1000} mL`
      return askValue({
        prompt: `في لتر من ماء البحر ${concentration} g من الملح. ما كتلة الملح المتبقية بعد تبخير ${volume}؟ | Un litre d’eau de mer contient ${concentration} g de sel. Quelle masse de sel reste après évaporation de ${volume} ? | A litre of sea water holds ${concentration} g of salt. What mass of salt is left after evaporating ${volume}?`,
        hint: 'كتلة الملح تتناسب مع الحجم باللتر. | La masse de sel est proportionnelle au volume en litres. | The mass of salt is proportional to the volume in litres.',
        steps: [`$V = ${litres} L$`],
        expression: `${concentration} × ${litres}`,
        value: concentration * litres,
        unit: 'g',
        check: `number(unit(${concentration}, "g/L") * unit(${litres}, "L"), "g")`,
      })
    }),
    saturation: defineForm([4, 5], (random) => {
      const [volume, excess] = [random.pick([50, 200, 250, 300, 500]), random.integer(4, 30)]
      const dissolved = (36 * volume) / 100
      return askValue({
        prompt: `يذوب 36 g من الملح على الأكثر في 100 mL من الماء. نحرك ${dissolved + excess} g في ${volume} mL. ما كتلة الملح غير المذاب؟ | 100 mL d’eau dissolvent au plus 36 g de sel. On en agite ${dissolved + excess} g dans ${volume} mL. Quelle masse ne se dissout pas ? | 100 mL of water dissolves at most 36 g of salt. ${dissolved + excess} g is stirred into ${volume} mL. What mass stays undissolved?`,
        hint: `أحسب أولا أكبر كتلة تذوب في ${volume} mL. | Calcule d’abord la masse maximale dissoute dans ${volume} mL. | First find the most that ${volume} mL can dissolve.`,
        steps: [
          'يتشبع المحلول عند: | La solution est saturée à : | The solution is saturated at:',
          `$36 × ${volume} ÷ 100 = ${dissolved} g$`,
        ],
        expression: `${dissolved + excess} - ${dissolved}`,
        value: excess,
        unit: 'g',
        check: `(${dissolved + excess} - option) / ${volume} == 0.36`,
      })
    }),
    reasoning: defineQuestions(
      [4, 5],
      [
        [
          'نرشح ماء مالحا فيه رمل. ماذا نجد في الرشاحة؟ | On filtre de l’eau salée contenant du sable. Que contient le filtrat ? | Salt water with sand in it is filtered. What is in the filtrate?',
          [
            'ماء وملح | de l’eau et du sel | water and salt',
            'ماء خالص | de l’eau pure | pure water',
            'ماء ورمل | de l’eau et du sable | water and sand',
          ],
          'ما الذي يحجزه ورق الترشيح؟ | Que retient le papier filtre ? | What does filter paper hold back?',
          'يحجز الورق الرمل، ويمر الملح لأنه مذاب. | Le papier retient le sable ; le sel passe, car il est dissous. | The paper holds back the sand; the salt passes because it is dissolved.',
        ],
        [
          'بعد تبخير سائل صاف تبقى بقايا بيضاء. ماذا كان هذا السائل؟ | Un liquide limpide laisse un dépôt blanc en s’évaporant. Qu’était ce liquide ? | A clear liquid leaves a white deposit when it evaporates. What was the liquid?',
          [
            'خليطا متجانسا | un mélange homogène | a homogeneous mixture',
            'خليطا غير متجانس | un mélange hétérogène | a heterogeneous mixture',
            'ماء مقطرا | de l’eau distillée | distilled water',
          ],
          'هل كانت البقايا ظاهرة قبل التبخير؟ | Le dépôt était-il visible avant l’évaporation ? | Could the deposit be seen before evaporation?',
          'كان فيه جسم مذاب لا يرى، فهو خليط متجانس. | Il contenait un solide dissous, invisible : c’était un mélange homogène. | It held an invisible dissolved solid, so it was a homogeneous mixture.',
        ],
      ],
    ),
    protocol: defineForm([5], () => ({
      prompt:
        'أرتب المراحل لاسترجاع الملح من خليط جاف من الملح والرمل. | Ordonne les étapes pour récupérer le sel d’un mélange sec de sel et de sable. | Order the steps to recover the salt from a dry mixture of salt and sand.',
      sequence: [
        'إضافة الماء والتحريك | ajouter de l’eau et agiter | add water and stir',
        'ترشيح الخليط | filtrer le mélange | filter the mixture',
        'تبخير الرشاحة | évaporer le filtrat | evaporate the filtrate',
        'جمع البلورات | recueillir les cristaux | collect the crystals',
      ],
      hint: 'أحد الجسمين فقط يذوب في الماء. | Un seul des deux solides est soluble. | Only one of the two solids dissolves.',
      explanation:
        'يذوب الملح، ويحجز المرشح الرمل، ثم يترك التبخير بلورات الملح. | Le sel se dissout, le filtre retient le sable, puis l’évaporation laisse les cristaux. | The salt dissolves, the filter holds back the sand, then evaporation leaves the crystals.',
    })),
  },
})
