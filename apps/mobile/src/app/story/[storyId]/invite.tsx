export { InviteScreen as default } from '../../../features/editions/invite-screen.tsx';
