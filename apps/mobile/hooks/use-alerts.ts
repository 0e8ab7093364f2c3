import { chatApi } from '@buddy/core';
import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { cachedItem } from '@/lib/cache/cached-item';
import type { StackRoutes } from '@/lib/navigation/routes';
import type { PushEvent, PushService } from '@/lib/push/push-service';
import { showToast } from '@/stores/toast';
import { useAccount } from './use-account';

const TOGGLES = { chat: 'notifyChat', requests: 'notifyRequests', notices: 'notifyNotices' } as const;
const TABS = { requests: 'Chats', notices: 'Walks' } as const;

/** Shows each event as a toast that leads to it, if the owner has that kind turned on. */
export function useAlerts(push: PushService): void {
  const { t } = useTranslation();
  const account = useAccount();
  const client = useQueryClient();
  const navigation = useNavigation();

  const alert = useEffectEvent((event: PushEvent): void => {
    if (!account[TOGGLES[event.kind]]) return;
    const label = t('chat.alerts.open');
    if (event.kind !== 'chat') {
      const onPress = (): void => navigation.navigate('Tabs', { screen: TABS[event.kind] }, { pop: true });
      return showToast(t(`chat.alerts.${event.kind}`), { label, onPress });
    }

    const { conversationId } = event;
    const onScreen = navigation.getState()?.routes.at(-1)?.params as Partial<StackRoutes['Chat']> | undefined;
    if (onScreen?.conversationId === conversationId) return;
    const name = cachedItem(client, chatApi.list, conversationId)?.owner?.nickname;
    showToast(name ? t('chat.alerts.chatFrom', { name }) : t('chat.alerts.chat'), {
      label,
      onPress: () => navigation.navigate('Chat', { conversationId }),
    });
  });

  useEffect(() => {
    const stopListening = push.onReceive((event) => alert(event));
    void push.register();
    return () => {
      stopListening();
      void push.unregister();
    };
  }, [push]);
}
