export { CalmScreen as default } from '@/features/calm/CalmScreen'
