import { useLayoutEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Counterpart, counterpartName } from '@/components/chat/Counterpart';
import { GoneChat } from '@/components/chat/GoneChat';
import { Thread } from '@/components/chat/Thread';
import { OwnerMenu } from '@/components/safety/OwnerMenu';
import { PendingView } from '@/components/ui/StateView';
import { useChat } from '@/hooks/use-chats';
import { useScreenTitle } from '@/hooks/use-screen-title';
import type { ScreenProps } from '@/lib/navigation/routes';
import { useColumnWidth } from '@/theme/styles';
import { sizes } from '@/theme/tokens';

export function ChatScreen({ route, navigation }: ScreenProps<'Chat'>): ReactElement {
  const { t } = useTranslation();
  const { conversationId } = route.params;
  const { chat, query } = useChat(conversationId);
  const { owner, dog = null } = chat ?? {};
  // A native header does not keep a title of our own clear of its buttons.
  const maxWidth = useColumnWidth() - 3 * sizes.target;
  useScreenTitle(chat ? counterpartName(chat, t) : '');

  useLayoutEffect(() => {
    navigation.setOptions({
      headerTitle: () =>
        owner !== undefined && (
          <View style={{ maxWidth }}>
            <Counterpart owner={owner} dog={dog} avatarSize={32} />
          </View>
        ),
      headerRight: () =>
        owner && (
          <OwnerMenu
            subject={{ targetUserId: owner.id, targetDogId: dog?.id, conversationId }}
            nickname={owner.nickname}
            onHidden={navigation.popToTop}
          />
        ),
    });
  }, [navigation, conversationId, owner, dog, maxWidth]);

  if (chat === null) return <GoneChat conversationId={conversationId} />;
  return chat ? <Thread key={chat.id} chat={chat} /> : <PendingView query={query} />;
}
