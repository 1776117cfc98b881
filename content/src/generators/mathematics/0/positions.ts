import { defineForm, defineSkill, phrase } from '../../../generation'
import { SILENT_PICTURES } from '../forms/counting'

const POSITIONS = [
  {
    id: 'on',
    words: phrase('فَوْقَ الطّاوِلَةِ | sur la table | on the table'),
    hint: 'أَنْظُرُ إِلى أَعْلى الطّاوِلَةِ. | Regarde là où l’on pose les assiettes. | Look where we put the plates.',
  },
  {
    id: 'under',
    words: phrase('تَحْتَ الطّاوِلَةِ | sous la table | under the table'),
    hint: 'أَنْظُرُ بَيْنَ أَرْجُلِ الطّاوِلَةِ. | Regarde entre les pieds de la table. | Look between the table’s legs.',
  },
  {
    id: 'inside',
    words: phrase('داخِلَ الصُّنْدوقِ | dans la boîte | in the box'),
    hint: 'الصُّنْدوقُ يُخْفي جُزْءًا مِنَ الصّورَةِ. | La boîte cache un bout du dessin. | The box hides part of the picture.',
  },
  {
    id: 'beside',
    words: phrase('بِجانِبِ الصُّنْدوقِ | à côté de la boîte | next to the box'),
    hint: 'أَنْظُرُ إِلى الْأَرْضِ قُرْبَ الصُّنْدوقِ. | Regarde par terre, près de la boîte. | Look on the floor, near the box.',
  },
]

/** The names are masculine. The Arabic ones have no case ending. */
const CHARACTERS = [
  { icon: 'cat', name: phrase('الْقِطّ | le chat | the cat') },
  { icon: 'rabbit', name: phrase('الْأَرْنَب | le lapin | the rabbit') },
  { icon: 'baby-chick', name: phrase('الْكَتْكوت | le poussin | the chick') },
  { icon: 'rooster', name: phrase('الدّيك | le coq | the rooster') },
  { icon: 'teddy-bear', name: phrase('الدُّبّ | le nounours | the teddy') },
]

type Position = (typeof POSITIONS)[number]
type Character = (typeof CHARACTERS)[number]

const drawScene = ({ icon }: Character, { id }: Position) => ({
  type: 'position',
  icon,
  position: id,
})
const createSceneOption = (character: Character, position: Position) => ({
  picture: drawScene(character, position),
  text: position.words,
})
const createCharacterOption = ({ icon, name }: Character) => ({ picture: icon, text: name })
const describeScene = ({ name }: Character, { words }: Position) =>
  `هُنا ${name}ُ ${words}. | Ici, ${name} est ${words}. | Here, ${name} is ${words}.`

export default defineSkill({
  order: 2,
  title: 'فَوْقَ، تَحْتَ، داخِلَ | Sur, sous, dans | On, under, in',
  explanation:
    'أَقولُ أَيْنَ توجَدُ الْأَشْياءُ: فَوْقَ، تَحْتَ، داخِلَ، بِجانِبِ، أَوْ بَيْنَ. | Pour dire où sont les choses, on dit : sur, sous, dans, à côté ou entre. | To say where things are, we say: on, under, in, next to or between.',
  example:
    'الْقِطُّ فَوْقَ الطّاوِلَةِ، وَالْأَرْنَبُ تَحْتَ الطّاوِلَةِ. | Le chat est sur la table. Le lapin est sous la table. | The cat is on the table. The rabbit is under the table.',
  picture: [
    { type: 'position', icon: 'cat', position: 'on' },
    { type: 'position', icon: 'rabbit', position: 'under' },
  ],
  forms: {
    findScene: defineForm([1, 2], (random, difficulty) => {
      const character = random.pick(CHARACTERS)
      const position = random.pick(difficulty === 1 ? POSITIONS.slice(0, 2) : POSITIONS.slice(2))
      return {
        prompt: `في أَيِّ صورَةٍ أَرى ${character.name}َ *${position.words}*؟ | Où vois-tu ${character.name} *${position.words}* ? | Which picture shows ${character.name} *${position.words}*?`,
        answer: createSceneOption(character, position),
        distractors: POSITIONS.filter((other) => other !== position)
          .slice(difficulty === 1 ? 0 : 1, difficulty + 1)
          .map((other) => createSceneOption(character, other)),
        ...SILENT_PICTURES,
        hint: position.hint,
        explanation: describeScene(character, position),
        explanationPicture: drawScene(character, position),
      }
    }),
    findCharacter: defineForm([2, 3, 5], (random, difficulty) => {
      const [[character, second, third], [position, secondPosition, thirdPosition]] = [
        random.sample(CHARACTERS, 3),
        random.sample(POSITIONS, 3),
      ]
      const sceneCount = difficulty === 2 ? 2 : 3
      return {
        prompt: `مَنْ يوجَدُ *${position.words}*؟ | Qui est *${position.words}* ? | Who is *${position.words}*?`,
        picture: random.shuffle(
          [
            drawScene(character, position),
            drawScene(second, secondPosition),
            drawScene(third, thirdPosition),
          ].slice(0, sceneCount),
        ),
        answer: createCharacterOption(character),
        distractors: [second, third].slice(0, sceneCount - 1).map(createCharacterOption),
        hideOptionText: true,
        hint: position.hint,
        explanation: describeScene(character, position),
        explanationPicture: drawScene(character, position),
      }
    }),
    samePosition: defineForm([3, 4], (random) => {
      const [[model, character], [position, ...others]] = [
        random.sample(CHARACTERS, 2),
        random.sample(POSITIONS, 3),
      ]
      return {
        prompt: `في أَيِّ صورَةٍ أَرى ${character.name}َ في مَكانِ ${model.name}ِ؟ | Sur quelle image ${character.name} est-il à la même place que ${model.name} ? | Which picture shows ${character.name} in the same place as ${model.name}?`,
        picture: drawScene(model, position),
        answer: createSceneOption(character, position),
        distractors: others.map((other) => createSceneOption(character, other)),
        ...SILENT_PICTURES,
        hint: `أَقولُ أَوَّلًا أَيْنَ يوجَدُ ${model.name}ُ. | Dis d’abord où est ${model.name}. | First say where ${model.name} is.`,
        explanation: `كِلاهُما ${position.words}. | Tous les deux sont ${position.words}. | Both are ${position.words}.`,
      }
    }),
    between: defineForm([4, 5], (random) => {
      const [first, middle, last, extra] = random.sample(CHARACTERS, 4)
      const neighbors = phrase(
        `بَيْنَ ${first.name}ِ وَ${last.name}ِ | entre ${first.name} et ${last.name} | between ${first.name} and ${last.name}`,
      )
      return {
        prompt: `مَنْ يوجَدُ ${neighbors}؟ | Qui est ${neighbors} ? | Who is ${neighbors}?`,
        picture: (random.boolean()
          ? [first, middle, last, extra]
          : [extra, first, middle, last]
        ).map(({ icon }) => icon),
        answer: createCharacterOption(middle),
        distractors: [extra, last].map(createCharacterOption),
        hideOptionText: true,
        hint: 'أَضَعُ إِصْبَعًا عَلى كُلِّ واحِدٍ مِنْهُما، وَأَنْظُرُ إِلى الْوَسَطِ. | Pose un doigt sur chacun des deux, et regarde au milieu. | Put a finger on each of the two, and look in the middle.',
        explanation: `${middle.name}ُ ${neighbors}. | C’est ${middle.name} qui est ${neighbors}. | It is ${middle.name} that is ${neighbors}.`,
      }
    }),
    route: defineForm([5], (random) => {
      const [character, positions] = [random.pick(CHARACTERS), random.sample(POSITIONS, 3)]
      const words = positions.map((position) => position.words)
      const route = phrase(
        `${words.join('، ثُمَّ ')} | ${words.join(', puis ')} | ${words.join(', then ')}`,
      )
      return {
        prompt: `يَلْعَبُ ${character.name}ُ ${route}. أُرَتِّبُ الصُّوَرَ. | Range les images : ${character.name} joue ${route}. | Put the pictures in order: ${character.name} plays ${route}.`,
        sequence: positions.map((position) => createSceneOption(character, position)),
        ...SILENT_PICTURES,
        hint: `في الْبِدايَةِ يَلْعَبُ ${words[0]}. | Au début, il joue ${words[0]}. | At first it plays ${words[0]}.`,
        explanation: `يَلْعَبُ ${route}. | Il joue ${route}. | It plays ${route}.`,
      }
    }),
  },
})
