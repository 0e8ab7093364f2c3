import type { ReportSubject } from '@buddy/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/IconButton';
import { SafetySheet } from './SafetySheet';

interface Props {
  subject: ReportSubject;
  nickname?: string;
  look?: 'plain' | 'overPhoto';
  /** The owner is now blocked, so whatever showed them should close. */
  onHidden?: () => void;
}

/** The "More" button that leads to Report and Block. */
export function OwnerMenu({ subject, nickname, look, onHidden }: Props): ReactElement {
  const { t } = useTranslation();
  // Held from the moment of opening: a list may hand this row to another owner while the sheet is up.
  const [opened, setOpened] = useState<Pick<Props, 'subject' | 'nickname'> | null>(null);
  const close = (): void => setOpened(null);
  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('safety.more')}
        look={look}
        onPress={() => setOpened({ subject, nickname })}
      />
      {opened && (
        <SafetySheet
          {...opened}
          onClose={close}
          onHidden={() => {
            close();
            onHidden?.();
          }}
        />
      )}
    </>
  );
}
