import { REQUEST_LIMITS, type FriendRequest } from '@buddy/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { OwnerMenu } from '@/components/safety/OwnerMenu';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useAnswerRequest } from '@/hooks/use-requests';
import { shortTime } from '@/lib/chat/times';
import { confirm } from '@/lib/confirm';
import { useCramped } from '@/theme/styles';
import { space } from '@/theme/tokens';
import { Counterpart } from './Counterpart';

export function IncomingRequest({ request, now }: { request: FriendRequest; now: number }): ReactElement {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const cramped = useCramped();
  const { id, owner, dog } = request;
  const answer = useAnswerRequest(id, ({ conversationId }) => {
    if (conversationId) navigation.navigate('Chat', { conversationId });
  });
  const underWay = answer.isPending ? answer.variables : undefined;

  async function decline(): Promise<void> {
    const sure = await confirm({
      title: t('chat.requests.declineTitle'),
      message: t('chat.requests.declineBody', {
        name: owner.nickname,
        days: REQUEST_LIMITS.daysAfterDecline,
      }),
      confirmLabel: t('chat.requests.decline'),
      destructive: true,
    });
    if (sure) answer.mutate('decline');
  }

  return (
    <Card>
      <View style={styles.top}>
        <Counterpart owner={owner} dog={dog} detail={shortTime(request.createdAt, now, i18n)} />
        <OwnerMenu
          subject={{ targetUserId: owner.id, targetDogId: dog?.id, requestId: id }}
          nickname={owner.nickname}
        />
      </View>
      <Text>{request.message}</Text>
      {dog?.cautions ? <Callout tone="caution" title={t('dog.field.cautions')} text={dog.cautions} /> : null}
      <View style={[styles.answers, !cramped && styles.sideBySide]}>
        <Button
          compact
          kind="secondary"
          label={t('chat.requests.decline')}
          busy={underWay === 'decline'}
          disabled={underWay === 'accept'}
          onPress={decline}
          style={!cramped && styles.half}
        />
        <Button
          compact
          label={t('chat.requests.accept')}
          busy={underWay === 'accept'}
          disabled={underWay === 'decline'}
          onPress={() => answer.mutate('accept')}
          style={!cramped && styles.half}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  top: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: space.sm },
  answers: { gap: space.sm },
  sideBySide: { flexDirection: 'row' },
  half: { flex: 1 },
});
