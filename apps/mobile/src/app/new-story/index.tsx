export { SituationScreen as default } from '../../features/new-story/situation-screen.tsx';
