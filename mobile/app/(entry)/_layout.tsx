export { EntryLayout as default } from '@/features/navigation/EntryLayout'
