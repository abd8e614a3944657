import { createRunOncePlugin } from 'expo/config-plugins';

/**
 * Prebuild applies expo-dev-client's plugin to every project that can resolve the package, and npm hoists it from
 * dev/mobile. Recording that plugin as already run keeps its URL scheme and local-network permission out of this app.
 */
export default createRunOncePlugin((config) => config, 'expo-dev-client');
