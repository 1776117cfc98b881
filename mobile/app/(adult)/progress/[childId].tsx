export { ChildProgressScreen as default } from '@/features/child-progress/ChildProgressScreen'
