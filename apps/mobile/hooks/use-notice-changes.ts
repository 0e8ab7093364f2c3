import { noticesApi, type Notice, type NoticeInput } from '@buddy/core';
import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { api } from '@/lib/api/client';
import { keyOf } from '@/lib/cache/queries';
import { confirm } from '@/lib/confirm';
import { describeError } from '@/lib/i18n/describe-error';
import { toNoticeInput } from '@/lib/notices/notice-form';
import { randomId } from '@/lib/random-id';
import { showToast } from '@/stores/toast';

const LISTS = { queryKey: keyOf(noticesApi.list) };

/** Posts a notice, or edits the one with this id. */
export function useSaveNotice(id: string | undefined): UseMutationResult<Notice, Error, NoticeInput> {
  const client = useQueryClient();
  const [clientId] = useState(randomId);
  return useMutation({
    async mutationFn(body: NoticeInput) {
      if (id) return api(noticesApi.update, { params: { id }, body });
      const posted = await api(noticesApi.create, { body: { ...body, clientId } });
      // After a lost reply this is the first attempt's notice, and the form may have changed since.
      const asTyped = JSON.stringify(toNoticeInput(posted)) === JSON.stringify(toNoticeInput(body));
      return asTyped ? posted : api(noticesApi.update, { params: { id: posted.id }, body });
    },
    onSuccess(notice) {
      client.setQueryData(keyOf(noticesApi.read, { params: { id: notice.id } }), notice);
      return client.invalidateQueries(LISTS);
    },
  });
}

type Removal = { kind: 'cancel' | 'end' | 'delete'; id: string } | { kind: 'deleteAll' };

function send(removal: Removal): Promise<void> {
  if (removal.kind === 'deleteAll') return api(noticesApi.removePast);
  const params = { id: removal.id };
  return removal.kind === 'delete' ? api(noticesApi.remove, { params }) : api(noticesApi.cancel, { params });
}

/** Each way of taking a notice down asks first, and says how it went. */
export function useNoticeRemoval(onDone?: () => void): { ask: (removal: Removal) => void; busy: boolean } {
  const { t } = useTranslation();
  const client = useQueryClient();
  const { mutate, isPending } = useMutation({
    mutationFn: send,
    async onSuccess(_, { kind }) {
      await client.invalidateQueries(LISTS);
      client.removeQueries({ queryKey: keyOf(noticesApi.read), type: 'inactive' });
      showToast(t(`walks.removal.${kind}.done`));
      onDone?.();
    },
    onError: (error) => showToast(describeError(error)),
  });

  async function ask(removal: Removal): Promise<void> {
    const { kind } = removal;
    const sure = await confirm({
      title: t(`walks.removal.${kind}.title`),
      message: t(`walks.removal.${kind}.message`),
      confirmLabel: t(`walks.removal.${kind}.action`),
      cancelLabel: t('walks.removal.keep'),
      destructive: true,
    });
    if (sure) mutate(removal);
  }

  return { ask: (removal) => void ask(removal), busy: isPending };
}
