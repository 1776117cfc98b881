export { ClassSettingsScreen as default } from '@/features/school/class/ClassSettingsScreen'
