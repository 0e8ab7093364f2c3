import type { DogProfile } from '@buddy/core';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { useMyDogs } from '@/hooks/use-my-dogs';
import { useNow } from '@/hooks/use-now';
import { clockTime, dayName } from '@/lib/chat/times';
import { HelloSheet } from './HelloSheet';

function StandingButton({ dog, onHello }: { dog: DogProfile; onHello: () => void }): ReactElement {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const now = useNow(60_000);
  const { standing } = dog;

  if (standing.state === 'sent')
    return <Button disabled icon="time-outline" label={t('chat.hello.pending')} />;
  if (standing.state === 'received') {
    const showRequests = (): void => navigation.navigate('Tabs', { screen: 'Chats' }, { pop: true });
    return <Button icon="mail-unread" label={t('chat.hello.answer')} onPress={showRequests} />;
  }
  if (standing.state === 'friends') {
    const { conversationId } = standing;
    const openChat = (): void => navigation.navigate('Chat', { conversationId }, { pop: true });
    return <Button icon="chatbubble" label={t('chat.hello.openChat')} onPress={openChat} />;
  }
  if (standing.state === 'waiting' && Date.parse(standing.until) > now) {
    const when = { day: dayName(standing.until, now, i18n), time: clockTime(standing.until, i18n) };
    return <Button disabled label={t('chat.hello.askAgain', when)} />;
  }
  return <Button icon="paw" label={t('chat.hello.say')} onPress={onHello} />;
}

/** The main action of a dog's page, which always shows where things stand with its owner. */
export function HelloButton({ dog }: { dog: DogProfile }): ReactElement {
  // Read here, so that the sheet opens with them in hand.
  const myDogs = useMyDogs();
  const [writing, setWriting] = useState(false);
  return (
    <>
      <StandingButton dog={dog} onHello={() => setWriting(true)} />
      {writing && <HelloSheet dog={dog} myDogs={myDogs} onClose={() => setWriting(false)} />}
    </>
  );
}
