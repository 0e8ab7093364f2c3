import { TEXT_LIMITS } from '@buddy/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { FailureCallout } from '@/components/ui/Callout';
import { Page } from '@/components/ui/Page';
import { Text } from '@/components/ui/Text';
import { FormTextField } from '@/components/ui/TextField';
import { useNicknameForm } from '@/hooks/use-nickname-form';

export function NicknameStep({ onSaved }: { onSaved: () => void }): ReactElement {
  const { t } = useTranslation();
  const { control, save, saving, failure } = useNicknameForm(onSaved);
  return (
    <Page footer={<Button label={t('common.continue')} busy={saving} onPress={save} />}>
      <Text role="heading" variant="title">
        {t('auth.nicknameTitle')}
      </Text>
      <FormTextField
        control={control}
        name="nickname"
        label={t('auth.nickname')}
        hint={t('auth.nicknameHint')}
        limit={TEXT_LIMITS.nickname}
        autoFocus
        autoCorrect={false}
        returnKeyType="next"
        onSubmitEditing={save}
      />
      <FailureCallout error={failure} />
    </Page>
  );
}
