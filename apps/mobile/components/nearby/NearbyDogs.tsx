import type { NearbyFilters } from '@buddy/core';
import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, ScrollView, StyleSheet } from 'react-native';
import { ListFooter, loadMore } from '@/components/ui/ListFooter';
import { PendingView } from '@/components/ui/StateView';
import type { NearbyList } from '@/hooks/use-nearby';
import { withBands, type NearbyRow } from '@/lib/dogs/bands';
import { countFilters } from '@/stores/filters';
import { usePalette } from '@/theme/styles';
import { DistanceBand } from './DistanceBand';
import { NearbyCard } from './NearbyCard';
import { NearbyEmpty } from './NearbyEmpty';
import { NearbyHeader } from './NearbyHeader';
import { NearbySkeleton } from './NearbySkeleton';

const rowKey = (row: NearbyRow): string => (typeof row === 'number' ? `${row} km` : row.id);
const rowType = (row: NearbyRow): string => typeof row;
const KEEP_OFFSET = { disabled: true };

interface Props {
  filters: NearbyFilters;
  list: NearbyList;
}

export function NearbyDogs({ filters, list: { query, refresh, refreshing } }: Props): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { secondary } = usePalette();
  const listRef = useRef<FlashListRef<NearbyRow>>(null);
  useScrollToTop(listRef);

  const filtered = countFilters(filters) > 0;
  const rows = withBands(query.data ?? []);
  const header = <NearbyHeader filters={filters} />;
  const pull = <RefreshControl refreshing={refreshing} onRefresh={refresh} tintColor={secondary} />;
  const open = (dogId: string): void => navigate('DogDetail', { dogId });

  if (rows.length === 0 && !query.hasNextPage) {
    const pending = query.error ? <PendingView query={query} /> : <NearbySkeleton />;
    return (
      <ScrollView refreshControl={pull} contentContainerStyle={styles.fill}>
        {header}
        {query.data ? <NearbyEmpty filtered={filtered} /> : pending}
      </ScrollView>
    );
  }
  return (
    <FlashList
      ref={listRef}
      testID="nearby-list"
      data={rows}
      keyExtractor={rowKey}
      getItemType={rowType}
      renderItem={({ item }) =>
        typeof item === 'number' ? <DistanceBand km={item} /> : <NearbyCard dog={item} onOpen={open} />
      }
      ListHeaderComponent={header}
      ListFooterComponent={
        <ListFooter query={query} endNote={t(filtered ? 'nearby.matchEnd' : 'nearby.end')} />
      }
      onEndReached={() => void loadMore(query)}
      onEndReachedThreshold={2}
      refreshControl={pull}
      // Left on, it would hide a nearer dog that a refresh has put above the first row.
      maintainVisibleContentPosition={KEEP_OFFSET}
    />
  );
}

const styles = StyleSheet.create({ fill: { flexGrow: 1 } });
