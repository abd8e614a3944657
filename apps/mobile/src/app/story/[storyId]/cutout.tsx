export { CutoutScreen as default } from '../../../features/cutout/cutout-screen.tsx';
