import type { OwnDog } from '@buddy/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { PickButtons } from '@/components/photos/PickButtons';
import { TrayOmissions } from '@/components/photos/TrayOmissions';
import { TrayStatus } from '@/components/photos/TrayStatus';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { alreadyOnDog, type TrayPhoto } from '@/lib/photos/tray-photo';
import type { PhotoTray } from '@/stores/photo-tray';
import { space } from '@/theme/tokens';
import { ModeratorNote } from './ModeratorNote';
import { ProofPill } from './ProofPill';
import { ProofThumbnail } from './ProofThumbnail';

function NewProof({ tray, proof }: { tray: PhotoTray; proof: TrayPhoto }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <View style={styles.line}>
        <ProofThumbnail proof={proof} />
        <View style={styles.text}>
          <Text variant="subheadStrong">{t('editor.proof.fresh')}</Text>
          <TrayStatus
            photo={proof}
            retryLabel={t('editor.proof.retry')}
            onRetry={() => tray.retry(proof.id)}
          />
        </View>
        <IconButton
          icon="trash-outline"
          label={t('editor.proof.remove')}
          onPress={() => tray.remove(proof.id)}
        />
      </View>
      <Text variant="subhead" tone="secondary">
        {t('editor.proof.freshDetail')}
      </Text>
    </>
  );
}

function SavedProof({ tray, dog }: { tray: PhotoTray; dog?: OwnDog }): ReactElement {
  const { t } = useTranslation();
  const status = dog?.proofStatus ?? 'none';
  return (
    <>
      <View style={styles.line}>
        {dog?.proof && <ProofThumbnail proof={alreadyOnDog(dog.proof)} />}
        <View style={styles.text}>
          <ProofPill status={status} />
          <Text variant="subhead" tone="secondary">
            {t(`editor.proof.detail.${status}`)}
          </Text>
        </View>
      </View>
      {dog?.proofStatus === 'rejected' && <ModeratorNote note={dog.proofNote} />}
      <PickButtons
        tray={tray}
        libraryLabel={t(status === 'none' ? 'editor.proof.add' : 'editor.proof.replace')}
        cameraLabel={t('editor.proof.camera')}
      />
    </>
  );
}

export function ProofSection({ tray, dog }: { tray: PhotoTray; dog?: OwnDog }): ReactElement {
  const { t } = useTranslation();
  const proof = useStore(tray, (state) => state.photos[0]);
  return (
    <Section title={t('editor.proof.title')} footnote={t('editor.proof.privacy')}>
      <TrayOmissions tray={tray} />
      <Card>{proof ? <NewProof tray={tray} proof={proof} /> : <SavedProof tray={tray} dog={dog} />}</Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  text: { flex: 1, gap: space.xs },
});
