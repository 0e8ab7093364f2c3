import type { PushEvent, PushService } from './push-service';

interface LocalPush extends PushService {
  /** Delivers an event as a vendor would: only while registered. */
  emit(event: PushEvent): void;
}

const listeners = new Set<(event: PushEvent) => void>();
let registered = false;

/** No vendor and no token: events come from the open socket or from a test, so none arrives while the app is closed. */
export const localPush: LocalPush = {
  async register() {
    registered = true;
    return true;
  },
  onReceive(listener) {
    listeners.add(listener);
    return () => void listeners.delete(listener);
  },
  async unregister() {
    registered = false;
  },
  emit(event) {
    if (registered) for (const listener of listeners) listener(event);
  },
};
