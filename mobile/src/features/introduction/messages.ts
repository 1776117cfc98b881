import { defineMessages } from '@/i18n/defineMessages'

export const introductionMessages = defineMessages('introduction', {
  skip: { ar: 'تخطّي', fr: 'Passer', en: 'Skip' },
  next: { ar: 'التالي', fr: 'Suivant', en: 'Next' },
  begin: { ar: 'هيا بنا!', fr: 'En route !', en: 'Let’s go!' },
  openingTitle: { ar: 'ليلة الريح', fr: 'La nuit du grand vent', en: 'The night of the wind' },
  opening: {
    ar: 'ذات ليلة، أطفأت ريح قوية كل فوانيس المغرب. فانطلق أربعة أصدقاء ليضيئوها من جديد.',
    fr: 'Une nuit, le vent a éteint toutes les lanternes du Maroc. Quatre amis sont partis les rallumer.',
    en: 'One night, the wind blew out every lantern in Morocco. Four friends set off to light them again.',
  },
  nour: {
    ar: 'أنا نور، فنك الصحراء. بأذنيّ الكبيرتين أسمع كل الكلمات، بالعربية والفرنسية والإنجليزية!',
    fr: 'Moi, c’est Nour, le fennec. Mes grandes oreilles attrapent tous les mots, en arabe, en français et en anglais !',
    en: 'I’m Nour the fennec. My big ears catch every word, in Arabic, French and English!',
  },
  atlas: {
    ar: 'أنا أطلس، شبل الجبال. أحب الأعداد والتجارب، وكل خطأ عندي دليل يقرّبنا من الحل!',
    fr: 'Je suis Atlas, le lionceau. J’adore les nombres et les expériences. Pour moi, une erreur est un indice !',
    en: 'I’m Atlas the lion cub. I love numbers and experiments. To me, a mistake is a clue!',
  },
  bellarj: {
    ar: 'أنا بلارج، اللقلق الرحّالة. طرت فوق كل المدن، وحقيبتي مليئة بالحكايات!',
    fr: 'Bellarj, la cigogne, pour te servir ! J’ai survolé toutes les villes, et ma sacoche déborde d’histoires.',
    en: 'Bellarj the stork, at your service! I’ve flown over every town, and my satchel is full of stories.',
  },
  zahra: {
    ar: 'وأنا زهرة السلحفاة. إذا صعب سؤال، نتنفس بهدوء وننظر إليه معًا.',
    fr: 'Et moi, Zahra, la tortue. Quand c’est difficile, on respire et on regarde ensemble.',
    en: 'And I’m Zahra the tortoise. When things get hard, we breathe and look together.',
  },
  closingTitle: { ar: 'كل درس يضيء فانوسًا', fr: 'À toi de les rallumer', en: 'Now it’s your turn' },
  closing: {
    ar: 'كل مهارة فانوس. كلما تدرّبنا زاد ضوؤه، وانفتح الطريق إلى الفانوس التالي.',
    fr: 'Chaque compétence est une lanterne. Plus tu t’entraînes, plus elle brille et ouvre le chemin vers la suivante.',
    en: 'Each skill is a lantern. The more you practise, the brighter it shines and opens the way to the next.',
  },
})
