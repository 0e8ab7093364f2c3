import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { FailureCallout } from '@/components/ui/Callout';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useDeleteAccount } from '@/hooks/use-delete-account';

export function DeleteAccountSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { mutate, isPending, error } = useDeleteAccount();
  return (
    <Sheet
      title={t('settings.deletion.title')}
      onClose={() => isPending || onClose()}
      footer={
        <>
          <FailureCallout error={error} />
          <Button
            kind="destructive"
            label={t('settings.deletion.confirm')}
            busy={isPending}
            onPress={mutate}
          />
          <Button kind="plain" label={t('settings.deletion.cancel')} disabled={isPending} onPress={onClose} />
        </>
      }
    >
      <Text>{t('settings.deletion.removed')}</Text>
      <Text variant="subhead" tone="secondary">
        {t('settings.deletion.messages')}
      </Text>
      <Text variant="subhead" tone="secondary">
        {t('settings.deletion.kept')}
      </Text>
    </Sheet>
  );
}
