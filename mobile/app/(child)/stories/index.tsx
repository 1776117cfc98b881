export { StoryListScreen as default } from '@/features/stories/StoryListScreen'
