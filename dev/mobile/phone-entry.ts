import { createNativeServices } from '@social-story/mobile/platform/create-native-services.ts';
import { registerApp } from '@social-story/mobile/register-app.tsx';
import Constants from 'expo-constants';
import { FakePurchases } from './fake-purchases.ts';
import { getApiUrl } from './get-api-url.ts';

const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri ?? 'localhost'}`);
const services = createNativeServices(getApiUrl(hostname));
registerApp({ ...services, purchases: new FakePurchases(services.clock) });
