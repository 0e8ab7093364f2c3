import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useLinkReady } from '@/hooks/use-link-ready';
import { useOutbox } from '@/hooks/use-outbox';
import { ApiError } from '@/lib/api/api-error';
import type { Unsent } from '@/lib/chat/outbox';
import { describeError } from '@/lib/i18n/describe-error';
import { space } from '@/theme/tokens';

/** Under a message that is still in the outbox: why, and what can be done if it was refused. */
export function UnsentState({ message: { clientId, failure } }: { message: Unsent }): ReactElement {
  const { t } = useTranslation();
  const outbox = useOutbox();
  const ready = useLinkReady();
  if (!failure) {
    return (
      <Text variant="footnote" tone="secondary">
        {t(ready ? 'chat.state.sending' : 'chat.state.waiting')}
      </Text>
    );
  }
  return (
    <>
      <Text role="alert" variant="footnote" tone="danger" style={styles.reason}>
        {t('chat.state.failed', { reason: describeError(new ApiError(failure.code, failure.message)) })}
      </Text>
      <View style={styles.actions}>
        <Button compact kind="plain" label={t('common.delete')} onPress={() => outbox.remove(clientId)} />
        <Button
          compact
          kind="secondary"
          icon="refresh"
          label={t('common.retry')}
          onPress={() => outbox.mark(clientId)}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  reason: { textAlign: 'right' },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: space.sm },
});
