import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { NicknameField } from '@/components/auth/NicknameField';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { useNicknameForm } from '@/hooks/use-nickname-form';
import { confirmDiscard } from '@/lib/confirm/questions';

export function NicknameSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const form = useNicknameForm(onClose);
  const { isDirty } = useFormState({ control: form.control });
  const leave = async (): Promise<void> => {
    if (!isDirty || (await confirmDiscard())) onClose();
  };
  return (
    <Sheet
      title={t('settings.rename')}
      onClose={() => void leave()}
      footer={<Button label={t('common.save')} busy={form.saving} onPress={form.save} />}
    >
      <NicknameField form={form} />
    </Sheet>
  );
}
