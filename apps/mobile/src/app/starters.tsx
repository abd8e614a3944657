export { StartersScreen as default } from '../features/discover/starters-screen.tsx';
