import type { ExpoConfig } from 'expo/config';
import { version } from '../../package.json';
import type { BuildOptions } from './lib/build-options';
import { firebaseFiles } from './native/firebase-files';

type Plugins = NonNullable<ExpoConfig['plugins']>;

const BRAND_BLUE = '#0066d6';
const GOOGLE_CLIENT_ID = /^[\w-]+\.apps\.googleusercontent\.com$/;
const GOOGLE_PLUGIN = '@react-native-google-signin/google-signin';

/** A mistake stops the build here, rather than the app on a phone. Blank counts as unset. */
function setting(name: string, shape: RegExp, example: string): string | undefined {
  // eslint-disable-next-line expo/no-dynamic-env-var -- this file runs in Node.js and is never bundled
  const value = process.env[name];
  if (value && !shape.test(value)) throw new Error(`${name} must look like ${example}, but is "${value}".`);
  return value || undefined;
}

// The app reads this one itself, in lib/api/server-url.ts.
setting('EXPO_PUBLIC_SERVER_URL', /^https?:\/\/[^\s/]+\/?$/, 'https://walks.example.com');
const appId =
  setting('APP_ID', /^[a-z][a-z\d]*(\.[a-z][a-z\d]*)+$/i, 'com.example.walks') ?? 'org.dogwalkingbuddy.app';

const options: BuildOptions = {
  crashlytics: { ios: Boolean(firebaseFiles.ios), android: Boolean(firebaseFiles.android) },
  appleSignIn: setting('APPLE_SIGN_IN', /^(true|false)$/, 'true or false') === 'true',
  googleWebClientId: setting('GOOGLE_WEB_CLIENT_ID', GOOGLE_CLIENT_ID, '123-abc.apps.googleusercontent.com'),
  googleIosClientId: setting('GOOGLE_IOS_CLIENT_ID', GOOGLE_CLIENT_ID, '123-abc.apps.googleusercontent.com'),
};

function firebasePlugins(): Plugins {
  const plugins: Plugins = [];
  if (firebaseFiles.ios || firebaseFiles.android) {
    plugins.push('@react-native-firebase/app', '@react-native-firebase/crashlytics');
  }
  if (firebaseFiles.ios) plugins.push(['expo-build-properties', { ios: { useFrameworks: 'dynamic' } }]);
  return plugins;
}

function googlePlugins(): Plugins {
  const iosUrlScheme = options.googleIosClientId?.split('.').reverse().join('.');
  const given = {
    ...(iosUrlScheme && { iosUrlScheme }),
    // Firebase comes through Swift Package Manager. From CocoaPods, Google's shared libraries would link twice.
    ...(firebaseFiles.ios && { iosDependencyManager: 'spm' }),
  };
  return Object.keys(given).length > 0 ? [[GOOGLE_PLUGIN, given]] : [];
}

const config: ExpoConfig = {
  name: 'Dog Walking Buddy',
  slug: 'dog-walking-buddy',
  scheme: 'dogwalkingbuddy',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: { ja: './assets/permissions.ja.json' },
  ios: {
    bundleIdentifier: appId,
    googleServicesFile: firebaseFiles.ios,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: appId,
    googleServicesFile: firebaseFiles.android,
    // A backup would copy the token and cached chats to the cloud.
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: BRAND_BLUE },
    // No library may bring these in.
    blockedPermissions: [
      'android.permission.ACCESS_BACKGROUND_LOCATION',
      'android.permission.ACTIVITY_RECOGNITION',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'com.google.android.gms.permission.AD_ID',
    ],
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  experiments: { reactCompiler: true, baseUrl: '/app' },
  extra: options,
  plugins: [
    ...firebasePlugins(),
    ...googlePlugins(),
    options.appleSignIn ? 'expo-apple-authentication' : './native/without-apple-sign-in',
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
