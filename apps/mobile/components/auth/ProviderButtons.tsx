import type { Provider } from '@buddy/core';
import { GoogleSigninButton } from '@react-native-google-signin/google-signin';
import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
} from 'expo-apple-authentication';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { Callout } from '@/components/ui/Callout';
import { Text } from '@/components/ui/Text';
import { useOfferedProviders, useProviderSignIn } from '@/hooks/use-provider-sign-in';
import { ApiError, failedWith } from '@/lib/api/api-error';
import { describeError } from '@/lib/i18n/describe-error';
import { useScheme } from '@/theme/styles';
import { corners, sizes } from '@/theme/tokens';

/** Apple and Google each require their own button, which is why these differ from the app's. */
export function ProviderButtons({
  checkPledge,
}: {
  checkPledge: () => Promise<boolean>;
}): ReactElement | null {
  const { t } = useTranslation();
  const scheme = useScheme();
  const offered = useOfferedProviders();
  const { mutate, isPending, error } = useProviderSignIn(checkPledge);
  if (!offered.apple && !offered.google) return null;

  const start = (provider: Provider): void => {
    if (!isPending) mutate(provider);
  };
  const explained = error instanceof ApiError && !failedWith(error, 'invalid_identity');

  return (
    <>
      <Text variant="footnote" tone="secondary" centered>
        {t('settings.providers.or')}
      </Text>
      {offered.apple && (
        <AppleAuthenticationButton
          aria-label={t('settings.providers.apple')}
          buttonType={AppleAuthenticationButtonType.SIGN_IN}
          buttonStyle={AppleAuthenticationButtonStyle[scheme === 'dark' ? 'WHITE' : 'BLACK']}
          cornerRadius={corners.row}
          onPress={() => start('apple')}
          style={styles.button}
        />
      )}
      {offered.google && (
        <GoogleSigninButton
          aria-label={t('settings.providers.google')}
          size={GoogleSigninButton.Size.Wide}
          color={scheme}
          onPress={() => start('google')}
          style={styles.button}
        />
      )}
      {isPending && <ActivityIndicator aria-label={t('common.loading')} />}
      {error && (
        <Callout tone="danger" text={explained ? describeError(error) : t('settings.providers.failed')} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ button: { width: '100%', height: sizes.button } });
