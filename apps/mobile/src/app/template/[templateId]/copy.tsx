export { CopyTemplateScreen as default } from '../../../features/discover/copy-template-screen.tsx';
