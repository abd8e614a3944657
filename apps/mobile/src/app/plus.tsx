export { PaywallScreen as default } from '../features/plus/paywall-screen.tsx';
