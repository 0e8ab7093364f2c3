import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GonePage } from '@/components/safety/GonePage';
import type { Reportable } from '@/components/safety/SafetySheet';

export function NoticeGone({ about }: { about?: Reportable }): ReactElement {
  const { t } = useTranslation();
  return <GonePage icon="walk" title={t('walks.gone')} body={t('walks.goneBody')} about={about} />;
}
