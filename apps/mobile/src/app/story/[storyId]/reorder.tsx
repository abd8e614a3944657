export { ReorderPagesScreen as default } from '../../../features/studio/reorder-pages-screen.tsx';
