import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { persist } from 'zustand/middleware';
import { isAbandoned } from '@/lib/abandoned';
import { savedAs } from './saved';
import { onSessionEnd } from './session';

type Kept<Draft> = Record<string, Draft & { keptAt: number }>;

interface DraftStore<Draft> {
  useDrafts: UseBoundStore<StoreApi<Kept<Draft>>>;
  keepDraft: (key: string, draft: Draft) => void;
  dropDraft: (key: string) => void;
}

/** The subject is a dog's or a chat's id. The account comes first, which is how sign-out finds its drafts. */
export function draftKey(accountId: string, subjectId: string = 'new'): string {
  return `${accountId}:${subjectId}`;
}

/** What an owner has typed and not yet handed in, kept on the device so that closing the app loses nothing. */
export function createDraftStore<Draft>(name: string): DraftStore<Draft> {
  const useDrafts = create<Kept<Draft>>()(persist(() => ({}), savedAs(name)));

  function dropDrafts(isGone: (key: string, draft: { keptAt: number }) => boolean): void {
    const kept = Object.entries(useDrafts.getState()).filter(([key, draft]) => !isGone(key, draft));
    useDrafts.setState(Object.fromEntries(kept), true);
  }

  // A draft outlasts an expired token, so that signing in again loses nothing.
  onSessionEnd((ending, accountId) => {
    if (ending !== 'unauthorized') dropDrafts((key) => key.startsWith(accountId));
  });
  // Its subject or its account may have been deleted on another device.
  useDrafts.persist.onFinishHydration(() => dropDrafts((_key, { keptAt }) => isAbandoned(keptAt)));

  return {
    useDrafts,
    keepDraft: (key, draft) => useDrafts.setState({ [key]: { ...draft, keptAt: Date.now() } }),
    dropDraft: (key) => dropDrafts((candidate) => candidate === key),
  };
}
