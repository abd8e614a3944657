export { GenerationReportScreen as default } from '../../../features/discover/generation-report-screen.tsx';
