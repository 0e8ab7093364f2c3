import { SIGN_IN_LIMITS, signInCodeSchema } from '@buddy/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { FailureCallout } from '@/components/ui/Callout';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { useAndroidBack } from '@/hooks/use-android-back';
import { useSendCode, useVerifyCode } from '@/hooks/use-email-sign-in';
import { useServerInfo } from '@/hooks/use-server-info';
import { describeError } from '@/lib/i18n/describe-error';
import { showToast } from '@/stores/toast';
import { fonts } from '@/theme/tokens';

export function CodeStep({ email, onBack }: { email: string; onBack: () => void }): ReactElement {
  const { t } = useTranslation();
  const delivery = useServerInfo()?.codeDelivery ?? 'email';
  const verify = useVerifyCode(email);
  const resend = useSendCode();
  const [typed, setTyped] = useState('');
  const [malformed, setMalformed] = useState(false);
  useAndroidBack(true, onBack);

  const verifyIfComplete = (text: string): boolean => {
    const code = signInCodeSchema.safeParse(text);
    if (code.success && !verify.isPending) verify.mutate(code.data);
    return code.success;
  };
  const type = (text: string): void => {
    setTyped(text);
    setMalformed(false);
    verifyIfComplete(text);
  };
  const submit = (): void => setMalformed(!verifyIfComplete(typed));
  const startOver = (): void => {
    setTyped('');
    verify.reset();
    showToast(t('auth.resent'));
  };
  const refusal = verify.error ? describeError(verify.error) : undefined;

  return (
    <Card>
      <Text role="heading" variant="title">
        {t('auth.codeTitle')}
      </Text>
      <Text variant="subhead" tone="secondary">
        {t(`auth.codeSent.${delivery}`, { email, minutes: SIGN_IN_LIMITS.codeMinutes })}
      </Text>
      <TextField
        label={t('auth.code')}
        value={typed}
        onChangeText={type}
        onSubmitEditing={submit}
        error={malformed ? t('auth.codeMalformed') : refusal}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        style={styles.code}
      />
      <Button label={t('auth.signIn')} busy={verify.isPending} onPress={submit} />
      <FailureCallout error={resend.error} />
      <Button
        compact
        kind="secondary"
        label={t('auth.resend')}
        busy={resend.isPending}
        onPress={() => resend.mutate(email, { onSuccess: startOver })}
      />
      <Button compact kind="plain" label={t('auth.otherEmail')} onPress={onBack} />
    </Card>
  );
}

const styles = StyleSheet.create({
  code: { fontSize: fonts.title.fontSize, fontWeight: '600', letterSpacing: 6, textAlign: 'center' },
});
