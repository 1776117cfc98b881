export { StudentSettingsScreen as default } from '@/features/school/roster/StudentSettingsScreen'
