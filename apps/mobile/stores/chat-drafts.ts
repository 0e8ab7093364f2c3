import { create } from 'zustand';
import { onSessionEnd } from './session';

/** Text typed but not sent, by chat, so that looking at another screen loses nothing. */
export const useChatDrafts = create<Record<string, string>>()(() => ({}));

export function setChatDraft(conversationId: string, text: string): void {
  useChatDrafts.setState({ [conversationId]: text });
}

onSessionEnd(() => useChatDrafts.setState({}, true));
