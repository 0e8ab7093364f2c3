import Constants from 'expo-constants';

/** The optional services that a phone build was given keys for. `app.config.ts` fills it in. */
export interface BuildOptions {
  crashlytics: Record<string, boolean>;
  appleSignIn: boolean;
  googleWebClientId: string | undefined;
  googleIosClientId: string | undefined;
}

export function buildOptions(): Partial<BuildOptions> {
  return Constants.expoConfig?.extra ?? {};
}
