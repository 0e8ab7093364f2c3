import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { Platform } from 'react-native';
import { buildOptions } from '@/lib/build-options';
import type { IdentitySource } from './source';

export const google: IdentitySource = {
  isBuiltIn() {
    const { googleIosClientId, googleWebClientId } = buildOptions();
    return Boolean(Platform.OS === 'ios' ? googleIosClientId : googleWebClientId);
  },

  async ask() {
    const { googleIosClientId, googleWebClientId } = buildOptions();
    GoogleSignin.configure({ iosClientId: googleIosClientId, webClientId: googleWebClientId });
    await GoogleSignin.hasPlayServices({ showPlayServicesUpdateDialog: true });
    const { data } = await GoogleSignin.signIn();
    if (!data) return null;
    // Left signed in, Android would skip the choice of account next time.
    await GoogleSignin.signOut();
    if (!data.idToken) throw new Error('Google gave no ID token');
    return { idToken: data.idToken };
  },
};
