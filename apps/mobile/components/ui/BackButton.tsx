import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { IconButton } from './IconButton';

/** For a screen that draws its own way back. The icon matches the one in the platform's header. */
export function BackButton(props: { look?: 'overPhoto'; onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <IconButton
      {...props}
      icon={Platform.OS === 'ios' ? 'chevron-back' : 'arrow-back'}
      label={t('common.back')}
    />
  );
}
