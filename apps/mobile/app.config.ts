import type { ExpoConfig } from 'expo/config';
import { version } from '../../package.json';

const APP_ID = process.env.APP_ID ?? 'org.dogwalkingbuddy.app';
const BRAND_BLUE = '#0066d6';

const config: ExpoConfig = {
  name: 'Dog Walking Buddy',
  slug: 'dog-walking-buddy',
  scheme: 'dogwalkingbuddy',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: { ja: './assets/permissions.ja.json' },
  ios: { bundleIdentifier: APP_ID, config: { usesNonExemptEncryption: false } },
  android: {
    package: APP_ID,
    // A backup would copy the token and cached chats to the cloud.
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: BRAND_BLUE },
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  experiments: { reactCompiler: true, baseUrl: '/app' },
  plugins: [
    'expo-font',
    'expo-image',
    '@rnmapbox/maps',
    '@react-native-community/datetimepicker',
    ['expo-localization', { supportedLocales: ['en', 'ja'] }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 120,
        backgroundColor: '#f2f2f7',
        dark: { backgroundColor: '#000000' },
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Your location is read once and rounded to a 200 m square, to find dogs nearby. Nobody sees it.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: 'Choose photos of your dog or of a vaccination proof.',
        cameraPermission: 'Take a photo of your dog or of a vaccination proof.',
        microphonePermission: false,
      },
    ],
  ],
};

export default config;
