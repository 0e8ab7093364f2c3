import { dogsApi, helloSchema, requestsApi, type DogProfile, type Hello } from '@buddy/core';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useForm, type Control } from 'react-hook-form';
import { isOutage } from '@/lib/api/api-error';
import { api } from '@/lib/api/client';
import { keyOf } from '@/lib/cache/queries';
import { readRequestsAgain } from '@/lib/chat/live-cache';
import { confirmDiscard, confirmNonCommercial } from '@/lib/confirm/questions';
import { randomId } from '@/lib/random-id';

interface HelloForm {
  control: Control<Hello>;
  send: () => void;
  /** Asks first if there is text to lose. */
  close: () => void;
  sending: boolean;
  failure: Error | null;
}

export function useHelloForm(dog: DogProfile, fromDogId: string, onClose: () => void): HelloForm {
  const client = useQueryClient();
  const [clientId] = useState(randomId);
  const { control, handleSubmit, getValues } = useForm({
    resolver: zodResolver(helloSchema),
    defaultValues: { fromDogId, toDogId: dog.id, message: '' },
  });
  const sending = useMutation({
    mutationFn: (hello: Hello) => api(requestsApi.send, { body: { ...hello, clientId } }),
    onSuccess: ({ id: requestId }) => {
      client.setQueriesData<DogProfile | null>({ queryKey: keyOf(dogsApi.profile) }, (profile) =>
        profile?.owner.id === dog.owner.id
          ? { ...profile, standing: { state: 'sent', requestId } }
          : undefined,
      );
      onClose();
    },
    onSettled: (_request, error) => {
      if (!isOutage(error)) void readRequestsAgain(client);
    },
  });

  const submit = handleSubmit(async (hello) => {
    if (await confirmNonCommercial(hello.message)) sending.mutate(hello);
  });
  const leave = async (): Promise<void> => {
    if (!getValues('message').trim() || (await confirmDiscard())) onClose();
  };
  return {
    control,
    send: () => void submit(),
    close: () => void leave(),
    sending: sending.isPending,
    failure: sending.error,
  };
}
