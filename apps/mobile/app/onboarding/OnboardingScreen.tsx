import { accountApi, type Account } from '@buddy/core';
import { useQueryClient } from '@tanstack/react-query';
import { useLayoutEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NicknameStep } from '@/components/auth/NicknameStep';
import { DogEditorForm } from '@/components/dog-editor/DogEditorForm';
import { HomePicker } from '@/components/home/HomePicker';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { signOut } from '@/hooks/sign-out';
import { useAccount } from '@/hooks/use-account';
import { keyOf } from '@/lib/cache/queries';
import type { ScreenProps } from '@/lib/navigation/routes';

const STEPS = 3;

function firstUnfinishedStep({ nickname, homePoint }: Account): number {
  if (nickname === null) return 1;
  return homePoint === null ? 2 : 3;
}

export function OnboardingScreen({ navigation }: ScreenProps<'Onboarding'>): ReactElement {
  const { t } = useTranslation();
  const client = useQueryClient();
  const account = useAccount();
  const [revisited, setRevisited] = useState<number | null>(null);
  const step = revisited ?? firstUnfinishedStep(account);

  useLayoutEffect(() => {
    navigation.setOptions({
      title: t('auth.step', { step, steps: STEPS }),
      headerLeft: () =>
        step > 1 && (
          <IconButton icon="chevron-back" label={t('common.back')} onPress={() => setRevisited(step - 1)} />
        ),
      headerRight: () =>
        step === 1 && <Button compact kind="plain" label={t('common.signOut')} onPress={signOut} />,
    });
  }, [navigation, step, t]);

  const moveOn = (): void => setRevisited(null);
  const finish = (): void => {
    client.setQueryData<Account>(keyOf(accountApi.read), { ...account, onboarded: true });
  };

  if (step === 1) return <NicknameStep onSaved={moveOn} />;
  if (step === 2) return <HomePicker onSaved={moveOn} />;
  return <DogEditorForm onSaved={finish} />;
}
