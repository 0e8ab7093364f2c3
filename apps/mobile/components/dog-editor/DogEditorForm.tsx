import { useRef, type ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ScrollView } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { FieldProblem } from '@/components/ui/FieldFrame';
import { Page } from '@/components/ui/Page';
import { Text } from '@/components/ui/Text';
import { useDogEditor, type DogEditorOptions } from '@/hooks/use-dog-editor';
import { space } from '@/theme/tokens';
import { BasicsSection } from './BasicsSection';
import { CharacterSections } from './CharacterSections';
import { HiddenCallout } from './HiddenCallout';
import { PhotosSection } from './PhotosSection';
import { ProofSection } from './ProofSection';
import { ScrollToView } from './Reveal';

/** Adds a dog, or edits `dog`. It fills the screen below a header. */
export function DogEditorForm({
  heading,
  ...options
}: DogEditorOptions & { heading?: string }): ReactElement {
  const { dog } = options;
  const { t } = useTranslation();
  const { control, photos, proofs, restored, activity, problem, save, remove } = useDogEditor(options);
  const { errors, submitCount } = useFormState({ control });
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);

  function scrollTo(view: View): void {
    if (content.current) view.measureLayout(content.current, (_, y) => scroller.current?.scrollTo({ y }));
  }

  const message = submitCount > 0 && Object.keys(errors).length > 0 ? t('editor.checkFields') : problem;
  const footer = (
    <>
      {message ? <FieldProblem>{message}</FieldProblem> : null}
      <Button
        label={t(activity === 'waiting' ? 'editor.waiting' : 'common.save')}
        busy={activity === 'waiting' || activity === 'saving'}
        disabled={activity === 'deleting'}
        onPress={save}
      />
    </>
  );

  return (
    <Page scrollRef={scroller} footer={footer}>
      <ScrollToView value={scrollTo}>
        <View ref={content} style={styles.content}>
          {heading ? (
            <Text role="heading" variant="title">
              {heading}
            </Text>
          ) : null}
          {restored && <Callout icon="time-outline" text={t('editor.restored')} />}
          {dog?.hidden && <HiddenCallout dog={dog} />}
          <PhotosSection control={control} tray={photos} />
          <BasicsSection control={control} />
          <CharacterSections control={control} />
          <ProofSection tray={proofs} dog={dog} />
          {dog && (
            <Button
              kind="destructive"
              label={t('editor.delete', { name: dog.name })}
              busy={activity === 'deleting'}
              disabled={activity === 'waiting' || activity === 'saving'}
              onPress={remove}
            />
          )}
        </View>
      </ScrollToView>
    </Page>
  );
}

const styles = StyleSheet.create({ content: { gap: space.xl } });
