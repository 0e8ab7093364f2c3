import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { Wrap } from '@/components/ui/Pill';
import { describeOmission } from '@/lib/photos/describe-omission';
import type { PhotoTray } from '@/stores/photo-tray';

/** Says what was chosen but not added, and why. */
export function TrayOmissions({ tray }: { tray: PhotoTray }): ReactElement | null {
  const { t } = useTranslation();
  const omissions = useStore(tray, (state) => state.omissions);
  if (omissions.length === 0) return null;
  return (
    <Callout tone="danger" text={omissions.map(describeOmission).join('\n\n')}>
      <Wrap>
        {omissions.some(({ why }) => why === 'cameraDenied') && (
          <Button
            compact
            label={t('editor.photos.openSettings')}
            onPress={() => void Linking.openSettings()}
          />
        )}
        <Button compact kind="plain" label={t('common.ok')} onPress={tray.dismissOmissions} />
      </Wrap>
    </Callout>
  );
}
