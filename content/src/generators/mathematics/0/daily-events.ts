import { defineForm, defineSkill, phrase, type Random } from '../../../generation'

interface Routine {
  /** Opens the prompt. */
  title: string
  steps: { picture: string; text: string }[]
}

function defineRoutine(title: string, steps: Record<string, string>): Routine {
  return {
    title: phrase(title),
    steps: Object.entries(steps).map(([picture, text]) => ({ picture, text: phrase(text) })),
  }
}

const ROUTINES = [
  defineRoutine('هذا يَوْمي. | Voici ma journée. | This is my day.', {
    'alarm-clock': 'أَسْتَيْقِظُ | je me réveille | I wake up',
    school: 'أَذْهَبُ إِلى الْمَدْرَسَةِ | je vais à l’école | I go to school',
    'steaming-bowl': 'أَتَعَشّى | je dîne | I have dinner',
    'person-in-bed': 'أَنامُ | je me couche | I go to bed',
  }),
  defineRoutine(
    'هذِهِ السَّماءُ مِنَ الصَّباحِ إِلى اللَّيْلِ. | Voici le ciel, du matin à la nuit. | This is the sky from morning to night.',
    {
      sunrise: 'تُشْرِقُ الشَّمْسُ | le soleil se lève | the sun rises',
      sun: 'الشَّمْسُ عالِيَةٌ | le soleil est tout en haut | the sun is high up',
      sunset: 'تَغْرُبُ الشَّمْسُ | le soleil se couche | the sun sets',
      'night-with-stars': 'تَلْمَعُ النُّجومُ | les étoiles brillent | the stars shine',
    },
  ),
  defineRoutine('أَسْتَعِدُّ لِلْخُروجِ. | Je me prépare pour sortir. | I get ready to go out.', {
    bed: 'أَقومُ مِنَ السَّريرِ | je sors du lit | I get out of bed',
    socks: 'أَلْبَسُ الْجَوارِبَ | je mets mes chaussettes | I put on my socks',
    'running-shoe': 'أَلْبَسُ الْحِذاءَ | je mets mes chaussures | I put on my shoes',
    'person-walking': 'أَمْشي في الشّارِعِ | je marche dans la rue | I walk down the street',
  }),
  defineRoutine('نُحَضِّرُ الْغَداءَ. | On prépare le repas. | We make lunch.', {
    'shopping-cart': 'نَشْتَري الْخُضَرَ | on achète les légumes | we buy the vegetables',
    'kitchen-knife': 'نُقَطِّعُ الْخُضَرَ | on coupe les légumes | we cut the vegetables',
    'pot-of-food': 'نَطْبُخُ | on fait cuire les légumes | we cook the vegetables',
    'fork-and-knife-with-plate': 'نَأْكُلُ | on mange | we eat',
  }),
  defineRoutine('أَرْسُمُ لَوْحَةً. | Je fais un tableau. | I make a painting.', {
    'page-facing-up': 'آخُذُ وَرَقَةً | je prends une feuille | I take some paper',
    pencil: 'أَرْسُمُ | je dessine | I draw',
    'artist-palette': 'أُلَوِّنُ رَسْمي | je peins mon dessin | I paint my drawing',
    'framed-picture': 'أُعَلِّقُ اللَّوْحَةَ | j’accroche le tableau | I hang up the painting',
  }),
  defineRoutine('نَذْهَبُ إِلى الْبَحْرِ. | On va à la mer. | We go to the seaside.', {
    luggage: 'نُحَضِّرُ الْحَقيبَةَ | on fait la valise | we pack the suitcase',
    bus: 'نَرْكَبُ الْحافِلَةَ | on prend le car | we take the coach',
    'beach-with-umbrella': 'نَصِلُ إِلى الشّاطِئِ | on arrive à la plage | we reach the beach',
    'person-swimming': 'نَسْبَحُ | on nage | we swim',
  }),
]

function describeSteps(steps: Routine['steps']): string {
  const texts = steps.map(({ text }) => text)
  return `أَوَّلًا ${texts.join('، ثُمَّ ')}. | D’abord ${texts.join(', puis ')}. | First ${texts.join(', then ')}.`
}

function drawSteps(random: Random, length: number): Routine {
  const { title, steps } = random.pick(ROUTINES)
  const skippedIndex = length < steps.length ? random.integer(0, steps.length - 1) : -1
  return { title, steps: steps.filter((_, index) => index !== skippedIndex) }
}

export default defineSkill({
  order: 8,
  title: 'قَبْلَ وَبَعْدَ | Avant et après | Before and after',
  explanation:
    'تَحْدُثُ الْأَشْياءُ بِتَرْتيبٍ: أَوَّلًا، ثُمَّ، وَأَخيرًا. أَحْكي ما يَحْدُثُ لِأَجِدَ التَّرْتيبَ. | Les choses arrivent dans un ordre : d’abord, ensuite, enfin. Raconte ce qui se passe pour trouver cet ordre. | Things happen in order: first, next, last. Tell the story to find the order.',
  example:
    'أَوَّلًا أَسْتَيْقِظُ، ثُمَّ أَذْهَبُ إِلى الْمَدْرَسَةِ، وَأَخيرًا أَنامُ. | D’abord je me réveille, ensuite je vais à l’école, enfin je me couche. | First I wake up, next I go to school, and last I go to bed.',
  picture: { type: 'flow', steps: ['alarm-clock', 'school', 'person-in-bed'] },
  forms: {
    end: defineForm([1, 2], (random, difficulty) => {
      const { title, steps } = drawSteps(random, 3)
      const [answer, ...distractors] = difficulty === 1 ? steps : steps.toReversed()
      const end = phrase(
        difficulty === 1 ? 'أَوَّلًا | en premier | first' : 'أَخيرًا | en dernier | last',
      )
      return {
        prompt: `${title} ماذا يَحْدُثُ *${end}*؟ | ${title} Que se passe-t-il *${end}* ? | ${title} What happens *${end}*?`,
        answer,
        distractors,
        hideOptionText: true,
        hint:
          difficulty === 1
            ? `ماذا يَحْدُثُ قَبْلَ هذا: ${steps[1]?.text}؟ | Que se passe-t-il avant ceci : ${steps[1]?.text} ? | What happens before this: ${steps[1]?.text}?`
            : `ماذا يَحْدُثُ بَعْدَ هذا: ${steps[1]?.text}؟ | Que se passe-t-il après ceci : ${steps[1]?.text} ? | What happens after this: ${steps[1]?.text}?`,
        explanation: describeSteps(steps),
      }
    }),
    neighbor: defineForm([3, 4, 5], (random, difficulty) => {
      const [{ title, steps }, index, isAfter] = [
        drawSteps(random, 4),
        random.integer(1, 2),
        difficulty === 3,
      ]
      const [current, answer] = [steps[index], steps[index + (isAfter ? 1 : -1)]]
      const side = phrase(isAfter ? 'بَعْدَ | après | after' : 'قَبْلَ | avant | before')
      return (
        current && {
          prompt: `${title} هُنا ${current.text}. ماذا يَحْدُثُ مُباشَرَةً *${side}* ذلِكَ؟ | ${title} Ici, ${current.text}. Que se passe-t-il juste *${side}* ? | ${title} Here, ${current.text}. What happens just *${side}* that?`,
          picture: current.picture,
          answer,
          distractors: steps.filter((step) => step !== current && step !== answer),
          hideOptionText: true,
          hint: 'أَحْكي الْقِصَّةَ كُلَّها مِنَ الْبِدايَةِ. | Raconte toute l’histoire depuis le début. | Tell the whole story from the start.',
          explanation: describeSteps(steps),
          explanationPicture: { type: 'flow', steps: steps.map(({ picture }) => picture) },
        }
      )
    }),
    order: defineForm([4, 5], (random, difficulty) => {
      const { title, steps } = drawSteps(random, difficulty === 4 ? 3 : random.integer(3, 4))
      return {
        prompt: `${title} أُرَتِّبُ الصُّوَرَ. | ${title} Range les images dans l’ordre. | ${title} Put the pictures in order.`,
        sequence: steps,
        hideOptionText: true,
        hint: `في الْبِدايَةِ ${steps[0]?.text}. | Au début, ${steps[0]?.text}. | At the start, ${steps[0]?.text}.`,
        explanation: describeSteps(steps),
      }
    }),
  },
})
