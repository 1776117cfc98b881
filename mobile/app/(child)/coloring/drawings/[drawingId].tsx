export { DrawingScreen as default } from '@/features/coloring/DrawingScreen'
