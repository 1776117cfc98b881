export { UnlockScreen as default } from '@/features/entry/UnlockScreen'
