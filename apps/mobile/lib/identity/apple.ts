import { AppleAuthenticationScope, signInAsync } from 'expo-apple-authentication';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';
import { buildOptions } from '@/lib/build-options';
import type { IdentitySource } from './source';

export const apple: IdentitySource = {
  isBuiltIn: () => Platform.OS === 'ios' && buildOptions().appleSignIn === true,

  async ask() {
    const nonce = randomUUID();
    const credential = await signInAsync({
      requestedScopes: [AppleAuthenticationScope.EMAIL],
      nonce: await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonce),
    }).catch((error: { code?: string }) =>
      error.code === 'ERR_REQUEST_CANCELED' ? null : Promise.reject(error),
    );
    if (!credential?.identityToken) return null;
    return {
      idToken: credential.identityToken,
      nonce,
      authorizationCode: credential.authorizationCode ?? undefined,
    };
  },
};
