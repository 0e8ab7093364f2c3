import { accountApi, type Account } from '@buddy/core';
import { useQueryClient } from '@tanstack/react-query';
import { useLayoutEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NicknameStep } from '@/components/auth/NicknameStep';
import { DogEditorForm } from '@/components/dog-editor/DogEditorForm';
import { HomePicker } from '@/components/home/HomePicker';
import { BackButton } from '@/components/ui/BackButton';
import { useAccount } from '@/hooks/use-account';
import { useAndroidBack } from '@/hooks/use-android-back';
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
  useAndroidBack(step > 1, () => setRevisited(step - 1));

  useLayoutEffect(() => {
    navigation.setOptions({
      title: t('auth.step', { step, steps: STEPS }),
      // Anything but null would still get a button's place, which iOS draws.
      headerLeft: () => (step > 1 ? <BackButton onPress={() => setRevisited(step - 1)} /> : null),
    });
  }, [navigation, step, t]);

  const moveOn = (): void => setRevisited(null);
  const finish = (): void => {
    client.setQueryData<Account>(keyOf(accountApi.read), { ...account, onboarded: true });
  };

  if (step === 1) return <NicknameStep onSaved={moveOn} />;
  if (step === 2) return <HomePicker onSaved={moveOn} />;
  return <DogEditorForm heading={t('auth.dogTitle')} onSaved={finish} />;
}
