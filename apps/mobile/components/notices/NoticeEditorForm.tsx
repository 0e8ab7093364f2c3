import type { Notice, NoticeInput, OwnDog } from '@buddy/core';
import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { MapPage } from '@/components/map/MapPage';
import { PinMap } from '@/components/map/PinMap';
import { Button } from '@/components/ui/Button';
import { FieldProblem } from '@/components/ui/FieldFrame';
import { Page } from '@/components/ui/Page';
import { useLeaveGuard } from '@/hooks/use-leave-guard';
import { useSaveNotice } from '@/hooks/use-notice-changes';
import { useNoticeForm } from '@/hooks/use-notice-form';
import { useScreenTitle } from '@/hooks/use-screen-title';
import { confirmNonCommercial } from '@/lib/confirm/questions';
import { NoticeConfirmation } from './NoticeConfirmation';
import { NoticeFields } from './NoticeFields';
import { SpotWarning } from './SpotWarning';

type Step = { name: 'fields' | 'map' } | { name: 'confirm'; walk: NoticeInput };

interface Props {
  dogs: OwnDog[];
  /** Left out, a new notice is posted. */
  notice?: Notice;
  onSaved: () => void;
}

/** The fields, the map and the confirmation are steps of one screen, and going back returns to the fields. */
export function NoticeEditorForm({ dogs, notice, onSaved }: Props): ReactElement {
  const { t } = useTranslation();
  const { control, handleSubmit, placePin } = useNoticeForm(dogs, notice);
  const { isDirty, errors } = useFormState({ control });
  const point = useWatch({ control, name: 'point' });
  const save = useSaveNotice(notice?.id);
  const [step, setStep] = useState<Step>({ name: 'fields' });
  const showFields = (): void => setStep({ name: 'fields' });

  const onFields = step.name === 'fields';
  useScreenTitle(t(`walks.editor.titles.${onFields && notice ? 'edit' : step.name}`));
  useLeaveGuard(onFields && isDirty && !save.isSuccess);
  usePreventRemove(!onFields && !save.isSuccess, showFields);

  // In an effect, so that both guards are down by the time the screen closes.
  const finish = useEffectEvent(onSaved);
  useEffect(() => {
    if (save.isSuccess) finish();
  }, [save.isSuccess]);

  const review = handleSubmit(async (walk) => {
    if (!(await confirmNonCommercial(walk.placeName, walk.note))) return;
    save.reset();
    setStep({ name: 'confirm', walk });
  });

  const dog = step.name === 'confirm' && dogs.find(({ id }) => id === step.walk.dogId);
  if (step.name === 'confirm' && dog) {
    return <NoticeConfirmation walk={step.walk} dog={dog} isNew={!notice} save={save} onBack={showFields} />;
  }
  if (step.name === 'map') {
    const footer = (
      <>
        <SpotWarning point={point} />
        <Button label={t('walks.editor.usePin')} disabled={!point} onPress={showFields} />
      </>
    );
    return (
      <MapPage footer={footer}>
        <PinMap pin={point} onPin={placePin} />
      </MapPage>
    );
  }
  const footer = (
    <>
      {Object.keys(errors).length > 0 && <FieldProblem>{t('editor.checkFields')}</FieldProblem>}
      <Button label={t('walks.editor.review')} busy={save.isPending} onPress={() => void review()} />
    </>
  );
  return (
    <Page footer={footer}>
      <NoticeFields
        control={control}
        dogs={dogs}
        isNew={!notice}
        onOpenMap={() => setStep({ name: 'map' })}
      />
    </Page>
  );
}
