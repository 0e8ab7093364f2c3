import type { OauthSignIn } from '@buddy/core';

export interface IdentitySource {
  /** Whether this build has the provider's keys for this kind of phone. */
  isBuiltIn(): boolean;
  /** Opens the provider's own sheet. Null means that the owner closed it. */
  ask(): Promise<Pick<OauthSignIn, 'idToken' | 'nonce' | 'authorizationCode'> | null>;
}
