export { ScenePlanScreen as default } from '../../../features/scene-plan/scene-plan-screen.tsx';
