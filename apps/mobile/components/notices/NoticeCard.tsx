import type { Notice } from '@buddy/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Touchable } from '@/components/ui/Touchable';
import { useAccount } from '@/hooks/use-account';
import { useWording } from '@/hooks/use-wording';
import { noticeState } from '@/lib/notices/sections';
import { describeStart } from '@/lib/notices/wording';
import { space } from '@/theme/tokens';
import { WalkSummary } from './WalkSummary';

interface Props {
  notice: Notice;
  now: number;
  /** Given for a notice in Past, all of which are the owner's own. */
  onDelete?: () => void;
}

export function NoticeCard({ notice, now, onDelete }: Props): ReactElement {
  const wording = useWording();
  const { navigate } = useNavigation();
  const own = notice.ownerId === useAccount().id;
  const start = describeStart(wording, notice.startsAt, now);
  return (
    <Card flush testID={onDelete ? 'past-notice' : 'upcoming-notice'} style={styles.card}>
      <Touchable onPress={() => navigate('Notice', { noticeId: notice.id })} style={styles.body}>
        <WalkSummary walk={notice} now={now} state={noticeState(notice, now)} own={own && !onDelete} />
      </Touchable>
      {onDelete && (
        <View style={styles.delete}>
          <IconButton
            icon="trash-outline"
            label={wording.t('walks.deleteOne', { start })}
            onPress={onDelete}
          />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', marginHorizontal: space.lg, marginBottom: space.md },
  body: { flex: 1, padding: space.md },
  delete: { paddingTop: space.xs, paddingRight: space.xs },
});
