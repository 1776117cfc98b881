import type { Badge, BadgeCriteriaType } from '@fanous/domain'

import { splitLanguages } from './text/localize'

/** Names by threshold. Each names an object or a place, so that it suits every child. */
const BADGE_NAMES: Record<BadgeCriteriaType, Record<number, string>> = {
  points: {
    100: 'الشرارة الأولى | Première étincelle | First spark',
    500: 'حفنة نجوم | Poignée d’étoiles | Handful of stars',
    1000: 'كنز السوق | Trésor du souk | Souk treasure',
    2500: 'صندوق الزعفران | Coffre de safran | Saffron chest',
    5000: 'قافلة الذهب | Caravane d’or | Golden caravan',
    10000: 'سماء مرزوكة | Ciel de Merzouga | Merzouga sky',
    25000: 'درب التبانة | Voie lactée | Milky Way',
  },
  streak: {
    3: 'شعلة صغيرة | Petite flamme | Little flame',
    7: 'أسبوع من نور | Semaine de lumière | Week of light',
    14: 'نار المخيم | Feu du bivouac | Campfire',
    30: 'البدر | Pleine lune | Full moon',
    60: 'منارة سبارطيل | Phare du cap Spartel | Cape Spartel lighthouse',
    100: 'شمس الصحراء | Soleil du désert | Desert sun',
  },
  mastered_skills: {
    1: 'الفانوس الأول | Première lanterne | First lantern',
    3: 'الزقاق المضيء | Ruelle éclairée | Bright alley',
    5: 'أنوار الرياض | Lumières du riad | Riad lights',
    10: 'ساحة الأنوار | Place en fête | Festival square',
    25: 'المدينة المتلألئة | Médina illuminée | Glowing medina',
    50: 'قمة توبقال | Sommet du Toubkal | Toubkal summit',
    100: 'المغرب المضيء | Maroc de lumière | Morocco alight',
  },
  stories_read: {
    1: 'كان يا ما كان | Il était une fois | Once upon a time',
    3: 'ريشة بلارج | Plume de Bellarj | Bellarj’s feather',
    5: 'حقيبة الحكايات | Sacoche à histoires | Story satchel',
    8: 'حلقة الحكايات | Cercle des contes | Story circle',
    10: 'البساط الطائر | Tapis volant | Flying carpet',
    12: 'خزانة القرويين | Bibliothèque de Fès | Library of Fez',
  },
}

export const BADGES: Badge[] = Object.entries(BADGE_NAMES).flatMap(([type, namesByThreshold]) =>
  Object.entries(namesByThreshold).map(([threshold, names]) => ({
    id: `${type}_${threshold}`,
    key: `${type}_${threshold}`,
    names: splitLanguages(names),
    criteria: { type: type as BadgeCriteriaType, threshold: Number(threshold) },
  })),
)
