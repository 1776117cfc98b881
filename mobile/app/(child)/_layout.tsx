export { ChildLayout as default } from '@/features/navigation/ChildLayout'
