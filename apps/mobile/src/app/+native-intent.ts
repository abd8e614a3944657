export { redirectSystemPath } from '../features/import/import-file-route.ts';
