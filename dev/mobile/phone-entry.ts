import { createNativeServices } from '@social-story/mobile/platform/create-native-services.ts';
import { registerApp } from '@social-story/mobile/register-app.tsx';
import Constants from 'expo-constants';
import { getApiUrl } from './get-api-url.ts';

const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri ?? 'localhost'}`);
registerApp(createNativeServices(getApiUrl(hostname)));
