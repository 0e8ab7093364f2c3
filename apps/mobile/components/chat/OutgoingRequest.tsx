import type { FriendRequest } from '@buddy/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { useAnswerRequest } from '@/hooks/use-requests';
import { shortTime } from '@/lib/chat/times';
import { confirm } from '@/lib/confirm';
import { useCramped } from '@/theme/styles';
import { space } from '@/theme/tokens';
import { Counterpart } from './Counterpart';

export function OutgoingRequest({ request, now }: { request: FriendRequest; now: number }): ReactElement {
  const { t, i18n } = useTranslation();
  const cramped = useCramped();
  const { id, owner, dog, status, createdAt, respondedAt } = request;
  const answer = useAnswerRequest(id);

  async function withdraw(): Promise<void> {
    const sure = await confirm({
      title: t('chat.requests.withdrawTitle'),
      message: t('chat.requests.withdrawBody', { name: owner.nickname }),
      confirmLabel: t('chat.requests.withdraw'),
      destructive: true,
    });
    if (sure) answer.mutate('withdraw');
  }

  const detail = `${t(`chat.requests.status.${status}`)} · ${shortTime(respondedAt ?? createdAt, now, i18n)}`;
  return (
    <View style={[styles.request, !cramped && styles.sideBySide]}>
      <Counterpart owner={owner} dog={dog} detail={detail} avatarSize={40} />
      {status === 'pending' && (
        <Button
          compact
          kind="plain"
          label={t('chat.requests.withdraw')}
          busy={answer.isPending}
          onPress={withdraw}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  request: { paddingVertical: space.sm, paddingLeft: space.lg, paddingRight: space.xs },
  sideBySide: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
