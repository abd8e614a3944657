export { AddEmailScreen as default } from '../features/account/add-email-screen.tsx';
