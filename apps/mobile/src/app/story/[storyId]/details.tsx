export { StoryDetailsScreen as default } from '../../../features/studio/story-details-screen.tsx';
