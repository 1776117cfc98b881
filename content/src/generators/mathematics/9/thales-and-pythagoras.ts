import { byDifficulty, fraction, roundFloat } from '../../../generation'
import { formatRoot, simplifyRoot } from '../forms/secondary-notation'
import { suggestFirstStep, suggestFormula } from '../forms/secondary-prompts'
import { defineQuestion, defineSecondarySkill } from '../forms/secondary-skill'
import {
  askHypotenuse,
  askLeg,
  askThalesLength,
  createThalesFigure,
  drawRightSides,
} from '../forms/secondary-triangles'

export default defineSecondarySkill({
  order: 3,
  title: 'مبرهنتا طاليس وفيتاغورس | Thalès et Pythagore | Thales and Pythagoras',
  remedial: 'mathematics-8-pythagoras-and-cosine',
  explanation:
    'حسب مبرهنة طاليس، يحدد مستقيمان متوازيان على قاطعين مثلثين أضلاعهما متناسبة. مبرهنة فيتاغورس تحسب ضلعا في مثلث قائم الزاوية، وعكسيتها تثبت أن مثلثا قائم الزاوية. | D’après Thalès, deux parallèles coupant deux sécantes forment deux triangles aux côtés proportionnels. Le théorème de Pythagore donne un côté d’un triangle rectangle ; sa réciproque prouve qu’un triangle est rectangle. | By Thales’s theorem, two parallels across two intersecting lines form two triangles with proportional sides. Pythagoras’s theorem gives a side of a right triangle; its converse proves that a triangle is right-angled.',
  example: [
    '(MN) ∥ (BC)',
    `${fraction('AM', 'AB')} = ${fraction('AN', 'AC')} = ${fraction('MN', 'BC')}`,
  ],
  picture: createThalesFigure(0.6),
  forms: {
    hypotenuse: defineQuestion([1], askHypotenuse),
    leg: defineQuestion([1, 2], askLeg),
    thales: defineQuestion([1, 2, 3], (random, difficulty) =>
      askThalesLength(random, byDifficulty(difficulty, ['AN', 'MN', 'BC', 'BC', 'BC'])),
    ),
    crossedThales: defineQuestion([4, 5], (random) =>
      askThalesLength(random, random.pick(['AN', 'MN', 'BC']), true),
    ),
    converse: defineQuestion([2, 3, 4], (random) => {
      const [[a, b, c], [width, height, hypotenuse], isRight] = [
        random.sample(['A', 'B', 'C'], 3),
        drawRightSides(random),
        random.integer(1, 3) > 1,
      ]
      const longest = isRight ? hypotenuse : hypotenuse + 1
      const formatSide = (first: string, second: string, length: number) =>
        `${[first, second].toSorted().join('')} = ${length}`
      const describe = (vertex: string) =>
        `نعم، في $${vertex}$ | Oui, en $${vertex}$ | Yes, at $${vertex}$`
      const denial = 'لا | Non | No'
      return {
        prompt: [
          [formatSide(a, b, width), formatSide(a, c, height), formatSide(b, c, longest)]
            .toSorted()
            .join(' ; '),
          'هل المثلث $ABC$ قائم الزاوية؟ | Le triangle $ABC$ est-il rectangle ? | Is triangle $ABC$ right-angled?',
        ],
        answer: isRight ? describe(a) : denial,
        distractors: [denial, ...[a, b, c].map(describe)],
        hint: `أقارن $${longest}^2$ بمجموع مربعي الضلعين الآخرين. | Compare $${longest}^2$ à la somme des deux autres carrés. | Compare $${longest}^2$ with the sum of the other two squares.`,
        explanation: [
          `${width}^2 + ${height}^2 = ${hypotenuse ** 2}`,
          `${longest}^2 = ${longest ** 2}`,
          isRight
            ? `النتيجتان متساويتان، فالزاوية $${a}$ المقابلة لأكبر ضلع قائمة. | Il y a égalité : l’angle $${a}$, opposé au plus grand côté, est droit. | They are equal, so the angle $${a}$ opposite the longest side is right.`
            : 'النتيجتان مختلفتان، فالمثلث غير قائم الزاوية. | Il n’y a pas égalité : le triangle n’est pas rectangle. | They differ, so the triangle is not right-angled.',
        ],
      }
    }),
    diagonal: defineQuestion([3, 4, 5], (random, difficulty) => {
      const [width, height] = [random.integer(5, 10), random.integer(2, 6)]
      const square = width ** 2 + height ** 2
      if (width <= height || (difficulty === 5 && square % 4 !== 0 && square % 9 !== 0))
        return undefined
      return {
        prompt:
          'ما طول قطر هذا المستطيل؟ | Quelle est la longueur de la diagonale de ce rectangle ? | How long is the diagonal of this rectangle?',
        picture: {
          type: 'figure',
          points: { A: [0, 0], B: [width, 0], C: [width, height], D: [0, height] },
          polygons: ['ABCD'],
          dashed: ['AC'],
          rightAngles: ['ABC'],
          sides: { AB: width, BC: height },
        },
        answer: simplifyRoot(square),
        distractors: [
          width + height,
          simplifyRoot(width ** 2 - height ** 2),
          simplifyRoot(2 * (width + height)),
          square,
        ],
        hint: suggestFormula('AC^2 = AB^2 + BC^2'),
        calculation: `AC = ${formatRoot(`${width}^2 + ${height}^2`)} = ${formatRoot(square)}`,
      }
    }),
    parallelCondition: defineQuestion([5], (random) => {
      const [[am, mb], k] = [random.integers(2, 2, 6), random.pick([1.5, 2, 2.5])]
      return {
        prompt: [
          `AM = ${am} ; MB = ${mb} ; AC = ${k * (am + mb)}`,
          'ما قيمة $AN$ التي تجعل $(MN)$ يوازي $(BC)$؟ | Pour quelle longueur $AN$ les droites $(MN)$ et $(BC)$ sont-elles parallèles ? | For which length $AN$ is $(MN)$ parallel to $(BC)$?',
        ],
        picture: createThalesFigure(roundFloat(am / (am + mb))),
        number: k * am,
        hint: suggestFirstStep('AB'),
        explanation: [
          `AB = ${am} + ${mb} = ${am + mb}`,
          `${fraction('AN', 'AC')} = ${fraction('AM', 'AB')}`,
        ],
        calculation: `AN = ${fraction(`${am} × ${k * (am + mb)}`, am + mb)}`,
      }
    }),
    shadow: defineQuestion([4, 5], (random) => {
      const [pole, shadow, k] = [
        random.pick([1.5, 2, 2.5]),
        random.pick([1.2, 1.6, 3]),
        random.integer(8, 16),
      ]
      const long = roundFloat(k * shadow)
      return {
        prompt: `طول ظل صومعة ${long} m. في اللحظة نفسها، طول ظل عمود رأسي ارتفاعه ${pole} m هو ${shadow} m. ما ارتفاع الصومعة؟ | L’ombre d’un minaret mesure ${long} m. Au même instant, un piquet vertical de ${pole} m a une ombre de ${shadow} m. Quelle est la hauteur du minaret ? | A minaret casts a shadow of ${long} m. At the same moment, an upright pole ${pole} m tall casts a shadow of ${shadow} m. How tall is the minaret?`,
        number: k * pole,
        unit: 'm',
        hint: suggestFormula(`${fraction('h', pole)} = ${fraction(long, shadow)}`),
        explanation:
          'أشعة الشمس متوازية، فالارتفاع متناسب مع الظل. | Les rayons du soleil sont parallèles : hauteur et ombre sont proportionnelles. | The sun’s rays are parallel, so height is proportional to shadow.',
        calculation: `h = ${fraction(`${pole} × ${long}`, shadow)}`,
      }
    }),
  },
})
