export { CoverScreen as default } from '../../../features/cover/cover-screen.tsx';
