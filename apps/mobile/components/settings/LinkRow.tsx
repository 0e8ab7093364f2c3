import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { showToast } from '@/stores/toast';

type Props = Pick<ComponentProps<typeof Row>, 'label' | 'detail' | 'icon'> & { url: string };

/** A row that leads out of the app. */
export function LinkRow({ url, ...row }: Props): ReactElement {
  const { t } = useTranslation();
  const open = (): void => void Linking.openURL(url).catch(() => showToast(t('settings.noAppForLink')));
  return <Row {...row} trailing={<Icon name="open-outline" size={18} />} onPress={open} />;
}
