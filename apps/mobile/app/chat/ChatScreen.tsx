import type { Conversation } from '@buddy/core';
import { useLayoutEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Counterpart, counterpartName } from '@/components/chat/Counterpart';
import { GoneChat } from '@/components/chat/GoneChat';
import { Thread } from '@/components/chat/Thread';
import { OwnerMenu } from '@/components/safety/OwnerMenu';
import type { Reportable } from '@/components/safety/SafetySheet';
import { PendingView } from '@/components/ui/StateView';
import { useChat } from '@/hooks/use-chats';
import { useLastKnown } from '@/hooks/use-last-known';
import { useScreenTitle } from '@/hooks/use-screen-title';
import type { ScreenProps } from '@/lib/navigation/routes';
import { useColumnWidth } from '@/theme/styles';
import { sizes } from '@/theme/tokens';

function reportable({ id, owner, dog }: Conversation): Reportable | undefined {
  if (!owner) return undefined;
  return {
    subject: { targetUserId: owner.id, targetDogId: dog?.id, conversationId: id },
    nickname: owner.nickname,
  };
}

export function ChatScreen({ route, navigation }: ScreenProps<'Chat'>): ReactElement {
  const { t } = useTranslation();
  const { conversationId } = route.params;
  const { chat, query } = useChat(conversationId);
  const known = useLastKnown(conversationId, chat);
  // A native header does not keep a title of our own clear of its buttons.
  const maxWidth = useColumnWidth() - 3 * sizes.target;
  useScreenTitle(chat ? counterpartName(chat, t) : '');

  useLayoutEffect(() => {
    const about = chat && reportable(chat);
    navigation.setOptions({
      headerTitle: () =>
        chat && (
          <View style={{ maxWidth }}>
            <Counterpart owner={chat.owner} dog={chat.dog} avatarSize={32} />
          </View>
        ),
      headerRight: () => about && <OwnerMenu {...about} />,
    });
  }, [navigation, chat, maxWidth]);

  if (chat === null) return <GoneChat conversationId={conversationId} about={known && reportable(known)} />;
  return chat ? <Thread key={chat.id} chat={chat} /> : <PendingView query={query} />;
}
