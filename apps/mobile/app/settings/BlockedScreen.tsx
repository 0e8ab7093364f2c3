import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BlockedRow } from '@/components/safety/BlockedRow';
import { CardList } from '@/components/safety/CardList';
import { StateView } from '@/components/ui/StateView';
import { useBlockedOwners } from '@/hooks/use-blocks';
import { useScreenTitle } from '@/hooks/use-screen-title';

export function BlockedScreen(): ReactElement {
  const { t } = useTranslation();
  useScreenTitle(t('safety.list.title'));
  return (
    <CardList
      query={useBlockedOwners()}
      idOf={({ userId }) => userId}
      cardOf={(owner) => <BlockedRow owner={owner} />}
      empty={
        <StateView icon="ban-outline" title={t('safety.list.empty')} body={t('safety.list.emptyBody')} />
      }
      endNote={t('safety.list.footnote')}
    />
  );
}
