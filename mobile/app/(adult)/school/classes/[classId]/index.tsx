export { ClassScreen as default } from '@/features/school/class/ClassScreen'
