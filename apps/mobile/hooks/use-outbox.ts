import { useStore } from 'zustand';
import type { Outbox, Unsent } from '@/lib/chat/outbox';
import { outboxOf } from '@/stores/outbox';
import { useAccount } from './use-account';

export function useOutbox(): Outbox {
  return outboxOf(useAccount().id);
}

/** A chat's messages that the server has not stored yet, oldest first. */
export function useUnsent(conversationId: string): Unsent[] {
  const { unsent } = useStore(useOutbox().store);
  return unsent.filter((message) => message.conversationId === conversationId);
}
