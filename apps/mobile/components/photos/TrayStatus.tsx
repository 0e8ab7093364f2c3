import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';
import { Button } from '@/components/ui/Button';
import { FieldProblem } from '@/components/ui/FieldFrame';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { describeError } from '@/lib/i18n/describe-error';
import { formatBytes } from '@/lib/photos/format';
import type { TrayPhoto } from '@/lib/photos/tray-photo';
import { corners, space } from '@/theme/tokens';

interface Props {
  photo: TrayPhoto;
  retryLabel: string;
  onRetry: () => void;
}

function Note({ children }: { children: string }): ReactElement {
  return (
    <Text variant="footnote" tone="secondary" style={styles.note}>
      {children}
    </Text>
  );
}

/** How far a photo has come: optimizing, uploading, failed, or how much smaller it became. */
export function TrayStatus({ photo, retryLabel, onRetry }: Props): ReactElement | null {
  const { t } = useTranslation();
  switch (photo.stage) {
    case 'optimizing':
      return <Note>{t('editor.photos.optimizing')}</Note>;
    case 'uploading':
      return (
        <View style={styles.stack}>
          <Note>{t('editor.photos.uploading', { percent: Math.floor(photo.progress * 100) })}</Note>
          <View style={styles.track}>
            <ProgressBar aria-label={t('editor.photos.uploadProgress')} progress={photo.progress} />
          </View>
        </View>
      );
    case 'failed':
      return (
        <View style={styles.stack}>
          <FieldProblem>{t('editor.photos.failed', { reason: describeError(photo.error) })}</FieldProblem>
          <Button
            compact
            kind="secondary"
            icon="refresh"
            label={t('common.retry')}
            aria-label={retryLabel}
            onPress={onRetry}
          />
        </View>
      );
    case 'uploaded':
      if (!photo.fresh) return null;
      return (
        <View style={styles.line}>
          <Icon name="checkmark-circle" size={16} tone="success" />
          <Note>{`${formatBytes(photo.fresh.originalBytes)} → ${formatBytes(photo.photo.bytes)}`}</Note>
        </View>
      );
  }
}

const styles = StyleSheet.create({
  note: { flexShrink: 1, fontVariant: ['tabular-nums'] },
  stack: { gap: space.xs },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  track: { height: 4, borderRadius: corners.pill, overflow: 'hidden' },
});
