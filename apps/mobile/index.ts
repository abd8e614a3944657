import { createNativeServices } from './src/platform/create-native-services.ts';
import { registerApp } from './src/register-app.tsx';

registerApp(createNativeServices());
