export { BlockedAuthorsScreen as default } from '../features/discover/blocked-authors-screen.tsx';
