import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'com.socialstorycreator.app';
const ACCENT_COLOR = '#1D6560';

const PERMISSION_TEXTS = {
  camera: 'The camera lets you take photos of familiar people and places for a story.',
  photos: 'You can add your own photos to a story. The app sees only the ones you choose.',
  microphone: 'The microphone lets you record a story in your own voice.',
  faceId: 'Face ID confirms that it is you when you sign in or leave a locked story.',
};

/** The template or a library declares these, or might; the app uses system pickers and needs none of them. */
const BLOCKED_ANDROID_PERMISSIONS = [
  'READ_EXTERNAL_STORAGE',
  'READ_MEDIA_AUDIO',
  'READ_MEDIA_IMAGES',
  'READ_MEDIA_VIDEO',
  'SYSTEM_ALERT_WINDOW',
  'WRITE_EXTERNAL_STORAGE',
];

function listPlugins(appDirectory: string): NonNullable<ExpoConfig['plugins']> {
  return [
    'expo-router',
    'expo-iap',
    // Below Android 10 the camera would need WRITE_EXTERNAL_STORAGE.
    ['expo-build-properties', { android: { minSdkVersion: 29 } }],
    // The interface is English. Right-to-left story text sets its own direction.
    ['expo-localization', { supportsRTL: false }],
    [
      'expo-splash-screen',
      {
        image: `${appDirectory}/assets/splash-light.png`,
        imageWidth: 200,
        backgroundColor: '#FAF6EF',
        dark: { image: `${appDirectory}/assets/splash-dark.png`, backgroundColor: '#171C1C' },
      },
    ],
    ['expo-image-picker', { cameraPermission: PERMISSION_TEXTS.camera, photosPermission: PERMISSION_TEXTS.photos }],
    ['expo-audio', { microphonePermission: PERMISSION_TEXTS.microphone, enableBackgroundPlayback: false }],
    [
      '@siteed/audio-studio',
      {
        enableBackgroundAudio: false,
        enableDeviceDetection: false,
        enableNotifications: false,
        enablePhoneStateHandling: false,
        iosConfig: { microphoneUsageDescription: PERMISSION_TEXTS.microphone },
      },
    ],
    [
      'expo-notifications',
      { icon: `${appDirectory}/assets/notification-icon.png`, color: ACCENT_COLOR, enableRemoteNotifications: false },
    ],
    ['expo-local-authentication', { faceIDPermission: PERMISSION_TEXTS.faceId }],
    ['expo-secure-store', { configureAndroidBackup: false }],
    `${appDirectory}/plugins/with-android-backup-rules.ts`,
    [`${appDirectory}/plugins/with-async-storage-limit.ts`, { megabytes: 512 }],
  ];
}

/** `appDirectory` is the path of this file's directory, relative to the Expo project that uses the config. */
export function createAppConfig(appDirectory: string, applicationId: string = APPLICATION_ID): ExpoConfig {
  return {
    name: 'Social Story Creator',
    slug: 'social-story-creator',
    version: '1.0.0',
    scheme: 'socialstory',
    platforms: ['ios', 'android'],
    orientation: 'default',
    primaryColor: ACCENT_COLOR,
    icon: `${appDirectory}/assets/icon.png`,
    ios: {
      bundleIdentifier: applicationId,
      buildNumber: '1',
      supportsTablet: true,
      // Android follows the system's light or dark setting by default.
      userInterfaceStyle: 'automatic',
      config: { usesNonExemptEncryption: false },
      infoPlist: {
        // Without this, a device backup holds the media but not the stories.
        RCTAsyncStorageExcludeFromBackup: false,
        // "Open with" hands the app a copy of the file.
        LSSupportsOpeningDocumentsInPlace: false,
        CFBundleDocumentTypes: [
          {
            CFBundleTypeName: 'Story file',
            CFBundleTypeRole: 'Viewer',
            LSHandlerRank: 'Alternate',
            LSItemContentTypes: ['public.zip-archive'],
          },
        ],
      },
    },
    android: {
      package: applicationId,
      versionCode: 1,
      adaptiveIcon: {
        foregroundImage: `${appDirectory}/assets/adaptive-icon.png`,
        monochromeImage: `${appDirectory}/assets/monochrome-icon.png`,
        backgroundColor: ACCENT_COLOR,
      },
      blockedPermissions: BLOCKED_ANDROID_PERMISSIONS.map((name) => `android.permission.${name}`),
      intentFilters: [
        {
          action: 'VIEW',
          category: ['DEFAULT'],
          data: [
            { scheme: 'content', mimeType: 'application/zip' },
            { scheme: 'content', mimeType: 'application/x-zip-compressed' },
          ],
        },
      ],
    },
    plugins: listPlugins(appDirectory),
  };
}

export default { ...createAppConfig('.'), plugins: [...listPlugins('.'), './plugins/without-dev-client.ts'] };
