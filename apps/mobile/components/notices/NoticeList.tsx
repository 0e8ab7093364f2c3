import { NOTICE_LIMITS, type Notice } from '@buddy/core';
import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { loadMore } from '@/components/ui/ListFooter';
import { SectionLabel } from '@/components/ui/Section';
import { PendingView, StateView } from '@/components/ui/StateView';
import { Text } from '@/components/ui/Text';
import { useNoticeRemoval } from '@/hooks/use-notice-changes';
import type { WalkBoard } from '@/hooks/use-walk-board';
import type { NoticeSection } from '@/lib/notices/sections';
import { usePalette } from '@/theme/styles';
import { sizes, space } from '@/theme/tokens';
import { NoticeCard } from './NoticeCard';

type Line = { section: NoticeSection } & ({ kind: 'heading' | 'end' } | { kind: 'notice'; notice: Notice });

const SECTIONS = ['upcoming', 'past'] as const;
const KEEP_OFFSET = { disabled: true };

/** What follows a section's notices: why there are none, or the way to more. */
function SectionEnd({ section, board }: { section: NoticeSection; board: WalkBoard }): ReactElement | null {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const query = board.queries[section];
  const empty = board.notices[section].length === 0;

  if (!query.data && empty) return <PendingView query={query} />;
  if (query.hasNextPage) {
    const more = (): void => void loadMore(query);
    return (
      <Button kind="plain" label={t('common.loadMore')} busy={query.isFetchingNextPage} onPress={more} />
    );
  }
  if (section === 'past') {
    return (
      <Text variant="footnote" tone="secondary" style={styles.footnote}>
        {t(empty ? 'walks.noPast' : 'walks.pastKept', { days: NOTICE_LIMITS.keptDays })}
      </Text>
    );
  }
  if (!empty) return null;
  return (
    <StateView icon="walk" title={t('walks.empty')} body={t('walks.emptyBody')}>
      <Button label={t('walks.postFirst')} onPress={() => navigate('NoticeEditor')} />
    </StateView>
  );
}

export function NoticeList({ board }: { board: WalkBoard }): ReactElement {
  const { t } = useTranslation();
  const { secondary } = usePalette();
  const { ask } = useNoticeRemoval();
  const list = useRef<FlashListRef<Line>>(null);
  useScrollToTop(list);

  const lines = SECTIONS.flatMap((section): Line[] => [
    { section, kind: 'heading' },
    ...board.notices[section].map((notice) => ({ section, kind: 'notice' as const, notice })),
    { section, kind: 'end' },
  ]);

  function draw({ item: line }: { item: Line }): ReactElement {
    const past = line.section === 'past';
    if (line.kind === 'notice') {
      const onDelete = (): void => ask({ kind: 'delete', id: line.notice.id });
      return <NoticeCard notice={line.notice} now={board.now} onDelete={past ? onDelete : undefined} />;
    }
    if (line.kind === 'end') return <SectionEnd section={line.section} board={board} />;
    return (
      <View style={styles.heading}>
        <SectionLabel>{t(`walks.${line.section}`)}</SectionLabel>
        {past && board.notices.past.length > 0 && (
          <Button
            compact
            kind="plain"
            label={t('walks.deleteAll')}
            onPress={() => ask({ kind: 'deleteAll' })}
          />
        )}
      </View>
    );
  }

  return (
    <FlashList
      ref={list}
      data={lines}
      keyExtractor={(line) => (line.kind === 'notice' ? line.notice.id : `${line.section} ${line.kind}`)}
      getItemType={({ kind }) => kind}
      renderItem={draw}
      refreshControl={
        <RefreshControl refreshing={board.refreshing} onRefresh={board.refresh} tintColor={secondary} />
      }
      maintainVisibleContentPosition={KEEP_OFFSET}
    />
  );
}

const styles = StyleSheet.create({
  heading: {
    minHeight: sizes.target,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: space.lg,
  },
  footnote: { paddingHorizontal: space.xxl, paddingBottom: space.xl },
});
