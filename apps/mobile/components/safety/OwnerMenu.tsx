import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/IconButton';
import { useSafetySheet } from './SafetyHost';
import type { Reportable } from './SafetySheet';

/** The "More" button that leads to Report and Block. */
export function OwnerMenu({ look, ...about }: Reportable & { look?: 'overPhoto' }): ReactElement {
  const { t } = useTranslation();
  const open = useSafetySheet();
  return (
    <IconButton
      icon="ellipsis-horizontal"
      label={t('safety.more')}
      look={look}
      onPress={() => open({ ...about, firstStep: 'menu' })}
    />
  );
}
