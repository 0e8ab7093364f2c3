import type { Conversation } from '@buddy/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DogAvatar } from '@/components/ui/DogAvatar';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useAccount } from '@/hooks/use-account';
import { useUnsent } from '@/hooks/use-outbox';
import { shortTime } from '@/lib/chat/times';
import { makeStyles, useCramped } from '@/theme/styles';
import { corners, space } from '@/theme/tokens';
import { counterpartName } from './Counterpart';

interface Props {
  chat: Conversation;
  now: number;
  /** The rows together draw one card. */
  first: boolean;
  last: boolean;
}

export function ChatRow({ chat, now, first, last }: Props): ReactElement {
  const { t, i18n } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const cramped = useCramped();
  const accountId = useAccount().id;
  const unsent = useUnsent(chat.id).at(-1);
  const { lastMessage, unread } = chat;

  const name = counterpartName(chat, t);
  const time = shortTime(chat.lastMessageAt, now, i18n);
  const said =
    lastMessage.senderId === accountId ? t('chat.list.you', { body: lastMessage.body }) : lastMessage.body;
  const preview = unsent ? t('chat.list.unsent', { body: unsent.body }) : said;
  const news = unread > 0 ? [t('chat.list.unread', { count: unread })] : [];
  return (
    <Touchable
      aria-label={[name, ...news, preview, time].join(', ')}
      onPress={() => navigation.navigate('Chat', { conversationId: chat.id })}
      style={[styles.row, first && styles.first, last && styles.last]}
    >
      <DogAvatar photo={chat.dog?.photo} size={52} />
      <View style={[styles.words, !last && styles.ruled]}>
        <View style={!cramped && styles.line}>
          <Text variant="headline" numberOfLines={1} style={!cramped && styles.grow}>
            {name}
          </Text>
          <Text variant="footnote" tone="secondary">
            {time}
          </Text>
        </View>
        <View style={styles.line}>
          <Text
            variant="subhead"
            tone={unsent?.failure ? 'danger' : unread > 0 ? 'text' : 'secondary'}
            numberOfLines={1}
            style={styles.grow}
          >
            {preview}
          </Text>
          {unread > 0 && (
            <View style={styles.count}>
              <Text variant="footnoteStrong" tone="onAccent" centered>
                {unread > 99 ? '99+' : unread}
              </Text>
            </View>
          )}
        </View>
      </View>
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingLeft: space.lg,
    backgroundColor: colors.card,
  },
  first: { borderTopLeftRadius: corners.card, borderTopRightRadius: corners.card },
  last: { borderBottomLeftRadius: corners.card, borderBottomRightRadius: corners.card },
  words: { flex: 1, gap: 2, paddingVertical: space.lg, paddingRight: space.lg },
  ruled: { borderBottomWidth: StyleSheet.hairlineWidth, borderBottomColor: colors.separator },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  grow: { flex: 1 },
  count: {
    minWidth: 20,
    paddingHorizontal: 6,
    paddingVertical: 1,
    borderRadius: corners.pill,
    backgroundColor: colors.accent,
  },
}));
