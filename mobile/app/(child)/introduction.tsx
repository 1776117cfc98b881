export { IntroductionScreen as default } from '@/features/introduction/IntroductionScreen'
