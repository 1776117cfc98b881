export { SchoolDashboardScreen as default } from '@/features/school/dashboard/SchoolDashboardScreen'
