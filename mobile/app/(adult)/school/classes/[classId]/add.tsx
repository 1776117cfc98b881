export { AddStudentsScreen as default } from '@/features/school/roster/AddStudentsScreen'
