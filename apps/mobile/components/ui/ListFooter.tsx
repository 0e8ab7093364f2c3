import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '@/theme/tokens';
import { Button } from './Button';
import { Spinner } from './StateView';
import { Text } from './Text';

interface PagedQuery {
  error: Error | null;
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  fetchNextPage: (options: { cancelRefetch: boolean }) => Promise<unknown>;
  isRefetching: boolean;
}

/** For a list's `onEndReached`. A refresh that is under way finishes first, since it changes the cursor. */
export async function loadMore(query: PagedQuery): Promise<void> {
  if (!query.hasNextPage) return;
  if (query.isRefetching) await query.fetchNextPage({ cancelRefetch: false });
  await query.fetchNextPage({ cancelRefetch: false });
}

/** Ends a paged list: a spinner while there is more, Retry if that failed, and `endNote` when there is none. */
export function ListFooter({ query, endNote }: { query: PagedQuery; endNote?: string }): ReactElement {
  const { t } = useTranslation();
  if (query.hasNextPage && (!query.error || query.isFetchingNextPage)) return <Spinner />;
  return (
    <View style={styles.footer}>
      {query.hasNextPage ? (
        <Button compact kind="secondary" label={t('common.loadMore')} onPress={() => void loadMore(query)} />
      ) : (
        <Text variant="footnote" tone="secondary" centered>
          {endNote}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ footer: { alignItems: 'center', padding: space.lg } });
