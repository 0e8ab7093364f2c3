import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { StateView } from '@/components/ui/StateView';

export function NoticeGone(): ReactElement {
  const { t } = useTranslation();
  const { goBack } = useNavigation();
  return (
    <StateView icon="walk" title={t('walks.gone')} body={t('walks.goneBody')}>
      <Button kind="secondary" label={t('common.back')} onPress={goBack} />
    </StateView>
  );
}
