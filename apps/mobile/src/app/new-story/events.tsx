export { EventsScreen as default } from '../../features/new-story/events-screen.tsx';
