import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '@/components/ui/Row';
import { useServerInfo } from '@/hooks/use-server-info';
import { LinkRow } from './LinkRow';

export function DataCredits(): ReactElement {
  const { t } = useTranslation();
  const usesMapbox = Boolean(useServerInfo()?.mapboxToken);
  return (
    <RowGroup>
      <LinkRow label="GeoNames" detail={t('settings.credits.places')} url="https://www.geonames.org/" />
      <LinkRow
        label="CC BY 4.0"
        detail={t('settings.credits.licence')}
        url="https://creativecommons.org/licenses/by/4.0/"
      />
      <LinkRow
        label="Natural Earth"
        detail={t('settings.credits.coastlines')}
        url="https://www.naturalearthdata.com/"
      />
      {usesMapbox && (
        <LinkRow
          label="Mapbox"
          detail={t('settings.credits.streets')}
          url="https://www.mapbox.com/about/maps/"
        />
      )}
    </RowGroup>
  );
}
