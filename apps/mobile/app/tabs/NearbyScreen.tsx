import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { FilterSheet } from '@/components/nearby/FilterSheet';
import { NearbyDogs } from '@/components/nearby/NearbyDogs';
import { IconButton } from '@/components/ui/IconButton';
import { RefreshButton } from '@/components/ui/RefreshButton';
import { StaleBanner } from '@/components/ui/StaleBanner';
import { TabFrame } from '@/components/ui/TabFrame';
import { useNearbyList } from '@/hooks/use-nearby';
import { countFilters, useFilters } from '@/stores/filters';
import { space } from '@/theme/tokens';

export function NearbyScreen(): ReactElement {
  const { t } = useTranslation();
  const filters = useFilters();
  const list = useNearbyList(filters);
  const [filtering, setFiltering] = useState(false);
  const count = countFilters(filters);

  const actions = (
    <>
      <RefreshButton onRefresh={list.refresh} refreshing={list.refreshing} />
      <IconButton
        icon="options"
        look={count > 0 ? 'filled' : 'card'}
        label={count > 0 ? t('nearby.filtersOn', { count }) : t('nearby.filters')}
        onPress={() => setFiltering(true)}
      />
    </>
  );
  return (
    <TabFrame title={t('common.tabs.Nearby')} actions={actions}>
      <StaleBanner query={list.query} style={styles.banner} />
      {/* Other filters are another list, which starts at its top. */}
      <NearbyDogs key={JSON.stringify(filters)} filters={filters} list={list} />
      {filtering && <FilterSheet applied={filters} onClose={() => setFiltering(false)} />}
    </TabFrame>
  );
}

const styles = StyleSheet.create({ banner: { marginHorizontal: space.lg, marginVertical: space.sm } });
