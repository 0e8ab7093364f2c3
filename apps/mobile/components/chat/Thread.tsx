import type { Conversation } from '@buddy/core';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Callout } from '@/components/ui/Callout';
import { ListFooter, loadMore } from '@/components/ui/ListFooter';
import { BottomBar, KeyboardFrame } from '@/components/ui/Page';
import { StaleBanner } from '@/components/ui/StaleBanner';
import { PendingView } from '@/components/ui/StateView';
import { useAccount } from '@/hooks/use-account';
import { useHistory } from '@/hooks/use-history';
import { useNow } from '@/hooks/use-now';
import { useUnsent } from '@/hooks/use-outbox';
import { layOutThread } from '@/lib/chat/thread';
import { space } from '@/theme/tokens';
import { Bubble } from './Bubble';
import { Composer } from './Composer';
import { ThreadList, type ThreadHandle } from './ThreadList';

export function Thread({ chat }: { chat: Conversation }): ReactElement {
  const { t } = useTranslation();
  const list = useRef<ThreadHandle>(null);
  const now = useNow(60_000);
  const history = useHistory(chat.id);
  const lines = layOutThread(history.data ?? [], useUnsent(chat.id), useAccount().id);
  const name = chat.owner?.nickname ?? t('chat.deletedUser');

  return (
    <KeyboardFrame>
      <StaleBanner query={history} style={styles.banner} />
      <ThreadList
        ref={list}
        label={t('chat.messages')}
        lines={lines}
        draw={(line) => <Bubble line={line} name={name} now={now} />}
        top={
          history.data ? (
            <ListFooter query={history} endNote={t('chat.start')} />
          ) : (
            <PendingView query={history} />
          )
        }
        onTopReached={() => void loadMore(history)}
      />
      {chat.owner ? (
        <Composer conversationId={chat.id} onSent={() => list.current?.showNewest()} />
      ) : (
        <BottomBar>
          <Callout tone="secondary" icon="lock-closed" text={t('chat.closed')} />
        </BottomBar>
      )}
    </KeyboardFrame>
  );
}

const styles = StyleSheet.create({ banner: { marginHorizontal: space.lg, marginBottom: space.sm } });
