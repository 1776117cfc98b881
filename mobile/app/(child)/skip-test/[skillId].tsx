export { SkipTestScreen as default } from '@/features/lesson/SkipTestScreen'
