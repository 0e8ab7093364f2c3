import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DogEditorForm } from '@/components/dog-editor/DogEditorForm';
import { GonePage } from '@/components/safety/GonePage';
import { PendingView } from '@/components/ui/StateView';
import { useLastKnown } from '@/hooks/use-last-known';
import { useMyDogs } from '@/hooks/use-my-dogs';
import { useScreenTitle } from '@/hooks/use-screen-title';
import type { ScreenProps } from '@/lib/navigation/routes';
import { showToast } from '@/stores/toast';

export function DogEditorScreen({ navigation, route }: ScreenProps<'DogEditor'>): ReactElement {
  const { t } = useTranslation();
  const dogId = route.params?.dogId;
  const query = useMyDogs();
  const listed = query.data?.find(({ id }) => id === dogId);
  // A dog that leaves the list while it is open, as a deleted one does, keeps its form until the screen closes.
  const dog = useLastKnown(dogId, listed);
  useScreenTitle(dog ? t('editor.editTitle', { name: dog.name }) : dogId ? '' : t('editor.addTitle'));

  function closeWith(message: string): void {
    navigation.goBack();
    showToast(message);
  }

  if (dogId && !dog) {
    if (!query.data || query.isFetching) return <PendingView query={query} />;
    return <GonePage icon="paw-outline" title={t('dog.gone')} />;
  }
  return (
    <DogEditorForm
      key={dogId}
      dog={dog}
      onSaved={({ name }) => closeWith(t('editor.saved', { name }))}
      onDeleted={({ name }) => closeWith(t('editor.deleted', { name }))}
    />
  );
}
