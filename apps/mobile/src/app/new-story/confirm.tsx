export { ConfirmationScreen as default } from '../../features/new-story/confirmation-screen.tsx';
