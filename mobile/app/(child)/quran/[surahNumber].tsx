export { SurahScreen as default } from '@/features/quran/SurahScreen'
