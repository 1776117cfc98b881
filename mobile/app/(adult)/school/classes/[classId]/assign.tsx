export { NewAssignmentScreen as default } from '@/features/school/assignments/NewAssignmentScreen'
