import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { StateView } from '@/components/ui/StateView';
import { useNearbySummary } from '@/hooks/use-nearby';
import { clearFilters, NO_FILTERS } from '@/stores/filters';

/** Blames the filters only when there would be someone without them. */
export function NearbyEmpty({ filtered }: { filtered: boolean }): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const everyone = useNearbySummary(NO_FILTERS);

  if (filtered && everyone?.count !== 0) {
    return (
      <StateView icon="options-outline" title={t('nearby.noMatch')} body={t('nearby.noMatchBody')}>
        <Button label={t('nearby.clear')} onPress={clearFilters} />
      </StateView>
    );
  }
  return (
    <StateView icon="paw" title={t('nearby.empty')} body={t('nearby.emptyBody')}>
      <Button label={t('nearby.postNotice')} onPress={() => navigate('NoticeEditor')} />
    </StateView>
  );
}
