import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { HomePicker } from '@/components/home/HomePicker';
import { useScreenTitle } from '@/hooks/use-screen-title';
import type { ScreenProps } from '@/lib/navigation/routes';
import { showToast } from '@/stores/toast';

export function HomeAreaScreen({ navigation }: ScreenProps<'HomeArea'>): ReactElement {
  const { t } = useTranslation();
  useScreenTitle(t('map.home.screen'));

  function finish(): void {
    showToast(t('map.home.saved'));
    if (navigation.isFocused()) navigation.goBack();
  }

  return <HomePicker onSaved={finish} />;
}
