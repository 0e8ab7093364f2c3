import { TEXT_LIMITS, type DogProfile, type OwnDog } from '@buddy/core';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AddDogFirst } from '@/components/dog-editor/AddDogFirst';
import { Button } from '@/components/ui/Button';
import { Callout, FailureCallout } from '@/components/ui/Callout';
import { ChooseOne } from '@/components/ui/Choices';
import { Sheet } from '@/components/ui/Sheet';
import { PendingView } from '@/components/ui/StateView';
import { FormTextField } from '@/components/ui/TextField';
import { useHelloForm } from '@/hooks/use-hello-form';
import { useOnline } from '@/hooks/use-online';

interface Props<MyDogs> {
  dog: DogProfile;
  myDogs: MyDogs;
  onClose: () => void;
}

function HelloForm({ dog, myDogs, onClose }: Props<[OwnDog, ...OwnDog[]]>): ReactElement {
  const { t } = useTranslation();
  const online = useOnline();
  const { control, send, close, sending, failure } = useHelloForm(dog, myDogs[0].id, onClose);
  const { field: fromDog } = useController({ control, name: 'fromDogId' });

  const footer = (
    <>
      {online ? (
        <FailureCallout error={failure} />
      ) : (
        <Callout tone="danger" icon="cloud-offline-outline" text={t('chat.hello.offline')} />
      )}
      <Button label={t('chat.send')} busy={sending} disabled={!online} onPress={send} />
    </>
  );
  return (
    <Sheet title={t('chat.hello.title', { name: dog.name })} onClose={close} footer={footer}>
      {dog.cautions ? <Callout tone="caution" title={t('dog.field.cautions')} text={dog.cautions} /> : null}
      {myDogs.length > 1 && (
        <ChooseOne
          label={t('chat.hello.fromDog')}
          options={myDogs.map(({ id }) => id)}
          labelOf={(chosen) => myDogs.find(({ id }) => id === chosen)?.name ?? ''}
          value={fromDog.value}
          onChange={fromDog.onChange}
        />
      )}
      <FormTextField
        multiline
        control={control}
        name="message"
        label={t('chat.message')}
        placeholder={t('chat.hello.placeholder')}
        hint={t('chat.hello.hint', { name: dog.owner.nickname })}
        limit={TEXT_LIMITS.hello}
      />
    </Sheet>
  );
}

export function HelloSheet({ dog, myDogs, onClose }: Props<UseInfiniteQueryResult<OwnDog[]>>): ReactElement {
  const { t } = useTranslation();
  const [first, ...others] = myDogs.data?.filter(({ hidden }) => !hidden) ?? [];
  if (first) return <HelloForm dog={dog} myDogs={[first, ...others]} onClose={onClose} />;

  return (
    <Sheet title={t('chat.hello.title', { name: dog.name })} onClose={onClose}>
      {myDogs.data ? (
        <AddDogFirst why={t('chat.hello.noDog')} onLeave={onClose} />
      ) : (
        <PendingView query={myDogs} />
      )}
    </Sheet>
  );
}
