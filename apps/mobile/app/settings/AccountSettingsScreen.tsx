import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AboutRows } from '@/components/settings/AboutRows';
import { AlertRows } from '@/components/settings/AlertRows';
import { DisplayRows } from '@/components/settings/DisplayRows';
import { LeavingRows } from '@/components/settings/LeavingRows';
import { OwnerRows } from '@/components/settings/OwnerRows';
import { Page } from '@/components/ui/Page';
import { useScreenTitle } from '@/hooks/use-screen-title';

export function AccountSettingsScreen(): ReactElement {
  const { t } = useTranslation();
  useScreenTitle(t('me.settings'));
  return (
    <Page>
      <OwnerRows />
      <AlertRows />
      <DisplayRows />
      <AboutRows />
      <LeavingRows />
    </Page>
  );
}
