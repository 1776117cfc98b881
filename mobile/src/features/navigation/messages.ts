import { defineMessages } from '@/i18n/defineMessages'

export const navigationMessages = defineMessages('navigation', {
  home: { ar: 'الرئيسية', fr: 'Accueil', en: 'Home' },
  path: { ar: 'المسار', fr: 'Parcours', en: 'Path' },
  badges: { ar: 'الأوسمة', fr: 'Badges', en: 'Badges' },
  profile: { ar: 'حسابي', fr: 'Profil', en: 'Profile' },
  crashTitle: {
    ar: 'حدث خلل في هذه الصفحة',
    fr: 'Cette page a rencontré un problème',
    en: 'This page ran into a problem',
  },
  crashBody: {
    ar: 'كل ما تم إنجازه محفوظ.',
    fr: 'Tout le travail terminé est enregistré.',
    en: 'All finished work is saved.',
  },
})
