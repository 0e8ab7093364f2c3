// Checks the phone app as far as is possible without Xcode or the Android SDK. It writes only to a scratch folder.
import assert from 'node:assert/strict';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { NO_KEYS, PLACEHOLDER_KEYS } from './phones/keys';
import { prebuild, type NativeProject } from './phones/native-project';
import { checkAndroidPermissions, checkIosPermissions, IOS_APP } from './phones/permissions';
import { MOBILE, run } from './run';

/** Each of these must be there when the keys are given, and absent when they are not. */
function optionalParts({ read, linked }: NativeProject): Record<string, boolean> {
  const isFirebase = (name: string): boolean => name.startsWith('@react-native-firebase/');
  return {
    'Firebase linked on iOS': linked.ios.some(isFirebase),
    'Firebase linked on Android': linked.android.some(isFirebase),
    'Firebase started on iOS': read(`${IOS_APP}/AppDelegate.swift`).includes('FirebaseApp.configure()'),
    'The Crashlytics Gradle plugin': read('android/app/build.gradle').includes('firebase.crashlytics'),
    'Dynamic frameworks': read('ios/Podfile.properties.json').includes('"dynamic"'),
    'Google through Swift Package Manager': read('ios/Podfile').includes("DependencyManager = 'spm'"),
    'Google’s URL scheme': read(`${IOS_APP}/Info.plist`).includes('com.googleusercontent.apps.1-ios'),
    'The Apple sign-in entitlement': read(`${IOS_APP}/DogWalkingBuddy.entitlements`).includes('applesignin'),
  };
}

const scratch = mkdtempSync(join(tmpdir(), 'buddy-phones-'));
process.on('exit', () => rmSync(scratch, { recursive: true }));

for (const [name, keys] of Object.entries({ no: NO_KEYS, placeholder: PLACEHOLDER_KEYS })) {
  console.log(`Generating the native projects with ${name} keys…`);
  const project = await prebuild(join(scratch, name), keys);
  checkAndroidPermissions(project);
  checkIosPermissions(project);
  for (const [part, present] of Object.entries(optionalParts(project))) {
    assert.equal(present, keys !== NO_KEYS, `${part} is ${present ? 'there' : 'missing'} with ${name} keys`);
  }
}

console.log('Bundling for iOS and Android…');
// Hermes has no bytecode compiler for Linux on Arm.
const bytecode = process.arch === 'arm64' ? '--no-bytecode' : '';
run(`expo export --platform ios --platform android ${bytecode} --output-dir "${join(scratch, 'bundles')}"`, {
  cwd: MOBILE,
  env: { LOG_EVENTS: join(scratch, 'export.log') },
  quiet: true,
});
console.log('The bundles build, and the permissions are as listed.');
