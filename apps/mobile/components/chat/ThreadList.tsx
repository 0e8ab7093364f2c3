import { useImperativeHandle, useRef, type ReactElement, type Ref } from 'react';
import { FlatList } from 'react-native';
import type { ThreadLine } from '@/lib/chat/thread';

export interface ThreadHandle {
  showNewest: () => void;
}

export interface ThreadListProps {
  ref: Ref<ThreadHandle>;
  label: string;
  /** Newest first. */
  lines: ThreadLine[];
  draw: (line: ThreadLine) => ReactElement;
  /** Shown above the oldest line. */
  top: ReactElement;
  onTopReached: () => void;
}

// Someone reading further up is not moved by a new message.
const HOLD_POSITION = { minIndexForVisible: 0, autoscrollToTopThreshold: 80 };

/** Inverted, the newest message stays by the input as the keyboard moves. This FlashList cannot invert. */
export function ThreadList({ ref, label, lines, draw, top, onTopReached }: ThreadListProps): ReactElement {
  const list = useRef<FlatList<ThreadLine>>(null);
  useImperativeHandle(ref, () => ({ showNewest: () => list.current?.scrollToOffset({ offset: 0 }) }));
  return (
    <FlatList
      ref={list}
      inverted
      aria-label={label}
      data={lines}
      renderItem={({ item }) => draw(item)}
      initialNumToRender={20}
      maintainVisibleContentPosition={HOLD_POSITION}
      // On by default on Android, where it keeps a message's text from being selected.
      removeClippedSubviews={false}
      keyboardShouldPersistTaps="handled"
      onEndReached={onTopReached}
      ListFooterComponent={top}
    />
  );
}
