import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { NoticeList } from '@/components/notices/NoticeList';
import { IconButton } from '@/components/ui/IconButton';
import { RefreshButton } from '@/components/ui/RefreshButton';
import { StaleBanner } from '@/components/ui/StaleBanner';
import { PendingView } from '@/components/ui/StateView';
import { TabFrame } from '@/components/ui/TabFrame';
import { useWalkBoard } from '@/hooks/use-walk-board';
import { space } from '@/theme/tokens';

export function WalksScreen(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const board = useWalkBoard();
  const { upcoming } = board.queries;

  const actions = (
    <>
      <RefreshButton onRefresh={board.refresh} refreshing={board.refreshing} />
      <IconButton icon="add" look="filled" label={t('walks.add')} onPress={() => navigate('NoticeEditor')} />
    </>
  );
  return (
    <TabFrame title={t('common.tabs.Walks')} actions={actions}>
      <StaleBanner query={upcoming} style={styles.banner} />
      {upcoming.data ? <NoticeList board={board} /> : <PendingView query={upcoming} />}
    </TabFrame>
  );
}

const styles = StyleSheet.create({ banner: { marginHorizontal: space.lg, marginVertical: space.sm } });
