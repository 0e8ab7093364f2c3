import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TrayThumbnail } from '@/components/photos/TrayThumbnail';
import { Sheet } from '@/components/ui/Sheet';
import { StoredPhoto } from '@/components/ui/StoredPhoto';
import { Touchable } from '@/components/ui/Touchable';
import { isUploaded, type TrayPhoto } from '@/lib/photos/tray-photo';

const SIZE = 72;

/** Opens the proof uncropped, so that the owner can see whether it is readable. */
export function ProofThumbnail({ proof }: { proof: TrayPhoto }): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const stored = isUploaded(proof) ? proof.photo : null;
  return (
    <>
      <Touchable aria-label={t('editor.proof.view')} disabled={!stored} onPress={() => setOpen(true)}>
        <TrayThumbnail photo={proof} kind="proof" size={SIZE} />
      </Touchable>
      {open && stored && (
        <Sheet title={t('editor.proof.title')} onClose={() => setOpen(false)}>
          <StoredPhoto
            photo={stored}
            variant="proof"
            label={t('editor.proof.title')}
            contentFit="contain"
            style={{ width: '100%', aspectRatio: stored.width / stored.height }}
          />
        </Sheet>
      )}
    </>
  );
}
