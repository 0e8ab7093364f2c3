import type { Point } from '@buddy/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MapPage } from '@/components/map/MapPage';
import { PinMap } from '@/components/map/PinMap';
import { Button } from '@/components/ui/Button';
import { Callout, FailureCallout } from '@/components/ui/Callout';
import { Page } from '@/components/ui/Page';
import { useHomeChoice } from '@/hooks/use-home-choice';
import { HomePromise } from './HomePromise';

/** Sets the home from one device fix, or from a point on the map when there is none. */
export function HomePicker({ onSaved }: { onSaved: () => void }): ReactElement {
  const { t } = useTranslation();
  const { map, locating, saving, failure, locate, openMap, closeMap, save } = useHomeChoice(onSaved);
  const [pin, setPin] = useState<Point | null>(null);

  if (!map) {
    return (
      <Page
        footer={
          <>
            <FailureCallout error={failure} />
            <Button icon="navigate" label={t('map.home.locate')} busy={locating || saving} onPress={locate} />
            <Button kind="plain" label={t('map.home.pick')} disabled={saving} onPress={openMap} />
          </>
        }
      >
        <HomePromise />
      </Page>
    );
  }

  return (
    <MapPage
      footer={
        <>
          <FailureCallout error={failure} />
          <Button label={t('map.home.save')} disabled={!pin} busy={saving} onPress={() => pin && save(pin)} />
          <Button compact kind="plain" label={t('map.home.leaveMap')} disabled={saving} onPress={closeMap} />
        </>
      }
    >
      {map.failure && <Callout text={t(`map.home.failures.${map.failure}`)} />}
      <PinMap pin={pin} near={map.near} onPin={setPin} />
    </MapPage>
  );
}
