export { CopyForReaderScreen as default } from '../../../features/library/copy-for-reader-screen.tsx';
