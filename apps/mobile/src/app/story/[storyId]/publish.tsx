export { PublishScreen as default } from '../../../features/discover/publish-screen.tsx';
