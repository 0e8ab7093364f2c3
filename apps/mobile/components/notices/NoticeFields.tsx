import { NOTICE_LIMITS, TEXT_LIMITS, type OwnDog } from '@buddy/core';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Callout } from '@/components/ui/Callout';
import { Card } from '@/components/ui/Card';
import { ChooseOne } from '@/components/ui/Choices';
import { FormTextField } from '@/components/ui/TextField';
import { useAccount } from '@/hooks/use-account';
import type { NoticeControl } from '@/hooks/use-notice-form';
import { useNoticeList } from '@/hooks/use-notices';
import { PlaceFields } from './PlaceFields';
import { TimeFields } from './TimeFields';

interface Props {
  control: NoticeControl;
  dogs: OwnDog[];
  isNew: boolean;
  onOpenMap: () => void;
}

export function NoticeFields({ control, dogs, isNew, onOpenMap }: Props): ReactElement {
  const { t } = useTranslation();
  const { id } = useAccount();
  const dog = useController({ control, name: 'dogId' });
  const posted = useNoticeList('upcoming').data?.filter(({ ownerId }) => ownerId === id).length ?? 0;
  return (
    <>
      {isNew && posted >= NOTICE_LIMITS.upcoming && (
        <Callout tone="caution" text={t('walks.editor.full', { max: NOTICE_LIMITS.upcoming })} />
      )}
      <Card>
        <ChooseOne
          label={t('walks.editor.dog')}
          options={dogs.map((each) => each.id)}
          labelOf={(dogId) => dogs.find((each) => each.id === dogId)?.name ?? ''}
          value={dog.field.value}
          error={dog.fieldState.error?.message}
          onChange={dog.field.onChange}
        />
        <TimeFields control={control} />
      </Card>
      <Card>
        <PlaceFields control={control} onOpenMap={onOpenMap} />
        <FormTextField
          control={control}
          name="note"
          label={t('walks.editor.note')}
          limit={TEXT_LIMITS.noticeNote}
          multiline
        />
      </Card>
    </>
  );
}
