import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Wrap } from '@/components/ui/Pill';
import type { PhotoTray } from '@/stores/photo-tray';

interface Props {
  tray: PhotoTray;
  libraryLabel: string;
  cameraLabel: string;
}

export function PickButtons({ tray, libraryLabel, cameraLabel }: Props): ReactElement {
  const look = { compact: true, kind: 'secondary', style: styles.button } as const;
  return (
    <Wrap>
      <Button {...look} icon="images-outline" label={libraryLabel} onPress={() => void tray.add('library')} />
      <Button {...look} icon="camera-outline" label={cameraLabel} onPress={() => void tray.add('camera')} />
    </Wrap>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, maxWidth: '100%' } });
