import { emailSchema } from '@buddy/core';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button } from '@/components/ui/Button';
import { FailureCallout } from '@/components/ui/Callout';
import { Card } from '@/components/ui/Card';
import { FormTextField } from '@/components/ui/TextField';
import { useSendCode } from '@/hooks/use-email-sign-in';
import { PledgeBox } from './PledgeBox';
import { ProviderButtons } from './ProviderButtons';

const formSchema = z.object({ email: emailSchema, pledge: z.boolean().refine(Boolean) });

interface Props {
  /** The address that a code was last sent to, when the owner has come back to correct it. */
  lastEmail: string;
  onSent: (email: string) => void;
}

export function EmailStep({ lastEmail, onSent }: Props): ReactElement {
  const { t } = useTranslation();
  const sendCode = useSendCode();
  const { control, handleSubmit, trigger } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { email: lastEmail, pledge: lastEmail !== '' },
  });
  const { field: pledge, fieldState } = useController({ control, name: 'pledge' });
  const submit = handleSubmit(({ email }) => sendCode.mutate(email, { onSuccess: () => onSent(email) }));

  return (
    <Card>
      <PledgeBox
        accepted={pledge.value}
        missing={fieldState.invalid && !pledge.value}
        onChange={pledge.onChange}
      />
      <FormTextField
        control={control}
        name="email"
        label={t('auth.email')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        onSubmitEditing={() => void submit()}
      />
      <FailureCallout error={sendCode.error} />
      <Button label={t('auth.sendCode')} busy={sendCode.isPending} onPress={submit} />
      <ProviderButtons checkPledge={() => trigger('pledge')} />
    </Card>
  );
}
