export { CodeSheetScreen as default } from '@/features/school/codes/CodeSheetScreen'
