import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useAlertToggle, type AlertToggle } from '@/hooks/use-alert-toggle';

function AlertRow({ name }: { name: AlertToggle }): ReactElement {
  const { t } = useTranslation();
  return <SwitchRow label={t(`settings.alerts.${name}`)} {...useAlertToggle(name)} />;
}

export function AlertRows(): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('settings.alerts.title')} footnote={t('settings.alerts.footnote')}>
      <RowGroup>
        <AlertRow name="notifyRequests" />
        <AlertRow name="notifyChat" />
        <AlertRow name="notifyNotices" />
      </RowGroup>
    </Section>
  );
}
