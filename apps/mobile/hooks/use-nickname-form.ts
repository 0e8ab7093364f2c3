import { nicknameSchema } from '@buddy/core';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type Control } from 'react-hook-form';
import { z } from 'zod';
import { confirmNonCommercial } from '@/lib/confirm/questions';
import { useAccount, useChangeAccount } from './use-account';

const formSchema = z.object({ nickname: nicknameSchema });

export interface NicknameForm {
  control: Control<z.infer<typeof formSchema>>;
  save: () => void;
  saving: boolean;
  failure: Error | null;
}

export function useNicknameForm(onSaved: () => void): NicknameForm {
  const change = useChangeAccount();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { nickname: useAccount().nickname ?? '' },
  });
  const submit = handleSubmit(async ({ nickname }) => {
    if (await confirmNonCommercial(nickname)) change.mutate({ nickname }, { onSuccess: onSaved });
  });
  return { control, save: () => void submit(), saving: change.isPending, failure: change.error };
}
