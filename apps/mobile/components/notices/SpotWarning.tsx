import { cellAt, type Point } from '@buddy/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Callout } from '@/components/ui/Callout';
import { useAccount } from '@/hooks/use-account';

/** Unlike a home, a notice's pin is shown as it is. */
export function SpotWarning({ point }: { point: Point | null }): ReactElement {
  const { t } = useTranslation();
  const { homePoint } = useAccount();
  const atHome = point && homePoint && cellAt(point) === cellAt(homePoint);
  return (
    <Callout
      tone={atHome ? 'caution' : 'accent'}
      icon={atHome ? 'warning' : 'eye'}
      text={t(atHome ? 'walks.editor.atHome' : 'walks.editor.exactSpot')}
    />
  );
}
