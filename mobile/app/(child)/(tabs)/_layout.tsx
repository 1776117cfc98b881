export { ChildTabsLayout as default } from '@/features/navigation/ChildTabsLayout'
