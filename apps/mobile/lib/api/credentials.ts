import type { Rejection } from '@buddy/core';

interface Credentials {
  token: () => string | null;
  /** The server has refused this token for good. */
  rejected: (token: string, why: Rejection) => void;
}

let credentials: Credentials | undefined;

/** The session store hands itself down, since this floor cannot import it. */
export function provideCredentials(provided: Credentials): void {
  credentials = provided;
}

export function currentToken(): string | null {
  return credentials?.token() ?? null;
}

export function reportRejection(token: string, why: Rejection): void {
  credentials?.rejected(token, why);
}

export function bearer(token: string | null): Record<string, string> {
  return token ? { Authorization: `Bearer ${token}` } : {};
}
