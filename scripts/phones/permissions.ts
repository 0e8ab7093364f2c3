import assert from 'node:assert/strict';
import type { NativeProject } from './native-project';

export const IOS_APP = 'ios/DogWalkingBuddy';

// Exact lists, so that whatever a new library asks for fails the check until someone has looked at it.
const ANDROID_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'ACCESS_NETWORK_STATE',
  'ACCESS_WIFI_STATE',
  'CAMERA',
  'INTERNET',
  'READ_EXTERNAL_STORAGE',
  'VIBRATE',
  'WRITE_EXTERNAL_STORAGE',
].map((name) => `android.permission.${name}`);

const IOS_PROMPTS = [
  'NSCameraUsageDescription',
  'NSLocalNetworkUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

// Libraries that Gradle downloads have manifests too, which cannot be read here. So these are struck out.
const ANDROID_STRUCK_OUT = [
  'android.permission.ACCESS_BACKGROUND_LOCATION',
  'android.permission.ACTIVITY_RECOGNITION',
  'android.permission.RECORD_AUDIO',
  'com.google.android.gms.permission.AD_ID',
];

export function checkAndroidPermissions({ appManifest, libraryManifests }: NativeProject): void {
  const entries = [appManifest, ...libraryManifests]
    .flatMap((manifest) => [
      ...(manifest['uses-permission'] ?? []),
      ...(manifest['uses-permission-sdk-23'] ?? []),
    ])
    .map(({ $ }) => $);
  const struckOut = (appManifest['uses-permission'] ?? [])
    .filter(({ $ }) => $['tools:node'] === 'remove')
    .map(({ $ }) => $['android:name']);
  const merged = new Set(
    entries.map((entry) => entry['android:name']).filter((name) => !struckOut.includes(name)),
  );

  assert.deepEqual([...merged].sort(), ANDROID_PERMISSIONS);
  for (const name of ANDROID_STRUCK_OUT) assert(struckOut.includes(name), `${name} must be blocked`);
  assert.equal(appManifest.application?.[0]?.$['android:allowBackup'], 'false', 'Android backup must be off');
}

export function checkIosPermissions({ read }: NativeProject): void {
  const info = read(`${IOS_APP}/Info.plist`);
  assert.deepEqual(info.match(/NS\w+UsageDescription/g)?.sort(), IOS_PROMPTS);
  assert(!info.includes('UIBackgroundModes'), 'Nothing may run in the background');
}
