import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { useAccount } from '@/hooks/use-account';

/** Goes around onboarding, since a moderator need not have a dog. */
export function ConsoleShortcut({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { role } = useAccount();
  return (
    <>
      {role === 'moderator' && (
        <Button
          compact
          kind="plain"
          icon="shield-outline"
          label={t('moderation.invitation')}
          onPress={() => navigate('Moderation')}
        />
      )}
      {children}
    </>
  );
}
