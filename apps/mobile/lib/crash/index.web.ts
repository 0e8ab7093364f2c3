// Crashlytics has no web version.
export function startCrashReports(): void {}
export function reportCrash(_error: unknown): void {}

/** Goes to the first screen, since the one at this address may crash again. */
export async function restartApp(): Promise<void> {
  window.location.assign('/app/');
}
