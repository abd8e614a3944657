export { ImportTextScreen as default } from '../features/import/import-text-screen.tsx';
