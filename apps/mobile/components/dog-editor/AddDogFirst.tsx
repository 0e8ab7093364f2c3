import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { StateView } from '@/components/ui/StateView';

/** Stands in for a form that needs a dog which neighbours can see. */
export function AddDogFirst({ why, onLeave }: { why: string; onLeave?: () => void }): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const openEditor = (): void => {
    onLeave?.();
    navigate('DogEditor');
  };
  return (
    <StateView icon="paw" title={t('editor.myDogs.needed')} body={why}>
      <Button label={t('editor.addTitle')} onPress={openEditor} />
    </StateView>
  );
}
