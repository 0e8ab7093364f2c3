import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Page } from '@/components/ui/Page';
import { StateView } from '@/components/ui/StateView';
import { Text } from '@/components/ui/Text';
import { useUnsent } from '@/hooks/use-outbox';
import { UnsentState } from './UnsentState';

/** Does not say why the chat is gone. What was never sent is still shown, so that it does not pass for delivered. */
export function GoneChat({ conversationId }: { conversationId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const unsent = useUnsent(conversationId);
  return (
    <Page>
      <StateView icon="chatbubbles-outline" title={t('chat.gone')}>
        <Button label={t('common.back')} onPress={navigation.goBack} />
      </StateView>
      {unsent.map((message) => (
        <Card key={message.clientId}>
          <Text selectable>{message.body}</Text>
          <UnsentState message={message} />
        </Card>
      ))}
    </Page>
  );
}
