import { createAppConfig } from '@social-story/mobile/app.config.ts';
import type { ExpoConfig } from 'expo/config';

// Its own application id, so that installing it never replaces the store's app and the stories in that.
const config: ExpoConfig = {
  ...createAppConfig('../../apps/mobile', 'com.socialstorycreator.dev'),
  name: 'Social Story Dev',
  platforms: ['ios', 'android', 'web'],
  web: { name: 'Social Story Creator', output: 'single', favicon: '../../apps/mobile/assets/icon.png' },
};

export default config;
