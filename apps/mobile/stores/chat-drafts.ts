import { createDraftStore } from './draft-store';

const { useDrafts, keepDraft, dropDraft } = createDraftStore<{ text: string }>('chat-drafts');

export function readChatDraft(key: string): string {
  return useDrafts.getState()[key]?.text ?? '';
}

export function useChatDraft(key: string): string {
  return useDrafts((drafts) => drafts[key]?.text ?? '');
}

export function setChatDraft(key: string, text: string): void {
  if (text) keepDraft(key, { text });
  else dropDraft(key);
}
