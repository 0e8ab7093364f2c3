import { FlashList } from '@shopify/flash-list';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ListFooter, loadMore } from '@/components/ui/ListFooter';
import { StaleBanner } from '@/components/ui/StaleBanner';
import { PendingView } from '@/components/ui/StateView';
import { space } from '@/theme/tokens';

interface Props<Item> {
  query: UseInfiniteQueryResult<Item[]>;
  idOf: (item: Item) => string;
  cardOf: (item: Item) => ReactElement;
  empty: ReactElement;
  endNote?: string;
}

/** A paged list of cards that fills its screen, with its loading, failed, stale and empty states. */
export function CardList<Item>({ query, idOf, cardOf, empty, endNote }: Props<Item>): ReactElement {
  const { bottom } = useSafeAreaInsets();
  if (!query.data) return <PendingView query={query} />;
  return (
    <>
      <StaleBanner query={query} style={styles.banner} />
      {query.data.length === 0 ? (
        empty
      ) : (
        <FlashList
          data={query.data}
          keyExtractor={idOf}
          renderItem={({ item }) => <View style={styles.card}>{cardOf(item)}</View>}
          maintainVisibleContentPosition={{ disabled: true }}
          onEndReached={() => void loadMore(query)}
          ListFooterComponent={<ListFooter query={query} endNote={endNote} />}
          contentContainerStyle={{ paddingBottom: bottom }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: space.lg, marginTop: space.sm },
  card: { paddingHorizontal: space.lg, paddingTop: space.md },
});
