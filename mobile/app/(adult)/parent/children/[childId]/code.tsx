export { ChildCodeScreen as default } from '@/features/parent/ChildCodeScreen'
