import type { ExpoConfig } from 'expo/config';
import packageJson from './package.json';

/** Only a development build may use the network, which it needs to reach Metro. */
const isDevelopment = process.env.APP_VARIANT === 'development';

const APPLICATION_ID = `app.palettemixing${isDevelopment ? '.development' : ''}`;
const NETWORK_PERMISSIONS = ['INTERNET', 'ACCESS_NETWORK_STATE', 'CHANGE_WIFI_MULTICAST_STATE'];
/** Expo's template, its libraries or their dependencies declare these; the app uses none. */
const UNUSED_PERMISSIONS = [
  'ACCESS_MEDIA_LOCATION',
  'ACCESS_WIFI_STATE',
  'CAMERA',
  'READ_MEDIA_AUDIO',
  'READ_MEDIA_IMAGES',
  'READ_MEDIA_VIDEO',
  'READ_MEDIA_VISUAL_USER_SELECTED',
  'RECORD_AUDIO',
  'SYSTEM_ALERT_WINDOW',
  'WAKE_LOCK',
];

const config: ExpoConfig = {
  name: isDevelopment ? 'Palette Mixing Dev' : 'Palette Mixing',
  slug: 'watercolour-palette-mixing',
  scheme: 'palettemixing',
  version: packageJson.version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icons/icon.png',
  updates: { enabled: false },
  experiments: { reactCompiler: true },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
      // The reasons that React Native and the Expo modules give in their own manifests.
      NSPrivacyAccessedAPITypes: Object.entries({
        FileTimestamp: ['C617.1', '0A2A.1', '3B52.1'],
        DiskSpace: ['E174.1', '85F4.1'],
        SystemBootTime: ['35F9.1'],
        UserDefaults: ['CA92.1'],
      }).map(([category, reasons]) => ({
        NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
        NSPrivacyAccessedAPITypeReasons: reasons,
      })),
    },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/icons/adaptive-foreground.png',
      monochromeImage: './assets/icons/adaptive-monochrome.png',
      backgroundColor: '#F8F6F0',
    },
    blockedPermissions: [...UNUSED_PERMISSIONS, ...(isDevelopment ? [] : NETWORK_PERMISSIONS)].map(
      (name) => `android.permission.${name}`,
    ),
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    ['expo-dev-client', { addGeneratedScheme: isDevelopment }],
    [
      'expo-image-picker',
      {
        photosPermission:
          'Choose a photo to pick colours from and find mixes for them. It stays on this phone.',
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/icons/splash.png',
        imageWidth: 200,
        backgroundColor: '#EFECE5',
        dark: { backgroundColor: '#1B1A17' },
      },
    ],
    './plugins/with-icloud-backup-exclusion',
  ],
};

export default config;
