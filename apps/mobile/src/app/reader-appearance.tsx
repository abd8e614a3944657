export { ReaderAppearanceScreen as default } from '../features/reader/reader-appearance-screen.tsx';
