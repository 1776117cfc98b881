export { ChildSettingsScreen as default } from '@/features/parent/ChildSettingsScreen'
