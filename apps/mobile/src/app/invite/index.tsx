export { JoinScreen as default } from '../../features/editions/join-screen.tsx';
