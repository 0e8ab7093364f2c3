/** Every address at Apple and Google that the server calls. No setting changes them. */
export const PROVIDER_ADDRESSES = {
  appleKeys: 'https://appleid.apple.com/auth/keys',
  appleToken: 'https://appleid.apple.com/auth/token',
  appleRevoke: 'https://appleid.apple.com/auth/revoke',
  googleKeys: 'https://www.googleapis.com/oauth2/v3/certs',
};
