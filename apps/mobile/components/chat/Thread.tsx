import type { Conversation } from '@buddy/core';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { Callout } from '@/components/ui/Callout';
import { ListFooter, loadMore } from '@/components/ui/ListFooter';
import { BottomBar, KeyboardFrame } from '@/components/ui/Page';
import { StaleBanner } from '@/components/ui/StaleBanner';
import { PendingView } from '@/components/ui/StateView';
import { useAccount } from '@/hooks/use-account';
import { useHistory } from '@/hooks/use-history';
import { useNow } from '@/hooks/use-now';
import { useUnsent } from '@/hooks/use-outbox';
import { layOutThread, type ThreadLine } from '@/lib/chat/thread';
import { space } from '@/theme/tokens';
import { Bubble } from './Bubble';
import { Composer } from './Composer';

// Someone reading further up is not moved by a new message.
const HOLD_POSITION = { minIndexForVisible: 0, autoscrollToTopThreshold: 80 };

export function Thread({ chat }: { chat: Conversation }): ReactElement {
  const { t } = useTranslation();
  const list = useRef<FlatList<ThreadLine>>(null);
  const now = useNow(60_000);
  const history = useHistory(chat.id);
  const lines = layOutThread(history.data ?? [], useUnsent(chat.id), useAccount().id);
  const name = chat.owner?.nickname ?? t('chat.deletedUser');

  return (
    <KeyboardFrame>
      <StaleBanner query={history} style={styles.banner} />
      {/* Inverted, the newest message stays by the input as the keyboard moves. This FlashList cannot invert. */}
      <FlatList
        ref={list}
        inverted
        aria-label={t('chat.messages')}
        tabIndex={0}
        data={lines}
        renderItem={({ item }) => <Bubble line={item} name={name} now={now} />}
        initialNumToRender={20}
        maintainVisibleContentPosition={HOLD_POSITION}
        keyboardShouldPersistTaps="handled"
        onEndReached={() => void loadMore(history)}
        ListFooterComponent={
          history.data ? (
            <ListFooter query={history} endNote={t('chat.start')} />
          ) : (
            <PendingView query={history} />
          )
        }
      />
      {chat.owner ? (
        <Composer conversationId={chat.id} onSent={() => list.current?.scrollToOffset({ offset: 0 })} />
      ) : (
        <BottomBar>
          <Callout tone="secondary" icon="lock-closed" text={t('chat.closed')} />
        </BottomBar>
      )}
    </KeyboardFrame>
  );
}

const styles = StyleSheet.create({ banner: { marginHorizontal: space.lg, marginBottom: space.sm } });
