export { NarrationScreen as default } from '../../../features/narration/narration-screen.tsx';
