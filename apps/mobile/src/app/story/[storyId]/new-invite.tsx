export { NewInviteScreen as default } from '../../../features/editions/new-invite-screen.tsx';
