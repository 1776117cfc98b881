export { AdultLayout as default } from '@/features/navigation/AdultLayout'
