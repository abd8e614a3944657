export { OwnTemplatesScreen as default } from '../features/discover/own-templates-screen.tsx';
