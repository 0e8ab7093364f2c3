import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DeleteAccountSheet } from '@/components/settings/DeleteAccountSheet';
import { Button } from '@/components/ui/Button';
import { Page } from '@/components/ui/Page';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { signOut } from '@/hooks/sign-out';
import { useNicknameForm } from '@/hooks/use-nickname-form';
import { sizes } from '@/theme/tokens';
import { NicknameField } from './NicknameField';

export function NicknameStep({ onSaved }: { onSaved: () => void }): ReactElement {
  const { t } = useTranslation();
  const form = useNicknameForm(onSaved);
  const [deleting, setDeleting] = useState(false);
  return (
    <Page footer={<Button label={t('common.continue')} busy={form.saving} onPress={form.save} />}>
      <Text role="heading" variant="title">
        {t('auth.nicknameTitle')}
      </Text>
      <NicknameField form={form} />
      {/* Settings is out of reach until there is a dog, and leaving must not depend on adding one. */}
      <View style={styles.exits}>
        <Button compact kind="plain" label={t('common.signOut')} onPress={signOut} />
        <Touchable onPress={() => setDeleting(true)} style={styles.leave}>
          <Text variant="footnote" tone="secondary" style={styles.link}>
            {t('settings.deletion.instead')}
          </Text>
        </Touchable>
      </View>
      {deleting && <DeleteAccountSheet onClose={() => setDeleting(false)} />}
    </Page>
  );
}

const styles = StyleSheet.create({
  exits: { alignItems: 'center', marginTop: 'auto' },
  leave: { minHeight: sizes.target, justifyContent: 'center' },
  link: { textDecorationLine: 'underline' },
});
