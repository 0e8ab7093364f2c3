import { TEXT_LIMITS } from '@buddy/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FailureCallout } from '@/components/ui/Callout';
import { FormTextField } from '@/components/ui/TextField';
import type { NicknameForm } from '@/hooks/use-nickname-form';

export function NicknameField({ form }: { form: NicknameForm }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <FormTextField
        control={form.control}
        name="nickname"
        label={t('auth.nickname')}
        hint={t('auth.nicknameHint')}
        limit={TEXT_LIMITS.nickname}
        autoFocus
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={form.save}
      />
      <FailureCallout error={form.failure} />
    </>
  );
}
