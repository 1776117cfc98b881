export { SubjectMapScreen as default } from '@/features/subject-map/SubjectMapScreen'
