export { FeelingsScreen as default } from '../../features/new-story/feelings-screen.tsx';
