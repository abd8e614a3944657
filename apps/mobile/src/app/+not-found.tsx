export { StoryNotFound as default } from '../components/story-not-found.tsx';
