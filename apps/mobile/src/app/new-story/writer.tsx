export { WriterScreen as default } from '../../features/new-story/writer-screen.tsx';
