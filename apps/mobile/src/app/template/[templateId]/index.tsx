export { TemplateScreen as default } from '../../../features/discover/template-screen.tsx';
