import type { Notice } from '@buddy/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AddDogFirst } from '@/components/dog-editor/AddDogFirst';
import { NoticeEditorForm } from '@/components/notices/NoticeEditorForm';
import { NoticeGone } from '@/components/notices/NoticeGone';
import { PendingView } from '@/components/ui/StateView';
import { useAccount } from '@/hooks/use-account';
import { useMyDogs } from '@/hooks/use-my-dogs';
import { useNotice } from '@/hooks/use-notices';
import type { ScreenProps } from '@/lib/navigation/routes';
import { showToast } from '@/stores/toast';

function EditorOnceDogsLoad({ notice, onSaved }: { notice?: Notice; onSaved: () => void }): ReactElement {
  const { t } = useTranslation();
  const query = useMyDogs();
  if (!query.data) return <PendingView query={query} />;

  const dogs = query.data.filter(({ hidden }) => !hidden);
  if (dogs.length > 0) return <NoticeEditorForm dogs={dogs} notice={notice} onSaved={onSaved} />;
  return <AddDogFirst why={t('walks.editor.noDog')} />;
}

function EditorOnceNoticeLoads({ id, onSaved }: { id: string; onSaved: () => void }): ReactElement {
  const query = useNotice(id);
  const account = useAccount();
  if (query.data === undefined) return <PendingView query={query} />;
  if (query.data?.ownerId !== account.id) return <NoticeGone />;
  return <EditorOnceDogsLoad notice={query.data} onSaved={onSaved} />;
}

export function NoticeEditorScreen({ route, navigation }: ScreenProps<'NoticeEditor'>): ReactElement {
  const { t } = useTranslation();
  const id = route.params?.noticeId;

  function finish(): void {
    showToast(t(id ? 'walks.editor.saved' : 'walks.editor.posted'));
    if (id) navigation.goBack();
    else navigation.popTo('Tabs', { screen: 'Walks' });
  }

  return id ? <EditorOnceNoticeLoads id={id} onSaved={finish} /> : <EditorOnceDogsLoad onSaved={finish} />;
}
