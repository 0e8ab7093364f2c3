import { chatApi, type Message } from '@buddy/core';
import { useIsFocused } from '@react-navigation/native';
import { focusManager, useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import { endpointPages, KEEP_OFFLINE } from '@/lib/cache/queries';
import { serverLink } from '@/lib/chat/server-link';
import { useAccount } from './use-account';
import { useLinkReady } from './use-link-ready';

/** A chat's messages, newest first. They are marked as read while the chat is on screen. */
export function useHistory(conversationId: string): UseInfiniteQueryResult<Message[]> {
  const query = useInfiniteQuery({
    ...endpointPages(chatApi.messages, { params: { id: conversationId }, query: {} }),
    // What the socket added to a closed chat may sit on top of a gap.
    staleTime: 0,
    ...KEEP_OFFLINE,
  });

  const accountId = useAccount().id;
  const upTo = query.data?.find(({ senderId, readAt }) => senderId !== accountId && !readAt)?.seq;
  const inFront = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  const onScreen = useIsFocused() && inFront;
  const ready = useLinkReady();
  useEffect(() => {
    if (upTo && onScreen && ready) serverLink.send({ type: 'read', conversationId, upTo });
  }, [conversationId, upTo, onScreen, ready]);

  return query;
}
