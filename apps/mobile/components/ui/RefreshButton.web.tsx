import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from './IconButton';
import type { RefreshButtonProps } from './RefreshButton';

/** A browser has no pull to refresh. */
export function RefreshButton({ onRefresh, refreshing }: RefreshButtonProps): ReactElement {
  const { t } = useTranslation();
  return (
    <IconButton
      look="card"
      icon="refresh"
      label={t('common.refresh')}
      disabled={refreshing}
      onPress={onRefresh}
    />
  );
}
