export { ColoringListScreen as default } from '@/features/coloring/ColoringListScreen'
