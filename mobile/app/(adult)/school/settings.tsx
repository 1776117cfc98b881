export { SchoolSettingsScreen as default } from '@/features/school/dashboard/SchoolSettingsScreen'
