import AsyncStorage from '@react-native-async-storage/async-storage';
import { Outbox } from '@/lib/chat/outbox';
import { onSessionEnd } from './session';

const outboxes = new Map<string, Outbox>();

export function outboxOf(accountId: string): Outbox {
  const outbox = outboxes.get(accountId) ?? new Outbox(AsyncStorage, accountId);
  outboxes.set(accountId, outbox);
  return outbox;
}

// After an expired token the messages wait for the same account to sign in again.
onSessionEnd((ending, accountId) => {
  if (ending !== 'unauthorized') void outboxOf(accountId).erase();
});
