import type { Notice, NoticeInput, OwnDog } from '@buddy/core';
import type { UseMutationResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MapPage } from '@/components/map/MapPage';
import { PinMap } from '@/components/map/PinMap';
import { Button } from '@/components/ui/Button';
import { Callout, FailureCallout } from '@/components/ui/Callout';
import { Card } from '@/components/ui/Card';
import { WALK_CLOCK_MS } from '@/hooks/use-notices';
import { useNow } from '@/hooks/use-now';
import { useOnline } from '@/hooks/use-online';
import { SpotWarning } from './SpotWarning';
import { WalkSummary } from './WalkSummary';

interface Props {
  walk: NoticeInput;
  dog: OwnDog;
  isNew: boolean;
  save: UseMutationResult<Notice, Error, NoticeInput>;
  onBack: () => void;
}

/** The notice as neighbours will see it, with its map, before anything is sent. */
export function NoticeConfirmation({ walk, dog, isNew, save, onBack }: Props): ReactElement {
  const { t } = useTranslation();
  const online = useOnline();
  const now = useNow(WALK_CLOCK_MS);
  const shownDog = { name: dog.name, photo: dog.photos[0], hasCautions: dog.cautions !== '' };
  const footer = (
    <>
      {online ? (
        <FailureCallout error={save.error} />
      ) : (
        <Callout tone="danger" icon="cloud-offline" text={t('walks.editor.offline')} />
      )}
      <Button
        label={t(isNew ? 'walks.editor.post' : 'common.save')}
        disabled={!online}
        busy={save.isPending}
        onPress={() => save.mutate(walk)}
      />
      <Button
        compact
        kind="plain"
        label={t('walks.editor.change')}
        disabled={save.isPending}
        onPress={onBack}
      />
    </>
  );
  return (
    <MapPage footer={footer}>
      <SpotWarning point={walk.point} />
      <Card>
        <WalkSummary walk={{ ...walk, dog: shownDog }} now={now} />
      </Card>
      <PinMap pin={walk.point} />
    </MapPage>
  );
}
