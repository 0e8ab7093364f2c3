import type { Photo } from '@buddy/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { StoredPhoto } from '@/components/ui/StoredPhoto';

/** However narrow a picture is, it must not push its card's buttons out of reach. */
const TALLEST = 1 / 2;

/** A proof in full, which can be enlarged to read its small print. */
export function ProofPicture({ proof, label }: { proof: Photo; label: string }): ReactElement {
  const { t } = useTranslation();
  const [enlarged, setEnlarged] = useState(false);
  const aspectRatio = Math.max(proof.width / proof.height, TALLEST);
  return (
    <View>
      <ScrollView
        horizontal
        tabIndex={enlarged ? 0 : -1}
        contentContainerStyle={{ width: enlarged ? '300%' : '100%' }}
      >
        <StoredPhoto
          photo={proof}
          variant="proof"
          contentFit="contain"
          label={label}
          style={{ width: '100%', aspectRatio }}
        />
      </ScrollView>
      <Button
        compact
        kind="plain"
        icon={enlarged ? 'contract-outline' : 'expand-outline'}
        label={t(enlarged ? 'moderation.shrink' : 'moderation.enlarge')}
        onPress={() => setEnlarged(!enlarged)}
      />
    </View>
  );
}
