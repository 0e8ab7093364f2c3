export type PushEvent = { kind: 'chat'; conversationId: string } | { kind: 'requests' | 'notices' };

/** How alerts reach the owner. Tab badges do not depend on it. */
export interface PushService {
  /** Resolves to whether alerts are permitted. */
  register(): Promise<boolean>;
  /** Gives back the function that stops listening. */
  onReceive(listener: (event: PushEvent) => void): () => void;
  unregister(): Promise<void>;
}
