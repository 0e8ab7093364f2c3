import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GonePage } from '@/components/safety/GonePage';
import type { Reportable } from '@/components/safety/SafetySheet';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useUnsent } from '@/hooks/use-outbox';
import { UnsentState } from './UnsentState';

interface Props {
  conversationId: string;
  about?: Reportable;
}

/** Does not say why the chat is gone. What was never sent is still shown, so that it does not pass for delivered. */
export function GoneChat({ conversationId, about }: Props): ReactElement {
  const { t } = useTranslation();
  const unsent = useUnsent(conversationId);
  return (
    <GonePage icon="chatbubbles-outline" title={t('chat.gone')} about={about}>
      {unsent.map((message) => (
        <Card key={message.clientId}>
          <Text selectable>{message.body}</Text>
          <UnsentState message={message} />
        </Card>
      ))}
    </GonePage>
  );
}
