export { AboutScreen as default } from '@/features/legal/AboutScreen'
