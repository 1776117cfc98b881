export { SurahListScreen as default } from '@/features/quran/SurahListScreen'
