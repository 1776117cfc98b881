export { CodeEntryScreen as default } from '@/features/entry/CodeEntryScreen'
