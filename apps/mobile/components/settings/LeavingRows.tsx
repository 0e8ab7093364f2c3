import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row, RowGroup } from '@/components/ui/Row';
import { signOut } from '@/hooks/sign-out';
import { confirm } from '@/lib/confirm';
import { DeleteAccountSheet } from './DeleteAccountSheet';

export function LeavingRows(): ReactElement {
  const { t } = useTranslation();
  const [deleting, setDeleting] = useState(false);
  const askToSignOut = async (): Promise<void> => {
    const sure = await confirm({
      title: t('settings.signOut.title'),
      message: t('settings.signOut.message'),
      confirmLabel: t('common.signOut'),
    });
    if (sure) signOut();
  };
  return (
    <>
      <RowGroup>
        <Row
          destructive
          icon="log-out-outline"
          label={t('common.signOut')}
          onPress={() => void askToSignOut()}
        />
        <Row
          destructive
          icon="trash-outline"
          label={t('settings.deletion.open')}
          onPress={() => setDeleting(true)}
        />
      </RowGroup>
      {deleting && <DeleteAccountSheet onClose={() => setDeleting(false)} />}
    </>
  );
}
