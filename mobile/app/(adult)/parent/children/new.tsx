export { AddChildScreen as default } from '@/features/parent/AddChildScreen'
