export { StoryHistoryScreen as default } from '../../../features/history/story-history-screen.tsx';
