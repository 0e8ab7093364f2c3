import {
  createCipheriv,
  createDecipheriv,
  createHmac,
  randomBytes,
  subtle,
  type webcrypto,
} from 'node:crypto';

const CIPHER = 'aes-256-gcm';
const NONCE_BYTES = 12;
const TAG_BYTES = 16;

export interface Keys {
  /** Signs and checks tokens. */
  token: webcrypto.CryptoKey;
  /** A keyed hash, for looking something up without storing it. */
  digest(purpose: string, text: string): string;
  /** Encrypts text so that only `unseal` with the same scope reads it. */
  seal(scope: string, text: string): string;
  unseal(scope: string, sealed: string): string | null;
}

/** Derives one key for each use from the server's stored secret. */
export async function deriveKeys(secret: string): Promise<Keys> {
  const derive = (use: string): Buffer => createHmac('sha256', secret).update(use).digest();
  const digestKey = derive('digest');
  const sealKey = derive('seal');

  return {
    token: await subtle.importKey('raw', derive('token'), { name: 'HMAC', hash: 'SHA-256' }, false, [
      'sign',
      'verify',
    ]),
    digest: (purpose, text) =>
      createHmac('sha256', digestKey).update(`${purpose}\n${text}`).digest('base64url'),
    seal(scope, text) {
      const nonce = randomBytes(NONCE_BYTES);
      const cipher = createCipheriv(CIPHER, sealKey, nonce).setAAD(Buffer.from(scope));
      return Buffer.concat([nonce, cipher.update(text), cipher.final(), cipher.getAuthTag()]).toString(
        'base64url',
      );
    },
    unseal(scope, sealed) {
      const bytes = Buffer.from(sealed, 'base64url');
      try {
        const decipher = createDecipheriv(CIPHER, sealKey, bytes.subarray(0, NONCE_BYTES), {
          authTagLength: TAG_BYTES,
        });
        decipher.setAAD(Buffer.from(scope)).setAuthTag(bytes.subarray(-TAG_BYTES));
        return Buffer.concat([
          decipher.update(bytes.subarray(NONCE_BYTES, -TAG_BYTES)),
          decipher.final(),
        ]).toString();
      } catch {
        return null;
      }
    },
  };
}
