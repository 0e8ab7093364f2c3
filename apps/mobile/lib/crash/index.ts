import type * as Firebase from '@react-native-firebase/crashlytics';
import { reloadAppAsync } from 'expo';
import { Platform } from 'react-native';
import { buildOptions } from '@/lib/build-options';
import { withoutContent } from './without-content';

let record: ((error: Error) => void) | undefined;

/** Development builds report nothing, and keep their error messages. */
export function startCrashReports(): void {
  if (__DEV__ || !buildOptions().crashlytics?.[Platform.OS]) return;
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- only a build with Firebase's file links it
  const { getCrashlytics, recordError } = require('@react-native-firebase/crashlytics') as typeof Firebase;
  const crashlytics = getCrashlytics();
  record = (error) => recordError(crashlytics, error);

  // Crashlytics has just put in a handler of its own, which would send each message as it is.
  const handle = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error: unknown, fatal) => handle(withoutContent(error), fatal));
}

export function reportCrash(error: unknown): void {
  record?.(withoutContent(error));
}

export function restartApp(): Promise<void> {
  return reloadAppAsync('Restarted after a crash');
}
