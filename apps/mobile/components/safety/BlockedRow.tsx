import type { BlockedOwner } from '@buddy/core';
import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { useUnblock } from '@/hooks/use-blocks';
import { confirm } from '@/lib/confirm';
import { dateLocale } from '@/lib/i18n/dates';
import { describeError } from '@/lib/i18n/describe-error';
import { showToast } from '@/stores/toast';

export function BlockedRow({ owner }: { owner: BlockedOwner }): ReactElement {
  const { t, i18n } = useTranslation();
  const unblock = useUnblock();
  const { nickname, createdAt } = owner;

  const ask = async (): Promise<void> => {
    const sure = await confirm({
      title: t('safety.list.unblockTitle', { nickname }),
      message: t('safety.list.unblockMessage'),
      confirmLabel: t('safety.list.unblock'),
    });
    if (sure) unblock.mutate(owner, { onError: (error) => showToast(describeError(error)) });
  };

  return (
    <Card flush>
      <Row
        label={nickname}
        detail={t('safety.list.since', {
          date: format(createdAt, 'PP', { locale: dateLocale(i18n.language) }),
        })}
        trailing={
          <Button
            compact
            kind="secondary"
            label={t('safety.list.unblock')}
            aria-label={t('safety.list.unblockNamed', { nickname })}
            busy={unblock.isPending && unblock.variables.userId === owner.userId}
            onPress={() => void ask()}
          />
        }
      />
    </Card>
  );
}
