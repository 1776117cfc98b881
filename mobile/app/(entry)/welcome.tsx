export { WelcomeScreen as default } from '@/features/entry/WelcomeScreen'
