export { QuranLayout as default } from '@/features/quran/QuranLayout'
