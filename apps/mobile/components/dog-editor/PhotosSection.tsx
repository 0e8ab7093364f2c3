import { DOG_LIMITS } from '@buddy/core';
import { Fragment, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { useStore } from 'zustand';
import { PhotoTile } from '@/components/photos/PhotoTile';
import { PickButtons } from '@/components/photos/PickButtons';
import { TrayOmissions } from '@/components/photos/TrayOmissions';
import { Card } from '@/components/ui/Card';
import { DogAvatar } from '@/components/ui/DogAvatar';
import { FieldProblem } from '@/components/ui/FieldFrame';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import type { DogControl } from '@/hooks/use-dog-draft';
import type { PhotoTray } from '@/stores/photo-tray';
import { space } from '@/theme/tokens';
import { CardText } from './CardText';
import { Reveal } from './Reveal';

const LIMIT = { limit: DOG_LIMITS.photos };

function Invitation(): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.invitation}>
      <DogAvatar photo={undefined} size={64} />
      <Text variant="headline" centered>
        {t('editor.photos.invitation')}
      </Text>
      <Text variant="subhead" tone="secondary" centered>
        {t('editor.photos.room', LIMIT)}
      </Text>
    </View>
  );
}

export function PhotosSection({ control, tray }: { control: DogControl; tray: PhotoTray }): ReactElement {
  const { t } = useTranslation();
  const photos = useStore(tray, (state) => state.photos);
  const {
    field: { ref },
    fieldState: { error },
  } = useController({ control, name: 'photoCount' });
  return (
    <Reveal handle={ref}>
      <Section title={t('editor.photos.title')} footnote={t('editor.photos.hint')}>
        <TrayOmissions tray={tray} />
        <Card flush>
          {photos.map((photo, index) => (
            <Fragment key={photo.id}>
              <PhotoTile
                tray={tray}
                photo={photo}
                index={index}
                isLast={index === photos.length - 1}
                cardText={<CardText control={control} />}
              />
              <Divider />
            </Fragment>
          ))}
          <View style={styles.adding}>
            {photos.length === 0 && <Invitation />}
            {photos.length < DOG_LIMITS.photos ? (
              <PickButtons
                tray={tray}
                libraryLabel={t('editor.photos.add')}
                cameraLabel={t('editor.photos.camera')}
              />
            ) : (
              <Text variant="footnote" tone="secondary" centered>
                {t('editor.photos.full', LIMIT)}
              </Text>
            )}
            {error?.message ? <FieldProblem>{error.message}</FieldProblem> : null}
          </View>
        </Card>
      </Section>
    </Reveal>
  );
}

const styles = StyleSheet.create({
  adding: { gap: space.sm, padding: space.md },
  invitation: { alignItems: 'center', gap: space.xs, paddingVertical: space.sm },
});
