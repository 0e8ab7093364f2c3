import type { RecordedAction } from '@buddy/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useTimestamp } from '@/hooks/use-timestamp';
import { Labelled } from './Labelled';

/** Who decided what, and when. */
export function History({ actions }: { actions: RecordedAction[] }): ReactElement[] {
  const { t } = useTranslation();
  const timestamp = useTimestamp();
  return actions.map(({ action, note, moderatorEmail, createdAt }) => {
    const who = moderatorEmail ?? t('moderation.deletedAccount');
    const label = [t(`moderation.${action}.done`), who, timestamp(createdAt)].join(' · ');
    return <Labelled key={action} label={label} text={note} />;
  });
}
