import { chatApi, requestsApi, type Conversation } from '@buddy/core';
import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ChatRow } from '@/components/chat/ChatRow';
import { IncomingRequest } from '@/components/chat/IncomingRequest';
import { OutgoingRequest } from '@/components/chat/OutgoingRequest';
import { RequestSection } from '@/components/chat/RequestSection';
import { Button } from '@/components/ui/Button';
import { ListFooter, loadMore } from '@/components/ui/ListFooter';
import { RowGroup } from '@/components/ui/Row';
import { SectionLabel } from '@/components/ui/Section';
import { StaleBanner } from '@/components/ui/StaleBanner';
import { PendingView, StateView } from '@/components/ui/StateView';
import { TabFrame } from '@/components/ui/TabFrame';
import { useChats } from '@/hooks/use-chats';
import { useNow } from '@/hooks/use-now';
import { useRefreshOnFocus } from '@/hooks/use-refresh-on-focus';
import { useRequests } from '@/hooks/use-requests';
import { readRequestsAgain } from '@/lib/chat/live-cache';
import { space } from '@/theme/tokens';

function NoChats({ waiting }: { waiting: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <StateView
      icon="chatbubbles-outline"
      title={t('chat.list.empty')}
      body={t(waiting ? 'chat.list.emptyWaiting' : 'chat.list.emptyBody')}
    >
      {!waiting && (
        <Button
          label={t('chat.list.findDogs')}
          onPress={() => navigation.navigate('Tabs', { screen: 'Nearby' })}
        />
      )}
    </StateView>
  );
}

export function ChatsScreen(): ReactElement {
  const { t } = useTranslation();
  const client = useQueryClient();
  const now = useNow(60_000);
  const chats = useChats();
  const incoming = useRequests('incoming');
  const outgoing = useRequests('outgoing');
  const refresh = useMutation({ mutationFn: () => readRequestsAgain(client) });
  const list = useRef<FlashListRef<Conversation>>(null);
  useScrollToTop(list);
  useRefreshOnFocus(chatApi.list);
  useRefreshOnFocus(requestsApi.list);

  const rows = chats.data ?? [];
  const hasRequests = Boolean(incoming.data?.length || outgoing.data?.length);
  const banner = {
    data: chats.data,
    dataUpdatedAt: chats.dataUpdatedAt,
    error: chats.error ?? incoming.error ?? outgoing.error,
    refetch: () => refresh.mutate(),
  };
  const requests = (
    <View style={styles.requests}>
      <RequestSection title={t('chat.requests.incoming')} query={incoming}>
        {(shown) => shown.map((request) => <IncomingRequest key={request.id} request={request} now={now} />)}
      </RequestSection>
      <RequestSection title={t('chat.requests.outgoing')} query={outgoing}>
        {(shown) => (
          <RowGroup>
            {shown.map((request) => (
              <OutgoingRequest key={request.id} request={request} now={now} />
            ))}
          </RowGroup>
        )}
      </RequestSection>
      {rows.length > 0 && <SectionLabel>{t('chat.messages')}</SectionLabel>}
    </View>
  );

  return (
    <TabFrame title={t('common.tabs.Chats')}>
      <StaleBanner query={banner} style={styles.banner} />
      <FlashList
        ref={list}
        data={rows}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <ChatRow chat={item} now={now} first={index === 0} last={index === rows.length - 1} />
        )}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
        refreshing={refresh.isPending}
        onRefresh={banner.refetch}
        onEndReached={() => void loadMore(chats)}
        ListHeaderComponent={hasRequests ? requests : null}
        ListEmptyComponent={chats.data ? <NoChats waiting={hasRequests} /> : <PendingView query={chats} />}
        ListFooterComponent={<ListFooter query={chats} />}
      />
    </TabFrame>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: space.lg, marginVertical: space.sm },
  list: { paddingHorizontal: space.lg, paddingTop: space.sm },
  requests: { gap: space.xl, paddingBottom: space.sm },
});
